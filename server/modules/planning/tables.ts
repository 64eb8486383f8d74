import {
  boolean,
  date,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgTable,
  real,
  text,
  uuid,
} from 'drizzle-orm/pg-core';

import type { DayPlan, DayPlanSettings, UnassignedOrder } from '@/domain/planning/dayPlan';
import { dateTime, defineIdColumn, defineNowColumn, defineReferenceColumn } from '@/server/db/columns';
import { users } from '@/server/modules/users/tables';

export const dayPlans = pgTable(
  'day_plans',
  {
    id: defineIdColumn(),
    status: text().$type<DayPlan['status']>().notNull().default('running'),
    progress: real().notNull().default(0),
    settings: jsonb().$type<DayPlanSettings>().notNull(),
    orderIds: uuid().array().notNull(),
    routeIds: uuid().array().notNull().default([]),
    unassigned: jsonb().$type<UnassignedOrder[]>().notNull().default([]),
    isEstimate: boolean().notNull().default(true),
    heartbeatAt: defineNowColumn(),
    createdBy: defineReferenceColumn(() => users.id),
    createdAt: defineNowColumn(),
  },
  (table) => [index().on(table.createdBy, table.createdAt)],
);

/**
 * A narrow copy of the own-delivery orders that can be on a route, so that the planner searches and maps them
 * without a lookup per order. Triggers copy it from the view `expected_plannable_orders`, under the order's row lock.
 */
export const plannableOrders = pgTable('plannable_orders', {
  id: uuid().primaryKey(),
  number: text().notNull(),
  fulfillmentLocationId: uuid().notNull(),
  customerId: uuid().notNull(),
  shipAddress: text().notNull(),
  lat: doublePrecision(),
  lng: doublePrecision(),
  dueDate: date(),
  createdAt: dateTime().notNull(),
  boxCount: integer().notNull(),
  /** The order's numbers, reference, recipient and address. */
  searchText: text().notNull(),
  /** Outdated if the customer `isRenamed`, since a rename would have to lock orders after its customer. */
  customerSearchName: text().notNull(),
});
