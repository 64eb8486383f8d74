import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import { getRequestListener } from '@hono/node-server';

export interface LoopbackServer {
  /** The origin, without a trailing slash. */
  url: string;
  /** Also drops open connections, including requests that were never answered. */
  close: () => Promise<void>;
}

/** Serves `handleRequest`, such as a Hono app's `fetch`, on 127.0.0.1. Port 0 selects a free port. */
export async function startLoopbackServer(
  handleRequest: (request: Request) => Response | Promise<Response>,
  port = 0,
): Promise<LoopbackServer> {
  const listener = getRequestListener(handleRequest, { overrideGlobalObjects: false });
  const server = createServer((request, response) => void listener(request, response));
  await once(server.listen(port, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    async close() {
      const closed = once(server.close(), 'close');
      server.closeAllConnections();
      await closed;
    },
  };
}
