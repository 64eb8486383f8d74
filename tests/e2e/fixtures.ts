import { join } from 'node:path';

import { test as baseTest, expect, type BrowserContext, type Page } from '@playwright/test';
import pg from 'pg';

import { createFakeCamera, getCameraLaunchArguments, type FakeCamera } from '@/tests/helpers/camera';
import { CHROMIUM_ARGUMENTS, CPU_SAVING_ARGUMENTS, findChromiumPath } from '@/tests/helpers/chromium';
import { connectTestCompany, type TestCompany } from '@/tests/helpers/company';
import { createCompanyTemplate, type CompanyTemplate } from '@/tests/helpers/companyTemplate';
import { copyTestDatabase, createTestDatabase } from '@/tests/helpers/database';
import { startPortForwarder, type PortForwarder } from '@/tests/helpers/portForwarder';
import { startInProcessServer } from '@/tests/helpers/productionServer';

import { createDevicePool, type Device, type DevicePool } from './devicePool';

export { expect };

export const DESKTOP_VIEWPORT = { width: 1440, height: 900 };

interface TestFixtures {
  /** Extra configuration variables of the server. Override it with `test.use` or `test.extend`. */
  serverEnvironment: Record<string, string>;
  /** The production server on a database of this test's own, with one signed-in API client per role. */
  company: TestCompany & { origin: string; databaseUrl: string };
  /** Opens `path` on a device (a browser context) whose storage holds only the session of `client`. */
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
  devicePool: DevicePool;
  portForwarder: PortForwarder;
}

/** Runs in the page. */
export function storeSession(session: { token?: string; user?: object }) {
  if (session.token) localStorage.setItem('session', JSON.stringify(session));
}

/** Returns the function that stops collecting. */
function collectFailures(context: BrowserContext, failures: string[]) {
  const listeners = Object.entries({
    weberror: (webError) => failures.push(`uncaught exception: ${webError.error().stack}`),
    console: (message) => {
      if (message.text().includes('Content Security Policy')) failures.push(message.text());
    },
    request: (request) => {
      const { protocol, hostname } = new URL(request.url());
      if (protocol.startsWith('http') && hostname !== '127.0.0.1')
        failures.push(`request off loopback: ${request.url()}`);
    },
  });
  for (const [eventName, listener] of listeners) context.on(eventName, listener);
  return () => listeners.forEach(([eventName, listener]) => context.off(eventName, listener));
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
        args: [...CHROMIUM_ARGUMENTS, ...CPU_SAVING_ARGUMENTS, ...getCameraLaunchArguments(cameraFilePath)],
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
    const database = await copyTestDatabase(companyTemplate.databaseUrl);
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

  portForwarder: [
    async ({}, use) => {
      const forwarder = await startPortForwarder();
      await use(forwarder);
      await forwarder.stopForwarder();
    },
    { scope: 'worker' },
  ],

  // Chromium caches files and compiled code by URL, so a worker's tests share one origin.
  baseURL: async ({ company, portForwarder }, use) => {
    portForwarder.connectTarget(company.origin);
    await use(portForwarder.origin);
    portForwarder.disconnectTarget();
  },

  devicePool: [({ browser }, use) => use(createDevicePool(browser)), { scope: 'worker' }],

  openApp: async ({ devicePool, viewport }, use) => {
    const devices: (Device & { stopCollecting: () => void })[] = [];
    const failures: string[] = [];
    await use(async ({ token, user }, path = '/', contextOptions = {}) => {
      const device = await devicePool.acquireDevice({
        viewport,
        ...contextOptions,
        // Without this permission, push notifications appear as toasts over the screen under test.
        permissions: ['notifications', ...(contextOptions.permissions ?? [])],
      });
      const { page } = device;
      devices.push({ ...device, stopCollecting: collectFailures(page.context(), failures) });
      // The `storageState` option would open a second page, with its own processes, to store the session.
      const sessionScript = await page.addInitScript(storeSession, { token, user });
      await page.goto(path);
      await sessionScript.dispose();
      return page;
    });
    // In reverse order, so that the next test acquires the most used context.
    for (const { stopCollecting, releaseDevice } of devices.toReversed()) {
      stopCollecting();
      await releaseDevice();
    }
    expect(failures).toEqual([]);
  },
});
