import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { SegmentedControl } from '@/components/core';
import { RouteMap } from '@/components/map';
import { ScreenLayout } from '@/components/shell';
import { usePlanner } from '@/hooks/planning/usePlanner';
import { useDefaultLocation } from '@/hooks/useDefaultLocation';
import { useLocation } from '@/hooks/useLocations';
import { formatWeekdayDate } from '@/lib/format';

import { EstimateSettingsButton } from './EstimateSettingsButton';
import { UnplannedPane } from './orders/UnplannedPane';
import { RoutePane } from './route/RoutePane';
import { RouteListPane } from './RouteListPane';
import { Workspace } from './Workspace';

export function PlannerScreen(): ReactNode {
  const planner = usePlanner();
  const { defaultLocationId } = useDefaultLocation();
  const location = useLocation(planner.locationId ?? defaultLocationId);
  const route = planner.routeQuery.data;
  const MainPane = planner.routeId ? RoutePane : RouteListPane;

  function renderMap(isEmbedded: boolean): ReactNode {
    return (
      <RouteMap
        isEmbedded={isEmbedded}
        route={route}
        overviewRoutes={route ? undefined : planner.routesQuery.data}
        depot={route?.location ?? location}
        unplannedOrders={planner.mappedOrders}
        locationCounts={planner.locationCounts}
        selectedStopId={planner.selectedStopId}
        selectedOrderIds={planner.selectedOrderIds}
        onSelectRoute={planner.selectRoute}
        onSelectLocation={(locationId) => router.setParams({ locationId })}
        onSelectStop={(stopId) => {
          planner.toggleStop(stopId);
          planner.selectView('routes');
        }}
        onSelectOrder={(orderId) => {
          planner.toggleOrder(orderId);
          planner.selectView('orders');
        }}
      />
    );
  }

  return (
    <ScreenLayout
      title="Route Planner"
      subtitle={formatWeekdayDate(route?.date ?? planner.date)}
      backHref="/deliveries"
      width="full"
      isScrollable={false}
      actions={<EstimateSettingsButton />}
    >
      <Workspace
        renderMap={renderMap}
        renderMainPane={(map) => <MainPane planner={planner} map={map} />}
        renderOrdersPane={(map) => <UnplannedPane planner={planner} map={map} />}
        isOrdersPaneActive={planner.view === 'orders'}
        segments={
          <SegmentedControl
            label="Planner view"
            value={planner.view}
            onChange={planner.selectView}
            options={[
              { value: 'routes', label: 'Routes' },
              { value: 'orders', label: 'Unplanned', badgeCount: planner.markersQuery.data?.totalCount },
            ]}
          />
        }
      />
    </ScreenLayout>
  );
}
