import { bigint, index, integer, pgTable, text } from 'drizzle-orm/pg-core';

import { defineIdColumn, defineNowColumn, defineReferenceColumn } from '@/server/db/columns';
import { users } from '@/server/modules/users/tables';

export const sessions = pgTable(
  'sessions',
  {
    id: defineIdColumn(),
    tokenHash: text().notNull().unique(),
    userId: defineReferenceColumn(() => users.id),
    createdAt: defineNowColumn(),
    lastUsedAt: defineNowColumn(),
  },
  (table) => [index().on(table.userId)],
);

/** The storage of rate-limiter-flexible, which defines these columns. `expire` is in epoch milliseconds. */
export const rateLimits = pgTable('rate_limits', {
  key: text().primaryKey(),
  points: integer().notNull().default(0),
  expire: bigint({ mode: 'number' }),
});
