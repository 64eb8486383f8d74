import { sql } from 'drizzle-orm';

import type { Invariant } from '@/server/db/invariants';

import { selectTotals } from './lockedStocktakes';

export const stocktakeInvariants: Invariant[] = [
  {
    description: "a stocktake line's shelf quantity equals the sum of its counts",
    violationQuery: sql`
      select stocktake_id || ':' || product_id as record
      from stocktake_lines
      full join (
        select stocktake_id, product_id, sum(qty) as qty_sum from stocktake_counts
        where not is_voided group by stocktake_id, product_id
      ) as sums using (stocktake_id, product_id)
      where qty_shelf is distinct from qty_sum`,
  },
  {
    description: "a stocktake's totals equal the sums of its lines",
    violationQuery: sql`select number as record from stocktakes where totals <> ${selectTotals(sql`stocktakes.id`)}`,
  },
  {
    description: 'a posted stocktake posted every counted quantity, and any other stocktake posted none',
    violationQuery: sql`
      select number as record from stocktakes where status <> 'posted' and document_id is not null
      union all
      select number || ':' || line.product_id
      from stocktakes
      join stocktake_lines as line on stocktake_id = stocktakes.id
      left join stock_document_lines as posted on posted.product_id = line.product_id
        and posted.document_id = coalesce(late_document_id, stocktakes.document_id)
      where stocktakes.status = 'posted' and line.status in ('matched', 'variance', 'zeroed')
        and qty_counted is distinct from coalesce(qty_shelf, 0) + qty_packed + qty_moved`,
  },
];
