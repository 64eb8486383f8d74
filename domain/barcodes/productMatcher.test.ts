import { expect, test } from 'vitest';

import { createProductMatcher } from './productMatcher';

const mug = {
  sku: 'Mug-01',
  barcodes: [
    { code: '042563008123', packQty: 1 },
    { code: '10042563008120', packQty: 6 },
    { code: 'PEN', packQty: 1 },
  ],
};
const pen = { sku: 'pen', barcodes: [{ code: '06543217', packQty: 1 }] };
const book = { sku: '4006381333931', barcodes: [] };
const matchProduct = createProductMatcher([mug, pen, book]);

test.each([
  ['a SKU in another case', ' mUG-01\r', mug, 1],
  ['a UPC-A', '042563008123', mug, 1],
  ['that UPC-A with a leading zero', '0042563008123', mug, 1],
  ['a case barcode', '10042563008120', mug, 6],
  ['a pallet label of four cases', ']C10210042563008120374', mug, 24],
  ['a SKU that is also the barcode of another product', 'PEN', pen, 1],
  ['a stored UPC-E that the camera expanded', '0065100004327', pen, 1],
  ['a SKU that is a GTIN, inside GS1 data', '(01)04006381333931(10)A', book, 1],
])('matches %s', (_description, text, product, qty) => {
  expect(matchProduct({ text })).toEqual({ product, qty });
});

test('returns null for an unknown code', () => {
  expect(matchProduct({ text: '5000112637922' })).toBeNull();
});
