import { setTimeout as waitForTimeout } from 'node:timers/promises';

import type { TestCompany } from './company';

const POLL_INTERVAL_MS = 20;

let recordCount = 0;

/** Returns the first truthy result of `getValue`. */
export async function waitUntil<Value>(getValue: () => Promise<Value> | Value, timeoutMs = 20_000) {
  const deadlineMs = Date.now() + timeoutMs;
  while (Date.now() < deadlineMs) {
    const value = await getValue();
    if (value) return value;
    await waitForTimeout(POLL_INTERVAL_MS);
  }
  throw new Error(`condition was not met within timeoutMs ${timeoutMs}: ${getValue}`);
}

/** `onHand` is counted in at `locationId`; null leaves the product without a stock level. */
export async function createTestProduct(
  { manager, location }: TestCompany,
  { onHand = 100, locationId = location.id, ...fields }: Record<string, unknown> = {},
) {
  recordCount += 1;
  const defaults = {
    sku: `SKU-${recordCount}`,
    name: `Product ${recordCount}`,
    unitPrice: '12.50',
    reorderPoint: 0,
  };
  const product = await manager.post('/products', { ...defaults, ...fields });
  if (onHand !== null) {
    await manager.post('/stock/counts', {
      locationId,
      lines: [{ productId: product.id, qtyCounted: onHand }],
    });
  }
  return product;
}

export function createTestCustomer({ manager }: TestCompany, fields: object = {}) {
  recordCount += 1;
  return manager.post('/customers', {
    name: `Customer ${recordCount}`,
    phone: '+44 117 496 0123',
    defaultAddress: '12 Queen Square, Bristol BS1 4NT',
    ...fields,
  });
}

export async function getStockLevel(
  { manager, location }: TestCompany,
  productId: string,
  locationId = location.id,
) {
  const { stockLevels } = await manager.get(`/products/${productId}`);
  return stockLevels.find((level) => level.locationId === locationId);
}

/** Takes `order` forward through the API until it has `targetStatus`, at most `dispatched`. */
export async function advanceOrder({ manager }: TestCompany, order, targetStatus: string, boxCount = 1) {
  const path = `/orders/${order.id}`;
  if (targetStatus === 'cancelled') return manager.post(`${path}/cancel`, { reason: 'Customer request' });
  const stepsByStatus = {
    new: () => manager.post(`${path}/confirm`),
    confirmed: () => manager.post(`${path}/pack`, { boxCount }),
    packed: async ({ fulfillmentMethod, number }) => {
      await manager.post(
        `${path}/label`,
        fulfillmentMethod === 'carrier' ? { trackingNo: `TRK${number}` } : {},
      );
      return waitUntil(() => manager.get(path).then((current) => current.status === 'labelled' && current));
    },
    labelled: ({ id, boxes, shipment }) =>
      manager.post('/dispatch/confirm', {
        orderId: id,
        boxMarks: boxes.map((box) => box.mark),
        trackingNo: shipment.trackingNo,
      }),
  };
  let currentOrder = order;
  while (currentOrder.status !== targetStatus)
    currentOrder = await stepsByStatus[currentOrder.status](currentOrder);
  return currentOrder;
}

/** Creates an own-delivery order in `status`, with a new customer and a stocked product unless given. */
export async function createTestOrder(
  company: TestCompany,
  { status = 'new', boxCount = 1, ...fields } = {},
) {
  const order = await company.manager.post('/orders', {
    channel: 'phone',
    fulfillmentMethod: 'own_delivery',
    fulfillmentLocationId: company.location.id,
    shipAddress: '12 Queen Square, Bristol BS1 4NT',
    lat: 51.4504,
    lng: -2.5947,
    customerId: fields.customerId ?? (await createTestCustomer(company)).id,
    lines: fields.lines ?? [{ productId: (await createTestProduct(company)).id, qty: 2 }],
    ...fields,
  });
  return advanceOrder(company, order, status, boxCount);
}
