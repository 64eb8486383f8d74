import { join } from 'node:path';

import type { Logger } from 'pino';

import { createAdapters, type Adapters } from './adapters';
import { createApp } from './app';
import type { ServerConfig } from './config';
import { createPool } from './db/pool';
import { startListener } from './http/listener';
import { createWebAppRouter } from './http/webApp';

interface RunningServer {
  port: number;
  /** Waits for the requests and jobs in progress. */
  close: () => Promise<void>;
}

/** Serves the API and the web app. It runs only from the build, where `worker.js` and `../web` exist. */
export async function startServer(
  config: ServerConfig,
  logger: Logger,
  adapterOverrides: Partial<Adapters> = {},
): Promise<RunningServer> {
  const adapters = {
    ...createAdapters(config, new URL('./worker.js', import.meta.url)),
    ...adapterOverrides,
  };
  const app = await createApp({ config, logger, pool: createPool(config, logger), adapters });
  app.router.route('/', createWebAppRouter(join(import.meta.dirname, '../web')));

  const listener = await startListener(app.router, config.HOST, config.PORT);
  logger.info({ host: config.HOST, port: listener.port }, 'listening');
  return {
    port: listener.port,
    close: async () => {
      await listener.close();
      await app.close();
    },
  };
}
