import { eq, sql } from 'drizzle-orm';

import type { Product } from '@/domain/inventory/schemas';
import type { Transaction } from '@/server/db/transaction';

import { getProduct } from './queries';
import { products } from './tables';

/** Serialises the edits of a product. The lock mode does not block stock movements or new order lines. */
export async function lockProduct({ db }: Transaction, id: string): Promise<Product> {
  await db.select({ id: products.id }).from(products).where(eq(products.id, id)).for('no key update');
  return getProduct(db, id);
}

/** Stores `changes` to a locked product, and makes earlier versions stale. */
export async function saveProduct(
  tx: Transaction,
  id: string,
  changes: Partial<typeof products.$inferInsert> = {},
): Promise<void> {
  await tx.db
    .update(products)
    .set({ ...changes, version: sql`${products.version} + 1` })
    .where(eq(products.id, id));
  tx.recordChange('product', id);
}
