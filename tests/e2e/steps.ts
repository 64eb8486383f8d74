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
