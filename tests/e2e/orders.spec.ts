import { createTestStore } from '@/tests/helpers/inventory';
import { createSingleLineOrder, setOnHand } from '@/tests/helpers/orders';
import {
  advanceOrder,
  createTestCustomer,
  createTestOrder,
  createTestProduct,
} from '@/tests/helpers/records';
import { enterCode, sendHardwareScan } from '@/tests/helpers/scanner';

import { DESKTOP_VIEWPORT, expect, test } from './fixtures';
import { waitForOrderStep } from './orderSteps';
import { chooseMenuAction, expectOfflineError, getButton, getSection } from './steps';

function getOrderCard(page, { number }, role = 'button') {
  return page.getByRole(role, { name: `${number} ` });
}

test('the list starts empty, then searches, filters and scrolls to its last page', async ({
  company,
  openApp,
}) => {
  const page = await openApp(company.office, '/orders');
  await expect(page.getByText('No orders yet')).toBeVisible();
  for (const name of ['Create an order', 'Fetch new orders'])
    await expect(getButton(page, name)).toBeEnabled();

  const product = await createTestProduct(company);
  const customers = await Promise.all(
    ['Café Zoë', 'Harbour Deli'].map((name) => createTestCustomer(company, { name })),
  );
  const oldestOrder = await createSingleLineOrder(company, product, 1, {
    customerId: customers[0].id,
    channel: 'store',
    status: 'confirmed',
  });
  await Promise.all(
    Array.from({ length: 55 }, () =>
      createSingleLineOrder(company, product, 1, { customerId: customers[1].id }),
    ),
  );
  await page.reload();
  const cards = page.getByRole('button', { name: /SO-\d+ / });
  await cards.first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 3_000);
    await expect(getOrderCard(page, oldestOrder)).toBeInViewport({ timeout: 300 });
  }).toPass({ intervals: [50] });
  const { items: listedOrders } = await company.office.get('/orders?pageSize=100');
  await expect(cards, 'the rows in document order').toContainText(
    listedOrders.slice(-6).map((order) => order.number),
  );

  await page.getByRole('textbox', { name: 'Search orders' }).fill('cafe zoe');
  await expect(cards).toHaveCount(1);
  await getButton(page, 'Clear text').click();

  await getButton(page, 'Filters').click();
  for (const name of ['Confirmed', 'Store', 'Last 7 days'])
    await page.getByRole('checkbox', { name, exact: true }).click();
  await getButton(page, 'Apply').click();
  await expect(page).toHaveURL(/status=confirmed/);
  await expect(cards).toHaveText([new RegExp(oldestOrder.number)]);

  await page.goto('/orders?labelStatus=pending,failed&status=unknown');
  await expect(page.getByText('No matching orders')).toBeVisible();
  await expect(getButton(page, 'Remove filter: Label pending')).toBeVisible();
  await getButton(page, 'Clear filters').click();
  await expect(cards.nth(2)).toBeVisible();
});

test('an order is confirmed, packed, labelled, unpacked and cancelled', async ({ company, openApp }) => {
  const order = await createTestOrder(company);
  const page = await openApp(company.office, '/orders');
  await getOrderCard(page, order).click();

  await getButton(page, 'Confirm order').click();
  const boxCountField = page.getByRole('textbox', { name: 'Boxes' });
  await boxCountField.fill('500');
  await expect(page.getByRole('alert')).toHaveText('Enter 99 or less');
  await expect(getButton(page, 'Mark packed')).toBeDisabled();
  await boxCountField.fill('2');
  await getButton(page, 'Mark packed').click();
  await expect(getSection(page, 'Label and boxes')).toContainText('Box 2 of 2');
  await expect(getSection(page, 'Customer')).toContainText(order.customerName);
  await expect(getSection(page, 'Address')).toContainText(order.shipAddress);
  await expectOfflineError(page, 'Request label');

  await company.pool.query(`update orders set label_status = 'failed', label_error = 'Out of memory'`);
  await page.reload();
  await expect(page.getByRole('alert')).toContainText('Out of memory');
  await getButton(page, 'Retry').click();
  await expect(getSection(page, 'Label and boxes')).toContainText(/LB\d{10}/);
  await expect(getButton(page, 'Print label')).toBeEnabled();

  await chooseMenuAction(page, 'More actions', 'Unpack');
  await getButton(page.getByRole('dialog', { name: 'Unpack this order?' }), 'Unpack').click();
  await waitForOrderStep(page, 'Confirmed');

  await chooseMenuAction(page, 'More actions', 'Cancel order');
  const sheet = page.getByRole('dialog', { name: `Cancel ${order.number}?` });
  await getButton(sheet, 'Cancel order').click();
  await expect(sheet.getByRole('alert')).toHaveText('Required');
  await sheet.getByRole('radio', { name: 'Duplicate order' }).click();
  await getButton(sheet, 'Cancel order').click();
  await expect(getSection(page, 'History')).toContainText('Duplicate order');
  await getButton(page, 'Back').click();
  await expect(getOrderCard(page, order)).toContainText('Cancelled');
});

test('a shortage is explained, and solved by a backorder, a split or another location', async ({
  company,
  openApp,
}) => {
  const store = await createTestStore(company);
  const product = await createTestProduct(company, { onHand: 3 });
  await setOnHand(company, product, 9, store.id);
  const orders = await Promise.all([1, 2, 3].map(() => createSingleLineOrder(company, product, 5)));
  const page = await openApp(company.office, '/orders', { viewport: DESKTOP_VIEWPORT });
  const sheet = page.getByRole('dialog', { name: 'Not enough stock' });

  async function confirmOrder(order) {
    await getOrderCard(page, order).click();
    await getButton(page, 'Confirm order').click();
  }

  await confirmOrder(orders[0]);
  await expect(sheet).toContainText('5 needed, 3 available. 9 at Clifton shop.');
  await getButton(sheet, /^Split the order/).click();
  await expect(getSection(page, 'Other parts of this order')).toContainText('Backordered');
  await expect(getButton(page, 'Mark packed')).toBeEnabled();

  await confirmOrder(orders[1]);
  await getButton(sheet, /^Send from Clifton shop/).click();
  await expect(getSection(page, 'Items')).toContainText('Reserved');
  await expect(getSection(page, 'Address')).toContainText('Clifton shop');

  await confirmOrder(orders[2]);
  await getButton(sheet, /^Confirm as backorder/).click();
  await expect(getSection(page, 'Items')).toContainText('5 short');
  await expect(getOrderCard(page, orders[2])).toContainText('Backordered');
});

test('a carrier label is typed, replaced by a scan, and its order marked delivered', async ({
  company,
  openApp,
}) => {
  await company.manager.post('/carriers', { name: 'Parcelforce' });
  const order = await createTestOrder(company, { status: 'packed', fulfillmentMethod: 'carrier' });
  const page = await openApp(company.office, `/order/${order.id}`);

  await getButton(page, 'Attach carrier label').click();
  await expect(page.getByRole('textbox', { name: 'Enter code' })).toBeVisible();
  await enterCode(page, order.boxes[0].mark);
  await expect(page.getByTestId('scan-result')).toContainText("That isn't a carrier's tracking number");
  await enterCode(page, '1Z999AA10123456785');
  await expect(page.getByTestId('scan-result')).toContainText('That number looks mistyped');
  await enterCode(page, 'pf 4471 0093');
  await expect(getSection(page, 'Label and boxes')).toContainText(/PF44710093.*Parcelforce/);

  await chooseMenuAction(page, 'More actions', 'Replace label');
  await getButton(page.getByRole('dialog', { name: 'Replace the label?' }), 'Replace label').click();
  await getButton(page, 'Attach carrier label').click();
  await expect(page.getByTestId('scan-result')).toBeVisible();
  await sendHardwareScan(page, '1Z999AA10123456784');
  await expect(getSection(page, 'Label and boxes')).toContainText('1Z999AA10123456784');

  await advanceOrder(company, await company.office.get(`/orders/${order.id}`), 'dispatched');
  await page.reload();
  await getButton(page, 'Mark delivered').click();
  await getButton(page.getByRole('dialog'), 'Mark delivered').click();
  await waitForOrderStep(page, 'Delivered');
});

test('one selection is confirmed, packed and labelled, and refusals are explained', async ({
  company,
  openApp,
}) => {
  const product = await createTestProduct(company, { onHand: 5 });
  await createSingleLineOrder(company, product, 2);
  await createSingleLineOrder(company, product, 2);
  const shortOrder = await createSingleLineOrder(company, product, 2);
  const page = await openApp(company.office, '/orders?status=new');

  // A long press starts the selection, and its release neither opens nor deselects the order.
  await getOrderCard(page, shortOrder).hover();
  await page.mouse.down();
  await expect(getOrderCard(page, shortOrder, 'checkbox')).toBeChecked();
  await page.mouse.up();
  await expect(getButton(page, 'Confirm (1)')).toBeVisible();
  await getButton(page, 'Stop selecting').click();

  await getButton(page, 'Select orders').click();
  await getButton(page, 'Select all').click();
  await getButton(page, 'Confirm (3)').click();
  const report = page.getByRole('dialog', { name: '2 orders confirmed' });
  await expect(report).toContainText(
    `${shortOrder.number}Not enough stock: ${product.name} (${product.sku}, 2 needed, 1 available)`,
  );
  await getButton(report, 'Confirm as backorder (1)').click();

  await getButton(page, 'Mark packed (2)').click();
  await getButton(page.getByRole('dialog', { name: '2 orders packed' }), 'Close').click();
  await getButton(page, 'Request labels (2)').click();
  const labelsReply = page.waitForResponse(/\/api\/labels\?/);
  await getButton(page, 'Print labels (2)').click();
  expect((await labelsReply).headers()['content-type']).toBe('application/pdf');
});
