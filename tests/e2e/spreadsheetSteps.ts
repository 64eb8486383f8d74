import type { Page } from '@playwright/test';

import { clickButton } from './steps';

/** `file` is a path, or the lines of a CSV file. */
export async function chooseSpreadsheet(page: Page, file: string | string[], buttonName = 'Choose a file') {
  const chooserPromise = page.waitForEvent('filechooser');
  await clickButton(page, buttonName);
  const chooser = await chooserPromise;
  await chooser.setFiles(
    Array.isArray(file)
      ? { name: 'list.csv', mimeType: 'text/csv', buffer: Buffer.from(file.join('\n')) }
      : file,
  );
}
