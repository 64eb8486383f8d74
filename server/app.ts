import { upgradeWebSocket } from '@hono/node-server';
import { Hono } from 'hono';
import type { WebSocket } from 'ws';

import { EVENT_SOCKET_PATH } from '@/domain/api/eventSocket';

import type { ServerContext, ServerDependencies } from './context';
import { migrateDatabase } from './db/migrate';
import { createDatabase } from './db/pool';
import { createChangePublisher } from './events/changePublisher';
import { startSocketHub } from './events/socketHub';
import { createApiRouter, type Router } from './http/apiRouter';
import { createInstanceLimits } from './http/instanceLimits';
import { createMetrics } from './http/metrics';
import { createOpenApiRoute } from './http/openApi';
import { startJobRunner } from './jobs/runner';
import { jobHandlers, routes } from './modules';

export interface App {
  /** Serves `/api`. */
  router: Router;
  context: ServerContext;
  /** Finishes the running jobs, then closes the dependencies. */
  close: () => Promise<void>;
}

/** Migrates the database, starts the job runner and builds the API. */
export async function createApp(dependencies: ServerDependencies): Promise<App> {
  const { config, pool, logger, adapters } = dependencies;
  await migrateDatabase(pool);

  const { publishChanges, flushChanges } = createChangePublisher(pool, logger);
  const context: ServerContext = {
    ...dependencies,
    db: createDatabase(pool),
    jobHandlers: new Map(jobHandlers.map((handler) => [handler.name, handler])),
    limits: createInstanceLimits(config),
    metrics: config.METRICS_TOKEN ? createMetrics(pool, config.METRICS_TOKEN) : null,
    publishChanges,
  };
  const jobRunner = await startJobRunner(context);
  const socketHub = await startSocketHub(context);

  const router: Router = new Hono();
  router.get(
    `/api${EVENT_SOCKET_PATH}`,
    upgradeWebSocket(() => ({ onOpen: (_, { raw }) => socketHub.acceptSocket(raw as WebSocket) })),
  );
  if (context.metrics) router.route('/api/metrics', context.metrics.router);
  router.route('/api', createApiRouter(context, [...routes, createOpenApiRoute(routes)]));

  return {
    router,
    context,
    close: async () => {
      await socketHub.close();
      await jobRunner.stop();
      await flushChanges();
      await adapters.workerPool.close();
      await pool.end();
    },
  };
}
