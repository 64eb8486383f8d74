import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { createBinnedProduct, createTestStore, subtractHours } from '@/tests/helpers/inventory';
import { createBackorder } from '@/tests/helpers/orders';
import {
  createConfirmedOrder,
  createTestPickList,
  getPickItem,
  pickRemainingUnits,
  recordPick,
} from '@/tests/helpers/picking';
import { createTestOrder, createTestProduct, getStockLevel } from '@/tests/helpers/records';
import { setUpTestCompany } from '@/tests/helpers/server';

const company = await setUpTestCompany();
const { manager, warehouse, office, location } = company;

async function createSingleOrderList(qty = 2) {
  const product = await createTestProduct(company);
  const order = await createConfirmedOrder(company, [[product, qty]]);
  return { product, order, list: await createTestPickList(company, [order]) };
}

test('lines are merged per product in natural bin order, and totes are numbered oldest due first', async () => {
  const unbinned = await createTestProduct(company);
  const tenth = await createBinnedProduct(company, { binCode: 'A-10' });
  const second = await createBinnedProduct(company, { binCode: 'A-2' });
  const laterOrder = await createConfirmedOrder(
    company,
    [
      [unbinned, 1],
      [tenth, 2],
      [tenth, 1],
    ],
    { dueDate: '2099-01-01' },
  );
  const overdueOrder = await createConfirmedOrder(
    company,
    [
      [tenth, 4],
      [second, 5],
    ],
    { dueDate: '2020-01-01' },
  );

  const list = await createTestPickList(company, [laterOrder, overdueOrder, laterOrder]);
  expect(list.lines).toMatchObject([
    { productId: second.id, binCode: 'A-2', qty: 5 },
    { productId: tenth.id, binCode: 'A-10', qty: 7, items: [{ toteNumber: 1, qty: 4 }, { qty: 3 }] },
    { productId: unbinned.id, binCode: null, qty: 1 },
  ]);
  expect(list.orders.map((order) => order.orderId)).toEqual([overdueOrder.id, laterOrder.id]);
  expect((await office.get(`/pick-lists?orderId=${laterOrder.id}`)).items).toEqual([list]);
  expect((await warehouse.get(`/scans/lookup?code=${list.number.toLowerCase()}`)).matches).toMatchObject([
    { entityType: 'pick_list', id: list.id },
  ]);
});

test('orders are offered oldest due first, without those that are backordered or on a list', async () => {
  const { id: locationId } = await createTestStore(company);
  const product = await createTestProduct(company, { locationId, onHand: 4 });
  const orders = [];
  for (const dueDate of ['2099-01-01', null, '2020-01-01', '2019-01-01']) {
    orders.push(
      await createConfirmedOrder(company, [[product, 1]], { dueDate, fulfillmentLocationId: locationId }),
    );
  }
  await createBackorder(company, product, 1, { fulfillmentLocationId: locationId });
  await createTestPickList(company, [orders.pop()], { locationId });

  const { items } = await warehouse.get(`/picking/orders?locationId=${locationId}`);
  expect(items).toMatchObject(
    orders.reverse().map(({ id }) => ({ orderId: id, qty: 1, isStockMissing: false })),
  );
  for (const pageSize of [2, 3]) {
    expect(await warehouse.get(`/picking/orders?locationId=${locationId}&pageSize=${pageSize}`)).toEqual({
      items: items.slice(0, pageSize),
      hasMore: pageSize < items.length,
    });
  }
});

test('an order that cannot be picked is refused with its cause, or skipped on request', async () => {
  const product = await createTestProduct(company, { onHand: 1 });
  const order = await createConfirmedOrder(company, [[product, 1]]);
  const backorder = await createBackorder(company, product, 1);
  const newOrder = await createTestOrder(company);
  for (const [orders, fields, cause] of [
    [[order, newOrder], {}, 'status'],
    [[backorder], { skipUnavailable: true }, 'backordered'],
    [[order], { locationId: randomUUID() }, 'location'],
  ]) {
    await expect(createTestPickList(company, orders, fields)).rejects.toMatchObject({
      status: 409,
      data: { cause },
    });
  }
  await expect(createTestPickList(company, [{ id: randomUUID() }])).rejects.toMatchObject({ status: 422 });

  const list = await createTestPickList(company, [newOrder, order, backorder], { skipUnavailable: true });
  expect(list.orders).toMatchObject([{ orderId: order.id }]);
});

test('an order that needs review cannot be picked', async () => {
  const order = await createTestOrder(company, { status: 'confirmed' });
  await company.pool.query('update orders set needs_review = true where id = $1', [order.id]);
  await expect(createTestPickList(company, [order])).rejects.toMatchObject({
    data: { cause: 'needs_review' },
  });
});

test('of concurrent requests for one order one succeeds, and the database refuses a second list', async () => {
  const order = await createTestOrder(company, { status: 'confirmed' });
  const results = await Promise.allSettled([1, 2, 3].map(() => createTestPickList(company, [order])));
  expect(results.flatMap((result) => result.reason?.code ?? [])).toEqual([
    'order_on_pick_list',
    'order_on_pick_list',
  ]);

  const { list } = await createSingleOrderList();
  const insertion = 'insert into pick_list_orders (pick_list_id, order_id, tote_number) values ($1, $2, 2)';
  await expect(company.pool.query(insertion, [list.id, order.id])).rejects.toThrow(
    'pick_list_orders_active_index',
  );
});

test('concurrent picks add up, a resent pick counts once, and an undo never goes below zero', async () => {
  const { list, order, product } = await createSingleOrderList(5);
  const keys = [randomUUID(), randomUUID(), randomUUID()];
  await Promise.all(
    [...keys, ...keys].map((idempotencyKey) =>
      recordPick(warehouse, list, order, product, 1, { idempotencyKey }),
    ),
  );
  expect((await warehouse.get(`/pick-lists/${list.id}`)).lines).toMatchObject([{ qty: 5, qtyPicked: 3 }]);
  expect((await recordPick(warehouse, list, order, product, -9)).lines).toMatchObject([{ qtyPicked: 0 }]);
  await expect(recordPick(warehouse, list, order, { id: randomUUID() }, 1)).rejects.toMatchObject({
    status: 422,
  });
});

test("a pick's reply has only the lines of its entries", async () => {
  const products = [await createTestProduct(company), await createTestProduct(company)];
  const order = await createConfirmedOrder(
    company,
    products.map((product) => [product, 2]),
  );
  const { id } = await createTestPickList(company, [order]);
  const productId = products[0].id;
  const reply = await warehouse.post(`/pick-lists/${id}/picks`, {
    entries: [{ orderId: order.id, productId, qtyDelta: 1 }],
  });
  const { lines } = await warehouse.get(`/pick-lists/${id}`);
  expect(reply).toEqual({ id, lines: lines.filter((line) => line.productId === productId) });
});

test("after a hand-over, the former picker's queued picks are kept as units to put back", async () => {
  const { list, order, product } = await createSingleOrderList();
  const path = `/pick-lists/${list.id}/assign`;
  await expect(warehouse.post(path, { assigneeId: office.user.id })).rejects.toMatchObject({ status: 422 });
  expect(await warehouse.post(path, { assigneeId: manager.user.id })).toMatchObject({
    assigneeName: manager.user.name,
  });
  await recordPick(manager, list, order, product, 2);

  const updatedList = await recordPick(warehouse, list, order, product, 1, { occurredAt: subtractHours(1) });
  expect(updatedList.orders).toMatchObject([{ status: 'picked' }]);
  expect(getPickItem(updatedList, order, product)).toMatchObject({ qtyPicked: 3, qtyToPutBack: 1 });
});

test('a cancelled list releases its orders, and a late pick reopens it until the unit is put back', async () => {
  const { list, order, product } = await createSingleOrderList();
  const path = `/pick-lists/${list.id}/cancel`;
  expect(await manager.post(path)).toMatchObject({ status: 'cancelled', isOpen: false });
  await expect(manager.post(path)).rejects.toMatchObject({ code: 'invalid_transition' });
  const nextList = await createTestPickList(company, [order]);

  expect(await recordPick(warehouse, list, order, product, 1)).toMatchObject({
    status: 'cancelled',
    isOpen: true,
    lines: [{ qty: 0, items: [{ qtyToPick: 0, qtyToPutBack: 1 }] }],
  });
  expect(await recordPick(warehouse, list, order, product, -1)).toMatchObject({ isOpen: false });
  expect(await warehouse.get(`/pick-lists/${nextList.id}`)).toEqual(nextList);
});

test('a shelf count adds the units that were in totes at its time, once', async () => {
  const { list, order, product } = await createSingleOrderList(5);
  async function countShelf(qtyCounted: number, occurredAt?: string) {
    const lines = [{ productId: product.id, qtyCounted, qtyPacked: 0 }];
    await warehouse.post('/stock/counts', { locationId: location.id, lines, occurredAt });
    return (await getStockLevel(company, product.id)).onHand;
  }
  async function getOffShelfQty() {
    return (await warehouse.get(`/stock/packed?locationId=${location.id}`)).qtyByProductId[product.id];
  }

  const partlyPickedList = await recordPick(warehouse, list, order, product, 3, {
    occurredAt: subtractHours(3),
  });
  expect(await getOffShelfQty()).toBe(3);
  expect(await countShelf(100, subtractHours(4))).toBe(100);
  expect(await countShelf(97, subtractHours(2))).toBe(100);

  await pickRemainingUnits(company, partlyPickedList);
  await warehouse.post(`/orders/${order.id}/pack`, { boxCount: 1 });
  expect(await getOffShelfQty()).toBe(5);
  expect(await countShelf(97, subtractHours(1))).toBe(100);
  expect(await countShelf(95)).toBe(100);
});
