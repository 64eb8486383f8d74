import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { StatTile } from '@/components/core';
import { failReasonLabels } from '@/domain/deliveries/labels';
import type { DeliveryFigures } from '@/domain/reports/schemas';
import { useOpenTab } from '@/hooks/useOpenTab';
import { useReport } from '@/hooks/useReports';
import { formatNumber, formatPartOfWhole } from '@/lib/format';

import { ReportChart } from '../chart/ReportChart';
import { createTimeBars, getBarInterval } from '../chart/timeBars';
import { useChartColors } from '../chart/useChartColors';
import { EmptyReport } from '../EmptyReport';
import { formatDay, formatShare } from '../formatting';
import { ReportContent } from '../ReportContent';
import { ReportTable } from '../ReportTable';
import { ReportTiles } from '../ReportTiles';
import type { ReportViewProps } from './ReportViewProps';

const FIGURE_HEADERS = ['First attempt', 'On time', 'Delivered', 'Failed'];

function getCells(figures: DeliveryFigures): (string | number)[] {
  return [
    formatShare(figures.firstAttemptDeliveredCount, figures.firstAttemptCount),
    formatShare(figures.onTimeCount, figures.promisedCount),
    figures.deliveredCount,
    figures.failedCount,
  ];
}

export function DeliveryView({ filters }: ReportViewProps): ReactNode {
  const query = useReport('getDeliveryReport', { query: filters });
  const colors = useChartColors();
  const openTab = useOpenTab();
  return (
    <ReportContent query={query}>
      {({ totals, failReasons, drivers, days }) => {
        if (days.length === 0) return <EmptyReport title="No stops visited in this period" />;
        const unpromisedCount = totals.deliveredCount - totals.promisedCount;
        return (
          <>
            <ReportTiles>
              <StatTile
                label="First attempt"
                icon="looks-one"
                tone="info"
                value={formatShare(totals.firstAttemptDeliveredCount, totals.firstAttemptCount)}
                caption={formatPartOfWhole(totals.firstAttemptDeliveredCount, totals.firstAttemptCount)}
              />
              <StatTile
                label="On time"
                icon="schedule"
                tone="warning"
                value={formatShare(totals.onTimeCount, totals.promisedCount)}
                caption={formatPartOfWhole(totals.onTimeCount, totals.promisedCount)}
              />
              <StatTile
                label="Delivered"
                icon="check-circle"
                tone="success"
                value={totals.deliveredCount}
                caption={
                  unpromisedCount > 0
                    ? `${formatNumber(unpromisedCount)} had no due date or window`
                    : undefined
                }
              />
              <StatTile
                label="Failed"
                icon="error"
                tone="danger"
                value={totals.failedCount}
                caption={`${formatShare(totals.failedCount, totals.failedCount + totals.deliveredCount)} of visits`}
              />
            </ReportTiles>
            <ReportChart
              title={`Visits per ${getBarInterval(filters)}`}
              series={[
                { label: 'First attempt', color: colors.green },
                { label: 'Later attempt', color: colors.blue },
                { label: 'Failed', color: colors.red },
              ]}
              bars={createTimeBars(filters, days, [
                (day): number => day.firstAttemptDeliveredCount,
                (day): number => day.deliveredCount - day.firstAttemptDeliveredCount,
                (day): number => day.failedCount,
              ])}
            />
            <ReportTable
              title="By driver"
              headers={['Driver', ...FIGURE_HEADERS]}
              rows={drivers.map(({ driverId, name, ...figures }) => ({
                key: driverId ?? '',
                title: name ?? 'No driver',
                cells: getCells(figures),
                onPress: driverId ? (): void => router.push(`/admin/user/${driverId}`) : undefined,
              }))}
            />
            <ReportTable
              title="Why visits failed"
              headers={['Reason', 'Visits']}
              rows={failReasons.map(({ reason, failedCount }) => ({
                key: reason,
                title: failReasonLabels[reason],
                cells: [failedCount],
              }))}
            />
            <ReportTable
              title="By day"
              headers={['Day', ...FIGURE_HEADERS]}
              rows={days
                .map(({ date, ...figures }) => ({
                  key: date,
                  title: formatDay(date),
                  cells: getCells(figures),
                  onPress: () => openTab({ pathname: '/deliveries', params: { date } }),
                }))
                .reverse()}
            />
          </>
        );
      }}
    </ReportContent>
  );
}
