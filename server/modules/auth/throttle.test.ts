import { randomUUID } from 'node:crypto';

import { range } from 'es-toolkit';
import { beforeEach, expect, test } from 'vitest';

import { getNetworkKey } from '@/server/http/rateLimits';
import { TEST_PASSWORD } from '@/tests/helpers/company';
import { setUpTestCompany } from '@/tests/helpers/server';

const company = await setUpTestCompany({ TRUSTED_PROXY_COUNT: '1' });
const { anonymous, manager, pool } = company;

beforeEach(() => pool.query('delete from rate_limits'));

async function sendSignIn(username: string, { address = '127.0.0.1', ...fields } = {}) {
  const body = { username, password: TEST_PASSWORD, ...fields };
  return (
    await anonymous.sendRequest('POST', '/auth/login', { body, headers: { 'x-forwarded-for': address } })
  ).status;
}

/** Stands in for hundreds of failures, each of which would cost a password hash. */
function setFailureCount(limit: string, failureCount: number) {
  return pool.query(`update rate_limits set points = $2 where key like $1 || ':%'`, [limit, failureCount]);
}

test("failures from the warehouse's own address do not lock out its devices", async () => {
  const deviceToken = randomUUID();
  await sendSignIn('warehouse', { deviceToken });
  for (const username of ['warehouse', 'driver']) {
    await Promise.all(
      range(11).map(() => sendSignIn(username, { password: 'incorrect', deviceToken: randomUUID() })),
    );
    expect(await sendSignIn(username, { deviceToken: randomUUID() })).toBe(429);
  }
  await setFailureCount('network', 300);
  expect(await sendSignIn('office')).toBe(429);
  expect(await sendSignIn('warehouse', { deviceToken })).toBe(200);
  expect(await sendSignIn('driver', { deviceToken })).toBe(200);
});

test("one address cannot exhaust an account's limit", async () => {
  await Promise.all(range(120).map(() => sendSignIn('office', { password: 'incorrect' })));
  expect(await sendSignIn('office', { address: '127.0.0.2' })).toBe(200);
});

test("failures from many addresses are bounded, sparing the user's device, until a password reset", async () => {
  const deviceToken = randomUUID();
  await sendSignIn('office', { deviceToken });
  await setFailureCount('accountPassword', 97);
  const statuses = await Promise.all(
    range(6).map((index) => sendSignIn('office', { password: 'incorrect', address: `127.0.1.${index}` })),
  );
  expect(statuses.sort()).toEqual([401, 401, 401, 429, 429, 429]);
  expect(await sendSignIn('office', { deviceToken })).toBe(200);
  expect(await sendSignIn('office')).toBe(429);

  await manager.patch(`/users/${company.office.user.id}`, { password: TEST_PASSWORD });
  expect(await sendSignIn('office')).toBe(200);
  await setFailureCount('accountPassword', 100);
  expect(await sendSignIn('office', { deviceToken })).toBe(429);
});

test('a session has a limit of its own for guessing the current password', async () => {
  const body = { password: 'incorrect', newPassword: 'otter lantern gravel' };
  const replies = await Promise.all(
    range(12).map(() => company.driver.sendRequest('POST', '/auth/password', { body })),
  );
  expect(replies.filter(({ status }) => status === 429)).toHaveLength(2);
  expect(await sendSignIn('driver')).toBe(200);
});

test('an IPv6 /64 is one network, and a mapped IPv4 address is that address', () => {
  expect(getNetworkKey('2001:db8::1')).toBe(getNetworkKey('2001:db8:0:0:ffff::2'));
  expect(getNetworkKey('2001:db8::1')).not.toBe(getNetworkKey('2001:db8:0:1::1'));
  expect(getNetworkKey('::ffff:127.0.0.2')).toBe('127.0.0.2');
});
