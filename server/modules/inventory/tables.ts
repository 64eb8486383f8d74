import { relations, sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  check,
  index,
  integer,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';

import type { StockDocumentType } from '@/domain/inventory/documentSchemas';
import { movementSourceTypeSchema, movementTypeSchema } from '@/domain/inventory/stock';
import { LEAD_TIME_DAYS, SALES_PERIOD_DAYS } from '@/domain/purchasing/reorder';
import {
  binaryData,
  dateTime,
  defineIdColumn,
  defineNowColumn,
  definePrefixKey,
  defineReferenceColumn,
  defineSearchColumn,
  defineSearchIndex,
  defineVersionColumn,
  money,
  sortableText,
} from '@/server/db/columns';
import { locations } from '@/server/modules/locations/tables';
import { users } from '@/server/modules/users/tables';

export const movementType = pgEnum('movement_type', movementTypeSchema.enum);
export const movementSourceType = pgEnum('movement_source_type', movementSourceTypeSchema.enum);

export const products = pgTable(
  'products',
  {
    id: defineIdColumn(),
    /** Its collation makes `upper(sku)` agree with `toUpperCase`, whatever the database's locale. */
    sku: sortableText().notNull(),
    name: sortableText().notNull(),
    description: text().notNull().default(''),
    unitPrice: money().notNull(),
    unitCost: money(),
    supplier: text(),
    reorderPoint: integer().notNull(),
    imageUrl: text(),
    archivedAt: dateTime(),
    version: defineVersionColumn(),
    searchText: defineSearchColumn(`sku || ' ' || name`),
  },
  (table) => [
    // Compares bytes, which is several times faster than the collation.
    uniqueIndex('products_sku_index').on(sql`upper(sku) text_pattern_ops`),
    index('products_padded_sku_index')
      .on(sql`ltrim(sku, '0')`)
      .where(sql`sku like '0%'`),
    // Covers a search for a broad term, which reads the names in order until a page is full.
    index('products_active_index')
      .on(table.name, table.id, table.searchText)
      .where(sql`archived_at is null`),
    index('products_name_prefix_index')
      .on(definePrefixKey(2), table.name, table.id, table.searchText)
      .where(sql`archived_at is null`),
    // Covers the names of a record's lines, which would otherwise cost a heap page each.
    index().on(table.id, table.name, table.sku),
    index('products_archived_id_index')
      .on(table.id)
      .where(sql`archived_at is not null`),
    index('products_archived_index')
      .on(table.name, table.id)
      .where(sql`archived_at is not null`),
    index()
      .on(table.supplier)
      .where(sql`archived_at is null`),
    defineSearchIndex('products_trigram_index'),
  ],
);

export const productBarcodes = pgTable(
  'product_barcodes',
  {
    /** The lookup key: `normalizeProductCode(code)`. */
    barcode: text().primaryKey(),
    /** As it was entered. */
    code: text().notNull(),
    productId: defineReferenceColumn(() => products.id),
    packQty: integer().notNull().default(1),
    seq: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
  },
  (table) => [
    index('product_barcodes_product_index').on(table.productId, table.seq, table.code, table.packQty),
  ],
);

/** A replaced photo gets a new id, so that devices can cache each one indefinitely. */
export const productImages = pgTable('product_images', {
  id: defineIdColumn(),
  productId: defineReferenceColumn(() => products.id).unique(),
  contentType: text().notNull(),
  content: binaryData().notNull(),
});

const minimumQty = 'reorder_point + least(1, greatest(0, reorder_point, qty_sold))';
const leadTimeDemand = `(greatest(0, qty_sold) * ${LEAD_TIME_DAYS} + ${SALES_PERIOD_DAYS - 1}) / ${SALES_PERIOD_DAYS}`;

/** The available units at which a stock level has no shortfall. */
export const levelTargetQty = sql.raw(`${minimumQty} + ${leadTimeDemand}`);

/** `suggestReorder` accepts a stock level exactly when this, plus its backorders, exceeds its incoming units. */
export const levelShortfall = sql.raw(`${minimumQty} - on_hand + reserved + ${leadTimeDemand}`);

export const naturalBinCode = sql`bin_code collate natural_order`;

/** Written only by `stockLevels.ts` and `salesTotals.ts`. */
export const stockLevels = pgTable(
  'stock_levels',
  {
    productId: defineReferenceColumn(() => products.id),
    locationId: defineReferenceColumn(() => locations.id),
    onHand: integer().notNull().default(0),
    reserved: integer().notNull().default(0),
    /** The value in force, copied here so that the row lock covers everything that `isLowStock` reads. */
    reorderPoint: integer().notNull(),
    hasOwnReorderPoint: boolean().notNull().default(false),
    isLowStock: boolean().notNull().default(false),
    /** The net units sold from `oldestSaleAt` on. See `salesTotals.ts`. */
    qtySold: bigint({ mode: 'number' }).notNull().default(0),
    oldestSaleAt: dateTime(),
    // An index on a quantity would prevent heap-only updates. These three columns change only while stock is short.
    isOverreserved: boolean()
      .notNull()
      .generatedAlwaysAs(sql`on_hand < reserved`),
    shortfallQty: bigint({ mode: 'number' }).generatedAlwaysAs(
      sql`nullif(greatest(0, ${levelShortfall}), 0)`,
    ),
    shortfallQtySold: bigint({ mode: 'number' }).generatedAlwaysAs(
      sql`case when ${levelShortfall} > 0 then greatest(0, qty_sold) end`,
    ),
    binCode: text(),
    lastCountedAt: dateTime(),
    updatedAt: defineNowColumn(),
  },
  (table) => [
    primaryKey({ columns: [table.productId, table.locationId] }),
    index('stock_levels_shortfall_index')
      .on(
        table.locationId,
        table.productId,
        table.isLowStock,
        table.shortfallQty,
        table.shortfallQtySold,
        table.reorderPoint,
      )
      .where(sql`shortfall_qty is not null`),
    index('stock_levels_overreserved_index')
      .on(table.locationId, table.productId)
      .where(sql`is_overreserved`),
    index('stock_levels_low_stock_index')
      .on(table.locationId, table.productId)
      .where(sql`is_low_stock`),
    index('stock_levels_low_stock_product_index')
      .on(table.productId)
      .where(sql`is_low_stock`),
    index('stock_levels_bin_order_index').on(table.locationId, naturalBinCode, table.productId),
    index('stock_levels_bin_code_index')
      .on(table.binCode.op('text_pattern_ops'), table.locationId, table.productId)
      .where(sql`bin_code is not null`),
    check('stock_levels_reserved_check', sql`reserved >= 0`),
  ],
);

/**
 * The locations at which each product has no stock level, since no index of `stock_levels` can find a missing row:
 * those after `lastLocationOrdinal`, and the skipped ones before it. So a new location changes no row.
 * Triggers on the inserts into `products` and `stock_levels` maintain it.
 */
export const unstockedLocations = pgTable(
  'unstocked_locations',
  {
    productId: uuid().primaryKey(),
    /** The highest `locations.ordinal` with a stock level, or 0. */
    lastLocationOrdinal: integer().notNull().default(0),
    skippedLocationOrdinals: integer().array().notNull().default([]),
  },
  (table) => [
    index('unstocked_locations_last_index').on(table.lastLocationOrdinal, table.productId),
    index('unstocked_locations_skipped_index')
      .using('gin', table.skippedLocationOrdinals)
      .with({ gin_pending_list_limit: 256 })
      .where(sql`skipped_location_ordinals <> '{}'`),
  ],
);

/**
 * The reserved units of the packed and labelled orders, which have no other index by location. Triggers copy them
 * from the view `expected_packed_items`.
 */
export const packedItems = pgTable(
  'packed_items',
  {
    orderId: uuid().notNull(),
    productId: uuid().notNull(),
    locationId: uuid().notNull(),
    qty: integer().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.orderId, table.productId] }),
    index().on(table.locationId, table.productId, table.qty),
  ],
);

/** The append-only ledger. Written only by `postStockMovements`. */
export const stockMovements = pgTable(
  'stock_movements',
  {
    /** A UUIDv7, so that movements with the same `occurredAt` sort in the order of their creation. */
    id: uuid().primaryKey(),
    productId: uuid().notNull(),
    locationId: uuid().notNull(),
    type: movementType().notNull(),
    onHandDelta: integer().notNull(),
    reservedDelta: integer().notNull(),
    sourceType: movementSourceType().notNull(),
    sourceId: uuid().notNull(),
    actorId: uuid().references(() => users.id),
    occurredAt: dateTime().notNull(),
    createdAt: defineNowColumn(),
  },
  (table) => [
    // Covers the sum of the newer movements, from which a past balance is derived.
    index('stock_movements_product_index').on(
      table.productId,
      table.occurredAt,
      table.id,
      table.locationId,
      table.onHandDelta,
    ),
    index().on(table.sourceId),
    index('stock_movements_invoicing_index')
      .on(table.occurredAt, table.id)
      .where(sql`type in ('dispatch', 'restock')`),
  ],
);

/** The source of movements that belong to no other record: a count, an adjustment or a counter sale. */
export const stockDocuments = pgTable('stock_documents', {
  id: defineIdColumn(),
  type: movementType().$type<StockDocumentType>().notNull(),
  locationId: defineReferenceColumn(() => locations.id),
  reason: text(),
  createdBy: uuid().references(() => users.id),
  occurredAt: dateTime().notNull(),
});

export const stockDocumentLines = pgTable(
  'stock_document_lines',
  {
    documentId: defineReferenceColumn(() => stockDocuments.id),
    seq: integer().notNull(),
    productId: defineReferenceColumn(() => products.id),
    qtyCounted: integer(),
    onHandDelta: integer().notNull(),
  },
  (table) => [primaryKey({ columns: [table.documentId, table.seq] })],
);

export const productRelations = relations(products, ({ many }) => ({
  stockLevels: many(stockLevels),
}));

export const stockLevelRelations = relations(stockLevels, ({ one }) => ({
  product: one(products, { fields: [stockLevels.productId], references: [products.id] }),
  location: one(locations, { fields: [stockLevels.locationId], references: [locations.id] }),
}));
