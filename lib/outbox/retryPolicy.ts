import { getProblem, isSessionProblem, TransportError } from '@/lib/errors';

const INITIAL_BACKOFF_MS = 1_000;
const MAX_BACKOFF_MS = 60_000;

/** Timeout, update required and throttled: none of them rejects the command itself. */
const RETRYABLE_CLIENT_STATUSES = [408, 426, 429];

/** After this many failures while the server is healthy, an item stops blocking the queue. */
export const MAX_FAILURE_COUNT = 10;

/** Returns 1, 2, 4 … 60 seconds for an `attemptCount` of 1, 2, 3 … */
export function getBackoffDelayMs(attemptCount: number): number {
  return Math.min(INITIAL_BACKOFF_MS * 2 ** (attemptCount - 1), MAX_BACKOFF_MS);
}

export function classifySendError(error: unknown): 'accepted' | 'retryable' | 'unauthorized' | 'rejected' {
  // The API answered 2xx, so the command took effect even though its reply is unusable.
  if (error instanceof TransportError && error.failure === 'invalid_reply') return 'accepted';
  const problem = getProblem(error);
  if (!problem || problem.status >= 500 || RETRYABLE_CLIENT_STATUSES.includes(problem.status))
    return 'retryable';
  return isSessionProblem(problem) ? 'unauthorized' : 'rejected';
}
