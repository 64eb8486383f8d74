import type { TourGraph } from './graph';
import type { Tour } from './tour';

/**
 * First-improvement 3-opt over neighbour lists, started only from vertices whose edges have changed.
 *
 * In Lin and Kernighan's notation, a move removes the edges t1-t2, t3-t4 and t5-t6, and adds t2-t3, t4-t5
 * and t6-t1. Each cost is read from the even to the odd vertex, which is the driving direction when
 * `direction` is -1. Asymmetric graphs use only that direction, and only the move that reverses no segment.
 */
export class ThreeOptSearch {
  private readonly queue: number[] = [];
  private readonly queuedFlags: Uint8Array;

  constructor(
    private readonly graph: TourGraph,
    private readonly tour: Tour,
  ) {
    this.queuedFlags = new Uint8Array(graph.vertexCount);
  }

  enqueueEdge(from: number, to: number): void {
    this.enqueueVertex(from);
    this.enqueueVertex(to);
  }

  enqueueVertex(vertex: number): void {
    if (this.queuedFlags[vertex]) return;
    this.queuedFlags[vertex] = 1;
    this.queue.push(vertex);
  }

  /** Applies improving moves until the queue is empty, and returns the total cost reduction. */
  improveTour(): number {
    let totalGain = 0;
    for (let index = 0; index < this.queue.length; index++) {
      const vertex = this.queue[index] ?? 0;
      this.queuedFlags[vertex] = 0;
      totalGain += this.tryMoves(vertex, -1) || (this.graph.isSymmetric ? this.tryMoves(vertex, 1) : 0);
    }
    this.queue.length = 0;
    return totalGain;
  }

  private tryMoves(t2: number, direction: number): number {
    const { graph, tour } = this;
    const t1 = tour.getAdjacent(t2, -direction);
    const removedCost = graph.getCost(t2, t1);
    for (let rank = 0; rank < graph.neighbourCount; rank++) {
      const t3 = graph.getNeighbour(t2, rank);
      const partialGain = removedCost - graph.getCost(t2, t3);
      if (partialGain <= 0) break;
      if (graph.isSymmetric && t3 === tour.getAdjacent(t2, direction)) continue;
      const gain =
        (graph.isSymmetric ? this.tryReversal(t1, t2, t3, direction, partialGain) : 0) ||
        this.trySegmentExchange(t1, t2, t3, direction, partialGain);
      if (gain > 0) {
        this.enqueueEdge(t1, t2);
        return gain;
      }
    }
    return 0;
  }

  /** t4 precedes t3: one 2-opt move, or two in sequence. */
  private tryReversal(t1: number, t2: number, t3: number, direction: number, firstGain: number): number {
    const { graph, tour } = this;
    const t4 = tour.getAdjacent(t3, -direction);
    const openGain = firstGain + graph.getCost(t4, t3);
    const twoOptGain = openGain - graph.getCost(t4, t1);
    if (twoOptGain > 0) {
      tour.exchangeEdges(t1, t2, t4, t3);
      this.enqueueEdge(t3, t4);
      return twoOptGain;
    }
    for (let rank = 0; rank < graph.neighbourCount; rank++) {
      const t5 = graph.getNeighbour(t4, rank);
      const partialGain = openGain - graph.getCost(t4, t5);
      if (partialGain <= 0) break;
      if (t5 === t3 || t5 === t1) continue;
      const t6 = tour.getAdjacent(t5, tour.isBetween(t2, t5, t4, direction) ? direction : -direction);
      const gain = partialGain + graph.getCost(t6, t5) - graph.getCost(t6, t1);
      if (gain <= 0) continue;
      tour.exchangeEdges(t1, t2, t4, t3);
      tour.exchangeEdges(t1, t4, t6, t5);
      this.enqueueEdge(t3, t4);
      this.enqueueEdge(t5, t6);
      return gain;
    }
    return 0;
  }

  /** t4 follows t3: the path t2..t3 is cut at t5, and its two parts are swapped or each reversed. */
  private trySegmentExchange(
    t1: number,
    t2: number,
    t3: number,
    direction: number,
    firstGain: number,
  ): number {
    const { graph, tour } = this;
    const t4 = tour.getAdjacent(t3, direction);
    const openGain = firstGain + graph.getCost(t4, t3);
    for (let rank = 0; rank < graph.neighbourCount; rank++) {
      const t5 = graph.getNeighbour(t4, rank);
      const partialGain = openGain - graph.getCost(t4, t5);
      if (partialGain <= 0) break;
      if (t5 === t3 || !tour.isBetween(t2, t5, t3, direction)) continue;

      let t6 = tour.getAdjacent(t5, direction);
      let gain = partialGain + graph.getCost(t6, t5) - graph.getCost(t6, t1);
      if (gain > 0) {
        const cutVertices = direction > 0 ? [t1, t5, t3] : [t4, t6, t2];
        tour.reorderSegments(cutVertices.map((vertex) => tour.getIndex(vertex)));
      } else {
        if (!graph.isSymmetric || t5 === t2) continue;
        t6 = tour.getAdjacent(t5, -direction);
        gain = partialGain + graph.getCost(t6, t5) - graph.getCost(t6, t1);
        if (gain <= 0) continue;
        tour.exchangeEdges(t1, t2, t6, t5);
        tour.exchangeEdges(t2, t5, t3, t4);
      }
      this.enqueueEdge(t3, t4);
      this.enqueueEdge(t5, t6);
      return gain;
    }
    return 0;
  }
}
