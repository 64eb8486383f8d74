import { and, getTableColumns, gte, lt, lte, sql, type Column, type SQL } from 'drizzle-orm';
import { pick } from 'es-toolkit';

import type { ListQuery, Page } from '@/domain/api/pagination';
import { dateSchema } from '@/domain/common/schemas';
import { companySchema, type Carrier, type Company } from '@/domain/company/schemas';
import { matchSearchTerm, normalizeText } from '@/server/db/conditions';
import type { Database } from '@/server/db/pool';
import { defineStatement } from '@/server/db/statements';
import { selectPage } from '@/server/http/pagination';

import { carriers, companySettings } from './tables';

const DEFAULT_COMPANY: Company = {
  name: null,
  timeZone: 'UTC',
  currency: 'USD',
  unitSystem: 'metric',
  isCodeRequired: false,
  isChecklistHidden: false,
};

const companyTimeZone = sql`coalesce((select time_zone from company_settings), ${DEFAULT_COMPANY.timeZone})`;

const prepareCompanyLookup = defineStatement('select_company', (db) =>
  db.select(pick(getTableColumns(companySettings), companySchema.keyof().options)).from(companySettings),
);

export async function getCompany(db: Database): Promise<Company> {
  const [company] = await prepareCompanyLookup(db).execute();
  return company ?? DEFAULT_COMPANY;
}

function isDate(timeBound: string): boolean {
  return dateSchema.safeParse(timeBound).success;
}

function getBusinessDayStart(date: string, dayOffset: number): SQL {
  return sql`((${date}::date + ${dayOffset}::int)::timestamp at time zone ${companyTimeZone})`;
}

/** Matches instants between two inclusive bounds. A bound that is a date covers that whole business day. */
export function matchTimeRange(
  column: Column,
  from: string | undefined,
  to: string | undefined,
): SQL | undefined {
  const conditions: SQL[] = [];
  if (from) conditions.push(gte(column, isDate(from) ? getBusinessDayStart(from, 0) : from));
  if (to) conditions.push(isDate(to) ? lt(column, getBusinessDayStart(to, 1)) : lte(column, to));
  return and(...conditions);
}

export function listCarriers(db: Database, query: ListQuery): Promise<Page<Carrier>> {
  return selectPage(query, { columns: { name: carriers.name, id: carriers.id }, direction: 'asc' }, (page) =>
    db
      .select()
      .from(carriers)
      .where(and(page.cursorCondition, matchSearchTerm(normalizeText(carriers.name), query.search)))
      .orderBy(...page.orderBy)
      .limit(page.limit),
  );
}
