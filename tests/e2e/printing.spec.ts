import { readFile } from 'node:fs/promises';

import { createTestRoute } from '@/tests/helpers/deliveries';
import { advanceOrder, createTestOrder } from '@/tests/helpers/records';

import { printPdf } from './downloadSteps';
import { expect, test } from './fixtures';
import { clickButton } from './steps';

test("the device's label format applies to labels, while documents stay PDF", async ({
  company,
  openApp,
}) => {
  const order = await createTestOrder(company, { status: 'labelled', fulfillmentMethod: 'carrier' });
  const page = await openApp(company.warehouse, '/settings');
  await page.getByRole('radio', { name: 'ZPL, 300 dpi' }).click();
  await expect(page.getByText('gives you a .zpl file')).toBeVisible();

  await page.goto('/orders?status=labelled');
  await clickButton(page, 'Select orders');
  await clickButton(page, 'Select all');
  const downloadPromise = page.waitForEvent('download');
  await clickButton(page, 'Print labels (1)');
  const download = await downloadPromise;
  expect(download.suggestedFilename()).toBe(`labels-${order.number}.zpl`);
  expect(await readFile(await download.path(), 'utf8')).toContain('^PW1200^LL1800');

  await clickButton(page, 'Bulk actions');
  expect(await printPdf(page, 'Print packing slips (1)')).toEqual([
    expect.stringContaining(order.boxes[0].mark),
  ]);

  await page.goto('/warehouse?section=dispatch');
  await clickButton(page, 'Print handover list');
  await clickButton(page, 'Print');
  await expect(page.getByText('Dispatch the orders first.')).toBeVisible();
  await advanceOrder(company, order, 'dispatched');
  expect(await printPdf(page, 'Print')).toEqual([expect.stringContaining(order.shipment.trackingNo)]);
});

test('a driver prints the manifest of their route', async ({ company, openApp }) => {
  const { stops } = await createTestRoute(company);
  const page = await openApp(company.driver, '/deliveries');
  expect(await printPdf(page, 'Print manifest')).toEqual([expect.stringContaining(stops[0].order.number)]);
});
