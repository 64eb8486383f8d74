import { MAX_QTY } from '@/domain/common/schemas';
import { createProductSchema, stockSettingsSchema } from '@/domain/inventory/schemas';
import { importLayouts } from '@/domain/spreadsheets/layouts';

import { detectCatalogueFormat } from './catalogueFormats';
import { parseCell, registerIdentity, type Sheet } from './sheet';

/** What a spreadsheet makes of a bin code such as `1-2` or `1-2-3`: `02-Jan`, `01/02/2003`. */
const CONVERTED_DATE_PATTERN =
  /^(?:\d\d?-(?:JAN|FEB|MAR|APR|MAY|JUN|JUL|AUG|SEP|OCT|NOV|DEC)|\d\d?[/.]\d\d?[/.](?:19|20)\d\d|(?:19|20)\d\d-\d\d-\d\d(?:[ T].+)?)$/;

export interface StockRecord {
  row: number;
  sku: string;
  /** Null when the file has no location column. */
  location: string | null;
  onHand: number | null;
  reorderPoint: number | null;
  binCode: string | null;
}

export function readStock(sheet: Sheet): StockRecord[] {
  const { columns, ...requirements } = importLayouts.stock;
  const format = detectCatalogueFormat(sheet.file);
  const rows = sheet.readRows({
    columns: { ...columns, ...format.columns },
    ...requirements,
    notation: format.notation,
  });
  const readItem = format.createItemReader(rows);
  const identities = new Set<string>();

  return sheet.collectRecords(rows, (row) => {
    const item = readItem(row);
    if (!item) return null;
    const values = {
      onHand: row.readQuantity('onHand', -MAX_QTY),
      reorderPoint: row.readQuantity('reorderPoint'),
      binCode: parseCell(row, 'binCode', stockSettingsSchema.shape.binCode, row.readIdentifier('binCode')),
    };
    if (Object.values(values).every((value) => value === null)) return null;
    if (CONVERTED_DATE_PATTERN.test(values.binCode ?? ''))
      throw row.createError('binCode', 'date_identifier');
    const sku =
      parseCell(row, 'sku', createProductSchema.shape.sku, item.sku) ?? row.throwMissingValue('sku');
    const location = row.hasColumn('location')
      ? (row.readText('location') ?? row.throwMissingValue('location'))
      : null;
    registerIdentity(identities, `${sku}\n${location}`.toUpperCase(), row, 'sku');
    return { row: row.rowNumber, sku, location, ...values };
  });
}
