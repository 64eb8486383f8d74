import { groupBy, sumBy } from 'es-toolkit';

import type { Role } from '@/domain/auth/permissions';

import {
  notificationTypeSchema,
  type NotificationContent,
  type NotificationType,
  type UserNotification,
} from './schemas';

/** Whether a role is notified for every location, for its home location, or as the route's driver. */
type RecipientScope = 'company' | 'location' | 'driver';

export const recipientScopes: Record<NotificationType, Partial<Record<Role, RecipientScope>>> = {
  new_order: { office: 'company', manager: 'company' },
  pending_label: { warehouse: 'location', office: 'company', manager: 'company' },
  low_stock: { warehouse: 'location', office: 'company', manager: 'company' },
  route_assigned: { driver: 'driver', manager: 'driver' },
};

/** One action that exceeds this count, for one location or driver, raises a single notification. */
const maxSeparateCounts: Record<NotificationType, number> = {
  new_order: 1,
  pending_label: 1,
  low_stock: 10,
  route_assigned: 10,
};

export function getNotificationTypes(role: Role): NotificationType[] {
  return notificationTypeSchema.options.filter((type) => role in recipientScopes[type]);
}

function countRecords(content: NotificationContent): number {
  return content.type === 'new_order' ? content.orderCount : 1;
}

/** Converts everything that one action reported into the notifications to store. */
export function mergeNotifications(
  contents: readonly NotificationContent[],
): Pick<UserNotification, 'content' | 'recordCount'>[] {
  const groups = groupBy(
    contents,
    (content): string => `${content.type}:${'driverId' in content ? content.driverId : content.locationId}`,
  );
  return Object.values(groups).flatMap((group) => {
    const [firstContent] = group;
    return firstContent && group.length > maxSeparateCounts[firstContent.type]
      ? { content: firstContent, recordCount: sumBy(group, countRecords) }
      : group.map((content) => ({ content, recordCount: countRecords(content) }));
  });
}
