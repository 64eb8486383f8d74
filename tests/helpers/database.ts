import { randomBytes } from 'node:crypto';

import { dropDatabase, ensureDatabase, getDevDatabaseUrl, replaceDatabaseName } from '@/dev/database';

/** Creates a database on the server that `DATABASE_URL` names: empty, or as a copy of `templateUrl`. */
export async function createTestDatabase(templateUrl?: string) {
  const url = replaceDatabaseName(getDevDatabaseUrl(), `loadbay_test_${randomBytes(6).toString('hex')}`);
  await ensureDatabase(url, templateUrl);
  return { url, dropDatabase: () => dropDatabase(url) };
}
