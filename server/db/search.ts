import { and, like, or, sql, type Column, type SQL } from 'drizzle-orm';
import { compact } from 'es-toolkit';

import { matchSearchTerm } from './conditions';

/** How many rows are scanned in sort order, per requested row, in the first and the last attempt. */
const MIN_SCAN_FACTOR = 20;
const MAX_SCAN_FACTOR = 200;

export interface SearchConditions {
  /** The alternatives that a row can match, each answered by an index. Undefined elements are ignored. */
  indexConditions: (SQL | undefined)[];
  /** Equivalent to the disjunction of `indexConditions`, its default, and cheap to evaluate for one row. */
  rowCondition?: SQL;
}

interface PageSearch<Row> extends SearchConditions {
  /** A column of the searched table that is unique among the rows of `filterCondition`. */
  idColumn: Column;
  /** The cursor and the filters. */
  filterCondition: SQL | undefined;
  /** Selects one sorted page of the rows that match `condition`. */
  selectRows: (condition: SQL | undefined) => Promise<Row[]>;
}

const SHORT_WORDS_PATTERN = /^[a-z]{1,2}(\s+[a-z]{1,2})*$/i;

/**
 * The same as `matchSearchTerm`, except that words of one or two letters, if the term has no other, match only
 * the start of a word: anywhere else they contain no trigram, and the query would read the whole table.
 */
export function matchTypeAheadTerm(searchColumn: Column, searchTerm: string): SQL | undefined {
  if (!SHORT_WORDS_PATTERN.test(searchTerm)) return matchSearchTerm(searchColumn, searchTerm);
  const prefixes = searchTerm.toLowerCase().split(/\s+/);
  return and(
    ...prefixes.map((prefix) => or(like(searchColumn, `${prefix}%`), like(searchColumn, `% ${prefix}%`))),
  );
}

/** False if the condition of `matchTypeAheadTerm` has no trigram to look up. */
export function isIndexableTerm(searchTerm: string): boolean {
  return SHORT_WORDS_PATTERN.test(searchTerm) || /\S{3}/.test(searchTerm);
}

/** The array makes the planner run `idQuery` first, instead of filtering the whole list in its sort order. */
export function matchSelectedIds(idColumn: Column, idQuery: SQL): SQL {
  return sql`${idColumn} = any(array(${idQuery}))`;
}

/**
 * Selects one page of a search or, if `indexConditions` has no condition, of the whole list.
 * A broad term fills a page from the first rows in sort order; a selective term is fast only through the
 * search indexes. The planner often picks the wrong one of the two, so both are forced, the cheaper first.
 */
export async function searchPage<Row>(
  page: { orderBy: SQL[]; limit: number },
  {
    idColumn,
    filterCondition,
    indexConditions,
    rowCondition = or(...indexConditions),
    selectRows,
  }: PageSearch<Row>,
): Promise<Row[]> {
  if (!rowCondition) return selectRows(filterCondition);
  const { table } = idColumn;
  const filteredRows = sql`select * from ${table} where (${filterCondition ?? sql`true`})`;
  const sortClause = sql`order by ${sql.join(page.orderBy, sql`, `)}`;

  for (const scanFactor of [MIN_SCAN_FACTOR, MAX_SCAN_FACTOR]) {
    const idQuery = sql`
      select ${idColumn} from (${filteredRows} ${sortClause} limit ${page.limit * scanFactor}) as ${table}
      where ${rowCondition} ${sortClause} limit ${page.limit}`;
    const rows = await selectRows(and(filterCondition, matchSelectedIds(idColumn, idQuery)));
    if (rows.length === page.limit) return rows;
    const projectedRowCount = (rows.length * MAX_SCAN_FACTOR) / scanFactor;
    if (projectedRowCount < page.limit) break;
  }

  // With `offset 0`, a subquery is planned without regard to the outer sort order.
  const idQueries = compact(indexConditions).map(
    (condition) => sql`(
      select ${idColumn} from (${filteredRows} and (${condition}) offset 0) as ${table}
      ${sortClause} limit ${page.limit})`,
  );
  return selectRows(and(filterCondition, matchSelectedIds(idColumn, sql.join(idQueries, sql` union all `))));
}
