import type { TableRow } from '@/server/integrations/tables';

/** The columns that every order format reads in the same way. A format lists those that it has. */
type CommonColumn =
  | 'orderNumber'
  | 'createdAt'
  | 'customerName'
  | 'email'
  | 'phone'
  | 'shipName'
  | 'shipPhone'
  | 'company'
  | 'address1'
  | 'address2'
  | 'address3'
  | 'city'
  | 'region'
  | 'postcode'
  | 'country'
  | 'currency'
  | 'note'
  | 'sku'
  | 'title'
  | 'variation'
  | 'qty'
  | 'unitPrice';

export type OrderColumn<Extra extends string> = CommonColumn | Extra;
export type OrderRow<Extra extends string> = TableRow<OrderColumn<Extra>>;

/** The rows of one order. */
export class OrderRows<Extra extends string> {
  readonly rows: OrderRow<Extra>[];

  constructor(readonly firstRow: OrderRow<Extra>) {
    this.rows = [firstRow];
  }

  /** Returns the first row that has a value for `key`; formats differ in which rows repeat order fields. */
  findRow(key: OrderColumn<Extra>): OrderRow<Extra> {
    return this.rows.find((row) => row.hasValue(key)) ?? this.firstRow;
  }

  readText(key: OrderColumn<Extra>): string | null {
    return this.findRow(key).readText(key);
  }

  readIdentifier(key: OrderColumn<Extra>): string | null {
    return this.findRow(key).readIdentifier(key);
  }

  readMoney(key: OrderColumn<Extra>): string | null {
    return this.findRow(key).readMoney(key);
  }

  readBoolean(key: OrderColumn<Extra>): boolean | null {
    return this.findRow(key).readBoolean(key);
  }

  readKeyword<Value>(key: OrderColumn<Extra>, keywords: Readonly<Record<string, Value>>): Value | null {
    this.assertConsistentValues(key);
    return this.findRow(key).readKeyword(key, keywords);
  }

  /** Throws `CellError` if two rows have different values for `key`. */
  assertConsistentValues(key: OrderColumn<Extra>): void {
    const expectedText = this.readText(key)?.toLowerCase();
    const conflictingRow = this.rows.find(
      (row) => (row.readText(key)?.toLowerCase() ?? expectedText) !== expectedText,
    );
    if (conflictingRow) throw conflictingRow.createError(key, 'conflicting_values');
  }
}

/** Reports whether an event such as payment has a date. The date's order of day and month is irrelevant. */
export function hasEventDate<Extra extends string>(row: OrderRow<Extra>, key: OrderColumn<Extra>): boolean {
  const text = row.readText(key);
  if (text === null || /^-+$/.test(text)) return false;
  if (!/[1-9]/.test(text.normalize('NFKC'))) throw row.createError(key, 'invalid_date');
  return true;
}

/** Removes the thousands separators of a number format, which would make a known order look new. */
export function normalizeOrderNumber(text: string): string {
  return /^[1-9]\d{0,2}(?:[ ,.'’]\d{3})+$/.test(text) ? text.replace(/\D/g, '') : text;
}

/** A file that was saved again can lose an order number's letter case or leading zeros, so neither identifies it. */
export function getSourceId(orderNumber: string): string {
  return orderNumber.toUpperCase().replace(/^0+(?=[1-9]\d*$)/, '');
}

/** Groups rows by order number, in order of first appearance. The rows of an order need not be adjacent. */
export function groupOrderRows<Extra extends string>(rows: OrderRow<Extra>[]): OrderRows<Extra>[] {
  const orders = new Map<string | number, OrderRows<Extra>>();
  let previousKey: string | number | undefined;
  for (const row of rows) {
    // An unnumbered line probably belongs to the order above, which must fail instead of shipping incomplete.
    const isBareLine = (row.hasValue('sku') || row.hasValue('title')) && !row.hasValue('address1');
    const key =
      getSourceId(normalizeOrderNumber(row.getRawIdentifier('orderNumber'))) ||
      (isBareLine && previousKey) ||
      row.rowNumber;
    const order = orders.get(key);
    if (order) order.rows.push(row);
    else orders.set(key, new OrderRows(row));
    previousKey = key;
  }
  return [...orders.values()];
}
