import { eq, sql } from 'drizzle-orm';
import { v7 as createId } from 'uuid';

import {
  applyReceipt,
  getReversibleLines,
  matchReceiptLines,
  validateLineReferences,
  validateReceipt,
  validateReversal,
} from '@/domain/purchasing/receipts';
import type { CreateReceipt, ReceiptLine, ReverseReceipt } from '@/domain/purchasing/requests';
import type { PurchaseOrder } from '@/domain/purchasing/schemas';
import { defineSqlStatement } from '@/server/db/statements';
import type { Transaction } from '@/server/db/transaction';
import { assertNoViolation, requireRecord } from '@/server/http/problems';
import { postStockMovements } from '@/server/modules/inventory/ledger';
import { getLocation } from '@/server/modules/locations/queries';

import { lockPurchaseOrder } from './purchaseOrders';
import { getPurchaseOrder } from './queries';
import { receipts } from './tables';

interface NewReceipt {
  locationId: string;
  lines: readonly ReceiptLine[];
  reversedReceipt?: { id: string; occurredAt: string };
  reason?: string;
}

const insertReceipt = defineSqlStatement(
  'insert_receipt',
  sql`
    with receipt as (
      insert into receipts (id, po_id, location_id, reversed_receipt_id, reason, created_by, occurred_at)
      values (
        ${sql.placeholder('id')}, ${sql.placeholder('poId')}, ${sql.placeholder('locationId')},
        ${sql.placeholder('reversedReceiptId')}, ${sql.placeholder('reason')}, ${sql.placeholder('createdBy')},
        ${sql.placeholder('occurredAt')})
      returning id
    ), new_lines as (
      insert into receipt_lines (receipt_id, po_line_id, qty)
      select * from receipt,
        unnest(${sql.placeholder('poLineIds')}::uuid[], ${sql.placeholder('quantities')}::int[])
      returning po_line_id, qty
    ), updated_lines as (
      update purchase_order_lines set qty_received = qty_received + qty from new_lines where id = po_line_id
    )
    update purchase_orders set status = ${sql.placeholder('status')} where id = ${sql.placeholder('poId')}`,
);

async function saveReceipt(
  tx: Transaction,
  order: PurchaseOrder,
  receipt: NewReceipt,
): Promise<PurchaseOrder> {
  const { locationId, reversedReceipt, reason } = receipt;
  const lines = matchReceiptLines(order, receipt.lines);
  await insertReceipt(tx.db, {
    id: createId(),
    poId: order.id,
    locationId,
    reversedReceiptId: reversedReceipt?.id,
    reason,
    createdBy: tx.actor?.id,
    occurredAt: tx.occurredAt,
    poLineIds: lines.map((line) => line.id),
    quantities: lines.map((line) => line.qty),
    status: applyReceipt(order, receipt.lines).status,
  });
  await postStockMovements(
    tx,
    lines.map(({ productId, qty }) => ({
      type: reversedReceipt ? 'receipt_reversal' : 'receipt',
      productId,
      locationId,
      onHandDelta: qty,
      sourceType: 'purchase_order',
      sourceId: order.id,
      // Reversed units were never on hand. Dated at their receipt, they leave a later count's result intact.
      occurredAt: reversedReceipt?.occurredAt,
    })),
  );
  tx.recordChange('purchase_order', order.id, order.locationId);
  return getPurchaseOrder(tx.db, order.id);
}

/** `isApproved` is for a manager who applies a rejected receipt: it accepts a closed order and any excess. */
export async function postReceipt(
  tx: Transaction,
  receipt: CreateReceipt,
  { isApproved = false }: { isApproved?: boolean } = {},
): Promise<PurchaseOrder> {
  const order = await lockPurchaseOrder(tx, receipt.poId);
  const violation = isApproved
    ? validateLineReferences(order, receipt.lines)
    : validateReceipt(order, receipt);
  // An unknown location takes precedence, since a receipt that names one could never be applied later.
  if (violation) await getLocation(tx.db, receipt.locationId);
  assertNoViolation(violation);
  return saveReceipt(tx, order, receipt);
}

export async function reverseReceipt(
  tx: Transaction,
  id: string,
  reversal: ReverseReceipt,
): Promise<PurchaseOrder> {
  const [row] = await tx.db.select().from(receipts).where(eq(receipts.id, id));
  const receipt = requireRecord(row, 'receipt', id);
  const order = await lockPurchaseOrder(tx, receipt.poId);
  const reversibleLines = getReversibleLines(order, id);
  const lines = reversal.lines ?? reversibleLines.map((line) => ({ poLineId: line.id, qty: line.qty }));
  assertNoViolation(validateLineReferences(order, lines) ?? validateReversal(reversibleLines, lines));
  return saveReceipt(tx, order, {
    locationId: receipt.locationId,
    lines: lines.map((line) => ({ ...line, qty: -line.qty })),
    reversedReceipt: receipt,
    reason: reversal.reason,
  });
}
