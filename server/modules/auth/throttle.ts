import { hash } from 'node:crypto';

import ipaddr from 'ipaddr.js';
import type { Pool } from 'pg';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';

import { ProblemError } from '@/server/http/problems';

/** `points` failures in `duration` seconds. docs/security.md says which attempts count against each. */
const failureLimits = {
  source: { points: 10, duration: 15 * 60 },
  network: { points: 300, duration: 15 * 60 },
  accountPassword: { points: 100, duration: 60 * 60 },
  accountCode: { points: 20, duration: 24 * 60 * 60 },
};

export interface FailureCounter {
  limit: keyof typeof failureLimits;
  key: string[];
}

/** One IPv6 subscriber controls a whole /64, so its addresses count as one. */
export function getNetworkKey(clientAddress: string): string {
  if (!ipaddr.isValid(clientAddress)) return clientAddress;
  return ipaddr.process(clientAddress).toByteArray().slice(0, 8).join('.');
}

function throwThrottledError(rejection: unknown): never {
  if (!(rejection instanceof RateLimiterRes)) throw rejection;
  const retryAfterSeconds = Math.ceil(rejection.msBeforeNext / 1000);
  throw new ProblemError({
    code: 'throttled',
    detail: `too many failed attempts; retry after ${retryAfterSeconds} s`,
    data: { retryAfterSeconds },
  });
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
    const limiter = new RateLimiterPostgres({
      ...failureLimits[limit],
      storeClient: pool,
      storeType: 'pool',
      tableName: 'rate_limits',
      tableCreated: true,
      clearExpiredByTimeout: false,
      keyPrefix: limit,
    });
    const keyHash = hash('sha256', JSON.stringify(key), 'base64url');
    await limiter.consume(keyHash).catch(throwThrottledError);
    refunds.push(() => (limit === 'source' ? limiter.delete(keyHash) : limiter.reward(keyHash)));
  }
  const isCorrect = await verifySecret();
  if (isCorrect) await Promise.all(refunds.map((refundAttempt) => refundAttempt()));
  return isCorrect;
}
