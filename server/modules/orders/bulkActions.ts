import { difference, sortBy, uniq } from 'es-toolkit';

import type { ConfirmOrder } from '@/domain/orders/requests';
import { validateConfirm, validatePack } from '@/domain/orders/rules';
import type { BulkResult } from '@/domain/orders/schemas';
import { matchAny } from '@/server/db/conditions';
import type { Database } from '@/server/db/pool';
import type { Transaction } from '@/server/db/transaction';
import { ProblemError } from '@/server/http/problems';
import { formatStockKey, type StockKey } from '@/server/modules/inventory/stockKeys';
import { lockStockLevels } from '@/server/modules/inventory/stockLevels';
import { stockLevels } from '@/server/modules/inventory/tables';

import { enqueueOwnLabels, markLabelPending } from './labels';
import { getOrderSummaries } from './listQueries';
import { getStockLines, lockOrders, type LockedOrder } from './lockedOrders';
import { packOrder } from './packing';
import { confirmOrder } from './reservations';
import { markOrderDelivered } from './shipments';

/** Applies `runAction` oldest first, so that scarce stock goes to the order that has waited longest. */
async function applyToOrders(
  tx: Transaction,
  requestedIds: readonly string[],
  lockedOrders: readonly LockedOrder[],
  runAction: (order: LockedOrder) => Promise<void>,
): Promise<BulkResult> {
  const unknownIds = difference(
    uniq(requestedIds),
    lockedOrders.map((order) => order.id),
  );
  const refusals: BulkResult['refusals'] = unknownIds.map((orderId) => ({
    orderId,
    number: null,
    problem: new ProblemError({ code: 'not_found', detail: `order ${orderId} does not exist` }).problem,
  }));
  const changedIds: string[] = [];
  for (const order of sortBy(lockedOrders, ['createdAt', 'id'])) {
    try {
      await runAction(order);
      changedIds.push(order.id);
    } catch (error) {
      if (!(error instanceof ProblemError)) throw error;
      refusals.push({ orderId: order.id, number: order.number, problem: error.problem });
    }
  }
  return { orders: await getOrderSummaries(tx.db, changedIds), refusals };
}

async function getStoredKeys(db: Database, keys: readonly StockKey[]): Promise<Set<string>> {
  const rows = await db
    .select({ productId: stockLevels.productId, locationId: stockLevels.locationId })
    .from(stockLevels)
    .where(matchAny(stockLevels.productId, uniq(keys.map((key) => key.productId))));
  return new Set(rows.map(formatStockKey));
}

export async function confirmOrders(
  tx: Transaction,
  orderIds: readonly string[],
  { allowBackorder }: ConfirmOrder,
): Promise<BulkResult> {
  const orders = await lockOrders(tx, orderIds);
  const keys = orders.filter((order) => !validateConfirm(order)).flatMap(getStockLines);
  // A refusal does not roll this transaction back, so it must not create a stock level by locking it.
  const lockableKeys = allowBackorder ? new Set(keys.map(formatStockKey)) : await getStoredKeys(tx.db, keys);
  function hasStockLevel(key: StockKey): boolean {
    return lockableKeys.has(formatStockKey(key));
  }
  await lockStockLevels(tx, keys.filter(hasStockLevel));
  return applyToOrders(tx, orderIds, orders, (order) =>
    confirmOrder(tx, order, { allowBackorder, hasStockLevel }),
  );
}

export async function packOrders(tx: Transaction, orderIds: readonly string[]): Promise<BulkResult> {
  const orders = await lockOrders(tx, orderIds);
  const packableOrders = orders.filter((order) => !validatePack(order));
  await lockStockLevels(tx, packableOrders.flatMap(getStockLines));
  return applyToOrders(tx, orderIds, orders, (order) => packOrder(tx, order, { boxCount: 1 }));
}

export async function requestLabels(tx: Transaction, orderIds: readonly string[]): Promise<BulkResult> {
  const orders = await lockOrders(tx, orderIds);
  const result = await applyToOrders(tx, orderIds, orders, (order) => markLabelPending(tx, order));
  await enqueueOwnLabels(tx, orders);
  return result;
}

export async function markOrdersDelivered(tx: Transaction, orderIds: readonly string[]): Promise<BulkResult> {
  return applyToOrders(tx, orderIds, await lockOrders(tx, orderIds), (order) =>
    markOrderDelivered(tx, order),
  );
}
