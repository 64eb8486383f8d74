import { range } from 'es-toolkit';

import { createTestStore } from '@/tests/helpers/inventory';
import { createReceiptBody, createTestPurchaseOrder } from '@/tests/helpers/purchasing';
import { createTestProduct, getStockLevel } from '@/tests/helpers/records';
import { enterCode, sendHardwareScan } from '@/tests/helpers/scanner';

import { expect, test as appTest } from './fixtures';
import { getSyncBadge } from './sessionSteps';
import { getButton } from './steps';

const BEANS = 'House espresso beans';
const UPC_CODE = '042563008123';
const EAN_CODE = '0042563008123';
const CASE_CODE = '10042563008120';
/** Longer than the scanner's timeouts for a run of keys, and for a code that has left the camera's view. */
const SCANNER_IDLE_MS = 2_000;

const test = appTest.extend({
  beans: async ({ company }, use) =>
    use(await createTestProduct(company, { name: BEANS, barcode: UPC_CODE, onHand: 12 })),
  order: async ({ company, beans }, use) =>
    use(await createTestPurchaseOrder(company, { lines: [{ productId: beans.id, qtyOrdered: 10 }] })),
});

function getQuantity(page, name = BEANS) {
  return page.getByRole('textbox', { name: `Quantity of ${name}`, exact: true });
}

test('acceptance check 8: a receipt of 5 units made offline is queued, then raises the stock by 5', async ({
  company,
  openApp,
  order,
  beans,
}) => {
  const page = await openApp(company.warehouse, '/more');
  await page.waitForFunction(
    (id) => Object.values(localStorage).some((value) => value.includes(id)),
    order.id,
  );
  await page.context().setOffline(true);
  await page.clock.setSystemTime(Date.now() + 3 * 3_600_000);

  await page.getByRole('tab', { name: 'Warehouse' }).click();
  await page.getByRole('tab', { name: 'Receiving' }).click();
  await page.getByRole('button', { name: order.number }).click();
  await sendHardwareScan(page, EAN_CODE);
  await expect(getQuantity(page)).toHaveValue('1');
  await expect(page.getByText('Last updated').filter({ visible: true })).toHaveText(
    'Last updated 3 hours ago',
  );
  await getQuantity(page).fill('5');
  await getButton(page, 'Complete receipt').click();
  await expect(page.getByText('Receipt queued')).toBeVisible();
  await expect(getSyncBadge(page, '1 queued')).toBeVisible();
  await expect(page.getByText('10 expected · 5 received')).toBeVisible();
  await getButton(page, 'Done').click();
  const card = page.getByRole('button', { name: order.number });
  await expect(card).toContainText(/Partial.*Queued.*5 of 10 received/);
  expect(await getStockLevel(company, beans.id)).toMatchObject({ onHand: 12 });

  await page.context().setOffline(false);
  await expect(getSyncBadge(page, 'Synced')).toBeVisible();
  await expect(card).toContainText(/PartialPO-1001.*5 of 10 received/);
  expect(await getStockLevel(company, beans.id)).toMatchObject({ onHand: 17 });
});

test('offline scenario 6: the second of two phones that each receive 6 of 10 confirms the over-receipt', async ({
  company,
  openApp,
  order,
  beans,
}) => {
  const page = await openApp(company.warehouse, `/receiving/${order.id}`);
  await getQuantity(page).fill('6');
  await page.context().setOffline(true);
  await getButton(page, 'Complete receipt').click();
  await expect(getSyncBadge(page, '1 queued')).toBeVisible();
  await company.manager.post('/receipts', createReceiptBody(order, [6]));

  await page.context().setOffline(false);
  await expect(page.getByText('A receipt was not saved.')).toBeVisible();
  await expect(page.getByText('Receipt saved')).toBeHidden();
  await getButton(page, 'Dismiss message').click();
  await getButton(page.getByRole('main'), 'Review').click();
  await expect(page.getByText(`${BEANS}: 12 received in all, 10 ordered.`)).toBeVisible();
  await page.getByRole('button', { name: 'Confirm over-receipt' }).click();
  await expect.poll(() => getStockLevel(company, beans.id)).toMatchObject({ onHand: 24 });
});

test('a code held before the camera counts once, and every hardware scan counts', async ({
  company,
  openApp,
  order,
  camera,
}) => {
  const page = await openApp(company.warehouse, `/receiving/${order.id}`, { permissions: ['camera'] });
  await page.evaluate(() => {
    window.toneCount = 0;
    HTMLAudioElement.prototype.play = async () => void (window.toneCount += 1);
  });
  camera.showBarcode(EAN_CODE, 'ean13');
  await expect(getQuantity(page)).toHaveValue('1');
  await page.waitForTimeout(SCANNER_IDLE_MS);
  await expect(getQuantity(page)).toHaveValue('1');
  expect(await page.evaluate(() => window.toneCount)).toBe(1);
  camera.clearFrame();
  await page.waitForTimeout(SCANNER_IDLE_MS);
  camera.showBarcode(EAN_CODE, 'ean13');
  await expect(getQuantity(page)).toHaveValue('2');
  camera.clearFrame();

  await getButton(page, 'Complete receipt').focus();
  await sendHardwareScan(page, UPC_CODE);
  await sendHardwareScan(page, EAN_CODE, 'Tab');
  await expect(getQuantity(page)).toHaveValue('4');

  await getQuantity(page).fill('7');
  await sendHardwareScan(page, UPC_CODE);
  await expect(getQuantity(page)).toHaveValue('8');
  expect(await company.office.get(`/purchase-orders/${order.id}`)).toMatchObject({ receipts: [] });
});

test('scans on a long order scroll to their line, and an unknown case barcode can be linked', async ({
  company,
  openApp,
  beans,
}) => {
  const [otherProduct, ...products] = await Promise.all(
    range(30).map(() => createTestProduct(company, { onHand: null })),
  );
  const order = await createTestPurchaseOrder(company, {
    lines: [...products, beans].map(({ id }) => ({ productId: id, qtyOrdered: 24 })),
  });
  const page = await openApp(company.warehouse, `/receiving/${order.id}`);
  const scanResult = page.getByTestId('scan-result');
  await enterCode(page, UPC_CODE);
  await expect(scanResult).toContainText(`+1 · 1 of 24${BEANS}`);
  await expect(getQuantity(page)).toBeInViewport();
  await enterCode(page, products[9].sku);
  await expect(getQuantity(page, products[9].name)).toBeInViewport();
  await getButton(page, 'Undo last scan').click();
  await expect(getQuantity(page, products[9].name)).toHaveValue('0');
  await sendHardwareScan(page, otherProduct.sku);
  await expect(scanResult).toContainText(`${otherProduct.name} is not on this purchase order`);

  await sendHardwareScan(page, CASE_CODE);
  await getButton(page, 'Link barcode').click();
  await page.getByRole('dialog').getByLabel('Search this purchase order').fill('espresso');
  await page.getByRole('dialog').getByRole('button', { name: BEANS }).click();
  await page.getByRole('textbox', { name: 'Units per scan' }).fill('6');
  await getButton(page.getByRole('dialog'), 'Link barcode').click();
  await expect(getQuantity(page)).toHaveValue('7');
  await page.route('**/api/**', (route) => route.abort());
  await sendHardwareScan(page, CASE_CODE);
  await expect(getQuantity(page)).toHaveValue('13');

  await page.reload();
  await expect(page.getByText('13 units into Main warehouse')).toBeVisible();
  await getButton(page, 'Receive all').click();
  await expect(page.getByText('720 units into Main warehouse')).toBeVisible();
  await getButton(page, 'Undo receive all').click();
  await getButton(page, 'Undo last scan').click();
  await expect(page.getByText('7 units into Main warehouse')).toBeVisible();
});

test('bad quantities are refused at the field, and an over-receipt into a chosen location is confirmed', async ({
  company,
  openApp,
  beans,
}) => {
  const [mug, store] = await Promise.all([createTestProduct(company), createTestStore(company)]);
  const order = await createTestPurchaseOrder(company, {
    lines: [beans, mug].map(({ id }) => ({ productId: id, qtyOrdered: 10 })),
  });
  const page = await openApp(company.warehouse, `/receiving/${order.id}`);
  await expect(getButton(page, 'Complete receipt')).toBeDisabled();
  await getQuantity(page, mug.name).fill('3');
  for (const text of ['-1', '2.5', '99999999']) {
    await getQuantity(page).fill(text);
    await getQuantity(page).blur();
    await expect(page.getByRole('group', { name: BEANS }).getByRole('alert')).toHaveText(
      'Enter a whole number from 0 to 1,000,000',
    );
    await expect(getButton(page, 'Complete receipt')).toBeDisabled();
  }
  await getQuantity(page).fill('11');
  await page.getByRole('combobox', { name: 'Location' }).click();
  await page.getByRole('radio', { name: store.name }).click();
  await getButton(page, 'Complete receipt').click();
  await expect(page.getByText(`${BEANS}: 11 received in all, 10 ordered.`)).toBeVisible();
  await getButton(page, 'Confirm over-receipt').click();
  await expect(page.getByText(`14 units added to ${store.name}.`)).toBeVisible();
  expect(await getStockLevel(company, beans.id, store.id)).toMatchObject({ onHand: 11 });

  await getButton(page, 'Receive all').click();
  await getButton(page, 'Complete receipt').click();
  await expect(page.getByText('7 units added to Main warehouse.')).toBeVisible();
  await expect(page.getByText('Received', { exact: true })).toBeVisible();
});
