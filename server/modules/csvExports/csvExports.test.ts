import { range } from 'es-toolkit';
import { expect, test } from 'vitest';

import { createTestPurchaseOrder } from '@/tests/helpers/purchasing';
import { createTestCustomer, createTestOrder, createTestProduct } from '@/tests/helpers/records';
import { setUpTestCompany } from '@/tests/helpers/server';
import { importFile, parseCsv } from '@/tests/helpers/spreadsheets';

const company = await setUpTestCompany();
const { manager, pool } = company;

async function exportRows(path: string) {
  return parseCsv(await manager.get(`/exports/${path}`));
}

test('formulas stay text and identifiers keep their form in a spreadsheet', async () => {
  await createTestProduct(company, {
    sku: '007',
    name: '=SUM(A1)',
    barcode: '5012345678900',
    supplier: '@home',
    description: 'a;=1',
  });
  const { headers, body } = await manager.sendRequest('GET', '/exports/inventory?search=007');
  expect(headers.get('content-disposition')).toMatch(/products-\d{4}-\d\d-\d\d\.csv/);
  expect(body.toString()).toMatch(/^\uFEFFSKU,.*\r\n.*"a;=1".*\r\n$/);
  expect(parseCsv(body)).toMatchObject([
    {
      SKU: '="007"',
      Name: "'=SUM(A1)",
      Barcode: '="5012345678900"',
      Supplier: "'@home",
      Price: '12.50',
      'Total on hand': '100',
    },
  ]);
});

test('each importable export is imported again without a change', async () => {
  for (const text of [
    '-5 °C',
    "'=quoted",
    "'Tis",
    '1-2',
    '1E5',
    'MAR1',
    'Crème, "brûlée"',
    '="9"',
    'Total',
  ]) {
    const product = await createTestProduct(company, {
      sku: text,
      name: text,
      description: `${text}\n\tsecond line`,
    });
    await createTestCustomer(company, {
      name: text,
      email: 'shared@example.com',
      defaultAddress: `${text}\nBath`,
    });
    await createTestPurchaseOrder(company, {
      supplier: text,
      note: text,
      lines: [{ productId: product.id, qtyOrdered: 1200 }],
    });
  }
  await createTestOrder(company, { status: 'dispatched' });
  for (const [path, kind] of Object.entries({
    inventory: 'products',
    stock: 'stock',
    customers: 'customers',
    'purchase-orders': 'purchase-orders',
    shipments: 'tracking-numbers',
  })) {
    const file = await manager.get(`/exports/${path}`);
    expect(parseCsv(file).length).toBeGreaterThan(0);
    expect(await importFile(company, kind, file), path).toMatchObject({
      changes: [],
      errors: [],
      unchangedCount: parseCsv(file).length,
    });
  }
});

test('an export of several batches has every filtered row once, in list order', async () => {
  const skus = range(2_100).map((index) => `BULK-${String(index).padStart(4, '0')}`);
  await importFile(company, 'products', ['SKU,Name', ...skus.map((sku) => `${sku},${sku}`)]);
  expect((await exportRows('inventory?search=bulk')).map((row) => row.SKU)).toEqual(skus);
  expect(await exportRows('stock?isLowStock=true')).toEqual([]);
});

test('addresses are those of packed carrier orders, and shipments have source and tracking numbers', async () => {
  const { id: customerId } = await createTestCustomer(company);
  const fields = { customerId, fulfillmentMethod: 'carrier' };
  const packed = await createTestOrder(company, { ...fields, status: 'packed', boxCount: 2 });
  const shipped = await createTestOrder(company, { ...fields, status: 'dispatched' });
  await createTestOrder(company, { customerId, status: 'packed' });
  await pool.query(`update orders set source_number = '#77' where id = $1`, [shipped.id]);

  expect(await exportRows(`orders?customerId=${customerId}&status=packed`)).toHaveLength(2);
  expect(await exportRows('addresses')).toMatchObject([
    {
      'Order number': packed.number,
      Phone: '0044 117 496 0123',
      'Address line 1': '12 Queen Square',
      Postcode: 'BS1 4NT',
      Boxes: '2',
    },
  ]);
  expect(await exportRows(`shipments?customerId=${customerId}`)).toMatchObject([
    { 'Source number': '#77', 'Tracking number': shipped.shipment.trackingNo },
  ]);
});

test("invoice lines cover a period's dispatches and returns in the company's time zone", async () => {
  await pool.query(`
    insert into company_settings (time_zone, currency, unit_system) values ('Australia/Sydney', 'AUD', 'metric')
    on conflict (is_singleton) do update set time_zone = excluded.time_zone`);
  const order = await createTestOrder(company, { status: 'dispatched', fulfillmentMethod: 'carrier' });
  await manager.post(`/orders/${order.id}/deliver`);
  const lines = [{ productId: order.lines[0].productId, qty: 1, condition: 'damaged' }];
  const { id, number } = await manager.post('/returns', { orderId: order.id, reason: 'Cracked', lines });
  await manager.post(`/returns/${id}/checkin`, { locationId: company.location.id });
  await pool.query(`update stock_movements set occurred_at = '2020-12-02T21:00Z' where source_id = $1`, [
    order.id,
  ]);
  await pool.query(
    `update stock_levels set oldest_sale_at = '2020-12-02T21:00Z' where product_id = any($1)`,
    [order.lines.map((line) => line.productId)],
  );
  await pool.query(`update returns set closed_at = '2020-12-04T01:00Z'`);

  expect(await exportRows('invoice-lines?from=2020-12-01&to=2020-12-02')).toEqual([]);
  expect(await exportRows('invoice-lines?from=2020-12-03&to=2020-12-04')).toMatchObject([
    { Date: '2020-12-03 08:00', Type: 'Dispatched', Quantity: '2', 'Unit price': '12.50', Amount: '25.00' },
    { Type: 'Returned', Quantity: '-1', Amount: '-12.50', 'Return number': number },
  ]);
  expect(await exportRows('returns?status=checked_in')).toMatchObject([
    { 'Order number': order.number, Condition: 'damaged' },
  ]);
  expect(await exportRows('returns?status=open')).toEqual([]);
});
