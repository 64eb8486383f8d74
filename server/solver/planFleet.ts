import { difference } from 'es-toolkit';

import { searchFleet } from './fleet/searchFleet';
import { validateProblem, type FleetProblem, type SearchOptions } from './problem';
import { computeSchedule, type Schedule } from './schedule';
import { createSearchContext } from './search/context';
import { checkDirectTrip, explainUnassignedStop, type UnassignedReason } from './unassignedReasons';

export interface FleetPlan {
  /** One per vehicle, in the order of `vehicles`. An unused vehicle has no visits. */
  routes: Schedule[];
  unassigned: { node: number; reason: UnassignedReason }[];
}

/** Distributes stops over vehicles within every capacity, shift and window, and explains each one left out. */
export function planFleet(
  problem: FleetProblem & SearchOptions,
  onProgress?: (fraction: number) => void,
): FleetPlan {
  const { matrix, vehicles, stops } = problem;
  const context = createSearchContext(problem, onProgress);
  validateProblem(matrix, stops, vehicles);

  const servableStops = stops.filter((stop) =>
    vehicles.some((vehicle) => checkDirectTrip(matrix, vehicle, stop) === null),
  );
  const stopsByVehicle = searchFleet({ ...problem, stops: servableStops }, context);
  const routes = vehicles.map((vehicle, index) =>
    computeSchedule(matrix, vehicle, stopsByVehicle[index] ?? []),
  );
  const unassigned = difference(stops, stopsByVehicle.flat()).map((stop) => ({
    node: stop.node,
    reason: explainUnassignedStop(matrix, vehicles, stopsByVehicle, stop),
  }));
  return { routes, unassigned };
}
