import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { ON_BEHALF_OF_HEADER } from '@/domain/sync/headers';
import { TEST_WAREHOUSE } from '@/tests/helpers/company';
import { createTestProduct } from '@/tests/helpers/records';
import { setUpTestCompany } from '@/tests/helpers/server';

const company = await setUpTestCompany();
const { manager, warehouse } = company;
const product = await createTestProduct(company);
const countBody = { locationId: company.location.id, lines: [{ productId: product.id, qtyCounted: 4 }] };

function createOnBehalfOptions(userId, idempotencyKey = randomUUID()) {
  return { idempotencyKey, headers: { [ON_BEHALF_OF_HEADER]: userId } };
}

test("lists only the caller's committed keys", async () => {
  const [committedKey, unusedKey] = [randomUUID(), randomUUID()];
  await warehouse.post('/stock/counts', countBody, { idempotencyKey: committedKey });
  const path = `/commands/applied?keys=${committedKey},${unusedKey}`;
  expect(await warehouse.get(path)).toEqual({ keys: [committedKey] });
  expect(await manager.get(path)).toEqual({ keys: [] });
});

test("a manager who resends a deactivated user's committed command gets the stored reply", async () => {
  const author = await company.createUserClient('warehouse', 'author');
  const idempotencyKey = randomUUID();
  const count = await author.post('/stock/counts', countBody, { idempotencyKey });
  await manager.patch(`/users/${author.user.id}`, { active: false });
  expect(
    await manager.post('/stock/counts', countBody, createOnBehalfOptions(author.user.id, idempotencyKey)),
  ).toEqual(count);
});

test("the audit log names the manager who sends a deactivated user's command", async () => {
  const { user } = await company.createUserClient('warehouse', 'leaver');
  await manager.patch(`/users/${user.id}`, { active: false });
  await manager.post('/stock/counts', countBody, createOnBehalfOptions(user.id));
  expect((await manager.get('/audit-log')).items[0]).toMatchObject({
    action: 'queued_command_sent',
    actorName: manager.user.name,
    subjectName: user.name,
  });
});

test('only a manager acts for another user, who must be deactivated, and only in a queueable command of that role', async () => {
  const { user } = await company.createUserClient('manager', 'former-manager');
  const { user: driver } = await company.createUserClient('driver', 'former-driver');
  for (const { id } of [user, driver]) await manager.patch(`/users/${id}`, { active: false });
  const replies = await Promise.allSettled([
    warehouse.post('/stock/counts', countBody, createOnBehalfOptions(user.id)),
    manager.post('/stock/counts', countBody, createOnBehalfOptions(warehouse.user.id)),
    manager.post('/stock/counts', countBody, createOnBehalfOptions('not-an-id')),
    manager.post('/locations', { ...TEST_WAREHOUSE, name: 'Annex' }, createOnBehalfOptions(user.id)),
    manager.post(`/products/${product.id}/barcodes`, { code: 'CASE-12' }, createOnBehalfOptions(user.id)),
    manager.post('/stock/counts', countBody, createOnBehalfOptions(driver.id)),
  ]);
  expect(replies.map((reply) => reply.reason?.code)).toEqual(Array(6).fill('permission_denied'));
});
