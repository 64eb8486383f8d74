import { difference, once } from 'es-toolkit';

import type { Notation } from '@/domain/imports/sourceErrors';

import { createColumn, type Column } from './column';
import { createInstantConverter } from './dates';
import { FileError } from './errors';
import { cleanCell, hasContent, type Cell } from './grid';
import { findHeader, normalizeName, type ColumnNames, type Header } from './header';
import { findAmountSeparator, getNumberReadings } from './numbers';
import type { TableFile } from './tableFile';
import { TableRow, type RowContext, type WidthProblem } from './tableRow';

const TOTAL_LABEL_PATTERN = /^\s*(?:(?:grand |sub)?totals?|sum):?\s*$/i;
/** An empty cell, or a divider such as `-----`. */
const BLANK_OR_DIVIDER_PATTERN = /^[-=_*`~ ]*$/;

export interface TableLayout<Key extends string> {
  /** The accepted header names of each column, in order of preference. Messages use the first. */
  columns: Partial<Record<Key, readonly string[]>>;
  requiredColumns: readonly NoInfer<Key>[];
  /** Maps a required column to one whose presence makes it optional. */
  alternativeColumns?: Partial<Record<NoInfer<Key>, NoInfer<Key>>>;
  /** The notation that the format is known to use. */
  notation?: Notation;
  /** The tab-separated form of the format does not quote fields, so `"` is an ordinary character. */
  hasLiteralQuotes?: boolean;
  /** A program writes the format, so a short last row means that the file is truncated. */
  hasCompleteRows?: boolean;
  /** Matches a cell of a row that the format appends to its data. */
  footerPattern?: RegExp;
}

export interface TableOptions<Key extends string = never> extends Notation {
  /** The IANA zone of times that state no UTC offset. */
  timeZone: string;
  /** The user's corrections to the matching: a header in the file, or null to ignore the column. */
  columnHeaders?: Partial<Record<Key, string | null>>;
}

export interface Table<Key extends string> {
  /** Every header in the file. */
  headers: string[];
  /** The header that each column matched. */
  columnHeaders: Partial<Record<Key, string>>;
  rows: TableRow<Key>[];
}

interface RowRecord {
  rowNumber: number;
  /** Only the matched columns, which keeps memory independent of the file's width. */
  cells: Cell[];
  sourceCellCount: number;
  hasContentBeyondHeader: boolean;
}

function getColumnNames<Key extends string>(
  { columns }: TableLayout<Key>,
  chosenHeaders: TableOptions<Key>['columnHeaders'] = {},
): ColumnNames<Key> {
  const keys = Object.keys(columns) as Key[];
  const chosenNames = keys.map((key) => normalizeName(chosenHeaders[key] ?? ''));
  return new Map(
    keys.map((key) => {
      const chosenHeader = chosenHeaders[key];
      if (chosenHeader !== undefined) return [key, chosenHeader ? [normalizeName(chosenHeader)] : []];
      return [key, difference((columns[key] ?? []).map(normalizeName), chosenNames)];
    }),
  );
}

function isSumRow(cells: Cell[]): boolean {
  const [label = '', ...sums] = cells.map((cell) => String(cleanCell(cell))).filter(Boolean);
  return TOTAL_LABEL_PATTERN.test(label) && sums.every((text) => getNumberReadings(text, 'money').length > 0);
}

/** Collects the data rows, omitting empty rows, repeated headers, totals and footers. */
function collectRecords<Key extends string>(header: Header<Key>, layout: TableLayout<Key>): RowRecord[] {
  const indexes = [...header.columnIndexes.values()];
  const headerCells = indexes.map((index) => header.names[index]);
  const requiredIndexes = layout.requiredColumns.flatMap((key) => header.columnIndexes.get(key) ?? []);

  function isFooter(sourceCells: Cell[]): boolean {
    if (requiredIndexes.every((index) => hasContent(sourceCells[index] ?? ''))) return false;
    const texts = sourceCells.filter(hasContent).map(String);
    return TOTAL_LABEL_PATTERN.test(texts[0] ?? '') || texts.some((text) => layout.footerPattern?.test(text));
  }

  // Most cells of an export repeat their column's previous value, so they share one string to save memory.
  const previousCells: Cell[] = [];
  function internCell(cell: Cell, cellIndex: number): Cell {
    if (cell === '') return cell;
    if (previousCells[cellIndex] !== cell) previousCells[cellIndex] = cell;
    return previousCells[cellIndex];
  }

  const records: RowRecord[] = [];
  let lastSourceCells: Cell[] = [];
  header.grid.visitRows((sourceCells, rowNumber) => {
    if (rowNumber <= header.rowNumber) return;
    const cells = indexes.map((index, cellIndex) => internCell(cleanCell(sourceCells[index]), cellIndex));
    const isEmpty = cells.every((cell) => BLANK_OR_DIVIDER_PATTERN.test(String(cell)));
    if (isEmpty || cells.every((cell, index) => cell === headerCells[index]) || isFooter(sourceCells)) return;
    const hasContentBeyondHeader = sourceCells.slice(header.names.length).some(hasContent);
    records.push({ rowNumber, cells, sourceCellCount: sourceCells.length, hasContentBeyondHeader });
    lastSourceCells = sourceCells;
  }, layout.hasLiteralQuotes ?? false);
  return records.length > 1 && isSumRow(lastSourceCells) ? records.slice(0, -1) : records;
}

function createWidthValidator(
  records: RowRecord[],
  headerWidth: number,
  hasCompleteRows = false,
): (record: RowRecord) => WidthProblem | null {
  // A complete row is wider than the header if every row ends in a delimiter.
  const rowWidth = records.reduce(
    (width, { sourceCellCount }) =>
      sourceCellCount < headerWidth ? width : Math.min(width, sourceCellCount),
    Infinity,
  );
  const firstShortRecord = records.find(({ sourceCellCount }) => sourceCellCount < headerWidth);
  return (record) => {
    if (record.hasContentBeyondHeader || record.sourceCellCount > rowWidth) return 'extra_cells';
    return hasCompleteRows && record === firstShortRecord && record === records.at(-1)
      ? 'truncated_row'
      : null;
  };
}

/** Finds the layout's header in `file` and returns the rows below it. Throws `FileError`. */
export function readTable<Key extends string>(
  file: TableFile,
  layout: TableLayout<Key>,
  options: TableOptions<NoInfer<Key>>,
): Table<Key> {
  const header = findHeader(file, getColumnNames(layout, options.columnHeaders));
  const headers = header.names.filter(Boolean);
  const columnHeaders: Partial<Record<Key, string>> = {};
  for (const [key, index] of header.columnIndexes) columnHeaders[key] = header.names[index];

  function getColumnName(key: Key): string {
    return columnHeaders[key] ?? layout.columns[key]?.[0] ?? key;
  }

  const missingKeys = layout.requiredColumns.filter(
    (key) =>
      !header.columnIndexes.has(key) && !header.columnIndexes.has(layout.alternativeColumns?.[key] ?? key),
  );
  if (missingKeys.length > 0) {
    throw new FileError({
      code: 'missing_columns',
      columns: missingKeys.map(getColumnName),
      headers,
      columnHeaders,
    });
  }

  const records = collectRecords(header, layout);
  // Spreadsheets save with semicolons where the decimal separator is a comma, and may rewrite the numbers.
  const formatNotation =
    header.grid.delimiter === ';' ? { dateOrder: layout.notation?.dateOrder } : { ...layout.notation };
  const getAmountSeparator = once(() =>
    findAmountSeparator(records.flatMap(({ cells }) => cells.filter((cell) => typeof cell === 'string'))),
  );
  const columns = new Map<Key, Column>(
    [...header.columnIndexes.keys()].map((key, cellIndex) => [
      key,
      createColumn({
        cellIndex,
        getTexts: () =>
          records
            .map(({ cells }) => cells[cellIndex])
            .filter((cell): cell is string => typeof cell === 'string' && cell !== ''),
        getAmountSeparator,
        chosenNotation: options,
        formatNotation,
      }),
    ]),
  );

  const context: RowContext<Key> = {
    columns,
    getColumnName,
    convertToInstant: createInstantConverter(options.timeZone),
  };
  const validateWidth = createWidthValidator(records, header.names.length, layout.hasCompleteRows);
  const rows = records.map(
    (record) => new TableRow(record.rowNumber, record.cells, validateWidth(record), context),
  );
  return { headers, columnHeaders, rows };
}
