import { fileURLToPath } from 'node:url';

import type { TestCompany } from './company';
import { createTestOrder } from './records';

const METRES_PER_DEGREE_LATITUDE = 111_319.5;

export const TEST_PHOTO_PATH = fileURLToPath(new URL('../fixtures/doorstep.jpg', import.meta.url));

export const TEST_SIGNATURE = {
  recipientName: 'Priya Shah',
  svgPath: 'M20 120L60 40L100 130L160 50L220 110',
};

/** Returns a date relative to today in UTC, which is the test company's time zone. */
export function getTestDate(dayOffset = 0) {
  return new Date(Date.now() + dayOffset * 86_400_000).toISOString().slice(0, 10);
}

/** Returns a position `distanceM` north of `position`. */
export function offsetPosition({ lat, lng }, distanceM: number) {
  return { lat: lat + distanceM / METRES_PER_DEGREE_LATITUDE, lng };
}

/**
 * Creates today's route for `company.driver`. `stage` is `draft`, `published` or `started`. Without `orders`,
 * it gets `stopCount` new dispatched orders, 500 m apart.
 */
export async function createTestRoute(
  company: TestCompany,
  { stage = 'published', stopCount = 1, orders, ...fields } = {},
) {
  const routeOrders =
    orders ??
    (await Promise.all(
      Array.from({ length: stopCount }, (_, index) =>
        createTestOrder(company, {
          status: 'dispatched',
          ...offsetPosition(company.location, 500 * (index + 1)),
        }),
      ),
    ));
  const draft = await company.manager.post('/routes', {
    date: getTestDate(),
    locationId: company.location.id,
    driverId: company.driver.user.id,
    orderIds: routeOrders.map((order) => order.id),
    ...fields,
  });
  if (stage === 'draft') return draft;
  const route = await company.manager.post(`/routes/${draft.id}/publish`);
  return stage === 'started' ? company.manager.post(`/routes/${draft.id}/start`) : route;
}

/** Checks in at the stop's own position. */
export function checkInAtStop(client, { id, lat, lng }) {
  return client.post(
    `/stops/${id}/checkin`,
    lat === null ? { note: 'At the door' } : { lat, lng, accuracyM: 10 },
  );
}

export async function deliverStop(client, stop, signatureFields: object = {}) {
  await checkInAtStop(client, stop);
  return client.post(`/stops/${stop.id}/signature`, { ...TEST_SIGNATURE, ...signatureFields });
}

/** Creates an own-delivery order, delivers it on a route of its own and returns it. */
export async function createDeliveredOrder(company: TestCompany, fields: object = {}) {
  const order = await createTestOrder(company, { ...fields, status: 'dispatched' });
  const route = await createTestRoute(company, { orders: [order] });
  await deliverStop(company.driver, route.stops[0]);
  return company.manager.get(`/orders/${order.id}`);
}
