import { sql } from 'drizzle-orm';

import type { LineHintQuery } from '@/domain/orders/requests';
import type { LineHint } from '@/domain/orders/schemas';
import { formatInstant } from '@/server/db/json';
import type { Database } from '@/server/db/pool';
import { defineSqlStatement } from '@/server/db/statements';
import { getCompany } from '@/server/modules/company/queries';

/** Bounds the cost for a customer record that stands for all walk-in sales. */
const PRICE_HISTORY_ORDER_COUNT = 1_000;

const productIds = sql`${sql.placeholder('productIds')}::uuid[]`;

const selectLineHints = defineSqlStatement<LineHint>(
  'select_line_hints',
  sql`
    with last_sales as (
      select distinct on (product_id) product_id,
        json_build_object(
          'unitPrice', unit_price::text,
          'orderedAt', ${formatInstant(sql`created_at`)}) as sale
      from (
        select id, created_at from orders
        where customer_id = ${sql.placeholder('customerId')} and status <> 'cancelled'
          and currency = ${sql.placeholder('currency')}
          and coalesce(root_order_id, id) is distinct from (
            select coalesce(root_order_id, id) from orders where id = ${sql.placeholder('excludedOrderId')})
        order by created_at desc, id desc limit ${PRICE_HISTORY_ORDER_COUNT}
      ) as recent_orders
      join order_lines on order_id = recent_orders.id
      where product_id = any(${productIds})
      order by product_id, created_at desc, recent_orders.id desc, seq
    )
    select id as "productId", unit_price as "listPrice", archived_at is not null as "isArchived",
      sale as "lastSale",
      (select coalesce(json_agg(json_build_object('locationId', location_id, 'available', on_hand - reserved)), '[]')
        from stock_levels where product_id = products.id) as availability
    from products left join last_sales on last_sales.product_id = products.id
    where id = any(${productIds})`,
);

export async function listLineHints(db: Database, query: LineHintQuery): Promise<LineHint[]> {
  const { currency } = await getCompany(db);
  return selectLineHints(db, { ...query, currency, excludedOrderId: query.excludedOrderId ?? null });
}
