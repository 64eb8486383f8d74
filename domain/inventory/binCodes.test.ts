import { expect, test } from 'vitest';

import { compareBinCodes, expandBinRange, isBinInRange, sortByBinCode } from './binCodes';

test('sorts bin codes in natural order, case-insensitively, with null last', () => {
  const expectedOrder = ['2', '10', 'A-1', 'A-1-3', 'A-02', 'a-2', 'A-10', 'B-1', null];
  expect([...expectedOrder].reverse().sort(compareBinCodes)).toEqual(expectedOrder);
  const items = expectedOrder.map((binCode) => ({ binCode }));
  expect(sortByBinCode([...items].reverse())).toEqual(items);
});

test.each([
  ['A-2', 'A-10', ['A-02', 'A-9', 'A-10', 'A-10-3', 'A-10B'], ['A-1', 'A-11', 'A-100', 'B-3']],
  ['A', 'B', ['A', 'A-1', 'B-10', 'B7'], ['BAY', 'C-1', '1']],
])('the range %s to %s has %j and not %j', (fromBinCode, toBinCode, includedCodes, excludedCodes) => {
  const codes = [...includedCodes, ...excludedCodes];
  expect(codes.filter((code) => isBinInRange(code, { fromBinCode, toBinCode }))).toEqual(includedCodes);
});

test.each([
  ['a-9', 'A-11', ['A-9', 'A-10', 'A-11']],
  ['A-09', 'B-10', ['A-09', 'A-10', 'B-09', 'B-10']],
  ['DOCK', 'DOCK', ['DOCK']],
  ['1-1', '999999999-999999999', ['1-1', '1-2', '1-3', '1-4', '1-5']],
  ['A-5', 'A-1', []],
  ['A-1', 'A-1-4', []],
  ['DOCK', 'YARD', []],
])('expands %s to %s', (fromBinCode, toBinCode, expectedCodes) => {
  expect(expandBinRange({ fromBinCode, toBinCode }, 5)).toEqual(expectedCodes);
});
