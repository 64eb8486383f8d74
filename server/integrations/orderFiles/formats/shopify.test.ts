import { expect, test } from 'vitest';

import { buildShopifyExport } from '@/dev/standIns/marketplaceExport';
import { getOutcomes, readLines } from '@/tests/helpers/orderFiles';

const lines = [{ sku: 'MUG' }];

test('joins continuation rows into one order', async () => {
  const csv = buildShopifyExport([
    {
      name: '#1001',
      createdAt: new Date('2026-05-13T09:01:12Z'),
      customerName: 'Ada Byrne',
      email: 'ada@example.com',
      phone: '0117 496 0000',
      street: '2 Mill Lane',
      postcode: '0842',
      note: 'Side door,\n"blue" gate',
      lines: [
        { sku: '007', title: 'Mug', qty: 2, unitPrice: '4.5' },
        { sku: '', title: 'Jug' },
      ],
    },
  ]);
  expect(await readLines(csv)).toEqual({
    format: 'shopify',
    orders: [
      {
        outcome: 'ship',
        sourceId: '#1001',
        sourceNumber: '#1001',
        createdAt: '2026-05-13T09:01:12.000Z',
        customer: { name: 'Ada Byrne', email: 'ada@example.com', phone: '0117 496 0000' },
        shipName: 'Ada Byrne',
        shipPhone: '0117 496 0000',
        shipAddress: '2 Mill Lane, Bristol, 0842, GB',
        isPickup: false,
        currency: 'GBP',
        amountDue: null,
        note: 'Side door,\n"blue" gate',
        lines: [
          { sku: '007', title: 'Mug', variation: null, qty: 2, unitPrice: '4.50' },
          { sku: null, title: 'Jug', variation: null, qty: 1, unitPrice: '10.00' },
        ],
      },
    ],
  });
});

test('ships paid and cash-on-delivery orders only', async () => {
  const statuses = ['cash_on_delivery', 'paid', 'unpaid', 'fulfilled', 'cancelled'];
  const file = await readLines(
    buildShopifyExport(statuses.map((status) => ({ name: status, status, lines }))),
  );
  expect(getOutcomes(file)).toEqual(['ship', 'ship', 'unpaid', 'shipped', 'cancelled']);
  expect(file.orders[0].amountDue).toBe('10.00');
});

test.each([
  ['true,fulfilled', { lines: [{ sku: 'JUG' }] }],
  ['false,pending', { lines: [{ sku: 'JUG' }] }],
  ['true,partial', { problem: { code: 'partly_shipped_line', row: 2 } }],
  ['true,lost', { problem: { code: 'invalid_value', column: 'Lineitem fulfillment status', value: 'lost' } }],
])('handles a line marked %s', async (cells, expected) => {
  const csv = buildShopifyExport([{ name: '#1', lines: [...lines, { sku: 'JUG' }] }]);
  expect((await readLines(csv.replace('true,pending', cells))).orders).toMatchObject([expected]);
});

test.each([
  ['Local pickup', true],
  ['Collect from our Greenpoint store', true],
  ['Click & Collect', true],
  ['DPD Pickup', false],
  ['Pickup point', false],
])('reads the shipping method %s as isPickup %s', async (method, isPickup) => {
  const csv = buildShopifyExport([{ name: '#1', lines }]).replace('Standard', method);
  expect((await readLines(csv)).orders).toMatchObject([{ isPickup }]);
});

test('fails the order in which a download was cut off', async () => {
  const csv = buildShopifyExport(['#1', '#2'].map((name) => ({ name, lines })));
  expect(getOutcomes(await readLines(csv.slice(0, csv.lastIndexOf(' Road'))))).toEqual([
    'ship',
    'truncated_row',
  ]);
});

test('a bad cell fails its own order only, and cannot hide a cancellation', async () => {
  const invalidLines = [{ sku: 'MUG', qty: 1.5 }];
  const file = await readLines(
    buildShopifyExport([
      { name: '#1', lines: invalidLines },
      { name: '#2', lines },
      { name: '#3', lines: invalidLines, status: 'cancelled' },
      { name: '#4', lines, street: '' },
    ]),
  );
  expect(getOutcomes(file)).toEqual(['fractional_quantity', 'ship', 'cancelled', 'missing_address']);
  expect(file.orders[0]).toMatchObject({
    sourceId: '#1',
    problem: { row: 2, column: 'Lineitem quantity', value: '1.5' },
  });
});
