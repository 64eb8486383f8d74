import { and, desc, eq, getTableColumns, gte, isNull, sql, type SQL } from 'drizzle-orm';
import { pick } from 'es-toolkit';

import type { ListQuery, Page } from '@/domain/api/pagination';
import { getNotificationTypes } from '@/domain/notifications/rules';
import type {
  Device,
  NotificationPref,
  NotificationType,
  UserNotification,
} from '@/domain/notifications/schemas';
import type { User } from '@/domain/users/schemas';
import { matchAny, matchFilter, matchSearchTerm } from '@/server/db/conditions';
import type { Database } from '@/server/db/pool';
import { searchPage } from '@/server/db/search';
import { selectPage } from '@/server/http/pagination';

import { notificationPrefs, notifications, userNotifications } from './tables';

/** Only this many of the newest unread notifications are counted or delivered late. */
const MAX_UNREAD_COUNT = 100;

const notificationColumns = {
  ...pick(getTableColumns(notifications), ['type', 'content', 'recordCount']),
  ...pick(getTableColumns(userNotifications), ['id', 'createdAt', 'readAt']),
};

const isSameNotification = eq(notifications.id, userNotifications.notificationId);

export function matchUnread(userId: string): SQL | undefined {
  return and(eq(userNotifications.userId, userId), isNull(userNotifications.readAt));
}

export function listNotifications(
  db: Database,
  userId: string,
  query: ListQuery & { type?: NotificationType },
): Promise<Page<UserNotification>> {
  const columns = { createdAt: userNotifications.createdAt, id: userNotifications.id };
  return selectPage(query, { columns, direction: 'desc' }, (page) => {
    const contentCondition = and(
      matchFilter(notifications.type, query.type),
      matchSearchTerm(notifications.searchText, query.search),
    );
    return searchPage(db, page, {
      idColumn: userNotifications.id,
      filterCondition: and(page.cursorCondition, eq(userNotifications.userId, userId)),
      indexLookups: [
        { condition: sql`notification_id in (select id from notifications where ${contentCondition})` },
      ],
      rowCondition:
        contentCondition && sql`(select ${contentCondition} from notifications where ${isSameNotification})`,
      scanFactors: [4],
      selectRows: (condition) =>
        db
          .select(notificationColumns)
          .from(userNotifications)
          .innerJoin(notifications, isSameNotification)
          .where(condition)
          .orderBy(...page.orderBy)
          .limit(page.limit),
    });
  });
}

export async function countUnread(db: Database, userId: string): Promise<{ unreadCount: number }> {
  const unreadRows = db
    .select({ userId: userNotifications.userId })
    .from(userNotifications)
    .where(matchUnread(userId))
    .limit(MAX_UNREAD_COUNT);
  return { unreadCount: await db.$count(unreadRows.as('unread')) };
}

export async function listNotificationPrefs(db: Database, user: User): Promise<NotificationPref[]> {
  const storedPrefs = await db.select().from(notificationPrefs).where(eq(notificationPrefs.userId, user.id));
  return getNotificationTypes(user.role).map(
    (type) => storedPrefs.find((pref) => pref.type === type) ?? { userId: user.id, type, enabled: true },
  );
}

/** False for the `pending_label` notification of a single order whose `labelStatus` has changed since. */
const isStillAccurate = sql`case when ${notifications.type} = 'pending_label' and ${notifications.recordCount} = 1
  then ${notifications.content}->>'labelStatus' =
    (select label_status::text from orders where id = (${notifications.content}->>'orderId')::uuid)
  else true end`;

export async function listUndeliveredNotifications(
  db: Database,
  device: Device,
): Promise<UserNotification[]> {
  const rows = await db
    .select({ notification: notificationColumns, deviceIds: userNotifications.deliveredDeviceIds })
    .from(userNotifications)
    .innerJoin(notifications, isSameNotification)
    .where(
      and(matchUnread(device.userId), gte(userNotifications.createdAt, device.createdAt), isStillAccurate),
    )
    .orderBy(desc(userNotifications.createdAt))
    .limit(MAX_UNREAD_COUNT);
  return rows.flatMap((row) => (row.deviceIds.includes(device.id) ? [] : row.notification)).reverse();
}

export function getNotifications(
  db: Database,
  ids: readonly string[],
): Promise<(UserNotification & { userId: string })[]> {
  return db
    .select({ ...notificationColumns, userId: userNotifications.userId })
    .from(userNotifications)
    .innerJoin(notifications, isSameNotification)
    .where(matchAny(userNotifications.id, ids))
    .orderBy(userNotifications.createdAt);
}
