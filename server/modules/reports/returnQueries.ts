import { sql, type SQL } from 'drizzle-orm';

import { MAX_REPORT_ROW_COUNT, returnReasonGroupSchema, type ReturnReport } from '@/domain/reports/schemas';
import { buildJsonRecord, selectJsonRow, selectJsonRows } from '@/server/db/json';
import type { Database } from '@/server/db/pool';
import { getOnlyRow } from '@/server/db/statements';

import { matchLocation, matchPeriod, type ReportScope } from './scope';
import { getQtySold, matchHistories } from './stockHistorySql';

type ReturnedProduct = ReturnReport['products'][number];

const reasonCases = returnReasonGroupSchema.options.map(
  (reason) => sql`when ${reason.toLowerCase()} then ${reason}`,
);

/** A return belongs to the location that fulfilled its order, since an open return has no location of its own. */
function selectReturnedLines(scope: ReportScope): SQL {
  return sql`
    select return_id, product_id, qty, condition,
      case lower(trim(split_part(reason, ':', 1))) ${sql.join(reasonCases, sql` `)}
        else ${returnReasonGroupSchema.enum.Other} end as reason
    from returns join return_lines on return_id = returns.id
    where status <> 'cancelled' and ${matchPeriod(scope, sql`created_at`)}
      and ${matchLocation(scope, sql`(select fulfillment_location_id from orders where id = order_id)`)}`;
}

function selectQtySum(condition: SQL): SQL {
  return sql`coalesce(sum(qty) filter (where ${condition}), 0)::float8`;
}

const figures = sql`
  ${selectQtySum(sql`true`)} as "qtyReturned", ${selectQtySum(sql`condition = 'damaged'`)} as "qtyDamaged",
  ${buildJsonRecord(returnReasonGroupSchema.options, (reason) => selectQtySum(sql`reason = ${reason}`))} as "qtyByReason"`;

function selectReturnedProducts(scope: ReportScope, limit: number | null): SQL {
  return sql`
    select listed.*, sku, name, ${getQtySold(scope)}::float8 as "qtySold"
    from (
      select product_id as "productId", ${figures} from lines
      where product_id in (select product_id from lines group by 1 order by sum(qty) desc, 1 limit ${limit})
      group by product_id
    ) as listed
    join products on id = "productId"
    left join report_stock_histories on product_id = "productId" and ${matchHistories(scope)}
    order by "qtyReturned" desc, sku`;
}

export async function listReturnedProducts(db: Database, scope: ReportScope): Promise<ReturnedProduct[]> {
  const { rows } = await db.execute<ReturnedProduct>(
    sql`with lines as (${selectReturnedLines(scope)}) ${selectReturnedProducts(scope, null)}`,
  );
  return rows;
}

export async function getReturnReport(db: Database, scope: ReportScope): Promise<ReturnReport> {
  const totals = sql`
    select ${figures}, count(distinct return_id) as "returnCount", count(distinct product_id) as "productCount",
      (
        select coalesce(sum(${getQtySold(scope)}), 0) from report_stock_histories where ${matchHistories(scope)}
      ) as "qtySold"
    from lines`;
  const { rows } = await db.execute<ReturnReport>(sql`
    with lines as (${selectReturnedLines(scope)})
    select ${selectJsonRow(totals)} as totals,
      ${selectJsonRows(selectReturnedProducts(scope, MAX_REPORT_ROW_COUNT))} as products`);
  return getOnlyRow(rows);
}
