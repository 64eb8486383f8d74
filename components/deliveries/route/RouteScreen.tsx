import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { ActionBar, Banner, Button, IconButton, StatusChip } from '@/components/core';
import { PrintManifestButton } from '@/components/printing';
import { ScreenLayout } from '@/components/shell';
import { statuses } from '@/constants';
import { useRoute } from '@/hooks/deliveries/useDeliveries';
import { useCurrentUser, usePermission } from '@/hooks/useSession';
import { formatWeekdayDate, joinDetails } from '@/lib/format';

import { getStopHref } from '../deliveryLinks';
import { RecordFallback } from '../RecordFallback';
import { DriverActionBar } from './DriverActionBar';
import { RouteStopList } from './RouteStopList';

function openStop(stopId: string): void {
  router.navigate(getStopHref(stopId));
}

export function RouteScreen({ id, isPane }: { id: string; isPane?: boolean }): ReactNode {
  const routeQuery = useRoute(id);
  const user = useCurrentUser();
  const canPlan = usePermission('routes.plan');
  const route = routeQuery.data;
  if (!route) return <RecordFallback title="Route" recordType="route" query={routeQuery} isPane={isPane} />;

  const isDriving = route.driverId === user.id && route.status === 'active';
  const openPlanner = (): void => router.push(`/planner?date=${route.date}&routeId=${id}`);
  const planningBar = canPlan && (
    <ActionBar>
      <Button
        label="Edit route"
        icon="edit"
        variant={route.status === 'draft' ? 'primary' : 'secondary'}
        onPress={openPlanner}
      />
    </ActionBar>
  );
  return (
    <ScreenLayout
      title={(canPlan && route.driverName) || 'Route'}
      subtitle={joinDetails([formatWeekdayDate(route.date), route.location.name])}
      status={<StatusChip {...statuses.route[route.status]} />}
      actions={
        <>
          <PrintManifestButton routeId={id} />
          {canPlan && isDriving && <IconButton icon="edit" label="Edit route" onPress={openPlanner} />}
        </>
      }
      backHref="/deliveries"
      isPane={isPane}
      isScrollable={false}
      footer={isDriving ? <DriverActionBar route={route} onSelectStop={openStop} /> : planningBar}
    >
      <RouteStopList
        route={route}
        header={
          route.status === 'draft' && (
            <Banner message="The driver can't see this route until you publish it." />
          )
        }
        onSelectStop={openStop}
        query={routeQuery}
      />
    </ScreenLayout>
  );
}
