import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

import { countBy, sumBy } from 'es-toolkit';
import Papa from 'papaparse';
import { expect, test } from 'vitest';

import { readOrderFile } from './readOrderFile';

async function readOrders(bytes) {
  return [...(await readOrderFile(bytes, { timeZone: 'UTC' })).orders];
}

function loadSample(fileName) {
  return readFile(join(process.env.DATASET_DIR, 'orders', fileName));
}

/** Overwrites the given columns in every data row of a CSV file. */
function overwriteColumns(bytes, valuesByHeader) {
  const { data: rows } = Papa.parse(bytes.toString(), { delimiter: ',', skipEmptyLines: 'greedy' });
  const [headers, ...dataRows] = rows;
  for (const row of dataRows.filter(({ length }) => length === headers.length)) {
    for (const [header, value] of Object.entries(valuesByHeader)) row[headers.indexOf(header)] = value;
  }
  return Buffer.from(Papa.unparse(rows));
}

async function countShippableItems(bytes) {
  const orders = (await readOrders(bytes)).filter((order) => order.outcome === 'ship');
  const lines = orders.flatMap((order) => order.lines);
  return [orders.length, lines.length, sumBy(lines, (line) => line.qty)];
}

test.each([
  ['shopify_orders.csv', { ship: 8, shipped: 27, unpaid: 13, cancelled: 2 }],
  ['etsy_sold_order_items.csv', { shipped: 185 }],
  ['ebay_orders_us.csv', { shipped: 24 }],
  ['amazon_order_report_synthetic.txt', { ship: 1 }],
])('%s yields %j', async (fileName, expectedCounts) => {
  const orders = await readOrders(await loadSample(fileName));
  expect(countBy(orders, (order) => order.skipReason ?? order.outcome)).toEqual(expectedCounts);
});

test.each([
  ['amazon_all_orders.txt', 'Amazon Unshipped Orders'],
  ['ebay_multi_item_synthetic.csv', 'eBay Orders report'],
])('%s is refused because it has no addresses', async (fileName, reportName) => {
  await expect(readOrders(await loadSample(fileName))).rejects.toMatchObject({
    problem: {
      code: 'wrong_report',
      lacks: 'addresses',
      reportToDownload: expect.stringContaining(reportName),
    },
  });
});

test.each([
  [
    'shopify_orders.csv',
    [50, 101, 101],
    {
      'Financial Status': 'paid',
      'Fulfillment Status': 'unfulfilled',
      'Cancelled at': '',
      'Lineitem fulfillment status': 'pending',
      'Lineitem requires shipping': 'true',
      'Shipping Address1': '1 Example Street',
    },
  ],
  ['etsy_sold_order_items.csv', [185, 205, 211], { 'Date Shipped': '' }],
  ['ebay_orders_us.csv', [24, 24, 30], { 'Shipped On Date': '' }],
  [
    'ebay_multi_item_synthetic.csv',
    [13, 14, 14],
    { 'Ship To Name': 'Ada', 'Ship To Address 1': '1 Example Street' },
  ],
])(
  '%s has %j orders, lines and units when every order is open',
  async (fileName, expectedCounts, valuesByHeader) => {
    expect(await countShippableItems(overwriteColumns(await loadSample(fileName), valuesByHeader))).toEqual(
      expectedCounts,
    );
  },
);

test('the Amazon order report has 1 order, 1 line and 2 units', async () => {
  expect(await countShippableItems(await loadSample('amazon_order_report_synthetic.txt'))).toEqual([1, 1, 2]);
});
