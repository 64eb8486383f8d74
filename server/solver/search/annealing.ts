import type { SearchContext } from './context';

/** The clock is read, and the temperature updated, once per batch. */
const BATCH_ITERATION_COUNT = 16;

export interface CoolingSchedule {
  startTemperature: number;
  /** The final temperature divided by `startTemperature`. */
  coolingRatio: number;
  /** Completes the cooling before the budget is spent, if the problem is small. */
  maxIterationCount: number;
}

/**
 * Simulated annealing with geometric cooling. `runIteration` tries one change, and keeps it if the cost
 * rises by at most `tolerance`.
 */
export function runAnnealing(
  { random, usageLimit, getUsage, recordIterations }: SearchContext,
  { startTemperature, coolingRatio, maxIterationCount }: CoolingSchedule,
  runIteration: (tolerance: number) => void,
): void {
  const startUsage = getUsage();
  for (let iteration = 0; iteration < maxIterationCount; iteration += BATCH_ITERATION_COUNT) {
    const usage = getUsage();
    if (usage >= usageLimit) return;
    const progress = Math.max(
      iteration / maxIterationCount,
      (usage - startUsage) / (usageLimit - startUsage),
    );
    const temperature = startTemperature * coolingRatio ** progress;
    for (let step = 0; step < BATCH_ITERATION_COUNT; step++) {
      runIteration(-temperature * Math.log(random.drawFraction()));
    }
    recordIterations(BATCH_ITERATION_COUNT);
  }
}
