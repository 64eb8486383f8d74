import type { ReactNode } from 'react';

import { NotificationsScreen } from '@/components/notifications';

export default function NotificationsRoute(): ReactNode {
  return <NotificationsScreen />;
}
