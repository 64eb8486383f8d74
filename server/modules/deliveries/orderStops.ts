import { and, eq, isNull } from 'drizzle-orm';
import { partition } from 'es-toolkit';

import { MAX_STOP_COUNT } from '@/domain/deliveries/requests';
import { matchAny } from '@/server/db/conditions';
import type { Transaction } from '@/server/db/transaction';
import { createInputError } from '@/server/http/problems';
import { resolveIncidents } from '@/server/modules/incidents/service';
import { recordOrderChange, transitionOrder } from '@/server/modules/orders/lockedOrders';
import { startDelivery } from '@/server/modules/orders/shipments';

import type { LockedRoute, RoutedOrder } from './locks';
import { refreshRoute } from './refresh';
import { stops } from './tables';

/**
 * Makes each dispatched order `out_for_delivery` exactly while it has an open stop on a started route.
 * `note` explains a return to `dispatched`.
 */
export async function deriveDeliveryStatuses(
  tx: Transaction,
  orders: readonly RoutedOrder[],
  note?: string,
): Promise<void> {
  const [startedOrders, waitingOrders] = partition(orders, (order) =>
    Boolean(order.openStop?.route.startedAt),
  );
  await startDelivery(tx, ...startedOrders.filter((order) => order.status === 'dispatched'));
  for (const order of waitingOrders) {
    if (order.status === 'out_for_delivery') await transitionOrder(tx, order, 'abort_delivery', { note });
  }
}

/** Call it after dispatching `order`, which also changes what its route shows. */
export function deriveDeliveryStatus(tx: Transaction, order: RoutedOrder): Promise<void> {
  if (order.openStop) tx.recordChange('route', order.openStop.route.id);
  return deriveDeliveryStatuses(tx, [order]);
}

/** Marks the orders' open stops removed. The caller derives the orders' statuses afterwards. */
export async function detachStops(tx: Transaction, orders: readonly RoutedOrder[]): Promise<void> {
  const openStops = orders.flatMap((order) => order.openStop ?? []);
  if (openStops.length === 0) return;
  await tx.db
    .update(stops)
    .set({ removedAt: tx.occurredAt })
    .where(
      matchAny(
        stops.id,
        openStops.map((stop) => stop.id),
      ),
    );
  for (const order of orders) {
    order.openStop = null;
    recordOrderChange(tx, order);
  }
  for (const route of new Set(openStops.map((stop) => stop.route))) await refreshRoute(tx, route);
}

/** Appends a pending stop for each of `orders`, none of which has an open stop. */
export async function appendStops(
  tx: Transaction,
  route: LockedRoute,
  orders: readonly RoutedOrder[],
): Promise<void> {
  if (orders.length === 0) return;
  const stopCount = await tx.db.$count(stops, and(eq(stops.routeId, route.id), isNull(stops.removedAt)));
  if (stopCount + orders.length > MAX_STOP_COUNT) {
    const detail = `route ${route.id} would have more than ${MAX_STOP_COUNT} stops`;
    throw createInputError([{ field: 'orderIds', code: 'too_big', detail }]);
  }
  const newStops = await tx.db
    .insert(stops)
    .values(
      orders.map((order, index) => ({ routeId: route.id, orderId: order.id, seq: stopCount + index + 1 })),
    )
    .returning({ id: stops.id, status: stops.status, orderId: stops.orderId });
  const stopsByOrderId = new Map(newStops.map((stop) => [stop.orderId, { ...stop, route }]));

  for (const order of orders) {
    order.openStop = stopsByOrderId.get(order.id) ?? null;
    recordOrderChange(tx, order);
  }
  await deriveDeliveryStatuses(tx, orders);
  resolveIncidents(tx, 'failed_delivery', [...stopsByOrderId.keys()]);
  await refreshRoute(tx, route);
}

/**
 * Ends the delivery of an order that is cancelled or restocked: removes its pending or arrived stop, returns
 * it from `out_for_delivery` to `dispatched`, and resolves its failed delivery.
 */
export async function removeOpenStop(tx: Transaction, order: RoutedOrder): Promise<void> {
  if (order.fulfillmentMethod !== 'own_delivery' && !order.openStop) return;
  await detachStops(tx, [order]);
  await deriveDeliveryStatuses(tx, [order]);
  resolveIncidents(tx, 'failed_delivery', [order.id]);
}
