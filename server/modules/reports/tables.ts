import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  check,
  date,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';

import type { FailReason } from '@/domain/deliveries/schemas';
import { dateTime, money } from '@/server/db/columns';
import { orderChannel } from '@/server/modules/orders/tables';

/** The costs that products had before their current ones. A trigger appends them, and nothing can rebuild them. */
export const productCostChanges = pgTable('product_cost_changes', {
  productId: uuid().notNull(),
  changedAt: dateTime().notNull(),
  previousCost: money().notNull(),
});

// The other tables hold derived data. They have no foreign keys, so that a refresh locks no row of another module.

/** Holds at most one row. Without it, or with another `timeZone` than the company's, every summary is rebuilt. */
export const reportState = pgTable(
  'report_state',
  { isSingleton: boolean().primaryKey().default(true), timeZone: text().notNull() },
  () => [check('report_state_singleton', sql`is_singleton`)],
);

/** The changes that no summary includes yet. Triggers append them, and a refresh deletes them. */
export const reportChanges = pgTable('report_changes', {
  /** The name of the summary's table. */
  summary: text().notNull(),
  recordId: uuid(),
  occurredAt: dateTime(),
});

export const reportOrderDays = pgTable(
  'report_order_days',
  {
    date: date().notNull(),
    locationId: uuid().notNull(),
    channel: orderChannel().notNull(),
    currency: text().notNull(),
    orderCount: integer().notNull(),
    cancelledCount: integer().notNull(),
    value: money().notNull(),
  },
  (table) => [index().on(table.date)],
);

export const reportDispatchDays = pgTable(
  'report_dispatch_days',
  {
    date: date().notNull(),
    locationId: uuid().notNull(),
    /** One element per dispatch, ascending, so that percentiles over any period are exact. */
    leadMinutes: integer().array().notNull(),
    totalMinutes: bigint({ mode: 'number' }).notNull(),
    slowestOrderId: uuid().notNull(),
  },
  (table) => [index().on(table.date)],
);

export const reportDeliveryDays = pgTable(
  'report_delivery_days',
  {
    date: date().notNull(),
    locationId: uuid().notNull(),
    driverId: uuid(),
    /** Null in the row of the delivered stops. */
    failReason: text().$type<FailReason>(),
    attemptCount: integer().notNull(),
    firstAttemptCount: integer().notNull(),
    promisedCount: integer().notNull(),
    onTimeCount: integer().notNull(),
  },
  (table) => [index().on(table.date)],
);

/** Running totals at the end of each of `dates`, which are the days with a movement, ascending. */
export const reportStockHistories = pgTable(
  'report_stock_histories',
  {
    /** `ALL_LOCATIONS_ID` in the row that sums a product's locations. */
    locationId: uuid().notNull(),
    productId: uuid().notNull(),
    dates: date().array().notNull(),
    onHandTotals: bigint({ mode: 'number' }).array().notNull(),
    soldTotals: bigint({ mode: 'number' }).array().notNull(),
  },
  (table) => [primaryKey({ columns: [table.locationId, table.productId] })],
);

export const reportPurchaseFills = pgTable('report_purchase_fills', {
  poId: uuid().primaryKey(),
  qtyOrdered: bigint({ mode: 'number' }).notNull(),
  qtyFilled: bigint({ mode: 'number' }).notNull(),
  qtyOnTime: bigint({ mode: 'number' }).notNull(),
});
