import { asc, desc, sql, type Column, type SQL } from 'drizzle-orm';
import { attempt } from 'es-toolkit';
import { z } from 'zod';

import type { ListQuery, Page } from '@/domain/api/pagination';
import { createTextSchema, dateSchema, dateTimeSchema, idSchema } from '@/domain/common/schemas';
import { joinJsonTexts, JsonText } from '@/server/db/json';
import type { SortedPage } from '@/server/db/search';

import { createInputError } from './problems';

type SortValue = string | number;
type PageQuery = Pick<ListQuery, 'cursor' | 'pageSize'>;

export interface PageClauses extends SortedPage {
  /** Selects the rows after the cursor. Combine it with the filters through `and`. */
  cursorCondition: SQL | undefined;
}

interface SortOrder<Key extends string> {
  /** Non-null columns in sort priority, keyed by their property in the selected row. The last is unique. */
  columns: Record<Key, Column>;
  direction: 'asc' | 'desc';
}

function getSortValueSchema(column: Column): z.ZodType<SortValue> {
  const sqlType = column.getSQLType();
  if (sqlType === 'uuid') return idSchema;
  if (sqlType === 'date') return dateSchema;
  if (sqlType.startsWith('timestamp')) return dateTimeSchema;
  return column.dataType === 'number' ? z.int() : createTextSchema(2_000);
}

function decodeCursor(cursor: string, columns: readonly Column[]): unknown[] {
  const [, values] = attempt((): unknown => JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  if (
    Array.isArray(values) &&
    values.length === columns.length &&
    columns.every((column, index) => getSortValueSchema(column).safeParse(values[index]).success)
  ) {
    return values;
  }
  throw createInputError([
    { field: 'cursor', code: 'invalid_format', detail: 'not a nextCursor of this list' },
  ]);
}

function encodeCursor<Key extends string>(row: Record<Key, SortValue>, { columns }: SortOrder<Key>): string {
  const sortValues = (Object.keys(columns) as Key[]).map((key) => row[key]);
  return Buffer.from(JSON.stringify(sortValues)).toString('base64url');
}

/** The clauses select one row more than the page has, which shows whether another page follows. */
function createPageClauses(
  { cursor, pageSize }: PageQuery,
  { columns, direction }: SortOrder<string>,
): PageClauses {
  const sortColumns = Object.values(columns);
  const [sortColumn] = sortColumns;
  if (!sortColumn) throw new Error('columns is empty');
  const operator = sql.raw(direction === 'asc' ? '>' : '<');
  return {
    cursorCondition: cursor
      ? sql`${sortColumns} ${operator} ${decodeCursor(cursor, sortColumns)}`
      : undefined,
    orderBy: sortColumns.map(direction === 'asc' ? asc : desc),
    sortColumn,
    direction,
    limit: pageSize + 1,
  };
}

function createPage<Row>(rows: Row[], { pageSize }: PageQuery, getCursor: (row: Row) => string): Page<Row> {
  const items = rows.slice(0, pageSize);
  const lastRow = items.at(-1);
  return { items, nextCursor: rows.length > pageSize && lastRow ? getCursor(lastRow) : null };
}

/** Runs a keyset-paginated query, so that the last page costs the same as the first. */
export async function selectPage<Key extends string, Row extends Record<Key, SortValue>>(
  query: PageQuery,
  sortOrder: SortOrder<Key>,
  selectRows: (clauses: PageClauses) => Promise<Row[]>,
): Promise<Page<Row>> {
  const rows = await selectRows(createPageClauses(query, sortOrder));
  return createPage(rows, query, (row) => encodeCursor(row, sortOrder));
}

export function joinJsonPage<Item>({ items, nextCursor }: Page<JsonText<Item>>): JsonText<Page<Item>> {
  return new JsonText(`{"items":${joinJsonTexts(items).text},"nextCursor":${JSON.stringify(nextCursor)}}`);
}

/** The same as `selectPage`, for rows of `selectJsonText`. It parses only the last one. */
export async function selectJsonPage<Key extends string, Row extends Record<Key, SortValue>>(
  query: PageQuery,
  sortOrder: SortOrder<Key>,
  selectRows: (clauses: PageClauses) => Promise<JsonText<Row>[]>,
): Promise<JsonText<Page<Row>>> {
  const rows = await selectRows(createPageClauses(query, sortOrder));
  return joinJsonPage(createPage(rows, query, (row) => encodeCursor(row.parseValue(), sortOrder)));
}
