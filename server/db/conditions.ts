import { and, eq, or, sql, type Column, type SQL, type SQLWrapper } from 'drizzle-orm';

/** Matches rows that have every word of `searchTerm` in one of `searchColumns`, ignoring case and accents. */
export function matchSearchTerm(
  searchColumns: SQLWrapper | SQLWrapper[],
  searchTerm: string | undefined,
): SQL | undefined {
  const words = searchTerm?.match(/\S+/g) ?? [];
  const columns = [searchColumns].flat();
  return and(
    ...words.map((word) => or(...columns.map((column) => sql`${column} like build_search_pattern(${word})`))),
  );
}

/** `column = ANY(values)` with a single bound parameter, however many values there are. */
export function matchAny(column: Column, values: readonly unknown[]): SQL {
  return sql`${column} = any(${sql.param(values)})`;
}

/** An optional list filter. One value compares with `=`, so that an index can also supply the sort order. */
export function matchFilter<Value extends string | boolean>(
  column: Column,
  filter: Value | readonly Value[] | undefined,
): SQL | undefined {
  if (filter === undefined) return undefined;
  const values = [filter].flat();
  return values.length === 1 ? eq(column, values[0]) : matchAny(column, values);
}

/** Removes case and accents at query time, for a table too small to need a search column. */
export function normalizeText(text: SQLWrapper): SQL {
  // ASCII text has no accents, and is converted many times faster without ICU.
  return sql`(case when octet_length(${text}) = length(${text}) then lower(${text} collate "C")
    else normalize_text(${text}) end collate "default")`;
}
