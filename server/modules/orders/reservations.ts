import { and, eq, sql } from 'drizzle-orm';
import { sortBy } from 'es-toolkit';

import { getAvailableQty, type MovementType } from '@/domain/inventory/stock';
import { allocateStock, type Shortage } from '@/domain/orders/allocation';
import { matchAny } from '@/server/db/conditions';
import { defineQueuedWrite } from '@/server/db/queuedStatements';
import { createArrayPlaceholder } from '@/server/db/statements';
import type { Transaction } from '@/server/db/transaction';
import { postStockMovements } from '@/server/modules/inventory/ledger';
import {
  getLockedStockLevel,
  lockStockLevels,
  saveStockLevels,
} from '@/server/modules/inventory/stockLevels';

import { getBackorderedQuantities } from './demandQueries';
import {
  getStockLines,
  lockOrders,
  recordOrderEvent,
  type LockedOrder,
  type StockLine,
} from './lockedOrders';
import { orderLines, orders } from './tables';

type LineMovement = StockLine & { onHandDelta?: number; reservedDelta: number };
export type AllocatedLine = StockLine & { qtyAllocated: number };

const addToReservedQuantities = defineQueuedWrite(
  [orderLines],
  sql`
    update order_lines set qty_reserved = qty_reserved + input.delta
    from unnest(${createArrayPlaceholder('lineIds', 'uuid')}, ${createArrayPlaceholder('deltas', 'int')})
      as input (id, delta)
    where order_lines.id = input.id returning 1`,
);

/** Posts one movement per line and changes each line's `qtyReserved` by the same amount. */
export async function postLineMovements(
  tx: Transaction,
  orders: readonly LockedOrder[],
  type: MovementType,
  lineMovements: readonly LineMovement[],
): Promise<void> {
  if (lineMovements.length === 0) return;
  const deltasByLineId = new Map(lineMovements.map((line) => [line.id, line.reservedDelta]));
  addToReservedQuantities(tx, {
    lineIds: [...deltasByLineId.keys()],
    deltas: [...deltasByLineId.values()],
  });
  for (const line of orders.flatMap((order) => order.lines))
    line.qtyReserved += deltasByLineId.get(line.id) ?? 0;
  await postStockMovements(
    tx,
    lineMovements.map(({ orderId, productId, locationId, onHandDelta, reservedDelta }) => ({
      type,
      productId,
      locationId,
      onHandDelta,
      reservedDelta,
      sourceType: 'order',
      sourceId: orderId,
    })),
  );
}

export function postReservations(
  tx: Transaction,
  orders: readonly LockedOrder[],
  lines: readonly AllocatedLine[],
): Promise<void> {
  const lineMovements = lines.map((line) => ({ ...line, reservedDelta: line.qtyAllocated }));
  return postLineMovements(tx, orders, 'reservation', lineMovements);
}

/**
 * Locks the levels and returns their available units less those that backorders wait for, which is negative
 * while backorders remain unfilled.
 */
export async function getUnclaimedQuantities(
  tx: Transaction,
  locationId: string,
  productIds: readonly string[],
): Promise<Map<string, number>> {
  const keys = productIds.map((productId) => ({ productId, locationId }));
  // The sums are sent behind the lock, so they include what its previous holder committed.
  const [, backorderedQuantities] = await Promise.all([
    lockStockLevels(tx, keys),
    getBackorderedQuantities(tx.db, locationId, productIds),
  ]);
  return new Map(
    keys.map((key) => [
      key.productId,
      getAvailableQty(getLockedStockLevel(tx, key)) - (backorderedQuantities.get(key.productId) ?? 0),
    ]),
  );
}

/** A product that a location never stocked gets no movement from a backorder, and must still become low stock. */
export async function evaluateShortLevels(
  tx: Transaction,
  locationId: string,
  shortages: readonly Shortage[],
): Promise<void> {
  const levels = shortages.map(({ productId }) => getLockedStockLevel(tx, { productId, locationId }));
  if (levels.length > 0) await saveStockLevels(tx, levels);
}

export function releaseReservation(tx: Transaction, order: LockedOrder): Promise<void> {
  const lineMovements = getStockLines(order).map((line) => ({ ...line, reservedDelta: -line.qtyReserved }));
  return postLineMovements(tx, [order], 'release', lineMovements);
}

/** Reserves the available stock of `productIds` for the orders that wait for it, oldest first. */
export async function fillBackorders(
  tx: Transaction,
  locationId: string,
  productIds: readonly string[],
): Promise<void> {
  const candidates = await tx.db
    .selectDistinct({ id: orders.id })
    .from(orders)
    .innerJoin(orderLines, eq(orderLines.orderId, orders.id))
    .where(
      and(
        sql`${orders.isBackordered}`,
        eq(orders.fulfillmentLocationId, locationId),
        matchAny(orderLines.productId, productIds),
      ),
    );
  const candidateIds = candidates.map((candidate) => candidate.id);
  const backorders = (await lockOrders(tx, candidateIds)).filter(
    (order) => order.isBackordered && order.fulfillmentLocationId === locationId,
  );
  const keys = productIds.map((productId) => ({ productId, locationId }));
  await lockStockLevels(tx, keys);

  for (const order of sortBy(backorders, ['createdAt', 'id'])) {
    const supplyByProductId = new Map(
      keys.map((key) => [key.productId, getAvailableQty(getLockedStockLevel(tx, key))]),
    );
    const unreservedLines = getStockLines(order).map((line) => ({
      ...line,
      qty: line.qty - line.qtyReserved,
    }));
    const { lines, shortages } = allocateStock(unreservedLines, supplyByProductId);
    if (lines.every((line) => line.qtyAllocated === 0)) continue;
    await postReservations(tx, [order], lines);
    await recordOrderEvent(tx, order, 'fill_backorder', { changes: { isBackordered: shortages.length > 0 } });
  }
}
