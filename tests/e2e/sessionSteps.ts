import type { Page } from '@playwright/test';

import { TEST_PASSWORD } from '@/tests/helpers/company';

export async function signIn(page: Page, username: string, password = TEST_PASSWORD) {
  await page.getByLabel('Username').fill(username);
  await page.getByLabel('Password').fill(password);
  await page.getByRole('button', { name: 'Sign in' }).click();
}

export async function replaceTemporaryPassword(page: Page) {
  await page.getByLabel('New password').fill('heron copper meadow');
  await page.getByRole('button', { name: 'Save password' }).click();
  await page.getByText('Password changed').waitFor();
}

export async function pressSignOut(page: Page) {
  await page.getByRole('tab', { name: 'More' }).click();
  await page.getByRole('main').getByRole('button', { name: 'Sign out' }).click();
}

export function getScreenHeading(page: Page, name: string) {
  return page.getByRole('heading', { name, exact: true, level: 1 });
}

/** `status` is "Synced", "2 queued" or "1 problem". */
export function getSyncBadge(page: Page, status: string) {
  return page.getByRole('button', { name: `Sync status: ${status}` });
}
