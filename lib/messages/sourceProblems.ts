import { z } from 'zod';

import type { ConnectionProblem, FileProblem, ValueProblemCode } from '@/domain/imports/sourceErrors';

const BYTES_PER_MEGABYTE = 1024 * 1024;

/** The fields of every file, value and connection problem. */
export const sourceProblemSchema = z.object({
  code: z.string(),
  host: z.string().default('the shop'),
  status: z.number().optional(),
  targetOrigin: z.string().nullish(),
  maxBytes: z.number().default(0),
  row: z.number().nullish(),
  column: z.string().nullish(),
  value: z.string().nullish(),
  columns: z.array(z.string()).default([]),
  sheetNames: z.array(z.string()).default([]),
  lacks: z.string().optional(),
  reportToDownload: z.string().optional(),
  sourceNumber: z.string().nullish(),
  cause: z.string().optional(),
});
type SourceProblem = z.infer<typeof sourceProblemSchema>;
type Messages<Code extends string> = Record<Code, (problem: SourceProblem) => string>;

const fileMessages: Messages<string> = {
  file_too_large: ({ maxBytes }) =>
    `The file is larger than ${maxBytes / BYTES_PER_MEGABYTE} MB. Split it, or export less at a time.`,
  empty_file: () => 'The file is empty.',
  unreadable_file: () => "The file can't be read. Save it as CSV or XLSX, with no password.",
  malformed_json: () => 'The file is not valid JSON.',
  malformed_quotes: ({ row }) => `A quotation mark in row ${row} is never closed.`,
  missing_columns: ({ columns }) => `The file lacks these columns: ${columns.join(', ')}.`,
  duplicate_column: ({ column }) => `The file has two columns named “${column}”.`,
  ambiguous_sheet: ({ sheetNames }) => `Several sheets fit: ${sheetNames.join(', ')}. Keep only one.`,
  unknown_order_format: () =>
    "This isn't an order export from Shopify, Amazon, eBay or Etsy, and it has no “Order number” column.",
  wrong_report: ({ lacks, reportToDownload }) =>
    `This report has no ${lacks === 'lines' ? 'items' : 'addresses'}, so it can't be shipped from. Download this one instead: ${reportToDownload}.`,
} satisfies Messages<FileProblem['code']>;

const valueMessages: Messages<string> = {
  missing_value: () => 'a value is missing.',
  missing_address: () => 'there is no delivery address.',
  invalid_value: ({ value }) => `${value ? `“${value}”` : 'a value'} can't be used.`,
  invalid_number: ({ value }) => `“${value}” is not a number.`,
  invalid_date: ({ value }) => `“${value}” is not a date.`,
  ambiguous_number: ({ value }) => `“${value}” could be a decimal or thousands.`,
  ambiguous_date: ({ value }) => `“${value}” could have the day or the month first.`,
  fractional_quantity: ({ value }) => `“${value}” is not a whole number.`,
  out_of_range: ({ value }) => `${value ? `“${value}”` : 'a value'} is too large or too small.`,
  too_long: () => 'the text is too long.',
  rounded_identifier: ({ value }) => `a spreadsheet shortened this to “${value}”. Use the original file.`,
  missing_leading_zeros: ({ value }) =>
    `“${value}” looks like an existing SKU without its leading zeros. Format the column as text and put them back. If it is a different product, add it in Inventory first.`,
  date_identifier: ({ value }) =>
    `a spreadsheet turned this into the date “${value}”. Format the column as text and type it again.`,
  extra_cells: () => 'the row has more cells than the header.',
  truncated_row: () => 'the file ends in the middle of the row.',
  conflicting_values: () => 'its rows disagree.',
  partly_shipped_line: () => "an item is partly shipped, and the export doesn't say how many are left.",
  refunds_unavailable: () => "the shop didn't send its refunds. The next fetch tries again.",
  duplicate_row: ({ value }) => `${value ? `“${value}”` : 'this'} is already in an earlier row.`,
  code_in_use: ({ value }) => `“${value}” belongs to another product.`,
  tracking_no_in_use: ({ value }) => `“${value}” belongs to another order.`,
  unknown_product: ({ value }) =>
    `no product has ${value ? `the SKU “${value}”` : 'this SKU'}. Add or import it first.`,
  unknown_location: ({ value }) => `there is no location called “${value}”.`,
  unknown_order: ({ value }) => `there is no order “${value}”.`,
  unknown_carrier: ({ value }) => `there is no carrier called “${value}”. Add it, or leave this column out.`,
  ambiguous_reference: ({ value }) => `“${value}” has more than one match.`,
  archived_product: ({ value }) => `“${value}” is archived.`,
  negative_stock: ({ value }) => `stock of ${value} can't be counted. Use 0 or more.`,
  too_many_lines: () => 'the order has too many products. Split it.',
  order_closed: ({ value }) => `“${value}” is closed. Reopen it to change it.`,
  below_received: ({ value }) => `“${value}” has already received more than the file orders.`,
  not_awaiting_label: ({ value }) => `“${value}” is not packed and waiting for a carrier's label.`,
} satisfies Messages<ValueProblemCode>;

const connectionMessages: Messages<string> = {
  invalid_url: () => 'The web address is not valid.',
  address_not_allowed: ({ host }) =>
    `${host} is a private address. Whoever runs the server must allow it first.`,
  html_reply: ({ host }) =>
    `${host} answered with a web page. It may be down for maintenance, or the address may be wrong.`,
  unexpected_reply: ({ host }) => `${host} didn't answer like a WooCommerce shop. Check the address.`,
  unreachable: ({ host }) => `Can't reach ${host}. Check the address, or try again later.`,
  timeout: ({ host }) => `${host} took too long to answer. Try again later.`,
  reply_too_large: ({ host, maxBytes }) => `${host} sent more than ${maxBytes / BYTES_PER_MEGABYTE} MB.`,
  redirected: ({ host, targetOrigin }) =>
    `${host} redirects to ${targetOrigin ?? 'another address'}. Enter the shop's exact address.`,
  throttled: ({ host }) => `${host} is limiting requests. Try again in a few minutes.`,
  unauthorized: ({ host }) => `${host} refused the key or password. Check it and its permissions.`,
  http_error: ({ host, status }) => `${host} answered with error ${status}.`,
  stock_refused: ({ value }) => `The shop refused the products with these IDs: ${value}.`,
} satisfies Messages<ConnectionProblem['code'] | 'stock_refused'>;

export function formatFileProblem(problem: SourceProblem): string {
  return fileMessages[problem.code]?.(problem) ?? "This file can't be imported.";
}

export function formatConnectionProblem(problem: SourceProblem): string {
  return connectionMessages[problem.code]?.(problem) ?? `The request to ${problem.host} failed.`;
}

/** Returns a clause, for a caller that first names the row or order. */
export function formatValueProblem(problem: SourceProblem): string {
  return valueMessages[problem.code]?.(problem) ?? "a value can't be used.";
}
