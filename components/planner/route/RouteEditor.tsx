import { sumBy } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';

import { ActionBar, Button, EmptyState, Section } from '@/components/core';
import { joinDetails } from '@/components/deliveries/formatting';
import { sizes, spacing } from '@/constants';
import type { DeliveryRoute, Stop } from '@/domain/deliveries/schemas';
import { useMoveStops, usePublishRoute } from '@/hooks/planning/usePlanning';
import { useStopOrder } from '@/hooks/planning/useStopOrder';
import { formatCount } from '@/lib/format';
import { showToast } from '@/lib/toast';

import type { PaneProps } from '../PaneProps';
import { RouteChoiceSheet } from '../RouteChoiceSheet';
import { RouteHeader } from './RouteHeader';
import { StopList } from './StopList';

function getPublishHint({ driverId, stops }: DeliveryRoute): string | null {
  if (stops.length === 0) return 'Add an order before you publish.';
  return driverId ? null : 'Choose a driver before you publish.';
}

export function RouteEditor({ route, planner, map }: PaneProps & { route: DeliveryRoute }): ReactNode {
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const stopOrder = useStopOrder(route);
  const moveStops = useMoveStops();
  const publishRoute = usePublishRoute();
  const [movingStops, setMovingStops] = useState<Stop[]>([]);
  const isDraft = route.status === 'draft';
  const publishHint = isDraft ? getPublishHint(route) : null;
  const boxCount = sumBy(route.stops, (stop) => stop.order.boxMarks.length);
  const addAction = {
    label: 'Add orders',
    icon: 'add',
    onPress: () => planner.selectView('orders'),
  } as const;

  async function handleMove({ id }: { id: string }): Promise<void> {
    const stopIds = movingStops.map((stop) => stop.id);
    const targetRoute = await moveStops.submit({ params: { id }, body: { stopIds } });
    if (!targetRoute) return;
    showToast({
      title: `${formatCount(stopIds.length, 'stop')} moved to ${targetRoute.driverName ?? 'the other route'}`,
      action: { label: 'Open', onPress: () => planner.selectRoute(targetRoute) },
    });
  }

  async function handlePublish(): Promise<void> {
    if (!(await publishRoute.submit({ params: { id: route.id } }))) return;
    showToast({ title: 'Route published', message: `${route.driverName} can see it now.` });
  }

  return (
    <>
      <Animated.ScrollView ref={scrollRef} contentContainerStyle={styles.content}>
        <RouteHeader
          route={route}
          onMovePendingStops={() => setMovingStops(stopOrder.pendingStops)}
          onClose={() => planner.selectRoute(null)}
        />
        {map}
        {route.stops.length === 0 ? (
          <EmptyState
            icon="add-road"
            title="No stops yet"
            message="Tick unplanned orders and add them to this route."
            action={addAction}
          />
        ) : (
          <Section
            variant="plain"
            title={joinDetails([
              formatCount(route.stops.length, 'stop'),
              boxCount > 0 && formatCount(boxCount, 'box', 'boxes'),
            ])}
            action={addAction}
          >
            <StopList
              route={route}
              stopOrder={stopOrder}
              scrollRef={scrollRef}
              selectedStopId={planner.selectedStopId}
              onToggleStop={planner.toggleStop}
              onMoveStop={(stop) => setMovingStops([stop])}
            />
          </Section>
        )}
      </Animated.ScrollView>
      {isDraft && (
        <ActionBar hint={publishHint}>
          <Button
            label="Publish"
            icon="send"
            isDisabled={publishHint !== null}
            isLoading={publishRoute.isPending}
            onPress={handlePublish}
          />
        </ActionBar>
      )}
      {movingStops.length > 0 && (
        <RouteChoiceSheet
          title={`Move ${formatCount(movingStops.length, 'stop')} to`}
          date={planner.date}
          locationId={route.locationId}
          excludedRouteId={route.id}
          onSelect={handleMove}
          onCreated={handleMove}
          onClose={() => setMovingStops([])}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: sizes.screenMargin, paddingBottom: spacing.xxl },
});
