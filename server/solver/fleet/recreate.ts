import type { Random } from '../search/random';
import { CheapestInsertion } from './insertion';
import type { FleetInstance } from './instance';
import { FleetSolution, UNASSIGNED_STOP_COST } from './solution';

/** Greedy insertion almost never pays for the first stop of a route, so some iterations force one. */
const NEW_ROUTE_PROBABILITY = 0.05;
/** Other iterations consider only the ruined routes and those of each stop's nearest neighbours. */
const FULL_SCAN_PROBABILITY = 0.1;
const SCANNED_NEIGHBOUR_COUNT = 12;

/** Inserts each pending stop where it costs least. Returns false as soon as the cost must exceed `maxCost`. */
export function recreateSolution(solution: FleetSolution, maxCost: number, random: Random): boolean {
  const { pendingNodes } = solution;
  const isFullScan = random.drawBoolean(FULL_SCAN_PROBABILITY);
  const newRoute = random.drawBoolean(NEW_ROUTE_PROBABILITY)
    ? random.drawItem(solution.getCandidateRoutes().filter((route) => route.stopCount === 0))
    : undefined;
  let cost = solution.computeCost() - pendingNodes.length * UNASSIGNED_STOP_COST;

  for (let index = 0; index < pendingNodes.length && cost <= maxCost; index++) {
    const node = pendingNodes[index] ?? 0;
    const insertion = new CheapestInsertion(solution, node, maxCost - cost + 1, random);
    if (index === 0 && newRoute) {
      insertion.scanRoute(newRoute);
    } else {
      scanNearbyRoutes(solution, insertion, node);
      if (isFullScan || !insertion.hasPosition()) insertion.scanRoutes(solution.getCandidateRoutes());
    }
    cost += insertion.applyBest();
  }
  return cost <= maxCost;
}

/** A solution made of `routes`, with every missing stop that fits inserted at its cheapest position. */
export function completeRoutes(
  instance: FleetInstance,
  routes: number[][],
  excessBoxCost = Infinity,
): FleetSolution {
  const solution = new FleetSolution(instance);
  solution.excessBoxCost = excessBoxCost;
  solution.routes.forEach((route, index) => solution.replaceTail(route, 1, routes[index] ?? []));
  for (const node of instance.stopNodes) {
    if (solution.routesByNode[node]) continue;
    const insertion = new CheapestInsertion(solution, node, Infinity, null);
    insertion.scanRoutes(solution.getCandidateRoutes());
    insertion.applyBest();
  }
  solution.commitChanges();
  return solution;
}

function scanNearbyRoutes(solution: FleetSolution, insertion: CheapestInsertion, node: number): void {
  const neighbours = solution.instance.neighbours[node];
  for (let rank = 1; neighbours && rank < neighbours.length && rank <= SCANNED_NEIGHBOUR_COUNT; rank++) {
    const route = solution.routesByNode[neighbours[rank] ?? 0];
    if (route) insertion.scanRoute(route);
  }
  insertion.scanRoutes(solution.changedRoutes);
}
