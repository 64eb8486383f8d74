import './messageEventPolyfill';

import { debounce, random } from 'es-toolkit';
import ReconnectingWebSocket from 'partysocket/ws';

import {
  closeCodes,
  EVENT_SOCKET_PATH,
  HEARTBEAT_INTERVAL_MS,
  socketMessageSchema,
  type SocketMessage,
} from '@/domain/api/eventSocket';

import { parseJson } from '../storage/keyValueStorage';

const IDLE_TIMEOUT_MS = HEARTBEAT_INTERVAL_MS + 15_000;

type MessageListener = (message: SocketMessage) => void;

interface EventSocketOptions {
  apiBaseUrl: string;
  token: string;
  onSessionRefused: () => void;
}

const listeners = new Set<MessageListener>();
let lastMessageAtMs = Date.now();

/** Returns a function that removes `listener`. */
export function addSocketListener(listener: MessageListener): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** Passes the server's messages to the listeners, reconnecting until the returned function is called. */
export function openEventSocket({ apiBaseUrl, token, onSessionRefused }: EventSocketOptions): () => void {
  const absoluteUrl = apiBaseUrl.startsWith('/') ? window.location.origin + apiBaseUrl : apiBaseUrl;
  const socket = new ReconnectingWebSocket(absoluteUrl.replace(/^http/, 'ws') + EVENT_SOCKET_PATH, null, {
    // Random delays spread the reconnects that follow a server restart.
    minReconnectionDelay: random(500, 2_000),
    maxReconnectionDelay: random(10_000, 15_000),
    connectionTimeout: 15_000,
  });
  const restartIdleTimer = debounce(() => socket.reconnect(), IDLE_TIMEOUT_MS);

  socket.onopen = () => {
    restartIdleTimer();
    socket.send(JSON.stringify({ token, disconnectedMs: Date.now() - lastMessageAtMs }));
  };
  socket.onclose = ({ code }) => {
    restartIdleTimer.cancel();
    if (code === closeCodes.unauthenticated) onSessionRefused();
  };
  socket.onmessage = ({ data }: MessageEvent<string>) => {
    restartIdleTimer();
    lastMessageAtMs = Date.now();
    const message = parseJson(data, socketMessageSchema);
    if (message) for (const notifyListener of listeners) notifyListener(message);
  };

  return () => {
    restartIdleTimer.cancel();
    socket.close();
  };
}
