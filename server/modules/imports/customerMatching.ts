import { sql, type SQL } from 'drizzle-orm';
import { v7 as createId } from 'uuid';

import type { ShippableSourceOrder } from '@/domain/imports/sourceOrder';
import type { Transaction } from '@/server/db/transaction';
import { customerMatchKeys } from '@/server/modules/customers/matchKeys';
import { insertCustomers } from '@/server/modules/customers/service';

const KEYS_BY_PRIORITY = [customerMatchKeys.email, customerMatchKeys.phone, customerMatchKeys.nameAndAddress];

/** Each array has one element per key of `KEYS_BY_PRIORITY`. */
type MatchRow = Record<'keys' | 'customerIds', (string | null)[]>;

function selectOldestCustomer(keyExpression: SQL, keyIndex: number): SQL {
  return sql`(select id from customers where ${keyExpression} = keys[${sql.raw(String(keyIndex + 1))}] order by created_at, id limit 1)`;
}

/** Adds the id of each order's customer: matched by e-mail, then phone, then name with address, or else created. */
export async function attachCustomers(
  tx: Transaction,
  orders: readonly ShippableSourceOrder[],
): Promise<{ order: ShippableSourceOrder; customerId: string }[]> {
  const inputs = orders.map(({ customer, shipAddress }, seq) => ({
    seq,
    default_address: shipAddress,
    ...customer,
  }));
  const { rows } = await tx.db.execute<MatchRow>(sql`
    with inputs as materialized (
      select seq, array[${sql.join(KEYS_BY_PRIORITY, sql`, `)}] as keys
      from json_to_recordset(${JSON.stringify(inputs)})
        as input (seq int, name text, email text, phone text, default_address text)
    )
    select keys, array[${sql.join(KEYS_BY_PRIORITY.map(selectOldestCustomer), sql`, `)}]::text[] as "customerIds"
    from inputs order by seq`);

  const newCustomers: Parameters<typeof insertCustomers>[1][number][] = [];
  const newIdsByKey = new Map<string | null, string>();
  const matchedOrders = orders.map((order, orderIndex) => {
    const { keys = [], customerIds = [] } = rows[orderIndex] ?? {};
    const matchedId = keys
      .map((key, keyIndex) => customerIds[keyIndex] ?? newIdsByKey.get(key))
      .find(Boolean);
    if (matchedId) return { order, customerId: matchedId };

    const id = createId();
    newCustomers.push({ id, defaultAddress: order.shipAddress, ...order.customer });
    for (const key of keys) if (key) newIdsByKey.set(key, id);
    return { order, customerId: id };
  });
  insertCustomers(tx, newCustomers);
  return matchedOrders;
}
