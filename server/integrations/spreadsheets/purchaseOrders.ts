import { createHash } from 'node:crypto';

import { attempt, groupBy, uniq } from 'es-toolkit';

import { idSchema, MAX_LINE_COUNT, MAX_QTY } from '@/domain/common/schemas';
import { createPurchaseOrderSchema } from '@/domain/purchasing/requests';
import { importLayouts, RECORD_ID_HEADER, type ColumnKey } from '@/domain/spreadsheets/layouts';
import type { TableRow } from '@/server/integrations/tables';

import { parseCell, type Sheet } from './sheet';

type Key = ColumnKey<'purchase-orders'> | 'id';
type OrderRow = TableRow<Key>;

interface LineRecord {
  row: number;
  sku: string;
  qtyOrdered: number;
  unitCost: string | null;
}

export interface PurchaseOrderRecord {
  row: number;
  id: string | null;
  reference: string;
  /** Compares with `purchaseOrderReferenceKey`. */
  referenceKey: string;
  supplier: string;
  expectedDate: string;
  /** Null when the file has no location column. */
  location: string | null;
  note: string | null;
  lines: LineRecord[];
}

function getReferenceKey(reference: string): string {
  return reference.toUpperCase().replace(/^0+/, '');
}

function getSupplierKey(row: OrderRow): string {
  return `supplier ${row.getRawIdentifier('supplier').toUpperCase()}`;
}

/** Rows without a number form one order per supplier, date and location. */
function getOrderKey(row: OrderRow): string {
  const number = row.getRawIdentifier('reference') || row.getRawIdentifier('id');
  if (number) return `number ${getReferenceKey(number)}`;
  const [, date] = attempt(() => row.readDate('expectedDate'));
  return [getSupplierKey(row), date, row.getRawIdentifier('location').toUpperCase()].join('\n');
}

/** Such a line probably belongs to the order above, which must be refused instead of imported incomplete. */
function isBareLine(row: OrderRow): boolean {
  return (
    row.hasValue('sku') && !row.hasValue('reference') && !row.hasValue('id') && !row.hasValue('supplier')
  );
}

/** Two suppliers can use the same number, provided that each row names its supplier. */
function groupOrderRows(rows: readonly OrderRow[]): OrderRow[][] {
  let orderKey = '';
  const rowsByOrderKey = groupBy(rows, (row) => {
    if (!isBareLine(row)) orderKey = getOrderKey(row);
    return orderKey;
  });
  return Object.values(rowsByOrderKey).flatMap((orderRows) =>
    orderRows.every((row) => row.hasValue('supplier') && !row.hasValue('id'))
      ? Object.values(groupBy(orderRows, getSupplierKey))
      : [orderRows],
  );
}

/** Adds up the rows of a repeated product. */
function readLines(rows: readonly OrderRow[]): LineRecord[] {
  const linesBySku = new Map<string, LineRecord>();
  for (const row of rows) {
    const sku = row.readIdentifier('sku') ?? row.throwMissingValue('sku');
    const unitCost = row.readMoney('unitCost');
    const line = linesBySku.get(sku.toUpperCase()) ?? { row: row.rowNumber, sku, qtyOrdered: 0, unitCost };
    linesBySku.set(sku.toUpperCase(), line);
    line.qtyOrdered += row.readQuantity('qtyOrdered', 1) ?? row.throwMissingValue('qtyOrdered');
    if (line.unitCost !== unitCost) throw row.createError('unitCost', 'conflicting_values');
    if (line.qtyOrdered > MAX_QTY) throw row.createError('qtyOrdered', 'out_of_range');
    if (linesBySku.size > MAX_LINE_COUNT) throw row.createError('sku', 'too_many_lines');
  }
  return [...linesBySku.values()];
}

/** Derives a reference from an unnumbered order's content, so that a second import recognises the order. */
function deriveReference(orderKey: string, lines: readonly LineRecord[]): string {
  const content = [orderKey, ...lines.map((line) => `${line.sku.toUpperCase()} ${line.qtyOrdered}`).sort()];
  return `Import ${createHash('sha256').update(content.join('\n')).digest('hex').slice(0, 8)}`;
}

function readPurchaseOrder(rows: readonly OrderRow[]): PurchaseOrderRecord | null {
  const { shape } = createPurchaseOrderSchema;
  const [firstRow] = rows;
  if (!firstRow) return null;

  /** An order's field is needed on one of its rows, and must not differ on the others. */
  function readOrderField(key: Key, readValue: (row: OrderRow) => string | null): string | null {
    const [valueRow, ...otherRows] = rows.filter((row) => row.hasValue(key));
    const value = valueRow ? readValue(valueRow) : null;
    const conflictingRow = otherRows.find((row) => readValue(row)?.toUpperCase() !== value?.toUpperCase());
    if (conflictingRow) throw conflictingRow.createError(key, 'conflicting_values');
    return value;
  }

  rows.find(isBareLine)?.throwMissingValue(firstRow.hasValue('reference') ? 'reference' : 'supplier');
  const lines = readLines(rows);
  const reference =
    parseCell(firstRow, 'reference', shape.reference, firstRow.readIdentifier('reference')) ??
    deriveReference(getOrderKey(firstRow), lines);
  const supplier = readOrderField('supplier', (row) => parseCell(row, 'supplier', shape.supplier));
  const expectedDate = readOrderField('expectedDate', (row) => row.readDate('expectedDate'));
  const location = readOrderField('location', (row) => row.readText('location'));
  const notes = uniq(rows.flatMap((row) => row.readText('note') ?? []));
  return {
    row: firstRow.rowNumber,
    id: readOrderField('id', (row) => parseCell(row, 'id', idSchema)),
    reference,
    referenceKey: getReferenceKey(reference),
    supplier: supplier ?? firstRow.throwMissingValue('supplier'),
    expectedDate: expectedDate ?? firstRow.throwMissingValue('expectedDate'),
    location: firstRow.hasColumn('location') ? (location ?? firstRow.throwMissingValue('location')) : null,
    note: parseCell(firstRow, 'note', shape.note, notes.join('\n')),
    lines,
  };
}

/** One unreadable row refuses its whole order. */
export function readPurchaseOrders(sheet: Sheet): PurchaseOrderRecord[] {
  const { columns, requiredColumns } = importLayouts['purchase-orders'];
  const rows = sheet.readRows({ columns: { ...columns, id: [RECORD_ID_HEADER] }, requiredColumns });
  return sheet.collectRecords(groupOrderRows(rows), readPurchaseOrder);
}
