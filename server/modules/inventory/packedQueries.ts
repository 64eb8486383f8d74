import { sql } from 'drizzle-orm';

import type { EndpointReply } from '@/domain/api/endpoint';
import type { inventoryEndpoints } from '@/domain/inventory/endpoints';
import { JsonText } from '@/server/db/json';
import type { Database } from '@/server/db/pool';
import { defineSqlStatement, getOnlyRow } from '@/server/db/statements';

interface ProductQty {
  productId: string;
  qty: number;
}

const packedStatuses = sql`('packed', 'labelled')`;

/** Selects the rows of `getPackedStock` for the placeholder `locationId`. */
export const packedStockQuery = sql`
  select product_id as "productId", sum(qty) as qty
  from (
    select product_id, qty from packed_items where location_id = ${sql.placeholder('locationId')}
    union all
    select product_id, qty_picked - qty_packed from pick_items join pick_lists on pick_lists.id = pick_list_id
    where qty_picked > qty_packed and is_open and location_id = ${sql.placeholder('locationId')}
  ) as quantities
  group by product_id`;

type PackedStockReply = EndpointReply<typeof inventoryEndpoints.getPackedStock>;

const sumPackedStock = defineSqlStatement<{ reply: string }>(
  'sum_packed_stock',
  sql`
    select json_build_object('qtyByProductId', coalesce(json_object_agg("productId", qty), '{}'))::text as reply
    from (${packedStockQuery}) as packed`,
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

// The totes' content at a past time is their current one, minus the picks since, plus what was packed since.
const sumPastPickedStock = defineSqlStatement<ProductQty>(
  'sum_past_picked_stock',
  sql`
    select input.product_id as "productId", greatest(0, sum(picked.qty))::float8 as qty
    from unnest(${sql.placeholder('productIds')}::uuid[], ${sql.placeholder('occurredAts')}::timestamptz[])
      as input (product_id, occurred_at)
    cross join lateral (
      select pick_list_id, qty_picked - qty_packed as qty from pick_items
      where product_id = input.product_id and qty_picked > qty_packed
      union all
      select pick_list_id, -qty_delta from pick_events
      where product_id = input.product_id and occurred_at > input.occurred_at
      union all
      select pick_list_id, item.qty_packed from pick_list_orders as tote
      cross join lateral (
        select qty_packed from pick_items
        where (pick_list_id, order_id, product_id) = (tote.pick_list_id, tote.order_id, input.product_id) limit 1
      ) as item
      where released_at > input.occurred_at
    ) as picked
    where (select location_id from pick_lists where id = picked.pick_list_id) = ${sql.placeholder('locationId')}
    group by input.product_id`,
);

/** Returns the units per product that are on hand but in a box or a pick tote. Products without any are absent. */
export async function getPackedStock(db: Database, locationId: string): Promise<JsonText<PackedStockReply>> {
  return new JsonText(getOnlyRow(await sumPackedStock(db, { locationId })).reply);
}

/** The same as `getPackedStock`, for each line's product at that line's `occurredAt`. */
export async function getPastPackedStock(
  db: Database,
  locationId: string,
  lines: readonly { productId: string; occurredAt: string }[],
): Promise<Record<string, number>> {
  if (lines.length === 0) return {};
  const input = {
    locationId,
    productIds: lines.map((line) => line.productId),
    occurredAts: lines.map((line) => line.occurredAt),
  };
  const rows = [...(await sumPastPackedStock(db, input)), ...(await sumPastPickedStock(db, input))];
  const quantities: Record<string, number> = {};
  for (const { productId, qty } of rows) quantities[productId] = (quantities[productId] ?? 0) + qty;
  return quantities;
}
