import { sql } from 'drizzle-orm';
import { index, jsonb, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';

import type { IncidentContent, IncidentType } from '@/domain/incidents/schemas';
import {
  dateTime,
  defineIdColumn,
  defineNowColumn,
  defineSearchColumn,
  defineSearchIndex,
} from '@/server/db/columns';
import { users } from '@/server/modules/users/tables';

const SEARCHED_CONTENT_PATHS = ['orderNumber', 'productName', 'connectionName', 'userName', 'subject,number'];

export const incidents = pgTable(
  'incidents',
  {
    id: defineIdColumn(),
    type: text().$type<IncidentType>().notNull(),
    /** Identifies the cause within `type`. One cause has at most one open incident. */
    key: text().notNull(),
    content: jsonb().$type<IncidentContent>().notNull(),
    createdAt: defineNowColumn(),
    closedAt: dateTime(),
    closedBy: uuid().references(() => users.id),
    closingNote: text(),
    searchText: defineSearchColumn(
      SEARCHED_CONTENT_PATHS.map((path) => `coalesce(content #>> '{${path}}', '')`).join(` || ' ' || `),
    ),
  },
  (table) => [
    uniqueIndex()
      .on(table.type, table.key)
      .where(sql`closed_at is null`),
    index().on(table.createdAt, table.id),
    defineSearchIndex('incidents_trigram_index'),
    index('incidents_open_index')
      .on(table.createdAt, table.id)
      .where(sql`closed_at is null`),
  ],
);
