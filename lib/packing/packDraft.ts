import { omit, range, sum } from 'es-toolkit';
import { z } from 'zod';

import { getBoxContents, getOrderedItems, type ContentLine } from '@/domain/orders/boxContents';
import { MAX_BOX_COUNT } from '@/domain/orders/requests';
import type { Order } from '@/domain/orders/schemas';

const MAX_UNDO_COUNT = 50;

export const packDraftSchema = z.object({
  /** `getPackingCount` of the order when scanning began. A later packing, on any device, outdates the draft. */
  packingCount: z.int(),
  boxCount: z.int(),
  /** The box that receives the next scan. */
  boxIndex: z.int(),
  /** `quantities` is indexed by box. The names identify a product that has since been removed from the order. */
  itemsByProductId: z.record(
    z.string(),
    z.object({ sku: z.string(), name: z.string(), quantities: z.array(z.int()) }),
  ),
  additions: z.array(z.object({ productId: z.string(), boxIndex: z.int(), qty: z.int() })),
  /** The contents are complete, and the server has not answered yet. */
  isSubmitted: z.boolean(),
});
export type PackDraft = z.infer<typeof packDraftSchema>;

type PackedProduct = Omit<ContentLine, 'qty'>;

/** A product that is ordered, packed or both. */
export interface PackLine extends PackedProduct {
  qtyOrdered: number;
  qtyPacked: number;
  /** Indexed by box. */
  quantities: number[];
}

export function getPackingCount({ events }: Pick<Order, 'events'>): number {
  return events.filter((event) => event.type === 'pack').length;
}

/** Returns who made the order's current boxes, unless that is the user `userName`. */
export function findOtherPacker(
  { events, boxes }: Pick<Order, 'events' | 'boxes'>,
  userName: string,
): string | null {
  const packerName = events.findLast((event) => event.type === 'pack')?.actorName ?? null;
  return boxes.length > 0 && packerName !== userName ? packerName : null;
}

export function createPackDraft(order: Pick<Order, 'events'>): PackDraft {
  return {
    packingCount: getPackingCount(order),
    boxCount: 1,
    boxIndex: 0,
    itemsByProductId: {},
    additions: [],
    isSubmitted: false,
  };
}

function getQuantities({ boxCount, itemsByProductId }: PackDraft, productId: string): number[] {
  return range(boxCount).map((index) => itemsByProductId[productId]?.quantities[index] ?? 0);
}

const orderedItemsByLines = new WeakMap<Order['lines'], Map<string, ContentLine>>();

/** Cached, because each scan reads the items several times. */
function getOrderedItemsById(lines: Order['lines']): Map<string, ContentLine> {
  const itemsById =
    orderedItemsByLines.get(lines) ?? new Map(getOrderedItems(lines).map((item) => [item.productId, item]));
  orderedItemsByLines.set(lines, itemsById);
  return itemsById;
}

/** Returns the products that are packed beyond their ordered quantity, which is 0 once they are removed. */
export function getSurplusItems({ lines }: Pick<Order, 'lines'>, draft: PackDraft): ContentLine[] {
  return Object.entries(draft.itemsByProductId).flatMap(([productId, { sku, name, quantities }]) => {
    const qty = getOrderedItemsById(lines).get(productId)?.qty ?? 0;
    return sum(quantities) > qty ? { productId, sku, name, qty } : [];
  });
}

/** Lists the packed products that the order no longer has, and then the order's products. */
export function getPackItems(order: Pick<Order, 'lines'>, draft: PackDraft): ContentLine[] {
  const removedItems = getSurplusItems(order, draft).filter((item) => item.qty === 0);
  return [...removedItems, ...getOrderedItemsById(order.lines).values()];
}

export function getPackLine({ productId, sku, name, qty }: ContentLine, draft: PackDraft): PackLine {
  const quantities = getQuantities(draft, productId);
  return { productId, sku, name, qtyOrdered: qty, qtyPacked: sum(quantities), quantities };
}

export function getPackLines(order: Pick<Order, 'lines'>, draft: PackDraft): PackLine[] {
  return getPackItems(order, draft).map((item) => getPackLine(item, draft));
}

export function isPackComplete(lines: readonly PackLine[]): boolean {
  return lines.every((line) => line.qtyPacked === line.qtyOrdered);
}

/** Returns each box's contents, empty boxes included. */
export function getDraftContents({ boxCount, itemsByProductId }: PackDraft): ContentLine[][] {
  return Array.from({ length: boxCount }, (_, boxIndex) =>
    Object.entries(itemsByProductId).flatMap(([productId, { sku, name, quantities }]) => {
      const qty = quantities[boxIndex];
      return qty ? { productId, sku, name, qty } : [];
    }),
  );
}

function storeQuantities(
  draft: PackDraft,
  { productId, sku, name }: PackedProduct,
  quantities: number[],
): PackDraft {
  const itemsByProductId =
    sum(quantities) > 0
      ? { ...draft.itemsByProductId, [productId]: { sku, name, quantities } }
      : omit(draft.itemsByProductId, [productId]);
  return { ...draft, itemsByProductId, isSubmitted: false };
}

function applyQtyDelta(
  draft: PackDraft,
  product: PackedProduct,
  boxIndex: number,
  qtyDelta: number,
): PackDraft {
  const quantities = getQuantities(draft, product.productId);
  return storeQuantities(
    draft,
    product,
    quantities.map((qty, index) => (index === boxIndex ? qty + qtyDelta : qty)),
  );
}

/** Adds `qty` units to the current box. */
export function addUnits(draft: PackDraft, product: PackedProduct, qty: number): PackDraft {
  const { boxIndex } = draft;
  const additions = [...draft.additions, { productId: product.productId, boxIndex, qty }].slice(
    -MAX_UNDO_COUNT,
  );
  return { ...applyQtyDelta(draft, product, boxIndex, qty), additions };
}

export function undoAddition(draft: PackDraft): PackDraft {
  const addition = draft.additions.at(-1);
  const item = addition && draft.itemsByProductId[addition.productId];
  if (!item) return draft;
  const { productId, boxIndex, qty } = addition;
  return {
    ...applyQtyDelta(draft, { ...item, productId }, boxIndex, -qty),
    additions: draft.additions.slice(0, -1),
  };
}

/** Replaces a product's quantity in every box, after which its additions cannot be undone. */
export function setQuantities(draft: PackDraft, product: PackedProduct, quantities: number[]): PackDraft {
  return {
    ...storeQuantities(draft, product, quantities),
    boxCount: Math.max(draft.boxCount, quantities.length),
    additions: draft.additions.filter((addition) => addition.productId !== product.productId),
  };
}

/** Sets one box's quantity. Units above `qtyOrdered` are taken from the other boxes, first box first. */
export function distributeUnits(
  quantities: readonly number[],
  boxIndex: number,
  qty: number,
  qtyOrdered: number,
): number[] {
  const increase = qty - (quantities[boxIndex] ?? 0);
  let qtyToMove = Math.max(0, Math.min(increase, sum(quantities) + increase - qtyOrdered));
  return quantities.map((boxQty, index) => {
    if (index === boxIndex) return qty;
    const movedQty = Math.min(boxQty, qtyToMove);
    qtyToMove -= movedQty;
    return boxQty - movedQty;
  });
}

/** Selects the first empty box, which is appended if there is none. */
export function selectEmptyBox(draft: PackDraft): PackDraft {
  const boxIndex = getDraftContents(draft).findIndex((items) => items.length === 0);
  if (boxIndex >= 0) return { ...draft, boxIndex };
  if (draft.boxCount === MAX_BOX_COUNT) return draft;
  return { ...draft, boxCount: draft.boxCount + 1, boxIndex: draft.boxCount };
}

/** Returns the scans of a packed order as a draft that is valid once the order is unpacked. */
export function restorePackDraft(order: Pick<Order, 'events' | 'lines' | 'boxes'>): PackDraft {
  const emptyDraft = createPackDraft(order);
  if (!order.boxes.some((box) => box.items.length > 0)) return emptyDraft;
  const draft = getBoxContents(order).reduce(
    (previousDraft, items) =>
      items.reduce((boxDraft, item) => addUnits(boxDraft, item, item.qty), selectEmptyBox(previousDraft)),
    emptyDraft,
  );
  return { ...draft, additions: [] };
}
