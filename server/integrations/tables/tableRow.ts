import Big from 'big.js';

import { MAX_QTY, moneySchema } from '@/domain/common/schemas';
import type { ValueProblemCode } from '@/domain/imports/sourceErrors';
import { abbreviateValue } from '@/domain/imports/sourceOrder';

import type { Column } from './column';
import { CellError } from './errors';
import type { Cell } from './grid';
import { normalizeName } from './header';
import { getNumberReadings, type NumberKind } from './numbers';
import { isAmbiguous, type Readings } from './readings';

/** A spreadsheet keeps 15 significant digits of a number. */
const MIN_ROUNDED_INTEGER = 1e15;
/** The usual form of a number, which has one reading and needs no conversion. */
const PLAIN_DECIMAL_PATTERN = /^\d{1,9}(?:\.\d\d?)?$/;
/** The apostrophe that an export puts before text that would be read as a formula. */
const FORMULA_ESCAPE_PATTERN = /^'(?='*[=+\-@])/;
const BOOLEAN_KEYWORDS = {
  true: true,
  yes: true,
  y: true,
  1: true,
  false: false,
  no: false,
  n: false,
  0: false,
};

export type WidthProblem = Extract<ValueProblemCode, 'extra_cells' | 'truncated_row'>;

export interface RowContext<Key extends string> {
  columns: Map<Key, Column>;
  /** Returns the header in the file, or the preferred name of an absent column. */
  getColumnName: (key: Key) => string;
  convertToInstant: (dateTime: string) => string;
}

/** A data row. Each `read` method returns null for an empty cell or absent column, and throws `CellError`. */
export class TableRow<Key extends string> {
  constructor(
    /** 1-based, as a spreadsheet displays it. */
    readonly rowNumber: number,
    private readonly cells: Cell[],
    private readonly widthProblem: WidthProblem | null,
    private readonly context: RowContext<Key>,
  ) {}

  hasColumn(key: Key): boolean {
    return this.context.columns.has(key);
  }

  hasValue(key: Key): boolean {
    return this.getCell(key) !== '';
  }

  /** Returns the text without the `'0123` or `="0123"` that protects it from a spreadsheet. Never throws. */
  getRawIdentifier(key: Key): string {
    const text = String(this.getCell(key));
    if (text.endsWith('.0') && this.context.columns.get(key)?.hasFloatIntegers()) return text.slice(0, -2);
    return text.replace(/^['’]|^="(.*)"$/, '$1').trim();
  }

  createError(key: Key, code: ValueProblemCode): CellError {
    const value = abbreviateValue(this.getRawIdentifier(key)) || null;
    return new CellError({ code, row: this.rowNumber, column: this.context.getColumnName(key), value });
  }

  /** For a required cell: `row.readText(key) ?? row.throwMissingValue(key)`. */
  throwMissingValue(key: Key): never {
    throw this.createError(key, 'missing_value');
  }

  readText(key: Key): string | null {
    if (this.widthProblem) {
      throw new CellError({ code: this.widthProblem, row: this.rowNumber, column: null, value: null });
    }
    return String(this.getCell(key)).replace(FORMULA_ESCAPE_PATTERN, '') || null;
  }

  /** Reads a SKU, barcode, postcode or phone number as text, keeping leading zeros. */
  readIdentifier(key: Key): string | null {
    const text = this.readText(key);
    if (text === null) return null;
    const cell = this.getCell(key);
    const isRounded =
      typeof cell === 'number' ? cell >= MIN_ROUNDED_INTEGER : /^\d(?:[.,]\d+)?e\+\d+$/i.test(text);
    if (isRounded) throw this.createError(key, 'rounded_identifier');
    return this.getRawIdentifier(key) || null;
  }

  /** Looks the cell up in `keywords`, whose keys are lower case without spaces or separators. */
  readKeyword<Value>(key: Key, keywords: Readonly<Record<string, Value>>): Value | null {
    const text = this.readText(key);
    if (text === null) return null;
    const keyword = Object.hasOwn(keywords, text) ? text : normalizeName(text);
    if (!Object.hasOwn(keywords, keyword)) throw this.createError(key, 'invalid_value');
    return keywords[keyword] ?? null;
  }

  readBoolean(key: Key): boolean | null {
    return this.readKeyword(key, BOOLEAN_KEYWORDS);
  }

  readQuantity(key: Key, minQty = 0): number | null {
    const decimal = this.readDecimal(key, 'quantity');
    if (decimal === null) return null;
    const qty = Number(decimal);
    if (!Number.isInteger(qty)) throw this.createError(key, 'fractional_quantity');
    if (qty < minQty || qty > MAX_QTY) throw this.createError(key, 'out_of_range');
    return qty;
  }

  /** Returns a non-negative decimal string, rounded to two fraction digits. */
  readMoney(key: Key): string | null {
    const decimal = this.readDecimal(key, 'money');
    if (decimal === null) return null;
    const amount = Big(decimal).toFixed(2);
    if (!moneySchema.safeParse(amount).success) throw this.createError(key, 'out_of_range');
    return amount;
  }

  /** Returns the calendar date (`YYYY-MM-DD`) as written, without time zone conversion. */
  readDate(key: Key): string | null {
    return this.readDateTime(key)?.slice(0, 10) ?? null;
  }

  /** Returns an ISO 8601 instant in UTC. A date alone is the start of that day in the table's time zone. */
  readInstant(key: Key): string | null {
    const dateTime = this.readDateTime(key);
    return dateTime && this.context.convertToInstant(dateTime);
  }

  private getCell(key: Key): Cell {
    const column = this.context.columns.get(key);
    return column ? (this.cells[column.cellIndex] ?? '') : '';
  }

  private readDecimal(key: Key, kind: NumberKind): string | null {
    const text = this.readText(key);
    if (text === null || typeof this.getCell(key) === 'number' || PLAIN_DECIMAL_PATTERN.test(text))
      return text;
    return this.selectReading(key, 'number', getNumberReadings(text, kind), (column) =>
      column.getDecimalSeparator(kind),
    );
  }

  private readDateTime(key: Key): string | null {
    const text = this.readText(key);
    if (text === null) return null;
    const readings = this.context.columns.get(key)?.getDateReadings(text) ?? [];
    return this.selectReading(key, 'date', readings, (column) => column.getDateOrder());
  }

  private selectReading<Convention extends string>(
    key: Key,
    valueType: 'number' | 'date',
    readings: Readings<Convention>,
    getConvention: (column: Column) => Convention | undefined,
  ): string {
    if (!readings[0]) throw this.createError(key, `invalid_${valueType}`);
    if (!isAmbiguous(readings)) return readings[0].value;
    const column = this.context.columns.get(key);
    const convention = column && getConvention(column);
    const reading = readings.find((candidate) => candidate.convention === convention);
    if (!reading) throw this.createError(key, `ambiguous_${valueType}`);
    return reading.value;
  }
}
