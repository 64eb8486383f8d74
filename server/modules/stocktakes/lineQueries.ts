import { and, asc, eq, getTableColumns, gte, lt, sql, type SQL } from 'drizzle-orm';
import { pick } from 'es-toolkit';

import type { Page } from '@/domain/api/pagination';
import type { LineListQuery } from '@/domain/stocktakes/requests';
import { MAX_OFFLINE_LINE_COUNT, stocktakeLineSchema, type StocktakeLine } from '@/domain/stocktakes/schemas';
import { matchFilter } from '@/server/db/conditions';
import { joinJsonTexts, JsonText, selectJsonArray, selectJsonObject, selectJsonText } from '@/server/db/json';
import type { Database } from '@/server/db/pool';
import {
  createSearchConditions,
  joinIndexLookups,
  searchPage,
  uniteSearchConditions,
  type SearchConditions,
} from '@/server/db/search';
import { matchIndexedText } from '@/server/db/textSearch';
import { joinJsonPage, selectPage, type PageClauses } from '@/server/http/pagination';
import { barcodesColumn } from '@/server/modules/inventory/sqlFragments';
import { products } from '@/server/modules/inventory/tables';

import { stocktakeCounts, stocktakeLines } from './tables';

interface LineRow {
  line: JsonText<StocktakeLine>;
  seq: number;
  absoluteVarianceCents: number;
}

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

const lineObject = selectJsonObject({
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
  product: sql<StocktakeLine['product']>`(
    select ${productObject} from products where id = stocktake_lines.product_id)`,
});

const lineText = selectJsonText(lineObject);

function selectLines(
  db: Database,
  condition: SQL | undefined,
  { orderBy, limit }: Pick<PageClauses, 'orderBy' | 'limit'>,
): Promise<LineRow[]> {
  const { seq, absoluteVarianceCents } = stocktakeLines;
  return db
    .select({ line: lineText, seq, absoluteVarianceCents })
    .from(stocktakeLines)
    .where(condition)
    .orderBy(...orderBy)
    .limit(limit);
}

export async function listLines(
  db: Database,
  stocktakeId: string,
  query: LineListQuery,
): Promise<JsonText<Page<StocktakeLine>>> {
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
  return joinJsonPage({ items: items.map((row) => row.line), nextCursor });
}

export async function getLines(
  db: Database,
  stocktakeId: string,
  productIds: readonly string[],
): Promise<StocktakeLine[]> {
  const clauses = { orderBy: [asc(stocktakeLines.seq)], limit: productIds.length };
  return (await selectLines(db, matchLines(stocktakeId, productIds), clauses)).map((row) =>
    row.line.parseValue(),
  );
}

/** Returns the first `MAX_OFFLINE_LINE_COUNT` lines. PostgreSQL serializes the two halves concurrently. */
export async function getCountSheet(
  db: Database,
  stocktakeId: string,
): Promise<JsonText<{ lines: StocktakeLine[] }>> {
  const { seq } = stocktakeLines;
  const limit = MAX_OFFLINE_LINE_COUNT / 2;
  const halves = await Promise.all(
    [lt(seq, limit), gte(seq, limit)].map((condition) =>
      selectLines(db, and(matchLines(stocktakeId), condition), { orderBy: [asc(seq)], limit }),
    ),
  );
  return new JsonText(`{"lines":${joinJsonTexts(halves.flat().map((row) => row.line)).text}}`);
}
