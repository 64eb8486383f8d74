import { eq, sql, type SQL, type SQLWrapper } from 'drizzle-orm';

import type { Stop } from '@/domain/deliveries/schemas';
import { DEFAULT_ESTIMATE_SETTINGS } from '@/domain/planning/defaults';
import type { EstimateSettings } from '@/domain/planning/estimates';
import type { Database } from '@/server/db/pool';
import { getOnlyRow } from '@/server/db/statements';
import { orders } from '@/server/modules/orders/tables';

import { addressPositions, estimateSettings } from './tables';

/** Identifies an address regardless of case, accents, whitespace, commas and full stops. */
export function getAddressKey(address: SQLWrapper | string): SQL<string> {
  return sql`md5(trim(regexp_replace(normalize_text(${address}), '[[:space:],.]+', ' ', 'g')))`;
}

/** `case` keeps a hash join from computing the key of an order that has its own coordinates. */
export const isSavedPositionOfOrder = sql`
  ${addressPositions.addressKey} = case when ${orders.lat} is null then ${getAddressKey(orders.shipAddress)} end`;

/** Requires a left join of `orders` with `addressPositions` on `isSavedPositionOfOrder`. */
export const orderPositionColumns = {
  lat: sql<number | null>`coalesce(${orders.lat}, ${addressPositions.lat})`,
  lng: sql<number | null>`coalesce(${orders.lng}, ${addressPositions.lng})`,
  isPositionApproximate: sql<boolean>`coalesce(${addressPositions.isApproximate}, false)`,
};

export async function getOrderPosition(
  db: Database,
  orderId: string,
): Promise<Pick<Stop, keyof typeof orderPositionColumns>> {
  return getOnlyRow(
    await db
      .select(orderPositionColumns)
      .from(orders)
      .leftJoin(addressPositions, isSavedPositionOfOrder)
      .where(eq(orders.id, orderId)),
  );
}

export async function getEstimateSettings(db: Database): Promise<EstimateSettings> {
  const { detourFactor, speedKmh } = estimateSettings;
  const [settings] = await db.select({ detourFactor, speedKmh }).from(estimateSettings);
  return settings ?? DEFAULT_ESTIMATE_SETTINGS;
}
