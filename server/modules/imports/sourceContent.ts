import { createHash } from 'node:crypto';

import { getSourceItem, getSourceItemKey, type SourceItem } from '@/domain/imports/skuMapping';
import type { ShippableSourceOrder, SourceOrder } from '@/domain/imports/sourceOrder';

export type SourceLine = SourceItem & { qty: number; unitPrice: string | null };

/** The part of a source order that is compared between imports. */
export type SourceContent = Pick<
  ShippableSourceOrder,
  'shipName' | 'shipPhone' | 'shipAddress' | 'isPickup' | 'amountDue' | 'note'
> & { customerName: string; lines: SourceLine[] };

function hashText(text: string): string {
  return createHash('sha256').update(text).digest('hex').slice(0, 32);
}

export function getItemHash(item: SourceItem): string {
  return hashText(getSourceItemKey(item));
}

export function getSourceContent(order: ShippableSourceOrder): SourceContent {
  const { shipName, shipPhone, shipAddress, isPickup, amountDue, note } = order;
  const lines = order.lines.map((line) => ({
    qty: line.qty,
    unitPrice: line.unitPrice,
    ...getSourceItem(line),
  }));
  return {
    customerName: order.customer.name,
    shipName,
    shipPhone,
    shipAddress,
    isPickup,
    amountDue,
    note,
    lines,
  };
}

/** Equal for two lists of the same items, quantities and prices, in any order. */
export function getLinesSignature(lines: readonly SourceLine[]): string {
  return lines
    .map((line) => `${getSourceItemKey(line)}\t${line.qty}\t${Number(line.unitPrice)}`)
    .sort()
    .join('\n');
}

/** Changes whenever the source reports something new about the order. A moved row is nothing new. */
export function getStateHash(order: SourceOrder): string {
  if (order.outcome === 'skip') return order.skipReason;
  return hashText(
    JSON.stringify(order.outcome === 'ship' ? getSourceContent(order) : { ...order.problem, row: null }),
  );
}
