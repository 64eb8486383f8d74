import dayjs from 'dayjs';

import { inventoryEndpoints } from '@/domain/inventory/endpoints';
import { transferEndpoints } from '@/domain/inventory/transferEndpoints';

import { createSeedBarcode, seedProducts } from './companyData';
import type { SeedContext } from './seedContext';

const BINS_PER_AISLE = 6;
const casePackQuantities = { 'COF-HSE-1K': 6, 'CUP-MUG-350': 12, 'FLT-CON-100': 20 };

function createLines(
  seed: SeedContext,
  qtyBySku: Record<string, number>,
): { productId: string; qty: number }[] {
  return Object.entries(qtyBySku).map(([sku, qty]) => ({ productId: seed.getProductId(sku), qty }));
}

/** Adds bins, case barcodes and a week of stock history. */
export async function seedStockHistory(seed: SeedContext): Promise<void> {
  const { callAs, getProductId, locationIds } = seed;
  for (const [productIndex, { fields }] of seedProducts.entries()) {
    const aisle = String.fromCharCode(65 + Math.floor(productIndex / BINS_PER_AISLE));
    await callAs('manager', inventoryEndpoints.updateStockSettings, {
      params: { id: getProductId(fields.sku), locationId: locationIds.warehouse },
      body: { binCode: `${aisle}-0${(productIndex % BINS_PER_AISLE) + 1}` },
    });
  }
  for (const [caseIndex, [sku, packQty]] of Object.entries(casePackQuantities).entries()) {
    await callAs('manager', inventoryEndpoints.linkBarcode, {
      params: { id: getProductId(sku) },
      body: { code: createSeedBarcode(8_801 + caseIndex), packQty },
    });
  }
  for (const dayCount of [6, 4, 1]) {
    await callAs('manager', inventoryEndpoints.createCounterSale, {
      body: {
        locationId: locationIds.cliftonStore,
        lines: createLines(seed, { 'COF-ETH-250': 4, 'CUP-MUG-350': 2, 'FLT-CON-100': dayCount }),
        occurredAt: dayjs().subtract(dayCount, 'day').toISOString(),
      },
    });
  }
  await callAs('warehouse', inventoryEndpoints.createAdjustment, {
    body: {
      locationId: locationIds.warehouse,
      direction: 'remove',
      reason: 'Damaged: case dropped at the bay',
      lines: createLines(seed, { 'CUP-MUG-350': 3 }),
      occurredAt: dayjs().subtract(3, 'day').toISOString(),
    },
  });
}

/** Sends a transfer that the warehouse can receive. */
export async function seedTransfer(seed: SeedContext): Promise<void> {
  await seed.callAs('manager', transferEndpoints.sendTransfer, {
    body: {
      fromLocationId: seed.locationIds.bathStore,
      toLocationId: seed.locationIds.warehouse,
      note: 'Left over from the window display',
      lines: createLines(seed, { 'CUP-MUG-350': 2, 'MLK-OAT-6': 4, 'FLT-CON-100': 6 }),
    },
  });
}
