import { index, json, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';

import { defineNowColumn } from '@/server/db/columns';

export const idempotencyKeys = pgTable(
  'idempotency_keys',
  {
    userId: uuid().notNull(),
    key: text().notNull(),
    requestHash: text().notNull(),
    reply: json(),
    createdAt: defineNowColumn(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.key] }), index().on(table.createdAt)],
);
