import { expect, test } from 'vitest';

import { createTestCustomer, createTestOrder } from '@/tests/helpers/records';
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
