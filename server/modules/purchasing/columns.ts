import { sql, type SQL } from 'drizzle-orm';

import { formatInstant } from '@/server/db/json';
import { barcodesColumn } from '@/server/modules/inventory/sqlFragments';

const isCurrentLine = sql`(qty_ordered > 0 or qty_received > 0)`;

/** Follows `purchase_orders` in a `FROM` clause. Every column list below requires it. */
export const totalsJoin = sql`
  cross join lateral (
    select count(*)::int as "lineCount", sum(qty_ordered)::float8 as "qtyOrdered",
      sum(qty_received)::float8 as "qtyReceived",
      sum(greatest(0, qty_ordered - qty_received))::float8 as "qtyOutstanding",
      sum(qty_ordered * unit_cost)::text as "totalCost"
    from purchase_order_lines where po_id = purchase_orders.id and ${isCurrentLine}
  ) as totals`;

export const summaryColumns = sql`
  id, number, supplier, reference, location_id as "locationId",
  (select name from locations where id = purchase_orders.location_id) as "locationName",
  status, to_char(expected_date, 'YYYY-MM-DD') as "expectedDate", totals.*, version,
  ${formatInstant(sql`created_at`)} as "createdAt"`;

function selectLines(condition: SQL): SQL {
  return sql`array_to_json(array(
    select line from (
      select purchase_order_lines.id, po_id as "poId", product_id as "productId", sku, name,
        ${barcodesColumn} as barcodes, qty_ordered as "qtyOrdered", qty_received as "qtyReceived",
        purchase_order_lines.unit_cost::text as "unitCost",
        (
          select coalesce(json_object_agg(stock_levels.location_id, bin_code), '{}') from stock_levels
          where stock_levels.product_id = products.id and bin_code is not null
        ) as "binCodesByLocationId"
      from purchase_order_lines join products on products.id = product_id
      where po_id = purchase_orders.id and ${condition}
      order by seq, purchase_order_lines.id
    ) as line))`;
}

export const receivingColumns = sql`
  ${summaryColumns}, note, ${selectLines(isCurrentLine)} as lines,
  ${selectLines(sql`not ${isCurrentLine}`)} as "removedLines"`;

const receiptsColumn = sql`array_to_json(array(
  select receipt from (
    select id, location_id as "locationId",
      (select name from locations where id = receipts.location_id) as "locationName",
      reversed_receipt_id as "reversedReceiptId", reason,
      (select name from users where id = receipts.created_by) as "createdByName",
      ${formatInstant(sql`occurred_at`)} as "occurredAt",
      array(
        select line from (
          select po_line_id as "poLineId", product_id as "productId", qty, balance.*
          from receipt_lines
          join purchase_order_lines on purchase_order_lines.id = po_line_id
          cross join lateral (
            select sum(on_hand) filter (where location_id = receipts.location_id) as "onHand",
              sum(on_hand) as "totalOnHand"
            from stock_levels where product_id = purchase_order_lines.product_id
          ) as balance
          where receipt_id = receipts.id order by seq
        ) as line
      ) as lines
    from receipts where po_id = purchase_orders.id order by occurred_at desc, id desc
  ) as receipt))`;

export const detailColumns = sql`
  ${receivingColumns}, ${receiptsColumn} as receipts,
  (select name from users where id = purchase_orders.created_by) as "createdByName",
  (select name from users where id = purchase_orders.closed_by) as "closedByName",
  ${formatInstant(sql`closed_at`)} as "closedAt", closing_reason as "closingReason"`;
