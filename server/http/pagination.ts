import { asc, desc, sql, type Column, type SQL } from 'drizzle-orm';
import { attempt } from 'es-toolkit';
import { z } from 'zod';

import type { ListQuery, Page } from '@/domain/api/pagination';
import { createTextSchema, dateSchema, dateTimeSchema, idSchema } from '@/domain/common/schemas';
import type { SortedPage } from '@/server/db/search';

import { createInputError } from './problems';

type SortValue = string | number;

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

/** Runs a keyset-paginated query, so that the last page costs the same as the first. */
export async function selectPage<Key extends string, Row extends Record<Key, SortValue>>(
  { cursor, pageSize }: Pick<ListQuery, 'cursor' | 'pageSize'>,
  { columns, direction }: SortOrder<Key>,
  selectRows: (clauses: PageClauses) => Promise<Row[]>,
): Promise<Page<Row>> {
  const sortColumns = Object.values<Column>(columns);
  const [sortColumn] = sortColumns;
  if (!sortColumn) throw new Error('columns is empty');
  const operator = sql.raw(direction === 'asc' ? '>' : '<');
  const rows = await selectRows({
    cursorCondition: cursor
      ? sql`${sortColumns} ${operator} ${decodeCursor(cursor, sortColumns)}`
      : undefined,
    orderBy: sortColumns.map(direction === 'asc' ? asc : desc),
    sortColumn,
    direction,
    limit: pageSize + 1,
  });
  const items = rows.slice(0, pageSize);
  const lastRow = items.at(-1);
  if (rows.length <= pageSize || !lastRow) return { items, nextCursor: null };
  const sortValues = (Object.keys(columns) as Key[]).map((key) => lastRow[key]);
  return { items, nextCursor: Buffer.from(JSON.stringify(sortValues)).toString('base64url') };
}
