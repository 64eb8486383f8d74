import { readFile } from 'node:fs/promises';

import { extractPdfPageTexts } from '@/tests/helpers/pdf';

import { clickButton } from './steps';

export const MUG = { name: 'Speckled mug', sku: 'MUG-350', barcode: '5901234123457' };

/** Clicks the button `buttonName`, and returns the text of each printed page. */
export async function printPdf(page, buttonName: string) {
  // Without a PDF viewer, printing downloads the file.
  await page.evaluate(() => void Object.defineProperty(navigator, 'pdfViewerEnabled', { value: false }));
  const downloadPromise = page.waitForEvent('download');
  await clickButton(page, buttonName);
  return extractPdfPageTexts(await readFile(await (await downloadPromise).path()));
}
