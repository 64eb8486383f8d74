import { isEqual, partition, pick } from 'es-toolkit';

import { hasPosition } from '@/domain/deliveries/checkIn';
import { getDepartureTiming } from '@/domain/deliveries/etas';
import { sortVisitedStops, validateStatus } from '@/domain/deliveries/rules';
import type { DeliveryRoute, Stop } from '@/domain/deliveries/schemas';
import { estimateMatrix } from '@/domain/planning/estimates';
import type { RequestContext } from '@/server/context';
import { runTransaction } from '@/server/db/transaction';
import { assertNoViolation, ProblemError } from '@/server/http/problems';
import { getCompany } from '@/server/modules/company/queries';
import { lockRoute } from '@/server/modules/deliveries/locks';
import { getRoute } from '@/server/modules/deliveries/routeQueries';
import { reorderStops } from '@/server/modules/deliveries/stopPlanning';
import { getEstimateSettings } from '@/server/modules/positions/queries';
import { ROUTE_SEARCH_LIMIT } from '@/server/solver/searchLimits';

import { createSolverStop, DEPOT_NODE } from './solverStops';
import { getDurationMatrix, prefetchRoadLegs } from './travelTimes';

/** Shorter than the app's request timeout, so that an unresponsive engine still leads to a reply. */
const ROAD_ENGINE_TIMEOUT_MS = 12_000;
const START_NODE = 1;
const FIRST_STOP_NODE = 2;

/** Returns the visited stops, then the pending ones in their best order. A stop without a position keeps its index. */
async function findBestOrder(context: RequestContext, route: DeliveryRoute): Promise<Stop[]> {
  const [pendingStops, otherStops] = partition(route.stops, (stop) => stop.status === 'pending');
  const visitedStops = sortVisitedStops(otherStops);
  const movableStops = pendingStops.filter(hasPosition);
  if (movableStops.length < 2) return route.stops;

  const signal = AbortSignal.timeout(ROAD_ENGINE_TIMEOUT_MS);
  const positions = [
    route.location,
    visitedStops.filter(hasPosition).at(-1) ?? route.location,
    ...movableStops,
  ];
  const matrix = await getDurationMatrix(context, positions, { signal });
  if (matrix.durationsS.includes(Infinity)) {
    // The route's totals count a leg without a road as an estimate, so the search must too.
    const estimatesS = estimateMatrix(positions, await getEstimateSettings(context.db)).durationsS;
    matrix.durationsS = matrix.durationsS.map((durationS, cell) =>
      durationS < Infinity ? durationS : (estimatesS[cell] ?? durationS),
    );
  }

  const { timeZone } = await getCompany(context.db);
  const { departureS, notBeforeS } = getDepartureTiming(route, Date.now(), timeZone);
  const { visits } = await context.adapters.workerPool.runTask('solveRoute', {
    matrix,
    shift: {
      startNode: START_NODE,
      endNode: DEPOT_NODE,
      startS: Math.round(Math.max(departureS, notBeforeS)),
      endS: Infinity,
    },
    stops: movableStops.map(({ order }, index) =>
      createSolverStop(FIRST_STOP_NODE + index, order.deliveryWindow, route.serviceMinutes),
    ),
    limit: ROUTE_SEARCH_LIMIT,
  });

  const solvedStops = visits.flatMap(({ node }) => movableStops[node - FIRST_STOP_NODE] ?? []);
  const stops = [
    ...visitedStops,
    ...pendingStops.map((stop) => (hasPosition(stop) && solvedStops.shift()) || stop),
  ];
  if (!matrix.isEstimate) await prefetchRoadLegs(context, { ...route, stops }, signal);
  return stops;
}

function getSearchInput(route: DeliveryRoute): object {
  return {
    ...pick(route, ['date', 'location', 'startTime', 'serviceMinutes', 'startedAt']),
    stops: route.stops.map(({ id, status, lat, lng, order }) => [id, status, lat, lng, order.deliveryWindow]),
  };
}

/** Searches without holding a lock, and saves the result only if the route is still as it was read. */
export async function optimizeRoute(context: RequestContext, id: string): Promise<DeliveryRoute> {
  const route = await getRoute(context.db, id);
  assertNoViolation(validateStatus('route', route, ['draft', 'active']));
  const stopIds = (await findBestOrder(context, route)).map((stop) => stop.id);

  return runTransaction(context, { actor: context.actor }, async (tx) => {
    const lockedRoute = await lockRoute(tx, id);
    if (!isEqual(getSearchInput(await getRoute(tx.db, id)), getSearchInput(route))) {
      throw new ProblemError({
        code: 'route_changed',
        detail: `route ${id} changed during the optimisation`,
      });
    }
    await reorderStops(tx, lockedRoute, stopIds);
    return getRoute(tx.db, id);
  });
}
