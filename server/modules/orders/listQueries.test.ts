import { range } from 'es-toolkit';
import { expect, test } from 'vitest';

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
  [{ search: 'so-' }, () => true],
  [{ search: 'so-100' }, (order) => order.number.startsWith('SO-100')],
  [{ search: 'CAFE', status: 'new' }, (order) => order !== oldestOrder && order.status === 'new'],
  [{ search: 'muller zoe' }, (order) => order === oldestOrder],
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
