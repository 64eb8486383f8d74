import { expect, test } from 'vitest';

import { formatBinBarcode, parseBinBarcode } from './binBarcodes';

test.each(['A-01-2', 'SHELF 4/B', '50%', '%41', 'ПОЛКА-1', '𠮷-1', '4006381333931'])(
  'encodes %s as ASCII and parses it back',
  (binCode) => {
    const text = formatBinBarcode(binCode);
    expect(text).toMatch(/^B\d\d:[ -~]+$/);
    expect(parseBinBarcode(`]C0${text.toLowerCase()}\r`)).toBe(binCode);
  },
);

test('encodes a lone surrogate as the replacement character', () => {
  expect(formatBinBarcode('A\ud800')).toBe('B95:A%EF%BF%BD');
});

test.each(['A-01-2', 'BIN:20L', 'B22:60W', 'B00:', '4006381333931'])(
  'does not parse %s as a bin label',
  (text) => {
    expect(parseBinBarcode(text)).toBeNull();
  },
);
