import { setTimeout as waitForTimeout } from 'node:timers/promises';

import { chunk, range } from 'es-toolkit';

import { dispatchEndpoints } from '@/domain/dispatch/endpoints';
import { getOrderedItems } from '@/domain/orders/boxContents';
import { orderEndpoints } from '@/domain/orders/endpoints';
import type { CreateOrder } from '@/domain/orders/requests';
import type { FilledBox, Order } from '@/domain/orders/schemas';

import type { SeedContext } from './seedContext';

const LABEL_POLL_INTERVAL_MS = 20;

type SeedOrderStatus = 'new' | 'confirmed' | 'packed' | 'labelled' | 'dispatched';

/** Divides the order's units evenly over at most `boxCount` boxes. */
function fillBoxes({ lines }: Order, boxCount: number): FilledBox[] {
  const units = getOrderedItems(lines).flatMap(({ productId, qty }) =>
    range(qty).map(() => ({ productId, qty: 1 })),
  );
  return chunk(units, Math.ceil(units.length / boxCount)).map((items) => ({ items }));
}

async function advanceOrder({ callAs }: SeedContext, order: Order, boxCount: number): Promise<Order> {
  const params = { id: order.id };
  if (order.status === 'new') return callAs('office', orderEndpoints.confirmOrder, { params, body: {} });
  if (order.status === 'confirmed')
    return callAs('warehouse', orderEndpoints.packOrder, {
      params,
      body: { boxes: fillBoxes(order, boxCount) },
    });
  if (order.shipment) {
    const { trackingNo } = order.shipment;
    const boxMarks = order.boxes.map((box) => box.mark);
    return callAs('warehouse', dispatchEndpoints.confirmDispatch, {
      body: { orderId: order.id, boxMarks, trackingNo },
    });
  }
  if (order.labelStatus === 'none') {
    const trackingNo =
      order.fulfillmentMethod === 'carrier' ? order.number.replace('SO-', 'PF4471') : undefined;
    return callAs('warehouse', orderEndpoints.requestLabel, { params, body: { trackingNo } });
  }
  if (order.labelStatus === 'failed')
    throw new Error(`label of order ${order.number} failed: ${order.labelError}`);
  await waitForTimeout(LABEL_POLL_INTERVAL_MS);
  return callAs('warehouse', orderEndpoints.getOrder, { params });
}

/** Creates a phone order for own delivery from the warehouse, and takes it to `status` as the staff would. */
export async function createSeedOrder(
  seed: SeedContext,
  customerIndex: number,
  status: SeedOrderStatus,
  qtyBySku: Record<string, number>,
  { boxCount = 1, ...fields }: Partial<CreateOrder> & { boxCount?: number } = {},
): Promise<Order> {
  let order = await seed.callAs('office', orderEndpoints.createOrder, {
    body: {
      channel: 'phone',
      fulfillmentMethod: 'own_delivery',
      fulfillmentLocationId: seed.locationIds.warehouse,
      lines: Object.entries(qtyBySku).map(([sku, qty]) => ({ productId: seed.getProductId(sku), qty })),
      ...seed.getCustomer(customerIndex),
      ...fields,
    },
  });
  while (order.status !== status) order = await advanceOrder(seed, order, boxCount);
  return order;
}
