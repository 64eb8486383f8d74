import { sql, type SQL } from 'drizzle-orm';

import { suggestReorder } from '@/domain/purchasing/reorder';
import type { ReorderQuery } from '@/domain/purchasing/requests';
import type { ReorderSuggestion, ReorderSuggestions } from '@/domain/purchasing/schemas';
import { selectJsonRows } from '@/server/db/json';
import type { Database } from '@/server/db/pool';
import { defineSqlStatement, getOnlyRow } from '@/server/db/statements';
import { levelShortfall, levelTargetQty } from '@/server/modules/inventory/tables';
import { getLocation } from '@/server/modules/locations/queries';

type ProductOutlook = Omit<ReorderSuggestion, 'qtySuggested' | 'reasons'>;

const locationId = sql.placeholder('locationId');

const backorderedLines = sql`
  select product_id, qty - qty_reserved as qty from orders join order_lines on order_id = orders.id
  where is_backordered and fulfillment_location_id = ${locationId} and qty > qty_reserved`;

const incomingLines = sql`
  select product_id, qty_ordered - qty_received as qty
  from purchase_orders join purchase_order_lines on po_id = purchase_orders.id
  where location_id = ${locationId} and status in ('open', 'partial') and qty_received < qty_ordered
  union all
  select product_id, qty_sent - qty_received
  from transfers join transfer_lines on transfer_id = transfers.id
  where to_location_id = ${locationId} and status in ('in_transit', 'partial') and qty_received < qty_sent`;

function sumByProduct(lines: SQL): SQL {
  return sql`select product_id, sum(qty) as qty from (${lines}) as lines group by product_id`;
}

// `urgency_rank` is the index of a suggestion's first reason in `reorderReasonSchema`.
// `materialized` makes the archived products one hash table, instead of a lookup per candidate.
const suggestedProducts = sql`
  with backordered as (${sumByProduct(backorderedLines)}),
    archived as materialized (select id from products where archived_at is not null)
  select candidates.*, coalesce(incoming.qty, 0) as qty_incoming
  from (
    select product_id, 0, ${levelShortfall} + qty, greatest(0, qty_sold), qty, reorder_point
    from backordered join stock_levels using (product_id) where location_id = ${locationId}
    union all
    select product_id, case when is_low_stock then 1 else 2 end, shortfall_qty, shortfall_qty_sold, 0, reorder_point
    from stock_levels
    where location_id = ${locationId} and shortfall_qty is not null
      and product_id not in (select product_id from backordered)
  ) as candidates (product_id, urgency_rank, shortfall_qty, qty_sold, qty_backordered, reorder_point)
  left join (${sumByProduct(incomingLines)}) as incoming using (product_id)
  where shortfall_qty > coalesce(incoming.qty, 0) and not exists (select from archived where id = product_id)`;

/** A product without a supplier takes the supplier of its latest purchase order. */
const supplierColumn = sql`coalesce(supplier, (
  select supplier from purchase_order_lines join purchase_orders on purchase_orders.id = po_id
  where product_id = products.id and qty_ordered > 0 order by created_at desc limit 1))`;

/** Each available unit reduces the shortfall by one, so a suggestion needs no row of `stock_levels`. */
const availableColumn = sql`${levelTargetQty} + qty_backordered - shortfall_qty`;

// `offset 0` forces an index lookup per product of the page.
const selectOutlooks = defineSqlStatement<{ outlooks: ProductOutlook[]; totalCount: number }>(
  'select_reorder_outlooks',
  sql`
    with suggested as (${suggestedProducts})
    select (select count(*) from suggested)::int as "totalCount", ${selectJsonRows(sql`
      select product_id as "productId", product.*, qty_backordered as "qtyBackordered", qty_sold as "qtySold",
        qty_incoming as "qtyIncoming", reorder_point as "reorderPoint", ${availableColumn} as available
      from (
        select * from suggested order by urgency_rank, qty_sold desc, shortfall_qty desc, product_id
        limit (select ${sql.placeholder('pageSize')}::int)
      ) as page
      cross join lateral (
        select sku, name, unit_cost::text as "unitCost", ${supplierColumn} as supplier
        from products where id = page.product_id offset 0
      ) as product
      order by urgency_rank, name, product_id`)} as outlooks`,
);

export async function getReorderSuggestions(db: Database, query: ReorderQuery): Promise<ReorderSuggestions> {
  await getLocation(db, query.locationId);
  const { outlooks, totalCount } = getOnlyRow(await selectOutlooks(db, query));
  const items = outlooks.flatMap((outlook) => {
    const suggestion = suggestReorder(outlook);
    return suggestion ? Object.assign(outlook, suggestion) : [];
  });
  return { items, totalCount };
}
