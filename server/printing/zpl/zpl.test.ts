import { inflateSync } from 'node:zlib';

import { range } from 'es-toolkit';
import { expect, test } from 'vitest';

import { rasterizePdfPage } from '@/tests/helpers/pdf';
import { decodeZplBarcodes } from '@/tests/helpers/zpl';

import { renderItemLabels } from '../itemLabels';
import { createBitmap } from './bitmap';
import { formatBitmapCommands } from './commands';

const NEIGHBOR_OFFSETS = [-1, 0, 1].flatMap((x) => [-1, 0, 1].map((y) => [x, y]));

function parseGraphicFields(zpl) {
  const pattern = /\^FO0,(\d+)\^GFA,(\d+),\2,(\d+),:Z64:([^:]+):[\dA-F]{4}\^FS/g;
  return Array.from(zpl.matchAll(pattern), ([, y, byteCount, bytesPerRow, base64Text]) => ({
    y: Number(y),
    byteCount: Number(byteCount),
    bytesPerRow: Number(bytesPerRow),
    bytes: inflateSync(Buffer.from(base64Text, 'base64')),
  }));
}

test.each([
  'Łucja Dvořák-Nguyễn',
  'Александра Ёлкина',
  'Ελένη Παπαδοπούλου',
  '张伟 さくら 김민준',
  'שלום עולם 12',
  'محمد علي',
  'สม Taro',
])('draws %s as the PDF does, to within one dot', async (title) => {
  const labels = [{ title, code: 'M1' }];
  const { width, height, data } = await rasterizePdfPage(await renderItemLabels({ labels }), 0, 300);
  const zpl = Buffer.from(await renderItemLabels({ labels, format: 'zpl_300' })).toString();
  const [{ bytes, bytesPerRow }] = parseGraphicFields(zpl);
  const getPdfGray = (x, y) => data[(y * width + x) * 4];
  const isZplBlack = (x, y) => (bytes[y * bytesPerRow + (x >> 3)] & (0x80 >> (x % 8))) !== 0;

  const mismatches = [];
  // The bars in between are aligned to 203 dpi in the PDF.
  const textRows = [...range(70), ...range(300, height)];
  for (const y of textRows) {
    for (let x = 0; x < width; x += 1) {
      const isExtra =
        isZplBlack(x, y) && NEIGHBOR_OFFSETS.every(([dx, dy]) => getPdfGray(x + dx, y + dy) > 200);
      const isMissing =
        getPdfGray(x, y) < 64 && !NEIGHBOR_OFFSETS.some(([dx, dy]) => isZplBlack(x + dx, y + dy));
      if (isExtra || isMissing) mismatches.push(`${x},${y}`);
    }
  }
  expect(mismatches.slice(0, 10)).toEqual([]);
});

test.each(['zpl_203', 'zpl_300'])(
  'encodes each item symbology in %s, with copies as a quantity',
  async (format) => {
    const codes = ['4006381333931', '73513537', 'BTL-750-STEEL', 'ЧАЙ-01'];
    const zplBytes = await renderItemLabels({
      labels: codes.map((code, index) => ({ title: 'Steel bottle', code, copyCount: index + 1 })),
      format,
    });
    expect((await decodeZplBarcodes(zplBytes)).flat()).toEqual(
      ['EAN13', 'EAN8', 'Code128', 'QRCode'].map((symbology, index) => ({
        format: symbology,
        text: codes[index],
      })),
    );
    expect(
      Buffer.from(zplBytes)
        .toString()
        .match(/\^PQ\d+/g),
    ).toEqual(['^PQ1', '^PQ2', '^PQ3', '^PQ4']);
  },
);

test('splits a 4 × 6 in label at 300 dpi into adjacent fields of at most 99,999 bytes', () => {
  const bitmap = createBitmap(1_200, 1_800);
  bitmap.bytes.forEach((_, index) => (bitmap.bytes[index] = index % 251));
  const fields = parseGraphicFields(formatBitmapCommands(bitmap));
  expect(fields.map(({ y, byteCount }) => [y, byteCount])).toEqual([
    [0, 99_900],
    [666, 99_900],
    [1_332, 70_200],
  ]);
  expect(Buffer.concat(fields.map((field) => field.bytes)).equals(bitmap.bytes)).toBe(true);
});
