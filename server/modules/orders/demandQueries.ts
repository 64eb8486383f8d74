import { sql, type SQL } from 'drizzle-orm';

import type { Database } from '@/server/db/pool';
import { createArrayPlaceholder, defineSqlStatement } from '@/server/db/statements';

type DemandQuery = (
  db: Database,
  locationId: string,
  productIds: readonly string[],
) => Promise<Map<string, number>>;

function buildDemandQuery(lineQty: SQL, orderCondition: SQL): SQL {
  return sql`
    select product_id as "productId", sum(${lineQty})::float8 as qty
    from orders join order_lines on order_id = orders.id
    where ${orderCondition} and ${lineQty} > 0
      and fulfillment_location_id = ${sql.placeholder('locationId')}
      and product_id = any(${createArrayPlaceholder('productIds', 'uuid')})
    group by product_id`;
}

function defineDemandQuery(name: string, query: SQL): DemandQuery {
  const selectDemand = defineSqlStatement<{ productId: string; qty: number }>(name, query);
  return async (db, locationId, productIds) => {
    const rows = await selectDemand(db, { locationId, productIds });
    return new Map(rows.map((row) => [row.productId, row.qty]));
  };
}

/** Selects the rows of `getBackorderedQuantities` for the placeholders `locationId` and `productIds`. */
export const backorderedQtyQuery = buildDemandQuery(sql`qty - qty_reserved`, sql`is_backordered`);

/** Units per product that confirmed orders still wait for. Products without any are absent. */
export const getBackorderedQuantities = defineDemandQuery('sum_backordered_qty', backorderedQtyQuery);

/** Units per product that are in boxes and still count as on hand. Products without any are absent. */
export const getPackedQuantities = defineDemandQuery(
  'sum_packed_qty',
  buildDemandQuery(sql`qty_reserved`, sql`status in ('packed', 'labelled')`),
);
