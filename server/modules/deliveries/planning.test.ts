import { randomUUID } from 'node:crypto';

import polyline from '@mapbox/polyline';
import { describe, expect, test } from 'vitest';

import {
  checkInAtStop,
  createTestRoute,
  deliverStop,
  getTestDate,
  offsetPosition,
} from '@/tests/helpers/deliveries';
import { createTestOrder } from '@/tests/helpers/records';
import { setUpTestCompany } from '@/tests/helpers/server';

const company = await setUpTestCompany();
const { manager, driver, pool } = company;
const secondDriver = await company.createUserClient('driver', 'second', 'Sam Reid');

const getOrderStatus = async (orderId) => (await manager.get(`/orders/${orderId}`)).status;
const getIds = (records) => records.map((record) => record.id);

async function listNotifiedDriverIds(routeId) {
  const { rows } = await pool.query(
    `select content->>'driverId' as id from notifications where content->>'routeId' = $1 order by created_at`,
    [routeId],
  );
  return getIds(rows);
}

describe('a draft', () => {
  test('has its stops in the given order, with legs, a round trip and a duration', async () => {
    const orders = await Promise.all(
      [
        offsetPosition(company.location, 2_000),
        { lat: null, lng: null },
        offsetPosition(company.location, 1_000),
      ].map((position) => createTestOrder(company, { status: 'confirmed', ...position })),
    );
    const route = await createTestRoute(company, { stage: 'draft', orders });

    expect(route.stops.map((stop) => [stop.seq, stop.orderId, stop.legDistanceM])).toEqual([
      [1, orders[0].id, 2_700],
      [2, orders[1].id, null],
      [3, orders[2].id, 1_350],
    ]);
    expect(route).toMatchObject({ status: 'draft', distanceKm: 5.4, etaMinutes: 26, isEstimate: true });
    expect(polyline.decode(route.polyline).map(([lat]) => lat)).toEqual([
      51.4495, 51.46747, 51.45848, 51.4495,
    ]);
    expect(await manager.get(`/routes/${route.id}`)).toEqual(route);
  });

  test('takes only confirmed own-delivery orders without an open stop, and a real driver', async () => {
    const { stops } = await createTestRoute(company, { stage: 'draft' });
    const cases = [
      [{ orders: [await createTestOrder(company)] }, { code: 'order_not_plannable' }],
      [
        { orders: [await createTestOrder(company, { status: 'confirmed', fulfillmentMethod: 'carrier' })] },
        { code: 'order_not_plannable' },
      ],
      [{ orders: [{ id: stops[0].orderId }] }, { code: 'order_already_planned' }],
      [{ orders: [{ id: randomUUID() }] }, { status: 422, errors: [{ field: 'orderIds.0' }] }],
      [{ orders: [stops[0], stops[0]] }, { status: 422, errors: [{ field: 'orderIds' }] }],
      [
        { orders: [], driverId: company.office.user.id },
        { status: 422, errors: [{ field: 'driverId' }] },
      ],
      [
        { orders: [], locationId: randomUUID() },
        { status: 422, errors: [{ field: 'locationId' }] },
      ],
    ];
    for (const [options, expectedProblem] of cases) {
      await expect(createTestRoute(company, { stage: 'draft', ...options })).rejects.toMatchObject(
        expectedProblem,
      );
    }
  });

  test('is published once, and only with a driver and a stop', async () => {
    const route = await createTestRoute(company, { stage: 'draft', orders: [], driverId: null });
    const path = `/routes/${route.id}`;
    await expect(manager.post(`${path}/publish`)).rejects.toMatchObject({ code: 'driver_required' });
    await manager.patch(path, { driverId: driver.user.id });
    await expect(manager.post(`${path}/publish`)).rejects.toMatchObject({ code: 'route_empty' });
    await expect(manager.post(`${path}/start`)).rejects.toMatchObject({ code: 'invalid_transition' });

    await manager.post(`${path}/stops`, {
      orderIds: [(await createTestOrder(company, { status: 'confirmed' })).id],
    });
    expect(await manager.post(`${path}/publish`)).toMatchObject({
      status: 'active',
      driverName: 'Dana Petrova',
    });
    await expect(manager.post(`${path}/publish`)).rejects.toMatchObject({ code: 'invalid_transition' });
    await expect(manager.post(`${path}/discard`)).rejects.toMatchObject({ code: 'invalid_transition' });
    expect(await listNotifiedDriverIds(route.id)).toEqual([driver.user.id]);
  });

  test('releases its orders when discarded, and stays in the database', async () => {
    const route = await createTestRoute(company, { stage: 'draft' });
    await manager.post(`/routes/${route.id}/discard`);

    await expect(manager.get(`/routes/${route.id}`)).rejects.toMatchObject({ status: 404 });
    expect(getIds((await manager.get('/routes')).items)).not.toContain(route.id);
    expect((await pool.query('select from stops where route_id = $1', [route.id])).rowCount).toBe(1);
    const nextRoute = await createTestRoute(company, { orders: [{ id: route.stops[0].orderId }] });
    expect(nextRoute.stops).toHaveLength(1);
  });
});

describe('an active route', () => {
  test('keeps visited stops first when reordered, and refuses a stale list', async () => {
    const route = await createTestRoute(company, { stopCount: 3 });
    const [first, second, third] = getIds(route.stops);
    await checkInAtStop(driver, route.stops[0]);

    const reordered = await manager.post(`/routes/${route.id}/reorder`, { stopIds: [third, first, second] });
    expect(reordered.stops.map((stop) => [stop.id, stop.seq, stop.legDistanceM])).toEqual([
      [first, 1, 675],
      [third, 2, 1_350],
      [second, 3, 675],
    ]);
    await expect(manager.post(`/routes/${route.id}/reorder`, { stopIds: [third] })).rejects.toMatchObject({
      code: 'route_changed',
    });
  });

  test('derives out_for_delivery and its own status as stops are added, moved and removed', async () => {
    const startedRoute = await createTestRoute(company, { stage: 'started' });
    const waitingRoute = await createTestRoute(company);
    const [{ id: stopId, orderId }] = startedRoute.stops;
    expect(await getOrderStatus(orderId)).toBe('out_for_delivery');

    const { stops } = await manager.post(`/routes/${waitingRoute.id}/move-stops`, { stopIds: [stopId] });
    expect(stops[1]).toMatchObject({ orderId, seq: 2, order: { status: 'dispatched' } });
    expect(await manager.get(`/routes/${startedRoute.id}`)).toMatchObject({
      status: 'done',
      stops: [],
      distanceKm: 0,
    });

    expect((await manager.post(`/stops/${stops[0].id}/remove`)).stops).toMatchObject([{ orderId, seq: 1 }]);
    const reopened = await manager.post(`/routes/${startedRoute.id}/stops`, { orderIds: [stops[0].orderId] });
    expect(reopened).toMatchObject({ status: 'active', stops: [{ order: { status: 'out_for_delivery' } }] });

    await manager.post(`/stops/${reopened.stops[0].id}/remove`);
    expect(await getOrderStatus(stops[0].orderId)).toBe('dispatched');
  });

  test('does not give up a stop that the driver has reached', async () => {
    const [route, otherRoute] = [await createTestRoute(company), await createTestRoute(company)];
    const stop = await checkInAtStop(driver, route.stops[0]);
    const expectedProblem = { code: 'invalid_transition' };
    await expect(manager.post(`/stops/${stop.id}/remove`)).rejects.toMatchObject(expectedProblem);
    await expect(
      manager.post(`/routes/${otherRoute.id}/move-stops`, { stopIds: [stop.id] }),
    ).rejects.toMatchObject(expectedProblem);
  });

  test('notifies a new driver, and cannot lose its driver', async () => {
    const route = await createTestRoute(company);
    await manager.patch(`/routes/${route.id}`, { driverId: secondDriver.user.id });
    await manager.patch(`/routes/${route.id}`, { driverId: secondDriver.user.id, serviceMinutes: 8 });
    expect(await listNotifiedDriverIds(route.id)).toEqual([driver.user.id, secondDriver.user.id]);
    await expect(manager.patch(`/routes/${route.id}`, { driverId: null })).rejects.toMatchObject({
      code: 'driver_required',
    });
  });

  test('loses the open stop of an order that is cancelled or restocked', async () => {
    const orders = await Promise.all(
      ['packed', 'dispatched'].map((status) => createTestOrder(company, { status })),
    );
    const route = await createTestRoute(company, { orders });
    await checkInAtStop(driver, route.stops[0]);

    await manager.post(`/orders/${orders[0].id}/cancel`, { reason: 'Customer request' });
    expect((await manager.get(`/routes/${route.id}`)).stops).toMatchObject([
      { orderId: orders[1].id, seq: 1 },
    ]);
    await manager.post(`/orders/${orders[1].id}/restock`, { boxMarks: route.stops[1].order.boxMarks });
    expect(await manager.get(`/routes/${route.id}`)).toMatchObject({ status: 'done', stops: [] });
  });
});

test('an order planned twice at once joins one route', async () => {
  const orders = [await createTestOrder(company, { status: 'confirmed' })];
  const results = await Promise.allSettled(
    [1, 2, 3].map(() => createTestRoute(company, { stage: 'draft', orders })),
  );
  expect(results.map((result) => result.reason?.code ?? 'planned').sort()).toEqual([
    'order_already_planned',
    'order_already_planned',
    'planned',
  ]);
});

test('stops swapped between two routes at once do not deadlock', async () => {
  const routes = await Promise.all(
    [1, 2].map(() => createTestRoute(company, { stage: 'started', stopCount: 3 })),
  );
  await Promise.all(
    routes.flatMap(({ stops }, index) =>
      stops.map(({ id }) => manager.post(`/routes/${routes[1 - index].id}/move-stops`, { stopIds: [id] })),
    ),
  );
  const { stops } = await manager.get(`/routes/${routes[0].id}`);
  expect(stops.map((stop) => stop.seq)).toEqual([1, 2, 3]);
  expect(stops.map((stop) => stop.orderId).sort()).toEqual(
    routes[1].stops.map((stop) => stop.orderId).sort(),
  );
});

test("the assigned routes are today's, tomorrow's and unfinished ones, and the list shows progress", async () => {
  const client = await company.createUserClient('driver', 'third', 'Zoë Marsh');
  const createRoute = (dayOffset, options) =>
    createTestRoute(company, { driverId: client.user.id, date: getTestDate(dayOffset), ...options });
  const [finished, unfinished, current, next] = await Promise.all(
    [-1, -2, 0, 1, 2].map((dayOffset) => createRoute(dayOffset)),
  );
  const draft = await createRoute(0, { stage: 'draft' });
  for (const route of [finished, current]) await deliverStop(client, route.stops[0]);

  expect(getIds((await client.get('/routes/assigned')).items)).toEqual(getIds([unfinished, current, next]));
  const listPath = `/routes?date=${getTestDate()}&includeUnfinished=true&search=zoe`;
  expect(getIds((await manager.get(listPath)).items)).toEqual(getIds([draft, current, unfinished]));
  expect((await client.get(listPath)).items).toMatchObject([
    { id: current.id, progress: { stopCount: 1, deliveredCount: 1, failedCount: 0, flaggedCount: 0 } },
    { id: unfinished.id },
  ]);
});

test('the drivers are the active users who can work a route', async () => {
  const { user } = await company.createUserClient('driver', 'former');
  await manager.patch(`/users/${user.id}`, { active: false });
  const usernames = (await manager.get('/drivers')).items.map((item) => item.username);
  expect(usernames).toEqual(expect.arrayContaining(['driver', 'manager', 'second']));
  expect(usernames.filter((username) => ['former', 'office', 'warehouse'].includes(username))).toEqual([]);
});
