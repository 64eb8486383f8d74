import { sql, type SQL } from 'drizzle-orm';

import { MAX_REPORT_ROW_COUNT, type SupplierFillReport } from '@/domain/reports/schemas';
import { selectJsonRow, selectJsonRows } from '@/server/db/json';
import type { Database } from '@/server/db/pool';
import { getOnlyRow } from '@/server/db/statements';

import { matchLocation, type ReportScope } from './scope';

type SupplierFill = SupplierFillReport['suppliers'][number];

/** A `with` clause: `expected` holds the period's purchase orders, and `counted` those that the rates cover. */
function defineOrderSets(scope: ReportScope): SQL {
  return sql`
    with expected as (
      select id, number, supplier, expected_date, qty_ordered, qty_filled, qty_on_time,
        status in ('open', 'partial') and expected_date >= ${scope.today} as is_not_due,
        status = 'closed' and qty_filled = 0 and closed_at::date < expected_date as is_cancelled
      from purchase_orders join report_purchase_fills on po_id = id
      where expected_date between ${scope.from} and ${scope.to} and ${matchLocation(scope)}
    ), counted as (
      select * from expected where not is_not_due and not is_cancelled
    )`;
}

const supplierKey = sql`upper(supplier collate "und-x-icu")`;

const figures = sql`
  count(*)::int as "orderCount", count(*) filter (where qty_on_time = qty_ordered)::int as "onTimeInFullCount",
  coalesce(sum(qty_ordered), 0)::float8 as "qtyOrdered", coalesce(sum(qty_filled), 0)::float8 as "qtyFilled",
  coalesce(sum(qty_on_time), 0)::float8 as "qtyOnTime"`;

const suppliers = sql`
  select max(supplier collate "C") as supplier, ${figures}
  from counted group by ${supplierKey} order by "qtyOrdered" desc, ${supplierKey}`;

const totals = sql`
  select ${figures}, (select count(*) from suppliers) as "supplierCount",
    count(*) filter (where qty_filled < qty_ordered) as "shortOrderCount",
    (select count(*) from expected where is_not_due) as "notDueCount",
    (select count(*) from expected where is_cancelled) as "cancelledCount"
  from counted`;

const shortOrders = sql`
  select id, number, supplier, expected_date as "expectedDate", qty_ordered as "qtyOrdered",
    qty_filled as "qtyFilled", qty_on_time as "qtyOnTime"
  from counted where qty_filled < qty_ordered
  order by qty_ordered - qty_filled desc, number limit ${MAX_REPORT_ROW_COUNT}`;

export async function listSupplierFills(db: Database, scope: ReportScope): Promise<SupplierFill[]> {
  const { rows } = await db.execute<SupplierFill>(sql`${defineOrderSets(scope)} ${suppliers}`);
  return rows;
}

export async function getSupplierFillReport(db: Database, scope: ReportScope): Promise<SupplierFillReport> {
  const { rows } = await db.execute<SupplierFillReport>(sql`
    ${defineOrderSets(scope)}, suppliers as (${suppliers})
    select ${selectJsonRow(totals)} as totals, ${selectJsonRows(shortOrders)} as "shortOrders",
      ${selectJsonRows(sql`select * from suppliers limit ${MAX_REPORT_ROW_COUNT}`)} as suppliers`);
  return getOnlyRow(rows);
}
