import { sql } from 'drizzle-orm';

import { shipmentStatusSchema } from '@/domain/orders/schemas';
import { orderTransitions, RESERVING_STATUSES, SHIPPED_STATUSES } from '@/domain/orders/transitions';
import type { Invariant } from '@/server/db/invariants';

import { matchStatusFilters } from './listQueries';

const permittedStatusPairs = Object.values(orderTransitions).flatMap(({ from, to }) =>
  from.map((status) => `${status}>${to}`),
);

const shipmentStatusMismatches = shipmentStatusSchema.options.map(
  (shipmentStatus) =>
    sql`(shipments.status = ${shipmentStatus}) <> (${matchStatusFilters({ shipmentStatus })})`,
);

export const orderInvariants: Invariant[] = [
  {
    description: 'reserved equals the sum of qtyReserved of open orders, and no other order reserves stock',
    violationQuery: sql`
      select product_id || ':' || location_id as record
      from stock_levels
      full join (
        select product_id, fulfillment_location_id as location_id, sum(qty_reserved) as reserved_sum,
          bool_and(status in ${RESERVING_STATUSES}) as is_open
        from order_lines join orders on orders.id = order_id
        where qty_reserved > 0 group by product_id, fulfillment_location_id
      ) as sums using (product_id, location_id)
      where reserved is distinct from coalesce(reserved_sum, 0) or not is_open`,
  },
  {
    description:
      'an order at or past dispatched has taken its stock exactly once, and any other has taken none',
    violationQuery: sql`
      select order_id as record
      from (
        select order_id, product_id, qty from order_lines join orders on orders.id = order_id
        where status in ${SHIPPED_STATUSES}
        union all
        select source_id, product_id, on_hand_delta from stock_movements where type in ('dispatch', 'restock')
      ) as quantities
      group by order_id, product_id having sum(qty) <> 0`,
  },
  {
    description: "an order's total and isBackordered agree with its lines",
    violationQuery: sql`
      select number as record
      from orders left join order_lines on order_id = orders.id
      group by orders.id
      having total is distinct from sum(qty * unit_price)
        or is_backordered <> (status = 'confirmed' and bool_or(qty_reserved < qty))`,
  },
  {
    description: "a shipment's status agrees with its order's",
    violationQuery: sql`
      select number as record from orders join shipments on order_id = orders.id
      where voided_at is null and (${sql.join(shipmentStatusMismatches, sql` or `)})`,
  },
  {
    description: "an order's boxes either have no items, or all have items that add up to its lines",
    violationQuery: sql`
      with contents as (
        select order_id, product_id, qty from boxes left join box_items on box_id = boxes.id
        where voided_at is null and order_id in (
          select order_id from boxes join box_items on box_id = boxes.id where voided_at is null))
      select distinct order_id as record
      from (
        select * from contents
        union all
        select order_id, product_id, -qty from order_lines where order_id in (select order_id from contents)
      ) as quantities
      group by order_id, product_id having sum(qty) is distinct from 0`,
  },
  {
    description: "an order's events form a path through the transition table that ends at its status",
    violationQuery: sql`
      select distinct number as record
      from orders
      left join (
        select order_id, from_status, to_status, lag(to_status) over history as previous_status,
          lead(seq) over history is null as is_last
        from order_events window history as (partition by order_id order by seq)
      ) as events on order_id = orders.id
      where order_id is null
        or from_status is distinct from previous_status
        or (from_status <> to_status and from_status || '>' || to_status not in ${permittedStatusPairs})
        or (is_last and to_status <> status)`,
  },
];
