import type { Random } from '../search/random';
import type { FleetRoute } from './route';
import type { FleetSolution } from './solution';

const MEAN_REMOVED_STOP_COUNT = 10;
const MAX_STRING_LENGTH = 10;
const SPLIT_STRING_PROBABILITY = 0.5;
const GAP_GROWTH_PROBABILITY = 0.9;
const TAIL_EXCHANGE_PROBABILITY = 0.1;
const REVERSAL_PROBABILITY = 0.4;
const UNASSIGNED_SEED_PROBABILITY = 0.2;
const MAX_RETRIED_STOP_COUNT = 5;

/**
 * Removes strings of consecutive stops from the routes near a random seed stop, as in Christiaens and
 * Vanden Berghe's SISR. The removed stops, and a few unassigned ones, become the solution's `pendingNodes`.
 */
export function ruinSolution(solution: FleetSolution, random: Random): void {
  const { instance, unassignedNodes, routesByNode } = solution;
  const hasUnassigned = unassignedNodes.length > 0;
  const isSeedUnassigned = hasUnassigned && random.drawBoolean(UNASSIGNED_SEED_PROBABILITY);
  const seedNode = random.drawItem(isSeedUnassigned ? unassignedNodes : instance.stopNodes) ?? 0;
  const neighbours = instance.neighbours[seedNode];
  if (!neighbours) return;
  if (hasUnassigned) retryUnassignedStops(solution, neighbours, random);
  if (random.drawBoolean(TAIL_EXCHANGE_PROBABILITY)) exchangeTails(solution, seedNode, neighbours, random);

  const assignedCount = instance.stopNodes.length - unassignedNodes.length;
  const maxLength = Math.min(MAX_STRING_LENGTH, assignedCount / Math.max(1, solution.usedRouteCount));
  const stringCount = 1 + random.drawIndex((4 * MEAN_REMOVED_STOP_COUNT) / (1 + maxLength) - 1);
  const ruinedRoutes: FleetRoute[] = [];
  for (let rank = 0; rank < neighbours.length && ruinedRoutes.length < stringCount; rank++) {
    const node = neighbours[rank] ?? 0;
    const route = routesByNode[node];
    // A route loses a second string only once every route has lost one.
    if (!route || (ruinedRoutes.length < solution.usedRouteCount && ruinedRoutes.includes(route))) continue;
    ruinedRoutes.push(route);
    removeString(solution, route, node, 1 + random.drawIndex(Math.min(route.stopCount, maxLength)), random);
  }
}

/** Retries one unassigned stop from anywhere, since freed capacity serves any, and those near the seed. */
function retryUnassignedStops(solution: FleetSolution, neighbours: Int32Array, random: Random): void {
  const { pendingNodes, routesByNode, unassignedNodes } = solution;
  const randomNode = random.drawItem(unassignedNodes) ?? 0;
  const retriedCount = 1 + random.drawIndex(MAX_RETRIED_STOP_COUNT);
  pendingNodes.push(randomNode);
  for (const node of neighbours) {
    if (pendingNodes.length >= retriedCount) return;
    if (!routesByNode[node] && node !== randomNode) pendingNodes.push(node);
  }
}

/** A 2-opt* move from the seed to its nearest stop on another route, which short strings cannot achieve. */
function exchangeTails(
  solution: FleetSolution,
  seedNode: number,
  neighbours: Int32Array,
  random: Random,
): void {
  const route = solution.routesByNode[seedNode];
  if (!route) return;
  for (const node of neighbours) {
    const otherRoute = solution.routesByNode[node];
    if (!otherRoute || otherRoute === route) continue;
    if (random.drawBoolean(REVERSAL_PROBABILITY)) {
      solution.replaceTail(otherRoute, 1, otherRoute.copyTail(1).reverse());
    }
    const index = route.findIndex(seedNode) + 1;
    const otherIndex = otherRoute.findIndex(node);
    const tail = route.copyTail(index);
    solution.replaceTail(route, index, otherRoute.copyTail(otherIndex));
    solution.replaceTail(otherRoute, otherIndex, tail);
    return;
  }
}

/** Removes `length` stops around `node`. A split string leaves a gap of stops in its middle on the route. */
function removeString(
  solution: FleetSolution,
  route: FleetRoute,
  node: number,
  length: number,
  random: Random,
): void {
  let gapLength = 0;
  if (length > 1 && length < route.stopCount && random.drawBoolean(SPLIT_STRING_PROBABILITY)) {
    do gapLength++;
    while (length + gapLength < route.stopCount && random.drawBoolean(GAP_GROWTH_PROBABILITY));
  }
  const span = length + gapLength;
  const nodeIndex = route.findIndex(node);
  const minStartIndex = Math.max(1, nodeIndex - span + 1);
  const maxStartIndex = Math.min(nodeIndex, route.stopCount - span + 1);
  const startIndex = minStartIndex + random.drawIndex(maxStartIndex - minStartIndex + 1);
  const gapIndex = startIndex + 1 + random.drawIndex(length - 1);
  solution.detachStops(route, startIndex, gapIndex);
  solution.detachStops(route, gapIndex + gapLength, startIndex + span);
  solution.removeDetachedStops(route);
}
