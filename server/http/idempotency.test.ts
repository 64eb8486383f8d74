import { hash, randomUUID } from 'node:crypto';

import { range } from 'es-toolkit';
import { expect, test } from 'vitest';

import { TEST_PASSWORD } from '@/tests/helpers/company';
import { createTestOrder } from '@/tests/helpers/records';
import { setUpTestCompany } from '@/tests/helpers/server';

const company = await setUpTestCompany();
const { office, manager, pool } = company;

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
