import { API_VERSION_HEADER } from '@/domain/api/headers';
import { TEST_WAREHOUSE } from '@/tests/helpers/company';
import { createTestRoute, deliverStop } from '@/tests/helpers/deliveries';
import { extractPdfPageTexts } from '@/tests/helpers/pdf';
import { createTestPurchaseOrder } from '@/tests/helpers/purchasing';
import { createTestCustomer, createTestOrder, createTestProduct } from '@/tests/helpers/records';
import { createReturnBody } from '@/tests/helpers/returns';
import { enterCode } from '@/tests/helpers/scanner';

import { DESKTOP_VIEWPORT, expect, test } from './fixtures';
import { getButton } from './steps';

const SCRIPT_FRAGMENT = '<img src=x onerror=alert(1)>';
const FRAGMENTS = `${SCRIPT_FRAGMENT}'); drop table orders;--\r\nX-Injected: 1 ^XZ^XA`;

test('script, SQL, header and ZPL fragments stay text on screens, labels and PDFs', async ({
  company,
  openApp,
}) => {
  const { manager, driver } = company;
  const customer = await createTestCustomer(company, { name: FRAGMENTS, defaultAddress: FRAGMENTS });
  const product = await createTestProduct(company, {
    sku: FRAGMENTS,
    name: FRAGMENTS,
    description: FRAGMENTS,
  });
  const order = await createTestOrder(company, {
    status: 'dispatched',
    customerId: customer.id,
    shipAddress: FRAGMENTS,
    note: FRAGMENTS,
    customerReference: FRAGMENTS,
    lines: [{ productId: product.id, qty: 1 }],
  });
  const labelReply = await manager.sendRequest('GET', `/labels?orderIds=${order.id}`);
  const zplLabel = await manager.get(`/labels?orderIds=${order.id}&format=zpl_203`);
  const expectedDelimiters = (await extractPdfPageTexts(labelReply.body)).flatMap(() => ['^XA', '^XZ']);
  expect(String(zplLabel).match(/\^X[AZ]/g)).toEqual(expectedDelimiters);
  const route = await createTestRoute(company, { orders: [order] });
  const stop = await deliverStop(driver, route.stops[0], { recipientName: FRAGMENTS });
  const customerReturn = await manager.post('/returns', {
    ...createReturnBody(order, [1]),
    reason: FRAGMENTS,
  });
  const purchaseOrder = await createTestPurchaseOrder(company, { supplier: FRAGMENTS });
  await manager.post('/todos', { text: FRAGMENTS });
  await manager.patch('/company', { name: FRAGMENTS });
  await manager.patch(`/users/${driver.user.id}`, { name: FRAGMENTS, username: FRAGMENTS });
  await manager.post('/locations', { ...TEST_WAREHOUSE, name: FRAGMENTS, address: FRAGMENTS });
  await manager.post('/carriers', { name: FRAGMENTS });

  for (const { headers, body } of [
    labelReply,
    await manager.sendRequest('GET', `/orders/${order.id}/proof`),
    await manager.sendRequest('GET', `/purchase-orders/${purchaseOrder.id}/pdf`),
  ]) {
    expect(headers.has('x-injected')).toBe(false);
    expect((await extractPdfPageTexts(body)).join()).toContain('onerror=alert(1)');
  }

  // The policy would hide an injection, so this browser ignores it.
  const page = await openApp(manager, '/', { viewport: DESKTOP_VIEWPORT, bypassCSP: true });
  for (const path of [
    '/',
    `/orders?search=${encodeURIComponent("'); drop table")}`,
    `/order/${order.id}`,
    `/customer/${customer.id}`,
    `/product/${product.id}`,
    `/route/${route.id}`,
    `/stop/${stop.id}`,
    `/return/${customerReturn.id}`,
    `/purchase-order/${purchaseOrder.id}`,
    '/admin',
    `/admin/user/${driver.user.id}`,
    '/admin/locations',
    '/admin/carriers',
    '/admin/audit-log',
  ]) {
    const response = await page.goto(path);
    expect(response.headers()['content-security-policy']).toContain("script-src 'self' 'wasm-unsafe-eval';");
    await expect(page.getByText(SCRIPT_FRAGMENT).filter({ visible: true }).first(), path).toBeVisible();
    await expect(page.locator('img[src=x]'), path).toHaveCount(0);
  }
});

test('an app that is too old for the server is told to update, and keeps its outbox', async ({
  company,
  openApp,
}) => {
  const order = await createTestOrder(company, { status: 'labelled' });
  const page = await openApp(company.warehouse, `/dispatch/${order.id}`);
  for (const code of [order.boxes[0].mark, order.shipment.trackingNo]) await enterCode(page, code);

  await page.route('**/api/**', (route) =>
    route.continue({ headers: { ...route.request().headers(), [API_VERSION_HEADER]: '0' } }),
  );
  const refusalPromise = page.waitForResponse('**/dispatch/confirm');
  await getButton(page, 'Confirm dispatch').click();
  expect((await refusalPromise).status()).toBe(426);
  await expect(page.getByText('Update Loadbay').filter({ visible: true })).toBeVisible();

  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await page.reload();
  await expect.poll(() => company.manager.get(`/orders/${order.id}`)).toMatchObject({ status: 'dispatched' });
});

test('a planner whose chunk has been replaced offers a reload', async ({ company, openApp }) => {
  const page = await openApp(company.manager, '/favicon.ico');
  await page.route('**/PlannerScreen-*.js', (route) => route.fulfill({ status: 404 }));
  await page.goto('/planner');
  await expect(page.getByText("The planner didn't load")).toBeVisible();
  await page.unrouteAll();
  await page.getByRole('button', { name: 'Reload' }).click();
  await expect(page.getByRole('button', { name: 'New route' }).first()).toBeVisible();
});
