import { range } from 'es-toolkit';

import { createSeedBarcode } from '@/dev/seed/companyData';
import { createBinnedProduct } from '@/tests/helpers/inventory';
import { createConfirmedOrder } from '@/tests/helpers/picking';
import { getStockLevel } from '@/tests/helpers/records';
import { sendHardwareScan } from '@/tests/helpers/scanner';

import { printPdf } from './downloadSteps';
import { expect, test } from './fixtures';
import { reportShortPick, startPacking, startPicking } from './pickingSteps';
import { chooseMenuAction, clickButton, expectScanResult, getSection } from './steps';

const ORDER_COUNT = 10;
const MAX_TAPS_PER_ORDER = 2;

/** Runs in the page. Counts the pointer presses that the browser delivers, and the scan flashes. */
function installCounters() {
  const counts = { tapCount: 0, greenFlashCount: 0, redFlashCount: 0 };
  addEventListener('pointerdown', () => (counts.tapCount += 1), { capture: true });
  const { animate } = Element.prototype;
  Element.prototype.animate = function (...parameters) {
    if (this.matches('[data-testid="scan-flash-match"]')) counts.greenFlashCount += 1;
    if (this.matches('[data-testid="scan-flash-mismatch"]')) counts.redFlashCount += 1;
    return animate.apply(this, parameters);
  };
  return counts;
}

test('a batch of 10 orders goes from pick to dispatch by scanner, at no more than two taps an order', async ({
  company,
  openApp,
}) => {
  const [mug, jug, lid, wrongProduct] = await Promise.all(
    ['Mug', 'Jug', 'Lid', 'Teapot'].map((name, index) =>
      createBinnedProduct(company, {
        binCode: `A-${index + 1}`,
        name,
        barcode: createSeedBarcode(index + 1),
      }),
    ),
  );
  const orders = [];
  for (const index of range(ORDER_COUNT)) {
    const units = index % 2 === 0 ? [mug, jug] : [mug];
    const isShort = index === 3;
    const order = await createConfirmedOrder(company, [
      ...units.map((unit) => [unit, 1]),
      ...(isShort ? [[lid, 2]] : []),
    ]);
    orders.push({ ...order, units: isShort ? [...units, lid] : units });
  }
  const page = await openApp(company.warehouse);
  const counts = await page.evaluateHandle(installCounters);

  await test.step('pick, with one of the two lids missing', async () => {
    await page.getByRole('tab', { name: 'Warehouse' }).click();
    await startPicking(page, ORDER_COUNT);
    for (const product of [mug, jug, lid]) {
      for (const [index, { units }] of orders.entries()) {
        if (units.includes(product))
          await expectScanResult(page, product.barcode, `Put 1 in tote ${index + 1}`);
      }
    }
    await reportShortPick(page);
    await expect
      .poll(async () => (await company.manager.get('/incidents')).items)
      .toMatchObject([{ content: { type: 'short_pick' } }]);
    await chooseMenuAction(page, 'Tote 4 actions', 'Ship what was found');
    await expect
      .poll(async () => (await company.manager.get(`/orders/${orders[3].id}`)).parts)
      .toHaveLength(1);
  });

  await test.step('pack, with one wrong item', async () => {
    await startPacking(page);
    await expect(page.getByText(`0 of ${ORDER_COUNT} packed`)).toBeVisible();
    await expectScanResult(page, wrongProduct.barcode, 'Wrong item: Teapot is not on this order');
    for (const { number, units } of orders) {
      for (const { barcode } of units.slice(1)) await sendHardwareScan(page, barcode);
      await expectScanResult(page, units[0].barcode, `${number} packed`);
    }
  });

  await test.step('dispatch with the codes of the printed labels', async () => {
    const pageTexts = await printPdf(page, 'Print all labels');
    const codes = pageTexts.map((text) => /LB\d{10}|BX-\d{7}/.exec(text)[0]);
    for (const [index, { number }] of orders.entries()) {
      await sendHardwareScan(page, codes[2 * index]);
      await expect(page).toHaveTitle(new RegExp(number));
      await expectScanResult(page, codes[2 * index + 1], 'Box 1 scanned');
      await clickButton(page, 'Confirm dispatch');
      await expect(getSection(page, 'Dispatch result')).toContainText('Dispatched');
    }
  });

  const { tapCount, greenFlashCount, redFlashCount } = await counts.jsonValue();
  test.info().annotations.push({ type: 'tapCount', description: String(tapCount) });
  expect(tapCount).toBeGreaterThan(ORDER_COUNT);
  expect(tapCount).toBeLessThanOrEqual(ORDER_COUNT * MAX_TAPS_PER_ORDER);
  expect(greenFlashCount).toBeGreaterThan(0);
  expect(redFlashCount).toBe(1);
  expect((await company.manager.get('/orders?status=dispatched')).items).toHaveLength(ORDER_COUNT);
  expect(
    await Promise.all([mug, jug, wrongProduct].map(({ id }) => getStockLevel(company, id))),
  ).toMatchObject([
    { onHand: 90, reserved: 0 },
    { onHand: 95, reserved: 0 },
    { onHand: 100, reserved: 0 },
  ]);
});
