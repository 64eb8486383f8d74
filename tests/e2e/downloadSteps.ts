import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { extractPdfPageTexts } from '@/tests/helpers/pdf';

import { clickButton } from './steps';

export async function downloadFile(page: Page, buttonName: string | RegExp) {
  const downloadPromise = page.waitForEvent('download');
  await clickButton(page, buttonName);
  return readFile(await (await downloadPromise).path());
}

/** Disables the PDF viewer, so that a button which opens or prints a PDF downloads it. */
export async function downloadPdf(page: Page, buttonName: string | RegExp) {
  await page.evaluate(() => void Object.defineProperty(navigator, 'pdfViewerEnabled', { value: false }));
  return downloadFile(page, buttonName);
}

/** Returns the text of each page. */
export async function printPdf(page: Page, buttonName: string | RegExp) {
  return extractPdfPageTexts(await downloadPdf(page, buttonName));
}
