import { range, union } from 'es-toolkit';

import { getDurationS, type DurationMatrix } from '../problem';
import { findNearestNodes } from '../search/neighbours';

const SYMMETRIC_NEIGHBOUR_COUNT = 7;
const ASYMMETRIC_NEIGHBOUR_COUNT = 14;
const MAX_DIVERSE_NEIGHBOUR_COUNT = 5;
export const UNREACHABLE_COST = 1e9;
/** Outweighs all other edges together, and keeps every sum an exact integer. */
const CLOSING_EDGE_COST = -1e13;

/**
 * The costs between the vertices of a path from vertex 0 to the last vertex. The edge from the last vertex
 * back to 0 is so cheap that every good tour contains it, which reduces the path to a closed tour.
 */
export class TourGraph {
  readonly vertexCount: number = 0;
  readonly isSymmetric: boolean;
  readonly neighbourCount: number = 0;
  private readonly costs: Float64Array;
  private readonly neighbours: Int32Array;

  /** Vertex `i` is the matrix node `nodes[i]`. */
  constructor(matrix: DurationMatrix, nodes: number[]) {
    const vertexCount = nodes.length;
    this.vertexCount = vertexCount;
    this.costs = extractCosts(matrix, nodes);
    this.isSymmetric = checkSymmetry(this.costs, vertexCount);
    if (!this.isSymmetric) {
      subtractMinima(this.costs, vertexCount, vertexCount, 1);
      subtractMinima(this.costs, vertexCount, 1, vertexCount);
    }
    this.costs[(vertexCount - 1) * vertexCount] = CLOSING_EDGE_COST;
    if (this.isSymmetric) this.costs[vertexCount - 1] = CLOSING_EDGE_COST;

    this.neighbourCount = Math.min(
      this.isSymmetric ? SYMMETRIC_NEIGHBOUR_COUNT : ASYMMETRIC_NEIGHBOUR_COUNT,
      vertexCount - 1,
    );
    this.neighbours = new Int32Array(vertexCount * this.neighbourCount);
    const vertices = range(vertexCount);
    for (const vertex of vertices) {
      const row = this.costs.subarray(vertex * vertexCount);
      // The rotation breaks ties differently for each vertex.
      const rotatedVertices = vertices.slice(vertex).concat(vertices.slice(0, vertex));
      const nearest = findNearestNodes(vertex, rotatedVertices, row, this.neighbourCount);
      const candidates = union(this.findDiverseNeighbours(vertex, vertices), [...nearest])
        .slice(0, this.neighbourCount)
        .sort((first, second) => this.getCost(vertex, first) - this.getCost(vertex, second));
      this.neighbours.set(candidates, vertex * this.neighbourCount);
    }
  }

  getCost(from: number, to: number): number {
    return this.costs[from * this.vertexCount + to] ?? 0;
  }

  /** Rank 0 is the vertex that is cheapest to reach from `vertex`. */
  getNeighbour(vertex: number, rank: number): number {
    return this.neighbours[vertex * this.neighbourCount + rank] ?? 0;
  }

  /** Removes from the non-empty `vertices` the one that is cheapest to reach from `origin`, and returns it. */
  removeNearest(origin: number, vertices: number[]): number {
    let nearestIndex = 0;
    let minCost = Infinity;
    for (let index = 0; index < vertices.length; index++) {
      const cost = this.getCost(origin, vertices[index] ?? 0);
      if (cost >= minCost) continue;
      minCost = cost;
      nearestIndex = index;
    }
    return vertices.splice(nearestIndex, 1)[0] ?? 0;
  }

  /**
   * The nearest vertex in each direction: a chosen vertex excludes those that it reaches more cheaply than
   * `origin` does. These edges link clusters, whose members' nearest vertices are all in the same cluster.
   */
  private findDiverseNeighbours(origin: number, vertices: number[]): number[] {
    const chosenVertices: number[] = [];
    const remaining = vertices.toSpliced(origin, 1);
    while (remaining.length > 0 && chosenVertices.length < MAX_DIVERSE_NEIGHBOUR_COUNT) {
      const nearest = this.removeNearest(origin, remaining);
      chosenVertices.push(nearest);
      let keptCount = 0;
      for (let index = 0; index < remaining.length; index++) {
        const vertex = remaining[index] ?? 0;
        if (this.getCost(origin, vertex) <= this.getCost(nearest, vertex)) remaining[keptCount++] = vertex;
      }
      remaining.length = keptCount;
    }
    return chosenVertices;
  }
}

function extractCosts(matrix: DurationMatrix, nodes: number[]): Float64Array {
  const costs = new Float64Array(nodes.length ** 2);
  nodes.forEach((from, row) => {
    for (let column = 0; column < nodes.length; column++) {
      const durationS = getDurationS(matrix, from, nodes[column] ?? 0);
      costs[row * nodes.length + column] = Math.min(Math.round(durationS), UNREACHABLE_COST);
    }
  });
  return costs;
}

/**
 * Subtracts its least cost to or from a stop from each row or column, as the strides select. Every tour's
 * cost changes by the same amount, and the remaining costs rank neighbours better.
 */
function subtractMinima(
  costs: Float64Array,
  vertexCount: number,
  lineStride: number,
  cellStride: number,
): void {
  for (let line = 0; line < vertexCount; line++) {
    let minCost = Infinity;
    for (let vertex = 1; vertex < vertexCount - 1; vertex++) {
      if (vertex !== line) minCost = Math.min(minCost, costs[line * lineStride + vertex * cellStride] ?? 0);
    }
    for (let vertex = 0; vertex < vertexCount; vertex++) {
      const cell = line * lineStride + vertex * cellStride;
      costs[cell] = (costs[cell] ?? 0) - minCost;
    }
  }
}

function checkSymmetry(costs: Float64Array, vertexCount: number): boolean {
  for (let from = 0; from < vertexCount; from++) {
    for (let to = 0; to < from; to++) {
      if (costs[from * vertexCount + to] !== costs[to * vertexCount + from]) return false;
    }
  }
  return true;
}
