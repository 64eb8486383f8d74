import { randomUUID } from 'node:crypto';

import { range } from 'es-toolkit';
import { expect, test, vi } from 'vitest';

import { signInClient, TEST_WAREHOUSE } from '@/tests/helpers/company';
import { createTestRoute, getTestDate } from '@/tests/helpers/deliveries';
import { createDispatchBody } from '@/tests/helpers/dispatch';
import { openTestSocket } from '@/tests/helpers/eventSocket';
import { createHttpClient } from '@/tests/helpers/httpClient';
import { createTestOrder, waitUntil } from '@/tests/helpers/records';
import { setUpTestCompany, startApiInstance } from '@/tests/helpers/server';

const company = await setUpTestCompany();
const { manager, warehouse, driver, office } = company;

function connectClient({ token }, target = company) {
  return openTestSocket(target, { token });
}

function getChangedIds({ eventBatches }, entityType) {
  return eventBatches
    .flat()
    .filter((event) => event.entityType === entityType)
    .map((event) => event.id);
}

/** Events arrive in order, so everything published before the marker has arrived once the marker has. */
async function waitForPublishedEvents(...connections) {
  const id = randomUUID();
  company.context.publishChanges([{ entityType: 'company', id }]);
  await waitUntil(() => connections.every((connection) => getChangedIds(connection, 'company').includes(id)));
}

test('a dispatch through one instance updates a dashboard connected to another, which then shuts down', async () => {
  const order = await createTestOrder(company, { status: 'labelled' });
  const instance = await startApiInstance(company.databaseUrl);
  const client = createHttpClient(instance, office.token);
  const connection = await connectClient(office, instance);
  await waitForPublishedEvents(connection);
  connection.eventBatches.length = 0;
  expect((await client.get('/dashboard')).orderCounts.inTransit).toBe(0);

  await warehouse.post('/dispatch/confirm', createDispatchBody(order));
  await waitUntil(() => getChangedIds(connection, 'order').includes(order.id));
  expect((await client.get('/dashboard')).orderCounts.inTransit).toBe(1);

  const stalledConnection = await connectClient(office, instance);
  stalledConnection.socket.pause();
  await instance.stopInstance();
  expect(await waitUntil(() => connection.closeCode)).toBe(1001);
  stalledConnection.socket.terminate();
});

test.each([
  ['an unknown token', { token: 'unknown' }, 4401],
  ['text that is not JSON', 'hello', 4401],
  ['an oversized message', 'x'.repeat(5_000), 1009],
])('a socket that sends %s is closed', async (_, firstMessage, closeCode) => {
  expect(await openTestSocket(company, firstMessage)).toMatchObject({ isReady: false, closeCode });
});

test('a socket carries only what its user may read', async () => {
  const otherDriver = await company.createUserClient('driver', 'other-driver');
  const connections = await Promise.all(
    [manager, office, driver, otherDriver].map((client) => connectClient(client)),
  );
  const [managerSocket, officeSocket, driverSocket, otherDriverSocket] = connections;

  const draft = await createTestRoute(company, { stage: 'draft' });
  const route = await createTestRoute(company);
  await driver.post(`/stops/${route.stops[0].id}/checkin`, { note: 'No signal' });
  await driver.post('/todos', { text: 'Refuel' });
  await waitForPublishedEvents(...connections);

  expect(new Set(getChangedIds(managerSocket, 'route'))).toEqual(new Set([draft.id, route.id]));
  expect(new Set(getChangedIds(driverSocket, 'route'))).toEqual(new Set([route.id]));
  expect(getChangedIds(managerSocket, 'incident')).toHaveLength(1);
  expect(getChangedIds(driverSocket, 'todo')).toHaveLength(1);
  expect(driverSocket.notifications).toMatchObject([{ type: 'route_assigned' }]);
  expect([
    ...['order', 'product', 'customer', 'incident'].flatMap((type) => getChangedIds(driverSocket, type)),
    ...['route', 'todo', 'notification'].flatMap((type) => getChangedIds(otherDriverSocket, type)),
    ...['route', 'incident'].flatMap((type) => getChangedIds(officeSocket, type)),
    ...getChangedIds(managerSocket, 'todo'),
    ...otherDriverSocket.notifications,
  ]).toEqual([]);
});

test("a change of a driver's own route carries no refetchGapMs, unlike the same change for a planner", async () => {
  const connections = await Promise.all([driver, manager].map((client) => connectClient(client)));
  const [driverGapTypes, managerGapTypes] = connections.map(({ socket }) => {
    const gapTypes = new Set();
    socket.on('message', (data) => {
      const { events, refetchGapMs } = JSON.parse(String(data));
      if (events?.some(({ entityType }) => entityType === 'route')) gapTypes.add(typeof refetchGapMs);
    });
    return gapTypes;
  });
  await createTestRoute(company);
  await waitForPublishedEvents(...connections);
  expect([...driverGapTypes]).toEqual(['undefined']);
  expect([...managerGapTypes]).toEqual(['number']);
});

test('a reconnected socket is told which entity types changed while it was disconnected', async () => {
  const getRealTimeMs = performance.now.bind(performance);
  const clock = vi.spyOn(performance, 'now').mockImplementation(() => getRealTimeMs() + 3_600_000);
  const connection = await connectClient(office);
  await office.post('/todos', { text: 'Ring the carrier' });
  await waitForPublishedEvents(connection);
  const { missedTypes } = await openTestSocket(company, { token: office.token, disconnectedMs: 60_000 });
  clock.mockRestore();
  expect(missedTypes).toEqual(['company', 'todo']);
});

test('a bulk change is one event', async () => {
  const connection = await connectClient(office);
  company.context.publishChanges(range(5_000).map(() => ({ entityType: 'transfer', id: randomUUID() })));
  await waitForPublishedEvents(connection);
  expect(getChangedIds(connection, 'transfer')).toEqual([null]);
});

test('sign-out closes that session only, a role change applies at once, and deactivation closes the rest', async () => {
  const phone = await company.createUserClient('office', 'leaver');
  const phoneSocket = await connectClient(phone);
  const desktopSocket = await connectClient(await signInClient(company, 'leaver'));

  await phone.post('/auth/logout');
  expect(await waitUntil(() => phoneSocket.closeCode)).toBe(4401);

  await manager.patch(`/users/${phone.user.id}`, { role: 'driver' });
  const order = await createTestOrder(company);
  await waitForPublishedEvents(desktopSocket);
  expect(getChangedIds(desktopSocket, 'order')).not.toContain(order.id);

  await manager.patch(`/users/${phone.user.id}`, { active: false });
  expect(await waitUntil(() => desktopSocket.closeCode)).toBe(4401);
});

test('a lost database connection closes the sockets, and a reconnected one gets events again', async () => {
  const connection = await connectClient(office);
  await company.pool.query(`
    select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and application_name = 'loadbay-events'`);
  expect(await waitUntil(() => connection.closeCode)).toBe(1013);

  const credentials = { token: office.token, disconnectedMs: 60_000 };
  const nextConnection = await waitUntil(() =>
    openTestSocket(company, credentials).then((next) => next.isReady && next),
  );
  // No return changed, but the instance cannot know that.
  expect(nextConnection.missedTypes).toContain('return');
  const order = await createTestOrder(company);
  await waitUntil(() => getChangedIds(nextConnection, 'order').includes(order.id));
});

test('labelled_order is published only for a change that the ready-to-dispatch list shows', async () => {
  const connection = await connectClient(warehouse);
  async function takeLabelledIds() {
    await waitForPublishedEvents(connection);
    return getChangedIds({ eventBatches: connection.eventBatches.splice(0) }, 'labelled_order');
  }
  const { id } = await createTestOrder(company, { status: 'packed', fulfillmentMethod: 'carrier' });
  expect(await takeLabelledIds()).toEqual([]);

  const { version } = await warehouse.post(`/orders/${id}/label`, { trackingNo: 'PF44710093' });
  expect(await takeLabelledIds()).toEqual([id]);
  const order = await office.patch(`/orders/${id}`, { version, note: 'Fragile' });
  expect(await takeLabelledIds()).toEqual([id]);
  await warehouse.post('/dispatch/confirm', createDispatchBody(order));
  expect(await takeLabelledIds()).toEqual([id]);

  await office.post(`/orders/${id}/deliver`);
  expect(await takeLabelledIds()).toEqual([]);
});

test('an event names the location of the change, and a move names both locations', async () => {
  const store = await manager.post('/locations', { ...TEST_WAREHOUSE, name: 'Store' });
  const connection = await connectClient(office);
  async function takeLocationIds(...entityTypes) {
    await waitForPublishedEvents(connection);
    const events = connection.eventBatches.splice(0).flat();
    return entityTypes.map(
      (type) => new Set(events.filter((event) => event.entityType === type).map((event) => event.locationId)),
    );
  }
  const order = await createTestOrder(company);
  const purchaseOrder = await office.post('/purchase-orders', {
    supplier: 'Avon Supplies',
    locationId: company.location.id,
    expectedDate: getTestDate(),
    lines: [{ productId: order.lines[0].productId, qtyOrdered: 1 }],
  });
  const warehouseIds = new Set([company.location.id]);
  expect(await takeLocationIds('order', 'purchase_order')).toEqual([warehouseIds, warehouseIds]);

  await office.patch(`/orders/${order.id}`, { version: order.version, fulfillmentLocationId: store.id });
  await office.patch(`/purchase-orders/${purchaseOrder.id}`, {
    version: purchaseOrder.version,
    locationId: store.id,
  });
  const bothIds = new Set([company.location.id, store.id]);
  expect(await takeLocationIds('order', 'purchase_order')).toEqual([bothIds, bothIds]);
});

test('the largest batch of separate events fits the payload limit of NOTIFY', async () => {
  const connection = await connectClient(office);
  const events = range(100).map(() => ({
    entityType: 'purchase_order',
    id: randomUUID(),
    locationId: randomUUID(),
  }));
  company.context.publishChanges(events);
  await waitForPublishedEvents(connection);
  expect(getChangedIds(connection, 'purchase_order')).toEqual(events.map(({ id }) => id));
});
