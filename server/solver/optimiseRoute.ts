import { differenceBy, partition } from 'es-toolkit';

import { searchFleet } from './fleet/searchFleet';
import {
  validateProblem,
  type DurationMatrix,
  type RouteStop,
  type SearchOptions,
  type Shift,
} from './problem';
import { compareSchedules, DEFAULT_WAIT_WEIGHT, refineSchedule } from './refineSchedule';
import { computeSchedule, simulateRoute, type Schedule } from './schedule';
import { allocateBudget, createSearchContext, type SearchContext } from './search/context';
import { searchTour } from './tour/searchTour';

export interface RouteProblem extends SearchOptions {
  matrix: DurationMatrix;
  shift: Shift;
  /** The stops that may move, in their current order. Visited stops are omitted; the last is `startNode`. */
  stops: RouteStop[];
}

/** Reorders one route. The result visits every stop, and is never worse than the given order. */
export function optimiseRoute(problem: RouteProblem): Schedule {
  const { matrix, shift, stops, waitWeight = DEFAULT_WAIT_WEIGHT } = problem;
  const context = createSearchContext(problem);
  validateProblem(matrix, stops, [shift]);
  let bestStops = stops;

  function keepIfBetter(candidateStops: RouteStop[]): void {
    const totals = simulateRoute(matrix, shift, candidateStops);
    const bestTotals = simulateRoute(matrix, shift, bestStops);
    if (compareSchedules(totals, bestTotals, waitWeight) < 0) bestStops = candidateStops;
  }

  if (stops.some((stop) => stop.windowStartS > shift.startS || stop.windowEndS < Infinity)) {
    keepIfBetter(searchIgnoringWindows(problem, allocateBudget(context, 0.15)));
    keepIfBetter(searchWithinWindows(problem, allocateBudget(context, 0.55)));
    keepIfBetter(refineSchedule(matrix, shift, bestStops, waitWeight, context));
  } else {
    keepIfBetter(searchIgnoringWindows(problem, context));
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
function searchWithinWindows({ matrix, shift, stops }: RouteProblem, context: SearchContext): RouteStop[] {
  const vehicle = { ...shift, endS: Infinity, capacityBoxes: Infinity };
  const fleetStops = stops.map((stop) => ({ ...stop, boxCount: 0 }));
  const onTimeStops = searchFleet(matrix, [vehicle], fleetStops, context).flat();
  return [...onTimeStops, ...differenceBy(fleetStops, onTimeStops, (stop) => stop.node)];
}
