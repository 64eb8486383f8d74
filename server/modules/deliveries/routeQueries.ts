import { and, eq, getTableColumns, inArray, isNull, lt, or, sql, type SQL } from 'drizzle-orm';
import { groupBy, omit } from 'es-toolkit';

import type { ListQuery, Page } from '@/domain/api/pagination';
import { getRolesWithPermission, hasPermission } from '@/domain/auth/permissions';
import { getBusinessDate } from '@/domain/company/businessDay';
import type { RouteListQuery } from '@/domain/deliveries/requests';
import { getRouteProgress } from '@/domain/deliveries/rules';
import type { DeliveryRoute, RouteSummary, Stop } from '@/domain/deliveries/schemas';
import type { User } from '@/domain/users/schemas';
import { matchAny, matchFilter, matchSearchTerm, normalizeText } from '@/server/db/conditions';
import type { Database } from '@/server/db/pool';
import { defineStatement } from '@/server/db/statements';
import { selectPage } from '@/server/http/pagination';
import { requireRecord } from '@/server/http/problems';
import { getCompany } from '@/server/modules/company/queries';
import { locations } from '@/server/modules/locations/tables';
import { userColumns } from '@/server/modules/users/queries';
import { users } from '@/server/modules/users/tables';

import { listRouteStops } from './stopQueries';
import { routes } from './tables';

const routeHeaderColumns = {
  ...omit(getTableColumns(routes), [
    'formerDriverIds',
    'polyline',
    'stopPositions',
    'discardedAt',
    'createdAt',
  ]),
  location: { name: locations.name, lat: locations.lat, lng: locations.lng },
  driverName: users.name,
};

const isActiveRouteRow = sql`${routes.status} = 'active'`;

/** Without `routes.plan`, a user reads only their own published routes. */
function matchReadableRoutes(reader: User): SQL | undefined {
  if (hasPermission(reader.role, 'routes.plan')) return undefined;
  return and(eq(routes.driverId, reader.id), sql`${routes.status} <> 'draft'`);
}

export async function canReadRoute(db: Database, reader: User, routeId: string): Promise<boolean> {
  const condition = matchReadableRoutes(reader);
  return !condition || (await db.$count(routes, and(eq(routes.id, routeId), condition))) > 0;
}

function defineRouteLookup(
  name: string,
  condition: SQL,
): (db: Database, placeholderValues: Record<string, string>) => Promise<DeliveryRoute[]> {
  const prepareLookup = defineStatement(name, (db) =>
    db
      .select({ ...routeHeaderColumns, polyline: routes.polyline })
      .from(routes)
      .innerJoin(locations, eq(locations.id, routes.locationId))
      .leftJoin(users, eq(users.id, routes.driverId))
      .where(and(condition, isNull(routes.discardedAt)))
      .orderBy(routes.date, routes.startTime, routes.createdAt),
  );
  return async (db, placeholderValues) => {
    const rows = await prepareLookup(db).execute(placeholderValues);
    const routeStops = await listRouteStops(
      db,
      rows.map((row) => row.id),
    );
    const stopsByRouteId = groupBy(routeStops, (stop) => stop.routeId);
    return rows.map((row) => ({ ...row, stops: stopsByRouteId[row.id] ?? [] }));
  };
}

const selectRoute = defineRouteLookup('select_route', eq(routes.id, sql.placeholder('id')));

const today = sql`${sql.placeholder('today')}::date`;
const selectAssignedRoutes = defineRouteLookup(
  'select_assigned_routes',
  sql`${routes.driverId} = ${sql.placeholder('driverId')} and (
    (${routes.status} <> 'draft' and ${routes.date} between ${today} and ${today} + 1)
    or (${isActiveRouteRow} and (${routes.date} < ${today} or ${routes.startedAt} is not null)))`,
);

export async function findRoute(db: Database, id: string): Promise<DeliveryRoute | undefined> {
  const [route] = await selectRoute(db, { id });
  return route;
}

export async function getRoute(db: Database, id: string): Promise<DeliveryRoute> {
  return requireRecord(await findRoute(db, id), 'route', id);
}

export async function listAssignedRoutes(db: Database, driverId: string): Promise<DeliveryRoute[]> {
  const { timeZone } = await getCompany(db);
  const assignedRoutes = await selectAssignedRoutes(db, {
    driverId,
    today: getBusinessDate(Date.now(), timeZone),
  });
  return assignedRoutes.filter((route) => route.stops.length > 0);
}

/** Lists the drivers first, so that the planner knows how many routes match. */
async function matchDriverName(db: Database, searchTerm: string | undefined): Promise<SQL | undefined> {
  const nameCondition = matchSearchTerm(normalizeText(users.name), searchTerm);
  if (!nameCondition) return undefined;
  const { rows } = await db.execute<{ id: string }>(sql`
    select id from users where ${nameCondition} and exists (select from routes where driver_id = users.id offset 0)`);
  return inArray(
    routes.driverId,
    rows.map((row) => row.id),
  );
}

export async function listRoutes(
  db: Database,
  reader: User,
  query: RouteListQuery & { ids?: readonly string[] },
): Promise<Page<RouteSummary>> {
  const { date, includeUnfinished } = query;
  const unfinishedCondition =
    date && includeUnfinished ? and(isActiveRouteRow, lt(routes.date, date)) : undefined;
  const driverCondition = await matchDriverName(db, query.search);
  const columns = { date: routes.date, createdAt: routes.createdAt, id: routes.id };
  const { items, nextCursor } = await selectPage(query, { columns, direction: 'desc' }, (page) =>
    db
      .select({
        ...routeHeaderColumns,
        createdAt: routes.createdAt,
        stops: sql<Pick<Stop, 'status' | 'flag'>[]>`to_json(array(
          select json_build_object('status', stops.status, 'flag', flag)
          from stops where route_id = routes.id and removed_at is null))`,
      })
      .from(routes)
      .innerJoin(locations, eq(locations.id, routes.locationId))
      .leftJoin(users, eq(users.id, routes.driverId))
      .where(
        and(
          page.cursorCondition,
          isNull(routes.discardedAt),
          matchReadableRoutes(reader),
          or(matchFilter(routes.date, date), unfinishedCondition),
          matchFilter(routes.id, query.ids),
          matchFilter(routes.driverId, query.driverId),
          matchFilter(routes.locationId, query.locationId),
          matchFilter(routes.status, query.status),
          driverCondition,
        ),
      )
      .orderBy(...page.orderBy)
      .limit(page.limit),
  );
  return {
    items: items.map(({ createdAt, stops, ...route }) => ({ ...route, progress: getRouteProgress(stops) })),
    nextCursor,
  };
}

const isDriverRow = and(eq(users.active, true), inArray(users.role, getRolesWithPermission('routes.work')));

/** Returns those of `userIds` that can be given a route. */
export async function filterDriverIds(db: Database, userIds: readonly string[]): Promise<string[]> {
  const rows = await db
    .select({ id: users.id })
    .from(users)
    .where(and(matchAny(users.id, userIds), isDriverRow));
  return rows.map((row) => row.id);
}

export function listDrivers(db: Database, query: ListQuery): Promise<Page<User>> {
  return selectPage(query, { columns: { name: users.name, id: users.id }, direction: 'asc' }, (page) =>
    db
      .select(userColumns)
      .from(users)
      .where(and(page.cursorCondition, isDriverRow, matchSearchTerm(normalizeText(users.name), query.search)))
      .orderBy(...page.orderBy)
      .limit(page.limit),
  );
}
