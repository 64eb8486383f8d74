import { sortBy } from 'es-toolkit';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button, Card, LastUpdated } from '@/components/core';
import { getRouteHref } from '@/components/deliveries/deliveryLinks';
import { RouteBar } from '@/components/deliveries/route/RouteBar';
import { statuses } from '@/constants';
import { useRouteList } from '@/hooks/deliveries/useDeliveries';
import { useBusinessClock } from '@/hooks/useBusinessClock';
import { useOpenTab } from '@/hooks/useOpenTab';
import { joinDetails } from '@/lib/format';

import { CardRow } from './CardRow';

const MAX_ROW_COUNT = 4;

/** The progress of today's published routes, unfinished ones first. */
export function FleetCard({ locationId }: { locationId: string | undefined }): ReactNode {
  const openTab = useOpenTab();
  const { data, dataUpdatedAt, hasNextPage, isPlaceholderData } = useRouteList({
    date: useBusinessClock().today,
    includeUnfinished: true,
    status: ['active', 'done'],
    locationId,
  });
  const routes = data?.pages[0]?.items ?? [];
  if (routes.length === 0 || isPlaceholderData) return null;

  return (
    <Card title="Today's routes">
      {sortBy(routes, ['status', 'startTime'])
        .slice(0, MAX_ROW_COUNT)
        .map(({ id, driverName, status, progress }) => (
          <CardRow
            key={id}
            icon={statuses.route[status].icon}
            tone={statuses.route[status].tone}
            title={driverName ?? 'No driver'}
            subtitle={joinDetails([
              `${progress.deliveredCount} of ${progress.stopCount} delivered`,
              progress.failedCount > 0 && `${progress.failedCount} failed`,
            ])}
            onPress={() => router.push(getRouteHref(id))}
          >
            <RouteBar progress={progress} />
          </CardRow>
        ))}
      {(routes.length > MAX_ROW_COUNT || hasNextPage) && (
        <Button variant="secondary" isCompact label="See all routes" onPress={() => openTab('/deliveries')} />
      )}
      <LastUpdated at={dataUpdatedAt} />
    </Card>
  );
}
