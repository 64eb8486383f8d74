import { groupBy, pick, sumBy, uniq } from 'es-toolkit';

import type { IncomingStock, InventoryItem, Product, ProductStockLevel } from './schemas';
import { getAvailableQty, isLowStock } from './stock';

/** The effect of one line of a command on one stock level. */
export interface StockChange {
  productId: string;
  locationId: string;
  locationName: string;
  /** The new `onHand` when `isAbsolute`, else the difference. */
  qty: number;
  isAbsolute: boolean;
  reservedDelta?: number;
  occurredAt: string;
}

export function findStockLevel(product: Product, locationId: string): ProductStockLevel | undefined {
  return product.stockLevels.find((level) => level.locationId === locationId);
}

export function sumIncomingQty(incoming: readonly IncomingStock[], locationId?: string): number {
  return sumBy(incoming, (item) => (!locationId || item.locationId === locationId ? item.qty : 0));
}

export function sumReservedDeltas(changes: readonly StockChange[], locationId?: string): number {
  return sumBy(changes, (change) =>
    !locationId || change.locationId === locationId ? (change.reservedDelta ?? 0) : 0,
  );
}

function applyToOnHand(onHand: number, { qty, isAbsolute }: StockChange): number {
  return isAbsolute ? qty : onHand + qty;
}

export function applyStockChange(product: Product, change: StockChange): Product {
  const { locationId, locationName } = change;
  const previousLevel = findStockLevel(product, locationId);
  const quantities = {
    locationId,
    locationName,
    reorderPoint: product.reorderPoint,
    hasOwnReorderPoint: false,
    binCode: null,
    lastCountedAt: null,
    ...previousLevel,
    onHand: applyToOnHand(previousLevel?.onHand ?? 0, change),
    reserved: (previousLevel?.reserved ?? 0) + (change.reservedDelta ?? 0),
    updatedAt: change.occurredAt,
  };
  const level = { ...quantities, available: getAvailableQty(quantities), isLowStock: isLowStock(quantities) };
  return {
    ...product,
    stockLevels: previousLevel
      ? product.stockLevels.map((otherLevel) => (otherLevel === previousLevel ? level : otherLevel))
      : [...product.stockLevels, level],
  };
}

/** Returns the row that the inventory list has for `product`, at `locationId` or over all locations. */
export function summarizeProduct(product: Product, locationId?: string | null): InventoryItem {
  const levels = product.stockLevels.filter((level) => !locationId || level.locationId === locationId);
  const lowStockLocationIds = levels.flatMap((level) => (level.isLowStock ? level.locationId : []));
  return {
    ...pick(product, ['id', 'sku', 'name', 'unitPrice', 'unitCost', 'supplier', 'imageUrl']),
    onHand: sumBy(levels, (level) => level.onHand),
    reserved: sumBy(levels, (level) => level.reserved),
    available: sumBy(levels, (level) => level.available),
    isLowStock: lowStockLocationIds.length > 0,
    lowStockLocationIds,
    binCodes: uniq(levels.flatMap((level) => level.binCode ?? [])),
  };
}

export function replaceOnHand(item: InventoryItem, onHand: number): InventoryItem {
  return { ...item, onHand, available: getAvailableQty({ onHand, reserved: item.reserved }) };
}

/**
 * Applies `changes` to a list row of `locationId`, or of all locations. A count's effect on a sum needs
 * that location's previous stock, so without `product` it is left out.
 */
export function applyChangesToItem(
  cachedItem: InventoryItem,
  changes: readonly StockChange[],
  locationId: string | undefined,
  product: Product | undefined,
): InventoryItem {
  const item = { ...cachedItem, reserved: cachedItem.reserved + sumReservedDeltas(changes, locationId) };
  const changesByLocationId = groupBy(changes, (change) => change.locationId);
  if (locationId)
    return replaceOnHand(item, (changesByLocationId[locationId] ?? []).reduce(applyToOnHand, item.onHand));
  const onHandDelta = sumBy(Object.entries(changesByLocationId), ([changedLocationId, locationChanges]) => {
    if (!product && locationChanges.some((change) => change.isAbsolute)) return 0;
    const onHand = (product && findStockLevel(product, changedLocationId)?.onHand) ?? 0;
    return locationChanges.reduce(applyToOnHand, onHand) - onHand;
  });
  return replaceOnHand(item, item.onHand + onHandDelta);
}
