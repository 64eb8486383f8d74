import { startWooCommerceStandIn } from '@/dev/standIns/wooCommerce';
import { createTestFeed, STAND_IN_ENVIRONMENT } from '@/tests/helpers/imports';
import { advanceOrder, createTestProduct } from '@/tests/helpers/records';

import { test as baseTest, expect } from './fixtures';
import { chooseExport } from './importSteps';
import { clickButton, expectOfflineError } from './steps';

const test = baseTest.extend({
  serverEnvironment: STAND_IN_ENVIRONMENT,
  feed: async ({ company }, use) => {
    const feed = await createTestFeed(company, { name: 'Market' });
    await use(feed);
    await feed.marketplace.close();
  },
  shop: async ({}, use) => {
    const shop = await startWooCommerceStandIn();
    await use(shop);
    await shop.close();
  },
});

test('acceptance check 2: of 3 marketplace orders with one already imported, 2 are imported as new', async ({
  company,
  openApp,
  feed,
}) => {
  const lines = [{ sku: (await createTestProduct(company)).sku }];
  const orders = ['Ada Byrne', 'Ben Cole', 'Cara Dunn'].map((customerName, index) => ({
    name: `#${index + 1}`,
    customerName,
    lines,
  }));
  feed.marketplace.addOrders(orders.slice(0, 1));
  await feed.fetchOrders();
  feed.marketplace.addOrders(orders.slice(1));

  const page = await openApp(company.office, '/orders');
  await clickButton(page, 'Fetch new orders');
  await expect(page.getByText('2 new orders imported', { exact: true })).toBeVisible();
  for (const { customerName } of orders)
    await expect(page.getByRole('button', { name: customerName })).toContainText('New');
});

test('the office sees a failed fetch, then reviews and applies an edit from the shop', async ({
  company,
  openApp,
  feed,
}) => {
  const { sku } = await createTestProduct(company);
  feed.marketplace.addOrders([{ name: '1', customerName: 'Ada Byrne', lines: [{ sku }] }]);
  await feed.fetchOrders();
  await advanceOrder(company, await feed.getOrder(1), 'confirmed');
  feed.marketplace.updateOrder('1', { street: '1 New Street', lines: [{ sku, qty: 3 }] });
  feed.marketplace.setFault({ kind: 'html', failureCount: 1 });

  const page = await openApp(company.office, '/orders');
  await expectOfflineError(page, 'Fetch new orders');
  await clickButton(page, 'Dismiss message');
  await clickButton(page, 'Fetch new orders');
  await expect(page.getByRole('dialog')).toContainText("Couldn't fetch from Market");
  await page.reload();
  await clickButton(page, 'Fetch new orders');
  await clickButton(page, 'Review orders');
  await clickButton(page, /Ada Byrne/);

  const review = page.getByRole('group', { name: 'Changed in Market' });
  await expect(review).toContainText('Now: 1 New Street');
  await clickButton(page, 'Apply changes');
  await expect(review).toBeHidden();
  expect(await feed.getOrder(1)).toMatchObject({ needsReview: false, lines: [{ qtyReserved: 3 }] });
});

test('with no connection, the office uploads an export, answers the date question and maps its items', async ({
  company,
  openApp,
}) => {
  await createTestProduct(company, { sku: 'MUG', name: 'Speckled mug' });
  const page = await openApp(company.office, '/orders');
  await chooseExport(page, 'Colour,Size\nRed,M\n');
  await clickButton(page, 'Import');
  await expect(page.getByRole('dialog')).toContainText("This isn't an order export");
  await page.keyboard.press('Escape');

  await chooseExport(
    page,
    [
      'Order number,Order date,Customer name,Address,SKU,Product,Quantity,Unit price,Status',
      'A1,03/02/2026,Ada Byrne,2 Mill Lane,MUG-4,Set of four,2,32.00,open',
      'A2,,Ben Cole,9 Park Row,,Linen apron,1,18.00,open',
      'A3,,Cara Dunn,5 Broad Quay,MUG,Mug,1,8.00,unpaid',
    ].join('\n'),
  );
  await clickButton(page, 'Import');
  await page.getByRole('radio', { name: 'Day first' }).click();
  await clickButton(page, 'Import');
  const summary = page.getByRole('dialog', { name: '2 new orders imported' });
  await expect(summary).toContainText('2 orders need review');
  await expect(summary).toContainText('Skipped: not paid yet1');
  await expect(summary).not.toContainText('already imported');

  await clickButton(page, 'Map SKUs');
  await clickButton(page, /^Set of four/);
  await page.getByRole('combobox', { name: 'Product' }).click();
  await clickButton(page, /Speckled mug/);
  await page.getByRole('textbox', { name: 'Units per item sold' }).fill('4');
  await clickButton(page, 'Save mapping');
  await expect(page.getByText('Set of four')).toHaveCount(0);
  await clickButton(page, 'Create products for all');
  await clickButton(page, 'Create and map');

  await expect(page).toHaveURL('/orders');
  const { items } = await company.office.get('/orders');
  expect(await Promise.all(items.map(({ id }) => company.office.get(`/orders/${id}`)))).toMatchObject([
    { needsReview: false, lines: [{ name: 'Linen apron' }] },
    { needsReview: false, createdAt: expect.stringMatching(/^2026-02-03/), lines: [{ sku: 'MUG', qty: 8 }] },
  ]);
});

test('a manager connects WooCommerce, imports from it, enables write-back, then edits and pauses it', async ({
  company,
  openApp,
  shop,
}) => {
  await createTestProduct(company, { sku: 'MUG', onHand: 20 });
  const shopMug = shop.addProduct({ name: 'Mug', sku: 'MUG', stockQty: 7 });
  shop.addProduct({ name: 'Teapot', sku: 'POT' });
  for (const status of ['processing', 'on-hold']) shop.addOrder({ status, lines: [{ sku: 'MUG', qty: 2 }] });

  const page = await openApp(company.manager, '/more');
  await clickButton(page, 'Connections');
  await clickButton(page, 'Add a connection');
  await page.getByLabel('Shop name').fill('Our web shop');
  await clickButton(page, 'Next');
  await page.getByLabel('Consumer key').fill(shop.credentials.consumerKey);
  await clickButton(page, 'Next');
  await expect(page.getByText('Enter the whole address')).toBeVisible();
  await page.getByLabel('Shop address').fill(shop.url);
  await expect(page.getByText('Enter the whole address')).toBeHidden();
  for (const [secret, expectedText] of [
    ['wrong', 'refused the key'],
    [shop.credentials.consumerSecret, 'Connected.'],
  ]) {
    await page.getByLabel('Consumer secret', { exact: true }).fill(secret);
    await clickButton(page, 'Test connection');
    await expect(page.getByText(expectedText)).toBeVisible();
  }
  await clickButton(page, 'Next');
  await expect(page.getByLabel('Short code')).toHaveValue('our-web-shop');
  await page.getByRole('combobox', { name: 'Fetch orders' }).click();
  await page.getByRole('radio', { name: 'Only when asked' }).click();
  await clickButton(page, 'Save');

  await clickButton(page, 'Fetch new orders');
  await expect(page.getByText('1 new order imported')).toBeVisible();
  await clickButton(page, /^Import products/);
  await expect(page.getByText('1 new product imported')).toBeVisible();
  await page.getByRole('switch', { name: 'Update the shop' }).click();
  await expect(page.getByRole('dialog')).toContainText('7 → 16');
  await clickButton(page, 'Switch on');
  await expect(page.getByRole('switch', { name: 'Update the shop' })).toBeChecked();
  await clickButton(page, 'Fetch new orders');
  await expect.poll(() => shopMug.stockQty).toBe(16);

  await clickButton(page, 'Edit connection');
  await page.getByLabel('Shop name').fill('Renamed shop');
  await clickButton(page, 'Next');
  await clickButton(page, 'Test connection');
  await expect(page.getByText('Connected.')).toBeVisible();
  await clickButton(page, 'Next');
  await clickButton(page, 'Save');
  await expect(page.getByRole('heading', { name: 'Renamed shop' })).toBeVisible();
  await page.getByRole('switch', { name: 'Pause' }).click();
  await expect(page.getByRole('button', { name: 'Fetch new orders' })).toBeHidden();

  await clickButton(page, /^Order log/);
  await page.getByRole('tab', { name: 'Skipped' }).click();
  await expect(page.getByText(/^Not paid yet/)).toBeVisible();
});
