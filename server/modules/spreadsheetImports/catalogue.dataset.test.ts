import { readFileSync } from 'node:fs';

import { expect, test } from 'vitest';

import { TEST_WAREHOUSE } from '@/tests/helpers/company';
import { setUpTestCompany } from '@/tests/helpers/server';
import { importFile } from '@/tests/helpers/spreadsheets';

const company = await setUpTestCompany();

function getCounts({ createdCount, skippedCount, errors }) {
  const counts = { createdCount, skippedCount };
  for (const { code } of errors) counts[code] = (counts[code] ?? 0) + 1;
  return counts;
}

test.each([
  {
    path: 'products/woocommerce_sample_products.csv',
    products: { createdCount: 19, skippedCount: 6 },
    stock: { createdCount: 0, skippedCount: 25 },
    onHand: 0,
  },
  {
    path: 'products/shopify_apparel.csv',
    products: { createdCount: 96, skippedCount: 8 },
    stock: { createdCount: 96, skippedCount: 8 },
    onHand: 458,
  },
  {
    path: 'products/shopify_home_and_garden.csv',
    products: { createdCount: 21, skippedCount: 0 },
    stock: { createdCount: 21, skippedCount: 0 },
    onHand: 65,
  },
  {
    path: 'products/shopify_bicycles.csv',
    products: { skippedCount: 278, createdCount: 1055, code_in_use: 25, duplicate_row: 41 },
    stock: {
      skippedCount: 278,
      createdCount: 1037,
      unknown_product: 25,
      negative_stock: 18,
      duplicate_row: 41,
    },
    onHand: 46998,
  },
  {
    path: 'northwind/products.csv',
    products: { createdCount: 77, skippedCount: 0 },
    stock: { createdCount: 77, skippedCount: 0 },
    onHand: 3_119,
  },
])('$path is imported as products and as stock, once', async ({ path, onHand, ...expectedCountsByKind }) => {
  const file = readFileSync(`${process.env.DATASET_DIR}/${path}`);
  const { id: locationId } = await company.manager.post('/locations', { ...TEST_WAREHOUSE, name: path });
  for (const [kind, expectedCounts] of Object.entries(expectedCountsByKind)) {
    const preview = await importFile(company, kind, file, { locationId, dryRun: true });
    expect(await importFile(company, kind, file, { locationId })).toEqual(preview);
    expect(getCounts(preview)).toEqual(expectedCounts);
    expect(await importFile(company, kind, file, { locationId })).toMatchObject({
      changes: [],
      errors: preview.errors,
    });
  }
  const { rows } = await company.pool.query(
    'select coalesce(sum(on_hand), 0)::int as sum from stock_levels where location_id = $1',
    [locationId],
  );
  expect(rows[0].sum).toBe(onHand);
});
