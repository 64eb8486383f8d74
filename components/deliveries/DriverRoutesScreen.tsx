import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { Banner, ChoiceChips, EmptyState, QueryView, SplitView } from '@/components/core';
import { PrintManifestButton } from '@/components/printing';
import { ScreenLayout } from '@/components/shell';
import type { DisplayedRoute } from '@/domain/deliveries/queuedCommands';
import { findCurrentRoute } from '@/domain/deliveries/rules';
import { useBusinessClock } from '@/hooks/useBusinessClock';
import { useAssignedRoutes } from '@/hooks/deliveries/useDeliveries';
import { useSplitSelection } from '@/hooks/useSplitSelection';
import { formatCount, formatWeekdayDate, joinDetails } from '@/lib/format';

import { getStopHref } from './deliveryLinks';
import { DriverActionBar } from './route/DriverActionBar';
import { RouteStopList } from './route/RouteStopList';
import { StopScreen } from './stop/StopScreen';

function formatRouteDay({ date }: DisplayedRoute, today: string): string {
  return date === today ? 'Today' : formatWeekdayDate(date);
}

/** Includes the stop count if another of `routes` has the same date and start time. */
function formatRouteLabel(route: DisplayedRoute, routes: readonly DisplayedRoute[], today: string): string {
  const isAmbiguous = routes.some(
    ({ id, date, startTime }) => id !== route.id && date === route.date && startTime === route.startTime,
  );
  return joinDetails([
    `${formatRouteDay(route, today)} ${route.startTime}`,
    isAmbiguous && formatCount(route.stops.length, 'stop'),
    route.status === 'done' && 'done',
  ]);
}

function RouteDateNotice({
  route,
  today,
  hasRouteToday,
}: {
  route: DisplayedRoute;
  today: string;
  hasRouteToday: boolean;
}): ReactNode {
  const day = formatWeekdayDate(route.date);
  if (route.status !== 'active' || route.date === today) return null;
  if (route.date < today) return <Banner tone="warning" message={`This route from ${day} is unfinished.`} />;
  return (
    <Banner icon="event" message={`${hasRouteToday ? '' : 'No routes today. '}This route is for ${day}.`} />
  );
}

export function DriverRoutesScreen(): ReactNode {
  const routesQuery = useAssignedRoutes();
  const { today } = useBusinessClock();
  const { routeId } = useLocalSearchParams<{ routeId?: string }>();
  const { selectedId, selectItem } = useSplitSelection(getStopHref);
  const routes = routesQuery.data ?? [];
  const route = routes.find(({ id }) => id === routeId) ?? findCurrentRoute(routes, today);

  if (!route) {
    return (
      <ScreenLayout title="Deliveries" subtitle={formatWeekdayDate(today)} onRefresh={routesQuery.refetch}>
        <QueryView query={routesQuery}>
          {() => (
            <EmptyState
              icon="local-shipping"
              title="No routes today"
              message="You'll get a notification when a route is assigned to you."
              action={{
                label: 'Check again',
                variant: 'secondary',
                icon: 'refresh',
                onPress: () => void routesQuery.refetch(),
              }}
            />
          )}
        </QueryView>
      </ScreenLayout>
    );
  }

  const routeOptions = routes.map((item) => ({
    value: item.id,
    label: formatRouteLabel(item, routes, today),
  }));
  const header = (
    <>
      {routes.length > 1 && (
        <ChoiceChips
          label="Route"
          isLabelHidden
          options={routeOptions}
          value={route.id}
          onChange={(id) => router.setParams({ routeId: id, selected: undefined })}
        />
      )}
      <RouteDateNotice
        route={route}
        today={today}
        hasRouteToday={routes.some(({ date }) => date === today)}
      />
    </>
  );
  return (
    <SplitView
      list={
        <ScreenLayout
          title="Deliveries"
          subtitle={joinDetails([formatRouteDay(route, today), formatCount(route.stops.length, 'stop')])}
          actions={<PrintManifestButton routeId={route.id} />}
          isScrollable={false}
          footer={<DriverActionBar route={route} onSelectStop={selectItem} />}
        >
          <RouteStopList
            route={route}
            header={header}
            selectedStopId={selectedId}
            onSelectStop={selectItem}
            query={routesQuery}
          />
        </ScreenLayout>
      }
      detail={selectedId && <StopScreen key={selectedId} id={selectedId} isPane />}
      placeholder={{
        icon: 'place',
        title: 'No stop selected',
        message: "A stop's address, items and check-in appear here.",
      }}
    />
  );
}
