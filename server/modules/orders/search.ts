import { and, sql } from 'drizzle-orm';

import { normalizeCode } from '@/domain/barcodes/normalize';
import { getOwnCodeType } from '@/domain/barcodes/ownCodes';
import type { Database } from '@/server/db/pool';
import {
  intersectSearchConditions,
  joinIndexLookups,
  matchSelectedIds,
  NO_MATCH,
  searchPage,
  uniteSearchConditions,
  type PageSearch,
  type SortedPage,
} from '@/server/db/search';
import { matchIndexedText } from '@/server/db/textSearch';
import { matchCustomerName } from '@/server/modules/customers/nameSearch';

import { orders } from './tables';

/** Words of one or two letters are compared with names only, since every order number starts with the same. */
const NAME_FRAGMENT_PATTERN = /^\p{L}{1,2}(\s+\p{L}{1,2})*$/u;

/** Searches the order numbers, references and customer names of the orders that `filteredList` selects. */
export async function searchOrders<Row>(
  db: Database,
  page: SortedPage,
  searchTerm: string,
  filteredList: PageSearch<Row>,
): Promise<Row[]> {
  const { filterCondition, rowCondition, selectRows } = filteredList;
  const code = normalizeCode(searchTerm);
  // A whole number finds only its order, and not the later orders whose numbers start with it.
  if (getOwnCodeType(code) === 'order') {
    const idQuery = sql`select id from orders where ${code} in (number, upper(source_number))`;
    const rows = await selectRows(and(filterCondition, rowCondition, matchSelectedIds(orders.id, idQuery)));
    if (rows.length > 0) return rows;
  }

  const customerConditions = await matchCustomerName(db, orders.customerId, searchTerm);
  const termConditions = uniteSearchConditions(
    NAME_FRAGMENT_PATTERN.test(searchTerm)
      ? NO_MATCH
      : matchIndexedText(orders.searchText, searchTerm, {
          sortedWordNumbers: /\d/.test(searchTerm) ? [1, 2] : [],
        }),
    customerConditions,
  );
  return searchPage(db, page, {
    ...filteredList,
    ...intersectSearchConditions(termConditions, filteredList),
    // The filters come first, because the term can cost a lookup of each row's customer.
    rowCondition: and(rowCondition, termConditions.rowCondition),
    filterLookup: rowCondition && joinIndexLookups(filteredList),
    scanFactors: customerConditions.scanFactors ?? filteredList.scanFactors,
  });
}
