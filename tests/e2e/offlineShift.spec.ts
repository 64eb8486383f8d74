import { cp, readFile, writeFile } from 'node:fs/promises';

import { range } from 'es-toolkit';

import { createTestRoute } from '@/tests/helpers/deliveries';
import { createTestPurchaseOrder } from '@/tests/helpers/purchasing';
import { startProductionServer } from '@/tests/helpers/productionServer';
import {
  createTestCustomer,
  createTestOrder,
  createTestProduct,
  getStockLevel,
} from '@/tests/helpers/records';
import { sendHardwareScan } from '@/tests/helpers/scanner';

import { createLocationOptions, fillSignature } from './deliverySteps';
import { openOtherTab } from './devicePool';
import { expect, test } from './fixtures';
import { getScreenHeading, getSyncBadge, signIn } from './sessionSteps';
import { waitForCachedReplies } from './storedOutbox';
import { getButton } from './steps';

const WITH_SERVICE_WORKER = { serviceWorkers: 'allow' };

test.describe.configure({ timeout: 480_000 });

async function signInAndGoOffline(page, username, workingSetEndpointNames) {
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  await signIn(page, username);
  await waitForCachedReplies(page, 'getCompany', 'listLocations', ...workingSetEndpointNames);
  await page.context().setOffline(true);
}

/** Without the browser's HTTP cache, only the service worker can supply the app's files. */
async function reloadWithoutHttpCache(page) {
  await (await page.context().newCDPSession(page)).send('Network.clearBrowserCache');
  await page.reload();
}

async function createOrders(company, orderCount, fields) {
  const [product, customer] = await Promise.all([createTestProduct(company), createTestCustomer(company)]);
  const sharedFields = { ...fields, customerId: customer.id, lines: [{ productId: product.id, qty: 2 }] };
  const orders = [];
  while (orders.length < orderCount) orders.push(await createTestOrder(company, sharedFields));
  return { product, orders };
}

test('a driver finishes a 30-stop route offline, with a reload midway', async ({ company, openApp }) => {
  const { orders } = await createOrders(company, 30, { status: 'dispatched' });
  const route = await createTestRoute(company, { orders });
  const page = await openApp(company.anonymous, '/', {
    ...WITH_SERVICE_WORKER,
    ...createLocationOptions(route.stops[0]),
  });
  await signInAndGoOffline(page, 'driver', ['listAssignedRoutes']);

  await page.getByRole('tab', { name: 'Deliveries' }).click();
  await getButton(page, 'Start route').click();
  for (const { seq } of route.stops) {
    await getButton(page, `Open stop ${seq}`).click();
    await getButton(page, 'Check in').click();
    await fillSignature(page, `Recipient ${seq}`);
    if (seq === 15) await reloadWithoutHttpCache(page);
    await getButton(page, 'Save').click();
  }
  await expect(getSyncBadge(page, '61 queued')).toBeVisible();
  const reconnectedAt = new Date().toISOString();

  await page.context().setOffline(false);
  await expect(getSyncBadge(page, 'Synced')).toBeVisible({ timeout: 60_000 });
  const finishedRoute = await company.manager.get(`/routes/${route.id}`);
  expect(finishedRoute).toMatchObject({
    status: 'done',
    stops: route.stops.map(({ seq }) => ({
      status: 'delivered',
      flag: null,
      recipientName: `Recipient ${seq}`,
      order: { status: 'delivered' },
    })),
  });
  expect(finishedRoute.stops.slice(0, -1).every(({ closedAt }) => closedAt < reconnectedAt)).toBe(true);
});

test('a warehouse user makes 20 dispatches and 5 receipts offline, with a reload midway', async ({
  company,
  openApp,
  camera,
}) => {
  const { product, orders } = await createOrders(company, 20, {
    status: 'labelled',
    fulfillmentMethod: 'carrier',
  });
  const lines = [{ productId: product.id, qtyOrdered: 10 }];
  const purchaseOrders = await Promise.all(range(5).map(() => createTestPurchaseOrder(company, { lines })));
  const page = await openApp(company.anonymous, '/', { ...WITH_SERVICE_WORKER, permissions: ['camera'] });
  await signInAndGoOffline(page, 'warehouse', ['listReadyOrders', 'listReceivingOrders']);
  const failedFileUrls = [];

  await page.getByRole('tab', { name: 'Warehouse' }).click();
  await expect(page.getByText('20 orders ready')).toBeVisible();
  for (const [index, { number, shipment, boxes }] of orders.entries()) {
    await sendHardwareScan(page, shipment.trackingNo);
    await expect(page.getByRole('heading', { name: number })).toBeVisible();
    if (index === 10) {
      page.on('requestfailed', (request) => {
        if (request.failure().errorText.includes('DISCONNECTED') && !request.url().includes('/api/'))
          failedFileUrls.push(request.url());
      });
      await reloadWithoutHttpCache(page);
      await camera.showBarcode(boxes[0].mark);
      await expect(getButton(page, 'Confirm dispatch')).toBeEnabled();
      camera.clearFrame();
    } else {
      await sendHardwareScan(page, boxes[0].mark);
    }
    await getButton(page, 'Confirm dispatch').click();
    await expect(getSyncBadge(page, `${index + 1} queued`)).toBeVisible();
  }

  await page.goto('/warehouse');
  await expect(
    page
      .getByText('Nothing to dispatch')
      .or(page.getByText('Queued', { exact: true }))
      .first(),
  ).toBeVisible();
  await page.getByRole('tab', { name: 'Receiving' }).click();
  for (const { number } of purchaseOrders) {
    await page.getByRole('button', { name: number }).click();
    await page.getByRole('textbox', { name: `Quantity of ${product.name}`, exact: true }).fill('7');
    await getButton(page, 'Complete receipt').click();
    await getButton(page, 'Done').click();
  }
  await expect(getSyncBadge(page, '25 queued')).toBeVisible();
  expect(failedFileUrls).toEqual([]);
  expect(await getStockLevel(company, product.id)).toMatchObject({ onHand: 100, reserved: 40 });

  await page.context().setOffline(false);
  await expect(getSyncBadge(page, 'Synced')).toBeVisible({ timeout: 60_000 });
  expect(await getStockLevel(company, product.id)).toMatchObject({ onHand: 95, reserved: 0 });
  expect((await company.manager.get('/orders?status=dispatched')).items).toHaveLength(20);
  for (const { id } of purchaseOrders)
    expect((await company.manager.get(`/purchase-orders/${id}`)).lines).toMatchObject([{ qtyReceived: 7 }]);
});

async function replaceInFile(filePath, searchValue, replacement) {
  await writeFile(filePath, (await readFile(filePath, 'utf8')).replace(searchValue, replacement));
}

test('offline scenario 12: an update waits for other tabs, and then sends what was queued before it', async ({
  company,
  openApp,
}) => {
  const buildDirectory = test.info().outputPath('build');
  const copyOptions = { recursive: true, filter: (path) => !/\.(br|gz)$/.test(path) };
  for (const name of ['server', 'web']) await cp(`dist/${name}`, `${buildDirectory}/${name}`, copyOptions);
  const server = await startProductionServer(company.databaseUrl, {}, buildDirectory);
  try {
    const page = await openApp(company.anonymous, server.origin, WITH_SERVICE_WORKER);
    const { errors, data } = await (await page.context().newCDPSession(page)).send('Page.getAppManifest');
    expect({ errors, ...JSON.parse(data) }).toMatchObject({ errors: [], display: 'standalone' });
    await page.waitForFunction(() => navigator.serviceWorker.controller);
    await signIn(page, 'warehouse');
    await waitForCachedReplies(page, 'listTodos');
    await page.context().route('**/api/**', (route) => route.abort());
    await page.getByRole('group', { name: 'To-dos' }).getByRole('textbox').fill('Check dock 2');
    await getButton(page, 'Add to-do').click();
    const otherTab = await openOtherTab(page);
    await otherTab.goto(`${server.origin}/more`);
    await expect(getSyncBadge(otherTab, '1 queued')).toBeVisible();

    await replaceInFile(`${buildDirectory}/web/index.html`, '<body>', '<body data-release="2">');
    await replaceInFile(`${buildDirectory}/web/sw.js`, 'index.html",revision:"', '$&2');
    await page.evaluate(async () => void (await (await navigator.serviceWorker.ready).update()));
    await expect(page.getByText('Close your other Loadbay tabs')).toBeVisible();
    await page.reload();
    await expect(getScreenHeading(page, 'Dashboard')).toBeVisible();
    await expect(page.locator('body')).not.toHaveAttribute('data-release');

    await otherTab.close();
    // The app reloads itself, possibly before the load event.
    await page.reload({ waitUntil: 'commit' });
    await expect(page.locator('body')).toHaveAttribute('data-release', '2');
    await expect(getSyncBadge(page, '1 queued')).toBeVisible();
    await page.context().unrouteAll();
    await expect(getSyncBadge(page, 'Synced')).toBeVisible();
    expect((await company.warehouse.get('/todos')).items).toMatchObject([{ text: 'Check dock 2' }]);
  } finally {
    await server.stopServer();
  }
});
