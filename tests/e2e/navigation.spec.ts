import { randomUUID } from 'node:crypto';

import { SERVER_TIME_HEADER } from '@/domain/api/headers';

import { DESKTOP_VIEWPORT, expect, test } from './fixtures';
import { getScreenHeading, getSyncBadge } from './sessionSteps';
import { clickButton, getSection } from './steps';

test("another role's tab and an unknown link both lead back to Dashboard", async ({ company, openApp }) => {
  const page = await openApp(company.driver, '/orders');
  await expect(getScreenHeading(page, 'No access')).toBeVisible();
  await page.getByRole('button', { name: 'Go to Dashboard' }).click();
  await expect(getScreenHeading(page, 'Dashboard')).toBeVisible();

  await page.goto('/no/such/page');
  await expect(getScreenHeading(page, 'Page not found')).toBeVisible();
  await page.getByRole('button', { name: 'Go to Dashboard' }).click();
  await expect(getScreenHeading(page, 'Dashboard')).toBeVisible();
});

test('a link with a malformed or unknown id says so and leads back to Dashboard', async ({
  company,
  openApp,
}) => {
  const page = await openApp(company.manager, `/product/${randomUUID()}`);
  await expect(page.getByText('Not found')).toBeVisible();

  await page.goto('/order/12');
  await expect(page.getByText('Not found')).toBeVisible();
  await page.getByRole('button', { name: 'Go to Dashboard' }).click();
  await expect(getScreenHeading(page, 'Dashboard')).toBeVisible();
});

test('a long drag of its handle closes a sheet, unless it has unsaved changes', async ({
  company,
  openApp,
}) => {
  const page = await openApp(company.manager, '/admin/carriers');
  const sheet = page.getByRole('dialog');
  async function dragHandle(distance) {
    const handle = sheet.getByTestId('sheet-handle');
    await handle.hover();
    const { x, y, height } = await handle.boundingBox();
    await page.mouse.down();
    await page.mouse.move(x, y + height / 2 + distance, { steps: 2 });
    await page.mouse.up();
  }
  const openButton = page.getByRole('button', { name: 'Add a carrier' });

  await openButton.click();
  await dragHandle(30);
  await dragHandle(150);
  await expect(sheet).toBeHidden();

  await openButton.click();
  await sheet.getByLabel('Name').fill('Night freight');
  await dragHandle(150);
  await expect(sheet.getByLabel('Name')).toHaveValue('Night freight');
});

test('the desktop rail stays on a detail screen and returns to the tabs', async ({ company, openApp }) => {
  const page = await openApp(company.manager, '/sync-problems', { viewport: DESKTOP_VIEWPORT });
  const rail = page.getByRole('tablist', { name: 'Main' });
  await rail.getByRole('tab', { name: 'More' }).click();
  const moreHeading = await getScreenHeading(page, 'More').elementHandle();

  await getSyncBadge(page, 'Synced').click();
  await expect(getScreenHeading(page, 'Sync problems')).toBeVisible();
  await expect(rail.getByRole('tab', { selected: true })).toContainText('More');
  await rail.getByRole('tab', { name: 'Dashboard' }).click();
  await expect(getScreenHeading(page, 'Dashboard')).toBeVisible();
  await expect(page).toHaveURL('/');

  await rail.getByRole('tab', { name: 'More' }).click();
  await expect.poll(() => moreHeading.isVisible(), 'the tab was not remounted').toBe(true);
  await page.goBack();
  await expect(getScreenHeading(page, 'Dashboard')).toBeVisible();
});

test('a section and a select field report their failed request, and retry it', async ({
  company,
  openApp,
}) => {
  const page = await openApp(company.warehouse, '/pwa-192.png');
  await page.route(/\/api\/(locations|notification-prefs)/, (route) =>
    route.fulfill({ status: 500, headers: { [SERVER_TIME_HEADER]: String(Date.now()) } }),
  );
  await page.goto('/settings');
  const notifications = getSection(page, 'Notifications');
  const locationField = page.getByRole('combobox', { name: 'Default location' });
  await expect(notifications).toContainText("Couldn't load this");
  await expect(locationField).toContainText("Couldn't load the choices");
  await locationField.click();
  const locationSheet = page.getByRole('dialog', { name: 'Default location' });
  await Promise.all([page.waitForRequest(/\/api\/locations/), clickButton(locationSheet, 'Try again')]);
  await clickButton(locationSheet, 'Close');
  await Promise.all([
    page.waitForRequest(/\/api\/notification-prefs/),
    clickButton(notifications, 'Try again'),
  ]);
});

test('the app starts from the stored session and cache while the API is unreachable', async ({
  company,
  openApp,
}) => {
  const page = await openApp(company.warehouse, '/more');
  await expect(page.getByText('Main warehouse')).toBeVisible();

  await page.route('**/api/**', (route) => route.abort());
  await page.reload();
  await expect(page.getByText('Offline. Showing saved data.')).toBeVisible();
  await expect(page.getByText('Main warehouse')).toBeVisible();

  await company.manager.patch(`/users/${company.warehouse.user.id}`, { role: 'driver' });
  await page.unrouteAll();
  await expect(page.getByText('Offline. Showing saved data.')).toBeHidden();
  await expect(page.getByRole('tab', { name: 'Deliveries' })).toBeVisible();
});

test('the working set loads while a request of the open screen is unanswered', async ({
  company,
  openApp,
}) => {
  const page = await openApp(company.warehouse, '/pwa-192.png');
  await page.route('**/api/dashboard*', () => undefined);
  const workingSetRequest = page.waitForRequest(/\/api\/stocktakes/, { timeout: 15_000 });
  await page.goto('/');
  expect((await workingSetRequest).url()).toContain('status=open');
});
