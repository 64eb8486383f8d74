import { and, eq, isNull, sql } from 'drizzle-orm';

import { PLANNABLE_STATUSES, validatePlannable } from '@/domain/deliveries/rules';
import type { Position } from '@/domain/planning/travel';
import type { ServerContext } from '@/server/context';
import { matchAny } from '@/server/db/conditions';
import { runTransaction, type Transaction } from '@/server/db/transaction';
import { assertNoViolation } from '@/server/http/problems';
import { ServiceError } from '@/server/integrations/selfHosted/client';
import { lockOrdersWithRoutes, lockOrderWithRoute } from '@/server/modules/deliveries/locks';
import { refreshRoute } from '@/server/modules/deliveries/refresh';
import { recordOrderEvent } from '@/server/modules/orders/lockedOrders';
import { orders } from '@/server/modules/orders/tables';
import { getAddressKey, isSavedPositionOfOrder } from '@/server/modules/positions/queries';
import {
  enqueueGeocoding,
  saveAddressPosition,
  saveGeocoderResults,
  type GeocoderResult,
} from '@/server/modules/positions/service';
import { addressPositions } from '@/server/modules/positions/tables';

const GEOCODING_BATCH_SIZE = 25;

const isOpenOrderWithoutCoordinates = and(
  eq(orders.fulfillmentMethod, 'own_delivery'),
  matchAny(orders.status, [...PLANNABLE_STATUSES, 'out_for_delivery']),
  isNull(orders.lat),
);

/** Sets an order's pin, and saves it for other orders to the same address. */
export async function setOrderPosition(tx: Transaction, orderId: string, position: Position): Promise<void> {
  const order = await lockOrderWithRoute(tx, orderId);
  if (!order.openStop) assertNoViolation(validatePlannable(order, false));
  await recordOrderEvent(tx, order, 'edit', { note: 'Changed: map position.', changes: position });
  await saveAddressPosition(tx, order.shipAddress, position);
  if (order.openStop) await refreshRoute(tx, order.openStop.route);
}

/** Refreshes the orders and routes that use the saved positions of `addressKeys`. */
export async function applyAddressPositions(tx: Transaction, addressKeys: readonly string[]): Promise<void> {
  const rows = await tx.db
    .select({ id: orders.id })
    .from(orders)
    .where(
      and(
        isOpenOrderWithoutCoordinates,
        sql`${getAddressKey(orders.shipAddress)} = any(${sql.param(addressKeys)})`,
      ),
    );
  const lockedOrders = await lockOrdersWithRoutes(
    tx,
    rows.map((row) => row.id),
  );
  for (const order of lockedOrders) tx.recordChange('order', order.id, order.fulfillmentLocationId);
  for (const route of new Set(lockedOrders.flatMap((order) => order.openStop?.route ?? [])))
    await refreshRoute(tx, route);
}

/** Geocodes one batch and enqueues the next. After a failure, the next scheduled run continues. */
export async function geocodeAddresses(context: ServerContext): Promise<void> {
  const { geocoder } = context.adapters;
  if (!geocoder) return;
  const rows = await context.db
    .selectDistinctOn([getAddressKey(orders.shipAddress)], { address: orders.shipAddress })
    .from(orders)
    .leftJoin(addressPositions, isSavedPositionOfOrder)
    .where(and(isOpenOrderWithoutCoordinates, isNull(addressPositions.addressKey)))
    .limit(GEOCODING_BATCH_SIZE);

  const results: GeocoderResult[] = [];
  for (const { address } of rows) {
    try {
      results.push({ address, match: await geocoder.geocodeAddress(address) });
    } catch (error) {
      if (!(error instanceof ServiceError)) throw error;
      context.logger.warn({ error }, 'geocoding failed');
      // HTTP 400 concerns this address alone, which must not block the others.
      if (error.refusalBody === undefined) break;
      results.push({ address, match: null });
    }
  }
  if (results.length === 0) return;
  await runTransaction(context, { actor: null }, async (tx) => {
    await saveGeocoderResults(tx, results);
    if (results.length === GEOCODING_BATCH_SIZE) enqueueGeocoding(tx);
  });
}
