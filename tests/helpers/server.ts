import assert from 'node:assert/strict';

import { once, sortBy } from 'es-toolkit';
import { afterAll } from 'vitest';

import { createAdapters } from '@/server/adapters';
import { createApp } from '@/server/app';
import { serverConfigSchema } from '@/server/config';
import { verifyInvariants } from '@/server/db/invariants';
import { createPool } from '@/server/db/pool';
import { startListener } from '@/server/http/listener';
import { createLogger } from '@/server/logger';
import { invariants, routes } from '@/server/modules';

import { connectTestCompany } from './company';
import { createCompanyTemplate } from './companyTemplate';
import { copyTestDatabase, createTestDatabase } from './database';
import { dropDatabaseAfterRun, getWorkerUrl } from './runResources';
import { getSharedWorkerPool } from './sharedWorkerPool';

/** Sorted so that a literal path segment matches before a parameter does. */
const routePatterns = sortBy(routes, [({ endpoint }) => endpoint.path.split('{').length]).map(
  ({ endpoint }) => ({
    endpoint,
    pattern: new RegExp(`^${endpoint.path.replace(/\{\w+\}/g, '[^/?]+')}(\\?|$)`),
  }),
);

/** Fails when a reply lacks a field of its endpoint's schema, or has one that the schema does not declare. */
function assertReply(method: string, path: string, body: unknown) {
  const route = routePatterns.find(
    ({ endpoint, pattern }) => endpoint.method === method && pattern.test(path),
  );
  if (route) assert.deepEqual(body, route.endpoint.response.parse(body));
}

/**
 * Starts one API instance in this process. `environment` overrides configuration variables.
 * `workerUrl` is required outside vitest.
 */
export async function startApiInstance(
  databaseUrl: string,
  environment: Record<string, string> = {},
  workerUrl?: URL,
) {
  const config = serverConfigSchema.parse({
    DATABASE_URL: databaseUrl,
    SECRET_KEY: 'k'.repeat(32),
    LOG_LEVEL: 'error',
    ...environment,
  });
  const logger = createLogger(config.LOG_LEVEL);
  workerUrl ??= await getWorkerUrl();
  const adapters = { ...createAdapters(config, workerUrl), workerPool: getSharedWorkerPool(workerUrl) };
  const app = await createApp({ config, logger, pool: createPool(config, logger), adapters });
  const listener = await startListener(app.router, '127.0.0.1', 0);
  return {
    apiUrl: `http://127.0.0.1:${listener.port}/api`,
    assertReply,
    context: app.context,
    stopInstance: async () => {
      await listener.close();
      await app.close();
    },
  };
}

const getCompanyTemplate = once(async () => {
  const { url } = await createTestDatabase();
  await dropDatabaseAfterRun(url);
  const instance = await startApiInstance(url);
  return createCompanyTemplate(instance, url).finally(instance.stopInstance);
});

/**
 * Call at the top of a test file: `const company = await setUpTestCompany()`. Starts the API on a temporary
 * database and, after the file's tests, checks every `db:verify` invariant on what they left.
 */
export async function setUpTestCompany(environment?: Record<string, string>) {
  const template = await getCompanyTemplate();
  const database = await copyTestDatabase(template.databaseUrl);
  const instance = await startApiInstance(database.url, environment);
  const { context } = instance;
  afterAll(async () => {
    const results = await verifyInvariants(context.db, invariants).finally(async () => {
      await instance.stopInstance();
      await database.dropDatabase();
    });
    assert.deepEqual(
      results.filter((result) => result.records.length > 0),
      [],
    );
  });
  const company = connectTestCompany(instance, context.pool, structuredClone(template));
  return { ...company, context, databaseUrl: database.url };
}
