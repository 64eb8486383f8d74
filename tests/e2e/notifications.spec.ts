import { TEST_WAREHOUSE } from '@/tests/helpers/company';
import { createTestOrder, createTestProduct, getStockLevel } from '@/tests/helpers/records';
import { sendHardwareScan } from '@/tests/helpers/scanner';

import { expect, test } from './fixtures';

/** Records what the page passes to the browser's Notification API, and waits for the device's registration. */
async function recordSystemAlerts(page, { pool }) {
  await page.evaluate(() => {
    window.shownAlerts = [];
    window.Notification = class extends Notification {
      constructor(title, options) {
        super(title, options);
        window.shownAlerts.push(this);
      }
    };
  });
  await expect.poll(async () => (await pool.query('select from devices')).rowCount).toBe(1);
  return () => page.evaluate(() => window.shownAlerts.map(({ title, body }) => `${title}: ${body}`));
}

/** Leaves a labelled order's product with onHand 6, reserved 0 and reorderPoint 5, which no API call does. */
async function removeReservation({ pool }, productId) {
  for (const statement of [
    'delete from stock_movements where product_id = $1 and reserved_delta <> 0',
    'update order_lines set qty_reserved = 0 where product_id = $1',
    'update stock_levels set reserved = 0, reorder_point = 5 where product_id = $1',
    'update products set reorder_point = 5 where id = $1',
  ]) {
    await pool.query(statement, [productId]);
  }
}

for (const crossingStep of ['confirm', 'dispatch']) {
  test(`acceptance check 9: the product appears under low stock and a low-stock push arrives (crossing at ${crossingStep})`, async ({
    company,
    openApp,
  }) => {
    const reorderPoint = crossingStep === 'confirm' ? 5 : 0;
    const product = await createTestProduct(company, { name: 'Hand grinder', onHand: 6, reorderPoint });
    const page = await openApp(company.manager);
    const getAlerts = await recordSystemAlerts(page, company);
    await expect(page.getByRole('button', { name: /^Low stock 0 / })).toBeVisible();

    const order = await createTestOrder(company, {
      status: 'labelled',
      lines: [{ productId: product.id, qty: 1 }],
    });
    if (crossingStep === 'dispatch') {
      await removeReservation(company, product.id);
      expect(await getStockLevel(company, product.id)).toMatchObject({
        onHand: 6,
        reserved: 0,
        reorderPoint: 5,
      });
      expect((await company.manager.get('/notifications')).items).toEqual([]);
    }
    await page.getByRole('tab', { name: 'Warehouse' }).click();
    await page.getByRole('button', { name: order.number }).click();
    const confirmButton = page.getByRole('button', { name: 'Confirm dispatch' });
    await expect(confirmButton).toBeDisabled();
    await sendHardwareScan(page, order.boxes[0].mark);
    await sendHardwareScan(page, order.shipment.trackingNo);
    await confirmButton.click();
    await expect.poll(() => getStockLevel(company, product.id)).toMatchObject({ onHand: 5, reserved: 0 });

    await page.goBack();
    await page.getByRole('tab', { name: 'Dashboard' }).click();
    await page.getByRole('button', { name: /^Low stock 1 / }).click();
    await expect(page.getByRole('button', { name: 'Hand grinder' })).toHaveCount(1);
    await expect.poll(getAlerts).toEqual(['Low stock: Hand grinder: 5 available at Main warehouse.']);

    await page.evaluate(() => window.shownAlerts[0].dispatchEvent(new Event('click')));
    await expect(page).toHaveURL(new RegExp(`/product/${product.id}`));
    await expect
      .poll(async () => (await company.manager.get('/notifications')).items)
      .toMatchObject([{ type: 'low_stock', readAt: expect.any(String) }]);
  });
}

test('a missed notification arrives once after a reconnect, and the list tracks what is unread', async ({
  company,
  openApp,
}) => {
  const page = await openApp(company.office);
  const getAlerts = await recordSystemAlerts(page, company);
  await createTestOrder(company);
  await expect.poll(getAlerts).toHaveLength(1);

  await page.context().setOffline(true);
  await expect(page.getByText('Offline. Showing saved data.')).toBeVisible();
  const missedOrder = await createTestOrder(company);
  await page.context().setOffline(false);
  await expect.poll(getAlerts).toEqual([expect.any(String), expect.stringContaining(missedOrder.number)]);

  await page.context().clearPermissions();
  const order = await createTestOrder(company);
  await page
    .getByRole('status')
    .filter({ hasText: order.number })
    .getByRole('button', { name: 'View' })
    .click();
  await expect(page).toHaveURL(`/order/${order.id}`);
  await page.getByRole('button', { name: 'Back' }).click();

  await page.getByRole('button', { name: 'Notifications' }).click();
  await expect(page.getByRole('button', { name: 'New order' })).toHaveCount(3);
  await expect(page.getByRole('button', { name: 'Unread' })).toHaveCount(2);
  await page.getByRole('button', { name: 'Mark all as read' }).click();
  await expect(page.getByRole('button', { name: 'Unread' })).toHaveCount(0);
});

test('settings survive a restart, and the default location scopes the dashboard', async ({
  company,
  openApp,
}) => {
  await company.manager.post('/locations', { ...TEST_WAREHOUSE, name: 'Clifton store', type: 'store' });
  const page = await openApp(company.warehouse, '/settings');
  for (const name of ['Low stock', 'Sunlight mode', 'Scan sound'])
    await page.getByRole('switch', { name }).click();
  await page.getByRole('combobox', { name: 'Default location' }).click();
  await page.getByRole('radio', { name: 'Clifton store' }).click();
  await expect
    .poll(async () => (await company.warehouse.get('/notification-prefs')).items)
    .toMatchObject([
      { type: 'pending_label', enabled: true },
      { type: 'low_stock', enabled: false },
    ]);

  await page.reload();
  await expect(page.getByRole('switch', { checked: true })).toHaveText([/Pending labels/, /Sunlight mode/]);
  await page.goto('/');
  await expect(page.getByLabel('Location: Clifton store')).toBeVisible();
});
