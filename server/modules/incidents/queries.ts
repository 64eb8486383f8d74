import { and, eq, getTableColumns, isNotNull, isNull, sql, type SQL } from 'drizzle-orm';
import { omit } from 'es-toolkit';

import type { Page } from '@/domain/api/pagination';
import type { Incident, IncidentContent, IncidentListQuery } from '@/domain/incidents/schemas';
import { getReadableIncidentTypes } from '@/domain/incidents/visibility';
import type { User } from '@/domain/users/schemas';
import { matchAny, matchFilter } from '@/server/db/conditions';
import type { Database } from '@/server/db/pool';
import { searchPage } from '@/server/db/search';
import { matchIndexedText } from '@/server/db/textSearch';
import { selectPage, type PageClauses } from '@/server/http/pagination';
import { requireRecord } from '@/server/http/problems';
import { users } from '@/server/modules/users/tables';

import { incidents } from './tables';

/** An order that is delivered after its shop cancelled it needs a return, and can no longer be restocked. */
const currentContent = sql<IncidentContent>`case
  when ${incidents.type} = 'source_cancelled' and exists (
    select from orders where orders.id = (content->>'orderId')::uuid and orders.status = 'delivered')
  then content || '{"orderStatus": "delivered"}' else content end`;

export function matchReadableIncidents(reader: User): SQL {
  return matchAny(incidents.type, getReadableIncidentTypes(reader.role));
}

function selectIncidents(
  db: Database,
  condition: SQL | undefined,
  { orderBy, limit }: Pick<PageClauses, 'orderBy' | 'limit'>,
): Promise<Incident[]> {
  return db
    .select({
      ...omit(getTableColumns(incidents), ['key', 'closedBy', 'searchText']),
      content: currentContent,
      closedByName: users.name,
    })
    .from(incidents)
    .leftJoin(users, eq(users.id, incidents.closedBy))
    .where(condition)
    .orderBy(...orderBy)
    .limit(limit);
}

export async function getIncident(db: Database, reader: User, id: string): Promise<Incident> {
  const condition = and(eq(incidents.id, id), matchReadableIncidents(reader));
  const [incident] = await selectIncidents(db, condition, { orderBy: [], limit: 1 });
  return requireRecord(incident, 'incident', id);
}

export function listIncidents(db: Database, reader: User, query: IncidentListQuery): Promise<Page<Incident>> {
  const columns = { createdAt: incidents.createdAt, id: incidents.id };
  const condition = and(
    matchReadableIncidents(reader),
    query.isClosed ? isNotNull(incidents.closedAt) : isNull(incidents.closedAt),
    matchFilter(incidents.type, query.type),
  );
  return selectPage(query, { columns, direction: 'desc' }, (page) =>
    searchPage(db, page, {
      idColumn: incidents.id,
      filterCondition: and(page.cursorCondition, condition),
      ...matchIndexedText(incidents.searchText, query.search),
      selectRows: (pageCondition) => selectIncidents(db, pageCondition, page),
    }),
  );
}

export async function countOpenIncidents(db: Database, reader: User): Promise<number> {
  return await db.$count(incidents, and(matchReadableIncidents(reader), isNull(incidents.closedAt)));
}
