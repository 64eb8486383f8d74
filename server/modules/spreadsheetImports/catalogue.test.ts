import { randomUUID } from 'node:crypto';

import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import writeExcelFile from 'write-excel-file/node';

import { TEST_WAREHOUSE } from '@/tests/helpers/company';
import { countRows } from '@/tests/helpers/database';
import { createTestConnection } from '@/tests/helpers/imports';
import { createTestProduct, getStockLevel, waitUntil } from '@/tests/helpers/records';
import { setUpTestCompany } from '@/tests/helpers/server';
import { importFile, listErrors } from '@/tests/helpers/spreadsheets';

const company = await setUpTestCompany();
const { manager, pool } = company;

function getProduct(code: string) {
  return manager.get(`/products/lookup?code=${encodeURIComponent(code)}`);
}

test('a dry run reports what the import then does, and a second import changes nothing', async () => {
  const lines = [
    'Price list',
    '',
    'sku;name;unitPrice;reorderPoint;barcode',
    '007;Mug;1.234,50 €;5;042563008123',
    'Total;;1.234,50;5;',
  ];
  const preview = await importFile(company, 'products', lines, { dryRun: true });
  expect(await importFile(company, 'products?dryRun=true', lines)).toEqual(preview);
  expect(await countRows(pool, 'products')).toBe(0);
  expect(await importFile(company, 'products', lines, { dryRun: false })).toEqual(preview);
  expect(preview).toMatchObject({ createdCount: 1, updatedCount: 0, errors: [] });

  const product = await getProduct('0042563008123');
  expect(product).toMatchObject({ sku: '007', unitPrice: '1234.50', reorderPoint: 5 });
  expect(await importFile(company, 'products', lines)).toMatchObject({
    createdCount: 0,
    updatedCount: 0,
    unchangedCount: 1,
  });
  expect(await getProduct('007')).toEqual(product);
});

test('an absent column or empty cell keeps the stored value, and a new barcode is added', async () => {
  const fields = { name: 'Jug', supplier: 'Kiln Ltd', description: 'One litre', barcode: 'JUG-OLD' };
  const { id } = await createTestProduct(company, { sku: 'JUG', onHand: 3, ...fields });
  const result = await importFile(company, 'products', [
    'SKU,Name,Price,Reorder point,Barcode',
    'jug,,9.5,4,JUG-NEW',
  ]);
  expect(result.changes[0].fields).toContainEqual({ name: 'Price', before: '12.50', after: '9.50' });
  expect(await getProduct('JUG-NEW')).toMatchObject({ ...fields, sku: 'JUG', unitPrice: '9.50', version: 2 });
  expect(await getStockLevel(company, id)).toMatchObject({ reorderPoint: 4, isLowStock: true });
});

test('invalid rows are reported by row and column while the others are imported', async () => {
  await createTestProduct(company, { sku: 'OWNER', barcode: 'TAKEN' });
  const result = await importFile(company, 'products', [
    'Code,Title,Price,EAN',
    'E1,Valid,1,E-CODE',
    'e1,Repeated,1,',
    'E2,,1,',
    'E3,Text,free,',
    'E4,Stored,1,TAKEN',
    'E5,Earlier,1,E-CODE',
    'E6,Rounded,1,5.01234E+12',
    `E7,${'x'.repeat(201)},1,`,
    'TAKEN,Barcode as SKU,1,',
    'E8,No price,,',
  ]);
  expect(result).toMatchObject({ createdCount: 1, failedCount: 9 });
  expect(listErrors(result)).toEqual([
    [3, 'Code', 'duplicate_row'],
    [4, 'Title', 'missing_value'],
    [5, 'Price', 'invalid_number'],
    [6, 'EAN', 'code_in_use'],
    [7, 'EAN', 'code_in_use'],
    [8, 'EAN', 'rounded_identifier'],
    [9, 'Title', 'too_long'],
    [10, 'Code', 'code_in_use'],
    [11, 'Price', 'missing_value'],
  ]);
});

test('unknown headers and an ambiguous number are refused until the request resolves them', async () => {
  const lines = ['Artikel;Name;Preis', 'K1;Kanne;1.250'];
  await expect(importFile(company, 'products', lines)).rejects.toMatchObject({
    status: 422,
    data: { code: 'missing_columns', headers: ['Artikel', 'Name', 'Preis'], columnHeaders: { name: 'Name' } },
  });
  const columnHeaders = JSON.stringify({ sku: 'Artikel', unitPrice: 'Preis' });
  expect(listErrors(await importFile(company, 'products', lines, { columnHeaders }))).toEqual([
    [2, 'Preis', 'ambiguous_number'],
  ]);
  await importFile(company, 'products', lines, { columnHeaders, decimalSeparator: 'comma' });
  expect((await getProduct('K1')).unitPrice).toBe('1250.00');
  await expect(importFile(company, 'products', lines, { columnHeaders: '{' })).rejects.toMatchObject({
    errors: [{ field: 'columnHeaders' }],
  });
});

test("a header's currency and a divider are ignored, and quantities follow the notation of amounts", async () => {
  const lines = ['SKU;Name;Price (EUR);Reorder point', '---;---;---;---', 'PEG;Peg;0,15;1.200'];
  expect(await importFile(company, 'products', lines)).toMatchObject({ createdCount: 1, errors: [] });
  expect(await getProduct('PEG')).toMatchObject({ unitPrice: '0.15', reorderPoint: 1_200 });
});

test('an order that waits for a SKU is mapped when its product is imported', async () => {
  const { uploadFile, getOrder } = await createTestConnection(company);
  await uploadFile('Order number,Customer name,Address,SKU,Quantity\nW1,Ada,2 Mill Lane,LATE-1,2');
  expect((await getOrder('W1')).needsReview).toBe(true);
  await importFile(company, 'products', ['SKU,Name', 'LATE-1,Lamp']);
  expect((await getOrder('W1')).needsReview).toBe(false);
});

test('a workbook is imported, and a file over 50 MB is refused', async () => {
  const workbook = await writeExcelFile([
    ['SKU', 'Name', 'Price'],
    ['0099', 'Tray', 1.234],
  ]).toBuffer();
  await importFile(company, 'products', workbook);
  expect(await getProduct('0099')).toMatchObject({ name: 'Tray', unitPrice: '1.23' });
  await expect(importFile(company, 'products', Buffer.alloc(52 * 1024 * 1024))).rejects.toMatchObject({
    status: 413,
  });
});

test('a Shopify export gives a product and its stock per variant', async () => {
  const lines = [
    'Handle,Title,Body (HTML),Option1 Value,Variant SKU,Variant Inventory Qty,Variant Price,Image Src',
    "cap,Cap,<p>Wool &amp; silk</p><p>Warm</p>,Small,'0501,4,9.00,",
    'cap,,,Extra large,,6,11.00,',
    'cap,,,,,,,cap.jpg',
  ];
  for (const kind of ['products', 'stock']) {
    expect(await importFile(company, kind, lines)).toMatchObject({
      createdCount: 2,
      skippedCount: 1,
      errors: [],
    });
  }
  expect(await getProduct('0501')).toMatchObject({ name: 'Cap - Small', description: 'Wool & silk\nWarm' });
  expect(await getProduct('CAP-EXTRA-LARGE')).toMatchObject({
    unitPrice: '11.00',
    stockLevels: [{ onHand: 6 }],
  });
});

test('a WooCommerce export gives its variations and not their parents', async () => {
  const lines = ['ID,Type,SKU,Name,Regular price', '1,variable,tee,Tee,', '2,variation,,Tee - Red,20'];
  expect(await importFile(company, 'products', lines)).toMatchObject({ createdCount: 1, skippedCount: 1 });
  expect((await getProduct('WOO-2')).name).toBe('Tee - Red');
});

test('two concurrent imports of one file create each product once', async () => {
  const lines = ['SKU,Name', ...range(50).map((index) => `RACE-${index},Item`)];
  const results = await Promise.all(range(2).map(() => importFile(company, 'products', lines)));
  expect(results.map((result) => result.createdCount).sort()).toEqual([0, 50]);
});

test('stock is counted in per location, with its reorder point and bin', async () => {
  const store = await manager.post('/locations', { ...TEST_WAREHOUSE, name: 'High Street' });
  const { id } = await createTestProduct(company, { sku: 'VASE', reorderPoint: 10, onHand: null });
  const lines = [
    'SKU,Location,Qty,Reorder point,Bin',
    'vase,HIGH STREET,5,2,a-1',
    'VASE,Main warehouse,-1,,',
    'VASE,Attic,1,,',
    'NONE,High Street,1,,',
    'VASE,High Street,9,,',
    `VASE,${store.id},7,,`,
  ];
  expect(listErrors(await importFile(company, 'stock', lines))).toEqual([
    [3, 'Qty', 'negative_stock'],
    [4, 'Location', 'unknown_location'],
    [5, 'SKU', 'unknown_product'],
    [6, 'SKU', 'duplicate_row'],
    [7, 'SKU', 'duplicate_row'],
  ]);
  expect(await importFile(company, 'stock', lines)).toMatchObject({
    createdCount: 0,
    updatedCount: 0,
    unchangedCount: 1,
  });
  expect(await getStockLevel(company, id, store.id)).toMatchObject({
    onHand: 5,
    reorderPoint: 2,
    binCode: 'A-1',
    isLowStock: false,
  });
  expect(await countRows(pool, `stock_movements where product_id = '${id}'`)).toBe(1);
  expect(await countRows(pool, `notifications where content->>'productId' = '${id}'`)).toBe(0);

  await importFile(company, 'stock', ['SKU,On hand', 'VASE,8'], { locationId: store.id });
  expect(await getStockLevel(company, id, store.id)).toMatchObject({
    onHand: 8,
    reorderPoint: 2,
    binCode: 'A-1',
  });
});

test('an import of several batches reports its progress and raises one notification', async () => {
  const lines = ['SKU,Name,Reorder point,On hand', ...range(3_100).map((index) => `BULK-${index},Item,5,1`)];
  await importFile(company, 'products', lines);
  const notificationCount = await countRows(pool, 'notifications');

  const progressId = randomUUID();
  const lockHolder = await pool.connect();
  await lockHolder.query(`begin; select from products where sku = 'BULK-3099' for update`);
  const resultPromise = importFile(company, 'stock', lines, { progressId });
  const progress = await waitUntil(() =>
    manager.get(`/import-progress/${progressId}`).then((reply) => reply.recordCount > 0 && reply),
  ).finally(() => lockHolder.release(true));
  expect(progress).toEqual({ processedCount: 3_000, recordCount: 3_100 });
  expect((await resultPromise).createdCount).toBe(3_100);
  expect(await countRows(pool, 'notifications')).toBe(notificationCount + 1);
  expect(await countRows(pool, 'import_progress')).toBe(0);
});

test('without a name column, the description names a new product and renames no stored one', async () => {
  await importFile(company, 'products', ['Code,Description,Price', 'LEDGER-1,Blue mug,4']);
  await importFile(company, 'products', ['Code,Description', 'LEDGER-1,Holds 300 ml']);
  expect(await getProduct('LEDGER-1')).toMatchObject({ name: 'Blue mug', description: 'Holds 300 ml' });
});
