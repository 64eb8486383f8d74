import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Badge, IconButton } from '@/components/core';
import { useUnreadCount } from '@/hooks/useNotifications';

export function NotificationBell(): ReactNode {
  const unreadCount = useUnreadCount();
  return (
    <IconButton
      icon={unreadCount > 0 ? 'notifications' : 'notifications-none'}
      label="Notifications"
      badgeCount={unreadCount}
      onPress={() => router.push('/notifications')}
    />
  );
}

export function UnreadBadge(): ReactNode {
  return <Badge count={useUnreadCount()} />;
}
