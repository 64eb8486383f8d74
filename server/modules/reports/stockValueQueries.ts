import { sql, type SQL } from 'drizzle-orm';

import { addDays } from '@/domain/common/dates';
import { sampleDates } from '@/domain/reports/periods';
import { MAX_REPORT_ROW_COUNT, type StockValueReport } from '@/domain/reports/schemas';
import { selectJsonRow, selectJsonRows } from '@/server/db/json';
import type { Database } from '@/server/db/pool';
import { getOnlyRow } from '@/server/db/statements';

import { matchLocation, type ReportScope } from './scope';
import { getOnHand, matchHistories } from './stockHistorySql';

const MAX_TREND_DATE_COUNT = 8;

type ProductValue = StockValueReport['products'][number];

/** Units in transit belong to their destination. */
function selectInTransit(scope: ReportScope): SQL {
  const { lastDate } = scope;
  return sql`
    select product_id, sum(qty)::bigint as qty
    from transfers, lateral (
      select product_id, -sum(on_hand_delta) as qty from stock_movements
      where source_id = transfers.id and type in ('transfer_out', 'transfer_in') and occurred_at::date <= ${lastDate}
      group by product_id
    ) as lines
    where sent_at::date <= ${lastDate} and (closed_at is null or closed_at::date > ${lastDate})
      and ${matchLocation(scope, sql`to_location_id`)} and qty > 0
    group by product_id`;
}

function getValueColumn(dateIndex: number): SQL {
  return sql.raw(`value_cents_${dateIndex}`);
}

/** Selects each product with its current cost, and the costs that were replaced since the period began. */
function selectCostedProducts({ from }: ReportScope): SQL {
  return sql`
    select id, sku, name, (unit_cost * 100)::bigint as current_cents, change_dates, previous_cents
    from products left join (
      select product_id, array_agg(changed_at::date order by changed_at) as change_dates,
        array_agg((previous_cost * 100)::bigint order by changed_at) as previous_cents
      from product_cost_changes where changed_at::date >= ${from} group by product_id
    ) as changes on product_id = id offset 0`;
}

/** The cost at the end of `date` is the one that the next change replaced. */
function getCostCents(date: string): SQL {
  return sql`coalesce(previous_cents[width_bucket(${date}::date, change_dates) + 1], current_cents)`;
}

/** Selects one value column per entry of `dates`. Values are in cents, since `numeric` products are slow. */
function selectStock(scope: ReportScope, dates: readonly string[]): SQL {
  const values = dates.map(
    (date, dateIndex) => sql`, ${getOnHand(date)} * ${getCostCents(date)} as ${getValueColumn(dateIndex)}`,
  );
  // The slices decompress each array once instead of once per date. `offset 0` stops their inlining.
  return sql`
    select product_id, sku, name, ${getCostCents(scope.lastDate)} as cost_cents, ${getOnHand(scope.lastDate)} as on_hand,
      coalesce(in_transit.qty, 0) as in_transit ${sql.join(values)}
    from (
      select product_id, dates[:], on_hand_totals[:] from report_stock_histories
      where ${matchHistories(scope)} offset 0
    ) as histories
    full join (${selectInTransit(scope)}) as in_transit using (product_id)
    join (${selectCostedProducts(scope)}) as products on id = product_id`;
}

const hasStock = sql`(on_hand <> 0 or in_transit <> 0)`;

function formatCents(cents: SQL): SQL {
  return sql`(${cents} * 0.01)::text`;
}

function selectProductValues(limit: number | null): SQL {
  return sql`
    select product_id as "productId", sku, name, on_hand::float8 as "onHand", in_transit::float8 as "inTransit",
      ${formatCents(sql`cost_cents`)} as "unitCost", ${formatCents(sql`on_hand * cost_cents`)} as value,
      ${formatCents(sql`in_transit * cost_cents`)} as "inTransitValue"
    from (
      select * from stock where ${hasStock} order by on_hand * cost_cents desc nulls last, sku limit ${limit}
    ) as listed`;
}

function sumValues(cents: SQL): SQL {
  return formatCents(sql`coalesce(sum(${cents}), 0)`);
}

export async function listProductValues(db: Database, scope: ReportScope): Promise<ProductValue[]> {
  const { rows } = await db.execute<ProductValue>(
    sql`with stock as (${selectStock(scope, [])}) ${selectProductValues(null)}`,
  );
  return rows;
}

export async function getStockValueReport(db: Database, scope: ReportScope): Promise<StockValueReport> {
  const trendDates = sampleDates({ from: scope.from, to: scope.lastDate }, MAX_TREND_DATE_COUNT);
  const trend = trendDates.map(
    (date, dateIndex) =>
      sql`json_build_object('date', ${date}::text, 'value', ${sumValues(getValueColumn(dateIndex + 1))})`,
  );
  const totals = sql`
    select ${sumValues(sql`on_hand * cost_cents`)} as value, ${sumValues(getValueColumn(0))} as "openingValue",
      ${sumValues(sql`in_transit * cost_cents`)} as "inTransitValue",
      coalesce(sum(on_hand), 0) as "onHand", coalesce(sum(in_transit), 0) as "inTransit",
      count(*) filter (where ${hasStock}) as "productCount",
      count(*) filter (where ${hasStock} and cost_cents is null) as "uncostedProductCount",
      count(*) filter (where on_hand < 0) as "negativeProductCount"
    from stock`;
  const { rows } = await db.execute<StockValueReport>(sql`
    with stock as (${selectStock(scope, [addDays(scope.from, -1), ...trendDates])})
    select ${scope.lastDate}::text as date, ${selectJsonRow(totals)} as totals,
      (select json_build_array(${sql.join(trend, sql`, `)}) from stock group by ()) as trend,
      ${selectJsonRows(selectProductValues(MAX_REPORT_ROW_COUNT))} as products`);
  return getOnlyRow(rows);
}
