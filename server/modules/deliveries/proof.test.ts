import { readFileSync } from 'node:fs';

import { expect, test } from 'vitest';

import { createTestRoute, deliverStop, TEST_PHOTO_PATH, TEST_SIGNATURE } from '@/tests/helpers/deliveries';
import { createUploadForm } from '@/tests/helpers/httpClient';
import { extractPdfPageTexts } from '@/tests/helpers/pdf';
import { setUpTestCompany } from '@/tests/helpers/server';

const company = await setUpTestCompany();
const { manager, driver, office } = company;
const secondDriver = await company.createUserClient('driver', 'second');
const photo = readFileSync(TEST_PHOTO_PATH);

const createStop = async () => (await createTestRoute(company)).stops[0];

function uploadPhoto(client, stop, bytes = photo) {
  return client.post(`/stops/${stop.id}/photo`, createUploadForm('photo.jpg', bytes));
}

test('the proof names the recipient, position, refused items and the manager who completed the stop', async () => {
  const stop = await createStop();
  const [{ productId, sku }] = stop.order.lines;
  const proofPath = `/orders/${stop.orderId}/proof`;
  await expect(office.get(proofPath)).rejects.toMatchObject({ status: 404 });

  await manager.post(`/stops/${stop.id}/checkin`, { lat: 51.5, lng: -2.6, note: 'Phone is flat' });
  await manager.post(`/stops/${stop.id}/signature`, {
    ...TEST_SIGNATURE,
    refusedLines: [{ productId, qty: 1 }],
  });
  await uploadPhoto(manager, stop);

  const pdfText = (await extractPdfPageTexts(await office.get(proofPath))).join(' ');
  const expectedTexts = [
    stop.order.number,
    'Priya Shah',
    'Maya Okafor (manager)',
    '51.50000, -2.60000',
    'Phone is flat',
    sku,
    '2 1 1',
    'Photo',
  ];
  for (const expectedText of expectedTexts) expect(pdfText).toContain(expectedText);
  expect((await office.get(`${proofPath}/photo`)).equals(photo)).toBe(true);
  expect(await driver.get(`/stops/${stop.id}`)).toMatchObject({ isClosedByManager: true, hasPhoto: true });
});

test("a photo must be a JPEG within the size limit, from the stop's own driver", async () => {
  const stop = await createStop();
  const damagedJpeg = Buffer.concat([photo.subarray(0, 4), Buffer.alloc(1_500_000)]);
  for (const bytes of [Buffer.from('<svg/>'), Buffer.alloc(0), damagedJpeg]) {
    await expect(uploadPhoto(driver, stop, bytes)).rejects.toMatchObject({
      status: 422,
      errors: [{ field: 'file' }],
    });
  }
  await expect(uploadPhoto(secondDriver, stop)).rejects.toMatchObject({ status: 404 });
  await expect(uploadPhoto(driver, stop, Buffer.alloc(2_200_000))).rejects.toMatchObject({ status: 413 });
});

test("a former driver's photo is kept out of the proof, and a closed stop's photo cannot be replaced", async () => {
  const stop = await createStop();
  await manager.patch(`/routes/${stop.routeId}`, { driverId: secondDriver.user.id });
  await uploadPhoto(driver, stop);
  expect(await deliverStop(secondDriver, stop)).toMatchObject({ hasPhoto: false, isClosedByManager: false });
  await expect(office.get(`/orders/${stop.orderId}/proof/photo`)).rejects.toMatchObject({ status: 404 });

  await uploadPhoto(secondDriver, stop);
  await expect(uploadPhoto(secondDriver, stop)).rejects.toMatchObject({ code: 'invalid_transition' });
});

test('a later change of driver does not alter the proof', async () => {
  const { id, stops } = await createTestRoute(company, { stopCount: 2 });
  await deliverStop(manager, stops[0]);
  await manager.patch(`/routes/${id}`, { driverId: manager.user.id });
  expect(await manager.get(`/stops/${stops[0].id}`)).toMatchObject({
    driverName: 'Dana Petrova',
    closedByName: 'Maya Okafor',
    isClosedByManager: true,
  });
  expect(await manager.get(`/stops/${stops[1].id}`)).toMatchObject({
    driverName: 'Maya Okafor',
    isClosedByManager: false,
  });
});
