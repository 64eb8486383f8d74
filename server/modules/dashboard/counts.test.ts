import { sum } from 'es-toolkit';
import { expect, test } from 'vitest';

import { buildEndpointUrl } from '@/domain/api/endpoint';
import { getBusinessDate } from '@/domain/company/businessDay';
import { getFigureFilters, getLowStockFilters, getTodayFilters } from '@/domain/dashboard/listFilters';
import { TEST_WAREHOUSE } from '@/tests/helpers/company';
import { createDeliveredOrder, createTestRoute } from '@/tests/helpers/deliveries';
import { createTestOrder, createTestProduct } from '@/tests/helpers/records';
import { setUpTestCompany } from '@/tests/helpers/server';

const company = await setUpTestCompany();
const { manager, driver, location, pool } = company;

async function getListLength(path, query) {
  return (await manager.get(buildEndpointUrl({ path }, { query }))).items.length;
}

async function createOrdersInEveryQueue(locationId) {
  const product = await createTestProduct(company, { locationId, reorderPoint: 99 });
  function createOrder(status, qty = 1) {
    const lines = [{ productId: product.id, qty }];
    return createTestOrder(company, {
      status,
      lines,
      fulfillmentLocationId: locationId,
      fulfillmentMethod: 'carrier',
    });
  }
  await Promise.all(
    ['new', 'confirmed', 'packed', 'labelled', 'dispatched', 'cancelled'].map((status) =>
      createOrder(status),
    ),
  );
  await manager.post(`/orders/${(await createOrder('packed')).id}/label`);
  await manager.post(`/orders/${(await createOrder('new', 500)).id}/confirm`, { allowBackorder: true });
  await pool.query(
    `update orders set needs_review = true, created_at = now() - interval '2 days' where id = $1`,
    [(await createOrder('new')).id],
  );
}

test("each card's number equals the length of the list that it opens", async () => {
  const store = await manager.post('/locations', { ...TEST_WAREHOUSE, name: 'Store' });
  await Promise.all([
    createOrdersInEveryQueue(location.id),
    createOrdersInEveryQueue(store.id),
    createDeliveredOrder(company),
    createTestRoute(company, { stage: 'started' }),
  ]);

  for (const query of ['', `?locationId=${location.id}`, `?locationId=${store.id}`]) {
    const dashboard = await manager.get(`/dashboard${query}`);
    const { todayOrderCounts, orderCounts, lowStockCount } = dashboard;
    expect(await getListLength('/orders', getTodayFilters(dashboard))).toBe(
      sum(Object.values(todayOrderCounts)),
    );
    for (const [status, count] of Object.entries(todayOrderCounts)) {
      expect(await getListLength('/orders', getTodayFilters(dashboard, status)), status).toBe(count);
    }
    for (const [figure, count] of Object.entries(orderCounts)) {
      expect(count, figure).toBeGreaterThan(0);
      expect(await getListLength('/orders', getFigureFilters(dashboard, figure)), figure).toBe(count);
    }
    expect(lowStockCount).toBe(query ? 1 : 2);
    expect(await getListLength('/inventory', getLowStockFilters(dashboard))).toBe(lowStockCount);
  }
});

test("a driver's dashboard has no order, stock or incident counts", async () => {
  expect(await driver.get('/dashboard')).toMatchObject({
    todayOrderCounts: null,
    orderCounts: null,
    lowStockCount: null,
    openIncidentCount: null,
    weather: null,
  });
});

test("today starts at midnight in the company's time zone", async () => {
  await pool.query(`
    insert into company_settings (time_zone, currency, unit_system) values ('Australia/Brisbane', 'AUD', 'metric')`);
  const date = getBusinessDate(Date.now(), 'Australia/Brisbane');
  const midnightMs = Date.parse(`${date}T00:00:00+10:00`);
  await createTestOrder(company);
  const order = await createTestOrder(company);
  await pool.query('update orders set created_at = $1', [new Date(midnightMs - 1)]);
  await pool.query('update orders set created_at = $1 where id = $2', [new Date(midnightMs), order.id]);

  const dashboard = await manager.get('/dashboard');
  expect(dashboard.date).toBe(date);
  expect(sum(Object.values(dashboard.todayOrderCounts))).toBe(1);
});
