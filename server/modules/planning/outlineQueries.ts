import type { RouteOutline } from '@/domain/planning/schemas';
import { matchAny } from '@/server/db/conditions';
import type { Database } from '@/server/db/pool';
import { routes } from '@/server/modules/deliveries/tables';

export function listRouteOutlines(db: Database, ids: readonly string[]): Promise<RouteOutline[]> {
  const { id, polyline, stopPositions } = routes;
  return db.select({ id, polyline, stopPositions }).from(routes).where(matchAny(id, ids));
}
