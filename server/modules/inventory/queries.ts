import { and, eq, exists, isNull, not, sql } from 'drizzle-orm';
import { keyBy } from 'es-toolkit';

import type { Page } from '@/domain/api/pagination';
import type { InventoryItem, InventoryListQuery, Product } from '@/domain/inventory/schemas';
import { getAvailableQty } from '@/domain/inventory/stock';
import { matchAny, matchFilter, matchSearchTerm } from '@/server/db/conditions';
import type { Database } from '@/server/db/pool';
import { defineStatement } from '@/server/db/statements';
import { selectPage } from '@/server/http/pagination';
import { createUnknownReferenceError, ProblemError, requireRecord } from '@/server/http/problems';

import { productBarcodes, products, stockLevels } from './tables';

const prepareProductLookup = defineStatement('select_product', (db) =>
  db.query.products.findFirst({
    where: eq(products.id, sql.placeholder('id')),
    columns: { searchText: false },
    with: {
      barcodes: { columns: { code: true, packQty: true }, orderBy: productBarcodes.seq },
      stockLevels: {
        columns: { productId: false, hasOwnReorderPoint: false, lastCountedAt: false },
        with: { location: { columns: { name: true } } },
      },
    },
  }),
);

export async function getProduct(db: Database, id: string): Promise<Product> {
  const product = requireRecord(await prepareProductLookup(db).execute({ id }), 'product', id);
  return {
    ...product,
    barcode: product.barcodes.find((barcode) => barcode.packQty === 1)?.code ?? null,
    stockLevels: product.stockLevels
      .map(({ location, ...level }) => ({
        ...level,
        locationName: location.name,
        available: getAvailableQty(level),
      }))
      .sort((left, right) => left.locationName.localeCompare(right.locationName)),
  };
}

/** Adds its product to each line of a new document. An unknown or archived product is refused. */
export async function attachActiveProducts<Line extends { productId: string }>(
  db: Database,
  lines: readonly Line[],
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
    if (!product.archivedAt) return { ...line, product };
    const detail = `product ${product.sku} is archived`;
    throw new ProblemError({
      code: 'product_archived',
      detail,
      errors: [{ field, code: 'product_archived', detail }],
    });
  });
}

export async function listInventory(db: Database, query: InventoryListQuery): Promise<Page<InventoryItem>> {
  const isQueriedLevel = and(
    eq(stockLevels.productId, products.id),
    matchFilter(stockLevels.locationId, query.locationId),
  );
  const hasLowLevel = exists(
    db
      .select()
      .from(stockLevels)
      .where(and(isQueriedLevel, sql`${stockLevels.isLowStock}`)),
  );
  const lowStockCondition = query.isLowStock ? hasLowLevel : not(hasLowLevel);
  const totals = db
    .select({
      onHand: sql<number>`coalesce(sum(${stockLevels.onHand}), 0)::float8`.as('on_hand'),
      reserved: sql<number>`coalesce(sum(${stockLevels.reserved}), 0)::float8`.as('reserved'),
      isLowStock: sql<boolean>`coalesce(bool_or(${stockLevels.isLowStock}), false)`.as('has_low_level'),
    })
    .from(stockLevels)
    .where(isQueriedLevel)
    .as('totals');

  const { id, sku, name, unitPrice, unitCost, supplier, imageUrl } = products;
  const { onHand, reserved, isLowStock } = totals;
  const { items, nextCursor } = await selectPage(query, { columns: { name, id }, direction: 'asc' }, (page) =>
    db
      .select({ id, sku, name, unitPrice, unitCost, supplier, imageUrl, onHand, reserved, isLowStock })
      .from(products)
      .crossJoinLateral(totals)
      .where(
        and(
          page.cursorCondition,
          isNull(products.archivedAt),
          matchSearchTerm(products.searchText, query.search),
          query.isLowStock === undefined ? undefined : lowStockCondition,
        ),
      )
      .orderBy(...page.orderBy)
      .limit(page.limit),
  );
  return { items: items.map((item) => ({ ...item, available: getAvailableQty(item) })), nextCursor };
}
