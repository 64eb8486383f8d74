import type { SearchOptions } from '../problem';
import { Random } from './random';

const PROGRESS_STEP = 0.01;

/** A search's generator and budget. Usage is in milliseconds or iterations, as its `limit` is. */
export interface SearchContext {
  random: Random;
  usageLimit: number;
  getUsage: () => number;
  recordIterations: (iterationCount: number) => void;
}

export function createSearchContext(
  { limit, seed }: SearchOptions,
  onProgress?: (fraction: number) => void,
): SearchContext {
  const isTimed = 'timeLimitMs' in limit;
  const usageLimit = isTimed ? limit.timeLimitMs : limit.iterationCount;
  if (!Number.isFinite(usageLimit)) throw new RangeError(`limit must be finite; received ${usageLimit}.`);
  const startMs = performance.now();
  let totalIterationCount = 0;
  let reportedFraction = 0;

  function getUsage(): number {
    return isTimed ? performance.now() - startMs : totalIterationCount;
  }

  function recordIterations(iterationCount: number): void {
    totalIterationCount += iterationCount;
    if (!onProgress) return;
    const fraction = Math.min(1, getUsage() / usageLimit);
    if (fraction < reportedFraction + PROGRESS_STEP) return;
    reportedFraction = fraction;
    onProgress(fraction);
  }

  return { random: new Random(seed), usageLimit, getUsage, recordIterations };
}

export function hasBudget(context: SearchContext): boolean {
  return context.getUsage() < context.usageLimit;
}

/** The context for a phase that may use `fraction` of the remaining budget. */
export function allocateBudget(context: SearchContext, fraction: number): SearchContext {
  const usage = context.getUsage();
  return { ...context, usageLimit: usage + (context.usageLimit - usage) * fraction };
}
