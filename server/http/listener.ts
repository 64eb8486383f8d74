import { once } from 'node:events';
import type { Server } from 'node:http';
import type { AddressInfo } from 'node:net';

import { serve } from '@hono/node-server';
import { delay } from 'es-toolkit';
import { WebSocketServer } from 'ws';

import { closeCodes } from '@/domain/api/eventSocket';

import type { Router } from './apiRouter';

/** A client sends only its session token. */
const MAX_SOCKET_MESSAGE_BYTES = 1_024;

/** Longer than the idle timeout of common proxies, so that the proxy closes a connection first. */
const KEEP_ALIVE_TIMEOUT_MS = 125_000;
const SHUTDOWN_TIMEOUT_MS = 20_000;
const SHUTDOWN_POLL_INTERVAL_MS = 20;

interface Listener {
  port: number;
  /** Stops accepting connections, closes the WebSockets and waits for the requests in progress. */
  close: () => Promise<void>;
}

export async function startListener(router: Router, hostname: string, port: number): Promise<Listener> {
  const socketServer = new WebSocketServer({ noServer: true, maxPayload: MAX_SOCKET_MESSAGE_BYTES });
  let runningHandlerCount = 0;
  const server = serve({
    fetch: async (request, bindings) => {
      runningHandlerCount += 1;
      try {
        return await router.fetch(request, bindings);
      } finally {
        runningHandlerCount -= 1;
      }
    },
    hostname,
    port,
    websocket: { server: socketServer },
  }) as Server;
  server.keepAliveTimeout = KEEP_ALIVE_TIMEOUT_MS;
  await once(server, 'listening');
  return {
    port: (server.address() as AddressInfo).port,
    close: async () => {
      const deadlineMs = performance.now() + SHUTDOWN_TIMEOUT_MS;
      const closed = once(server.close(), 'close');
      socketServer.close();
      for (const socket of socketServer.clients) {
        socket.close(closeCodes.goingAway);
        // A phone without signal would never answer the closing handshake.
        socket.terminate();
      }
      // `close` ends only the connections that are idle at that instant.
      server.prependListener('request', (_, response) => response.setHeader('connection', 'close'));
      const idleTimer = setInterval(() => server.closeIdleConnections(), SHUTDOWN_POLL_INTERVAL_MS);
      const deadlineTimer = setTimeout(() => server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
      await closed;
      clearInterval(idleTimer);
      clearTimeout(deadlineTimer);
      // A handler outlives its connection when the client disconnects.
      while (runningHandlerCount > 0 && performance.now() < deadlineMs)
        await delay(SHUTDOWN_POLL_INTERVAL_MS);
    },
  };
}
