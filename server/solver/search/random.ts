/** A seeded 32-bit xorshift generator. */
export class Random {
  private state = 1;

  constructor(seed = 1) {
    // The multiplication spreads consecutive seeds; xorshift requires a non-zero state.
    this.state = Math.imul(seed + 1, 0x9e3779b1) || 1;
  }

  /** A uniform value in the open interval (0, 1). */
  drawFraction(): number {
    let state = this.state;
    state ^= state << 13;
    state ^= state >>> 17;
    state ^= state << 5;
    this.state = state;
    return (Math.imul(state, 0x2545f491) >>> 0) / 2 ** 32;
  }

  /** A uniform integer from 0 to `count - 1`. */
  drawIndex(count: number): number {
    return (this.drawFraction() * count) | 0;
  }

  drawBoolean(probability: number): boolean {
    return this.drawFraction() < probability;
  }

  shuffleValues(values: number[]): void {
    for (let index = values.length - 1; index > 0; index--) {
      const otherIndex = this.drawIndex(index + 1);
      const value = values[index] ?? 0;
      values[index] = values[otherIndex] ?? 0;
      values[otherIndex] = value;
    }
  }

  drawItem<Item>(items: ArrayLike<Item>): Item | undefined {
    return items[this.drawIndex(items.length)];
  }
}
