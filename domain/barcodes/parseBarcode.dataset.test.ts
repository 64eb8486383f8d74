import { readFileSync } from 'node:fs';
import path from 'node:path';

import { snakeCase } from 'es-toolkit';
import Papa from 'papaparse';
import { expect, test } from 'vitest';

import { normalizeProductCode, normalizeTrackingNo } from './normalize';
import { parseBarcode } from './parseBarcode';

const vectors = Papa.parse(readFileSync(path.join(process.env.DATASET_DIR, 'barcodes.csv'), 'utf8'), {
  header: true,
  skipEmptyLines: true,
}).data.map((row) => ({
  ...row,
  text: JSON.parse(`"${row.scanned_text_escaped}"`),
  symbology: row.symbology || undefined,
}));

test.each(vectors)('parses $id', (vector) => {
  const { kind, value = '', alternateValue, ...attributes } = parseBarcode(vector.text, vector.symbology);
  const attributePairs = Object.entries(attributes)
    .filter(([, attribute]) => attribute !== undefined)
    .map(([name, attribute]) => `${snakeCase(name)}=${attribute}`);

  expect({ kind, value }).toEqual({ kind: vector.expected_kind, value: vector.expected_value });
  expect(attributePairs.sort()).toEqual(vector.expected_attributes.split(';').filter(Boolean).sort());
});

test.each(vectors.filter((vector) => vector.expected_kind === 'gtin'))(
  'normalizes product code $id',
  (vector) => {
    expect(normalizeProductCode(vector.text, vector.symbology)).toBe(vector.expected_value);
  },
);

test.each(vectors.filter((vector) => vector.expected_kind === 'tracking'))(
  'normalizes tracking number $id',
  (vector) => {
    expect(normalizeTrackingNo(vector.text)).toBe(vector.expected_value);
    expect(normalizeTrackingNo(vector.expected_value)).toBe(vector.expected_value);
  },
);
