import { afterAll, expect, onTestFinished, test } from 'vitest';

import { startLoopbackServer } from '@/dev/standIns/loopbackServer';
import { startMarketplaceStandIn } from '@/dev/standIns/marketplace';
import { createOutboundClient } from '@/server/integrations/outbound/client';
import { FileError } from '@/server/integrations/tables';
import { createWorkerPool } from '@/server/workers/pool';
import { getWorkerUrl } from '@/tests/helpers/runResources';

import { fetchOrderFeed } from './fetchOrderFeed';

const outboundClient = createOutboundClient({ allowedHosts: ['127.0.0.1'] });
const workerPool = createWorkerPool({ workerUrl: await getWorkerUrl() });
afterAll(() => workerPool.close());

async function fetchFeed(feed) {
  const file = await fetchOrderFeed({ outboundClient, workerPool }, feed, { timeZone: 'UTC' });
  return { ...file, orders: [...file.orders] };
}

async function startMarketplace(options) {
  const marketplace = await startMarketplaceStandIn(options);
  onTestFinished(marketplace.close);
  return marketplace;
}

test('reads the current state of every order in the feed', async () => {
  const marketplace = await startMarketplace();
  expect(await fetchFeed({ url: marketplace.url })).toEqual({ format: 'shopify', orders: [] });

  marketplace.addOrders(['#1', '#2'].map((name) => ({ name, lines: [{ sku: 'MUG', qty: 2 }] })));
  marketplace.updateOrder('#2', { status: 'cancelled' });
  expect((await fetchFeed({ url: marketplace.url })).orders).toMatchObject([
    { outcome: 'ship', sourceId: '#1', lines: [{ sku: 'MUG', qty: 2 }] },
    { outcome: 'skip', sourceId: '#2', skipReason: 'cancelled' },
  ]);
});

test.each([{ username: 'shop', password: 'pässword' }, { token: 'abc123' }])(
  'authenticates with %j',
  async (credentials) => {
    const { url } = await startMarketplace({ credentials });
    await expect(fetchFeed({ url, credentials })).resolves.toMatchObject({ format: 'shopify' });
    await expect(fetchFeed({ url })).rejects.toMatchObject({ problem: { code: 'unauthorized' } });
  },
);

test.each([
  ['timeout', 'timeout', 100],
  ['throttle', 'throttled'],
  ['html', 'html_reply'],
  ['server_error', 'http_error'],
])('reports the fault %s as %s', async (kind, code, timeoutMs) => {
  const marketplace = await startMarketplace();
  marketplace.setFault({ kind });
  await expect(fetchFeed({ url: marketplace.url, timeoutMs })).rejects.toMatchObject({ problem: { code } });
});

test('a refusal keeps its class and data across the thread boundary', async () => {
  const server = await startLoopbackServer(() => new Response('amazon-order-id\tsku\n1\tMUG\n'));
  onTestFinished(server.close);
  const error = await fetchFeed({ url: server.url }).catch((thrown) => thrown);
  expect(error).toBeInstanceOf(FileError);
  expect(error.problem).toMatchObject({ code: 'wrong_report', lacks: 'addresses' });
});
