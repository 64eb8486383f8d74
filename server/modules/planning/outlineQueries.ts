import { and, eq, isNull, sql } from 'drizzle-orm';

import type { RouteOutline } from '@/domain/planning/schemas';
import type { Position } from '@/domain/planning/travel';
import { matchAny } from '@/server/db/conditions';
import type { Database } from '@/server/db/pool';
import { routes, stops } from '@/server/modules/deliveries/tables';
import { orders } from '@/server/modules/orders/tables';
import { isSavedPositionOfOrder, orderPositionColumns } from '@/server/modules/positions/queries';
import { addressPositions } from '@/server/modules/positions/tables';

export function listRouteOutlines(db: Database, ids: readonly string[]): Promise<RouteOutline[]> {
  const { lat, lng } = orderPositionColumns;
  return db
    .select({
      id: routes.id,
      polyline: routes.polyline,
      stopPositions: sql<Position[]>`coalesce(
        json_agg(json_build_object('lat', ${lat}, 'lng', ${lng}) order by ${stops.seq}) filter (where ${lat} is not null),
        '[]')`,
    })
    .from(routes)
    .innerJoin(stops, and(eq(stops.routeId, routes.id), isNull(stops.removedAt)))
    .innerJoin(orders, eq(orders.id, stops.orderId))
    .leftJoin(addressPositions, isSavedPositionOfOrder)
    .where(matchAny(routes.id, ids))
    .groupBy(routes.id);
}
