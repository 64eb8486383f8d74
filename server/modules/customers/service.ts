import { eq } from 'drizzle-orm';

import { validateVersion } from '@/domain/api/problems';
import type { CreateCustomer, Customer } from '@/domain/customers/schemas';
import { insertRows } from '@/server/db/insertRows';
import { getOnlyRow } from '@/server/db/statements';
import type { Transaction } from '@/server/db/transaction';
import { updateRows, type RowUpdate } from '@/server/db/updateRows';
import { assertNoViolation, requireRecord } from '@/server/http/problems';

import { customerColumns } from './queries';
import { customers } from './tables';

export function insertCustomers(
  tx: Transaction,
  newCustomers: readonly (CreateCustomer & { id: string })[],
): void {
  insertRows(tx, customers, newCustomers);
  for (const { id } of newCustomers) tx.recordChange('customer', id);
}

export function updateCustomers(tx: Transaction, updates: readonly RowUpdate[]): Promise<void> {
  return updateRows(tx, customers, 'customer', updates);
}

export async function updateCustomer(
  tx: Transaction,
  id: string,
  { version, ...changes }: Partial<CreateCustomer> & { version: number },
): Promise<Customer> {
  const [customer] = await tx.db
    .select(customerColumns)
    .from(customers)
    .where(eq(customers.id, id))
    .for('no key update');
  assertNoViolation(validateVersion(requireRecord(customer, 'customer', id), version));
  tx.recordChange('customer', id);
  return getOnlyRow(
    await tx.db
      .update(customers)
      .set({ ...changes, version: version + 1 })
      .where(eq(customers.id, id))
      .returning(customerColumns),
  );
}
