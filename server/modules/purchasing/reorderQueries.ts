import { sql, type SQL } from 'drizzle-orm';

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

/** The products that share an outlook, and therefore a suggestion. */
type OutlookGroup = StockOutlook & { productIds: string[] };
type ProductFields = Pick<ReorderSuggestion, 'productId' | 'sku' | 'name' | 'supplier' | 'unitCost'>;

interface RankedSuggestion {
  rank: number;
  figures: Omit<ReorderSuggestion, keyof ProductFields>;
}

/** Up to this many sales cannot bring a level that is not near its reorder point down to it within the lead time. */
const MAX_COVERED_SALES_QTY = Math.floor((REORDER_MARGIN_QTY * SALES_PERIOD_DAYS) / LEAD_TIME_DAYS);

function selectSales(locationId: string): SQL {
  return sql`
    select product_id, greatest(0, -sum(on_hand_delta)) as qty from stock_movements
    where location_id = ${locationId} and type in ('dispatch', 'restock', 'counter_sale')
      and occurred_at > now() - make_interval(days => ${SALES_PERIOD_DAYS})`;
}

function selectLevels(locationId: string): SQL {
  return sql`
    select product_id, on_hand - reserved as available, reorder_point from stock_levels
    where location_id = ${locationId}`;
}

/** `candidateQueries` defines the common table expressions `levels` and `sold`. It can refer to `backordered`. */
async function selectOutlookGroups(
  db: Database,
  locationId: string,
  candidateQueries: SQL,
): Promise<OutlookGroup[]> {
  const outlookColumns = sql`available, reorder_point, backordered.qty, sold.qty, incoming.qty`;
  const { rows } = await db.execute<{ groups: OutlookGroup[] }>(sql`
    with backordered as (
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
        where to_location_id = ${locationId} and status in ('in_transit', 'partial') and qty_received < qty_sent
      ) as lines group by product_id
    ), ${candidateQueries}
    select ${selectJsonRows(sql`
      select array_agg(product_id order by product_id) as "productIds", available, reorder_point as "reorderPoint",
        coalesce(backordered.qty, 0) as "qtyBackordered", coalesce(sold.qty, 0) as "qtySold",
        coalesce(incoming.qty, 0) as "qtyIncoming"
      from levels left join sold using (product_id)
      left join backordered using (product_id) left join incoming using (product_id)
      where (available - coalesce(sold.qty, 0) <= reorder_point or backordered.qty > 0)
        and not exists (select from products where id = product_id and archived_at is not null)
      group by ${outlookColumns} order by ${outlookColumns}`)} as groups`);
  return getOnlyRow(rows).groups;
}

/** Selects the products that are backordered, or near their reorder point. */
function selectScarceProducts(db: Database, locationId: string): Promise<OutlookGroup[]> {
  const levels = selectLevels(locationId);
  const candidateQueries = sql`
    levels as (
      ${levels} and is_near_reorder_point
      union all
      ${levels} and not is_near_reorder_point and product_id = any(array(select product_id from backordered))
    ), sold as (
      ${selectSales(locationId)} and product_id in (select product_id from levels) group by product_id
    )`;
  return selectOutlookGroups(db, locationId, candidateQueries);
}

function selectFastSellingProducts(db: Database, locationId: string): Promise<OutlookGroup[]> {
  // `offset 0` forces an index lookup per product, instead of a hash of all the location's levels.
  const candidateQueries = sql`
    sold as (
      ${selectSales(locationId)} group by product_id having -sum(on_hand_delta) > ${MAX_COVERED_SALES_QTY}
    ), levels as (
      select level.* from sold, lateral (${selectLevels(locationId)} and product_id = sold.product_id offset 0) as level
    )`;
  return selectOutlookGroups(db, locationId, candidateQueries);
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

/** Returns every suggestion of a location by product id, sorted by urgency and then by sales. */
async function collectSuggestions(db: Database, locationId: string): Promise<Map<string, RankedSuggestion>> {
  // Together they select every product that `suggestReorder` accepts. A product can be in both.
  const groups = await Promise.all([
    selectScarceProducts(db, locationId),
    selectFastSellingProducts(db, locationId),
  ]);
  const rankedGroups = groups.flat().flatMap(({ productIds, ...outlook }) => {
    const suggestion = suggestReorder(outlook);
    if (!suggestion) return [];
    return { productIds, rank: getUrgencyRank(suggestion), figures: { ...outlook, ...suggestion } };
  });
  rankedGroups.sort((left, right) => left.rank - right.rank || right.figures.qtySold - left.figures.qtySold);
  return new Map(rankedGroups.flatMap((group) => group.productIds.map((productId) => [productId, group])));
}

export async function getReorderSuggestions(db: Database, locationId: string): Promise<ReorderSuggestions> {
  await getLocation(db, locationId);
  const suggestions = await collectSuggestions(db, locationId);
  const urgentProductIds = [...suggestions.keys()].slice(0, MAX_LINE_COUNT);
  const items = (await selectProducts(db, urgentProductIds)).flatMap((product) => {
    const entry = suggestions.get(product.productId);
    return entry ? { rank: entry.rank, item: Object.assign(product, entry.figures) } : [];
  });
  items.sort((left, right) => left.rank - right.rank);
  return { items: items.map(({ item }) => item), totalCount: suggestions.size };
}
