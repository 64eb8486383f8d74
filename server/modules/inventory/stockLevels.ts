import { sql } from 'drizzle-orm';
import { uniqBy } from 'es-toolkit';

import { isLowStock } from '@/domain/inventory/stock';
import { formatInstant } from '@/server/db/json';
import { isInTransaction } from '@/server/db/pipeline';
import { defineQueuedLock, defineQueuedRead, defineQueuedWrite } from '@/server/db/queuedStatements';
import { createArrayPlaceholder } from '@/server/db/statements';
import type { Transaction } from '@/server/db/transaction';

import { reportStockAlerts } from './stockAlerts';
import { formatStockKey, type StockKey, type StockLevel, type StockLevelChange } from './stockKeys';
import { stockLevels } from './tables';

const inputKeys = sql`
  unnest(${createArrayPlaceholder('productIds', 'uuid')}, ${createArrayPlaceholder('locationIds', 'uuid')})
    as input (product_id, location_id)`;

// A missing row is inserted. `DO UPDATE … WHERE false` locks an existing row without rewriting it.
const lockLevelRows = defineQueuedLock(
  sql`
    insert into stock_levels (product_id, location_id, reorder_point)
    select product_id, location_id, coalesce((select reorder_point from products where id = product_id), 0)
    from ${inputKeys} where ${isInTransaction}
    order by product_id, location_id
    on conflict (product_id, location_id) do update set on_hand = stock_levels.on_hand where false
    returning 1`,
);

// An inherited reorder point is read again, because an edit of the product cannot see an uncommitted level.
const selectLevelRows = defineQueuedRead<StockLevel>(
  sql`
    select product_id as "productId", location_id as "locationId", on_hand as "onHand", reserved,
      case when has_own_reorder_point then reorder_point
        else (select reorder_point from products where id = product_id) end as "reorderPoint",
      has_own_reorder_point as "hasOwnReorderPoint",
      is_low_stock as "isLowStock", bin_code as "binCode", qty_sold as "qtySold",
      ${formatInstant(sql`oldest_sale_at`)} as "oldestSaleAt",
      ${formatInstant(sql`last_counted_at`)} as "lastCountedAt"
    from ${inputKeys}
    join stock_levels using (product_id, location_id)`,
);

// Every row exists. Unlike a join, an upsert needs no planning and always uses the primary key.
const updateLevelRows = defineQueuedWrite(
  [stockLevels],
  sql`
    insert into stock_levels (product_id, location_id, on_hand, reserved, reorder_point,
      has_own_reorder_point, is_low_stock, bin_code, last_counted_at, qty_sold, oldest_sale_at)
    select * from json_to_recordset(${sql.placeholder('levels')}) as input (
      "productId" uuid, "locationId" uuid, "onHand" int, reserved int, "reorderPoint" int,
      "hasOwnReorderPoint" boolean, "isLowStock" boolean, "binCode" text, "lastCountedAt" timestamptz,
      "qtySold" bigint, "oldestSaleAt" timestamptz)
    on conflict (product_id, location_id) do update
    set on_hand = excluded.on_hand, reserved = excluded.reserved, reorder_point = excluded.reorder_point,
      has_own_reorder_point = excluded.has_own_reorder_point, is_low_stock = excluded.is_low_stock,
      bin_code = excluded.bin_code, last_counted_at = excluded.last_counted_at,
      qty_sold = excluded.qty_sold, oldest_sale_at = excluded.oldest_sale_at, updated_at = now()
    returning 1`,
);

/** The rows that each transaction has locked, with its own writes applied. */
const lockedLevelsByTransaction = new WeakMap<Transaction, Map<string, StockLevel>>();

function getLockedLevels(tx: Transaction): Map<string, StockLevel> {
  const levels = lockedLevelsByTransaction.get(tx) ?? new Map<string, StockLevel>();
  lockedLevelsByTransaction.set(tx, levels);
  return levels;
}

/**
 * Locks stock levels in key order, creating the missing ones. To avoid deadlocks, a transaction's first
 * call must come after its route and order locks, and include every key that it will use.
 */
export async function lockStockLevels(tx: Transaction, keys: readonly StockKey[]): Promise<void> {
  const lockedLevels = getLockedLevels(tx);
  const newKeys = uniqBy(keys, formatStockKey).filter((key) => !lockedLevels.has(formatStockKey(key)));
  if (newKeys.length === 0) return;
  const placeholderValues = {
    productIds: newKeys.map((key) => key.productId),
    locationIds: newKeys.map((key) => key.locationId),
  };
  lockLevelRows(tx, placeholderValues);
  for (const level of await selectLevelRows(tx, placeholderValues)) {
    lockedLevels.set(formatStockKey(level), level);
  }
}

export function getLockedStockLevel(tx: Transaction, key: StockKey): StockLevel {
  const level = getLockedLevels(tx).get(formatStockKey(key));
  if (!level) throw new Error(`stock level ${formatStockKey(key)} is not locked by this transaction`);
  return level;
}

/**
 * Stores changed copies of locked levels, re-evaluates `isLowStock` and reports the crossings.
 * Only `postStockMovements` may pass a changed `onHand` or `reserved`.
 */
export async function saveStockLevels(
  tx: Transaction,
  levels: readonly StockLevel[],
): Promise<StockLevelChange[]> {
  const changes = levels.map((level) => ({
    before: getLockedStockLevel(tx, level),
    after: { ...level, isLowStock: isLowStock(level) },
  }));
  updateLevelRows(tx, { levels: JSON.stringify(changes.map((change) => change.after)) });
  for (const { after } of changes) {
    getLockedLevels(tx).set(formatStockKey(after), after);
    tx.recordChange('product', after.productId, after.locationId);
  }
  await reportStockAlerts(tx, changes);
  return changes;
}
