import { eq } from 'drizzle-orm';

import { createLocationSchema, type CreateLocation, type Location } from '@/domain/locations/schemas';
import { getOnlyRow } from '@/server/db/statements';
import type { Transaction } from '@/server/db/transaction';
import { requireRecord } from '@/server/http/problems';
import { recordFieldChanges } from '@/server/modules/audit/service';
import { fillMissingHomeLocations } from '@/server/modules/users/service';

import { locationColumns } from './queries';
import { locations } from './tables';

export async function createLocation(tx: Transaction, input: CreateLocation): Promise<Location> {
  const isFirstLocation = (await tx.db.$count(locations)) === 0;
  const location = getOnlyRow(await tx.db.insert(locations).values(input).returning(locationColumns));
  if (isFirstLocation) await fillMissingHomeLocations(tx, location.id);
  await recordFieldChanges(tx, 'location_created', { after: location, fields: ['type', 'address'] });
  tx.recordChange('location', location.id);
  return location;
}

export async function updateLocation(
  tx: Transaction,
  id: string,
  changes: Partial<CreateLocation>,
): Promise<Location> {
  const [row] = await tx.db.select().from(locations).where(eq(locations.id, id)).for('no key update');
  const before = requireRecord(row, 'location', id);
  const after = getOnlyRow(
    await tx.db
      .update(locations)
      .set({ ...changes, id })
      .where(eq(locations.id, id))
      .returning(locationColumns),
  );
  await recordFieldChanges(tx, 'location_updated', {
    before,
    after,
    fields: createLocationSchema.keyof().options,
  });
  tx.recordChange('location', id);
  return after;
}
