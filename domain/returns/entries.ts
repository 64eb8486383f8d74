import { groupBy, uniqBy } from 'es-toolkit';

import { sumQty } from '@/domain/common/quantities';
import type { OrderLine } from '@/domain/orders/schemas';

import { getReturnableQty, getReturnBalance, sumConditionQty } from './rules';
import type { CustomerReturn, ReturnCondition, ReturnLineInput } from './schemas';

/** What a user enters for one product. A quantity is NaN while its text is not a whole number. */
export interface ReturnEntryValues {
  qty: number;
  condition: ReturnCondition | 'mixed';
  /** The damaged part of `qty`. It applies only when `condition` is `mixed`. */
  damagedQty: number;
}

export interface ReturnEntry extends ReturnEntryValues {
  productId: string;
  sku: string;
  name: string;
  maxQty: number;
}

/** Returns an empty entry for each product of an order. */
export function createOrderEntries(
  orderLines: readonly OrderLine[],
  returns: readonly CustomerReturn[],
): ReturnEntry[] {
  const balance = getReturnBalance(orderLines, returns);
  return uniqBy(orderLines, (line) => line.productId).flatMap(({ productId, sku, name }) => {
    if (productId === null || sku === null) return [];
    const maxQty = getReturnableQty(balance, productId);
    return { productId, sku, name, maxQty, qty: 0, condition: 'resellable', damagedQty: 1 };
  });
}

/** Returns an entry for each product of a return, filled in as the return announces it. */
export function createCheckInEntries({ lines }: CustomerReturn): ReturnEntry[] {
  const linesByProductId = groupBy(lines, (line) => line.productId);
  return uniqBy(lines, (line) => line.productId).map(({ productId, sku, name, condition }) => {
    const productLines = linesByProductId[productId] ?? [];
    const qty = sumQty(productLines);
    return {
      productId,
      sku,
      name,
      maxQty: qty,
      qty,
      condition: productLines.length > 1 ? 'mixed' : condition,
      damagedQty: sumConditionQty(productLines, 'damaged') || 1,
    };
  });
}

export function convertEntriesToLines(entries: readonly ReturnEntry[]): ReturnLineInput[] {
  return entries
    .flatMap(({ productId, qty, condition, ...entry }): ReturnLineInput[] => {
      const damagedQty = { resellable: 0, damaged: qty, mixed: Math.min(entry.damagedQty, qty) }[condition];
      return [
        { productId, qty: qty - damagedQty, condition: 'resellable' },
        { productId, qty: damagedQty, condition: 'damaged' },
      ];
    })
    .filter((line) => line.qty > 0);
}
