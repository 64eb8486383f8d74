import { expect, test } from 'vitest';

import { createTestStore, subtractHours } from '@/tests/helpers/inventory';
import { setOnHand } from '@/tests/helpers/orders';
import {
  createConfirmedOrder,
  createTestPickList,
  getPickItem,
  pickRemainingUnits,
  recordPick,
} from '@/tests/helpers/picking';
import { advanceOrder, createTestProduct } from '@/tests/helpers/records';
import { setUpTestCompany } from '@/tests/helpers/server';

const company = await setUpTestCompany();
const { manager, warehouse, office, location } = company;

/** `order` needs 3 of `product`, and `otherOrder` needs 1. */
async function createBatch() {
  const product = await createTestProduct(company);
  const order = await createConfirmedOrder(company, [[product, 3]]);
  const otherOrder = await createConfirmedOrder(company, [[product, 1]]);
  const list = await createTestPickList(company, [order, otherOrder]);
  return { product, order, otherOrder, list, getList: () => warehouse.get(`/pick-lists/${list.id}`) };
}

async function findIncident(type: string, field: string, id: string) {
  const { items } = await manager.get(`/incidents?type=${type}&isClosed=false`);
  return items.find((incident) => incident.content[field] === id)?.content;
}

async function findOfferedOrder({ customerName }) {
  const { items } = await warehouse.get(`/picking/orders?locationId=${location.id}`);
  return items.find((item) => item.customerName === customerName);
}

test('cancelling an order reduces the line, and its picked units are to be put back', async () => {
  const { product, order, list, getList } = await createBatch();
  await recordPick(warehouse, list, order, product, 2);
  await advanceOrder(company, order, 'cancelled');
  expect(await getList()).toMatchObject({
    orders: [{ status: 'cancelled' }, { status: 'picking' }],
    lines: [{ qty: 1, qtyPicked: 0, items: [{ qtyToPick: 0, qtyToPutBack: 2 }, { qtyToPick: 1 }] }],
  });
});

test('an edit adds and removes lines, and a queued pick of a removed product is still accepted', async () => {
  const { product, order, list } = await createBatch();
  const newProduct = await createTestProduct(company);
  await office.patch(`/orders/${order.id}`, {
    version: order.version,
    lines: [{ productId: newProduct.id, qty: 4 }],
  });
  const updatedList = await recordPick(warehouse, list, order, product, 1);
  expect(getPickItem(updatedList, order, product)).toMatchObject({ qty: 0, qtyToPutBack: 1 });
  expect(getPickItem(updatedList, order, newProduct)).toMatchObject({ qtyToPick: 4 });
});

test('an edit into a backorder asks only for the reserved units, and holds the order', async () => {
  const { product, order, getList } = await createBatch();
  const lines = [{ productId: product.id, qty: 500 }];
  await office.patch(`/orders/${order.id}`, { version: order.version, lines, allowBackorder: true });
  expect(await pickRemainingUnits(company, await getList())).toMatchObject({
    orders: [{ status: 'on_hold' }, { status: 'picked' }],
    lines: [{ qty: 100 }],
  });
});

test('a split leaves the kept units on the list, and a change of location removes the order', async () => {
  const { product, order, list, getList } = await createBatch();
  await pickRemainingUnits(company, list);
  const lines = [{ lineId: order.lines[0].id, qty: 1 }];
  const { version } = await office.post(`/orders/${order.id}/split`, { version: order.version, lines });
  expect(getPickItem(await getList(), order, product)).toMatchObject({ qty: 2, qtyToPutBack: 1 });

  const { id: fulfillmentLocationId } = await createTestStore(company);
  await office.patch(`/orders/${order.id}`, { version, fulfillmentLocationId, allowBackorder: true });
  expect(getPickItem(await getList(), order, product)).toMatchObject({ qtyToPutBack: 3 });
});

test('packing the picked orders completes the list, and an unpacked order can be picked again', async () => {
  const { order, otherOrder, list, getList } = await createBatch();
  expect(await pickRemainingUnits(company, list)).toMatchObject({ status: 'picked', isOpen: true });
  await warehouse.post('/orders/bulk-pack', { orderIds: [order.id, otherOrder.id] });
  await warehouse.post(`/orders/${order.id}/unpack`);
  expect(await getList()).toMatchObject({
    status: 'completed',
    isOpen: false,
    lines: [{ qty: 4, qtyPicked: 4 }],
  });
  expect(await createTestPickList(company, [order])).toMatchObject({ lines: [{ qty: 3, qtyPicked: 0 }] });
});

test('picks that arrive after packing are in the box if made before it, and surplus if made after', async () => {
  const { product, order, otherOrder, list } = await createBatch();
  await advanceOrder(company, order, 'packed');
  await advanceOrder(company, otherOrder, 'packed');
  await recordPick(warehouse, list, order, product, 2, { occurredAt: subtractHours(2) });
  await recordPick(warehouse, list, order, product, 1, { occurredAt: subtractHours(1) });
  const { lines } = await recordPick(warehouse, list, otherOrder, product, 1);
  expect(lines[0].items).toMatchObject([
    { qtyPacked: 3, qtyToPutBack: 0 },
    { qtyPacked: 0, qtyToPutBack: 1 },
  ]);
});

test('concurrent picks, packing and cancellation neither deadlock nor lose a unit', async () => {
  const { product, order, otherOrder, list, getList } = await createBatch();
  await Promise.all([
    recordPick(warehouse, list, order, product, 1),
    advanceOrder(company, order, 'cancelled'),
    recordPick(manager, list, order, product, 1, { isShort: true }),
    advanceOrder(company, otherOrder, 'packed'),
  ]);
  expect(getPickItem(await getList(), order, product)).toMatchObject({ qtyToPutBack: 2 });
  expect(await findIncident('short_pick', 'orderId', order.id)).toBeUndefined();
});

test('a short pick opens an incident and lets the other order go on, until it is picked again', async () => {
  const { product, order, otherOrder, list } = await createBatch();
  await recordPick(warehouse, list, otherOrder, product, 1);
  expect(await recordPick(warehouse, list, order, product, 0, { isShort: true })).toMatchObject({
    status: 'picked',
    orders: [{ status: 'short' }, { status: 'picked' }],
  });
  expect(await findIncident('short_pick', 'orderId', order.id)).toMatchObject({
    canSplit: false,
    lines: [{ productId: product.id, qty: 3, qtyPicked: 0 }],
  });

  expect(await recordPick(manager, list, order, product, 0, { isShort: false })).toMatchObject({
    status: 'picking',
  });
  expect(await findIncident('short_pick', 'orderId', order.id)).toBeUndefined();
  expect(await findIncident('recount_required', 'productId', product.id)).toBeUndefined();
});

test('splitting off the missing units readies the order, and flags the new part until a count', async () => {
  const { product, order, list } = await createBatch();
  const path = `/pick-lists/${list.id}/orders/${order.id}/split`;
  await expect(office.post(path)).rejects.toMatchObject({ code: 'pick_not_short' });
  await recordPick(warehouse, list, order, product, 1, { isShort: true });

  expect((await office.post(path)).orders[0]).toMatchObject({ status: 'picked' });
  expect((await office.get(`/orders/${order.id}`)).lines).toMatchObject([{ qty: 1 }]);
  expect(await findIncident('short_pick', 'orderId', order.id)).toBeUndefined();
  expect(await findIncident('recount_required', 'productId', product.id)).toMatchObject({
    cause: 'short_pick',
  });

  expect(await findOfferedOrder(order)).toMatchObject({ qty: 2, isStockMissing: true });
  await setOnHand(company, product, 50);
  expect(await findOfferedOrder(order)).toMatchObject({ isStockMissing: false });
});

test("the missing unit's order stays flagged while the only counted unit is in another order's tote or box", async () => {
  const product = await createTestProduct(company);
  const order = await createConfirmedOrder(company, [
    [product, 1],
    [product, 1],
  ]);
  const list = await createTestPickList(company, [order]);
  await recordPick(warehouse, list, order, product, 1, { isShort: true });
  await warehouse.post(`/pick-lists/${list.id}/orders/${order.id}/split`);
  const lines = [{ productId: product.id, qtyCounted: 0, qtyPacked: 0 }];
  await warehouse.post('/stock/counts', { locationId: location.id, lines });
  expect(await findOfferedOrder(order)).toMatchObject({ qty: 1, isStockMissing: true });
  await warehouse.post(`/orders/${order.id}/pack`, {});
  expect(await findOfferedOrder(order)).toMatchObject({ isStockMissing: true });
});

test('an order is flagged when its lines of one product together exceed the stock', async () => {
  const product = await createTestProduct(company);
  const order = await createConfirmedOrder(company, [
    [product, 2],
    [product, 2],
  ]);
  await setOnHand(company, product, 3);
  expect(await findOfferedOrder(order)).toMatchObject({ qty: 4, isStockMissing: true });
});

test('a pick that arrives after a later count requests a recount', async () => {
  const { product, order, list } = await createBatch();
  await recordPick(warehouse, list, order, product, 1);
  expect(await findIncident('recount_required', 'productId', product.id)).toBeUndefined();
  await recordPick(warehouse, list, order, product, 1, { occurredAt: subtractHours(1) });
  expect(await findIncident('recount_required', 'productId', product.id)).toMatchObject({
    locationId: location.id,
  });
});
