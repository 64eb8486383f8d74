import { and, eq, sql } from 'drizzle-orm';
import { v7 as createId } from 'uuid';

import type { ShippableSourceOrder } from '@/domain/imports/sourceOrder';
import type { OrderResult } from '@/domain/imports/summary';
import { hasUnmappedLine } from '@/domain/orders/rules';
import { matchAny } from '@/server/db/conditions';
import { insertRows } from '@/server/db/statements';
import type { Transaction } from '@/server/db/transaction';
import { getCompany } from '@/server/modules/company/queries';
import { insertOrders, type NewOrder } from '@/server/modules/orders/creation';

import { attachCustomers } from './customerMatching';
import { convertSourceLine, matchProducts } from './productMatching';
import { getSourceContent } from './sourceContent';
import {
  getFulfillmentMethod,
  getStateColumns,
  getUnchangedResult,
  type IdentifiedSourceOrder,
  type SourceRead,
} from './sourceState';
import { sourceOrders } from './tables';

const REPLACE_SOURCE_STATE = sql`
  on conflict (source_id, connection_id) do update set source_number = excluded.source_number,
    order_id = excluded.order_id, skip_reason = excluded.skip_reason, problem = excluded.problem,
    state_hash = excluded.state_hash, content = excluded.content, updated_at = excluded.updated_at`;

interface BatchResult {
  results: OrderResult[];
  /** Orders that were imported earlier and have a new state. They have no entry in `results`. */
  changedOrders: IdentifiedSourceOrder[];
}

async function createOrders(
  tx: Transaction,
  { connection, readAt }: SourceRead,
  shippableOrders: readonly ShippableSourceOrder[],
): Promise<OrderResult[]> {
  if (shippableOrders.length === 0) return [];
  const company = await getCompany(tx.db);
  const entries = (await attachCustomers(tx, shippableOrders)).map((order) => ({
    id: createId(),
    order,
    content: getSourceContent(order),
  }));
  const matches = await matchProducts(
    tx.db,
    connection.id,
    entries.flatMap(({ content }) => content.lines),
  );

  const newOrders = entries.map(({ id, order, content }) => {
    const lines = content.lines.flatMap((line) => convertSourceLine(line, matches));
    return {
      id,
      channel: connection.channel,
      externalRef: `${connection.code}:${order.sourceId}`,
      sourceNumber: order.sourceNumber,
      connectionId: connection.id,
      customerId: order.customerId,
      needsReview: hasUnmappedLine(lines),
      fulfillmentMethod: getFulfillmentMethod(connection, order),
      fulfillmentLocationId: connection.fulfillmentLocationId,
      shipName: order.shipName,
      shipPhone: order.shipPhone,
      shipAddress: order.shipAddress,
      currency: order.currency ?? company.currency,
      amountDue: order.amountDue,
      note: order.note,
      createdAt:
        order.createdAt && Date.parse(order.createdAt) < Date.parse(tx.occurredAt)
          ? order.createdAt
          : tx.occurredAt,
      lines,
    } satisfies NewOrder;
  });
  await insertOrders(tx, newOrders, { type: 'import', note: `From ${connection.name}.` });
  await insertRows(
    tx.db,
    sourceOrders,
    entries.map(({ id, order, content }) => ({
      ...getStateColumns(order, readAt),
      connectionId: connection.id,
      sourceId: order.sourceId,
      orderId: id,
      content,
    })),
    REPLACE_SOURCE_STATE,
  );
  return newOrders.map(({ id, needsReview }) => ({ outcome: 'imported', orderId: id, needsReview }));
}

/** Imports the orders of `batch` that are new, in a fixed number of statements. Requires `lockImports`. */
export async function storeOrderBatch(
  tx: Transaction,
  read: SourceRead,
  batch: readonly IdentifiedSourceOrder[],
): Promise<BatchResult> {
  const { connection, readAt } = read;
  const { sourceId, orderId, stateHash, updatedAt } = sourceOrders;
  const storedRows = await tx.db
    .select({ sourceId, orderId, stateHash, updatedAt })
    .from(sourceOrders)
    .where(
      and(
        eq(sourceOrders.connectionId, connection.id),
        matchAny(
          sourceId,
          batch.map((order) => order.sourceId),
        ),
      ),
    );
  const storedRowsById = new Map(storedRows.map((row) => [row.sourceId, row]));

  const newOrders: ShippableSourceOrder[] = [];
  const changedOrders: IdentifiedSourceOrder[] = [];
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
      changedOrders.push(order);
      continue;
    }
    if (hasNewState) stateRows.push({ ...state, connectionId: connection.id, sourceId: order.sourceId });
    results.push(getUnchangedResult(connection, order));
  }
  await insertRows(tx.db, sourceOrders, stateRows, REPLACE_SOURCE_STATE);
  return { results: [...results, ...(await createOrders(tx, read, newOrders))], changedOrders };
}
