import { random } from 'es-toolkit';
import type { WebSocket } from 'ws';

import type { ChangeEvent } from '@/domain/api/changeEvents';
import type { SocketMessage } from '@/domain/api/eventSocket';

const MAX_BATCH_DELAY_MS = 500;
/** As a share of `refetchGapMs`, so that an instance with few sockets has almost no delay. */
const BATCH_DELAY_RATIO = 1 / 30;

export type MessageSender = (message: SocketMessage, homeLocationId?: string | null) => void;

/**
 * Returns a function that sends messages to `socket`. Most changes happen at locations other than the user's
 * `homeLocationId`, and a frame for each would cost every socket a write per commit, so those are batched.
 */
export function createMessageSender(socket: Pick<WebSocket, 'send'>): MessageSender {
  const pendingEvents: ChangeEvent[] = [];
  let timer: ReturnType<typeof setTimeout> | undefined;

  function writeMessage(message: SocketMessage): void {
    socket.send(JSON.stringify(message));
  }

  function flushEvents(refetchGapMs: number | undefined): void {
    clearTimeout(timer);
    timer = undefined;
    writeMessage({ type: 'changes', events: pendingEvents.splice(0), refetchGapMs });
  }

  return (message, homeLocationId) => {
    if (message.type !== 'changes') return writeMessage(message);
    const { events, refetchGapMs } = message;
    pendingEvents.push(...events);
    const isOtherLocation =
      homeLocationId && events.every(({ locationId }) => locationId && locationId !== homeLocationId);
    if (!isOtherLocation || !refetchGapMs) return flushEvents(refetchGapMs);
    // The random factor keeps the sockets' writes out of one event loop iteration.
    const delayMs = Math.min(refetchGapMs * BATCH_DELAY_RATIO, MAX_BATCH_DELAY_MS) * random(0.5, 1);
    timer ??= setTimeout(flushEvents, delayMs, refetchGapMs);
  };
}
