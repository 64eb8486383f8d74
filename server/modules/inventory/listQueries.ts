import { and, eq, isNotNull, isNull, sql, type SQL } from 'drizzle-orm';

import type { Page } from '@/domain/api/pagination';
import { getProductCodeCandidates } from '@/domain/barcodes/candidates';
import type { InventoryFilters, InventoryItem, InventoryListQuery } from '@/domain/inventory/schemas';
import { getAvailableQty } from '@/domain/inventory/stock';
import { matchAny, matchFilter } from '@/server/db/conditions';
import type { Database } from '@/server/db/pool';
import {
  createSearchConditions,
  intersectSearchConditions,
  matchSelectedIds,
  NO_MATCH,
  NO_SEARCH,
  searchPage,
  uniteSearchConditions,
  type SearchConditions,
} from '@/server/db/search';
import { getOnlyRow } from '@/server/db/statements';
import { matchIndexedText } from '@/server/db/textSearch';
import { selectPage, type PageClauses } from '@/server/http/pagination';

import { productBarcodes, products, stockLevels, unstockedLocations } from './tables';

/** Each scanned product costs a lookup of its stock level. */
const UNSTOCKED_SCAN_FACTORS = [4, 60];

const sortOrder = { columns: { name: products.name, id: products.id }, direction: 'asc' } as const;

function matchQueriedLevels({ locationId }: InventoryFilters): SQL | undefined {
  return and(eq(stockLevels.productId, products.id), matchFilter(stockLevels.locationId, locationId));
}

function matchLevelExistence(isExpected: boolean | undefined, condition: SQL | undefined): SearchConditions {
  if (isExpected === undefined) return NO_SEARCH;
  const operator = sql.raw(isExpected ? 'exists' : 'not exists');
  const levels = sql`select from ${stockLevels} where ${condition}`;
  // `offset 0` makes the subquery an index lookup per scanned product, instead of a hash of all levels.
  return createSearchConditions(sql`${operator} (${levels})`, sql`${operator} (${levels} offset 0)`);
}

function selectBinProductIds(binCode: string, { locationId }: InventoryFilters): SQL {
  const condition = and(eq(stockLevels.binCode, binCode), matchFilter(stockLevels.locationId, locationId));
  return sql`array(select product_id from ${stockLevels} where ${condition})`;
}

function matchLowStock(filters: InventoryFilters): SearchConditions {
  // Few products are low at one location, so their ids are cheaper to list than to look up per product.
  if (filters.isLowStock && filters.locationId) {
    const lowStockIds = selectLowStockProductIds(filters.locationId);
    return createSearchConditions(
      matchSelectedIds(products.id, lowStockIds),
      sql`${products.id} in (${lowStockIds})`,
    );
  }
  return matchLevelExistence(
    filters.isLowStock,
    and(matchQueriedLevels(filters), sql`${stockLevels.isLowStock}`),
  );
}

function selectUnstockedProductIds({ locationId, isArchived }: InventoryFilters): SQL {
  const productIds = sql`select product_id from ${unstockedLocations}`;
  const locationOrdinal = sql`(select ordinal from locations where id = ${locationId})`;
  const matches = locationId
    ? sql`${productIds} where last_location_ordinal < ${locationOrdinal}
      union all
      ${productIds} where skipped_location_ordinals <> '{}' and skipped_location_ordinals @> array[${locationOrdinal}]`
    : sql`${productIds} where last_location_ordinal = 0`;
  const archivedIds = sql`select id from products where archived_at is not null`;
  return sql`(${matches}) ${sql.raw(isArchived ? 'intersect' : 'except')} ${archivedIds}`;
}

function matchStocked(filters: InventoryFilters): SearchConditions {
  const conditions = matchLevelExistence(filters.isStocked, matchQueriedLevels(filters));
  if (filters.isStocked !== false) return conditions;
  return createSearchConditions(
    matchSelectedIds(products.id, selectUnstockedProductIds(filters)),
    conditions.rowCondition,
  );
}

function matchLevelFilters(filters: InventoryFilters): SearchConditions {
  if (filters.isLowStock && filters.isStocked === false) return NO_MATCH;
  return intersectSearchConditions(matchLowStock(filters), matchStocked(filters));
}

/** Matches words of the name or SKU, a whole barcode in any of its forms, or a whole bin code. */
function matchProductSearch(db: Database, query: InventoryListQuery): SearchConditions {
  const { search } = query;
  const textConditions = matchIndexedText(products.searchText, search, {
    sortedWordNumbers: query.isArchived ? [] : [2],
  });
  if (!search) return textConditions;
  const codes = getProductCodeCandidates({ text: search }).map((candidate) => candidate.code);
  const barcodeOwnerIds = db
    .select({ id: productBarcodes.productId })
    .from(productBarcodes)
    .where(matchAny(productBarcodes.barcode, codes));
  const exactIds = sql`array${barcodeOwnerIds} || ${selectBinProductIds(search.toUpperCase(), query)}`;
  return uniteSearchConditions(
    textConditions,
    createSearchConditions(sql`${products.id} = any(${exactIds})`),
  );
}

function selectLowStockProductIds(locationId: string | undefined): SQL {
  const condition = and(sql`is_low_stock`, matchFilter(stockLevels.locationId, locationId));
  return sql`select distinct product_id from ${stockLevels} where ${condition}`;
}

/** Returns the length of the low-stock list. It reads the archived products, which are fewer than the active. */
export async function countLowStockProducts(db: Database, locationId: string | null): Promise<number> {
  const { rows } = await db.execute<{ productCount: number }>(sql`
    select count(*)::int as "productCount" from (${selectLowStockProductIds(locationId ?? undefined)}) as low_stock
    where not exists (select from products where id = product_id and archived_at is not null)`);
  return getOnlyRow(rows).productCount;
}

/** Selecting the ids of the page first lets the filtering read indexes only. */
function selectInventoryPage<Row>(
  db: Database,
  page: PageClauses,
  query: InventoryListQuery,
  selectRows: (condition: SQL | undefined) => Promise<Row[]>,
): Promise<Row[]> {
  const filterCondition = and(
    page.cursorCondition,
    (query.isArchived ? isNotNull : isNull)(products.archivedAt),
    query.binCode ? sql`${products.id} = any(${selectBinProductIds(query.binCode, query)})` : undefined,
  );
  const conditions = intersectSearchConditions(matchProductSearch(db, query), matchLevelFilters(query));
  if (conditions.rowCondition) {
    const scanFactors = query.isStocked === false ? UNSTOCKED_SCAN_FACTORS : undefined;
    return searchPage(db, page, {
      ...conditions,
      idColumn: products.id,
      filterCondition,
      scanFactors,
      selectRows,
    });
  }
  const pageIds = db
    .select({ id: products.id })
    .from(products)
    .where(filterCondition)
    .orderBy(...page.orderBy)
    .limit(page.limit);
  return selectRows(matchSelectedIds(products.id, pageIds.getSQL()));
}

/** The ids of `listInventory`, in its order. */
export function listInventoryIds(db: Database, query: InventoryListQuery): Promise<Page<{ id: string }>> {
  return selectPage(query, sortOrder, (page) =>
    selectInventoryPage(db, page, query, (condition) =>
      db
        .select(sortOrder.columns)
        .from(products)
        .where(condition)
        .orderBy(...page.orderBy),
    ),
  );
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
  const { items, nextCursor } = await selectPage(query, sortOrder, (page) =>
    selectInventoryPage(db, page, query, (condition) =>
      db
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
        .where(condition)
        .orderBy(...page.orderBy),
    ),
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
