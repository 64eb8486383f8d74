import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

import { sumBy } from 'es-toolkit';
import { expect, test } from 'vitest';

import { openTableFile, readTable } from '.';

async function loadRows(path, columns, hasLiteralQuotes) {
  const file = await openTableFile(await readFile(join(process.env.DATASET_DIR, path)));
  return readTable(
    file,
    { columns, requiredColumns: Object.keys(columns), hasLiteralQuotes },
    { timeZone: 'UTC' },
  ).rows;
}

test.each([
  ['shopify_apparel.csv', 96, 95, 458],
  ['shopify_bicycles.csv', 1_121, 1_118, 48_060],
  ['shopify_home_and_garden.csv', 21, 0, 65],
])('%s has %i variants, %i SKUs and %i units', async (fileName, ...expectedCounts) => {
  const rows = await loadRows(`products/${fileName}`, {
    sku: ['Variant SKU'],
    price: ['Variant Price'],
    qty: ['Variant Inventory Qty'],
  });
  const variants = rows.filter((row) => row.readMoney('price') !== null);
  expect([
    variants.length,
    variants.filter((row) => row.readIdentifier('sku')).length,
    sumBy(variants, (row) => row.readQuantity('qty', -Infinity)),
  ]).toEqual(expectedCounts);
});

test("Amazon's all-orders report has 132 orders, 133 lines and 146 units", async () => {
  const rows = await loadRows(
    'orders/amazon_all_orders.txt',
    { id: ['amazon-order-id'], qty: ['quantity'] },
    true,
  );
  const orderIds = new Set(rows.map((row) => row.readIdentifier('id')));
  expect([orderIds.size, rows.length, sumBy(rows, (row) => row.readQuantity('qty'))]).toEqual([
    132, 133, 146,
  ]);
});

test('Northwind has 830 orders from 1996-07-04 to 1998-05-06', async () => {
  const rows = await loadRows('northwind/orders.csv', { date: ['Order date'] });
  const dates = rows.map((row) => row.readDate('date')).sort();
  expect([dates.length, dates[0], dates.at(-1)]).toEqual([830, '1996-07-04', '1998-05-06']);
});
