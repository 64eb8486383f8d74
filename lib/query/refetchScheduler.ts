import { delay, random } from 'es-toolkit';

const MIN_REFETCH_GAP_MS = 500;

/** The longest delay of a refetch that no gap holds back, as a share of `gapMs`. */
const MAX_JITTER_RATIO = 0.2;

export interface RefetchScheduler {
  /** Refetches once about `gapMs` has passed since the previous refetch. Requests until then share it. */
  requestRefetch: (gapMs: number) => void;
}

/**
 * Throttles the refetches of one query. Every device receives an event at the same moment, so the delays are
 * random. A refetch never interrupts the previous one, which on a slow connection would starve the query.
 */
export function createRefetchScheduler(refetchQuery: () => Promise<void>): RefetchScheduler {
  let startedAtMs = -Infinity;
  let dueAtMs: number | null = null;
  let isRefetching = false;
  let timer: ReturnType<typeof setTimeout> | undefined;

  async function runRefetch(): Promise<void> {
    startedAtMs = performance.now();
    dueAtMs = null;
    isRefetching = true;
    await Promise.all([refetchQuery(), delay(MIN_REFETCH_GAP_MS)]);
    isRefetching = false;
    startTimer();
  }

  function startTimer(): void {
    if (isRefetching || dueAtMs === null) return;
    clearTimeout(timer);
    timer = setTimeout(() => void runRefetch(), Math.max(0, dueAtMs - performance.now()));
  }

  function requestRefetch(gapMs: number): void {
    if (dueAtMs !== null && gapMs > 0) return;
    dueAtMs = Math.max(
      performance.now() + gapMs * random(MAX_JITTER_RATIO),
      startedAtMs + gapMs * random(0.5, 1.5),
    );
    startTimer();
  }

  return { requestRefetch };
}
