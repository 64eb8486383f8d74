import { setImmediate as waitForImmediate } from 'node:timers/promises';

import { v7 as createId } from 'uuid';

import { getSourceItem } from '@/domain/imports/skuMapping';
import type { ShippableSourceOrder } from '@/domain/imports/sourceOrder';
import type { OrderResult } from '@/domain/imports/summary';
import { hasUnmappedLine } from '@/domain/orders/rules';
import { insertRows } from '@/server/db/insertRows';
import type { Transaction } from '@/server/db/transaction';
import { getCompany } from '@/server/modules/company/queries';
import { insertOrders, type NewOrder } from '@/server/modules/orders/creation';

import { attachCustomers } from './customerMatching';
import { convertSourceLine, matchProducts } from './productMatching';
import { getSourceContent } from './sourceContent';
import { getFulfillmentMethod, getStateColumns, type SourceRead } from './sourceState';
import { sourceOrders } from './tables';

/** Stores the state of source orders that had no order before this transaction. */
export function saveSourceStates(tx: Transaction, rows: readonly (typeof sourceOrders.$inferInsert)[]): void {
  insertRows(
    tx,
    sourceOrders,
    rows,
    `
      on conflict (source_id, connection_id) do update set source_number = excluded.source_number,
        order_id = excluded.order_id, skip_reason = excluded.skip_reason, problem = excluded.problem,
        state_hash = excluded.state_hash, content = excluded.content, review_reason = excluded.review_reason,
        updated_at = excluded.updated_at`,
  );
}

/** Imports any number of orders in a fixed number of statements. Those in `closedSourceIds` need review. */
export async function createOrders(
  tx: Transaction,
  { connection, readAt }: SourceRead,
  shippableOrders: readonly ShippableSourceOrder[],
  closedSourceIds: ReadonlySet<string>,
): Promise<OrderResult[]> {
  if (shippableOrders.length === 0) return [];
  const company = await getCompany(tx.db);
  const matches = await matchProducts(
    tx.db,
    connection.id,
    shippableOrders.flatMap((order) => order.lines.map(getSourceItem)),
  );
  const matchedOrders = await attachCustomers(tx, shippableOrders);
  // This sends the queued insert of the customers, which then runs while the orders are built.
  await waitForImmediate();
  const entries = matchedOrders.map(({ order, customerId }) => ({
    id: createId(),
    order,
    customerId,
    content: getSourceContent(order),
  }));

  const newOrders = entries.map(({ id, order, customerId, content }) => {
    const lines = content.lines.flatMap((line) => convertSourceLine(line, matches));
    return {
      id,
      channel: connection.channel,
      // A file's `sourceId` is its normalised order number.
      externalRef: `${connection.code}:${connection.type === 'woocommerce' ? order.sourceId : order.sourceNumber}`,
      sourceNumber: order.sourceNumber,
      connectionId: connection.id,
      customerId,
      needsReview: hasUnmappedLine(lines) || closedSourceIds.has(order.sourceId),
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
  insertOrders(tx, newOrders, { type: 'import', note: `From ${connection.name}.` });
  saveSourceStates(
    tx,
    entries.map(({ id, order, content }) => ({
      connectionId: connection.id,
      sourceId: order.sourceId,
      ...getStateColumns(order, readAt),
      orderId: id,
      content,
      reviewReason: closedSourceIds.has(order.sourceId) ? 'closed_earlier' : null,
    })),
  );
  return newOrders.map(({ id, needsReview }) => ({ outcome: 'imported', orderId: id, needsReview }));
}
