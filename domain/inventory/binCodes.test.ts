import { expect, test } from 'vitest';

import { compareBinCodes } from './binCodes';

test('sorts bin codes in natural order, case-insensitively, with null last', () => {
  const expectedOrder = ['2', '10', 'A-1', 'A-1-3', 'A-02', 'a-2', 'A-10', 'B-1', null];
  expect([...expectedOrder].reverse().sort(compareBinCodes)).toEqual(expectedOrder);
});
