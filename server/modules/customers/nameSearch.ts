import { sql, type Column } from 'drizzle-orm';

import type { Database } from '@/server/db/pool';
import { createSearchConditions, NO_MATCH, type PageSearch, type SearchConditions } from '@/server/db/search';
import { getOnlyRow } from '@/server/db/statements';
import { matchIndexedText } from '@/server/db/textSearch';

import { customers } from './tables';

/** From this many matches on, reading each scanned row's customer costs less than listing them. */
export const MAX_LISTED_CUSTOMER_COUNT = 3_000;

/** A term that matches `BROAD_MATCH_COUNT` of `SAMPLE_SIZE` customers fills a page within a short scan. */
const SAMPLE_SIZE = 1_000;
const BROAD_MATCH_COUNT = 16;

/** From this many listed customers on, a long scan costs less than an index lookup for each of them. */
const MIN_LONG_SCAN_CUSTOMER_COUNT = 700;
const LONG_SCAN_FACTORS = [40, 400];

/** Matches the rows whose `customerIdColumn` refers to a customer with a matching name. */
export async function matchCustomerName(
  db: Database,
  customerIdColumn: Column,
  searchTerm: string | undefined,
): Promise<SearchConditions & Pick<PageSearch<unknown>, 'scanFactors'>> {
  const nameConditions = matchIndexedText(customers.searchName, searchTerm, {
    isTypeAhead: true,
    sortedWordNumbers: [1],
    minIndexedWordLength: 2,
  });
  const { rowCondition } = nameConditions;
  if (!rowCondition) return nameConditions;
  // Unlike `or`, a union reads the many customers who share a first name from the index alone.
  const matchingIds = sql.join(
    nameConditions.indexLookups.map(({ condition }) => sql`select id from customers where ${condition}`),
    sql` union all `,
  );

  // `materialized` keeps the limit from turning the index scan into a sequential one.
  const { rows } = await db.execute<{ idArray: string | null }>(sql`
    with matches as materialized (${matchingIds})
    select case when count(*) < ${BROAD_MATCH_COUNT} then (
      select coalesce(array_agg(id), '{}')::text
      from (select id from matches limit ${MAX_LISTED_CUSTOMER_COUNT}) as listed
      having count(*) < ${MAX_LISTED_CUSTOMER_COUNT}
    ) end as "idArray"
    from (select search_name from customers order by id limit ${SAMPLE_SIZE}) as customers where ${rowCondition}`);
  const { idArray } = getOnlyRow(rows);
  if (idArray === '{}') return NO_MATCH;
  if (idArray === null) {
    return createSearchConditions(
      sql`${customerIdColumn} in (${matchingIds})`,
      sql`(select ${rowCondition} from customers where id = ${customerIdColumn})`,
    );
  }
  const condition = sql`${customerIdColumn} in (select unnest(${idArray}::uuid[]))`;
  const isScanLong = idArray.split(',').length >= MIN_LONG_SCAN_CUSTOMER_COUNT;
  return { ...createSearchConditions(condition), scanFactors: isScanLong ? LONG_SCAN_FACTORS : undefined };
}
