import { formatBinBarcode } from '@/domain/barcodes/binBarcodes';
import { createBinnedProduct } from '@/tests/helpers/inventory';
import { createTestPurchaseOrder } from '@/tests/helpers/purchasing';
import { getStockLevel } from '@/tests/helpers/records';
import { sendHardwareScan } from '@/tests/helpers/scanner';

import { printPdf } from './downloadSteps';
import { expect, test } from './fixtures';
import { MUG } from './inventorySteps';
import { getSyncBadge } from './sessionSteps';
import { clickButton, getButton, getField, getSection } from './steps';

test('an offline count adds to that of another user, and stock changes only after a current review', async ({
  company,
  openApp,
}) => {
  const mug = await createBinnedProduct(company, { ...MUG, onHand: 10, unitCost: '3.00', binCode: 'A-2' });
  const teapot = await createBinnedProduct(company, { name: 'Teapot', onHand: 4, binCode: 'A-10' });
  const page = await openApp(company.warehouse, '/stocktakes');
  await clickButton(page, 'New stocktake');
  await getField(page, 'First bin').fill('a');
  await clickButton(page, 'Start stocktake');
  await expect(getSection(page, 'Summary')).toContainText('0 of 2 products done');
  const [{ id }] = (await company.manager.get('/stocktakes')).items;
  const addMugCount = (qty: number) =>
    company.manager.post(`/stocktakes/${id}/counts`, { lines: [{ productId: mug.id, qty }] });
  await addMugCount(5);

  await clickButton(page, 'Count');
  await expect(page.getByText('Nothing scanned yet')).toBeVisible();
  await sendHardwareScan(page, MUG.barcode);
  await expect(getSection(page, MUG.name)).toContainText('Adds to 5 by Maya Okafor');
  await page.context().setOffline(true);
  await sendHardwareScan(page, MUG.sku);
  await expect(getField(page, `Quantity of ${MUG.name}`)).toHaveValue('2');
  await clickButton(page, 'Save counts');
  await clickButton(page, 'Back');
  await clickButton(page, /7 counted Queued 5 by Maya Okafor, 2 by you/);
  await clickButton(page, 'Correct my count');
  await getField(page, 'Units found').fill('3');
  await clickButton(page, 'Save count');
  await expect(getButton(page, /8 counted Queued/)).toBeVisible();
  await page.context().setOffline(false);
  await expect(getButton(page, /8 counted 2 short/)).toBeVisible();

  await clickButton(page, 'Review');
  await expect(getButton(page, 'Post to stock')).toBeDisabled();
  await page.getByRole('radio', { name: 'Set to zero' }).click();
  await addMugCount(1);
  // A second review within `DOUBLE_TAP_WINDOW_MS` of the first would be ignored as a double tap.
  await page.waitForTimeout(400);
  await clickButton(page, 'Post to stock');
  await expect(page.getByRole('dialog')).toContainText(/Net change at cost.{1,4}3\.00.*New counts/);
  expect(await getStockLevel(company, mug.id)).toMatchObject({ onHand: 10 });
  await clickButton(page, 'Post to stock');
  await expect(getButton(page, /Teapot.*Set to zero/)).toBeVisible();
  expect(await getStockLevel(company, mug.id)).toMatchObject({ onHand: 9 });
  expect(await getStockLevel(company, teapot.id)).toMatchObject({ onHand: 0 });
});

test('bin labels are printed, set bins by scan, also while receiving offline, and list their products', async ({
  company,
  openApp,
}) => {
  const mug = await createBinnedProduct(company, MUG);
  const order = await createTestPurchaseOrder(company, { lines: [{ productId: mug.id, qtyOrdered: 5 }] });
  const page = await openApp(company.warehouse, '/bins');
  await clickButton(page, 'Print labels');
  await getField(page, 'First bin').fill('a-9');
  await getField(page, 'Last bin').fill('a-10');
  expect(await printPdf(page, 'Print 2 labels')).toEqual(
    ['A-9', 'A-10'].map((code) => expect.stringContaining(code)),
  );
  await clickButton(page, 'Close');

  await clickButton(page, 'Set bins');
  await expect(page.getByText('Scan a bin label, then')).toBeVisible();
  for (const code of [formatBinBarcode('A-9'), MUG.barcode]) await sendHardwareScan(page, code);
  await expect.poll(() => getStockLevel(company, mug.id)).toMatchObject({ binCode: 'A-9' });

  await page.goto(`/receiving/${order.id}`);
  await expect(getSection(page, MUG.name)).toContainText('Put away in A-9');
  await page.context().setOffline(true);
  for (const code of [MUG.barcode, formatBinBarcode('A-10')]) await sendHardwareScan(page, code);
  await clickButton(page, 'Move to A-10');
  await expect(getSection(page, MUG.name)).toContainText('Put away in A-10');
  await page.context().setOffline(false);
  await expect(getSyncBadge(page, 'Synced')).toBeVisible();

  await page.goto('/stock/sale');
  await expect(page.getByText('Nothing scanned yet')).toBeVisible();
  await sendHardwareScan(page, formatBinBarcode('A-10'));
  await expect(page.getByText('That is the label of bin A-10')).toBeVisible();
  await clickButton(page, 'Back');
  await expect(getButton(page, /Speckled mug.*A-10/)).toBeVisible();
  await sendHardwareScan(page, formatBinBarcode('A-9'));
  await expect(page.getByText('Nothing is kept in bin A-9')).toBeVisible();
  await sendHardwareScan(page, formatBinBarcode('A-10'));
  await expect(getButton(page, /Speckled mug.*A-10/)).toBeVisible();
});
