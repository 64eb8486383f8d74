import { sql } from 'drizzle-orm';
import { groupBy, mapValues, sumBy } from 'es-toolkit';

import { sumLineValues } from '@/domain/common/money';
import { channelSchema, type Channel } from '@/domain/orders/schemas';
import { listDates } from '@/domain/reports/periods';
import type { OrderFigures, OrderReport } from '@/domain/reports/schemas';
import type { Database } from '@/server/db/pool';

import { matchSummaryDays, type ReportScope } from './scope';
import type { reportOrderDays } from './tables';

type OrderGroup = Omit<typeof reportOrderDays.$inferSelect, 'locationId'>;

/** Returns one row per day, channel and currency. */
export async function listOrderGroups(db: Database, scope: ReportScope): Promise<OrderGroup[]> {
  const { rows } = await db.execute<OrderGroup>(sql`
    select date, channel, currency, sum(order_count)::int as "orderCount",
      sum(cancelled_count)::int as "cancelledCount", sum(value)::numeric(20, 2) as value
    from report_order_days where ${matchSummaryDays(scope)}
    group by 1, 2, 3 order by 1, 2, 3`);
  return rows;
}

function sumGroups(groups: readonly OrderGroup[]): OrderFigures {
  const valuedGroups = groups.filter((group) => Number(group.value) > 0);
  return {
    orderCount: sumBy(groups, (group) => group.orderCount),
    cancelledCount: sumBy(groups, (group) => group.cancelledCount),
    values: mapValues(
      groupBy(valuedGroups, (group) => group.currency),
      (currencyGroups) => sumLineValues(currencyGroups.map(({ value }) => ({ qty: 1, unitPrice: value }))),
    ),
  };
}

function filterByChannel(groups: readonly OrderGroup[], channel: Channel): OrderGroup[] {
  return groups.filter((group) => group.channel === channel);
}

export async function getOrderReport(db: Database, scope: ReportScope): Promise<OrderReport> {
  const groups = await listOrderGroups(db, scope);
  const groupsByDate = groupBy(groups, (group) => group.date);
  return {
    totals: sumGroups(groups),
    channels: channelSchema.options.map((channel) => ({
      channel,
      ...sumGroups(filterByChannel(groups, channel)),
    })),
    days: listDates({ from: scope.from, to: scope.lastDate }).map((date) => {
      const dayGroups = groupsByDate[date] ?? [];
      const countsByChannel = mapValues(channelSchema.enum, (channel) =>
        sumBy(filterByChannel(dayGroups, channel), (group) => group.orderCount),
      );
      return { date, ...sumGroups(dayGroups), countsByChannel };
    }),
  };
}
