import { Semaphore } from 'es-toolkit';
import { RateLimiterMemory } from 'rate-limiter-flexible';

import type { ServerConfig } from '@/server/config';

import { createThrottledError, getNetworkKey, throwThrottledError } from './rateLimits';

const MAX_WAITING_REQUEST_COUNT = 200;
const QUEUE_RETRY_SECONDS = 5;

/** The limits that each instance keeps in memory. */
export interface InstanceLimits {
  /** Counts a request of a client that has neither a session nor a known device. */
  assertAnonymousRate: (clientAddress: string) => Promise<void>;
  /** Waits for one of the user's concurrency slots, and returns the function that releases it. */
  acquireRequestSlot: (userId: string) => Promise<() => void>;
}

export function createInstanceLimits({
  ANONYMOUS_REQUESTS_PER_MINUTE: points,
  EXPENSIVE_REQUESTS_PER_USER: slotCount,
}: ServerConfig): InstanceLimits {
  const anonymousLimiter = new RateLimiterMemory({ points, duration: 60 });
  const queuesByUserId = new Map<string, { semaphore: Semaphore; requestCount: number }>();

  async function assertAnonymousRate(clientAddress: string): Promise<void> {
    await anonymousLimiter.consume(getNetworkKey(clientAddress)).catch(throwThrottledError);
  }

  async function acquireRequestSlot(userId: string): Promise<() => void> {
    const queue = queuesByUserId.get(userId) ?? { semaphore: new Semaphore(slotCount), requestCount: 0 };
    queuesByUserId.set(userId, queue);
    if (queue.requestCount >= slotCount + MAX_WAITING_REQUEST_COUNT)
      throw createThrottledError(QUEUE_RETRY_SECONDS);
    queue.requestCount += 1;
    await queue.semaphore.acquire();
    return () => {
      queue.requestCount -= 1;
      queue.semaphore.release();
    };
  }

  return { assertAnonymousRate, acquireRequestSlot };
}
