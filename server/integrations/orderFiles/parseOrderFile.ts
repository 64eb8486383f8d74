import { inflateSync } from 'node:zlib';

import type { SourceOrder } from '@/domain/imports/sourceOrder';
import type { TableOptions } from '@/server/integrations/tables';
import { FileError } from '@/server/integrations/tables/errors';
import type { WorkerPool } from '@/server/workers/pool';

import type { OrderFile } from './readOrderFile';

function* decompressOrders(chunks: readonly Uint8Array[]): Generator<SourceOrder> {
  for (const chunk of chunks) yield* JSON.parse(inflateSync(chunk).toString()) as SourceOrder[];
}

/** Reads an order file on a worker thread. Throws `FileError`. */
export async function parseOrderFile(
  workerPool: WorkerPool,
  bytes: Uint8Array,
  options: TableOptions,
  transferList?: ArrayBuffer[],
): Promise<OrderFile> {
  const result = await workerPool.runTask('readOrderFile', { bytes, options }, { transferList });
  if ('problem' in result) throw new FileError(result.problem);
  return { format: result.format, orders: decompressOrders(result.chunks) };
}
