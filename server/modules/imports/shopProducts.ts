import { v7 as createId } from 'uuid';

import { normalizeProductCode } from '@/domain/barcodes/normalize';
import type { ProductImportSummary } from '@/domain/imports/shopSync';
import { getSourceItemKey, type SourceItem } from '@/domain/imports/skuMapping';
import { createProductSchema, type CreateProduct } from '@/domain/inventory/schemas';
import type { Transaction } from '@/server/db/transaction';
import type { ShopProduct } from '@/server/integrations/woocommerce/products';
import { insertProducts } from '@/server/modules/inventory/products';
import { matchScannedProducts } from '@/server/modules/inventory/queries';

import { runImportTransaction, type ImportContext } from './importLock';
import { convertTitleToName } from './unmappedItemQueries';
import { matchProducts } from './productMatching';
import { createShopClient } from './sources';
import type { ConnectionRow } from './tables';
import { mapWaitingOrders } from './waitingOrders';

export type ShopItem = ShopProduct & SourceItem & { sourceSku: string };

/** An item without a SKU gets one from the connection's code and its id in the shop. */
export function createShopItem({ code }: ConnectionRow, product: ShopProduct): ShopItem {
  const sourceSku = product.sku ?? `${code.toUpperCase()}-${product.variationId ?? product.productId}`;
  return { ...product, sourceSku, sourceTitle: product.name };
}

async function createMissingProducts(
  tx: Transaction,
  connectionId: string,
  items: readonly ShopItem[],
  summary: ProductImportSummary,
): Promise<void> {
  const matches = await matchProducts(tx.db, connectionId, items);
  const codes = items.flatMap(({ sourceSku, barcode }) => (barcode ? [sourceSku, barcode] : sourceSku));
  const codeOwners = await matchScannedProducts(
    tx.db,
    codes.map((text) => ({ text })),
  );
  const usedCodes = new Set(
    codes.filter((_, index) => codeOwners[index]).map((code) => normalizeProductCode(code)),
  );

  const newProducts: (CreateProduct & { id: string })[] = [];
  for (const item of items) {
    if (matches.has(getSourceItemKey(item)) || usedCodes.has(normalizeProductCode(item.sourceSku))) {
      summary.existingCount += 1;
      continue;
    }
    const { data: product } = createProductSchema.safeParse({
      sku: item.sourceSku,
      name: convertTitleToName(item.name),
      unitPrice: item.unitPrice ?? '0.00',
      reorderPoint: 0,
      barcode: item.barcode && !usedCodes.has(normalizeProductCode(item.barcode)) ? item.barcode : null,
    });
    if (!product) {
      summary.failedItemIds.push(item.variationId ?? item.productId);
      continue;
    }
    newProducts.push({ ...product, id: createId() });
    usedCodes
      .add(normalizeProductCode(product.sku))
      .add(normalizeProductCode(product.barcode ?? product.sku));
  }
  insertProducts(tx, newProducts);
  summary.createdCount += newProducts.length;
}

/** Changes no existing product, so a run that failed part-way can be repeated. */
export async function importShopProducts(
  context: ImportContext,
  connection: ConnectionRow,
): Promise<ProductImportSummary> {
  const summary: ProductImportSummary = { createdCount: 0, existingCount: 0, failedItemIds: [] };
  for await (const { products, errors } of createShopClient(context, connection).listProducts()) {
    summary.failedItemIds.push(...errors.map((error) => error.resourceId));
    const items = products.map((product) => createShopItem(connection, product));
    await runImportTransaction(context, (tx) => createMissingProducts(tx, connection.id, items, summary));
  }
  await mapWaitingOrders(context, connection.id);
  return summary;
}
