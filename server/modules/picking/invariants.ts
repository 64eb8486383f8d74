import { sql } from 'drizzle-orm';

import type { Invariant } from '@/server/db/invariants';

export const pickingInvariants: Invariant[] = [
  {
    description: "an order on a pick list is confirmed at the list's location",
    violationQuery: sql`
      select orders.number as record
      from pick_list_orders join orders on orders.id = order_id join pick_lists on pick_lists.id = pick_list_id
      where released_at is null and (orders.status <> 'confirmed' or fulfillment_location_id <> location_id)`,
  },
  {
    description: 'a pick list requires exactly the reserved units of the orders that are on it',
    violationQuery: sql`
      select order_id || ':' || product_id as record
      from (
        select order_id, product_id, qty from pick_items join pick_list_orders using (pick_list_id, order_id)
        where released_at is null
        union all
        select order_id, product_id, -qty_reserved from order_lines join pick_list_orders using (order_id)
        where released_at is null
      ) as quantities
      group by order_id, product_id having sum(qty) <> 0`,
  },
  {
    description: 'each picked quantity equals the sum of its pick events',
    violationQuery: sql`
      select order_id || ':' || product_id as record
      from (
        select pick_list_id, order_id, product_id, qty_picked as qty from pick_items
        union all
        select pick_list_id, order_id, product_id, -qty_delta from pick_events
      ) as quantities
      group by pick_list_id, order_id, product_id having sum(qty) <> 0`,
  },
  {
    description: 'a pick list is open exactly while an order is on it or a unit is in one of its totes',
    violationQuery: sql`
      select number as record from pick_lists
      where is_open <> (
        id in (select pick_list_id from pick_list_orders where released_at is null)
        or id in (select pick_list_id from pick_items where qty_picked > qty_packed))`,
  },
];
