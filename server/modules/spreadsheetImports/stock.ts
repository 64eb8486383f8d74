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

import { getProductsBySku, resolveLocation, type BatchWriter, type ImportRun } from './importRun';

type StockChange = StockKey & { onHand?: number; reorderPoint?: number; binCode?: string };

async function writeStockChanges(tx: Transaction, changes: readonly StockChange[]): Promise<void> {
  await lockStockLevels(tx, changes);
  const countedLines = changes.flatMap(({ productId, locationId, onHand }) =>
    onHand === undefined ? [] : { productId, locationId, qtyCounted: onHand },
  );
  for (const [locationId, lines] of Object.entries(groupBy(countedLines, (line) => line.locationId))) {
    await postCount(tx, { locationId, lines, reason: 'Spreadsheet import' });
  }

  const levels = changes
    .filter((change) => change.reorderPoint !== undefined || change.binCode !== undefined)
    .map((change) => {
      const level = getLockedStockLevel(tx, change);
      const { reorderPoint = level.reorderPoint, binCode = level.binCode } = change;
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
  const productsBySku = await getProductsBySku(tx.db, records);
  const productIds = [...productsBySku.values()].map((product) => product.id);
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
    const product = productsBySku.get(record.sku.toUpperCase());
    if (!product) throw report.createError(record, 'sku', 'unknown_product');
    const location = resolveLocation(run, record);
    const key = { productId: product.id, locationId: location.id };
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
