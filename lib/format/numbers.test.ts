import { expect, test } from 'vitest';

import { formatCount, formatMoney, formatPercent, getCurrencySymbol, parseNumberText } from './numbers';

test.each([
  ['1234.5', 'GBP', '£1,234.50'],
  ['0', 'USD', '$0.00'],
  ['19.99', 'CAD', 'CA$19.99'],
  ['1500.00', 'JPY', '¥1,500'],
  ['-4.20', 'EUR', '-€4.20'],
  ['999999999999.99', 'USD', '$999,999,999,999.99'],
])('formatMoney(%s, %s) returns %s', (amount, currency, expected) => {
  expect(formatMoney(amount, currency)).toBe(expected);
});

test('getCurrencySymbol returns the symbol or code, with any number of decimal places', () => {
  expect(['GBP', 'JPY', 'CAD', 'KWD'].map(getCurrencySymbol)).toEqual(['£', '¥', 'CA$', 'KWD']);
});

test('formatCount uses the singular for 1 only', () => {
  expect([0, 1, 1_200].map((count) => formatCount(count, 'order'))).toEqual([
    '0 orders',
    '1 order',
    '1,200 orders',
  ]);
  expect(formatCount(2, 'box', 'boxes')).toBe('2 boxes');
});

test('formatPercent keeps one fraction digit', () => {
  expect([0, 0.07, 0.9649, 1].map(formatPercent)).toEqual(['0%', '7%', '96.5%', '100%']);
});

test.each([
  ['', null],
  ['  ', null],
  [' 12 ', 12],
  ['1.', 1],
  ['1.5', 1.5],
  ['1,5', 1.5],
  ['51,5074', 51.5074],
  ['-3', -3],
  ['+3', 3],
  ['-', NaN],
  ['.', NaN],
  ['1,000', NaN],
  ['1.2.3', NaN],
  ['1e3', NaN],
  ['0x10', NaN],
  ['12 kg', NaN],
])('parseNumberText(%j) returns %s', (text, expected) => {
  expect(parseNumberText(text)).toBe(expected);
});
