import { hash, randomUUID } from 'node:crypto';

import { sql } from 'drizzle-orm';
import { range } from 'es-toolkit';
import { expect, test, vi } from 'vitest';

import { listOperations } from '@/tests/api/operations';
import { TEST_PASSWORD } from '@/tests/helpers/company';
import { createTestOrder, createTestProduct } from '@/tests/helpers/records';
import { setUpTestCompany } from '@/tests/helpers/server';

import { runOnce } from './idempotency';

const company = await setUpTestCompany();
const { office, manager, pool, context } = company;

function createCustomerBody() {
  return { name: randomUUID(), defaultAddress: '1 High Street' };
}

test('concurrent repeats have one effect and the same reply', async () => {
  const body = createCustomerBody();
  const options = { idempotencyKey: randomUUID() };
  const replies = await Promise.all(range(6).map(() => office.post('/customers', body, options)));
  const { items } = await office.get(`/customers?search=${body.name}`);
  expect(items).toHaveLength(1);
  expect(replies).toEqual(Array(6).fill(items[0]));
});

test('a repeat gets the stored reply although the command would now be refused', async () => {
  const { id } = await createTestOrder(company);
  const options = { idempotencyKey: randomUUID() };
  const reply = await office.post(`/orders/${id}/confirm`, {}, options);
  await office.post(`/orders/${id}/pack`);
  expect(await office.post(`/orders/${id}/confirm`, {}, options)).toEqual(reply);
});

test('a repeat gets the stored reply when its command throws before the first query', async () => {
  const claim = { key: randomUUID(), requestHash: 'hash' };
  const origin = { actor: office.user };
  await runOnce(context, origin, claim, async () => ({ attempt: 1 }));
  const reply = await runOnce(context, origin, claim, () => Promise.reject(new Error('refused')));
  expect(reply).toEqual({ attempt: 1 });
});

test('a repeat that waited for the first request runs if that one rolls back', async () => {
  const { id: productId } = await createTestProduct(company, { onHand: 10 });
  const idempotencyKey = randomUUID();
  const body = { locationId: company.location.id, lines: [{ productId, qty: 3 }] };
  let repeat;
  const first = runOnce(
    context,
    { actor: office.user },
    { key: idempotencyKey, requestHash: '' },
    async (tx) => {
      const { rows } = await tx.db.execute(sql`select pg_backend_pid() as pid`);
      repeat = office.post('/stock/counter-sales', body, { idempotencyKey });
      const blockedQuery = 'select from pg_stat_activity where $1 = any(pg_blocking_pids(pid))';
      await vi.waitUntil(async () => (await pool.query(blockedQuery, [rows[0].pid])).rowCount, 10_000);
      throw new Error('refused');
    },
  );
  await expect(first).rejects.toThrow('refused');
  expect(await repeat).toMatchObject({ lines: [{ onHand: 7 }] });
});

test('a key is refused with another body, and is scoped to its user', async () => {
  const options = { idempotencyKey: randomUUID() };
  await office.post('/customers', createCustomerBody(), options);
  const otherBody = createCustomerBody();
  await expect(office.post('/customers', otherBody, options)).rejects.toMatchObject({
    status: 422,
    code: 'idempotency_key_reused',
  });
  expect(await manager.post('/customers', otherBody, options)).toMatchObject(otherBody);
});

test('a rejection does not use up the key', async () => {
  const { id } = await createTestOrder(company);
  const options = { idempotencyKey: randomUUID() };
  await expect(office.post(`/orders/${id}/pack`, {}, options)).rejects.toMatchObject({ status: 409 });
  await office.post(`/orders/${id}/confirm`);
  expect(await office.post(`/orders/${id}/pack`, {}, options)).toMatchObject({ status: 'packed' });
});

test('a request that holds a password is replayed, and its stored hash cannot confirm a guess', async () => {
  const options = { idempotencyKey: randomUUID() };
  const body = { username: 'new', name: 'New', role: 'driver', password: TEST_PASSWORD };
  const user = await manager.post('/users', body, options);
  expect(await manager.post('/users', body, options)).toEqual(user);
  const { rows } = await pool.query('select request_hash from idempotency_keys where key = $1', [
    options.idempotencyKey,
  ]);
  expect(rows[0].request_hash).not.toBe(
    hash('sha256', `POST /api/users\n${JSON.stringify(body)}`, 'base64url'),
  );
});

test('the OpenAPI document lists the header only for the writes that store their reply', async () => {
  const entries = (await listOperations(company)).map(({ operationId, parameters = [] }) => [
    operationId,
    parameters.some(({ name }) => name === 'Idempotency-Key'),
  ]);
  expect(Object.fromEntries(entries)).toMatchObject({
    createCount: true,
    createUser: true,
    acknowledgeNotifications: false,
    importStock: false,
    listOrders: false,
  });
});
