import type { ServerContext } from '@/server/context';
import { createDatabase, createPool } from '@/server/db/pool';
import { createApiRouter } from '@/server/http/apiRouter';
import { startListener } from '@/server/http/listener';
import { routes } from '@/server/modules';

/** Serves the API of `context` on a pool of its own, so that jobs and change events add nothing to a count. */
export async function startQueryCounter(context: ServerContext) {
  const pool = createPool(context.config, context.logger);
  let statements: { text: string; values?: unknown[] }[] = [];
  pool.on('connect', (client) => {
    const sendQuery = client.query.bind(client);
    client.query = (query, ...parameters) => {
      statements.push({ text: query.text ?? query, values: parameters[0] ?? query.values });
      return sendQuery(query, ...parameters);
    };
  });
  const router = createApiRouter(
    { ...context, pool, db: createDatabase(pool), jobHandlers: new Map() },
    routes,
  );
  const listener = await startListener(router, '127.0.0.1', 0);

  return {
    apiUrl: `http://127.0.0.1:${listener.port}`,
    /** Returns the reply of `sendRequest` with the statements that it caused, `begin` and `commit` included. */
    async recordStatements<Reply>(sendRequest: () => Promise<Reply>) {
      statements = [];
      return { reply: await sendRequest(), statements };
    },
    async stopCounter() {
      await listener.close();
      await pool.end();
    },
  };
}
