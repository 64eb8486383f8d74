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
    totalCount: 2,
  });
});

test('the words of a search can match the number, the customer and the address', async () => {
  expect(await manager.get(`/unplanned-orders?search=cafe+ZOE+${urgentOrder.number}`)).toMatchObject({
    items: [{ id: urgentOrder.id }],
    totalCount: 1,
  });
  expect(await manager.get('/unplanned-orders?search=%25')).toEqual({ items: [], totalCount: 0 });
});
