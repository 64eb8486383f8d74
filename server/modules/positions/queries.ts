import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';

import { orders } from '@/server/modules/orders/tables';

import { addressPositions } from './tables';

/** Identifies an address regardless of case, accents, whitespace, commas and full stops. */
export function getAddressKey(address: SQLWrapper | string): SQL<string> {
  return sql`md5(trim(regexp_replace(normalize_text(${address}), '[[:space:],.]+', ' ', 'g')))`;
}

export const isSavedPositionOfOrder = sql`${orders.lat} is null
  and ${addressPositions.addressKey} = ${getAddressKey(orders.shipAddress)}`;

/** Requires a left join of `orders` with `addressPositions` on `isSavedPositionOfOrder`. */
export const orderPositionColumns = {
  lat: sql<number | null>`coalesce(${orders.lat}, ${addressPositions.lat})`,
  lng: sql<number | null>`coalesce(${orders.lng}, ${addressPositions.lng})`,
  isPositionApproximate: sql<boolean>`coalesce(${addressPositions.isApproximate}, false)`,
};
