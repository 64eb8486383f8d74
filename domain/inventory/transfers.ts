import type { Violation } from '@/domain/api/problems';
import { sumQty } from '@/domain/common/quantities';

import type { ReceiveTransfer, Transfer, TransferStatus, TransferSummary } from './transferSchemas';

export const OPEN_TRANSFER_STATUSES: readonly TransferStatus[] = ['in_transit', 'partial'];

export function isTransferOpen({ status }: Pick<Transfer, 'status'>): boolean {
  return OPEN_TRANSFER_STATUSES.includes(status);
}

/** Accepts a transfer or one of its lines. */
export function getOutstandingQty({
  qtySent,
  qtyReceived,
}: Pick<Transfer, 'qtySent' | 'qtyReceived'>): number {
  return qtySent - qtyReceived;
}

export function validateTransferIsOpen({ number, status }: TransferSummary): Violation | null {
  if (isTransferOpen({ status })) return null;
  return {
    code: 'invalid_transition',
    detail: `transfer ${number} has status ${status}`,
    data: { entityType: 'transfer', status },
  };
}

export function validateTransferReceipt(transfer: Transfer, { lines }: ReceiveTransfer): Violation | null {
  const sentLines = new Map(transfer.lines.map((line) => [line.productId, line]));
  let violation = validateTransferIsOpen(transfer);
  for (const [lineIndex, { productId, qty }] of lines.entries()) {
    const sentLine = sentLines.get(productId);
    // An unknown product takes precedence, since a receipt that names one could never be applied later.
    if (!sentLine) {
      const detail = `product ${productId} is not on transfer ${transfer.number}`;
      const field = `lines.${lineIndex}.productId`;
      return { code: 'invalid_input', detail, errors: [{ field, code: 'unknown_reference', detail }] };
    }
    const qtyOutstanding = getOutstandingQty(sentLine);
    if (qty > qtyOutstanding) {
      violation ??= {
        code: 'transfer_qty_exceeded',
        detail: `lines.${lineIndex}.qty ${qty} exceeds the outstanding quantity ${qtyOutstanding}`,
        data: { productName: sentLine.product.name, qtyOutstanding },
      };
    }
  }
  return violation;
}

/** Returns the totals and status after `receipt`. */
export function applyReceiptToSummary<Summary extends TransferSummary>(
  transfer: Summary,
  { lines, closeShort }: ReceiveTransfer,
): Summary {
  const qtyReceived = transfer.qtyReceived + sumQty(lines);
  const shortStatus = closeShort ? 'closed_short' : 'partial';
  return { ...transfer, qtyReceived, status: qtyReceived >= transfer.qtySent ? 'received' : shortStatus };
}

export function applyTransferReceipt(transfer: Transfer, receipt: ReceiveTransfer): Transfer {
  const quantities = new Map(receipt.lines.map((line) => [line.productId, line.qty]));
  return {
    ...applyReceiptToSummary(transfer, receipt),
    lines: transfer.lines.map((line) => ({
      ...line,
      qtyReceived: line.qtyReceived + (quantities.get(line.productId) ?? 0),
    })),
  };
}
