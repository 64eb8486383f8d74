import { createDispatchBody } from '@/tests/helpers/dispatch';
import {
  advanceOrder,
  createTestCustomer,
  createTestOrder,
  getStockLevel,
  waitUntil,
} from '@/tests/helpers/records';
import { enterCode, sendHardwareScan } from '@/tests/helpers/scanner';

import { printPdf } from './downloadSteps';
import { DESKTOP_VIEWPORT, expect, test } from './fixtures';

const WITH_CAMERA = { permissions: ['camera'] };

function createLabelledOrder(company, fields = {}) {
  return createTestOrder(company, { status: 'labelled', boxCount: 2, ...fields });
}

async function getOrderStatus({ manager }, order) {
  return (await manager.get(`/orders/${order.id}`)).status;
}

function getConfirmButton(page) {
  return page.getByRole('button', { name: 'Confirm dispatch' });
}

function getDispatchResult(page) {
  return page.getByRole('group', { name: 'Dispatch result' });
}

function waitForDecoderDownload(page) {
  return waitUntil(() =>
    page
      .workers()
      .find((worker) => worker.url().includes('frameDecoder'))
      ?.evaluate(() => performance.getEntriesByType('resource').some(({ name }) => name.endsWith('.wasm'))),
  );
}

async function scanLabelAndBoxes(page, order) {
  const { trackingNo, boxMarks } = createDispatchBody(order);
  for (const code of [trackingNo, ...boxMarks]) await sendHardwareScan(page, code);
}

test('acceptance check 3: dispatch is confirmed only after every box and the label are scanned', async ({
  company,
  openApp,
  camera,
}) => {
  const order = await createLabelledOrder(company);
  const pdf = await company.warehouse.get(`/labels?orderIds=${order.id}`);
  const page = await openApp(company.warehouse, '/warehouse', WITH_CAMERA);
  await page.getByRole('button', { name: order.number }).click();

  await camera.showPdfPage(pdf, 1);
  await expect(page.getByText('1 of 2 boxes')).toBeVisible();
  await expect(getConfirmButton(page)).toBeDisabled();

  await camera.showPdfPage(pdf, 2);
  await expect(page.getByText('2 of 2 boxes')).toBeVisible();
  await expect(getConfirmButton(page)).toBeDisabled();

  await camera.showPdfPage(pdf, 0);
  await getConfirmButton(page).click();
  await expect(getDispatchResult(page)).toContainText(/Dispatched.*Will Hartley/);
  await expect(page.getByTestId('scan-result')).toContainText('Scan the next label or box mark');
  expect(await company.manager.get(`/orders/${order.id}`)).toMatchObject({
    status: 'dispatched',
    shipment: { status: 'in_transit' },
  });
});

test('acceptance check 4: a box of another order gives "Box not on this order" and changes nothing', async ({
  company,
  openApp,
  camera,
}) => {
  const [order, otherOrder] = await Promise.all([createLabelledOrder(company), createLabelledOrder(company)]);
  const page = await openApp(company.warehouse, `/dispatch/${order.id}`, WITH_CAMERA);

  await camera.showPdfPage(
    await company.warehouse.get(`/labels?orderIds=${otherOrder.id}&parts=box_marks`),
    0,
  );
  await expect(page.getByRole('alert')).toContainText('Box not on this order');
  await expect(page.getByRole('heading', { name: order.number })).toBeVisible();
  await expect(page.getByText('0 of 2 boxes')).toBeVisible();
  await expect(getConfirmButton(page)).toBeDisabled();
  expect(await company.manager.get(`/orders/${order.id}`)).toEqual(order);
  expect(await company.manager.get(`/orders/${otherOrder.id}`)).toEqual(otherOrder);
});

test('without the camera, codes are typed, count once and survive a restart', async ({
  company,
  openApp,
}) => {
  const order = await createLabelledOrder(company);
  const page = await openApp(company.warehouse, `/dispatch/${order.id}`);
  await expect(page.getByText('Camera access is off')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Open settings' })).toBeVisible();

  await enterCode(page, order.boxes[0].mark.toLowerCase());
  await enterCode(page, order.boxes[0].mark);
  await expect(page.getByTestId('scan-result')).toContainText('Box 1 already scanned');

  await page.reload();
  await expect(page.getByText('1 of 2 boxes')).toBeVisible();
  await expect(page.getByText('Still to scan: 1 box and the label')).toBeVisible();

  await page.getByRole('button', { name: 'More actions' }).click();
  expect(await printPdf(page, /^Print labels/)).toHaveLength(3);

  await enterCode(page, order.boxes[1].mark);
  await enterCode(page, order.shipment.trackingNo);
  await getConfirmButton(page).dblclick();
  await expect(getDispatchResult(page)).toContainText('Dispatched');
  await expect(page.getByRole('button', { name: 'Sync status: Synced' })).toBeVisible();
});

for (const [deviceName, contextOptions] of [
  ['phone', {}],
  ['desktop', { viewport: DESKTOP_VIEWPORT }],
]) {
  test(`a hardware scanner takes consecutive orders with one tap each on a ${deviceName}`, async ({
    company,
    openApp,
  }) => {
    const orders = await Promise.all(
      ['own_delivery', 'carrier', 'pickup'].map((fulfillmentMethod) =>
        createLabelledOrder(company, { fulfillmentMethod }),
      ),
    );
    const page = await openApp(company.warehouse, '/warehouse', contextOptions);
    await expect(page.getByText('3 orders ready')).toBeVisible();
    if (deviceName === 'desktop') await page.getByRole('textbox', { name: 'Search ready orders' }).click();

    for (const order of orders) {
      await scanLabelAndBoxes(page, order);
      await expect(page.getByRole('heading', { name: order.number })).toBeVisible();
      await getConfirmButton(page).click();
    }
    await sendHardwareScan(page, orders[0].boxes[0].mark);
    await expect(page.getByTestId('scan-result')).toContainText(`${orders[0].number} is already dispatched`);

    if (deviceName === 'phone') await page.getByRole('button', { name: 'Back' }).click();
    await expect(page.getByText('Nothing to dispatch')).toBeVisible();
    for (const order of orders) expect(await getOrderStatus(company, order)).toBe('dispatched');
  });
}

test('offline scenario 5: orders that were never opened are dispatched offline, and rejected ones become sync problems', async ({
  company,
  openApp,
  camera,
}) => {
  const customer = await createTestCustomer(company, { name: 'Café Zoë' });
  const [order, cancelledOrder, takenOrder] = await Promise.all(
    [{ customerId: customer.id }, {}, {}].map((fields) => createLabelledOrder(company, fields)),
  );
  const page = await openApp(company.warehouse, '/more', WITH_CAMERA);
  await waitForDecoderDownload(page);
  await page.waitForFunction(() => Object.keys(localStorage).some((key) => key.includes('listReadyOrders')));
  await page.context().setOffline(true);
  await advanceOrder(company, cancelledOrder, 'cancelled');
  await advanceOrder(company, takenOrder, 'dispatched');

  await page.getByRole('tab', { name: 'Warehouse' }).click();
  await page.getByRole('textbox', { name: 'Search ready orders' }).fill('cafe');
  await expect(page.getByText('1 order ready')).toBeVisible();
  await page.getByRole('button', { name: 'Café Zoë' }).click();
  camera.showBarcode(order.boxes[0].mark);
  await expect(page.getByText('1 of 2 boxes')).toBeVisible();
  for (const queuedOrder of [order, cancelledOrder, takenOrder]) {
    await scanLabelAndBoxes(page, queuedOrder);
    await getConfirmButton(page).click();
    await expect(getDispatchResult(page)).toContainText('Queued');
  }
  await sendHardwareScan(page, takenOrder.boxes[0].mark);
  await expect(page.getByTestId('scan-result')).toContainText(`${takenOrder.number} is already dispatched`);
  await expect(page.getByRole('button', { name: 'Sync status: 3 queued' })).toBeVisible();
  expect(await getOrderStatus(company, order)).toBe('labelled');

  await page.context().setOffline(false);
  await expect(getDispatchResult(page)).toContainText('Already dispatched by Maya Okafor');
  await page.getByRole('button', { name: 'Review' }).click();
  await expect(page.getByRole('group', { name: `Dispatch of ${cancelledOrder.number}` })).toContainText(
    'The order was cancelled by Maya Okafor',
  );
  expect(await getOrderStatus(company, order)).toBe('dispatched');
  expect(await getStockLevel(company, cancelledOrder.lines[0].productId)).toMatchObject({ onHand: 100 });
  expect(await getStockLevel(company, takenOrder.lines[0].productId)).toMatchObject({ onHand: 98 });
});

test('undelivered boxes are scanned back into stock, and a manager writes off a lost parcel', async ({
  company,
  openApp,
}) => {
  const [order, lostOrder] = await Promise.all(
    [1, 2].map(() => createLabelledOrder(company, { status: 'dispatched' })),
  );
  const page = await openApp(company.warehouse, `/restock/${order.id}`);
  const restockButton = page.getByRole('button', { name: 'Confirm restock' });
  await expect(page.getByText('0 of 2 boxes')).toBeVisible();
  await expect(page.getByText('Record lost parcel')).toBeHidden();

  await sendHardwareScan(page, order.boxes[0].mark);
  await sendHardwareScan(page, lostOrder.boxes[0].mark);
  await expect(page.getByRole('alert')).toContainText('Box not on this order');
  await expect(restockButton).toBeDisabled();
  await sendHardwareScan(page, order.boxes[1].mark);
  await restockButton.click();
  await expect(page).toHaveURL(`/order/${order.id}`);
  expect(await getStockLevel(company, order.lines[0].productId)).toMatchObject({ onHand: 100, reserved: 2 });

  const managerPage = await openApp(company.manager, `/restock/${lostOrder.id}`);
  await managerPage.getByRole('button', { name: 'Record lost parcel' }).click();
  await managerPage.getByRole('textbox', { name: 'What happened?' }).fill('Stolen from the van');
  await managerPage.getByRole('button', { name: 'Write off' }).click();
  await expect(managerPage).toHaveURL(`/order/${lostOrder.id}`);
  expect(await getStockLevel(company, lostOrder.lines[0].productId)).toMatchObject({
    onHand: 98,
    reserved: 2,
  });
});
