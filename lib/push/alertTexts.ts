import { sumBy } from 'es-toolkit';

import {
  notificationTypeSchema,
  type NotificationContent,
  type NotificationType,
  type UserNotification,
} from '@/domain/notifications/schemas';

import { formatCount, formatNumber, formatWeekdayDate } from '../format';
import type { NotificationAlert } from './alerts';

interface AlertText {
  title: string;
  body: string;
  path: string;
}

const recordNouns: Record<NotificationType, [singular: string, plural?: string]> = {
  new_order: ['new order'],
  pending_label: ['label pending', 'labels pending'],
  low_stock: ['product low on stock', 'products low on stock'],
  route_assigned: ['route assigned', 'routes assigned'],
};

function describeRecord(content: NotificationContent): AlertText {
  switch (content.type) {
    case 'new_order':
      return {
        title: 'New order',
        body: `${content.orderNumber} came in.`,
        path: `/order/${content.orderId}`,
      };
    case 'pending_label':
      return {
        ...(content.labelStatus === 'failed'
          ? { title: 'Label failed', body: `The label for ${content.orderNumber} couldn't be made.` }
          : { title: 'Label pending', body: `${content.orderNumber} needs a carrier's label.` }),
        path: `/order/${content.orderId}`,
      };
    case 'low_stock':
      return {
        title: 'Low stock',
        body: `${content.productName}: ${content.available > 0 ? formatNumber(content.available) : 'none'} available at ${content.locationName}.`,
        path: `/product/${content.productId}?locationId=${content.locationId}`,
      };
    case 'route_assigned':
      return {
        title: 'Route assigned',
        body: `You have ${formatCount(content.stopCount, 'stop')} on ${formatWeekdayDate(content.date)}.`,
        path: `/route/${content.routeId}`,
      };
  }
}

function describeRecordList(content: NotificationContent, recordCount: number): AlertText {
  const title = formatCount(recordCount, ...recordNouns[content.type]);
  const others = `and ${formatNumber(recordCount - 1)} more`;
  switch (content.type) {
    case 'new_order':
      return {
        title,
        body: `${content.orderNumber} ${others} came in.`,
        path: `/orders?status=new&fulfillmentLocationId=${content.locationId}`,
      };
    case 'pending_label':
      return {
        title,
        body: `${content.orderNumber} ${others} need a label.`,
        path: `/orders?labelStatus=pending,failed&fulfillmentLocationId=${content.locationId}`,
      };
    case 'low_stock':
      return {
        title,
        body: `${content.productName} ${others} at ${content.locationName}.`,
        path: `/inventory?isLowStock=true&locationId=${content.locationId}`,
      };
    case 'route_assigned':
      return { title, body: `One on ${formatWeekdayDate(content.date)} ${others}.`, path: '/deliveries' };
  }
}

export function describeNotification({ id, content, recordCount }: UserNotification): NotificationAlert {
  const { path, ...text } =
    recordCount > 1 ? describeRecordList(content, recordCount) : describeRecord(content);
  return { ...text, target: { path, notificationId: id } };
}

export function summarizeNotifications(notifications: readonly UserNotification[]): NotificationAlert {
  const counts = notificationTypeSchema.options.flatMap((type) => {
    const recordCount = sumBy(notifications, (item) => (item.type === type ? item.recordCount : 0));
    return recordCount > 0 ? formatCount(recordCount, ...recordNouns[type]) : [];
  });
  return {
    title: formatCount(notifications.length, 'notification'),
    body: `${counts.join(', ')}.`,
    target: { path: '/notifications' },
  };
}
