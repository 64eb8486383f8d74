import { orderEndpoints } from '@/domain/orders/endpoints';
import type { Order } from '@/domain/orders/schemas';
import { returnEndpoints } from '@/domain/returns/endpoints';
import type { CustomerReturn, ReturnCondition } from '@/domain/returns/schemas';

import { createSeedOrder } from './orderFactory';
import type { SeedContext } from './seedContext';

async function createDeliveredOrder(
  seed: SeedContext,
  customerIndex: number,
  qtyBySku: Record<string, number>,
): Promise<Order> {
  const { id } = await createSeedOrder(seed, customerIndex, 'dispatched', qtyBySku, {
    fulfillmentMethod: 'carrier',
    channel: 'web',
  });
  return seed.callAs('office', orderEndpoints.markOrderDelivered, { params: { id }, body: {} });
}

function createSeedReturn(
  seed: SeedContext,
  order: Order,
  reason: string,
  lines: [sku: string, qty: number, condition: ReturnCondition][],
): Promise<CustomerReturn> {
  return seed.callAs('warehouse', returnEndpoints.createReturn, {
    body: {
      orderId: order.id,
      reason,
      lines: lines.map(([sku, qty, condition]) => ({ productId: seed.getProductId(sku), qty, condition })),
    },
  });
}

/** A checked-in return, two that wait for check-in, and a delivered order of two units with no return. */
export async function seedReturns(seed: SeedContext): Promise<void> {
  const scaleOrder = await createDeliveredOrder(seed, 10, { 'SCL-BRW-2K': 1 });
  const { id } = await createSeedReturn(seed, scaleOrder, 'Changed their mind', [
    ['SCL-BRW-2K', 1, 'resellable'],
  ]);
  await seed.callAs('warehouse', returnEndpoints.checkInReturn, {
    params: { id },
    body: { locationId: seed.locationIds.warehouse },
  });

  const cupOrder = await createDeliveredOrder(seed, 3, { 'CUP-FLW-160': 6, 'JUG-MLK-600': 1 });
  await createSeedReturn(seed, cupOrder, 'Damaged in transit: two cups arrived chipped', [
    ['CUP-FLW-160', 4, 'resellable'],
    ['CUP-FLW-160', 2, 'damaged'],
    ['JUG-MLK-600', 1, 'resellable'],
  ]);

  const teaOrder = await createDeliveredOrder(seed, 8, { 'TEA-EGY-100': 2, 'SYR-VAN-1L': 1 });
  await createSeedReturn(seed, teaOrder, 'Ordered the wrong tea', [['TEA-EGY-100', 2, 'resellable']]);

  await createDeliveredOrder(seed, 5, { 'CUP-MUG-350': 2 });
}
