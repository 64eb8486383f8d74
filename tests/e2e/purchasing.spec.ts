import { createReceiptBody, createTestPurchaseOrder } from '@/tests/helpers/purchasing';
import { createTestProduct, getStockLevel } from '@/tests/helpers/records';
import { sendHardwareScan } from '@/tests/helpers/scanner';

import { DESKTOP_VIEWPORT, expect, test } from './fixtures';
import { getScreenHeading } from './sessionSteps';
import { getButton } from './steps';

const MUG = { name: 'Speckled mug', supplier: 'Kiln & Clay', unitCost: '3.70' };

test('the office creates a purchase order, and edits it while a colleague does', async ({
  company,
  openApp,
}) => {
  const { sku } = await createTestProduct(company, MUG);
  const page = await openApp(company.office, '/more');
  await page.getByRole('button', { name: 'Purchasing' }).click();
  await expect(page.getByText('No open purchase orders')).toBeVisible();
  await getButton(page, 'New order').click();
  await getButton(page, 'Add product').click();
  await page.getByRole('dialog').getByRole('button', { name: MUG.name }).click();
  const line = page.getByRole('group', { name: MUG.name });
  const quantity = line.getByRole('textbox', { name: 'Quantity' });
  for (const text of ['0', '-1', '2.5', '99999999']) {
    await quantity.fill(text);
    await getButton(page, 'Create purchase order').click();
    await expect(line.getByRole('alert')).toHaveText('Enter a whole number from 1 to 1,000,000');
  }
  await expect(page.getByRole('textbox', { name: 'Supplier' })).toHaveValue(MUG.supplier);
  await quantity.fill('23');
  await sendHardwareScan(page, sku);
  await expect(page.getByText(/1 product · .*88\.80/)).toBeVisible();
  await getButton(page, 'Create purchase order').click();
  await expect(getScreenHeading(page, 'PO-1001')).toBeVisible();

  const download = page.waitForEvent('download');
  await getButton(page, 'Save PDF').click();
  expect((await download).suggestedFilename()).toBe('PO-1001.pdf');

  const [{ id }] = (await company.office.get('/purchase-orders')).items;
  await getButton(page, 'Edit').click();
  await quantity.fill('30');
  await company.manager.patch(`/purchase-orders/${id}`, { version: 1, note: 'Dock 2' });
  await getButton(page, 'Save changes').click();
  await expect(page.getByText('Not saved.')).toBeVisible();
  await expect(quantity).toHaveValue('30');
  await getButton(page, 'Load their version').click();
  await expect(quantity).toHaveValue('24');
  await quantity.fill('36');
  await getButton(page, 'Save changes').click();
  await expect(getScreenHeading(page, 'PO-1001')).toBeVisible();
  expect(await company.office.get(`/purchase-orders/${id}`)).toMatchObject({
    qtyOrdered: 36,
    note: 'Dock 2',
  });
  await getButton(page, 'Back').click();
  await expect(page.getByRole('button', { name: 'PO-1001' })).toContainText('0 of 36 received');
});

test('a manager finds an overdue order, reverses its receipt, closes and reopens it', async ({
  company,
  openApp,
}) => {
  const futureOrder = await createTestPurchaseOrder(company);
  const order = await createTestPurchaseOrder(company, { expectedDate: '2020-12-03' });
  const [{ name, productId }] = order.lines;
  await company.warehouse.post('/receipts', createReceiptBody(order, [8]));
  const page = await openApp(company.manager, '/purchasing', {
    viewport: DESKTOP_VIEWPORT,
    timezoneId: 'Pacific/Honolulu',
  });
  await expect(page.getByRole('button', { name: order.number })).toContainText('days overdue');
  await expect(page.getByRole('tab', { name: 'More', selected: true })).toBeVisible();
  await expect(page.getByText('No purchase order selected')).toBeVisible();
  await page.getByRole('radio', { name: 'Overdue' }).click();
  await expect(page.getByRole('button', { name: futureOrder.number })).toBeHidden();
  await page.getByRole('button', { name: order.number }).click();
  const details = page.getByRole('region', { name: 'Details' });
  await expect(details.getByText('3 Dec 2020')).toBeVisible();

  await details.getByRole('tab', { name: '1 receipt' }).click();
  await getButton(details, 'Reverse').click();
  const sheet = page.getByRole('dialog', { name: 'Reverse receipt' });
  await sheet.getByRole('combobox', { name: 'What was wrong' }).click();
  await page.getByRole('radio', { name }).click();
  await sheet.getByRole('textbox', { name: 'Units to reverse' }).fill('9');
  await sheet.getByRole('textbox', { name: 'Reason' }).fill('Scanned a case twice');
  await getButton(sheet, 'Reverse').click();
  await expect(sheet.getByText('At most 8 can be reversed.')).toBeVisible();
  await sheet.getByRole('textbox', { name: 'Units to reverse' }).fill('6');
  await getButton(sheet, 'Reverse').click();
  await expect(details.getByRole('group', { name: '6 units reversed' })).toContainText(
    'Scanned a case twice',
  );
  await getButton(details, 'Reverse').click();
  await sheet.getByRole('textbox', { name: 'Reason' }).fill('Wrong purchase order');
  await getButton(sheet, 'Reverse').click();
  await expect(details.getByText('0 of 10 received')).toBeVisible();
  expect(await getStockLevel(company, productId)).toMatchObject({ onHand: 12 });

  const menuButton = details.getByRole('button', { name: 'More actions' });
  await test.step('the menu has a tooltip, opens under its button and closes on a click outside', async () => {
    const menuItem = page.getByRole('dialog', { name: 'More actions' }).getByRole('button').first();
    const buttonBox = await menuButton.boundingBox();
    await menuButton.hover();
    await expect(menuButton).toHaveAttribute('title', 'More actions');
    await menuButton.click();
    await menuItem.hover();
    const itemBox = await menuItem.boundingBox();
    expect(Math.abs(itemBox.x + itemBox.width - buttonBox.x - buttonBox.width)).toBeLessThan(4);
    expect(Math.abs(itemBox.y - buttonBox.y - buttonBox.height)).toBeLessThan(20);
    await page.mouse.click(600, 600);
    await expect(menuItem).toBeHidden();
  });

  await menuButton.click();
  await page.getByRole('button', { name: 'Close purchase order' }).click();
  await page.getByRole('textbox', { name: 'Reason' }).fill('Discontinued');
  await getButton(page, 'Close purchase order').click();
  await expect(details.getByText('Discontinued')).toBeVisible();
  await expect(page.getByText('No overdue purchase orders')).toBeVisible();
  await getButton(details, 'Reopen').click();
  await expect(page.getByRole('button', { name: order.number })).toBeVisible();
});

test('reorder suggestions become one purchase order per supplier', async ({ company, openApp }) => {
  const lowStock = { onHand: 2, reorderPoint: 10 };
  await createTestProduct(company, { ...lowStock, ...MUG });
  await createTestProduct(company, { ...lowStock, ...MUG, name: 'Teapot' });
  await createTestProduct(company, { ...lowStock, name: 'Matcha' });
  const page = await openApp(company.office, '/reorder', { viewport: DESKTOP_VIEWPORT });
  await expect(page.getByRole('group', { name: MUG.name })).toContainText(
    /2 available · reorder at 10.*Low stock/,
  );
  await expect(page.getByRole('textbox', { name: `Quantity of ${MUG.name}` })).toHaveValue('18');
  await page.getByRole('checkbox', { name: 'Order Teapot' }).click();
  await getButton(page, 'Choose supplier').click();
  await page.getByRole('textbox', { name: 'Supplier' }).fill('Severn Tea');
  await getButton(page, 'Use this supplier').click();
  await page.getByRole('textbox', { name: 'Quantity of Matcha' }).fill('0');
  await expect(getButton(page, 'Create 2 purchase orders')).toBeDisabled();
  await page.getByRole('textbox', { name: 'Quantity of Matcha' }).fill('25');
  await getButton(page, 'Create 2 purchase orders').click();

  await expect(page.getByRole('button', { name: 'Severn Tea' })).toContainText('0 of 25 received');
  await expect(page.getByRole('button', { name: MUG.supplier })).toContainText('0 of 18 received');
  await getButton(page, 'Reorder').click();
  await expect(page.getByRole('group', { name: 'Teapot' })).toBeVisible();
  await expect(page.getByRole('group', { name: MUG.name })).toBeHidden();
});
