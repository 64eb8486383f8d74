import { sumBy } from 'es-toolkit';
import { expect, test } from 'vitest';

import { getBusinessDate } from '@/domain/company/businessDay';
import { createTestRoute, TEST_SIGNATURE } from '@/tests/helpers/deliveries';
import { setUpTestCompany } from '@/tests/helpers/server';

import { measureTraffic } from './traffic';

const HOUR_MS = 3_600_000;

const company = await setUpTestCompany();
const { driver, manager, office, context, pool } = company;

// The test's local time is between 12:00 and 13:00, so that no trip crosses midnight.
const noonMs = Math.floor(Date.now() / HOUR_MS) * HOUR_MS;
const offsetHours = new Date(noonMs).getUTCHours() - 12;
const timeZone = `Etc/GMT${offsetHours < 0 ? '' : '+'}${offsetHours}`;
await pool.query(
  `insert into company_settings (time_zone, currency, unit_system) values ($1, 'GBP', 'metric')`,
  [timeZone],
);

function createRoute(hourOffset, fields) {
  return createTestRoute(company, {
    stopCount: 3,
    date: getBusinessDate(noonMs + hourOffset * HOUR_MS, timeZone),
    ...fields,
  });
}

/** Completes a route whose legs take `factors` times their planned duration. */
async function driveRoute(hourOffset, factors, { hasGps = true } = {}) {
  const route = await createRoute(hourOffset);
  let timeMs = noonMs + hourOffset * HOUR_MS;
  function advanceTime(durationSeconds) {
    timeMs += durationSeconds * 1_000;
    return { occurredAt: new Date(timeMs).toISOString() };
  }
  await driver.post(`/routes/${route.id}/start`, advanceTime(0));
  for (const [index, { id, lat, lng, legDurationSeconds }] of route.stops.entries()) {
    const fix = hasGps ? { lat, lng, accuracyM: 10 } : { note: 'No signal' };
    await driver.post(`/stops/${id}/checkin`, {
      ...fix,
      ...advanceTime(legDurationSeconds * factors[index]),
    });
    await driver.post(`/stops/${id}/signature`, { ...TEST_SIGNATURE, ...advanceTime(120) });
  }
  await measureTraffic(context);
}

test("the delay comes from today's confirmed drives, else from recent days at the same hour, else is unknown", async () => {
  expect(await driver.get('/dashboard')).toMatchObject({ nextRouteId: null, trafficDelayMin: null });
  const route = await createRoute(0, { startTime: '16:00' });
  const drivingMinutes = sumBy(route.stops, (stop) => stop.legDurationSeconds) / 60;

  await driveRoute(-24, [9, 9, 9]);
  await driveRoute(-6, [9, 9, 9], { hasGps: false });
  expect(await driver.get('/dashboard')).toMatchObject({ nextRouteId: route.id, trafficDelayMin: null });

  await driveRoute(-20, [5, 5, 5]);
  expect((await driver.get('/dashboard')).trafficDelayMin).toBe(Math.round(drivingMinutes * 4));

  // The median ignores the leg that includes a break.
  await driveRoute(-3, [2, 40, 2]);
  for (const client of [driver, manager, office]) {
    expect((await client.get('/dashboard')).trafficDelayMin).toBe(Math.round(drivingMinutes));
  }
  const otherDriver = await company.createUserClient('driver', 'other-driver');
  expect(await otherDriver.get('/dashboard')).toMatchObject({ nextRouteId: null, trafficDelayMin: null });
});
