import { TEST_PASSWORD, TEST_WAREHOUSE } from '@/tests/helpers/company';

import { createLocationOptions } from './deliverySteps';
import { test } from './emptyDatabase';
import { expect } from './fixtures';
import { MUG } from './inventorySteps';
import { deliverOnlyStop, dispatchOrder, packAndPrintLabel, publishRoute } from './orderJourney';
import { getScreenHeading, replaceTemporaryPassword, signIn } from './sessionSteps';
import { getButton, getField, getSection } from './steps';

async function chooseOption(page, fieldName: string, optionName: string, search?: string) {
  await page.getByRole('combobox', { name: fieldName }).click();
  if (search) await getField(page, 'Search').fill(search);
  await page.getByRole('radio', { name: optionName }).click();
}

function openStep(page, title: string) {
  return getSection(page, 'Set up your company').getByRole('button', { name: title }).click();
}

test('a new installation is set up on screen, and takes an order to delivered and returned', async ({
  company,
  openApp,
  camera,
}) => {
  test.slow();
  const page = await openApp({}, '/', createLocationOptions(TEST_WAREHOUSE, 0));
  await signIn(page, 'maya', company.managerPassword);
  await expect(page.getByText('0 of 6 steps done')).toBeVisible();

  await test.step('company, location and staff', async () => {
    await openStep(page, 'Company details');
    await getField(page, 'Company name').fill('Kiln and Clay');
    await chooseOption(page, 'Time zone', 'Europe/London', 'london');
    await chooseOption(page, 'Currency', 'British Pound', 'gbp');
    await getButton(page, 'Save').click();

    await openStep(page, 'First location');
    await getField(page, 'Name').fill(TEST_WAREHOUSE.name);
    await getField(page, 'Address').fill(TEST_WAREHOUSE.address);
    await getButton(page, "I'm here now").click();
    await expect(getField(page, 'Latitude')).toHaveValue(String(TEST_WAREHOUSE.lat));
    await getButton(page, 'Save location').click();

    await openStep(page, 'Staff');
    await getField(page, 'Full name').fill('Dana Petrova');
    await getField(page, 'Username').fill('dana');
    await getField(page, 'Password').fill('password1');
    await chooseOption(page, 'Role', 'Driver');
    await getButton(page, 'Create login').click();
    await expect(page.getByText('Too many people use this password')).toBeVisible();
    await getField(page, 'Password').fill(TEST_PASSWORD);
    await getButton(page, 'Create login').click();
    await expect(page.getByText('Driver · dana')).toBeVisible();
  });

  await test.step('product and stock', async () => {
    await page.goto('/');
    await openStep(page, 'Products');
    await getButton(page, 'Enter a product').click();
    await getField(page, 'Name').fill(MUG.name);
    await getField(page, 'SKU').fill(MUG.sku);
    await getField(page, 'Price').fill('8.90');
    await getButton(page, 'Create product').click();
    await expect(getScreenHeading(page, MUG.sku)).toBeVisible();
    await getButton(page, 'Count').click();
    await getField(page, `Quantity of ${MUG.name}`).fill('12');
    await getButton(page, 'Finish count').click();
    await getButton(page, 'Save count').click();
    await expect(getScreenHeading(page, MUG.sku)).toBeVisible();
    await page.goto('/');
    await expect(page.getByText('5 of 6 steps done')).toBeVisible();
  });

  const orderUrl = await test.step('order', async () => {
    await openStep(page, 'Sales channel');
    await getButton(page, 'Enter an order by hand').click();
    await getButton(page, 'Add a customer').click();
    await getField(page, 'Name').fill('Priya Shah');
    await getField(page, 'Address').fill('3 Feeder Road, Bristol BS2 0SB');
    await getButton(page, 'Save customer').click();
    await getButton(page, 'Next: items').click();
    await getButton(page, 'Add item').click();
    await page.getByRole('dialog').getByRole('button', { name: MUG.name }).click();
    for (const name of ['Next: delivery', 'Next: review', 'Create and confirm'])
      await getButton(page, name).click();
    await expect(getButton(page, 'Mark packed')).toBeVisible();
    return page.url();
  });

  await test.step('dispatch and delivery', async () => {
    const order = { number: await page.getByRole('heading', { level: 1 }).innerText() };
    await page.context().grantPermissions(['camera']);
    await dispatchOrder(page, camera, await packAndPrintLabel(page), order);
    await page.goto('/deliveries');
    await expect(page.getByText('No routes today')).toBeVisible();
    await publishRoute(page, order, 'Dana Petrova');
    const driverPage = await openApp({}, '/deliveries', createLocationOptions(TEST_WAREHOUSE));
    await signIn(driverPage, 'dana');
    await expect(getField(driverPage, 'New password')).toBeFocused();
    await driverPage.reload();
    await getField(driverPage, 'Temporary password').fill(TEST_PASSWORD);
    await replaceTemporaryPassword(driverPage);
    await deliverOnlyStop(driverPage);
  });

  await test.step('return', async () => {
    await page.goto('/returns');
    await getButton(page, 'New return').click();
    await page.getByRole('button', { name: 'Priya Shah' }).click();
    await getField(page, `Quantity of ${MUG.name}`).fill('1');
    await getButton(page, 'Next').click();
    await page.getByRole('radio', { name: 'Other' }).click();
    await getField(page, 'Details').fill('Wrong colour');
    await getButton(page, 'Save and check in').click();
    await expect(page.getByText(`Checked in at ${TEST_WAREHOUSE.name}`)).toBeVisible();

    await page.goto(orderUrl);
    await expect(getSection(page, 'History')).toContainText('Delivered');
    await expect(getSection(page, 'History')).toContainText('Returned');
    await page.goto('/inventory');
    await expect(page.getByRole('button', { name: /12 available/ })).toBeVisible();
  });
});

test('a form that needs a location adds the first one in place, and keeps its input', async ({
  company,
  openApp,
}) => {
  const page = await openApp({}, '/purchase-order/new');
  await signIn(page, 'maya', company.managerPassword);
  await getField(page, 'Supplier').fill('Kiln and Clay');
  const locationField = page.getByRole('combobox', { name: 'Deliver to' });
  await locationField.click();
  await getField(page, 'Name').fill(TEST_WAREHOUSE.name);
  await getField(page, 'Address').fill(TEST_WAREHOUSE.address);
  await getButton(page, 'Pick on map').click();
  await getField(page, 'Coordinates').fill(`${TEST_WAREHOUSE.lat}, ${TEST_WAREHOUSE.lng}`);
  await getButton(page, 'Save pin').click();
  await expect(getField(page, 'Longitude')).toHaveValue(String(TEST_WAREHOUSE.lng));
  await getButton(page, 'Save location').click();
  await expect(locationField).toContainText(TEST_WAREHOUSE.name);
  await expect(getField(page, 'Supplier')).toHaveValue('Kiln and Clay');
});
