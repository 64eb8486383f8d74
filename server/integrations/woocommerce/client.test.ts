import { range } from 'es-toolkit';
import { describe, expect, test } from 'vitest';

import { OutboundError } from '@/server/integrations/outbound/errors';
import { startShop } from '@/tests/helpers/wooCommerce';

import { createWooCommerceClient } from './client';

const DAY_MS = 86_400_000;
const lines = [{ sku: 'MUG' }];

function addOrders(shop, orderCount) {
  return range(orderCount).map(() => String(shop.addOrder({ lines }).id));
}

async function runImport(client, cursor = null, handleBatch) {
  const run = { orders: [], cursor, problem: null };
  try {
    for await (const batch of client.listOrders(cursor)) {
      run.orders.push(...batch.orders);
      run.cursor = batch.nextCursor ?? run.cursor;
      handleBatch?.(batch);
    }
  } catch (error) {
    if (!(error instanceof OutboundError)) throw error;
    run.problem = error.problem;
  }
  return { ...run, sourceIds: run.orders.map((order) => order.sourceId) };
}

describe('connection', () => {
  test('signs requests over HTTP with OAuth', async () => {
    await expect((await startShop()).client.testConnection()).resolves.toBeUndefined();
    const { client } = await startShop({}, { consumerSecret: 'cs_wrong' });
    await expect(client.testConnection()).rejects.toMatchObject({ problem: { code: 'unauthorized' } });
  });

  test('uses Basic over HTTPS, then OAuth if the web server drops the header', async () => {
    const requests = [];
    async function sendRequest(request) {
      requests.push(request);
      if (request.auth) throw new OutboundError({ code: 'unauthorized', host: 'shop.example', status: 401 });
      return { status: 200, headers: {}, body: Buffer.from('\uFEFF[]') };
    }
    const shop = { url: 'https://shop.example/store/', consumerKey: 'ck_1', consumerSecret: 'cs_1' };
    await createWooCommerceClient({ sendRequest }, shop).testConnection();

    expect(requests).toMatchObject([
      {
        url: 'https://shop.example/store/wp-json/wc/v3/orders?per_page=1',
        auth: { username: 'ck_1', password: 'cs_1' },
      },
      { url: expect.stringContaining('oauth_signature='), auth: undefined },
    ]);
    expect(requests[1].url).not.toContain('cs_1');
  });

  test.each(['{"orders":[]}', 'OK'])('refuses the reply %s', async (text) => {
    const sendRequest = async () => ({ status: 200, headers: {}, body: Buffer.from(text) });
    const client = createWooCommerceClient(
      { sendRequest },
      { url: 'https://shop.example', consumerKey: 'k', consumerSecret: 's' },
    );
    await expect(client.testConnection()).rejects.toMatchObject({ problem: { code: 'unexpected_reply' } });
  });
});

describe('order conversion', () => {
  test('uses the billing address when the order has no shipping address', async () => {
    const { shop, client } = await startShop({
      utcOffsetHours: 10,
      getTimeMs: () => Date.parse('2026-03-02T09:30:00Z'),
    });
    shop.addOrder({
      id: 7,
      note: 'Ring twice',
      lines: [{ sku: 'MUG', title: 'Mug &amp; lid', qty: 3, unitPrice: '3.333333' }],
    });
    expect((await runImport(client)).orders).toEqual([
      {
        outcome: 'ship',
        sourceId: '7',
        sourceNumber: '7',
        createdAt: '2026-03-02T09:30:00.000Z',
        customer: { name: 'Tom Okafor', email: 'tom.okafor@example.com', phone: '07700 900456' },
        shipName: 'Tom Okafor',
        shipPhone: '07700 900456',
        shipAddress: '8 Queen Square, Bristol, BS1 4JE, GB',
        isPickup: false,
        currency: 'GBP',
        amountDue: null,
        note: 'Ring twice',
        lines: [{ sku: 'MUG', title: 'Mug & lid', variation: null, qty: 3, unitPrice: '3.33' }],
      },
    ]);
  });

  test('handles gifts, pickup, deleted products, refunds and a bad order in one page', async () => {
    const { shop, client } = await startShop();
    shop.addOrder({ lines, shipping: { first_name: 'Ada', address_1: '2 Mill Lane', city: 'Bath' } });
    shop.addOrder({ lines, shippingMethod: 'pickup_location', billing: { address_1: '' } });
    shop.addOrder({ lines: [{ sku: null, title: 'Old teapot' }] });
    shop.addOrder({ lines: [{ sku: 'ROPE', qty: 1.5 }] });
    shop.addOrder({
      paymentMethod: 'cod',
      lines: [
        { sku: 'MUG', qty: 3, refundedQty: 1 },
        { sku: 'JUG', refundedQty: 1 },
      ],
    });
    shop.addOrder({ lines: [{ sku: 'MUG', refundedQty: 1 }] });
    expect((await runImport(client)).orders).toMatchObject([
      { customer: { name: 'Tom Okafor' }, shipName: 'Ada', shipAddress: '2 Mill Lane, Bath' },
      { isPickup: true, shipAddress: '' },
      { lines: [{ sku: null, title: 'Old teapot' }] },
      { outcome: 'error', problem: { column: 'lines.0.qty', value: '1.5' } },
      { amountDue: '20.00', lines: [{ sku: 'MUG', qty: 2 }] },
      { skipReason: 'nothing_to_ship' },
    ]);
  });
});

describe('incremental import', () => {
  test.each([-1, -11, 13])(
    'finds an order placed just after the cursor in a shop at UTC%i',
    async (utcOffsetHours) => {
      let timeMs = Date.parse('2026-12-13T05:33:00Z');
      const { shop, client } = await startShop({ utcOffsetHours, getTimeMs: () => timeMs });
      const { cursor } = await runImport(client);
      expect(cursor).toBe('2026-12-13T05:33:00.000Z');

      timeMs += 120_000;
      const expectedIds = addOrders(shop, 1);
      timeMs += DAY_MS;
      const secondRun = await runImport(client, cursor);
      expect(secondRun.sourceIds).toEqual(expectedIds);
      expect((await runImport(client, secondRun.cursor)).orders).toEqual([]);
    },
  );

  test('reports later payments, completions, cancellations and trashed orders', async () => {
    let timeMs = Date.parse('2026-01-01T00:00:00Z');
    const { shop, client } = await startShop({ getTimeMs: () => timeMs });
    const statuses = ['processing', 'completed', 'failed', 'cancelled', 'trash'];
    const orders = statuses.map(() => shop.addOrder({ lines, status: 'on-hold' }));
    timeMs += DAY_MS;
    const firstRun = await runImport(client);
    expect(firstRun.orders).toEqual([]);

    orders.forEach(({ id }, index) => shop.updateOrder(id, { status: statuses[index] }));
    const outcomes = (await runImport(client, firstRun.cursor)).orders.map(
      (order) => order.skipReason ?? order.outcome,
    );
    expect(outcomes).toEqual(['ship', 'shipped', 'unpaid', 'cancelled', 'cancelled']);
  });

  test.each([0, 1, 2, 60, 100])(
    'yields each order once when %i leave the list after every page',
    async (removedCount) => {
      const { shop, client } = await startShop();
      const expectedIds = addOrders(shop, 300);
      const { sourceIds } = await runImport(client, null, ({ orders }) => {
        for (const order of orders.slice(0, removedCount))
          shop.updateOrder(Number(order.sourceId), { status: 'completed' });
      });
      expect(sourceIds).toEqual(expectedIds);
    },
  );

  test.each([
    [{ kind: 'server_error' }, 'http_error'],
    [{ kind: 'html' }, 'html_reply'],
    [{ kind: 'throttle', retryAfterSeconds: 600 }, 'throttled'],
  ])('keeps the cursor and loses no order when page 3 fails with %j', async (fault, code) => {
    const { shop, client } = await startShop();
    const expectedIds = addOrders(shop, 250);
    shop.setFault({ ...fault, skipCount: 2, failureCount: 1 });
    const failedRun = await runImport(client);
    expect(failedRun).toMatchObject({
      problem: { code },
      cursor: null,
      sourceIds: expectedIds.slice(0, 199),
    });
    expect((await runImport(client, failedRun.cursor)).sourceIds).toEqual(expectedIds);
  });

  test('times out on a shop that does not answer', async () => {
    const { shop, client } = await startShop({}, { timeoutMs: 100 });
    shop.setFault({ kind: 'timeout' });
    expect(await runImport(client)).toMatchObject({ problem: { code: 'timeout' }, cursor: null });
  });

  test('retries a briefly throttled request', async () => {
    const { shop, client } = await startShop();
    const sourceIds = addOrders(shop, 2);
    shop.setFault({ kind: 'throttle', retryAfterSeconds: 0, failureCount: 3 });
    expect(await runImport(client)).toMatchObject({ problem: null, sourceIds });
  });

  test('unavailable refunds fail one order and keep the cursor', async () => {
    const { shop, client } = await startShop();
    shop.addOrder({ lines: [{ sku: 'MUG', qty: 2, refundedQty: 1 }] });
    shop.addOrder({ lines });
    shop.setFault({ kind: 'server_error', requestPattern: /refunds/ });
    expect(await runImport(client)).toMatchObject({
      orders: [{ problem: { code: 'refunds_unavailable' } }, { outcome: 'ship' }],
      cursor: null,
    });
  });
});

test('lists physical products and variations', async () => {
  const { shop, client } = await startShop();
  const mug = shop.addProduct({
    name: 'Mug & lid',
    sku: 'MUG',
    barcode: '042563008123',
    unitPrice: '7.5',
    stockQty: 4,
  });
  shop.addProduct({ name: 'Gift card', isVirtual: true });
  const variations = [{ option: 'Red', sku: 'TEE-R', stockQty: 2 }, { option: 'Blue' }];
  const shirt = shop.addProduct({ name: 'T-shirt', sku: 'TEE', stockQty: 9, variations });

  const products = [];
  for await (const batch of client.listProducts()) products.push(...batch.products);
  expect(products).toMatchObject([
    {
      productId: mug.id,
      variationId: null,
      name: 'Mug & lid',
      barcode: '042563008123',
      unitPrice: '7.50',
      stockQty: 4,
    },
    {
      productId: shirt.id,
      variationId: shirt.variations[0].id,
      name: 'T-shirt - Red',
      sku: 'TEE-R',
      stockQty: 2,
    },
    { name: 'T-shirt - Blue', sku: null, unitPrice: null, stockQty: null },
  ]);
});
