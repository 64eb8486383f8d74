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

/** The server supplies these lists because Hermes has no `Intl.supportedValuesOf`. */
export async function getCompanyOptions(db: Database): Promise<CompanyOptions> {
  const { rows: timeZones } = await db.execute<CompanyOptions['timeZones'][number]>(sql`
    select name, (extract(epoch from utc_offset) / 60)::int as "offsetMinutes"
    from pg_timezone_names
    where name = 'UTC' or name ~ '^(Africa|America|Antarctica|Asia|Atlantic|Australia|Europe|Indian|Pacific)/'
    order by name`);
  const currencyNames = new Intl.DisplayNames('en-GB', { type: 'currency' });
  const currencies = Intl.supportedValuesOf('currency').map((code) => ({
    code,
    name: currencyNames.of(code) ?? code,
  }));
  return { timeZones, currencies };
}
