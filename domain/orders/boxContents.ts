import { uniq } from 'es-toolkit';

import type { Violation } from '@/domain/api/problems';
import { sumQtyByKey } from '@/domain/common/quantities';

import type { BoxItem, FilledBox, OrderLine } from './schemas';

type ContentSource = Pick<OrderLine, 'productId' | 'name' | 'qty'> & { sku?: string | null };

/** A quantity of one product, with the names to show for it. */
export type ContentLine = BoxItem & { sku: string; name: string };

/** One of the `differences` in the `data` of a `contents_mismatch` problem. */
interface ContentDifference {
  productId: string;
  qtyOrdered: number;
  qtyPacked: number;
}

/** Sums the quantities per product, in order of first occurrence. */
export function mergeItems<Item extends BoxItem>(items: readonly Item[]): Item[] {
  const itemsByProductId = new Map<string, Item>();
  for (const item of items) {
    const precedingQty = itemsByProductId.get(item.productId)?.qty ?? 0;
    itemsByProductId.set(item.productId, { ...item, qty: precedingQty + item.qty });
  }
  return [...itemsByProductId.values()];
}

/** Returns one entry per product of an order. Several lines can share a product. */
export function getOrderedItems(lines: readonly ContentSource[]): ContentLine[] {
  return mergeItems(
    lines.flatMap(({ productId, sku, name, qty }) =>
      productId ? { productId, sku: sku ?? '', name, qty } : [],
    ),
  );
}

/**
 * Returns each box's contents in the order of `lines`. An only box holds the whole order. Several boxes that
 * were packed without scans have unknown contents, which is an empty list.
 */
export function getBoxContents(order: {
  lines: readonly ContentSource[];
  boxes: readonly FilledBox[];
}): ContentLine[][] {
  const orderedItems = getOrderedItems(order.lines);
  if (order.boxes.length === 1) return [orderedItems];
  return order.boxes.map((box) => {
    const quantities = sumQtyByKey(box.items, 'productId');
    return orderedItems.flatMap((item) => {
      const qty = quantities.get(item.productId);
      return qty ? { ...item, qty } : [];
    });
  });
}

function getContentDifferences(
  orderedItems: readonly BoxItem[],
  boxes: readonly FilledBox[],
): ContentDifference[] {
  const orderedQuantities = sumQtyByKey(orderedItems, 'productId');
  const packedQuantities = sumQtyByKey(
    boxes.flatMap((box) => box.items),
    'productId',
  );
  return uniq([...orderedQuantities.keys(), ...packedQuantities.keys()])
    .map((productId) => ({
      productId,
      qtyOrdered: orderedQuantities.get(productId) ?? 0,
      qtyPacked: packedQuantities.get(productId) ?? 0,
    }))
    .filter(({ qtyOrdered, qtyPacked }) => qtyOrdered !== qtyPacked);
}

export function validateBoxContents(
  orderedItems: readonly BoxItem[],
  boxes: readonly FilledBox[],
): Violation | null {
  const differences = getContentDifferences(orderedItems, boxes);
  if (differences.length === 0) return null;
  const detail = differences
    .map(
      ({ productId, qtyOrdered, qtyPacked }) =>
        `product ${productId}: qtyPacked ${qtyPacked} differs from qtyOrdered ${qtyOrdered}`,
    )
    .join('; ');
  return { code: 'contents_mismatch', detail, data: { differences } };
}
