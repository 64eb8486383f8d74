import { createTestStore, TEST_IMAGE } from '@/tests/helpers/inventory';
import { createTestOrder, createTestProduct } from '@/tests/helpers/records';

import { printPdf } from './downloadSteps';
import { DESKTOP_VIEWPORT, expect, test } from './fixtures';
import { MUG } from './inventorySteps';
import { getScreenHeading } from './sessionSteps';
import { chooseMenuAction, getButton, getField, getSection } from './steps';

test('products are filtered, searched and scanned, and their history links to its documents', async ({
  company,
  openApp,
  camera,
}) => {
  const store = await createTestStore(company);
  const mug = await createTestProduct(company, { ...MUG, onHand: 40, reorderPoint: 5 });
  await createTestProduct(company, { name: 'Teapot', onHand: 2, reorderPoint: 5, locationId: store.id });
  const lines = [{ productId: mug.id, qty: 3 }];
  await createTestOrder(company, { status: 'confirmed', lines });
  const transfer = await company.warehouse.post('/transfers', {
    fromLocationId: company.location.id,
    toLocationId: store.id,
    lines,
  });

  const page = await openApp(company.warehouse, '/more', { permissions: ['camera'] });
  await getButton(page, 'Inventory').click();
  const rows = page.getByRole('button', { name: /available/ });
  await expect(rows).toHaveText([/Speckled mug.*34/, /Teapot.*Low stock at Clifton shop/]);
  await page.getByRole('checkbox', { name: 'Low stock' }).click();
  await expect(rows).toHaveText([/Teapot/]);
  await page.getByRole('checkbox', { name: 'All locations' }).click();
  await page.getByRole('radio', { name: 'Main warehouse' }).click();
  await page.reload();
  await expect(page.getByText('Nothing is low')).toBeVisible();
  await getButton(page, 'Clear filters').click();
  await getField(page, 'Search products').fill('mug spe');
  await expect(rows).toHaveText([/Speckled mug/]);

  await getButton(page, 'Scan product').click();
  await camera.showBarcode(MUG.barcode, 'ean13');
  await expect(getScreenHeading(page, MUG.sku)).toBeVisible();
  await expect(getSection(page, 'Stock by location').getByRole('button')).toHaveText([
    /Main warehouse.*Reorder point 5.*On hand37Reserved3Available34Incoming0/,
    /Clifton shop.*On hand0.*Incoming3/,
  ]);

  await getSection(page, 'Stock by location').getByRole('button', { name: 'Main warehouse' }).click();
  await expect(getField(page, 'Reorder point here')).not.toBeEditable();
  await getField(page, 'Bin').fill('a-03');
  await getButton(page, 'Save').click();
  await expect(page.getByText('Bin A-03')).toBeVisible();

  await getButton(page, `Unlink ${MUG.barcode}`).click();
  await getButton(page, 'Unlink').click();
  await expect(getSection(page, 'Barcodes')).toContainText('None yet');

  await getSection(page, 'History')
    .getByRole('button', { name: /Transfer out.*37 on hand/ })
    .click();
  await expect(getScreenHeading(page, transfer.number)).toBeVisible();
});

test('the office creates, edits, photographs, labels, archives and restores a product', async ({
  company,
  openApp,
}) => {
  await createTestProduct(company, { name: 'Teapot', sku: 'POT-900' });
  const page = await openApp(company.office, `/product/new?barcode=${MUG.barcode}`, {
    viewport: DESKTOP_VIEWPORT,
  });
  await getField(page, 'Name').fill(MUG.name);
  await getField(page, 'SKU').fill('pot-900');
  await getField(page, 'Price').fill('8,90');
  await getField(page, 'Reorder point').fill('2.5');
  await getButton(page, 'Create product').click();
  await expect(page.getByRole('alert')).toHaveText('Enter a whole number');
  await getField(page, 'Reorder point').fill('6');
  await getButton(page, 'Create product').click();
  await expect(page.getByRole('alert')).toContainText('Already used by Teapot');
  await getField(page, 'SKU').fill(MUG.sku);
  await getButton(page, 'Create product').click();
  await expect(getScreenHeading(page, MUG.sku)).toBeVisible();

  const { id, version } = await company.office.get(`/products/lookup?code=${MUG.barcode}`);
  await getButton(page, 'Edit product').click();
  await getField(page, 'Supplier').fill('Kiln & Clay');
  await page.route(`**/api/products/${id}`, async (route) => {
    if (route.request().postDataJSON()?.version === version)
      await company.manager.patch(`/products/${id}`, { version, unitCost: '3.70', supplier: 'Potters' });
    await route.continue();
  });
  await getButton(page, 'Save changes').click();
  await expect(page.getByRole('alert')).toContainText('Someone else changed this');
  await expect(getField(page, 'Cost')).toHaveValue('3.70');
  await getButton(page, 'Save changes').click();
  await expect(page.getByRole('alert')).toContainText('Someone else has just changed this to “Potters”');
  await getButton(page, 'Save changes').click();
  await expect(getSection(page, 'Details')).toContainText(/3\.70.*Kiln & Clay/);

  const fileChooserPromise = page.waitForEvent('filechooser');
  await chooseMenuAction(page, 'Add photo', 'Choose photo');
  await (await fileChooserPromise).setFiles({ name: 'mug.png', mimeType: 'image/png', buffer: TEST_IMAGE });
  await expect(page.getByRole('img', { name: `Photo of ${MUG.name}` })).toHaveJSProperty('naturalWidth', 1);

  await chooseMenuAction(page, 'Product actions', 'Print barcodes');
  await getField(page, 'Labels').fill('3');
  const pageTexts = await printPdf(page, 'Print');
  expect(pageTexts).toEqual(Array(3).fill(expect.stringContaining(MUG.barcode)));
  await getButton(page, 'Close').click();

  await chooseMenuAction(page, 'Product actions', 'Archive product');
  await getButton(page, 'Archive').click();
  await expect(getButton(page, 'Restore product')).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(page.getByRole('button', { name: /available/ })).toHaveText([/Teapot/]);
  await chooseMenuAction(page, 'More actions', 'Archived products');
  await page.getByRole('button', { name: MUG.name }).click();
  await getButton(page.getByRole('region', { name: 'Details' }), 'Restore product').click();
  await expect(page.getByText('No archived products')).toBeVisible();
});
