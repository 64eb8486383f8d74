import { keyBy } from 'es-toolkit';

import { getAvailableQty } from '@/domain/inventory/stock';
import type { Shortage, ShortageData } from '@/domain/orders/allocation';
import { matchAny } from '@/server/db/conditions';
import type { Database } from '@/server/db/pool';
import { ProblemError, requireRecord } from '@/server/http/problems';
import { products } from '@/server/modules/inventory/tables';

/** Throws `insufficient_stock`, naming each short product and the other locations that have it. */
export async function assertNoShortage(
  db: Database,
  locationId: string,
  shortages: readonly Shortage[],
): Promise<void> {
  if (shortages.length === 0) return;
  const productIds = shortages.map((shortage) => shortage.productId);
  const productRows = await db.query.products.findMany({
    where: matchAny(products.id, productIds),
    with: { stockLevels: { with: { location: true } } },
  });
  const productsById = keyBy(productRows, (product) => product.id);

  const data: ShortageData = {
    shortages: shortages.map((shortage) => {
      const { sku, name, stockLevels } = requireRecord(
        productsById[shortage.productId],
        'product',
        shortage.productId,
      );
      const otherLocations = stockLevels
        .map((level) => ({
          locationId: level.locationId,
          name: level.location.name,
          available: getAvailableQty(level),
        }))
        .filter((location) => location.locationId !== locationId && location.available > 0);
      return { ...shortage, sku, name, otherLocations };
    }),
  };
  const detail = data.shortages
    .map(
      ({ sku, qtyRequired, qtyAvailable }) =>
        `sku ${sku}: qtyRequired ${qtyRequired} exceeds qtyAvailable ${qtyAvailable}`,
    )
    .join('; ');
  throw new ProblemError({ code: 'insufficient_stock', detail, data });
}
