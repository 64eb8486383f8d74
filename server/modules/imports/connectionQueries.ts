import { and, eq, getTableColumns, type SQL } from 'drizzle-orm';
import { pick } from 'es-toolkit';

import type { ListQuery, Page } from '@/domain/api/pagination';
import {
  connectionSchema,
  sourceOrderRecordSchema,
  type Connection,
  type OrderSource,
  type SourceOrderQuery,
  type SourceOrderRecord,
} from '@/domain/imports/connections';
import { matchSearchTerm, normalizeText } from '@/server/db/conditions';
import type { Database } from '@/server/db/pool';
import { searchPage } from '@/server/db/search';
import { matchIndexedText } from '@/server/db/textSearch';
import { selectPage } from '@/server/http/pagination';
import { requireRecord } from '@/server/http/problems';

import { connections, sourceOrders, type ConnectionRow } from './tables';

const connectionColumns = pick(getTableColumns(connections), connectionSchema.keyof().options);
const sourceOrderColumns = pick(getTableColumns(sourceOrders), sourceOrderRecordSchema.keyof().options);

export function matchSourceOrder(connectionId: string, sourceId: string): SQL | undefined {
  return and(eq(sourceOrders.connectionId, connectionId), eq(sourceOrders.sourceId, sourceId));
}

export async function getConnectionRow(db: Database, id: string): Promise<ConnectionRow> {
  const [row] = await db.select().from(connections).where(eq(connections.id, id));
  return requireRecord(row, 'connection', id);
}

export async function getConnection(db: Database, id: string): Promise<Connection> {
  return pick(await getConnectionRow(db, id), connectionSchema.keyof().options);
}

export function listConnections(db: Database, query: ListQuery, condition?: SQL): Promise<Page<Connection>> {
  const columns = { name: connections.name, id: connections.id };
  return selectPage(query, { columns, direction: 'asc' }, ({ cursorCondition, orderBy, limit }) =>
    db
      .select(connectionColumns)
      .from(connections)
      .where(and(condition, matchSearchTerm(normalizeText(connections.name), query.search), cursorCondition))
      .orderBy(...orderBy)
      .limit(limit),
  );
}

export async function listOrderSources(db: Database, query: ListQuery): Promise<Page<OrderSource>> {
  const page = await listConnections(db, query, eq(connections.isPaused, false));
  return { ...page, items: page.items.map(({ id, name, type }) => ({ id, name, type })) };
}

export function listSourceOrders(
  db: Database,
  connectionId: string,
  query: SourceOrderQuery,
): Promise<Page<SourceOrderRecord>> {
  const columns = { updatedAt: sourceOrders.updatedAt, sourceId: sourceOrders.sourceId };
  return selectPage(query, { columns, direction: 'desc' }, (page) =>
    searchPage(db, page, {
      idColumn: sourceOrders.sourceId,
      filterCondition: and(
        eq(sourceOrders.connectionId, connectionId),
        eq(sourceOrders.outcome, query.outcome),
        page.cursorCondition,
      ),
      ...matchIndexedText(sourceOrders.searchText, query.search, { sortedWordNumbers: [1] }),
      selectRows: (condition) =>
        db
          .select(sourceOrderColumns)
          .from(sourceOrders)
          .where(condition)
          .orderBy(...page.orderBy)
          .limit(page.limit),
    }),
  );
}
