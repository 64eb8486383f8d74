import { and, or, sql, type Column, type SQL } from 'drizzle-orm';

import type { Database } from './pool';
import { getOnlyRow } from './statements';

const DEFAULT_SCAN_FACTORS = [20, 200];

export interface SortedPage {
  orderBy: SQL[];
  /** The first column of `orderBy`. */
  sortColumn: Column;
  direction: 'asc' | 'desc';
  limit: number;
}

interface IndexLookup {
  /** Answered by an index. */
  condition: SQL;
  /** The key of that index, if it is a `definePrefixKey` and `condition` tests its prefix. */
  prefixKey?: SQL;
}

export interface SearchConditions {
  /** The alternatives that a row can match. */
  indexLookups: IndexLookup[];
  /** Equivalent to their disjunction, and cheap to evaluate for one row. Undefined if there is no search. */
  rowCondition: SQL | undefined;
}

export interface PageSearch<Row> extends SearchConditions {
  /** A column of the searched table that is unique among the rows of `filterCondition`. */
  idColumn: Column;
  /** The cursor, and the filters whose rows an index supplies in sort order. */
  filterCondition: SQL | undefined;
  /** How many rows each attempt scans per requested row, ascending. Lower them for a costly `rowCondition`. */
  scanFactors?: readonly number[];
  /** Selects one sorted page of the rows that match `condition`. */
  selectRows: (condition: SQL | undefined) => Promise<Row[]>;
}

export const NO_SEARCH: SearchConditions = { indexLookups: [], rowCondition: undefined };
export const NO_MATCH: SearchConditions = { indexLookups: [], rowCondition: sql`false` };

export function createSearchConditions(indexCondition: SQL, rowCondition = indexCondition): SearchConditions {
  return { indexLookups: [{ condition: indexCondition }], rowCondition };
}

/** Matches the rows that any of `alternatives` matches. */
export function uniteSearchConditions(...alternatives: SearchConditions[]): SearchConditions {
  return {
    indexLookups: alternatives.flatMap((alternative) => alternative.indexLookups),
    rowCondition: or(...alternatives.map((alternative) => alternative.rowCondition)),
  };
}

/** Matches the rows that both arguments match. */
export function intersectSearchConditions(
  search: SearchConditions,
  filter: SearchConditions,
): SearchConditions {
  if (!search.rowCondition) return filter;
  if (!filter.rowCondition) return search;
  return {
    indexLookups: search.indexLookups.map((lookup) => ({
      ...lookup,
      condition: sql`(${lookup.condition}) and ${joinIndexLookups(filter)}`,
    })),
    rowCondition: sql`(${search.rowCondition}) and (${filter.rowCondition})`,
  };
}

/** The disjunction of `indexLookups`, for a query that needs every match. */
export function joinIndexLookups({ indexLookups }: SearchConditions): SQL {
  return or(...indexLookups.map(({ condition }) => sql`(${condition})`)) ?? sql`false`;
}

/** The array makes the planner run `idQuery` first, instead of filtering the whole list in its sort order. */
export function matchSelectedIds(idColumn: Column, idQuery: SQL): SQL {
  return sql`${idColumn} = any(array(${idQuery}))`;
}

/**
 * A prefix can match a large part of the table. Its first matches in index order are near the start of the
 * list, so they give a bound on the sort column by which the index rejects the others without reading their rows.
 */
function matchSampledBound({ sortColumn, direction, limit }: SortedPage, matches: SQL, prefixKey: SQL): SQL {
  const sortKey = sql`${sortColumn} ${sql.raw(direction)}`;
  const [comparison, aggregate, prefixOrder] = (
    direction === 'asc' ? ['<=', 'max', '~<~'] : ['>=', 'min', '~>~']
  ).map((text) => sql.raw(text));
  return sql`${sortColumn} ${comparison} (
    select ${aggregate}(${sortColumn}) from (
      select * from (
        select ${sortColumn} ${matches} order by ${prefixKey} using ${prefixOrder}, ${sortKey} limit ${limit * 2}
      ) as ${sortColumn.table} order by ${sortKey} limit ${limit}
    ) as ${sortColumn.table})`;
}

/**
 * Selects one page of a search or, without `rowCondition`, of the whole list.
 * A broad term fills a page from the first rows in sort order; a selective term is fast only through the
 * search indexes. The planner often picks the wrong one of the two, so both are forced, the cheaper first.
 */
export async function searchPage<Row>(
  db: Database,
  page: SortedPage,
  search: PageSearch<Row>,
): Promise<Row[]> {
  const { idColumn, filterCondition, indexLookups, rowCondition, selectRows } = search;
  if (!rowCondition) return selectRows(filterCondition);
  if (indexLookups.length === 0) return [];
  const { table } = idColumn;
  const filteredRows = sql`from ${table} where (${filterCondition ?? sql`true`})`;
  const sortClause = sql`order by ${sql.join(page.orderBy, sql`, `)}`;

  const scanLimits = (search.scanFactors ?? DEFAULT_SCAN_FACTORS).map((factor) => factor * page.limit);
  for (const scanLimit of scanLimits) {
    // `scanned` is evaluated on demand, so the scan ends as soon as the page is full.
    const { rows } = await db.execute<{ idArray: string; matchCount: number; isComplete: boolean }>(sql`
      with scanned as materialized (
        select ${idColumn} as id, (${rowCondition}) as is_match ${filteredRows} ${sortClause} limit ${scanLimit}
      )
      select coalesce(array_agg(id), '{}')::text as "idArray", count(*)::int as "matchCount",
        count(*) = ${page.limit} or (select count(*) from scanned) < ${scanLimit} as "isComplete"
      from (select id from scanned where is_match limit ${page.limit}) as matches`);
    const { idArray, matchCount, isComplete } = getOnlyRow(rows);
    if (isComplete) {
      if (matchCount === 0) return [];
      const idQuery = sql`select unnest(${idArray}::${sql.raw(idColumn.getSQLType())}[])`;
      const pageRows = await selectRows(and(filterCondition, matchSelectedIds(idColumn, idQuery)));
      if (pageRows.length === matchCount) return pageRows;
      // A row has left the list since the scan, and a short page would pass for the last one.
      break;
    }
    const projectedMatchCount = (matchCount * Math.max(...scanLimits)) / scanLimit;
    if (projectedMatchCount < page.limit) break;
  }

  const idQueries = indexLookups.map(({ condition, prefixKey }) => {
    const matches = sql`${filteredRows} and (${condition})`;
    const boundCondition = prefixKey ? matchSampledBound(page, matches, prefixKey) : sql`true`;
    // With `offset 0`, a subquery is planned without regard to the outer sort order.
    return sql`(
      select ${idColumn} from (select * ${matches} and ${boundCondition} offset 0) as ${table}
      ${sortClause} limit ${page.limit})`;
  });
  return selectRows(and(filterCondition, matchSelectedIds(idColumn, sql.join(idQueries, sql` union all `))));
}
