import { fork } from 'node:child_process';
import { once } from 'node:events';

import pg from 'pg';

import { TEST_LOGIN_PASSWORD as password } from '@/dev/testLogins';
import { createTestDatabase } from '@/tests/helpers/database';
import { createHttpClient } from '@/tests/helpers/httpClient';

/** Starts the real API, in a process of its own, on a temporary database that holds the development seed. */
export async function startSeededApi() {
  const database = await createTestDatabase();
  const server = fork('tests/native/seededServer.ts', {
    execArgv: ['--import', 'tsx'],
    env: { ...process.env, DATABASE_URL: database.url },
  });
  const serverExit = once(server, 'exit').finally(database.dropDatabase);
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
