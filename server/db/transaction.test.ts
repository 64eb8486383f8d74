import { randomUUID } from 'node:crypto';

import { sql } from 'drizzle-orm';
import { noop } from 'es-toolkit';
import { afterAll, afterEach, expect, test, vi } from 'vitest';

import { runOnce } from '@/server/http/idempotency';
import { customers } from '@/server/modules/customers/tables';
import { createCount } from '@/server/modules/inventory/counts';
import { lockStockLevels } from '@/server/modules/inventory/stockLevels';
import { locations } from '@/server/modules/locations/tables';
import { createTestStore } from '@/tests/helpers/inventory';
import { createTestProduct } from '@/tests/helpers/records';
import { setUpTestCompany } from '@/tests/helpers/server';

import { insertRows } from './insertRows';
import { createPool } from './pool';
import { defineQueuedRead } from './queuedStatements';
import { runTransaction } from './transaction';

const company = await setUpTestCompany();
const { config, logger } = company.context;
// With one connection, each test also shows that the previous one left it usable.
const context = { ...company.context, pool: createPool({ ...config, DATABASE_POOL_SIZE: 1 }, logger) };
const origin = { actor: company.warehouse.user };

afterEach(() => vi.restoreAllMocks());
afterAll(() => context.pool.end());

const selectCustomer = defineQueuedRead(sql`select id from customers where id = ${sql.placeholder('id')}`);

function insertCustomer(tx, id, name: unknown = 'Ada') {
  insertRows(tx, customers, [{ id, name, defaultAddress: '1 High Street' }]);
}

async function isCustomerStored(id) {
  return (await company.pool.query('select from customers where id = $1', [id])).rowCount === 1;
}

async function getIdleClient() {
  const client = await context.pool.connect();
  client.release();
  return client;
}

async function failNextBegin() {
  const client = await getIdleClient();
  vi.spyOn(client, 'query').mockImplementationOnce(() => client.query('select 1 / 0'));
}

function sendCount(key, locationId, productId) {
  return runOnce(context, origin, { key, requestHash: '' }, (tx) =>
    createCount(tx, { locationId, lines: [{ productId, qtyCounted: 500 }] }),
  );
}

test.each([
  ['a query', (tx) => tx.db.select({ id: customers.id }).from(customers)],
  ['a queued read', (tx, id) => selectCustomer(tx, { id })],
])('a queued write is visible to %s, and is committed', async (_, selectRows) => {
  const id = randomUUID();
  const rows = await runTransaction(context, origin, (tx) => {
    insertCustomer(tx, id);
    return selectRows(tx, id);
  });
  expect(rows).toContainEqual({ id });
  expect(await isCustomerStored(id)).toBe(true);
});

test('a queued write sees an earlier one to its table', async () => {
  const id = randomUUID();
  await runTransaction(context, origin, (tx) => {
    insertCustomer(tx, id);
    const rows = [{ id, name: 'Grace', defaultAddress: '' }];
    insertRows(tx, customers, rows, 'on conflict (id) do update set name = excluded.name');
  });
  expect(await company.office.get(`/customers/${id}`)).toMatchObject({ name: 'Grace' });
});

test.each([
  ['the commit', noop],
  ['a query', (tx) => tx.db.select().from(customers)],
  ['a queued read', (tx) => selectCustomer(tx, { id: randomUUID() })],
  ['a write that also fails', (tx) => insertRows(tx, locations, [company.location])],
  ['an exception', () => Promise.reject(new Error('refused'))],
])('a queued write that fails, followed by %s, rolls back with its own error', async (_, runNextStep) => {
  const id = randomUUID();
  const handleCommit = vi.fn();
  const result = runTransaction(context, origin, (tx) => {
    tx.runAfterCommit(handleCommit);
    insertCustomer(tx, id);
    insertCustomer(tx, id);
    return runNextStep(tx);
  });
  await expect(result).rejects.toMatchObject({ cause: { constraint: 'customers_pkey' } });
  expect(await isCustomerStored(id)).toBe(false);
  expect(handleCommit).not.toHaveBeenCalled();
});

test.each([
  ['a write that cannot be encoded', (tx) => insertCustomer(tx, randomUUID(), 1n), 'BigInt'],
  ['a caught database error', (tx) => tx.db.execute(sql`select 1 / 0`).catch(noop), 'rolled back'],
  [
    'a lost connection',
    (tx) => tx.db.execute(sql`select pg_terminate_backend(pg_backend_pid())`).catch(noop),
    'Failed query',
  ],
])('%s rolls back the writes before and after it', async (_, runFailingStep, expectedMessage) => {
  const ids = [randomUUID(), randomUUID()];
  const result = runTransaction(context, origin, async (tx) => {
    insertCustomer(tx, ids[0]);
    await runFailingStep(tx);
    insertCustomer(tx, ids[1]);
  });
  await expect(result).rejects.toThrow(expectedMessage);
  expect(await Promise.all(ids.map(isCustomerStored))).toEqual([false, false]);
});

const insertCases = [
  ['queued write', insertCustomer],
  ['query', (tx, id) => tx.db.insert(customers).values({ id, name: 'Ada', defaultAddress: '' })],
];

test.each(insertCases)('no %s runs after a concurrent step caused the rollback', async (_, runInsert) => {
  const id = randomUUID();
  const result = runTransaction(context, origin, (tx) =>
    Promise.all([
      selectCustomer(tx, { id }).then(() => runInsert(tx, id)),
      Promise.reject(new Error('refused')),
    ]),
  );
  await expect(result).rejects.toThrow('refused');
  expect(await runTransaction(context, origin, (tx) => selectCustomer(tx, { id }))).toEqual([]);
});

test.each(insertCases)("a failed transaction's %s does not run in the next one", async (_, runInsert) => {
  const failedTx = await runTransaction(context, origin, (tx) =>
    Promise.reject(new Error('refused', { cause: tx })),
  ).catch(({ cause }) => cause);
  await expect(runTransaction(context, origin, () => runInsert(failedTx, randomUUID()))).rejects.toThrow();
});

test.each(insertCases)('no %s runs behind a `begin` that failed', async (_, runInsert) => {
  const id = randomUUID();
  await failNextBegin();
  await expect(runTransaction(context, origin, (tx) => runInsert(tx, id))).rejects.toThrow(
    'division by zero',
  );
  expect(await isCustomerStored(id)).toBe(false);
});

test('the locks behind a `begin` that failed store no idempotency key or stock level', async () => {
  const [key, store, product] = [
    randomUUID(),
    await createTestStore(company),
    await createTestProduct(company),
  ];
  await failNextBegin();
  await expect(sendCount(key, store.id, product.id)).rejects.toThrow('division by zero');
  const levels = await company.pool.query('select from stock_levels where location_id = $1', [store.id]);
  expect(levels.rowCount).toBe(0);
  expect(await sendCount(key, store.id, product.id)).toMatchObject({ lines: [{ onHandDelta: 500 }] });
});

test('a used idempotency key is refused before the lock that shares its statement', async () => {
  const [key, { id: productId }] = [randomUUID(), await createTestProduct(company)];
  const reply = await sendCount(key, company.location.id, productId);
  await runTransaction(company.context, origin, async (tx) => {
    await lockStockLevels(tx, [{ productId, locationId: company.location.id }]);
    expect(await sendCount(key, company.location.id, productId)).toEqual(reply);
  });
});

test('a stock count takes two round trips', async () => {
  const product = await createTestProduct(company);
  const { stream } = (await getIdleClient()).connection;
  const socketWrites = [vi.spyOn(stream, '_write'), vi.spyOn(stream, '_writev')];
  await sendCount(randomUUID(), company.location.id, product.id);
  expect(socketWrites.flatMap((spy) => spy.mock.calls)).toHaveLength(2);
});
