import { hash } from 'node:crypto';

import type { Pool } from 'pg';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';

import { ProblemError } from '@/server/http/problems';

const WINDOW_SECONDS = 15 * 60;
const MAX_FAILURES_PER_ACCOUNT = 10;
const MAX_FAILURES_PER_ADDRESS = 300;

function createLimiter(pool: Pool, keyPrefix: string, points: number): RateLimiterPostgres {
  return new RateLimiterPostgres({
    storeClient: pool,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
    duration: WINDOW_SECONDS,
    keyPrefix,
    points,
  });
}

function throwThrottledError(rejection: unknown): never {
  if (!(rejection instanceof RateLimiterRes)) throw rejection;
  const retryAfterSeconds = Math.ceil(rejection.msBeforeNext / 1000);
  throw new ProblemError({
    code: 'throttled',
    detail: `too many failed sign-in attempts; retry after ${retryAfterSeconds} s`,
    data: { retryAfterSeconds },
  });
}

/**
 * Limits failures of `checkCredentials`. Counts are per client address, so that failures from one
 * network cannot lock a user out of another. An attempt is counted first and refunded on success, so
 * that parallel attempts cannot exceed the limit.
 */
export async function throttleSignIn<Result>(
  pool: Pool,
  { username, clientAddress }: { username: string; clientAddress: string },
  checkCredentials: () => Promise<Result>,
): Promise<Result> {
  const accountLimiter = createLimiter(pool, 'sign_in_account', MAX_FAILURES_PER_ACCOUNT);
  const addressLimiter = createLimiter(pool, 'sign_in_address', MAX_FAILURES_PER_ADDRESS);
  const accountKey = hash('sha256', `${clientAddress} ${username}`, 'base64url');

  await accountLimiter.consume(accountKey).catch(throwThrottledError);
  await addressLimiter.consume(clientAddress).catch(throwThrottledError);
  const result = await checkCredentials();
  await Promise.all([accountLimiter.delete(accountKey), addressLimiter.reward(clientAddress)]);
  return result;
}
