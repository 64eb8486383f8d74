import { sql } from 'drizzle-orm';
import { boolean, index, pgTable, text } from 'drizzle-orm/pg-core';

import {
  defineIdColumn,
  defineNowColumn,
  definePrefixKey,
  defineSearchColumn,
  defineSearchIndex,
  defineVersionColumn,
  sortableText,
} from '@/server/db/columns';

import { customerMatchKeys } from './matchKeys';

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
    /** Set by a trigger, and never cleared. Until then, a copy of `searchName` in another table is current. */
    isRenamed: boolean().notNull().default(false),
    searchName: defineSearchColumn('name'),
    /** Name, e-mail and the digits of the phone number. */
    searchText: defineSearchColumn(
      `name || ' ' || coalesce(email, '') || ' ' || regexp_replace(coalesce(phone, ''), '[^0-9]', '', 'g')`,
    ),
  },
  (table) => [
    // Both cover the scans of `searchPage`, which would otherwise read a heap page per row.
    index().on(table.name, table.id, table.searchText),
    index().on(table.id, table.searchName, table.name),
    index('customers_renamed_index')
      .on(table.id, table.searchName)
      .where(sql`is_renamed`),
    index('customers_email_index').on(customerMatchKeys.email),
    index('customers_phone_index').on(customerMatchKeys.phone),
    index('customers_name_and_address_index').on(customerMatchKeys.nameAndAddress),
    index('customers_name_prefix_index').on(definePrefixKey(1), table.name, table.id, table.searchText),
    index('customers_first_name_index').on(definePrefixKey(1, sql`search_name`), table.searchName, table.id),
    defineSearchIndex('customers_name_trigram_index', sql`search_name`),
    defineSearchIndex('customers_trigram_index'),
  ],
);
