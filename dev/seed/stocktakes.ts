import { stocktakeEndpoints } from '@/domain/stocktakes/endpoints';

import type { SeedContext } from './seedContext';

const VARIANCES = [0, -2, 0, 0, 1];

/** Starts a stocktake of two aisles, in which two users have counted the first products. */
export async function seedStocktake({ callAs, locationIds }: SeedContext): Promise<void> {
  const { id } = await callAs('manager', stocktakeEndpoints.createStocktake, {
    body: { locationId: locationIds.warehouse, fromBinCode: 'A', toBinCode: 'B', note: 'Monthly check' },
  });
  const params = { id };
  const { lines } = await callAs('manager', stocktakeEndpoints.getCountSheet, { params });
  for (const [lineIndex, qtyVariance] of VARIANCES.entries()) {
    const line = lines[lineIndex];
    if (!line) return;
    const qty = Math.max(0, line.qtyExpected - line.qtyPacked + qtyVariance);
    await callAs(lineIndex % 2 ? 'warehouse' : 'manager', stocktakeEndpoints.addStocktakeCounts, {
      params,
      body: { lines: [{ productId: line.product.id, qty }] },
    });
  }
}
