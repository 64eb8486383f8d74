import { getButton } from './steps';

export async function chooseExport(page, content: string | Uint8Array) {
  const chooserPromise = page.waitForEvent('filechooser');
  await getButton(page, 'Upload an export').click();
  const chooser = await chooserPromise;
  await chooser.setFiles({ name: 'orders.csv', mimeType: 'text/csv', buffer: Buffer.from(content) });
}
