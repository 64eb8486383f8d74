import { and, getTableName, like, or, type Column, type SQL, type Subquery } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';

import { matchSearchTerm } from './conditions';
import type { Database } from './pool';

/** How many rows are scanned in sort order, per requested row, in the first and the last attempt. */
const MIN_SCAN_FACTOR = 20;
const MAX_SCAN_FACTOR = 200;

interface PageSearch<Row> {
  table: PgTable;
  /** The cursor and the filters. */
  filterCondition: SQL | undefined;
  /** The search term, as a condition that the indexes of `table` can answer. */
  indexCondition: SQL | undefined;
  /** An equivalent condition that is cheap to evaluate for one row. Defaults to `indexCondition`. */
  rowCondition?: SQL;
  /** Selects one sorted page from `source`, which has the name and the columns of `table`. */
  selectRows: (source: Subquery, condition?: SQL) => Promise<Row[]>;
}

/**
 * The same as `matchSearchTerm`, except that one or two letters match only the start of a word: anywhere
 * else they contain no trigram, and the query would read the whole table.
 */
export function matchTypeAheadTerm(searchColumn: Column, searchTerm: string): SQL | undefined {
  if (!/^[a-z]{1,2}$/i.test(searchTerm)) return matchSearchTerm(searchColumn, searchTerm);
  const prefix = searchTerm.toLowerCase();
  return or(like(searchColumn, `${prefix}%`), like(searchColumn, `% ${prefix}%`));
}

/**
 * A broad term fills a page from the first rows in sort order; a selective term is fast only through the
 * search indexes. The planner often picks the wrong one of the two, so both are forced, the cheaper first.
 */
export async function searchPage<Row>(
  db: Database,
  page: { orderBy: SQL[]; limit: number },
  { table, filterCondition, indexCondition, rowCondition = indexCondition, selectRows }: PageSearch<Row>,
): Promise<Row[]> {
  for (const scanFactor of [MIN_SCAN_FACTOR, MAX_SCAN_FACTOR]) {
    const firstRows = db
      .select()
      .from(table)
      .where(filterCondition)
      .orderBy(...page.orderBy)
      .limit(page.limit * scanFactor);
    const rows = await selectRows(firstRows.as(getTableName(table)), rowCondition);
    if (rows.length === page.limit) return rows;
    const projectedRowCount = (rows.length * MAX_SCAN_FACTOR) / scanFactor;
    if (projectedRowCount < page.limit) break;
  }

  // A subquery with a limit is planned without regard to the outer sort order.
  const matches = db
    .select()
    .from(table)
    .where(and(filterCondition, indexCondition))
    .limit(Number.MAX_SAFE_INTEGER);
  return selectRows(matches.as(getTableName(table)));
}
