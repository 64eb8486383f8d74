import { and, eq, isNotNull, isNull, sql } from 'drizzle-orm';

import type { OrderWriteBack } from '@/domain/imports/shopSync';
import type { ImportProblem } from '@/domain/imports/summary';
import { SHIPPED_STATUSES } from '@/domain/orders/transitions';
import type { ServerContext } from '@/server/context';
import type { Database } from '@/server/db/pool';
import { runTransaction } from '@/server/db/transaction';

import { matchSourceOrder } from './connectionQueries';
import { setImportIncident } from './incidents';
import { convertToImportProblem, createShopClient } from './sources';
import { sourceOrders, type ConnectionRow } from './tables';

/** Longer than the two requests of one note can take, with every timeout and retry. */
const LEASE_END = sql`now() + interval '15 minutes'`;
const MAX_RETRY_DELAY_MINUTES = 60;
const IS_DUE = sql`coalesce(write_back_due_at <= now(), true)`;

/** Returns the orders that are open in the shop and have a dispatched part that was not sent to it. */
export async function getOrderWriteBacks(
  db: Database,
  connectionId: string,
  sourceId?: string,
): Promise<OrderWriteBack[]> {
  const { rows } = await db.execute<OrderWriteBack>(sql`
    select source_id as "sourceId", source_orders.source_number as "sourceNumber", trackings, is_complete as "isComplete"
    from source_orders, lateral (
      select bool_or(orders.status in ${SHIPPED_STATUSES})
          and bool_and(orders.status in ${[...SHIPPED_STATUSES, 'cancelled']}) as is_complete,
        coalesce(
          jsonb_agg(jsonb_build_object('trackingNo', tracking_no, 'carrierName', carriers.name) order by dispatched_at)
            filter (where orders.status in ${SHIPPED_STATUSES} and fulfillment_method <> 'pickup'
              and not sent_tracking_nos ? tracking_no),
          '[]'
        ) as trackings
      from orders
      left join shipments on shipments.order_id = orders.id and voided_at is null
      left join carriers on carriers.id = carrier_id
      where orders.id = source_orders.order_id or root_order_id = source_orders.order_id
    ) as parts
    where connection_id = ${connectionId} and order_id is not null and skip_reason is null
      and (is_complete or trackings <> '[]') ${sql`and source_id = ${sourceId}`.if(sourceId)}
    order by write_back_failure_count, order_id`);
  return rows;
}

/** Returns the failure, if any. The lease prevents two instances from posting the same note at once. */
async function writeBackOrder(
  context: ServerContext,
  connection: ConnectionRow,
  sourceId: string,
): Promise<ImportProblem | null> {
  const { db } = context;
  const condition = matchSourceOrder(connection.id, sourceId);
  const [leased] = await db
    .update(sourceOrders)
    .set({ writeBackDueAt: LEASE_END })
    .where(and(condition, IS_DUE, isNull(sourceOrders.skipReason)))
    .returning();
  if (!leased) return null;

  try {
    const client = createShopClient(context, connection);
    // Read under the lease: since the caller listed it, another job may have sent it, or a user restocked it.
    const [writeBack] = await getOrderWriteBacks(db, connection.id, sourceId);
    const { trackings = [], isComplete = false } = writeBack ?? {};
    const { sentTrackingNos } = leased;
    for (const tracking of trackings) {
      await client.addTrackingNote(sourceId, tracking);
      sentTrackingNos.push(tracking.trackingNo);
      await db.update(sourceOrders).set({ sentTrackingNos, writeBackDueAt: LEASE_END }).where(condition);
    }
    const isCompleted = isComplete && (await client.completeOrder(sourceId)) === 'completed';
    await db
      .update(sourceOrders)
      .set({
        // In any other status the order keeps its lease, and the next fetch records that status.
        ...(isComplete === isCompleted && { writeBackDueAt: null }),
        ...(isCompleted && { skipReason: 'shipped' }),
        writeBackFailureCount: 0,
        writeBackProblem: null,
      })
      .where(condition);
    return null;
  } catch (error) {
    const writeBackProblem = convertToImportProblem(context, error);
    const delayMinutes = Math.min(2 ** leased.writeBackFailureCount, MAX_RETRY_DELAY_MINUTES);
    await db
      .update(sourceOrders)
      .set({
        writeBackDueAt: sql`now() + make_interval(mins => ${delayMinutes})`,
        writeBackFailureCount: leased.writeBackFailureCount + 1,
        writeBackProblem,
      })
      .where(condition);
    return writeBackProblem;
  }
}

/** Sends tracking notes and completions. Each failed order is retried with its own exponential backoff. */
export async function writeBackOrders(context: ServerContext, connection: ConnectionRow): Promise<void> {
  const writeBacks = await getOrderWriteBacks(context.db, connection.id);
  for (const { sourceId } of writeBacks) {
    const problem = await writeBackOrder(context, connection, sourceId);
    // An HTTP error can concern one order. Any other failure would recur for the rest.
    if (problem && problem.data?.code !== 'http_error') break;
  }
  await runTransaction(context, { actor: null }, async (tx) => {
    const { connectionId, orderId, skipReason, writeBackProblem } = sourceOrders;
    const [failure] = await tx.db
      .select({ writeBackProblem })
      .from(sourceOrders)
      .where(
        and(
          eq(connectionId, connection.id),
          isNotNull(orderId),
          isNull(skipReason),
          isNotNull(writeBackProblem),
        ),
      )
      .limit(1);
    await setImportIncident(tx, connection, 'order_write_back', failure?.writeBackProblem ?? null);
    if (writeBacks.length > 0) tx.recordChange('connection', connection.id);
  });
}
