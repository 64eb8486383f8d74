import { offsetPosition } from '@/tests/helpers/deliveries';

import { getButton } from './steps';

/** Browser context options for a device that is `distanceM` from `stop`. */
export function createLocationOptions(stop, distanceM = 20, accuracy = 10) {
  return { permissions: ['geolocation'], geolocation: { ...getGeolocation(stop, distanceM), accuracy } };
}

function getGeolocation(stop, distanceM: number) {
  const { lat, lng } = offsetPosition(stop, distanceM);
  return { latitude: lat, longitude: lng };
}

export async function drawSignature(page) {
  const pad = page.getByRole('img', { name: 'Signature pad' });
  await pad.hover();
  const { x, y } = await pad.boundingBox();
  await page.mouse.move(x + 40, y + 130);
  await page.mouse.down();
  for (const [index, offsetY] of [50, 130, 70, 120, 90].entries()) {
    await page.mouse.move(x + 80 + index * 40, y + offsetY, { steps: 3 });
  }
  await page.mouse.up();
}

/** Starts on the screen of an arrived stop, and ends with the signature ready to save. */
export async function fillSignature(page, recipientName = 'Priya Shah') {
  await getButton(page, 'Deliver').click();
  await page.getByRole('textbox', { name: 'Recipient name' }).fill(recipientName);
  await drawSignature(page);
}

export async function saveCheckInNote(page, note: string) {
  await page.getByRole('textbox', { name: 'Note' }).fill(note);
  await getButton(page, 'Save check-in').click();
}
