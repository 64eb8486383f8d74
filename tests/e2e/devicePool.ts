import type { Browser, BrowserContextOptions, Page } from '@playwright/test';
import { without } from 'es-toolkit';

/** A browser context with empty storage, and a blank tab in it. */
export interface Device {
  page: Page;
  releaseDevice: () => Promise<void>;
}

/** Runs in the page. Playwright cannot uninstall a fake clock from a context. */
function hasNativeClock() {
  return String(Date).includes('[native code]');
}

/** Closes every other tab of `openerPage`'s context, and resets the context except for its caches of files. */
async function resetContext(openerPage: Page) {
  const context = openerPage.context();
  await Promise.all(without(context.pages(), openerPage).map((page) => page.close()));
  await context.unrouteAll({ behavior: 'ignoreErrors' });
  await context.setOffline(false);
  await context.clearPermissions();
  const session = await context.newCDPSession(openerPage);
  const { origin } = new URL(openerPage.url());
  await session.send('Storage.clearDataForOrigin', { origin, storageTypes: 'all' });
  await session.detach();
}

/**
 * A new context starts a window and a renderer process, which downloads and compiles the app. The pool reuses
 * contexts instead. Each has an idle tab that keeps the process alive, and opens the tests' tabs in it.
 */
export function createDevicePool(browser: Browser) {
  const idleOpenerPages: Page[] = [];

  async function createOpenerPage() {
    const page = await (await browser.newContext()).newPage();
    await page.goto('/pwa-192.png');
    return page;
  }

  async function acquireDevice(options: BrowserContextOptions): Promise<Device> {
    const { viewport, permissions = [], geolocation = null, ...immutableOptions } = options;
    if (Object.keys(immutableOptions).length > 0) {
      const context = await browser.newContext(options);
      return { page: await context.newPage(), releaseDevice: () => context.close() };
    }

    const openerPage = idleOpenerPages.pop() ?? (await createOpenerPage());
    const context = openerPage.context();
    await context.grantPermissions(permissions);
    await context.setGeolocation(geolocation);
    const [page] = await Promise.all([
      openerPage.waitForEvent('popup'),
      openerPage.evaluate(() => void window.open()),
    ]);
    if (viewport) await page.setViewportSize(viewport);
    return {
      page,
      async releaseDevice() {
        if (!(await openerPage.evaluate(hasNativeClock))) return context.close();
        await resetContext(openerPage);
        idleOpenerPages.push(openerPage);
      },
    };
  }

  return { acquireDevice };
}

export type DevicePool = ReturnType<typeof createDevicePool>;
