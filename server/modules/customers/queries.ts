import { and, desc, eq, getTableColumns, ne, or, sql } from 'drizzle-orm';
import { pick } from 'es-toolkit';

import type { ListQuery, Page } from '@/domain/api/pagination';
import { getSignificantDigits, isPhoneLike } from '@/domain/customers/phone';
import {
  customerSchema,
  type Customer,
  type DuplicateCustomer,
  type DuplicateQuery,
} from '@/domain/customers/schemas';
import type { Database } from '@/server/db/pool';
import {
  createSearchConditions,
  intersectSearchConditions,
  joinIndexLookups,
  searchPage,
  uniteSearchConditions,
  type SearchConditions,
} from '@/server/db/search';
import { matchIndexedText } from '@/server/db/textSearch';
import { selectPage } from '@/server/http/pagination';
import { requireRecord } from '@/server/http/problems';

import { customers } from './tables';

const MAX_DUPLICATE_COUNT = 3;
/** Fewer digits are an incomplete number, which many customers share. */
const MIN_PHONE_DIGIT_COUNT = 7;

/** A surname's initial has too many matches to sort, but they follow each first name in a block. */
const SHORT_TERM_SCAN_FACTORS = [300];

export const customerColumns = pick(getTableColumns(customers), customerSchema.keyof().options);

function matchPhrase(phrase: string): SearchConditions {
  return intersectSearchConditions(
    matchIndexedText(customers.searchText, phrase),
    createSearchConditions(sql`${customers.searchText} like build_search_pattern(${phrase})`),
  );
}

/** A term of digits is a phone number in any spelling, or else part of a name such as "24/7". */
function matchCustomer(searchTerm = ''): SearchConditions {
  if (!isPhoneLike(searchTerm))
    return matchIndexedText(customers.searchText, searchTerm, { isTypeAhead: true, sortedWordNumbers: [1] });
  return uniteSearchConditions(
    matchPhrase(searchTerm),
    matchPhrase(getSignificantDigits(searchTerm) || searchTerm.replace(/\D/g, '')),
  );
}

export function listCustomers(db: Database, query: ListQuery): Promise<Page<Customer>> {
  const columns = { name: customers.name, id: customers.id };
  return selectPage(query, { columns, direction: 'asc' }, (page) =>
    searchPage(db, page, {
      idColumn: customers.id,
      filterCondition: page.cursorCondition,
      ...matchCustomer(query.search),
      scanFactors: (query.search ?? '').length < 3 ? SHORT_TERM_SCAN_FACTORS : undefined,
      selectRows: (condition) =>
        db
          .select(customerColumns)
          .from(customers)
          .where(condition)
          .orderBy(...page.orderBy)
          .limit(page.limit),
    }),
  );
}

export async function listDuplicateCustomers(
  db: Database,
  { name, email, phone = '', excludedId }: DuplicateQuery,
): Promise<DuplicateCustomer[]> {
  const phoneDigits = getSignificantDigits(phone);
  const emailCondition = email ? sql`lower(${customers.email}) = lower(${email})` : sql`false`;
  const phoneConditions =
    phoneDigits.length >= MIN_PHONE_DIGIT_COUNT
      ? matchPhrase(phoneDigits)
      : createSearchConditions(sql`false`);
  const nameCondition = and(
    joinIndexLookups(matchIndexedText(customers.searchName, name)),
    sql`${customers.searchName} = normalize_text(${name ?? ''})`,
  );
  const matchedField = sql<DuplicateCustomer['matchedField']>`
    case when ${emailCondition} then 'email' when ${phoneConditions.rowCondition} then 'phone' else 'name' end`;
  return db
    .select({ ...customerColumns, matchedField })
    .from(customers)
    .where(
      and(
        or(emailCondition, joinIndexLookups(phoneConditions), nameCondition),
        excludedId ? ne(customers.id, excludedId) : undefined,
      ),
    )
    .orderBy(sql`array_position(array['email', 'phone', 'name'], ${matchedField})`, desc(customers.createdAt))
    .limit(MAX_DUPLICATE_COUNT);
}

export async function getCustomer(db: Database, id: string): Promise<Customer> {
  const [customer] = await db.select(customerColumns).from(customers).where(eq(customers.id, id));
  return requireRecord(customer, 'customer', id);
}
