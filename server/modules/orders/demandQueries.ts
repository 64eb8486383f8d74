import { sql, type SQL } from 'drizzle-orm';

import type { Database } from '@/server/db/pool';
import { createArrayPlaceholder, defineSqlStatement } from '@/server/db/statements';

type DemandQuery = (
  db: Database,
  locationId: string,
  productIds: readonly string[],
) => Promise<Map<string, number>>;

const isRequestedProduct = sql`product_id = any(${createArrayPlaceholder('productIds', 'uuid')})`;

function defineDemandQuery(name: string, query: SQL): DemandQuery {
  const selectDemand = defineSqlStatement<{ productId: string; qty: number }>(name, query);
  return async (db, locationId, productIds) => {
    const rows = await selectDemand(db, { locationId, productIds });
    return new Map(rows.map((row) => [row.productId, row.qty]));
  };
}

/** Selects the rows of `getBackorderedQuantities` for the placeholders `locationId` and `productIds`. */
export const backorderedQtyQuery = sql`
  select product_id as "productId", sum(qty - qty_reserved)::float8 as qty
  from orders join order_lines on order_id = orders.id
  where is_backordered and qty - qty_reserved > 0
    and fulfillment_location_id = ${sql.placeholder('locationId')} and ${isRequestedProduct}
  group by product_id`;

/** Units per product that confirmed orders still wait for. Products without any are absent. */
export const getBackorderedQuantities = defineDemandQuery('sum_backordered_qty', backorderedQtyQuery);

/** Units per product that are in boxes and still count as on hand. Products without any are absent. */
export const getPackedQuantities = defineDemandQuery(
  'sum_packed_qty',
  sql`
    select product_id as "productId", sum(qty)::float8 as qty from packed_items
    where location_id = ${sql.placeholder('locationId')} and ${isRequestedProduct} group by product_id`,
);
