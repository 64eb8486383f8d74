import { maxBy, sortBy } from 'es-toolkit';
import type { ReactNode } from 'react';

import { StatTile } from '@/components/core';
import { useListOpener } from '@/components/dashboard/useListOpener';
import type { OrderFigures } from '@/domain/reports/schemas';
import { useCompany } from '@/hooks/useCompany';
import { useReport } from '@/hooks/useReports';
import { formatEnumLabel, formatMoney, formatNumber } from '@/lib/format';

import { ReportChart } from '../chart/ReportChart';
import { createTimeBars, getBarInterval } from '../chart/timeBars';
import { useChartColors } from '../chart/useChartColors';
import { EmptyReport } from '../EmptyReport';
import { formatDay, formatShare, NO_VALUE } from '../formatting';
import { ReportContent } from '../ReportContent';
import { ReportTable } from '../ReportTable';
import { ReportTiles } from '../ReportTiles';
import type { ReportViewProps } from './ReportViewProps';

const channelColors = { web: 'blue', marketplace: 'gold', phone: 'green', store: 'grey' } as const;

export function OrderView({ filters }: ReportViewProps): ReactNode {
  const query = useReport('getOrderReport', { query: filters });
  const companyCurrency = useCompany().data?.currency;
  const colors = useChartColors();
  const { openOrders } = useListOpener();
  const listFilters = {
    createdFrom: filters.from,
    createdTo: filters.to,
    fulfillmentLocationId: filters.locationId,
  };

  /** The company's currency comes first. */
  function formatValues({ values }: OrderFigures): string[] {
    return sortBy(Object.entries(values), [
      ([currency]) => currency !== companyCurrency,
      ([currency]) => currency,
    ]).map(([currency, amount]) => formatMoney(amount, currency));
  }

  function getCells(figures: OrderFigures): (string | number)[] {
    return [figures.orderCount, formatValues(figures).join(' +\u00A0') || NO_VALUE, figures.cancelledCount];
  }

  return (
    <ReportContent query={query}>
      {({ totals, channels, days }) => {
        const placedCount = totals.orderCount + totals.cancelledCount;
        const [mainValue, ...otherValues] = formatValues(totals);
        const busiestDay = maxBy(days, (day) => day.orderCount);
        if (!busiestDay || (placedCount === 0 && !mainValue))
          return <EmptyReport title="No orders in this period" />;
        return (
          <>
            <ReportTiles longestValue={mainValue}>
              <StatTile
                label="Orders"
                icon="receipt-long"
                tone="info"
                value={totals.orderCount}
                caption={`${formatNumber(totals.orderCount / days.length)} a day`}
              />
              <StatTile
                label="Value"
                icon="payments"
                tone="success"
                value={mainValue ?? NO_VALUE}
                caption={otherValues.map((value) => `+ ${value}`).join('\n')}
              />
              <StatTile
                label="Busiest day"
                icon="trending-up"
                tone="warning"
                value={busiestDay.orderCount}
                caption={formatDay(busiestDay.date)}
              />
              <StatTile
                label="Cancelled"
                icon="cancel"
                tone="danger"
                value={totals.cancelledCount}
                caption={`${formatShare(totals.cancelledCount, placedCount)} of all placed`}
              />
            </ReportTiles>
            <ReportChart
              title={`Orders per ${getBarInterval(filters)}`}
              series={channels.map(({ channel }) => ({
                label: formatEnumLabel(channel),
                color: colors[channelColors[channel]],
              }))}
              bars={createTimeBars(
                filters,
                days,
                channels.map(
                  ({ channel }) =>
                    (day) =>
                      day.countsByChannel[channel],
                ),
              )}
            />
            <ReportTable
              title="By channel"
              headers={['Channel', 'Orders', 'Value', 'Cancelled']}
              rows={channels.map((row) => ({
                key: row.channel,
                title: formatEnumLabel(row.channel),
                cells: getCells(row),
                onPress: () => openOrders({ ...listFilters, channel: row.channel }),
              }))}
            />
            <ReportTable
              title="By day"
              headers={['Day', 'Orders', 'Value', 'Cancelled']}
              rows={days
                .map((day) => ({
                  key: day.date,
                  title: formatDay(day.date),
                  subtitle: Object.entries(day.countsByChannel)
                    .flatMap(([channel, count]) =>
                      count > 0 ? `${formatEnumLabel(channel)} ${formatNumber(count)}` : [],
                    )
                    .join(' · '),
                  cells: getCells(day),
                  onPress: () => openOrders({ ...listFilters, createdFrom: day.date, createdTo: day.date }),
                }))
                .reverse()}
            />
          </>
        );
      }}
    </ReportContent>
  );
}
