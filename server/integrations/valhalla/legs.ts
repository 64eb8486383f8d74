import type { Position } from '@/domain/planning/travel';

import type { RoadLeg, ValhallaApi } from './api';

/** Valhalla's default limit. */
const MAX_ROUTE_LOCATION_COUNT = 20;

/** Bisects a route that is too long or fails, until each leg without a path is isolated as null. */
export async function fetchLegs(api: ValhallaApi, positions: Position[]): Promise<(RoadLeg | null)[]> {
  if (positions.length < 2) return [];
  const legs = positions.length <= MAX_ROUTE_LOCATION_COUNT ? await api.requestRoute(positions) : null;
  if (legs) return legs;
  if (positions.length === 2) return [null];
  const middleIndex = Math.floor(positions.length / 2);
  return [
    ...(await fetchLegs(api, positions.slice(0, middleIndex + 1))),
    ...(await fetchLegs(api, positions.slice(middleIndex))),
  ];
}
