import { and, eq, isNull, sql } from 'drizzle-orm';
import { uniqBy } from 'es-toolkit';

import { convertPacksToUnits, getSourceItemKey, type SourceItem } from '@/domain/imports/skuMapping';
import { matchAny } from '@/server/db/conditions';
import type { Database } from '@/server/db/pool';
import { products } from '@/server/modules/inventory/tables';
import type { NewOrderLine } from '@/server/modules/orders/creation';

import { getItemHash, type SourceLine } from './sourceContent';
import { skuMappings } from './tables';

export interface ProductMatch {
  productId: string;
  productPrice: string;
  quantityMultiplier: number;
}

/** Keyed by `getSourceItemKey`. */
export type ProductMatches = ReadonlyMap<string, ProductMatch>;

/** Finds the active product of each item: by the connection's remembered mapping, or else by equal SKU. */
export async function matchProducts(
  db: Database,
  connectionId: string,
  items: readonly SourceItem[],
): Promise<ProductMatches> {
  const distinctItems = uniqBy(items, getSourceItemKey);
  const skus = distinctItems.flatMap((item) => item.sourceSku?.toUpperCase() ?? []);
  const productColumns = { productId: products.id, productPrice: products.unitPrice };
  const skuMatches = await db
    .select({ ...productColumns, sourceSku: products.sku, quantityMultiplier: sql<number>`1` })
    .from(products)
    .where(and(sql`upper(${products.sku}) = any(${sql.param(skus)})`, isNull(products.archivedAt)));
  const { sourceSku, sourceTitle, quantityMultiplier } = skuMappings;
  const mappedMatches = await db
    .select({ ...productColumns, sourceSku, sourceTitle, quantityMultiplier })
    .from(skuMappings)
    .innerJoin(products, and(eq(products.id, skuMappings.productId), isNull(products.archivedAt)))
    .where(
      and(
        eq(skuMappings.connectionId, connectionId),
        matchAny(skuMappings.itemHash, distinctItems.map(getItemHash)),
      ),
    );
  return new Map([...skuMatches, ...mappedMatches].map((match) => [getSourceItemKey(match), match]));
}

/** An unmatched item keeps its line, without a product. A line without a price takes its product's. */
export function convertSourceLine(line: SourceLine, matches: ProductMatches): NewOrderLine[] {
  const { sourceSku, sourceTitle, qty, unitPrice } = line;
  const match = matches.get(getSourceItemKey(line));
  if (!match) return [{ productId: null, sourceSku, sourceTitle, qty, unitPrice: unitPrice ?? '0.00' }];

  const { productId, productPrice, quantityMultiplier } = match;
  const unitLines =
    unitPrice === null
      ? [{ qty: qty * quantityMultiplier, unitPrice: productPrice }]
      : convertPacksToUnits({ qty, unitPrice }, quantityMultiplier);
  return unitLines.map((unitLine) => ({ productId, sourceSku, sourceTitle, ...unitLine }));
}
