import { sql } from 'drizzle-orm';

import type { Invariant } from '@/server/db/invariants';

export const purchasingInvariants: Invariant[] = [
  {
    description: 'qtyReceived equals the sum of its receipts, and the sum of their stock movements',
    violationQuery: sql`
      select number as record
      from purchase_orders
      join purchase_order_lines as line on po_id = purchase_orders.id
      left join (select po_line_id, sum(qty) as qty from receipt_lines group by po_line_id) as received
        on po_line_id = line.id
      left join (
        select source_id as po_id, product_id, sum(on_hand_delta) as qty from stock_movements
        where source_type = 'purchase_order' group by source_id, product_id
      ) as posted using (po_id, product_id)
      where qty_received <> coalesce(received.qty, 0) or qty_received <> coalesce(posted.qty, 0)`,
  },
  {
    description: 'reversals never exceed their receipt',
    violationQuery: sql`
      select coalesce(reversed_receipt_id, id) as record from receipts join receipt_lines on receipt_id = id
      group by record, po_line_id having sum(qty) < 0`,
  },
  {
    description: 'a purchase order that is not closed has the status that its lines imply',
    violationQuery: sql`
      select number as record from purchase_orders join purchase_order_lines on po_id = purchase_orders.id
      where status <> 'closed' group by purchase_orders.id
      having status::text <> case when sum(qty_received) = 0 then 'open'
        when bool_or(qty_received < qty_ordered) then 'partial' else 'received' end`,
  },
];
