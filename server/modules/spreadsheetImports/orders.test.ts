import { expect, test } from 'vitest';

import { createReceiptBody } from '@/tests/helpers/purchasing';
import { createTestOrder, createTestProduct } from '@/tests/helpers/records';
import { setUpTestCompany } from '@/tests/helpers/server';
import { importFile, listErrors } from '@/tests/helpers/spreadsheets';

const company = await setUpTestCompany();
const { manager, pool } = company;
await createTestProduct(company, { sku: 'MUG', unitCost: '2.00' });
await createTestProduct(company, { sku: 'JUG' });

function importPurchaseOrders(lines: string[], fields?: object) {
  return importFile(
    company,
    'purchase-orders',
    ['PO number,Supplier,Expected date,SKU,Qty,Cost', ...lines],
    fields,
  );
}

async function findPurchaseOrder(search: string) {
  const { items } = await manager.get(`/purchase-orders?search=${search}`);
  expect(items).toHaveLength(1);
  return manager.get(`/purchase-orders/${items[0].id}`);
}

test('rows become purchase orders once, with or without a number', async () => {
  const lines = [
    'A1,Kiln,03/02/2030,MUG,5,',
    'A1,,,JUG,2,7.5',
    'A1,,,mug,1,',
    ',Forge,04/02/2030,MUG,1,',
    ',Forge,4/2/2030,JUG,1,',
  ];
  expect(listErrors(await importPurchaseOrders(lines))).toEqual([
    [2, 'Expected date', 'ambiguous_date'],
    [5, 'Expected date', 'ambiguous_date'],
  ]);
  expect((await importPurchaseOrders(lines, { dateOrder: 'day_first' })).createdCount).toBe(2);
  expect((await importPurchaseOrders(lines, { dateOrder: 'day_first' })).unchangedCount).toBe(2);
  expect(await findPurchaseOrder('Kiln')).toMatchObject({
    reference: 'A1',
    expectedDate: '2030-02-03',
    locationId: company.location.id,
    lines: [
      { sku: 'MUG', qtyOrdered: 6, unitCost: '2.00' },
      { sku: 'JUG', qtyOrdered: 2, unitCost: '7.50' },
    ],
  });
});

test('a number that lost its leading zeros or letter case still finds its purchase order', async () => {
  await importPurchaseOrders(['0042,Dock,2030-01-01,MUG,1,', 'é-1,Dock,2030-01-01,MUG,1,']);
  expect(
    await importPurchaseOrders(['42,Dock,2030-01-01,MUG,1,', 'É-1,DOCK,2030-01-01,MUG,1,']),
  ).toMatchObject({ createdCount: 0, failedCount: 0 });
});

test('one invalid line refuses its whole purchase order', async () => {
  const result = await importPurchaseOrders([
    'B1,Mill,2030-01-01,MUG,1,',
    'B1,,,NONE,1,',
    'B2,Mill,2030-01-01,MUG,1,',
    'B2,,2030-01-02,JUG,1,',
    'B3,Mill,2030-01-01,MUG,1,',
    ',,,JUG,1,',
  ]);
  expect(result.createdCount).toBe(0);
  expect(listErrors(result)).toEqual([
    [3, 'SKU', 'unknown_product'],
    [5, 'Expected date', 'conflicting_values'],
    [7, 'PO number', 'missing_value'],
  ]);
});

test('an update keeps omitted lines and follows the rules of an edit', async () => {
  await importPurchaseOrders(['C1,Loom,2030-01-01,MUG,5,', 'C1,,,JUG,2,']);
  await manager.post('/receipts', createReceiptBody(await findPurchaseOrder('Loom'), [4, 1]));
  expect((await importPurchaseOrders(['C1,Loom,2030-01-09,MUG,8,'])).updatedCount).toBe(1);
  const order = await findPurchaseOrder('Loom');
  expect(order).toMatchObject({
    expectedDate: '2030-01-09',
    lines: [{ qtyOrdered: 8, qtyReceived: 4 }, { qtyOrdered: 2 }],
  });

  expect((await importPurchaseOrders(['C1,Loom,2030-01-09,MUG,3,'])).errors).toMatchObject([
    { code: 'below_received' },
  ]);
  await manager.post(`/purchase-orders/${order.id}/close`, {});
  expect((await importPurchaseOrders(['C1,Loom,2030-01-09,MUG,9,'])).errors).toMatchObject([
    { code: 'order_closed' },
  ]);
});

test('tracking numbers label packed carrier orders, found by either number', async () => {
  const carrier = await manager.post('/carriers', { name: 'Parcel Line' });
  const orders = [];
  for (const status of ['packed', 'packed', 'packed', 'confirmed', 'labelled']) {
    orders.push(await createTestOrder(company, { status, fulfillmentMethod: 'carrier' }));
  }
  await pool.query(`update orders set source_number = '#5001' where id = $1`, [orders[1].id]);
  const lines = [
    'Reference,Tracking number,Courier',
    `${orders[0].number},0012 3456,parcel line`,
    '5001,PL2,',
    '5001,PL2,',
    `${orders[2].number},${orders[4].shipment.trackingNo},`,
    `${orders[3].number},PL4,`,
    `${orders[4].number},PL5,`,
    'SO-9,PL6,',
  ];
  const result = await importFile(company, 'tracking-numbers', lines);
  expect(result).toMatchObject({ createdCount: 2, skippedCount: 1 });
  expect(listErrors(result)).toEqual([
    [5, 'Tracking number', 'tracking_no_in_use'],
    [6, 'Reference', 'not_awaiting_label'],
    [7, 'Reference', 'not_awaiting_label'],
    [8, 'Reference', 'unknown_order'],
  ]);
  expect(await manager.get(`/orders/${orders[0].id}`)).toMatchObject({
    status: 'labelled',
    shipment: { trackingNo: '00123456', carrierName: carrier.name },
  });
  expect(await importFile(company, 'tracking-numbers', lines)).toMatchObject({
    createdCount: 0,
    unchangedCount: 2,
  });
});
