import { memoize } from 'es-toolkit';

import { createWorkerPool, type WorkerPool } from '@/server/workers/pool';

const getWorkerPool = memoize((workerHref: string) => createWorkerPool({ workerUrl: new URL(workerHref) }));

/**
 * A new thread needs about a second to load the PDF library, so the servers of this process share their
 * threads. `close` leaves them running, and an idle thread does not keep the process alive.
 */
export function getSharedWorkerPool(workerUrl: URL): WorkerPool {
  return { ...getWorkerPool(workerUrl.href), close: async () => undefined };
}
