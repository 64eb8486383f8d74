import { range } from 'es-toolkit';

import { MAX_OVERVIEW_MARKER_COUNT } from '@/domain/planning/requests';
import { createTestRoute } from '@/tests/helpers/deliveries';
import { createTestStore } from '@/tests/helpers/inventory';
import { createConfirmedCopies, createSingleLineOrder } from '@/tests/helpers/orders';
import { createTestOrder, createTestProduct } from '@/tests/helpers/records';
import { importFile } from '@/tests/helpers/spreadsheets';

import { DESKTOP_VIEWPORT, expect, test } from './fixtures';
import { navigateInApp } from './screenSteps';
import { getButton } from './steps';

test('the planner counts many orders by location, and the picking queue searches beyond its first page', async ({
  company,
  openApp,
}) => {
  const store = await createTestStore(company);
  const storeProduct = await createTestProduct(company, { locationId: store.id });
  const storeFields = { status: 'confirmed', fulfillmentLocationId: store.id };
  const storeOrder = await createSingleLineOrder(company, storeProduct, 1, {
    ...storeFields,
    shipName: 'Ada',
  });
  await createSingleLineOrder(company, storeProduct, 1, storeFields);
  const product = await createTestProduct(company, { onHand: 1_000 });
  const template = await createSingleLineOrder(company, product, 1);
  await createConfirmedCopies(company, template, 60);
  const laterOrder = await createTestOrder(company, { status: 'confirmed' });
  await createConfirmedCopies(company, template, MAX_OVERVIEW_MARKER_COUNT - 60);

  const page = await openApp(company.manager, '/planner', { viewport: DESKTOP_VIEWPORT });
  await expect(page.getByText('Choose a location to see its orders on the map')).toBeVisible();
  await page.getByRole('checkbox', { name: 'Ada' }).click();
  await expect(getButton(page, `Unplanned: ${storeOrder.number}, ${storeOrder.shipAddress}`)).toBeVisible();
  const route = await createTestRoute(company, { stage: 'draft', orders: [storeOrder] });
  await expect(getButton(page, 'Add 1 order to route')).toBeHidden();
  await navigateInApp(page, `/planner?routeId=${route.id}`);
  await expect(page.getByRole('button', { name: `Unplanned: ${laterOrder.number}` })).toBeAttached();
  await company.manager.post(`/routes/${route.id}/discard`);
  await navigateInApp(page, '/planner');
  await getButton(page, `${store.name}: 2 unplanned orders`).click();
  await expect(page.getByRole('heading', { name: '2 unplanned orders', exact: true })).toBeVisible();

  await navigateInApp(page, '/warehouse?section=picking');
  await expect(page.getByText('50+ to pick')).toBeVisible();
  await page.route(/picking\/orders.*pageSize/, (request) => request.abort());
  await page.getByLabel('Search orders to pick').fill(laterOrder.number);
  await expect(page.getByText("Couldn't load more orders.")).toBeVisible();
  await expect(page.getByText('No matching orders')).toBeHidden();
  await page.unrouteAll();
  await getButton(page, 'Try again').click();
  await expect(page.getByRole('checkbox', { name: laterOrder.number })).toBeVisible();
});

test('reorder suggestions and bin labels include the rows beyond the first page', async ({
  company,
  openApp,
}) => {
  const rows = [
    'SKU,Name,Supplier,Reorder point,On hand,Bin',
    ...range(203).map((index) => `P-${index},Item ${index},Kiln,5,1,A-${index}`),
  ];
  await importFile(company, 'products', rows);
  await importFile(company, 'stock', rows, { locationId: company.location.id });

  const page = await openApp(company.manager, '/bins', { viewport: DESKTOP_VIEWPORT });
  await expect(page.getByText('A-0', { exact: true })).toBeVisible();
  await getButton(page, 'Print labels').click();
  await expect(getButton(page, 'Print 203 labels')).toBeEnabled();
  await getButton(page, 'Close').click();

  await navigateInApp(page, '/reorder');
  const banner = page.getByText('Order them to see the other 3.');
  await expect(banner).toBeVisible();
  await page.route(/pageSize=1000/, (route) => route.abort());
  await getButton(page, 'Show more').click();
  await expect(page.getByText("Couldn't load more suggestions.")).toBeVisible();
  await expect(banner).toBeVisible();
  await page.unroute(/pageSize=1000/);
  await getButton(page, 'Try again').click();
  await expect(banner).toBeHidden();
  await getButton(page, 'Create 1 purchase order').click();
  await expect(page.getByRole('button', { name: 'Kiln' })).toContainText('0 of 1,827 received');
});
