import type { Browser, BrowserContextOptions, Page, ViewportSize } from '@playwright/test';
import { without } from 'es-toolkit';

/** A browser context with empty storage, and a blank tab in it. */
export interface Device {
  page: Page;
  releaseDevice: () => Promise<void>;
}

type DeviceOptions = BrowserContextOptions & { viewport: ViewportSize };

/**
 * Opens the first tab of a new context, in a full-screen window, so that Chromium draws no tab strip or toolbar.
 * With a `viewport` on the context, Playwright would restore and resize the window for every tab.
 */
async function createContextPage(browser: Browser, options: BrowserContextOptions = {}) {
  const context = await browser.newContext({ ...options, viewport: null });
  const page = await context.newPage();
  const session = await context.newCDPSession(page);
  const { windowId } = await session.send('Browser.getWindowForTarget');
  await session.send('Browser.setWindowBounds', { windowId, bounds: { windowState: 'fullscreen' } });
  await session.detach();
  return page;
}

/** Opens a blank tab on the device of `page`, with the same viewport. */
export async function openOtherTab(page: Page) {
  const otherTab = await page.context().newPage();
  await otherTab.setViewportSize(page.viewportSize());
  return otherTab;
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
    const page = await createContextPage(browser);
    await page.goto('/pwa-192.png');
    return page;
  }

  async function acquireDevice(options: DeviceOptions): Promise<Device> {
    const { viewport, permissions = [], geolocation = null, ...immutableOptions } = options;
    if (Object.keys(immutableOptions).length > 0) {
      const page = await createContextPage(browser, options);
      await page.setViewportSize(viewport);
      return { page, releaseDevice: () => page.context().close() };
    }

    const openerPage = idleOpenerPages.pop() ?? (await createOpenerPage());
    const context = openerPage.context();
    await context.grantPermissions(permissions);
    await context.setGeolocation(geolocation);
    const [page] = await Promise.all([
      openerPage.waitForEvent('popup'),
      openerPage.evaluate(() => void window.open()),
    ]);
    await page.setViewportSize(viewport);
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
