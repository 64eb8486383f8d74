import { and, like, or, sql, type SQL } from 'drizzle-orm';

import { normalizeCode } from '@/domain/barcodes/normalize';
import { getOwnCodeType } from '@/domain/barcodes/ownCodes';
import { matchSearchTerm } from '@/server/db/conditions';
import type { Database } from '@/server/db/pool';
import { matchSelectedIds, searchPage } from '@/server/db/search';
import type { PageClauses } from '@/server/http/pagination';
import { matchCustomerName } from '@/server/modules/customers/nameSearch';

import { orders } from './tables';

/** Words of one or two letters are compared with names only, since every order number starts with the same. */
const NAME_FRAGMENT_PATTERN = /^\p{L}{1,2}(\s+\p{L}{1,2})*$/u;

/** The start of an order number, too short to be a whole one. */
const INCOMPLETE_NUMBER_PATTERN = /^SO-\d{1,3}$/i;

/** A sample of the highest numbers bounds `created_at`, so that the index itself rejects most matches. */
function selectNewestIds(prefixCondition: SQL | undefined, limit: number): SQL {
  const matches = sql`from orders where ${prefixCondition}`;
  // `~>~` is the descending order of the prefix index, and `nulls last` excludes the `created_at` index.
  return sql`
    select id ${matches} and created_at >= coalesce((
      select created_at from (select created_at ${matches} order by number using ~>~ limit ${limit * 2}) as sample
      order by created_at desc offset ${limit - 1} limit 1
    ), '-infinity')
    order by created_at desc nulls last, id desc limit ${limit}`;
}

/** Searches order numbers, references and customer names. `selectRows` selects one sorted page. */
export async function searchOrders<Row>(
  db: Database,
  page: PageClauses,
  { searchTerm, filterCondition }: { searchTerm: string; filterCondition: SQL | undefined },
  selectRows: (condition: SQL | undefined) => Promise<Row[]>,
): Promise<Row[]> {
  const search = { idColumn: orders.id, filterCondition, selectRows };
  const code = normalizeCode(searchTerm);
  // A whole number finds only its order, and not the later orders whose numbers start with it.
  if (getOwnCodeType(code) === 'order') {
    const idQuery = sql`select id from orders where ${code} in (number, upper(source_number))`;
    const rows = await selectRows(and(filterCondition, matchSelectedIds(orders.id, idQuery)));
    if (rows.length > 0) return rows;
  }

  // The search index ignores punctuation, so it would return every number that starts with these digits.
  if (INCOMPLETE_NUMBER_PATTERN.test(searchTerm)) {
    const prefixCondition = like(orders.number, `${code}%`);
    const idQuery = selectNewestIds(and(filterCondition, prefixCondition), page.limit);
    const indexConditions = [matchSelectedIds(orders.id, idQuery)];
    const rows = await searchPage(page, { ...search, indexConditions, rowCondition: prefixCondition });
    if (rows.length === page.limit) return rows;
  }

  const numberCondition = NAME_FRAGMENT_PATTERN.test(searchTerm)
    ? sql`false`
    : matchSearchTerm(orders.searchText, searchTerm);
  const nameMatch = await matchCustomerName(db, orders.customerId, searchTerm);
  return searchPage(page, {
    ...search,
    indexConditions: [numberCondition, nameMatch.indexCondition],
    rowCondition: or(numberCondition, nameMatch.rowCondition),
  });
}
