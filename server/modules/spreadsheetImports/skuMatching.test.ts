import { expect, test } from 'vitest';

import { createTestProduct, getStockLevel } from '@/tests/helpers/records';
import { setUpTestCompany } from '@/tests/helpers/server';
import { importFile, listErrors } from '@/tests/helpers/spreadsheets';

const company = await setUpTestCompany();
const { manager } = company;

test('a SKU that lost its leading zeros matches the stored product in each kind of file', async () => {
  const { id } = await createTestProduct(company, { sku: '00123', name: 'Mug' });
  await createTestProduct(company, { sku: '0124', name: 'Jug', barcode: 'JUG-1' });

  expect(
    await importFile(company, 'products', [
      'SKU,Name,Price,Barcode',
      '123,Mug,4.50,',
      '124,Large jug,6,JUG-1',
    ]),
  ).toMatchObject({ createdCount: 0, updatedCount: 2, errors: [] });
  expect(await manager.get(`/products/${id}`)).toMatchObject({ sku: '00123', unitPrice: '4.50' });

  await importFile(company, 'stock', ['SKU,Quantity', '123,17']);
  expect(await getStockLevel(company, id)).toMatchObject({ onHand: 17 });
  expect(
    await importFile(company, 'purchase-orders', [
      'Supplier,Expected date,SKU,Quantity',
      'Kiln,2030-01-20,123,5',
    ]),
  ).toMatchObject({ createdCount: 1, errors: [] });
});

test.each([
  ['another name', ['020'], ['20,Bowl,1']],
  ['several stored forms', ['030', '0030'], ['30,Mug,1']],
  ['other zeros in the file', ['040'], ['40,Mug,1', '041,Plate,1']],
])('a SKU without its leading zeros is refused with %s', async (_description, storedSkus, rows) => {
  for (const sku of storedSkus) await createTestProduct(company, { sku, name: 'Mug' });
  const result = await importFile(company, 'products', ['SKU,Name,Price', ...rows]);
  expect(listErrors(result)).toEqual([[2, 'SKU', 'missing_leading_zeros']]);
});

test('both forms of a SKU are distinct products once the file or the catalogue lists both', async () => {
  await createTestProduct(company, { sku: '050', name: 'Mug' });
  expect(await importFile(company, 'products', ['SKU,Name', '050,Mug', '50,Bowl'])).toMatchObject({
    createdCount: 1,
    unchangedCount: 1,
  });
  expect(await importFile(company, 'products', ['SKU,Name', '50,Deep bowl'])).toMatchObject({
    changes: [{ label: '50', outcome: 'updated' }],
  });
});
