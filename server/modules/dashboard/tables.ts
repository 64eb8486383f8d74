import { doublePrecision, index, integer, pgTable, text } from 'drizzle-orm/pg-core';

import type { WeatherCondition } from '@/domain/dashboard/schemas';
import { defineNowColumn, defineReferenceColumn } from '@/server/db/columns';
import { locations } from '@/server/modules/locations/tables';

export const weatherReadings = pgTable('weather_readings', {
  locationId: defineReferenceColumn(() => locations.id).primaryKey(),
  /** The position of the location at the time of the reading. */
  lat: doublePrecision().notNull(),
  lng: doublePrecision().notNull(),
  tempC: doublePrecision().notNull(),
  condition: text().$type<WeatherCondition>().notNull(),
  updatedAt: defineNowColumn(),
});

export const trafficFactors = pgTable(
  'traffic_factors',
  {
    locationId: defineReferenceColumn(() => locations.id),
    /** An hour of the day in the company's time zone, over recent days. Null covers the day of `updatedAt`. */
    hour: integer(),
    /** The median ratio of actual to planned driving time. */
    factor: doublePrecision().notNull(),
    updatedAt: defineNowColumn(),
  },
  (table) => [index().on(table.locationId)],
);
