import { router } from 'expo-router';
import { useCallback, type ReactNode } from 'react';

import { Banner, Card, LastUpdated, Section, VirtualList } from '@/components/core';
import { RouteMap } from '@/components/map';
import type { DisplayedRoute, DisplayedStop } from '@/domain/deliveries/queuedCommands';
import { findNextStop, getRouteProgress, isAwaitingRedelivery } from '@/domain/deliveries/rules';
import { useStopEtas, type RecordQuery } from '@/hooks/deliveries/useDeliveries';
import { useHasBeenFocused } from '@/hooks/useHasBeenFocused';
import { useCurrentUser } from '@/hooks/useSession';
import { formatCount } from '@/lib/format';

import { NextStopCard } from './NextStopCard';
import { RouteProgressView } from './RouteProgressView';
import { StopRow } from './StopRow';

interface RouteStopListProps {
  route: DisplayedRoute;
  header?: ReactNode;
  selectedStopId?: string;
  onSelectStop: (stopId: string) => void;
  query: Pick<RecordQuery<unknown>, 'dataUpdatedAt' | 'refetch'>;
}

function RouteDoneBanner({ route }: { route: DisplayedRoute }): ReactNode {
  const orderCount = route.stops.filter(isAwaitingRedelivery).length;
  const message =
    orderCount > 0
      ? `${formatCount(orderCount, 'order')} to try again or take back to ${route.location.name}.`
      : 'Nothing is left to deliver.';
  return <Banner tone="success" title="Route finished" message={message} />;
}

/** A preloaded tab must not download map tiles. */
function AfterFirstFocus({ children }: { children: ReactNode }): ReactNode {
  return useHasBeenFocused() && children;
}

export function RouteStopList({
  route,
  header,
  selectedStopId,
  onSelectStop,
  query,
}: RouteStopListProps): ReactNode {
  const etasByStopId = useStopEtas(route);
  const nextStop = route.status === 'active' ? findNextStop(route.stops) : undefined;
  const isDriving =
    useCurrentUser().id === route.driverId && route.startedAt !== null && nextStop !== undefined;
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
      onRefresh={query.refetch}
      footer={<LastUpdated at={query.dataUpdatedAt} />}
      header={
        <>
          {header}
          {nextStop && (
            <NextStopCard stop={nextStop} eta={etasByStopId.get(nextStop.id)} onSelect={onSelectStop} />
          )}
          {route.status === 'done' && <RouteDoneBanner route={route} />}
          {route.polyline !== '' && (
            <AfterFirstFocus>
              <RouteMap
                isEmbedded
                route={route}
                selectedStopId={selectedStopId}
                onSelectStop={onSelectStop}
              />
            </AfterFirstFocus>
          )}
          <Card isCompact>
            <RouteProgressView route={route} progress={getRouteProgress(route.stops)} />
          </Card>
          {route.stops.length > 0 && (
            <Section title="Stops" action={isDriving ? loadCheckAction : undefined}>
              {null}
            </Section>
          )}
        </>
      }
    />
  );
}
