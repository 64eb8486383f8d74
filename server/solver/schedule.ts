import { getDurationS, type DurationMatrix, type RouteStop, type Shift } from './problem';

export interface Visit {
  node: number;
  /** The driving time from the previous node; 0 if that leg is unreachable. */
  travelS: number;
  arrivalS: number;
  waitS: number;
  /** How long after `windowEndS` the service starts. */
  latenessS: number;
  departureS: number;
}

export interface ScheduleTotals {
  travelS: number;
  waitS: number;
  latenessS: number;
  lateStopCount: number;
  /** An unreachable leg adds no time, and the next leg starts from the last node that was reached. */
  unreachableLegCount: number;
  /** The arrival at the shift's `endNode`. */
  finishS: number;
  overtimeS: number;
}

export interface Schedule extends ScheduleTotals {
  visits: Visit[];
}

/** Simulates driving to `stops` in order. Without `onVisit` it allocates nothing per stop. */
export function simulateRoute(
  matrix: DurationMatrix,
  shift: Shift,
  stops: RouteStop[],
  onVisit?: (visit: Visit) => void,
): ScheduleTotals {
  let totalTravelS = 0;
  let totalWaitS = 0;
  let totalLatenessS = 0;
  let lateStopCount = 0;
  let unreachableLegCount = 0;
  let previousNode = shift.startNode;
  let timeS = shift.startS;

  for (let index = 0; index <= stops.length; index++) {
    const stop = index < stops.length ? stops[index] : undefined;
    const node = stop ? stop.node : shift.endNode;
    let travelS = getDurationS(matrix, previousNode, node);
    if (travelS === Infinity) {
      unreachableLegCount++;
      travelS = 0;
    } else {
      previousNode = node;
    }
    totalTravelS += travelS;
    timeS += travelS;
    if (!stop) break;

    const arrivalS = timeS;
    const waitS = Math.max(0, stop.windowStartS - arrivalS);
    const latenessS = Math.max(0, arrivalS + waitS - stop.windowEndS);
    timeS += waitS + stop.serviceS;
    totalWaitS += waitS;
    totalLatenessS += latenessS;
    if (latenessS > 0) lateStopCount++;
    onVisit?.({ node, travelS, arrivalS, waitS, latenessS, departureS: timeS });
  }

  return {
    travelS: totalTravelS,
    waitS: totalWaitS,
    latenessS: totalLatenessS,
    lateStopCount,
    unreachableLegCount,
    finishS: timeS,
    overtimeS: Math.max(0, timeS - shift.endS),
  };
}

/** The arrival, wait and lateness at each of `stops`, in the given order, and their totals. */
export function computeSchedule(matrix: DurationMatrix, shift: Shift, stops: RouteStop[]): Schedule {
  const visits: Visit[] = [];
  return { ...simulateRoute(matrix, shift, stops, (visit) => visits.push(visit)), visits };
}
