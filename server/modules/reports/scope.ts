import { sql, type SQL } from 'drizzle-orm';

import { getBusinessDate } from '@/domain/company/businessDay';
import type { ReportQuery } from '@/domain/reports/requests';
import type { ServerContext } from '@/server/context';
import type { Database } from '@/server/db/pool';
import { getLocation } from '@/server/modules/locations/queries';

import { runWithSummaries } from './summaries/refresh';

export interface ReportScope extends ReportQuery {
  today: string;
  /** The earlier of `to` and `today`. */
  lastDate: string;
  currency: string;
}

export async function runReport<Query extends ReportQuery, Result>(
  context: ServerContext,
  query: Query,
  readReport: (db: Database, scope: ReportScope & Query) => Promise<Result>,
): Promise<Result> {
  if (query.locationId) await getLocation(context.db, query.locationId);
  return runWithSummaries(context, (db, { timeZone, currency }) => {
    const today = getBusinessDate(Date.now(), timeZone);
    return readReport(db, { ...query, today, lastDate: query.to < today ? query.to : today, currency });
  });
}

export function matchLocation({ locationId }: ReportScope, column = sql`location_id`): SQL {
  return locationId ? sql`${column} = ${locationId}` : sql`true`;
}

export function matchPeriod({ from, to }: ReportScope, instant: SQL): SQL {
  return sql`${instant}::date between ${from} and ${to}`;
}

/** Matches the rows of a daily summary. */
export function matchSummaryDays(scope: ReportScope): SQL {
  return sql`date between ${scope.from} and ${scope.to} and ${matchLocation(scope)}`;
}
