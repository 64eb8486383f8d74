import { eq, sql } from 'drizzle-orm';

import type { Carrier, Company, CreateCarrier, UpdateCompany } from '@/domain/company/schemas';
import { getOnlyRow } from '@/server/db/statements';
import type { Transaction } from '@/server/db/transaction';
import { createInputError, requireRecord } from '@/server/http/problems';

import { getCompany } from './queries';
import { carriers, companySettings } from './tables';

/** Node and PostgreSQL ship separate time zone databases, and both must know the zone. */
async function assertDatabaseTimeZone({ db }: Transaction, timeZone: string): Promise<void> {
  const { rows } = await db.execute(
    sql`select from pg_timezone_names where lower(name) = lower(${timeZone})`,
  );
  if (rows.length > 0) return;
  throw createInputError([
    { field: 'timeZone', code: 'invalid_value', detail: `PostgreSQL has no time zone ${timeZone}` },
  ]);
}

export async function updateCompany(tx: Transaction, changes: Partial<UpdateCompany>): Promise<Company> {
  if (changes.timeZone) await assertDatabaseTimeZone(tx, changes.timeZone);
  await tx.db
    .insert(companySettings)
    .values({ ...(await getCompany(tx.db)), ...changes })
    .onConflictDoUpdate({ target: companySettings.isSingleton, set: { ...changes, isSingleton: true } });
  tx.recordChange('company', 'company');
  return getCompany(tx.db);
}

export async function createCarrier(tx: Transaction, input: CreateCarrier): Promise<Carrier> {
  const carrier = getOnlyRow(await tx.db.insert(carriers).values(input).returning());
  tx.recordChange('carrier', carrier.id);
  return carrier;
}

export async function updateCarrier(
  tx: Transaction,
  id: string,
  changes: Partial<CreateCarrier>,
): Promise<Carrier> {
  const [carrier] = await tx.db
    .update(carriers)
    .set({ ...changes, id })
    .where(eq(carriers.id, id))
    .returning();
  tx.recordChange('carrier', id);
  return requireRecord(carrier, 'carrier', id);
}
