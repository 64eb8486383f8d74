import { and, eq, isNull, sql } from 'drizzle-orm';
import { difference, keyBy, partition, xor } from 'es-toolkit';

import {
  sortVisitedStops,
  validateDispatched,
  validatePlannable,
  validateStatus,
} from '@/domain/deliveries/rules';
import { matchAny } from '@/server/db/conditions';
import type { Transaction, UserTransaction } from '@/server/db/transaction';
import {
  assertNoViolation,
  createUnknownReferenceError,
  ProblemError,
  requireRecord,
} from '@/server/http/problems';

import {
  getStopRow,
  lockOrderWithRoute,
  lockRoutesAndOrders,
  lockWorkableStop,
  type LockedRoute,
  type RoutedOrder,
} from './locks';
import { appendStops, deriveDeliveryStatuses, detachStops } from './orderStops';
import { refreshRoute } from './refresh';
import { stops } from './tables';

/** Returns the record of each of `ids`, in their order. `field` names `ids` in the request. */
function getRecordsByIds<Row extends { id: string }>(
  rows: readonly Row[],
  ids: readonly string[],
  field: string,
): Row[] {
  const rowsById = keyBy(rows, (row): string => row.id);
  return ids.map((id, index) => {
    const row = rowsById[id];
    if (!row) throw createUnknownReferenceError(`${field}.${index}`, id);
    return row;
  });
}

/** Appends orders that the caller has locked with `lockRoutesAndOrders`. */
export async function planOrders(
  tx: Transaction,
  route: LockedRoute,
  orders: readonly RoutedOrder[],
): Promise<void> {
  for (const order of orders) assertNoViolation(validatePlannable(order, order.openStop !== null));
  await appendStops(tx, route, orders);
}

export async function addStops(tx: Transaction, routeId: string, orderIds: readonly string[]): Promise<void> {
  const { routesById, orders } = await lockRoutesAndOrders(tx, [routeId], orderIds);
  const route = requireRecord(routesById[routeId], 'route', routeId);
  await planOrders(tx, route, getRecordsByIds(orders, orderIds, 'orderIds'));
}

/** Returns the id of the stop's route. */
export async function removeStop(tx: UserTransaction, stopId: string): Promise<string> {
  const stop = await lockWorkableStop(tx, stopId);
  assertNoViolation(validateStatus('stop', stop, ['pending']));
  const order = await lockOrderWithRoute(tx, stop.orderId);
  await detachStops(tx, [order]);
  await deriveDeliveryStatuses(tx, [order], 'Taken off the route');
  return stop.routeId;
}

export async function moveStops(tx: Transaction, routeId: string, stopIds: readonly string[]): Promise<void> {
  const stopRows = await tx.db
    .select({ id: stops.id, orderId: stops.orderId })
    .from(stops)
    .where(matchAny(stops.id, stopIds));
  const orderIds = getRecordsByIds(stopRows, stopIds, 'stopIds').map((stop) => stop.orderId);
  const locks = await lockRoutesAndOrders(tx, [routeId], orderIds);
  const route = requireRecord(locks.routesById[routeId], 'route', routeId);
  const orders = getRecordsByIds(locks.orders, orderIds, 'stopIds');

  orders.forEach(({ openStop }, index) => {
    if (!openStop || openStop.id !== stopIds[index]) {
      throw new ProblemError({
        code: 'route_changed',
        detail: `stop ${stopIds[index]} is closed or removed`,
      });
    }
    assertNoViolation(validateStatus('stop', openStop, ['pending']));
  });
  const movingOrders = orders.filter((order) => order.openStop?.route !== route);
  await detachStops(tx, movingOrders);
  await appendStops(tx, route, movingOrders);
}

/**
 * Puts the visited stops first, in the order of their visits, and then the pending ones as in `stopIds`,
 * which must list all of them. Ids of visited stops are ignored, since a driver can check in at any time.
 */
export async function reorderStops(
  tx: Transaction,
  route: LockedRoute,
  stopIds: readonly string[],
): Promise<void> {
  const isOnRoute = and(eq(stops.routeId, route.id), isNull(stops.removedAt));
  const routeStops = await tx.db.select().from(stops).where(isOnRoute);
  const [pendingStops, visitedStops] = partition(routeStops, (stop) => stop.status === 'pending');
  const visitedIds = sortVisitedStops(visitedStops).map(({ id }) => id);
  const pendingIds = difference(stopIds, visitedIds);

  const differingIds = xor(
    pendingIds,
    pendingStops.map(({ id }) => id),
  );
  if (differingIds.length > 0) {
    throw new ProblemError({
      code: 'route_changed',
      detail: `stopIds differs from the pending stops of route ${route.id} in ${differingIds.join(', ')}`,
    });
  }
  await tx.db
    .update(stops)
    .set({ seq: sql`array_position(${sql.param([...visitedIds, ...pendingIds])}::uuid[], ${stops.id})` })
    .where(isOnRoute);
  await refreshRoute(tx, route);
}

/** Appends a new attempt at a failed stop to its route, and returns the route's id. */
export async function retryStop(tx: UserTransaction, stopId: string): Promise<string> {
  const { routeId, orderId } = await getStopRow(tx, stopId);
  const { orders } = await lockRoutesAndOrders(tx, [routeId], [orderId]);
  const stop = await lockWorkableStop(tx, stopId);
  assertNoViolation(validateStatus('stop', stop, ['failed']));
  for (const order of orders) assertNoViolation(validateDispatched(order));
  await planOrders(tx, stop.route, orders);
  return routeId;
}
