import Papa from 'papaparse';
import { describe, expect, test } from 'vitest';

import { CellError, openTableFile, readTable } from '.';

async function loadRows(values, { notation, delimiter = ',', ...options } = {}) {
  const csv = Papa.unparse([['Id', 'Value'], ...values.map((value, index) => [index, value])], { delimiter });
  const file = await openTableFile(Buffer.from(`\uFEFF${csv}`));
  const layout = { columns: { id: ['Id'], value: ['Value'] }, requiredColumns: [], notation };
  return readTable(file, layout, { timeZone: 'Europe/London', ...options }).rows;
}

/** Returns each cell's value, or the code of its problem. */
async function readColumn(methodName, values, options) {
  return (await loadRows(values, options)).map((row) => {
    try {
      return row[methodName]('value');
    } catch (error) {
      if (!(error instanceof CellError)) throw error;
      return error.problem.code;
    }
  });
}

describe.each([
  [
    'readMoney',
    [
      ['', null],
      ['158.0', '158.00'],
      ['12,5', '12.50'],
      ['0.125', '0.13'],
      ['.5', '0.50'],
      ['£1,234.50', '1234.50'],
      ['AU $3,000.00', '3000.00'],
      ['1.234,50 €', '1234.50'],
      ['1\u202F234,5 kr', '1234.50'],
      ["CHF 1'234.50", '1234.50'],
      ['12.50 USD', '12.50'],
      ['₹1,23,456.00', '123456.00'],
      ['6.99E+02', '699.00'],
      ['１２.５', '12.50'],
      ['1,234', 'ambiguous_number'],
      ['1.234', 'ambiguous_number'],
      ['-$5.00', 'out_of_range'],
      ['1e99', 'out_of_range'],
      ['50¢', 'invalid_number'],
      ['1,23.4', 'invalid_number'],
      ['about 12', 'invalid_number'],
      ['#N/A', 'invalid_number'],
    ],
  ],
  [
    'readQuantity',
    [
      ['0', 0],
      ['12.0', 12],
      ['12 pcs', 12],
      ['1 200', 1200],
      ['1,000', 'ambiguous_number'],
      ['2.5', 'fractional_quantity'],
      ['-1', 'out_of_range'],
      ['2 boxes', 'invalid_number'],
    ],
  ],
  [
    'readIdentifier',
    [
      ['00420', '00420'],
      ["'0842", '0842'],
      ['="0842"', '0842'],
      ['1E5', '1E5'],
      ['87334.0', '87334'],
      ['5.01234E+12', 'rounded_identifier'],
    ],
  ],
  [
    'readBoolean',
    [
      ['TRUE', true],
      ['No.', false],
      ['constructor', 'invalid_value'],
    ],
  ],
  [
    'readDate',
    [
      ['2026/7/8', '2026-07-08'],
      ['20260708', '2026-07-08'],
      ['Jul-08-26', '2026-07-08'],
      ['08-Jul-26', '2026-07-08'],
      ['Wednesday, 8th July 2026', '2026-07-08'],
      ['46211', '2026-07-08'],
      ['31.01.2026', '2026-01-31'],
      ['1/31/26', '2026-01-31'],
      ['05/05/2026', '2026-05-05'],
      ['01/02/2026', 'ambiguous_date'],
      ['2026-02-30', 'invalid_date'],
      ['13/13/2026', 'invalid_date'],
      ['tomorrow', 'invalid_date'],
    ],
  ],
  [
    'readInstant',
    [
      ['2021-05-13 11:01:12 +0200', '2021-05-13T09:01:12.000Z'],
      ['2026-05-25T17:46:51.250Z', '2026-05-25T17:46:51.000Z'],
      ['2026-01-15', '2026-01-15T00:00:00.000Z'],
      ['2026-07-15', '2026-07-14T23:00:00.000Z'],
      ['July 15, 2026 12:05 AM', '2026-07-14T23:05:00.000Z'],
      ['2026-07-15 25:00', 'invalid_date'],
    ],
  ],
])('%s', (methodName, cases) => {
  test.each(cases)('reads %j as %j', async (text, expected) => {
    expect(await readColumn(methodName, [text])).toEqual([expected]);
  });
});

describe('ambiguous values', () => {
  test.each([
    [['1.234', '2,50'], {}, '1234.00'],
    [['1.234', '2.50'], { decimalSeparator: 'comma' }, '1.23'],
    [['1.234'], { decimalSeparator: 'comma' }, '1234.00'],
    [['1.234'], { notation: { decimalSeparator: 'point' } }, '1.23'],
    [['1.234'], { notation: { decimalSeparator: 'point' }, delimiter: ';' }, 'ambiguous_number'],
    [['1.234', '2,50', '2.50'], { notation: { decimalSeparator: 'point' } }, 'ambiguous_number'],
  ])('reads the first of %j with %j as %s', async (values, options, expected) => {
    expect((await readColumn('readMoney', values, options))[0]).toBe(expected);
  });

  test.each([
    [['01/02/2026', '13/02/2026'], { notation: { dateOrder: 'month_first' } }, '2026-02-01'],
    [['01/02/2026', '02/13/2026'], {}, '2026-01-02'],
    [['01/02/2026'], { dateOrder: 'day_first' }, '2026-02-01'],
    [['01/02/2026'], { notation: { dateOrder: 'month_first' } }, '2026-01-02'],
    [['01.02.2026'], { notation: { dateOrder: 'month_first' } }, 'ambiguous_date'],
    [['01/02/2026', '2026-02-13'], {}, 'ambiguous_date'],
    [['01/02/2026', '13/02/2026', '02/13/2026'], {}, 'ambiguous_date'],
  ])('reads the first of %j with %j as %s', async (values, options, expected) => {
    expect((await readColumn('readDate', values, options))[0]).toBe(expected);
  });

  test('names the row, column and value', async () => {
    const [row] = await loadRows(['1,234']);
    expect(() => row.readMoney('value')).toThrow('ambiguous_number row=2 column="Value" value="1,234"');
  });
});
