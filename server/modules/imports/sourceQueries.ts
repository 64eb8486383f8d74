import { and, eq, sql } from 'drizzle-orm';

import type { Database } from '@/server/db/pool';
import { orders } from '@/server/modules/orders/tables';

/** Whether the source's latest state of the order, or of the order that it was split from, is cancelled. */
export const isCancelledAtSourceColumn = sql<boolean>`(
  select skip_reason from source_orders where source_orders.order_id = coalesce(orders.root_order_id, orders.id)
) is not distinct from 'cancelled'`;

export async function isCancelledAtSource(db: Database, orderId: string): Promise<boolean> {
  return (await db.$count(orders, and(eq(orders.id, orderId), isCancelledAtSourceColumn))) > 0;
}
