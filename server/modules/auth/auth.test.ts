import { range } from 'es-toolkit';
import { expect, test } from 'vitest';

import { signInClient, TEST_PASSWORD } from '@/tests/helpers/company';
import { setUpTestCompany } from '@/tests/helpers/server';

const company = await setUpTestCompany({ TRUSTED_PROXY_COUNT: '1' });
const { anonymous, manager, pool } = company;

function sendCredentials(username: string, password: string, forwardedFor = '127.0.0.1') {
  const headers = { 'x-forwarded-for': forwardedFor };
  return anonymous.sendRequest('POST', '/auth/login', { body: { username, password }, headers });
}

test('sign-in ignores the case of the username and stores neither password nor token', async () => {
  const { body } = await sendCredentials(' Office ', TEST_PASSWORD);
  expect(body.user).toMatchObject({ role: 'office', homeLocationId: company.location.id });
  const { rows } = await pool.query('select * from users join sessions on user_id = users.id');
  expect(rows[0].password_hash).toMatch(/^\$argon2id\$/);
  expect(JSON.stringify(rows)).not.toContain(body.token);
});

test('an unknown username and a wrong password get the same reply', async () => {
  const unknownUserReply = await sendCredentials('nobody', TEST_PASSWORD);
  expect(unknownUserReply.body).toMatchObject({ status: 401, code: 'invalid_credentials' });
  expect((await sendCredentials('office', 'incorrect')).body).toEqual(unknownUserReply.body);
});

test('a deactivated user is refused on the next call, and told why only after a correct password', async () => {
  const client = await company.createUserClient('warehouse', 'deactivated');
  await manager.patch(`/users/${client.user.id}`, { active: false });
  await expect(client.get('/orders')).rejects.toMatchObject({ status: 403, code: 'deactivated' });
  expect((await sendCredentials('deactivated', 'incorrect')).body.code).toBe('invalid_credentials');
  expect((await sendCredentials('deactivated', TEST_PASSWORD)).body.code).toBe('account_disabled');

  await manager.patch(`/users/${client.user.id}`, { active: true });
  await expect(client.get('/orders')).rejects.toMatchObject({ status: 401 });
});

test('a role change applies to the next call', async () => {
  const client = await company.createUserClient('office', 'reassigned');
  await manager.patch(`/users/${client.user.id}`, { role: 'driver' });
  await expect(client.get('/orders')).rejects.toMatchObject({ status: 403, code: 'permission_denied' });
});

test('sign-out ends only its own session', async () => {
  const client = await signInClient(company, 'driver');
  await client.post('/auth/logout');
  await expect(client.get('/auth/me')).rejects.toMatchObject({ status: 401 });
  expect(await company.driver.get('/auth/me')).toMatchObject({ role: 'driver' });
});

test.each([
  ['last_used_at', 8],
  ['created_at', 31],
])('a session expires when its %s is %i days old', async (column, dayCount) => {
  const client = await company.createUserClient('driver', column);
  await pool.query(`update sessions set ${column} = now() - interval '${dayCount} days' where user_id = $1`, [
    client.user.id,
  ]);
  await expect(client.get('/auth/me')).rejects.toMatchObject({ status: 401, code: 'unauthenticated' });
});

test('parallel failures are throttled per address, even with a forged X-Forwarded-For prefix', async () => {
  const replies = await Promise.all(
    range(14).map((index) => sendCredentials('warehouse', 'incorrect', `127.0.1.${index}, 127.0.0.2`)),
  );
  expect(replies.filter((reply) => reply.status === 401)).toHaveLength(10);
  const throttledReply = await sendCredentials('warehouse', TEST_PASSWORD, '127.0.0.2');
  expect(throttledReply.status).toBe(429);
  expect(Number(throttledReply.headers.get('retry-after'))).toBeGreaterThan(0);
  expect((await sendCredentials('warehouse', TEST_PASSWORD, '127.0.0.3')).status).toBe(200);
});

test.each([{ active: false }, { role: 'office' }])(
  'the last manager cannot be changed to %j',
  async (changes) => {
    await expect(manager.patch(`/users/${manager.user.id}`, changes)).rejects.toMatchObject({
      code: 'last_manager',
    });
    expect(await manager.get('/auth/me')).toMatchObject({
      role: 'manager',
      homeLocationId: company.location.id,
    });
  },
);
