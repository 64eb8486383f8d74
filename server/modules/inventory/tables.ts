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
    uniqueIndex('products_sku_index').on(sql`upper(sku)`),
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
  (table) => [index().on(table.productId)],
);

/** A replaced photo gets a new id, so that devices can cache each one indefinitely. */
export const productImages = pgTable('product_images', {
  id: defineIdColumn(),
  productId: defineReferenceColumn(() => products.id).unique(),
  contentType: text().notNull(),
  content: binaryData().notNull(),
});

/** A stock level is near its reorder point when at most this many available units exceed it. */
export const REORDER_MARGIN_QTY = 3;

export const naturalBinCode = sql`bin_code collate natural_order`;

/** Written only by `stockLevels.ts`. */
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
    /** An index on a quantity would prevent heap-only updates. This flag rarely changes. */
    isNearReorderPoint: boolean()
      .notNull()
      .generatedAlwaysAs(sql.raw(`on_hand::bigint - reserved - reorder_point <= ${REORDER_MARGIN_QTY}`)),
    binCode: text(),
    lastCountedAt: dateTime(),
    updatedAt: defineNowColumn(),
  },
  (table) => [
    primaryKey({ columns: [table.productId, table.locationId] }),
    index('stock_levels_reorder_index')
      .on(table.locationId, table.isLowStock, table.productId)
      .where(sql`is_low_stock or is_near_reorder_point`),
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
 * The locations at which each product has a stock level, since no index of `stock_levels` can find a missing row.
 * Triggers on the inserts into `products` and `stock_levels` maintain it.
 */
export const stockedLocations = pgTable(
  'stocked_locations',
  { productId: uuid().primaryKey(), locationIds: uuid().array().notNull() },
  (table) => [
    index('stocked_locations_empty_index')
      .on(table.productId)
      .where(sql`location_ids = '{}'`),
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
    index('stock_movements_sales_index')
      .on(table.locationId, table.occurredAt, table.productId, table.onHandDelta)
      .where(sql`type in ('dispatch', 'restock', 'counter_sale')`),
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
