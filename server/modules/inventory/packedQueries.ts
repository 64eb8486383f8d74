import { sql } from 'drizzle-orm';

import type { Database } from '@/server/db/pool';
import { defineSqlStatement } from '@/server/db/statements';

interface ProductQty {
  productId: string;
  qty: number;
}

const packedStatuses = sql`('packed', 'labelled')`;

const sumPackedStock = defineSqlStatement<ProductQty>(
  'sum_packed_stock',
  sql`
    select product_id as "productId", sum(qty_reserved)::float8 as qty
    from orders join order_lines on order_id = orders.id
    where status in ${packedStatuses} and fulfillment_location_id = ${sql.placeholder('locationId')}
    group by product_id`,
);

// An order's reservation at a past time is its current one minus the movements since.
const sumPastPackedStock = defineSqlStatement<ProductQty>(
  'sum_past_packed_stock',
  sql`
    select input.product_id as "productId", sum(reservation.qty)::float8 as qty
    from unnest(${sql.placeholder('productIds')}::uuid[], ${sql.placeholder('occurredAts')}::timestamptz[])
      as input (product_id, occurred_at)
    cross join lateral (
      select order_id, qty_reserved as qty from order_lines join orders on orders.id = order_id
      where product_id = input.product_id and qty_reserved > 0
        and fulfillment_location_id = ${sql.placeholder('locationId')}
      union all
      select source_id, -reserved_delta from stock_movements
      where product_id = input.product_id and location_id = ${sql.placeholder('locationId')}
        and occurred_at > input.occurred_at and reserved_delta <> 0
    ) as reservation
    where (
      select to_status from order_events
      where order_id = reservation.order_id and occurred_at <= input.occurred_at order by seq desc limit 1
    ) in ${packedStatuses}
    group by input.product_id`,
);

/** Returns the units per product that are on hand but off the shelf. Products without any are absent. */
export async function getPackedStock(db: Database, locationId: string): Promise<Record<string, number>> {
  const rows = await sumPackedStock(db, { locationId });
  return Object.fromEntries(rows.map((row) => [row.productId, row.qty]));
}

/** The same as `getPackedStock`, for each line's product at that line's `occurredAt`. */
export async function getPastPackedStock(
  db: Database,
  locationId: string,
  lines: readonly { productId: string; occurredAt: string }[],
): Promise<Record<string, number>> {
  if (lines.length === 0) return {};
  const rows = await sumPastPackedStock(db, {
    locationId,
    productIds: lines.map((line) => line.productId),
    occurredAts: lines.map((line) => line.occurredAt),
  });
  return Object.fromEntries(rows.map((row) => [row.productId, row.qty]));
}
