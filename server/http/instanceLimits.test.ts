import { once } from 'node:events';
import { request } from 'node:http';

import { range } from 'es-toolkit';
import { expect, test } from 'vitest';

import { TEST_PASSWORD as password } from '@/tests/helpers/company';
import { waitUntil } from '@/tests/helpers/records';
import { setUpTestCompany } from '@/tests/helpers/server';

const company = await setUpTestCompany({
  TRUSTED_PROXY_COUNT: '1',
  ANONYMOUS_REQUESTS_PER_MINUTE: '5',
  EXPENSIVE_REQUESTS_PER_USER: '1',
});
const { anonymous, manager, office, pool } = company;

function waitForFileRequests(expectedCount: number) {
  const query = `select from rate_limits where key = $1 and points = $2`;
  const values = [`file_request:${office.user.id}`, expectedCount];
  return waitUntil(async () => (await pool.query(query, values)).rowCount);
}

/** Starts an upload that never sends its body, and returns a function that aborts it. */
function startStalledUpload() {
  const upload = request(`${company.apiUrl}/imports/products`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${office.token}`,
      'content-type': 'multipart/form-data; boundary=b',
      'content-length': 100,
    },
  });
  upload.flushHeaders();
  return () => once(upload.destroy(), 'error');
}

test("a user's expensive requests wait for a slot, which an aborted request releases", async () => {
  const abortRunningUpload = startStalledUpload();
  await waitForFileRequests(1);
  const abortWaitingUpload = startStalledUpload();
  await waitForFileRequests(2);
  const exportPromise = office.sendRequest('GET', '/exports/customers');
  await waitForFileRequests(3);
  await abortWaitingUpload();

  await office.get('/orders');
  await manager.get('/exports/customers');
  expect(await Promise.race([exportPromise, 'waiting'])).toBe('waiting');

  await abortRunningUpload();
  expect((await exportPromise).status).toBe(200);
  expect((await office.sendRequest('GET', '/exports/customers')).status).toBe(200);
});

test('an expensive request is throttled when 200 are waiting', async () => {
  const { acquireRequestSlot } = company.context.limits;
  const acquisitions = range(202).map(async () => (await acquireRequestSlot('user'))());
  const results = await Promise.allSettled(acquisitions);
  expect(results.filter(({ status }) => status === 'rejected')).toMatchObject([
    { reason: { problem: { status: 429 } } },
  ]);
});

test('the limit on an address spares its sessions, known devices and health checks', async () => {
  const headers = { 'x-forwarded-for': '127.0.3.1' };
  async function getSignInStatus(deviceToken: string, requestHeaders = headers) {
    const body = { username: 'driver', password, deviceToken: deviceToken.repeat(32) };
    return (await anonymous.sendRequest('POST', '/auth/login', { body, headers: requestHeaders })).status;
  }
  for (const deviceToken of 'abcde') expect(await getSignInStatus(deviceToken)).toBe(200);

  expect(await getSignInStatus('f')).toBe(429);
  const reply = await anonymous.sendRequest('GET', '/openapi.json', { headers });
  expect(reply.status).toBe(429);
  expect(Number(reply.headers.get('retry-after'))).toBeGreaterThan(0);
  expect(await getSignInStatus('a')).toBe(200);
  expect(await getSignInStatus('f', { 'x-forwarded-for': '127.0.3.2' })).toBe(200);
  expect((await office.sendRequest('GET', '/orders', { headers })).status).toBe(200);
  expect((await anonymous.sendRequest('GET', '/health', { headers })).status).toBe(200);
});
