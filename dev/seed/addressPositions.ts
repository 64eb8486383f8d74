import { runTransaction } from '@/server/db/transaction';
import { saveAddressPosition } from '@/server/modules/positions/service';

import { seedCustomers } from './companyData';
import type { SeedContext } from './seedContext';

/** The addresses of the stand-in shops' orders, as an import formats them. */
const shopPositionsByAddress = {
  '14 Hotwell Road, Bristol, BS8 4UD, GB': { lat: 51.4506, lng: -2.6102 },
  '61 North Street, Bristol, BS3 1ES, GB': { lat: 51.4409, lng: -2.6046 },
  '8 Picton Street, Bristol, BS6 5QA, GB': { lat: 51.4651, lng: -2.5889 },
  '14 Harbour Road, Bristol, BS1 5TY, GB': { lat: 51.4493, lng: -2.5987 },
};

/** Development has no geocoder, so a new order can be planned only if its address has a saved position. */
export async function seedAddressPositions({ context }: SeedContext): Promise<void> {
  await runTransaction(context, { actor: null }, async (tx) => {
    for (const { fields, position } of seedCustomers)
      await saveAddressPosition(tx, fields.defaultAddress, position);
    for (const [address, position] of Object.entries(shopPositionsByAddress))
      await saveAddressPosition(tx, address, position);
  });
}
