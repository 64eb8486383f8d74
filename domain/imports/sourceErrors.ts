import { z } from 'zod';

/** The limit of an import file, and of the unzipped contents of an XLSX file. */
export const MAX_IMPORT_FILE_BYTES = 50 * 1024 * 1024;

/** The user's answers to `ambiguous_date` and `ambiguous_number`. */
export const notationSchema = z.object({
  dateOrder: z.enum(['day_first', 'month_first']).optional(),
  decimalSeparator: z.enum(['point', 'comma']).optional(),
});
export type Notation = z.infer<typeof notationSchema>;
export type DateOrder = NonNullable<Notation['dateOrder']>;
export type DecimalSeparator = NonNullable<Notation['decimalSeparator']>;

/** Why a whole file is refused, with the values that the app needs to word its message. */
export type FileProblem =
  | { code: 'file_too_large'; maxBytes: number }
  | { code: 'empty_file' }
  | { code: 'unreadable_file' }
  | { code: 'malformed_json' }
  | { code: 'malformed_quotes'; row: number }
  | {
      code: 'missing_columns';
      columns: string[];
      headers: string[];
      columnHeaders?: Partial<Record<string, string>>;
    }
  | { code: 'duplicate_column'; column: string }
  | { code: 'ambiguous_sheet'; sheetNames: string[] }
  | { code: 'unknown_order_format' }
  | { code: 'wrong_report'; lacks: 'addresses' | 'lines'; reportToDownload: string };

export type ValueProblemCode =
  | 'missing_value'
  | 'missing_address'
  | 'invalid_value'
  | 'invalid_number'
  | 'invalid_date'
  | 'ambiguous_number'
  | 'ambiguous_date'
  | 'fractional_quantity'
  | 'out_of_range'
  | 'too_long'
  /** A spreadsheet stored an identifier as a number and dropped digits, as in `5.01234E+12`. */
  | 'rounded_identifier'
  /** A numeric SKU may be a stored one whose leading zeros a spreadsheet dropped. */
  | 'missing_leading_zeros'
  /** A spreadsheet converted a code such as `1-2` to a date. */
  | 'date_identifier'
  /** The row has more cells than the header, so its values may be under the wrong columns. */
  | 'extra_cells'
  /** The file ends in the middle of the row. */
  | 'truncated_row'
  /** Two rows of one order disagree. */
  | 'conflicting_values'
  /** The source marks a line as partly shipped without stating the remaining quantity. */
  | 'partly_shipped_line'
  /** The shop did not return the order's refunds, so the remaining quantities are unknown. */
  | 'refunds_unavailable'
  | 'duplicate_row'
  | 'code_in_use'
  | 'tracking_no_in_use'
  | 'unknown_product'
  | 'unknown_location'
  | 'unknown_order'
  | 'unknown_carrier'
  /** Several stored records have the name or number. */
  | 'ambiguous_reference'
  | 'archived_product'
  | 'negative_stock'
  | 'too_many_lines'
  | 'order_closed'
  | 'below_received'
  | 'not_awaiting_label';

/** Why one row or one order is refused. */
export interface ValueProblem {
  code: ValueProblemCode;
  /** The 1-based row as a spreadsheet displays it; null when the source is not a table. */
  row: number | null;
  /** The header as the file spells it, or the dotted path of a field. */
  column: string | null;
  value: string | null;
}

/** Why a request to a shop or feed failed. It names the host only, because a URL can contain a token. */
export type ConnectionProblem = { host: string } & (
  | { code: 'invalid_url' | 'address_not_allowed' | 'html_reply' | 'unexpected_reply' }
  | { code: 'unreachable'; errorCode: string | null }
  | { code: 'timeout'; timeoutMs: number }
  | { code: 'reply_too_large'; maxBytes: number }
  | { code: 'redirected'; targetOrigin: string | null }
  | { code: 'throttled'; retryAfterMs: number | null }
  | { code: 'unauthorized' | 'http_error'; status: number }
);

/** Returns the technical description of a problem: its code, then its values. */
export function describeSourceProblem({
  code,
  ...values
}: FileProblem | ValueProblem | ConnectionProblem): string {
  const pairs = Object.entries(values).map(([name, value]) => `${name}=${JSON.stringify(value)}`);
  return [code, ...pairs].join(' ');
}
