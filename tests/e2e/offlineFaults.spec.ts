import { randomUUID } from 'node:crypto';

import { createDeliveredOrder, createTestRoute } from '@/tests/helpers/deliveries';
import { createDispatchBody } from '@/tests/helpers/dispatch';
import { createHttpClient } from '@/tests/helpers/httpClient';
import { startProductionServer } from '@/tests/helpers/productionServer';
import { createReceiptBody, createTestPurchaseOrder } from '@/tests/helpers/purchasing';
import { createTestOrder, createTestProduct, getStockLevel, waitUntil } from '@/tests/helpers/records';

import { createLocationOptions, fillSignature } from './deliverySteps';
import { openOtherTab } from './devicePool';
import { expect, test } from './fixtures';
import { getSyncBadge } from './sessionSteps';
import { restartWithQueuedCommands, waitForCachedReplies } from './storedOutbox';
import { getButton } from './steps';

function getStockFigures(page) {
  return page.getByRole('group', { name: 'Stock by location', exact: true });
}

/** Returns a function that lists every on-hand figure that the page has shown since this call. */
async function recordOnHandFigures(page) {
  const figures = await page.evaluateHandle(() => {
    const values = [];
    function recordFigure() {
      const value = /On hand(\d+)/.exec(document.body.textContent)?.[1];
      if (value && value !== values.at(-1)) values.push(value);
    }
    new MutationObserver(recordFigure).observe(document.body, {
      subtree: true,
      childList: true,
      characterData: true,
    });
    recordFigure();
    return values;
  });
  return () => figures.jsonValue();
}

async function deliverOffline(openApp, company, stop) {
  const page = await openApp(company.driver, `/stop/${stop.id}`, createLocationOptions(stop));
  await waitForCachedReplies(page, 'listAssignedRoutes');
  await page.context().setOffline(true);
  await getButton(page, 'Check in').click();
  await fillSignature(page);
  await getButton(page, 'Save').click();
  await expect(getSyncBadge(page, '2 queued')).toBeVisible();
  return page;
}

test('offline scenario 1: a receipt whose reply is lost is posted once, and no tab shows it twice', async ({
  company,
  openApp,
}) => {
  const order = await createTestPurchaseOrder(company);
  const [{ productId, name }] = order.lines;
  const page = await openApp(company.warehouse, `/receiving/${order.id}`);
  let releaseResend;
  const resendRelease = new Promise((resolve) => (releaseResend = resolve));
  let attemptCount = 0;
  await page.context().route('**/api/receipts', async (route) => {
    attemptCount += 1;
    await (attemptCount === 1
      ? route.fetch().then(() => route.abort())
      : resendRelease.then(() => route.continue()));
  });
  await page.getByRole('textbox', { name: `Quantity of ${name}`, exact: true }).fill('5');
  await getButton(page, 'Complete receipt').click();
  await waitUntil(() => attemptCount === 2);
  await expect(page.getByText('10 expected · 5 received')).toBeVisible();

  const otherTab = await openOtherTab(page);
  const productResponse = otherTab.waitForResponse(`**/api/products/${productId}`);
  await otherTab.goto(`/product/${productId}`);
  const getShownFigures = await recordOnHandFigures(otherTab);
  await productResponse;
  await expect(getSyncBadge(otherTab, '1 queued')).toBeVisible();
  releaseResend();

  await expect(page.getByText('Receipt saved')).toBeVisible();
  await expect(page.getByText('10 expected · 5 received')).toBeVisible();
  await expect.poll(getShownFigures).toEqual(['17']);
  expect(await getStockLevel(company, productId)).toMatchObject({ onHand: 17 });
});

for (const [fault, causeFault] of [
  ['the server is killed', ({ server }) => server.stopServer('SIGKILL')],
  [
    'its database connection is terminated',
    ({ pool, pid }) => pool.query('select pg_terminate_backend($1)', [pid]),
  ],
]) {
  test(`offline scenario 3: when ${fault} mid-command, nothing is saved until the retry`, async ({
    company,
  }) => {
    const { pool, warehouse } = company;
    const order = await createTestPurchaseOrder(company);
    const request = { body: createReceiptBody(order, [5]), idempotencyKey: randomUUID() };
    const server = await startProductionServer(company.databaseUrl);
    const lockClient = await pool.connect();
    try {
      // The command writes its receipt, and then waits for this lock.
      await lockClient.query('begin; select from stock_levels for update');
      const reply = createHttpClient(server, warehouse.token)
        .sendRequest('POST', '/receipts', request)
        .catch(() => null);
      const { pid } = await waitUntil(async () => {
        const { rows } = await pool.query(
          'select pid from pg_stat_activity where $1 = any(pg_blocking_pids(pid))',
          [lockClient.processID],
        );
        return rows[0];
      });
      await causeFault({ server, pool, pid });
      expect([undefined, 503]).toContain((await reply)?.status);
    } finally {
      await lockClient.query('rollback');
      lockClient.release();
      await server.stopServer();
    }
    expect(await warehouse.get(`/purchase-orders/${order.id}`)).toMatchObject({ receipts: [] });

    expect((await warehouse.sendRequest('POST', '/receipts', request)).body.lines).toMatchObject([
      { qtyReceived: 5 },
    ]);
    expect(await getStockLevel(company, order.lines[0].productId)).toMatchObject({ onHand: 17 });
  });
}

test('offline scenario 7: a signature that arrives before the dispatch is kept, and applies itself', async ({
  company,
  openApp,
}) => {
  const order = await createTestOrder(company, { status: 'labelled' });
  const [stop] = (await createTestRoute(company, { orders: [order] })).stops;
  const page = await deliverOffline(openApp, company, stop);
  await page.context().setOffline(false);
  await expect(getSyncBadge(page, '1 problem')).toBeVisible();

  await company.warehouse.post('/dispatch/confirm', createDispatchBody(order));
  await expect(getSyncBadge(page, 'Synced')).toBeVisible();
  await expect(page.getByText(/^Not saved/)).toBeHidden();
  expect(await company.manager.get(`/orders/${order.id}`)).toMatchObject({ status: 'delivered' });
  expect((await company.manager.get('/incidents')).items).toEqual([]);
});

test('offline scenario 8: a manager applies the visit to a reassigned stop, and a Retry changes nothing', async ({
  company,
  openApp,
}) => {
  const { manager } = company;
  const secondDriver = await company.createUserClient('driver', 'second-driver');
  const [stop] = (await createTestRoute(company)).stops;
  const otherRoute = await createTestRoute(company, { driverId: secondDriver.user.id });
  const page = await deliverOffline(openApp, company, stop);
  await getSyncBadge(page, '2 queued').click();
  await manager.post(`/routes/${otherRoute.id}/move-stops`, { stopIds: [stop.id] });
  // Keeps the problems on the device after they are applied.
  await page.route('**/commands/applied*', async (route) =>
    route.fulfill({ response: await route.fetch(), json: { keys: [] } }),
  );
  await page.context().setOffline(false);
  await expect(getSyncBadge(page, '2 problems')).toBeVisible();

  const managerPage = await openApp(manager, '/attention');
  const card = managerPage.getByRole('group', { name: 'Signature rejected' });
  await expect(card.getByRole('img', { name: 'Signature of Priya Shah' })).toBeVisible();
  await getButton(card, 'Apply').click();
  await expect(managerPage.getByText('Nothing needs attention')).toBeVisible();
  const deliveredOrder = await manager.get(`/orders/${stop.orderId}`);
  expect(deliveredOrder.status).toBe('delivered');
  expect((await manager.get(`/routes/${otherRoute.id}`)).stops).toHaveLength(1);

  for (const name of ['Check-in for', 'Signature for'])
    await getButton(page.getByRole('group', { name }), 'Retry').click();
  await expect(page.getByText('Everything is synced')).toBeVisible();
  expect(await manager.get(`/orders/${stop.orderId}`)).toEqual(deliveredOrder);
  await page.unrouteAll({ behavior: 'ignoreErrors' });
});

test('a queued dispatch and return check-in show in stock figures, which stay steady in two tabs', async ({
  company,
  openApp,
}) => {
  const { id: productId } = await createTestProduct(company);
  const order = await createTestOrder(company, { status: 'labelled', lines: [{ productId, qty: 7 }] });
  const { id } = await company.warehouse.post('/returns', {
    orderId: (await createDeliveredOrder(company, { lines: [{ productId, qty: 10 }] })).id,
    reason: 'Wrong size',
    lines: [
      { productId, qty: 3, condition: 'resellable' },
      { productId, qty: 1, condition: 'damaged' },
    ],
  });
  const page = await openApp(company.warehouse, `/product/${productId}`);
  await waitForCachedReplies(page, 'getProduct', 'listReadyOrders', 'listReturns');
  await page.context().route('**/api/**', (route) => route.abort());
  await restartWithQueuedCommands(page, company.warehouse.user, [
    { action: 'confirmDispatch', body: createDispatchBody(order) },
    { action: 'checkInReturn', params: { id }, body: { locationId: company.location.id } },
  ]);
  const otherTab = await openOtherTab(page);
  await otherTab.goto(page.url());
  const tabs = [page, otherTab];
  for (const tab of tabs) await expect(getStockFigures(tab)).toContainText('On hand86Reserved0Available86');
  const recorders = await Promise.all(tabs.map(recordOnHandFigures));

  await page.context().unrouteAll();
  for (const tab of tabs) await expect(getSyncBadge(tab, 'Synced')).toBeVisible();
  expect(await getStockLevel(company, productId)).toMatchObject({ onHand: 86, reserved: 0 });
  for (const getShownFigures of recorders) expect(await getShownFigures()).toEqual(['86']);
});
