import { and, eq, isNotNull, sql } from 'drizzle-orm';

import type { FirstFile } from '@/domain/imports/connections';
import { MAX_PREVIEW_ROW_COUNT, type WriteBackPreview } from '@/domain/imports/shopSync';
import type { Notation } from '@/domain/imports/sourceErrors';
import type { ImportSummary } from '@/domain/imports/summary';
import type { ServerContext } from '@/server/context';
import { runTransaction } from '@/server/db/transaction';
import { createUnknownReferenceError } from '@/server/http/problems';
import { enqueueJob } from '@/server/jobs/job';
import { locations } from '@/server/modules/locations/tables';

import { assertConnectionType, findOrCreateFileConnection } from './connections';
import type { ImportContext } from './importLock';
import { fetchOrders, importFileOrders, matchFetchableConnections } from './importRuns';
import { writeBackStockJob } from './jobTypes';
import { getOrderWriteBacks } from './orderWriteBack';
import { readUploadedFile } from './sources';
import { fetchShopStock, getStockChanges } from './stockWriteBack';
import { connections, type ConnectionRow } from './tables';

/** Fetches the connections' orders, then queues the stock write-back of those that have it enabled. */
export async function syncConnections(
  context: ImportContext,
  connectionRows: readonly ConnectionRow[],
): Promise<ImportSummary> {
  for (const connection of connectionRows) assertConnectionType(connection, 'feed', 'woocommerce');
  const summary = await fetchOrders(context, connectionRows);
  for (const { id } of connectionRows.filter((connection) => connection.isWriteBackEnabled)) {
    await runTransaction(context, context, (tx) =>
      enqueueJob(tx, writeBackStockJob, { connectionId: id }, { jobKey: `${writeBackStockJob.name}:${id}` }),
    );
  }
  return summary;
}

/** The update claims each due connection, so only one instance fetches it. */
export async function syncDueConnections(context: ServerContext): Promise<void> {
  const isDue = sql`coalesce(last_scheduled_at + make_interval(mins => interval_minutes) <= now(), true)`;
  const dueConnections = await context.db
    .update(connections)
    .set({ lastScheduledAt: sql`date_trunc('minute', now())` })
    .where(and(matchFetchableConnections(), isNotNull(connections.intervalMinutes), isDue))
    .returning();
  await syncConnections({ ...context, actor: null }, dueConnections);
}

export async function importOrderFile(
  context: ImportContext,
  connection: ConnectionRow,
  bytes: Uint8Array,
  notation: Notation,
): Promise<ImportSummary> {
  // A file has the shop's display numbers, and the REST API its ids, so the same order would be imported twice.
  assertConnectionType(connection, 'file', 'feed');
  return importFileOrders(context, connection, (await readUploadedFile(context, bytes, notation)).orders);
}

export async function importOrderFileByFormat(
  context: ImportContext,
  bytes: Uint8Array,
  request: FirstFile,
): Promise<ImportSummary> {
  if ((await context.db.$count(locations, eq(locations.id, request.fulfillmentLocationId))) === 0) {
    throw createUnknownReferenceError('fulfillmentLocationId', request.fulfillmentLocationId);
  }
  const { format, orders } = await readUploadedFile(context, bytes, request);
  const connection = await runTransaction(context, context, (tx) =>
    findOrCreateFileConnection(tx, format, request),
  );
  return importFileOrders(context, connection, orders);
}

export async function previewWriteBack(
  context: ServerContext,
  connection: ConnectionRow,
): Promise<WriteBackPreview> {
  const stockChanges = await getStockChanges(
    context.db,
    connection,
    await fetchShopStock(context, connection),
  );
  const orders = await getOrderWriteBacks(context.db, connection.id);
  return {
    orders: orders.slice(0, MAX_PREVIEW_ROW_COUNT),
    orderCount: orders.length,
    stockChanges: stockChanges
      .slice(0, MAX_PREVIEW_ROW_COUNT)
      .map(({ sku, name, shopQty, qty }) => ({ sku, name, shopQty, qty })),
    stockChangeCount: stockChanges.length,
  };
}
