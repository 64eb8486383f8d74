import { randomBytes } from 'node:crypto';

import { dropDatabase, ensureDatabase, getDevDatabaseUrl, replaceDatabaseName } from '@/dev/database';

/** Creates an empty database on the server that `DATABASE_URL` names. */
export async function createTestDatabase() {
  const url = replaceDatabaseName(getDevDatabaseUrl(), `loadbay_test_${randomBytes(6).toString('hex')}`);
  await ensureDatabase(url);
  return { url, dropDatabase: () => dropDatabase(url) };
}
