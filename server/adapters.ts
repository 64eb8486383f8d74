import type { ServerConfig } from './config';
import { createWorkerPool, type WorkerPool } from './workers/pool';

/** Everything outside the database that the server calls. None of it is called inside a transaction. */
export interface Adapters {
  workerPool: WorkerPool;
}

export function createAdapters(_config: ServerConfig, workerUrl: URL): Adapters {
  return { workerPool: createWorkerPool({ workerUrl }) };
}
