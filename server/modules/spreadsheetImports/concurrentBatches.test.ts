import { range } from 'es-toolkit';
import { expect, test } from 'vitest';

import { countRows } from '@/tests/helpers/database';
import { setUpTestCompany } from '@/tests/helpers/server';
import { importFile } from '@/tests/helpers/spreadsheets';

const BATCH_SIZE = 1_000;

const company = await setUpTestCompany({ DATABASE_POOL_SIZE: '4', LOG_LEVEL: 'silent' });
const { pool } = company;

test('a failed batch is reported after the concurrent batches have committed and raised their alerts', async () => {
  const skus = range(BATCH_SIZE + 1).map((index) => `MUG-${index}`);
  await importFile(company, 'products', ['SKU,Name,Reorder point', ...skus.map((sku) => `${sku},Mug,5`)]);
  await importFile(company, 'stock', ['SKU,Quantity', 'MUG-0,20']);
  const qtyByIndex = { 0: 1, [BATCH_SIZE]: 13 };
  const lines = ['SKU,Quantity', ...skus.map((sku, index) => `${sku},${qtyByIndex[index] ?? 20}`)];

  await pool.query('alter table stock_levels add constraint failing_batch check (on_hand <> 13)');
  await expect(importFile(company, 'stock', lines)).rejects.toMatchObject({ status: 500 });
  expect(await countRows(pool, 'stock_levels where on_hand > 0')).toBe(BATCH_SIZE);
  expect(await countRows(pool, `notifications where content->>'type' = 'low_stock'`)).toBe(1);

  await pool.query('alter table stock_levels drop constraint failing_batch');
  expect(await importFile(company, 'stock', lines)).toMatchObject({ unchangedCount: BATCH_SIZE, errors: [] });
  expect(await countRows(pool, 'stock_levels where on_hand > 0')).toBe(skus.length);
});
