import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  check,
  foreignKey,
  index,
  integer,
  pgEnum,
  pgSequence,
  pgTable,
  primaryKey,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';

import { pickListStatusSchema, releaseReasonSchema } from '@/domain/picking/schemas';
import {
  dateTime,
  defineIdColumn,
  defineNowColumn,
  defineNumberColumn,
  defineReferenceColumn,
} from '@/server/db/columns';
import { products } from '@/server/modules/inventory/tables';
import { locations } from '@/server/modules/locations/tables';
import { orders } from '@/server/modules/orders/tables';
import { users } from '@/server/modules/users/tables';

export const pickListStatus = pgEnum('pick_list_status', pickListStatusSchema.enum);
export const pickReleaseReason = pgEnum('pick_release_reason', releaseReasonSchema.enum);

export const pickListNumbers = pgSequence('pick_list_numbers', { startWith: 1001 });

export const pickLists = pgTable(
  'pick_lists',
  {
    id: defineIdColumn(),
    number: defineNumberColumn('PL-', pickListNumbers),
    status: pickListStatus().notNull().default('picking'),
    isOpen: boolean().notNull().default(true),
    locationId: defineReferenceColumn(() => locations.id),
    assigneeId: defineReferenceColumn(() => users.id),
    createdAt: defineNowColumn(),
  },
  (table) => [index().on(table.createdAt, table.id), index().on(table.isOpen, table.createdAt, table.id)],
);

export const pickListOrders = pgTable(
  'pick_list_orders',
  {
    pickListId: defineReferenceColumn(() => pickLists.id),
    orderId: defineReferenceColumn(() => orders.id),
    toteNumber: integer().notNull(),
    releaseReason: pickReleaseReason(),
    releasedAt: dateTime(),
  },
  (table) => [
    primaryKey({ columns: [table.pickListId, table.orderId] }),
    uniqueIndex('pick_list_orders_active_index')
      .on(table.orderId)
      .where(sql`released_at is null`),
    index().on(table.releasedAt),
    check('pick_list_orders_release_check', sql`(release_reason is null) = (released_at is null)`),
  ],
);

/** A row stays when its product leaves the order, so that a queued pick of it is still accepted. */
export const pickItems = pgTable(
  'pick_items',
  {
    pickListId: uuid().notNull(),
    orderId: uuid().notNull(),
    productId: defineReferenceColumn(() => products.id),
    qty: integer().notNull(),
    qtyPicked: integer().notNull().default(0),
    qtyPacked: integer().notNull().default(0),
    shortAt: dateTime(),
    lastPickedAt: dateTime(),
  },
  (table) => [
    primaryKey({ columns: [table.pickListId, table.orderId, table.productId] }),
    foreignKey({
      name: 'pick_items_order_fk',
      columns: [table.pickListId, table.orderId],
      foreignColumns: [pickListOrders.pickListId, pickListOrders.orderId],
    }),
    index('pick_items_in_tote_index')
      .on(table.productId)
      .where(sql`qty_picked > qty_packed`),
    check('pick_items_qty_check', sql`qty_packed between 0 and least(qty, qty_picked)`),
  ],
);

/** The append-only history of `pickItems.qtyPicked`, from which a count reads the totes at a past time. */
export const pickEvents = pgTable(
  'pick_events',
  {
    seq: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    pickListId: defineReferenceColumn(() => pickLists.id),
    orderId: uuid().notNull(),
    productId: uuid().notNull(),
    qtyDelta: integer().notNull(),
    actorId: defineReferenceColumn(() => users.id),
    occurredAt: dateTime().notNull(),
  },
  (table) => [index().on(table.productId, table.occurredAt)],
);
