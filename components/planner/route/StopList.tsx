import { clamp } from 'es-toolkit';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import type { View } from 'react-native';
import type Animated from 'react-native-reanimated';
import { useScrollOffset, type AnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';

import { Stack } from '@/components/core';
import { getStopHref } from '@/components/deliveries/deliveryLinks';
import { spacing } from '@/constants';
import type { DeliveryRoute, Stop } from '@/domain/deliveries/schemas';
import { useStopEtas } from '@/hooks/deliveries/useDeliveries';
import { useRemoveStop } from '@/hooks/planning/usePlanning';
import type { StopOrder } from '@/hooks/planning/useStopOrder';
import { showToast } from '@/lib/toast';

import { PlannedStopRow } from './PlannedStopRow';
import { StopAction } from './StopAction';

interface StopListProps {
  route: DeliveryRoute;
  stopOrder: StopOrder;
  scrollRef: AnimatedRef<Animated.ScrollView>;
  selectedStopId: string | null;
  onToggleStop: (stopId: string) => void;
  onMoveStop: (stop: Stop) => void;
  onSetPin: (stop: Stop) => void;
}

function openStop(stopId: string): void {
  router.push(getStopHref(stopId));
}

export function StopList({
  route,
  stopOrder,
  scrollRef,
  selectedStopId,
  onToggleStop,
  onMoveStop,
  onSetPin,
}: StopListProps): ReactNode {
  const { visitedStops, pendingStops, reorderStops } = stopOrder;
  const etasByStopId = useStopEtas(route);
  const removeStop = useRemoveStop();
  const scrollOffset = useScrollOffset(scrollRef);

  function scrollIntoView(row: View): void {
    scrollRef.current?.getNativeScrollRef()?.measureInWindow((_x, viewportTop, _width, viewportHeight) => {
      row.measureInWindow((_rowX, rowTop, _rowWidth, rowHeight) => {
        const top = rowTop - viewportTop;
        const overflow = top - clamp(top, 0, viewportHeight - rowHeight - spacing.sm);
        if (overflow !== 0) scrollRef.current?.scrollTo({ y: scrollOffset.get() + overflow });
      });
    });
  }

  function moveToIndex(stop: Stop, index: number): void {
    const stops = pendingStops.filter(({ id }) => id !== stop.id);
    stops.splice(index, 0, stop);
    void reorderStops(stops);
  }

  async function handleRemove({ id, order }: Stop): Promise<void> {
    if (await removeStop.submit({ params: { id } }))
      showToast({ title: `${order.number} is back in Unplanned` });
  }

  function renderActions(stop: Stop, index: number): ReactNode {
    return (
      <>
        <StopAction
          icon="arrow-upward"
          caption="Up"
          label="Move up"
          isDisabled={index === 0}
          onPress={() => moveToIndex(stop, index - 1)}
        />
        <StopAction
          icon="arrow-downward"
          caption="Down"
          label="Move down"
          isDisabled={index === pendingStops.length - 1}
          onPress={() => moveToIndex(stop, index + 1)}
        />
        <StopAction
          icon="alt-route"
          caption="Move"
          label="Move to another route"
          onPress={() => onMoveStop(stop)}
        />
        <StopAction
          icon="edit-location-alt"
          caption="Pin"
          label={stop.lat === null ? 'Set pin' : 'Correct pin'}
          onPress={() => onSetPin(stop)}
        />
        <StopAction
          icon="remove-circle-outline"
          caption="Remove"
          label="Remove from route"
          onPress={() => void handleRemove(stop)}
        />
      </>
    );
  }

  return (
    <Stack gap="sm">
      {visitedStops.map((stop) => (
        <PlannedStopRow key={stop.id} stop={stop} onPress={openStop} />
      ))}
      <Sortable.Grid
        data={pendingStops}
        renderItem={({ item: stop, index }) => (
          <PlannedStopRow
            stop={stop}
            eta={etasByStopId.get(stop.id)}
            actions={stop.id === selectedStopId && renderActions(stop, index)}
            isDraft={route.status === 'draft'}
            onPress={onToggleStop}
            onExpand={scrollIntoView}
          />
        )}
        onDragEnd={({ data, fromIndex, toIndex }) => {
          if (fromIndex !== toIndex) void reorderStops(data);
        }}
        customHandle
        rowGap={spacing.sm}
        overDrag="vertical"
        dragActivationDelay={0}
        // By default, a drag that moves 5 points before the next frame is cancelled.
        dragActivationFailOffset={Infinity}
        activeItemScale={1.02}
        inactiveItemOpacity={0.7}
        enableActiveItemSnap={false}
        itemEntering={null}
        itemExiting={null}
        scrollableRef={scrollRef}
      />
    </Stack>
  );
}
