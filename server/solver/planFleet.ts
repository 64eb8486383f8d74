import { difference } from 'es-toolkit';

import { searchFleet } from './fleet/searchFleet';
import {
  validateProblem,
  type DurationMatrix,
  type FleetStop,
  type SearchOptions,
  type Vehicle,
} from './problem';
import { DEFAULT_WAIT_WEIGHT, refineSchedule } from './refineSchedule';
import { computeSchedule, type Schedule } from './schedule';
import { allocateBudget, createSearchContext } from './search/context';
import { checkDirectTrip, explainUnassignedStop, type UnassignedReason } from './unassignedReasons';

/** The fraction of the budget that is reserved for reducing waiting within each route. */
const REFINEMENT_BUDGET_FRACTION = 0.1;

export interface FleetProblem extends SearchOptions {
  matrix: DurationMatrix;
  vehicles: Vehicle[];
  stops: FleetStop[];
}

export interface FleetPlan {
  /** One per vehicle, in the order of `vehicles`. An unused vehicle has no visits. */
  routes: Schedule[];
  unassigned: { node: number; reason: UnassignedReason }[];
}

/** Distributes stops over vehicles within every capacity, shift and window, and explains each one left out. */
export function planFleet(problem: FleetProblem, onProgress?: (fraction: number) => void): FleetPlan {
  const { matrix, vehicles, stops, waitWeight = DEFAULT_WAIT_WEIGHT } = problem;
  const context = createSearchContext(problem, onProgress);
  validateProblem(matrix, stops, vehicles);

  const servableStops = stops.filter((stop) =>
    vehicles.some((vehicle) => checkDirectTrip(matrix, vehicle, stop) === null),
  );
  const earliestStartS = Math.min(...vehicles.map((vehicle) => vehicle.startS));
  const hasWaitCost = waitWeight > 0 && servableStops.some((stop) => stop.windowStartS > earliestStartS);
  const searchFraction = hasWaitCost ? 1 - REFINEMENT_BUDGET_FRACTION : 1;
  const stopsByVehicle = searchFleet(
    matrix,
    vehicles,
    servableStops,
    allocateBudget(context, searchFraction),
  );

  const routes = vehicles.map((vehicle, index) => {
    const routeStops = stopsByVehicle[index] ?? [];
    const schedule = computeSchedule(matrix, vehicle, routeStops);
    if (!hasWaitCost || schedule.waitS === 0) return schedule;
    const routeContext = allocateBudget(context, 1 / (vehicles.length - index));
    return computeSchedule(
      matrix,
      vehicle,
      refineSchedule(matrix, vehicle, routeStops, waitWeight, routeContext),
    );
  });
  const unassigned = difference(stops, stopsByVehicle.flat()).map((stop) => ({
    node: stop.node,
    reason: explainUnassignedStop(matrix, vehicles, stopsByVehicle, stop),
  }));
  return { routes, unassigned };
}
