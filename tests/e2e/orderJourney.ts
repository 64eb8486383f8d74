import { createTestConnection } from '@/tests/helpers/imports';
import { runNpmScript } from '@/tests/helpers/npmScripts';
import { createTestProduct } from '@/tests/helpers/records';

import { createLocationOptions, fillSignature, saveCheckInNote } from './deliverySteps';
import { downloadPdf } from './downloadSteps';
import { expect } from './fixtures';
import { chooseExport } from './importSteps';
import { getButton, getSection } from './steps';

const RECIPIENT_NAME = 'Priya Shah';

async function uploadExport(page, exportBytes) {
  await chooseExport(page, exportBytes);
  await getButton(page, 'Import').click();
}

/** Maps each unknown item of the order on screen to a stocked product. */
async function mapOrderItems(company, page, order) {
  const { items } = await company.office.get(`/unmapped-items?orderId=${order.id}`);
  expect(items.length).toBeGreaterThan(0);
  await getButton(page, /^Map SKU/).click();
  for (const item of items) {
    const product = await createTestProduct(company);
    await page.getByRole('button', { name: item.sourceTitle }).click();
    await page.getByRole('combobox', { name: 'Product' }).click();
    await page.getByRole('button', { name: product.name }).click();
    await getButton(page, 'Save mapping').click();
    await expect(page.getByRole('dialog')).toHaveCount(0);
  }
}

/** Returns the PDF that "Print label" produces: the label, then one page per box. */
export async function packAndPrintLabel(page) {
  await page.getByRole('textbox', { name: 'Boxes' }).fill('2');
  await getButton(page, 'Mark packed').click();
  await getButton(page, 'Request label').click();
  return downloadPdf(page, 'Print label');
}

export async function dispatchOrder(page, camera, pdf, order) {
  await page.goto('/warehouse');
  await page.getByRole('button', { name: order.number }).click();
  for (const boxNumber of [1, 2]) {
    await camera.showPdfPage(pdf, boxNumber);
    await expect(page.getByText(`${boxNumber} of 2 boxes`)).toBeVisible();
  }
  await camera.showPdfPage(pdf, 0);
  await getButton(page, 'Confirm dispatch').click();
  await expect(getSection(page, 'Dispatch result')).toContainText('Dispatched');
}

export async function publishRoute(page, order, driverName: string) {
  await getButton(page, 'Plan route').click();
  await page.getByRole('tab', { name: 'Unplanned' }).click();
  await page.getByRole('checkbox', { name: order.number }).click();
  await getButton(page, 'Add 1 order to route').click();
  await page.getByRole('combobox', { name: 'Driver' }).click();
  await page.getByRole('radio', { name: driverName }).click();
  await getButton(page, 'Create route').click();
  await getButton(page, 'Publish').click();
  await expect(page.getByText('Route published')).toBeVisible();
}

/** An export has no coordinates, so the check-in needs a note. */
export async function deliverOnlyStop(page) {
  await page.getByTestId('stop-1').click();
  await getButton(page, 'Check in').click();
  await saveCheckInNote(page, 'At the front door');
  await fillSignature(page, RECIPIENT_NAME);
  await getButton(page, 'Save').click();
  await expect(page.getByText('Route finished')).toBeVisible();
}

/** Takes one order of a Shopify export to a signed delivery, with each role on its own device. */
export async function runOrderJourney({ company, openApp, camera }, exportBytes, expectedSummary) {
  await createTestConnection(company, { name: 'Shopify' });
  const officePage = await openApp(company.office, '/orders');
  await uploadExport(officePage, exportBytes);
  const summary = officePage.getByRole('dialog', {
    name: `${expectedSummary.importedCount} new orders imported`,
  });
  for (const expectedRow of expectedSummary.rows) await expect(summary).toContainText(expectedRow);
  await officePage.keyboard.press('Escape');

  const [order] = (await company.office.get('/orders?needsReview=true&fulfillmentMethod=own_delivery')).items;
  await officePage.getByRole('button', { name: order.number }).click();
  await mapOrderItems(company, officePage, order);
  await getButton(officePage, 'Confirm order').click();
  await expect(getButton(officePage, 'Mark packed')).toBeVisible();

  const warehousePage = await openApp(company.warehouse, `/order/${order.id}`, { permissions: ['camera'] });
  await dispatchOrder(warehousePage, camera, await packAndPrintLabel(warehousePage), order);
  await warehousePage.close();
  await publishRoute(await openApp(company.manager, '/deliveries'), order, company.driver.user.name);
  await deliverOnlyStop(
    await openApp(company.driver, '/deliveries', createLocationOptions(company.location)),
  );

  await expect(getSection(officePage, 'Progress')).toContainText('Delivered');
  await expect(
    officePage.getByRole('img', { name: new RegExp(`Signature.*${RECIPIENT_NAME}`) }),
  ).toBeVisible();

  await officePage.goto('/orders');
  await uploadExport(officePage, exportBytes);
  await expect(officePage.getByText(/^(0|No) new orders/)).toBeVisible();
  expect((await company.office.get('/orders')).items).toHaveLength(expectedSummary.importedCount);
  expect(await runNpmScript('db:verify', company.databaseUrl)).toMatchObject({ exitCode: 0 });
}
