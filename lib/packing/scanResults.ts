import type { ProductReference } from '@/domain/inventory/schemas';
import { formatNumber } from '@/lib/format';
import type { ScanResult } from '@/lib/scanner/types';

import type { PackLine } from './packDraft';

export function createWrongItemResult({ name }: ProductReference): ScanResult {
  return { outcome: 'mismatch', message: `Wrong item: ${name} is not on this order` };
}

/** Returns the refusal of `qty` more units of `line`, or null if the order needs them. */
export function findExcessResult({ name, qtyOrdered, qtyPacked }: PackLine, qty: number): ScanResult | null {
  const remainingQty = qtyOrdered - qtyPacked;
  if (qty <= remainingQty) return null;
  const message =
    remainingQty > 0
      ? `That pack holds ${formatNumber(qty)}, and the order needs only ${formatNumber(remainingQty)} more`
      : `Too many: the order has only ${formatNumber(qtyOrdered)} × ${name}`;
  return { outcome: 'mismatch', message };
}
