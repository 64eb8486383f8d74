import { expect, onTestFinished, test } from 'vitest';

import { startLoopbackServer } from '@/dev/standIns/loopbackServer';

import { createNominatimGeocoder } from './geocoder';

const match = { lat: '53.7965', lon: '-1.5478', display_name: '1, Mill Road, Leeds', place_rank: 30 };

async function startGeocoder(matches) {
  const urls = [];
  const server = await startLoopbackServer((request) => {
    urls.push(new URL(request.url));
    return Response.json(matches);
  });
  onTestFinished(server.close);
  return { ...createNominatimGeocoder({ baseUrl: `${server.url}/nominatim/` }), urls };
}

test('sends the address as one free-form query and parses string coordinates', async () => {
  const { geocodeAddress, urls } = await startGeocoder([match]);
  expect(await geocodeAddress(' Café A&B #2,\r\n1 Mill Road\n\nLeeds ')).toEqual({
    lat: 53.7965,
    lng: -1.5478,
    precision: 'address',
    displayName: '1, Mill Road, Leeds',
  });
  expect(urls[0].pathname).toBe('/nominatim/search');
  expect(Object.fromEntries(urls[0].searchParams)).toEqual({
    q: 'Café A&B #2, 1 Mill Road, Leeds',
    format: 'jsonv2',
    limit: '1',
  });
});

test.each([
  [28, 'address'],
  [27, 'street'],
  [26, 'street'],
  [25, 'locality'],
  [19, 'locality'],
])('maps place_rank %i to the precision %s', async (placeRank, precision) => {
  const { geocodeAddress } = await startGeocoder([{ ...match, place_rank: placeRank }]);
  expect(await geocodeAddress('Mill Road')).toMatchObject({ precision });
});

test.each([
  ['no match', []],
  ['a match with a whole city', [{ ...match, place_rank: 16 }]],
])('returns null for %s', async (_, matches) => {
  const { geocodeAddress } = await startGeocoder(matches);
  expect(await geocodeAddress('Leeds')).toBeNull();
});

test('sends no request for a blank address', async () => {
  const { geocodeAddress, urls } = await startGeocoder([match]);
  expect(await geocodeAddress(' ,\n')).toBeNull();
  expect(urls).toEqual([]);
});

test.each(['', 'north', '91'])('rejects the latitude "%s"', async (lat) => {
  const { geocodeAddress } = await startGeocoder([{ ...match, lat }]);
  await expect(geocodeAddress('Mill Road')).rejects.toMatchObject({ failure: 'invalid_reply' });
});
