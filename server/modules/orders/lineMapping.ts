import { sql } from 'drizzle-orm';

import { sumLineValues } from '@/domain/common/money';
import { matchAny } from '@/server/db/conditions';
import { insertRows } from '@/server/db/insertRows';
import type { Transaction } from '@/server/db/transaction';

import { insertOrderLines, type NewOrderLine } from './creation';
import { orderEvents, orderLines } from './tables';

interface MappedOrder {
  id: string;
  lines: NewOrderLine[];
  needsReview: boolean;
}

/** Replaces the lines of any number of locked `new` orders, which hold no reservation, in four statements. */
export async function saveMappedOrders(tx: Transaction, mappedOrders: readonly MappedOrder[]): Promise<void> {
  const ids = mappedOrders.map((order) => order.id);
  await tx.db.delete(orderLines).where(matchAny(orderLines.orderId, ids));
  insertOrderLines(tx, mappedOrders);

  const changes = mappedOrders.map(({ id, lines, needsReview }) => ({
    id,
    total: sumLineValues(lines),
    needsReview,
  }));
  await tx.db.execute(sql`
    update orders set total = input.total, needs_review = input."needsReview", version = version + 1, updated_at = now()
    from json_to_recordset(${JSON.stringify(changes)}) as input (id uuid, total numeric, "needsReview" boolean)
    where orders.id = input.id`);

  const event = {
    type: 'map_sku',
    fromStatus: 'new',
    toStatus: 'new',
    actorId: tx.actor?.id,
    occurredAt: tx.occurredAt,
  } as const;
  insertRows(
    tx,
    orderEvents,
    ids.map((orderId) => ({ ...event, orderId })),
  );
  for (const id of ids) tx.recordChange('order', id);
}
