import { createTestStore } from '@/tests/helpers/inventory';
import {
  createTestCustomer,
  createTestOrder,
  createTestProduct,
  getStockLevel,
} from '@/tests/helpers/records';
import { createReturnableOrder, createTestReturn } from '@/tests/helpers/returns';
import { sendHardwareScan } from '@/tests/helpers/scanner';

import { DESKTOP_VIEWPORT, expect, test } from './fixtures';
import { clickButton } from './steps';
import { waitForCachedReplies } from './storedOutbox';

function getQtyField(page, productName: string) {
  return page.getByRole('textbox', { name: `Quantity of ${productName}` });
}

async function getOnHand(company, order, locationId?: string) {
  return (await getStockLevel(company, order.lines[0].productId, locationId)).onHand;
}

test('acceptance check 10: a return of 3 units of 2 delivered shows a validation error and is not created', async ({
  company,
  openApp,
}) => {
  const customer = await createTestCustomer(company, { name: 'Zoë Müller' });
  const order = await createReturnableOrder(company, [{ name: 'Mug', qty: 2 }], { customerId: customer.id });
  const page = await openApp(company.warehouse, '/more');
  await page.getByRole('button', { name: 'Returns' }).click();
  await expect(page.getByText('No open returns')).toBeVisible();
  await clickButton(page, 'New return');
  await page.getByRole('textbox', { name: 'Search orders' }).fill('muller');
  await page.getByRole('button', { name: order.number }).click();

  for (const [text, message] of [
    ['3', 'Only 2 can be returned'],
    ['-1', 'Enter a whole number from 0 to 2'],
    ['0', 'Enter 1 or more'],
    ['1.5', 'Enter a whole number from 0 to 2'],
    ['999999999', 'Enter a whole number from 0 to 2'],
  ]) {
    await getQtyField(page, 'Mug').fill(text);
    await clickButton(page, 'Next');
    await expect(page.getByText(message)).toBeVisible();
    await expect(getQtyField(page, 'Mug')).toHaveValue(text);
  }
  expect((await company.warehouse.get('/returns')).items).toEqual([]);

  await getQtyField(page, 'Mug').fill('2');
  await clickButton(page, 'Next');
  await page.getByRole('radio', { name: 'Other' }).click();
  await clickButton(page, 'Save');
  await expect(page.getByText('Required')).toBeVisible();
  await page.getByRole('textbox', { name: 'Details' }).fill('Wrong colour');

  await createTestReturn(company, order, [1]);
  await clickButton(page, 'Save');
  await expect(page.getByText('Only 1 can be returned')).toBeVisible();
  await clickButton(page, 'Back');
  await expect(page.getByText('RT-1001 is already waiting for check-in')).toBeVisible();
  await getQtyField(page, 'Mug').fill('1');
  await clickButton(page, 'Next');
  await expect(page.getByRole('textbox', { name: 'Details' })).toHaveValue('Wrong colour');
  await expect(page.getByText('Only 1 can be returned')).toBeHidden();
  await clickButton(page, 'Save');
  await expect(page.getByRole('heading', { name: 'RT-1002' })).toBeVisible();
  const { items } = await company.warehouse.get('/returns');
  expect(items[0]).toMatchObject({ status: 'open', reason: 'Wrong colour', lines: [{ qty: 1 }] });
  expect(await getOnHand(company, order)).toBe(10);
});

test('a scanned parcel is returned in two conditions and checked in at once', async ({
  company,
  openApp,
  camera,
}) => {
  const store = await createTestStore(company);
  const otherProduct = await createTestProduct(company, { name: 'Kettle' });
  const order = await createReturnableOrder(company, [
    { name: 'Mug', sku: 'MUG-350', qty: 3 },
    { name: 'Teapot', qty: 1 },
  ]);
  const page = await openApp(company.warehouse, '/return/new', { permissions: ['camera'] });
  await clickButton(page, 'Scan parcel');
  await camera.showBarcode(order.boxes[0].mark);

  await expect(getQtyField(page, 'Mug')).toHaveValue('0');
  for (const code of ['MUG-350', 'MUG-350', 'MUG-350', otherProduct.sku]) await sendHardwareScan(page, code);
  await expect(page.getByText('Kettle is not on this order')).toBeVisible();
  await expect(getQtyField(page, 'Mug')).toHaveValue('3');
  await page.getByRole('radio', { name: 'Some damaged' }).click();
  await page.getByRole('textbox', { name: 'Number damaged' }).fill('4');
  await clickButton(page, 'Next');
  await expect(page.getByText('Only 3 came back')).toBeVisible();
  await page.getByRole('textbox', { name: 'Number damaged' }).fill('1');
  await clickButton(page, 'Next');

  await page.getByRole('radio', { name: 'Damaged in transit' }).click();
  await page.getByRole('combobox', { name: 'Check in at' }).click();
  await page.getByRole('radio', { name: store.name }).click();
  await clickButton(page, 'Save and check in');
  await expect(page.getByText(`Checked in at ${store.name}`)).toBeVisible();
  await expect(page.getByText('2 back into stock, 1 damaged.')).toBeVisible();
  expect(await getOnHand(company, order, store.id)).toBe(2);
  expect(await company.manager.get(`/orders/${order.id}`)).toMatchObject({
    status: 'delivered',
    isPartlyReturned: true,
  });

  await sendHardwareScan(page, order.number);
  await expect(page.getByText('All of these are already on a return.')).toBeVisible();
  await clickButton(page, 'Everything');
  await clickButton(page, 'Next');
  await page.getByRole('radio', { name: 'Faulty' }).click();
  await clickButton(page, 'Save and check in');
  await expect(page.getByText(`Checked in at ${company.location.name}`)).toBeVisible();
  expect((await company.manager.get(`/orders/${order.id}`)).status).toBe('returned');

  await sendHardwareScan(page, order.shipment.trackingNo);
  await expect(page.getByText('Nothing left to return')).toBeVisible();
  const undeliveredOrder = await createTestOrder(company, { status: 'dispatched' });
  await clickButton(page, 'Choose another order');
  await page.getByRole('textbox', { name: 'Search orders' }).fill(undeliveredOrder.shipment.trackingNo);
  await page.keyboard.press('Enter');
  await clickButton(page, 'Restock the parcel');
  await expect(page).toHaveURL(`/restock/${undeliveredOrder.id}`);
});

test('a check-in with a corrected condition is queued offline and posted once', async ({
  company,
  openApp,
}) => {
  const order = await createReturnableOrder(company, [{ name: 'Mug', qty: 3 }]);
  await createTestReturn(company, order, [3]);
  const page = await openApp(company.warehouse, '/returns');
  const returnCard = page.getByRole('button', { name: 'RT-1001' });
  await expect(returnCard).toBeVisible();
  await waitForCachedReplies(page, 'listReturns', 'listLocations', 'getCompany');

  await page.context().setOffline(true);
  await returnCard.click();
  await page.getByRole('radio', { name: 'Some damaged' }).click();
  await clickButton(page, 'Check in');
  await expect(page.getByText('is waiting to be sent')).toBeVisible();
  await expect(page.getByText('Last updated').filter({ visible: true })).toHaveCount(1);
  await clickButton(page, 'Back');
  await expect(returnCard).toContainText('Queued');
  expect(await getOnHand(company, order)).toBe(10);

  await page.context().setOffline(false);
  await expect(page.getByText('No open returns')).toBeVisible();
  await page.getByRole('tab', { name: 'Finished' }).click();
  await expect(returnCard).toContainText('Checked in');
  expect(await getOnHand(company, order)).toBe(12);
});

test('on a desktop, a scanned label selects its open return, which can be cancelled and found again', async ({
  company,
  openApp,
}) => {
  const order = await createReturnableOrder(company);
  const { id } = await createTestReturn(company, order, [2]);
  const page = await openApp(company.manager, '/returns', { viewport: DESKTOP_VIEWPORT });
  await expect(page.getByRole('button', { name: 'RT-1001' })).toBeVisible();
  await sendHardwareScan(page, order.shipment.trackingNo);
  await expect(page).toHaveURL(`/returns?selected=${id}`);

  await clickButton(page, 'Cancel return');
  await clickButton(page.getByRole('dialog'), 'Cancel return');
  await expect(page.getByText('These items can go on a new return.')).toBeVisible();
  await page.getByRole('textbox', { name: 'Search returns' }).fill(order.number);
  await clickButton(page, 'Search all returns');
  await expect(page.getByRole('button', { name: 'RT-1001' })).toContainText('Cancelled');
  expect(await getOnHand(company, order)).toBe(10);

  await page.getByRole('button', { name: `Order ${order.number}` }).click();
  await expect(page.getByRole('group', { name: 'Returns' })).toContainText('RT-1001');
  await clickButton(page, 'Start a return');
  await expect(page.getByText('of 2', { exact: true })).toBeVisible();
});

test('check-in corrections survive selecting another return and a restart', async ({ company, openApp }) => {
  const order = await createReturnableOrder(company, [{ name: 'Mug', qty: 5 }]);
  for (const qty of [3, 2]) await createTestReturn(company, order, [qty]);
  const page = await openApp(company.warehouse, '/returns', { viewport: DESKTOP_VIEWPORT });
  await clickButton(page, /RT-1001/);
  await page.getByRole('radio', { name: 'Some damaged' }).click();
  await clickButton(page, /RT-1002/);
  await expect(getQtyField(page, 'Mug')).toHaveValue('2');
  await getQtyField(page, 'Mug').fill('1');
  await clickButton(page, 'Reset');
  await expect(getQtyField(page, 'Mug')).toHaveValue('2');

  await page.reload();
  await clickButton(page, /RT-1001/);
  await expect(page.getByText('2 back into stock, 1 damaged')).toBeVisible();
  await clickButton(page, 'Check in');
  await expect.poll(() => getOnHand(company, order)).toBe(12);
});
