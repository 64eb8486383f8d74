import { chunk } from 'es-toolkit';

import type { FileProblem, ValueProblem } from '@/domain/imports/sourceErrors';
import type { ImportKind } from '@/domain/spreadsheets/layouts';
import { limitErrors, type ColumnMatch } from '@/domain/spreadsheets/schemas';
import { FileError, openTableFile, type TableOptions } from '@/server/integrations/tables';

import { readCustomers } from './customers';
import { readProducts } from './products';
import { readPurchaseOrders } from './purchaseOrders';
import { Sheet } from './sheet';
import { readStock } from './stock';
import { readTrackingNumbers } from './trackingNumbers';

/** `batchSize` records are written per transaction, which bounds how long other requests wait for a lock. */
const readersByKind = {
  products: { readRecords: readProducts, batchSize: 1_000 },
  customers: { readRecords: readCustomers, batchSize: 1_000 },
  stock: { readRecords: readStock, batchSize: 1_000 },
  'purchase-orders': { readRecords: readPurchaseOrders, batchSize: 100 },
  'tracking-numbers': { readRecords: readTrackingNumbers, batchSize: 100 },
} satisfies Record<ImportKind, object>;

export type SheetRecord<Kind extends ImportKind> = ReturnType<
  (typeof readersByKind)[Kind]['readRecords']
>[number];

interface SpreadsheetTask {
  kind: ImportKind;
  bytes: Uint8Array;
  options: TableOptions<string>;
}

export interface ParsedSpreadsheet {
  columnMatch: ColumnMatch;
  paddedSkus: Sheet['paddedSkus'];
  recordCount: number;
  skippedCount: number;
  failedCount: number;
  problems: ValueProblem[];
  /** JSON arrays of `SheetRecord`. Cloning all records as objects would block the receiving event loop. */
  batches: string[];
}

/** Runs on a worker thread. A refusal is a value, because a cloned error loses its fields. */
export async function readSpreadsheet({
  kind,
  bytes,
  options,
}: SpreadsheetTask): Promise<ParsedSpreadsheet | { problem: FileProblem }> {
  const { readRecords, batchSize } = readersByKind[kind];
  try {
    const sheet = new Sheet(await openTableFile(bytes), options);
    const records: object[] = readRecords(sheet);
    return {
      columnMatch: sheet.columnMatch,
      paddedSkus: sheet.paddedSkus,
      recordCount: records.length,
      skippedCount: sheet.skippedCount,
      failedCount: sheet.problems.length,
      problems: limitErrors(sheet.problems),
      batches: chunk(records, batchSize).map((batch) => JSON.stringify(batch)),
    };
  } catch (error) {
    if (error instanceof FileError) return { problem: error.problem };
    throw error;
  }
}
