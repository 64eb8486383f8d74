import { expect, onTestFinished, test } from 'vitest';

import { startMarketplaceStandIn } from '@/dev/standIns/marketplace';
import { signInClient } from '@/tests/helpers/company';
import { createTestConnection, createTestFeed, STAND_IN_ENVIRONMENT } from '@/tests/helpers/imports';
import { listOpenIncidentsByKey } from '@/tests/helpers/incidents';
import { waitUntil } from '@/tests/helpers/records';
import { setUpTestCompany, startApiInstance } from '@/tests/helpers/server';

import { syncDueConnections } from './service';

const company = await setUpTestCompany(STAND_IN_ENVIRONMENT);
const { manager, pool } = company;
const credentials = { username: 'loadbay', password: 'secret-password' };

async function createFeed(fields?: object) {
  const feed = await createTestFeed(company, fields);
  onTestFinished(feed.marketplace.close);
  feed.marketplace.addOrders([{ name: '1', lines: [{ sku: 'MUG' }] }]);
  return feed;
}

test('credentials and the query of a URL are used, but neither returned nor stored in clear', async () => {
  const { marketplace, updateConnection, fetchOrders } = await createFeed({ credentials });
  const connection = await updateConnection({ url: `${marketplace.url}?key=secret-query` });
  expect(connection).toMatchObject({ url: marketplace.url, hasCredentials: true });
  expect(await manager.post('/connections/test', { type: 'feed', connectionId: connection.id })).toEqual({
    orderCount: 1,
  });
  expect(await fetchOrders()).toMatchObject({ importedCount: 1 });
  const { rows } = await pool.query('select * from connections');
  expect(JSON.stringify([rows, await manager.get('/connections')])).not.toContain('secret-');
});

test('stored credentials are never sent to another origin', async () => {
  const { connection, updateConnection } = await createFeed({ credentials });
  const { url, close } = await startMarketplaceStandIn();
  onTestFinished(close);
  const expectedProblem = { status: 422, errors: [{ field: 'url', code: 'credentials_required' }] };
  await expect(updateConnection({ url })).rejects.toMatchObject(expectedProblem);
  await expect(
    manager.post('/connections/test', { type: 'feed', connectionId: connection.id, url }),
  ).rejects.toMatchObject(expectedProblem);
  expect(await updateConnection({ url, credentials: null })).toMatchObject({ url, hasCredentials: false });
});

test('invalid connections are refused by field', async () => {
  const { connection } = await createFeed();
  const cases = [
    [{ code: connection.code.toUpperCase() }, 'code'],
    [{ code: 'a:b' }, 'code'],
    [{ type: 'feed' }, 'url'],
    [{ type: 'feed', url: 'orders.csv' }, 'url'],
    [
      { type: 'woocommerce', url: connection.url, credentials: { consumerKey: 'ck' } },
      'credentials.consumerSecret',
    ],
  ];
  for (const [fields, field] of cases)
    await expect(createTestConnection(company, fields)).rejects.toMatchObject({ errors: [{ field }] });
});

test('a host that the configuration does not allow, and a changed SECRET_KEY, are reported', async () => {
  const { path, marketplace } = await createFeed();
  const instance = await startApiInstance(company.databaseUrl, { SECRET_KEY: 'z'.repeat(32) });
  onTestFinished(instance.stopInstance);
  const otherManager = await signInClient(instance, 'manager');
  await expect(
    otherManager.post('/connections/test', { type: 'feed', url: marketplace.url }),
  ).rejects.toMatchObject({
    code: 'connection_failed',
    data: { code: 'address_not_allowed' },
  });
  expect((await otherManager.post(`${path}/import`)).lastRunSummary.errors).toMatchObject([
    { code: 'credentials_unreadable' },
  ]);
});

test('an unusable order in a feed opens an incident, which closes when the order is corrected', async () => {
  const { connection, marketplace, fetchOrders } = await createFeed();
  marketplace.updateOrder('1', { lines: [{ sku: 'MUG', qty: 1.5 }] });
  await fetchOrders();
  expect(await listOpenIncidentsByKey(company, connection.id)).toMatchObject([
    { problem: { code: 'unusable_order' } },
  ]);
  marketplace.updateOrder('1', { lines: [{ sku: 'MUG' }] });
  await fetchOrders();
  expect(await listOpenIncidentsByKey(company, connection.id)).toEqual([]);
});

test('the schedule fetches a connection once per interval, and never a paused or unscheduled one', async () => {
  const [scheduled, paused, unscheduled] = [await createFeed(), await createFeed(), await createFeed()];
  await scheduled.updateConnection({ intervalMinutes: 15 });
  await paused.updateConnection({ intervalMinutes: 15, isPaused: true });
  await syncDueConnections(company.context);
  await waitUntil(() => scheduled.getOrder(1));

  scheduled.marketplace.addOrders([{ name: '2', lines: [{ sku: 'MUG' }] }]);
  await syncDueConnections(company.context);
  expect([await scheduled.getOrder(2), await paused.getOrder(1), await unscheduled.getOrder(1)]).toEqual(
    Array(3).fill(undefined),
  );

  await pool.query(`update connections set last_scheduled_at = last_scheduled_at - interval '15 minutes'`);
  await syncDueConnections(company.context);
  expect(await waitUntil(() => scheduled.getOrder(2))).toMatchObject({ events: [{ actorName: null }] });
});
