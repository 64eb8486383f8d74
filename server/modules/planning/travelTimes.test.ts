import polyline from '@mapbox/polyline';
import { afterAll, beforeEach, expect, test } from 'vitest';

import { startLoopbackServer } from '@/dev/standIns/loopbackServer';
import { createTestRoute } from '@/tests/helpers/deliveries';
import { createPlannableOrders, startDayPlan, waitForDayPlan } from '@/tests/helpers/planning';
import { waitUntil } from '@/tests/helpers/records';
import { setUpTestCompany } from '@/tests/helpers/server';

// The mock's roads are twice as long as the straight line, and its map ends at latitude 51.6.
const isOffMap = ({ lat }) => lat > 51.6;
const getLengthKm = (from, to) => Math.abs(from.lat - to.lat) * 111.3195 * 2;

const actions = {
  locate: ({ locations }) =>
    Response.json(locations.map((location) => ({ edges: isOffMap(location) ? [] : [{}] }))),
  sources_to_targets({ sources, targets }) {
    const distances = sources.map((source) => targets.map((target) => getLengthKm(source, target)));
    const durations = distances.map((row) => row.map((lengthKm) => lengthKm * 60));
    return Response.json({ sources_to_targets: { durations, distances } });
  },
  route({ locations }) {
    if (locations.some(isOffMap)) return Response.json({ error_code: 171 }, { status: 400 });
    const legs = locations.slice(1).map((to, index) => {
      const from = locations[index];
      const length = getLengthKm(from, to);
      const path = [from, { lat: from.lat, lon: -2.6 }, to].map(({ lat, lon }) => [lat, lon]);
      return { summary: { time: length * 60, length }, shape: polyline.encode(path, 6) };
    });
    return Response.json({ trip: { legs } });
  },
};

let interceptAction;
const engine = await startLoopbackServer(async (request) => {
  const action = new URL(request.url).pathname.slice(1);
  const body = await request.json();
  return (await interceptAction?.(action)) ?? actions[action](body);
});
afterAll(engine.close);
beforeEach(() => {
  interceptAction = undefined;
});

const company = await setUpTestCompany({ ROUTING_URL: engine.url, LOG_LEVEL: 'silent' });
const { manager, pool } = company;

const createOrders = (distancesKm) =>
  createPlannableOrders(
    company,
    distancesKm.map((distanceKm) => ({ northM: distanceKm * 1_000 })),
  );
const createDraft = async (distancesKm) =>
  createTestRoute(company, { stage: 'draft', orders: await createOrders(distancesKm) });
const waitForRoadLegs = ({ id }) =>
  waitUntil(() => manager.get(`/routes/${id}`).then((route) => !route.isEstimate && route));

/** Runs `changeData` while the server waits for a matrix. */
function interceptMatrix(changeData) {
  interceptAction = async (action) => {
    if (action === 'locate') await changeData();
  };
}

test('a job replaces the estimates by road distances and lines after each manual edit', async () => {
  const draft = await createDraft([1, 2, 3]);
  const route = await waitForRoadLegs(draft);
  expect(draft.isEstimate).toBe(true);
  expect(route.distanceKm).toBeCloseTo(12);
  expect(polyline.decode(route.polyline)).toHaveLength(9);

  const stopIds = [1, 0, 2].map((index) => route.stops[index].id);
  await manager.post(`/routes/${route.id}/reorder`, { stopIds });
  expect((await waitForRoadLegs(route)).distanceKm).toBeCloseTo(16);
});

test('the reply to an optimisation already has road distances', async () => {
  const { id } = await createDraft([4.1, 1.1, 5, 2.1]);
  expect(await manager.post(`/routes/${id}/optimize`)).toMatchObject({ isEstimate: false, distanceKm: 20 });
});

test('a stop outside the map stays on the route, with estimated legs', async () => {
  const { id } = await createDraft([30, 1, 2]);
  const route = await manager.post(`/routes/${id}/optimize`);

  expect(route.stops).toHaveLength(3);
  expect(route.isEstimate).toBe(true);
  await expect
    .poll(
      async () =>
        (await pool.query('select from graphile_worker.jobs where key = $1', [`road_legs:${id}`])).rowCount,
      { timeout: 20_000 },
    )
    .toBe(0);
});

test('while the engine is down, optimisation and day plans use labelled estimates', async () => {
  interceptAction = () => new Response(null, { status: 503 });
  const { id } = await createDraft([4.2, 1.2, 6, 2.2]);
  const route = await manager.post(`/routes/${id}/optimize`);
  const plan = await waitForDayPlan(company, await startDayPlan(company, await createOrders([1.3, 2.3])));

  expect(route).toMatchObject({ isEstimate: true, distanceKm: expect.closeTo(12 * 1.35, 1) });
  expect(plan).toMatchObject({
    status: 'proposed',
    isEstimate: true,
    unassigned: [],
    routes: [{ isEstimate: true }],
  });
});

test('an optimisation is refused when the route changes meanwhile', async () => {
  const { id, stops } = await createDraft([4, 1, 5, 2]);
  interceptMatrix(() => manager.post(`/stops/${stops[3].id}/remove`));

  await expect(manager.post(`/routes/${id}/optimize`)).rejects.toMatchObject({
    status: 409,
    code: 'route_changed',
  });
  expect((await manager.get(`/routes/${id}`)).stops).toMatchObject(
    stops.slice(0, 3).map((stop) => ({ id: stop.id })),
  );
});

test('a day plan leaves out an order without a road, and one that is cancelled meanwhile', async () => {
  const orders = await createOrders([1, 2, 30]);
  interceptMatrix(() => manager.post(`/orders/${orders[1].id}/cancel`, { reason: 'Customer request' }));

  expect(await waitForDayPlan(company, await startDayPlan(company, orders))).toMatchObject({
    isEstimate: false,
    routes: [{ progress: { stopCount: 1 } }],
    unassigned: [
      { orderId: orders[1].id, reason: 'not_plannable' },
      { orderId: orders[2].id, reason: 'unreachable' },
    ],
  });
});

test('cancelling a running day plan ends its job and creates no route', async () => {
  let isWaiting = false;
  interceptMatrix(() => new Promise(() => (isWaiting = true)));
  const { id } = await startDayPlan(company, await createOrders([1, 2]));
  await waitUntil(() => isWaiting);
  await manager.post(`/day-plans/${id}/cancel`);
  await waitUntil(
    async () =>
      (await pool.query(`select from graphile_worker.jobs where task_identifier = 'solve_day_plan'`))
        .rowCount === 0,
  );

  expect(await manager.get(`/day-plans/${id}`)).toMatchObject({ status: 'cancelled', routes: [] });
});
