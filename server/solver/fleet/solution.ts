import type { FleetInstance } from './instance';
import { FleetRoute } from './route';

/** Exceeds any driving time, so that serving one more stop always lowers the cost. */
export const UNASSIGNED_STOP_COST = 1e9;

/** The search's mutable solution. Changes form a transaction, ended by `commitChanges` or `revertChanges`. */
export class FleetSolution {
  readonly routes: FleetRoute[];
  readonly routesByNode: (FleetRoute | null)[];
  /** The stops on no route as of the last commit. */
  unassignedNodes: number[];
  /** The stops that the open transaction tries to insert. */
  pendingNodes: number[] = [];
  /** The cost of each box above a vehicle's capacity; `Infinity` forbids overloading. */
  excessBoxCost = Infinity;
  usedRouteCount = 0;
  lastScanId = 0;
  changedRoutes: FleetRoute[] = [];
  private candidateRoutes: FleetRoute[] | null = null;
  private readonly listedTypeFlags: Uint8Array;

  constructor(readonly instance: FleetInstance) {
    const { vehicles, vehicleTypes, balanceWeights, nodeCount, stopNodes } = instance;
    this.routes = vehicles.map(
      (vehicle, index) =>
        new FleetRoute(instance, vehicle, vehicleTypes[index] ?? 0, balanceWeights[index] ?? 0),
    );
    this.routesByNode = Array.from({ length: nodeCount }, () => null);
    this.unassignedNodes = stopNodes;
    this.listedTypeFlags = new Uint8Array(vehicles.length);
  }

  /** The used routes, and one unused route of each vehicle type. */
  getCandidateRoutes(): FleetRoute[] {
    if (this.candidateRoutes) return this.candidateRoutes;
    const listedTypeFlags = this.listedTypeFlags.fill(0);
    this.candidateRoutes = this.routes.filter((route) => {
      if (route.stopCount > 0) return true;
      if (listedTypeFlags[route.vehicleType]) return false;
      listedTypeFlags[route.vehicleType] = 1;
      return true;
    });
    return this.candidateRoutes;
  }

  /** Driving time, span and penalties; `Infinity` if a route is late or has an unreachable leg. */
  computeCost(): number {
    let cost = 0;
    let unassignedCount = this.instance.stopNodes.length;
    for (const route of this.getCandidateRoutes()) {
      if (!route.isOnTime) return Infinity;
      cost +=
        route.travelS +
        this.instance.spanWeight * route.spanS +
        route.balanceWeight * route.stopCount * route.stopCount +
        this.computeExcessCost(route.getExcessBoxCount());
      unassignedCount -= route.stopCount;
    }
    return cost + unassignedCount * UNASSIGNED_STOP_COST;
  }

  computeExcessCost(excessBoxCount: number): number {
    return excessBoxCount > 0 ? excessBoxCount * this.excessBoxCost : 0;
  }

  isOverloaded(): boolean {
    return this.getCandidateRoutes().some((route) => route.getExcessBoxCount() > 0);
  }

  copyRoutes(): number[][] {
    return this.routes.map((route) => route.copyTail(1));
  }

  insertStop(route: FleetRoute, index: number, node: number): void {
    const wasUsed = this.beginChange(route);
    route.insertStop(index, node);
    this.routesByNode[node] = route;
    this.trackUsage(route, wasUsed);
  }

  /** Makes the stops at `startIndex` to `endIndex - 1` pending; `removeDetachedStops` must follow. */
  detachStops(route: FleetRoute, startIndex: number, endIndex: number): void {
    for (let index = startIndex; index < endIndex; index++) {
      const node = route.nodes[index] ?? 0;
      this.routesByNode[node] = null;
      this.pendingNodes.push(node);
    }
  }

  removeDetachedStops(route: FleetRoute): void {
    const wasUsed = this.beginChange(route);
    route.removeDetachedStops(this.routesByNode);
    this.trackUsage(route, wasUsed);
  }

  replaceTail(route: FleetRoute, startIndex: number, tail: number[]): void {
    const wasUsed = this.beginChange(route);
    route.replaceTail(startIndex, tail);
    this.attachStops(route);
    this.trackUsage(route, wasUsed);
  }

  commitChanges(): void {
    const isUnassigned = (node: number): boolean => !this.routesByNode[node];
    if (this.unassignedNodes.length > 0 || this.pendingNodes.some(isUnassigned)) {
      this.unassignedNodes = this.instance.stopNodes.filter(isUnassigned);
    }
    this.endTransaction();
  }

  revertChanges(): void {
    for (const node of this.pendingNodes) this.routesByNode[node] = null;
    for (const route of this.changedRoutes) {
      const wasUsed = route.stopCount > 0;
      route.restoreSnapshot();
      this.attachStops(route);
      this.trackUsage(route, wasUsed);
    }
    this.endTransaction();
  }

  /** Adds `route` to the transaction, and returns whether it has stops. */
  private beginChange(route: FleetRoute): boolean {
    if (!route.hasSnapshot) {
      route.saveSnapshot();
      this.changedRoutes.push(route);
    }
    return route.stopCount > 0;
  }

  private trackUsage(route: FleetRoute, wasUsed: boolean): void {
    const isUsed = route.stopCount > 0;
    if (isUsed === wasUsed) return;
    this.usedRouteCount += isUsed ? 1 : -1;
    this.candidateRoutes = null;
  }

  private attachStops(route: FleetRoute): void {
    for (let index = 1; index <= route.stopCount; index++) this.routesByNode[route.nodes[index] ?? 0] = route;
  }

  private endTransaction(): void {
    for (const route of this.changedRoutes) route.hasSnapshot = false;
    this.changedRoutes = [];
    this.pendingNodes = [];
  }
}
