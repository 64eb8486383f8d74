import { createTestOrder } from '@/tests/helpers/records';
import { parseCsv } from '@/tests/helpers/spreadsheets';

import { downloadFile } from './downloadSteps';
import { expect, test } from './fixtures';
import { chooseSpreadsheet } from './spreadsheetSteps';
import { clickButton } from './steps';

test('a manager corrects a column and a notation, and imports products with their stock', async ({
  company,
  openApp,
}) => {
  const page = await openApp(company.manager, '/inventory');
  await clickButton(page, 'Import products');
  expect(String(await downloadFile(page, 'Download a template'))).toContain('SKU,Name,Price');
  await chooseSpreadsheet(page, [' ']);
  await expect(page.getByText('The file is empty.')).toBeVisible();

  const lines = [
    'Article;Name;Price;Stock',
    'MUG-01;Stoneware mug;9;40',
    'KILN-01;Electric kiln;1.250;2',
    'JUG-01;Milk jug;free;7',
  ];
  await chooseSpreadsheet(page, lines, 'Another file');
  await expect(page.getByRole('button', { name: 'Preview' })).toBeDisabled();
  await page.getByRole('combobox', { name: 'SKU' }).click();
  await page.getByRole('radio', { name: 'Article' }).click();
  await clickButton(page, 'Preview');
  await page.getByRole('radio', { name: 'Decimal comma' }).click();
  await expect(page.getByText('Name: Electric kiln · Price: 1250.00')).toBeVisible();
  await expect(page.getByRole('group', { name: 'Rows to correct' })).toContainText(
    /Row 4, Price.*“free” is not a number/,
  );
  expect((await company.manager.get('/inventory')).items).toEqual([]);
  await clickButton(page, 'Import 2');
  await expect(page.getByText('2 products imported')).toBeVisible();

  await page.getByRole('button', { name: 'Import its stock too' }).click();
  await clickButton(page, 'Next');
  await clickButton(page, 'Preview');
  await clickButton(page, 'Import 2');
  await clickButton(page, 'Done');
  await expect(page.getByText('Electric kiln')).toBeVisible();
  await clickButton(page, 'More actions');
  expect(parseCsv(await downloadFile(page, /^Export stock by location/))).toMatchObject([
    { SKU: 'KILN-01', 'On hand': '2' },
    { SKU: 'MUG-01', 'On hand': '40' },
  ]);
});

test('the office exports the filtered orders and their addresses, and imports tracking numbers', async ({
  company,
  openApp,
}) => {
  const { id, number } = await createTestOrder(company, { status: 'packed', fulfillmentMethod: 'carrier' });
  const dispatchedOrder = await createTestOrder(company, {
    status: 'dispatched',
    fulfillmentMethod: 'carrier',
  });
  const page = await openApp(company.office, '/orders?status=packed');
  for (const buttonName of [/^Export this list/, /^Export addresses/]) {
    await clickButton(page, 'Import and export');
    expect(parseCsv(await downloadFile(page, buttonName))).toMatchObject([{ 'Order number': number }]);
  }

  await clickButton(page, 'Import and export');
  await clickButton(page, /^Export for invoicing/);
  expect(parseCsv(await downloadFile(page, 'Export'))).toMatchObject([
    { 'Order number': dispatchedOrder.number },
  ]);

  await clickButton(page, 'Import and export');
  await clickButton(page, 'Import tracking numbers');
  await chooseSpreadsheet(page, ['Order number,Tracking number', `${number},PL0012`]);
  await clickButton(page, 'Preview');
  await clickButton(page, 'Import 1');
  await expect(page.getByText('1 tracking number imported')).toBeVisible();
  expect((await company.office.get(`/orders/${id}`)).shipment.trackingNo).toBe('PL0012');
});
