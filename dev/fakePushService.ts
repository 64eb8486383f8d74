import '@/lib/events/messageEventPolyfill';

import ReconnectingWebSocket from 'partysocket/ws';

import { notificationContentSchema, type NotificationContent } from '@/domain/notifications/schemas';
import { createId } from '@/lib/createId';
import type { PushHandler, PushService } from '@/lib/push/pushService';

/** Evaluating the development bundle can block the thread for longer than the default timeout of 4 s. */
const CONNECTION_TIMEOUT_MS = 60_000;

interface FakePushService extends PushService {
  emitNotification: (content: NotificationContent) => Promise<void>;
}

/** Emits notifications on demand. The server does not store them, so they are not in the in-app list. */
export function createFakePushService(): FakePushService {
  const handlers = new Set<PushHandler>();
  return {
    register: () => Promise.resolve('fake-device-token'),
    onMessage(handler) {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },
    async emitNotification(content) {
      const notification = {
        id: createId(),
        type: content.type,
        content,
        recordCount: 1,
        createdAt: new Date().toISOString(),
        readAt: null,
      };
      for (const handleMessage of handlers) await handleMessage(notification);
    },
  };
}

/** Emits whatever the dev console's push buttons send. */
export function forwardConsolePushes(apiBaseUrl: string, service: FakePushService): void {
  const url = apiBaseUrl.replace(/^http/, 'ws').replace(/\/api$/, '/dev/push');
  const socket = new ReconnectingWebSocket(url, [], { connectionTimeout: CONNECTION_TIMEOUT_MS });
  socket.onmessage = ({ data }: MessageEvent<string>) =>
    void service.emitNotification(notificationContentSchema.parse(JSON.parse(data)));
}
