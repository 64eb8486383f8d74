import { range } from 'es-toolkit';
import { expect, test } from 'vitest';

import { getBusinessDate } from '@/domain/company/businessDay';
import { createTestStore } from '@/tests/helpers/inventory';
import { decodePdfPageBarcodes, extractPdfPageTexts } from '@/tests/helpers/pdf';
import { createReceiptBody, createTestPurchaseOrder } from '@/tests/helpers/purchasing';
import { createTestProduct } from '@/tests/helpers/records';
import { setUpTestCompany } from '@/tests/helpers/server';

const company = await setUpTestCompany();
const { warehouse, office, manager } = company;

async function listIds(query: string) {
  return (await office.get(`/purchase-orders?${query}`)).items.map((item) => item.id);
}

test("a line takes its product's cost unless one is given", async () => {
  const products = await Promise.all(range(2).map(() => createTestProduct(company, { unitCost: '1.10' })));
  const lines = [
    { productId: products[0].id, qtyOrdered: 3 },
    { productId: products[1].id, qtyOrdered: 2, unitCost: '0.5' },
  ];
  expect(await createTestPurchaseOrder(company, { lines })).toMatchObject({
    number: expect.stringMatching(/^PO-\d{4}$/),
    status: 'open',
    totalCost: '4.30',
    lines: [{ unitCost: '1.10', qtyReceived: 0 }, { unitCost: '0.50' }],
  });
  await office.post(`/products/${products[1].id}/archive`);
  await expect(createTestPurchaseOrder(company, { lines })).rejects.toMatchObject({
    errors: [{ field: 'lines.1.productId', code: 'product_archived' }],
  });
});

test('an edit keeps received units, recomputes the status and needs the current version', async () => {
  const order = await createTestPurchaseOrder(company, { note: 'Dock 2' });
  const [{ id, productId }] = order.lines;
  const path = `/purchase-orders/${order.id}`;
  const newLine = { productId: (await createTestProduct(company)).id, qtyOrdered: 2 };
  await warehouse.post('/receipts', createReceiptBody(order, [6]));

  await expect(
    office.patch(path, { version: 1, lines: [{ productId, qtyOrdered: 5 }] }),
  ).rejects.toMatchObject({ errors: [{ field: 'lines.0.qtyOrdered' }] });
  await expect(office.patch(path, { version: 1, lines: [newLine] })).rejects.toMatchObject({
    code: 'qty_below_received',
  });
  expect(await office.patch(path, { version: 1, lines: [{ productId, qtyOrdered: 6 }] })).toMatchObject({
    status: 'received',
    note: 'Dock 2',
    lines: [{ id, qtyReceived: 6 }],
  });
  await expect(office.patch(path, { version: 1, supplier: 'Other' })).rejects.toMatchObject({
    code: 'stale_version',
  });
  expect(
    await office.patch(path, { version: 2, lines: [newLine, { productId, qtyOrdered: 6 }] }),
  ).toMatchObject({ status: 'partial', lines: [newLine, { id }] });
});

test('closing a short order removes it from incoming stock and receiving, until it is reopened', async () => {
  const order = await createTestPurchaseOrder(company);
  const path = `/purchase-orders/${order.id}`;
  await warehouse.post('/receipts', createReceiptBody(order, [4]));
  async function countAwaitedRecords() {
    const paths = [
      `/products/${order.lines[0].productId}/incoming`,
      `/receiving/purchase-orders?search=${order.number}`,
    ];
    return Promise.all(paths.map(async (listPath) => (await warehouse.get(listPath)).items.length));
  }

  expect(await office.post(`${path}/close`, { reason: 'Discontinued' })).toMatchObject({
    status: 'closed',
    closedByName: 'Omar Farouk',
    closingReason: 'Discontinued',
  });
  expect(await countAwaitedRecords()).toEqual([0, 0]);
  await expect(office.patch(path, { version: 2, note: 'Late' })).rejects.toMatchObject({
    code: 'invalid_transition',
  });
  expect(await office.post(`${path}/reopen`)).toMatchObject({ status: 'partial', closedAt: null });
  expect(await countAwaitedRecords()).toEqual([1, 1]);
});

test('the list searches, filters and pages in either sort order', async () => {
  const { id: locationId } = await createTestStore(company);
  const orders = [];
  for (const day of [2, 1, 3]) {
    orders.push(
      await createTestPurchaseOrder(company, {
        locationId,
        supplier: 'Café Zoë',
        reference: `Q-77${day}`,
        expectedDate: `2099-01-0${day}`,
      }),
    );
  }
  const [firstId, secondId, thirdId] = orders.map((order) => order.id);
  await office.post(`/purchase-orders/${thirdId}/close`);
  expect(await listIds('search=zoe cafe')).toEqual([thirdId, secondId, firstId]);
  expect(await listIds('search=q-771')).toEqual([secondId]);
  expect(await listIds(`search=${orders[0].lines[0].sku.toLowerCase()}`)).toEqual([firstId]);
  expect(await listIds(`locationId=${locationId}&status=open,partial`)).toEqual([secondId, firstId]);
  for (const [sort, lastId] of [
    ['newest', firstId],
    ['expected_date', thirdId],
  ]) {
    const query = `locationId=${locationId}&sort=${sort}&pageSize=2`;
    const { nextCursor } = await office.get(`/purchase-orders?${query}`);
    expect(await listIds(`${query}&cursor=${nextCursor}`)).toEqual([lastId]);
  }
});

test("an order is overdue by the company's business day", async () => {
  const expectedDate = getBusinessDate(Date.now() + 60_000, 'Pacific/Pago_Pago');
  const order = await createTestPurchaseOrder(company, { expectedDate });
  for (const [timeZone, expectedIds] of [
    ['Pacific/Pago_Pago', []],
    ['Pacific/Kiritimati', [order.id]],
  ]) {
    await manager.patch('/company', { name: 'Avon Café Supplies', timeZone });
    expect(await listIds('isOverdue=true')).toEqual(expectedIds);
    expect(await office.get(`/purchase-orders/${order.id}`)).toMatchObject({ expectedDate });
  }
  await warehouse.post('/receipts', createReceiptBody(order, [10]));
  expect(await listIds('isOverdue=true')).toEqual([]);
});

test('suppliers are suggested from orders and products, once each', async () => {
  await createTestProduct(company, { supplier: 'Kiln Glazes' });
  await createTestProduct(company, { supplier: 'Kiln Works' });
  await createTestPurchaseOrder(company, { supplier: 'Kiln Works' });
  expect(await office.get('/suppliers/suggestions?search=KILN')).toEqual({
    suppliers: ['Kiln Works', 'Kiln Glazes'],
  });

  for (const supplier of ['Kiln Bricks', 'Kiln Yard', 'KILN GLAZES', 'Kiln Bricks'])
    await createTestPurchaseOrder(company, { supplier });
  expect(await office.get('/suppliers/suggestions?search=kiln')).toEqual({
    suppliers: ['Kiln Bricks', 'KILN GLAZES', 'Kiln Yard', 'Kiln Works'],
  });
});

test('the PDF has the lines, the total and a barcode of the number', async () => {
  const { id: productId } = await createTestProduct(company, { name: 'Speckled mug', unitCost: '3.70' });
  const order = await createTestPurchaseOrder(company, { lines: [{ productId, qtyOrdered: 24 }] });
  const pdfBytes = await office.get(`/purchase-orders/${order.id}/pdf`);
  const [pageText] = await extractPdfPageTexts(pdfBytes);
  expect(pageText).toMatch(/Mendip Roasters.*Feeder Road.*Speckled mug.*24 3\.70 88\.80.*Total 24 88\.80/);
  expect(await decodePdfPageBarcodes(pdfBytes, 0)).toMatchObject([{ text: order.number }]);
});
