import { range } from 'es-toolkit';
import { beforeAll, describe, expect, test } from 'vitest';

import { MAX_LISTED_CUSTOMER_COUNT } from '@/server/modules/customers/nameSearch';
import { createTestCustomer, createTestOrder, createTestProduct } from '@/tests/helpers/records';
import { setUpTestCompany } from '@/tests/helpers/server';

const company = await setUpTestCompany();
const { office, manager, pool } = company;

const lines = [{ productId: (await createTestProduct(company)).id, qty: 1 }];
const rareCustomer = await createTestCustomer(company, { name: 'Zoë Müller 100%' });
const frequentCustomer = await createTestCustomer(company, { name: 'Harbour Café' });
const oldestOrder = await createTestOrder(company, { lines, customerId: rareCustomer.id, channel: 'store' });
const allOrders = [oldestOrder];
for (const index of range(24)) {
  const status = index % 4 === 0 ? 'confirmed' : 'new';
  allOrders.push(await createTestOrder(company, { lines, customerId: frequentCustomer.id, status }));
}

async function listAllNumbers(query: Record<string, string>) {
  const numbers: string[] = [];
  let cursor: string | null = null;
  do {
    const page = await office.get(
      `/orders?${new URLSearchParams({ pageSize: '2', ...query, ...(cursor && { cursor }) })}`,
    );
    numbers.push(...page.items.map((order) => order.number));
    cursor = page.nextCursor;
  } while (cursor);
  return numbers;
}

test.each([
  [{}, () => true],
  [{ status: 'confirmed' }, (order) => order.status === 'confirmed'],
  [{ status: 'new,confirmed', channel: 'store' }, (order) => order === oldestOrder],
  [{ status: 'new,confirmed', shipmentStatus: 'delivered' }, () => false],
  [{ search: oldestOrder.number, channel: 'web' }, () => false],
  [{ search: 'so-' }, () => true],
  [{ search: 'so-100' }, (order) => order.number.startsWith('SO-100')],
  [{ search: 'CAFE', status: 'new' }, (order) => order !== oldestOrder && order.status === 'new'],
  [{ search: 'muller zoe' }, (order) => order === oldestOrder],
  [{ search: 'zoe ll' }, (order) => order === oldestOrder],
  [{ search: 'muller zo' }, (order) => order === oldestOrder],
  [{ search: 'mu z' }, (order) => order === oldestOrder],
  [{ search: oldestOrder.number }, (order) => order === oldestOrder],
  [{ search: '%' }, (order) => order === oldestOrder],
  [{ search: "_'\\" }, () => false],
])('pages through %j newest first, without gaps or repeats', async (query, isExpected) => {
  const expectedNumbers = allOrders.filter(isExpected).map((order) => order.number);
  expect(await listAllNumbers(query)).toEqual(expectedNumbers.reverse());
});

test("a date filter follows the company's time zone", async () => {
  await manager.patch('/company', { timeZone: 'Australia/Sydney' });
  await pool.query(`update orders set created_at = '2025-12-02T21:00Z' where id = $1`, [oldestOrder.id]);
  expect(await listAllNumbers({ createdFrom: '2025-12-03', createdTo: '2025-12-03' })).toEqual([
    oldestOrder.number,
  ]);
  expect(await listAllNumbers({ createdFrom: '2025-12-02', createdTo: '2025-12-02' })).toEqual([]);
});

test('a whole order number excludes the longer numbers that start with it', async () => {
  await pool.query('update orders set number = $1 where id = $2', [
    `${oldestOrder.number}5`,
    allOrders[1].id,
  ]);
  expect(await listAllNumbers({ search: oldestOrder.number.toLowerCase() })).toEqual([oldestOrder.number]);
});

describe('with more orders than a search scans', () => {
  beforeAll(async () => {
    await pool.query(`
      insert into customers (name, default_address)
      select 'Buyer ' || n, '' from generate_series(1, ${MAX_LISTED_CUSTOMER_COUNT}) as n;

      with new_orders as (
        insert into orders (number, source_number, channel, customer_id, fulfillment_method,
          fulfillment_location_id, ship_address, currency, total, created_at)
        select 'SO-' || (70000 + n * 10), '#' || (500 + n), (array['web', 'phone'])[1 + n % 2]::order_channel,
          coalesce((select id from customers where name = 'Buyer ' || n and (n < 20 or n % 30 = 0 and n > 600)), customer_id),
          fulfillment_method, fulfillment_location_id, '', currency, 0,
          -- The numbers are only roughly in time order, as after an import.
          timestamptz '2020-01-01Z' + (n + n * 7 % 25) * interval '1 hour'
        from generate_series(1, 800) as n, orders where id = '${allOrders[1].id}'
        returning id
      ), new_lines as (
        insert into order_lines (order_id, seq, product_id, qty, unit_price)
        select id, 0, '${lines[0].productId}', 1, 0 from new_orders
      )
      insert into order_events (order_id, type, to_status, occurred_at) select id, 'create', 'new', now() from new_orders`);
  });

  test('filters find their few matches, or none, beyond the scanned orders', async () => {
    await pool.query(`update orders set channel = 'marketplace' where number in ('SO-70010', 'SO-70020')`);
    const filters = { channel: 'marketplace', fulfillmentMethod: allOrders[1].fulfillmentMethod };
    expect(await listAllNumbers(filters)).toEqual(['SO-70020', 'SO-70010']);
    expect(await listAllNumbers({ ...filters, search: '#501' })).toEqual(['SO-70010']);
    expect(await listAllNumbers({ ...filters, labelStatus: 'ready,failed' })).toEqual([]);
    for (const search of ['so-', '0']) {
      expect(await listAllNumbers({ ...filters, search })).toEqual(['SO-70020', 'SO-70010']);
      expect(await listAllNumbers({ ...filters, search, labelStatus: 'ready' })).toEqual([]);
    }
    expect(await listAllNumbers({ ...filters, search: 'buyer 2' })).toEqual(['SO-70020']);
  });

  test.each([
    { search: 'so-701' },
    { search: 'so-779', channel: 'web' },
    { search: '#51' },
    { search: 'buyer' },
    { search: 'buyer', channel: 'phone' },
    { search: 'buyer 6' },
    { search: '0 buyer' },
    { search: '6 uyer', channel: 'web' },
    { search: '750' },
    { search: '#5' },
    { search: '-70' },
    { search: 'so 701' },
  ])('%j finds the same orders as a sequential scan', async (query) => {
    const { rows } = await pool.query(
      `select number from orders join customers on customers.id = customer_id
      where (orders.search_text like all($1) or search_name like all($1)) and channel = coalesce($2, channel)
      order by orders.created_at desc, orders.id desc`,
      [query.search.split(' ').map((word) => `%${word}%`), query.channel],
    );
    expect(rows.length).toBeGreaterThan(4);
    expect(await listAllNumbers(query)).toEqual(rows.map((row) => row.number));
  });
});
