import { and, asc, eq, getTableColumns, sql, type SQL } from 'drizzle-orm';
import { omit, pick } from 'es-toolkit';

import type { Page } from '@/domain/api/pagination';
import type { LineListQuery } from '@/domain/stocktakes/requests';
import { MAX_OFFLINE_LINE_COUNT, stocktakeLineSchema, type StocktakeLine } from '@/domain/stocktakes/schemas';
import { matchFilter } from '@/server/db/conditions';
import { selectJsonArray, selectJsonObject } from '@/server/db/json';
import type { Database } from '@/server/db/pool';
import {
  createSearchConditions,
  joinIndexLookups,
  matchSelectedIds,
  searchPage,
  uniteSearchConditions,
  type SearchConditions,
} from '@/server/db/search';
import { matchIndexedText } from '@/server/db/textSearch';
import { selectPage, type PageClauses } from '@/server/http/pagination';
import { barcodesColumn } from '@/server/modules/inventory/sqlFragments';
import { products } from '@/server/modules/inventory/tables';

import { stocktakeCounts, stocktakeLines } from './tables';

type LineRow = StocktakeLine & { absoluteVarianceCents: number };

/** Matches the lines of `productIds`, or without it every line of the stocktake. */
export function matchLines(stocktakeId: string, productIds?: string | readonly string[]): SQL | undefined {
  return and(eq(stocktakeLines.stocktakeId, stocktakeId), matchFilter(stocktakeLines.productId, productIds));
}

function matchLineSearch(searchTerm: string | undefined): SearchConditions {
  const productConditions = matchIndexedText(products.searchText, searchTerm);
  if (!searchTerm) return productConditions;
  return uniteSearchConditions(
    createSearchConditions(sql`starts_with(bin_code, ${searchTerm.toUpperCase()})`),
    createSearchConditions(
      sql`product_id in (select id from products where ${joinIndexLookups(productConditions)})`,
      sql`(select ${productConditions.rowCondition} from products where id = product_id)`,
    ),
  );
}

const { id, sku, name, unitPrice, imageUrl } = products;
const { userId, qty, occurredAt, isVoided } = stocktakeCounts;

const productObject = selectJsonObject({ id, sku, name, unitPrice, imageUrl, barcodes: barcodesColumn });

const lineFields = {
  ...pick(
    getTableColumns(stocktakeLines),
    stocktakeLineSchema.keyof().exclude(['product', 'counts', 'varianceValue']).options,
  ),
  varianceValue: sql<string | null>`(qty_variance * unit_cost)::text`,
  counts: selectJsonArray(
    { userId, userName: sql<string>`(select name from users where id = user_id)`, qty, occurredAt, isVoided },
    sql`stocktake_counts
      where stocktake_id = stocktake_lines.stocktake_id and product_id = stocktake_lines.product_id
      order by occurred_at, seq`,
  ),
};

const lineObject = selectJsonObject({
  ...lineFields,
  absoluteVarianceCents: stocktakeLines.absoluteVarianceCents,
  product: sql<StocktakeLine['product']>`(
    select ${productObject} from products where id = stocktake_lines.product_id)`,
});

const sheetLineObject = selectJsonObject(lineFields);

async function selectLines(
  db: Database,
  condition: SQL | undefined,
  { orderBy, limit }: Pick<PageClauses, 'orderBy' | 'limit'>,
): Promise<LineRow[]> {
  const rows = await db
    .select({ line: lineObject })
    .from(stocktakeLines)
    .where(condition)
    .orderBy(...orderBy)
    .limit(limit);
  return rows.map((row) => row.line);
}

function omitSortKey(row: LineRow): StocktakeLine {
  return omit(row, ['absoluteVarianceCents']);
}

export async function listLines(
  db: Database,
  stocktakeId: string,
  query: LineListQuery,
): Promise<Page<StocktakeLine>> {
  const { seq, absoluteVarianceCents, status } = stocktakeLines;
  const condition = and(matchLines(stocktakeId, query.productId), matchFilter(status, query.status));
  function selectRows(page: PageClauses): Promise<LineRow[]> {
    return searchPage(db, page, {
      ...matchLineSearch(query.search),
      scanFactors: [10, 30],
      idColumn: stocktakeLines.productId,
      filterCondition: and(condition, page.cursorCondition),
      selectRows: (pageCondition) => selectLines(db, pageCondition, page),
    });
  }
  const { items, nextCursor } = await (query.sort === 'variance'
    ? selectPage(query, { columns: { absoluteVarianceCents, seq }, direction: 'desc' }, selectRows)
    : selectPage(query, { columns: { seq }, direction: 'asc' }, selectRows));
  return { items: items.map(omitSortKey), nextCursor };
}

export async function getLines(
  db: Database,
  stocktakeId: string,
  productIds: readonly string[],
): Promise<StocktakeLine[]> {
  const clauses = { orderBy: [asc(stocktakeLines.seq)], limit: productIds.length };
  return (await selectLines(db, matchLines(stocktakeId, productIds), clauses)).map(omitSortKey);
}

/** Equals the first `MAX_OFFLINE_LINE_COUNT` lines of `listLines`, but reads lines and products concurrently. */
export async function getCountSheetLines(db: Database, stocktakeId: string): Promise<StocktakeLine[]> {
  const sheetRows = sql`
    from stocktake_lines where ${matchLines(stocktakeId)} order by seq limit ${MAX_OFFLINE_LINE_COUNT}`;
  const [{ rows: lineRows }, { rows: productRows }] = await Promise.all([
    db.execute<{ productId: string; line: Omit<StocktakeLine, 'product'> }>(sql`
      select product_id as "productId", ${sheetLineObject} as line ${sheetRows}`),
    db.execute<Pick<StocktakeLine, 'product'>>(sql`
      select ${productObject} as product from products
      where ${matchSelectedIds(id, sql`select product_id ${sheetRows}`)}`),
  ]);
  const productsById = new Map(productRows.map(({ product }) => [product.id, product]));
  const lines = lineRows.flatMap(({ productId, line }) => {
    const product = productsById.get(productId);
    return product ? Object.assign(line, { product }) : [];
  });
  if (lines.length === lineRows.length) return lines;
  // A line was added between the snapshots of the two statements.
  return (await listLines(db, stocktakeId, { pageSize: MAX_OFFLINE_LINE_COUNT })).items;
}
