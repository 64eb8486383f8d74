import { sumBy } from 'es-toolkit';

import type { DurationMatrix, FleetStop, Vehicle } from './problem';
import { simulateRoute } from './schedule';

export type UnassignedReason =
  /** No road leads to the stop and back. */
  | 'unreachable'
  /** The stop has more boxes than any vehicle holds. */
  | 'exceeds_capacity'
  /** Even a direct trip misses the window. */
  | 'window_impossible'
  /** Even a direct trip ends after the shift. */
  | 'outside_shift'
  /** Every vehicle that could serve the stop alone is too full, or there is no vehicle. */
  | 'no_capacity_left'
  /** A vehicle has the capacity, but the stop would make it miss a window or the end of its shift. */
  | 'no_time_left';

/** In the order in which `checkDirectTrip` tests them. */
const directTripReasons = ['unreachable', 'exceeds_capacity', 'window_impossible', 'outside_shift'] as const;

/** Why `vehicle` cannot serve `stop` even as its only stop, or null if it can. */
export function checkDirectTrip(
  matrix: DurationMatrix,
  vehicle: Vehicle,
  stop: FleetStop,
): UnassignedReason | null {
  const totals = simulateRoute(matrix, vehicle, [stop]);
  if (totals.unreachableLegCount > 0) return 'unreachable';
  if (stop.boxCount > vehicle.capacityBoxes) return 'exceeds_capacity';
  if (totals.lateStopCount > 0) return 'window_impossible';
  return totals.overtimeS > 0 ? 'outside_shift' : null;
}

/** Why `stop` is on none of `routes`, judged by the vehicle that comes closest to serving it. */
export function explainUnassignedStop(
  matrix: DurationMatrix,
  vehicles: Vehicle[],
  routes: FleetStop[][],
  stop: FleetStop,
): UnassignedReason {
  const reasons = vehicles.map((vehicle) => checkDirectTrip(matrix, vehicle, stop));
  if (!reasons.includes(null)) {
    return directTripReasons.findLast((reason) => reasons.includes(reason)) ?? 'no_capacity_left';
  }
  const hasSpareCapacity = vehicles.some((vehicle, index) => {
    const loadedBoxCount = sumBy(routes[index] ?? [], (routeStop) => routeStop.boxCount);
    return reasons[index] === null && loadedBoxCount + stop.boxCount <= vehicle.capacityBoxes;
  });
  return hasSpareCapacity ? 'no_time_left' : 'no_capacity_left';
}
