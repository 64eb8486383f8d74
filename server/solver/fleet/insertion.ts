import type { Random } from '../search/random';
import type { FleetRoute } from './route';
import { UNASSIGNED_STOP_COST, type FleetSolution } from './solution';

/** Skipping a few positions varies the result of the greedy insertion. */
const SKIP_PROBABILITY = 0.01;

/** The search for one stop's cheapest position, among the routes that the caller has it scan. */
export class CheapestInsertion {
  private bestRoute: FleetRoute | null = null;
  private bestIndex = 0;
  private bestCost = Infinity;
  private readonly scanId: number = 0;

  /** Ignores positions that cost `costLimit` or more. With `random` null, it skips no position. */
  constructor(
    private readonly solution: FleetSolution,
    private readonly node: number,
    costLimit: number,
    private readonly random: Random | null,
  ) {
    this.bestCost = costLimit;
    this.scanId = ++solution.lastScanId;
  }

  hasPosition(): boolean {
    return this.bestRoute !== null;
  }

  /** Inserts the stop and returns the cost increase, or `UNASSIGNED_STOP_COST` if it has no position. */
  applyBest(): number {
    if (!this.bestRoute) return UNASSIGNED_STOP_COST;
    this.solution.insertStop(this.bestRoute, this.bestIndex, this.node);
    return this.bestCost;
  }

  scanRoutes(routes: FleetRoute[]): void {
    for (const route of routes) this.scanRoute(route);
  }

  scanRoute(route: FleetRoute): void {
    if (route.lastScanId === this.scanId) return;
    route.lastScanId = this.scanId;
    const boxCount = this.solution.instance.boxCounts[this.node] ?? 0;
    const excessBoxCount = route.boxCount + boxCount - route.capacityBoxes;
    const penalty =
      this.solution.computeExcessCost(excessBoxCount < boxCount ? excessBoxCount : boxCount) +
      route.balanceWeight * (2 * route.stopCount + 1);
    if (penalty < this.bestCost) this.scanPositions(route, penalty);
  }

  private scanPositions(route: FleetRoute, penalty: number): void {
    const { instance } = this.solution;
    const { durationsS, inboundDurationsS } = instance;
    const { nodes, legsS, stopCount } = route;
    const rowOffset = this.node * instance.nodeCount;
    let costLimit = this.bestCost - penalty;
    let cell = rowOffset + (nodes[0] ?? 0);
    for (let index = 0; index <= stopCount; index++) {
      const inboundS = inboundDurationsS[cell] ?? 0;
      cell = rowOffset + (nodes[index + 1] ?? 0);
      const outboundS = durationsS[cell] ?? 0;
      const detourS = inboundS + outboundS - (legsS[index] ?? 0);
      if (detourS >= costLimit) continue;
      const delayS = instance.hasTimeConstraints
        ? route.computeDelayS(index, this.node, inboundS, outboundS)
        : 0;
      if (delayS === Infinity) continue;
      const cost = detourS + instance.spanWeight * delayS;
      if (cost >= costLimit || this.random?.drawBoolean(SKIP_PROBABILITY)) continue;
      costLimit = cost;
      this.bestRoute = route;
      this.bestIndex = index + 1;
      this.bestCost = cost + penalty;
    }
  }
}
