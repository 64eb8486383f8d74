import { checkInAtStop, createTestRoute, getTestDate, TEST_PHOTO_PATH } from '@/tests/helpers/deliveries';
import { createPlannableOrders, getStopNames } from '@/tests/helpers/planning';

import { createLocationOptions, saveCheckInNote } from './deliverySteps';
import { DESKTOP_VIEWPORT, expect, test } from './fixtures';
import { expectOfflineError, getButton } from './steps';

function pollStopNames({ manager }, { id }) {
  return expect.poll(async () => getStopNames(await manager.get(`/routes/${id}`)));
}

/** The list ignores a press until it has measured its rows, so the gesture is retried. */
async function dragFirstStopDown(page) {
  const secondStop = page.getByTestId('planned-stop-2');
  await expect(async () => {
    await page.mouse.up();
    await page.getByTestId('planned-stop-1').getByTestId('stop-handle').hover();
    const { x, y, height } = await secondStop.boundingBox();
    await page.mouse.down();
    await expect(async () => {
      await page.mouse.move(x + 30, y + height * 0.4, { steps: 10 });
      await page.mouse.move(x + 30, y + height * 0.6, { steps: 5 });
      expect((await secondStop.boundingBox()).y).toBeLessThan(y - height / 2);
    }).toPass({ timeout: 10_000 });
  }).toPass({ timeout: 35_000 });
  await page.mouse.up();
}

async function chooseDriver(page, name: string) {
  await page.getByRole('combobox', { name: 'Driver' }).click();
  await page.getByRole('radio', { name }).click();
}

function expandStop(page, name: string) {
  return page
    .getByTestId(/^planned-stop/)
    .getByRole('button', { name })
    .click();
}

test('a manager builds a route on a phone, reorders, optimises, undoes and publishes it', async ({
  company,
  openApp,
}) => {
  const orders = await createPlannableOrders(company, [
    { shipName: 'Ada', northM: 4_000 },
    { shipName: 'Ben', northM: 5_000 },
    { shipName: 'Cleo', northM: 1_000 },
    { shipName: 'Dev', northM: 2_000 },
  ]);
  const page = await openApp(company.manager, `/planner?orderId=${orders[0].id}`, {
    viewport: { width: 390, height: 1_100 },
  });

  await getButton(page, 'Add 1 order to route').click();
  await getButton(page, 'Create route').click();
  await expect(getButton(page, 'Publish')).toBeDisabled();
  await chooseDriver(page, 'Dana Petrova');
  await getButton(page, 'Add orders').click();
  await page.getByLabel('Search unplanned orders').fill('ben');
  await expect(page.getByRole('checkbox')).toHaveCount(1);
  await page.getByRole('checkbox', { name: 'Ben' }).click();
  await page.getByLabel('Search unplanned orders').fill('');
  await page.getByRole('button', { name: `Unplanned: ${orders[2].number}` }).click();
  await expect(page.getByRole('checkbox', { name: 'Cleo' })).toBeChecked();
  await getButton(page, 'Select all').click();
  await getButton(page, 'Add 3 orders to route').click();
  const [route] = (await company.manager.get('/routes')).items;
  await expect(page.getByTestId('planned-stop-4')).toContainText('Dev');

  await dragFirstStopDown(page);
  await pollStopNames(company, route).toEqual(['Ben', 'Ada', 'Cleo', 'Dev']);
  await expandStop(page, 'Cleo');
  await getButton(page, 'Move up').click();
  await pollStopNames(company, route).toEqual(['Ben', 'Cleo', 'Ada', 'Dev']);

  await expectOfflineError(page, 'Optimise');
  await getButton(page, 'Dismiss message').click();
  await getButton(page, 'Optimise').click();
  await expect(page.getByText(/Before: 21\.6 km · 1 h 4 min\s+After: 13\.5 km · 47 min/)).toBeVisible();
  await getButton(page, 'Undo').click();
  await pollStopNames(company, route).toEqual(['Ben', 'Cleo', 'Ada', 'Dev']);
  await getButton(page, 'Remove from route').click();
  await pollStopNames(company, route).toEqual(['Ben', 'Ada', 'Dev']);
  await getButton(page, 'Publish').click();
  await expect(page.getByText('Route published')).toBeVisible();

  const driverPage = await openApp(company.driver, '/deliveries');
  const map = driverPage.getByRole('region', { name: 'Route map' });
  await expect(map.locator('.route-line')).toHaveCount(1);
  await getButton(map, 'Stop 3, pending').click();
  await expect(getButton(driverPage, 'Check in')).toBeVisible();
});

test('a manager moves a stop between active routes and reassigns a route', async ({ company, openApp }) => {
  const secondDriver = await company.createUserClient('driver', 'second', 'Sam Reid');
  const orders = await createPlannableOrders(
    company,
    ['Ada', 'Ben', 'Cleo', 'Dev'].map((shipName, index) => ({
      shipName,
      northM: 900 * (index + 1),
      status: 'dispatched',
    })),
  );
  const route = await createTestRoute(company, { stage: 'started', orders: orders.slice(0, 3) });
  const otherRoute = await createTestRoute(company, {
    stage: 'started',
    orders: orders.slice(3),
    driverId: secondDriver.user.id,
  });
  await checkInAtStop(company.driver, route.stops[0]);
  const page = await openApp(company.manager, `/planner?routeId=${route.id}`, { viewport: DESKTOP_VIEWPORT });

  await expect(getButton(page, 'Stop 1, arrived')).toBeVisible();
  await getButton(page, 'Stop 2, pending').click();
  await getButton(page, 'Move to another route').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sam Reid' }).click();
  await expect(page.getByText('1 stop moved to Sam Reid')).toBeVisible();
  await expect(page.getByTestId('planned-stop-2')).toContainText('Cleo');
  await pollStopNames(company, otherRoute).toEqual(['Dev', 'Ben']);

  await chooseDriver(page, 'Sam Reid');
  await expect(page.getByText('Route reassigned to Sam Reid')).toBeVisible();
  expect((await company.driver.get('/routes/assigned')).items).toEqual([]);
});

test("an address gets its position from a manager's pin or a driver's check-in", async ({
  company,
  openApp,
}) => {
  const orders = await createPlannableOrders(company, [
    { shipName: 'Ada', shipAddress: '1 Mill Lane', northM: null },
    { shipName: 'Ben', shipAddress: '2 Farm Track', northM: null },
  ]);
  const route = await createTestRoute(company, { orders });
  const pollStop = (index: number) =>
    expect.poll(() => company.manager.get(`/stops/${route.stops[index].id}`));
  const page = await openApp(company.manager, `/planner?orderId=${orders[0].id}`, {
    viewport: DESKTOP_VIEWPORT,
  });

  await expandStop(page, 'Ada');
  await getButton(page, 'Set pin').click();
  await getButton(page, 'Save pin').click();
  await expect(page.getByText('Enter latitude and longitude')).toBeVisible();
  const pinMap = page.getByRole('region', { name: 'Pin map' });
  await expect(pinMap.getByRole('img', { name: 'Main warehouse' })).toBeVisible();
  await pinMap.click({ position: { x: 100, y: 100 } });
  await getButton(page, 'Save pin').click();
  await expect(getButton(page, 'Stop 1, pending')).toBeVisible();
  await pollStop(0).toMatchObject({ lat: expect.closeTo(51.452, 2), lng: expect.closeTo(-2.577, 2) });

  await getButton(page, 'Correct pin').click();
  await page.getByRole('textbox', { name: 'Coordinates' }).fill('51.4612, -2.6011');
  await getButton(page, 'Save pin').click();
  await pollStop(0).toMatchObject({ lat: 51.4612, lng: -2.6011 });

  const checkInPosition = { lat: 51.47, lng: -2.59 };
  const driverPage = await openApp(
    company.driver,
    `/stop/${route.stops[1].id}`,
    createLocationOptions(checkInPosition, 0),
  );
  await getButton(driverPage, 'Check in').click();
  await driverPage.getByRole('checkbox', { name: 'Save where I am' }).click();
  await saveCheckInNote(driverPage, 'At the door');
  await pollStop(1).toMatchObject({ ...checkInPosition, flag: 'no_coordinates' });
});

test('Plan the day proposes drafts, explains what does not fit, and publishes them', async ({
  company,
  openApp,
}) => {
  await company.createUserClient('driver', 'second', 'Sam Reid');
  await createPlannableOrders(company, [
    { northM: 1_000 },
    { northM: 2_000 },
    { northM: -2_000 },
    { shipName: 'Bulky', status: 'packed', boxCount: 3 },
    { shipName: 'Unmapped', northM: null },
    { shipName: 'Next week', dueDate: getTestDate(7) },
  ]);
  const page = await openApp(company.manager, `/planner?date=${getTestDate(1)}`, {
    viewport: DESKTOP_VIEWPORT,
  });
  const capacityFields = page.getByRole('textbox', { name: 'Van holds' });

  await getButton(page, 'Plan the day').click();
  await expect(page.getByText('5 orders · 7 boxes · 2 drivers')).toBeVisible();
  await expect(page.getByRole('switch', { name: 'Share stops evenly' })).toBeChecked();
  await getButton(page, 'Plan routes').click();
  await expect(page.getByText('4 orders on 2 routes')).toBeVisible({ timeout: 30_000 });
  await getButton(page, 'Discard').click();
  await getButton(page, 'Discard drafts').click();

  await capacityFields.first().fill('2');
  await getButton(page, 'Copy first to all').click();
  await expect(capacityFields.last()).toHaveValue('2');
  await getButton(page, 'Plan routes').click();
  await expect(page.getByText('3 orders on 2 routes')).toBeVisible({ timeout: 30_000 });
  await expect(page.getByRole('button', { name: /Bulky.*more boxes than any van holds/ })).toBeVisible();
  await expect(page.getByRole('button', { name: /Unmapped.*isn't on the map/ })).toBeVisible();

  await getButton(page, 'Publish all').click();
  await expect(page.getByText('2 routes published')).toBeVisible();
  expect((await company.manager.get('/routes?status=active')).items).toHaveLength(2);
});

test("a higher average speed shortens a draft's estimate", async ({ company, openApp }) => {
  const orders = await createPlannableOrders(company, [{ northM: 10_000 }]);
  const route = await createTestRoute(company, { stage: 'draft', orders });
  const page = await openApp(company.manager, `/planner?routeId=${route.id}`);

  await getButton(page, 'Travel estimates').click();
  await page.getByRole('textbox', { name: 'Average speed' }).fill('50');
  await getButton(page, 'Save').click();
  await expect(page.getByText('27 km · 38 min (estimated)')).toBeVisible();
});

test.describe('with a Mapbox token', () => {
  test.use({ serverEnvironment: { MAPBOX_TOKEN: 'pk.test' }, serviceWorkers: 'block' });

  test('the map credits its tiles, and still draws the route when they fail', async ({ company, page }) => {
    await createTestRoute(company);
    const { token, user } = company.driver;
    let areTilesAvailable = true;
    await page.route('https://api.mapbox.com/**', (route) =>
      areTilesAvailable ? route.fulfill({ path: TEST_PHOTO_PATH }) : route.abort(),
    );
    await page.addInitScript(
      (session) => localStorage.setItem('session', session),
      JSON.stringify({ token, user }),
    );
    const loadedTiles = page.locator('img.leaflet-tile-loaded');

    await page.goto('/deliveries');
    await expect(loadedTiles.first()).toHaveAttribute(
      'src',
      /dark-v11\/tiles\/256\/\d+\/\d+\/\d+@2x\?access_token=pk\.test$/,
    );
    await expect(page.getByRole('link', { name: '© OpenStreetMap' })).toBeVisible();

    areTilesAvailable = false;
    await page.reload();
    await expect(getButton(page, 'Stop 1, pending')).toBeVisible();
    await expect(page.locator('.route-line')).toHaveCount(1);
    await expect(loadedTiles).toHaveCount(0);
  });
});
