import { and, desc, eq, ne, type SQL } from 'drizzle-orm';

import type { SourceOrder } from '@/domain/imports/sourceOrder';
import { summarizeRuns, type ImportRun, type ImportSummary } from '@/domain/imports/summary';
import { runTransaction, type Transaction } from '@/server/db/transaction';
import { chunkIterable } from '@/server/integrations/orderFiles/chunkIterable';
import type { OrderBatch } from '@/server/integrations/woocommerce/orders';
import { notifyNewOrders } from '@/server/modules/orders/creation';

import type { ImportContext } from './importLock';
import { setImportIncident } from './incidents';
import { importBatch } from './orderBatch';
import { convertToImportProblem, fetchOrderBatches } from './sources';
import {
  createImportError,
  getUnchangedResult,
  type IdentifiedSourceOrder,
  type SourceRead,
} from './sourceState';
import { connections, sourceOrders, type ConnectionRow } from './tables';
import { mapWaitingOrders } from './waitingOrders';

/** Bounds both a transaction's duration and the time for which it occupies the event loop. */
const BATCH_SIZE = 500;

export function matchFetchableConnections(): SQL | undefined {
  return and(ne(connections.type, 'file'), eq(connections.isPaused, false));
}

/** An order that is still unusable in a later run does not reopen an incident that a user has closed. */
async function updateUnusableOrderIncident(
  tx: Transaction,
  { connection }: SourceRead,
  summary: ImportSummary,
): Promise<void> {
  const knownNumbers = new Set(connection.lastRunSummary?.errors.map((error) => error.data?.sourceNumber));
  const newError = summary.errors.find(
    ({ code, data }) => code === 'unusable_order' && !knownNumbers.has(data?.sourceNumber),
  );
  if (newError) return setImportIncident(tx, connection, 'unusable_orders', newError);

  const failedRows = await tx.db
    .select({ sourceId: sourceOrders.sourceId })
    .from(sourceOrders)
    .where(and(eq(sourceOrders.outcome, 'failed'), eq(sourceOrders.connectionId, connection.id)))
    .orderBy(desc(sourceOrders.updatedAt))
    .limit(1);
  if (summary.failedCount + failedRows.length === 0)
    await setImportIncident(tx, connection, 'unusable_orders', null);
}

async function recordRun(
  tx: Transaction,
  read: SourceRead,
  run: ImportRun,
  cursor: string | undefined,
): Promise<void> {
  const { connection, isUpload } = read;
  const summary = summarizeRuns([run]);
  await tx.db
    .update(connections)
    .set({ cursor, lastRunAt: tx.occurredAt, lastRunSummary: summary })
    .where(eq(connections.id, connection.id));
  tx.recordChange('connection', connection.id);
  if (isUpload) return;
  await setImportIncident(tx, connection, 'fetch', run.error);
  await updateUnusableOrderIncident(tx, read, summary);
}

/** Keeps the batches that were imported before a failure. The cursor advances only after the last one. */
async function runImport(
  context: ImportContext,
  read: SourceRead,
  batches: AsyncIterable<OrderBatch> | OrderBatch[],
): Promise<ImportRun> {
  const { connection } = read;
  const run: ImportRun = { results: [], error: null };
  const seenSourceIds = new Set<string>();
  let cursor: string | undefined;

  function isFirstOccurrence(order: SourceOrder): order is IdentifiedSourceOrder {
    if (order.sourceId === null || seenSourceIds.has(order.sourceId)) return false;
    seenSourceIds.add(order.sourceId);
    return true;
  }

  function* selectDistinctOrders(orders: Iterable<SourceOrder>): Generator<IdentifiedSourceOrder> {
    for (const order of orders) {
      if (isFirstOccurrence(order)) yield order;
      else run.results.push(getUnchangedResult(connection, order));
    }
  }

  try {
    // A product that was created since the last run can complete the orders that wait for its SKU.
    await mapWaitingOrders(context, connection.id);
    for await (const { orders, nextCursor } of batches) {
      for (const batch of chunkIterable(selectDistinctOrders(orders), BATCH_SIZE))
        await importBatch(context, read, batch, run.results);
      cursor = nextCursor ?? undefined;
    }
  } catch (error) {
    run.error = createImportError(connection, convertToImportProblem(context, error));
  }
  await runTransaction(context, context, (tx) => recordRun(tx, read, run, cursor));
  return run;
}

async function completeImport(context: ImportContext, runs: readonly ImportRun[]): Promise<ImportSummary> {
  const orderIds = runs.flatMap((run) =>
    run.results.flatMap((result) => (result.outcome === 'imported' ? result.orderId : [])),
  );
  if (orderIds.length > 0) await runTransaction(context, context, (tx) => notifyNewOrders(tx, orderIds));
  return summarizeRuns(runs);
}

/** Reads the connections concurrently, so that a slow one delays no other's orders. */
export async function fetchOrders(
  context: ImportContext,
  connectionRows: readonly ConnectionRow[],
): Promise<ImportSummary> {
  const readAt = new Date().toISOString();
  const runs = await Promise.all(
    connectionRows.map((connection) =>
      runImport(context, { connection, readAt, isUpload: false }, fetchOrderBatches(context, connection)),
    ),
  );
  return completeImport(context, runs);
}

export async function importFileOrders(
  context: ImportContext,
  connection: ConnectionRow,
  orders: Iterable<SourceOrder>,
): Promise<ImportSummary> {
  const read = { connection, readAt: new Date().toISOString(), isUpload: true };
  return completeImport(context, [await runImport(context, read, [{ orders, nextCursor: null }])]);
}
