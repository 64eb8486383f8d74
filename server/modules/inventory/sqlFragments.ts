import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';

import type { Product } from '@/domain/inventory/schemas';
import { selectJsonRows } from '@/server/db/json';

/** Requires `products` in the query. */
export const barcodesColumn = sql<Product['barcodes']>`${selectJsonRows(sql`
  select code, pack_qty as "packQty" from product_barcodes
  where product_barcodes.product_id = products.id order by product_barcodes.seq`)}`;

/** The columns of a `StockBalance`. Requires `products` in the query. */
export function selectBalanceColumns(
  locationId: string | SQLWrapper,
): Record<'onHand' | 'totalOnHand', SQL<number>> {
  const onHandSum = sql`
    select coalesce(sum(on_hand), 0)::float8 from stock_levels where stock_levels.product_id = products.id`;
  return {
    onHand: sql`(${onHandSum} and stock_levels.location_id = ${locationId})`,
    totalOnHand: sql`(${onHandSum})`,
  };
}
