import { and } from 'drizzle-orm';
import { groupBy, uniq } from 'es-toolkit';

import { matchAny } from '@/server/db/conditions';
import type { Transaction } from '@/server/db/transaction';
import type { StockRecord } from '@/server/integrations/spreadsheets/stock';
import { postCount } from '@/server/modules/inventory/counts';
import { formatStockKey, type StockKey } from '@/server/modules/inventory/stockKeys';
import {
  getLockedStockLevel,
  lockStockLevels,
  saveStockLevels,
} from '@/server/modules/inventory/stockLevels';
import { stockLevels } from '@/server/modules/inventory/tables';

import { resolveLocation, type BatchWriter, type ImportRun } from './importRun';
import { createProductResolver } from './skuMatching';

type StockChange = StockKey & { onHand?: number; reorderPoint?: number; binCode?: string };

async function writeStockChanges(tx: Transaction, changes: readonly StockChange[]): Promise<void> {
  await lockStockLevels(tx, changes);
  const countedLines = changes.flatMap(({ productId, locationId, onHand }) =>
    onHand === undefined ? [] : { productId, locationId, qtyCounted: onHand },
  );
  for (const [locationId, lines] of Object.entries(groupBy(countedLines, (line) => line.locationId))) {
    await postCount(tx, { locationId, lines, reason: 'Spreadsheet import' });
  }

  const levels = changes.flatMap((change) => {
    const level = getLockedStockLevel(tx, change);
    const { reorderPoint = level.reorderPoint, binCode = level.binCode } = change;
    const isSavedByCount =
      change.onHand !== undefined && reorderPoint === level.reorderPoint && binCode === level.binCode;
    if (isSavedByCount) return [];
    const hasOwnReorderPoint = level.hasOwnReorderPoint || reorderPoint !== level.reorderPoint;
    return { ...level, reorderPoint, hasOwnReorderPoint, binCode };
  });
  if (levels.length > 0) await saveStockLevels(tx, levels);
}

/** A quantity is posted as a count, so it replaces the stock on hand instead of adding to it. */
export async function planStock(
  tx: Transaction,
  records: StockRecord[],
  run: ImportRun,
): Promise<BatchWriter> {
  const { report } = run;
  const { productIds, resolveProduct } = await createProductResolver(tx.db, records, run);
  const locationIds = uniq(records.flatMap((record) => run.findLocations(record.location))).map(
    ({ id }) => id,
  );
  const levels = await tx.db
    .select()
    .from(stockLevels)
    .where(and(matchAny(stockLevels.productId, productIds), matchAny(stockLevels.locationId, locationIds)));
  const levelsByKey = new Map(levels.map((level) => [formatStockKey(level), level]));
  const stockChanges: StockChange[] = [];

  report.planRecords(records, (record) => {
    const { row, onHand, reorderPoint, binCode } = record;
    const product = resolveProduct(record);
    const location = resolveLocation(run, record);
    const key = { productId: product.id, locationId: location.id };
    // The reader cannot tell that a name and an id, or two spellings, are the same location.
    if (run.matchedIds.has(formatStockKey(key))) throw report.createError(record, 'sku', 'duplicate_row');
    run.matchedIds.add(formatStockKey(key));
    const stored = levelsByKey.get(formatStockKey(key));
    // Nobody can count a negative quantity, but an export can contain one.
    if (onHand !== null && onHand < 0 && onHand !== stored?.onHand)
      throw report.createError(record, 'onHand', 'negative_stock');
    const changes = report.addRecord(row, `${product.sku}, ${location.name}`, stored, {
      onHand,
      reorderPoint,
      binCode,
    });
    if (changes) stockChanges.push({ ...key, ...changes });
  });

  return () => writeStockChanges(tx, stockChanges);
}
