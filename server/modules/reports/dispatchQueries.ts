import { sql, type SQL } from 'drizzle-orm';

import { LEAD_TIME_LIMITS_HOURS, type DispatchTimeReport } from '@/domain/reports/schemas';
import { selectJsonRow, selectJsonRows } from '@/server/db/json';
import type { Database } from '@/server/db/pool';
import { getOnlyRow } from '@/server/db/statements';

import { matchLocation, matchPeriod, matchSummaryDays, type ReportScope } from './scope';

/** In an ascending array, `width_bucket` is the number of elements that do not exceed its operand. */
function countDispatches(maxHours: number | null): SQL {
  const rowCount =
    maxHours === null
      ? sql`cardinality(lead_minutes)`
      : sql`width_bucket(${maxHours * 60}::int, lead_minutes)`;
  return sql`coalesce(sum(${rowCount}), 0)`;
}

const figures = sql`
  ${countDispatches(null)} as "dispatchCount", ${countDispatches(24)} as "within24HoursCount",
  round(sum(total_minutes) / sum(cardinality(lead_minutes))) as "averageMinutes"`;

const bands = [...LEAD_TIME_LIMITS_HOURS, null].map((maxHours, bandIndex) => {
  const minHours = LEAD_TIME_LIMITS_HOURS[bandIndex - 1];
  return sql`json_build_object(
    'maxHours', ${maxHours}::int,
    'dispatchCount', ${countDispatches(maxHours)} - ${minHours ? countDispatches(minHours) : sql`0`})`;
});

export async function getDispatchTimeReport(db: Database, scope: ReportScope): Promise<DispatchTimeReport> {
  const totals = sql`
    select ${figures}, (select minutes[1] from percentiles) as "medianMinutes",
      (select minutes[2] from percentiles) as "percentile90Minutes",
      (
        select count(*) from orders
        where status in ('new', 'confirmed', 'packed', 'labelled')
          and ${matchPeriod(scope, sql`created_at`)}
          and ${matchLocation(scope, sql`fulfillment_location_id`)}
      ) as "waitingCount"
    from days`;
  const days = sql`
    select *, (select number from orders where id = "slowestOrderId") as "slowestOrderNumber"
    from (
      select date, ${figures}, max(slowest_minutes) as "slowestMinutes",
        (array_agg(slowest_order_id order by slowest_minutes desc, slowest_order_id))[1] as "slowestOrderId"
      from days group by date
    ) as totals order by date`;
  const { rows } = await db.execute<DispatchTimeReport>(sql`
    with days as (
      select *, lead_minutes[cardinality(lead_minutes)] as slowest_minutes
      from report_dispatch_days where ${matchSummaryDays(scope)}
    ), percentiles as (
      select percentile_disc(array[0.5, 0.9]) within group (order by minutes) as minutes
      from (select unnest(lead_minutes) as minutes from days) as dispatches
    )
    select ${selectJsonRow(totals)} as totals, ${selectJsonRows(days)} as days,
      (select json_build_array(${sql.join(bands, sql`, `)}) from days) as bands`);
  return getOnlyRow(rows);
}
