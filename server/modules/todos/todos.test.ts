import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { setUpTestCompany } from '@/tests/helpers/server';

const { driver, manager, office } = await setUpTestCompany();

test('only its owner reads, ticks and deletes a to-do, and a resent deletion succeeds', async () => {
  const id = randomUUID();
  expect(await driver.post('/todos', { id, text: ' Check dock 2 ' })).toMatchObject({
    id,
    text: 'Check dock 2',
    done: false,
  });

  expect((await manager.get('/todos')).items).toEqual([]);
  await expect(manager.patch(`/todos/${id}`, { done: true })).rejects.toMatchObject({ status: 404 });
  await expect(manager.delete(`/todos/${id}`)).rejects.toMatchObject({ status: 404 });
  await expect(manager.post('/todos', { id, text: 'Replacement' })).rejects.toMatchObject({ status: 409 });

  await driver.patch(`/todos/${id}`, { done: true });
  expect((await driver.get('/todos')).items).toMatchObject([{ text: 'Check dock 2', done: true }]);
  const options = { idempotencyKey: randomUUID() };
  const reply = await driver.delete(`/todos/${id}`, undefined, options);
  expect(await driver.delete(`/todos/${id}`, undefined, options)).toEqual(reply);
  expect((await driver.get('/todos')).items).toEqual([]);
});

test('the text has 1 to 140 characters', async () => {
  for (const text of ['', '   ', 'x'.repeat(141)]) {
    await expect(office.post('/todos', { text })).rejects.toMatchObject({
      status: 422,
      errors: [{ field: 'text' }],
    });
  }
  for (const text of ['x', 'x'.repeat(140)])
    expect(await office.post('/todos', { text })).toMatchObject({ text });
});
