import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SetupChecklist } from '@/components/admin/SetupChecklist';
import { Deferred, IconButton, QueryView, Row, Stack } from '@/components/core';
import { LocationFilterChip } from '@/components/locations';
import { NotificationBell } from '@/components/notifications';
import { ScreenLayout } from '@/components/shell';
import { TodoCard } from '@/components/todos';
import { spacing } from '@/constants';
import { idSchema } from '@/domain/common/schemas';
import { useBusinessClock } from '@/hooks/useBusinessClock';
import { refreshDashboard, useDashboard } from '@/hooks/useDashboard';
import { useDefaultLocation } from '@/hooks/useDefaultLocation';
import { useLocations } from '@/hooks/useLocations';
import { useBreakpoints } from '@/hooks/useBreakpoints';
import { useCurrentUser, usePermission } from '@/hooks/useSession';
import { formatWeekdayDate } from '@/lib/format';

import { AttentionCard, AttentionRow } from './AttentionCard';
import { DashboardSkeleton } from './DashboardSkeleton';
import { DashboardTiles } from './DashboardTiles';
import { FleetCard } from './FleetCard';
import { OwnRouteCard } from './OwnRouteCard';
import { TodayOrdersCard } from './TodayOrdersCard';
import { WorkQueueCard } from './WorkQueueCard';

const ALL_LOCATIONS = 'all';

/** Those who manage orders start with the whole company, and others with their own location. */
function useLocationFilter(): string | undefined {
  const { location } = useLocalSearchParams<{ location?: string }>();
  const { defaultLocationId } = useDefaultLocation();
  const initialLocation = usePermission('orders.manage') ? ALL_LOCATIONS : defaultLocationId;
  return idSchema.safeParse(location ?? initialLocation).data;
}

export function DashboardScreen(): ReactNode {
  const user = useCurrentUser();
  const { today } = useBusinessClock({ isZoneDeferred: true });
  const { isDesktop } = useBreakpoints();
  const canReadOrders = usePermission('orders.read');
  const canPlanRoutes = usePermission('routes.plan');
  const hasSeveralLocations = (useLocations().data?.length ?? 0) > 1;
  const locationId = useLocationFilter();
  const query = useDashboard(locationId);
  const updatedAt = query.dataUpdatedAt;
  const incidentCount = query.data?.openIncidentCount ?? null;
  const Columns = isDesktop ? Row : Stack;

  const locationChip = canReadOrders && hasSeveralLocations && (
    <LocationFilterChip
      value={locationId}
      onChange={(id) => router.setParams({ location: id ?? ALL_LOCATIONS })}
    />
  );

  return (
    <ScreenLayout
      title="Dashboard"
      subtitle={`${user.name} · ${formatWeekdayDate(today)}`}
      width={isDesktop ? 'wide' : 'content'}
      hasGlow
      onRefresh={refreshDashboard}
      actions={
        <>
          {isDesktop && locationChip}
          {isDesktop && (
            <IconButton icon="refresh" label="Refresh dashboard" onPress={() => void refreshDashboard()} />
          )}
          <NotificationBell />
        </>
      }
    >
      {!isDesktop && locationChip && <Row style={styles.filterRow}>{locationChip}</Row>}
      <Columns gap="lg" align={isDesktop ? 'start' : 'stretch'}>
        <Stack gap="lg" style={isDesktop && styles.mainColumn}>
          {!isDesktop && <AttentionRow incidentCount={incidentCount} />}
          <SetupChecklist />
          {!canReadOrders && <OwnRouteCard />}
          <QueryView
            query={query}
            sectionTitle={canReadOrders ? undefined : 'Traffic and weather'}
            skeleton={<DashboardSkeleton hasOrderCards={canReadOrders} />}
          >
            {(dashboard) => (
              <>
                <TodayOrdersCard today={today} dashboard={dashboard} updatedAt={updatedAt} />
                <DashboardTiles dashboard={dashboard} updatedAt={updatedAt} />
                <Deferred>
                  <WorkQueueCard dashboard={dashboard} updatedAt={updatedAt} />
                </Deferred>
              </>
            )}
          </QueryView>
        </Stack>
        <Stack gap="lg" style={isDesktop && styles.sideColumn}>
          {isDesktop && incidentCount !== null && (
            <AttentionCard incidentCount={incidentCount} updatedAt={updatedAt} />
          )}
          <Deferred>
            {canPlanRoutes && <FleetCard locationId={locationId} />}
            <TodoCard />
          </Deferred>
        </Stack>
      </Columns>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  filterRow: { marginBottom: -spacing.sm },
  mainColumn: { flex: 5 },
  sideColumn: { flex: 3 },
});
