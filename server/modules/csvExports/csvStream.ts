import { setImmediate as yieldToEventLoop } from 'node:timers/promises';

import { sql, type SQL } from 'drizzle-orm';
import { chunk, identity } from 'es-toolkit';
import Papa from 'papaparse';

import type { ListQuery, Page } from '@/domain/api/pagination';
import { getBusinessDate } from '@/domain/company/businessDay';
import type { Database } from '@/server/db/pool';
import type { FileReply } from '@/server/http/route';
import { getCompany } from '@/server/modules/company/queries';

import { escapeCell, type CellType } from './cells';

const BATCH_SIZE = 1_000;
/** Excel reads a CSV file as UTF-8 only if it starts with this. */
const BYTE_ORDER_MARK = '\uFEFF';

export type PageQuery = Pick<ListQuery, 'cursor' | 'pageSize'>;

/** `expression` is literal SQL over the tables that each source joins. `convertText` derives the cell from its value. */
export type CsvColumn = [
  header: string,
  expression: string,
  type?: CellType,
  convertText?: (text: string) => string | null,
];

export type RowColumn<Row> = [
  header: string,
  getValue: (row: Row) => string | number | null,
  type?: CellType,
];

export interface CsvSource {
  /** Usually the query behind a list screen, so that the file and the screen agree. */
  listPage: (page: PageQuery) => Promise<Page<{ id: string }>>;
  /** Joins the exported tables to `page.id`, optionally followed by a `where` clause. */
  joins: SQL;
  /** Sorts the rows of one listed record. */
  rowOrder?: SQL;
}

export interface CsvExport {
  name: string;
  columns: CsvColumn[];
  sources: CsvSource[];
}

function formatRows(rows: string[][]): string {
  return `${Papa.unparse(rows, { quotes: (field: string) => /[;\t]/.test(field) })}\r\n`;
}

async function* generateChunks(
  db: Database,
  { columns, sources }: CsvExport,
  timeZone: string,
): AsyncGenerator<string, void> {
  yield BYTE_ORDER_MARK + formatRows([columns.map(([header]) => header)]);
  const expressions = columns.map(([, expression, type]) =>
    type === 'instant'
      ? sql`to_char(${sql.raw(expression)} at time zone ${timeZone}, 'YYYY-MM-DD HH24:MI')`
      : sql.raw(`(${expression})::text`),
  );
  for (const { listPage, joins, rowOrder = sql`page.id` } of sources) {
    let cursor: string | undefined;
    do {
      const { items, nextCursor } = await listPage({ cursor, pageSize: BATCH_SIZE });
      const { rows } = await db.execute<{ cells: (string | null)[] }>(sql`
        select json_build_array(${sql.join(expressions, sql`, `)}) as cells
        from unnest(${sql.param(items.map((item) => item.id))}::uuid[]) with ordinality as page (id, ordinality)
        ${joins} order by page.ordinality, ${rowOrder}`);
      if (rows.length > 0) {
        yield formatRows(
          rows.map(({ cells }) =>
            columns.map(([, , type, convertText = identity], index) =>
              escapeCell(convertText(cells[index] ?? ''), type),
            ),
          ),
        );
      }
      cursor = nextCursor ?? undefined;
    } while (cursor);
  }
}

function createCsvReply(fileStem: string, chunks: AsyncIterator<string, void>): FileReply {
  return {
    fileName: `${fileStem}.csv`,
    contentType: 'text/csv; charset=utf-8',
    body: new ReadableStream({
      async pull(controller) {
        const { done, value } = await chunks.next();
        if (done) controller.close();
        else controller.enqueue(Buffer.from(value));
      },
    }),
  };
}

/** Reads each batch only when the client has taken the previous one, and holds no connection in between. */
export async function streamCsv(db: Database, csvExport: CsvExport): Promise<FileReply> {
  const { timeZone } = await getCompany(db);
  const fileStem = `${csvExport.name}-${getBusinessDate(Date.now(), timeZone)}`;
  return createCsvReply(fileStem, generateChunks(db, csvExport, timeZone));
}

function formatCell<Row>(row: Row, [, getValue, type]: RowColumn<Row>): string {
  const value = getValue(row);
  return typeof value === 'number' ? String(value) : escapeCell(value, type);
}

async function* generateRowChunks<Row>(rows: Row[], columns: RowColumn<Row>[]): AsyncGenerator<string, void> {
  yield BYTE_ORDER_MARK + formatRows([columns.map(([header]) => header)]);
  for (const batch of chunk(rows, BATCH_SIZE)) {
    yield formatRows(batch.map((row) => columns.map((column) => formatCell(row, column))));
    await yieldToEventLoop();
  }
}

/** Streams rows that are already in memory. */
export function streamCsvRows<Row>(
  fileStem: string,
  rows: Row[],
  columns: RowColumn<NoInfer<Row>>[],
): FileReply {
  return createCsvReply(fileStem, generateRowChunks(rows, columns));
}
