import fc from 'fast-check';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import iconv from 'iconv-lite';
import Papa from 'papaparse';
import { describe, expect, test } from 'vitest';
import writeExcelFile from 'write-excel-file/node';

import { MAX_IMPORT_FILE_BYTES } from '@/domain/imports/sourceErrors';

import { openTableFile, readTable } from '.';

const layout = {
  columns: { sku: ['SKU', 'Item code'], name: ['Name'], price: ['Unit price'], date: ['Date'] },
  requiredColumns: ['sku', 'name'],
};

async function loadTable(content, options) {
  return readTable(await openTableFile(Buffer.from(content)), layout, { timeZone: 'UTC', ...options });
}

async function loadProducts(content, options) {
  const { rows } = await loadTable(content, options);
  return rows.map((row) => [row.readIdentifier('sku'), row.readText('name'), row.readMoney('price')]);
}

describe('text files', () => {
  const csv = 'SKU,Name,Unit price\n007,"Crème brûlée dish, large",12.50\nB2,Café mug,3\n';
  const expectedProducts = [
    ['007', 'Crème brûlée dish, large', '12.50'],
    ['B2', 'Café mug', '3.00'],
  ];

  test.each([
    ['plain CSV', csv],
    ['a byte order mark', `\uFEFF${csv}`],
    ['UTF-16', iconv.encode(csv, 'utf-16')],
    ['Windows-1252', iconv.encode(csv, 'windows-1252')],
    ['decomposed accents', csv.normalize('NFD')],
    ['mixed line ends', csv.replace('\n', '\r\n').replace('50\n', '50\r')],
    ['title and empty rows', `Price list; May\nName,ACME\n,,\n\n${csv.replace('B2', ' \n,,\nB2')}`],
    ['a total row', `${csv}Total,,15.50\n`],
    ['a repeated header', csv.replace('B2', 'SKU,Name,Unit price\nB2')],
    ['header aliases in another case', csv.replace('SKU,Name,Unit price', ' ITEM CODE ,name*,unit_price')],
    ['a space after each delimiter', csv.replace(/,(?! )/g, ', ')],
    ['a delimiter after each data row', csv.replace(/(\d)\n/g, '$1,\n')],
    ['control characters', csv.replace('Café mug', 'Café\u00A0mug\u0000')],
    ['semicolons', 'sep=;\nSKU;Name;Unit price\n007;Crème brûlée dish, large;12,50\nB2;Café mug;3'],
    [
      'tabs and reordered columns',
      'Unit price\tX\tName\tSKU\n12.5\t\tCrème brûlée dish, large\t007\n3\t\tCafé mug\tB2',
    ],
  ])('reads %s', async (_description, content) => {
    expect(await loadProducts(content)).toEqual(expectedProducts);
  });

  test('reads back any quoted text under any delimiter', async () => {
    const name = fc.string({ unit: fc.constantFrom(...'ab ,;|"\n') }).map((text) => `x${text}x`);
    const property = fc.asyncProperty(
      fc.array(name),
      fc.constantFrom(',', ';', '\t', '|'),
      async (names, delimiter) => {
        const content = Papa.unparse([['SKU', 'Name'], ...names.map((text) => [text, text])], { delimiter });
        expect(await loadProducts(content)).toEqual(names.map((text) => [text, text, null]));
      },
    );
    await fc.assert(property, { seed: 1, numRuns: 200 });
  });

  test('numbers rows as a spreadsheet does', async () => {
    const { rows } = await loadTable('Title\n\nSKU,Name\nA,"two\nlines"\n\nB,Jug');
    expect(rows.map((row) => row.rowNumber)).toEqual([4, 6]);
  });

  test('refuses only the row whose unquoted comma shifts its cells', async () => {
    const { rows } = await loadTable('SKU,Name,Unit price,Date\nA,Mugs,6,4.00,\nB,Jug,9.00,');
    expect(() => rows[0].readMoney('price')).toThrow('extra_cells row=2');
    expect(rows[1].readMoney('price')).toBe('9.00');
  });

  test("applies the user's column corrections", async () => {
    const table = await loadTable('Name,Label,Unit price\nA1,Mug,2', {
      columnHeaders: { sku: 'Name', name: 'Label', price: null },
    });
    expect(table.headers).toEqual(['Name', 'Label', 'Unit price']);
    expect(table.columnHeaders).toEqual({ sku: 'Name', name: 'Label' });
  });

  test.each([
    ['', { code: 'empty_file' }],
    ['Stock\nRef;Name\n1;Mug', { code: 'missing_columns', columns: ['SKU'], headers: ['Ref', 'Name'] }],
    [
      'Stock\nRef;Label\n1;Mug',
      { code: 'missing_columns', columns: ['SKU', 'Name'], headers: ['Ref', 'Label'] },
    ],
    ['SKU,Name,sku\n1,Mug,2', { code: 'duplicate_column', column: 'SKU' }],
    ['SKU,Name\n1,Mug\n2,"Jug\n3,Cup', { code: 'malformed_quotes', row: 3 }],
    ['PK\u0003\u0004truncated', { code: 'unreadable_file' }],
  ])('refuses %j', async (content, problem) => {
    await expect(loadTable(content)).rejects.toMatchObject({ problem });
  });

  test('refuses a file over the size limit', async () => {
    await expect(openTableFile(new Uint8Array(MAX_IMPORT_FILE_BYTES + 1))).rejects.toThrow('file_too_large');
  });
});

describe('workbooks', () => {
  const header = ['SKU', 'Name', 'Unit price', 'Date'];

  function buildWorkbook(sheets) {
    return writeExcelFile(Object.entries(sheets).map(([sheet, data]) => ({ sheet, data }))).toBuffer();
  }

  test('reads typed cells from the sheet that has the header', async () => {
    const date = { value: new Date('2026-02-01T00:00:00Z'), type: Date, format: 'dd/mm/yyyy' };
    const workbook = await buildWorkbook({
      Cover: [['Read me']],
      Products: [['Price list'], [], header, ['007', 'Mug', 1.234, date], [5012345678900, 'Jug', 0.1 + 0.2]],
    });
    expect(await loadProducts(workbook)).toEqual([
      ['007', 'Mug', '1.23'],
      ['5012345678900', 'Jug', '0.30'],
    ]);
    const [row] = (await loadTable(workbook)).rows;
    expect([row.rowNumber, row.readDate('date')]).toEqual([4, '2026-02-01']);
  });

  test('refuses a numeric identifier with more digits than a spreadsheet keeps', async () => {
    await expect(loadProducts(await buildWorkbook({ A: [header, [9.40011e21, 'Mug']] }))).rejects.toThrow(
      'rounded_identifier',
    );
  });

  async function buildWorkbookWithRow(rowXml) {
    const entries = unzipSync(await buildWorkbook({ Products: [header] }));
    const path = 'xl/worksheets/sheet1.xml';
    entries[path] = strToU8(strFromU8(entries[path]).replace('</sheetData>', `${rowXml}</sheetData>`));
    return zipSync(entries);
  }

  test('refuses a formula error instead of reading an empty cell', async () => {
    const workbook = await buildWorkbookWithRow(
      '<row r="2"><c r="C2" t="e"><f>1/0</f><v>#DIV/0!</v></c></row>',
    );
    await expect(loadProducts(workbook)).rejects.toThrow(
      'invalid_number row=2 column="Unit price" value="#DIV/0!"',
    );
  });

  test('refuses a small workbook whose used range would exhaust memory', async () => {
    const workbook = await buildWorkbookWithRow('<row r="2000"><c r="XFD2000"><v>1</v></c></row>');
    await expect(openTableFile(workbook)).rejects.toThrow('file_too_large');
  });

  test('refuses two matching sheets instead of dropping one', async () => {
    await expect(loadTable(await buildWorkbook({ May: [header], June: [header] }))).rejects.toMatchObject({
      problem: { code: 'ambiguous_sheet', sheetNames: ['May', 'June'] },
    });
  });

  test('refuses a workbook that is over the size limit when unzipped', async () => {
    const workbook = zipSync(
      { 'xl/worksheets/sheet1.xml': new Uint8Array(MAX_IMPORT_FILE_BYTES + 1) },
      { level: 1 },
    );
    await expect(openTableFile(workbook)).rejects.toThrow('file_too_large');
  });
});
