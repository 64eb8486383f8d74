import { expect, test } from './fixtures';
import { chooseSpreadsheet } from './spreadsheetSteps';
import { clickButton } from './steps';

test("Northwind's customers and products are imported through the screen", async ({ company, openApp }) => {
  const page = await openApp(company.office, '/import');
  for (const [kind, rowCount] of Object.entries({ customers: 91, products: 77 })) {
    await page.getByRole('button', { name: kind }).click();
    await chooseSpreadsheet(page, `${process.env.DATASET_DIR}/northwind/${kind}.csv`);
    await clickButton(page, 'Preview');
    await clickButton(page, `Import ${rowCount}`);
    await expect(page.getByText(`${rowCount} ${kind} imported`)).toBeVisible();
    await clickButton(page, 'Done');
  }

  expect((await company.office.get('/customers?search=taqueria')).items).toMatchObject([
    {
      name: 'Antonio Moreno Taquería',
      defaultAddress: expect.stringContaining('México D.F., 05023, Mexico'),
    },
  ]);
  expect(await company.office.get('/products/lookup?code=5')).toMatchObject({ unitPrice: '21.35' });
});
