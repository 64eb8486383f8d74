import { openOtherTab } from './devicePool';
import { expect, test } from './fixtures';
import { getScreenHeading, pressSignOut, signIn } from './sessionSteps';
import { clickButton } from './steps';

const expectedTabsByRole = {
  warehouse: ['Dashboard', 'Orders', 'Warehouse', 'More'],
  driver: ['Dashboard', 'Deliveries', 'More'],
  office: ['Dashboard', 'Orders', 'More'],
  manager: ['Dashboard', 'Orders', 'Warehouse', 'Deliveries', 'More'],
};

const expectedMoreEntriesByRole = {
  warehouse: [/Inventory/, /Returns/, /Settings/, /Sign out/],
  driver: [/Settings/, /Sign out/],
  office: [/Inventory/, /Customers/, /Settings/, /Sign out/],
  manager: [/Inventory/, /Customers/, /Returns/, /Settings/, /Sign out/],
};

for (const [role, expectedTabs] of Object.entries(expectedTabsByRole)) {
  test(`acceptance check 1: valid credentials open Dashboard with the ${role} tabs`, async ({
    company,
    openApp,
  }) => {
    const page = await openApp(company.anonymous);
    await signIn(page, role);
    await expect(getScreenHeading(page, 'Dashboard')).toBeVisible();
    await expect(page.getByRole('tablist', { name: 'Main' }).getByRole('tab')).toHaveText(
      expectedTabs.map((label) => new RegExp(label)),
    );

    await page.getByRole('tab', { name: 'More' }).click();
    await expect(
      page.getByRole('button', { name: /^(Inventory|Customers|Returns|Settings|Sign out)$/ }),
    ).toHaveText(expectedMoreEntriesByRole[role]);
  });
}

test('sign-in names missing fields, invalid credentials, a disabled account and a lost connection', async ({
  company,
  openApp,
}) => {
  await company.manager.patch(`/users/${company.driver.user.id}`, { active: false });
  const page = await openApp(company.anonymous);

  await signIn(page, '', '');
  await expect(page.getByText('Required')).toHaveCount(2);
  await signIn(page, 'driver', 'incorrect-password');
  await expect(page.getByText('Invalid credentials', { exact: true })).toBeVisible();
  await signIn(page, 'driver');
  await expect(page.getByText('Account disabled', { exact: true })).toBeVisible();

  await page.context().setOffline(true);
  await signIn(page, 'office');
  await expect(page.getByRole('alert')).toContainText('connection');
  await expect(page.getByLabel('Username')).toHaveValue('office');
});

test('sign-in asks for a code when the server requires one', async ({ company, openApp }) => {
  const page = await openApp(company.anonymous, '/sign-in');
  await page.route('**/auth/login', (route) =>
    route.request().postDataJSON().code === '123456'
      ? route.continue()
      : route.fulfill({
          status: 401,
          headers: { 'loadbay-time': String(Date.now()) },
          json: { status: 401, code: 'code_required', detail: 'code is required' },
        }),
  );
  await signIn(page, 'office');
  await page.getByLabel('Code').fill('123456');
  await page.getByLabel('Code').press('Enter');
  await expect(getScreenHeading(page, 'Dashboard')).toBeVisible();
});

test('a deep link survives sign-in, and Back works from it', async ({ company, openApp }) => {
  const page = await openApp(company.anonymous, '/sync-problems');
  await signIn(page, 'driver');
  await expect(page).toHaveTitle('Sync problems · Loadbay');
  for (const family of ['Inter-Regular', 'Inter-Bold', 'material']) {
    const loadFaces = async (name: string) => (await document.fonts.load(`16px ${name}`, 'a\ue5c4')).length;
    expect(await page.evaluate(loadFaces, family), family).toBeGreaterThan(0);
  }
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(getScreenHeading(page, 'More')).toBeVisible();
});

test('signing out revokes the session, clears the cache and applies to every tab', async ({
  company,
  openApp,
}) => {
  const page = await openApp(company.warehouse, '/more');
  const otherPage = await openOtherTab(page);
  await otherPage.goto('/more');
  await expect(otherPage.getByText('Main warehouse')).toBeVisible();

  await pressSignOut(page);
  await expect(otherPage.getByRole('button', { name: 'Sign in' })).toBeVisible();
  await expect.poll(async () => (await company.warehouse.sendRequest('GET', '/auth/me')).status).toBe(401);
  expect(
    await page.evaluate(() => Object.keys(localStorage).filter((key) => /^(cache|session)/.test(key))),
  ).toEqual([]);

  await signIn(page, 'driver');
  await expect(getScreenHeading(page, 'Dashboard')).toBeVisible();
  await expect(otherPage.getByText('Dana Petrova')).toBeVisible();
});

test('an offline sign-out revokes the session when the connection returns', async ({ company, openApp }) => {
  const page = await openApp(company.office, '/more');
  await expect(getScreenHeading(page, 'More')).toBeVisible();
  await page.context().setOffline(true);
  await expect(page.getByText(/offline/i).first()).toBeVisible();
  await clickButton(page, 'Sign out');
  await clickButton(page.getByRole('dialog'), 'Sign out');
  await expect(page.getByLabel('Username')).toBeVisible();
  await company.office.get('/auth/me');

  await page.context().setOffline(false);
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .not.toContain(company.office.token);
  await expect(company.office.get('/auth/me')).rejects.toMatchObject({ status: 401 });
});

test('the first screen uses the preloaded fonts without requesting them again', async ({
  company,
  openApp,
}) => {
  // The option selects a new context. A reused one can hold the fonts in memory, and then reports no request.
  const page = await openApp(company.anonymous, '/', { serviceWorkers: 'block' });
  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
  const resources = await page.evaluate(() =>
    performance.getEntriesByType('resource').map((entry) => entry.toJSON()),
  );
  const fontResources = resources.filter(({ name }) => name.endsWith('.ttf'));
  expect(new Set(fontResources.map((resource) => resource.initiatorType))).toEqual(new Set(['link']));
});
