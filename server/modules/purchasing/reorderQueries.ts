import { sql } from 'drizzle-orm';

import { MAX_LINE_COUNT } from '@/domain/common/schemas';
import { SALES_PERIOD_DAYS, suggestReorder } from '@/domain/purchasing/reorder';
import {
  reorderReasonSchema,
  type ReorderSuggestion,
  type ReorderSuggestions,
  type StockOutlook,
} from '@/domain/purchasing/schemas';
import type { Database } from '@/server/db/pool';
import { getLocation } from '@/server/modules/locations/queries';

type ProductOutlook = StockOutlook & { productId: string };
type ProductFields = Pick<ReorderSuggestion, 'productId' | 'sku' | 'name' | 'supplier' | 'unitCost'>;

/** Selects a superset of the products that `suggestReorder` accepts, best-selling first. */
async function selectCandidates(db: Database, locationId: string): Promise<ProductOutlook[]> {
  const { rows } = await db.execute<ProductOutlook>(sql`
    with sold as (
      select product_id, greatest(0, -sum(on_hand_delta)) as qty from stock_movements
      where location_id = ${locationId} and type in ('dispatch', 'restock', 'counter_sale')
        and occurred_at > now() - make_interval(days => ${SALES_PERIOD_DAYS})
      group by product_id
    ), backordered as (
      select product_id, sum(qty - qty_reserved) as qty from orders join order_lines on order_id = orders.id
      where is_backordered and fulfillment_location_id = ${locationId} and qty > qty_reserved
      group by product_id
    ), incoming as (
      select product_id, sum(qty) as qty from (
        select product_id, qty_ordered - qty_received as qty
        from purchase_orders join purchase_order_lines on po_id = purchase_orders.id
        where location_id = ${locationId} and status in ('open', 'partial') and qty_received < qty_ordered
        union all
        select product_id, qty_sent - qty_received
        from transfers join transfer_lines on transfer_id = transfers.id
        where to_location_id = ${locationId} and closed_at is null and qty_received < qty_sent
      ) as lines group by product_id
    ), candidates as (
      select product_id, on_hand - reserved as available, reorder_point, coalesce(sold.qty, 0) as qty_sold
      from stock_levels left join sold using (product_id)
      where location_id = ${locationId} and (is_low_stock or on_hand - reserved - sold.qty <= reorder_point
        or product_id in (select product_id from backordered))
      offset 0
    )
    select product_id as "productId", available, reorder_point as "reorderPoint",
      coalesce(backordered.qty, 0)::float8 as "qtyBackordered", qty_sold::float8 as "qtySold",
      coalesce(incoming.qty, 0)::float8 as "qtyIncoming"
    from candidates left join backordered using (product_id) left join incoming using (product_id)
    where not exists (select from products where id = product_id and archived_at is not null)
    order by qty_sold desc, product_id`);
  return rows;
}

/** A product without a supplier takes the supplier of its latest purchase order. */
async function selectProducts(db: Database, productIds: readonly string[]): Promise<ProductFields[]> {
  const { rows } = await db.execute<ProductFields>(sql`
    select id as "productId", sku, name, unit_cost as "unitCost", coalesce(supplier, (
      select supplier from purchase_order_lines join purchase_orders on purchase_orders.id = po_id
      where product_id = products.id and qty_ordered > 0 order by created_at desc limit 1
    )) as supplier
    from products where id = any((select ${sql.param(productIds)}::uuid[])::uuid[]) order by name, id`);
  return rows;
}

function getUrgencyRank({ reasons }: Pick<ReorderSuggestion, 'reasons'>): number {
  return reorderReasonSchema.options.findIndex((reason) => reasons.includes(reason));
}

export async function getReorderSuggestions(db: Database, locationId: string): Promise<ReorderSuggestions> {
  const [candidates] = await Promise.all([selectCandidates(db, locationId), getLocation(db, locationId)]);
  const suggestions = candidates.flatMap((outlook) => {
    const suggestion = suggestReorder(outlook);
    return suggestion ? { outlook, suggestion, rank: getUrgencyRank(suggestion) } : [];
  });
  suggestions.sort((left, right) => left.rank - right.rank);
  const urgentSuggestions = new Map(
    suggestions.slice(0, MAX_LINE_COUNT).map((entry) => [entry.outlook.productId, entry]),
  );
  const items = (await selectProducts(db, [...urgentSuggestions.keys()])).flatMap((product) => {
    const entry = urgentSuggestions.get(product.productId);
    return entry ? { rank: entry.rank, item: { ...product, ...entry.outlook, ...entry.suggestion } } : [];
  });
  items.sort((left, right) => left.rank - right.rank);
  return { items: items.map(({ item }) => item), totalCount: suggestions.length };
}
