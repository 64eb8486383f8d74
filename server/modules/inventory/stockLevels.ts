import { sql } from 'drizzle-orm';
import { uniqBy } from 'es-toolkit';

import { isLowStock } from '@/domain/inventory/stock';
import { defineSqlStatement } from '@/server/db/statements';
import type { Transaction } from '@/server/db/transaction';

import { formatInstant } from './sqlFragments';
import { reportStockAlerts } from './stockAlerts';
import { formatStockKey, type StockKey, type StockLevel, type StockLevelChange } from './stockKeys';

// A missing row is inserted. `DO UPDATE … WHERE false` locks an existing row without rewriting it.
const lockLevelRows = defineSqlStatement(
  'lock_stock_levels',
  sql`
    insert into stock_levels (product_id, location_id, reorder_point)
    select product_id, location_id, coalesce((select reorder_point from products where id = product_id), 0)
    from unnest(${sql.placeholder('productIds')}::uuid[], ${sql.placeholder('locationIds')}::uuid[])
      as input (product_id, location_id)
    order by product_id, location_id
    on conflict (product_id, location_id) do update set on_hand = stock_levels.on_hand where false`,
);

// An inherited reorder point is read again, because an edit of the product cannot see an uncommitted level.
const selectLevelRows = defineSqlStatement<StockLevel>(
  'select_stock_levels',
  sql`
    select product_id as "productId", location_id as "locationId", on_hand as "onHand", reserved,
      case when has_own_reorder_point then reorder_point
        else (select reorder_point from products where id = product_id) end as "reorderPoint",
      has_own_reorder_point as "hasOwnReorderPoint",
      is_low_stock as "isLowStock", bin_code as "binCode",
      ${formatInstant(sql`last_counted_at`)} as "lastCountedAt"
    from unnest(${sql.placeholder('productIds')}::uuid[], ${sql.placeholder('locationIds')}::uuid[])
      as input (product_id, location_id)
    join stock_levels using (product_id, location_id)`,
);

const updateLevelRows = defineSqlStatement(
  'update_stock_levels',
  sql`
    update stock_levels
    set on_hand = input."onHand", reserved = input.reserved, reorder_point = input."reorderPoint",
      has_own_reorder_point = input."hasOwnReorderPoint", is_low_stock = input."isLowStock",
      bin_code = input."binCode", last_counted_at = input."lastCountedAt", updated_at = now()
    from json_to_recordset(${sql.placeholder('levels')}) as input (
      "productId" uuid, "locationId" uuid, "onHand" int, reserved int, "reorderPoint" int,
      "hasOwnReorderPoint" boolean, "isLowStock" boolean, "binCode" text, "lastCountedAt" timestamptz)
    where product_id = any(${sql.placeholder('productIds')}::uuid[])
      and product_id = input."productId" and location_id = input."locationId"`,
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
  await lockLevelRows(tx.db, placeholderValues);
  for (const level of await selectLevelRows(tx.db, placeholderValues)) {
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
  await updateLevelRows(tx.db, {
    levels: JSON.stringify(changes.map((change) => change.after)),
    productIds: levels.map((level) => level.productId),
  });
  for (const { after } of changes) {
    getLockedLevels(tx).set(formatStockKey(after), after);
    tx.recordChange('product', after.productId);
  }
  await reportStockAlerts(tx, changes);
  return changes;
}
