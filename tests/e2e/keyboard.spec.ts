import { createSingleLineOrder } from '@/tests/helpers/orders';
import { createTestCustomer, createTestProduct } from '@/tests/helpers/records';
import { sendHardwareScan } from '@/tests/helpers/scanner';

import { DESKTOP_VIEWPORT, expect, test } from './fixtures';
import { getScreenHeading } from './sessionSteps';
import { getButton, getField } from './steps';

/** Slower than a scanner, whose keys run no shortcut. */
const KEY_DELAY_MS = 120;

async function pressKeys(page, ...keys: string[]) {
  for (const key of keys) await page.keyboard.press(key, { delay: KEY_DELAY_MS });
}

test('the office searches, opens, selects and confirms orders without the mouse', async ({
  company,
  openApp,
}) => {
  const product = await createTestProduct(company);
  const [cafe, deli] = await Promise.all(
    ['Junk Café', 'Harbour Deli'].map((name) => createTestCustomer(company, { name })),
  );
  const oldestOrder = await createSingleLineOrder(company, product, 1, { customerId: cafe.id });
  await Promise.all(
    Array.from({ length: 55 }, () => createSingleLineOrder(company, product, 1, { customerId: deli.id })),
  );
  const { items: orders } = await company.office.get('/orders');
  const page = await openApp(company.office, '/', { viewport: DESKTOP_VIEWPORT });
  const getRow = ({ number }) => page.getByTestId(number);
  const details = page.getByRole('region', { name: 'Details' });
  await expect(getScreenHeading(page, 'Dashboard')).toBeVisible();

  await test.step('the preloaded Orders tab is hidden and takes no keys', async () => {
    await expect(getRow(orders[0])).toBeAttached();
    await pressKeys(page, 'j');
    await expect(getRow(orders[0])).toBeHidden();
    await expect(page.getByTestId('list-cursor')).toHaveCount(0);
    await expect(page).toHaveTitle(/^Dashboard/);
  });

  await test.step('the cursor stays in view and loads the next page', async () => {
    await pressKeys(page, 'g', 'o');
    await expect(getRow(orders[0])).toBeVisible();
    await expect(async () => {
      await pressKeys(page, 'End');
      await expect(getRow(oldestOrder)).toBeFocused({ timeout: 500 });
    }).toPass();
    await expect(getRow(oldestOrder)).toBeInViewport();
    await pressKeys(page, 'Home', ...Array(9).fill('ArrowDown'), 'k');
    await expect(getRow(orders[8])).toBeFocused();
    await expect(page.getByTestId('list-cursor')).toBeInViewport({ ratio: 1 });
    await pressKeys(page, 'Enter');
    await expect(details.getByRole('heading', { name: orders[8].number })).toBeVisible();
    await pressKeys(page, 'Tab');
    await expect(details.locator(':focus')).toHaveCount(1);
    await pressKeys(page, 'Escape');
    await expect(getRow(orders[8])).toBeFocused();
  });

  await test.step('a scan runs no shortcut, and a range is confirmed from the menu', async () => {
    await sendHardwareScan(page, 'xjn/?');
    await expect(page.getByText('Nothing in Loadbay has the code xjn/?.')).toBeVisible();
    await pressKeys(page, 'u');
    await expect(getRow(orders[8])).toBeVisible();
    await pressKeys(page, 'x', 'j', 'j', 'Shift+ArrowDown', 'Shift+ArrowDown', 'Shift+ArrowUp');
    await expect(page.getByText('3 selected')).toBeVisible();
    await pressKeys(page, '.');
    await expect(page.getByRole('dialog', { name: 'Bulk actions' })).toBeVisible();
    await pressKeys(page, 'x', 'ArrowDown', 'Enter');
    await expect(page.getByText('3 orders confirmed')).toBeVisible();
    const { items } = await company.office.get('/orders?status=confirmed');
    expect(items.map(({ id }) => id)).toEqual([8, 10, 11].map((index) => orders[index].id));
    await expect(getRow(orders[11])).toBeFocused();
    await expect(getButton(page, 'Mark packed (3)')).toBeEnabled();
    await pressKeys(page, 'Control+Enter');
    await expect(page.getByText('3 orders packed')).toBeVisible();
    await pressKeys(page, 'Control+a');
    await expect(page.getByText('56 selected')).toBeVisible();
    await pressKeys(page, 'Escape');
    await expect(page.getByRole('checkbox')).toHaveCount(0);
  });

  await test.step('typing runs no shortcut, and Enter submits a form', async () => {
    await pressKeys(page, '/', ...'junk');
    await expect(getField(page, 'Search orders')).toHaveValue('junk');
    await expect(page.getByTestId(/^SO-/)).toHaveCount(1);
    await pressKeys(page, 'ArrowDown', 'Enter');
    await expect(details.getByRole('heading', { name: oldestOrder.number })).toBeVisible();
    await pressKeys(page, '.');
    await expect(page.getByRole('dialog', { name: 'More actions' })).toBeVisible();
    await pressKeys(page, 'ArrowUp', 'Enter');
    const dialog = page.getByRole('dialog', { name: `Cancel ${oldestOrder.number}?` });
    await expect(dialog).toBeVisible();
    await pressKeys(page, 'Shift+Tab');
    await expect(dialog.locator(':focus')).toHaveCount(1);
    await getField(dialog, 'Reason').fill('Not paid');
    await pressKeys(page, 'Enter');
    await expect(getRow(oldestOrder)).toContainText('Cancelled');
    await expect(getRow(oldestOrder)).toBeFocused();
  });

  await test.step('single keys can be turned off, while chords and arrows still work', async () => {
    await pressKeys(page, 'g', 'c');
    await expect(getScreenHeading(page, 'Customers')).toBeVisible();
    await expect(getField(page, 'Search customers')).toBeFocused();
    await pressKeys(page, 'Escape', '?');
    await page.getByRole('switch', { name: 'Single-key shortcuts' }).press('Space', { delay: KEY_DELAY_MS });
    await pressKeys(page, 'Escape');
    await expect(page.getByRole('dialog')).toBeHidden();
    await pressKeys(page, 'n', 'Control+k', ...'junk');
    await expect(page.getByRole('button', { name: deli.name })).toBeHidden();
    await pressKeys(page, 'ArrowDown', 'Enter');
    await expect(page).toHaveURL(new RegExp(`/customers.*selected=${cafe.id}`));
  });
});
