import { sql } from 'drizzle-orm';

import type { Invariant } from '@/server/db/invariants';

export const returnInvariants: Invariant[] = [
  {
    description: 'the returned quantity, open returns included, never exceeds the delivered quantity',
    violationQuery: sql`
      select order_id || ':' || product_id as record
      from return_lines join returns on returns.id = return_id
      where status <> 'cancelled'
      group by order_id, product_id
      having sum(qty) > (
        select coalesce(sum(qty), 0) from order_lines join orders on orders.id = order_lines.order_id
        where orders.id = returns.order_id and order_lines.product_id = return_lines.product_id
          and orders.status in ('delivered', 'returned'))`,
  },
  {
    description:
      'a checked-in return has restocked exactly its resellable units, and any other has restocked none',
    violationQuery: sql`
      select return_id as record
      from (
        select return_id, product_id, location_id, qty from return_lines join returns on returns.id = return_id
        where status = 'checked_in' and condition = 'resellable'
        union all
        select source_id, product_id, location_id, -on_hand_delta from stock_movements where type = 'return'
      ) as quantities
      group by return_id, product_id, location_id having sum(qty) <> 0`,
  },
  {
    description: 'an order is returned when all its units are checked in, and partly returned when some are',
    violationQuery: sql`
      select number as record
      from orders
      left join (
        select order_id,
          sum(qty) = (select sum(qty) from order_lines where order_id = returns.order_id) as is_complete
        from return_lines join returns on returns.id = return_id
        where status = 'checked_in' group by order_id
      ) as checked_in on order_id = orders.id
      where (status = 'returned') <> (is_complete is true) or is_partly_returned <> (is_complete is false)`,
  },
];
