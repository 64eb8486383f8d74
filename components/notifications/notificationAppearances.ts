import type { StatusAppearance } from '@/constants';
import type { NotificationType } from '@/domain/notifications/schemas';

export const notificationAppearances: Record<NotificationType, StatusAppearance & { description: string }> = {
  new_order: {
    label: 'New orders',
    description: 'Imported, or taken by a colleague',
    icon: 'inbox',
    tone: 'info',
  },
  pending_label: {
    label: 'Pending labels',
    description: 'A packed order needs its label',
    icon: 'label',
    tone: 'warning',
  },
  low_stock: {
    label: 'Low stock',
    description: 'A product reaches its reorder point',
    icon: 'trending-down',
    tone: 'warning',
  },
  route_assigned: {
    label: 'Route assigned',
    description: 'You are given a route to drive',
    icon: 'route',
    tone: 'transit',
  },
};
