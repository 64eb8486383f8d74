import { userInfo } from 'node:os';

import pg from 'pg';

import { databaseConfigSchema, readConfig } from '@/server/config';

const INSUFFICIENT_PRIVILEGE = '42501';

export function getDevDatabaseUrl(): string {
  const DATABASE_URL = `postgres://${encodeURIComponent(userInfo().username)}@127.0.0.1:5432/loadbay_dev`;
  return readConfig(databaseConfigSchema, { DATABASE_URL }).DATABASE_URL;
}

/** Returns the URL of another database on the same server. */
export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  return Object.assign(new URL(databaseUrl), { pathname: databaseName }).href;
}

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

async function runOnServer(
  databaseUrl: string,
  runQueries: (client: pg.Client) => Promise<unknown>,
): Promise<void> {
  const client = new pg.Client({
    connectionString: replaceDatabaseName(databaseUrl, 'postgres'),
    connectionTimeoutMillis: 10_000,
  });
  await client.connect().catch((error: Error) => {
    throw new Error(
      `Cannot connect to PostgreSQL at ${client.host}:${client.port} as ${client.user} (${error.message}): start it, or set DATABASE_URL=postgres://USER:PASSWORD@HOST:PORT/loadbay_dev in .env.`,
    );
  });
  try {
    await runQueries(client);
  } catch (error) {
    if (!(error instanceof pg.DatabaseError) || error.code !== INSUFFICIENT_PRIVILEGE) throw error;
    throw new Error(
      `PostgreSQL role ${client.user} cannot create databases: as a superuser, run ALTER ROLE "${client.user}" CREATEDB.`,
    );
  } finally {
    await client.end();
  }
}

/** Creates the database that `databaseUrl` names, unless it exists: empty, or as a copy of `templateUrl`. */
export function ensureDatabase(databaseUrl: string, templateUrl?: string): Promise<void> {
  const databaseName = getDatabaseName(databaseUrl);
  const template = pg.escapeIdentifier(templateUrl ? getDatabaseName(templateUrl) : 'template0');
  return runOnServer(databaseUrl, async (client) => {
    const { rowCount } = await client.query('select from pg_database where datname = $1', [databaseName]);
    if (rowCount) return;
    await client.query(
      `create database ${pg.escapeIdentifier(databaseName)} template ${template} encoding 'UTF8'`,
    );
  });
}

export function dropDatabase(databaseUrl: string): Promise<void> {
  const identifier = pg.escapeIdentifier(getDatabaseName(databaseUrl));
  return runOnServer(databaseUrl, (client) =>
    client.query(`drop database if exists ${identifier} with (force)`),
  );
}
