import { randomUUID } from 'node:crypto';

import { createTestProduct } from '@/tests/helpers/records';

import { test as appTest, expect } from './fixtures';
import { getScreenHeading, getSyncBadge, pressSignOut, signIn } from './sessionSteps';
import { restartWithQueuedCounts } from './storedOutbox';

const test = appTest.extend({
  stock: async ({ company }, use) => {
    const product = await createTestProduct(company);
    await use({
      createCountBody: (qtyCounted, productId = product.id) => ({
        locationId: company.location.id,
        lines: [{ productId, qtyCounted }],
      }),
      getOnHand: async () => (await company.manager.get(`/products/${product.id}`)).stockLevels[0]?.onHand,
    });
  },
  /** The warehouse user's More tab, offline, with a queued count of 7. */
  offlinePage: async ({ company, openApp, stock }, use) => {
    const page = await openApp(company.warehouse, '/more');
    await page.route('**/api/**', (route) => route.abort());
    await restartWithQueuedCounts(page, company.warehouse.user, [stock.createCountBody(7)]);
    await expect(getSyncBadge(page, '1 queued')).toBeVisible();
    await expect(page.getByText('Offline. Showing saved data.')).toBeVisible();
    await use(page);
  },
});

/** Until its next health check has succeeded, the app refuses a sign-in as offline. */
async function restoreConnection(page) {
  const healthCheck = page.waitForEvent('requestfinished', (request) =>
    request.url().endsWith('/api/health'),
  );
  await page.unrouteAll();
  await healthCheck;
}

test('offline scenario 9: an expired session returns to Sign-in, and the outbox is sent after signing in', async ({
  company,
  stock,
  offlinePage: page,
}) => {
  await company.pool.query(
    `update sessions set last_used_at = now() - interval '8 days' where user_id = $1`,
    [company.warehouse.user.id],
  );
  await restoreConnection(page);
  await expect(page.getByText('Your session has expired')).toBeVisible();
  await expect(page.getByText('1 unsent item on this device')).toBeVisible();

  await signIn(page, 'warehouse');
  await expect(getScreenHeading(page, 'More')).toBeVisible();
  await expect(getSyncBadge(page, 'Synced')).toBeVisible();
  expect(await stock.getOnHand()).toBe(7);
});

test('a deactivated user is signed out, and a manager sends their outbox', async ({
  company,
  stock,
  offlinePage: page,
}) => {
  await company.manager.patch(`/users/${company.warehouse.user.id}`, { active: false });
  await restoreConnection(page);
  await expect(page.getByText('Account disabled')).toBeVisible();

  await signIn(page, 'manager');
  await expect(getScreenHeading(page, 'Dashboard')).toBeVisible();
  await page.getByRole('button', { name: 'Sync status' }).click();
  const itemGroup = page.getByRole('group', { name: 'Left by Will Hartley' });
  await expect(itemGroup).toContainText('Stock count 1');
  await itemGroup.getByRole('button', { name: 'Send all' }).click();
  await expect.poll(stock.getOnHand).toBe(7);
  await expect(page.getByText('Everything is synced')).toBeVisible();
});

test('sign-out warns about unsent items, which the next user neither sees nor sends', async ({
  stock,
  offlinePage: page,
}) => {
  const initialOnHand = await stock.getOnHand();
  await pressSignOut(page);
  await expect(page.getByRole('dialog')).toContainText('You have 1 unsent item');
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByText('Work by Will Hartley')).toBeVisible();

  await page.unrouteAll();
  await page.goto('/sync-problems');
  await signIn(page, 'manager');
  await expect(page.getByText('Everything is synced')).toBeVisible();
  expect(await stock.getOnHand()).toBe(initialOnHand);
});

test('rejected items can be retried or discarded, and clear once applied elsewhere', async ({
  company,
  openApp,
  stock,
}) => {
  const page = await openApp(company.warehouse, '/sync-problems');
  await expect(page.getByText('Everything is synced')).toBeVisible();
  const invalidBody = stock.createCountBody(1, randomUUID());
  const items = await restartWithQueuedCounts(page, company.warehouse.user, [
    invalidBody,
    invalidBody,
    stock.createCountBody(9),
  ]);
  await expect(getSyncBadge(page, '2 problems')).toBeVisible();
  await expect.poll(stock.getOnHand).toBe(9);

  const card = page.getByRole('group', { name: 'Stock count 1' });
  const retryRequest = page.waitForRequest('**/stock/counts');
  await card.getByRole('button', { name: 'Retry' }).click();
  expect((await retryRequest).headers()['idempotency-key']).toBe(items[0].id);

  await card.getByRole('button', { name: 'Discard' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Discard' }).click();
  await expect(getSyncBadge(page, '1 problem')).toBeVisible();

  await company.warehouse.post('/stock/counts', stock.createCountBody(3), { idempotencyKey: items[1].id });
  await page.reload();
  await expect(page.getByText('Everything is synced')).toBeVisible();
});
