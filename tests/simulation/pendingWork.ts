import { setImmediate } from 'node:timers/promises';

/** Tracks a device's real I/O, which must finish before its virtual time can be said to have passed. */
export function createPendingWork() {
  const promises = new Set<Promise<unknown>>();
  return {
    trackPromise<Value>(promise: Promise<Value>) {
      promises.add(promise);
      return promise.finally(() => promises.delete(promise));
    },
    async waitUntilIdle() {
      do {
        await Promise.allSettled(promises);
        await setImmediate();
      } while (promises.size > 0);
    },
  };
}

export type PendingWork = ReturnType<typeof createPendingWork>;
