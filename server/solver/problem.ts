/** Every time in a problem is in whole seconds after an origin that the caller chooses, such as midnight. */
export interface DurationMatrix {
  nodeCount: number;
  /** Row-major: `durationsS[from * nodeCount + to]`. `Infinity` marks an unreachable pair. */
  durationsS: Float32Array;
}

export interface RouteStop {
  /** The stop's index in the matrix. Stops at one position still have one node each. */
  node: number;
  serviceS: number;
  /** The earliest start of service; 0 for no bound. A vehicle that arrives earlier waits. */
  windowStartS: number;
  /** The latest start of service; `Infinity` for no bound. */
  windowEndS: number;
}

export interface FleetStop extends RouteStop {
  boxCount: number;
}

export interface Shift {
  /** The depot, or the last visited stop of a started route. */
  startNode: number;
  endNode: number;
  /** The departure from `startNode`. */
  startS: number;
  /** The latest arrival at `endNode`; `Infinity` for no bound. */
  endS: number;
}

export interface Vehicle extends Shift {
  /** `Infinity` for no bound. */
  capacityBoxes: number;
}

export interface SearchOptions {
  /** A search bounded by `iterationCount` is deterministic for a given `seed`. */
  limit: { timeLimitMs: number } | { iterationCount: number };
  seed?: number;
}

interface Objective {
  /** Minimises driving time alone, instead of also charging `WAIT_WEIGHT` for waiting. */
  isWaitingFree?: boolean;
}

export interface RouteProblem extends Objective {
  matrix: DurationMatrix;
  shift: Shift;
  /** The stops that may move, in their current order. Visited stops are omitted; the last is `startNode`. */
  stops: RouteStop[];
}

export interface FleetProblem extends Objective {
  matrix: DurationMatrix;
  vehicles: Vehicle[];
  stops: FleetStop[];
  /** Also shares the stops between the vehicles, in proportion to the lengths of their shifts. */
  isBalanced?: boolean;
}

/** The cost of one second of waiting, relative to one second of driving. */
export const WAIT_WEIGHT = 0.5;

export function getDurationS(matrix: DurationMatrix, from: number, to: number): number {
  return from === to ? 0 : (matrix.durationsS[from * matrix.nodeCount + to] ?? Infinity);
}

/** Throws a `RangeError` for input that the search would silently misread. */
export function validateProblem(matrix: DurationMatrix, stops: RouteStop[], shifts: Shift[]): void {
  const { nodeCount, durationsS } = matrix;
  if (durationsS.length !== nodeCount ** 2) {
    throw new RangeError(`durationsS has ${durationsS.length} cells; expected ${nodeCount ** 2}.`);
  }
  if (!durationsS.every((durationS) => durationS >= 0)) {
    throw new RangeError('durationsS contains a negative value or NaN.');
  }
  const terminalNodes = new Set(shifts.flatMap((shift) => [shift.startNode, shift.endNode]));
  const nodes = [...terminalNodes, ...stops.map((stop) => stop.node)];
  const invalidNode = nodes.find((node) => !Number.isInteger(node) || node < 0 || node >= nodeCount);
  if (invalidNode !== undefined) {
    throw new RangeError(`Node ${invalidNode} is outside a matrix with nodeCount ${nodeCount}.`);
  }
  if (new Set(nodes).size < nodes.length) {
    throw new RangeError('Each stop needs a node that no other stop, startNode or endNode uses.');
  }
  const timesS = [
    ...stops.flatMap((stop) => [stop.serviceS, stop.windowStartS, stop.windowEndS]),
    ...shifts.flatMap((shift) => [shift.startS, shift.endS]),
  ];
  if (timesS.some(Number.isNaN)) throw new RangeError('A time in stops or shifts is NaN.');
}
