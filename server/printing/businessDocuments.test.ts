import bwipjs from 'bwip-js';
import { expect, test } from 'vitest';

import { decodePdfPageBarcodes, extractPdfPageTexts } from '@/tests/helpers/pdf';

import { renderBusinessDocuments } from './businessDocuments';
import { splitIntoVisualRuns } from './kit/bidirectionalText';

const columns = [
  { header: 'Product', weight: 3 },
  { header: 'Qty', weight: 1, align: 'right' },
];

function createTestDocument(blocks, reference = 'PO-1001') {
  return {
    title: 'Purchase order',
    reference,
    barcode: reference,
    companyName: 'Northgate Supplies',
    blocks,
  };
}

function createNumberedWords(wordCount) {
  return Array.from({ length: wordCount }, (_, index) => `Item${index}`);
}

test('paginates a table, repeats its header and numbers the pages of each document', async () => {
  const names = createNumberedWords(80);
  const table = {
    type: 'table',
    heading: 'Box 1',
    columns,
    rows: names.map((name) => [name, '1']),
    totalRow: ['Total', '80'],
  };
  const facts = {
    type: 'facts',
    facts: [
      { label: 'Supplier', value: 'Acme' },
      { label: 'Note', value: null },
    ],
  };
  const pageTexts = await extractPdfPageTexts(
    await renderBusinessDocuments({
      documents: [createTestDocument([table]), createTestDocument([facts], 'PO-1002')],
    }),
  );

  expect(pageTexts.map((text) => text.match(/Page \d of \d/)[0])).toEqual([
    'Page 1 of 3',
    'Page 2 of 3',
    'Page 3 of 3',
    'Page 1 of 1',
  ]);
  expect(pageTexts.filter((text) => text.includes('PRODUCT QTY'))).toHaveLength(3);
  expect(pageTexts.join(' ').match(/Item\d+/g)).toEqual(names);
  expect(pageTexts[2]).toMatch(/Box 1 \(continued\).*Total 80/);
  expect(pageTexts[3]).toContain('SUPPLIER Acme');
  expect(pageTexts[3]).not.toContain('NOTE');
});

test('continues a cell that is taller than a page', async () => {
  const lines = createNumberedWords(150);
  const table = { type: 'table', columns, rows: [[lines.join('\n'), '1']] };
  const pageTexts = await extractPdfPageTexts(
    await renderBusinessDocuments({ documents: [createTestDocument([table])] }),
  );
  expect(pageTexts).toHaveLength(3);
  expect(pageTexts.join(' ').match(/Item\d+/g)).toEqual(lines);
});

test('prints header, cell and image barcodes that decode at 203 dpi', async () => {
  const imageBytes = await bwipjs.toBuffer({
    bcid: 'qrcode',
    text: 'PHOTO',
    scale: 8,
    padding: 10,
    backgroundcolor: 'FFFFFF',
  });
  const blocks = [
    { type: 'table', columns, rows: [[{ barcode: 'SO-1001' }, { isChecked: false }]] },
    { type: 'image', bytes: imageBytes },
  ];
  const barcodes = await decodePdfPageBarcodes(
    await renderBusinessDocuments({ documents: [createTestDocument(blocks)] }),
    0,
  );
  expect(barcodes.map(({ text }) => text).sort()).toEqual(['PHOTO', 'PO-1001', 'SO-1001']);
});

test('orders the words of a right-to-left address from the right and keeps its digits in order', () => {
  expect(splitIntoVisualRuns('רחוב הרצל 12')).toEqual(['12 ', 'הרצל', ' ', 'רחוב']);
});
