import { sql, type SQL } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';

import { reportDeliveryDays, reportDispatchDays, reportOrderDays } from '../tables';
import { consumeChanges, type Summary } from './summary';

/** `selectRows` appends `instantPredicate` to the column whose business date it groups by. */
function defineDailySummary(table: PgTable, selectRows: (instantPredicate: SQL) => SQL): Summary {
  return {
    table,
    allRows: selectRows(sql`is not null`),
    async applyChanges(db) {
      const { rows: periods } = await db.execute<{ from: string; to: string }>(sql`
        ${consumeChanges(table)}
        select lower(period) as "from", upper(period) - 1 as "to"
        from unnest((
          select range_agg(daterange(date, date + 1))
          from (select distinct occurred_at::date as date from changes) as dates
        )) as period`);
      for (const { from, to } of periods) {
        // Where daylight saving time ends at 01:00, midnight occurs twice and the cast yields the second one.
        const instantPredicate = sql`between ${from}::date::timestamptz - interval '1 hour' and (${to}::date + 1)::timestamptz`;
        await db.execute(sql`delete from ${table} where date between ${from} and ${to}`);
        await db.execute(sql`
          with days as materialized (${selectRows(instantPredicate)})
          insert into ${table} select * from days where date between ${from} and ${to}`);
      }
    },
  };
}

/** The parts of a split order add their value. Only the root counts, as cancelled once every part is. */
export const orderSummary = defineDailySummary(
  reportOrderDays,
  (instantPredicate) => sql`
    select created_at::date as date, fulfillment_location_id, channel, currency,
      count(*) filter (where root_order_id is null and not is_cancelled) as order_count,
      count(*) filter (where root_order_id is null and is_cancelled) as cancelled_count,
      coalesce(sum(total) filter (where status <> 'cancelled'), 0) as value
    from orders, lateral (
      select status = 'cancelled' and not exists (
        select from orders as parts where parts.root_order_id = orders.id and parts.status <> 'cancelled'
      ) as is_cancelled
    ) as flags
    where created_at ${instantPredicate}
    group by 1, 2, 3, 4`,
);

export const dispatchSummary = defineDailySummary(
  reportDispatchDays,
  (instantPredicate) => sql`
    select dispatched_at::date as date, fulfillment_location_id,
      array_agg(minutes order by minutes) as lead_minutes, sum(minutes) as total_minutes,
      (array_agg(order_id order by minutes desc, order_id))[1] as slowest_order_id
    from shipments join orders on orders.id = order_id, lateral (
      select greatest(0, floor(date_part('epoch', dispatched_at - orders.created_at) / 60))::int as minutes
    ) as lead_time
    where voided_at is null and dispatched_at ${instantPredicate}
    group by 1, 2`,
);

export const deliverySummary = defineDailySummary(
  reportDeliveryDays,
  (instantPredicate) => sql`
    select stops.closed_at::date as date, routes.location_id, closing_driver_id, fail_reason,
      count(*) as attempt_count,
      count(*) filter (where not exists (
        select from stops as earlier
        where earlier.order_id = stops.order_id and earlier.creation_seq < stops.creation_seq
          and earlier.closed_at is not null
      )) as first_attempt_count,
      count(*) filter (where is_promised) as promised_count,
      count(*) filter (where is_promised and is_late is not true) as on_time_count
    from stops join routes on routes.id = route_id join orders on orders.id = order_id, lateral (
      select stops.status = 'delivered' and (due_date is not null or delivery_window ->> 'end' is not null) as is_promised,
        stops.closed_at::date > due_date
          or date_trunc('minute', check_in_at)::time > (delivery_window ->> 'end')::time as is_late
    ) as flags
    where stops.closed_at ${instantPredicate}
    group by 1, 2, 3, 4`,
);
