import { deliveryEndpoints } from '@/domain/deliveries/endpoints';
import type { DeliveryRoute, Stop } from '@/domain/deliveries/schemas';
import type { Order } from '@/domain/orders/schemas';

import type { TestUsername } from '../testLogins';
import { createSeedOrder } from './orderFactory';
import type { SeedContext } from './seedContext';

const METRES_PER_DEGREE_LATITUDE = 111_250;
const SIGNATURE_PATH =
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

function getPastTime(minutesAgo: number): string {
  return new Date(Date.now() - minutesAgo * 60_000).toISOString();
}

/** Checks in `distanceM` from the stop, and delivers to `recipientName` or else finds nobody in. */
async function visitStop(
  { callAs }: SeedContext,
  { id, lat, lng }: Stop,
  visit: { minutesAgo: number; distanceM: number; note?: string; recipientName?: string },
): Promise<void> {
  const { minutesAgo, distanceM, note, recipientName } = visit;
  const params = { id };
  const fix = { lat: (lat ?? 0) + distanceM / METRES_PER_DEGREE_LATITUDE, lng, accuracyM: 12 };
  await callAs('driver2', deliveryEndpoints.checkInStop, {
    params,
    body: { ...fix, note, occurredAt: getPastTime(minutesAgo) },
  });

  const occurredAt = getPastTime(minutesAgo - 4);
  await (recipientName
    ? callAs('driver2', deliveryEndpoints.signStop, {
        params,
        body: { recipientName, svgPath: SIGNATURE_PATH, occurredAt },
      })
    : callAs('driver2', deliveryEndpoints.failStop, {
        params,
        body: { reason: 'absent', note: 'Left a card.', occurredAt },
      }));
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

  const { id, stops } = await publishRoute(seed, 'driver2', [
    await createSeedOrder(seed, 11, 'dispatched', { 'CUP-MUG-350': 2 }),
    await createSeedOrder(seed, 4, 'dispatched', { 'COF-ETH-250': 1 }),
    await createSeedOrder(seed, 5, 'dispatched', { 'COF-HSE-1K': 1, 'SYR-VAN-1L': 1 }),
    await createSeedOrder(seed, 10, 'dispatched', { 'TEA-BRK-100': 1 }),
  ]);
  await seed.callAs('driver2', deliveryEndpoints.startRoute, {
    params: { id },
    body: { occurredAt: getPastTime(32) },
  });
  const visits = [
    { minutesAgo: 28, distanceM: 15, recipientName: 'Mei Lin Chen' },
    { minutesAgo: 19, distanceM: 30 },
    {
      minutesAgo: 8,
      distanceM: 220,
      note: 'Road closed, walked from the corner.',
      recipientName: 'Hannah Price',
    },
  ];
  for (const [index, stop] of stops.entries()) {
    const visit = visits[index];
    if (visit) await visitStop(seed, stop, visit);
  }
}
