import { and, eq, ne } from 'drizzle-orm';

import type { Product, StockSettings } from '@/domain/inventory/schemas';
import { matchAny } from '@/server/db/conditions';
import type { Transaction } from '@/server/db/transaction';

import { lockProduct } from './lockedProducts';
import { getProduct } from './queries';
import type { StockKey } from './stockKeys';
import { getLockedStockLevel, lockStockLevels, saveStockLevels } from './stockLevels';
import { products, stockLevels } from './tables';

/** Call after changing products' `reorderPoint`. Re-evaluates each stock level that does not override it. */
export async function applyInheritedReorderPoints(
  tx: Transaction,
  productIds: readonly string[],
): Promise<void> {
  const { productId, locationId } = stockLevels;
  const changes = await tx.db
    .select({ productId, locationId, reorderPoint: products.reorderPoint })
    .from(stockLevels)
    .innerJoin(products, eq(products.id, productId))
    .where(
      and(
        matchAny(products.id, productIds),
        eq(stockLevels.hasOwnReorderPoint, false),
        ne(stockLevels.reorderPoint, products.reorderPoint),
      ),
    );
  if (changes.length === 0) return;
  await lockStockLevels(tx, changes);
  await saveStockLevels(
    tx,
    changes.map((change) => ({ ...getLockedStockLevel(tx, change), ...change })),
  );
}

/** Creates the stock level if the location has none for the product. */
export async function updateStockSettings(
  tx: Transaction,
  key: StockKey,
  { reorderPoint, binCode }: StockSettings,
): Promise<Product> {
  const product = await lockProduct(tx, key.productId);
  await lockStockLevels(tx, [key]);
  await saveStockLevels(tx, [
    {
      ...getLockedStockLevel(tx, key),
      ...(binCode !== undefined && { binCode }),
      ...(reorderPoint !== undefined && {
        reorderPoint: reorderPoint ?? product.reorderPoint,
        hasOwnReorderPoint: reorderPoint !== null,
      }),
    },
  ]);
  return getProduct(tx.db, key.productId);
}
