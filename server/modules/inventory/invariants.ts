import { sql } from 'drizzle-orm';

import type { Invariant } from '@/server/db/invariants';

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
    description: "a product's stocked locations are those of its stock levels",
    violationQuery: sql`
      select sku as record from products
      left join stocked_locations on product_id = id
      left join (
        select product_id as id, array_agg(location_id) as expected_ids from stock_levels group by product_id
      ) as levels using (id)
      where (location_ids @> coalesce(expected_ids, '{}') and location_ids <@ coalesce(expected_ids, '{}')) is not true`,
  },
];
