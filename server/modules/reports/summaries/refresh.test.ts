import { readFile } from 'node:fs/promises';

import { asyncNoop, limitAsync, range } from 'es-toolkit';
import fc from 'fast-check';
import pg from 'pg';
import { expect, test } from 'vitest';

import { addDays } from '@/domain/common/dates';
import { createRandomOperations } from '@/tests/api/randomOperations';
import { createTestCompany, TEST_WAREHOUSE } from '@/tests/helpers/company';
import { createTestDatabase } from '@/tests/helpers/database';
import { createTestRoute, deliverStop, getTestDate } from '@/tests/helpers/deliveries';
import { createTestCustomer, createTestOrder, createTestProduct } from '@/tests/helpers/records';
import { setUpTestCompany, startApiInstance } from '@/tests/helpers/server';

import { runWithSummaries } from './refresh';

const SUMMARY_NAMES = ['order_days', 'dispatch_days', 'delivery_days', 'stock_histories', 'purchase_fills'];
const RECENT_DAYS = `from=${getTestDate(-1)}&to=${getTestDate(1)}`;

const company = await setUpTestCompany();
const { manager, pool } = company;
const store = await manager.post('/locations', { ...TEST_WAREHOUSE, name: 'Store', type: 'store' });

async function readSummaries() {
  await runWithSummaries(company.context, asyncNoop);
  const queries = SUMMARY_NAMES.map(
    (name) => `select '${name}' || summary::text from report_${name} as summary`,
  );
  return (await pool.query(`${queries.join(' union all ')} order by 1`)).rows;
}

test(
  'summaries that were refreshed during concurrent writes equal rebuilt ones',
  { timeout: 180_000 },
  async () => {
    const products = await Promise.all(range(3).map(() => createTestProduct(company, { onHand: 40 })));
    const operations = createRandomOperations(company, {
      productIds: products.map((product) => product.id),
      locationIds: [company.location.id, store.id],
      customerId: (await createTestCustomer(company)).id,
    });
    await createTestRoute(company, { stage: 'started', stopCount: 5 });
    const stepArbitrary = fc.tuple(
      fc.constantFrom(...Object.keys(operations)),
      fc.array(fc.nat(999), { minLength: 3, maxLength: 3 }),
    );
    const runStep = limitAsync(async ([name, inputs], stepIndex) => {
      await operations[name](inputs);
      if (stepIndex % 4 === 0) await runWithSummaries(company.context, asyncNoop);
    }, 6);
    await Promise.all(fc.sample(fc.noBias(stepArbitrary), { seed: 20_270_108, numRuns: 300 }).map(runStep));

    const refreshedRows = await readSummaries();
    await pool.query('delete from report_state');
    expect(refreshedRows.length).toBeGreaterThan(20);
    expect(refreshedRows).toEqual(await readSummaries());
  },
);

test('a write neither waits for a report nor is missed by the next one', async () => {
  const { totals } = await manager.get(`/reports/dispatch-time?${RECENT_DAYS}`);
  await runWithSummaries(company.context, () => createTestOrder(company, { status: 'dispatched' }));
  expect((await manager.get(`/reports/dispatch-time?${RECENT_DAYS}`)).totals.dispatchCount).toBe(
    totals.dispatchCount + 1,
  );
});

test("a route's visits follow it to another location", async () => {
  const { id: locationId } = await manager.post('/locations', { ...TEST_WAREHOUSE, name: 'Depot' });
  const path = `/reports/deliveries?${RECENT_DAYS}&locationId=${locationId}`;
  const route = await createTestRoute(company, { stopCount: 2 });
  await deliverStop(company.driver, route.stops[0]);
  expect((await manager.get(path)).totals.deliveredCount).toBe(0);
  await manager.patch(`/routes/${route.id}`, { locationId });
  expect((await manager.get(path)).totals.deliveredCount).toBe(1);
});

test('the history of a first-release database is reported after its migration', async ({
  onTestFinished,
}) => {
  const database = await createTestDatabase();
  onTestFinished(database.dropDatabase);
  const client = new pg.Client(database.url);
  await client.connect();
  await client.query(await readFile('tests/fixtures/release-0.1.0.sql', 'utf8'));
  const {
    rows: [expected],
  } = await client.query(`
    select (select max(created_at)::date::text from public.orders) as date,
      (select count(*)::int from public.orders where status <> 'cancelled' and root_order_id is null) as "orderCount",
      (select count(*)::int from public.stops where status = 'delivered') as "deliveredCount",
      (select sum(on_hand * unit_cost) from public.stock_levels join public.products on id = product_id) as value`);
  await client.end();

  const instance = await startApiInstance(database.url);
  onTestFinished(instance.stopInstance);
  const upgraded = await createTestCompany(instance, instance.context.pool);
  const query = `from=${addDays(expected.date, -365)}&to=${addDays(expected.date, 1)}`;
  for (const [name, field] of [
    ['orders', 'orderCount'],
    ['deliveries', 'deliveredCount'],
    ['stock-value', 'value'],
  ]) {
    expect(Number(expected[field])).toBeGreaterThan(0);
    expect((await upgraded.manager.get(`/reports/${name}?${query}`)).totals[field]).toBe(expected[field]);
  }
});
