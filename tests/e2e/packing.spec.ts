import { getBoxContents } from '@/domain/orders/boxContents';
import { createTestPickList } from '@/tests/helpers/picking';
import { createTestOrder, createTestProduct } from '@/tests/helpers/records';
import { enterCode, sendHardwareScan } from '@/tests/helpers/scanner';

import { expect, test } from './fixtures';
import { clickButton, expectScanResult, getButton, getField, getSection } from './steps';

const MUG_BARCODE = '5012345678900';
const MUG_CASE_BARCODE = '15012345678907';
const JUG_BARCODE = '4006381333931';

/** The mug also comes in a case of 6, and the spoon has no barcode. */
async function createProducts(company) {
  const mug = await createTestProduct(company, { name: 'Mug', barcode: MUG_BARCODE });
  await company.manager.post(`/products/${mug.id}/barcodes`, { code: MUG_CASE_BARCODE, packQty: 6 });
  const products = {
    Mug: mug,
    Jug: await createTestProduct(company, { name: 'Jug', barcode: JUG_BARCODE }),
    Spoon: await createTestProduct(company, { name: 'Spoon' }),
  };
  return (quantities) =>
    Object.entries(quantities).map(([name, qty]) => ({ productId: products[name].id, qty }));
}

async function getStoredContents({ manager }, { id }) {
  return getBoxContents(await manager.get(`/orders/${id}`)).map((items) =>
    Object.fromEntries(items.map(({ name, qty }) => [name, qty])),
  );
}

test('an order is scanned into two boxes, refuses wrong items, and is reopened to move one', async ({
  company,
  openApp,
  camera,
}) => {
  const createLines = await createProducts(company);
  const order = await createTestOrder(company, {
    status: 'confirmed',
    lines: createLines({ Mug: 8, Spoon: 1 }),
  });
  const page = await openApp(company.warehouse, `/order/${order.id}`, { permissions: ['camera'] });
  await clickButton(page, 'Scan to pack');
  await expect(getButton(page, 'Pack one Spoon')).toBeVisible();

  await expectScanResult(page, JUG_BARCODE, 'Wrong item: Jug is not on this order');
  await expectScanResult(page, MUG_CASE_BARCODE, '+6 · 6 of 8');
  await expectScanResult(page, MUG_CASE_BARCODE, 'That pack holds 6, and the order needs only 2 more');
  await clickButton(page, 'Add box');
  await camera.showBarcode(MUG_BARCODE);
  await expect(page.getByText('7 of 9 units')).toBeVisible();
  await expectScanResult(page, MUG_BARCODE, '8 of 8');
  await expectScanResult(page, MUG_BARCODE, 'Too many');
  await clickButton(page, 'Undo last scan');
  await expect(page.getByText('7 of 9 units')).toBeVisible();
  await enterCode(page, MUG_BARCODE);
  await clickButton(page, 'Pack one Spoon');

  await expect(getSection(page, 'Packing result')).toContainText(/Packed.*Label LB\d{10}/);
  expect(await getStoredContents(company, order)).toEqual([{ Mug: 6 }, { Mug: 2, Spoon: 1 }]);

  await clickButton(page, 'Undo packing');
  await clickButton(page, 'Reopen');
  await clickButton(page, /^Spoon .* All 1/);
  await clickButton(page, 'Increase Quantity in box 1');
  await clickButton(page, 'Save');
  await clickButton(page, 'Finish packing');
  await clickButton(page, 'Dispatch');
  await expect(getSection(page, 'Box 1')).toContainText('6 × Mug · 1 × Spoon');
  await expect(getSection(page, 'Box 2')).toContainText('2 × Mug');
});

test('scans survive a restart, an edit of the order and a lost connection', async ({ company, openApp }) => {
  const createLines = await createProducts(company);
  const order = await createTestOrder(company, {
    status: 'confirmed',
    lines: createLines({ Mug: 2, Jug: 1, Spoon: 40 }),
  });
  const page = await openApp(company.warehouse, '/warehouse');
  await expect(getButton(page, 'Scan a code')).toBeVisible();
  await sendHardwareScan(page, order.number);
  await clickButton(page, /^Spoon .* 0 of 40 packed/);
  await clickButton(page, 'Pack 40 in box 1');
  await expectScanResult(page, JUG_BARCODE, '1 of 1');
  await page.reload();
  await expect(page.getByText('41 of 43 units')).toBeVisible();

  await company.office.patch(`/orders/${order.id}`, {
    version: order.version,
    lines: createLines({ Mug: 2, Spoon: 40 }),
  });
  await clickButton(page, /^Jug .*Take out 1/);
  await getField(page, 'Quantity in box 1').fill('0');
  await clickButton(page, 'Save');

  await page.context().setOffline(true);
  await expectScanResult(page, MUG_BARCODE, '1 of 2');
  await expectScanResult(page, MUG_BARCODE, 'not packed yet');
  await expect(page.getByText('Your scans are saved')).toBeVisible();
  await page.context().setOffline(false);
  await expect(getSection(page, 'Packing result')).toContainText(/Label LB\d{10}/);
  expect(await getStoredContents(company, order)).toEqual([{ Mug: 2, Spoon: 40 }]);
});

test('a lost reply to the last scan packs the order once and still requests its label', async ({
  company,
  openApp,
}) => {
  const createLines = await createProducts(company);
  const order = await createTestOrder(company, { status: 'confirmed', lines: createLines({ Mug: 1 }) });
  const page = await openApp(company.warehouse, `/pack/${order.id}`);
  await page.route('**/api/orders/*/pack', async (route) => {
    await route.fetch();
    await route.abort();
  });
  await expect(page.getByText('0 of 1 unit')).toBeVisible();
  await sendHardwareScan(page, MUG_BARCODE);
  await expect(getSection(page, 'Packing result')).toContainText(/Label LB\d{10}/);
  expect(await getStoredContents(company, order)).toEqual([{ Mug: 1 }]);
});

test("a carrier's order is followed by the next tote after its label, or after that tote's first item", async ({
  company,
  openApp,
}) => {
  const createLines = await createProducts(company);
  const orderIds = [];
  for (const quantities of [{ Mug: 1 }, { Mug: 1 }, { Jug: 2 }]) {
    const fields = { status: 'confirmed', fulfillmentMethod: 'carrier', lines: createLines(quantities) };
    orderIds.push((await createTestOrder(company, fields)).id);
  }
  const pickList = await company.warehouse.post('/pick-lists', { locationId: company.location.id, orderIds });
  const page = await openApp(company.warehouse, `/pack/${orderIds[0]}?pickListId=${pickList.id}`);
  await expect(page.getByText('0 of 3 packed')).toBeVisible();

  await expectScanResult(page, MUG_BARCODE, "Now scan the carrier's label");
  await expectScanResult(page, '9780201379624', "looks like a product's barcode");
  await expectScanResult(page, '1Z999AA10123456784', 'Next: tote 2');
  await expectScanResult(page, MUG_BARCODE, "Now scan the carrier's label");
  await expectScanResult(page, MUG_BARCODE, 'Mug is not in tote 3');
  await expectScanResult(page, JUG_BARCODE, '1 of 2');
  await expect(page).toHaveURL(new RegExp(`/pack/${orderIds[2]}`));

  expect(await Promise.all(orderIds.map((id) => company.manager.get(`/orders/${id}`)))).toMatchObject([
    { status: 'labelled', shipment: { trackingNo: '1Z999AA10123456784' } },
    { status: 'packed', labelStatus: 'pending' },
    { status: 'confirmed' },
  ]);
});

test('a scan waits for the next tote after a packing here, and is refused after one elsewhere', async ({
  company,
  openApp,
}) => {
  const createLines = await createProducts(company);
  const orders = [];
  for (const quantities of [{ Spoon: 1 }, { Mug: 2 }, { Mug: 1 }])
    orders.push(await createTestOrder(company, { status: 'confirmed', lines: createLines(quantities) }));
  const pickList = await createTestPickList(company, orders);
  const page = await openApp(company.warehouse, `/pack/${orders[0].id}?pickListId=${pickList.id}`);
  await expect(page.getByText('0 of 3 packed')).toBeVisible();

  await page.route(`**/api/orders/${orders[0].id}/pack`, async (route) => {
    await sendHardwareScan(page, MUG_BARCODE);
    await route.continue();
  });
  await clickButton(page, 'Pack one Spoon');
  await expect(page.getByText('1 of 2 units')).toBeVisible();

  await company.manager.post(`/orders/${orders[1].id}/pack`, {});
  await expect(getSection(page, 'Packing result')).toContainText(`Packed by ${company.manager.user.name}`);
  await expectScanResult(page, MUG_BARCODE, `Not counted: ${orders[1].number} is already packed`);
  expect(await company.manager.get(`/orders/${orders[2].id}`)).toMatchObject({ status: 'confirmed' });
});
