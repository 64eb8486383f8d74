import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';

import { describe, expect, test } from 'vitest';

import {
  checkInAtStop,
  createTestRoute,
  deliverStop,
  offsetPosition,
  TEST_PHOTO_PATH,
  TEST_SIGNATURE,
} from '@/tests/helpers/deliveries';
import { createDispatchBody } from '@/tests/helpers/dispatch';
import { createUploadForm } from '@/tests/helpers/httpClient';
import { createReceiptBody, createTestPurchaseOrder } from '@/tests/helpers/purchasing';
import { advanceOrder, createTestOrder, getStockLevel, waitUntil } from '@/tests/helpers/records';
import { setUpTestCompany } from '@/tests/helpers/server';

const company = await setUpTestCompany();
const { manager, warehouse, driver } = company;
const secondDriver = await company.createUserClient('driver', 'second-driver');

/** Returns a function that sends one outbox item, always under the same key. */
function createQueuedCommand(client, path, fields) {
  const options = { body: { ...fields, occurredAt: new Date().toISOString() }, idempotencyKey: randomUUID() };
  return Object.assign(() => client.sendRequest('POST', path, options), options);
}

function createQueuedVisit(stop, position = stop) {
  return [
    createQueuedCommand(driver, `/stops/${stop.id}/checkin`, {
      lat: position.lat,
      lng: position.lng,
      accuracyM: 10,
    }),
    createQueuedCommand(driver, `/stops/${stop.id}/signature`, TEST_SIGNATURE),
  ];
}

async function sendRejectedCommands(...commands) {
  for (const sendCommand of commands) expect((await sendCommand()).status).toBe(409);
}

async function listOpenRejections(subjectId) {
  const { items } = await manager.get('/incidents?type=rejected_command&pageSize=200');
  return items.filter(({ content }) => content.subject.id === subjectId);
}

async function applyNewestRejection(subjectId) {
  const [incident] = await listOpenRejections(subjectId);
  return manager.post(`/incidents/${incident.id}/apply`);
}

async function createStop(status = 'dispatched') {
  const order = await createTestOrder(company, { status });
  return { order, stop: (await createTestRoute(company, { orders: [order] })).stops[0] };
}

/** Returns the order's new stop. */
async function moveToSecondDriver(stop) {
  const { id } = await createTestRoute(company, { driverId: secondDriver.user.id, stage: 'started' });
  return (await manager.post(`/routes/${id}/move-stops`, { stopIds: [stop.id] })).stops.at(-1);
}

function reassignRoute(stop) {
  return manager.patch(`/routes/${stop.routeId}`, { driverId: secondDriver.user.id });
}

async function getOrderStatus({ id }) {
  return (await manager.get(`/orders/${id}`)).status;
}

describe('a visit', () => {
  test.each([
    ['moved to another route', moveToSecondDriver],
    ['removed', (stop) => manager.post(`/stops/${stop.id}/remove`)],
    ['reached by a new driver', (stop) => reassignRoute(stop).then(() => checkInAtStop(secondDriver, stop))],
    ['failed by a manager', (stop) => manager.post(`/stops/${stop.id}/fail`, { reason: 'absent' })],
  ])('is applied whole to a stop that was %s, and a resend changes nothing', async (_, changeStop) => {
    const { order, stop } = await createStop();
    const [sendCheckIn, sendSignature] = createQueuedVisit(stop);
    await changeStop(stop);
    await driver.sendRequest('POST', `/stops/${stop.id}/photo`, {
      body: createUploadForm('door.jpg', await readFile(TEST_PHOTO_PATH)),
    });
    await sendRejectedCommands(sendCheckIn, sendSignature);

    expect(await applyNewestRejection(order.id)).toMatchObject({ closedByName: manager.user.name });
    const deliveredOrder = await manager.get(`/orders/${order.id}`);
    expect(deliveredOrder.status).toBe('delivered');
    expect(await manager.get(`/stops/${stop.id}`)).toMatchObject({
      status: 'delivered',
      checkInAt: sendCheckIn.body.occurredAt,
      closedAt: sendSignature.body.occurredAt,
      signature: TEST_SIGNATURE,
      hasPhoto: true,
      failReason: null,
      isClosedByManager: false,
      route: { status: 'done' },
    });

    expect([(await sendCheckIn()).status, (await sendSignature()).status]).toEqual([200, 200]);
    expect(await manager.get(`/orders/${order.id}`)).toEqual(deliveredOrder);
    expect((await manager.get(`/incidents?search=${order.number}`)).items).toEqual([]);
  });

  test.each([
    ['delivered', async ({ stop }) => deliverStop(secondDriver, await moveToSecondDriver(stop))],
    [
      'cancelled',
      async ({ order }) => {
        await manager.post(`/orders/${order.id}/restock`, createDispatchBody(order));
        await advanceOrder(company, order, 'cancelled');
      },
    ],
  ])('is refused and kept when the order is %s', async (status, changeOrder) => {
    const { order, stop } = await createStop();
    await changeOrder({ order, stop });
    await sendRejectedCommands(...createQueuedVisit(stop));
    await expect(applyNewestRejection(order.id)).rejects.toMatchObject({ status: 409, data: { status } });
    expect(await listOpenRejections(order.id)).toHaveLength(2);
  });

  test.each([
    ['no_gps', (stop) => createQueuedVisit(stop).slice(1)],
    ['distance_exceeded', (stop) => createQueuedVisit(stop, offsetPosition(stop, 900))],
  ])('without a valid check-in is applied with the flag %s', async (flag, createCommands) => {
    const { order, stop } = await createStop();
    await reassignRoute(stop);
    await sendRejectedCommands(...createCommands(stop));
    await applyNewestRejection(order.id);
    expect(await manager.get(`/stops/${stop.id}`)).toMatchObject({ status: 'delivered', flag });
  });

  test('takes effect once when managers apply it while the device retries', { repeats: 3 }, async () => {
    const { order, stop } = await createStop();
    const commands = createQueuedVisit(stop);
    await moveToSecondDriver(stop);
    await sendRejectedCommands(...commands);
    const incidents = await listOpenRejections(order.id);
    await Promise.all([
      ...commands.map((sendCommand) => sendCommand()),
      ...incidents.map(({ id }) => manager.post(`/incidents/${id}/apply`)),
    ]);
    const { events } = await manager.get(`/orders/${order.id}`);
    expect(events.filter((event) => event.toStatus === 'delivered')).toHaveLength(1);
    expect(await listOpenRejections(order.id)).toEqual([]);
  });
});

describe('a signature that arrives before the dispatch', () => {
  async function createArrivedStop() {
    const { order, stop } = await createStop('labelled');
    const [sendCheckIn, sendSignature] = createQueuedVisit(stop);
    await sendCheckIn();
    return { order, stop, sendSignature };
  }

  test('delivers the order when the two commit at the same time', { repeats: 5 }, async () => {
    const { order, sendSignature } = await createArrivedStop();
    await Promise.all([sendSignature(), warehouse.post('/dispatch/confirm', createDispatchBody(order))]);
    await waitUntil(async () => (await getOrderStatus(order)) === 'delivered');
    expect(await listOpenRejections(order.id)).toEqual([]);
  });

  test.each([
    [
      'the boxes were voided',
      async ({ order }) =>
        advanceOrder(company, await manager.post(`/orders/${order.id}/unpack`), 'labelled'),
    ],
    [
      'the stop failed',
      ({ order, stop }) => manager.post(`/stops/${stop.id}/fail`, { reason: 'absent' }).then(() => order),
    ],
  ])('waits for a manager when %s in between', async (_, changeOrder) => {
    const { order, stop, sendSignature } = await createArrivedStop();
    await sendRejectedCommands(sendSignature);
    await expect(applyNewestRejection(order.id)).rejects.toMatchObject({ code: 'order_not_dispatched' });
    await warehouse.post('/dispatch/confirm', createDispatchBody(await changeOrder({ order, stop })));
    expect(await getOrderStatus(order)).not.toBe('delivered');

    await applyNewestRejection(order.id);
    expect(await getOrderStatus(order)).toBe('delivered');
  });
});

test('a dispatch is applied with the boxes that were scanned, in the name of its author', async () => {
  const order = await createTestOrder(company, { status: 'labelled', boxCount: 2 });
  const sendDispatch = createQueuedCommand(warehouse, '/dispatch/confirm', createDispatchBody(order));
  await advanceOrder(company, await manager.post(`/orders/${order.id}/unpack`), 'labelled');
  await sendRejectedCommands(sendDispatch);
  await applyNewestRejection(order.id);

  const { body: dispatchedOrder } = await sendDispatch();
  expect(createDispatchBody(dispatchedOrder)).toEqual(createDispatchBody(order));
  expect(dispatchedOrder.events.at(-1)).toMatchObject({ type: 'dispatch', actorName: warehouse.user.name });
  expect(await getStockLevel(company, order.lines[0].productId)).toMatchObject({ onHand: 98, reserved: 0 });
});

test('a receipt for a closed order is applied once, and not after its incident was closed with a note', async () => {
  const order = await createTestPurchaseOrder(company);
  const commands = [3, 5].map((qty) =>
    createQueuedCommand(warehouse, '/receipts', createReceiptBody(order, [qty])),
  );
  await manager.post(`/purchase-orders/${order.id}/close`, { reason: 'Supplier out of stock' });
  await sendRejectedCommands(...commands);
  const [secondIncident, firstIncident] = await listOpenRejections(order.id);

  await Promise.all([1, 2].map(() => manager.post(`/incidents/${secondIncident.id}/apply`)));
  expect((await commands[1]()).status).toBe(200);
  await manager.post(`/incidents/${firstIncident.id}/close`, { note: 'Entered twice' });
  await expect(manager.post(`/incidents/${firstIncident.id}/apply`)).rejects.toMatchObject({ status: 409 });
  expect(await getStockLevel(company, order.lines[0].productId)).toMatchObject({ onHand: 17 });
});
