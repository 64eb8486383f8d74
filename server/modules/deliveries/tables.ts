import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  date,
  doublePrecision,
  index,
  integer,
  json,
  jsonb,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';

import {
  routeStatusSchema,
  stopStatusSchema,
  type CheckInFlag,
  type FailReason,
  type RefusedLine,
} from '@/domain/deliveries/schemas';
import { DEFAULT_SERVICE_MINUTES, DEFAULT_START_TIME } from '@/domain/planning/defaults';
import type { Position } from '@/domain/planning/travel';
import {
  binaryData,
  dateTime,
  defineIdColumn,
  defineNowColumn,
  defineReferenceColumn,
} from '@/server/db/columns';
import { locations } from '@/server/modules/locations/tables';
import { orders } from '@/server/modules/orders/tables';
import { users } from '@/server/modules/users/tables';

export const routeStatus = pgEnum('route_status', routeStatusSchema.enum);
export const stopStatus = pgEnum('stop_status', stopStatusSchema.enum);

export const routes = pgTable(
  'routes',
  {
    id: defineIdColumn(),
    date: date().notNull(),
    locationId: defineReferenceColumn(() => locations.id),
    driverId: uuid().references(() => users.id),
    /** The drivers who had the route after it was published. Their devices can still hold commands for it. */
    formerDriverIds: uuid().array().notNull().default([]),
    status: routeStatus().notNull().default('draft'),
    startTime: text().notNull().default(DEFAULT_START_TIME),
    serviceMinutes: integer().notNull().default(DEFAULT_SERVICE_MINUTES),
    distanceKm: doublePrecision().notNull().default(0),
    etaMinutes: integer().notNull().default(0),
    isEstimate: boolean().notNull().default(true),
    polyline: text().notNull().default(''),
    /** The positions that `polyline` connects, without the route's location. */
    stopPositions: json().$type<Position[]>().notNull().default([]),
    startedAt: dateTime(),
    /** Set only on a draft. */
    discardedAt: dateTime(),
    createdAt: defineNowColumn(),
  },
  (table) => [
    index().on(table.date, table.createdAt, table.id),
    index().on(table.driverId, table.date),
    index('routes_active_index')
      .on(table.driverId)
      .where(sql`status = 'active'`),
  ],
);

/** A stop never changes its route or order: moving it removes it and creates another. */
export const stops = pgTable(
  'stops',
  {
    id: defineIdColumn(),
    routeId: defineReferenceColumn(() => routes.id),
    orderId: defineReferenceColumn(() => orders.id),
    seq: integer().notNull(),
    /** Sorts the attempts at one order. */
    creationSeq: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
    status: stopStatus().notNull().default('pending'),
    /** The planned drive from the previous stop with coordinates, or from the route's location. */
    legDistanceM: integer(),
    legDurationSeconds: integer(),
    checkInLat: doublePrecision(),
    checkInLng: doublePrecision(),
    checkInAccuracyM: integer(),
    checkInAt: dateTime(),
    distanceM: integer(),
    flag: text().$type<CheckInFlag>(),
    note: text(),
    failReason: text().$type<FailReason>(),
    failNote: text(),
    refusedLines: jsonb().$type<RefusedLine[]>().notNull().default([]),
    /** When the stop became delivered or failed. */
    closedAt: dateTime(),
    closedBy: uuid().references(() => users.id),
    /** The driver at the time of closing, so that a later change of driver cannot alter the proof. */
    closingDriverId: uuid().references(() => users.id),
    removedAt: dateTime(),
  },
  (table) => [
    index().on(table.routeId),
    index().on(table.orderId),
    index()
      .on(table.closedAt)
      .where(sql`closed_at is not null`),
    index('stops_failed_index')
      .on(table.orderId)
      .where(sql`status = 'failed'`),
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

/** One JPEG per stop and user. The proof shows the photo of the user who closed the stop. */
export const stopPhotos = pgTable(
  'stop_photos',
  {
    stopId: defineReferenceColumn(() => stops.id),
    takenBy: defineReferenceColumn(() => users.id),
    takenAt: dateTime().notNull(),
    bytes: binaryData().notNull(),
  },
  (table) => [primaryKey({ columns: [table.stopId, table.takenBy] })],
);
