import { sql } from 'drizzle-orm';

import { MAX_LINE_COUNT } from '@/domain/common/schemas';
import { LEAD_TIME_DAYS, SALES_PERIOD_DAYS, suggestReorder } from '@/domain/purchasing/reorder';
import {
  reorderReasonSchema,
  type ReorderSuggestion,
  type ReorderSuggestions,
  type StockOutlook,
} from '@/domain/purchasing/schemas';
import { selectJsonRows } from '@/server/db/json';
import type { Database } from '@/server/db/pool';
import { getOnlyRow } from '@/server/db/statements';
import { REORDER_MARGIN_QTY } from '@/server/modules/inventory/tables';
import { getLocation } from '@/server/modules/locations/queries';

type ProductOutlook = StockOutlook & { productId: string };
type ProductFields = Pick<ReorderSuggestion, 'productId' | 'sku' | 'name' | 'supplier' | 'unitCost'>;

/** Up to this many sales cannot bring a level that is not near its reorder point down to it within the lead time. */
const MAX_COVERED_SALES_QTY = Math.floor((REORDER_MARGIN_QTY * SALES_PERIOD_DAYS) / LEAD_TIME_DAYS);

/** Selects a superset of the products that `suggestReorder` accepts, best-selling first. */
async function selectCandidates(db: Database, locationId: string): Promise<ProductOutlook[]> {
  const levels = sql`
    select product_id, on_hand - reserved as available, reorder_point, is_low_stock from stock_levels
    where location_id = ${locationId}`;
  const { rows } = await db.execute<{ candidates: ProductOutlook[] }>(sql`
    with near_levels as (
      ${levels} and is_near_reorder_point
    ), backordered as (
      select product_id, sum(qty - qty_reserved) as qty from orders join order_lines on order_id = orders.id
      where is_backordered and fulfillment_location_id = ${locationId} and qty > qty_reserved
      group by product_id
    ), sold as (
      select product_id, greatest(0, -sum(on_hand_delta)) as qty from (
        select product_id, on_hand_delta, false as is_candidate from stock_movements
        where location_id = ${locationId} and type in ('dispatch', 'restock', 'counter_sale')
          and occurred_at > now() - make_interval(days => ${SALES_PERIOD_DAYS})
        union all
        select product_id, 0, true from near_levels
        union all
        select product_id, 0, true from backordered
      ) as sales
      group by product_id
      having -sum(on_hand_delta) > case when bool_or(is_candidate) then 0 else ${MAX_COVERED_SALES_QTY} end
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
      select * from near_levels
      union all
      ${levels} and not is_near_reorder_point and product_id = any(array(
        select product_id from sold where qty > ${MAX_COVERED_SALES_QTY}
        union all
        select product_id from backordered))
    )
    select ${selectJsonRows(sql`
      select product_id as "productId", available, reorder_point as "reorderPoint",
        coalesce(backordered.qty, 0) as "qtyBackordered", coalesce(sold.qty, 0) as "qtySold",
        coalesce(incoming.qty, 0) as "qtyIncoming"
      from candidates left join sold using (product_id)
      left join backordered using (product_id) left join incoming using (product_id)
      where (is_low_stock or available - sold.qty <= reorder_point or backordered.qty > 0)
        and not exists (select from products where id = product_id and archived_at is not null)
      order by "qtySold" desc, product_id`)} as candidates`);
  return getOnlyRow(rows).candidates;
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
    return entry ? { rank: entry.rank, item: Object.assign(product, entry.outlook, entry.suggestion) } : [];
  });
  items.sort((left, right) => left.rank - right.rank);
  return { items: items.map(({ item }) => item), totalCount: suggestions.length };
}
