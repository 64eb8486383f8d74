import { notificationEndpoints as endpoints } from '@/domain/notifications/endpoints';
import { defineCommand } from '@/server/http/command';
import { defineRoute } from '@/server/http/route';

import { acknowledgeNotifications, getDevice } from './deviceDelivery';
import {
  countUnread,
  listNotificationPrefs,
  listNotifications,
  listUndeliveredNotifications,
} from './queries';
import { markNotificationsRead, registerDevice, setNotificationPref } from './recipientState';

export const notificationRoutes = [
  defineRoute(endpoints.listNotifications, ({ db, actor }, { query }) =>
    listNotifications(db, actor.id, query),
  ),
  defineRoute(endpoints.getUnreadCount, ({ db, actor }) => countUnread(db, actor.id)),
  defineCommand(endpoints.markNotificationsRead, async (tx, { body }) => {
    await markNotificationsRead(tx, body.ids);
    return countUnread(tx.db, tx.actor.id);
  }),
  defineRoute(endpoints.listNotificationPrefs, async ({ db, actor }) => ({
    items: await listNotificationPrefs(db, actor),
  })),
  defineCommand(endpoints.setNotificationPref, (tx, { body }) => setNotificationPref(tx, body)),
  defineCommand(endpoints.registerDevice, (tx, { body }) => registerDevice(tx, body)),
  defineRoute(endpoints.listUndeliveredNotifications, async ({ db, actor }, { params }) => ({
    items: await listUndeliveredNotifications(db, await getDevice(db, actor.id, params.id)),
  })),
  defineRoute(endpoints.acknowledgeNotifications, async ({ db, actor }, { params, body }) =>
    acknowledgeNotifications(db, { device: await getDevice(db, actor.id, params.id), ids: body.ids }),
  ),
];
