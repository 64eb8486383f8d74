import { and, eq, type SQL } from 'drizzle-orm';

import { normalizeProductCode } from '@/domain/barcodes/normalize';
import type { LinkBarcode, Product } from '@/domain/inventory/schemas';
import { insertRows } from '@/server/db/insertRows';
import type { Database } from '@/server/db/pool';
import type { Transaction } from '@/server/db/transaction';
import { ProblemError } from '@/server/http/problems';

import { lockProduct, saveProduct } from './lockedProducts';
import { getProduct, matchScannedProducts } from './queries';
import { productBarcodes } from './tables';

export interface NewBarcode {
  productId: string;
  code: string;
}

/** Refuses a SKU or barcode whose scan identifies a product other than `productId`, and names that product. */
export async function assertUnusedCodes(
  db: Database,
  productId: string,
  codesByField: Record<string, string | null | undefined>,
): Promise<void> {
  const scans = Object.entries(codesByField).flatMap(([field, text]) => (text ? { field, text } : []));
  const matches = await matchScannedProducts(db, scans);
  for (const [scanIndex, { field, text }] of scans.entries()) {
    const owner = matches[scanIndex]?.product;
    if (!owner || owner.id === productId) continue;
    const detail = `${field} ${text} already identifies product ${owner.sku}`;
    throw new ProblemError({
      code: 'product_code_in_use',
      detail,
      errors: [{ field, code: 'product_code_in_use', detail }],
      data: { sku: owner.sku, productName: owner.name, isArchived: owner.archivedAt !== null },
    });
  }
}

export function insertBarcodes(tx: Transaction, newBarcodes: readonly NewBarcode[]): void {
  const rows = newBarcodes.map((fields) => ({ ...fields, barcode: normalizeProductCode(fields.code) }));
  insertRows(tx, productBarcodes, rows);
}

function matchBarcode(productId: string, code: string): SQL | undefined {
  return and(
    eq(productBarcodes.productId, productId),
    eq(productBarcodes.barcode, normalizeProductCode(code)),
  );
}

/** Overwrites the product's barcode `previousCode`, keeping its position, or else appends one. */
async function saveBarcode(
  { db }: Transaction,
  productId: string,
  { code, packQty }: LinkBarcode,
  previousCode = code,
): Promise<void> {
  const values = { productId, code, packQty, barcode: normalizeProductCode(code) };
  const { rowCount } = await db
    .update(productBarcodes)
    .set(values)
    .where(matchBarcode(productId, previousCode));
  if (rowCount === 0) await db.insert(productBarcodes).values(values);
}

export async function replacePrimaryBarcode(
  tx: Transaction,
  product: Product,
  code: string | null,
): Promise<void> {
  if (code !== null) await saveBarcode(tx, product.id, { code, packQty: 1 }, product.barcode ?? code);
  else if (product.barcode)
    await tx.db.delete(productBarcodes).where(matchBarcode(product.id, product.barcode));
}

export async function linkBarcode(
  tx: Transaction,
  productId: string,
  barcode: LinkBarcode,
): Promise<Product> {
  await lockProduct(tx, productId);
  await assertUnusedCodes(tx.db, productId, { code: barcode.code });
  await saveBarcode(tx, productId, barcode);
  await saveProduct(tx, productId);
  return getProduct(tx.db, productId);
}

export async function unlinkBarcode(tx: Transaction, productId: string, code: string): Promise<Product> {
  await lockProduct(tx, productId);
  await tx.db.delete(productBarcodes).where(matchBarcode(productId, code));
  await saveProduct(tx, productId);
  return getProduct(tx.db, productId);
}
