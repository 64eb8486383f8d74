import { doublePrecision, integer, pgEnum, pgTable, text } from 'drizzle-orm/pg-core';

import { locationTypeSchema } from '@/domain/locations/schemas';
import { defineIdColumn } from '@/server/db/columns';

export const locationType = pgEnum('location_type', locationTypeSchema.enum);

export const locations = pgTable('locations', {
  id: defineIdColumn(),
  name: text().notNull(),
  address: text().notNull(),
  lat: doublePrecision().notNull(),
  lng: doublePrecision().notNull(),
  type: locationType().notNull(),
  /** Counts from 1 in the order of creation. */
  ordinal: integer().generatedAlwaysAsIdentity(),
});
