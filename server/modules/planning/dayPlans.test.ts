import { randomUUID } from 'node:crypto';

import { afterEach, expect, onTestFinished, test, vi } from 'vitest';

import { createTestRoute, getTestDate } from '@/tests/helpers/deliveries';
import { createPlannableOrders, getStopNames, startDayPlan, waitForDayPlan } from '@/tests/helpers/planning';
import { setUpTestCompany } from '@/tests/helpers/server';

const company = await setUpTestCompany();
const { manager, driver, pool } = company;
const secondDriver = await company.createUserClient('driver', 'second', 'Sam Reid');

// A draft takes up its driver's time in every later plan.
afterEach(async () => {
  const { rows } = await pool.query(`select id from day_plans where status = 'proposed'`);
  for (const { id } of rows) await manager.post(`/day-plans/${id}/cancel`);
});

async function proposePlan(entries, fields) {
  const orders = await createPlannableOrders(company, entries);
  const runningPlan = await startDayPlan(company, orders, { date: getTestDate(2), ...fields });
  return { orders, plan: await waitForDayPlan(company, runningPlan) };
}

test('distributes orders within capacities and windows, and publishes the drafts together', async () => {
  const { plan } = await proposePlan(
    [
      { shipName: 'North, late', northM: 2_000, deliveryWindow: { start: '11:00', end: '12:00' } },
      { shipName: 'South', northM: -2_000, status: 'packed', boxCount: 3 },
      { shipName: 'North, early', northM: 3_000, deliveryWindow: { start: '08:00', end: '08:30' } },
    ],
    {
      date: getTestDate(1),
      serviceMinutes: 7,
      vehicles: [
        { capacityBoxes: 2 },
        { driverId: secondDriver.user.id, capacityBoxes: 3, startTime: '10:00' },
      ],
    },
  );
  const routes = await Promise.all(plan.routes.map(({ id }) => manager.get(`/routes/${id}`)));

  expect(plan).toMatchObject({ status: 'proposed', progress: 1, orderCount: 3, unassigned: [] });
  expect(routes.map(getStopNames)).toEqual([['North, early', 'North, late'], ['South']]);
  expect(routes[1]).toMatchObject({
    status: 'draft',
    driverName: 'Sam Reid',
    startTime: '10:00',
    serviceMinutes: 7,
  });
  expect(await manager.get('/day-plans/latest')).toEqual({ plan });
  expect((await driver.get('/routes/assigned')).items).toEqual([]);

  const options = { idempotencyKey: randomUUID() };
  const published = await manager.post(`/day-plans/${plan.id}/publish`, undefined, options);
  expect(published).toMatchObject({
    status: 'published',
    routes: [{ status: 'active' }, { status: 'active' }],
  });
  expect(await manager.post(`/day-plans/${plan.id}/publish`, undefined, options)).toEqual(published);
  expect((await driver.get('/routes/assigned')).items).toMatchObject([{ id: routes[0].id }]);
  await expect(manager.post(`/day-plans/${plan.id}/cancel`)).rejects.toMatchObject({
    code: 'day_plan_closed',
  });
});

test('gives the reason for each order that does not fit', async () => {
  const { orders, plan } = await proposePlan(
    [
      { shipName: 'no_coordinates', northM: null },
      { shipName: 'exceeds_capacity', status: 'packed', boxCount: 2 },
      { shipName: 'window_impossible', deliveryWindow: { start: '06:00', end: '07:00' } },
      { shipName: 'outside_shift', northM: 150_000 },
      { shipName: 'no_capacity_left', northM: 9_000 },
      { shipName: 'Fits' },
    ],
    { vehicles: [{ capacityBoxes: 1 }] },
  );

  expect(plan.routes).toMatchObject([{ progress: { stopCount: 1 } }]);
  expect(new Set(plan.unassigned)).toEqual(
    new Set(
      orders.slice(0, 5).map(({ id, number, shipName }) => ({ orderId: id, number, reason: shipName })),
    ),
  );
});

test('counts the service time against the shift', async () => {
  const { plan } = await proposePlan([{}, {}, {}], { serviceMinutes: 25, vehicles: [{ endTime: '09:00' }] });

  expect(plan).toMatchObject({
    routes: [{ progress: { stopCount: 2 } }],
    unassigned: [{ reason: 'no_time_left' }],
  });
  expect(plan.routes[0].etaMinutes).toBeLessThanOrEqual(60);
});

test.each([
  [true, [3, 3]],
  [undefined, [6]],
])('isBalanced %s gives routes of %j stops', async (isBalanced, expectedStopCounts) => {
  const { plan } = await proposePlan(
    [1, 2, 3, 4, 5, 6].map((index) => ({ northM: 500 * index })),
    { isBalanced, vehicles: [{}, { driverId: secondDriver.user.id }] },
  );

  expect(plan.routes.map((route) => route.progress.stopCount)).toEqual(expectedStopCounts);
});

test('a plan for today starts no earlier than now', async () => {
  const date = getTestDate();
  vi.useFakeTimers({ toFake: ['Date'], now: new Date(`${date}T14:00:00Z`), shouldAdvanceTime: true });
  onTestFinished(() => vi.useRealTimers());
  const { plan } = await proposePlan([{}, { deliveryWindow: { start: '09:00', end: '12:00' } }], { date });

  expect(plan).toMatchObject({
    routes: [{ progress: { stopCount: 1 }, startTime: expect.stringMatching(/^14:0/) }],
    unassigned: [{ reason: 'window_impossible' }],
  });
});

test.each([
  ['08:00', 3, '10:06', '08:30', 'window_impossible'],
  ['14:00', 4, '08:00', '14:30', 'outside_shift'],
])(
  "a new route does not overlap the driver's route at %s",
  async (startTime, dayOffset, expectedStartTime, busyTime, reason) => {
    const date = getTestDate(dayOffset);
    const orders = await createPlannableOrders(company, [{ northM: 1_000 }]);
    await createTestRoute(company, { date, startTime, serviceMinutes: 120, orders });
    const { plan } = await proposePlan([{}, { deliveryWindow: { start: startTime, end: busyTime } }], {
      date,
    });

    expect(plan).toMatchObject({
      routes: [{ startTime: expectedStartTime, progress: { stopCount: 1 } }],
      unassigned: [{ reason }],
    });
  },
);

test('cancelling a proposal returns its orders to the unplanned list', async () => {
  const { orders, plan } = await proposePlan([{ shipName: 'Zoë Released' }]);
  const searchOrders = () => manager.get('/unplanned-orders/markers?search=zoe+queen');
  expect(await searchOrders()).toMatchObject({ items: [], totalCount: 0 });

  expect(await manager.post(`/day-plans/${plan.id}/cancel`)).toMatchObject({
    status: 'cancelled',
    routes: [],
  });
  expect(await searchOrders()).toMatchObject({ items: [{ id: orders[0].id }], totalCount: 1 });
});

test('two concurrent plans put an order on one route', async () => {
  const orders = await createPlannableOrders(company, [{}]);
  const plans = await Promise.all(
    [1, 2].map(async () => waitForDayPlan(company, await startDayPlan(company, orders))),
  );

  expect(plans.flatMap((plan) => plan.routes)).toHaveLength(1);
  expect(plans.flatMap((plan) => plan.unassigned)).toMatchObject([{ reason: 'not_plannable' }]);
});

test('a running plan whose heartbeat stopped is reported as failed', async () => {
  const { plan } = await proposePlan([{ northM: null }]);
  expect(plan).toMatchObject({ status: 'proposed', routes: [] });

  await pool.query(
    `update day_plans set status = 'running', heartbeat_at = now() - interval '3 minutes' where id = $1`,
    [plan.id],
  );
  expect((await manager.get(`/day-plans/${plan.id}`)).status).toBe('failed');
});

test.each([
  ['vehicles.0.endTime', { vehicles: [{ endTime: '07:00' }] }],
  ['vehicles.0.driverId', { vehicles: [{ driverId: company.office.user.id }] }],
  ['vehicles', { vehicles: [{}, {}] }],
  ['locationId', { locationId: randomUUID() }],
  ['orderIds', { orderIds: [] }],
  ['orderIds.0', {}],
])('names %s when it is invalid', async (field, fields) => {
  await expect(startDayPlan(company, [{ id: randomUUID() }], fields)).rejects.toMatchObject({
    status: 422,
    errors: [{ field }],
  });
});
