import { afterAll, expect, test } from 'vitest';

import { startLoopbackServer } from '@/dev/standIns/loopbackServer';
import { createTestRoute, offsetPosition } from '@/tests/helpers/deliveries';
import { createPlannableOrders } from '@/tests/helpers/planning';
import { waitUntil } from '@/tests/helpers/records';
import { setUpTestCompany } from '@/tests/helpers/server';

import { geocodeAddresses } from './orderPositions';

const placeRanksByAddress = { '1 House Lane': 30, '2 Street Lane': 26, '3 Outage Lane': 30 };
const queries = [];
let isGeocoderDown = false;
const geocoder = await startLoopbackServer((request) => {
  if (isGeocoderDown) return new Response(null, { status: 503 });
  const query = new URL(request.url).searchParams.get('q');
  queries.push(query);
  const placeRank = placeRanksByAddress[query];
  return Response.json(
    placeRank ? [{ lat: '51.46', lon: '-2.58', display_name: query, place_rank: placeRank }] : [],
  );
});
afterAll(geocoder.close);

const company = await setUpTestCompany({ GEOCODER_URL: geocoder.url, MAPBOX_TOKEN: 'pk.test' });
const { manager, driver } = company;
const pin = offsetPosition(company.location, 1_000);

async function createRouteTo(...addresses) {
  const orders = await createPlannableOrders(
    company,
    addresses.map((shipAddress) => ({ shipAddress, northM: null })),
  );
  return createTestRoute(company, { orders });
}

function checkIn({ id }, fields = {}) {
  return driver.post(`/stops/${id}/checkin`, {
    lat: 51.46,
    lng: -2.58,
    accuracyM: 10,
    note: 'At the door',
    ...fields,
  });
}

test('a pin updates every route to that address and later orders, but no order with its own coordinates', async () => {
  const route = await createRouteTo('Flat 2, 5 Café Row');
  const otherRoute = await createRouteTo('FLAT 2\n5 cafe row.', 'Flat 25, Café Row');
  const [locatedOrder] = await createPlannableOrders(company, [{ shipAddress: 'Flat 2, 5 Café Row' }]);

  expect(await manager.put(`/orders/${route.stops[0].orderId}/position`, pin)).toMatchObject(pin);
  expect(await manager.get(`/routes/${route.id}`)).toMatchObject({ distanceKm: 2.7, stops: [pin] });
  expect(await manager.get(`/routes/${otherRoute.id}`)).toMatchObject({
    distanceKm: 2.7,
    stops: [pin, { lat: null }],
  });
  expect((await createRouteTo('Flat 2, 5 Café Row')).stops).toMatchObject([pin]);
  expect((await manager.get(`/unplanned-orders?search=${locatedOrder.number}`)).items).toMatchObject([
    { lat: locatedOrder.lat },
  ]);
});

test('a geocoded house confirms a check-in, and a geocoded street only plans the route', async () => {
  const { id } = await createRouteTo('1 House Lane', '2 Street Lane');
  const { stops } = await waitUntil(() =>
    manager
      .get(`/routes/${id}`)
      .then((route) => route.stops.every((stop) => stop.legDistanceM !== null) && route),
  );

  expect(stops).toMatchObject([
    { lat: 51.46, isPositionApproximate: false },
    { lat: 51.46, isPositionApproximate: true },
  ]);
  expect(await checkIn(stops[0])).toMatchObject({ flag: null, distanceM: 0 });
  expect(await checkIn(stops[1])).toMatchObject({ flag: 'no_coordinates', distanceM: null });
});

test('an address is geocoded after an outage, and one without a match is not sent again', async () => {
  isGeocoderDown = true;
  const { id } = await createRouteTo('3 Outage Lane', 'Nowhere');
  await geocodeAddresses(company.context);
  isGeocoderDown = false;
  await geocodeAddresses(company.context);
  expect((await manager.get(`/routes/${id}`)).stops).toMatchObject([{ lat: 51.46 }, { lat: null }]);

  await waitUntil(
    async () =>
      (
        await company.pool.query(
          `select from graphile_worker.jobs where task_identifier = 'geocode_addresses'`,
        )
      ).rowCount === 0,
  );
  queries.length = 0;
  await geocodeAddresses(company.context);
  expect(queries).toEqual([]);
});

test.each([
  ['an accurate fix that the driver offers', { isAtAddress: true }, 51.46],
  ['an inaccurate fix', { isAtAddress: true, accuracyM: 300 }, null],
  ['a fix that the driver does not offer', {}, null],
])('after a check-in with %s (%j), the address has lat %s', async (address, fields, expectedLat) => {
  await checkIn((await createRouteTo(address)).stops[0], fields);
  expect((await createRouteTo(address)).stops[0].lat).toBe(expectedLat);
});

test("a driver's fix does not replace a pin", async () => {
  const [stop] = (await createRouteTo('7 Pinned Close')).stops;
  await manager.put(`/orders/${stop.orderId}/position`, pin);
  await checkIn(stop, { isAtAddress: true });

  expect((await createRouteTo('7 Pinned Close')).stops).toMatchObject([pin]);
});

test('a signed-in app reads the map token', async () => {
  expect(await driver.get('/map-settings')).toEqual({ mapboxToken: 'pk.test' });
});
