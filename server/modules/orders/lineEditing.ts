import { eq } from 'drizzle-orm';
import { difference, keyBy, sumBy } from 'es-toolkit';
import { v7 as createId } from 'uuid';

import { sumLineValues } from '@/domain/common/money';
import { sumQty } from '@/domain/common/quantities';
import { allocateStock } from '@/domain/orders/allocation';
import type { ConfirmOrder, EditedLine } from '@/domain/orders/requests';
import { hasUnmappedLine } from '@/domain/orders/rules';
import { matchAny } from '@/server/db/conditions';
import { insertRows } from '@/server/db/insertRows';
import type { Database } from '@/server/db/pool';
import type { Transaction } from '@/server/db/transaction';
import { createInputError, createUnknownReferenceError, ProblemError } from '@/server/http/problems';
import { postStockMovements, type NewMovement } from '@/server/modules/inventory/ledger';
import { formatStockKey, type StockKey } from '@/server/modules/inventory/stockKeys';
import { lockStockLevels } from '@/server/modules/inventory/stockLevels';
import { products } from '@/server/modules/inventory/tables';

import type { NewOrderLine } from './creation';
import { getStockLines, type LockedOrder } from './lockedOrders';
import { assertNoRefusal } from './refusals';
import { evaluateShortLevels, getUnclaimedQuantities } from './reservations';
import { createShortageRefusals } from './shortages';
import { orderLines } from './tables';

/** With an `id`, it replaces that line of the order. */
export type ReplacementLine = NewOrderLine & { id?: string };

type LineDerivedFields = Pick<LockedOrder, 'total' | 'isBackordered' | 'needsReview'>;
type Reservation = StockKey & { qtyReserved: number };

/** Completes the lines of a request. A product that was archived since it was ordered can stay on the order. */
export async function resolveEditedLines(
  db: Database,
  order: LockedOrder,
  editedLines: readonly EditedLine[],
): Promise<ReplacementLine[]> {
  const productIds = editedLines.flatMap((line) => line.productId ?? []);
  const productRows = await db.select().from(products).where(matchAny(products.id, productIds));
  const productsById = keyBy(productRows, (product) => product.id);
  const unmatchedLines = new Map(order.lines.map((line) => [line.id, line]));
  const linesByProductId = new Map(order.lines.map((line) => [line.productId, line]));

  return editedLines.map(({ id, productId, qty, unitPrice }, index) => {
    const storedLine = id ? unmatchedLines.get(id) : undefined;
    if (id && !unmatchedLines.delete(id)) throw createUnknownReferenceError(`lines.${index}.id`, id);
    if (storedLine?.productId === productId)
      return { ...storedLine, qty, unitPrice: unitPrice ?? storedLine.unitPrice };

    const field = `lines.${index}.productId`;
    const product = productId && productsById[productId];
    if (!product) throw createUnknownReferenceError(field, String(productId));
    const orderedLine = linesByProductId.get(productId);
    if (product.archivedAt && !orderedLine) {
      throw createInputError([
        { field, code: 'product_archived', detail: `product ${product.sku} is archived` },
      ]);
    }
    return { productId, qty, unitPrice: unitPrice ?? (orderedLine ?? product).unitPrice };
  });
}

/** Returns the net movements that take an order from the reservations `before` to those `after`. */
export function getReservationMovements(
  orderId: string,
  before: readonly Reservation[],
  after: readonly Reservation[],
): NewMovement[] {
  const movements = new Map<string, NewMovement>();
  const releases = before.map((line) => ({ ...line, qtyReserved: -line.qtyReserved }));
  for (const { productId, locationId, qtyReserved } of [...releases, ...after]) {
    const key = formatStockKey({ productId, locationId });
    const reservedDelta = (movements.get(key)?.reservedDelta ?? 0) + qtyReserved;
    const type = reservedDelta > 0 ? 'reservation' : 'release';
    movements.set(key, {
      type,
      productId,
      locationId,
      reservedDelta,
      sourceType: 'order',
      sourceId: orderId,
    });
  }
  return [...movements.values()];
}

/**
 * Moves a confirmed order's reservation to `lines` at `locationId`, and returns them with `qtyReserved`. The
 * order keeps the units that it holds and still needs, and gains only units that no other backorder waits for.
 */
export async function reallocateReservation(
  tx: Transaction,
  order: LockedOrder,
  lines: readonly ReplacementLine[],
  { locationId, allowBackorder }: ConfirmOrder & { locationId: string },
): Promise<ReplacementLine[]> {
  if (hasUnmappedLine(lines)) {
    throw new ProblemError({
      code: 'needs_review',
      detail: `confirmed order ${order.number} requires productId on every line`,
    });
  }
  const previousLines = getStockLines(order);
  const nextLines = lines.flatMap(({ productId, ...line }) =>
    productId ? { ...line, productId, locationId } : [],
  );
  await lockStockLevels(tx, [...previousLines, ...nextLines]);

  const supplyByProductId = await getUnclaimedQuantities(
    tx,
    locationId,
    nextLines.map((line) => line.productId),
  );
  const previousShortfalls = new Map<string, number>();
  for (const [productId, unclaimedQty] of supplyByProductId) {
    const ownLines = previousLines.filter(
      (line) => line.productId === productId && line.locationId === locationId,
    );
    const heldQty = sumBy(ownLines, (line) => line.qtyReserved);
    const shortfall = sumQty(ownLines) - heldQty;
    previousShortfalls.set(productId, shortfall);
    supplyByProductId.set(productId, heldQty + Math.max(0, unclaimedQty + shortfall));
  }

  const allocation = allocateStock(nextLines, supplyByProductId);
  const increasedShortages = allocation.shortages.filter(
    ({ productId, qtyRequired, qtyAvailable }) =>
      qtyRequired - qtyAvailable > (previousShortfalls.get(productId) ?? 0),
  );
  if (!allowBackorder && increasedShortages.length > 0) {
    const editedOrder = { ...order, fulfillmentLocationId: locationId };
    assertNoRefusal(await createShortageRefusals(tx.db, new Map([[editedOrder, increasedShortages]])));
  }

  const reservedLines = allocation.lines.map((line) => ({ ...line, qtyReserved: line.qtyAllocated }));
  await postStockMovements(tx, getReservationMovements(order.id, previousLines, reservedLines));
  await evaluateShortLevels(tx, locationId, allocation.shortages);
  return reservedLines;
}

/** Replaces the order's line rows, and returns the fields that the caller must store on the order. */
export async function saveOrderLines(
  tx: Transaction,
  order: LockedOrder,
  lines: readonly ReplacementLine[],
): Promise<LineDerivedFields> {
  const derivedFields = getLineDerivedFields(order, lines);
  const rows = lines.map((line, seq) => ({
    qtyReserved: 0,
    ...line,
    id: line.id ?? createId(),
    orderId: order.id,
    seq,
  }));
  const removedIds = difference(
    order.lines.map((line) => line.id),
    rows.map((row) => row.id),
  );
  await tx.db.delete(orderLines).where(matchAny(orderLines.id, removedIds));
  insertRows(
    tx,
    orderLines,
    rows,
    `on conflict (id) do update set seq = excluded.seq, product_id = excluded.product_id, qty = excluded.qty,
      qty_reserved = excluded.qty_reserved, unit_price = excluded.unit_price`,
  );
  order.lines = await tx.db
    .select()
    .from(orderLines)
    .where(eq(orderLines.orderId, order.id))
    .orderBy(orderLines.seq);
  return derivedFields;
}

/** Returns the fields of `order`, or of a part split from it, that follow from having `lines`. */
export function getLineDerivedFields(
  order: LockedOrder,
  lines: readonly ReplacementLine[],
): LineDerivedFields {
  const hasOtherReviewCause = order.needsReview && !hasUnmappedLine(order.lines);
  return {
    total: sumLineValues(lines),
    isBackordered: order.status === 'confirmed' && lines.some((line) => (line.qtyReserved ?? 0) < line.qty),
    needsReview: hasOtherReviewCause || hasUnmappedLine(lines),
  };
}
