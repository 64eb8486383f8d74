import { randomBytes } from 'node:crypto';

import type { Pool } from 'pg';

import { dropDatabase, ensureDatabase, getDevDatabaseUrl, replaceDatabaseName } from '@/dev/database';

/** Creates a database on the server that `DATABASE_URL` names: empty, or as a copy of `templateUrl`. */
export async function createTestDatabase(templateUrl?: string) {
  const url = replaceDatabaseName(getDevDatabaseUrl(), `loadbay_test_${randomBytes(6).toString('hex')}`);
  await ensureDatabase(url, templateUrl);
  return { url, dropDatabase: () => dropDatabase(url) };
}

/** `source` is the SQL that follows `from`. */
export async function countRows(pool: Pool, source: string): Promise<number> {
  return (await pool.query(`select count(*)::int from ${source}`)).rows[0].count;
}
