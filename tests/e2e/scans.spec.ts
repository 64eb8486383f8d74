import { createTestRoute } from '@/tests/helpers/deliveries';
import { createTestPurchaseOrder } from '@/tests/helpers/purchasing';
import { advanceOrder, createTestOrder, createTestProduct } from '@/tests/helpers/records';
import { sendHardwareScan } from '@/tests/helpers/scanner';

import { expect, test } from './fixtures';

function getScanButton(page) {
  return page.getByRole('button', { name: 'Scan a code' });
}

test('the scan button and a hardware scanner open the scanned record from every tab', async ({
  company,
  openApp,
  camera,
}) => {
  const product = await createTestProduct(company, { barcode: '5012345678900' });
  const purchaseOrder = await createTestPurchaseOrder(company);
  const [order, dispatchedOrder] = await Promise.all(
    ['labelled', 'dispatched'].map((status) => createTestOrder(company, { status })),
  );
  const page = await openApp(company.manager, '/', { permissions: ['camera'] });

  await getScanButton(page).click();
  camera.showBarcode(order.boxes[0].mark);
  await expect(page.getByText('1 of 1 box')).toBeVisible();
  camera.clearFrame();
  await page.goBack();

  const cases = [
    ['Orders', order.shipment.trackingNo, `/dispatch/${order.id}`],
    ['Warehouse', '5012345678900', `/product/${product.id}`],
    ['Dashboard', purchaseOrder.number, `/receiving/${purchaseOrder.id}`],
    ['Deliveries', dispatchedOrder.boxes[0].mark, `/order/${dispatchedOrder.id}`],
    ['More', order.number, `/order/${order.id}`],
  ];
  for (const [tabName, code, expectedPath] of cases) {
    await page.getByRole('tab', { name: tabName }).click();
    await expect(page.getByRole('tab', { name: tabName, selected: true })).toBeVisible();
    await expect(getScanButton(page)).toBeVisible();
    await sendHardwareScan(page, code);
    await expect(page).toHaveURL(expectedPath);
    await page.goBack();
  }
});

test('a voided code leads to its order, and an unknown one can be linked to a product', async ({
  company,
  openApp,
}) => {
  const product = await createTestProduct(company, { name: 'Milk jug' });
  const order = await createTestOrder(company, { status: 'packed' });
  await advanceOrder(company, order, 'cancelled');
  const page = await openApp(company.warehouse, '/more');
  await expect(getScanButton(page)).toBeVisible();

  await sendHardwareScan(page, order.boxes[0].mark);
  await expect(page.getByRole('button', { name: `Order ${order.number}` })).toContainText('Cancelled');

  await sendHardwareScan(page, '5012345678900');
  await expect(page.getByRole('alert')).toContainText('Code not recognised');
  await page.getByRole('button', { name: 'Link to a product' }).click();
  await page.getByText('Milk jug').click();
  await page
    .getByRole('dialog', { name: 'Link barcode' })
    .getByRole('button', { name: /^(Link|Save)/ })
    .click();
  await expect(page).toHaveURL(`/product/${product.id}`);
  expect(await company.warehouse.get('/products/lookup?code=5012345678900')).toMatchObject({
    id: product.id,
  });
});

test("a driver's scan opens only a stop of their own route, also offline", async ({ company, openApp }) => {
  const {
    stops: [stop],
  } = await createTestRoute(company);
  const otherOrder = await createTestOrder(company, { status: 'dispatched' });
  const page = await openApp(company.driver, '/deliveries');
  await expect(page.getByText(stop.order.customerName).first()).toBeVisible();

  await sendHardwareScan(page, otherOrder.boxes[0].mark);
  await page
    .getByRole('group', { name: 'Not on your routes' })
    .getByRole('button', { name: 'See your stops' })
    .click();
  await expect(getScanButton(page)).toBeVisible();

  await page.context().setOffline(true);
  await sendHardwareScan(page, stop.order.boxMarks[0]);
  await expect(page).toHaveURL(`/stop/${stop.id}`);
});
