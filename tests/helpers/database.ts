import { randomBytes } from 'node:crypto';

import pg, { type Pool } from 'pg';

import { dropDatabase, ensureDatabase, getDevDatabaseUrl, replaceDatabaseName } from '@/dev/database';

/** Creates a database on the server that `DATABASE_URL` names: empty, or as a copy of `templateUrl`. */
export async function createTestDatabase(templateUrl?: string) {
  const url = replaceDatabaseName(getDevDatabaseUrl(), `loadbay_test_${randomBytes(6).toString('hex')}`);
  await ensureDatabase(url, templateUrl);
  return { url, dropDatabase: () => dropDatabase(url) };
}

/** Copies `templateUrl` for one test or file. Its commits do not wait for the disk, so it is not for benchmarks. */
export async function copyTestDatabase(templateUrl: string) {
  const database = await createTestDatabase(templateUrl);
  const client = new pg.Client(database.url);
  await client.connect();
  await client
    .query(`alter database ${pg.escapeIdentifier(client.database)} set synchronous_commit = off`)
    .finally(() => client.end());
  return database;
}

/** `source` is the SQL that follows `from`. */
export async function countRows(pool: Pool, source: string): Promise<number> {
  return (await pool.query(`select count(*)::int from ${source}`)).rows[0].count;
}
