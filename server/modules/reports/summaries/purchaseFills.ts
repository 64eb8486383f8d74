import { sql, type SQL } from 'drizzle-orm';

import { reportPurchaseFills } from '../tables';
import { consumeChanges, type Summary } from './summary';

/** A reversal counts at the time of the receipt that it reverses. */
function selectFills(idPredicate: SQL): SQL {
  return sql`
    select po_id, sum(qty_ordered), sum(least(qty_ordered, qty_received)),
      sum(least(qty_ordered, coalesce(on_time.qty, 0)))
    from purchase_order_lines left join (
      select po_line_id, sum(qty) as qty
      from receipts
      join purchase_orders on purchase_orders.id = receipts.po_id
      join receipt_lines on receipt_id = receipts.id
      left join receipts as reversed on reversed.id = receipts.reversed_receipt_id
      where receipts.po_id ${idPredicate}
        and coalesce(reversed.occurred_at, receipts.occurred_at)::date <= expected_date
      group by po_line_id
    ) as on_time on po_line_id = id
    where po_id ${idPredicate}
    group by po_id`;
}

export const purchaseSummary: Summary = {
  table: reportPurchaseFills,
  allRows: selectFills(sql`is not null`),
  async applyChanges(db) {
    const { rows } = await db.execute<{ id: string }>(
      sql`${consumeChanges(reportPurchaseFills)} select distinct record_id as id from changes`,
    );
    if (rows.length === 0) return;
    const idPredicate = sql`= any(${sql.param(rows.map((row) => row.id))})`;
    await db.execute(sql`delete from report_purchase_fills where po_id ${idPredicate}`);
    await db.execute(sql`insert into report_purchase_fills ${selectFills(idPredicate)}`);
  },
};
