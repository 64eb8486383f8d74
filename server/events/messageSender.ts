import { random } from 'es-toolkit';
import type { WebSocket } from 'ws';

import type { ChangeEvent } from '@/domain/api/changeEvents';
import type { SocketMessage } from '@/domain/api/eventSocket';
import type { UserNotification } from '@/domain/notifications/schemas';

const MAX_BATCH_DELAY_MS = 500;
/** As a share of `refetchGapMs`, so that an instance with few sockets has almost no delay. */
const BATCH_DELAY_RATIO = 1 / 30;

export type MessageSender = (message: SocketMessage, homeLocationId?: string | null) => void;

/**
 * Most changes happen at other locations, and a frame for each would cost every socket a write per commit.
 * A notification is acknowledged by each recipient, so sending it to all at once would cause a request burst.
 */
function isBatchedEvent({ entityType, locationId }: ChangeEvent, homeLocationId?: string | null): boolean {
  return (
    entityType === 'notification' || Boolean(locationId && homeLocationId && locationId !== homeLocationId)
  );
}

/** Returns a function that sends messages to `socket`. Notifications are sent after their change events. */
export function createMessageSender(socket: Pick<WebSocket, 'send'>): MessageSender {
  const pendingEvents: ChangeEvent[] = [];
  const pendingNotifications: UserNotification[] = [];
  let timer: ReturnType<typeof setTimeout> | undefined;

  function writeMessage(message: SocketMessage): void {
    socket.send(JSON.stringify(message));
  }

  function flushBatch(refetchGapMs: number | undefined): void {
    clearTimeout(timer);
    timer = undefined;
    writeMessage({ type: 'changes', events: pendingEvents.splice(0), refetchGapMs });
    if (pendingNotifications.length > 0)
      writeMessage({ type: 'notifications', notifications: pendingNotifications.splice(0) });
  }

  return (message, homeLocationId) => {
    if (message.type === 'notifications' && timer)
      return void pendingNotifications.push(...message.notifications);
    if (message.type !== 'changes') return writeMessage(message);
    const { events, refetchGapMs } = message;
    pendingEvents.push(...events);
    if (!refetchGapMs || !events.every((event) => isBatchedEvent(event, homeLocationId)))
      return flushBatch(refetchGapMs);
    // The random factor keeps the sockets' writes out of one event loop iteration.
    const delayMs = Math.min(refetchGapMs * BATCH_DELAY_RATIO, MAX_BATCH_DELAY_MS) * random(0.5, 1);
    timer ??= setTimeout(flushBatch, delayMs, refetchGapMs);
  };
}
