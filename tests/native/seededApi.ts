import { once } from 'node:events';

import pg from 'pg';

import { TEST_LOGIN_PASSWORD as password } from '@/dev/testLogins';
import { createTestDatabase } from '@/tests/helpers/database';
import { forkBundledScript } from '@/tests/helpers/forkBundledScript';
import { createHttpClient } from '@/tests/helpers/httpClient';

/** Starts the real API, in a process of its own, on a temporary database that holds the development seed. */
export async function startSeededApi() {
  const database = await createTestDatabase();
  const { childProcess: server, exitPromise } = await forkBundledScript(
    'tests/native/seededServer.ts',
    database.url,
  );
  const serverExit = exitPromise.finally(database.dropDatabase);
  const [apiUrl] = await Promise.race([once(server, 'message'), serverExit]);
  if (typeof apiUrl !== 'string') throw new Error(`seededServer.ts exited with code ${server.exitCode}`);

  const { token } = await createHttpClient({ apiUrl }).post('/auth/login', { username: 'manager', password });
  const pool = new pg.Pool({ connectionString: database.url });
  return {
    apiUrl,
    pool,
    password,
    manager: createHttpClient({ apiUrl }, token),
    async close() {
      await pool.end();
      server.disconnect();
      await serverExit;
    },
  };
}
