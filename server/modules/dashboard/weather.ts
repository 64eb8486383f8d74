import { and, eq, isNull, lt, or, sql } from 'drizzle-orm';

import type { Weather } from '@/domain/dashboard/schemas';
import type { ServerContext } from '@/server/context';
import type { Database } from '@/server/db/pool';
import { defineStatement } from '@/server/db/statements';
import { locations } from '@/server/modules/locations/tables';

import { weatherReadings } from './tables';

/** A reading no longer applies once its location has moved. */
const isLocationReading = and(
  eq(weatherReadings.locationId, locations.id),
  eq(weatherReadings.lat, locations.lat),
  eq(weatherReadings.lng, locations.lng),
);

const prepareWeatherLookup = defineStatement('select_weather', (db) => {
  const { tempC, condition, updatedAt } = weatherReadings;
  return db
    .select({ tempC, condition, updatedAt, locationName: locations.name })
    .from(locations)
    .innerJoin(weatherReadings, isLocationReading)
    .where(eq(locations.id, sql.placeholder('locationId')));
});

export async function getWeather(db: Database, locationId: string | null): Promise<Weather | null> {
  const [weather] = await prepareWeatherLookup(db).execute({ locationId });
  return weather ?? null;
}

/** Fetches every reading that is missing or ten minutes old. A location whose fetch fails keeps its last one. */
export async function refreshWeather({ db, adapters, logger, publishChanges }: ServerContext): Promise<void> {
  const { weatherService } = adapters;
  if (!weatherService) return;
  const { updatedAt } = weatherReadings;
  const dueLocations = await db
    .select({ locationId: locations.id, lat: locations.lat, lng: locations.lng })
    .from(locations)
    .leftJoin(weatherReadings, isLocationReading)
    .where(or(isNull(updatedAt), lt(updatedAt, sql`now() - interval '10 minutes'`)));

  const results = await Promise.allSettled(
    dueLocations.map(async (location) => {
      const reading = {
        ...location,
        ...(await weatherService.fetchWeather(location)),
        updatedAt: sql`now()`,
      };
      await db
        .insert(weatherReadings)
        .values(reading)
        .onConflictDoUpdate({ target: weatherReadings.locationId, set: reading });
      publishChanges([{ entityType: 'weather', id: location.locationId }]);
    }),
  );
  const errors = results.flatMap((result): unknown[] =>
    result.status === 'rejected' ? [result.reason] : [],
  );
  if (errors.length > 0)
    logger.warn({ error: errors[0], locationCount: errors.length }, 'weather was not refreshed');
}
