import { createSingleLineOrder } from '@/tests/helpers/orders';
import { createTestCustomer, createTestProduct } from '@/tests/helpers/records';
import { sendHardwareScan } from '@/tests/helpers/scanner';

import { expect, test } from './fixtures';
import { waitForOrderStep } from './orderSteps';
import { chooseMenuAction, getButton, getSection } from './steps';

test('a phone order is entered by search and scan, survives a restart and is confirmed', async ({
  company,
  openApp,
}) => {
  const customer = await createTestCustomer(company, { name: 'Harbour Deli' });
  const beans = await createTestProduct(company, { name: 'Espresso beans', unitPrice: '18.50', onHand: 40 });
  const mug = await createTestProduct(company, { name: 'Speckled mug', barcode: '5012345678900' });
  await createSingleLineOrder(company, beans, 1, {
    customerId: customer.id,
    lines: [{ productId: beans.id, qty: 1, unitPrice: '17.00' }],
  });
  const page = await openApp(company.office, '/orders');

  await getButton(page, 'New order').click();
  await getButton(page.getByRole('dialog'), /Harbour Deli/).click();
  await getButton(page, 'Next: items').click();
  await getButton(page, 'Next: delivery').click();
  await expect(page.getByRole('alert')).toContainText('Add at least one item.');

  await getButton(page, 'Add item').click();
  await getButton(page.getByRole('dialog'), /Espresso beans/).click();
  const beansLine = getSection(page, 'Espresso beans');
  await expect(beansLine).toContainText('40 available');
  await beansLine.getByRole('radio', { name: /Last paid .17\.00/ }).click();
  await sendHardwareScan(page, '5012345678900');
  await sendHardwareScan(page, '5012345678900');
  await expect(getSection(page, 'Speckled mug').getByRole('textbox', { name: 'Quantity' })).toHaveValue('2');

  const qtyField = beansLine.getByRole('textbox', { name: 'Quantity' });
  for (const invalidQty of ['0', '-3', '1.5', '99999999']) {
    await qtyField.fill(invalidQty);
    await getButton(page, 'Next: delivery').click();
    await expect(beansLine.getByRole('alert')).toHaveText('Enter a whole number from 1 to 1,000,000');
    await qtyField.fill('6');
    await expect(page.getByRole('alert')).toHaveCount(0);
  }
  await getButton(page, 'Next: delivery').click();
  await expect(page.getByRole('textbox', { name: 'Address' })).toHaveValue(customer.defaultAddress);
  await page.getByRole('textbox', { name: 'Note' }).fill('Use the side door');

  await page.reload();
  await expect(page.getByText('Your unfinished order for Harbour Deli was kept.')).toBeVisible();
  await getButton(page, 'Use total').click();
  await getButton(page, 'Next: review').click();
  await getButton(page, 'Create and confirm').click();
  await waitForOrderStep(page, 'Confirmed');
  expect(await company.office.get(`/orders/${page.url().split('/').pop()}`)).toMatchObject({
    channel: 'phone',
    note: 'Use the side door',
    amountDue: '127.00',
    lines: [
      { productId: beans.id, qty: 6, unitPrice: '17.00' },
      { productId: mug.id, qty: 2 },
    ],
  });

  await page.goto(`/order/new`);
  await expect(page.getByRole('dialog')).toContainText('Harbour Deli');
  await expect(page.getByText('Your unfinished order')).toHaveCount(0);
});

test('an order is edited beside a colleague, split and copied', async ({ company, openApp }) => {
  const product = await createTestProduct(company, { name: 'Hand grinder', onHand: 4 });
  const order = await createSingleLineOrder(company, product, 2, { status: 'confirmed' });
  const page = await openApp(company.office, `/order/${order.id}`);

  await chooseMenuAction(page, 'More actions', 'Edit order');
  await page.getByRole('textbox', { name: 'Quantity' }).fill('7');
  await expect(page.getByText('Only 4 available')).toBeVisible();
  await company.manager.patch(`/orders/${order.id}`, { version: order.version, note: 'Gift wrap' });
  await getButton(page, 'Save changes').click();
  await getButton(page, 'Save as backorder').click();
  await expect(getSection(page, 'Items')).toContainText('4 reserved, 3 short');
  await expect(page.getByText('Gift wrap')).toBeVisible();

  await getButton(page, 'Split order').click();
  const qtyField = page.getByRole('textbox', { name: 'Quantity of Hand grinder' });
  await expect(qtyField).toHaveValue('3');
  await qtyField.fill('8');
  await expect(page.getByRole('alert')).toHaveText('That is more than was ordered');
  await qtyField.fill('3');
  await getButton(page, 'Split order').click();
  await expect(getSection(page, 'Other parts of this order')).toContainText('Backordered');

  await chooseMenuAction(page, 'More actions', 'Copy to a new order');
  for (const name of ['Next: items', 'Next: delivery', 'Next: review']) await getButton(page, name).click();
  await expect(page.getByText('Hand grinder: 4 short.')).toBeVisible();
  await getButton(page, 'Create').click();
  await waitForOrderStep(page, 'New');
  await expect(getSection(page, 'Items')).toContainText('× 4');
});

test('an edit of a detail that a colleague changed asks before replacing it', async ({
  company,
  openApp,
}) => {
  const order = await createSingleLineOrder(company, await createTestProduct(company), 1, {
    status: 'labelled',
    fulfillmentMethod: 'carrier',
  });
  const page = await openApp(company.office, `/order/${order.id}`);

  await getButton(page, 'Change delivery').click();
  await page.getByRole('textbox', { name: 'Address' }).fill('4 Park Row, Bristol BS1 5LJ');
  await page.getByRole('textbox', { name: 'Note' }).fill('Leave at reception');
  await expect(page.getByText('The order will need a new label.')).toBeVisible();
  await company.manager.patch(`/orders/${order.id}`, { version: order.version, note: 'Fragile' });

  await getButton(page, 'Save changes').click();
  await expect(page.getByRole('alert')).toContainText('Someone else has just changed the same details.');
  await getButton(page, 'Save changes').click();
  await waitForOrderStep(page, 'Packed');
  await expect(getSection(page, 'Address')).toContainText('4 Park Row');
  await expect(page.getByText('Leave at reception')).toBeVisible();
});

test('a map pin is set during entry, and follows a changed address only when it is saved again', async ({
  company,
  openApp,
}) => {
  const original = await createSingleLineOrder(company, await createTestProduct(company), 1, {
    lat: null,
    lng: null,
  });
  const page = await openApp(company.office, `/order/new?copyOf=${original.id}`);
  const pinField = page.getByRole('combobox', { name: 'Map pin' });
  const position = { lat: 51.4612, lng: -2.6011 };

  await getButton(page, 'Next: items').click();
  await getButton(page, 'Next: delivery').click();
  await pinField.click();
  await page.getByRole('textbox', { name: 'Coordinates' }).fill('51.4612, -2.6011');
  await getButton(page, 'Save pin').click();
  await getButton(page, 'Next: review').click();
  await getButton(page, 'Create and confirm').click();
  await waitForOrderStep(page, 'Confirmed');
  const path = `/orders/${page.url().split('/').pop()}`;
  expect(await company.office.get(path)).toMatchObject(position);

  async function editAddress(address: string) {
    await chooseMenuAction(page, 'More actions', 'Edit order');
    await expect(pinField).toContainText('51.46120, -2.60110');
    await page.getByRole('textbox', { name: 'Address' }).fill(address);
    await expect(page.getByText('its pin was removed')).toBeVisible();
  }

  await editAddress('Flat 2, 1 Mill Lane');
  await pinField.click();
  await getButton(page, 'Save pin').click();
  await getButton(page, 'Save changes').click();
  await expect
    .poll(() => company.office.get(path))
    .toMatchObject({ shipAddress: 'Flat 2, 1 Mill Lane', ...position });

  await editAddress('9 Farm Track');
  await getButton(page, 'Save changes').click();
  await expect.poll(() => company.office.get(path)).toMatchObject({ shipAddress: '9 Farm Track', lat: null });
});
