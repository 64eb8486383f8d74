import { eq } from 'drizzle-orm';
import { uniq, uniqBy } from 'es-toolkit';
import { v7 as createId } from 'uuid';

import type { MappingRequest } from '@/domain/imports/skuMapping';
import type { CreateProduct } from '@/domain/inventory/schemas';
import { matchAny } from '@/server/db/conditions';
import { insertRows } from '@/server/db/insertRows';
import type { Transaction, UserTransaction } from '@/server/db/transaction';
import { requireRecord } from '@/server/http/problems';
import { enqueueJob } from '@/server/jobs/job';
import { assertUnusedCodes } from '@/server/modules/inventory/barcodes';
import { insertProducts } from '@/server/modules/inventory/products';
import { attachActiveProducts } from '@/server/modules/inventory/queries';
import { products } from '@/server/modules/inventory/tables';

import { lockImports } from './importLock';
import { mapWaitingOrdersJob } from './jobTypes';
import { getItemHash } from './sourceContent';
import { skuMappings } from './tables';

/** Mappings whose new products have the same SKU share one product. The waiting orders follow after the commit. */
export async function saveSkuMappings(
  tx: UserTransaction,
  requests: readonly MappingRequest[],
): Promise<{ mappingCount: number; createdProductCount: number }> {
  await lockImports(tx);
  const newProductsBySku = new Map<string, CreateProduct & { id: string }>();
  const mappings = requests.map(({ newProduct, productId = createId(), ...request }) => {
    const mapping = { ...request, itemHash: getItemHash(request), productId };
    if (!newProduct) return mapping;
    const sku = newProduct.sku.toUpperCase();
    const product = newProductsBySku.get(sku) ?? { ...newProduct, id: productId, reorderPoint: 0 };
    newProductsBySku.set(sku, product);
    return { ...mapping, productId: product.id };
  });

  const skusByField = requests.map(
    ({ newProduct }, index) => [`mappings.${index}.newProduct.sku`, newProduct?.sku] as const,
  );
  await assertUnusedCodes(tx.db, createId(), Object.fromEntries(skusByField));
  insertProducts(tx, [...newProductsBySku.values()]);
  // A concurrent rename would not see these mappings, and leave their `productSearchText` outdated.
  const productIds = mappings.map((mapping) => mapping.productId);
  await tx.db
    .select({ id: products.id })
    .from(products)
    .where(matchAny(products.id, productIds))
    .orderBy(products.id)
    .for('share');

  const rows = uniqBy(
    await attachActiveProducts(tx.db, mappings),
    (mapping) => mapping.connectionId + mapping.itemHash,
  ).map(({ product, ...mapping }) => ({ ...mapping, productSearchText: product.searchText }));
  insertRows(
    tx,
    skuMappings,
    rows,
    `on conflict (item_hash, connection_id) do update
      set product_id = excluded.product_id, product_search_text = excluded.product_search_text,
        quantity_multiplier = excluded.quantity_multiplier, created_at = now()`,
  );
  for (const connectionId of uniq(rows.map((row) => row.connectionId))) {
    tx.recordChange('connection', connectionId);
    enqueueJob(tx, mapWaitingOrdersJob, { connectionId, actorId: tx.actor.id }, { isImmediate: true });
  }
  return { mappingCount: rows.length, createdProductCount: newProductsBySku.size };
}

export async function deleteSkuMapping(tx: Transaction, id: string): Promise<{ id: string }> {
  const [mapping] = await tx.db.delete(skuMappings).where(eq(skuMappings.id, id)).returning();
  tx.recordChange('connection', requireRecord(mapping, 'SKU mapping', id).connectionId);
  return { id };
}
