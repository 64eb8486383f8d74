import { and, asc, eq, or, sql, type SQL } from 'drizzle-orm';
import { omit } from 'es-toolkit';

import type { Page } from '@/domain/api/pagination';
import type { LineListQuery } from '@/domain/stocktakes/requests';
import type { StocktakeLine } from '@/domain/stocktakes/schemas';
import { matchFilter, matchSearchTerm } from '@/server/db/conditions';
import { formatInstant } from '@/server/db/json';
import type { Database } from '@/server/db/pool';
import { searchPage, type SearchConditions } from '@/server/db/search';
import { selectPage, type PageClauses } from '@/server/http/pagination';
import { barcodesColumn } from '@/server/modules/inventory/sqlFragments';
import { products } from '@/server/modules/inventory/tables';

import { stocktakeLines } from './tables';

type LineRow = StocktakeLine & { absoluteVarianceCents: number };

/** Matches the lines of `productIds`, or without it every line of the stocktake. */
export function matchLines(stocktakeId: string, productIds?: string | readonly string[]): SQL | undefined {
  return and(eq(stocktakeLines.stocktakeId, stocktakeId), matchFilter(stocktakeLines.productId, productIds));
}

function matchLineSearch(searchTerm: string | undefined): SearchConditions {
  if (!searchTerm) return { indexConditions: [] };
  const binCondition = sql`starts_with(bin_code, ${searchTerm.toUpperCase()})`;
  const productCondition = matchSearchTerm(products.searchText, searchTerm);
  return {
    indexConditions: [binCondition, sql`product_id in (select id from products where ${productCondition})`],
    rowCondition: or(binCondition, sql`(select ${productCondition} from products where id = product_id)`),
  };
}

async function selectLines(
  db: Database,
  condition: SQL | undefined,
  { orderBy, limit }: Pick<PageClauses, 'orderBy' | 'limit'>,
): Promise<LineRow[]> {
  const sortOrder = sql.join(orderBy, sql`, `);
  const { rows } = await db.execute<LineRow>(sql`
    select seq, bin_code as "binCode", status, qty_shelf as "qtyShelf", qty_packed as "qtyPacked",
      qty_expected as "qtyExpected", qty_variance as "qtyVariance", qty_variance * unit_cost as "varianceValue",
      has_moved as "hasMoved", is_out_of_range as "isOutOfRange",
      absolute_variance_cents::float8 as "absoluteVarianceCents",
      (
        select json_build_object('id', id, 'sku', sku, 'name', name, 'unitPrice', unit_price::text,
          'imageUrl', image_url, 'barcodes', ${barcodesColumn})
        from products where id = stocktake_lines.product_id
      ) as product,
      (
        select coalesce(json_agg(json_build_object(
          'userId', user_id, 'userName', (select name from users where id = user_id), 'qty', qty,
          'occurredAt', ${formatInstant(sql`occurred_at`)}, 'isVoided', is_voided
        ) order by occurred_at, counts.seq), '[]')
        from stocktake_counts as counts
        where counts.stocktake_id = stocktake_lines.stocktake_id and counts.product_id = stocktake_lines.product_id
      ) as counts
    from (select * from stocktake_lines where ${condition} order by ${sortOrder} limit ${limit}) as stocktake_lines
    order by ${sortOrder}`);
  return rows;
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
    return searchPage(page, {
      ...matchLineSearch(query.search),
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
