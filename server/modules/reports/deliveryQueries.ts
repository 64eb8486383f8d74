import { sql } from 'drizzle-orm';

import type { DeliveryReport } from '@/domain/reports/schemas';
import { selectJsonRow, selectJsonRows } from '@/server/db/json';
import type { Database } from '@/server/db/pool';
import { getOnlyRow } from '@/server/db/statements';

import { matchSummaryDays, type ReportScope } from './scope';

const figures = sql`
  coalesce(sum(attempt_count) filter (where fail_reason is null), 0) as "deliveredCount",
  coalesce(sum(attempt_count) filter (where fail_reason is not null), 0) as "failedCount",
  coalesce(sum(first_attempt_count), 0) as "firstAttemptCount",
  coalesce(sum(first_attempt_count) filter (where fail_reason is null), 0) as "firstAttemptDeliveredCount",
  coalesce(sum(promised_count), 0) as "promisedCount", coalesce(sum(on_time_count), 0) as "onTimeCount"`;

const failReasons = sql`
  select fail_reason as reason, sum(attempt_count) as "failedCount"
  from days where fail_reason is not null group by 1 order by 2 desc, 1`;

const drivers = sql`
  select driver_id as "driverId", (select name from users where id = driver_id) as name, ${figures}
  from days group by driver_id order by "deliveredCount" desc, name`;

export async function getDeliveryReport(db: Database, scope: ReportScope): Promise<DeliveryReport> {
  const { rows } = await db.execute<DeliveryReport>(sql`
    with days as (select * from report_delivery_days where ${matchSummaryDays(scope)})
    select ${selectJsonRow(sql`select ${figures} from days`)} as totals,
      ${selectJsonRows(failReasons)} as "failReasons", ${selectJsonRows(drivers)} as drivers,
      ${selectJsonRows(sql`select date, ${figures} from days group by date order by date`)} as days`);
  return getOnlyRow(rows);
}
