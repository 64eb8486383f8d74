import { readFile } from 'node:fs/promises';

import { TEST_WAREHOUSE } from '@/tests/helpers/company';
import { getTestDate } from '@/tests/helpers/deliveries';
import { createTestOrder, createTestProduct } from '@/tests/helpers/records';
import { parseCsv } from '@/tests/helpers/spreadsheets';

import { expect, test } from './fixtures';

test('a manager reads, filters and exports reports, and opens a row', async ({ company, openApp }) => {
  await company.manager.post('/locations', { ...TEST_WAREHOUSE, name: 'Bath store', type: 'store' });
  const product = await createTestProduct(company, { name: 'Speckled mug', unitCost: '3.50', onHand: 20 });
  await createTestOrder(company, { status: 'dispatched', lines: [{ productId: product.id, qty: 2 }] });
  const page = await openApp(company.manager, '/more');
  const getButton = (name) => page.getByRole('button', { name });
  const valueTile = page.getByRole('group', { name: 'Value', exact: true });

  await getButton('Reports').click();
  await getButton('Orders by day').click();
  await expect(valueTile).toContainText('$25.00');
  await expect(page.getByRole('img', { name: /^Orders per day.*: Phone 1/ })).toBeVisible();
  await page.getByRole('checkbox', { name: 'Location: All locations' }).click();
  await page.getByRole('radio', { name: 'Bath store' }).click();
  await expect(page.getByText('No orders in this period')).toBeVisible();
  await getButton('Show all locations').click();

  await page.getByRole('checkbox', { name: 'Period: Last 30 days' }).click();
  await page.getByRole('radio', { name: 'Custom dates' }).click();
  await page.getByLabel('First day').fill(getTestDate(-800));
  await getButton('Show report').click();
  await expect(page.getByText('Choose at most two years')).toBeVisible();
  await page.getByLabel('First day').fill(getTestDate(-2));
  await getButton('Show report').click();
  await getButton('Back').click();

  await getButton('Stock value').click();
  await expect(valueTile).toContainText('$63.00');
  const [download] = await Promise.all([page.waitForEvent('download'), getButton('Export CSV').click()]);
  expect(download.suggestedFilename()).toContain(`stock-value-report-${getTestDate(-2)}`);
  expect(parseCsv(await readFile(await download.path()))).toMatchObject([
    { 'On hand': '18', Value: '63.00' },
  ]);
  await getButton('Speckled mug').click();
  await expect(page).toHaveURL(new RegExp(`/product/${product.id}`));
});
