import { groupBy, keyBy } from 'es-toolkit';

import type { Violation } from '@/domain/api/problems';
import { sumQty, sumQtyByKey } from '@/domain/common/quantities';
import { createInvalidTransition, type OrderStatus } from '@/domain/orders/transitions';

import type {
  CheckInReturn,
  CustomerReturn,
  ReturnCondition,
  ReturnLineInput,
  ReturnStatus,
} from './schemas';

interface ProductQty {
  productId: string | null;
  qty: number;
}

interface ReturnQuantities {
  status: ReturnStatus;
  lines: readonly ProductQty[];
}

/** The units of each product of an order that were delivered, and that are on its returns. */
interface ReturnBalance {
  qtyDeliveredByProductId: ReadonlyMap<string | null, number>;
  qtyReturnedByProductId: ReadonlyMap<string | null, number>;
}

export function sumConditionQty(lines: readonly ReturnLineInput[], condition: ReturnCondition): number {
  return sumQty(lines.filter((line) => line.condition === condition));
}

/** An open return counts as returned, so that two returns cannot claim the same unit. */
export function getReturnBalance(
  orderLines: readonly ProductQty[],
  returns: readonly ReturnQuantities[],
): ReturnBalance {
  const returnedLines = returns.flatMap(({ status, lines }) => (status === 'cancelled' ? [] : lines));
  return {
    qtyDeliveredByProductId: sumQtyByKey(orderLines, 'productId'),
    qtyReturnedByProductId: sumQtyByKey(returnedLines, 'productId'),
  };
}

export function getReturnableQty(balance: ReturnBalance, productId: string | null): number {
  return (
    (balance.qtyDeliveredByProductId.get(productId) ?? 0) -
    (balance.qtyReturnedByProductId.get(productId) ?? 0)
  );
}

export function validateReturnQty(qty: number, maxQty: number): Violation | null {
  if (qty <= maxQty) return null;
  return {
    code: 'return_qty_exceeded',
    detail: `qty ${qty} exceeds the returnable maximum of ${maxQty}`,
    data: { maxQty },
  };
}

/** Limits the sum of each product's lines, and reports an excess at the product's first line. */
function validateLines(lines: readonly ReturnLineInput[], balance: ReturnBalance): Violation | null {
  for (const [productId, qty] of sumQtyByKey(lines, 'productId')) {
    const violation = validateReturnQty(qty, getReturnableQty(balance, productId));
    if (!violation) continue;
    const field = `lines.${lines.findIndex((line) => line.productId === productId)}.qty`;
    const detail = `${violation.detail} for product ${productId}`;
    return { ...violation, detail, errors: [{ field, code: violation.code, detail }] };
  }
  return null;
}

export function validateNewReturn(
  order: { number: string; status: OrderStatus; lines: readonly ProductQty[] },
  returns: readonly ReturnQuantities[],
  lines: readonly ReturnLineInput[],
): Violation | null {
  if (order.status !== 'delivered') return createInvalidTransition(order, 'create_return');
  return validateLines(lines, getReturnBalance(order.lines, returns));
}

export function validateReturnIsOpen({ number, status }: CustomerReturn): Violation | null {
  if (status === 'open') return null;
  return {
    code: 'invalid_transition',
    detail: `return ${number} has status ${status}, expected open`,
    data: { entityType: 'return', status },
  };
}

export function validateReturnCheckIn(
  customerReturn: CustomerReturn,
  { lines = [] }: CheckInReturn,
): Violation | null {
  return (
    validateReturnIsOpen(customerReturn) ?? validateLines(lines, getReturnBalance(customerReturn.lines, []))
  );
}

/** Sums the lines that share a product and a condition. */
export function mergeReturnLines(lines: readonly ReturnLineInput[]): ReturnLineInput[] {
  const groups = Object.values(groupBy(lines, (line) => `${line.productId}:${line.condition}`));
  return groups.flatMap((group) => (group[0] ? { ...group[0], qty: sumQty(group) } : []));
}

/** Returns `customerReturn` as it will be once a queued check-in is accepted. */
export function applyReturnCheckIn(
  customerReturn: CustomerReturn,
  { locationId, lines = customerReturn.lines }: CheckInReturn,
): CustomerReturn {
  const linesByProductId = keyBy(customerReturn.lines, (line) => line.productId);
  return {
    ...customerReturn,
    status: 'checked_in',
    locationId,
    lines: lines.flatMap((line) => {
      const originalLine = linesByProductId[line.productId];
      return originalLine ? { ...originalLine, ...line } : [];
    }),
  };
}

/** Only checked-in units are back, in either condition. */
export function isFullyReturned(
  orderLines: readonly ProductQty[],
  returns: readonly ReturnQuantities[],
): boolean {
  const checkedInLines = returns.flatMap(({ status, lines }) => (status === 'checked_in' ? lines : []));
  return sumQty(checkedInLines) === sumQty(orderLines);
}
