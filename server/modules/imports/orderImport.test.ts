import { randomBytes } from 'node:crypto';

import { range, sumBy } from 'es-toolkit';
import { expect, onTestFinished, test } from 'vitest';

import { buildShopifyExport } from '@/dev/standIns/marketplaceExport';
import { signInClient } from '@/tests/helpers/company';
import { countRows } from '@/tests/helpers/database';
import { createUploadForm } from '@/tests/helpers/httpClient';
import { createTestConnection, createTestFeed, STAND_IN_ENVIRONMENT } from '@/tests/helpers/imports';
import { createTestCustomer, createTestProduct } from '@/tests/helpers/records';
import { setUpTestCompany, startApiInstance } from '@/tests/helpers/server';

const company = await setUpTestCompany(STAND_IN_ENVIRONMENT);
const { office, manager, pool } = company;
const mug = await createTestProduct(company, { sku: 'MUG' });
const lines = [{ sku: 'mug', qty: 2, unitPrice: '4.50' }];

function buildJsonFile(orders: object[]) {
  const defaults = { customer: { name: 'Ada Byrne' }, shipAddress: '2 Mill Lane, Bath', lines };
  return JSON.stringify(orders.map((order, index) => ({ number: `A${index + 1}`, ...defaults, ...order })));
}

test('a fetch imports paid and cash-on-delivery orders, and counts the others by reason', async () => {
  const { marketplace, connection, getOrder, updateConnection, path } = await createTestFeed(company);
  onTestFinished(() => updateConnection({ isPaused: true }).then(marketplace.close));
  const statuses = ['paid', 'cash_on_delivery', 'unpaid', 'fulfilled', 'cancelled'];
  marketplace.addOrders(statuses.map((status) => ({ name: status, status, lines })));
  const notificationCount = await countRows(pool, 'notifications');

  expect(await office.post('/orders/import')).toMatchObject({
    importedCount: 2,
    skippedCount: 3,
    skippedCountsByReason: { unpaid: 1, shipped: 1, cancelled: 1 },
    needsReviewCount: 0,
    errors: [],
  });
  expect(await countRows(pool, 'notifications')).toBe(notificationCount + 1);
  expect(await getOrder('cash_on_delivery')).toMatchObject({
    status: 'new',
    channel: 'marketplace',
    externalRef: `${connection.code}:cash_on_delivery`,
    amountDue: '9.00',
    lines: [{ productId: mug.id, qty: 2, unitPrice: '4.50' }],
  });
  expect((await manager.get(`${path}/orders?outcome=skipped&search=unpaid`)).items).toMatchObject([
    { skipReason: 'unpaid' },
  ]);

  marketplace.updateOrder('unpaid', { status: 'paid' });
  expect(await office.post('/orders/import')).toMatchObject({
    importedCount: 1,
    skippedCountsByReason: { duplicate: 2 },
  });
});

test('concurrent imports on two instances give one order, one customer and one notification', async () => {
  const { marketplace, updateConnection } = await createTestFeed(company);
  const instance = await startApiInstance(company.databaseUrl, STAND_IN_ENVIRONMENT);
  onTestFinished(() =>
    updateConnection({ isPaused: true }).then(marketplace.close).then(instance.stopInstance),
  );
  const otherOffice = await signInClient(instance, 'office');
  await otherOffice.post('/orders/import');
  marketplace.addOrders([{ name: '1001', email: 'race@example.com', street: '9 Race Street', lines }]);
  const tableNames = ['orders', 'customers', 'notifications'];
  const rowCounts = await Promise.all(tableNames.map((tableName) => countRows(pool, tableName)));

  const summaries = await Promise.all(
    [office, otherOffice, office, otherOffice].map((client) => client.post('/orders/import')),
  );

  expect(sumBy(summaries, (summary) => summary.importedCount)).toBe(1);
  expect(summaries.flatMap((summary) => summary.errors)).toEqual([]);
  expect(await Promise.all(tableNames.map((tableName) => countRows(pool, tableName)))).toEqual(
    rowCounts.map((rowCount) => rowCount + 1),
  );
});

test('two shops can each have an order with the same number', async () => {
  for (const { uploadFile } of [await createTestConnection(company), await createTestConnection(company)]) {
    expect(await uploadFile(buildShopifyExport([{ name: '1001', lines }]))).toMatchObject({
      importedCount: 1,
    });
  }
});

test('customers match by e-mail, then phone, then name with address, and never by name alone', async () => {
  const emailOwner = await createTestCustomer(company, { email: 'Lena@example.com', phone: null });
  const phoneOwner = await createTestCustomer(company, { phone: '+44 7700 900555' });
  const resident = await createTestCustomer(company, {
    name: 'Zoë Hale',
    phone: null,
    defaultAddress: '4 Park Row, Bristol',
  });
  const { uploadFile, getOrder } = await createTestConnection(company);
  await uploadFile(
    buildJsonFile([
      { customer: { name: 'L', email: 'lena@EXAMPLE.com', phone: '07700 900555' } },
      { customer: { name: 'Zoë Hale', phone: '07700-900555' }, shipAddress: '4 Park Row, Bristol' },
      { customer: { name: 'ZOE HALE' }, shipAddress: '4 park row  bristol' },
      { customer: { name: 'Zoë Hale' }, shipAddress: '8 Other Road' },
      { customer: { name: 'Zoë Hale' }, shipAddress: '8 Other Road' },
      { customer: { name: 'Sam Lee' }, shipAddress: '', isPickup: true },
      { customer: { name: 'Sam Lee' }, shipAddress: '', isPickup: true },
    ]),
  );
  const customerIds = (await Promise.all(range(1, 8).map((index) => getOrder(`A${index}`)))).map(
    (order) => order.customerId,
  );
  expect(customerIds.slice(0, 3)).toEqual([emailOwner.id, phoneOwner.id, resident.id]);
  expect(customerIds[4]).toBe(customerIds[3]);
  expect(new Set(customerIds).size).toBe(6);
});

test('an order that the reader or the database refuses does not block the others', async () => {
  const { uploadFile, path } = await createTestConnection(company);
  const summary = await uploadFile(
    buildJsonFile([{}, { shipAddress: '' }, { note: 'lone \ud83d surrogate' }, {}]),
  );
  expect(summary).toMatchObject({ importedCount: 2, failedCount: 2, skippedCount: 0 });
  expect(summary.errors.map((error) => error.data.sourceNumber)).toEqual(['A2', 'A3']);
  expect((await manager.get(`${path}/orders?outcome=failed`)).items).toMatchObject([
    { sourceNumber: 'A3', problem: { data: { code: 'invalid_value' } } },
    { sourceNumber: 'A2', problem: { data: { code: 'missing_address' } } },
  ]);

  expect(await uploadFile(buildJsonFile([{}, {}, {}, {}]))).toMatchObject({
    importedCount: 2,
    skippedCount: 2,
  });
  expect((await manager.get(`${path}/orders?outcome=failed`)).items).toEqual([]);
});

test('a file of several batches raises one notification', async () => {
  const { uploadFile } = await createTestConnection(company);
  const notificationCount = await countRows(pool, 'notifications');
  expect(await uploadFile(buildJsonFile(range(1_100).map(() => ({}))))).toMatchObject({
    importedCount: 1_100,
  });
  expect(await countRows(pool, 'notifications')).toBe(notificationCount + 1);
});

test('an ambiguous date is reported, and imported once its notation is given', async () => {
  const { uploadFile, getOrder } = await createTestConnection(company);
  const file =
    'Order number,Order date,Customer name,Address,SKU,Quantity\nB1,03/02/2026,Ada,2 Mill Lane,MUG,1\n';
  expect(await uploadFile(file)).toMatchObject({
    importedCount: 0,
    errors: [{ data: { code: 'ambiguous_date' } }],
  });
  await uploadFile(file, { dateOrder: 'day_first' });
  expect((await getOrder('B1')).createdAt).toMatch(/^2026-02-03/);
});

test('a file that is no order export gets 422', async () => {
  const { uploadFile } = await createTestConnection(company);
  await expect(uploadFile('Colour,Size\nRed,M\n')).rejects.toMatchObject({
    status: 422,
    code: 'unusable_file',
    data: { code: 'unknown_order_format' },
  });
});

test('the first upload of a format creates its file connection, and later ones reuse it', async () => {
  const fields = { fulfillmentMethod: 'carrier', fulfillmentLocationId: company.location.id };
  const form = createUploadForm('orders.csv', buildShopifyExport([{ name: '77', lines }]), fields);
  expect(await office.post('/order-files', form)).toMatchObject({ importedCount: 1 });
  expect(await office.post('/order-files', form)).toMatchObject({ importedCount: 0, skippedCount: 1 });
  expect((await office.get('/order-sources?search=shopify')).items).toMatchObject([
    { name: 'Shopify', type: 'file' },
  ]);
});

test('an order whose number lost its leading zeros or letter case is not imported again', async () => {
  const { uploadFile, getOrder } = await createTestConnection(company);
  const buildFile = (...numbers) =>
    ['Order,Customer,Address,SKU,Qty', ...numbers.map((number) => `${number},Ada,2 Mill Lane,MUG,1`)].join(
      '\n',
    );
  await uploadFile(buildFile('00123', 'so-1'));
  expect(await uploadFile(buildFile('123', 'SO-1'))).toMatchObject({
    skippedCountsByReason: { duplicate: 2 },
  });
  expect(await getOrder('00123')).toMatchObject({ sourceNumber: '00123' });
});

test.each([
  ['JSON', (numbers) => buildJsonFile(numbers.map((number) => ({ number })))],
  [
    'CSV',
    (numbers) =>
      ['Order number,Customer name,Address,SKU,Quantity']
        .concat(numbers.map((number) => `${number},Ada Byrne,2 Mill Lane,MUG,1`))
        .join('\n'),
  ],
])(
  'an order number that is too long for an index fails only its own order in %s',
  async (_format, buildFile) => {
    const { uploadFile } = await createTestConnection(company);
    expect(await uploadFile(buildFile([randomBytes(3_000).toString('base64'), 'B2']))).toMatchObject({
      importedCount: 1,
      errors: [{ data: { code: 'too_long' } }],
    });
  },
);
