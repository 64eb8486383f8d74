import { sql } from 'drizzle-orm';
import {
  date,
  doublePrecision,
  index,
  integer,
  pgEnum,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';

import {
  dateTime,
  defineIdColumn,
  defineNowColumn,
  defineReferenceColumn,
  defineVersionColumn,
} from '@/server/db/columns';
import { locations } from '@/server/modules/locations/tables';
import { orders } from '@/server/modules/orders/tables';
import { users } from '@/server/modules/users/tables';

export const routeStatus = pgEnum('route_status', ['draft', 'active', 'done']);
export const stopStatus = pgEnum('stop_status', ['pending', 'arrived', 'delivered', 'failed']);

export const routes = pgTable(
  'routes',
  {
    id: defineIdColumn(),
    date: date().notNull(),
    locationId: defineReferenceColumn(() => locations.id),
    driverId: uuid().references(() => users.id),
    status: routeStatus().notNull().default('draft'),
    distanceKm: doublePrecision(),
    etaMinutes: integer(),
    startedAt: dateTime(),
    version: defineVersionColumn(),
    createdAt: defineNowColumn(),
  },
  (table) => [index().on(table.date, table.id), index().on(table.driverId, table.date)],
);

export const stops = pgTable(
  'stops',
  {
    id: defineIdColumn(),
    routeId: defineReferenceColumn(() => routes.id),
    orderId: defineReferenceColumn(() => orders.id),
    seq: integer().notNull(),
    status: stopStatus().notNull().default('pending'),
    /** The planned driving time from the previous stop or the route's location. */
    legDurationSeconds: integer(),
    checkInLat: doublePrecision(),
    checkInLng: doublePrecision(),
    checkInAt: dateTime(),
    distanceM: integer(),
    note: text(),
    failReason: text(),
    /** When the stop became delivered or failed. */
    closedAt: dateTime(),
    removedAt: dateTime(),
  },
  (table) => [
    index().on(table.routeId),
    index().on(table.orderId),
    uniqueIndex('stops_open_order_index')
      .on(table.orderId)
      .where(sql`removed_at is null and status in ('pending', 'arrived')`),
  ],
);

export const signatures = pgTable('signatures', {
  id: defineIdColumn(),
  stopId: defineReferenceColumn(() => stops.id).unique(),
  recipientName: text().notNull(),
  svgPath: text().notNull(),
  capturedAt: dateTime().notNull(),
});
