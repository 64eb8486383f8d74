import { partition, sumBy } from 'es-toolkit';

import type { Violation } from '@/domain/api/problems';
import { sumQtyByKey } from '@/domain/common/quantities';

import { deriveStatus, getAllLines, getOutstandingQty, validateIsNotClosed } from './purchaseOrders';
import type { CreateReceipt, ReceiptLine } from './requests';
import type { PurchaseOrder, PurchaseOrderLine, ReceivingOrder } from './schemas';

export type LineWithQty = PurchaseOrderLine & { qty: number };

/** Returns the lines of `order` for which `receiptLines` sum to a quantity other than 0, with that sum. */
export function matchReceiptLines(
  order: ReceivingOrder,
  receiptLines: readonly ReceiptLine[],
): LineWithQty[] {
  const quantities = sumQtyByKey(receiptLines, 'poLineId');
  return getAllLines(order).flatMap((line) => {
    const qty = quantities.get(line.id);
    return qty ? { ...line, qty } : [];
  });
}

export function getExcessQty(line: PurchaseOrderLine, qty: number): number {
  return Math.max(0, qty - getOutstandingQty(line));
}

export function validateLineReferences(
  order: ReceivingOrder,
  lines: readonly ReceiptLine[],
): Violation | null {
  const lineIds = new Set(getAllLines(order).map((line) => line.id));
  const unknownLine = lines.find((line) => !lineIds.has(line.poLineId));
  if (!unknownLine) return null;
  const detail = `poLineId ${unknownLine.poLineId} is not a line of purchase order ${order.number}`;
  const field = `lines.${lines.indexOf(unknownLine)}.poLineId`;
  return { code: 'invalid_input', detail, errors: [{ field, code: 'unknown_reference', detail }] };
}

function validateNoExcess(order: ReceivingOrder, lines: readonly ReceiptLine[]): Violation | null {
  const excessLines = matchReceiptLines(order, lines).filter((line) => getExcessQty(line, line.qty) > 0);
  const [firstLine] = excessLines;
  if (!firstLine) return null;
  return {
    code: 'over_receipt',
    detail: `qty ${firstLine.qty} of ${firstLine.sku} exceeds the outstanding quantity ${getOutstandingQty(firstLine)}, and confirmOverReceipt is not true`,
    data: {
      lines: excessLines.map(({ id, name, qtyOrdered, qtyReceived, qty }) => ({
        poLineId: id,
        name,
        qtyOrdered,
        qtyTotal: qtyReceived + qty,
      })),
    },
  };
}

export function validateReceipt(order: ReceivingOrder, receipt: CreateReceipt): Violation | null {
  return (
    validateLineReferences(order, receipt.lines) ??
    validateIsNotClosed(order) ??
    (receipt.confirmOverReceipt ? null : validateNoExcess(order, receipt.lines))
  );
}

/** Returns `order` after `receiptLines`, whose quantities are negative for a reversal. A closed order stays closed. */
export function applyReceipt<Order extends ReceivingOrder>(
  order: Order,
  receiptLines: readonly ReceiptLine[],
): Order {
  const quantities = sumQtyByKey(receiptLines, 'poLineId');
  const [lines, removedLines] = partition(
    getAllLines(order).map((line) => {
      const qty = quantities.get(line.id);
      return qty ? { ...line, qtyReceived: line.qtyReceived + qty } : line;
    }),
    (line) => line.qtyOrdered > 0 || line.qtyReceived > 0,
  );
  return {
    ...order,
    lines,
    removedLines,
    lineCount: lines.length,
    qtyReceived: sumBy(lines, (line) => line.qtyReceived),
    qtyOutstanding: sumBy(lines, getOutstandingQty),
    status: order.status === 'closed' ? 'closed' : deriveStatus(lines),
  };
}

/** Returns the lines of receipt `receiptId`, each with the quantity that is not yet reversed. */
export function getReversibleLines(order: PurchaseOrder, receiptId: string): LineWithQty[] {
  const entries = order.receipts.filter(
    ({ id, reversedReceiptId }) => (reversedReceiptId ?? id) === receiptId,
  );
  return matchReceiptLines(
    order,
    entries.flatMap((entry) => entry.lines),
  );
}

export function validateReversal(
  reversibleLines: readonly LineWithQty[],
  lines: readonly ReceiptLine[],
): Violation | null {
  const code = 'reversal_qty_exceeded';
  if (reversibleLines.length === 0)
    return { code, detail: 'the receipt has no reversible units', data: { maxQty: 0 } };
  const maxQuantities = new Map(reversibleLines.map((line) => [line.id, line.qty]));
  for (const [poLineId, qty] of sumQtyByKey(lines, 'poLineId')) {
    const maxQty = maxQuantities.get(poLineId) ?? 0;
    if (qty <= maxQty) continue;
    const detail = `qty ${qty} of poLineId ${poLineId} exceeds the reversible quantity ${maxQty}`;
    const field = `lines.${lines.findIndex((line) => line.poLineId === poLineId)}.qty`;
    return { code, detail, errors: [{ field, code, detail }], data: { maxQty } };
  }
  return null;
}
