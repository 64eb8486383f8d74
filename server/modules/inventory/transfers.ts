import { eq, sql } from 'drizzle-orm';
import { v7 as createId } from 'uuid';

import type { MovementType } from '@/domain/inventory/stock';
import {
  applyTransferReceipt,
  getOutstandingQty,
  isTransferOpen,
  validateTransferIsOpen,
  validateTransferReceipt,
} from '@/domain/inventory/transfers';
import type {
  ReceiveTransfer,
  SendTransfer,
  Transfer,
  TransferStatus,
} from '@/domain/inventory/transferSchemas';
import { insertRows } from '@/server/db/insertRows';
import { defineSqlStatement } from '@/server/db/statements';
import type { Transaction } from '@/server/db/transaction';
import { assertNoViolation } from '@/server/http/problems';

import { postStockMovements, type NewMovement } from './ledger';
import { getTransfer } from './transferQueries';
import { transferLines, transfers } from './transferTables';

type QtyLine = SendTransfer['lines'][number];

const updateReceivedQuantities = defineSqlStatement(
  'add_to_transfer_qty_received',
  sql`
    update transfer_lines
    set qty_received = qty_received + input.qty, qty_sent = greatest(qty_sent, qty_received + input.qty)
    from unnest(${sql.placeholder('productIds')}::uuid[], ${sql.placeholder('quantities')}::int[])
      as input (product_id, qty)
    where transfer_id = ${sql.placeholder('transferId')} and transfer_lines.product_id = input.product_id`,
);

async function addReceivedLines(
  { db }: Transaction,
  transferId: string,
  lines: readonly QtyLine[],
): Promise<void> {
  await updateReceivedQuantities(db, {
    transferId,
    productIds: lines.map((line) => line.productId),
    quantities: lines.map((line) => line.qty),
  });
}

function createMovements(
  transferId: string,
  type: Extract<MovementType, 'transfer_out' | 'transfer_in' | 'write_off'>,
  locationId: string,
  lines: readonly QtyLine[],
): NewMovement[] {
  return lines.map(({ productId, qty }) => ({
    type,
    productId,
    locationId,
    onHandDelta: type === 'transfer_in' ? qty : -qty,
    sourceType: 'transfer',
    sourceId: transferId,
  }));
}

function getOutstandingLines({ lines }: Transfer): QtyLine[] {
  return lines.map((line) => ({ productId: line.productId, qty: getOutstandingQty(line) }));
}

/** A transfer is locked before its stock levels, as an order is. */
async function lockTransfer({ db }: Transaction, id: string): Promise<Transfer> {
  await db.select({ id: transfers.id }).from(transfers).where(eq(transfers.id, id)).for('no key update');
  return getTransfer(db, id);
}

async function saveTransferStatus(
  tx: Transaction,
  { id, closedAt }: Transfer,
  status: TransferStatus,
): Promise<Transfer> {
  const closure =
    closedAt || isTransferOpen({ status }) ? {} : { closedAt: tx.occurredAt, closedBy: tx.actor?.id };
  await tx.db
    .update(transfers)
    .set({ status, ...closure })
    .where(eq(transfers.id, id));
  tx.recordChange('transfer', id);
  return getTransfer(tx.db, id);
}

export async function sendTransfer(tx: Transaction, { lines, ...transfer }: SendTransfer): Promise<Transfer> {
  const id = createId();
  await tx.db.insert(transfers).values({ ...transfer, id, sentAt: tx.occurredAt, sentBy: tx.actor?.id });
  insertRows(
    tx,
    transferLines,
    lines.map(({ productId, qty }, seq) => ({ transferId: id, productId, seq, qtySent: qty })),
  );
  await postStockMovements(tx, createMovements(id, 'transfer_out', transfer.fromLocationId, lines));
  tx.recordChange('transfer', id);
  return getTransfer(tx.db, id);
}

export async function receiveTransfer(
  tx: Transaction,
  id: string,
  receipt: ReceiveTransfer,
): Promise<Transfer> {
  const sentTransfer = await lockTransfer(tx, id);
  assertNoViolation(validateTransferReceipt(sentTransfer, receipt));
  await addReceivedLines(tx, id, receipt.lines);

  // Missing units are booked in and written off together, so that the ledger shows the loss.
  const transfer = applyTransferReceipt(sentTransfer, receipt);
  const missingLines = transfer.status === 'closed_short' ? getOutstandingLines(transfer) : [];
  const bookedLines = receipt.closeShort ? getOutstandingLines(sentTransfer) : receipt.lines;
  await postStockMovements(tx, [
    ...createMovements(id, 'transfer_in', transfer.toLocationId, bookedLines),
    ...createMovements(id, 'write_off', transfer.toLocationId, missingLines),
  ]);
  return saveTransferStatus(tx, sentTransfer, transfer.status);
}

/**
 * Posts the `lines` of a rejected receipt that a manager applies. The sender loses the units that exceed
 * `qtySent`, or that a cancellation gave back to it. Nothing is written off, and a closed transfer stays closed.
 */
export async function receiveApprovedLines(tx: Transaction, id: string, lines: QtyLine[]): Promise<Transfer> {
  const transfer = await lockTransfer(tx, id);
  const outstandingLines = getOutstandingLines(applyTransferReceipt(transfer, { lines }));
  const excessLines = outstandingLines.map((line) => ({ ...line, qty: Math.max(0, -line.qty) }));
  await addReceivedLines(tx, id, lines);
  await postStockMovements(tx, [
    ...createMovements(
      id,
      'transfer_out',
      transfer.fromLocationId,
      transfer.status === 'cancelled' ? lines : excessLines,
    ),
    ...createMovements(id, 'transfer_in', transfer.toLocationId, lines),
  ]);
  const shortStatus = isTransferOpen(transfer) ? 'partial' : transfer.status;
  return saveTransferStatus(
    tx,
    transfer,
    outstandingLines.some((line) => line.qty > 0) ? shortStatus : 'received',
  );
}

export async function cancelTransfer(tx: Transaction, id: string): Promise<Transfer> {
  const transfer = await lockTransfer(tx, id);
  assertNoViolation(validateTransferIsOpen(transfer));
  await postStockMovements(
    tx,
    createMovements(id, 'transfer_in', transfer.fromLocationId, getOutstandingLines(transfer)),
  );
  return saveTransferStatus(tx, transfer, 'cancelled');
}
