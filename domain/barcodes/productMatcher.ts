import { getProductCodeCandidates } from './candidates';
import { normalizeCode, normalizeProductCode } from './normalize';
import type { Scan } from './scan';

export interface ScannableProduct {
  sku: string;
  barcodes: readonly { code: string; packQty: number }[];
}

export interface ProductMatch<Product> {
  product: Product;
  /** The units that one scan adds: the barcode's `packQty`, times the count in a GS1 label. */
  qty: number;
}

/**
 * Indexes `products` once and returns a constant-time lookup. An exact SKU precedes a barcode;
 * of two products with the same code, the first is returned.
 */
export function createProductMatcher<Product extends ScannableProduct>(
  products: readonly Product[],
): (scan: Scan) => ProductMatch<Product> | null {
  // In a Map constructor the last entry of a key wins.
  const reversedProducts = [...products].reverse();
  const productsBySku = new Map(reversedProducts.map((product) => [normalizeCode(product.sku), product]));
  const matchesByCode = new Map<string, ProductMatch<Product>>([
    // A SKU that is itself a GTIN matches in every form of that GTIN.
    ...reversedProducts.map((product) => [normalizeProductCode(product.sku), { product, qty: 1 }] as const),
    ...reversedProducts.flatMap((product) =>
      product.barcodes.map(
        ({ code, packQty }) => [normalizeProductCode(code), { product, qty: packQty }] as const,
      ),
    ),
  ]);

  return (scan) => {
    const product = productsBySku.get(normalizeCode(scan.text));
    if (product) return { product, qty: 1 };
    for (const { code, count } of getProductCodeCandidates(scan)) {
      const match = matchesByCode.get(code);
      if (match) return { product: match.product, qty: match.qty * count };
    }
    return null;
  };
}
