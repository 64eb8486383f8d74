import { eq, sql } from 'drizzle-orm';
import { keyBy } from 'es-toolkit';
import { v7 as createId } from 'uuid';

import { validateVersion } from '@/domain/api/problems';
import {
  deriveStatus,
  validateIsClosed,
  validateIsNotClosed,
  validateLineEdit,
} from '@/domain/purchasing/purchaseOrders';
import { groupBySupplier } from '@/domain/purchasing/reorder';
import type {
  CreatePurchaseOrder,
  OrderedLine,
  Reorder,
  UpdatePurchaseOrder,
} from '@/domain/purchasing/requests';
import type { PurchaseOrder, PurchaseOrderLine, PurchaseOrderSummary } from '@/domain/purchasing/schemas';
import { insertRows } from '@/server/db/insertRows';
import { defineSqlStatement, getOnlyRow } from '@/server/db/statements';
import type { Transaction } from '@/server/db/transaction';
import { assertNoViolation } from '@/server/http/problems';
import { attachActiveProducts } from '@/server/modules/inventory/queries';

import { getPurchaseOrder, getPurchaseOrderSummaries } from './queries';
import { purchaseOrderLines, purchaseOrders } from './tables';

const lockPurchaseOrderRow = defineSqlStatement(
  'lock_purchase_order',
  sql`select from purchase_orders where id = ${sql.placeholder('id')} for no key update`,
);

/** Call before any stock level is locked. */
export async function lockPurchaseOrder({ db }: Transaction, id: string): Promise<PurchaseOrder> {
  await lockPurchaseOrderRow(db, { id });
  return getPurchaseOrder(db, id);
}

/** Stores `changes` to a locked purchase order, and makes earlier versions stale. */
async function savePurchaseOrder(
  tx: Transaction,
  { id, version, locationId }: PurchaseOrder,
  changes: Partial<typeof purchaseOrders.$inferInsert>,
): Promise<PurchaseOrder> {
  await tx.db
    .update(purchaseOrders)
    .set({ ...changes, version: version + 1 })
    .where(eq(purchaseOrders.id, id));
  tx.recordChange('purchase_order', id, locationId);
  if (changes.locationId) tx.recordChange('purchase_order', id, changes.locationId);
  return getPurchaseOrder(tx.db, id);
}

/** Fills in omitted costs. Refuses an unknown product, and an archived one that `currentLines` lacks. */
async function resolveLines<Line extends OrderedLine>(
  tx: Transaction,
  lines: readonly Line[],
  currentLines: readonly PurchaseOrderLine[] = [],
): Promise<Line[]> {
  const currentLinesByProductId = keyBy(currentLines, (line) => line.productId);
  const productLines = await attachActiveProducts(
    tx.db,
    lines,
    new Set(Object.keys(currentLinesByProductId)),
  );
  return productLines.map((line) => {
    const { unitCost = (currentLinesByProductId[line.productId] ?? line.product).unitCost } = line;
    return { ...line, unitCost };
  });
}

/** Inserts `orders`, whose products the caller has checked, and returns their ids. */
export function insertPurchaseOrders(tx: Transaction, orders: readonly CreatePurchaseOrder[]): string[] {
  const newOrders = orders.map(({ lines, ...fields }) => ({
    row: { ...fields, id: createId(), createdBy: tx.actor?.id },
    lines,
  }));
  insertRows(
    tx,
    purchaseOrders,
    newOrders.map(({ row }) => row),
  );
  insertRows(
    tx,
    purchaseOrderLines,
    newOrders.flatMap(({ row, lines }) => createLineRows(row.id, lines)),
  );
  for (const { row } of newOrders) tx.recordChange('purchase_order', row.id, row.locationId);
  return newOrders.map(({ row }) => row.id);
}

function createLineRows(
  poId: string,
  lines: readonly OrderedLine[],
): (typeof purchaseOrderLines.$inferInsert)[] {
  return lines.map(({ productId, qtyOrdered, unitCost }, seq) => ({
    poId,
    seq,
    productId,
    qtyOrdered,
    unitCost,
  }));
}

export async function createPurchaseOrder(
  tx: Transaction,
  order: CreatePurchaseOrder,
): Promise<PurchaseOrder> {
  const ids = insertPurchaseOrders(tx, [{ ...order, lines: await resolveLines(tx, order.lines) }]);
  return getPurchaseOrder(tx.db, getOnlyRow(ids));
}

export async function reorderProducts(tx: Transaction, reorder: Reorder): Promise<PurchaseOrderSummary[]> {
  const groups = groupBySupplier(await resolveLines(tx, reorder.lines));
  const ids = insertPurchaseOrders(
    tx,
    groups.map((group) => ({ ...reorder, ...group })),
  );
  return getPurchaseOrderSummaries(tx.db, ids);
}

/** Matches lines by product, so that each keeps its id and `qtyReceived`. */
async function replaceLines(
  tx: Transaction,
  order: PurchaseOrder,
  lines: readonly OrderedLine[],
): Promise<void> {
  assertNoViolation(validateLineEdit(order, lines));
  const rows = createLineRows(order.id, await resolveLines(tx, lines, order.lines));
  await tx.db
    .update(purchaseOrderLines)
    .set({ qtyOrdered: 0, seq: lines.length })
    .where(eq(purchaseOrderLines.poId, order.id));
  insertRows(
    tx,
    purchaseOrderLines,
    rows,
    `on conflict (po_id, product_id) do update
      set seq = excluded.seq, qty_ordered = excluded.qty_ordered, unit_cost = excluded.unit_cost`,
  );
}

export async function updatePurchaseOrder(
  tx: Transaction,
  id: string,
  { version, lines, ...changes }: UpdatePurchaseOrder,
): Promise<PurchaseOrder> {
  const order = await lockPurchaseOrder(tx, id);
  assertNoViolation(validateIsNotClosed(order) ?? validateVersion(order, version));
  if (lines) await replaceLines(tx, order, lines);
  const savedLines = await tx.db.select().from(purchaseOrderLines).where(eq(purchaseOrderLines.poId, id));
  return savePurchaseOrder(tx, order, { ...changes, status: deriveStatus(savedLines) });
}

export async function closePurchaseOrder(
  tx: Transaction,
  id: string,
  closingReason?: string | null,
): Promise<PurchaseOrder> {
  const order = await lockPurchaseOrder(tx, id);
  assertNoViolation(validateIsNotClosed(order));
  return savePurchaseOrder(tx, order, {
    status: 'closed',
    closedAt: tx.occurredAt,
    closedBy: tx.actor?.id,
    closingReason,
  });
}

export async function reopenPurchaseOrder(tx: Transaction, id: string): Promise<PurchaseOrder> {
  const order = await lockPurchaseOrder(tx, id);
  assertNoViolation(validateIsClosed(order));
  return savePurchaseOrder(tx, order, {
    status: deriveStatus(order.lines),
    closedAt: null,
    closedBy: null,
    closingReason: null,
  });
}
