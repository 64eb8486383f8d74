import pg from 'pg';

import { startDevServer } from '@/dev/server';
import { TEST_LOGIN_PASSWORD } from '@/dev/testLogins';
import { signInClient } from '@/tests/helpers/company';
import { createTestDatabase } from '@/tests/helpers/database';

/** Starts the real API on a temporary database that holds the development seed. */
export async function startSeededApi() {
  const database = await createTestDatabase();
  const server = await startDevServer({
    databaseUrl: database.url,
    host: '127.0.0.1',
    apiPort: 0,
    marketplacePort: 0,
    webOrigins: ['http://localhost:3000'],
  });
  const pool = new pg.Pool({ connectionString: database.url });
  const apiUrl = `${server.origin}/api`;
  return {
    apiUrl,
    pool,
    password: TEST_LOGIN_PASSWORD,
    manager: await signInClient({ apiUrl }, 'manager', TEST_LOGIN_PASSWORD),
    async close() {
      await pool.end();
      await server.close();
      await database.dropDatabase();
    },
  };
}
