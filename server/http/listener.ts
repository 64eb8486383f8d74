import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

import { serve } from '@hono/node-server';

import type { Router } from './apiRouter';

interface Listener {
  port: number;
  /** Stops accepting connections and waits for the requests in progress. */
  close: () => Promise<void>;
}

export async function startListener(router: Router, hostname: string, port: number): Promise<Listener> {
  const server = serve({ fetch: router.fetch, hostname, port });
  await once(server, 'listening');
  return {
    port: (server.address() as AddressInfo).port,
    close: async () => {
      await once(server.close(), 'close');
    },
  };
}
