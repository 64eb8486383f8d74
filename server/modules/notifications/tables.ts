import { sql } from 'drizzle-orm';
import {
  boolean,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';

import type { Device, NotificationContent, NotificationType } from '@/domain/notifications/schemas';
import {
  dateTime,
  defineIdColumn,
  defineNowColumn,
  defineReferenceColumn,
  defineSearchColumn,
} from '@/server/db/columns';
import { users } from '@/server/modules/users/tables';

export const notifications = pgTable('notifications', {
  id: defineIdColumn(),
  type: text().$type<NotificationType>().notNull(),
  content: jsonb().$type<NotificationContent>().notNull(),
  recordCount: integer().notNull(),
  createdAt: defineNowColumn(),
  searchText: defineSearchColumn(
    `coalesce(content->>'orderNumber', '') || ' ' || coalesce(content->>'productName', '')`,
  ),
});

/** One row per notification and recipient. The API identifies a notification by this table's `id`. */
export const userNotifications = pgTable(
  'user_notifications',
  {
    id: defineIdColumn(),
    notificationId: uuid()
      .notNull()
      .references(() => notifications.id, { onDelete: 'cascade' }),
    /** A foreign key would make every order and stock write lock its recipients' rows. */
    userId: uuid().notNull(),
    deliveredDeviceIds: uuid().array().notNull().default([]),
    createdAt: defineNowColumn(),
    readAt: dateTime(),
  },
  (table) => [
    index().on(table.notificationId, table.userId),
    index('user_notifications_list_index').on(table.userId, table.createdAt, table.id, table.notificationId),
    index('user_notifications_unread_index')
      .on(table.userId, table.createdAt)
      .where(sql`read_at is null`),
  ],
);

/** A type without a row is enabled. */
export const notificationPrefs = pgTable(
  'notification_prefs',
  {
    userId: defineReferenceColumn(() => users.id),
    type: text().$type<NotificationType>().notNull(),
    enabled: boolean().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.type] })],
);

/** A shared phone has one row per user. */
export const devices = pgTable(
  'devices',
  {
    id: defineIdColumn(),
    userId: defineReferenceColumn(() => users.id),
    token: text().notNull(),
    platform: text().$type<Device['platform']>().notNull(),
    createdAt: defineNowColumn(),
  },
  (table) => [uniqueIndex().on(table.userId, table.token)],
);
