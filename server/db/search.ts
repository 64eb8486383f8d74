import { and, or, sql, type Column, type SQL } from 'drizzle-orm';

import type { Database } from './pool';
import { getOnlyRow } from './statements';

const DEFAULT_SCAN_FACTORS = [20, 200];

/** The most matches of a `filterLookup`, per requested row, that are sorted. More are dense enough for a scan. */
const SPARSE_FILTER_FACTOR = 200;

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
  /** An index condition that every match meets. If few rows do, they are tested instead of `indexLookups`. */
  filterLookup?: SQL;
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

interface ScanResult {
  idArray: string;
  matchCount: number;
  /** The matches fill the page, or no row was left to scan. */
  isComplete: boolean;
}

/** `queries` defines `scanned`, with `id` and `is_match` in sort order. It is evaluated only until the page is full. */
async function scanRows(
  db: Database,
  { limit }: SortedPage,
  queries: SQL,
  isExhausted: SQL,
): Promise<ScanResult> {
  const { rows } = await db.execute<Pick<ScanResult, keyof ScanResult>>(sql`
    with ${queries}
    select coalesce(array_agg(id), '{}')::text as "idArray", count(*)::int as "matchCount",
      count(*) = ${limit} or ${isExhausted} as "isComplete"
    from (select id from scanned where is_match limit ${limit}) as matches`);
  return getOnlyRow(rows);
}

function getSortClause({ orderBy }: SortedPage): SQL {
  return sql`order by ${sql.join(orderBy, sql`, `)}`;
}

function getFilteredRows<Row>({ idColumn, filterCondition }: PageSearch<Row>): SQL {
  return sql`from ${idColumn.table} where (${filterCondition ?? sql`true`})`;
}

/** Tests the first `scanLimit` rows of the list. */
function scanList<Row>(
  db: Database,
  page: SortedPage,
  search: PageSearch<Row>,
  scanLimit: number,
): Promise<ScanResult> {
  const queries = sql`
    scanned as materialized (
      select ${search.idColumn} as id, (${search.rowCondition}) as is_match
      ${getFilteredRows(search)} ${getSortClause(page)} limit ${scanLimit})`;
  return scanRows(db, page, queries, sql`(select count(*) from scanned) < ${scanLimit}`);
}

/** Tests the first `scanLimit` rows of `filterLookup`, or none if it has too many to sort. */
function scanSparseFilter<Row>(
  db: Database,
  page: SortedPage,
  search: PageSearch<Row>,
  scanLimit: number,
): Promise<ScanResult> {
  const { idColumn, rowCondition, filterLookup } = search;
  const candidateLimit = SPARSE_FILTER_FACTOR * page.limit;
  // `materialized` keeps the limit from turning the index scan into a sequential one.
  const queries = sql`
    candidates as materialized (select ${idColumn}, ${page.sortColumn} ${getFilteredRows(search)} and (${filterLookup})),
    candidate_count as (select count(*) from (select from candidates limit ${candidateLimit}) as counted),
    scanned as materialized (
      select id, (select ${rowCondition} from ${idColumn.table} where ${idColumn} = sorted.id) as is_match
      from (
        select ${idColumn} as id from candidates as ${idColumn.table}
        where (table candidate_count) < ${candidateLimit} ${getSortClause(page)} limit ${scanLimit}
      ) as sorted)`;
  return scanRows(
    db,
    page,
    queries,
    sql`(table candidate_count) <= ${Math.min(scanLimit, candidateLimit - 1)}`,
  );
}

/** Returns a complete scan, or null if the matches are too sparse for one. */
async function findPageByScan<Row>(
  db: Database,
  page: SortedPage,
  search: PageSearch<Row>,
): Promise<ScanResult | null> {
  const scanLimits = (search.scanFactors ?? DEFAULT_SCAN_FACTORS).map((factor) => factor * page.limit);
  for (const [attemptIndex, scanLimit] of scanLimits.entries()) {
    const scan = await scanList(db, page, search, scanLimit);
    if (scan.isComplete) return scan;
    if (search.filterLookup && attemptIndex === 0) {
      const filterScan = await scanSparseFilter(db, page, search, scanLimit);
      if (filterScan.isComplete) return filterScan;
    }
    const projectedMatchCount = (scan.matchCount * Math.max(...scanLimits)) / scanLimit;
    if (projectedMatchCount < page.limit) break;
  }
  return null;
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

  const scan = await findPageByScan(db, page, search);
  if (scan) {
    if (scan.matchCount === 0) return [];
    const idQuery = sql`select unnest(${scan.idArray}::${sql.raw(idColumn.getSQLType())}[])`;
    const pageRows = await selectRows(and(filterCondition, matchSelectedIds(idColumn, idQuery)));
    // Otherwise a row has left the list since the scan, and a short page would pass for the last one.
    if (pageRows.length === scan.matchCount) return pageRows;
  }

  const { table } = idColumn;
  const [filteredRows, sortClause] = [getFilteredRows(search), getSortClause(page)];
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
