import { and, eq, getTableColumns } from 'drizzle-orm';
import { pick } from 'es-toolkit';

import type { ListQuery, Page } from '@/domain/api/pagination';
import { customerSchema, type Customer } from '@/domain/customers/schemas';
import { matchSearchTerm } from '@/server/db/conditions';
import type { Database } from '@/server/db/pool';
import { selectPage } from '@/server/http/pagination';
import { requireRecord } from '@/server/http/problems';

import { customers } from './tables';

export const customerColumns = pick(getTableColumns(customers), customerSchema.keyof().options);

/** Reduces a phone number to its digits without a trunk or exit prefix, so that `020 7946` finds `+44 20 7946`. */
function normalizeSearchTerm(searchTerm = ''): string {
  const phoneDigits = /^[\d\s()+./-]+$/.test(searchTerm) && searchTerm.replace(/\D/g, '').replace(/^0+/, '');
  return phoneDigits || searchTerm;
}

export function listCustomers(db: Database, query: ListQuery): Promise<Page<Customer>> {
  return selectPage(
    query,
    { columns: { name: customers.name, id: customers.id }, direction: 'asc' },
    (page) =>
      db
        .select(customerColumns)
        .from(customers)
        .where(
          and(page.cursorCondition, matchSearchTerm(customers.searchText, normalizeSearchTerm(query.search))),
        )
        .orderBy(...page.orderBy)
        .limit(page.limit),
  );
}

export async function getCustomer(db: Database, id: string): Promise<Customer> {
  const [customer] = await db.select(customerColumns).from(customers).where(eq(customers.id, id));
  return requireRecord(customer, 'customer', id);
}
