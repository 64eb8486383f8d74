import { groupBy } from 'es-toolkit';

import { inventoryApi } from '@/apis/inventory';
import { applyChangesToItem, applyStockChange, type StockChange } from '@/domain/inventory/stockChanges';
import { locationEndpoints } from '@/domain/locations/endpoints';

import { getCachedProduct } from '../productLookup';
import { apiCache } from '../queryCache';

/** What one command does to the stock of one location. */
export interface StockEffect extends Pick<StockChange, 'locationId' | 'occurredAt'> {
  lines: (Pick<StockChange, 'productId' | 'qty' | 'reservedDelta'> & { isAbsolute?: boolean })[];
}

/** Returns the changes of `effects` by product, in order. */
export function groupStockChanges(
  effects: readonly StockEffect[],
  locations: readonly { id: string; name: string }[] = [],
): Record<string, StockChange[]> {
  const changes = effects.flatMap(({ locationId, occurredAt, lines }) => {
    const locationName = locations.find((location) => location.id === locationId)?.name ?? '';
    return lines.map((line) => ({ isAbsolute: false, ...line, locationId, locationName, occurredAt }));
  });
  return groupBy(changes, (change) => change.productId);
}

/** For a reply that holds no balances. It increments, so the caller must skip it for a replayed reply. */
export function cacheStockEffect(effect: StockEffect): void {
  const changesByProductId = groupStockChanges(
    [effect],
    apiCache.getListItems(locationEndpoints.listLocations),
  );
  apiCache.updateListItems(inventoryApi.listInventory, (items, { query }) =>
    items.map((item) => {
      const changes = changesByProductId[item.id];
      return changes ? applyChangesToItem(item, changes, query.locationId, getCachedProduct(item.id)) : item;
    }),
  );
  apiCache.updateReplies(inventoryApi.getProduct, (product) =>
    (changesByProductId[product.id] ?? []).reduce(applyStockChange, product),
  );
}
