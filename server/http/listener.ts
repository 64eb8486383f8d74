import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

import { serve } from '@hono/node-server';
import { WebSocketServer } from 'ws';

import { closeCodes } from '@/domain/api/eventSocket';

import type { Router } from './apiRouter';

/** A client sends only its session token. */
const MAX_SOCKET_MESSAGE_BYTES = 1_024;

interface Listener {
  port: number;
  /** Stops accepting connections, closes the WebSockets and waits for the requests in progress. */
  close: () => Promise<void>;
}

export async function startListener(router: Router, hostname: string, port: number): Promise<Listener> {
  const socketServer = new WebSocketServer({ noServer: true, maxPayload: MAX_SOCKET_MESSAGE_BYTES });
  const server = serve({ fetch: router.fetch, hostname, port, websocket: { server: socketServer } });
  await once(server, 'listening');
  return {
    port: (server.address() as AddressInfo).port,
    close: async () => {
      const closed = once(server.close(), 'close');
      socketServer.close();
      for (const socket of socketServer.clients) {
        socket.close(closeCodes.goingAway);
        // A phone without signal would never answer the closing handshake.
        socket.terminate();
      }
      await closed;
    },
  };
}
