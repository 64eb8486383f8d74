import { createTestCustomer, createTestOrder } from '@/tests/helpers/records';

import { DESKTOP_VIEWPORT, expect, test } from './fixtures';

function getField(page, name: string) {
  return page.getByRole('textbox', { name, exact: true });
}

/** Collects the `tel:` and `mailto:` URLs that the page asks the browser to open. */
async function collectOpenedUrls(page) {
  const urls = [];
  const session = await page.context().newCDPSession(page);
  await session.send('Page.enable');
  for (const eventName of ['Page.frameRequestedNavigation', 'Page.windowOpen'])
    session.on(eventName, ({ url }) => urls.push(url));
  return urls;
}

test('a customer is found by phone number, contacted, and given a new order', async ({
  company,
  openApp,
}) => {
  const customer = await createTestCustomer(company, {
    name: 'Zoë Müller',
    phone: '020 7946 0958',
    email: 'zoe@example.com',
  });
  const order = await createTestOrder(company, { customerId: customer.id });
  const otherOrder = await createTestOrder(company);
  const page = await openApp(company.office, '/more');
  await page.getByRole('button', { name: 'Customers' }).click();
  await expect(page.getByRole('button', { name: otherOrder.customerName })).toBeVisible();
  await getField(page, 'Search customers').fill('+44 20 7946 0958');
  await expect(page.getByRole('button', { name: otherOrder.customerName })).toBeHidden();
  await page.getByRole('button', { name: customer.name }).click();

  await expect(page.getByRole('button', { name: order.number })).toBeVisible();
  await expect(page.getByRole('button', { name: otherOrder.number })).toBeHidden();
  await page.getByRole('button', { name: 'New order' }).click();
  await expect(page).toHaveURL(`/order/new?customerId=${customer.id}`);
  await page.goBack();

  // Chromium blocks pointer input while it offers to open an external application.
  const openedUrls = await collectOpenedUrls(page);
  await page.getByRole('button', { name: '020 7946 0958 Call' }).dispatchEvent('click');
  await page.getByRole('button', { name: 'zoe@example.com Email' }).dispatchEvent('click');
  await expect.poll(() => openedUrls).toEqual(['tel:02079460958', 'mailto:zoe@example.com']);
});

test('a new customer is validated and checked for duplicates, and a stale edit keeps its input', async ({
  company,
  openApp,
}) => {
  await createTestCustomer(company, { name: 'Harbour Café', phone: '+44 117 496 0555' });
  const page = await openApp(company.office, '/customers', { viewport: DESKTOP_VIEWPORT });
  await getField(page, 'Search customers').fill('Ada Byrne');
  await page.getByRole('button', { name: 'Add as a new customer' }).click();
  await expect(getField(page, 'Name')).toHaveValue('Ada Byrne');
  await getField(page, 'Phone (optional)').fill('0117 4960555');
  await expect(page.getByRole('status').filter({ hasText: 'already has this phone number' })).toContainText(
    'Harbour Café',
  );
  await getField(page, 'Email (optional)').fill('ada.example.com');
  await page.getByRole('button', { name: 'Save customer' }).click();
  await expect(page.getByText('Enter a valid email address')).toBeVisible();
  await getField(page, 'Email (optional)').fill('ada@example.com');
  await page.getByRole('button', { name: 'Save customer' }).click();

  await page.getByRole('button', { name: 'Add an address' }).click();
  await getField(page, 'Address (optional)').fill('2 King Street, Bristol');
  const [{ id, version }] = (await company.office.get('/customers?search=byrne')).items;
  await company.manager.patch(`/customers/${id}`, {
    version,
    email: 'accounts@example.com',
    defaultAddress: '9 Park Row',
  });
  await page.getByRole('button', { name: 'Save changes' }).click();
  await expect(page.getByText('Address is now: 9 Park Row')).toBeVisible();
  await expect(getField(page, 'Address (optional)')).toHaveValue('2 King Street, Bristol');
  await page.getByRole('button', { name: 'Save changes' }).click();

  await expect(page.getByRole('button', { name: '2 King Street, Bristol Copy' })).toBeVisible();
  expect(await company.office.get(`/customers/${id}`)).toMatchObject({
    email: 'accounts@example.com',
    version: 3,
  });
});

test('order entry creates a customer in place, or takes the likely duplicate', async ({
  company,
  openApp,
}) => {
  const existingCustomer = await createTestCustomer(company, { name: 'Harbour Café' });
  const page = await openApp(company.office, '/order/new');
  const dialog = page.getByRole('dialog');
  const customerField = page.getByRole('combobox', { name: 'Customer' });
  await getField(dialog, 'Search customers').fill('07700 900123');
  await dialog.getByRole('button', { name: 'Add as a new customer' }).click();
  await getField(dialog, 'Name').fill('Ada Byrne');
  await getField(dialog, 'Address (optional)').fill('2 King Street, Bristol');
  await dialog.getByRole('button', { name: 'Save customer' }).click();
  await expect(dialog).toBeHidden();
  await expect(customerField).toContainText('Ada Byrne');

  await customerField.click();
  await dialog.getByRole('button', { name: 'New customer' }).click();
  await getField(dialog, 'Name').fill('harbour cafe');
  await dialog.getByRole('button', { name: 'Use this customer' }).click();
  await expect(dialog).toBeHidden();
  await expect(customerField).toContainText(existingCustomer.name);
  expect((await company.office.get('/customers')).items).toMatchObject([
    { name: 'Ada Byrne', phone: '07700 900123' },
    existingCustomer,
  ]);
});
