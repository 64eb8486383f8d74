import { randomUUID } from 'node:crypto';

import { describe, expect, test } from 'vitest';

import {
  checkInAtStop,
  createTestRoute,
  deliverStop,
  offsetPosition,
  TEST_SIGNATURE,
} from '@/tests/helpers/deliveries';
import { createDispatchBody } from '@/tests/helpers/dispatch';
import { createTestOrder } from '@/tests/helpers/records';
import { setUpTestCompany } from '@/tests/helpers/server';

const company = await setUpTestCompany();
const { manager, driver, pool } = company;
const secondDriver = await company.createUserClient('driver', 'second');

const getOrder = ({ orderId }) => manager.get(`/orders/${orderId}`);

async function createStop(orderFields = {}, routeOptions = {}) {
  const orders = [await createTestOrder(company, { status: 'dispatched', ...orderFields })];
  return (await createTestRoute(company, { orders, ...routeOptions })).stops[0];
}

async function listOpenIncidents({ orderId }) {
  const { rows } = await pool.query(
    `select content from incidents
     where closed_at is null and $1 in (content->>'orderId', content->'subject'->>'id') order by created_at`,
    [orderId],
  );
  return rows.map((row) => row.content);
}

describe('a check-in', () => {
  test('within 150 m records the position, distance and time, and starts the route', async () => {
    const stop = await createStop();
    const fix = offsetPosition(stop, 80);
    const occurredAt = new Date(Date.now() - 600_000).toISOString();
    expect(await driver.post(`/stops/${stop.id}/checkin`, { ...fix, occurredAt })).toMatchObject({
      status: 'arrived',
      checkInLat: fix.lat,
      checkInLng: fix.lng,
      checkInAt: occurredAt,
      distanceM: 80,
      flag: null,
      route: { startedAt: occurredAt },
      order: { status: 'out_for_delivery' },
    });
    expect(await listOpenIncidents(stop)).toEqual([]);
  });

  test.each([
    ['distance_exceeded', {}, (stop) => offsetPosition(stop, 400), 400],
    ['low_accuracy', {}, (stop) => ({ ...offsetPosition(stop, 20), accuracyM: 101 }), 20],
    ['no_gps', {}, () => ({}), null],
    ['no_coordinates', { lat: null, lng: null }, () => ({ lat: 51.45, lng: -2.59 }), null],
  ])('flagged %s needs a note and opens an incident', async (flag, orderFields, createFix, distanceM) => {
    const stop = await createStop(orderFields);
    const checkIn = (note) => driver.post(`/stops/${stop.id}/checkin`, { ...createFix(stop), note });
    await expect(checkIn('  ')).rejects.toMatchObject({ status: 422, code: 'note_required' });
    expect(await driver.get(`/stops/${stop.id}`)).toMatchObject({
      status: 'pending',
      route: { startedAt: null },
    });

    const expectedFields = { flag, distanceM, note: 'Gate locked' };
    expect(await checkIn('Gate locked')).toMatchObject({ status: 'arrived', ...expectedFields });
    expect(await listOpenIncidents(stop)).toMatchObject([{ type: 'flagged_checkin', ...expectedFields }]);
  });
});

describe('a signature', () => {
  test('needs a check-in, and then delivers stop, order and shipment once, however often it is sent', async () => {
    const stop = await createStop();
    const idempotencyKey = randomUUID();
    const signStop = () => driver.post(`/stops/${stop.id}/signature`, TEST_SIGNATURE, { idempotencyKey });
    await expect(signStop()).rejects.toMatchObject({ status: 409, code: 'invalid_transition' });

    await checkInAtStop(driver, stop);
    const [reply, repeatedReply] = await Promise.all([signStop(), signStop()]);
    expect(reply).toMatchObject({
      status: 'delivered',
      signature: TEST_SIGNATURE,
      route: { status: 'done' },
    });
    expect(repeatedReply).toEqual(reply);
    expect(await getOrder(stop)).toMatchObject({ status: 'delivered', shipment: { status: 'delivered' } });
    expect(await listOpenIncidents(stop)).toEqual([]);
  });

  test('for an order that is not dispatched is rejected and kept', async () => {
    const stop = await createStop({ status: 'labelled' });
    await checkInAtStop(driver, stop);
    await expect(
      driver.post(`/stops/${stop.id}/signature`, TEST_SIGNATURE, { idempotencyKey: randomUUID() }),
    ).rejects.toMatchObject({ status: 409, code: 'order_not_dispatched' });
    expect(await listOpenIncidents(stop)).toMatchObject([
      { type: 'rejected_command', input: { body: TEST_SIGNATURE } },
    ]);
  });

  test('turns the units refused at the door into an open return, unless they are the whole order or more', async () => {
    const stop = await createStop();
    const [{ productId }] = stop.order.lines;
    await checkInAtStop(driver, stop);
    const signStop = (refusedLines) =>
      driver.post(`/stops/${stop.id}/signature`, { ...TEST_SIGNATURE, refusedLines });

    await expect(signStop([{ productId, qty: 3 }])).rejects.toMatchObject({ code: 'refused_qty_exceeded' });
    await expect(signStop([{ productId: randomUUID(), qty: 1 }])).rejects.toMatchObject({
      code: 'refused_qty_exceeded',
    });
    await expect(signStop([{ productId, qty: 2 }])).rejects.toMatchObject({ code: 'all_items_refused' });
    expect(await signStop([{ productId, qty: 1 }])).toMatchObject({
      status: 'delivered',
      refusedLines: [{ productId, qty: 1 }],
    });
    expect((await manager.get(`/orders/${stop.orderId}/returns`)).items).toMatchObject([
      { status: 'open', lines: [{ productId, qty: 1 }] },
    ]);
  });
});

describe('a failed stop', () => {
  test('stays as history while a new attempt reopens the route and delivers the order', async () => {
    const stop = await createStop({}, { stage: 'started' });
    expect(await driver.post(`/stops/${stop.id}/fail`, { reason: 'absent' })).toMatchObject({
      status: 'failed',
      failReason: 'absent',
      route: { status: 'done' },
    });
    expect(await getOrder(stop)).toMatchObject({ status: 'dispatched', shipment: { status: 'failed' } });
    expect(await listOpenIncidents(stop)).toMatchObject([{ type: 'failed_delivery', failReason: 'absent' }]);

    const route = await driver.post(`/stops/${stop.id}/retry`);
    expect(route).toMatchObject({
      status: 'active',
      stops: [
        { status: 'failed', isReplanned: true },
        { status: 'pending', seq: 2 },
      ],
    });
    expect(await getOrder(stop)).toMatchObject({
      status: 'out_for_delivery',
      shipment: { status: 'in_transit' },
    });
    expect(await listOpenIncidents(stop)).toEqual([]);
    await expect(driver.post(`/stops/${stop.id}/retry`)).rejects.toMatchObject({
      code: 'order_already_planned',
    });

    await deliverStop(driver, route.stops[1]);
    const { items } = await company.office.get(`/orders/${stop.orderId}/stops`);
    expect(items.map((item) => item.status)).toEqual(['delivered', 'failed']);
  });

  test('is resolved by a restock, after which it cannot be retried', async () => {
    const stop = await createStop();
    await driver.post(`/stops/${stop.id}/fail`, { reason: 'refused' });
    await manager.post(`/orders/${stop.orderId}/restock`, { boxMarks: stop.order.boxMarks });
    expect(await listOpenIncidents(stop)).toEqual([]);
    await expect(driver.post(`/stops/${stop.id}/retry`)).rejects.toMatchObject({
      code: 'order_not_dispatched',
    });
  });

  test('leaves the shipment of an order that is not dispatched ready', async () => {
    const stop = await createStop({ status: 'labelled' });
    await driver.post(`/stops/${stop.id}/fail`, { reason: 'wrong_address' });
    expect(await getOrder(stop)).toMatchObject({ status: 'labelled', shipment: { status: 'ready' } });
  });
});

describe('a driver', () => {
  function sendVisitCommands(client, { id, lat, lng }) {
    const bodiesByAction = { checkin: { lat, lng }, signature: TEST_SIGNATURE, fail: { reason: 'absent' } };
    return Object.entries(bodiesByAction).map(([action, body]) =>
      client.sendRequest('POST', `/stops/${id}/${action}`, { body, idempotencyKey: randomUUID() }),
    );
  }

  test.each([
    ["another driver's route", secondDriver, 'published'],
    ['their own draft', driver, 'draft'],
  ])('can neither read nor change %s', async (_name, client, stage) => {
    const stop = await createStop({}, { stage });
    const replies = await Promise.all([
      client.sendRequest('GET', `/routes/${stop.routeId}`),
      client.sendRequest('GET', `/stops/${stop.id}`),
      client.sendRequest('POST', `/routes/${stop.routeId}/start`),
      client.sendRequest('POST', `/stops/${stop.id}/retry`),
      ...sendVisitCommands(client, stop),
    ]);
    expect(replies.map((reply) => reply.status)).toEqual(Array(7).fill(404));
    for (const path of ['/routes/assigned', `/routes?driverId=${driver.user.id}`]) {
      expect(JSON.stringify(await client.get(path))).not.toContain(stop.routeId);
    }
    expect(await listOpenIncidents(stop)).toEqual([]);
  });

  test('sees no price but the cash due', async () => {
    const stop = await createStop({ amountDue: '31.75' });
    const replyText = JSON.stringify([
      await driver.get(`/routes/${stop.routeId}`),
      await deliverStop(driver, stop),
    ]);
    expect(new Set(replyText.match(/"\d+\.\d\d"/g))).toEqual(new Set(['"31.75"']));
  });

  test.each([
    [
      'route_reassigned',
      (stop) => manager.patch(`/routes/${stop.routeId}`, { driverId: secondDriver.user.id }),
    ],
    ['stop_removed', (stop) => manager.post(`/stops/${stop.id}/remove`)],
  ])('has queued commands rejected as %s and kept', async (code, changeRoute) => {
    const stop = await createStop();
    await changeRoute(stop);
    const replies = await Promise.all(sendVisitCommands(driver, stop));

    expect(replies).toMatchObject(Array(3).fill({ status: 409, body: { code } }));
    expect(await listOpenIncidents(stop)).toMatchObject(
      Array(3).fill({ type: 'rejected_command', userId: driver.user.id }),
    );
    await expect(driver.get(`/stops/${stop.id}`)).rejects.toMatchObject({ status: 404 });
    expect((await getOrder(stop)).status).toBe('dispatched');
  });
});

describe('concurrent commands', { repeats: 3 }, () => {
  test("offline scenario 16: closing a route's last two stops leaves it done", async () => {
    const { id, stops } = await createTestRoute(company, { stopCount: 2 });
    await checkInAtStop(driver, stops[0]);
    await Promise.all([
      driver.post(`/stops/${stops[0].id}/signature`, TEST_SIGNATURE),
      manager.post(`/stops/${stops[1].id}/fail`, { reason: 'absent' }),
    ]);
    expect((await manager.get(`/routes/${id}`)).status).toBe('done');
  });

  test('that dispatch orders, start their route and add a stop leave all of them out for delivery', async () => {
    const orders = await Promise.all([1, 2].map(() => createTestOrder(company, { status: 'labelled' })));
    const { id } = await createTestRoute(company, { orders: [orders[0]] });
    await Promise.all([
      manager.post(`/routes/${id}/stops`, { orderIds: [orders[1].id] }),
      ...orders.map((order) => manager.post('/dispatch/confirm', createDispatchBody(order))),
      driver.post(`/routes/${id}/start`),
    ]);
    const { stops } = await driver.get(`/routes/${id}`);
    expect(stops.map((stop) => stop.order.status)).toEqual(['out_for_delivery', 'out_for_delivery']);
  });
});
