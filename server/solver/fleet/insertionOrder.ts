import { getDurationS } from '../problem';
import type { Random } from '../search/random';
import { sortAscending } from '../search/sort';
import type { FleetInstance } from './instance';

const SHUFFLE_PROBABILITY = 0.35;

/** Sort keys, indexed by node, for the order in which stops are inserted. A repeated key is drawn more often. */
export function createSortKeys(instance: FleetInstance): Float64Array[] {
  const { boxCounts, windowStartsS, windowEndsS, vehicles, hasTimeConstraints } = instance;
  const depotNode = vehicles[0]?.startNode ?? 0;
  const largestFirst = boxCounts.map((boxCount) => -boxCount);
  const nearestFirst = boxCounts.map((_, node) => getDurationS(instance, depotNode, node));
  const farthestFirst = nearestFirst.map((durationS) => -durationS);
  const narrowestFirst = windowEndsS.map((endS, node) => endS - (windowStartsS[node] ?? 0));
  const commonKeys = [largestFirst, largestFirst, farthestFirst, farthestFirst, nearestFirst];
  return [
    ...commonKeys,
    ...(hasTimeConstraints ? [narrowestFirst, windowEndsS] : [largestFirst, largestFirst]),
  ];
}

/** Shuffles `nodes` in place, or sorts them by one of `sortKeys`. */
export function sortNodesForInsertion(nodes: number[], sortKeys: Float64Array[], random: Random): void {
  if (random.drawBoolean(SHUFFLE_PROBABILITY)) random.shuffleValues(nodes);
  else sortAscending(nodes, random.drawItem(sortKeys));
}
