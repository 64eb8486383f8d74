import { backdateSessions, generateCode, generateUnusedCode } from '@/tests/helpers/accounts';
import { signInClient, TEST_PASSWORD } from '@/tests/helpers/company';

import { openOtherTab } from './devicePool';
import { DESKTOP_VIEWPORT, expect, test } from './fixtures';
import {
  getScreenHeading,
  getSyncBadge,
  pressSignOut,
  replaceTemporaryPassword,
  signIn,
} from './sessionSteps';
import { getButton, getField, getSection } from './steps';

const NEW_PASSWORD = 'otter lantern gravel';

async function submitField(page, name: string, text: string) {
  await getField(page, name).fill(text);
  await getField(page, name).press('Enter');
}

async function confirmAction(page, name: string) {
  await getButton(page, name).click();
  await getButton(page.getByRole('dialog'), name).click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

test('a required enrollment keeps the outbox, and sign-in then takes a code or a recovery code', async ({
  company,
  openApp,
}) => {
  const page = await openApp(company.warehouse);
  const todoField = page.getByRole('textbox', { name: /to-do/i });
  await todoField.fill('Check dock 2');
  await page.context().setOffline(true);
  await todoField.press('Enter');
  await expect(getSyncBadge(page, '1 queued')).toBeVisible();

  const managerPage = await openApp(company.manager, '/admin');
  await managerPage.getByRole('switch', { name: 'Require a sign-in code' }).click();
  await getButton(managerPage, 'Require code').click();
  await expect(getButton(managerPage, 'Set up now')).toBeVisible();

  await page.context().setOffline(false);
  await expect(page.getByText('1 unsent item will be sent when you finish.')).toBeVisible();
  await getButton(page, 'Set up now').click();
  await submitField(page, 'Current password', TEST_PASSWORD);
  const secret = (await page.getByTestId('authenticator-key').innerText()).replace(/\s/g, '');
  const usedCode = generateCode(secret);
  await submitField(page, 'Code', usedCode);
  const [recoveryCode] = (await getSection(page, 'Recovery codes').innerText()).split('\n');
  await getButton(page, 'Done').click();
  await expect(getSyncBadge(page, 'Synced')).toBeVisible();
  expect((await company.warehouse.get('/todos')).items).toMatchObject([{ text: 'Check dock 2' }]);

  for (const createCode of [() => generateUnusedCode(company, secret), () => recoveryCode]) {
    await pressSignOut(page);
    await signIn(page, 'warehouse');
    await submitField(page, 'Code', usedCode);
    await expect(page.getByText('That code is wrong or has been used')).toBeVisible();
    await expect(getField(page, 'Username')).toHaveValue('warehouse');
    await expect(getField(page, 'Password')).toHaveValue(TEST_PASSWORD);
    await submitField(page, 'Code', await createCode());
    await expect(getScreenHeading(page, 'Dashboard')).toBeVisible();
  }
});

test('a user signs out another device and changes their password', async ({ company, openApp }) => {
  const otherClient = await signInClient(company, 'office');
  const page = await openApp(company.office, '/more');
  await getButton(page, 'Password and security').click();
  await getButton(page, 'Sign out Unknown device').click();
  await submitField(page, 'Current password', TEST_PASSWORD);
  await expect(page.getByText('Unknown device')).toHaveCount(1);
  await expect(otherClient.get('/auth/me')).rejects.toMatchObject({ status: 401 });

  await page.getByRole('button', { name: 'Change password' }).click();
  await getField(page, 'Current password').fill('incorrect');
  await submitField(page, 'New password', NEW_PASSWORD);
  await expect(page.getByText("That isn't your password")).toBeVisible();
  await getField(page, 'Current password').fill(TEST_PASSWORD);
  await getButton(page.getByRole('dialog'), 'Change password').click();
  await expect(page.getByText('Password changed')).toBeVisible();
  await signInClient(company, 'office', NEW_PASSWORD);
  await expect.poll(async () => (await company.office.sendRequest('GET', '/auth/me')).status).toBe(401);
  await expect(page.getByText('Unknown device')).toHaveCount(2);
});

test("after one password prompt, a manager's changes reach the user's open app and the audit log", async ({
  company,
  openApp,
}) => {
  const userPage = await openApp(company.office);
  const page = await openApp(company.anonymous, '/admin/users', { viewport: DESKTOP_VIEWPORT });
  await signIn(page, 'manager');
  await page.getByRole('button', { name: 'Omar Farouk' }).click();
  await backdateSessions(company, '1 hour');
  await getButton(page, 'Edit details').click();
  await page.getByRole('combobox', { name: 'Role' }).click();
  await page.getByRole('radio', { name: 'Driver' }).click();
  await getButton(page, 'Save changes').click();
  await getButton(page.getByRole('dialog', { name: "Confirm that it's you" }), 'Close').click();
  await expect(page.getByText('Confirm your password to do this.')).toBeVisible();
  await getButton(page, 'Save changes').click();
  await expect(getField(page, 'Your password')).toBeFocused();
  await submitField(page, 'Your password', TEST_PASSWORD);
  await expect(userPage.getByRole('tab', { name: 'Deliveries' })).toBeVisible();

  await confirmAction(page, 'Deactivate');
  await expect(userPage.getByText('Account disabled')).toBeVisible();
  await confirmAction(page, 'Reactivate');
  await getButton(page, 'Reset password').click();
  await submitField(page, 'Temporary password', NEW_PASSWORD);
  await expect(page.getByRole('dialog')).toBeHidden();
  const forbiddenUrls = [];
  userPage.on('response', (response) => response.status() === 403 && forbiddenUrls.push(response.url()));
  await signIn(userPage, 'office', NEW_PASSWORD);
  await replaceTemporaryPassword(userPage);
  await expect(getScreenHeading(userPage, 'Dashboard')).toBeVisible();
  expect(forbiddenUrls).toEqual([]);
  await confirmAction(page, 'Sign out everywhere');
  await expect(userPage.getByText('Your session has expired')).toBeVisible();

  await page.goto('/admin/carriers');
  await getButton(page, 'Add a carrier').click();
  await getField(page, 'Name').fill('Parcelway');
  await getField(page, 'Count as delivered after').fill('3');
  await getButton(page, 'Save carrier').click();
  await expect(page.getByText('Counts as delivered after 3 days')).toBeVisible();

  await page.goto('/admin/audit-log?category=user&search=omar');
  await expect(page.getByText('Role: Office → Driver')).toBeVisible();
  await expect(page.getByText('Carrier added')).toBeHidden();
});

test('a temporary password is discarded with its session, and its replacement survives a lost reply', async ({
  company,
  openApp,
}) => {
  const userPath = `/users/${company.driver.user.id}`;
  await company.manager.patch(userPath, { password: NEW_PASSWORD, isPasswordTemporary: true });
  const page = await openApp(company.anonymous);
  await signIn(page, 'driver', NEW_PASSWORD);
  await expect(getField(page, 'New password')).toBeVisible();

  const otherTab = await openOtherTab(page);
  await otherTab.goto('/');
  await getButton(otherTab, 'Sign out').click();
  await signIn(otherTab, 'driver', NEW_PASSWORD);
  await expect(getField(page, 'Temporary password')).toBeEmpty();
  await otherTab.close();

  await page.route('**/api/auth/password', (route) => route.fetch().then(() => route.abort()));
  await getField(page, 'Temporary password').fill(NEW_PASSWORD);
  await submitField(page, 'New password', 'heron copper meadow');
  await expect(getScreenHeading(page, 'Dashboard')).toBeVisible();
});
