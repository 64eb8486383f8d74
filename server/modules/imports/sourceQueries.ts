import { and, eq, sql } from 'drizzle-orm';

import type { Database } from '@/server/db/pool';
import { orders } from '@/server/modules/orders/tables';

import { sourceOrders } from './tables';

/** Whether the source's latest state of the order, or of the order that it was split from, is cancelled. */
export async function isCancelledAtSource(db: Database, orderId: string): Promise<boolean> {
  const rows = await db
    .select({ id: orders.id })
    .from(orders)
    .innerJoin(sourceOrders, eq(sourceOrders.orderId, sql`coalesce(${orders.rootOrderId}, ${orders.id})`))
    .where(and(eq(orders.id, orderId), eq(sourceOrders.skipReason, 'cancelled')));
  return rows.length > 0;
}
