import { expect, test } from 'vitest';

import { MAX_OVERVIEW_MARKER_COUNT } from '@/domain/planning/requests';
import { createTestRoute } from '@/tests/helpers/deliveries';
import { createTestStore } from '@/tests/helpers/inventory';
import { createConfirmedCopies, createSingleLineOrder } from '@/tests/helpers/orders';
import {
  advanceOrder,
  createTestCustomer,
  createTestOrder,
  createTestProduct,
} from '@/tests/helpers/records';
import { setUpTestCompany } from '@/tests/helpers/server';

const company = await setUpTestCompany();
const { manager } = company;

const { id: customerId } = await createTestCustomer(company, { name: 'Zoë Hart' });
const fields = { fulfillmentMethod: 'own_delivery', status: 'labelled', boxCount: 2 };
const laterOrder = await createTestOrder(company, { ...fields, dueDate: '2099-01-01' });
const urgentOrder = await createTestOrder(company, { ...fields, customerId, shipAddress: '5 Café Row' });

test('unplanned orders are sorted by due date, and an unpacked one has no boxes', async () => {
  await manager.post(`/orders/${laterOrder.id}/unpack`);
  expect(await manager.get('/unplanned-orders')).toMatchObject({
    items: [
      { id: urgentOrder.id, customerName: 'Zoë Hart', dueDate: null, boxCount: 2, failedStopCount: 0 },
      { id: laterOrder.id, dueDate: '2099-01-01', boxCount: 0 },
    ],
    nextCursor: null,
  });
});

test('the words of a search can match the number, the customer and the address', async () => {
  expect(await manager.get(`/unplanned-orders?search=cafe+ZOE+${urgentOrder.number}`)).toMatchObject({
    items: [{ id: urgentOrder.id }],
    nextCursor: null,
  });
  expect(await manager.get('/unplanned-orders?search=%25')).toEqual({ items: [], nextCursor: null });
});

test('the pages and the markers list the same orders, with and without a due date', async () => {
  const overdueOrder = await createTestOrder(company, { ...fields, dueDate: '2020-01-01', lat: 51, lng: -2 });
  const undatedOrder = await createTestOrder(company, fields);
  const pagedOrders = [];
  let cursor = '';
  do {
    const page = await manager.get(`/unplanned-orders?pageSize=1${cursor && `&cursor=${cursor}`}`);
    pagedOrders.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  const expectedOrders = [overdueOrder, urgentOrder, undatedOrder, laterOrder];
  expect(pagedOrders.map(({ id }) => id)).toEqual(expectedOrders.map(({ id }) => id));

  const markers = await manager.get('/unplanned-orders/markers');
  expect(pagedOrders).toMatchObject(markers.items);
  expect(markers.items[0]).toMatchObject({ lat: 51, lng: -2, dueDate: '2020-01-01', boxCount: 2 });
  expect(markers.totalCount).toBe(4);
});

async function searchMarkers(search: string) {
  return (await manager.get(`/unplanned-orders/markers?search=${search}`)).items;
}

test("a search follows edits of an order and of its customer's name", async () => {
  const customer = await createTestCustomer(company, { name: 'Iris Quill' });
  const order = await createTestOrder(company, { status: 'confirmed', customerId: customer.id });
  expect(await searchMarkers('quill')).toMatchObject([{ id: order.id }]);

  await manager.patch(`/customers/${customer.id}`, { version: customer.version, name: 'Iris Wren' });
  expect(await searchMarkers('quill')).toEqual([]);
  expect(await searchMarkers('wren')).toMatchObject([{ id: order.id }]);

  await manager.patch(`/orders/${order.id}`, { version: order.version, shipAddress: '9 Kiln Yard' });
  expect(await searchMarkers('wren+kiln')).toMatchObject([{ address: '9 Kiln Yard', lat: null }]);
});

test('an order is unplanned from its confirmation, unless it is on a route, collected or cancelled', async () => {
  const newOrder = await createTestOrder(company, { shipName: 'Yusuf' });
  expect(await searchMarkers('yusuf')).toEqual([]);
  await advanceOrder(company, newOrder, 'packed', 3);
  expect(await searchMarkers('yusuf')).toMatchObject([{ boxCount: 3 }]);

  const route = await createTestRoute(company, { stage: 'draft', orders: [newOrder] });
  expect(await searchMarkers('yusuf')).toEqual([]);
  await manager.post(`/routes/${route.id}/discard`);
  for (const [fulfillmentMethod, expectedCount] of [
    ['pickup', 0],
    ['own_delivery', 1],
  ]) {
    const { version } = await manager.get(`/orders/${newOrder.id}`);
    await manager.patch(`/orders/${newOrder.id}`, { version, fulfillmentMethod });
    expect(await searchMarkers('yusuf')).toHaveLength(expectedCount);
  }
  await advanceOrder(company, await manager.get(`/orders/${newOrder.id}`), 'cancelled');
  expect(await searchMarkers('yusuf')).toEqual([]);
});

test('many orders of several locations are counted, and those of one location or of given ids are listed', async () => {
  const store = await createTestStore(company);
  const product = await createTestProduct(company, { locationId: store.id, onHand: 1_000 });
  const orderFields = { fulfillmentLocationId: store.id, shipAddress: '1 Depot Way' };
  const template = await createSingleLineOrder(company, product, 1, orderFields);
  const { totalCount: otherCount } = await manager.get('/unplanned-orders/markers');
  const [orderId] = await createConfirmedCopies(company, template, MAX_OVERVIEW_MARKER_COUNT - otherCount);
  expect((await manager.get('/unplanned-orders/markers')).items).toHaveLength(MAX_OVERVIEW_MARKER_COUNT);

  await createConfirmedCopies(company, template, otherCount + 1);
  const storeCount = MAX_OVERVIEW_MARKER_COUNT + 1;
  expect(await manager.get('/unplanned-orders/markers')).toEqual({
    items: [],
    totalCount: storeCount + otherCount,
    locationCounts: expect.arrayContaining([
      { locationId: store.id, orderCount: storeCount },
      { locationId: company.location.id, orderCount: otherCount },
    ]),
  });
  expect(await searchMarkers('depot')).toHaveLength(storeCount);
  expect((await manager.get(`/unplanned-orders/markers?locationId=${store.id}`)).items).toHaveLength(
    storeCount,
  );
  expect(await manager.get(`/unplanned-orders/markers?ids=${orderId},${template.id}`)).toMatchObject({
    items: [{ id: orderId }],
    totalCount: 1,
  });
});
