import { sumBy } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';

import { EmptyState, Section } from '@/components/core';
import { sizes, spacing } from '@/constants';
import type { DeliveryRoute, Stop } from '@/domain/deliveries/schemas';
import { useMoveStops } from '@/hooks/planning/usePlanning';
import { useStopOrder } from '@/hooks/planning/useStopOrder';
import { formatBoxCount, formatCount, joinDetails } from '@/lib/format';
import { showToast } from '@/lib/toast';

import { OrderPinSheet } from '../OrderPinSheet';
import type { PaneProps } from '../PaneProps';
import { RouteChoiceSheet } from '../RouteChoiceSheet';
import { useColumnCount } from '../Workspace';
import { RouteActionBar } from './RouteActionBar';
import { RouteHeader } from './RouteHeader';
import { StopList } from './StopList';

export function RouteEditor({ route, planner, map }: PaneProps & { route: DeliveryRoute }): ReactNode {
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const stopOrder = useStopOrder(route);
  const moveStops = useMoveStops();
  const [movingStops, setMovingStops] = useState<Stop[]>([]);
  const [pinStop, setPinStop] = useState<Stop | null>(null);
  const hasOrdersColumn = useColumnCount() === 3;
  const boxCount = sumBy(route.stops, (stop) => stop.order.boxMarks.length);
  const addAction = hasOrdersColumn
    ? undefined
    : ({
        label: 'Add orders',
        icon: 'add',
        onPress: () => planner.selectView('orders'),
      } as const);

  async function handleMove({ id }: { id: string }): Promise<void> {
    const stopIds = movingStops.map((stop) => stop.id);
    const targetRoute = await moveStops.submit({ params: { id }, body: { stopIds } });
    if (!targetRoute) return;
    showToast({
      title: `${formatCount(stopIds.length, 'stop')} moved to ${targetRoute.driverName ?? 'the other route'}`,
      action: { label: 'Open', onPress: () => planner.selectRoute(targetRoute) },
    });
  }

  return (
    <>
      <Animated.ScrollView
        ref={scrollRef}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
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
              boxCount > 0 && formatBoxCount(boxCount),
            ])}
            action={addAction}
          >
            <StopList
              route={route}
              stopOrder={stopOrder}
              scrollRef={scrollRef}
              selectedStopId={planner.selectedStopId}
              onToggleStop={planner.toggleStop}
              onSetPin={setPinStop}
              onMoveStop={(stop) => setMovingStops([stop])}
            />
          </Section>
        )}
      </Animated.ScrollView>
      <RouteActionBar route={route} stopOrder={stopOrder} />
      {pinStop && (
        <OrderPinSheet
          order={{
            ...pinStop,
            id: pinStop.orderId,
            address: pinStop.order.address,
            locationId: route.locationId,
          }}
          otherStops={route.stops.filter((stop) => stop.id !== pinStop.id)}
          onClose={() => setPinStop(null)}
        />
      )}
      {movingStops.length > 0 && (
        <RouteChoiceSheet
          title={`Move ${formatCount(movingStops.length, 'stop')} to`}
          date={planner.date}
          locationId={route.locationId}
          excludedRouteId={route.id}
          onSelect={(target) => void handleMove(target)}
          onCreated={(target) => void handleMove(target)}
          onClose={() => setMovingStops([])}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: sizes.screenMargin, paddingBottom: spacing.xxl },
});
