import { normalizeProductCode } from '@/domain/barcodes/normalize';
import { createProductSchema } from '@/domain/inventory/schemas';
import { importLayouts } from '@/domain/spreadsheets/layouts';

import { detectCatalogueFormat } from './catalogueFormats';
import { parseCell, type Sheet } from './sheet';

export interface ProductRecord {
  row: number;
  sku: string;
  name: string | null;
  unitPrice: string | null;
  barcode: string | null;
  reorderPoint: number | null;
  unitCost: string | null;
  supplier: string | null;
  description: string | null;
}

export function readProducts(sheet: Sheet): ProductRecord[] {
  const { shape } = createProductSchema;
  const { columns, requiredColumns } = importLayouts.products;
  const format = detectCatalogueFormat(sheet.file);
  const rows = sheet.readRows({
    columns: {
      ...columns,
      ...format.columns,
      barcode: [...columns.barcode, 'GTIN, UPC, EAN, or ISBN'],
      // Matched only so that the result shows whether the file can also be imported as stock.
      onHand: importLayouts.stock.columns.onHand,
    },
    requiredColumns,
    notation: format.notation,
  });
  const readItem = format.createItemReader(rows);
  const columnKeysByCode = new Map<string, 'sku' | 'barcode'>();

  return sheet.collectRecords(rows, (row) => {
    const item = readItem(row);
    if (!item) return null;
    const description = format.convertDescription(row.readText('description') ?? '');
    const record = {
      row: row.rowNumber,
      sku: parseCell(row, 'sku', shape.sku, item.sku) ?? row.throwMissingValue('sku'),
      name: parseCell(row, 'name', shape.name, item.name),
      unitPrice: row.readMoney('unitPrice'),
      barcode: parseCell(row, 'barcode', shape.barcode, row.readIdentifier('barcode')),
      reorderPoint: row.readQuantity('reorderPoint'),
      unitCost: row.readMoney('unitCost'),
      supplier: parseCell(row, 'supplier', shape.supplier),
      description: parseCell(row, 'description', shape.description, description),
    };

    const skuCode = normalizeProductCode(record.sku);
    const earlierKey = columnKeysByCode.get(skuCode);
    if (earlierKey) throw row.createError('sku', earlierKey === 'sku' ? 'duplicate_row' : 'code_in_use');
    if (record.barcode) {
      const barcodeCode = normalizeProductCode(record.barcode);
      if (columnKeysByCode.has(barcodeCode)) throw row.createError('barcode', 'code_in_use');
      columnKeysByCode.set(barcodeCode, 'barcode');
    }
    columnKeysByCode.set(skuCode, 'sku');
    return record;
  });
}
