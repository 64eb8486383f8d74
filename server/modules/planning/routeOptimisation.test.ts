import { expect, test } from 'vitest';

import { checkInAtStop, createTestRoute, deliverStop, getTestDate } from '@/tests/helpers/deliveries';
import { createPlannableOrders, getStopNames } from '@/tests/helpers/planning';
import { setUpTestCompany } from '@/tests/helpers/server';

const company = await setUpTestCompany();
const { manager, driver } = company;

const optimizeRoute = ({ id }) => manager.post(`/routes/${id}/optimize`);

async function createDraft(entries, fields = {}) {
  const orders = await createPlannableOrders(company, entries);
  return createTestRoute(company, { stage: 'draft', date: getTestDate(1), orders, ...fields });
}

function createEntries(distancesKm, fields = {}) {
  return distancesKm.map((distanceKm) => ({
    shipName: `${distanceKm}`,
    northM: distanceKm && distanceKm * 1_000,
    ...fields,
  }));
}

test('finds the shortest round trip, and leaves it unchanged when repeated', async () => {
  const route = await createDraft(createEntries([4, 1, 5, 2, 3]));
  const optimised = await optimizeRoute(route);

  expect(route.distanceKm).toBeCloseTo(18 * 1.35, 1);
  expect(optimised.distanceKm).toBeCloseTo(10 * 1.35, 1);
  expect(optimised.etaMinutes).toBeLessThan(route.etaMinutes);
  expect(optimised.stops.map((stop) => stop.seq)).toEqual([1, 2, 3, 4, 5]);
  expect(await optimizeRoute(route)).toEqual(optimised);
});

test.each([[[]], [[1]], [[null, null]]])(
  'returns a route with stops at %j km unchanged',
  async (distancesKm) => {
    const route = await createDraft(createEntries(distancesKm));
    expect(await optimizeRoute(route)).toEqual(route);
  },
);

test('visits duplicate addresses consecutively', async () => {
  const { stops } = await optimizeRoute(await createDraft(createEntries([3, -2, 3, -2])));
  expect(stops.map((stop) => stop.legDistanceM === 0)).toEqual([false, true, false, true]);
});

test('keeps the index of a stop without coordinates', async () => {
  const route = await createDraft(createEntries([4, null, 1, 5, 2]));
  const optimised = await optimizeRoute(route);

  expect(getStopNames(optimised)[1]).toBe('null');
  expect(optimised.distanceKm).toBeLessThan(route.distanceKm);
});

test('meets a feasible window, and keeps a stop whose window is impossible', async () => {
  const route = await createDraft([
    { shipName: 'Impossible', northM: -3_000, deliveryWindow: { start: '06:00', end: '07:00' } },
    { shipName: 'Any time', northM: -2_000 },
    { shipName: 'Urgent', northM: 5_000, deliveryWindow: { start: '09:00', end: '09:15' } },
  ]);
  const names = getStopNames(await optimizeRoute(route));

  expect(names[0]).toBe('Urgent');
  expect(names).toContain('Impossible');
});

test('keeps visited stops fixed, and continues from the last one', async () => {
  const route = await createDraft(createEntries([-1, 9, 1, 5, 3], { status: 'dispatched' }), {
    stage: 'started',
    date: getTestDate(),
  });
  await deliverStop(driver, route.stops[0]);
  await checkInAtStop(driver, route.stops[1]);

  expect(getStopNames(await optimizeRoute(route))).toEqual(['-1', '9', '5', '3', '1']);
});

test('refuses a finished route', async () => {
  const route = await createTestRoute(company);
  await deliverStop(driver, route.stops[0]);
  await expect(optimizeRoute(route)).rejects.toMatchObject({ status: 409, code: 'invalid_transition' });
});
