import { sql } from 'drizzle-orm';
import { boolean, check, doublePrecision, integer, pgTable, text } from 'drizzle-orm/pg-core';

import { defineNowColumn } from '@/server/db/columns';

/** The position of every order that has this address and no coordinates of its own. */
export const addressPositions = pgTable('address_positions', {
  /** See `getAddressKey`. */
  addressKey: text().primaryKey(),
  /** Null when the geocoder found no match. */
  lat: doublePrecision(),
  lng: doublePrecision(),
  /** A street or locality centroid. */
  isApproximate: boolean().notNull().default(false),
  savedAt: defineNowColumn(),
});

/** A cache of the road engine's replies, which lets a transaction use road times without calling it. */
export const roadLegs = pgTable('road_legs', {
  /** The coordinates of both ends. */
  legKey: text().primaryKey(),
  distanceM: integer().notNull(),
  durationS: integer().notNull(),
  polyline: text().notNull(),
  savedAt: defineNowColumn(),
});

/** Holds at most one row. Without it, `DEFAULT_ESTIMATE_SETTINGS` applies. */
export const estimateSettings = pgTable(
  'estimate_settings',
  {
    isSingleton: boolean().primaryKey().default(true),
    detourFactor: doublePrecision().notNull(),
    speedKmh: doublePrecision().notNull(),
  },
  () => [check('estimate_settings_singleton', sql`is_singleton`)],
);
