import { deflateSync } from 'node:zlib';

import type { FileProblem } from '@/domain/imports/sourceErrors';
import { FileError, type TableOptions } from '@/server/integrations/tables';

import { chunkIterable } from './chunkIterable';
import { readOrderFile, type OrderFile } from './readOrderFile';

const CHUNK_SIZE = 500;

interface CompressedOrderFile extends Pick<OrderFile, 'format'> {
  /** Deflated JSON arrays of `SourceOrder`. Cloning the objects would block the receiving event loop. */
  chunks: Uint8Array[];
}

/** The worker side of `parseOrderFile`. A refusal is a value, because a cloned error loses its fields. */
export async function runOrderFileTask({
  bytes,
  options,
}: {
  bytes: Uint8Array;
  options: TableOptions;
}): Promise<CompressedOrderFile | { problem: FileProblem }> {
  try {
    const { format, orders } = await readOrderFile(bytes, options);
    const chunks = Array.from(chunkIterable(orders, CHUNK_SIZE), (chunk) =>
      deflateSync(JSON.stringify(chunk), { level: 1 }),
    );
    return { format, chunks };
  } catch (error) {
    if (error instanceof FileError) return { problem: error.problem };
    throw error;
  }
}
