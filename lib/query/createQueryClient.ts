import { notifyManager, QueryClient } from '@tanstack/react-query';
import { randomInt } from 'es-toolkit';

import { TransportError } from '@/lib/errors';

export function createQueryClient(): QueryClient {
  // Cache updates must render in the same pass as the outbox update that accompanies them. With the
  // default timer, a screen could show an accepted command twice, or not at all, for one frame.
  notifyManager.setScheduler((callback) => queueMicrotask(callback));

  return new QueryClient({
    defaultOptions: {
      queries: {
        // Offline, a fetch fails at once. A paused one would leave pull-to-refresh spinning.
        networkMode: 'always',
        refetchOnReconnect: true,
        // Devices that reconnect together after a server restart would otherwise keep polling together.
        refetchInterval: randomInt(50_000, 60_000),
        gcTime: 30 * 60_000,
        retry: (failureCount, error) =>
          failureCount < 1 &&
          error instanceof TransportError &&
          ['unreachable', 'foreign_reply'].includes(error.failure),
      },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}
