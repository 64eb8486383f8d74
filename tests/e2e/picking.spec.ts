import { createBinnedProduct } from '@/tests/helpers/inventory';
import { createConfirmedOrder, createTestPickList } from '@/tests/helpers/picking';
import { advanceOrder } from '@/tests/helpers/records';
import { enterCode, sendHardwareScan } from '@/tests/helpers/scanner';

import { expect, test } from './fixtures';
import { getCurrentPick, reportShortPick, scanPick, startPicking } from './pickingSteps';
import { chooseMenuAction, clickButton, getButton, getField, getSection } from './steps';
import { waitForCachedReplies } from './storedOutbox';

async function createOrders(company) {
  const mug = await createBinnedProduct(company, { binCode: 'A-2', name: 'Speckled mug' });
  const teapot = await createBinnedProduct(company, { binCode: 'A-10', name: 'Teapot' });
  const orders = [
    await createConfirmedOrder(company, [
      [teapot, 30],
      [mug, 2],
    ]),
    await createConfirmedOrder(company, [[mug, 1]]),
  ];
  return { mug, teapot, orders };
}

test('a batch is picked by scan and by hand, and the office resolves its short pick', async ({
  company,
  openApp,
}) => {
  const { mug } = await createOrders(company);
  const page = await openApp(company.warehouse, '/warehouse');
  await startPicking(page, 2);
  await expect(getCurrentPick(page)).toContainText(/A-2.*Pick 3.*for totes 1, 2.*Speckled mug/);

  await scanPick(page, '5012345678900', 'Wrong item');
  await sendHardwareScan(page, mug.sku);
  await sendHardwareScan(page, mug.sku);
  await scanPick(page, mug.sku, 'Put 1 in tote 2');
  await scanPick(page, mug.sku, 'Too many');
  await clickButton(page, 'Undo');
  await expect(getCurrentPick(page)).toContainText(/A-2.*Pick 1.*for tote 2/);
  await clickButton(page, 'Skip');

  await clickButton(page, 'Pick by hand');
  await getField(page, 'Tote 1').fill('31');
  await expect(getButton(page, 'Confirm')).toBeDisabled();
  await getField(page, 'Tote 1').fill('28');
  await clickButton(page, 'Confirm');
  await reportShortPick(page);
  await enterCode(page, mug.sku);
  await expect(page.getByText('31 of 33 picked').last()).toBeVisible();
  await expect(getButton(page, 'Pack order')).toBeVisible();

  const officePage = await openApp(company.office, '/attention');
  await expect(officePage.getByText('Teapot: found 28 of 30 in bin A-10.')).toBeVisible();
  await clickButton(officePage, 'Ship what was found');
  await clickButton(page, 'Pack orders');
  await expect(page.getByText('0 of 2 packed')).toBeVisible();
  await clickButton(page, 'Back');
  await expect(page.getByText('Nothing left to scan')).toBeVisible();
});

test('offline picks survive a restart, and those of a cancelled order are put back', async ({
  company,
  openApp,
}) => {
  const { mug, orders } = await createOrders(company);
  const { id, number } = await createTestPickList(company, orders);
  const page = await openApp(company.warehouse);
  await waitForCachedReplies(page, 'listPickLists');
  await page.route('**/api/**', (route) => route.abort());

  await sendHardwareScan(page, number);
  await expect(getCurrentPick(page)).toBeVisible();
  await sendHardwareScan(page, mug.sku);
  await sendHardwareScan(page, mug.sku);
  await scanPick(page, mug.sku, 'Put 1 in tote 2');
  await page.reload();
  await expect(page.getByText('3 of 33 picked')).toBeVisible();

  await advanceOrder(company, orders[0], 'cancelled');
  await page.unrouteAll();
  await page.reload();
  await expect(getSection(page, 'Put back')).toContainText(`${orders[0].number} was cancelled`);
  await clickButton(page, 'I have put back 2 × Speckled mug');
  await expect(getButton(page, 'Pack order')).toBeVisible();
  await expect
    .poll(async () => (await company.warehouse.get(`/pick-lists/${id}`)).lines[0].items)
    .toMatchObject([{ qtyPicked: 0 }, { qtyPicked: 1 }]);
});

test('a list made from selected orders is taken over and cancelled', async ({ company, openApp }) => {
  const { mug, orders } = await createOrders(company);
  const page = await openApp(company.warehouse, '/orders');
  await clickButton(page, 'Select orders');
  for (const { customerName } of orders) await page.getByText(customerName, { exact: true }).click();
  await chooseMenuAction(page, 'Bulk actions', 'Pick (2)');

  await chooseMenuAction(page, 'Pick list actions', 'Hand over');
  await page.getByText(company.manager.user.name).click();
  await expect(getButton(page, 'Take over')).toBeVisible();
  await scanPick(page, mug.sku, 'Not counted');
  await clickButton(page, 'Take over');
  await expect(getButton(page, 'Short')).toBeVisible();

  await chooseMenuAction(page, 'Pick list actions', 'Cancel list');
  await clickButton(page.getByRole('dialog', { name: /^Cancel PL/ }), 'Cancel list');
  await expect(page.getByText('List cancelled')).toBeVisible();
  await page.goto(`/order/${orders[1].id}`);
  await page.getByText('Pick this order').click();
  await expect(getCurrentPick(page)).toContainText(/Pick 1.*for tote 1/);
  await chooseMenuAction(page, 'Pick list actions', 'Go to packing');
  await expect(page.getByText('0 of 1 packed')).toBeVisible();
});
