import { sql, type SQL } from 'drizzle-orm';

import {
  coverBandSchema,
  MAX_REPORT_ROW_COUNT,
  type CoverBand,
  type StockCoverReport,
} from '@/domain/reports/schemas';
import { buildJsonRecord, selectJsonRow, selectJsonRows } from '@/server/db/json';
import type { Database } from '@/server/db/pool';
import { getOnlyRow } from '@/server/db/statements';

import type { ReportScope } from './scope';
import { getOnHand, getQtySold, matchHistories } from './stockHistorySql';

type ProductCover = StockCoverReport['products'][number];

/** `cover_tenths` is in tenths of a day. `offset 0` evaluates each array lookup once. */
function selectCovers(scope: ReportScope): SQL {
  return sql`
    select product_id, sku, name, on_hand, qty_sold, day_count, cover_tenths,
      case
        when qty_sold = 0 then 'no_sales'
        when on_hand <= 0 then 'out_of_stock'
        when cover_tenths < 70 then 'under_7_days'
        when cover_tenths < 300 then 'under_30_days'
        when cover_tenths < 900 then 'under_90_days'
        else 'from_90_days'
      end as band
    from (
      select product_id, ${getOnHand(scope.lastDate)} as on_hand, ${getQtySold(scope)} as qty_sold,
        greatest(1, ${scope.lastDate}::date - greatest(${scope.from}::date, dates[1]) + 1) as day_count
      from report_stock_histories where ${matchHistories(scope)} offset 0
    ) as histories
    join products on id = product_id,
    lateral (select greatest(0, on_hand) * day_count * 10 / nullif(qty_sold, 0) as cover_tenths) as cover
    where archived_at is null and (on_hand > 0 or qty_sold > 0)`;
}

function selectProductCovers(limit: number | null, band?: CoverBand): SQL {
  return sql`
    select product_id as "productId", sku, name, on_hand::float8 as "onHand", qty_sold::float8 as "qtySold",
      day_count as "dayCount", cover_tenths::float8 / 10 as "coverDays"
    from covers where ${band ? sql`band = ${band}` : sql`true`}
    order by cover_tenths, qty_sold desc, on_hand desc, sku limit ${limit}`;
}

const totals = sql`
  select (percentile_disc(0.5) within group (order by cover_tenths))::float8 / 10 as "medianCoverDays",
    ${buildJsonRecord(coverBandSchema.options, (band) => sql`count(*) filter (where band = ${band})`)} as "countsByBand"
  from covers`;

export async function listProductCovers(db: Database, scope: ReportScope): Promise<ProductCover[]> {
  const { rows } = await db.execute<ProductCover>(
    sql`with covers as (${selectCovers(scope)}) ${selectProductCovers(null)}`,
  );
  return rows;
}

export async function getStockCoverReport(
  db: Database,
  scope: ReportScope & { band?: CoverBand },
): Promise<StockCoverReport> {
  const { rows } = await db.execute<StockCoverReport>(sql`
    with covers as (${selectCovers(scope)})
    select ${scope.lastDate}::text as date, ${selectJsonRow(totals)} as totals,
      ${selectJsonRows(selectProductCovers(MAX_REPORT_ROW_COUNT, scope.band))} as products`);
  return getOnlyRow(rows);
}
