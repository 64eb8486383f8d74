import { router } from 'expo-router';
import { useCallback, type ReactNode } from 'react';

import { Banner, Card, Section, VirtualList } from '@/components/core';
import type { DisplayedRoute, DisplayedStop } from '@/domain/deliveries/queuedCommands';
import { findNextStop, getRouteProgress, isAwaitingRedelivery } from '@/domain/deliveries/rules';
import { useStopEtas } from '@/hooks/deliveries/useDeliveries';
import { formatCount } from '@/lib/format';

import { NextStopCard } from './NextStopCard';
import { RouteProgressView } from './RouteProgressView';
import { StopRow } from './StopRow';

interface RouteStopListProps {
  route: DisplayedRoute;
  header?: ReactNode;
  selectedStopId?: string;
  onSelectStop: (stopId: string) => void;
  onRefresh: () => Promise<unknown>;
}

function RouteDoneBanner({ route }: { route: DisplayedRoute }): ReactNode {
  const orderCount = route.stops.filter(isAwaitingRedelivery).length;
  const message =
    orderCount > 0
      ? `${formatCount(orderCount, 'order')} to try again or take back to ${route.location.name}.`
      : 'Nothing is left to deliver.';
  return <Banner tone="success" title="Route finished" message={message} />;
}

export function RouteStopList({
  route,
  header,
  selectedStopId,
  onSelectStop,
  onRefresh,
}: RouteStopListProps): ReactNode {
  const etasByStopId = useStopEtas(route);
  const nextStop = route.status === 'active' ? findNextStop(route.stops) : undefined;
  const loadCheckAction = { label: 'Check load', onPress: () => router.navigate(`/route/${route.id}/load`) };

  const renderStop = useCallback(
    (stop: DisplayedStop) => (
      <StopRow
        stop={stop}
        eta={etasByStopId.get(stop.id)}
        isSelected={stop.id === selectedStopId}
        onSelect={onSelectStop}
      />
    ),
    [etasByStopId, selectedStopId, onSelectStop],
  );

  return (
    <VirtualList
      items={route.stops}
      getItemKey={(stop) => stop.id}
      renderItem={renderStop}
      onRefresh={onRefresh}
      header={
        <>
          {header}
          {nextStop && (
            <NextStopCard stop={nextStop} eta={etasByStopId.get(nextStop.id)} onSelect={onSelectStop} />
          )}
          {route.status === 'done' && <RouteDoneBanner route={route} />}
          <Card isCompact>
            <RouteProgressView route={route} progress={getRouteProgress(route.stops)} />
          </Card>
          {route.stops.length > 0 && (
            <Section title="Stops" action={nextStop && route.startedAt ? loadCheckAction : undefined}>
              {null}
            </Section>
          )}
        </>
      }
    />
  );
}
