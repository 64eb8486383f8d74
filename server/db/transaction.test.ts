import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { customers } from '@/server/modules/customers/tables';
import { setUpTestCompany } from '@/tests/helpers/server';

import { insertRows } from './statements';
import { runTransaction } from './transaction';

const { context, pool } = await setUpTestCompany();

function pipelineCustomer(tx, id, name: unknown = 'Ada') {
  tx.pipelineStatement(() => insertRows(tx.db, customers, [{ id, name, defaultAddress: '1 High Street' }]));
}

async function isCustomerStored(id) {
  return (await pool.query('select from customers where id = $1', [id])).rowCount === 1;
}

test('a pipelined statement is visible to the next one, and is committed', async () => {
  const id = randomUUID();
  const rows = await runTransaction(context, { actor: null }, (tx) => {
    pipelineCustomer(tx, id);
    return tx.db.select({ id: customers.id }).from(customers);
  });
  expect(rows).toContainEqual({ id });
  expect(await isCustomerStored(id)).toBe(true);
});

test.each([
  ['last', async () => {}],
  ['followed by a query', (tx) => tx.db.select().from(customers)],
])('a pipelined statement that fails, %s, rolls back with its own error', async (_, runNextStatement) => {
  const id = randomUUID();
  const result = runTransaction(context, { actor: null }, (tx) => {
    pipelineCustomer(tx, id);
    pipelineCustomer(tx, id);
    return runNextStatement(tx);
  });
  await expect(result).rejects.toMatchObject({ cause: { constraint: 'customers_pkey' } });
  expect(await isCustomerStored(id)).toBe(false);
});

test('a pipelined statement that fails before it is sent also rolls back', async () => {
  const id = randomUUID();
  const result = runTransaction(context, { actor: null }, async (tx) => {
    pipelineCustomer(tx, id);
    pipelineCustomer(tx, randomUUID(), 1n);
  });
  await expect(result).rejects.toThrow('BigInt');
  expect(await isCustomerStored(id)).toBe(false);
});
