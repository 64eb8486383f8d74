import { and, eq, getTableColumns, isNull, sql } from 'drizzle-orm';
import { keyBy, omit } from 'es-toolkit';

import { hasPermission } from '@/domain/auth/permissions';
import type { Stop } from '@/domain/deliveries/schemas';
import { defineStatement } from '@/server/db/statements';
import type { Transaction, UserTransaction } from '@/server/db/transaction';
import { ProblemError, requireRecord } from '@/server/http/problems';
import { lockOrders, type LockedOrder } from '@/server/modules/orders/lockedOrders';

import { isOpenStopRow } from './stopQueries';
import { routes, stops } from './tables';

/** A route whose row the current transaction has locked. That lock also guards the route's stops. */
export type LockedRoute = Omit<typeof routes.$inferSelect, 'polyline' | 'stopPositions'>;

export type LockedStop = typeof stops.$inferSelect & { route: LockedRoute };

/** A locked order, with its open stop and that stop's locked route. */
export type RoutedOrder = LockedOrder & {
  openStop: (Pick<Stop, 'id' | 'status'> & { route: LockedRoute }) | null;
};

const orderIdsMatch = sql`${stops.orderId} = any(${sql.placeholder('orderIds')})`;

const prepareRouteLock = defineStatement('lock_routes', (db) =>
  db
    .select(omit(getTableColumns(routes), ['polyline', 'stopPositions']))
    .from(routes)
    .where(
      and(
        sql`${routes.id} = any(${sql.placeholder('routeIds')}::uuid[]
          || array(select route_id from stops where ${orderIdsMatch} and ${isOpenStopRow}))`,
        isNull(routes.discardedAt),
      ),
    )
    .orderBy(routes.id)
    .for('no key update'),
);

const prepareOpenStopLookup = defineStatement('select_open_stops', (db) =>
  db
    .select({ id: stops.id, status: stops.status, orderId: stops.orderId, routeId: stops.routeId })
    .from(stops)
    .where(and(orderIdsMatch, isOpenStopRow)),
);

const prepareStopRowLookup = defineStatement('select_stop_row', (db) =>
  db
    .select()
    .from(stops)
    .where(eq(stops.id, sql.placeholder('id'))),
);

/** Locks `routeIds` and the routes of the orders' open stops, then the orders. Unknown ids are omitted. */
export async function lockRoutesAndOrders(
  tx: Transaction,
  routeIds: readonly string[],
  orderIds: readonly string[],
): Promise<{ routesById: Partial<Record<string, LockedRoute>>; orders: RoutedOrder[] }> {
  await tx.db.execute(sql`savepoint route_locks`);
  for (;;) {
    const routesById = keyBy(await prepareRouteLock(tx.db).execute({ routeIds, orderIds }), ({ id }) => id);
    const lockedOrders = await lockOrders(tx, orderIds);
    const openStops = await prepareOpenStopLookup(tx.db).execute({ orderIds });

    if (openStops.every((stop) => routesById[stop.routeId])) {
      const stopsByOrderId = keyBy(openStops, (stop) => stop.orderId);
      const orders = lockedOrders.map((order) => {
        const stop = stopsByOrderId[order.id];
        const route = stop && routesById[stop.routeId];
        return { ...order, openStop: route ? { ...stop, route } : null };
      });
      return { routesById, orders };
    }
    // An order joined a route before it was locked. Locking that route now would reverse the lock order.
    await tx.db.execute(sql`rollback to savepoint route_locks`);
  }
}

/** Replaces `lockOrders` in any write that affects an order's stop: dispatch, cancel, restock, a new address. */
export async function lockOrdersWithRoutes(
  tx: Transaction,
  orderIds: readonly string[],
): Promise<RoutedOrder[]> {
  return (await lockRoutesAndOrders(tx, [], orderIds)).orders;
}

export async function lockOrderWithRoute(tx: Transaction, orderId: string): Promise<RoutedOrder> {
  const [order] = await lockOrdersWithRoutes(tx, [orderId]);
  return requireRecord(order, 'order', orderId);
}

/** A driver learns nothing about a draft, or about a route that was never theirs. */
function isRouteKnownToActor({ actor }: Transaction, route: LockedRoute): boolean {
  if (!actor || hasPermission(actor.role, 'routes.plan')) return true;
  return route.status !== 'draft' && [route.driverId, ...route.formerDriverIds].includes(actor.id);
}

async function findLockedRoute(tx: Transaction, id: string): Promise<LockedRoute | undefined> {
  const rows = await prepareRouteLock(tx.db).execute({ routeIds: [id], orderIds: [] });
  return rows.find((route) => isRouteKnownToActor(tx, route));
}

export async function lockRoute(tx: Transaction, id: string): Promise<LockedRoute> {
  return requireRecord(await findLockedRoute(tx, id), 'route', id);
}

/** Reads a stop without a lock, for its `routeId` and `orderId`, which never change. */
export async function getStopRow({ db }: Transaction, id: string): Promise<typeof stops.$inferSelect> {
  const [stop] = await prepareStopRowLookup(db).execute({ id });
  return requireRecord(stop, 'stop', id);
}

/** Locks a stop's route. The stop can be a removed one. */
export async function lockStop(tx: Transaction, id: string): Promise<LockedStop> {
  const { routeId } = await getStopRow(tx, id);
  const route = requireRecord(await findLockedRoute(tx, routeId), 'stop', id);
  return { ...(await getStopRow(tx, id)), route };
}

export function assertRouteWorkable({ actor }: UserTransaction, route: LockedRoute): void {
  if (route.driverId === actor.id || hasPermission(actor.role, 'routes.plan')) return;
  throw new ProblemError({
    code: 'route_reassigned',
    detail: `route ${route.id} is no longer assigned to user ${actor.id}`,
  });
}

/** Locks a stop that is still on its route, for the route's current driver or a manager. */
export async function lockWorkableStop(tx: UserTransaction, id: string): Promise<LockedStop> {
  const stop = await lockStop(tx, id);
  if (stop.removedAt) {
    throw new ProblemError({ code: 'stop_removed', detail: `stop ${id} was removed at ${stop.removedAt}` });
  }
  assertRouteWorkable(tx, stop.route);
  return stop;
}
