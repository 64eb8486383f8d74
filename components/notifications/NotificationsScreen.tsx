import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { ActionBar, Button, EmptyState, IconButton, PagedList } from '@/components/core';
import { ScreenLayout } from '@/components/shell';
import { useAlertOpener } from '@/hooks/push/useAlertOpener';
import { useBusinessClock } from '@/hooks/useBusinessClock';
import { useMarkNotificationsRead, useNotifications, useUnreadCount } from '@/hooks/useNotifications';

import { AlertPermissionBanner } from './AlertPermissionBanner';
import { NotificationRow } from './NotificationRow';

function openSettings(): void {
  router.push('/settings');
}

export function NotificationsScreen(): ReactNode {
  const query = useNotifications();
  const unreadCount = useUnreadCount();
  const markRead = useMarkNotificationsRead();
  const openTarget = useAlertOpener();
  const { nowMs } = useBusinessClock();
  return (
    <ScreenLayout
      title="Notifications"
      isScrollable={false}
      actions={<IconButton icon="settings" label="Notification settings" onPress={openSettings} />}
      footer={
        unreadCount > 0 && (
          <ActionBar>
            <Button
              variant="secondary"
              icon="done-all"
              label="Mark all as read"
              isLoading={markRead.isPending}
              onPress={() => void markRead.submit({ body: {} })}
            />
          </ActionBar>
        )
      }
    >
      <PagedList
        query={query}
        header={<AlertPermissionBanner />}
        getItemKey={(notification) => notification.id}
        renderItem={(notification) => (
          <NotificationRow notification={notification} nowMs={nowMs} onOpen={openTarget} />
        )}
        empty={
          <EmptyState
            icon="notifications-none"
            title="No notifications yet"
            message="Work that needs you appears here, and stays for 30 days."
            action={{ label: 'Choose what you get', variant: 'secondary', onPress: openSettings }}
          />
        }
      />
    </ScreenLayout>
  );
}
