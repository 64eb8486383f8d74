import { sortAscending } from '../search/sort';

/** A cyclic order of vertices, with constant-time adjacency and betweenness queries. */
export class Tour {
  private readonly size: number = 0;
  /** Holds `vertices` and `indexes`, so that one copy saves or restores the tour. */
  private readonly state: Int32Array;
  private readonly vertices: Int32Array;
  private readonly indexes: Int32Array;
  private readonly buffer: Int32Array;

  constructor(vertices: number[]) {
    this.size = vertices.length;
    this.state = new Int32Array(2 * this.size);
    this.vertices = this.state.subarray(0, this.size);
    this.indexes = this.state.subarray(this.size);
    this.buffer = new Int32Array(this.size);
    vertices.forEach((vertex, index) => this.setVertex(index, vertex));
  }

  copyFrom(source: Tour): void {
    this.state.set(source.state);
  }

  getIndex(vertex: number): number {
    return this.indexes[vertex] ?? 0;
  }

  /** `index` may be up to one cycle out of range. */
  getVertex(index: number): number {
    return this.vertices[this.wrapIndex(index)] ?? 0;
  }

  /** The successor for `direction` 1, the predecessor for -1. */
  getAdjacent(vertex: number, direction: number): number {
    return this.getVertex(this.getIndex(vertex) + direction);
  }

  /** Whether `vertex` is on the path from `first` to `last`, both included, in `direction`. */
  isBetween(first: number, vertex: number, last: number, direction: number): boolean {
    const lowIndex = this.getIndex(direction > 0 ? first : last);
    const highIndex = this.getIndex(direction > 0 ? last : first);
    const index = this.getIndex(vertex);
    return lowIndex <= highIndex
      ? index >= lowIndex && index <= highIndex
      : index >= lowIndex || index <= highIndex;
  }

  /** A 2-opt move: replaces the equally oriented edges a-b and c-d by a-c and b-d. May mirror the tour. */
  exchangeEdges(a: number, b: number, c: number, d: number): void {
    const isForward = this.getAdjacent(a, 1) === b;
    const firstIndex = this.getIndex(isForward ? b : a);
    const lastIndex = this.getIndex(isForward ? c : d);
    const length = this.wrapIndex(lastIndex - firstIndex) + 1;
    if (2 * length <= this.size) this.reverseSegment(firstIndex, length);
    else this.reverseSegment(lastIndex + 1, this.size - length);
  }

  /**
   * Cuts the tour after each of the distinct `cutIndexes`, which it sorts in place, and reverses the order of
   * the segments but not their direction. Three cuts give an Or-opt move, four a double bridge.
   */
  reorderSegments(cutIndexes: number[]): void {
    sortAscending(cutIndexes);
    const cutCount = cutIndexes.length;
    let longestSegment = 0;
    for (let segment = 1; segment < cutCount; segment++) {
      if (this.measureSegment(cutIndexes, segment) > this.measureSegment(cutIndexes, longestSegment)) {
        longestSegment = segment;
      }
    }

    let movedCount = 0;
    let startIndex = 0;
    for (let step = cutCount - 1; step > 0; step--) {
      const segment = (longestSegment + step) % cutCount;
      const length = this.measureSegment(cutIndexes, segment);
      startIndex = (cutIndexes[segment] ?? 0) + 1;
      for (let offset = 0; offset < length; offset++) {
        this.buffer[movedCount++] = this.getVertex(startIndex + offset);
      }
    }
    for (let offset = 0; offset < movedCount; offset++) {
      this.setVertex(startIndex + offset, this.buffer[offset] ?? 0);
    }
  }

  private measureSegment(cutIndexes: number[], segment: number): number {
    const nextSegment = segment + 1 < cutIndexes.length ? segment + 1 : 0;
    return this.wrapIndex((cutIndexes[nextSegment] ?? 0) - (cutIndexes[segment] ?? 0));
  }

  private reverseSegment(startIndex: number, length: number): void {
    for (let low = startIndex, high = startIndex + length - 1; low < high; low++, high--) {
      const lowVertex = this.getVertex(low);
      this.setVertex(low, this.getVertex(high));
      this.setVertex(high, lowVertex);
    }
  }

  private setVertex(index: number, vertex: number): void {
    const wrappedIndex = this.wrapIndex(index);
    this.vertices[wrappedIndex] = vertex;
    this.indexes[vertex] = wrappedIndex;
  }

  private wrapIndex(index: number): number {
    if (index < 0) return index + this.size;
    return index < this.size ? index : index - this.size;
  }
}
