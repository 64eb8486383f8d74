import { sumBy, zip } from 'es-toolkit';

import { deliveryEndpoints } from '@/domain/deliveries/endpoints';
import type { DeliveryRoute, Stop } from '@/domain/deliveries/schemas';
import type { Order } from '@/domain/orders/schemas';

import type { TestUsername } from '../testLogins';
import { createSeedOrder } from './orderFactory';
import type { SeedContext } from './seedContext';

const METRES_PER_DEGREE_LATITUDE = 111_250;
const TRAFFIC_FACTOR = 1.4;
const SERVICE_S = 240;
export const SIGNATURE_PATH =
  'M20 130C40 40 70 20 66 70C62 120 40 150 56 120C76 84 100 70 98 104C96 128 118 96 130 88C124 122 150 112 164 84C160 118 186 116 204 78C200 120 240 108 290 86';

async function publishRoute(
  seed: SeedContext,
  username: TestUsername,
  orders: Order[],
): Promise<DeliveryRoute> {
  const { id } = await seed.callAs('manager', deliveryEndpoints.createRoute, {
    body: {
      date: seed.today,
      locationId: seed.locationIds.warehouse,
      driverId: seed.users[username].id,
      orderIds: orders.map((order) => order.id),
    },
  });
  return seed.callAs('manager', deliveryEndpoints.publishRoute, { params: { id } });
}

interface SeedVisit {
  distanceM: number;
  note?: string;
  /** Without it, the stop fails with reason `absent`. */
  recipientName?: string;
}

/** Records `visits` at the route's first stops, timed so that the last one ends now. */
async function driveRoute({ callAs }: SeedContext, route: DeliveryRoute, visits: SeedVisit[]): Promise<void> {
  const getDriveS = (stop: Stop): number => (stop.legDurationSeconds ?? 0) * TRAFFIC_FACTOR;
  const stops = route.stops.slice(0, visits.length);
  let timeMs = Date.now() - sumBy(stops, (stop) => getDriveS(stop) + SERVICE_S) * 1_000;

  function advanceTime(durationS: number): { occurredAt: string } {
    timeMs += durationS * 1_000;
    return { occurredAt: new Date(timeMs).toISOString() };
  }

  await callAs('driver2', deliveryEndpoints.startRoute, { params: { id: route.id }, body: advanceTime(0) });
  for (const [stop, { distanceM, note, recipientName }] of zip(stops, visits)) {
    const params = { id: stop.id };
    const fix = {
      lat: (stop.lat ?? 0) + distanceM / METRES_PER_DEGREE_LATITUDE,
      lng: stop.lng,
      accuracyM: 12,
    };
    await callAs('driver2', deliveryEndpoints.checkInStop, {
      params,
      body: { ...fix, note, ...advanceTime(getDriveS(stop)) },
    });
    if (recipientName) {
      const body = { recipientName, svgPath: SIGNATURE_PATH, ...advanceTime(SERVICE_S) };
      await callAs('driver2', deliveryEndpoints.signStop, { params, body });
    } else {
      const body = { reason: 'absent', note: 'Left a card.', ...advanceTime(SERVICE_S) } as const;
      await callAs('driver2', deliveryEndpoints.failStop, { params, body });
    }
  }
}

/** A route that waits for its driver, and one under way with a flagged check-in and a failed stop. */
export async function seedRoutes(seed: SeedContext): Promise<void> {
  await publishRoute(seed, 'driver', [
    await createSeedOrder(
      seed,
      7,
      'dispatched',
      { 'COF-HSE-1K': 2, 'MLK-OAT-6': 2 },
      { boxCount: 2, note: 'Use the service entrance on the wharf side.' },
    ),
    await createSeedOrder(seed, 3, 'dispatched', { 'TEA-BRK-100': 2 }, { amountDue: '19.80' }),
    await createSeedOrder(seed, 1, 'dispatched', { 'COF-ETH-250': 1, 'FLT-CON-100': 1 }),
    await createSeedOrder(
      seed,
      2,
      'dispatched',
      { 'CUP-TKA-500': 1 },
      { deliveryWindow: { start: '08:00', end: '18:00' } },
    ),
  ]);

  const startedRoute = await publishRoute(seed, 'driver2', [
    await createSeedOrder(seed, 11, 'dispatched', { 'CUP-MUG-350': 2 }),
    await createSeedOrder(seed, 4, 'dispatched', { 'COF-ETH-250': 1 }),
    await createSeedOrder(seed, 5, 'dispatched', { 'COF-HSE-1K': 1, 'SYR-VAN-1L': 1 }),
    await createSeedOrder(seed, 10, 'dispatched', { 'TEA-BRK-100': 1 }),
    await createSeedOrder(seed, 8, 'dispatched', { 'FLT-CON-100': 2 }),
  ]);
  await driveRoute(seed, startedRoute, [
    { distanceM: 15, recipientName: 'Mei Lin Chen' },
    { distanceM: 30 },
    { distanceM: 20, recipientName: 'Hannah Price' },
    { distanceM: 220, note: 'Road closed, walked from the corner.', recipientName: 'Sam Adeyemi' },
  ]);
}
