import { randomUUID } from 'node:crypto';

import { createTestRoute, deliverStop } from '@/tests/helpers/deliveries';
import { createDispatchBody } from '@/tests/helpers/dispatch';
import { advanceOrder, createTestOrder } from '@/tests/helpers/records';

import { expect, test } from './fixtures';
import { getScreenHeading, getSyncBadge } from './sessionSteps';
import { waitForCachedReplies } from './storedOutbox';

async function addTickAndDeleteTodo(page, waitForStep) {
  const card = page.getByRole('group', { name: 'To-dos' });
  await expect(card).toContainText('No to-dos');
  await card.getByRole('textbox').fill('Check dock 2');
  await card.getByRole('button', { name: 'Add to-do' }).click();
  await waitForStep([{ text: 'Check dock 2', done: false }]);
  await card.getByRole('checkbox', { name: 'Check dock 2' }).click();
  await expect(card.getByRole('checkbox')).toBeChecked();
  await waitForStep([{ done: true }]);
  await card.getByRole('button', { name: 'Delete Check dock 2' }).click();
  await expect(card).toContainText('No to-dos');
}

test('acceptance check 11: add "Check dock 2", tick it, then delete it; the to-do list ends empty', async ({
  company,
  openApp,
}) => {
  async function listTodos() {
    return (await company.warehouse.get('/todos')).items;
  }
  const page = await openApp(company.warehouse);
  await addTickAndDeleteTodo(page, (expectedTodos) => expect.poll(listTodos).toMatchObject(expectedTodos));
  await expect.poll(listTodos).toEqual([]);
  await expect(getSyncBadge(page, 'Synced')).toBeVisible();
});

test('offline scenario 15: a to-do that is added, ticked and deleted offline leaves no to-do and no problem', async ({
  company,
  openApp,
}) => {
  const dashboard = {
    ...(await company.warehouse.get('/dashboard')),
    weather: { tempC: 7, condition: 'rain', locationName: 'Main warehouse', updatedAt: new Date() },
    trafficDelayMin: 12,
  };
  const page = await openApp(company.warehouse, '/favicon.ico');
  await page.route('**/api/dashboard*', (route) =>
    route.fulfill({ headers: { 'loadbay-time': String(Date.now()) }, json: dashboard }),
  );
  await page.goto('/');
  await waitForCachedReplies(page, 'listTodos', 'getDashboard');
  await page.context().setOffline(true);
  await expect(page.getByText('Offline. Showing saved data.')).toBeVisible();
  for (const name of [
    /^In transit 0/,
    /^Low stock 0/,
    /^Pending labels 0/,
    /^Weather 7\s?°C Rain at Main warehouse/,
  ])
    await expect(page.getByRole('button', { name })).toContainText('Last updated');
  for (const name of ["Today's orders", 'To-dos'])
    await expect(page.getByRole('group', { name })).toContainText('Last updated');
  await expect(page.getByRole('group', { name: 'Traffic' })).toContainText(/\+12 min.*Last updated/);
  await addTickAndDeleteTodo(page, () => expect(page.getByText('Queued', { exact: true })).toBeVisible());
  await expect(getSyncBadge(page, '3 queued')).toBeVisible();

  await page.context().setOffline(false);
  await expect(getSyncBadge(page, 'Synced')).toBeVisible();
  await expect(page.getByRole('checkbox')).toHaveCount(0);
  expect((await company.warehouse.get('/todos')).items).toEqual([]);
});

test('cards update live, and each opens a list of as many orders as it shows', async ({
  company,
  openApp,
}) => {
  const page = await openApp(company.office, '/', { viewport: { width: 360, height: 1400 } });
  await expect(page.getByRole('button', { name: '0 orders received' })).toBeVisible();

  const [packedOrder] = await Promise.all(
    ['packed', 'new', 'dispatched', 'dispatched'].map((status) =>
      createTestOrder(company, { status, fulfillmentMethod: 'carrier' }),
    ),
  );
  await company.manager.post(`/orders/${packedOrder.id}/label`);

  for (const [name, orderCount] of [
    [/^In transit 2 /, 2],
    [/^Pending labels 1 /, 1],
    ['4 orders received', 4],
    ['2 Dispatched', 2],
    ['To confirm 1', 1],
  ]) {
    await page.getByRole('button', { name }).click();
    await expect(page.getByRole('button', { name: /SO-\d+/ })).toHaveCount(orderCount);
    await page.getByRole('tab', { name: 'Dashboard' }).click();
  }

  await company.manager.patch(`/users/${company.office.user.id}`, { active: false });
  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
});

test("a driver's dashboard follows the route, and a manager settles what went wrong on it", async ({
  company,
  openApp,
}) => {
  const { driver, warehouse, manager } = company;
  const driverPage = await openApp(driver);
  const routeCard = driverPage.getByRole('group', { name: "Today's route" });
  await expect(routeCard).toContainText('No routes today');
  const { stops } = await createTestRoute(company, { stopCount: 3 });
  await deliverStop(driver, stops[0]);
  await driver.post(`/stops/${stops[1].id}/checkin`, { note: 'Underground car park' });
  await driver.post(`/stops/${stops[1].id}/fail`, { reason: 'absent' });
  await expect(routeCard).toContainText('1 to go · 1 failed');
  await expect(routeCard).toContainText(`Next: ${stops[2].order.customerName}`);
  await expect(driverPage.getByText('Low stock')).toHaveCount(0);

  const order = await createTestOrder(company, { status: 'labelled', boxCount: 2 });
  await advanceOrder(company, order, 'cancelled');
  await warehouse.sendRequest('POST', '/dispatch/confirm', {
    body: createDispatchBody(order),
    idempotencyKey: randomUUID(),
  });

  const page = await openApp(manager);
  await page.getByRole('button', { name: 'Needs attention 3' }).click();
  const rejection = page.getByRole('group', { name: `Dispatch rejected: ${order.number}` });
  await expect(rejection).toContainText(/Will Hartley scanned out 2 boxes.*cancelled/);
  await rejection.getByRole('button', { name: 'Close with a note' }).click();
  await page.getByRole('textbox', { name: 'Note' }).fill('Taken off the van');
  await page.getByRole('button', { name: 'Save and close' }).click();
  await expect(rejection).toBeHidden();

  const checkIn = page.getByRole('group', { name: 'Check-in flagged' });
  await expect(checkIn).toContainText('Underground car park');
  await checkIn.getByRole('button', { name: 'Accept' }).click();
  await expect(checkIn).toBeHidden();

  await page.getByRole('button', { name: 'Restock' }).click();
  await expect(page).toHaveURL(`/restock/${stops[1].orderId}`);
  await page.goBack();
  await expect(getScreenHeading(page, 'Needs attention')).toBeVisible();
  await warehouse.post(`/orders/${stops[1].orderId}/restock`, { boxMarks: stops[1].order.boxMarks });
  await expect(page.getByText('Nothing needs attention')).toBeVisible();
  await page.getByRole('tab', { name: 'Closed' }).click();
  await expect(rejection).toContainText(/Taken off the van.*Maya Okafor/);
});

test("a driver's route card recovers from an error, and shows the route that is under way", async ({
  company,
  openApp,
}) => {
  await createTestRoute(company, { startTime: '08:00' });
  const { stops } = await createTestRoute(company, { startTime: '13:00', stopCount: 2, stage: 'started' });
  const page = await openApp(company.driver, '/favicon.ico', {
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  // Requests fail until the click, since a change event's refetch could otherwise remove the button first.
  await page.addInitScript(() => addEventListener('click', () => (window.hasClicked = true), true));
  await page.route('**/routes/assigned', async (route) =>
    (await page.evaluate(() => window.hasClicked)) ? route.fallback() : route.fulfill({ status: 500 }),
  );
  await page.goto('/');
  const card = page.getByRole('group', { name: "Today's route" });
  const retryButton = card.getByRole('button', { name: /Try again|Retry/ });
  await expect(retryButton).toBeVisible({ timeout: 20_000 });

  await retryButton.click();
  await expect(card).toContainText('of 2 delivered');
  await page.unrouteAll({ behavior: 'wait' });
  await card.getByRole('button', { name: 'Continue route' }).click();
  await page.getByRole('button', { name: 'Copy address' }).click();
  await expect(page.getByText('Address copied')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(stops[0].order.address);
});
