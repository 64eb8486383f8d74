import { expect, test } from 'vitest';

import { createEnumOptions, formatInitials } from './labels';

test('createEnumOptions labels each value in sentence case', () => {
  expect(createEnumOptions(['new', 'out_for_delivery'])).toEqual([
    { value: 'new', label: 'New' },
    { value: 'out_for_delivery', label: 'Out for delivery' },
  ]);
});

test.each([
  ['Ada King Lovelace', 'AL'],
  ['  émile ', 'É'],
  ['Smith & Sons (Leeds)', 'SL'],
  ['Иван Петров', 'ИП'],
  ['🙂', ''],
])('formatInitials(%j) returns %j', (name, expected) => {
  expect(formatInitials(name)).toBe(expected);
});
