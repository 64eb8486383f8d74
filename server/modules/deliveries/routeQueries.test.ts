import { expect, test } from 'vitest';

import { createTestRoute } from '@/tests/helpers/deliveries';
import { setUpTestCompany } from '@/tests/helpers/server';

const company = await setUpTestCompany();
const secondDriver = await company.createUserClient('driver', 'second', 'Zoë Petrov');
const danaRoute = await createTestRoute(company, { stage: 'draft' });
const zoeRoute = await createTestRoute(company, { stage: 'draft', driverId: secondDriver.user.id });
await createTestRoute(company, { stage: 'draft', driverId: undefined });

test.each([
  ['PETROV', [zoeRoute, danaRoute]],
  ['zoe', [zoeRoute]],
  ['dána', [danaRoute]],
  [company.manager.user.name, []],
  ['%', []],
])("a search for %j finds its drivers' routes", async (search, expectedRoutes) => {
  const { items } = await company.manager.get(`/routes?${new URLSearchParams({ search })}`);
  expect(items.map((route) => route.id)).toEqual(expectedRoutes.map((route) => route.id));
});
