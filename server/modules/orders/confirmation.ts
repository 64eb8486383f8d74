import { partition, uniq, uniqBy } from 'es-toolkit';

import { allocateStock } from '@/domain/orders/allocation';
import type { ConfirmOrder } from '@/domain/orders/requests';
import { validateConfirm } from '@/domain/orders/rules';
import { matchAny } from '@/server/db/conditions';
import type { Transaction } from '@/server/db/transaction';
import { formatStockKey, type StockKey } from '@/server/modules/inventory/stockKeys';
import { lockStockLevels } from '@/server/modules/inventory/stockLevels';
import { stockLevels } from '@/server/modules/inventory/tables';

import { getStockLines, groupByLocation, transitionOrders, type LockedOrder } from './lockedOrders';
import { partitionByRule, type Refusals } from './refusals';
import {
  evaluateShortLevels,
  getUnclaimedQuantities,
  postReservations,
  type AllocatedLine,
} from './reservations';
import { createShortageRefusals, type ShortagesByOrder } from './shortages';

async function filterStoredKeys({ db }: Transaction, keys: readonly StockKey[]): Promise<StockKey[]> {
  const rows = await db
    .select({ productId: stockLevels.productId, locationId: stockLevels.locationId })
    .from(stockLevels)
    .where(matchAny(stockLevels.productId, uniq(keys.map((key) => key.productId))));
  const storedKeys = new Set(rows.map(formatStockKey));
  return keys.filter((key) => storedKeys.has(formatStockKey(key)));
}

/**
 * Reserves stock for `orders`, which hold none, in their sequence. Stock that earlier backorders wait for is
 * not available. Without `allowBackorder`, a short order reserves nothing.
 */
export async function reserveStock(
  tx: Transaction,
  orders: readonly LockedOrder[],
  { allowBackorder }: ConfirmOrder,
): Promise<ShortagesByOrder> {
  const keys = orders.flatMap(getStockLines);
  // Locking a stock level creates it, and the refusal of one order does not roll the transaction back.
  const lockedKeys = allowBackorder ? keys : await filterStoredKeys(tx, keys);
  await lockStockLevels(tx, lockedKeys);

  const shortagesByOrder: ShortagesByOrder = new Map();
  for (const { locationId, locationOrders } of groupByLocation(orders)) {
    const productIds = uniq(
      lockedKeys.flatMap((key) => (key.locationId === locationId ? key.productId : [])),
    );
    const supplyByProductId = await getUnclaimedQuantities(tx, locationId, productIds);
    const allocatedLines: AllocatedLine[] = [];
    for (const order of locationOrders) {
      const { lines, shortages } = allocateStock(getStockLines(order), supplyByProductId);
      if (shortages.length > 0) shortagesByOrder.set(order, shortages);
      if (shortages.length > 0 && !allowBackorder) continue;
      allocatedLines.push(...lines);
      for (const { productId, qty } of lines)
        supplyByProductId.set(productId, (supplyByProductId.get(productId) ?? 0) - qty);
    }
    await postReservations(tx, locationOrders, allocatedLines);
    if (!allowBackorder) continue;
    const shortages = locationOrders.flatMap((order) => shortagesByOrder.get(order) ?? []);
    await evaluateShortLevels(
      tx,
      locationId,
      uniqBy(shortages, (shortage) => shortage.productId),
    );
  }
  return shortagesByOrder;
}

export async function confirmOrders(
  tx: Transaction,
  orders: readonly LockedOrder[],
  options: ConfirmOrder,
): Promise<Refusals> {
  const { validOrders, refusals } = partitionByRule(orders, validateConfirm);
  const shortagesByOrder = await reserveStock(tx, validOrders, options);
  const [shortOrders, reservedOrders] = partition(validOrders, (order) => shortagesByOrder.has(order));
  await transitionOrders(tx, reservedOrders, 'confirm', { changes: { isBackordered: false } });
  if (!options.allowBackorder)
    return new Map([...refusals, ...(await createShortageRefusals(tx.db, shortagesByOrder))]);
  await transitionOrders(tx, shortOrders, 'confirm', { changes: { isBackordered: true } });
  return refusals;
}
