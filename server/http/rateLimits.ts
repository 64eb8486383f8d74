import ipaddr from 'ipaddr.js';
import type { Pool } from 'pg';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';

import { ProblemError } from './problems';

/** Counts in PostgreSQL, so that a limit holds across instances. */
export function createRateLimiter(
  pool: Pool,
  keyPrefix: string,
  points: number,
  durationSeconds: number,
): RateLimiterPostgres {
  return new RateLimiterPostgres({
    storeClient: pool,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
    duration: durationSeconds,
    keyPrefix,
    points,
  });
}

/** One IPv6 subscriber controls a whole /64, so its addresses count as one. */
export function getNetworkKey(clientAddress: string): string {
  if (!ipaddr.isValid(clientAddress)) return clientAddress;
  return ipaddr.process(clientAddress).toByteArray().slice(0, 8).join('.');
}

export function createThrottledError(retryAfterSeconds: number): ProblemError {
  return new ProblemError({
    code: 'throttled',
    detail: `rate limit exceeded; retry after ${retryAfterSeconds} s`,
    data: { retryAfterSeconds },
  });
}

/** Converts the rejection of a limiter's `consume` to a `throttled` problem. */
export function throwThrottledError(rejection: unknown): never {
  if (!(rejection instanceof RateLimiterRes)) throw rejection;
  throw createThrottledError(Math.ceil(rejection.msBeforeNext / 1000));
}
