import { range } from 'es-toolkit';
import { expect, test } from 'vitest';

import { TEST_WAREHOUSE } from '@/tests/helpers/company';
import { createTestRoute } from '@/tests/helpers/deliveries';
import { createHttpClient } from '@/tests/helpers/httpClient';
import { createTestOrder, createTestProduct } from '@/tests/helpers/records';
import { setUpTestCompany, startApiInstance } from '@/tests/helpers/server';

const company = await setUpTestCompany();
const { manager, warehouse, driver, office, location } = company;
const store = await manager.post('/locations', { ...TEST_WAREHOUSE, name: 'Store', type: 'store' });
const storeStaff = await company.createUserClient('warehouse', 'store-staff');
await manager.patch(`/users/${storeStaff.user.id}`, { homeLocationId: store.id });

async function listNotifications(client, type, ...recordIds) {
  const { items } = await client.get(`/notifications?type=${type}&pageSize=200`);
  return items.filter(({ content }) => recordIds.some((id) => Object.values(content).includes(id)));
}

async function listRecipients(type, recordId) {
  const usernames = [];
  for (const client of [manager, office, warehouse, storeStaff, driver]) {
    usernames.push(...(await listNotifications(client, type, recordId)).map(() => client.user.username));
  }
  return usernames;
}

function sellUnit(client, productId) {
  return client.post('/stock/counter-sales', { locationId: location.id, lines: [{ productId, qty: 1 }] });
}

function countStock(productIds, qtyCounted) {
  const lines = productIds.map((productId) => ({ productId, qtyCounted }));
  return manager.post('/stock/counts', { locationId: location.id, lines });
}

test('each type goes to the roles and the location that act on it', async () => {
  const order = await createTestOrder(company, { status: 'packed', fulfillmentMethod: 'carrier' });
  expect(await listRecipients('new_order', order.id)).toEqual(['office']);

  await office.post(`/orders/${order.id}/label`);
  expect(await listRecipients('pending_label', order.id)).toEqual(['manager', 'warehouse']);

  const product = await createTestProduct(company, { onHand: 6, reorderPoint: 5, locationId: store.id });
  await office.post('/stock/counter-sales', {
    locationId: store.id,
    lines: [{ productId: product.id, qty: 1 }],
  });
  expect(await listRecipients('low_stock', product.id)).toEqual(['manager', 'office', 'store-staff']);

  expect(await listRecipients('route_assigned', (await createTestRoute(company)).id)).toEqual(['driver']);
});

test("a toggle stops one user's notifications of one type", async () => {
  expect((await driver.get('/notification-prefs')).items).toMatchObject([
    { type: 'route_assigned', enabled: true },
  ]);
  await office.put('/notification-prefs', { type: 'low_stock', enabled: false });
  const product = await createTestProduct(company, { onHand: 6, reorderPoint: 5 });
  const order = await createTestOrder(company, {
    status: 'confirmed',
    lines: [{ productId: product.id, qty: 1 }],
  });
  await office.put('/notification-prefs', { type: 'low_stock', enabled: true });
  expect(await listRecipients('low_stock', product.id)).toEqual(['manager', 'warehouse']);
  expect(await listRecipients('new_order', order.id)).toEqual(['office']);
});

test('low stock notifies once until it recovers, under concurrent writes and across a restart', async () => {
  const { id } = await createTestProduct(company, { onHand: 30, reorderPoint: 25 });
  for (let startCount = 0; startCount < 2; startCount += 1) {
    const instance = await startApiInstance(company.databaseUrl);
    const clients = [warehouse, createHttpClient(instance, office.token)];
    await Promise.all(range(10).map((index) => sellUnit(clients[index % 2], id)));
    await instance.stopInstance();
    expect(await listNotifications(manager, 'low_stock', id)).toMatchObject([{ content: { available: 25 } }]);
  }
  await countStock([id], 26);
  await sellUnit(warehouse, id);
  expect(await listNotifications(manager, 'low_stock', id)).toHaveLength(2);
});

test('a bulk action raises one notification per recipient', async () => {
  const orders = await Promise.all(
    range(3).map(() => createTestOrder(company, { status: 'packed', fulfillmentMethod: 'carrier' })),
  );
  const orderIds = orders.map((order) => order.id);
  await office.post('/orders/bulk-label', { orderIds });
  expect(await listNotifications(warehouse, 'pending_label', ...orderIds)).toMatchObject([
    { recordCount: 3 },
  ]);

  const products = await Promise.all(range(13).map(() => createTestProduct(company, { reorderPoint: 5 })));
  const productIds = products.map((product) => product.id);
  await countStock(productIds.slice(0, 2), 1);
  await countStock(productIds.slice(2), 1);
  const notifications = await listNotifications(warehouse, 'low_stock', ...productIds);
  expect(notifications.map((notification) => notification.recordCount)).toEqual([11, 1, 1]);
});

test('each device catches up on what is unread, newer than the device and not acknowledged by it', async () => {
  const client = await company.createUserClient('office', 'two-devices');
  await createTestOrder(company);
  const phone = await client.post('/devices', { token: 'phone-token', platform: 'android' });
  const browser = await client.post('/devices', { token: 'browser-token', platform: 'web' });
  expect(await client.post('/devices', { token: 'phone-token', platform: 'android' })).toEqual(phone);
  async function listUndeliveredIds(device) {
    return (await client.get(`/devices/${device.id}/notifications`)).items.map((item) => item.id);
  }

  await createTestOrder(company);
  await createTestOrder(company);
  const ids = await listUndeliveredIds(phone);
  expect(ids).toHaveLength(2);
  await client.post(`/devices/${phone.id}/acknowledgements`, { ids: [ids[0]] });
  expect(await listUndeliveredIds(phone)).toEqual([ids[1]]);

  await expect(office.get(`/devices/${phone.id}/notifications`)).rejects.toMatchObject({ status: 404 });
  await office.post('/notifications/read', { ids });
  expect(await listUndeliveredIds(browser)).toEqual(ids);

  expect(await client.post('/notifications/read', { ids: [ids[1]] })).toEqual({ unreadCount: 2 });
  expect(await listUndeliveredIds(browser)).toEqual([ids[0]]);
  expect(await client.post('/notifications/read', {})).toEqual({ unreadCount: 0 });
});

test('a device does not catch up on a pending label that has since been attached', async () => {
  const client = await company.createUserClient('warehouse', 'next-shift');
  const device = await client.post('/devices', { token: 'scanner-token', platform: 'android' });
  const path = `/devices/${device.id}/notifications`;
  const order = await createTestOrder(company, { status: 'packed', fulfillmentMethod: 'carrier' });
  await office.post(`/orders/${order.id}/label`);
  expect((await client.get(path)).items).toMatchObject([{ content: { orderId: order.id } }]);

  await office.post(`/orders/${order.id}/label`, { trackingNo: `TRK${order.number}` });
  expect((await client.get(path)).items).toEqual([]);
  expect(await listNotifications(client, 'pending_label', order.id)).toHaveLength(1);
});

test("simultaneous acknowledgements each apply to their own device and their own user's notifications", async () => {
  const client = await company.createUserClient('office', 'many-devices');
  const recipients = await Promise.all(
    [client, client, client, manager].map(async (user, index) => {
      const { id } = await user.post('/devices', { token: `token-${index}`, platform: 'web' });
      return {
        listIds: async () => (await user.get(`/devices/${id}/notifications`)).items.map((item) => item.id),
        acknowledgeIds: (ids, sender = user) =>
          sender.sendRequest('POST', `/devices/${id}/acknowledgements`, { body: { ids } }),
      };
    }),
  );
  const [phone, tablet, browser, managerBrowser] = recipients;
  await sellUnit(warehouse, (await createTestProduct(company, { onHand: 6, reorderPoint: 5 })).id);
  const [ids, managerIds] = [await phone.listIds(), await managerBrowser.listIds()];
  expect([ids.length, managerIds.length]).toEqual([1, 1]);

  const replies = await Promise.all([
    phone.acknowledgeIds([...ids, ...managerIds]),
    tablet.acknowledgeIds(ids),
    tablet.acknowledgeIds(ids),
    browser.acknowledgeIds(ids, manager),
    managerBrowser.acknowledgeIds(ids),
  ]);
  expect(replies.map(({ status }) => status)).toEqual([200, 200, 200, 404, 200]);
  expect(await Promise.all(recipients.map(({ listIds }) => listIds()))).toEqual([[], [], ids, managerIds]);
});

test('notifications older than 30 days are pruned', async () => {
  const [oldOrder, newOrder] = [await createTestOrder(company), await createTestOrder(company)];
  await company.pool.query(
    `update notifications set created_at = now() - interval '31 days' where content->>'orderId' = $1`,
    [oldOrder.id],
  );
  await company.context.jobHandlers.get('prune_notifications').run(company.context, {});
  expect(await listNotifications(office, 'new_order', oldOrder.id, newOrder.id)).toMatchObject([
    { content: { orderId: newOrder.id } },
  ]);
});
