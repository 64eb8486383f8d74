import { bigint, boolean, index, integer, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';

import { defineIdColumn, defineNowColumn, defineReferenceColumn } from '@/server/db/columns';
import { users } from '@/server/modules/users/tables';

export const sessions = pgTable(
  'sessions',
  {
    id: defineIdColumn(),
    tokenHash: text().notNull().unique(),
    userId: defineReferenceColumn(() => users.id),
    clientAddress: text().notNull().default(''),
    deviceName: text(),
    deviceHash: text(),
    createdAt: defineNowColumn(),
    lastUsedAt: defineNowColumn(),
  },
  (table) => [index().on(table.userId)],
);

/** The devices on which each user has signed in. A row outlives its session's sign-out. */
export const knownDevices = pgTable(
  'known_devices',
  {
    deviceHash: text().notNull(),
    userId: defineReferenceColumn(() => users.id),
    lastSignInAt: defineNowColumn(),
  },
  (table) => [primaryKey({ columns: [table.deviceHash, table.userId] })],
);

export const authenticators = pgTable('authenticators', {
  userId: defineReferenceColumn(() => users.id).primaryKey(),
  encryptedSecret: text().notNull(),
  isConfirmed: boolean().notNull().default(false),
  /** Only the code of a later TOTP time step is accepted. */
  lastUsedStep: integer().notNull().default(0),
  recoveryCodeHashes: text().array().notNull().default([]),
});

/** The storage of rate-limiter-flexible, which defines these columns. `expire` is in epoch milliseconds. */
export const rateLimits = pgTable('rate_limits', {
  key: text().primaryKey(),
  points: integer().notNull().default(0),
  expire: bigint({ mode: 'number' }),
});
