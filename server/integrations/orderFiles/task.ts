import type { FileProblem } from '@/domain/imports/sourceErrors';
import { FileError, type TableOptions } from '@/server/integrations/tables';

import { readOrderFile, type OrderFile } from './readOrderFile';

/** The worker side of `parseOrderFile`. A refusal is a value, because a cloned error loses its fields. */
export async function runOrderFileTask({
  bytes,
  options,
}: {
  bytes: Uint8Array;
  options: TableOptions;
}): Promise<OrderFile | { problem: FileProblem }> {
  try {
    return await readOrderFile(bytes, options);
  } catch (error) {
    if (error instanceof FileError) return { problem: error.problem };
    throw error;
  }
}
