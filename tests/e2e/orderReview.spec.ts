import { buildShopifyExport } from '@/dev/standIns/marketplaceExport';
import { createTestConnection } from '@/tests/helpers/imports';
import { advanceOrder, createTestProduct } from '@/tests/helpers/records';
import { sendHardwareScan } from '@/tests/helpers/scanner';

import { expect, test } from './fixtures';
import { clickButton, getButton, getSection } from './steps';

test('a labelled order that changed in the shop is dispatched only after its review', async ({
  company,
  openApp,
}) => {
  const { sku } = await createTestProduct(company);
  const { uploadFile, getOrder } = await createTestConnection(company);
  const sourceOrder = { name: '1', lines: [{ sku }] };
  await uploadFile(buildShopifyExport([sourceOrder]));
  const order = await advanceOrder(company, await getOrder(1), 'labelled');
  await uploadFile(buildShopifyExport([{ ...sourceOrder, street: '1 New Street' }]));

  const page = await openApp(company.warehouse, '/warehouse');
  await expect(page.getByRole('button', { name: order.number })).toContainText('Needs review');
  await sendHardwareScan(page, order.shipment.trackingNo);
  await expect(getSection(page, 'Dispatch result')).toContainText('Set its boxes aside');
  await expect(getButton(page, 'Confirm dispatch')).toHaveCount(0);

  const officePage = await openApp(company.office, `/order/${order.id}`);
  await expect(officePage.getByText('On hold until it has been reviewed.')).toBeVisible();
  await clickButton(officePage, 'Keep as it is');

  await expect(page.getByText('Still to scan: 1 box and the label')).toBeVisible();
  for (const code of [order.shipment.trackingNo, order.boxes[0].mark]) await sendHardwareScan(page, code);
  await clickButton(page, 'Confirm dispatch');
  await expect(getSection(page, 'Dispatch result')).toContainText('Dispatched');
});
