import { inventoryApi } from '@/apis/inventory';
import { createProductMatcher, type ProductMatch } from '@/domain/barcodes/productMatcher';
import type { Scan } from '@/domain/barcodes/scan';
import type { Product } from '@/domain/inventory/schemas';
import { getProblem } from '@/lib/errors';
import { assertOnline } from '@/lib/query/assertOnline';

import { useOutboxStore } from './outboxState';
import { apiCache } from './queryCache';

/** Later scans wait for this one, so a weak signal must not delay it for long. */
const LOOKUP_TIMEOUT_MS = 3_000;

export function cacheProduct(product: Product): void {
  apiCache.setReply(inventoryApi.getProduct, { params: { id: product.id } }, product);
}

export function getCachedProduct(id: string): Product | undefined {
  return apiCache.getReply(inventoryApi.getProduct, { params: { id } });
}

/**
 * Resolves to the scan's product and units, or to null when no product has the code. When the server
 * cannot answer, it searches the products stored on the device, and rejects if none matches.
 */
export async function lookUpProduct(scan: Scan): Promise<ProductMatch<Product> | null> {
  try {
    assertOnline();
    const query = { code: scan.text, symbology: scan.symbology };
    const { packQty, ...product } = await inventoryApi.lookUpProduct.send(
      { query },
      { timeoutMs: LOOKUP_TIMEOUT_MS },
    );
    // The reply may already include a queued command, which screens would then apply a second time.
    const { queuedEntityTypes, unansweredEntityTypes } = useOutboxStore.getState();
    const blockedEntityTypes = getCachedProduct(product.id) ? queuedEntityTypes : unansweredEntityTypes;
    if (!blockedEntityTypes.has('product')) cacheProduct(product);
    return { product, qty: packQty };
  } catch (error) {
    if (getProblem(error)?.code === 'not_found') return null;
    const match = createProductMatcher(apiCache.getReplies(inventoryApi.getProduct))(scan);
    if (match) return match;
    throw error;
  }
}
