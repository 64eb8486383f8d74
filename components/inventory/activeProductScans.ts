import type { Scan } from '@/domain/barcodes/scan';
import type { Product } from '@/domain/inventory/schemas';
import { UNKNOWN_CODE_RESULT } from '@/lib/scanner/scanResults';
import type { ScanResult } from '@/lib/scanner/types';
import { lookUpProduct } from '@/store/productLookup';

/** Returns a scan handler that passes an active product and its units to `onMatch`, and refuses any other code. */
export function createActiveProductHandler(
  onMatch: (product: Product, qty: number) => void,
): (scan: Scan) => Promise<ScanResult> {
  return async (scan) => {
    const match = await lookUpProduct(scan);
    if (!match) return UNKNOWN_CODE_RESULT;
    const { product, qty } = match;
    if (product.archivedAt) return { outcome: 'mismatch', message: `${product.name} is archived` };
    onMatch(product, qty);
    return { outcome: 'match', message: product.name };
  };
}
