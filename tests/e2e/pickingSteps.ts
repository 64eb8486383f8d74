import { expect } from './fixtures';
import { clickButton, expectScanResult } from './steps';

export function getCurrentPick(page) {
  return page.getByLabel('Current pick');
}

/** From the Warehouse tab, in two taps. */
export async function startPicking(page, orderCount: number) {
  await page.getByRole('tab', { name: 'Picking' }).click();
  await clickButton(page, `Pick next ${orderCount > 1 ? orderCount : 'order'}`);
  await expect(getCurrentPick(page)).toBeVisible();
}

export async function scanPick(page, code: string, expectedResult: string | RegExp = /Put \d+ in tote/) {
  await expectScanResult(page, code, expectedResult);
}

/** Reports the rest of the current line as missing. */
export async function reportShortPick(page) {
  await clickButton(page, 'Short');
  await expect(page.getByText(/reported short/)).toBeVisible();
}

export function startPacking(page) {
  return clickButton(page, /^Pack orders?$/);
}
