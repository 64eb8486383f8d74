import { sql } from 'drizzle-orm';
import { index, pgTable, text } from 'drizzle-orm/pg-core';

import {
  defineIdColumn,
  defineNowColumn,
  defineSearchColumn,
  defineSearchIndex,
  defineVersionColumn,
  sortableText,
} from '@/server/db/columns';

export const customers = pgTable(
  'customers',
  {
    id: defineIdColumn(),
    name: sortableText().notNull(),
    email: text(),
    phone: text(),
    defaultAddress: text().notNull(),
    version: defineVersionColumn(),
    createdAt: defineNowColumn(),
    searchName: defineSearchColumn('name'),
    /** Name, e-mail and the digits of the phone number. */
    searchText: defineSearchColumn(
      `name || ' ' || coalesce(email, '') || ' ' || regexp_replace(coalesce(phone, ''), '[^0-9]', '', 'g')`,
    ),
  },
  (table) => [
    index().on(table.name, table.id),
    index('customers_email_index').on(sql`lower(email)`),
    defineSearchIndex(table.searchName),
    defineSearchIndex(table.searchText),
  ],
);
