import { expect, it } from 'vitest';
import { z } from 'zod';

import { currencySchema, idSchema, moneySchema, nameSchema, qtySchema } from '@/domain/common/schemas';

import { getValidationMessage } from './issueMessages';

it.each([
  ['  ', 'Required', nameSchema],
  [null, 'Required', idSchema],
  ['x'.repeat(201), 'Use at most 200 characters', nameSchema],
  [0, 'Enter 1 or more', qtySchema],
  [1.5, 'Enter a whole number', qtySchema],
  [NaN, 'Enter a number', qtySchema],
  [2_000_000, 'Enter 1,000,000 or less', qtySchema],
  [1e30, 'Enter a smaller number', qtySchema],
  ['1.234', 'Enter an amount such as 12.50', moneySchema],
  ['pounds', 'Enter a three-letter code such as GBP', currencySchema],
  ['a@', 'Enter a valid email address', z.email()],
  ['a', 'Already in use', z.string().refine(() => false, { params: { code: 'duplicate_value' } })],
  [3, null, qtySchema],
])('words the issue of input %#', (value, expectedMessage, schema) => {
  expect(getValidationMessage(schema, value)).toBe(expectedMessage);
});
