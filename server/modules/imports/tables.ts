import { sql } from 'drizzle-orm';
import {
  boolean,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';

import type { ConnectionType, SourceOutcome } from '@/domain/imports/connections';
import type { ReviewReason } from '@/domain/imports/review';
import type { Notation } from '@/domain/imports/sourceErrors';
import type { SourceSkipReason } from '@/domain/imports/sourceOrder';
import type { ImportProblem, ImportSummary } from '@/domain/imports/summary';
import {
  dateTime,
  defineIdColumn,
  defineNowColumn,
  definePrefixKey,
  defineReferenceColumn,
  defineSearchColumn,
  defineSearchIndex,
  defineVersionColumn,
  sortableText,
} from '@/server/db/columns';
import { products } from '@/server/modules/inventory/tables';
import { locations } from '@/server/modules/locations/tables';
import { fulfillmentMethod, orderChannel, orders } from '@/server/modules/orders/tables';

import type { SourceContent } from './sourceContent';

export const connections = pgTable(
  'connections',
  {
    id: defineIdColumn(),
    code: text().notNull(),
    name: sortableText().notNull(),
    type: text().$type<ConnectionType>().notNull(),
    channel: orderChannel().notNull(),
    fulfillmentMethod: fulfillmentMethod().notNull(),
    fulfillmentLocationId: defineReferenceColumn(() => locations.id),
    /** For display. The whole URL is in `encryptedAccess`. */
    url: text(),
    hasCredentials: boolean().notNull().default(false),
    /** A `ConnectionAccess`; null for a file connection. */
    encryptedAccess: text(),
    notation: jsonb().$type<Notation>().notNull().default({}),
    intervalMinutes: integer(),
    isPaused: boolean().notNull().default(false),
    isWriteBackEnabled: boolean().notNull().default(false),
    /** The start of a shop's last complete run, on the shop's clock. */
    cursor: text(),
    lastScheduledAt: dateTime(),
    lastRunAt: dateTime(),
    lastRunSummary: jsonb().$type<ImportSummary>(),
    version: defineVersionColumn(),
  },
  () => [uniqueIndex('connections_code_index').on(sql`upper(code)`)],
);
export type ConnectionRow = typeof connections.$inferSelect;

/** The latest state of every order that a connection has reported, whether or not it was imported. */
export const sourceOrders = pgTable(
  'source_orders',
  {
    connectionId: defineReferenceColumn(() => connections.id),
    sourceId: text().notNull(),
    sourceNumber: text().notNull(),
    orderId: uuid().references(() => orders.id),
    skipReason: text().$type<SourceSkipReason>(),
    problem: jsonb().$type<ImportProblem>(),
    outcome: text()
      .$type<SourceOutcome>()
      .notNull()
      .generatedAlwaysAs(
        sql`case when problem is not null then 'failed' when order_id is null then 'skipped' else 'imported' end`,
      ),
    /** `getStateHash` of the latest state. */
    stateHash: text().notNull(),
    /** The superseded values of `stateHash`, which identify an outdated file. */
    earlierStateHashes: jsonb().$type<string[]>().notNull().default([]),
    /** The content that was last imported, applied or dismissed. */
    content: jsonb().$type<SourceContent>(),
    /** Later content that waits for review. */
    pendingContent: jsonb().$type<SourceContent>(),
    reviewReason: text().$type<ReviewReason>(),
    sentTrackingNos: jsonb().$type<string[]>().notNull().default([]),
    /** No write-back starts before this time: it is both the lease of a running one and the retry delay. */
    writeBackDueAt: dateTime(),
    writeBackFailureCount: integer().notNull().default(0),
    writeBackProblem: jsonb().$type<ImportProblem>(),
    /** When the import that found the latest state began to read its source. */
    updatedAt: dateTime().notNull(),
    /** Version 0.1.0 stored longer numbers for refused orders, which would exceed the size of an index entry. */
    searchText: defineSearchColumn(`case when length(source_number) <= 100 then source_number else '' end`),
  },
  (table) => [
    primaryKey({ columns: [table.sourceId, table.connectionId] }),
    uniqueIndex().on(table.orderId),
    index('source_orders_outcome_index').on(
      table.outcome,
      table.connectionId,
      table.updatedAt,
      table.sourceId,
      table.searchText,
    ),
    index('source_orders_number_prefix_index').on(
      table.outcome,
      table.connectionId,
      definePrefixKey(1),
      table.updatedAt,
      table.sourceId,
      table.searchText,
    ),
    defineSearchIndex('source_orders_trigram_index'),
    index('source_orders_pending_index')
      .on(table.orderId)
      .where(sql`pending_content is not null`),
    index('source_orders_open_index')
      .on(table.connectionId)
      .where(sql`order_id is not null and skip_reason is null`),
  ],
);
export type SourceOrderRow = typeof sourceOrders.$inferSelect;

export const mappingSearchText = sql`(search_text || ' ' || product_search_text)`;

export const skuMappings = pgTable(
  'sku_mappings',
  {
    id: defineIdColumn(),
    connectionId: defineReferenceColumn(() => connections.id),
    /** `getItemHash`, because a title can exceed the size of an index entry. */
    itemHash: text().notNull(),
    sourceSku: text(),
    sourceTitle: text().notNull(),
    productId: defineReferenceColumn(() => products.id),
    quantityMultiplier: integer().notNull(),
    createdAt: defineNowColumn(),
    searchText: defineSearchColumn(`coalesce(source_sku, '') || ' ' || source_title`),
    /** A trigger on `products` keeps it current. */
    productSearchText: text().notNull(),
  },
  (table) => [
    uniqueIndex().on(table.itemHash, table.connectionId),
    index().on(table.createdAt, table.id),
    index().on(table.productId),
    defineSearchIndex('sku_mappings_trigram_index', mappingSearchText),
  ],
);
