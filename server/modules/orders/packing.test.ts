import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { getBoxContents } from '@/domain/orders/boxContents';
import { verifyInvariants } from '@/server/db/invariants';
import { runTransaction } from '@/server/db/transaction';
import { confirmDispatch } from '@/server/workflows/confirmDispatch';
import { createTestRoute } from '@/tests/helpers/deliveries';
import { createDispatchBody } from '@/tests/helpers/dispatch';
import { advanceOrder, createTestOrder, createTestProduct } from '@/tests/helpers/records';
import { setUpTestCompany } from '@/tests/helpers/server';

import { orderInvariants } from './invariants';

const company = await setUpTestCompany();
const { manager, warehouse } = company;
const products = {
  MUG: await createTestProduct(company, { sku: 'MUG', barcode: '5012345678900', onHand: 1000 }),
  JUG: await createTestProduct(company, { sku: 'JUG', onHand: 1000 }),
  UNKNOWN: { id: randomUUID() },
};
const TWO_BOXES = [{ MUG: 2, JUG: 1 }, { MUG: 3 }];

/** Five MUG on two lines, and one JUG. */
function createConfirmedOrder(fulfillmentMethod = 'carrier') {
  const lines = [
    { productId: products.MUG.id, qty: 4 },
    { productId: products.JUG.id, qty: 1 },
    { productId: products.MUG.id, qty: 1, unitPrice: '0' },
  ];
  return createTestOrder(company, { status: 'confirmed', fulfillmentMethod, lines });
}

function packOrder(order, contents, fields = {}) {
  const boxes = contents.map((quantities) => ({
    items: Object.entries(quantities).map(([sku, qty]) => ({ productId: products[sku].id, qty })),
  }));
  return warehouse.post(`/orders/${order.id}/pack`, { boxes, ...fields });
}

function getQuantitiesBySku(order) {
  return getBoxContents(order).map((items) => Object.fromEntries(items.map(({ sku, qty }) => [sku, qty])));
}

test('contents that add up to the order are stored per box', async () => {
  const order = await packOrder(await createConfirmedOrder(), TWO_BOXES);
  expect(order.status).toBe('packed');
  expect(getQuantitiesBySku(await manager.get(`/orders/${order.id}`))).toEqual(TWO_BOXES);
});

test('a product that is listed twice in one box is summed', async () => {
  const { id, lines } = await createConfirmedOrder();
  const order = await warehouse.post(`/orders/${id}/pack`, { boxes: [{ items: lines }] });
  expect(order.boxes[0].items).toHaveLength(2);
  expect(order.boxes[0].items).toContainEqual({ productId: products.MUG.id, qty: 5 });
});

test.each([
  ['a missing unit', [{ MUG: 4, JUG: 1 }], 'MUG', 5, 4],
  ['a missing product', [{ MUG: 5 }], 'JUG', 1, 0],
  ['an extra unit', [{ MUG: 5, JUG: 1 }, { JUG: 1 }], 'JUG', 1, 2],
  ['a product that was not ordered', [{ MUG: 5, JUG: 1, UNKNOWN: 1 }], 'UNKNOWN', 0, 1],
])('contents with %s are refused', async (_title, contents, sku, qtyOrdered, qtyPacked) => {
  const order = await createConfirmedOrder();
  await expect(packOrder(order, contents)).rejects.toMatchObject({
    status: 409,
    code: 'contents_mismatch',
    data: { differences: [{ productId: products[sku].id, qtyOrdered, qtyPacked }] },
  });
  expect(await manager.get(`/orders/${order.id}`)).toEqual(order);
});

test('an empty box and a boxCount that differs from boxes are invalid input', async () => {
  const order = await createConfirmedOrder();
  await expect(packOrder(order, [...TWO_BOXES, {}])).rejects.toMatchObject({
    errors: [{ field: 'boxes.2.items' }],
  });
  await expect(packOrder(order, TWO_BOXES, { boxCount: 3 })).rejects.toMatchObject({
    errors: [{ field: 'boxCount' }],
  });
});

test.each([
  [undefined, [{ MUG: 5, JUG: 1 }]],
  [{ boxCount: 2 }, [{}, {}]],
])('packing with the body %j has the contents %j', async (body, expectedContents) => {
  const { id } = await createConfirmedOrder();
  expect(getQuantitiesBySku(await warehouse.post(`/orders/${id}/pack`, body))).toEqual(expectedContents);
});

test('an unpacked order that is split accepts only its remaining quantities', async () => {
  const { id } = await packOrder(await createConfirmedOrder(), TWO_BOXES);
  const { version, lines } = await warehouse.post(`/orders/${id}/unpack`);
  const order = await warehouse.post(`/orders/${id}/split`, {
    version,
    lines: [{ lineId: lines[0].id, qty: 3 }],
  });
  await expect(packOrder(order, TWO_BOXES)).rejects.toMatchObject({ code: 'contents_mismatch' });
  const contents = [{ MUG: 2 }, { JUG: 1 }];
  expect(getQuantitiesBySku(await packOrder(order, contents))).toEqual(contents);
  await packOrder(order.parts[0], [{ MUG: 3 }]);
  expect((await advanceOrder(company, order, 'cancelled')).boxes).toEqual([]);
});

test('a restocked order is packed with new contents', async () => {
  const packedOrder = await packOrder(await createConfirmedOrder(), TWO_BOXES);
  const { boxMarks } = createDispatchBody(await advanceOrder(company, packedOrder, 'dispatched'));
  const order = await manager.post(`/orders/${packedOrder.id}/restock`, { boxMarks });
  const contents = [{ JUG: 1 }, { MUG: 5 }];
  expect(getQuantitiesBySku(await packOrder(order, contents))).toEqual(contents);
});

test('voided boxes that had already left are restored with their contents', async () => {
  const order = await advanceOrder(
    company,
    await packOrder(await createConfirmedOrder(), TWO_BOXES),
    'labelled',
  );
  await packOrder(await warehouse.post(`/orders/${order.id}/unpack`), [{ JUG: 1 }, { MUG: 5 }]);
  await runTransaction(company.context, { actor: warehouse.user }, (tx) =>
    confirmDispatch(tx, createDispatchBody(order), { isApproved: true }),
  );
  expect(getQuantitiesBySku(await manager.get(`/orders/${order.id}`))).toEqual(TWO_BOXES);
});

test("a driver's stop has the contents of each box", async () => {
  const packedOrder = await packOrder(await createConfirmedOrder('own_delivery'), TWO_BOXES);
  const { id } = await createTestRoute(company, {
    orders: [await advanceOrder(company, packedOrder, 'dispatched')],
  });
  const { stops } = await company.driver.get(`/routes/${id}`);
  expect(getQuantitiesBySku(stops[0].order)).toEqual(TWO_BOXES);
});

test("an order's products are listed once each, with their barcodes", async () => {
  const { items } = await warehouse.get(`/orders/${(await createConfirmedOrder()).id}/products`);
  expect(items.map(({ sku, barcodes }) => [sku, barcodes]).toSorted()).toEqual([
    ['JUG', []],
    ['MUG', [{ code: '5012345678900', packQty: 1 }]],
  ]);
  await expect(warehouse.get(`/orders/${randomUUID()}/products`)).rejects.toMatchObject({ status: 404 });
});

test('a ready order names the contents of each box', async () => {
  const { id } = await advanceOrder(
    company,
    await packOrder(await createConfirmedOrder(), TWO_BOXES),
    'labelled',
  );
  const { MUG, JUG } = products;
  expect(getBoxContents(await warehouse.get(`/dispatch/orders/${id}`))).toMatchObject([
    [
      { name: MUG.name, qty: 2 },
      { name: JUG.name, qty: 1 },
    ],
    [{ name: MUG.name, qty: 3 }],
  ]);
});

test.each([
  'update box_items set qty = qty + 1 where box_id = $1',
  'delete from box_items where box_id = $1',
  'insert into boxes (order_id, seq) select order_id, 3 from boxes where id = $1',
])('db:verify reports the order after: %s', async (statement) => {
  const { id, boxes } = await packOrder(await createConfirmedOrder(), TWO_BOXES);
  await company.context.pool.query(statement, [boxes[0].id]);
  const results = await verifyInvariants(company.context.db, orderInvariants);
  await warehouse.post(`/orders/${id}/unpack`);
  expect(results.flatMap((result) => result.records)).toEqual([id]);
});
