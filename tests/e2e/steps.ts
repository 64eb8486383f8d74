import { sendHardwareScan } from '@/tests/helpers/scanner';

import { expect } from './fixtures';

/** In these steps, `scope` is a page or a locator. */
export function getButton(scope, name: string | RegExp) {
  return scope.getByRole('button', { name, exact: true });
}

export function clickButton(scope, name: string | RegExp) {
  return getButton(scope, name).click();
}

export function getField(scope, name: string) {
  return scope.getByRole('textbox', { name });
}

/** A section or a card, by its title. */
export function getSection(scope, name: string) {
  return scope.getByRole('group', { name, exact: true });
}

/** Presses a button without a connection, and leaves the page online again. */
export async function expectOfflineError(page, buttonName: string) {
  const offlineBanner = page.getByText('Offline. Showing saved data.').filter({ visible: true });
  await expect(getButton(page, buttonName)).toBeEnabled();
  await page.context().setOffline(true);
  await expect(offlineBanner).toBeVisible();
  await clickButton(page, buttonName);
  await expect(page.getByRole('alert')).toContainText("You're offline. This needs a connection.");
  await page.context().setOffline(false);
  await expect(offlineBanner).toBeHidden();
}

export async function chooseMenuAction(page, menuName: string, actionName: string) {
  await clickButton(page, menuName);
  await page
    .getByRole('dialog', { name: menuName })
    .getByRole('button')
    .getByText(actionName, { exact: true })
    .click();
}

export async function expectScanResult(page, code: string, expectedText: string | RegExp) {
  await sendHardwareScan(page, code);
  await expect(page.getByTestId('scan-result').filter({ visible: true })).toContainText(expectedText);
}
