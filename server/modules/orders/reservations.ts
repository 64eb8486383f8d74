import { and, eq, sql } from 'drizzle-orm';
import { sortBy } from 'es-toolkit';

import { getAvailableQty, type MovementType } from '@/domain/inventory/stock';
import { allocateStock } from '@/domain/orders/allocation';
import type { ConfirmOrder } from '@/domain/orders/requests';
import { validateTransition } from '@/domain/orders/transitions';
import { matchAny } from '@/server/db/conditions';
import { defineSqlStatement } from '@/server/db/statements';
import type { Transaction } from '@/server/db/transaction';
import { assertNoViolation, ProblemError } from '@/server/http/problems';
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
  transitionOrder,
  type LockedOrder,
  type StockLine,
} from './lockedOrders';
import { assertNoShortage } from './shortages';
import { orderLines, orders } from './tables';

type LineMovement = StockLine & { onHandDelta?: number; reservedDelta: number };

const addToReservedQuantities = defineSqlStatement(
  'add_to_qty_reserved',
  sql`
    update order_lines set qty_reserved = qty_reserved + input.delta
    from unnest(${sql.placeholder('lineIds')}::uuid[], ${sql.placeholder('deltas')}::int[]) as input (id, delta)
    where order_lines.id = input.id`,
);

/** Posts one movement per line and changes each line's `qtyReserved` by the same amount. */
export async function postLineMovements(
  tx: Transaction,
  order: LockedOrder,
  type: MovementType,
  lineMovements: readonly LineMovement[],
): Promise<void> {
  const deltasByLineId = new Map(lineMovements.map((line) => [line.id, line.reservedDelta]));
  await addToReservedQuantities(tx.db, {
    lineIds: [...deltasByLineId.keys()],
    deltas: [...deltasByLineId.values()],
  });
  for (const line of order.lines) line.qtyReserved += deltasByLineId.get(line.id) ?? 0;
  await postStockMovements(
    tx,
    lineMovements.map(({ productId, locationId, onHandDelta, reservedDelta }) => ({
      type,
      productId,
      locationId,
      onHandDelta,
      reservedDelta,
      sourceType: 'order',
      sourceId: order.id,
    })),
  );
}

function postReservations(
  tx: Transaction,
  order: LockedOrder,
  lines: readonly (StockLine & { qtyAllocated: number })[],
): Promise<void> {
  const lineMovements = lines.map((line) => ({ ...line, reservedDelta: line.qtyAllocated }));
  return postLineMovements(tx, order, 'reservation', lineMovements);
}

/** Reserves stock for an order that holds none. Stock that earlier backorders wait for is not available. */
export async function reserveStock(
  tx: Transaction,
  order: LockedOrder,
  { allowBackorder }: ConfirmOrder,
): Promise<{ isBackordered: boolean }> {
  const lines = getStockLines(order);
  const locationId = order.fulfillmentLocationId;
  await lockStockLevels(tx, lines);
  const productIds = lines.map((line) => line.productId);
  const backorderedQuantities = await getBackorderedQuantities(tx.db, locationId, productIds);
  const supplyByProductId = new Map(
    lines.map((line) => [
      line.productId,
      getAvailableQty(getLockedStockLevel(tx, line)) - (backorderedQuantities.get(line.productId) ?? 0),
    ]),
  );

  const allocation = allocateStock(lines, supplyByProductId);
  if (!allowBackorder) await assertNoShortage(tx.db, locationId, allocation.shortages);
  await postReservations(tx, order, allocation.lines);

  // A product that this location never stocked gets no movement, and must still become low stock.
  const shortLevels = allocation.shortages.map(({ productId }) =>
    getLockedStockLevel(tx, { productId, locationId }),
  );
  if (shortLevels.length > 0) await saveStockLevels(tx, shortLevels);
  return { isBackordered: shortLevels.length > 0 };
}

export function releaseReservation(tx: Transaction, order: LockedOrder): Promise<void> {
  const lineMovements = getStockLines(order).map((line) => ({ ...line, reservedDelta: -line.qtyReserved }));
  return postLineMovements(tx, order, 'release', lineMovements);
}

export async function confirmOrder(
  tx: Transaction,
  order: LockedOrder,
  options: ConfirmOrder,
): Promise<void> {
  assertNoViolation(validateTransition(order, 'confirm'));
  if (order.needsReview) {
    throw new ProblemError({ code: 'needs_review', detail: `order ${order.number} has needsReview set` });
  }
  await transitionOrder(tx, order, 'confirm', { changes: await reserveStock(tx, order, options) });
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
    await postReservations(tx, order, lines);
    await recordOrderEvent(tx, order, 'fill_backorder', { changes: { isBackordered: shortages.length > 0 } });
  }
}
