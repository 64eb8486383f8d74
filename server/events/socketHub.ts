import { attempt, random } from 'es-toolkit';
import type { WebSocket } from 'ws';

import { entityTypeSchema, type ChangeEvent, type EntityType } from '@/domain/api/changeEvents';
import { closeCodes, HEARTBEAT_INTERVAL_MS, socketCredentialsSchema } from '@/domain/api/eventSocket';
import type { User } from '@/domain/users/schemas';
import type { ServerContext } from '@/server/context';
import { ProblemError } from '@/server/http/problems';
import { authenticateToken } from '@/server/modules/auth/sessions';

import { startChangeListener } from './changeListener';
import { loadMessageBuilder } from './eventAudience';
import { createMessageSender, type MessageSender } from './messageSender';

const CREDENTIALS_TIMEOUT_MS = 10_000;
/** Covers the events that were in transit when a client received its last message. */
const MAX_EVENT_DELAY_MS = 5_000;
/** A session expires without a change event, so it is also checked at this interval. */
const SESSION_CHECK_INTERVAL_MS = 5 * 60_000;

/** Bounds the refetches that events cause on an instance, which would grow with the square of its users. */
const REFETCH_GAP_PER_SOCKET_MS = 60;

interface Subscriber {
  token: string;
  user: User;
  checkedAtMs: number;
  hasAnsweredPing: boolean;
  sendMessage: MessageSender;
}

interface SocketHub {
  acceptSocket: (socket: WebSocket) => void;
  close: () => Promise<void>;
}

/**
 * Forwards change events and notifications to this instance's sockets. Whenever an event may have been
 * lost, the sockets are closed, because a client refetches what it missed when it reconnects.
 */
export async function startSocketHub(context: ServerContext): Promise<SocketHub> {
  const { db, logger } = context;
  const subscribers = new Map<WebSocket, Subscriber>();
  const pendingEvents: ChangeEvent[] = [];
  let forwarding = Promise.resolve();
  let isListening = false;
  const changeTimesMs = new Map<EntityType, number>();

  function closeSocket(socket: WebSocket, code: number, reason?: string): void {
    subscribers.delete(socket);
    socket.close(code, reason);
  }

  function closeSubscribers(): void {
    for (const socket of subscribers.keys()) closeSocket(socket, closeCodes.tryAgainLater);
  }

  /** Subscribes `socket` as the current user of `token`, or closes it. */
  async function checkSession(socket: WebSocket, token: string): Promise<void> {
    try {
      const { user } = await authenticateToken(db, token);
      if (!isListening) return closeSocket(socket, closeCodes.tryAgainLater);
      if (socket.readyState !== socket.OPEN) return;
      const sendMessage = subscribers.get(socket)?.sendMessage ?? createMessageSender(socket);
      subscribers.set(socket, { token, user, checkedAtMs: Date.now(), hasAnsweredPing: true, sendMessage });
    } catch (error) {
      if (error instanceof ProblemError) closeSocket(socket, closeCodes.unauthenticated, error.problem.code);
      else closeSocket(socket, closeCodes.tryAgainLater);
    }
  }

  async function forwardPendingEvents(): Promise<void> {
    const events = pendingEvents.splice(0);
    const changedUserIds = new Set(events.filter((event) => event.entityType === 'user').map(({ id }) => id));
    const changedSubscribers = [...subscribers].filter(([, { user }]) => changedUserIds.has(user.id));
    await Promise.all(changedSubscribers.map(([socket, { token }]) => checkSession(socket, token)));
    const buildMessages = await loadMessageBuilder(db, events);
    const refetchGapMs = subscribers.size * REFETCH_GAP_PER_SOCKET_MS;
    for (const { user, sendMessage } of subscribers.values()) {
      for (const message of buildMessages(user, refetchGapMs)) sendMessage(message, user.homeLocationId);
    }
  }

  /** Events that arrive while a batch is being forwarded share the next batch. */
  function enqueueEvents(events: ChangeEvent[]): void {
    for (const { entityType } of events) changeTimesMs.set(entityType, performance.now());
    if (subscribers.size === 0) return;
    const isScheduled = pendingEvents.length > 0;
    pendingEvents.push(...events);
    if (isScheduled) return;
    forwarding = forwarding.then(forwardPendingEvents).catch((error: unknown) => {
      logger.warn({ error }, 'change events were not forwarded');
      closeSubscribers();
    });
  }

  async function subscribeSocket(socket: WebSocket, message: Buffer, openedAtMs: number): Promise<void> {
    const [, credentials] = attempt(() => socketCredentialsSchema.parse(JSON.parse(message.toString())));
    if (!credentials) return closeSocket(socket, closeCodes.unauthenticated, 'expected JSON with token');
    await checkSession(socket, credentials.token);
    // A sign-out during the first check published its event before the socket was subscribed.
    if (subscribers.has(socket)) await checkSession(socket, credentials.token);
    const disconnectedAtMs = openedAtMs - credentials.disconnectedMs - MAX_EVENT_DELAY_MS;
    const entityTypes = [...changeTimesMs].flatMap(([type, timeMs]) =>
      timeMs >= disconnectedAtMs ? type : [],
    );
    subscribers.get(socket)?.sendMessage({ type: 'ready', entityTypes });
  }

  /** The ping detects a dead or stalled client. Clients cannot observe pings, so they also get a message. */
  function sendHeartbeat(socket: WebSocket): void {
    const subscriber = subscribers.get(socket);
    if (!subscriber) return;
    if (!subscriber.hasAnsweredPing) return socket.terminate();
    subscriber.hasAnsweredPing = false;
    socket.ping();
    subscriber.sendMessage({ type: 'heartbeat' });
    if (Date.now() - subscriber.checkedAtMs > SESSION_CHECK_INTERVAL_MS)
      void checkSession(socket, subscriber.token);
  }

  function scheduleHeartbeats(socket: WebSocket): void {
    // A client answers a heartbeat with a request, so each socket gets its own phase.
    let timer = setTimeout(runHeartbeat, HEARTBEAT_INTERVAL_MS * random(0.25, 1));
    function runHeartbeat(): void {
      timer = setTimeout(runHeartbeat, HEARTBEAT_INTERVAL_MS);
      sendHeartbeat(socket);
    }
    socket.on('close', () => clearTimeout(timer));
  }

  function acceptSocket(socket: WebSocket): void {
    const openedAtMs = performance.now();
    const timer = setTimeout(
      () => closeSocket(socket, closeCodes.unauthenticated, 'no token'),
      CREDENTIALS_TIMEOUT_MS,
    );
    socket.once('message', (message: Buffer) => {
      clearTimeout(timer);
      void subscribeSocket(socket, message, openedAtMs);
    });
    socket.on('pong', () => {
      const subscriber = subscribers.get(socket);
      if (subscriber) subscriber.hasAnsweredPing = true;
    });
    socket.on('close', () => {
      clearTimeout(timer);
      subscribers.delete(socket);
    });
    scheduleHeartbeats(socket);
  }

  const stopListener = await startChangeListener(context, {
    onEvents: enqueueEvents,
    onStatusChange: (isConnected) => {
      isListening = isConnected;
      for (const entityType of entityTypeSchema.options) changeTimesMs.set(entityType, performance.now());
      if (!isConnected) closeSubscribers();
    },
  });

  return {
    acceptSocket,
    close: async () => {
      await stopListener();
      await forwarding;
    },
  };
}
