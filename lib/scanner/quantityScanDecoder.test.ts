import { expect, test } from 'vitest';

import { createQuantityScanDecoder } from './quantityScanDecoder';

const BARCODE = '5012345678900';

/** Enters each of `runs` at 10 ms a key, two seconds apart, into a field that held a selected "5". */
function decodeRuns(runs: string[], blurDelayMs = 10) {
  const decoder = createQuantityScanDecoder('5');
  let text = '';
  let timeMs = 0;
  for (const run of runs) {
    timeMs += 2_000;
    for (const character of run) decoder.recordChange((text += character), (timeMs += 10));
  }
  return decoder.decodeScan(timeMs + blurDelayMs);
}

test.each([
  [[BARCODE], { scannedText: BARCODE, initialText: '5' }],
  [['MUG-1'], { scannedText: 'MUG-1', initialText: '5' }],
  [['1', '2', BARCODE], { scannedText: BARCODE, initialText: '12' }],
  [['1000000'], null],
  [[...'12345678'], null],
  [[], null],
])('the runs %j decode to %j', (runs, expectedScan) => {
  expect(decodeRuns(runs)).toEqual(expectedScan);
});

test('text that stays in the field until a later blur is not a scan', () => {
  expect(decodeRuns([BARCODE], 2_000)).toBeNull();
});
