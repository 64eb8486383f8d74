import { randomUUID } from 'node:crypto';

import { range } from 'es-toolkit';
import { expect, test } from 'vitest';

import { MAX_OFFLINE_LINE_COUNT } from '@/domain/stocktakes/schemas';
import { createTestStore } from '@/tests/helpers/inventory';
import { createTestProduct } from '@/tests/helpers/records';
import { setUpTestCompany } from '@/tests/helpers/server';
import { importFile, parseCsv } from '@/tests/helpers/spreadsheets';
import { captureInstant, createTestStocktake } from '@/tests/helpers/stocktakes';

const company = await setUpTestCompany();
const { warehouse, manager, office } = company;

test('a range lists its products in natural bin order, page by page', async () => {
  const binCodes = ['A-10', 'B-1', null, 'A-2', 'A-1', 'A-10-3'];
  const binRange = { fromBinCode: 'a-2', toBinCode: 'a-10' };
  const { path } = await createTestStocktake(
    company,
    binCodes.map((binCode) => ({ binCode })),
    binRange,
  );
  const firstPage = await office.get(`${path}/lines?pageSize=2`);
  const lastPage = await office.get(`${path}/lines?pageSize=2&cursor=${firstPage.nextCursor}`);
  const lines = [...firstPage.items, ...lastPage.items];
  expect(lines.map((line) => line.binCode)).toEqual(['A-2', 'A-10', 'A-10-3']);
  expect(await office.get(`${path}/count-sheet`)).toEqual({ lines });
  expect((await office.get(`${path}/lines?search=a-10`)).items).toEqual(lines.slice(1));
});

test('the count sheet of a large stocktake has its first lines, in order', async () => {
  const { id: locationId } = await createTestStore(company, 'Large store');
  const skus = range(MAX_OFFLINE_LINE_COUNT + 1).map((index) => `SHEET-${String(index).padStart(4, '0')}`);
  const rows = ['SKU,Name,On hand', ...skus.map((sku) => `${sku},${sku},5`)];
  await importFile(company, 'products', rows);
  await importFile(company, 'stock', rows, { locationId });
  const { id } = await manager.post('/stocktakes', { locationId });
  const { lines } = await warehouse.get(`/stocktakes/${id}/count-sheet`);
  expect(lines.map((line) => line.product.sku)).toEqual(skus.slice(0, -1));
});

test('stocktakes of one location cannot overlap, also when they start at once', async () => {
  const productFields = ['A-1', 'B-1', 'C-1'].map((binCode) => ({ binCode }));
  const { locationId, stocktake, path } = await createTestStocktake(company, productFields, {
    fromBinCode: 'B',
  });
  const startStocktake = (fields) => warehouse.post('/stocktakes', { locationId, ...fields });
  for (const fields of [{}, { fromBinCode: 'A', toBinCode: 'C' }, { fromBinCode: 'B-1' }]) {
    await expect(startStocktake(fields)).rejects.toMatchObject({
      code: 'stocktake_overlap',
      data: { number: stocktake.number },
    });
  }
  await expect(startStocktake({ fromBinCode: 'D' })).rejects.toMatchObject({ code: 'stocktake_empty' });
  await expect(startStocktake({ fromBinCode: 'C', toBinCode: 'A' })).rejects.toMatchObject({
    errors: [{ field: 'toBinCode' }],
  });
  const results = await Promise.allSettled(range(4).map(() => startStocktake({ fromBinCode: 'A' })));
  expect(results.filter((result) => result.status === 'fulfilled')).toHaveLength(1);
  await warehouse.post(`${path}/cancel`);
  expect(await startStocktake({ fromBinCode: 'B', toBinCode: 'C' })).toMatchObject({
    totals: { lineCount: 2 },
  });
});

test('concurrent counts add up, a resent one counts once, and none changes stock', async () => {
  const { products, addCount, path, getBalances } = await createTestStocktake(company, [{ onHand: 30 }]);
  const options = { idempotencyKey: randomUUID() };
  await Promise.all([
    ...range(3).map(() => addCount(manager, products[0], 7, undefined, options)),
    ...range(10).map(() => addCount(warehouse, products[0], 2)),
  ]);
  expect((await office.get(`${path}/lines`)).items).toMatchObject([{ qtyShelf: 27, qtyVariance: -3 }]);
  expect(await getBalances()).toEqual([30]);
});

test("a correction replaces only the user's own counts, and keeps their time", async () => {
  const { products, addCount, sellUnits, path } = await createTestStocktake(company, [{ onHand: 17 }]);
  const correctionPath = `${path}/lines/${products[0].id}/correction`;
  await addCount(manager, products[0], 5);
  await expect(warehouse.post(correctionPath, { qty: 1 })).rejects.toMatchObject({ status: 404 });
  await addCount(warehouse, products[0], 120);
  await sellUnits(products[0], 4, await captureInstant());
  expect((await warehouse.post(correctionPath, { qty: 12 })).lines).toMatchObject([
    {
      status: 'matched',
      counts: [
        { userName: 'Maya Okafor', qty: 5, isVoided: false },
        { userName: 'Will Hartley', qty: 120, isVoided: true },
        { userName: 'Will Hartley', qty: 12, isVoided: false },
      ],
    },
  ]);
  await warehouse.post(correctionPath, { qty: null });
  expect((await manager.post(correctionPath, { qty: null })).lines).toMatchObject([{ status: 'uncounted' }]);
});

test('a recount voids the earlier counts, including one that arrives after it', async () => {
  const { products, addCount, decideLine } = await createTestStocktake(company, [{ onHand: 10 }]);
  const [product] = products;
  await addCount(manager, product, 6);
  const offlineCountTime = await captureInstant();
  expect((await decideLine(product, 'recount')).lines).toMatchObject([{ status: 'recount', qtyShelf: null }]);
  await addCount(manager, product, 10);
  const { lines } = await addCount(warehouse, product, 4, offlineCountTime);
  expect(lines).toMatchObject([{ status: 'matched', qtyShelf: 10 }]);
  expect(lines[0].counts.map((count) => count.isVoided)).toEqual([true, true, false]);
});

test("an offline scan of a case barcode counts the case's units", async () => {
  const { products, path } = await createTestStocktake(company, [{ onHand: 24 }]);
  await warehouse.post(`/products/${products[0].id}/barcodes`, { code: 'CASE-12', packQty: 12 });
  const body = { lines: [], unresolvedScans: [{ text: 'CASE-12', scanCount: 2 }] };
  expect((await warehouse.post(`${path}/counts`, body)).lines).toMatchObject([
    { status: 'matched', qtyShelf: 24 },
  ]);
});

test('offline scans are matched by the server, and an unknown code or product stores nothing', async () => {
  const { products, path } = await createTestStocktake(company, [{ onHand: 3 }]);
  const unlistedProduct = await createTestProduct(company);
  const unresolvedScans = [products[0].sku, unlistedProduct.sku, 'NO-SUCH'].map((text) => ({
    text,
    scanCount: 2,
  }));
  const body = { lines: [{ productId: products[0].id, qty: 1 }], unresolvedScans };
  await expect(warehouse.post(`${path}/counts`, body)).rejects.toMatchObject({ code: 'unknown_codes' });
  await expect(
    warehouse.post(`${path}/counts`, { lines: [...body.lines, { productId: randomUUID(), qty: 1 }] }),
  ).rejects.toMatchObject({ errors: [{ field: 'lines.1.productId' }] });
  expect((await warehouse.post(`${path}/counts`, { ...body, skipUnknownCodes: true })).lines).toMatchObject([
    { status: 'matched', qtyShelf: 3 },
    { status: 'variance', qtyShelf: 2, qtyExpected: 0 },
  ]);
});

test('variances are valued at cost, sorted by size and exported', async () => {
  const { products, addCount, path } = await createTestStocktake(company, [
    { onHand: 10, unitCost: '0.10', binCode: 'A-1' },
    { onHand: 10, unitCost: '4.25', binCode: 'A-2', name: '=Teapot' },
    { onHand: 10, unitCost: null, binCode: 'A-3' },
    { onHand: 10, unitCost: '9.00', binCode: 'A-4' },
    { onHand: 10, unitCost: '2.00', binCode: 'A-5' },
  ]);
  for (const [index, qty] of [13, 8, 9, 10].entries()) await addCount(warehouse, products[index], qty);
  expect((await office.get(path)).totals).toEqual({
    lineCount: 5,
    uncountedLineCount: 1,
    matchedLineCount: 1,
    gainLineCount: 1,
    gainValue: '0.30',
    lossLineCount: 2,
    lossValue: '-8.50',
    netValue: '-8.20',
    uncostedLineCount: 1,
    zeroableLineCount: 1,
    zeroableValue: '-20.00',
  });
  const query = 'status=variance&sort=variance';
  const { nextCursor } = await office.get(`${path}/lines?${query}&pageSize=1`);
  const { items } = await office.get(`${path}/lines?${query}&cursor=${nextCursor}`);
  expect(items.map((line) => line.varianceValue)).toEqual(['0.30', null]);
  expect(parseCsv(await office.get(`${path}/export?${query}`))).toMatchObject([
    {
      Bin: 'A-2',
      Product: "'=Teapot",
      Difference: '-2',
      'Difference at cost': '-8.50',
      'Counted by': 'Will Hartley',
    },
    { Bin: 'A-1', Expected: '10', 'On the shelf': '13' },
    { Bin: 'A-3', 'Difference at cost': '' },
  ]);
});
