import { readdirSync } from 'node:fs';

import { test as baseTest } from '@playwright/test';
import axe from 'axe-core';
import { difference } from 'es-toolkit';
import pg from 'pg';

import { TEST_LOGIN_PASSWORD } from '@/dev/testLogins';
import { signInClient } from '@/tests/helpers/company';
import { createTestDatabase } from '@/tests/helpers/database';
import { forkBundledScript } from '@/tests/helpers/forkBundledScript';
import { startInProcessServer } from '@/tests/helpers/productionServer';

import { test as appTest, DESKTOP_VIEWPORT, expect, storeSession } from './fixtures';
import { resolveScreenPath, type ScreenCase, screenCasesByUsername } from './screenCases';
import { checkInAtLastStop, navigateInApp } from './screenSteps';
import { getButton } from './steps';

const PHONE_VIEWPORT = { width: 360, height: 780 };

/** Chromium's own warning when the app closes a socket that is still connecting. */
const SOCKET_CLOSED_WARNING = 'WebSocket is closed before the connection is established.';

/** The manager's cases are distributed over the variants in turn. */
const variants = [
  { isLight: false, viewport: PHONE_VIEWPORT },
  { isLight: true, viewport: PHONE_VIEWPORT },
  { isLight: true, viewport: DESKTOP_VIEWPORT },
  { isLight: false, viewport: DESKTOP_VIEWPORT },
];

const test = appTest.extend({
  company: async ({}, use) => {
    const database = await createTestDatabase();
    const { exitPromise } = await forkBundledScript('tests/helpers/seedSampleCompany.ts', database.url);
    expect(await exitPromise, 'exit code and signal of the seed').toEqual([0, null]);
    const server = await startInProcessServer(database.url);
    const pool = new pg.Pool({ connectionString: database.url, max: 1 });
    await use({ ...server, pool });
    await pool.end();
    await server.stopServer();
    await database.dropDatabase();
    expect(server.errorLogLines, 'errors in the server log').toEqual([]);
  },

  openApp: async ({ devicePool, viewport }, use) => {
    const messages: string[] = [];
    let device;
    await use(async ({ token, user }, path) => {
      await device?.releaseDevice();
      device = await devicePool.acquireDevice({ viewport, permissions: ['notifications', 'camera'] });
      const { page } = device;
      await page.addInitScript(storeSession, { token, user });
      // Playwright blocks service workers with a `register` that returns nothing, which makes Workbox throw.
      await page.addInitScript(() => delete Navigator.prototype.serviceWorker);
      page.on('pageerror', (error) => messages.push(`${page.url()}: ${error.stack}`));
      page.on('console', (message) => {
        if (message.text().endsWith(SOCKET_CLOSED_WARNING)) return;
        if (['error', 'warning'].includes(message.type())) messages.push(`${page.url()}: ${message.text()}`);
      });
      await page.goto(path);
      await page.evaluate(axe.source);
      return page;
    });
    await device?.releaseDevice();
    expect(messages, 'console errors and warnings').toEqual([]);
  },
});

async function expectNoViolations(page, description: string) {
  await page.evaluate(() => new Promise((resolve) => requestIdleCallback(resolve, { timeout: 1_000 })));
  // The skeleton of a list's next page stays below the viewport.
  await page.waitForFunction(
    () =>
      ![...document.querySelectorAll('[aria-label="Loading"]')].some(
        (element) => element.checkVisibility() && element.getBoundingClientRect().top < innerHeight,
      ),
  );
  const violations = await page.evaluate(
    async () => (await window.axe.run({ resultTypes: ['violations'], selectors: false })).violations,
  );
  const failures = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes: [node] }) => `${id}: ${node.html} ${node.failureSummary}`);
  expect.soft(failures, description).toEqual([]);
}

async function checkScreen(page, pool, screenCase: ScreenCase, variantName: string) {
  const path = await resolveScreenPath(pool, screenCase);
  const description = `${path} (${variantName})`;
  await navigateInApp(page, path);
  await expectNoViolations(page, description);
  expect.soft(new URL(page.url()).pathname, `redirect from ${description}`).toBe(path.split('?')[0]);
  await expect.soft(page.locator('[role="alert"]:visible'), `error on ${description}`).toHaveCount(0);

  for (const buttonName of screenCase.sheetButtons ?? []) {
    const dialog = page.locator('[role="dialog"]');
    await getButton(page, buttonName).first().click();
    await expect(dialog.getByRole('button').first()).toBeInViewport();
    await expectNoViolations(page, `"${buttonName}" on ${description}`);
    await page.keyboard.press('Escape');
    await expect(dialog).toBeHidden();
  }
}

baseTest('every route file has a screen case', () => {
  const routes = readdirSync('app', { recursive: true })
    .filter((fileName) => fileName.endsWith('.tsx') && !fileName.endsWith('_layout.tsx'))
    .map((fileName) => `/${fileName.replace(/\(\w+\)\/|\/?index\.tsx$|\.tsx$/g, '')}`);
  const coveredRoutes = Object.values(screenCasesByUsername).flatMap((screenCases) =>
    screenCases.map(({ route }) => route.split('?')[0]),
  );
  expect(difference(routes, coveredRoutes), 'routes missing from screenCases.ts').toEqual([]);
});

test('every screen and main sheet passes axe and leaves the console empty', async ({ company, openApp }) => {
  test.setTimeout(600_000);
  const { manager: managerCases, ...otherCasesByUsername } = screenCasesByUsername;

  const managerPage = await openApp(await signInClient(company, 'manager', TEST_LOGIN_PASSWORD), '/settings');
  for (const [variantIndex, { isLight, viewport }] of variants.entries()) {
    await managerPage.getByRole('switch', { name: 'Sunlight mode' }).setChecked(isLight);
    await managerPage.setViewportSize(viewport);
    const variantName = `${isLight ? 'light' : 'dark'}, ${viewport.width} px`;
    for (const [caseIndex, screenCase] of managerCases.entries()) {
      if (screenCase.isInEveryVariant || caseIndex % variants.length === variantIndex)
        await checkScreen(managerPage, company.pool, screenCase, variantName);
    }
    await navigateInApp(managerPage, '/settings');
  }

  for (const [username, screenCases] of Object.entries(otherCasesByUsername)) {
    const client = username === 'anonymous' ? {} : await signInClient(company, username, TEST_LOGIN_PASSWORD);
    if (username === 'driver2') await checkInAtLastStop(client);
    const page = await openApp(client, '/sync-problems');
    await expect(page.getByRole('heading').first()).toBeVisible();
    for (const screenCase of screenCases) await checkScreen(page, company.pool, screenCase, username);
  }
});
