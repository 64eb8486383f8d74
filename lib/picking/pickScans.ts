import { sumBy } from 'es-toolkit';

import type { ProductMatch } from '@/domain/barcodes/productMatcher';
import type { ProductReference } from '@/domain/inventory/schemas';
import { getMissingQty, getShortItems } from '@/domain/picking/pickList';
import type { PickEntry, PickItem, PickLine, PickList } from '@/domain/picking/schemas';
import { formatNumber } from '@/lib/format';
import type { ScanResult } from '@/lib/scanner/types';

interface ScannedPick {
  result: ScanResult;
  /** Empty when the scan is refused. */
  entries: PickEntry[];
}

export function createPickEntry(
  { orderId, productId }: Pick<PickItem, 'orderId' | 'productId'>,
  qtyDelta: number,
  isShort?: boolean,
): PickEntry {
  return { orderId, productId, qtyDelta, isShort };
}

export function getQtyToPick({ items }: PickLine): number {
  return sumBy(items, (item) => item.qtyToPick);
}

/** Returns the lines that remain, in walking order from `productId`'s bin; those before it come last. */
export function getRemainingLines({ lines }: PickList, productId: string | null): PickLine[] {
  const startIndex = Math.max(
    0,
    lines.findIndex((line) => line.productId === productId),
  );
  return [...lines.slice(startIndex), ...lines.slice(0, startIndex)].filter((line) => getQtyToPick(line) > 0);
}

function getAcceptedQty(item: PickItem): number {
  return item.qtyToPick + getMissingQty(item);
}

/** A pack stays whole if one tote takes all of it, and is otherwise divided in tote order. */
function allocateUnits(items: readonly PickItem[], qty: number): { item: PickItem; qty: number }[] {
  const fittingItem = items.find((item) => getAcceptedQty(item) >= qty);
  let remainingQty = qty;
  return (fittingItem ? [fittingItem] : items).flatMap((item) => {
    const allocatedQty = Math.min(remainingQty, getAcceptedQty(item));
    remainingQty -= allocatedQty;
    return allocatedQty > 0 ? { item, qty: allocatedQty } : [];
  });
}

function refusePick(message: string): ScannedPick {
  return { result: { outcome: 'mismatch', message }, entries: [] };
}

/** Assigns a scanned product to totes. A unit that was reported missing is accepted if it is found after all. */
export function resolvePickScan(list: PickList, match: ProductMatch<ProductReference> | null): ScannedPick {
  const line = list.lines.find(({ productId }) => productId === match?.product.id);
  if (!match || !line) return refusePick('Wrong item. It is not on this list.');

  const { name } = line.product;
  const items = [
    ...line.items.filter((item) => item.qtyToPick > 0),
    ...getShortItems({ ...list, lines: [line] }),
  ];
  const acceptedQty = sumBy(items, getAcceptedQty);
  if (acceptedQty === 0) return refusePick(`Too many. No more ${name} needed.`);
  if (match.qty > acceptedQty) {
    return refusePick(
      `Too many. That pack holds ${formatNumber(match.qty)}, and you need ${formatNumber(acceptedQty)}.`,
    );
  }

  const allocations = allocateUnits(items, match.qty);
  const destinations = allocations.map(({ item, qty }) => `${formatNumber(qty)} in tote ${item.toteNumber}`);
  return {
    result: { outcome: 'match', title: `Put ${destinations.join(', ')}`, isTitleLarge: true, message: name },
    entries: allocations.map(({ item, qty }) => createPickEntry(item, qty)),
  };
}
