import { eq, sql } from 'drizzle-orm';

import { isTimeZoneSupported } from '@/domain/company/businessDay';
import {
  companySchema,
  createCarrierSchema,
  type Carrier,
  type Company,
  type CreateCarrier,
  type UpdateCompany,
} from '@/domain/company/schemas';
import { getOnlyRow } from '@/server/db/statements';
import type { Transaction } from '@/server/db/transaction';
import { createInputError, requireRecord } from '@/server/http/problems';
import { recordFieldChanges } from '@/server/modules/audit/service';

import { getCompany } from './queries';
import { carriers, companySettings } from './tables';

/** Node and PostgreSQL ship separate time zone databases, and both must know the zone. */
async function assertKnownTimeZone({ db }: Transaction, timeZone: string): Promise<void> {
  const { rows } = await db.execute(
    sql`select from pg_timezone_names where lower(name) = lower(${timeZone})`,
  );
  if (rows.length > 0 && isTimeZoneSupported(timeZone)) return;
  throw createInputError([
    { field: 'timeZone', code: 'invalid_value', detail: `Node or PostgreSQL has no time zone ${timeZone}` },
  ]);
}

export async function updateCompany(tx: Transaction, changes: Partial<UpdateCompany>): Promise<Company> {
  if (changes.timeZone) await assertKnownTimeZone(tx, changes.timeZone);
  const before = await getCompany(tx.db);
  await tx.db
    .insert(companySettings)
    .values({ ...before, ...changes })
    .onConflictDoUpdate({ target: companySettings.isSingleton, set: { ...changes, isSingleton: true } });
  tx.recordChange('company', 'company');
  const after = await getCompany(tx.db);
  await recordFieldChanges(tx, 'company_updated', { before, after, fields: companySchema.keyof().options });
  return after;
}

export async function createCarrier(tx: Transaction, input: CreateCarrier): Promise<Carrier> {
  const carrier = getOnlyRow(await tx.db.insert(carriers).values(input).returning());
  await recordFieldChanges(tx, 'carrier_created', { after: carrier, fields: ['autoDeliverAfterDays'] });
  tx.recordChange('carrier', carrier.id);
  return carrier;
}

export async function updateCarrier(
  tx: Transaction,
  id: string,
  changes: Partial<CreateCarrier>,
): Promise<Carrier> {
  const [row] = await tx.db.select().from(carriers).where(eq(carriers.id, id)).for('no key update');
  const before = requireRecord(row, 'carrier', id);
  const after = getOnlyRow(
    await tx.db
      .update(carriers)
      .set({ ...changes, id })
      .where(eq(carriers.id, id))
      .returning(),
  );
  await recordFieldChanges(tx, 'carrier_updated', {
    before,
    after,
    fields: createCarrierSchema.keyof().options,
  });
  tx.recordChange('carrier', id);
  return after;
}
