import { sql } from 'drizzle-orm';
import { boolean, pgEnum, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { roleSchema } from '@/domain/auth/permissions';
import { dateTime, defineIdColumn, defineNowColumn } from '@/server/db/columns';
import { locations } from '@/server/modules/locations/tables';

export const userRole = pgEnum('user_role', roleSchema.enum);

export const users = pgTable('users', {
  id: defineIdColumn(),
  /** The stable subject of the user's credentials, which outlives a change of username. */
  authSub: text()
    .notNull()
    .unique()
    .default(sql`gen_random_uuid()::text`),
  /** Stored in lower case. */
  username: text().notNull().unique(),
  passwordHash: text().notNull(),
  /** Set while the password is temporary. */
  passwordExpiresAt: dateTime(),
  name: text().notNull(),
  role: userRole().notNull(),
  homeLocationId: uuid().references(() => locations.id),
  active: boolean().notNull().default(true),
  createdAt: defineNowColumn(),
});
