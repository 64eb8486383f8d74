import { v7 as createId } from 'uuid';

import { validateVersion } from '@/domain/api/problems';
import type { CreateProduct, Product, UpdateProduct } from '@/domain/inventory/schemas';
import { insertRows } from '@/server/db/insertRows';
import type { Transaction } from '@/server/db/transaction';
import { updateRows, type RowUpdate } from '@/server/db/updateRows';
import { assertNoViolation } from '@/server/http/problems';

import { assertUnusedCodes, insertBarcodes, replacePrimaryBarcode } from './barcodes';
import { lockProduct, saveProduct } from './lockedProducts';
import { getProduct } from './queries';
import { applyInheritedReorderPoints } from './stockSettings';
import { products } from './tables';

export function insertProducts(
  tx: Transaction,
  newProducts: readonly (CreateProduct & { id: string })[],
): void {
  insertRows(
    tx,
    products,
    newProducts.map((product) => ({ ...product, description: product.description ?? '' })),
  );
  insertBarcodes(
    tx,
    newProducts.flatMap(({ id, barcode }) => (barcode ? { productId: id, code: barcode } : [])),
  );
  for (const { id } of newProducts) tx.recordChange('product', id);
}

export async function updateProducts(tx: Transaction, updates: readonly RowUpdate[]): Promise<void> {
  await updateRows(tx, products, 'product', updates);
  const reorderedIds = updates.filter((update) => 'reorderPoint' in update).map((update) => update.id);
  if (reorderedIds.length > 0) await applyInheritedReorderPoints(tx, reorderedIds);
}

export async function createProduct(tx: Transaction, input: CreateProduct): Promise<Product> {
  const id = createId();
  await assertUnusedCodes(tx.db, id, { sku: input.sku, barcode: input.barcode });
  insertProducts(tx, [{ ...input, id }]);
  return getProduct(tx.db, id);
}

export async function updateProduct(
  tx: Transaction,
  id: string,
  { version, barcode, ...changes }: UpdateProduct,
): Promise<Product> {
  const product = await lockProduct(tx, id);
  assertNoViolation(validateVersion(product, version));
  const newSku = changes.sku === product.sku ? undefined : changes.sku;
  const newBarcode = barcode === product.barcode ? undefined : barcode;
  await assertUnusedCodes(tx.db, id, { sku: newSku, barcode: newBarcode });

  if (newBarcode !== undefined) await replacePrimaryBarcode(tx, product, newBarcode);
  await saveProduct(tx, id, changes);
  if (changes.reorderPoint !== undefined) await applyInheritedReorderPoints(tx, [id]);
  return getProduct(tx.db, id);
}

/** Stock, reservations and open documents are unaffected, so that the remaining units can still leave. */
export async function setProductArchived(tx: Transaction, id: string, isArchived: boolean): Promise<Product> {
  const product = await lockProduct(tx, id);
  if (isArchived === (product.archivedAt !== null)) return product;
  await saveProduct(tx, id, { archivedAt: isArchived ? tx.occurredAt : null });
  return getProduct(tx.db, id);
}
