import { v7 as createId } from 'uuid';

import { normalizeProductCode } from '@/domain/barcodes/normalize';
import type { CreateProduct, Product } from '@/domain/inventory/schemas';
import { insertRows } from '@/server/db/statements';
import type { Transaction } from '@/server/db/transaction';

import { getProduct } from './queries';
import { productBarcodes, products } from './tables';

export async function insertProducts(
  tx: Transaction,
  newProducts: readonly (CreateProduct & { id: string })[],
): Promise<void> {
  await insertRows(
    tx.db,
    products,
    newProducts.map((product) => ({ ...product, description: product.description ?? '' })),
  );
  await insertRows(
    tx.db,
    productBarcodes,
    newProducts.flatMap(({ id, barcode }) =>
      barcode ? { productId: id, code: barcode, barcode: normalizeProductCode(barcode) } : [],
    ),
  );
  for (const { id } of newProducts) tx.recordChange('product', id);
}

export async function createProduct(tx: Transaction, input: CreateProduct): Promise<Product> {
  const id = createId();
  await insertProducts(tx, [{ ...input, id }]);
  return getProduct(tx.db, id);
}
