import { sql } from 'drizzle-orm';
import {
  check,
  date,
  index,
  integer,
  pgEnum,
  pgSequence,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
  type AnyPgColumn,
} from 'drizzle-orm/pg-core';

import { purchaseOrderStatusSchema } from '@/domain/purchasing/schemas';
import {
  dateTime,
  defineIdColumn,
  defineNowColumn,
  defineNumberColumn,
  defineReferenceColumn,
  defineSearchColumn,
  defineSearchIndex,
  defineVersionColumn,
  money,
} from '@/server/db/columns';
import { products } from '@/server/modules/inventory/tables';
import { locations } from '@/server/modules/locations/tables';
import { users } from '@/server/modules/users/tables';

export const purchaseOrderStatus = pgEnum('purchase_order_status', purchaseOrderStatusSchema.enum);
export const purchaseOrderNumbers = pgSequence('purchase_order_numbers', { startWith: 1001 });

/** An import finds an order by this, since saving a file again can change letter case and leading zeros. */
export const purchaseOrderReferenceKey = sql`ltrim(upper(reference collate "und-x-icu"), '0')`;

export const purchaseOrders = pgTable(
  'purchase_orders',
  {
    id: defineIdColumn(),
    number: defineNumberColumn('PO-', purchaseOrderNumbers),
    supplier: text().notNull(),
    reference: text(),
    locationId: defineReferenceColumn(() => locations.id),
    status: purchaseOrderStatus().notNull().default('open'),
    expectedDate: date().notNull(),
    note: text(),
    version: defineVersionColumn(),
    createdBy: uuid().references(() => users.id),
    createdAt: defineNowColumn(),
    closedBy: uuid().references(() => users.id),
    closedAt: dateTime(),
    closingReason: text(),
    searchText: defineSearchColumn(`number || ' ' || supplier || ' ' || coalesce(reference, '')`),
  },
  (table) => [
    index().on(table.createdAt, table.id),
    index().on(table.status, table.createdAt, table.id),
    index().on(table.expectedDate, table.id),
    index('purchase_orders_awaited_index')
      .on(table.expectedDate, table.id)
      .where(sql`status in ('open', 'partial')`),
    index('purchase_orders_awaited_location_index')
      .on(table.locationId, table.expectedDate, table.id)
      .where(sql`status in ('open', 'partial')`),
    index().on(table.supplier, table.createdAt),
    index('purchase_orders_reference_index').on(purchaseOrderReferenceKey),
    defineSearchIndex('purchase_orders_trigram_index'),
  ],
);

/** A line is never deleted, because a queued receipt can name it: an edit sets `qtyOrdered` to 0 instead. */
export const purchaseOrderLines = pgTable(
  'purchase_order_lines',
  {
    id: defineIdColumn(),
    poId: defineReferenceColumn(() => purchaseOrders.id),
    /** The line's index in its purchase order. */
    seq: integer().notNull().default(0),
    productId: defineReferenceColumn(() => products.id),
    qtyOrdered: integer().notNull(),
    qtyReceived: integer().notNull().default(0),
    unitCost: money(),
  },
  (table) => [
    uniqueIndex().on(table.poId, table.productId),
    index().on(table.productId),
    check('purchase_order_lines_qty_check', sql`qty_ordered >= 0 and qty_received >= 0`),
  ],
);

/** Append-only. A reversal is a row with `reversedReceiptId`, whose lines have negative quantities. */
export const receipts = pgTable(
  'receipts',
  {
    id: defineIdColumn(),
    poId: defineReferenceColumn(() => purchaseOrders.id),
    locationId: defineReferenceColumn(() => locations.id),
    reversedReceiptId: uuid().references((): AnyPgColumn => receipts.id),
    reason: text(),
    createdBy: uuid().references(() => users.id),
    occurredAt: dateTime().notNull(),
  },
  (table) => [index().on(table.poId)],
);

export const receiptLines = pgTable(
  'receipt_lines',
  {
    receiptId: defineReferenceColumn(() => receipts.id),
    poLineId: defineReferenceColumn(() => purchaseOrderLines.id),
    qty: integer().notNull(),
  },
  (table) => [primaryKey({ columns: [table.receiptId, table.poLineId] })],
);
