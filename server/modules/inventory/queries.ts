import { getTableColumns, sql, type SQL } from 'drizzle-orm';
import { keyBy, omit, uniq } from 'es-toolkit';

import { getProductCodeCandidates } from '@/domain/barcodes/candidates';
import { createProductMatcher, type ProductMatch } from '@/domain/barcodes/productMatcher';
import type { Scan } from '@/domain/barcodes/scan';
import type { Product } from '@/domain/inventory/schemas';
import { defineBatchedOperation } from '@/server/db/batching';
import { matchAny } from '@/server/db/conditions';
import { formatInstant, selectJsonObject, selectJsonRows } from '@/server/db/json';
import type { Database } from '@/server/db/pool';
import { createArrayPlaceholder, defineSqlStatement } from '@/server/db/statements';
import { createUnknownReferenceError, ProblemError, requireRecord } from '@/server/http/problems';

import { barcodesColumn } from './sqlFragments';
import { products } from './tables';

const SHORT_GTIN_LENGTHS = [8, 12, 13];

type ProductQuery = (db: Database, placeholderValues: Record<string, unknown>) => Promise<Product[]>;

const productObject = selectJsonObject({
  ...omit(getTableColumns(products), ['searchText']),
  barcodes: barcodesColumn,
  stockLevels: selectJsonRows(sql`
    select product_id as "productId", location_id as "locationId", locations.name as "locationName",
      on_hand as "onHand", reserved, on_hand - reserved as available, is_low_stock as "isLowStock",
      reorder_point as "reorderPoint", has_own_reorder_point as "hasOwnReorderPoint", bin_code as "binCode",
      ${formatInstant(sql`last_counted_at`)} as "lastCountedAt",
      ${formatInstant(sql`stock_levels.updated_at`)} as "updatedAt"
    from stock_levels join locations on locations.id = location_id where product_id = products.id
    order by locations.name`),
});

function defineProductQuery(name: string, condition: SQL): ProductQuery {
  const selectRows = defineSqlStatement<{ product: Omit<Product, 'barcode'> }>(
    name,
    sql`select ${productObject} as product from products where ${condition}`,
  );
  return async (db, placeholderValues) =>
    (await selectRows(db, placeholderValues)).map(({ product }) =>
      Object.assign(product, {
        barcode: product.barcodes.find(({ packQty }) => packQty === 1)?.code ?? null,
      }),
    );
}

const selectProductById = defineProductQuery('select_product', sql`id = ${sql.placeholder('id')}`);
const selectProductsByIds = defineProductQuery('select_products', sql`id = any(${sql.placeholder('ids')})`);

const selectProductsByCodes = defineProductQuery(
  'select_products_by_codes',
  sql`id = any(array(
    select id from products where upper(sku) = any(${createArrayPlaceholder('skus', 'text')})
    union all
    select product_id from product_barcodes
    where barcode = any(${createArrayPlaceholder('barcodes', 'text')})))`,
);

export async function getProduct(db: Database, id: string): Promise<Product> {
  const [product] = await selectProductById(db, { id });
  return requireRecord(product, 'product', id);
}

export async function getProductsById(
  db: Database,
  ids: readonly string[],
): Promise<Record<string, Product>> {
  return keyBy(await selectProductsByIds(db, { ids }), (product) => product.id);
}

/** A SKU that is a GTIN is stored as it was entered, without the padding of the 14-digit form. */
function getSkuCandidates(code: string): string[] {
  const lengths = /^\d{14}$/.test(code) ? SHORT_GTIN_LENGTHS : [];
  return [
    code,
    ...lengths.flatMap((length) => (Number(code.slice(0, -length)) === 0 ? code.slice(-length) : [])),
  ];
}

/** Returns each scan's product and units, or null for an unknown code, in one statement. */
export async function matchScannedProducts(
  db: Database,
  scans: readonly Scan[],
): Promise<(ProductMatch<Product> | null)[]> {
  if (scans.length === 0) return [];
  const barcodes = uniq(scans.flatMap(getProductCodeCandidates).map((candidate) => candidate.code));
  const candidates = await selectProductsByCodes(db, { barcodes, skus: barcodes.flatMap(getSkuCandidates) });
  return scans.map(candidates.length > 0 ? createProductMatcher(candidates) : () => null);
}

const matchScannedProduct = defineBatchedOperation(matchScannedProducts);

export async function lookUpProduct(db: Database, scan: Scan): Promise<Product & { packQty: number }> {
  const match = await matchScannedProduct(db, scan);
  const { product, qty } = requireRecord(match, 'product with code', JSON.stringify(scan.text));
  return { packQty: qty, ...product };
}

/**
 * Adds its product to each line of a document. An unknown product is refused, and so is an archived one
 * that is not in `keptProductIds`, the products that an edited document already has.
 */
export async function attachActiveProducts<Line extends { productId: string }>(
  db: Database,
  lines: readonly Line[],
  keptProductIds?: ReadonlySet<string>,
): Promise<(Line & { product: typeof products.$inferSelect })[]> {
  const productIds = lines.map((line) => line.productId);
  const productsById = keyBy(
    await db.select().from(products).where(matchAny(products.id, productIds)),
    (row) => row.id,
  );
  return lines.map((line, lineIndex) => {
    const field = `lines.${lineIndex}.productId`;
    const product = productsById[line.productId];
    if (!product) throw createUnknownReferenceError(field, line.productId);
    if (!product.archivedAt || keptProductIds?.has(product.id)) return { ...line, product };
    const detail = `product ${product.sku} is archived`;
    throw new ProblemError({
      code: 'product_archived',
      detail,
      errors: [{ field, code: 'product_archived', detail }],
    });
  });
}
