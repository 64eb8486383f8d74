import { checkInAtStop, createTestRoute, getTestDate, TEST_PHOTO_PATH } from '@/tests/helpers/deliveries';
import { createTestOrder } from '@/tests/helpers/records';
import { enterCode } from '@/tests/helpers/scanner';

import { createLocationOptions, drawSignature, fillSignature, saveCheckInNote } from './deliverySteps';
import { printPdf } from './downloadSteps';
import { DESKTOP_VIEWPORT, expect, test } from './fixtures';
import { getButton } from './steps';

function pollStop({ manager }, { id }) {
  return expect.poll(() => manager.get(`/stops/${id}`));
}

function expectText(page, text: string | RegExp) {
  return expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
}

test('acceptance check 5: 80 m from a stop, Check in records arrival, coordinates and distance', async ({
  company,
  openApp,
}) => {
  const { stops } = await createTestRoute(company, { stopCount: 2 });
  const locationOptions = createLocationOptions(stops[0], 80);
  const page = await openApp(company.driver, '/deliveries', locationOptions);

  await getButton(page, 'Check load').click();
  await enterCode(page, 'BX-9999999');
  await expect(page.getByTestId('scan-result')).toContainText('Box not on this route');
  await enterCode(page, stops[0].order.boxMarks[0]);
  await expectText(page, '1 of 2 boxes loaded');
  await getButton(page, 'Start route').click();
  await expect(page.getByRole('dialog')).toContainText(stops[1].order.boxMarks[0]);
  await getButton(page, 'Start anyway').click();
  await pollStop(company, stops[1]).toMatchObject({ order: { status: 'out_for_delivery' } });

  await getButton(page, 'Open stop 1').click();
  await expect(getButton(page, 'Call +44 117 496 0123')).toBeVisible();
  await expectText(page, stops[0].order.address);
  await getButton(page, 'Check in').click();
  await expectText(page, /^Arrived$/);
  await expectText(page, '80 m from the stop');
  const { latitude, longitude } = locationOptions.geolocation;
  await pollStop(company, stops[0]).toMatchObject({
    status: 'arrived',
    checkInLat: latitude,
    checkInLng: longitude,
    distanceM: 80,
    flag: null,
  });
});

test('acceptance check 6: 400 m away, a note is required and the stop is arrived and flagged', async ({
  company,
  openApp,
}) => {
  const [stop] = (await createTestRoute(company)).stops;
  const page = await openApp(company.driver, `/stop/${stop.id}`, createLocationOptions(stop, 400));
  await getButton(page, 'Check in').click();
  await expectText(page, "You're 400 m from the stop");
  await getButton(page, 'Save check-in').click();
  await expect(page.getByRole('alert')).toContainText('Add a note');

  await saveCheckInNote(page, 'Road closed');
  await expectText(page, /^Flagged$/);
  await pollStop(company, stop).toMatchObject({
    status: 'arrived',
    flag: 'distance_exceeded',
    note: 'Road closed',
  });
});

test('acceptance check 7: an empty pad is blocked, and a stroke with a name delivers the stop', async ({
  company,
  openApp,
}) => {
  const [stop] = (await createTestRoute(company)).stops;
  await checkInAtStop(company.driver, stop);
  const page = await openApp(company.driver, `/stop/${stop.id}`);
  const saveButton = getButton(page, 'Save');
  await getButton(page, 'Deliver').click();

  await drawSignature(page);
  await expectText(page, "Enter the recipient's name.");
  await expect(saveButton).toBeDisabled();
  await getButton(page, 'Clear').click();
  await page.getByRole('textbox', { name: 'Recipient name' }).fill('Priya Shah');
  await page.getByRole('img', { name: 'Signature pad' }).click();
  await expectText(page, 'Ask the recipient to sign.');
  await expect(saveButton).toBeDisabled();

  await drawSignature(page);
  await saveButton.click();
  await expectText(page, 'Route finished');
  await pollStop(company, stop).toMatchObject({
    status: 'delivered',
    order: { status: 'delivered' },
    signature: { recipientName: 'Priya Shah' },
  });
});

test('a check-in without GPS, with three poor fixes or without coordinates is flagged with its note', async ({
  company,
  openApp,
}) => {
  const orders = await Promise.all(
    [{}, {}, { lat: null, lng: null }].map((position) =>
      createTestOrder(company, { status: 'dispatched', ...position }),
    ),
  );
  const { stops } = await createTestRoute(company, { orders });
  const page = await openApp(company.driver, '/deliveries', { permissions: [] });

  async function finishCheckIn(stop, flag) {
    await page.getByRole('radio', { name: "I'm at the address" }).click();
    await getButton(page, 'Save check-in').click();
    await pollStop(company, stop).toMatchObject({ status: 'arrived', flag, note: "I'm at the address" });
    await getButton(page, 'Back').click();
  }

  await page.getByTestId('stop-1').click();
  await getButton(page, 'Check in').click();
  await finishCheckIn(stops[0], 'no_gps');
  await expect(page.getByTestId('stop-1')).toContainText('No GPS');

  await page.context().grantPermissions(['geolocation']);
  await page.context().setGeolocation(createLocationOptions(stops[1], 20, 250).geolocation);
  await page.getByTestId('stop-2').click();
  await getButton(page, 'Check in').click();
  for (const tryCount of [1, 2]) {
    await expect(page.getByRole('alert')).toContainText(`${tryCount} of 3 tries`);
    await getButton(page, 'Try again').click();
  }
  await finishCheckIn(stops[1], 'low_accuracy');

  await page.context().setGeolocation(createLocationOptions(stops[1]).geolocation);
  await page.getByTestId('stop-3').click();
  await getButton(page, 'Check in').click();
  await finishCheckIn(stops[2], 'no_coordinates');
});

test('a failed stop is tried again the same day and delivered, less an item refused at the door', async ({
  company,
  openApp,
}) => {
  const [stop] = (await createTestRoute(company, { stage: 'started' })).stops;
  const page = await openApp(company.driver, '/deliveries', createLocationOptions(stop));
  await page.getByTestId('next-stop').click();
  await getButton(page, 'Failed').click();
  await page.getByRole('radio', { name: 'Customer absent' }).click();
  await getButton(page, 'Mark as failed').click();
  await pollStop(company, stop).toMatchObject({ status: 'failed', order: { status: 'dispatched' } });

  await page.getByRole('button', { name: 'Try again today' }).click();
  await getButton(page, 'Next stop').click();
  await getButton(page, 'Check in').click();
  await fillSignature(page);
  await page.getByRole('button', { name: 'Refused items' }).click();
  await page.getByRole('dialog').getByRole('textbox').fill('1');
  await getButton(page, 'Done').click();
  await getButton(page, 'Save').click();

  await expect(page.getByTestId('stop-2')).toContainText('Delivered');
  await expect
    .poll(async () => (await company.manager.get(`/orders/${stop.orderId}/stops`)).items)
    .toMatchObject([{ status: 'delivered', refusedLines: [{ qty: 1 }] }, { failReason: 'absent' }]);
});

test('stops that were never opened are visited offline, with a photo, across reloads', async ({
  company,
  openApp,
}) => {
  const { stops } = await createTestRoute(company, { stopCount: 2 });
  const [nextDayStop] = (await createTestRoute(company, { date: getTestDate(1) })).stops;
  const page = await openApp(company.driver, '/more', createLocationOptions(stops[0]));
  await page.waitForFunction(() =>
    Object.keys(localStorage).some((key) => key.includes('listAssignedRoutes')),
  );
  await page.context().route('**/api/**', (request) => request.abort());

  await page.goto(`/stop/${nextDayStop.id}`);
  await expectText(page, nextDayStop.order.lines[0].name);
  await page.goto('/deliveries');
  await getButton(page, 'Start route').click();
  await getButton(page, 'Open stop 1').click();
  await getButton(page, 'Check in').click();
  await fillSignature(page);
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Add a photo' }).click();
  await (await fileChooser).setFiles(TEST_PHOTO_PATH);
  await expectText(page, 'Photo added');
  await getButton(page, 'Save').click();

  await getButton(page, 'Open stop 2').click();
  await getButton(page, 'Failed').click();
  await page.getByRole('radio', { name: 'Wrong address' }).click();
  await getButton(page, 'Mark as failed').click();
  await expect(getButton(page, 'Sync status: 5 queued')).toBeVisible();
  await page.goto('/deliveries');
  await expect(page.getByTestId('stop-1')).toContainText(/Delivered.*Queued/);
  await pollStop(company, stops[0]).toMatchObject({ status: 'pending' });

  await page.context().unrouteAll();
  await page.reload();
  await pollStop(company, stops[1]).toMatchObject({ failReason: 'wrong_address', route: { status: 'done' } });
  await pollStop(company, stops[0]).toMatchObject({ status: 'delivered', hasPhoto: true });
  await expect(getButton(page, 'Sync status: Synced')).toBeVisible();
  await expect(page.getByTestId('stop-1')).not.toContainText('Queued');

  const officePage = await openApp(company.office, `/order/${stops[0].orderId}`);
  const proof = officePage.getByRole('group', { name: 'Proof of delivery' });
  await expect(proof.getByRole('img', { name: 'Signature of Priya Shah' })).toBeVisible();
  await proof.scrollIntoViewIfNeeded();
  await expect(proof.locator('img')).toHaveJSProperty('naturalWidth', 1_280);
});

test("a manager completes a driver's stop, and the route and the proof say so", async ({
  company,
  openApp,
}) => {
  const { stops } = await createTestRoute(company, { stopCount: 2 });
  await company.driver.post(`/stops/${stops[1].id}/fail`, { reason: 'refused' });
  const page = await openApp(company.manager, '/deliveries', {
    viewport: DESKTOP_VIEWPORT,
    ...createLocationOptions(stops[0], 2_500),
  });
  const routeCard = page.getByRole('button', { name: 'Dana Petrova' });
  await routeCard.click();
  await page.getByTestId('stop-1').click();
  await getButton(page, 'Check in').click();
  await saveCheckInNote(page, 'Flat battery');
  await fillSignature(page);
  await getButton(page, 'Save').click();

  const proof = page.getByRole('group', { name: 'Proof of delivery' });
  await expect(proof).toContainText('Completed by Maya Okafor');
  await getButton(page, 'Back').click();
  await expect(routeCard).toContainText(/1 of 2 delivered.*1 failed.*1 flagged/);
  await expect(page.getByTestId('stop-1')).toContainText('2.5 km from the stop · Flat battery');

  await page.goto(`/stop/${stops[0].id}`);
  await expect(proof.getByRole('img', { name: 'Signature of Priya Shah' })).toBeVisible();
  const [pdfText] = await printPdf(page, /^Open PDF/);
  expect(pdfText).toContain('Maya Okafor (manager)');
});
