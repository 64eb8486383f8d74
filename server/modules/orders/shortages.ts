import { keyBy } from 'es-toolkit';

import type { Violation } from '@/domain/api/problems';
import { getAvailableQty } from '@/domain/inventory/stock';
import type { Shortage, ShortageData } from '@/domain/orders/allocation';
import { matchAny } from '@/server/db/conditions';
import type { Database } from '@/server/db/pool';
import { requireRecord } from '@/server/http/problems';
import { products } from '@/server/modules/inventory/tables';

import type { LockedOrder } from './lockedOrders';
import type { Refusals } from './refusals';

/** Only orders with at least one shortage have an entry. */
export type ShortagesByOrder = Map<LockedOrder, readonly Shortage[]>;

function createViolation(data: ShortageData): Violation {
  const detail = data.shortages
    .map(
      ({ sku, qtyRequired, qtyAvailable }) =>
        `sku ${sku}: qtyRequired ${qtyRequired} exceeds qtyAvailable ${qtyAvailable}`,
    )
    .join('; ');
  return { code: 'insufficient_stock', detail, data };
}

/** Refuses each order with `insufficient_stock`, naming its short products and the other locations that have them. */
export async function createShortageRefusals(
  db: Database,
  shortagesByOrder: ShortagesByOrder,
): Promise<Refusals> {
  const refusals: Refusals = new Map();
  if (shortagesByOrder.size === 0) return refusals;
  const productIds = [...shortagesByOrder.values()].flat().map((shortage) => shortage.productId);
  const productRows = await db.query.products.findMany({
    where: matchAny(products.id, productIds),
    with: { stockLevels: { with: { location: true } } },
  });
  const productsById = keyBy(productRows, (product) => product.id);

  for (const [order, orderShortages] of shortagesByOrder) {
    const shortages = orderShortages.map((shortage) => {
      const { productId } = shortage;
      const { sku, name, stockLevels } = requireRecord(productsById[productId], 'product', productId);
      const otherLocations = stockLevels
        .map((level) => ({
          locationId: level.locationId,
          name: level.location.name,
          available: getAvailableQty(level),
        }))
        .filter((location) => location.locationId !== order.fulfillmentLocationId && location.available > 0);
      return { ...shortage, sku, name, otherLocations };
    });
    refusals.set(order, createViolation({ shortages }));
  }
  return refusals;
}
