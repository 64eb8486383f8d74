import { sql } from 'drizzle-orm';

import { SALES_PERIOD_DAYS } from '@/domain/purchasing/reorder';
import type { Invariant } from '@/server/db/invariants';

import { isSaleMovement } from './salesTotals';

export const inventoryInvariants: Invariant[] = [
  {
    description: 'onHand and reserved equal the sums of their movements',
    violationQuery: sql`
      select product_id || ':' || location_id as record
      from stock_levels
      full join (
        select product_id, location_id, sum(on_hand_delta) as on_hand_sum, sum(reserved_delta) as reserved_sum
        from stock_movements group by product_id, location_id
      ) as sums using (product_id, location_id)
      where (on_hand, reserved) is distinct from (coalesce(on_hand_sum, 0), coalesce(reserved_sum, 0))`,
  },
  {
    description: 'isLowStock is set exactly when available stock is at or below the reorder point',
    violationQuery: sql`
      select product_id || ':' || location_id as record from stock_levels
      where is_low_stock <> (on_hand - reserved <= reorder_point)`,
  },
  {
    description: 'a transfer removed its units from the sender and added the received ones to the receiver',
    violationQuery: sql`
      select number as record
      from transfers
      join transfer_lines as line on transfer_id = transfers.id
      cross join lateral (
        select coalesce(sum(on_hand_delta) filter (where location_id = from_location_id), 0) as sender_delta,
          coalesce(sum(on_hand_delta) filter (where location_id = to_location_id), 0) as receiver_delta
        from stock_movements where source_id = transfers.id and product_id = line.product_id
      ) as sums
      where receiver_delta <> qty_received
        or -sender_delta <> case when status = 'cancelled' then qty_received else qty_sent end`,
  },
  {
    description: 'qtySold is the sum of the sales from oldestSaleAt on, and of all those in the sales period',
    violationQuery: sql`
      select product_id || ':' || location_id as record
      from stock_levels
      left join (select * from stock_movements where ${isSaleMovement}) as sales using (product_id, location_id)
      group by product_id, location_id, qty_sold
      having qty_sold <> coalesce(-sum(on_hand_delta) filter (
        where occurred_at >= least(oldest_sale_at, now() - make_interval(days => ${SALES_PERIOD_DAYS}))), 0)`,
  },
  {
    description: 'packed_items holds the reserved units of the packed and labelled orders',
    violationQuery: sql`
      select order_id as record from packed_items as stored
      full join expected_packed_items as expected using (order_id, product_id, location_id)
      where stored.qty is distinct from expected.qty`,
  },
  {
    description: "a product's unstocked locations are those without a stock level",
    violationQuery: sql`
      select product_id as record from (table expected_unstocked_locations except table unstocked_locations) as differences`,
  },
];
