import { differenceBy, partition } from 'es-toolkit';

import { searchFleet } from './fleet/searchFleet';
import {
  validateProblem,
  WAIT_WEIGHT,
  type RouteProblem,
  type RouteStop,
  type SearchOptions,
} from './problem';
import { compareSchedules, refineSchedule } from './refineSchedule';
import { computeSchedule, simulateRoute, type Schedule } from './schedule';
import { allocateBudget, createSearchContext, type SearchContext } from './search/context';
import { searchTour } from './tour/searchTour';

/** Reorders one route. The result visits every stop, and is never worse than the given order. */
export function solveRoute(problem: RouteProblem & SearchOptions): Schedule {
  const { matrix, shift, stops } = problem;
  const waitWeight = problem.isWaitingFree ? 0 : WAIT_WEIGHT;
  const context = createSearchContext(problem);
  validateProblem(matrix, stops, [shift]);
  let bestStops = stops;

  function updateBestStops(candidateStops: RouteStop[]): void {
    const totals = simulateRoute(matrix, shift, candidateStops);
    const bestTotals = simulateRoute(matrix, shift, bestStops);
    if (compareSchedules(totals, bestTotals, waitWeight) < 0) bestStops = candidateStops;
  }

  if (stops.some((stop) => stop.windowStartS > shift.startS || stop.windowEndS < Infinity)) {
    updateBestStops(searchIgnoringWindows(problem, allocateBudget(context, 0.05)));
    updateBestStops(searchWithinWindows(problem, allocateBudget(context, 0.75)));
    updateBestStops(refineSchedule(matrix, shift, bestStops, waitWeight, context));
  } else {
    updateBestStops(searchIgnoringWindows(problem, context));
  }
  return computeSchedule(matrix, shift, bestStops);
}

/** Appends the unreachable stops, which would otherwise connect any two other stops at the same cost. */
function searchIgnoringWindows({ matrix, shift, stops }: RouteProblem, context: SearchContext): RouteStop[] {
  const [reachableStops, unreachableStops] = partition(
    stops,
    (stop) => simulateRoute(matrix, shift, [stop]).unreachableLegCount === 0,
  );
  return [...searchTour(matrix, shift, reachableStops, context), ...unreachableStops];
}

/** Serves as many stops as possible on time, and appends the rest, where they delay none of those. */
function searchWithinWindows(
  { matrix, shift, stops, isWaitingFree }: RouteProblem,
  context: SearchContext,
): RouteStop[] {
  const vehicle = { ...shift, endS: Infinity, capacityBoxes: Infinity };
  const fleetStops = stops.map((stop) => ({ ...stop, boxCount: 0 }));
  const onTimeStops = searchFleet(
    { matrix, vehicles: [vehicle], stops: fleetStops, isWaitingFree },
    context,
  ).flat();
  return [...onTimeStops, ...differenceBy(fleetStops, onTimeStops, (stop) => stop.node)];
}
