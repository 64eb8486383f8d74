import { sql, type SQL } from 'drizzle-orm';

import { addDays } from '@/domain/common/dates';

import type { ReportScope } from './scope';
import { ALL_LOCATIONS_ID, getTotalOnDate } from './summaries/stockHistories';

/** Matches one row of `report_stock_histories` per product. */
export function matchHistories({ locationId = ALL_LOCATIONS_ID }: ReportScope): SQL {
  return sql`report_stock_histories.location_id = ${locationId}`;
}

export function getOnHand(date: string): SQL {
  return getTotalOnDate('on_hand_totals', date);
}

/** Units dispatched or sold at a counter in the period, less restocked ones. */
export function getQtySold({ from, to }: ReportScope): SQL {
  return sql`greatest(0, ${getTotalOnDate('sold_totals', to)} - ${getTotalOnDate('sold_totals', addDays(from, -1))})`;
}
