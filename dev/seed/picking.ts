import { pickingEndpoints } from '@/domain/picking/endpoints';

import { createSeedOrder } from './orderFactory';
import type { SeedContext } from './seedContext';

const LISTED_ORDER_COUNT = 3;

const orderContents: Record<string, number>[] = [
  { 'COF-HSE-1K': 2, 'FLT-CON-100': 1 },
  { 'COF-HSE-1K': 1, 'SYR-VAN-1L': 2, 'CUP-MUG-350': 2 },
  { 'SYR-VAN-1L': 1, 'CLN-ESP-900': 1 },
  { 'COF-ETH-250': 2, 'FLT-CON-100': 2 },
  { 'TEA-BRK-100': 1, 'POT-TEA-900': 1 },
  { 'COF-ETH-250': 1, 'CHO-DRK-2K': 1 },
];

/** A batch whose first bin is picked, and three orders that wait for a list. */
export async function seedPickLists(seed: SeedContext): Promise<void> {
  const fields = { fulfillmentMethod: 'carrier', channel: 'web', dueDate: seed.today } as const;
  const orderIds: string[] = [];
  for (const [customerIndex, qtyBySku] of orderContents.entries()) {
    orderIds.push((await createSeedOrder(seed, customerIndex, 'confirmed', qtyBySku, fields)).id);
  }
  const { id, lines } = await seed.callAs('warehouse', pickingEndpoints.createPickList, {
    body: { locationId: seed.locationIds.warehouse, orderIds: orderIds.slice(0, LISTED_ORDER_COUNT) },
  });
  const entries = (lines[0]?.items ?? []).map(({ orderId, productId, qty }) => ({
    orderId,
    productId,
    qtyDelta: qty,
  }));
  await seed.callAs('warehouse', pickingEndpoints.recordPicks, { params: { id }, body: { entries } });
}
