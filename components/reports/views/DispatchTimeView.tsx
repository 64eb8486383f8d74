import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { StatTile } from '@/components/core';
import { useListOpener } from '@/components/dashboard/useListOpener';
import { orderTransitions } from '@/domain/orders/transitions';
import { useReport } from '@/hooks/useReports';
import { formatDuration, formatPartOfWhole } from '@/lib/format';

import { ReportChart } from '../chart/ReportChart';
import { useChartColors } from '../chart/useChartColors';
import { EmptyReport } from '../EmptyReport';
import { formatDay, formatShare, NO_VALUE } from '../formatting';
import { ReportContent } from '../ReportContent';
import { ReportTable } from '../ReportTable';
import { ReportTiles } from '../ReportTiles';
import type { ReportViewProps } from './ReportViewProps';

function formatMinutes(minutes: number | null): string {
  return minutes === null ? NO_VALUE : formatDuration(minutes);
}

function formatBand(minHours: number | null | undefined, maxHours: number | null): string {
  if (!minHours) return `Up to ${maxHours} hours`;
  if (maxHours === null) return `Over ${minHours / 24} days`;
  return minHours < 24 ? `${minHours} to ${maxHours} hours` : `${minHours / 24} to ${maxHours / 24} days`;
}

export function DispatchTimeView({ filters }: ReportViewProps): ReactNode {
  const query = useReport('getDispatchTimeReport', { query: filters });
  const colors = useChartColors();
  const { openOrders } = useListOpener();

  function openWaitingOrders(): void {
    const { from: createdFrom, to: createdTo, locationId: fulfillmentLocationId } = filters;
    openOrders({ createdFrom, createdTo, fulfillmentLocationId, status: orderTransitions.cancel.from });
  }

  return (
    <ReportContent query={query}>
      {({ totals, bands, days }) =>
        totals.dispatchCount + totals.waitingCount === 0 ? (
          <EmptyReport title="Nothing dispatched in this period" />
        ) : (
          <>
            <ReportTiles>
              <StatTile
                label="Median"
                icon="timer"
                tone="info"
                value={formatMinutes(totals.medianMinutes)}
                caption={`Average ${formatMinutes(totals.averageMinutes)}`}
              />
              <StatTile
                label="9 in 10 within"
                icon="speed"
                tone="transit"
                value={formatMinutes(totals.percentile90Minutes)}
              />
              <StatTile
                label="Within 24 hours"
                icon="check-circle"
                tone="success"
                value={formatShare(totals.within24HoursCount, totals.dispatchCount)}
                caption={formatPartOfWhole(totals.within24HoursCount, totals.dispatchCount)}
              />
              <StatTile
                label="Still waiting"
                icon="schedule"
                tone="warning"
                value={totals.waitingCount}
                caption="Not yet dispatched"
                onPress={openWaitingOrders}
              />
            </ReportTiles>
            <ReportChart
              title="Orders by time taken"
              isHorizontal
              series={[{ label: 'Orders', color: colors.blue }]}
              bars={bands.map(({ maxHours, dispatchCount }, bandIndex) => ({
                label: formatBand(bands[bandIndex - 1]?.maxHours, maxHours),
                values: [dispatchCount],
              }))}
            />
            <ReportTable
              title="By day of dispatch"
              headers={['Day', 'Average', 'Dispatched', 'Within 24 h']}
              rows={days
                .map((day) => ({
                  key: day.date,
                  title: formatDay(day.date),
                  subtitle: `Slowest: ${day.slowestOrderNumber}, ${formatDuration(day.slowestMinutes)}`,
                  cells: [
                    formatMinutes(day.averageMinutes),
                    day.dispatchCount,
                    formatShare(day.within24HoursCount, day.dispatchCount),
                  ],
                  onPress: () => router.push(`/order/${day.slowestOrderId}`),
                }))
                .reverse()}
            />
          </>
        )
      }
    </ReportContent>
  );
}
