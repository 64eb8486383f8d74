import { companyEndpoints } from '@/domain/company/endpoints';
import { inventoryEndpoints } from '@/domain/inventory/endpoints';
import { orderEndpoints } from '@/domain/orders/endpoints';

import { createSeedBarcode } from './companyData';
import { createSeedOrder } from './orderFactory';
import type { SeedContext } from './seedContext';

/** Confirming or dispatching this order takes its product from 6 available to its reorder point of 5. */
export async function seedLowStockOrder(seed: SeedContext): Promise<void> {
  const { id: productId } = await seed.callAs('office', inventoryEndpoints.createProduct, {
    body: {
      sku: 'KTL-GSN-900',
      name: 'Gooseneck kettle, 900 ml',
      unitPrice: '54.00',
      unitCost: '28.00',
      supplier: 'Brunel Catering Equipment',
      barcode: createSeedBarcode(4_700),
      reorderPoint: 5,
    },
  });
  await seed.callAs('warehouse', inventoryEndpoints.createCount, {
    body: { locationId: seed.locationIds.warehouse, lines: [{ productId, qtyCounted: 6 }] },
  });
  await createSeedOrder(seed, 1, 'new', {}, { lines: [{ productId, qty: 1 }] });
}

export async function seedCarriers(seed: SeedContext): Promise<void> {
  for (const body of [{ name: 'Parcelforce', autoDeliverAfterDays: 3 }, { name: 'Avon Pallets' }]) {
    await seed.callAs('manager', companyEndpoints.createCarrier, { body });
  }
}

/** One line is fully reserved and the other partly, so the order can wait or be split. */
export async function seedBackorder(seed: SeedContext): Promise<void> {
  const { id } = await createSeedOrder(seed, 5, 'new', { 'TEA-BRK-100': 4, 'TEA-MAT-100': 10 });
  await seed.callAs('office', orderEndpoints.confirmOrder, {
    params: { id },
    body: { allowBackorder: true },
  });
}

/** Orders that wait for the office and the warehouse, at each step up to dispatch. */
export async function seedWaitingOrders(seed: SeedContext): Promise<void> {
  const carrier = { fulfillmentMethod: 'carrier', channel: 'web' } as const;
  await createSeedOrder(seed, 9, 'dispatched', { 'SCL-BRW-2K': 1, 'FLT-CON-100': 2 }, carrier);
  await createSeedOrder(seed, 0, 'labelled', { 'COF-HSE-1K': 6, 'MLK-OAT-6': 8 }, { boxCount: 2 });
  await createSeedOrder(seed, 3, 'labelled', { 'CUP-FLW-160': 12, 'JUG-MLK-600': 2 }, { boxCount: 2 });

  const { id } = await createSeedOrder(seed, 6, 'packed', { 'POT-TEA-900': 1, 'TEA-EGY-100': 1 }, carrier);
  await seed.callAs('warehouse', orderEndpoints.requestLabel, { params: { id }, body: {} });

  await createSeedOrder(seed, 8, 'packed', { 'TEA-BRK-100': 3, 'SYR-VAN-1L': 2 });
  await createSeedOrder(
    seed,
    7,
    'confirmed',
    { 'COF-HSE-1K': 10, 'CHO-DRK-2K': 2, 'CLN-ESP-900': 1 },
    {
      customerReference: 'RWH-2291',
      note: 'Use the service entrance on the wharf side.',
      deliveryWindow: { start: '09:00', end: '12:00' },
    },
  );
  await createSeedOrder(
    seed,
    11,
    'confirmed',
    { 'CUP-MUG-350': 4 },
    { channel: 'store', fulfillmentMethod: 'pickup' },
  );
  await createSeedOrder(seed, 4, 'new', { 'GRN-HND-01': 5, 'COF-ETH-250': 2 }, carrier);
  await createSeedOrder(seed, 2, 'new', { 'CUP-TKA-500': 2, 'MLK-OAT-6': 4 }, { amountDue: '121.60' });
}
