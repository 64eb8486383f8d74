import { afterAll, expect, test } from 'vitest';

import { startWeatherStandIn } from '@/dev/standIns/weather';
import { TEST_WAREHOUSE } from '@/tests/helpers/company';
import { waitUntil } from '@/tests/helpers/records';
import { setUpTestCompany } from '@/tests/helpers/server';

import { refreshWeather } from './weather';

const standIn = await startWeatherStandIn();
const { driver, manager, context, pool } = await setUpTestCompany({ WEATHER_URL: standIn.url });
afterAll(() => standIn.close());

async function getWeather() {
  return (await driver.get('/dashboard')).weather;
}

test('a new or moved location gets its own reading', async () => {
  const location = await manager.post('/locations', { ...TEST_WAREHOUSE, name: 'North warehouse' });
  await manager.patch(`/users/${driver.user.id}`, { homeLocationId: location.id });
  expect(await waitUntil(getWeather)).toMatchObject({
    tempC: 11.4,
    condition: 'partly_cloudy',
    locationName: location.name,
  });
  Object.assign(standIn.state, { tempC: -3, wmoCode: 73 });
  await manager.patch(`/locations/${location.id}`, { lat: 57.1, lng: -2.1 });
  expect(await waitUntil(getWeather)).toMatchObject({ tempC: -3, condition: 'snow' });
});

test.each([{ mode: 'failing' }, { mode: 'no_data' }, { mode: 'normal', wmoCode: 42 }])(
  'a source with state %o leaves the last reading and its age',
  async (state) => {
    Object.assign(standIn.state, { tempC: 30, ...state });
    await pool.query(`update weather_readings set updated_at = '2020-01-01T09:00:00Z'`);
    await refreshWeather(context);
    expect(await getWeather()).toMatchObject({ tempC: -3, updatedAt: '2020-01-01T09:00:00.000Z' });
  },
);

test('the dashboard answers while the source does not', async () => {
  standIn.state.mode = 'unresponsive';
  expect(await Promise.race([refreshWeather(context), getWeather()])).toMatchObject({ tempC: -3 });
});
