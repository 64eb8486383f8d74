import { join } from 'node:path';

import { test as baseTest, expect, type BrowserContext, type Page } from '@playwright/test';
import pg from 'pg';

import { createFakeCamera, getCameraLaunchArguments, type FakeCamera } from '@/tests/helpers/camera';
import { findChromiumPath } from '@/tests/helpers/chromium';
import { createTestCompany, type TestCompany } from '@/tests/helpers/company';
import { createTestDatabase } from '@/tests/helpers/database';
import { startProductionServer } from '@/tests/helpers/productionServer';

export { expect };

export const DESKTOP_VIEWPORT = { width: 1440, height: 900 };

interface TestFixtures {
  /** Extra configuration variables of the server. Override it with `test.use` or `test.extend`. */
  serverEnvironment: Record<string, string>;
  /** The production server on a database of this test's own, with one signed-in API client per role. */
  company: TestCompany & { origin: string; databaseUrl: string };
  /** Opens `path` on a new device (a browser context) that holds the session of `client`. */
  openApp: (
    client: { token?: string; user?: object },
    path?: string,
    contextOptions?: object,
  ) => Promise<Page>;
  camera: FakeCamera;
}

function collectFailures(context: BrowserContext, failures: string[]) {
  context.on('weberror', (webError) => failures.push(`uncaught exception: ${webError.error().stack}`));
  context.on('console', (message) => {
    if (message.text().includes('Content Security Policy')) failures.push(message.text());
  });
  context.on('request', (request) => {
    const { protocol, hostname } = new URL(request.url());
    if (protocol.startsWith('http') && hostname !== '127.0.0.1')
      failures.push(`request off loopback: ${request.url()}`);
  });
}

export const test = baseTest.extend<TestFixtures, { cameraFilePath: string }>({
  cameraFilePath: [
    ({}, use, { project, workerIndex }) => use(join(project.outputDir, `camera-${workerIndex}.y4m`)),
    { scope: 'worker' },
  ],

  launchOptions: [
    ({ cameraFilePath }, use) => {
      createFakeCamera(cameraFilePath);
      const resolverArgument = '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1';
      return use({
        executablePath: findChromiumPath(),
        args: [resolverArgument, '--disable-gpu', ...getCameraLaunchArguments(cameraFilePath)],
      });
    },
    { scope: 'worker' },
  ],

  camera: [({ cameraFilePath }, use) => use(createFakeCamera(cameraFilePath)), { auto: true }],

  serverEnvironment: [{}, { option: true }],

  company: async ({ serverEnvironment }, use) => {
    const database = await createTestDatabase();
    const server = await startProductionServer(database.url, serverEnvironment);
    const pool = new pg.Pool({ connectionString: database.url, max: 2 });
    await use({
      ...(await createTestCompany(server, pool)),
      origin: server.origin,
      databaseUrl: database.url,
    });
    await pool.end();
    await server.stopServer();
    await database.dropDatabase();
    expect(server.errorLogLines, 'errors in the server log').toEqual([]);
  },

  baseURL: ({ company }, use) => use(company.origin),

  openApp: async ({ browser, company }, use) => {
    const contexts: BrowserContext[] = [];
    const failures: string[] = [];
    await use(async ({ token, user }, path = '/', contextOptions = {}) => {
      const localStorage = token ? [{ name: 'session', value: JSON.stringify({ token, user }) }] : [];
      const context = await browser.newContext({
        storageState: { cookies: [], origins: [{ origin: company.origin, localStorage }] },
        ...contextOptions,
        // Without this permission, push notifications appear as toasts over the screen under test.
        permissions: ['notifications', ...(contextOptions.permissions ?? [])],
      });
      contexts.push(context);
      collectFailures(context, failures);
      const page = await context.newPage();
      await page.goto(path);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(failures).toEqual([]);
  },
});
