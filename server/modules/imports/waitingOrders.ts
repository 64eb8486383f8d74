import { and, eq, isNull, sql, type SQL } from 'drizzle-orm';
import { chunk, uniq } from 'es-toolkit';

import { getSourceItemKey, type SourceItem } from '@/domain/imports/skuMapping';
import { hasUnmappedLine } from '@/domain/orders/rules';
import { matchAny } from '@/server/db/conditions';
import type { Database } from '@/server/db/pool';
import type { Transaction } from '@/server/db/transaction';
import type { NewOrderLine } from '@/server/modules/orders/creation';
import { saveMappedOrders } from '@/server/modules/orders/lineMapping';
import { lockOrders } from '@/server/modules/orders/lockedOrders';
import { orderLines, orders } from '@/server/modules/orders/tables';

import { runImportTransaction, type ImportContext } from './importLock';
import { convertSourceLine, matchProducts, type ProductMatches } from './productMatching';
import { sourceOrders } from './tables';

const BATCH_SIZE = 500;

export interface WaitingItem extends SourceItem {
  connectionId: string;
  orderIds: string[];
  currency: string;
  unitPrice: string;
}

/** Returns the unmapped lines of the orders that match `condition`, grouped by their exact SKU and title. */
export function getWaitingItems(db: Database, condition: SQL | undefined): Promise<WaitingItem[]> {
  return db
    .select({
      connectionId: sql<string>`${orders.connectionId}`,
      sourceSku: orderLines.sourceSku,
      sourceTitle: sql<string>`coalesce(${orderLines.sourceTitle}, '')`,
      orderIds: sql<string[]>`array_agg(${orders.id}::text)`,
      currency: orders.currency,
      unitPrice: sql<string>`max(${orderLines.unitPrice})`,
    })
    .from(orders)
    .innerJoin(orderLines, and(eq(orderLines.orderId, orders.id), isNull(orderLines.productId)))
    .where(
      and(
        sql`${orders.needsReview} and ${orders.connectionId} is not null`,
        eq(orders.status, 'new'),
        condition,
      ),
    )
    .groupBy(orders.connectionId, orderLines.sourceSku, orderLines.sourceTitle, orders.currency);
}

async function mapOrderBatch(
  tx: Transaction,
  orderIds: readonly string[],
  matches: ProductMatches,
): Promise<void> {
  function isMappable(line: NewOrderLine): boolean {
    return !line.productId && matches.has(getSourceItemKey(line));
  }

  const waitingOrders = (await lockOrders(tx, orderIds)).filter(
    (order) => order.status === 'new' && order.lines.some(isMappable),
  );
  const { orderId, content, reviewReason } = sourceOrders;
  const sources = await tx.db
    .select({ orderId, content, reviewReason })
    .from(sourceOrders)
    .where(
      matchAny(
        orderId,
        waitingOrders.map((order) => order.rootOrderId ?? order.id),
      ),
    );
  const sourcesByOrderId = new Map(sources.map((source) => [source.orderId, source]));

  const mappedOrders = waitingOrders.map((order) => {
    const source = sourcesByOrderId.get(order.rootOrderId ?? order.id);
    const unpricedKeys = new Set(
      source?.content?.lines.filter((line) => line.unitPrice === null).map(getSourceItemKey),
    );
    const lines = order.lines.flatMap((line) => {
      if (!isMappable(line)) return line;
      const isUnpriced = unpricedKeys.has(getSourceItemKey(line)) && Number(line.unitPrice) === 0;
      return convertSourceLine(
        { ...line, sourceTitle: line.sourceTitle ?? '', unitPrice: isUnpriced ? null : line.unitPrice },
        matches,
      );
    });
    return { id: order.id, lines, needsReview: hasUnmappedLine(lines) || Boolean(source?.reviewReason) };
  });
  await saveMappedOrders(tx, mappedOrders);
}

/** Gives a product to each of the connection's unmapped lines that now matches one. */
export async function mapWaitingOrders(context: ImportContext, connectionId: string): Promise<void> {
  const items = await getWaitingItems(context.db, eq(orders.connectionId, connectionId));
  if (items.length === 0) return;
  const matches = await matchProducts(context.db, connectionId, items);
  const orderIds = uniq(items.flatMap((item) => (matches.has(getSourceItemKey(item)) ? item.orderIds : [])));
  for (const batch of chunk(orderIds.sort(), BATCH_SIZE)) {
    await runImportTransaction(context, (tx) => mapOrderBatch(tx, batch, matches));
  }
}
