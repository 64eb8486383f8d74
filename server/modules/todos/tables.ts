import { boolean, index, pgTable, text } from 'drizzle-orm/pg-core';

import { defineIdColumn, defineNowColumn, defineReferenceColumn } from '@/server/db/columns';
import { users } from '@/server/modules/users/tables';

export const todos = pgTable(
  'todos',
  {
    id: defineIdColumn(),
    userId: defineReferenceColumn(() => users.id),
    text: text().notNull(),
    done: boolean().notNull().default(false),
    createdAt: defineNowColumn(),
  },
  (table) => [index().on(table.userId, table.createdAt, table.id)],
);
