import { sql } from 'drizzle-orm';
import { date, index, integer, pgEnum, pgSequence, pgTable, text } from 'drizzle-orm/pg-core';

import {
  defineIdColumn,
  defineNowColumn,
  defineReferenceColumn,
  defineVersionColumn,
} from '@/server/db/columns';
import { products } from '@/server/modules/inventory/tables';
import { locations } from '@/server/modules/locations/tables';

export const purchaseOrderStatus = pgEnum('purchase_order_status', ['open', 'partial', 'received', 'closed']);
export const purchaseOrderNumbers = pgSequence('purchase_order_numbers', { startWith: 1001 });

export const purchaseOrders = pgTable('purchase_orders', {
  id: defineIdColumn(),
  number: text()
    .notNull()
    .unique()
    .default(sql`'PO-' || nextval('purchase_order_numbers')`),
  supplier: text().notNull(),
  locationId: defineReferenceColumn(() => locations.id),
  status: purchaseOrderStatus().notNull().default('open'),
  expectedDate: date().notNull(),
  version: defineVersionColumn(),
  createdAt: defineNowColumn(),
});

export const purchaseOrderLines = pgTable(
  'purchase_order_lines',
  {
    id: defineIdColumn(),
    poId: defineReferenceColumn(() => purchaseOrders.id),
    productId: defineReferenceColumn(() => products.id),
    qtyOrdered: integer().notNull(),
    qtyReceived: integer().notNull().default(0),
  },
  (table) => [index().on(table.poId), index().on(table.productId)],
);
