import type { AlertTarget, SystemAlerts } from './alerts';

const tapListeners = new Set<(target: AlertTarget) => void>();
const openNotifications = new Set<Notification>();

/** Android's browsers expose `Notification`, but allow it only in a service worker. */
function isSupported(): boolean {
  return window.isSecureContext && 'Notification' in window && !navigator.userAgent.includes('Android');
}

export const systemAlerts: SystemAlerts = {
  getPermission() {
    if (!isSupported()) return Promise.resolve('unsupported');
    return Promise.resolve(Notification.permission === 'default' ? 'undetermined' : Notification.permission);
  },
  async requestPermission() {
    await Notification.requestPermission();
  },
  showAlert({ title, body, target }) {
    // Every open tab shows the alert, and the shared tag merges them.
    const notification = new Notification(title, {
      body,
      tag: target.notificationId ?? target.path,
      icon: '/favicon.ico',
    });
    openNotifications.add(notification);
    notification.onclose = () => openNotifications.delete(notification);
    notification.onclick = () => {
      window.focus();
      notification.close();
      for (const notifyListener of tapListeners) notifyListener(target);
    };
    return Promise.resolve();
  },
  dismissAlerts() {
    for (const notification of openNotifications) notification.close();
    return Promise.resolve();
  },
  addTapListener(listener) {
    tapListeners.add(listener);
    return () => tapListeners.delete(listener);
  },
};
