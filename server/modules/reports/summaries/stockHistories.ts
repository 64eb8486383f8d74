import { sql, type SQL } from 'drizzle-orm';
import { NIL } from 'uuid';

import { reportStockHistories } from '../tables';
import { consumeChanges, type Summary } from './summary';

export const ALL_LOCATIONS_ID = NIL;

type TotalsColumn = 'on_hand_totals' | 'sold_totals';

/** A history's running total at the end of `date`. `width_bucket` is a binary search. */
export function getTotalOnDate(column: TotalsColumn, date: string): SQL {
  return sql`coalesce(${sql.raw(column)}[width_bucket(${date}::date, dates)], 0)`;
}

function selectHistories(movements: SQL): SQL {
  return sql`
    select location_id, product_id, array_agg(date order by date), array_agg(on_hand order by date),
      array_agg(sold order by date)
    from (
      select location_id, product_id, date, (sum(on_hand) over history)::bigint as on_hand,
        (sum(sold) over history)::bigint as sold
      from (
        select coalesce(location_id, ${ALL_LOCATIONS_ID}) as location_id, product_id, occurred_at::date as date,
          sum(on_hand_delta) as on_hand,
          coalesce(-sum(on_hand_delta) filter (where type in ('dispatch', 'restock', 'counter_sale')), 0) as sold
        from ${movements} where on_hand_delta <> 0
        group by product_id, occurred_at::date, rollup (stock_movements.location_id)
      ) as days
      window history as (partition by location_id, product_id order by date rows unbounded preceding)
    ) as totals
    group by location_id, product_id`;
}

/** The number of stored entries that precede the recomputed ones. */
const keptCount = sql`width_bucket(excluded.dates[1] - 1, stored.dates)`;

function appendTotals(columnName: TotalsColumn): SQL {
  const column = sql.raw(columnName);
  return sql`
    ${column} = stored.${column}[:${keptCount}] || array(
      select total + (select coalesce(stored.${column}[${keptCount}], 0))
      from unnest(excluded.${column}) with ordinality as entries (total, ordinality) order by ordinality
    )`;
}

/** The ledger is append-only, so a history is recomputed only from the day of its earliest new movement. */
export const stockSummary: Summary = {
  table: reportStockHistories,
  allRows: selectHistories(sql`stock_movements`),
  async applyChanges(db) {
    const { rows } = await db.execute<{ productId: string; firstDate: string }>(sql`
      ${consumeChanges(reportStockHistories)}
      select record_id as "productId", min(occurred_at)::date as "firstDate" from changes group by 1`);
    if (rows.length === 0) return;
    const movements = sql`
      unnest(
        ${sql.param(rows.map((row) => row.productId))}::uuid[], ${sql.param(rows.map((row) => row.firstDate))}::date[]
      ) as changed (changed_id, first_date)
      join stock_movements on product_id = changed_id
        and occurred_at >= (first_date - 1)::timestamptz and occurred_at::date >= first_date`;
    await db.execute(sql`
      insert into report_stock_histories as stored ${selectHistories(movements)}
      on conflict (location_id, product_id) do update
      set dates = stored.dates[:${keptCount}] || excluded.dates,
        ${appendTotals('on_hand_totals')}, ${appendTotals('sold_totals')}`);
  },
};
