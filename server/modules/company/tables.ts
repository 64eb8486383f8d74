import { sql } from 'drizzle-orm';
import { boolean, check, integer, pgEnum, pgTable, text, uniqueIndex } from 'drizzle-orm/pg-core';

import { unitSystemSchema } from '@/domain/company/schemas';
import { defineIdColumn } from '@/server/db/columns';

export const unitSystem = pgEnum('unit_system', unitSystemSchema.enum);

/** Holds at most one row. */
export const companySettings = pgTable(
  'company_settings',
  {
    isSingleton: boolean().primaryKey().default(true),
    name: text(),
    timeZone: text().notNull(),
    currency: text().notNull(),
    unitSystem: unitSystem().notNull(),
    isCodeRequired: boolean().notNull().default(false),
    isChecklistHidden: boolean().notNull().default(false),
  },
  () => [check('company_settings_singleton', sql`is_singleton`)],
);

export const carriers = pgTable(
  'carriers',
  {
    id: defineIdColumn(),
    name: text().notNull(),
    autoDeliverAfterDays: integer(),
    active: boolean().notNull().default(true),
  },
  () => [uniqueIndex('carriers_name_index').on(sql`upper(name)`)],
);
