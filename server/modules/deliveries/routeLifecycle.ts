import { and, eq } from 'drizzle-orm';
import { compact, union } from 'es-toolkit';

import type { CreateRoute, UpdateRoute } from '@/domain/deliveries/requests';
import { validateStatus } from '@/domain/deliveries/rules';
import { getOnlyRow } from '@/server/db/statements';
import type { Transaction } from '@/server/db/transaction';
import { assertNoViolation, createInputError, ProblemError } from '@/server/http/problems';
import { raiseNotifications } from '@/server/modules/notifications/service';

import { lockOrdersWithRoutes, type LockedRoute } from './locks';
import { deriveDeliveryStatuses, detachStops } from './orderStops';
import { refreshRoute, writeRoute } from './refresh';
import { filterDriverIds } from './routeQueries';
import { addStops } from './stopPlanning';
import { isOpenStopRow } from './stopQueries';
import { routes, stops } from './tables';

async function assertDriver({ db }: Transaction, driverId: string | null | undefined): Promise<void> {
  if (!driverId || (await filterDriverIds(db, [driverId])).length > 0) return;
  const detail = `no active driver or manager has id ${driverId}`;
  throw createInputError([{ field: 'driverId', code: 'unknown_reference', detail }]);
}

export async function listOpenOrderIds({ db }: Transaction, route: LockedRoute): Promise<string[]> {
  const rows = await db
    .select({ orderId: stops.orderId })
    .from(stops)
    .where(and(eq(stops.routeId, route.id), isOpenStopRow));
  return rows.map((row) => row.orderId);
}

/** Tells the driver about a published route, which needs both a driver and an open stop. */
async function announceRoute(tx: Transaction, route: LockedRoute): Promise<void> {
  const { id: routeId, driverId, date } = route;
  if (!driverId)
    throw new ProblemError({ code: 'driver_required', detail: `route ${routeId} has no driverId` });
  const stopCount = (await listOpenOrderIds(tx, route)).length;
  if (stopCount === 0)
    throw new ProblemError({ code: 'route_empty', detail: `route ${routeId} has no stops` });
  await raiseNotifications(tx, [{ type: 'route_assigned', driverId, routeId, date, stopCount }]);
}

/** Creates a draft without stops. No other transaction sees it before the commit, so it counts as locked. */
export async function insertRoute(
  tx: Transaction,
  fields: Omit<CreateRoute, 'orderIds'>,
): Promise<LockedRoute> {
  await assertDriver(tx, fields.driverId);
  const route = getOnlyRow(await tx.db.insert(routes).values(fields).returning());
  tx.recordChange('route', route.id);
  return route;
}

/** Returns the new route's id. */
export async function createRoute(tx: Transaction, { orderIds, ...fields }: CreateRoute): Promise<string> {
  const { id } = await insertRoute(tx, fields);
  await addStops(tx, id, orderIds);
  return id;
}

export async function updateRoute(tx: Transaction, route: LockedRoute, changes: UpdateRoute): Promise<void> {
  assertNoViolation(validateStatus('route', route, ['draft', 'active']));
  const isDriverChanged = changes.driverId !== undefined && changes.driverId !== route.driverId;
  if (isDriverChanged) await assertDriver(tx, changes.driverId);

  const isReassigned = isDriverChanged && route.status === 'active';
  const formerDriverIds = union(route.formerDriverIds, compact([isReassigned && route.driverId]));
  await writeRoute(tx, route, { ...changes, formerDriverIds });
  if (isReassigned) await announceRoute(tx, route);
  await refreshRoute(tx, route);
}

export async function publishRoute(tx: Transaction, route: LockedRoute): Promise<void> {
  assertNoViolation(validateStatus('route', route, ['draft']));
  await assertDriver(tx, route.driverId);
  await announceRoute(tx, route);
  await writeRoute(tx, route, { status: 'active' });
}

export async function discardRoute(tx: Transaction, route: LockedRoute): Promise<void> {
  assertNoViolation(validateStatus('route', route, ['draft']));
  await detachStops(tx, await lockOrdersWithRoutes(tx, await listOpenOrderIds(tx, route)));
  await writeRoute(tx, route, { discardedAt: tx.occurredAt });
}

/** Starting a started route changes nothing, since its first check-in also starts it. */
export async function startRoute(tx: Transaction, route: LockedRoute): Promise<void> {
  if (route.startedAt) return;
  assertNoViolation(validateStatus('route', route, ['active']));
  await writeRoute(tx, route, { startedAt: tx.occurredAt });
  await deriveDeliveryStatuses(tx, await lockOrdersWithRoutes(tx, await listOpenOrderIds(tx, route)));
}
