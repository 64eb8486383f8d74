import { expect, test } from 'vitest';

import { formatBinBarcode } from '@/domain/barcodes/binBarcodes';
import { createBinnedProduct, createTestStore } from '@/tests/helpers/inventory';
import { createTestPurchaseOrder } from '@/tests/helpers/purchasing';
import { createTestProduct, getStockLevel } from '@/tests/helpers/records';
import { setUpTestCompany } from '@/tests/helpers/server';
import { importFile, listErrors } from '@/tests/helpers/spreadsheets';

const company = await setUpTestCompany();
const { warehouse, office } = company;
const locationId = company.location.id;

async function listNames(query: string) {
  return (await office.get(`/inventory?${query}`)).items.map((item) => item.name);
}

test('bins are listed in natural order, and a bin code lists its products', async () => {
  const store = await createTestStore(company);
  for (const [name, binCode] of Object.entries({ Jug: 'K-10', Mug: 'K-2', Pot: 'K-2', Tin: null }))
    await createBinnedProduct(company, { name, binCode, locationId: store.id });
  await createBinnedProduct(company, { name: 'Urn', binCode: 'K-2' });

  expect((await office.get(`/bins?locationId=${store.id}`)).items).toEqual([
    { binCode: 'K-2', productCount: 2 },
    { binCode: 'K-10', productCount: 1 },
  ]);
  expect(await listNames(`binCode=k-2&locationId=${store.id}`)).toEqual(['Mug', 'Pot']);
  expect(await listNames('search=k-2')).toEqual(['Mug', 'Pot', 'Urn']);
  expect((await office.get(`/inventory?search=k-2&locationId=${locationId}`)).items).toMatchObject([
    { name: 'Urn', binCodes: ['K-2'] },
  ]);
});

test('bins are paged and searched by prefix without archived products', async () => {
  const store = await createTestStore(company, 'Bath shop');
  const products = [];
  for (const binCode of ['A-9', 'A-10', 'A-2', 'A-2', 'BA-1', '%-1'])
    products.push(await createBinnedProduct(company, { binCode, locationId: store.id }));
  for (const { id } of [products[0], products[2]]) await office.post(`/products/${id}/archive`);
  const getBins = (query) => office.get(`/bins?locationId=${store.id}&${query}`);

  const firstPage = await getBins('search=a&pageSize=1');
  expect(firstPage.items).toEqual([{ binCode: 'A-2', productCount: 1 }]);
  expect(await getBins(`search=a&pageSize=1&cursor=${firstPage.nextCursor}`)).toEqual({
    items: [{ binCode: 'A-10', productCount: 1 }],
    nextCursor: null,
  });
  expect((await getBins(`cursor=${firstPage.nextCursor}`)).items).toMatchObject([
    { binCode: 'A-10' },
    { binCode: 'BA-1' },
  ]);
  expect((await getBins('search=%25')).items).toMatchObject([{ binCode: '%-1' }]);
});

test('a search finds every bin that starts with it, in natural order', async () => {
  const store = await createTestStore(company, 'Wells shop');
  const binCodes = [
    '1-A',
    '12',
    'A',
    'A 7',
    'A-1',
    'A-01-2',
    'A-1-2',
    'A-2',
    'A-10',
    'A7',
    'AB',
    'AÉ',
    'A王',
    'Ä-1',
    'B',
    '🍎-1',
  ];
  for (const binCode of binCodes)
    await createBinnedProduct(company, { binCode, locationId: store.id, onHand: null });
  async function listBinCodes(search: string) {
    const { items } = await office.get(`/bins?${new URLSearchParams({ locationId: store.id, search })}`);
    return items.map((bin) => bin.binCode);
  }

  const sortedCodes = await listBinCodes('');
  expect(sortedCodes).toHaveLength(binCodes.length);
  for (const prefix of ['1', '1-', 'A', 'A-', 'A-1', 'A-1-', 'A-0', 'AÉ', 'Ä', '🍎', 'C'])
    expect(await listBinCodes(prefix), prefix).toEqual(sortedCodes.filter((code) => code.startsWith(prefix)));
});

test('a bin is assigned by product id or by an unresolved scan, and appears on purchase order lines', async () => {
  const { id: productId, sku } = await createTestProduct(company);
  const assignBin = (fields) =>
    warehouse.post('/bins/assignments', { locationId, binCode: 'b-1', ...fields });
  await expect(assignBin({})).rejects.toMatchObject({ errors: [{ field: 'productId' }] });
  await expect(assignBin({ unresolvedScan: { text: 'NO-SUCH' } })).rejects.toMatchObject({
    code: 'unknown_codes',
  });
  await assignBin({ unresolvedScan: { text: sku } });
  const order = await createTestPurchaseOrder(company, { lines: [{ productId, qtyOrdered: 1 }] });
  expect(order.lines[0].binCodesByLocationId).toEqual({ [locationId]: 'B-1' });
  expect((await assignBin({ productId, binCode: null })).stockLevels).toMatchObject([{ binCode: null }]);
});

test('a file of bins alone leaves stock unchanged, and a bin that became a date is refused', async () => {
  const { id, sku } = await createTestProduct(company, { onHand: 7 });
  await importFile(company, 'stock', ['SKU,Bin', `${sku},1-2`], { locationId });
  for (const text of ['02-Jan', '01/02/2003']) {
    const result = await importFile(company, 'stock', ['SKU,Bin', `${sku},${text}`], { locationId });
    expect(listErrors(result)).toEqual([[2, 'Bin', 'date_identifier']]);
  }
  expect(await getStockLevel(company, id)).toMatchObject({ onHand: 7, binCode: '1-2' });
  await expect(importFile(company, 'stock', ['SKU,Menge', `${sku},3`], { locationId })).rejects.toMatchObject(
    {
      data: { code: 'missing_columns', columns: ['On hand'] },
    },
  );
});

test('a bin label cannot become a SKU or a barcode', async () => {
  const { id } = await createTestProduct(company);
  const problem = { status: 422, errors: [{ code: 'bin_label' }] };
  await expect(
    createTestProduct(company, { sku: formatBinBarcode('A-1').toLowerCase() }),
  ).rejects.toMatchObject(problem);
  await expect(
    warehouse.post(`/products/${id}/barcodes`, { code: formatBinBarcode('A-1') }),
  ).rejects.toMatchObject(problem);
});

test('a product whose codes resemble a bin label can be edited, imported and scanned', async () => {
  const { id, sku, version } = await createTestProduct(company, { sku: 'BIN:20L', barcode: 'B22:60W' });
  await company.manager.patch(`/products/${id}`, { sku, version, name: 'Pedal bin' });
  await importFile(company, 'stock', ['SKU,Bin', `${sku},A-7`], { locationId });
  expect(await getStockLevel(company, id)).toMatchObject({ binCode: 'A-7' });
  for (const code of [sku, 'B22:60W'])
    expect(await warehouse.get(`/products/lookup?code=${code}`)).toMatchObject({ id, name: 'Pedal bin' });
});
