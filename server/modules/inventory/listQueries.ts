import { and, count, eq, isNotNull, isNull, not, or, sql, type SQL } from 'drizzle-orm';

import type { Page } from '@/domain/api/pagination';
import { getProductCodeCandidates } from '@/domain/barcodes/candidates';
import type { InventoryFilters, InventoryItem, InventoryListQuery } from '@/domain/inventory/schemas';
import { getAvailableQty } from '@/domain/inventory/stock';
import { matchAny, matchFilter, matchSearchTerm } from '@/server/db/conditions';
import type { Database } from '@/server/db/pool';
import { getOnlyRow } from '@/server/db/statements';
import { selectPage } from '@/server/http/pagination';

import { productBarcodes, products, stockLevels } from './tables';

function matchQueriedLevels({ locationId }: InventoryFilters): SQL | undefined {
  return and(eq(stockLevels.productId, products.id), matchFilter(stockLevels.locationId, locationId));
}

function matchLevelExistence(isExpected: boolean | undefined, condition: SQL | undefined): SQL | undefined {
  if (isExpected === undefined) return undefined;
  const hasLevel = sql`exists (select from ${stockLevels} where ${condition})`;
  return isExpected ? hasLevel : not(hasLevel);
}

function selectBinProductIds(binCode: string, { locationId }: InventoryFilters): SQL {
  const condition = and(eq(stockLevels.binCode, binCode), matchFilter(stockLevels.locationId, locationId));
  return sql`array(select product_id from ${stockLevels} where ${condition})`;
}

function matchInventoryFilters(filters: InventoryFilters): SQL | undefined {
  return and(
    filters.isArchived ? isNotNull(products.archivedAt) : isNull(products.archivedAt),
    filters.binCode ? sql`${products.id} = any(${selectBinProductIds(filters.binCode, filters)})` : undefined,
    matchLevelExistence(filters.isStocked, matchQueriedLevels(filters)),
    matchLevelExistence(filters.isLowStock, and(matchQueriedLevels(filters), sql`${stockLevels.isLowStock}`)),
  );
}

/** Matches words of the name or SKU, a whole barcode in any of its forms, or a whole bin code. */
function matchProductSearch(db: Database, query: InventoryListQuery): SQL | undefined {
  const { search } = query;
  if (!search) return undefined;
  const codes = getProductCodeCandidates({ text: search }).map((candidate) => candidate.code);
  const barcodeOwnerIds = db
    .select({ id: productBarcodes.productId })
    .from(productBarcodes)
    .where(matchAny(productBarcodes.barcode, codes));
  const exactIds = sql`array${barcodeOwnerIds} || ${selectBinProductIds(search.toUpperCase(), query)}`;
  return or(matchSearchTerm(products.searchText, search), sql`${products.id} = any(${exactIds})`);
}

/** Returns the length of the inventory list with the same `filters`. */
export async function countInventory(db: Database, filters: InventoryFilters): Promise<number> {
  const rows = await db
    .select({ productCount: count() })
    .from(products)
    .where(matchInventoryFilters(filters));
  return getOnlyRow(rows).productCount;
}

export async function listInventory(db: Database, query: InventoryListQuery): Promise<Page<InventoryItem>> {
  const totals = db
    .select({
      onHand: sql<number>`coalesce(sum(on_hand), 0)::float8`.as('on_hand'),
      reserved: sql<number>`coalesce(sum(reserved), 0)::float8`.as('reserved'),
      lowStockLocationIds: sql<
        string[]
      >`coalesce(json_agg(location_id) filter (where is_low_stock), '[]')`.as('low_stock_location_ids'),
      binCodes: sql<
        string[]
      >`coalesce(json_agg(distinct bin_code) filter (where bin_code is not null), '[]')`.as('bin_codes'),
    })
    .from(stockLevels)
    .where(matchQueriedLevels(query))
    .as('totals');

  const { id, sku, name, unitPrice, unitCost, supplier, imageUrl } = products;
  const { onHand, reserved, lowStockLocationIds, binCodes } = totals;
  const { items, nextCursor } = await selectPage(
    query,
    { columns: { name, id }, direction: 'asc' },
    (page) => {
      // Selecting the ids first lets the filtering read indexes only.
      const pageIds = db
        .select({ id })
        .from(products)
        .where(and(page.cursorCondition, matchInventoryFilters(query), matchProductSearch(db, query)))
        .orderBy(...page.orderBy)
        .limit(page.limit);
      return db
        .select({
          id,
          sku,
          name,
          unitPrice,
          unitCost,
          supplier,
          imageUrl,
          onHand,
          reserved,
          lowStockLocationIds,
          binCodes,
        })
        .from(products)
        .crossJoinLateral(totals)
        .where(sql`${id} = any(array${pageIds})`)
        .orderBy(...page.orderBy);
    },
  );
  return {
    items: items.map((item) => ({
      ...item,
      available: getAvailableQty(item),
      isLowStock: item.lowStockLocationIds.length > 0,
    })),
    nextCursor,
  };
}
