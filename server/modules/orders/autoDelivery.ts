import { and, eq, sql } from 'drizzle-orm';

import type { ServerContext } from '@/server/context';
import { matchAny } from '@/server/db/conditions';
import type { Database } from '@/server/db/pool';
import { runTransaction, type Transaction } from '@/server/db/transaction';
import { carriers } from '@/server/modules/company/tables';

import { lockOrders } from './lockedOrders';
import { assertNoRefusal } from './refusals';
import { markOrdersDelivered, updateShipments } from './shipments';
import { orders, shipments } from './tables';

const BATCH_SIZE = 100;

async function listOverdueOrderIds(db: Database, candidateIds?: readonly string[]): Promise<string[]> {
  const rows = await db
    .select({ id: orders.id })
    .from(shipments)
    .innerJoin(carriers, eq(carriers.id, shipments.carrierId))
    .innerJoin(orders, eq(orders.id, shipments.orderId))
    .where(
      and(
        sql`${shipments.voidedAt} is null and ${shipments.status} = 'in_transit'`,
        sql`${shipments.dispatchedAt} <= now() - make_interval(days => ${carriers.autoDeliverAfterDays})`,
        eq(orders.status, 'dispatched'),
        eq(orders.fulfillmentMethod, 'carrier'),
        candidateIds && matchAny(orders.id, candidateIds),
      ),
    )
    .limit(BATCH_SIZE);
  return rows.map((row) => row.id);
}

/** Returns the number of candidates, which is below `BATCH_SIZE` for the last batch. */
async function deliverBatch(tx: Transaction): Promise<number> {
  const candidateIds = await listOverdueOrderIds(tx.db);
  const candidates = await lockOrders(tx, candidateIds);
  // A candidate can have been delivered or restocked before it was locked.
  const overdueIds = new Set(await listOverdueOrderIds(tx.db, candidateIds));
  const overdueOrders = candidates.filter(({ id }) => overdueIds.has(id));
  const note = "Assumed, because the carrier's usual delivery time has passed.";
  assertNoRefusal(await markOrdersDelivered(tx, overdueOrders, note));
  await updateShipments(tx, overdueOrders, { isDeliveryAssumed: true });
  return candidateIds.length;
}

/** Marks orders delivered once their carrier's `autoDeliverAfterDays` has elapsed since dispatch. */
export async function deliverOverdueShipments(context: ServerContext): Promise<void> {
  let candidateCount = BATCH_SIZE;
  while (candidateCount === BATCH_SIZE) {
    candidateCount = await runTransaction(context, { actor: null }, deliverBatch);
  }
}
