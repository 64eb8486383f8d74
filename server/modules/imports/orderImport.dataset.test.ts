import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

import { expect, test } from 'vitest';

import { createTestConnection } from '@/tests/helpers/imports';
import { setUpTestCompany } from '@/tests/helpers/server';

const company = await setUpTestCompany();

function readSample(fileName: string) {
  return readFile(join(process.env.DATASET_DIR, 'orders', fileName));
}

test.each([
  ['shopify_orders.csv', 50, 8],
  ['ebay_orders_us.csv', 24, 0],
  ['etsy_sold_order_items.csv', 185, 0],
  ['amazon_order_report_synthetic.txt', 1, 1],
])(
  '%s: of %i orders, %i are imported once and the rest are skipped',
  async (fileName, orderCount, importedCount) => {
    const { uploadFile } = await createTestConnection(company);
    const bytes = await readSample(fileName);
    const summary = await uploadFile(bytes);
    expect(summary).toMatchObject({ importedCount, skippedCount: orderCount - importedCount, errors: [] });
    expect(await uploadFile(bytes)).toMatchObject({ importedCount: 0, skippedCount: orderCount, errors: [] });
  },
);

test.each(['amazon_all_orders.txt', 'ebay_multi_item_synthetic.csv'])(
  '%s is refused, naming the report to download',
  async (fileName) => {
    const { uploadFile } = await createTestConnection(company);
    await expect(uploadFile(await readSample(fileName))).rejects.toMatchObject({
      status: 422,
      data: { code: 'wrong_report', lacks: 'addresses', reportToDownload: expect.any(String) },
    });
  },
);

test('creating the proposed products leaves no order that needs review', async () => {
  const { items } = await company.office.get('/unmapped-items');
  await company.office.post('/sku-mappings', {
    mappings: items.map((item) => ({ ...item, newProduct: item.proposedProduct })),
  });
  expect((await company.office.get('/orders?needsReview=true')).items).toEqual([]);
});
