import { keyBy } from 'es-toolkit';

import type { Violation } from '@/domain/api/problems';
import { getDayDifference } from '@/domain/common/dates';
import { sumLineValues } from '@/domain/common/money';

import type { OrderedLine } from './requests';
import type { PurchaseOrderLine, PurchaseOrderStatus, PurchaseOrderSummary, ReceivingOrder } from './schemas';

export const AWAITED_STATUSES: readonly PurchaseOrderStatus[] = ['open', 'partial'];

type LineQuantities = Pick<PurchaseOrderLine, 'qtyOrdered' | 'qtyReceived'>;

export function isAwaitingGoods({ status }: Pick<PurchaseOrderSummary, 'status'>): boolean {
  return AWAITED_STATUSES.includes(status);
}

export function getOutstandingQty({ qtyOrdered, qtyReceived }: LineQuantities): number {
  return Math.max(0, qtyOrdered - qtyReceived);
}

export function getAllLines({ lines, removedLines }: ReceivingOrder): PurchaseOrderLine[] {
  return [...lines, ...removedLines];
}

/** Returns the status of a purchase order that is not closed. */
export function deriveStatus(lines: readonly LineQuantities[]): PurchaseOrderStatus {
  if (lines.every((line) => line.qtyReceived === 0)) return 'open';
  return lines.some((line) => getOutstandingQty(line) > 0) ? 'partial' : 'received';
}

/** Returns 0 unless goods are awaited and `expectedDate` is before the business date `today`. */
export function getOverdueDayCount(
  order: Pick<PurchaseOrderSummary, 'status' | 'expectedDate'>,
  today: string,
): number {
  if (!isAwaitingGoods(order)) return 0;
  return Math.max(0, getDayDifference(order.expectedDate, today));
}

/** Returns the value of the lines that have a `unitCost`, or null when none has. */
export function sumLineCosts(lines: readonly Omit<OrderedLine, 'productId'>[]): string | null {
  const pricedLines = lines.flatMap(({ qtyOrdered: qty, unitCost }) =>
    unitCost ? { qty, unitPrice: unitCost } : [],
  );
  return pricedLines.length > 0 ? sumLineValues(pricedLines) : null;
}

function createStatusViolation({ number, status }: PurchaseOrderSummary): Violation {
  return {
    code: 'invalid_transition',
    detail: `purchase order ${number} has status ${status}`,
    data: { entityType: 'purchase_order', status },
  };
}

export function validateIsNotClosed(order: PurchaseOrderSummary): Violation | null {
  return order.status === 'closed' ? createStatusViolation(order) : null;
}

export function validateIsClosed(order: PurchaseOrderSummary): Violation | null {
  return order.status === 'closed' ? null : createStatusViolation(order);
}

/** Returns the lowest `qtyOrdered` that an edit may give `line`. At 0 the line can be removed. */
export function getMinimumQtyOrdered({ qtyOrdered, qtyReceived }: LineQuantities): number {
  return Math.min(qtyOrdered, qtyReceived);
}

export function validateLineEdit(order: ReceivingOrder, newLines: readonly OrderedLine[]): Violation | null {
  const newLinesByProductId = keyBy(newLines, (line) => line.productId);
  for (const line of order.lines) {
    const newLine = newLinesByProductId[line.productId];
    const qtyOrdered = newLine?.qtyOrdered ?? 0;
    if (qtyOrdered >= getMinimumQtyOrdered(line)) continue;
    const code = 'qty_below_received';
    const detail = `qtyOrdered ${qtyOrdered} of ${line.sku} is below its qtyReceived ${line.qtyReceived}`;
    return {
      code,
      detail,
      errors: newLine && [{ field: `lines.${newLines.indexOf(newLine)}.qtyOrdered`, code, detail }],
      data: { name: line.name, qtyReceived: line.qtyReceived },
    };
  }
  return null;
}
