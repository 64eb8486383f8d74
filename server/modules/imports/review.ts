import { eq, sql } from 'drizzle-orm';

import { validateVersion } from '@/domain/api/problems';
import type { OrderReview, SettleReview, SourceField } from '@/domain/imports/review';
import type { Database } from '@/server/db/pool';
import type { Transaction } from '@/server/db/transaction';
import { assertNoViolation, ProblemError, requireRecord } from '@/server/http/problems';
import { recordOrderEvent } from '@/server/modules/orders/lockedOrders';
import { orders } from '@/server/modules/orders/tables';

import { lockImports } from './importLock';
import type { SourceContent, SourceLine } from './sourceContent';
import {
  applySourceEdit,
  clearSourceReview,
  getOrderParts,
  lockOrderParts,
  planSourceEdit,
} from './sourceEdits';
import { getFulfillmentMethod } from './sourceState';
import { connections, sourceOrders, type ConnectionRow, type SourceOrderRow } from './tables';

interface OrderSourceRows {
  rootOrderId: string;
  version: number;
  source: SourceOrderRow | null;
  connection: ConnectionRow | null;
}

async function getOrderSourceRows(db: Database, orderId: string): Promise<OrderSourceRows> {
  const rootOrderId = sql<string>`coalesce(${orders.rootOrderId}, ${orders.id})`;
  const [row] = await db
    .select({ rootOrderId, version: orders.version, source: sourceOrders, connection: connections })
    .from(orders)
    .leftJoin(sourceOrders, eq(sourceOrders.orderId, rootOrderId))
    .leftJoin(connections, eq(connections.id, sourceOrders.connectionId))
    .where(eq(orders.id, orderId));
  return requireRecord(row, 'order', orderId);
}

function formatLine({ qty, sourceTitle, sourceSku, unitPrice }: SourceLine): string {
  return [`${qty} × ${sourceTitle}`, sourceSku !== sourceTitle && sourceSku, unitPrice && `${unitPrice} each`]
    .filter(Boolean)
    .join(' · ');
}

function formatField(connection: ConnectionRow, content: SourceContent, field: SourceField): string | null {
  if (field === 'lines') return content.lines.map(formatLine).join('\n');
  return field === 'fulfillmentMethod' ? getFulfillmentMethod(connection, content) : content[field];
}

export async function getOrderReview(db: Database, orderId: string): Promise<OrderReview> {
  const { rootOrderId, version, source, connection } = await getOrderSourceRows(db, orderId);
  if (!source?.reviewReason || !source.content || !connection) return { change: null, version };

  const before = source.content;
  const after = source.pendingContent ?? before;
  const { fields, blocker } = await planSourceEdit(
    db,
    connection,
    await getOrderParts(db, rootOrderId),
    before,
    after,
  );
  const differences = fields.map((field) => ({
    field,
    before: formatField(connection, before, field),
    after: formatField(connection, after, field),
  }));
  return {
    change: { connectionName: connection.name, reason: source.reviewReason, differences, blocker },
    version,
  };
}

export async function settleOrderReview(
  tx: Transaction,
  orderId: string,
  request: SettleReview,
): Promise<void> {
  await lockImports(tx);
  const { rootOrderId, version, source, connection } = await getOrderSourceRows(tx.db, orderId);
  assertNoViolation(validateVersion({ id: orderId, version }, request.version));
  const parts = await lockOrderParts(tx, rootOrderId);

  if (source?.reviewReason && source.content && connection) {
    const content = source.pendingContent ?? source.content;
    if (request.action === 'apply') {
      const edit = await planSourceEdit(tx.db, connection, parts, source.content, content);
      const { blocker } = edit;
      if (blocker) {
        throw new ProblemError({
          code: 'source_edit_blocked',
          detail: `edit of ${edit.fields.join(', ')} has blocker ${blocker}`,
          data: { blocker },
        });
      }
      await applySourceEdit(tx, parts, edit);
    } else {
      for (const part of parts.filter(({ needsReview }) => needsReview)) {
        await recordOrderEvent(tx, part, 'change_at_source', { note: 'Reviewed, and kept as it is.' });
      }
    }
    await tx.db
      .update(sourceOrders)
      .set({ content, pendingContent: null, reviewReason: null })
      .where(eq(sourceOrders.orderId, rootOrderId));
  }
  await clearSourceReview(tx, parts);
}
