import { lte, sql, type SQL } from 'drizzle-orm';
import { chunk } from 'es-toolkit';

import type { MovementType } from '@/domain/inventory/stock';
import { SALES_PERIOD_DAYS } from '@/domain/purchasing/reorder';
import type { ServerContext } from '@/server/context';
import { matchAny } from '@/server/db/conditions';
import { runTransaction, type Transaction } from '@/server/db/transaction';

import type { StockKey, StockLevel } from './stockKeys';
import { lockStockLevels } from './stockLevels';
import { stockLevels, stockMovements } from './tables';

const SALE_TYPES: MovementType[] = ['dispatch', 'restock', 'counter_sale'];
const SALES_PERIOD_MS = SALES_PERIOD_DAYS * 24 * 60 * 60 * 1000;

/** Small, because orders for these products wait for the batch. */
const EXPIRY_BATCH_SIZE = 25;

export const isSaleMovement: SQL = matchAny(stockMovements.type, SALE_TYPES);

function getSalesPeriodStart(): string {
  return new Date(Date.now() - SALES_PERIOD_MS).toISOString();
}

/** A level's `qtySold` sums its sales from `oldestSaleAt` on, which include all those of the sales period. */
export function addToSalesTotal(
  level: StockLevel,
  { type, onHandDelta, occurredAt }: { type: MovementType; onHandDelta: number; occurredAt: string },
): StockLevel {
  if (!SALE_TYPES.includes(type)) return level;
  const qtySold = level.qtySold - onHandDelta;
  if (level.oldestSaleAt !== null && level.oldestSaleAt <= occurredAt) return { ...level, qtySold };
  return occurredAt > getSalesPeriodStart() ? { ...level, qtySold, oldestSaleAt: occurredAt } : level;
}

async function recomputeSalesTotals(tx: Transaction, keys: readonly StockKey[]): Promise<void> {
  await lockStockLevels(tx, keys);
  await tx.db.execute(sql`
    update stock_levels set (qty_sold, oldest_sale_at) = (
      select coalesce(-sum(on_hand_delta), 0), min(occurred_at) from stock_movements
      where product_id = stock_levels.product_id and location_id = stock_levels.location_id
        and ${isSaleMovement} and occurred_at > ${getSalesPeriodStart()})
    from json_to_recordset(${JSON.stringify(keys)}) as input ("productId" uuid, "locationId" uuid)
    where product_id = "productId" and location_id = "locationId"`);
}

/** Removes the sales that have left the sales period from their levels' totals. */
export async function expireSales(context: ServerContext): Promise<void> {
  const keys = await context.db
    .select({ productId: stockLevels.productId, locationId: stockLevels.locationId })
    .from(stockLevels)
    .where(lte(stockLevels.oldestSaleAt, getSalesPeriodStart()));
  for (const batch of chunk(keys, EXPIRY_BATCH_SIZE))
    await runTransaction(context, { actor: null }, (tx) => recomputeSalesTotals(tx, batch));
}
