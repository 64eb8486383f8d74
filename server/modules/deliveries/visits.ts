import { and, eq } from 'drizzle-orm';

import { hasPermission } from '@/domain/auth/permissions';
import { evaluateCheckIn, getSavableFix, validateCheckIn } from '@/domain/deliveries/checkIn';
import { failReasonLabels } from '@/domain/deliveries/labels';
import type { CheckIn, FailStop, SignStop } from '@/domain/deliveries/requests';
import {
  deriveRouteStatus,
  OPEN_STOP_STATUSES,
  validateDispatched,
  validateRefusedLines,
  validateStatus,
} from '@/domain/deliveries/rules';
import { REFUSED_RETURN_REASON } from '@/domain/returns/reasons';
import type { UserTransaction } from '@/server/db/transaction';
import { assertNoViolation } from '@/server/http/problems';
import { openIncident } from '@/server/modules/incidents/service';
import { lockOrder, type LockedOrder } from '@/server/modules/orders/lockedOrders';
import { completeDelivery, updateShipment } from '@/server/modules/orders/shipments';
import { getOrderPosition } from '@/server/modules/positions/queries';
import { saveAddressPosition } from '@/server/modules/positions/service';
import { createReturn } from '@/server/modules/returns/service';

import type { LockedStop } from './locks';
import { deriveDeliveryStatuses } from './orderStops';
import { writeRoute } from './refresh';
import { startRoute } from './routeLifecycle';
import { isOpenStopRow } from './stopQueries';
import { signatures, stops } from './tables';

type StopChanges = Partial<typeof stops.$inferInsert>;

function getIncidentSubject(
  stop: LockedStop,
  order: LockedOrder,
): Record<'stopId' | 'routeId' | 'orderId' | 'orderNumber', string> {
  return { stopId: stop.id, routeId: stop.routeId, orderId: order.id, orderNumber: order.number };
}

async function writeStop(
  tx: UserTransaction,
  stop: LockedStop,
  order: LockedOrder,
  changes: StopChanges,
): Promise<void> {
  await tx.db.update(stops).set(changes).where(eq(stops.id, stop.id));
  Object.assign(stop, changes);
  tx.recordChange('route', stop.routeId);
  tx.recordChange('order', order.id, order.fulfillmentLocationId);
}

async function closeStop(
  tx: UserTransaction,
  stop: LockedStop,
  order: LockedOrder,
  changes: StopChanges,
): Promise<void> {
  const { route } = stop;
  await writeStop(tx, stop, order, {
    ...changes,
    closedAt: tx.occurredAt,
    closedBy: tx.actor.id,
    closingDriverId: hasPermission(tx.actor.role, 'routes.plan') ? route.driverId : tx.actor.id,
  });
  const openStops = await tx.db
    .select({ status: stops.status })
    .from(stops)
    .where(and(eq(stops.routeId, route.id), isOpenStopRow))
    .limit(1);
  const status = deriveRouteStatus(route.status, openStops);
  if (status !== route.status) await writeRoute(tx, route, { status });
}

export async function checkInStop(tx: UserTransaction, stop: LockedStop, checkIn: CheckIn): Promise<void> {
  assertNoViolation(validateStatus('stop', stop, ['pending']));
  await startRoute(tx, stop.route);
  const order = await lockOrder(tx, stop.orderId);
  const destination = await getOrderPosition(tx.db, order.id);
  const result = evaluateCheckIn(destination, checkIn);
  assertNoViolation(validateCheckIn(result));

  await writeStop(tx, stop, order, { ...result, status: 'arrived', checkInAt: tx.occurredAt });
  const fix = checkIn.isAtAddress && getSavableFix(destination, checkIn);
  if (fix) await saveAddressPosition(tx, order.shipAddress, fix);
  const { flag, distanceM, note } = result;
  if (!flag) return;
  await openIncident(tx, stop.id, {
    type: 'flagged_checkin',
    ...getIncidentSubject(stop, order),
    flag,
    distanceM,
    note,
  });
}

export async function signStop(
  tx: UserTransaction,
  stop: LockedStop,
  { recipientName, svgPath, refusedLines }: SignStop,
): Promise<void> {
  assertNoViolation(validateStatus('stop', stop, ['arrived']));
  const order = await lockOrder(tx, stop.orderId);
  assertNoViolation(validateDispatched(order) ?? validateRefusedLines(order.lines, refusedLines));

  await tx.db
    .insert(signatures)
    .values({ stopId: stop.id, recipientName, svgPath, capturedAt: tx.occurredAt });
  await closeStop(tx, stop, order, { status: 'delivered', refusedLines });
  await completeDelivery(tx, order);
  if (refusedLines.length === 0) return;
  await createReturn(tx, order, {
    reason: REFUSED_RETURN_REASON,
    lines: refusedLines.map((line) => ({ ...line, condition: 'resellable' })),
  });
}

export async function failStop(
  tx: UserTransaction,
  stop: LockedStop,
  { reason, note }: FailStop,
): Promise<void> {
  assertNoViolation(
    validateStatus('stop', stop, OPEN_STOP_STATUSES) ?? validateStatus('route', stop.route, ['active']),
  );
  const order = { ...(await lockOrder(tx, stop.orderId)), openStop: null };

  await closeStop(tx, stop, order, { status: 'failed', failReason: reason, failNote: note });
  await deriveDeliveryStatuses(tx, [order], failReasonLabels[reason]);
  if (order.status === 'dispatched') await updateShipment(tx, order, { status: 'failed' });
  await openIncident(tx, order.id, {
    type: 'failed_delivery',
    ...getIncidentSubject(stop, order),
    failReason: reason,
  });
}
