import { relations, sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  check,
  date,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgEnum,
  pgSequence,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
  type AnyPgColumn,
} from 'drizzle-orm/pg-core';

import {
  channelSchema,
  fulfillmentMethodSchema,
  labelStatusSchema,
  shipmentStatusSchema,
  type DeliveryWindow,
  type OrderEventType,
} from '@/domain/orders/schemas';
import { orderStatusSchema } from '@/domain/orders/transitions';
import {
  dateTime,
  defineIdColumn,
  defineNowColumn,
  defineNumberColumn,
  definePrefixKey,
  defineReferenceColumn,
  defineSearchColumn,
  defineSearchIndex,
  defineVersionColumn,
  money,
} from '@/server/db/columns';
import { carriers } from '@/server/modules/company/tables';
import { customers } from '@/server/modules/customers/tables';
import { products } from '@/server/modules/inventory/tables';
import { locations } from '@/server/modules/locations/tables';
import { users } from '@/server/modules/users/tables';

export const orderChannel = pgEnum('order_channel', channelSchema.enum);
export const orderStatus = pgEnum('order_status', orderStatusSchema.enum);
export const labelStatus = pgEnum('label_status', labelStatusSchema.enum);
export const fulfillmentMethod = pgEnum('fulfillment_method', fulfillmentMethodSchema.enum);
export const shipmentStatus = pgEnum('shipment_status', shipmentStatusSchema.enum);

export const orderNumbers = pgSequence('order_numbers', { startWith: 1001 });
export const boxMarks = pgSequence('box_marks', { startWith: 1_000_001 });
export const trackingNumbers = pgSequence('tracking_numbers', { startWith: 1_000_000_001 });

/** An order without `dueDate` is due on the day of its creation. */
export const effectiveDueDate = sql`coalesce(due_date, (created_at at time zone 'UTC')::date)`;

export const orders = pgTable(
  'orders',
  {
    id: defineIdColumn(),
    number: defineNumberColumn('SO-', orderNumbers),
    channel: orderChannel().notNull(),
    /** `<connection code>:<source order id>`. */
    externalRef: text(),
    sourceNumber: text(),
    connectionId: uuid(),
    rootOrderId: uuid().references((): AnyPgColumn => orders.id),
    customerId: defineReferenceColumn(() => customers.id),
    status: orderStatus().notNull().default('new'),
    labelStatus: labelStatus().notNull().default('none'),
    labelError: text(),
    needsReview: boolean().notNull().default(false),
    isBackordered: boolean().notNull().default(false),
    isPartlyReturned: boolean().notNull().default(false),
    fulfillmentMethod: fulfillmentMethod().notNull(),
    fulfillmentLocationId: defineReferenceColumn(() => locations.id),
    shipName: text(),
    shipPhone: text(),
    shipAddress: text().notNull(),
    lat: doublePrecision(),
    lng: doublePrecision(),
    dueDate: date(),
    deliveryWindow: jsonb().$type<DeliveryWindow>(),
    currency: text().notNull(),
    /** The sum of the lines' values, stored so that a list reads no lines. */
    total: money().notNull(),
    amountDue: money(),
    note: text(),
    customerReference: text(),
    version: defineVersionColumn(),
    createdAt: defineNowColumn(),
    updatedAt: defineNowColumn(),
    searchText: defineSearchColumn(
      `number || ' ' || coalesce(source_number, '') || ' ' || coalesce(customer_reference, '')`,
    ),
  },
  (table) => [
    uniqueIndex().on(table.channel, table.externalRef),
    index().on(table.createdAt, table.id),
    index().on(table.status, table.createdAt, table.id),
    index('orders_number_word_index').on(definePrefixKey(1), table.createdAt),
    index('orders_source_word_index').on(definePrefixKey(2), table.createdAt),
    index('orders_filter_index').on(
      table.status,
      table.labelStatus,
      table.channel,
      table.fulfillmentMethod,
      table.fulfillmentLocationId,
      table.createdAt,
      table.id,
    ),
    index('orders_location_status_index').on(
      table.fulfillmentLocationId,
      table.status,
      table.createdAt,
      table.id,
    ),
    index().on(table.customerId, table.createdAt, table.id),
    index()
      .on(table.rootOrderId)
      .where(sql`root_order_id is not null`),
    index('orders_source_number_index')
      .on(sql`upper(source_number)`)
      .where(sql`source_number is not null`),
    index('orders_awaiting_label_index')
      .on(table.createdAt, table.id)
      .where(sql`label_status in ('pending', 'failed')`),
    index('orders_needing_review_index')
      .on(table.createdAt, table.id)
      .where(sql`needs_review`),
    index('orders_pickable_index')
      .on(table.fulfillmentLocationId, effectiveDueDate, table.createdAt, table.id)
      .where(sql`status = 'confirmed' and not needs_review and not is_backordered`),
    index('orders_backordered_index')
      .on(table.fulfillmentLocationId)
      .where(sql`is_backordered`),
    defineSearchIndex('orders_trigram_index'),
  ],
);

export const orderLines = pgTable(
  'order_lines',
  {
    id: defineIdColumn(),
    orderId: defineReferenceColumn(() => orders.id),
    /** The line's index in its order. */
    seq: integer().notNull(),
    productId: uuid().references(() => products.id),
    sourceSku: text(),
    sourceTitle: text(),
    qty: integer().notNull(),
    qtyReserved: integer().notNull().default(0),
    unitPrice: money().notNull(),
  },
  (table) => [
    index().on(table.orderId),
    index('order_lines_reserved_index')
      .on(table.productId)
      .where(sql`qty_reserved > 0`),
    index('order_lines_order_reservation_index')
      .on(table.orderId, table.productId, table.qtyReserved)
      .where(sql`qty_reserved > 0`),
    check('order_lines_qty_check', sql`qty > 0 and qty_reserved between 0 and qty`),
  ],
);

export const orderEvents = pgTable(
  'order_events',
  {
    id: uuid().notNull().defaultRandom(),
    orderId: defineReferenceColumn(() => orders.id),
    /** The order of application, which differs from that of `occurredAt` when a command was queued. */
    seq: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
    type: text().$type<OrderEventType>().notNull(),
    fromStatus: orderStatus(),
    toStatus: orderStatus().notNull(),
    actorId: uuid().references(() => users.id),
    note: text(),
    occurredAt: dateTime().notNull(),
  },
  (table) => [primaryKey({ columns: [table.orderId, table.seq] })],
);

export const boxes = pgTable(
  'boxes',
  {
    id: defineIdColumn(),
    orderId: defineReferenceColumn(() => orders.id),
    /** 1 for the first box of a packing. */
    seq: integer().notNull(),
    mark: defineNumberColumn('BX-', boxMarks),
    scannedAt: dateTime(),
    voidedAt: dateTime(),
  },
  (table) => [index().on(table.orderId)],
);

/** A box that was packed without scans has no rows. Those of a voided box stay, since it can be restored. */
export const boxItems = pgTable(
  'box_items',
  {
    boxId: defineReferenceColumn(() => boxes.id),
    productId: defineReferenceColumn(() => products.id),
    qty: integer().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.boxId, table.productId] }),
    check('box_items_qty_check', sql`qty > 0`),
  ],
);

export const shipments = pgTable(
  'shipments',
  {
    id: defineIdColumn(),
    orderId: defineReferenceColumn(() => orders.id),
    /** Stored as `normalizeTrackingNo` returns it. */
    trackingNo: text()
      .notNull()
      .default(sql`'LB' || nextval('tracking_numbers')`),
    carrierId: uuid().references(() => carriers.id),
    status: shipmentStatus().notNull().default('ready'),
    isDeliveryAssumed: boolean().notNull().default(false),
    dispatchedBy: uuid().references(() => users.id),
    dispatchedAt: dateTime(),
    voidedAt: dateTime(),
  },
  (table) => [
    index().on(table.orderId),
    index().on(table.trackingNo),
    // Carriers reuse the numbers of delivered parcels.
    uniqueIndex('shipments_open_tracking_no_index')
      .on(table.trackingNo)
      .where(sql`voided_at is null and status <> 'delivered'`),
    index('shipments_dispatched_index')
      .on(table.dispatchedAt)
      .where(sql`dispatched_at is not null`),
    index('shipments_failed_index')
      .on(table.orderId)
      .where(sql`voided_at is null and status = 'failed'`),
    index('shipments_in_transit_index')
      .on(table.dispatchedAt)
      .where(sql`voided_at is null and status = 'in_transit'`),
  ],
);

export const orderRelations = relations(orders, ({ many }) => ({ lines: many(orderLines) }));

export const orderLineRelations = relations(orderLines, ({ one }) => ({
  order: one(orders, { fields: [orderLines.orderId], references: [orders.id] }),
}));
