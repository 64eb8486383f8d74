import { describe, expect, test } from 'vitest';

import { createTestStore } from '@/tests/helpers/inventory';
import { createSingleLineOrder, setOnHand } from '@/tests/helpers/orders';
import { createTestOrder, createTestProduct, getStockLevel } from '@/tests/helpers/records';
import { setUpTestCompany } from '@/tests/helpers/server';

const company = await setUpTestCompany();
const { manager, office, warehouse } = company;

test('a new order takes its prices from the products unless a line has its own', async () => {
  const product = await createTestProduct(company, { unitPrice: '0.10' });
  const order = await createTestOrder(company, {
    lines: [
      { productId: product.id, qty: 3 },
      { productId: product.id, qty: 1, unitPrice: '7.5' },
    ],
  });
  expect(order).toMatchObject({
    status: 'new',
    total: '7.80',
    lines: [{ unitPrice: '0.10' }, { unitPrice: '7.50' }],
  });
});

test('an order reaches labelled with boxes, a shipment and a history', async () => {
  const order = await createTestOrder(company, { status: 'labelled', boxCount: 2 });
  expect(new Set(order.boxes.map((box) => box.mark)).size).toBe(2);
  expect(order.shipment).toMatchObject({ status: 'ready', trackingNo: expect.stringMatching(/^LB\d{10}$/) });
  expect(order.events.map((event) => [event.type, event.toStatus, event.actorName])).toEqual([
    ['create', 'new', manager.user.name],
    ['confirm', 'confirmed', manager.user.name],
    ['pack', 'packed', manager.user.name],
    ['request_label', 'packed', manager.user.name],
    ['store_label', 'labelled', null],
  ]);
});

describe('confirm', () => {
  test('refuses a shortage across lines of one product, and names the locations that have it', async () => {
    const product = await createTestProduct(company, { onHand: 3 });
    const store = await createTestStore(company);
    await setOnHand(company, product, 9, store.id);
    const line = { productId: product.id, qty: 2 };
    const order = await createTestOrder(company, { lines: [line, line] });

    await expect(office.post(`/orders/${order.id}/confirm`)).rejects.toMatchObject({
      status: 409,
      code: 'insufficient_stock',
      data: {
        shortages: [
          {
            sku: product.sku,
            qtyRequired: 4,
            qtyAvailable: 3,
            otherLocations: [{ name: store.name, available: 9 }],
          },
        ],
      },
    });
    expect(await getStockLevel(company, product.id)).toMatchObject({ reserved: 0 });
  });

  test('reserves the last unit for only one of two concurrent orders', async () => {
    const product = await createTestProduct(company, { onHand: 1 });
    const orders = [
      await createSingleLineOrder(company, product, 1),
      await createSingleLineOrder(company, product, 1),
    ];
    const replies = await Promise.all(
      orders.map(({ id }) => office.sendRequest('POST', `/orders/${id}/confirm`)),
    );
    expect(replies.map((reply) => reply.status).sort()).toEqual([200, 409]);
    expect(await getStockLevel(company, product.id)).toMatchObject({ onHand: 1, reserved: 1, available: 0 });
  });

  test('fills backorders oldest first when stock arrives or is released', async () => {
    const product = await createTestProduct(company, { onHand: 1 });
    const olderOrder = await createSingleLineOrder(company, product, 3);
    const newerOrder = await createSingleLineOrder(company, product, 2);
    for (const { id } of [olderOrder, newerOrder])
      await office.post(`/orders/${id}/confirm`, { allowBackorder: true });
    await expect(warehouse.post(`/orders/${olderOrder.id}/pack`)).rejects.toMatchObject({
      code: 'insufficient_stock',
    });

    await setOnHand(company, product, 4);
    expect(await office.get(`/orders/${olderOrder.id}`)).toMatchObject({
      isBackordered: false,
      lines: [{ qtyReserved: 3 }],
    });
    expect(await office.get(`/orders/${newerOrder.id}`)).toMatchObject({
      isBackordered: true,
      lines: [{ qtyReserved: 1 }],
    });

    await office.post(`/orders/${olderOrder.id}/cancel`, { reason: 'Ordered twice' });
    expect(await office.get(`/orders/${newerOrder.id}`)).toMatchObject({
      isBackordered: false,
      lines: [{ qtyReserved: 2 }],
    });
  });
});

test('two orders cannot pack the one unit that a count left', async () => {
  const product = await createTestProduct(company, { onHand: 2 });
  const orders = [
    await createSingleLineOrder(company, product, 1, { status: 'confirmed' }),
    await createSingleLineOrder(company, product, 1, { status: 'confirmed' }),
  ];
  await setOnHand(company, product, 1);
  const replies = await Promise.all(
    orders.map(({ id }) => warehouse.sendRequest('POST', `/orders/${id}/pack`)),
  );
  expect(replies.map((reply) => reply.status).sort()).toEqual([200, 409]);
});

describe('carrier label', () => {
  test('stays pending until a tracking number is attached', async () => {
    const { id } = await createTestOrder(company, { status: 'packed', fulfillmentMethod: 'carrier' });
    expect(await warehouse.post(`/orders/${id}/label`)).toMatchObject({
      status: 'packed',
      labelStatus: 'pending',
      shipment: null,
    });
    expect(await warehouse.post(`/orders/${id}/label`, { trackingNo: 'pf 4471 0093' })).toMatchObject({
      status: 'labelled',
      labelStatus: 'ready',
      shipment: { trackingNo: 'PF44710093' },
    });
  });

  test('refuses a tracking number that is on another open shipment', async () => {
    const { shipment } = await createTestOrder(company, { status: 'labelled', fulfillmentMethod: 'carrier' });
    const order = await createTestOrder(company, { status: 'packed', fulfillmentMethod: 'carrier' });
    await expect(
      warehouse.post(`/orders/${order.id}/label`, { trackingNo: shipment.trackingNo }),
    ).rejects.toMatchObject({
      code: 'duplicate_value',
      errors: [{ field: 'trackingNo' }],
    });
    expect(await warehouse.get(`/orders/${order.id}`)).toEqual(order);
  });
});

test('unpack voids the boxes and label and keeps the reservation', async () => {
  const { id, lines } = await createTestOrder(company, { status: 'labelled' });
  const order = await warehouse.post(`/orders/${id}/unpack`);
  expect(order).toMatchObject({ status: 'confirmed', labelStatus: 'none', boxes: [], shipment: null });
  expect(await getStockLevel(company, lines[0].productId)).toMatchObject({ reserved: 2 });
});

test.each(['new', 'confirmed', 'packed', 'labelled'])(
  'cancel from %s leaves nothing reserved',
  async (status) => {
    const { id, lines } = await createTestOrder(company, { status });
    const order = await office.post(`/orders/${id}/cancel`, { reason: 'Customer request' });
    expect(order).toMatchObject({ status: 'cancelled', labelStatus: 'none', boxes: [], shipment: null });
    expect(order.events.at(-1)).toMatchObject({ fromStatus: status, note: 'Customer request' });
    expect(await getStockLevel(company, lines[0].productId)).toMatchObject({ onHand: 100, reserved: 0 });
  },
);
