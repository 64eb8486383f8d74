import { bigint, index, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import type { AuditAction, AuditCategory, AuditChange } from '@/domain/audit/schemas';
import { defineIdColumn, defineNowColumn, defineSearchColumn, defineSearchIndex } from '@/server/db/columns';
import { users } from '@/server/modules/users/tables';

/** Names are copies, so that renaming a record does not rewrite its history. */
export const auditEntries = pgTable(
  'audit_entries',
  {
    id: defineIdColumn(),
    sequence: bigint({ mode: 'number' }).generatedAlwaysAsIdentity().unique(),
    createdAt: defineNowColumn(),
    category: text().$type<AuditCategory>().notNull(),
    action: text().$type<AuditAction>().notNull(),
    actorId: uuid().references(() => users.id),
    actorName: text(),
    subjectId: uuid(),
    subjectName: text().notNull(),
    changes: jsonb().$type<AuditChange[]>().notNull(),
    clientAddress: text(),
    searchText: defineSearchColumn(
      `subject_name || ' ' || coalesce(actor_name, '') || ' ' || coalesce(client_address, '')`,
    ),
  },
  (table) => [index().on(table.category, table.sequence), defineSearchIndex('audit_entries_trigram_index')],
);
