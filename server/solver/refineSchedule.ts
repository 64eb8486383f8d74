import type { DurationMatrix, RouteStop, Shift } from './problem';
import { simulateRoute, type ScheduleTotals } from './schedule';
import { runAnnealing } from './search/annealing';
import type { SearchContext } from './search/context';
import type { Random } from './search/random';

/** The cost of one second of lateness, relative to one second of driving. */
const LATENESS_WEIGHT = 0.5;
/** As a multiple of the mean leg duration. */
const START_TEMPERATURE = 0.5;
const COOLING_RATIO = 0.02;
const SHORT_SEGMENT_LENGTH = 3;

/**
 * Negative if `candidate` is the better schedule. In order of priority: fewer unreachable legs, fewer late
 * stops, less overtime, each of which gives an infinite difference; then weighted driving, waiting and lateness.
 */
export function compareSchedules(
  candidate: ScheduleTotals,
  reference: ScheduleTotals,
  waitWeight: number,
): number {
  const violationChange =
    candidate.unreachableLegCount - reference.unreachableLegCount ||
    candidate.lateStopCount - reference.lateStopCount ||
    candidate.overtimeS - reference.overtimeS;
  if (violationChange !== 0) return violationChange * Infinity;
  return (
    candidate.travelS -
    reference.travelS +
    waitWeight * (candidate.waitS - reference.waitS) +
    LATENESS_WEIGHT * (candidate.latenessS - reference.latenessS)
  );
}

/**
 * Improves the order of `stops` by `compareSchedules`. Each candidate is simulated in full, so this search is
 * slower than the other two, but it alone accounts for lateness and overtime.
 */
export function refineSchedule(
  matrix: DurationMatrix,
  shift: Shift,
  stops: RouteStop[],
  waitWeight: number,
  context: SearchContext,
): RouteStop[] {
  if (stops.length < 2) return stops;
  let current = { stops, totals: simulateRoute(matrix, shift, stops) };
  let best = current;
  const cooling = {
    startTemperature: (START_TEMPERATURE * current.totals.travelS) / stops.length,
    coolingRatio: COOLING_RATIO,
    maxIterationCount: 200 * stops.length ** 2,
  };
  runAnnealing(context, cooling, (tolerance) => {
    const candidateStops = moveRandomSegment(current.stops, context.random);
    const totals = simulateRoute(matrix, shift, candidateStops);
    if (compareSchedules(totals, current.totals, waitWeight) > tolerance) return;
    current = { stops: candidateStops, totals };
    if (compareSchedules(totals, best.totals, waitWeight) < 0) best = current;
  });
  return best.stops;
}

/** A copy of `stops` with one segment relocated, reversed, or both. */
function moveRandomSegment(stops: RouteStop[], random: Random): RouteStop[] {
  const movedStops = stops.slice();
  const startIndex = random.drawIndex(stops.length);
  const maxLength = random.drawBoolean(0.5) ? SHORT_SEGMENT_LENGTH : stops.length - startIndex;
  const segment = movedStops.splice(startIndex, 1 + random.drawIndex(maxLength));
  const isReversed = segment.length > 1 && random.drawBoolean(0.6);
  if (isReversed) segment.reverse();
  const isRelocated = !isReversed || random.drawBoolean(0.4);
  movedStops.splice(isRelocated ? random.drawIndex(movedStops.length + 1) : startIndex, 0, ...segment);
  return movedStops;
}
