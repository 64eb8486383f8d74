import { hash } from 'node:crypto';

import type { Pool } from 'pg';

import { createRateLimiter, throwThrottledError } from '@/server/http/rateLimits';

/** docs/security.md says which attempts count against each. */
const failureLimits = {
  source: { maxFailures: 10, durationSeconds: 15 * 60 },
  network: { maxFailures: 300, durationSeconds: 15 * 60 },
  accountPassword: { maxFailures: 100, durationSeconds: 60 * 60 },
  accountCode: { maxFailures: 20, durationSeconds: 24 * 60 * 60 },
};

export interface FailureCounter {
  limit: keyof typeof failureLimits;
  key: string[];
}

/**
 * Returns the result of `verifySecret`, unless one of `counters` is exhausted. An attempt is counted first
 * and refunded on success, so that parallel attempts cannot exceed a limit. It stops at the first exhausted
 * counter, so that one source cannot use up the shared counters that follow its own.
 */
export async function throttleFailures(
  pool: Pool,
  counters: readonly FailureCounter[],
  verifySecret: () => Promise<boolean>,
): Promise<boolean> {
  const refunds: (() => Promise<unknown>)[] = [];
  for (const { limit, key } of counters) {
    const { maxFailures, durationSeconds } = failureLimits[limit];
    const limiter = createRateLimiter(pool, limit, maxFailures, durationSeconds);
    const keyHash = hash('sha256', JSON.stringify(key), 'base64url');
    await limiter.consume(keyHash).catch(throwThrottledError);
    refunds.push(() => (limit === 'source' ? limiter.delete(keyHash) : limiter.reward(keyHash)));
  }
  const isCorrect = await verifySecret();
  if (isCorrect) await Promise.all(refunds.map((refundAttempt) => refundAttempt()));
  return isCorrect;
}
