export { AlertPermissionBanner } from './AlertPermissionBanner';
export { notificationAppearances } from './notificationAppearances';
export { NotificationBell, UnreadBadge } from './NotificationBell';
export { NotificationsScreen } from './NotificationsScreen';
