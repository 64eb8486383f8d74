import { describe, expect, test } from 'vitest';

import { normalizeProductCode } from '@/domain/barcodes/normalize';
import { createWorkerPool } from '@/server/workers/pool';
import { decodePdfPageBarcodes, extractPdfPageTexts } from '@/tests/helpers/pdf';
import { getWorkerUrl } from '@/tests/helpers/runResources';

import { renderItemLabels } from './itemLabels';
import { renderOrderLabels } from './orderLabels';

const parts = ['shipping_label', 'box_marks'];

function createTestOrder(overrides = {}) {
  return {
    number: 'SO-1001',
    sender: { name: 'Northgate Supplies', address: '4 Canal Road, Leeds' },
    recipient: { name: 'Ada Okafor', address: '14 Harrogate Road, Leeds', phone: '0113 496 0100' },
    boxMarks: ['BX-1000001', 'BX-1000002'],
    trackingNo: 'LB1000000001',
    ...overrides,
  };
}

async function renderPageTexts(...orders) {
  return extractPdfPageTexts(await renderOrderLabels({ orders, parts }));
}

describe('order labels', () => {
  test('show the parties, box positions and cash due', async () => {
    const [label, firstMark, secondMark] = await renderPageTexts(
      createTestOrder({ cashDue: { amount: '1234.50', currency: 'GBP' } }),
    );
    for (const expectedText of [
      'Northgate Supplies',
      'Ada Okafor',
      '14 Harrogate Road',
      '0113 496 0100',
      'BOXES 2',
      '£1,234.50',
    ]) {
      expect(label).toContain(expectedText);
    }
    expect(firstMark).toMatch(/SO-1001.*Box 1 of 2.*Ada Okafor/);
    expect(secondMark).toContain('Box 2 of 2');
  });

  test('decode as Code 128 and QR at 203 dpi on every page', async () => {
    const orders = Array.from({ length: 10 }, (_, index) =>
      createTestOrder({
        trackingNo: `LB${1_000_000_001 + index * 7_654_321}`,
        boxMarks: [`BX-${1_000_001 + index * 3_456_789}`],
      }),
    );
    const pdfBytes = await renderOrderLabels({ orders, parts });
    for (const [pageIndex, text] of orders
      .flatMap((order) => [order.trackingNo, ...order.boxMarks])
      .entries()) {
      expect(new Set(await decodePdfPageBarcodes(pdfBytes, pageIndex))).toEqual(
        new Set([
          { format: 'QRCode', text },
          { format: 'Code128', text },
        ]),
      );
    }
  });

  test('omit the shipping label of an order without a tracking number', async () => {
    expect(await renderPageTexts(createTestOrder({ trackingNo: null }))).toHaveLength(2);
  });

  test('fit the longest recipient name and address', async () => {
    const recipient = {
      name: 'Wolfeschlegel Mary '.repeat(11).slice(0, 200),
      address: `${'Upper Brook Street 1\n'.repeat(23)}United Kingdom`,
    };
    for (const pageText of await renderPageTexts(createTestOrder({ recipient }))) {
      expect(pageText).toContain(recipient.name);
      expect(pageText).toContain(recipient.address.replaceAll('\n', ', '));
    }
  });

  test.each([
    'Łucja Dvořák-Nguyễn',
    'Александра Ёлкина',
    'Ελένη Παπαδοπούλου',
    '张伟',
    '陳美玲',
    '山﨑さくら',
    '김민준',
  ])('print the name %s', async (name) => {
    const [label] = await renderPageTexts(
      createTestOrder({ recipient: { name: name.normalize('NFD'), address: 'Leeds' } }),
    );
    expect(label).toContain(name);
    expect(label).not.toContain('cannot be printed');
  });

  test('mark characters that the font lacks, with a notice on that page', async () => {
    const [label] = await renderPageTexts(
      createTestOrder({ recipient: { name: 'สม Taro', address: 'Leeds' } }),
    );
    expect(label).toContain('□□ Taro');
    expect(label).toContain('□ = cannot be printed');
  });

  test('render in a worker thread', async ({ onTestFinished }) => {
    const pool = createWorkerPool({ workerUrl: await getWorkerUrl() });
    onTestFinished(() => pool.close());
    const pdfBytes = await pool.runTask('renderOrderLabels', { orders: [createTestOrder()], parts });
    expect(await extractPdfPageTexts(pdfBytes)).toHaveLength(3);
  });
});

describe('item labels', () => {
  test.each([
    ['04006381333931', 'EAN13'],
    ['042563008123', 'EAN13'],
    ['00000073513537', 'EAN8'],
    ['10042563008120', 'Code128'],
    ['BTL-750-STEEL', 'Code128'],
    ['A-LONG-SKU-'.repeat(9), 'QRCode'],
    ['ЧАЙ-01', 'QRCode'],
    ['CAFÉ-01', 'QRCode'],
  ])('decode %s as %s at 203 dpi', async (code, expectedFormat) => {
    const pdfBytes = await renderItemLabels({
      labels: [{ title: 'Insulated steel bottle with bamboo lid, 750 ml', detail: 'Pack of 6', code }],
    });
    const [barcode] = await decodePdfPageBarcodes(pdfBytes, 0);
    expect(barcode.format).toBe(expectedFormat);
    expect(normalizeProductCode(barcode.text)).toBe(normalizeProductCode(code));
  });

  test('have one page per copy', async () => {
    const pdfBytes = await renderItemLabels({
      labels: [
        { title: 'Mug', code: 'M1', copyCount: 2 },
        { title: 'Pen', code: 'P1' },
      ],
    });
    expect(await extractPdfPageTexts(pdfBytes)).toEqual(['Mug M1', 'Mug M1', 'Pen P1']);
  });
});
