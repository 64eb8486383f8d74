import { join } from 'node:path';

import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { Logger as JobLogger, runMigrations } from 'graphile-worker';
import type { Pool } from 'pg';

import { createDatabase } from './pool';

/** Applies pending migrations. An advisory lock serialises instances that start together. */
export async function migrateDatabase(pool: Pool): Promise<void> {
  const client = await pool.connect();
  try {
    await client.query("set lock_timeout = 0; select pg_advisory_lock(hashtext('loadbay_migrations'))");
    await migrate(createDatabase(client), { migrationsFolder: join(import.meta.dirname, 'migrations') });
    await runMigrations({ pgPool: pool, logger: new JobLogger(() => () => undefined) });
  } finally {
    // Closing the connection releases the lock and resets `lock_timeout`.
    client.release(true);
  }
}
