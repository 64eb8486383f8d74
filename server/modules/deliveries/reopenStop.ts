import { eq } from 'drizzle-orm';

import { PLANNABLE_STATUSES, validatePlannable } from '@/domain/deliveries/rules';
import type { StopStatus } from '@/domain/deliveries/schemas';
import type { Transaction } from '@/server/db/transaction';
import { assertNoViolation, ProblemError, requireRecord } from '@/server/http/problems';
import { resolveIncidents } from '@/server/modules/incidents/service';

import { getStopRow, lockRoutesAndOrders, type LockedStop, type RoutedOrder } from './locks';
import { deriveDeliveryStatuses, detachStops } from './orderStops';
import { refreshRoute } from './refresh';
import { stops } from './tables';

export interface StopWithOrder {
  stop: LockedStop;
  order: RoutedOrder;
}

/** Locks the stop's route, the route that its order is on now, and the order. The stop can be a removed one. */
export async function lockStopWithOrder(tx: Transaction, stopId: string): Promise<StopWithOrder> {
  const { routeId, orderId } = await getStopRow(tx, stopId);
  const { routesById, orders } = await lockRoutesAndOrders(tx, [routeId], [orderId]);
  return {
    stop: { ...(await getStopRow(tx, stopId)), route: requireRecord(routesById[routeId], 'route', routeId) },
    order: requireRecord(orders[0], 'order', orderId),
  };
}

function assertDeliverable(order: RoutedOrder): void {
  const { number, status } = order;
  if (status === 'out_for_delivery') return;
  if (PLANNABLE_STATUSES.includes(status)) return assertNoViolation(validatePlannable(order, false));
  throw new ProblemError({
    code: 'invalid_transition',
    detail: `order ${number} has status ${status} and cannot be visited`,
    data: { entityType: 'order', status },
  });
}

/** Makes `stop` its order's one open stop, with `status`, and removes any other. */
export async function reopenStop(
  tx: Transaction,
  { stop, order }: StopWithOrder,
  status: Extract<StopStatus, 'pending' | 'arrived'>,
): Promise<void> {
  assertDeliverable(order);
  if (order.openStop?.id !== stop.id) await detachStops(tx, [order]);
  const changes = {
    status,
    removedAt: null,
    closedAt: null,
    closedBy: null,
    failReason: null,
    failNote: null,
  };
  await tx.db.update(stops).set(changes).where(eq(stops.id, stop.id));
  order.openStop = Object.assign(stop, changes);
  await deriveDeliveryStatuses(tx, [order]);
  resolveIncidents(tx, 'failed_delivery', [order.id]);
  await refreshRoute(tx, stop.route);
}
