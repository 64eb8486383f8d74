import { v7 as createId } from 'uuid';

import { normalizeProductCode } from '@/domain/barcodes/normalize';
import { createProductSchema, type CreateProduct, type Product } from '@/domain/inventory/schemas';
import type { Transaction } from '@/server/db/transaction';
import type { RowUpdate } from '@/server/db/updateRows';
import type { ProductRecord } from '@/server/integrations/spreadsheets/products';
import { insertBarcodes, type NewBarcode } from '@/server/modules/inventory/barcodes';
import { insertProducts, updateProducts } from '@/server/modules/inventory/products';
import { matchScannedProducts } from '@/server/modules/inventory/queries';

import type { BatchWriter, ImportRun } from './importRun';
import { findPaddedSkus, restoreLeadingZeros } from './skuMatching';

function hasBarcode({ barcodes }: Product, barcode: string): boolean {
  return barcodes.some(
    ({ code }) => code === barcode || normalizeProductCode(code) === normalizeProductCode(barcode),
  );
}

/** Matches by SKU. A new barcode is added to those that the product has, so that printed labels still scan. */
export async function planProducts(
  tx: Transaction,
  records: ProductRecord[],
  run: ImportRun,
): Promise<BatchWriter> {
  const { report } = run;
  const candidatesBySku = await findPaddedSkus(tx.db, records, run);
  const codes = [
    ...records.flatMap(({ sku, barcode }) => (barcode ? [sku, barcode] : sku)),
    ...[...candidatesBySku.values()].flat(),
  ];
  const matches = await matchScannedProducts(
    tx.db,
    codes.map((text) => ({ text })),
  );
  const productsByCode = new Map(codes.map((code, index) => [code, matches[index]?.product]));
  const newProducts: (CreateProduct & { id: string })[] = [];
  const newBarcodes: NewBarcode[] = [];
  const updates: RowUpdate[] = [];

  report.planRecords(records, (record) => {
    const { row, sku, ...values } = record;
    const { barcode } = values;
    const fullSku = restoreLeadingZeros(run, record, candidatesBySku);
    const stored = productsByCode.get(fullSku);
    if (stored && stored.sku.toUpperCase() !== fullSku.toUpperCase())
      throw report.createError(record, 'sku', 'code_in_use');
    const barcodeOwner = barcode ? productsByCode.get(barcode) : undefined;
    if (barcodeOwner && barcodeOwner.id !== stored?.id)
      throw report.createError(record, 'barcode', 'code_in_use');
    // With another name and no shared barcode, the row may describe a new product.
    if (fullSku !== sku && values.name && values.name !== stored?.name && !barcodeOwner)
      throw report.createError(record, 'sku', 'missing_leading_zeros');

    if (stored) {
      const storedBarcode = barcode && hasBarcode(stored, barcode) ? barcode : null;
      const changes = report.addRecord(row, stored.sku, { ...stored, barcode: storedBarcode }, values);
      if (changes) updates.push({ ...changes, id: stored.id });
      if (changes?.barcode) newBarcodes.push({ productId: stored.id, code: changes.barcode });
      return;
    }

    // Accounting packages head a product's name "Description".
    const name = report.hasColumn('name')
      ? values.name
      : createProductSchema.shape.name.safeParse(values.description).data;
    if (!name) throw report.createError(record, 'name', 'missing_value');
    if (!values.unitPrice && report.hasColumn('unitPrice'))
      throw report.createError(record, 'unitPrice', 'missing_value');
    const unitPrice = values.unitPrice ?? '0.00';
    report.addRecord(row, sku, undefined, { ...values, name, unitPrice });
    const defaults = { reorderPoint: values.reorderPoint ?? 0, description: values.description ?? '' };
    newProducts.push({ ...values, ...defaults, id: createId(), sku, name, unitPrice });
  });

  return async () => {
    insertProducts(tx, newProducts);
    await updateProducts(tx, updates);
    insertBarcodes(tx, newBarcodes);
  };
}
