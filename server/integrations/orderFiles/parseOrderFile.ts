import type { TableOptions } from '@/server/integrations/tables';
import { FileError } from '@/server/integrations/tables/errors';
import type { WorkerPool } from '@/server/workers/pool';

import type { OrderFile } from './readOrderFile';

/** Reads an order file on a worker thread. Throws `FileError`. */
export async function parseOrderFile(
  workerPool: WorkerPool,
  bytes: Uint8Array,
  options: TableOptions,
): Promise<OrderFile> {
  const result = await workerPool.runTask('readOrderFile', { bytes, options });
  if ('problem' in result) throw new FileError(result.problem);
  return result;
}
