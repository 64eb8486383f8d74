import type { Vehicle } from '../problem';
import type { FleetInstance } from './instance';

/** One vehicle's mutable route, with the cached values that let an insertion be checked in constant time. */
export class FleetRoute {
  /** The start node at index 0, the stops at 1 to `stopCount`, then the end node. */
  readonly nodes: Int32Array;
  /** The driving time from each index to the next. An unused vehicle does not drive. */
  readonly legsS: Float32Array;
  /** The earliest departure from each index. */
  private readonly departuresS: Float64Array;
  /** The latest arrival at each index that keeps the rest of the route on time. */
  private readonly latestArrivalsS: Float64Array;
  /** The driving and service time from the arrival at each index to the finish. */
  private readonly remainingWorkS: Float64Array;
  readonly capacityBoxes: number = 0;
  stopCount = 0;
  boxCount = 0;
  travelS = 0;
  /** The time from the start of the shift to the finish. */
  spanS = 0;
  isOnTime = true;
  hasSnapshot = false;
  /** Lets one insertion scan this route at most once. */
  lastScanId = 0;
  private readonly snapshotNodes: Int32Array;
  private snapshotStopCount = 0;

  constructor(
    private readonly instance: FleetInstance,
    private readonly vehicle: Vehicle,
    readonly vehicleType: number,
    readonly balanceWeight: number,
  ) {
    const maxLength = instance.stopNodes.length + 2;
    this.nodes = new Int32Array(maxLength);
    this.snapshotNodes = new Int32Array(maxLength);
    this.legsS = new Float32Array(maxLength);
    this.departuresS = new Float64Array(maxLength);
    this.latestArrivalsS = new Float64Array(maxLength);
    this.remainingWorkS = new Float64Array(maxLength);
    this.capacityBoxes = vehicle.capacityBoxes;
    this.nodes[0] = vehicle.startNode;
    this.replaceTail(1, []);
  }

  getExcessBoxCount(): number {
    return this.boxCount > this.capacityBoxes ? this.boxCount - this.capacityBoxes : 0;
  }

  /** How much later the route finishes with `node` after `index`; `Infinity` if anything becomes late. */
  computeDelayS(index: number, node: number, inboundS: number, outboundS: number): number {
    const { servicesS, windowStartsS, windowEndsS } = this.instance;
    const arrivalS = (this.departuresS[index] ?? 0) + inboundS;
    const windowStartS = windowStartsS[node] ?? 0;
    const serviceStartS = arrivalS > windowStartS ? arrivalS : windowStartS;
    const nextArrivalS = serviceStartS + (servicesS[node] ?? 0) + outboundS;
    if (serviceStartS > (windowEndsS[node] ?? 0)) return Infinity;
    if (nextArrivalS > (this.latestArrivalsS[index + 1] ?? 0)) return Infinity;
    const delayS = nextArrivalS + (this.remainingWorkS[index + 1] ?? 0) - this.vehicle.startS - this.spanS;
    return delayS > 0 ? delayS : 0;
  }

  findIndex(node: number): number {
    let index = 1;
    while (index < this.stopCount && this.nodes[index] !== node) index++;
    return index;
  }

  /** A copy of the stops from `startIndex` on. */
  copyTail(startIndex: number): number[] {
    const tail: number[] = [];
    for (let index = startIndex; index <= this.stopCount; index++) tail.push(this.nodes[index] ?? 0);
    return tail;
  }

  replaceTail(startIndex: number, tail: number[]): void {
    this.nodes.set(tail, startIndex);
    this.stopCount = startIndex - 1 + tail.length;
    this.nodes[this.stopCount + 1] = this.vehicle.endNode;
    this.updateCaches();
  }

  insertStop(index: number, node: number): void {
    const { nodes, legsS } = this;
    const { nodeCount, durationsS, inboundDurationsS, boxCounts } = this.instance;
    for (let source = ++this.stopCount; source >= index; source--) {
      nodes[source + 1] = nodes[source] ?? 0;
      legsS[source + 1] = legsS[source] ?? 0;
    }
    const inboundS = inboundDurationsS[node * nodeCount + (nodes[index - 1] ?? 0)] ?? 0;
    const outboundS = durationsS[node * nodeCount + (nodes[index + 1] ?? 0)] ?? 0;
    this.travelS += inboundS + outboundS - (legsS[index - 1] ?? 0);
    this.boxCount += boxCounts[node] ?? 0;
    nodes[index] = node;
    legsS[index - 1] = inboundS;
    legsS[index] = outboundS;
    if (this.instance.hasTimeConstraints) this.updateTimes();
  }

  /** Removes every stop whose entry in `routesByNode` is not this route. */
  removeDetachedStops(routesByNode: (FleetRoute | null)[]): void {
    const { nodes, stopCount } = this;
    let keptCount = 0;
    for (let index = 1; index <= stopCount; index++) {
      const node = nodes[index] ?? 0;
      if (routesByNode[node] === this) nodes[++keptCount] = node;
    }
    nodes[keptCount + 1] = nodes[stopCount + 1] ?? 0;
    this.stopCount = keptCount;
    this.updateCaches();
  }

  saveSnapshot(): void {
    copyNodes(this.nodes, this.snapshotNodes, this.stopCount + 2);
    this.snapshotStopCount = this.stopCount;
    this.hasSnapshot = true;
  }

  restoreSnapshot(): void {
    this.stopCount = this.snapshotStopCount;
    copyNodes(this.snapshotNodes, this.nodes, this.stopCount + 2);
    this.updateCaches();
  }

  private updateCaches(): void {
    const { nodes, legsS, stopCount } = this;
    const { nodeCount, durationsS, boxCounts, hasTimeConstraints } = this.instance;
    let travelS = 0;
    let boxCount = 0;
    let node = nodes[0] ?? 0;
    for (let index = 0; index <= stopCount; index++) {
      const nextNode = nodes[index + 1] ?? 0;
      const legS = stopCount > 0 ? (durationsS[node * nodeCount + nextNode] ?? 0) : 0;
      legsS[index] = legS;
      travelS += legS;
      boxCount += boxCounts[node] ?? 0;
      node = nextNode;
    }
    this.travelS = travelS;
    this.boxCount = boxCount;
    if (hasTimeConstraints) this.updateTimes();
  }

  private updateTimes(): void {
    const { nodes, legsS, departuresS, latestArrivalsS, remainingWorkS, stopCount, vehicle } = this;
    const { servicesS, windowStartsS, windowEndsS } = this.instance;

    let latestS = vehicle.endS;
    let remainingS = 0;
    latestArrivalsS[stopCount + 1] = latestS;
    remainingWorkS[stopCount + 1] = 0;
    for (let index = stopCount; index > 0; index--) {
      const node = nodes[index] ?? 0;
      const windowEndS = windowEndsS[node] ?? 0;
      const workS = (legsS[index] ?? 0) + (servicesS[node] ?? 0);
      remainingS += workS;
      remainingWorkS[index] = remainingS;
      latestS -= workS;
      if (latestS > windowEndS) latestS = windowEndS;
      latestArrivalsS[index] = latestS;
    }

    let isOnTime = true;
    let timeS = vehicle.startS;
    departuresS[0] = timeS;
    for (let index = 1; index <= stopCount; index++) {
      const node = nodes[index] ?? 0;
      const windowStartS = windowStartsS[node] ?? 0;
      timeS += legsS[index - 1] ?? 0;
      if (timeS < windowStartS) timeS = windowStartS;
      if (timeS > (latestArrivalsS[index] ?? 0)) isOnTime = false;
      timeS += servicesS[node] ?? 0;
      departuresS[index] = timeS;
    }
    this.spanS = timeS + (legsS[stopCount] ?? 0) - vehicle.startS;
    this.isOnTime = isOnTime;
  }
}

/** Avoids the view that `target.set(source.subarray(0, count))` would allocate in every iteration. */
function copyNodes(source: Int32Array, target: Int32Array, count: number): void {
  for (let index = 0; index < count; index++) target[index] = source[index] ?? 0;
}
