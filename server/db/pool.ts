import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import pg from 'pg';
import type { Logger } from 'pino';

import type { DatabaseConfig } from '@/server/config';

import * as schema from './schema';

export type Database = NodePgDatabase<typeof schema>;

export function createPool(config: DatabaseConfig, logger: Logger): pg.Pool {
  const pool = new pg.Pool({
    connectionString: config.DATABASE_URL,
    max: config.DATABASE_POOL_SIZE,
    application_name: 'loadbay',
    connectionTimeoutMillis: 15_000,
    idleTimeoutMillis: 300_000,
    pipeline: true,
    // JIT compilation takes longer than the short queries that it would speed up.
    options: '-c jit=off -c lock_timeout=30s -c timezone=UTC',
  });
  // Without both listeners, a terminated connection would crash the process.
  pool.on('error', (error) => logger.debug({ error }, 'idle database connection closed'));
  pool.on('connect', (client) => {
    client.on('error', (error) => logger.warn({ error }, 'database connection closed'));
  });
  return pool;
}

export function createDatabase(client: pg.Pool | pg.PoolClient): Database {
  return drizzle({ client, schema, casing: 'snake_case' });
}
