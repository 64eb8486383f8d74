import { sql, type Column, type SQL } from 'drizzle-orm';

import type { Database } from '@/server/db/pool';
import { isIndexableTerm, matchTypeAheadTerm } from '@/server/db/search';
import { getOnlyRow } from '@/server/db/statements';

import { customers } from './tables';

/** From this many matches on, reading each scanned row's customer costs less than listing them. */
export const MAX_LISTED_CUSTOMER_COUNT = 3_000;

/**
 * Matches rows whose `customerIdColumn` refers to a customer with a matching name, in the two forms that
 * `searchPage` takes. Both are undefined if no customer matches.
 */
export async function matchCustomerName(
  db: Database,
  customerIdColumn: Column,
  searchTerm: string,
): Promise<{ rowCondition?: SQL; indexCondition?: SQL }> {
  const nameCondition = matchTypeAheadTerm(customers.searchName, searchTerm);
  const matchingIds = sql`select id from customers where ${nameCondition}`;
  const joinConditions = {
    rowCondition: sql`(select ${nameCondition} from customers where id = ${customerIdColumn})`,
    indexCondition: sql`${customerIdColumn} in (${matchingIds})`,
  };
  if (!isIndexableTerm(searchTerm)) return joinConditions;

  // `materialized` keeps the limit from turning the index scan into a sequential one.
  const { rows } = await db.execute<{ customerCount: number; idArray: string | null }>(sql`
    with matches as materialized (${matchingIds})
    select count(*)::int as "customerCount",
      case when count(*) < ${MAX_LISTED_CUSTOMER_COUNT} then array_agg(id)::text end as "idArray"
    from (select id from matches limit ${MAX_LISTED_CUSTOMER_COUNT}) as listed`);
  const { customerCount, idArray } = getOnlyRow(rows);
  if (customerCount === 0) return {};
  if (!idArray) return joinConditions;
  const condition = sql`${customerIdColumn} in (select unnest(${idArray}::uuid[]))`;
  // `is true` makes the subquery a hash lookup per row instead of a join.
  return { rowCondition: sql`(${condition}) is true`, indexCondition: condition };
}
