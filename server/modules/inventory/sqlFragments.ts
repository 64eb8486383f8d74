import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';

import type { Product } from '@/domain/inventory/schemas';

/** Requires `products` in the query. */
export const barcodesColumn = sql<Product['barcodes']>`(
  select coalesce(json_agg(json_build_object('code', code, 'packQty', pack_qty) order by product_barcodes.seq), '[]')
  from product_barcodes where product_barcodes.product_id = products.id)`;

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
