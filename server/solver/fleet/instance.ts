import { clamp, isEqual, sum } from 'es-toolkit';

import {
  WAIT_WEIGHT,
  type DurationMatrix,
  type FleetProblem,
  type FleetStop,
  type Vehicle,
} from '../problem';
import { findNearestNodes } from '../search/neighbours';

const NEIGHBOUR_COUNT = 100;
/** A route that is `n` stops off its share costs `IMBALANCE_COST_S * n ** 2 / share` seconds of driving. */
const IMBALANCE_COST_S = 900;
const MAX_SHIFT_S = 24 * 3_600;

/** A fleet problem in the layout that the search reads: typed arrays indexed by node. */
export interface FleetInstance extends DurationMatrix {
  /** `durationsS` transposed, so that the legs into one node are contiguous in memory. */
  inboundDurationsS: Float32Array;
  vehicles: Vehicle[];
  /** For each vehicle, the index of the first vehicle that is interchangeable with it. */
  vehicleTypes: number[];
  /** For each vehicle, the cost of the square of its stop count; 0 unless the problem `isBalanced`. */
  balanceWeights: number[];
  stopNodes: number[];
  boxCounts: Float64Array;
  servicesS: Float64Array;
  windowStartsS: Float64Array;
  windowEndsS: Float64Array;
  /**
   * The cost of each second between a route's start and finish, on top of its driving time. It ranks
   * solutions with the same stops as `WAIT_WEIGHT` does, but never gives an insertion a negative cost.
   */
  spanWeight: number;
  /** If false, the search skips all time calculations. */
  hasTimeConstraints: boolean;
  /** For each stop: the stop itself, then the nearest other stops. */
  neighbours: (Int32Array | undefined)[];
}

/**
 * For a fixed total of stops, the sum of `count ** 2 / share` differs from that of `(count - share) ** 2 / share`
 * by a constant, and never gives an insertion a negative cost.
 */
function computeBalanceWeights({ vehicles, stops, isBalanced }: FleetProblem): number[] {
  const shiftsS = vehicles.map(({ startS, endS }) => clamp(endS - startS, 1, MAX_SHIFT_S));
  const stopsPerSecond = stops.length / sum(shiftsS);
  return shiftsS.map((shiftS) => (isBalanced ? IMBALANCE_COST_S / Math.max(1, shiftS * stopsPerSecond) : 0));
}

export function createFleetInstance(problem: FleetProblem): FleetInstance {
  const { matrix, vehicles, stops, isWaitingFree } = problem;
  const { nodeCount, durationsS } = matrix;
  const earliestStartS = Math.min(...vehicles.map((vehicle) => vehicle.startS));
  const hasWaitCost = !isWaitingFree && stops.some((stop) => stop.windowStartS > earliestStartS);
  const stopNodes = stops.map((stop) => stop.node);

  function indexByNode(field: keyof FleetStop): Float64Array {
    const values = new Float64Array(nodeCount);
    for (const stop of stops) values[stop.node] = stop[field];
    return values;
  }

  function listNeighbours(node: number): Int32Array {
    const row = durationsS.subarray(node * nodeCount);
    return Int32Array.of(node, ...findNearestNodes(node, stopNodes, row, NEIGHBOUR_COUNT));
  }

  return {
    nodeCount,
    durationsS,
    inboundDurationsS: transposeDurations(matrix),
    vehicles,
    vehicleTypes: vehicles.map((vehicle) => vehicles.findIndex((other) => isEqual(other, vehicle))),
    balanceWeights: computeBalanceWeights(problem),
    stopNodes,
    boxCounts: indexByNode('boxCount'),
    servicesS: indexByNode('serviceS'),
    windowStartsS: indexByNode('windowStartS'),
    windowEndsS: indexByNode('windowEndS'),
    spanWeight: hasWaitCost ? WAIT_WEIGHT / (1 - WAIT_WEIGHT) : 0,
    hasTimeConstraints:
      hasWaitCost ||
      stops.some((stop) => stop.windowEndS < Infinity) ||
      vehicles.some((vehicle) => vehicle.endS < Infinity),
    neighbours: Array.from({ length: nodeCount }, (_, node) =>
      stopNodes.includes(node) ? listNeighbours(node) : undefined,
    ),
  };
}

/** Returns `durationsS` itself if it is symmetric, which halves the search's cache footprint. */
function transposeDurations({ nodeCount, durationsS }: DurationMatrix): Float32Array {
  const transposed = durationsS.map(
    (_, cell) => durationsS[(cell % nodeCount) * nodeCount + Math.floor(cell / nodeCount)] ?? 0,
  );
  return transposed.every((durationS, cell) => durationS === durationsS[cell]) ? durationsS : transposed;
}
