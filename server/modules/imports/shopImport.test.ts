import { range } from 'es-toolkit';
import { expect, onTestFinished, test, vi } from 'vitest';

import { createTestShop, STAND_IN_ENVIRONMENT } from '@/tests/helpers/imports';
import { listOpenIncidentsByKey } from '@/tests/helpers/incidents';
import { createTestProduct } from '@/tests/helpers/records';
import { setUpTestCompany } from '@/tests/helpers/server';

const company = await setUpTestCompany(STAND_IN_ENVIRONMENT);
const { office, manager } = company;
await createTestProduct(company, { sku: 'MUG' });
const lines = [{ sku: 'MUG' }];

async function createShop(standInOptions?: object) {
  const testShop = await createTestShop(company, standInOptions);
  onTestFinished(() => testShop.updateConnection({ isPaused: true }).then(testShop.shop.close));
  return testShop;
}

test('of three orders, the one with a deleted product needs review and all are imported', async () => {
  const { shop, fetchOrders } = await createShop();
  for (const sku of ['MUG', null, 'MUG']) shop.addOrder({ lines: [{ sku, title: 'Mug' }] });
  expect(await fetchOrders()).toMatchObject({ importedCount: 3, needsReviewCount: 1, errors: [] });
});

test('an order that a shop at UTC−1 takes two minutes after the cursor is imported once', async () => {
  let time = '2026-05-13T05:33:00Z';
  const { shop, fetchOrders } = await createShop({ utcOffsetHours: -1, getTimeMs: () => Date.parse(time) });
  await fetchOrders();
  time = '2026-05-13T05:35:00Z';
  shop.addOrder({ lines });
  expect(await fetchOrders()).toMatchObject({ importedCount: 1 });
  expect(await fetchOrders()).toMatchObject({ importedCount: 0 });
});

test('a later payment, edit and cancellation each reach the order, and a local pickup is a pickup', async () => {
  const { shop, fetchOrders, getOrder } = await createShop();
  const { id } = shop.addOrder({ lines, status: 'on-hold', shippingMethod: 'local_pickup' });
  expect(await fetchOrders()).toMatchObject({ importedCount: 0 });
  const steps = [
    [{ status: 'processing' }, { status: 'new', fulfillmentMethod: 'pickup' }],
    [{ lines: [{ sku: 'MUG', qty: 4, refundedQty: 1 }] }, { lines: [{ qty: 3 }] }],
    [{ status: 'trash' }, { status: 'cancelled' }],
  ];
  for (const [changes, expectedOrder] of steps) {
    shop.updateOrder(id, changes);
    await fetchOrders();
    expect(await getOrder(id)).toMatchObject(expectedOrder);
  }
});

test.each([
  ['timeout', 'timeout'],
  ['throttle', 'throttled'],
  ['html', 'html_reply'],
  ['server_error', 'http_error'],
])('fault %s on page 3 loses no order and blocks no other connection', async (kind, expectedCode) => {
  const [failing, working] = [await createShop(), await createShop()];
  for (const id of range(1, 251)) failing.shop.addOrder({ id, lines });
  working.shop.addOrder({ lines });
  failing.shop.setFault({ kind, skipCount: 2, retryAfterSeconds: 600 });

  const { outboundClient } = company.context.adapters;
  const { sendRequest } = outboundClient;
  let requestCount = 0;
  const requestSpy = vi.spyOn(outboundClient, 'sendRequest').mockImplementation((request) => {
    const isThirdPage = request.url.startsWith(`${failing.shop.url}/`) && (requestCount += 1) === 3;
    return sendRequest(isThirdPage && kind === 'timeout' ? { ...request, timeoutMs: 100 } : request);
  });
  onTestFinished(() => requestSpy.mockRestore());

  const firstSummary = await office.post('/orders/import');
  expect(firstSummary.errors).toMatchObject([
    { connectionId: failing.connection.id, data: { code: expectedCode } },
  ]);
  expect(firstSummary.importedCount).toBeGreaterThan(100);
  expect((await manager.get(working.path)).lastRunSummary).toMatchObject({ importedCount: 1, errors: [] });
  expect(await listOpenIncidentsByKey(company, failing.connection.id)).toMatchObject([
    { type: 'import_failed' },
  ]);

  failing.shop.setFault(null);
  expect(await office.post('/orders/import')).toMatchObject({
    importedCount: 251 - firstSummary.importedCount,
    errors: [],
  });
  expect(await listOpenIncidentsByKey(company, failing.connection.id)).toEqual([]);
});

test('a product import creates what is missing, completes waiting orders and changes nothing the second time', async () => {
  const { shop, path, fetchOrders, getOrder } = await createShop();
  shop.addProduct({ name: 'Renamed mug', sku: 'mug' });
  shop.addProduct({ name: 'Teapot', sku: 'POT', unitPrice: '29.00', barcode: '5012345678900' });
  shop.addProduct({
    name: 'Apron',
    variations: [{ option: 'S', sku: 'APRON-S', barcode: '5012345678900' }, { option: 'M' }],
  });
  const { id } = shop.addOrder({ lines: [{ sku: 'POT' }] });
  await fetchOrders();

  expect(await manager.post(`${path}/products`)).toEqual({
    createdCount: 3,
    existingCount: 1,
    failedItemIds: [],
  });
  expect(await manager.post(`${path}/products`)).toEqual({
    createdCount: 0,
    existingCount: 4,
    failedItemIds: [],
  });
  expect(await manager.get('/products/lookup?code=5012345678900')).toMatchObject({
    sku: 'POT',
    unitPrice: '29.00',
  });
  expect(await getOrder(id)).toMatchObject({ needsReview: false });
});
