import { clamp } from 'es-toolkit';

const ITERATIONS_PER_ADJUSTMENT = 100;
const TARGET_FEASIBLE_FRACTION = 0.3;
const ADJUSTMENT_FACTOR = 1.1;
/** Bounds the drift while capacity does not bind, or while an overload persists. */
const MAX_DRIFT_FACTOR = 100;

/**
 * The cost of a box above a vehicle's capacity. Passing through overloaded solutions lets the search
 * rearrange full vehicles; the cost adapts so that the search keeps returning to feasible solutions.
 */
export class OverloadPenalty {
  excessBoxCost = 0;
  private iterationCount = 0;
  private feasibleCount = 0;

  constructor(private readonly initialCost: number) {
    this.excessBoxCost = initialCost;
  }

  recordIteration(isFeasible: boolean): void {
    if (isFeasible) this.feasibleCount++;
    if (++this.iterationCount < ITERATIONS_PER_ADJUSTMENT) return;
    const isTooLow = this.feasibleCount < TARGET_FEASIBLE_FRACTION * this.iterationCount;
    this.excessBoxCost = clamp(
      this.excessBoxCost * (isTooLow ? ADJUSTMENT_FACTOR : 1 / ADJUSTMENT_FACTOR),
      this.initialCost / MAX_DRIFT_FACTOR,
      this.initialCost * MAX_DRIFT_FACTOR,
    );
    this.iterationCount = 0;
    this.feasibleCount = 0;
  }
}
