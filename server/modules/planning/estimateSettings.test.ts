import { expect, test } from 'vitest';

import { createTestRoute } from '@/tests/helpers/deliveries';
import { createPlannableOrders } from '@/tests/helpers/planning';
import { setUpTestCompany } from '@/tests/helpers/server';

const company = await setUpTestCompany();
const { manager } = company;

async function createTenKilometreRoute(stage: string) {
  return createTestRoute(company, {
    stage,
    orders: await createPlannableOrders(company, [{ northM: 10_000 }]),
  });
}

test('new estimate settings apply to later routes and to those that have not started', async () => {
  expect(await manager.get('/estimate-settings')).toEqual({ speedKmh: 30, detourFactor: 1.35 });
  const routes = await Promise.all(['started', 'published', 'draft'].map(createTenKilometreRoute));

  await manager.put('/estimate-settings', { speedKmh: 60, detourFactor: 1.2 });
  routes.push(await createTenKilometreRoute('draft'));

  const currentRoutes = await Promise.all(routes.map(({ id }) => manager.get(`/routes/${id}`)));
  expect(currentRoutes.map(({ stops }) => Math.round(stops[0].legDurationSeconds / 60))).toEqual([
    27, 12, 12, 12,
  ]);
  expect(currentRoutes.map(({ distanceKm }) => Math.round(distanceKm))).toEqual([27, 24, 24, 24]);
});
