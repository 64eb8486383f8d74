import { randomUUID } from 'node:crypto';

import { describe, expect, test } from 'vitest';

import { createTestRoute } from '@/tests/helpers/deliveries';
import { createTestStore } from '@/tests/helpers/inventory';
import {
  createBackorder,
  createSingleLineOrder,
  getReservedQuantities,
  setOnHand,
} from '@/tests/helpers/orders';
import { createTestOrder, createTestProduct, getStockLevel, waitUntil } from '@/tests/helpers/records';
import { setUpTestCompany } from '@/tests/helpers/server';

const company = await setUpTestCompany();
const { manager, office, pool } = company;
const store = await createTestStore(company);
const NEW_ADDRESS = '4 Park Row, Bristol BS1 5LJ';

function editOrder({ id, version }, fields) {
  return office.patch(`/orders/${id}`, { version, ...fields });
}

function editQty(order, qty: number, fields = {}) {
  return editOrder(order, { lines: [{ ...order.lines[0], qty }], ...fields });
}

describe('version', () => {
  test('admits one of two concurrent edits', async () => {
    const order = await createTestOrder(company);
    const results = await Promise.allSettled([editQty(order, 3), editQty(order, 4)]);
    expect(results.flatMap((result) => result.reason?.code ?? [])).toEqual(['stale_version']);
  });

  test('is unchanged by an edit that repeats the stored values', async () => {
    const order = await createTestOrder(company, { status: 'labelled', amountDue: '7.50' });
    expect(await editOrder(order, { ...order, amountDue: '7.5' })).toEqual(order);
  });

  test('does not refuse the resend of an edit that succeeded', async () => {
    const { id, version } = await createTestOrder(company);
    const request = [`/orders/${id}`, { version, note: 'Ring twice' }, { idempotencyKey: randomUUID() }];
    expect(await office.patch(...request)).toEqual(await office.patch(...request));
  });
});

describe('lines', () => {
  test('of a confirmed order are reserved again, and unchanged lines keep their id and price', async () => {
    const [kept, removed, added] = await Promise.all([1, 2, 3].map(() => createTestProduct(company)));
    const order = await createTestOrder(company, {
      status: 'confirmed',
      lines: [
        { productId: kept.id, qty: 5, unitPrice: '1.00' },
        { productId: removed.id, qty: 2 },
      ],
    });
    const lineId = order.lines[0].id;

    expect(
      await editOrder(order, {
        lines: [
          { productId: added.id, qty: 2 },
          { id: lineId, productId: kept.id, qty: 3 },
        ],
      }),
    ).toMatchObject({
      total: '28.00',
      lines: [
        { productId: added.id, qtyReserved: 2 },
        { id: lineId, qtyReserved: 3, unitPrice: '1.00' },
      ],
    });
    const levels = await Promise.all([kept, removed, added].map(({ id }) => getStockLevel(company, id)));
    expect(levels.map((level) => level.reserved)).toEqual([3, 0, 2]);
  });

  test('need allowBackorder only when the shortage grows', async () => {
    const product = await createTestProduct(company, { onHand: 4 });
    const order = await createSingleLineOrder(company, product, 3, { status: 'confirmed' });
    await expect(editQty(order, 9)).rejects.toMatchObject({
      code: 'insufficient_stock',
      data: { shortages: [{ qtyRequired: 9, qtyAvailable: 4 }] },
    });
    expect(await office.get(`/orders/${order.id}`)).toEqual(order);

    const backorder = await editQty(order, 9, { allowBackorder: true });
    const reducedOrder = await editQty(backorder, 6);
    expect(reducedOrder).toMatchObject({ isBackordered: true, lines: [{ qtyReserved: 4 }] });
    expect(await editQty(reducedOrder, 4)).toMatchObject({ isBackordered: false });
  });

  test("keep an older backorder's units and priority, and pass released units to the next", async () => {
    const product = await createTestProduct(company, { onHand: 2 });
    const orders = [await createBackorder(company, product, 4), await createBackorder(company, product, 5)];
    await editQty(orders[0], 5, { allowBackorder: true });
    expect(await getReservedQuantities(company, orders)).toEqual([2, 0]);

    await setOnHand(company, product, 6);
    expect(await getReservedQuantities(company, orders)).toEqual([5, 1]);

    await editQty(await office.get(`/orders/${orders[0].id}`), 2);
    expect(await getReservedQuantities(company, orders)).toEqual([2, 4]);
  });

  test('that swap products between two concurrent orders do not deadlock', async () => {
    const products = [await createTestProduct(company), await createTestProduct(company)];
    const orders = await Promise.all(
      [0, 1, 0, 1, 0, 1].map((index) =>
        createSingleLineOrder(company, products[index], 1, { status: 'confirmed' }),
      ),
    );
    await Promise.all(
      orders.map((order, index) =>
        editOrder(order, { lines: [{ productId: products[(index + 1) % 2].id, qty: 2 }] }),
      ),
    );
    expect(await getStockLevel(company, products[0].id)).toMatchObject({ reserved: 6 });
  });

  test('may keep an archived product but not add one', async () => {
    const [order, otherOrder] = [await createTestOrder(company), await createTestOrder(company)];
    const { productId } = order.lines[0];
    await pool.query('update products set archived_at = now() where id = $1', [productId]);
    expect(await editQty(order, 1)).toMatchObject({ lines: [{ qty: 1 }] });
    await expect(editOrder(otherOrder, { lines: [{ productId, qty: 1 }] })).rejects.toMatchObject({
      errors: [{ field: 'lines.0.productId', code: 'product_archived' }],
    });
    await pool.query('update products set archived_at = null where id = $1', [productId]);
  });

  test('keep an unmapped line, and clear needsReview when it is removed', async () => {
    const { id } = await createTestOrder(company);
    await pool.query(
      `insert into order_lines (order_id, seq, source_sku, qty, unit_price) values ($1, 1, 'SHOP-9', 1, 0)`,
      [id],
    );
    await pool.query('update orders set needs_review = true where id = $1', [id]);
    const order = await office.get(`/orders/${id}`);

    const editedOrder = await editOrder(order, { lines: order.lines.map((line) => ({ ...line, qty: 4 })) });
    expect(editedOrder).toMatchObject({
      needsReview: true,
      lines: [{}, { productId: null, sku: 'SHOP-9', qty: 4 }],
    });
    expect(await editQty(editedOrder, 4)).toMatchObject({ needsReview: false });
  });

  test.each([0, -1, 1.5, 1e9])('refuse qty %s at its field', async (qty) => {
    await expect(editQty(await createTestOrder(company), qty)).rejects.toMatchObject({
      status: 422,
      errors: [{ field: 'lines.0.qty' }],
    });
  });

  test("refuse another order's line id", async () => {
    const [order, otherOrder] = [await createTestOrder(company), await createTestOrder(company)];
    await expect(editOrder(order, { lines: otherOrder.lines })).rejects.toMatchObject({
      errors: [{ field: 'lines.0.id' }],
    });
  });
});

describe('location', () => {
  test('moves the reservation and removes the stop of a route from the old location', async () => {
    const product = await createTestProduct(company);
    const order = await createSingleLineOrder(company, product, 3, { status: 'confirmed' });
    await createTestRoute(company, { orders: [order] });
    await expect(editOrder(order, { fulfillmentLocationId: store.id })).rejects.toMatchObject({
      code: 'insufficient_stock',
    });

    await setOnHand(company, product, 3, store.id);
    expect(await editOrder(order, { fulfillmentLocationId: store.id })).toMatchObject({ openRouteId: null });
    expect(await getStockLevel(company, product.id)).toMatchObject({ reserved: 0 });
    expect(await getStockLevel(company, product.id, store.id)).toMatchObject({ reserved: 3 });
  });

  test.each(['new', 'confirmed'])(
    'that does not exist is refused at its field in status %s',
    async (status) => {
      await expect(
        editOrder(await createTestOrder(company, { status }), { fulfillmentLocationId: randomUUID() }),
      ).rejects.toMatchObject({
        status: 422,
        errors: [{ field: 'fulfillmentLocationId' }],
      });
    },
  );
});

describe('address', () => {
  test('of a labelled order returns it to packed with the same boxes and a pending label', async () => {
    const order = await createTestOrder(company, { status: 'labelled', fulfillmentMethod: 'carrier' });
    const editedOrder = await editOrder(order, { shipAddress: NEW_ADDRESS });
    expect(editedOrder).toMatchObject({
      status: 'packed',
      labelStatus: 'pending',
      shipment: null,
      boxes: order.boxes,
    });
    expect(editedOrder.events.at(-3).note).toBe(`Changed: address. Previous address: ${order.shipAddress}`);
  });

  test("of an order out for delivery resets the stop's position and keeps the label", async () => {
    const route = await createTestRoute(company, { stage: 'started' });
    const order = await office.get(`/orders/${route.stops[0].orderId}`);
    expect(await editOrder(order, { shipAddress: NEW_ADDRESS })).toMatchObject({
      status: 'out_for_delivery',
      shipment: order.shipment,
      lat: null,
      lng: null,
    });
    expect(await manager.get(`/routes/${route.id}`)).toMatchObject({ distanceKm: 0, stops: [{ lat: null }] });
  });

  test('takes a position that is sent with it, also an unchanged one', async () => {
    const order = await createTestOrder(company);
    const fields = { shipAddress: NEW_ADDRESS, lat: order.lat, lng: order.lng };
    expect(await editOrder(order, fields)).toMatchObject(fields);
  });

  test('is required when a pickup order becomes a delivery', async () => {
    const order = await createTestOrder(company, { fulfillmentMethod: 'pickup', shipAddress: '' });
    await expect(editOrder(order, { fulfillmentMethod: 'carrier' })).rejects.toMatchObject({
      errors: [{ field: 'shipAddress', code: 'required' }],
    });
  });
});

describe('method', () => {
  test("carrier voids the company's own label and removes the open stop", async () => {
    const order = await createTestOrder(company, { status: 'labelled' });
    const route = await createTestRoute(company, { orders: [order] });
    expect(await editOrder(order, { fulfillmentMethod: 'carrier' })).toMatchObject({
      status: 'packed',
      labelStatus: 'pending',
      shipment: null,
    });
    expect(await manager.get(`/routes/${route.id}`)).toMatchObject({ stops: [] });
  });

  test("own_delivery turns a pending carrier label into the company's own", async () => {
    const { id } = await createTestOrder(company, { status: 'packed', fulfillmentMethod: 'carrier' });
    await editOrder(await office.post(`/orders/${id}/label`), { fulfillmentMethod: 'own_delivery' });
    const shipment = await waitUntil(async () => (await office.get(`/orders/${id}`)).shipment);
    expect(shipment.trackingNo).toMatch(/^LB/);
  });
});

test('a new amountDue voids the label, which shows the amount', async () => {
  const { id, version } = await createTestOrder(company, {
    status: 'labelled',
    fulfillmentMethod: 'carrier',
    amountDue: '25.00',
  });
  expect(await office.patch(`/orders/${id}`, { version, amountDue: null })).toMatchObject({
    status: 'packed',
    labelStatus: 'pending',
    shipment: null,
  });
});

test.each([
  [{ shipName: 'Nia Okafor' }, 'pending'],
  [{ shipPhone: '+44 117 496 0999' }, 'pending'],
  [{ note: 'Ring twice' }, 'ready'],
])('the edit %j of a labelled order leaves its label %s', async (fields, labelStatus) => {
  const order = await createTestOrder(company, { status: 'labelled', fulfillmentMethod: 'carrier' });
  expect(await editOrder(order, fields)).toMatchObject({ labelStatus, boxes: order.boxes });
});
