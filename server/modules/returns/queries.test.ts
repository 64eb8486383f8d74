import { expect, test } from 'vitest';

import { verifyInvariants } from '@/server/db/invariants';
import { createDatabase } from '@/server/db/pool';
import { createTestCustomer } from '@/tests/helpers/records';
import { createReturnableOrder, createTestReturn } from '@/tests/helpers/returns';
import { setUpTestCompany } from '@/tests/helpers/server';

import { returnInvariants } from './invariants';

const company = await setUpTestCompany();
const { warehouse, office, location } = company;

const customer = await createTestCustomer(company, { name: 'Zoë Åkesson' });
const order = await createReturnableOrder(company, [{ qty: 2 }], { customerId: customer.id });
const checkedInReturn = await createTestReturn(company, order, [1]);
await warehouse.post(`/returns/${checkedInReturn.id}/checkin`, { locationId: location.id });
await createTestReturn(company, order, [1]);
await createTestReturn(company, await createReturnableOrder(company), [1]);

test.each([
  ['', ['RT-1003', 'RT-1002', 'RT-1001']],
  ['status=open', ['RT-1003', 'RT-1002']],
  ['status=checked_in,cancelled', ['RT-1001']],
  ['search=rt-1002', ['RT-1002']],
  [`search=${order.number}`, ['RT-1002', 'RT-1001']],
  ['search=AKESSON zoe', ['RT-1002', 'RT-1001']],
  ['search=zoe&status=open', ['RT-1002']],
  ['search=nobody', []],
])('the list with query "%s" has the expected returns, page by page', async (query, expectedNumbers) => {
  const numbers = [];
  let cursor;
  do {
    const page = await warehouse.get(`/returns?${query}&pageSize=1${cursor ? `&cursor=${cursor}` : ''}`);
    numbers.push(...page.items.map((item) => item.number));
    cursor = page.nextCursor;
  } while (cursor);
  expect(numbers).toEqual(expectedNumbers);
});

test("the office reads an order's returns, but not the list of returns", async () => {
  expect((await office.get(`/orders/${order.id}/returns`)).items).toHaveLength(2);
  await expect(office.get('/returns')).rejects.toMatchObject({ status: 403 });
});

test('a scanned return number is found by the roles that process returns', async () => {
  expect((await warehouse.get('/scans/lookup?code=rt-1001')).matches).toEqual([
    {
      entityType: 'return',
      id: checkedInReturn.id,
      code: 'RT-1001',
      name: customer.name,
      status: 'checked_in',
    },
  ]);
  expect((await office.get('/scans/lookup?code=rt-1001')).matches).toEqual([]);
});

test.each([
  ['update return_lines set qty = 3', 0],
  ["update return_lines set condition = 'damaged'", 1],
  ['update orders set is_partly_returned = false', 2],
])('the corruption "%s" violates invariant %i', async (statement, invariantIndex) => {
  const client = await company.pool.connect();
  await client.query(`begin; ${statement}`);
  const results = await verifyInvariants(createDatabase(client), returnInvariants);
  await client.query('rollback');
  client.release();
  expect(results[invariantIndex].records).not.toEqual([]);
});
