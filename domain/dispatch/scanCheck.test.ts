import fc from 'fast-check';
import { expect, test } from 'vitest';

import { evaluatePackagingScan, findOrderByPackaging, getValidScans, validateDispatch } from './scanCheck';

const order = {
  number: 'SO-1001',
  status: 'labelled',
  boxMarks: ['BX-1000001', 'BX-1000002'],
  trackingNo: '15501234567890',
};
const CARRIER_BARCODE = '%0BS14NT15501234567890812826';
const NO_SCANS = { boxMarks: [], trackingNo: null };

test.each([
  ['bx-1000002\r', { part: 'box', outcome: 'match', boxNumber: 2 }],
  [CARRIER_BARCODE, { part: 'label', outcome: 'match' }],
  ['BX-1000003', { part: 'box', outcome: 'mismatch' }],
  ['LB1000000001', { part: 'label', outcome: 'mismatch' }],
  ['', { part: 'box', outcome: 'mismatch' }],
])('the scan %j gives %j', (text, expected) => {
  expect(evaluatePackagingScan(order, NO_SCANS, text)).toMatchObject(expected);
  expect(findOrderByPackaging([order], text)).toBe(expected.outcome === 'match' ? order : undefined);
});

test('any sequence of scans counts each code once, and permits dispatch exactly when all were scanned', () => {
  const requiredCodes = [...order.boxMarks, CARRIER_BARCODE];
  const scanSequences = fc.array(fc.constantFrom(...requiredCodes, 'BX-1000003', 'LB1000000001'));
  fc.assert(
    fc.property(scanSequences, (texts) => {
      let scanned = NO_SCANS;
      let matchCount = 0;
      for (const text of texts) {
        const scan = evaluatePackagingScan(order, scanned, text);
        scanned = scan.scanned ?? scanned;
        matchCount += Number(scan.outcome === 'match');
      }
      expect(matchCount).toBe(requiredCodes.filter((code) => texts.includes(code)).length);
      expect(validateDispatch(order, scanned) === null).toBe(matchCount === requiredCodes.length);
    }),
    { seed: 1 },
  );
});

test('scans of replaced boxes and labels no longer count', () => {
  const scanned = { boxMarks: ['BX-1000000', 'BX-1000002'], trackingNo: 'LB1000000001' };
  expect(getValidScans(order, scanned)).toEqual({ boxMarks: ['BX-1000002'], trackingNo: null });
});
