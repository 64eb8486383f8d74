import { router } from 'expo-router';
import type { ReactNode } from 'react';
import type Animated from 'react-native-reanimated';
import type { AnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';

import { IconButton, Stack } from '@/components/core';
import { getStopHref } from '@/components/deliveries/formatting';
import { spacing } from '@/constants';
import type { DeliveryRoute, Stop } from '@/domain/deliveries/schemas';
import { useStopEtas } from '@/hooks/deliveries/useDeliveries';
import { useRemoveStop } from '@/hooks/planning/usePlanning';
import type { StopOrder } from '@/hooks/planning/useStopOrder';
import { showToast } from '@/lib/toast';

import { PlannedStopRow } from './PlannedStopRow';

interface StopListProps {
  route: DeliveryRoute;
  stopOrder: StopOrder;
  scrollRef: AnimatedRef<Animated.ScrollView>;
  selectedStopId: string | null;
  onToggleStop: (stopId: string) => void;
  onMoveStop: (stop: Stop) => void;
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
}: StopListProps): ReactNode {
  const { visitedStops, pendingStops, reorderStops } = stopOrder;
  const etasByStopId = useStopEtas(route);
  const removeStop = useRemoveStop();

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
        <IconButton
          icon="arrow-upward"
          label="Move up"
          isDisabled={index === 0}
          onPress={() => moveToIndex(stop, index - 1)}
        />
        <IconButton
          icon="arrow-downward"
          label="Move down"
          isDisabled={index === pendingStops.length - 1}
          onPress={() => moveToIndex(stop, index + 1)}
        />
        <IconButton icon="alt-route" label="Move to another route" onPress={() => onMoveStop(stop)} />
        <IconButton
          icon="remove-circle-outline"
          label="Remove from route"
          onPress={() => handleRemove(stop)}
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
            onPress={onToggleStop}
          />
        )}
        onDragEnd={({ data, fromIndex, toIndex }) => {
          if (fromIndex !== toIndex) void reorderStops(data);
        }}
        customHandle
        rowGap={spacing.sm}
        overDrag="vertical"
        dragActivationDelay={0}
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
