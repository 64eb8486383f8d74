import { eq, sql } from 'drizzle-orm';

import type { ProductReference } from '@/domain/inventory/schemas';
import type { FilledBox } from '@/domain/orders/schemas';
import type { Database } from '@/server/db/pool';
import { defineStatement } from '@/server/db/statements';
import { requireRecord } from '@/server/http/problems';
import { barcodesColumn } from '@/server/modules/inventory/sqlFragments';
import { products } from '@/server/modules/inventory/tables';

import { orderLines, orders } from './tables';

/** The valid boxes of the row of `orders`, in box order. */
export const filledBoxesColumn = sql<FilledBox[]>`to_json(array(
  select json_build_object('items', array(
    select json_build_object('productId', product_id, 'qty', qty) from box_items where box_id = boxes.id))
  from boxes where boxes.order_id = orders.id and boxes.voided_at is null order by boxes.seq))`;

const prepareProductLookup = defineStatement('select_order_products', (db) => {
  const { id, sku, name, unitPrice, imageUrl } = products;
  const productIds = db
    .select({ id: orderLines.productId })
    .from(orderLines)
    .where(eq(orderLines.orderId, sql.placeholder('id')));
  return db
    .select({ product: { id, sku, name, unitPrice, imageUrl }, barcodes: barcodesColumn })
    .from(orders)
    .leftJoin(products, sql`${products.id} = any(array${productIds})`)
    .where(eq(orders.id, sql.placeholder('id')));
});

export async function listOrderProducts(db: Database, id: string): Promise<ProductReference[]> {
  const rows = await prepareProductLookup(db).execute({ id });
  requireRecord(rows[0], 'order', id);
  return rows.flatMap(({ product, barcodes }) => (product ? { ...product, barcodes } : []));
}
