import { sql } from 'drizzle-orm';

import { hasPermission } from '@/domain/auth/permissions';
import { getBusinessDate } from '@/domain/company/businessDay';
import type { Dashboard } from '@/domain/dashboard/schemas';
import type { User } from '@/domain/users/schemas';
import type { ServerContext } from '@/server/context';
import type { Database } from '@/server/db/pool';
import { defineSqlStatement } from '@/server/db/statements';
import { runTransaction } from '@/server/db/transaction';
import { getCompany } from '@/server/modules/company/queries';

import { trafficFactors } from './tables';

const HISTORY_DAY_COUNT = 14;
const MIN_LEG_COUNT = 3;
/** Parking dominates the duration of a shorter leg. */
const MIN_PLANNED_LEG_SECONDS = 60;

type Traffic = Pick<Dashboard, 'trafficDelayMin' | 'trafficUpdatedAt' | 'nextRouteId'>;

/**
 * Recomputes each location's ratios of actual to planned driving time. A leg counts only if it was driven
 * as planned, between confirmed positions, and cannot include a wait for a delivery window.
 */
export async function measureTraffic(context: ServerContext): Promise<void> {
  const { timeZone } = await getCompany(context.db);
  const today = getBusinessDate(Date.now(), timeZone);
  await runTransaction(context, { actor: null }, async ({ db }) => {
    await db.delete(trafficFactors);
    await db.execute(sql`
      with visits as (
        select location_id, order_id, flag, leg_duration_seconds, check_in_at,
          check_in_at at time zone ${timeZone} as arrival,
          lag(closed_at, 1, started_at) over trip as departed_at,
          lag(seq, 1, 0) over trip = seq - 1 and lag(flag) over trip is null as is_planned_leg
        from routes join stops on route_id = routes.id
        where date >= ${today}::date - ${HISTORY_DAY_COUNT}::int and check_in_at is not null and removed_at is null
        window trip as (partition by route_id order by check_in_at)
      ), legs as (
        select location_id, arrival, extract(epoch from check_in_at - departed_at) / leg_duration_seconds as factor
        from visits join orders on orders.id = order_id
        where is_planned_leg and flag is null and check_in_at > departed_at
          and leg_duration_seconds >= ${MIN_PLANNED_LEG_SECONDS}
          and (delivery_window is null
            or (departed_at at time zone ${timeZone})::time >= (delivery_window->>'start')::time)
      )
      insert into traffic_factors (location_id, hour, factor)
      select location_id, hour, percentile_cont(0.5) within group (order by factor)
      from (
        select location_id, extract(hour from arrival) as hour, factor from legs
        union all select location_id, null, factor from legs where arrival::date = ${today}
      ) as samples
      group by location_id, hour having count(*) >= ${MIN_LEG_COUNT}`);
  });
}

const today = sql`${sql.placeholder('date')}::date`;
const timeZone = sql`${sql.placeholder('timeZone')}::text`;
const isOwnRoute = sql`driver_id = ${sql.placeholder('userId')}::uuid`;

const selectNextRoute = defineSqlStatement<{
  id: string;
  drivingSeconds: number;
  factor: number | null;
  updatedAt: string | null;
}>(
  'select_next_route_traffic',
  sql`
    select route.id, factor, updated_at as "updatedAt", (
      select coalesce(sum(leg_duration_seconds), 0)::float8 from stops
      where route_id = route.id and status = 'pending' and removed_at is null
    ) as "drivingSeconds"
    from (
      select id, location_id,
        greatest(now() at time zone ${timeZone}, case when started_at is null then date + start_time::time end) as departure
      from routes
      where status = 'active' and (${isOwnRoute} or (${sql.placeholder('isAnyDriverIncluded')}::boolean
        and date >= ${today} and location_id = coalesce(${sql.placeholder('locationId')}::uuid, location_id)))
      order by date, ${isOwnRoute} desc, start_time, created_at
      limit 1
    ) as route
    left join traffic_factors on traffic_factors.location_id = route.location_id and (
      hour = extract(hour from departure)
      or (hour is null and (updated_at at time zone ${timeZone})::date = departure::date))
    order by hour nulls first
    limit 1`,
);

/** The expected delay on the rest of the earliest unfinished route. A driver gets only their own. */
export async function getTraffic(
  db: Database,
  user: User,
  scope: Pick<Dashboard, 'date' | 'locationId'> & { timeZone: string },
): Promise<Traffic> {
  const isAnyDriverIncluded = hasPermission(user.role, 'orders.read');
  const [route] = await selectNextRoute(db, { ...scope, userId: user.id, isAnyDriverIncluded });
  if (!route?.factor || !route.updatedAt)
    return { nextRouteId: route?.id ?? null, trafficDelayMin: null, trafficUpdatedAt: null };
  return {
    nextRouteId: route.id,
    trafficDelayMin: Math.max(0, Math.round((route.drivingSeconds * (route.factor - 1)) / 60)),
    trafficUpdatedAt: new Date(route.updatedAt).toISOString(),
  };
}
