import { join } from 'node:path';

import { test as baseTest, expect, type BrowserContext, type Page } from '@playwright/test';
import pg from 'pg';

import { createFakeCamera, getCameraLaunchArguments, type FakeCamera } from '@/tests/helpers/camera';
import { CHROMIUM_ARGUMENTS, findChromiumPath } from '@/tests/helpers/chromium';
import { connectTestCompany, type TestCompany } from '@/tests/helpers/company';
import { createCompanyTemplate, type CompanyTemplate } from '@/tests/helpers/companyTemplate';
import { createTestDatabase } from '@/tests/helpers/database';
import { startInProcessServer } from '@/tests/helpers/productionServer';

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

interface WorkerFixtures {
  cameraFilePath: string;
  companyTemplate: CompanyTemplate;
}

/** Runs in the page. */
function storeSession(session: { token?: string; user?: object }) {
  if (session.token) localStorage.setItem('session', JSON.stringify(session));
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

export const test = baseTest.extend<TestFixtures, WorkerFixtures>({
  cameraFilePath: [
    ({}, use, { project, workerIndex }) => use(join(project.outputDir, `camera-${workerIndex}.y4m`)),
    { scope: 'worker' },
  ],

  launchOptions: [
    ({ cameraFilePath }, use) => {
      createFakeCamera(cameraFilePath);
      return use({
        executablePath: findChromiumPath(),
        args: [...CHROMIUM_ARGUMENTS, ...getCameraLaunchArguments(cameraFilePath)],
      });
    },
    { scope: 'worker' },
  ],

  camera: [({ cameraFilePath }, use) => use(createFakeCamera(cameraFilePath)), { auto: true }],

  serverEnvironment: [{}, { option: true }],

  companyTemplate: [
    async ({}, use) => {
      const database = await createTestDatabase();
      const server = await startInProcessServer(database.url);
      await use(await createCompanyTemplate(server, database.url).finally(server.stopServer));
      await database.dropDatabase();
    },
    { scope: 'worker' },
  ],

  company: async ({ companyTemplate, serverEnvironment }, use) => {
    const database = await createTestDatabase(companyTemplate.databaseUrl);
    const server = await startInProcessServer(database.url, serverEnvironment);
    const pool = new pg.Pool({ connectionString: database.url, max: 2 });
    await use({
      ...connectTestCompany(server, pool, structuredClone(companyTemplate)),
      origin: server.origin,
      databaseUrl: database.url,
    });
    await pool.end();
    await server.stopServer();
    await database.dropDatabase();
    expect(server.errorLogLines, 'errors in the server log').toEqual([]);
  },

  baseURL: ({ company }, use) => use(company.origin),

  openApp: async ({ browser }, use) => {
    const contexts: BrowserContext[] = [];
    const failures: string[] = [];
    await use(async ({ token, user }, path = '/', contextOptions = {}) => {
      const context = await browser.newContext({
        ...contextOptions,
        // Without this permission, push notifications appear as toasts over the screen under test.
        permissions: ['notifications', ...(contextOptions.permissions ?? [])],
      });
      contexts.push(context);
      collectFailures(context, failures);
      const page = await context.newPage();
      // The `storageState` option would open a second page, with its own processes, to store the session.
      const sessionScript = await page.addInitScript(storeSession, { token, user });
      await page.goto(path);
      await sessionScript.dispose();
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(failures).toEqual([]);
  },
});
