import { sql } from 'drizzle-orm';
import { z } from 'zod';

import type { Position } from '@/domain/planning/travel';
import type { Transaction } from '@/server/db/transaction';
import type { GeocodedAddress } from '@/server/integrations/nominatim/geocoder';
import { defineJob, enqueueJob } from '@/server/jobs/job';

import { getAddressKey } from './queries';
import { addressPositions } from './tables';

export const geocodeAddressesJob = defineJob('geocode_addresses', z.unknown());
export const fetchRoadLegsJob = defineJob('fetch_road_legs', z.object({ routeId: z.string() }));

/** A job, because the transaction that saves a position cannot lock further routes without risking a deadlock. */
export const applyPositionsJob = defineJob('apply_positions', z.object({ addressKeys: z.array(z.string()) }));

export interface GeocoderResult {
  address: string;
  match: GeocodedAddress | null;
}

export function enqueueGeocoding(tx: Transaction): void {
  enqueueJob(tx, geocodeAddressesJob, {}, { jobKey: geocodeAddressesJob.name });
}

function enqueuePositionUpdate(tx: Transaction, rows: readonly { addressKey: string }[]): void {
  enqueueJob(
    tx,
    applyPositionsJob,
    { addressKeys: rows.map((row) => row.addressKey) },
    { isImmediate: true },
  );
}

/** Saves a position that a person supplied, which replaces any earlier one. */
export async function saveAddressPosition(
  tx: Transaction,
  address: string,
  { lat, lng }: Position,
): Promise<void> {
  const fields = { lat, lng, isApproximate: false, savedAt: sql`now()` };
  const rows = await tx.db
    .insert(addressPositions)
    .values({ addressKey: getAddressKey(address), ...fields })
    .onConflictDoUpdate({ target: addressPositions.addressKey, set: fields })
    .returning();
  enqueuePositionUpdate(tx, rows);
}

/** Never replaces a saved position. An address without a match is saved too, so that it is not sent again. */
export async function saveGeocoderResults(
  tx: Transaction,
  results: readonly GeocoderResult[],
): Promise<void> {
  const rows = await tx.db
    .insert(addressPositions)
    .values(
      results.map(({ address, match }) => ({
        addressKey: getAddressKey(address),
        lat: match?.lat,
        lng: match?.lng,
        isApproximate: match !== null && match.precision !== 'address',
      })),
    )
    .onConflictDoNothing()
    .returning();
  enqueuePositionUpdate(tx, rows);
}
