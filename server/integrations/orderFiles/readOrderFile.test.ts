import { expect, test } from 'vitest';

import { getOutcomes, readLines } from '@/tests/helpers/orderFiles';

test('reads an Amazon report, in which quotes are ordinary characters', async () => {
  const rows = [
    'order-id|sku|product-name|quantity-purchased|quantity-to-ship|item-price|recipient-name|ship-address-1|fulfillment-channel',
    '111-1|CONE|"Big speaker cone|3|2|30.0|Sam Reed|10 King Street|',
    '111-2|MUG|Mug|1|0|5|Sam Reed|10 King Street|',
    '111-1|RULE|Ruler 12"|1|1|2.5|Sam Reed|10 King Street|',
    '111-3|MUG|Mug|1|1|5|Sam Reed|10 King Street|Amazon',
  ];
  expect(await readLines(...rows.map((row) => row.replaceAll('|', '\t')))).toMatchObject({
    format: 'amazon',
    orders: [
      {
        customer: { name: 'Sam Reed' },
        lines: [
          { title: '"Big speaker cone', qty: 2, unitPrice: '10.00' },
          { title: 'Ruler 12"', qty: 1, unitPrice: '2.50' },
        ],
      },
      { skipReason: 'shipped' },
      { skipReason: 'fulfilled_by_marketplace' },
    ],
  });
});

test('reads an eBay report with padding, a summary row and a footer', async () => {
  const file = await readLines(
    '\uFEFF,,,',
    'Sales record number,Order number,Buyer email,Post to name,Post to phone,Post to address 1,Item number,Item title,Quantity,Sold for,Sale date,Paid on date,Dispatched on date,Variation details',
    '"","",""',
    '1,05-1,Invalid Request,Mia Cole,--,3 Elm Row,,,3,,20-Nov-26,20-Nov-26,,',
    '1,05-1,,,,,901,Scarf,2,"£1,045.00",20-Nov-26,,,[Colour:Red]',
    '1,05-1,,,,,902,Hat,1,£8.00,20-Nov-26,,,',
    '2,05-2,,Leo Park,,4 Elm Row,902,Hat,1,£8.00,20-Nov-26,,,',
    '3,05-3,,Leo Park,,4 Elm Row,902,Hat,1,£8.00,20-Nov-26,20-Nov-26,21-Nov-26,',
    '',
    '3,record(s) downloaded,',
    'Seller ID : shop',
  );
  expect([file.format, ...getOutcomes(file)]).toEqual(['ebay', 'ship', 'unpaid', 'shipped']);
  expect(file.orders[0]).toMatchObject({
    createdAt: '2026-11-20T05:00:00.000Z',
    customer: { email: null },
    shipPhone: null,
    currency: 'GBP',
    lines: [
      { title: 'Scarf', variation: '[Colour:Red]', qty: 2, unitPrice: '1045.00' },
      { title: 'Hat', qty: 1 },
    ],
  });
});

test('reads Etsy order items and moves personalisation to the note', async () => {
  const file = await readLines(
    'Sale Date,Item Name,Buyer,Quantity,Price,Listing ID,Date Paid,Date Shipped,Ship Name,Ship Address1,Order ID,Variations',
    '01/02/25,Oak sign,Jo O&#39;Neil (jo88),1,13.2,5,01/02/2025,,Jo O&#39;Neil,1 Bay St,900,"Size:8&quot;,Personalization:Jo,\nwith love"',
    '01/02/25,Oak sign,,1,6,5,01/02/2025,01/03/2025,Al Ray,2 Bay St,901,',
  );
  expect([file.format, ...getOutcomes(file)]).toEqual(['etsy', 'ship', 'shipped']);
  expect(file.orders[0]).toMatchObject({
    createdAt: '2025-01-02T05:00:00.000Z',
    customer: { name: "Jo O'Neil" },
    shipName: "Jo O'Neil",
    note: 'Oak sign: Jo,\nwith love',
    lines: [{ variation: 'Size:8"', unitPrice: '13.20' }],
  });
});

test('reads the plain table', async () => {
  const file = await readLines(
    'Order number,Status,Customer name,Address,Pickup,Cash due,SKU,Quantity',
    'A1,,Ada,2 Mill Lane,,25,MUG,2',
    'A2,,Ben,,yes,,MUG,1',
    'A1,,,,,,JUG,1',
    'A3,Cancelled,,,,,,',
    'A4,,Cy,3 Mill Lane,,,MUG,1',
    'A4,,Di,9 High Street,,,MUG,1',
    'A5,,Ed,4 Mill Lane,,,MUG,1',
    ',,,,,,JUG,1',
    ',,Flo,5 Mill Lane,,,JUG,1',
    'A6,,Gus,6 Mill Lane,,,MUG,0',
    'A7,,,7 Mill Lane,,,MUG,1',
  );
  expect(file).toMatchObject({
    format: 'plain_table',
    orders: [
      {
        sourceId: 'A1',
        amountDue: '25.00',
        lines: [{ sku: 'MUG', title: 'MUG', qty: 2, unitPrice: null }, { sku: 'JUG' }],
      },
      { sourceId: 'A2', isPickup: true, shipAddress: '' },
      { sourceId: 'A3', skipReason: 'cancelled' },
      { sourceId: 'A4', problem: { code: 'conflicting_values', row: 7, column: 'Address' } },
      { sourceId: 'A5', problem: { code: 'missing_value', row: 9, column: 'Order number' } },
      { sourceId: null, problem: { code: 'missing_value', row: 10 } },
      { sourceId: 'A6', skipReason: 'nothing_to_ship' },
      { sourceId: 'A7', problem: { code: 'missing_value', row: 12, column: 'customer.name' } },
    ],
  });
});

test('an order number is the same under any number format', async () => {
  const rows = ['1 007', '"1,007"', "'1007"].map((number) => `${number},Ada,2 Mill Lane,MUG,1`);
  const { orders } = await readLines('Order,Customer,Address,SKU,Qty', ...rows);
  expect(orders).toMatchObject([{ sourceId: '1007', lines: [{}, {}, {}] }]);
});

test.each([
  ['Name,Shipping address,Shipping city,Shipping postcode', 'Ada,9 Depot Road,York,YO1'],
  ['Name,Delivery address,Town,Postcode', 'Ada,9 Depot Road,York,YO1'],
  [
    'Name,Address,City,County,Ship to street,Ship to city,Ship to zip',
    'Ada,2 Mill Lane,Bath,Avon,9 Depot Road,York,YO1',
  ],
])('ships to the whole delivery address of a table with %s', async (headers, cells) => {
  expect((await readLines(`Order,SKU,Qty,${headers}`, `1,MUG,1,${cells}`)).orders).toMatchObject([
    { shipName: 'Ada', shipAddress: '9 Depot Road, York, YO1' },
  ]);
});

test('two different orders with one number both fail, in a table and in JSON', async () => {
  const table = await readLines('Order,Customer,Pickup,SKU,Qty', '1,Ada,yes,MUG,1', '1,Ben,yes,JUG,1');
  expect(table.orders).toMatchObject([{ problem: { code: 'conflicting_values', column: 'Customer' } }]);

  const orders = [
    [1, 'Ada'],
    [1, 'Ben'],
    [2, 'Cy'],
    [2, 'Cy'],
  ].map(([number, name]) => ({
    number,
    customer: { name },
    isPickup: true,
    lines: [{ sku: 'MUG', qty: 1 }],
  }));
  expect(getOutcomes(await readLines(JSON.stringify(orders)))).toEqual([
    'conflicting_values',
    'conflicting_values',
    'ship',
    'ship',
  ]);
});

test('reads plain JSON', async () => {
  const order = {
    customer: { name: 'Ada' },
    shipAddress: '2 Mill Lane',
    lines: [{ sku: '007', qty: 2, unitPrice: 4.5 }],
  };
  const orders = [
    { ...order, number: 1, createdAt: '2026-05-13 11:00:00+0200' },
    { number: 'A2', status: 'cancelled' },
    { ...order, number: 'A3', lines: [{ sku: 'MUG', qty: -1 }] },
    null,
  ];
  expect(await readLines(JSON.stringify({ orders }))).toMatchObject({
    format: 'plain_json',
    orders: [
      {
        sourceId: '1',
        createdAt: '2026-05-13T09:00:00.000Z',
        lines: [{ sku: '007', qty: 2, unitPrice: '4.50' }],
      },
      { skipReason: 'cancelled' },
      { sourceId: 'A3', problem: { code: 'out_of_range', column: 'lines.0.qty', value: '-1' } },
      { outcome: 'error', sourceId: null },
    ],
  });
});

test.each([
  [
    'amazon-order-id\tsku\tquantity',
    {
      code: 'wrong_report',
      lacks: 'addresses',
      reportToDownload: expect.stringContaining('Unshipped Orders'),
    },
  ],
  ['order-id\tsku\tquantity-purchased\n1\tMUG\t1', { code: 'wrong_report', lacks: 'addresses' }],
  [
    'Sale Date,Order ID,Number of Items',
    { code: 'wrong_report', lacks: 'lines', reportToDownload: expect.stringContaining('Order Items') },
  ],
  [
    'Order ID,Listing ID,Item Name,Quantity,Date Paid',
    { code: 'missing_columns', columns: ['Date Shipped'] },
  ],
  ['Handle,Title,Variant SKU', { code: 'unknown_order_format' }],
  ['{"items":[]}', { code: 'unknown_order_format' }],
  ['{"orders":[{', { code: 'malformed_json' }],
])('refuses %j', async (text, problem) => {
  await expect(readLines(text)).rejects.toMatchObject({ problem });
});
