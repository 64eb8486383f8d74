import { sql } from 'drizzle-orm';

import type { PickableOrder, PickableOrderQuery, PickableOrders } from '@/domain/picking/schemas';
import { formatInstant } from '@/server/db/json';
import type { Database } from '@/server/db/pool';
import { defineSqlStatement } from '@/server/db/statements';
import { packedStockQuery } from '@/server/modules/inventory/packedQueries';
import { effectiveDueDate } from '@/server/modules/orders/tables';

// An order that is not backordered has reserved all of its units.
// So it can lack only a product that `isOverreserved`, and only such a product makes `packed_stock` run.
const selectPickableOrders = defineSqlStatement<PickableOrder>(
  'select_pickable_orders',
  sql`
    with packed_stock as materialized (${packedStockQuery})
    select candidates.id as "orderId", number as "orderNumber", due_date::text as "dueDate",
      (select name from customers where id = customer_id) as "customerName",
      ${formatInstant(sql`created_at`)} as "createdAt", totals.*
    from (
      select id, number, due_date, customer_id, created_at from orders
      where status = 'confirmed' and not needs_review and not is_backordered
        and fulfillment_location_id = ${sql.placeholder('locationId')}
        and not exists (select from pick_list_orders where order_id = orders.id and released_at is null)
      order by ${effectiveDueDate}, created_at, id
      limit (select ${sql.placeholder('pageSize')}::int + 1)
    ) as candidates
    cross join lateral (
      select sum(line.qty)::float8 as qty, bool_or(
        case when is_overreserved
          then line.qty > on_hand - coalesce((select qty from packed_stock where "productId" = line.product_id), 0)
          else false end
        or line.product_id::text in (
          select content ->> 'productId' from incidents
          where type = 'recount_required' and closed_at is null and content ->> 'cause' = 'short_pick'
            and content ->> 'locationId' = ${sql.placeholder('locationId')}::text)
      ) as "isStockMissing"
      from (
        select product_id, sum(qty_reserved) as qty from order_lines
        where order_id = candidates.id and qty_reserved > 0 group by product_id
      ) as line
      left join stock_levels
        on is_overreserved and stock_levels.product_id = line.product_id and location_id = ${sql.placeholder('locationId')}
    ) as totals
    order by ${effectiveDueDate}, created_at, candidates.id`,
);

export async function listPickableOrders(db: Database, query: PickableOrderQuery): Promise<PickableOrders> {
  const rows = await selectPickableOrders(db, query);
  return { items: rows.slice(0, query.pageSize), hasMore: rows.length > query.pageSize };
}
