import { once } from 'node:events';

import pg from 'pg';
import { afterAll, expect, test } from 'vitest';
import { WebSocket } from 'ws';

import { verifyInvariants } from '@/server/db/invariants';
import { createDatabase } from '@/server/db/pool';
import { invariants } from '@/server/modules';
import { signInClient } from '@/tests/helpers/company';
import { createTestDatabase } from '@/tests/helpers/database';

import { createFakeLocationService } from './fakeLocationService';
import { startDevServer } from './server';
import { TEST_LOGIN_PASSWORD, testLogins } from './testLogins';

const database = await createTestDatabase();
const server = await startDevServer({
  databaseUrl: database.url,
  host: '127.0.0.1',
  apiPort: 0,
  marketplacePort: 0,
  webOrigins: ['http://localhost:3000'],
});
const pool = new pg.Pool({ connectionString: database.url });

afterAll(async () => {
  await pool.end();
  await server.close();
  await database.dropDatabase();
});

function signIn(username: string) {
  return signInClient({ apiUrl: `${server.origin}/api` }, username, TEST_LOGIN_PASSWORD);
}

async function submitConsoleSection(title: string, fields: Record<string, string> = {}) {
  const page = await (await fetch(`${server.origin}/dev`)).text();
  const [, action] = new RegExp(`action="([^"]+)"\\s*>\\s*<h2>${title}<`).exec(page);
  const response = await fetch(server.origin + action, {
    method: 'POST',
    headers: { origin: server.origin },
    body: new URLSearchParams(fields),
  });
  expect(response.status).toBe(200);
}

test('a reset runs every seed step, and leaves working logins and intact invariants', async () => {
  await submitConsoleSection('Seed');
  for (const [username, { role }] of Object.entries(testLogins)) {
    expect((await signIn(username)).user).toMatchObject({ role, homeLocationId: expect.any(String) });
  }
  const { items } = await (await signIn('warehouse')).get('/orders?status=labelled');
  expect(items.length).toBeGreaterThanOrEqual(2);
  const notifications = await (await signIn('manager')).get('/notifications');
  expect(notifications.items.filter(({ readAt }) => !readAt).length).toBeOneOf([1, 2, 3, 4, 5]);
  const results = await verifyInvariants(createDatabase(pool), invariants);
  expect(results.flatMap((result) => result.records)).toEqual([]);
});

test("the fake location service reports the console's position, and otherwise the device's", async () => {
  const deviceResult = { status: 'unavailable' };
  const { getCurrentFix } = createFakeLocationService(`${server.origin}/api`, {
    getCurrentFix: async () => deviceResult,
  });
  expect(await getCurrentFix()).toBe(deviceResult);
  await submitConsoleSection('Device location', { choice: 'Denied' });
  expect(await getCurrentFix()).toEqual({ status: 'denied' });

  const driver = await signIn('driver');
  const [stop] = (await driver.get('/routes/assigned')).items.find(
    (route) => route.status === 'active',
  ).stops;
  await submitConsoleSection('Device location', { choice: '80 m away', stopId: stop.id });
  const { fix } = await getCurrentFix();
  expect(await driver.post(`/stops/${stop.id}/checkin`, fix)).toMatchObject({ distanceM: 80, flag: null });
});

test('the fault switches refuse writes and drop connections until they are cleared', async () => {
  const office = await signIn('office');
  const customer = { name: 'Ada Byrne', defaultAddress: '2 King Street' };
  await submitConsoleSection('API faults', { choice: 'refusing' });
  await expect(office.post('/customers', customer)).rejects.toMatchObject({ status: 403 });
  await submitConsoleSection('API faults', { choice: 'unreachable' });
  await expect(office.get('/customers')).rejects.toThrow('fetch failed');
  await submitConsoleSection('API faults', { choice: 'none' });
  expect(await office.post('/customers', customer)).toMatchObject(customer);
});

test('the console emits each type of push notification', async () => {
  const socket = new WebSocket(`${server.origin.replace('http', 'ws')}/dev/push`);
  await once(socket, 'open');
  for (const type of ['new_order', 'pending_label', 'low_stock', 'route_assigned']) {
    const [[data]] = await Promise.all([
      once(socket, 'message'),
      submitConsoleSection('Push notifications', { choice: type }),
    ]);
    expect(JSON.parse(data)).toMatchObject({ type });
  }
  socket.close();
});
