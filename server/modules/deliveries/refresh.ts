import { and, eq, isNull, sql } from 'drizzle-orm';
import { compact, sumBy } from 'es-toolkit';

import { getPosition } from '@/domain/deliveries/checkIn';
import { deriveRouteStatus } from '@/domain/deliveries/rules';
import { parseTimeOfDay, scheduleVisits } from '@/domain/deliveries/schedule';
import { encodePath } from '@/domain/planning/paths';
import { defineSqlStatement, defineStatement, getOnlyRow } from '@/server/db/statements';
import type { Transaction } from '@/server/db/transaction';
import { enqueueJob } from '@/server/jobs/job';
import { locations } from '@/server/modules/locations/tables';
import { orders } from '@/server/modules/orders/tables';
import { getLegs } from '@/server/modules/positions/legs';
import { enqueueGeocoding, fetchRoadLegsJob } from '@/server/modules/positions/service';
import { isSavedPositionOfOrder, orderPositionColumns } from '@/server/modules/positions/queries';
import { addressPositions } from '@/server/modules/positions/tables';

import type { LockedRoute } from './locks';
import { routes, stops } from './tables';

const prepareVisitLookup = defineStatement('select_route_visits', (db) =>
  db
    .select({
      id: stops.id,
      status: stops.status,
      ...orderPositionColumns,
      deliveryWindow: orders.deliveryWindow,
    })
    .from(stops)
    .innerJoin(orders, eq(orders.id, stops.orderId))
    .leftJoin(addressPositions, isSavedPositionOfOrder)
    .where(and(eq(stops.routeId, sql.placeholder('routeId')), isNull(stops.removedAt)))
    .orderBy(stops.seq),
);

const updateStopLegs = defineSqlStatement(
  'update_stop_legs',
  sql`
    update stops
    set (seq, leg_distance_m, leg_duration_seconds) = (input.seq, "legDistanceM", "legDurationSeconds")
    from json_to_recordset(${sql.placeholder('visits')})
      as input (id uuid, seq int, "legDistanceM" int, "legDurationSeconds" int)
    where route_id = ${sql.placeholder('routeId')} and stops.id = input.id
      and (stops.seq, leg_distance_m, leg_duration_seconds)
        is distinct from (input.seq, "legDistanceM", "legDurationSeconds")`,
);

export async function writeRoute(
  tx: Transaction,
  route: LockedRoute,
  changes: Partial<typeof routes.$inferInsert>,
): Promise<void> {
  await tx.db
    .update(routes)
    .set({ ...changes, id: route.id })
    .where(eq(routes.id, route.id));
  Object.assign(route, changes);
  tx.recordChange('route', route.id);
}

/**
 * Recomputes everything that follows from a route's stops: `seq`, legs, polyline, positions, distance, duration
 * and status. Call it after stops were added, removed or reordered, or a stop's position or window changed.
 */
export async function refreshRoute(tx: Transaction, route: LockedRoute): Promise<void> {
  const routeStops = await prepareVisitLookup(tx.db).execute({ routeId: route.id });
  const depot = getOnlyRow(
    await tx.db
      .select({ lat: locations.lat, lng: locations.lng })
      .from(locations)
      .where(eq(locations.id, route.locationId)),
  );
  const positions = compact(routeStops.map(getPosition));
  const legs = positions.length > 0 ? await getLegs(tx.db, [depot, ...positions, depot]) : [];

  const legsByStopId = new Map(routeStops.filter(getPosition).map((stop, index) => [stop.id, legs[index]]));
  const visits = routeStops.map(({ id, deliveryWindow }, index) => ({
    id,
    seq: index + 1,
    deliveryWindow,
    legDistanceM: legsByStopId.get(id)?.distanceM ?? null,
    legDurationSeconds: legsByStopId.get(id)?.durationS ?? null,
  }));
  await updateStopLegs(tx.db, { routeId: route.id, visits: JSON.stringify(visits) });

  const departureS = parseTimeOfDay(route.startTime);
  const { endS } = scheduleVisits(visits, { departureS, serviceMinutes: route.serviceMinutes });
  const path = legs.flatMap((leg, index) => leg.path.slice(index === 0 ? 0 : 1));
  await writeRoute(tx, route, {
    status: deriveRouteStatus(route.status, routeStops),
    distanceKm: sumBy(legs, (leg) => leg.distanceM) / 1_000,
    etaMinutes: Math.ceil((endS + (legs.at(-1)?.durationS ?? 0) - departureS) / 60),
    isEstimate: legs.length === 0 || legs.some((leg) => leg.isEstimate),
    polyline: encodePath(path),
    stopPositions: positions,
  });

  if (positions.length < routeStops.length) enqueueGeocoding(tx);
  if (legs.some((leg) => leg.isEstimate)) {
    enqueueJob(tx, fetchRoadLegsJob, { routeId: route.id }, { jobKey: `road_legs:${route.id}` });
  }
}
