import { createTestRoute } from '@/tests/helpers/deliveries';
import { createTestFeed, STAND_IN_ENVIRONMENT } from '@/tests/helpers/imports';
import { createTestProduct, getStockLevel } from '@/tests/helpers/records';
import { enterCode } from '@/tests/helpers/scanner';

import { expect, test } from './fixtures';
import { getButton } from './steps';

test.use({ serverEnvironment: STAND_IN_ENVIRONMENT });

test("a failed stop's boxes are scanned back into stock, which resolves its incident", async ({
  company,
  openApp,
}) => {
  const { manager, driver } = company;
  const [stop] = (await createTestRoute(company, { stage: 'started' })).stops;
  const [{ productId, qty }] = stop.order.lines;
  const { onHand } = await getStockLevel(company, productId);
  await driver.post(`/stops/${stop.id}/fail`, { reason: 'refused' });
  const page = await openApp(manager, '/attention');

  await getButton(page, /^Delivery failed/).click();
  await getButton(page, /Return to stock/).click();
  for (const mark of stop.order.boxMarks) await enterCode(page, mark);
  await getButton(page, 'Confirm restock').click();

  await expect.poll(() => manager.get(`/orders/${stop.orderId}`)).toMatchObject({ status: 'confirmed' });
  expect(await getStockLevel(company, productId)).toMatchObject({ onHand: onHand + qty, reserved: qty });
  await expect(getButton(page, /Return to stock/)).toBeHidden();
  await page.goto('/attention');
  await expect(page.getByText('Nothing needs attention')).toBeVisible();
});

test('Fetch again imports the orders of a feed that failed, which resolves its incident', async ({
  company,
  openApp,
}) => {
  const { marketplace, fetchOrders } = await createTestFeed(company, { name: 'Market' });
  try {
    marketplace.addOrders([{ name: '1', lines: [{ sku: (await createTestProduct(company)).sku }] }]);
    marketplace.setFault({ kind: 'html', failureCount: 1 });
    await fetchOrders();
    const page = await openApp(company.office, '/attention');

    await getButton(page.getByRole('group', { name: 'Import failed: Market' }), 'Fetch again').click();
    await expect(page.getByText('1 new order imported')).toBeVisible();
    await expect(page.getByText('Nothing needs attention')).toBeVisible();
  } finally {
    await marketplace.close();
  }
});
