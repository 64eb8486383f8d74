import { sql } from 'drizzle-orm';

import type { CompanyOptions, SetupProgress } from '@/domain/company/schemas';
import type { Database } from '@/server/db/pool';
import { getOnlyRow } from '@/server/db/statements';

export async function getSetupProgress(db: Database): Promise<SetupProgress> {
  const { rows } = await db.execute<SetupProgress>(sql`
    select
      exists (select from company_settings where name is not null) as "hasCompanyDetails",
      exists (select from locations) as "hasLocation",
      exists (select from users offset 1) as "hasStaff",
      exists (select from products) as "hasProducts",
      exists (select from stock_movements) as "hasStock",
      exists (select from connections) or exists (select from orders) as "hasSalesChannel"`);
  return getOnlyRow(rows);
}

type TimeZone = CompanyOptions['timeZones'][number];

/** Every zone changes its offset on a quarter hour of UTC, so the list is exact until the next one. */
const OFFSET_PERIOD_MS = 15 * 60_000;

let timeZoneCache: { periodIndex: number; timeZones: TimeZone[] } | undefined;

/** Cached, because `pg_timezone_names` reads every time zone file. */
async function listTimeZones(db: Database): Promise<TimeZone[]> {
  const periodIndex = Math.floor(Date.now() / OFFSET_PERIOD_MS);
  if (timeZoneCache?.periodIndex === periodIndex) return timeZoneCache.timeZones;
  const { rows: timeZones } = await db.execute<TimeZone>(sql`
    select name, (extract(epoch from utc_offset) / 60)::int as "offsetMinutes"
    from pg_timezone_names
    where name = 'UTC' or name ~ '^(Africa|America|Antarctica|Asia|Atlantic|Australia|Europe|Indian|Pacific)/'
    order by name`);
  timeZoneCache = { periodIndex, timeZones };
  return timeZones;
}

/** The server supplies these lists because Hermes has no `Intl.supportedValuesOf`. */
export async function getCompanyOptions(db: Database): Promise<CompanyOptions> {
  const timeZones = await listTimeZones(db);
  const currencyNames = new Intl.DisplayNames('en-GB', { type: 'currency' });
  const currencies = Intl.supportedValuesOf('currency').map((code) => ({
    code,
    name: currencyNames.of(code) ?? code,
  }));
  return { timeZones, currencies };
}
