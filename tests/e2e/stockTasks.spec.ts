import { createTestStore } from '@/tests/helpers/inventory';
import { advanceOrder, createTestOrder, createTestProduct, getStockLevel } from '@/tests/helpers/records';
import { enterCode, sendHardwareScan } from '@/tests/helpers/scanner';

import { printPdf } from './downloadSteps';
import { DESKTOP_VIEWPORT, expect, test } from './fixtures';
import { MUG } from './inventorySteps';
import { getScreenHeading, getSyncBadge } from './sessionSteps';
import { chooseMenuAction, getButton, getField, getSection } from './steps';

async function getOnHand(company, product, locationId?: string) {
  return (await getStockLevel(company, product.id, locationId))?.onHand;
}

test('offline scenario 10: a count on a device with a wrong clock adds packed units, survives a restart and keeps a later dispatch', async ({
  company,
  openApp,
}) => {
  const mug = await createTestProduct(company, { ...MUG, onHand: 20 });
  const order = await createTestOrder(company, {
    status: 'labelled',
    lines: [{ productId: mug.id, qty: 3 }],
  });
  const page = await openApp(company.warehouse, '/more');
  await page.clock.setSystemTime(Date.now() - 3 * 3_600_000);
  await page.goto(`/product/${(await createTestProduct(company, { name: 'Teapot' })).id}`);
  await getButton(page, 'Count').click();
  await expect(getField(page, 'Quantity of Teapot')).toHaveValue('0');
  await getButton(page, 'Back').click();
  await expect(getButton(page, 'Count')).toBeVisible();
  await sendHardwareScan(page, MUG.barcode);
  await expect(getScreenHeading(page, MUG.sku)).toBeVisible();
  await getButton(page, 'Count').click();
  const qtyField = getField(page, `Quantity of ${MUG.name}`);
  await expect(qtyField).toHaveValue('0');
  await expect(getField(page, 'Quantity of Teapot')).toBeHidden();

  for (const code of [MUG.barcode, MUG.sku, MUG.barcode, 'CASE-12']) await sendHardwareScan(page, code);
  await getButton(page, 'Add this code').click();
  await page.getByRole('dialog').getByRole('button', { name: MUG.name }).click();
  await getField(page, 'Units per scan').fill('12');
  await getButton(page, 'Link barcode').click();
  await expect(qtyField).toHaveValue('15');
  await enterCode(page, 'CASE-12');
  await expect(qtyField).toHaveValue('27');
  await getButton(page, 'Undo last scan').click();
  await expect(getSection(page, MUG.name)).toContainText(/2 short.*\+ 3 picked or packed = 18.*Expected 20/);

  await advanceOrder(company, order, 'dispatched');
  await page.goto('/inventory');
  await expect(page.getByRole('button', { name: /17 available/ })).toBeVisible();
  await getButton(page, 'Continue').click();
  await expect(qtyField).toHaveValue('15');
  await expect(getSection(page, MUG.name)).toContainText('2 shortExpected 17');
  await page.context().setOffline(true);
  await getButton(page, 'Finish count').click();
  await getButton(page, 'Save count').click();
  await expect(page.getByRole('button', { name: /15 available Queued/ })).toBeVisible();
  await page.context().setOffline(false);
  await expect(getSyncBadge(page, 'Synced')).toBeVisible();
  expect((await company.office.get(`/products/${mug.id}/movements?pageSize=2`)).items).toMatchObject([
    { type: 'dispatch', onHandAfter: 15 },
    { type: 'count', onHandDelta: -2, onHandAfter: 18, reason: 'Routine count' },
  ]);
});

test('an adjustment refuses invalid quantities at the field, keeps its other lines and needs a reason', async ({
  company,
  openApp,
}) => {
  const mug = await createTestProduct(company, { ...MUG, onHand: 20 });
  const teapot = await createTestProduct(company, { name: 'Teapot', onHand: 5 });
  const page = await openApp(company.warehouse, `/stock/adjustment?productId=${mug.id}`);
  await getButton(page, 'Add product').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Teapot' }).click();
  await getButton(page, 'Increase Quantity of Teapot').click();

  const qtyField = getField(page, `Quantity of ${MUG.name}`);
  for (const text of ['0', '-3', '2.5', '99999999']) {
    await qtyField.fill(text);
    await qtyField.blur();
    await expect(getSection(page, MUG.name).getByRole('alert')).toHaveText(
      'Enter a whole number from 1 to 1,000,000',
    );
    await expect(getButton(page, 'Remove stock')).toBeDisabled();
  }
  await qtyField.fill('4');
  await getButton(page, 'Remove stock').click();
  await getButton(page, 'Save adjustment').click();
  await expect(page.getByRole('dialog').getByRole('alert')).toHaveText('Required');
  await page.getByRole('radio', { name: 'Damaged' }).click();
  await getButton(page, 'Save adjustment').click();
  await expect.poll(() => getOnHand(company, mug)).toBe(16);
  expect(await getOnHand(company, teapot)).toBe(3);
});

test('offline counter sales keep codes that the device cannot match, and an unknown one becomes a sync problem', async ({
  company,
  openApp,
}) => {
  const mug = await createTestProduct(company, { ...MUG, onHand: 20 });
  const teapot = await createTestProduct(company, { name: 'Teapot', sku: 'POT-900', onHand: 10 });
  const page = await openApp(company.office, '/stock/sale');
  await enterCode(page, MUG.barcode);
  await expect(getSection(page, MUG.name)).toContainText('20 available');

  await page.context().setOffline(true);
  await enterCode(page, teapot.sku);
  await expect(getSection(page, teapot.sku)).toContainText('Not matched yet');
  await getButton(page, 'Complete sale').click();
  await expect(page.getByText('Sale queued')).toBeVisible();

  await enterCode(page, MUG.barcode);
  await expect(getSection(page, MUG.name)).toContainText('19 available');
  await enterCode(page, 'NO-SUCH-CODE');
  await expect(getSection(page, 'NO-SUCH-CODE')).toBeVisible();
  await getButton(page, 'Complete sale').click();
  await expect(getSyncBadge(page, '2 queued')).toBeVisible();

  await enterCode(page, teapot.sku);
  await expect(getSection(page, teapot.sku)).toBeVisible();
  await page.context().setOffline(false);
  await expect(getField(page, 'Quantity of Teapot')).toHaveValue('1');
  await getButton(page, 'Review').click();
  await expect(page.getByText('No product has the code NO-SUCH-CODE').first()).toBeVisible();
  await getButton(page, 'Save without unknown codes').click();
  await expect.poll(() => getOnHand(company, mug)).toBe(18);
  expect(await getOnHand(company, teapot)).toBe(9);
});

test('a transfer is sent, received in part offline, and cancelled for the rest', async ({
  company,
  openApp,
}) => {
  const store = await createTestStore(company);
  const mug = await createTestProduct(company, { ...MUG, onHand: 20, locationId: store.id });
  const senderPage = await openApp(company.manager, '/transfers', { viewport: DESKTOP_VIEWPORT });
  await getButton(senderPage, 'New transfer').click();
  await enterCode(senderPage, MUG.barcode);
  await getField(senderPage, `Quantity of ${MUG.name}`).fill('5');
  await expect(getSection(senderPage, MUG.name)).toContainText('None available');
  await senderPage.getByRole('combobox', { name: 'From' }).click();
  await senderPage.getByRole('radio', { name: store.name }).click();
  await expect(getSection(senderPage, MUG.name)).toContainText('20 available');
  await getButton(senderPage, 'Send to…').click();
  await getButton(senderPage, 'Send transfer').click();
  await expect(getScreenHeading(senderPage, 'TR-1001')).toBeVisible();

  const page = await openApp(company.warehouse, '/more');
  await page.waitForFunction(() => JSON.stringify(localStorage).includes('getTransfer'));
  await page.context().setOffline(true);
  await getButton(page, 'Transfers').click();
  await page.getByRole('button', { name: 'TR-1001' }).click();
  await getButton(page, 'Receive at Main warehouse').click();
  await enterCode(page, 'OTHER-CODE');
  await expect(page.getByText('Not on this transfer')).toBeVisible();
  await enterCode(page, MUG.barcode);
  await enterCode(page, MUG.barcode);
  await expect(page.getByText('2 of 5 units')).toBeVisible();
  await getButton(page, 'Complete receipt').click();
  await getButton(page.getByRole('dialog', { name: '3 units short' }), 'Save receipt').click();
  await expect(page.getByText('3 to come')).toBeVisible();
  await expect(getSyncBadge(page, '1 queued')).toBeVisible();
  await page.context().setOffline(false);
  await expect.poll(() => getOnHand(company, mug)).toBe(2);

  await senderPage.reload();
  await expect(senderPage.getByText('3 to come')).toBeVisible();
  await chooseMenuAction(senderPage, 'Transfer actions', 'Cancel transfer');
  await getButton(senderPage.getByRole('dialog', { name: 'Cancel TR-1001?' }), 'Cancel transfer').click();
  await expect(senderPage.getByText('3 sent back')).toBeVisible();
  expect(await getOnHand(company, mug, store.id)).toBe(18);
});

test('a short transfer is written off, and a manager applies the late receipt of a missing unit', async ({
  company,
  openApp,
}) => {
  const store = await createTestStore(company);
  const mug = await createTestProduct(company, { ...MUG, onHand: 20, locationId: store.id });
  const { id } = await company.manager.post('/transfers', {
    fromLocationId: store.id,
    toLocationId: company.location.id,
    lines: [{ productId: mug.id, qty: 5 }],
  });
  const page = await openApp(company.warehouse, `/transfer/${id}/receive`);
  await getButton(page, 'Receive all').click();
  await sendHardwareScan(page, MUG.barcode);
  await expect(page.getByTestId('scan-result')).toContainText('Not counted');
  await getField(page, `Quantity of ${MUG.name}`).fill('3');
  await getButton(page, 'Complete receipt').click();
  await page.getByRole('radio', { name: 'Lost on the way' }).click();
  await getButton(page, 'Save and write off').click();
  await expect(page.getByText('2 lost')).toBeVisible();
  await expect.poll(() => getOnHand(company, mug)).toBe(3);

  const lateReceipt = { lines: [{ productId: mug.id, qty: 1 }] };
  await expect(
    company.warehouse.post(`/transfers/${id}/receive`, lateReceipt, { idempotencyKey: crypto.randomUUID() }),
  ).rejects.toMatchObject({ status: 409 });
  const managerPage = await openApp(company.manager, '/attention');
  await expect(managerPage.getByText(`1 × ${MUG.name}`)).toBeVisible();
  await getButton(managerPage, 'Apply').click();
  await expect.poll(() => getOnHand(company, mug)).toBe(4);
  expect(await getOnHand(company, mug, store.id)).toBe(15);
});

test('choosing a product adds nothing to a count, and a scan into a quantity field counts unless that quantity is invalid', async ({
  company,
  openApp,
}) => {
  await createTestProduct(company, MUG);
  const page = await openApp(company.warehouse, '/stock/count');
  const qtyField = getField(page, `Quantity of ${MUG.name}`);
  const scanResult = page.getByTestId('scan-result');
  await getButton(page, 'Add product').click();
  await page.getByRole('dialog').getByRole('button', { name: MUG.name }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(qtyField).toHaveValue('0');

  await qtyField.fill('7');
  await sendHardwareScan(page, MUG.barcode);
  await expect(scanResult).toContainText('+1 · 8 so far');
  await getButton(page, 'Undo last scan').click();
  await expect(scanResult).toContainText(`Scan undone: ${MUG.name}`);
  await expect(qtyField).toHaveValue('7');

  await qtyField.fill('2.5');
  await sendHardwareScan(page, MUG.barcode);
  await expect(scanResult).toContainText('Not counted');
  await expect(qtyField).toHaveValue('2.5');

  await sendHardwareScan(page, 'BX-1000001');
  await expect(scanResult).toContainText('No product has this code');
  await expect(getButton(page, 'Add this code')).toBeHidden();
});

test('the office prints labels for several products', async ({ company, openApp }) => {
  await createTestProduct(company, MUG);
  await createTestProduct(company, { name: 'Teapot', sku: 'POT-900' });
  const page = await openApp(company.office, '/stock/labels');
  for (const code of [MUG.barcode, 'POT-900']) await enterCode(page, code);
  await getField(page, 'Quantity of Teapot').fill('2');
  expect(await printPdf(page, 'Print 3 labels')).toEqual(
    ['POT-900', 'POT-900', MUG.barcode].map((code) => expect.stringContaining(code)),
  );
});
