import { eq } from 'drizzle-orm';

import type { CreateLocation, Location } from '@/domain/locations/schemas';
import { getOnlyRow } from '@/server/db/statements';
import type { Transaction } from '@/server/db/transaction';
import { requireRecord } from '@/server/http/problems';
import { fillMissingHomeLocations } from '@/server/modules/users/service';

import { locations } from './tables';

export async function createLocation(tx: Transaction, input: CreateLocation): Promise<Location> {
  const isFirstLocation = (await tx.db.$count(locations)) === 0;
  const location = getOnlyRow(await tx.db.insert(locations).values(input).returning());
  if (isFirstLocation) await fillMissingHomeLocations(tx, location.id);
  tx.recordChange('location', location.id);
  return location;
}

export async function updateLocation(
  tx: Transaction,
  id: string,
  changes: Partial<CreateLocation>,
): Promise<Location> {
  const [location] = await tx.db
    .update(locations)
    .set({ ...changes, id })
    .where(eq(locations.id, id))
    .returning();
  tx.recordChange('location', id);
  return requireRecord(location, 'location', id);
}
