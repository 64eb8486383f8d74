import type { UseQueryResult } from '@tanstack/react-query';

import { notificationApi } from '@/apis/notifications';
import type { NotificationPref, UserNotification } from '@/domain/notifications/schemas';
import { apiCache } from '@/store/queryCache';

import { useApiMutation, type ApiMutation } from './useApiMutation';
import { useApiQuery, useListQuery, type ListQueryResult } from './useApiQuery';

export function useNotifications(): ListQueryResult<UserNotification> {
  return useListQuery(notificationApi.listNotifications, { query: {} });
}

export function useUnreadCount(): number {
  return useApiQuery(notificationApi.getUnreadCount, {}).data?.unreadCount ?? 0;
}

export function useMarkNotificationsRead(): ApiMutation<typeof notificationApi.markNotificationsRead> {
  return useApiMutation(notificationApi.markNotificationsRead, {
    entityTypes: ['notification'],
    cacheReply: (reply) => apiCache.setReply(notificationApi.getUnreadCount, {}, reply),
  });
}

export function useNotificationPrefs(): UseQueryResult<{ items: NotificationPref[] }> {
  return useApiQuery(notificationApi.listNotificationPrefs, {});
}

export function useSetNotificationPref(): ApiMutation<typeof notificationApi.setNotificationPref> {
  return useApiMutation(notificationApi.setNotificationPref, {
    entityTypes: ['user'],
    cacheReply: (pref) =>
      apiCache.updateReplies(notificationApi.listNotificationPrefs, ({ items }) => ({
        items: items.map((item) => (item.type === pref.type ? pref : item)),
      })),
  });
}
