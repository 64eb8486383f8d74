import { and, eq, sql } from 'drizzle-orm';
import { chunk, partition } from 'es-toolkit';

import type { ShippableSourceOrder } from '@/domain/imports/sourceOrder';
import type { OrderResult } from '@/domain/imports/summary';
import { orderTransitions } from '@/domain/orders/transitions';
import { matchAny } from '@/server/db/conditions';
import type { Transaction } from '@/server/db/transaction';
import { convertToProblem } from '@/server/http/errorMapping';

import { runImportTransaction, type ImportContext } from './importLock';
import { createOrders, saveSourceStates } from './newOrders';
import { applySourceChange } from './sourceChanges';
import {
  getStateColumns,
  getUnchangedResult,
  type IdentifiedSourceOrder,
  type SourceRead,
} from './sourceState';
import { sourceOrders } from './tables';

interface BatchResult {
  results: OrderResult[];
  /** Orders that were imported earlier and have a new state. They have no entry in `results`. */
  changedOrders: IdentifiedSourceOrder[];
}

/** Stores the most frequent change in one statement: a dispatched order is now shipped at its source too. */
async function storeShippedStates(
  tx: Transaction,
  { connection, readAt }: SourceRead,
  changedOrders: readonly IdentifiedSourceOrder[],
): Promise<Set<string>> {
  const sourceIds = changedOrders.flatMap((order) =>
    order.outcome === 'skip' && order.skipReason === 'shipped' ? order.sourceId : [],
  );
  if (sourceIds.length === 0) return new Set();
  const hasNoUndispatchedPart = sql`(
    select bool_and(status not in ${orderTransitions.cancel.from}) from orders
    where id = source_orders.order_id or root_order_id = source_orders.order_id)`;
  const rows = await tx.db
    .update(sourceOrders)
    .set({ skipReason: 'shipped', stateHash: 'shipped', problem: null, updatedAt: readAt })
    .where(
      and(
        eq(sourceOrders.connectionId, connection.id),
        matchAny(sourceOrders.sourceId, sourceIds),
        hasNoUndispatchedPart,
      ),
    )
    .returning({ sourceId: sourceOrders.sourceId });
  return new Set(rows.map((row) => row.sourceId));
}

async function storeOrderBatch(
  tx: Transaction,
  read: SourceRead,
  batch: readonly IdentifiedSourceOrder[],
): Promise<BatchResult> {
  const { connection, readAt, isUpload } = read;
  const { sourceId, orderId, skipReason, stateHash, updatedAt } = sourceOrders;
  const batchIds = batch.map((order) => order.sourceId);
  const storedRows = await tx.db
    .select({ sourceId, orderId, skipReason, stateHash, updatedAt })
    .from(sourceOrders)
    .where(and(eq(sourceOrders.connectionId, connection.id), matchAny(sourceId, batchIds)));
  const storedRowsById = new Map(storedRows.map((row) => [row.sourceId, row]));

  const newOrders: ShippableSourceOrder[] = [];
  const importedOrders: IdentifiedSourceOrder[] = [];
  const stateRows: (typeof sourceOrders.$inferInsert)[] = [];
  const results: OrderResult[] = [];
  for (const order of batch) {
    const stored = storedRowsById.get(order.sourceId);
    const isSuperseded = stored !== undefined && stored.updatedAt > readAt;
    if (order.outcome === 'ship' && !stored?.orderId && !isSuperseded) {
      newOrders.push(order);
      continue;
    }
    const state = getStateColumns(order, readAt);
    const hasNewState = !isSuperseded && stored?.stateHash !== state.stateHash;
    if (hasNewState && stored?.orderId) {
      importedOrders.push(order);
      continue;
    }
    if (hasNewState) stateRows.push({ ...state, connectionId: connection.id, sourceId: order.sourceId });
    results.push(getUnchangedResult(connection, order));
  }
  saveSourceStates(tx, stateRows);

  // An upload can be older than the file that reported the order as closed.
  const closedRows = storedRows.filter(
    (row) => isUpload && (row.skipReason === 'shipped' || row.skipReason === 'cancelled'),
  );
  results.push(...(await createOrders(tx, read, newOrders, new Set(closedRows.map((row) => row.sourceId)))));

  const shippedIds = await storeShippedStates(tx, read, importedOrders);
  const [shippedOrders, changedOrders] = partition(importedOrders, (order) => shippedIds.has(order.sourceId));
  results.push(...shippedOrders.map((order) => getUnchangedResult(connection, order)));
  return { results, changedOrders };
}

/** Encoding replaces a lone surrogate, which PostgreSQL refuses in JSON. */
function createRefusedOrder({ sourceId, sourceNumber }: IdentifiedSourceOrder): IdentifiedSourceOrder {
  return {
    outcome: 'error',
    sourceId: Buffer.from(sourceId).toString(),
    sourceNumber: Buffer.from(sourceNumber ?? sourceId).toString(),
    problem: { code: 'invalid_value', row: null, column: null, value: null },
  };
}

/**
 * Appends each order's result to `results` as it commits. A batch that a rule or the database refuses is
 * bisected, so that only the order at fault is recorded as failed.
 */
export async function importBatch(
  context: ImportContext,
  read: SourceRead,
  batch: IdentifiedSourceOrder[],
  results: OrderResult[],
): Promise<void> {
  let remainingOrders = batch;

  async function storeOrders(orders: IdentifiedSourceOrder[]): Promise<void> {
    const stored = await runImportTransaction(context, (tx) => storeOrderBatch(tx, read, orders));
    results.push(...stored.results);
    for (const [orderIndex, order] of stored.changedOrders.entries()) {
      remainingOrders = stored.changedOrders.slice(orderIndex);
      results.push(await runImportTransaction(context, (tx) => applySourceChange(tx, read, order)));
    }
  }

  try {
    await storeOrders(batch);
  } catch (error) {
    if (convertToProblem(error).status >= 500) throw error;
    if (remainingOrders.length === 1) return storeOrders(remainingOrders.map(createRefusedOrder));
    for (const half of chunk(remainingOrders, Math.ceil(remainingOrders.length / 2))) {
      await importBatch(context, read, half, results);
    }
  }
}
