import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { ActionBar, Button } from '@/components/core';
import { getPosition } from '@/domain/deliveries/checkIn';
import { findNextStop } from '@/domain/deliveries/rules';
import type { DeliveryRoute } from '@/domain/deliveries/schemas';
import { useStartRoute } from '@/hooks/deliveries/useVisitCommands';
import { openNavigationApp } from '@/lib/links';

interface DriverActionBarProps {
  route: DeliveryRoute;
  onSelectStop: (stopId: string) => void;
}

export function DriverActionBar({ route, onSelectStop }: DriverActionBarProps): ReactNode {
  const startRoute = useStartRoute(route);
  const nextStop = findNextStop(route.stops);
  if (!nextStop) return null;

  return route.startedAt ? (
    <ActionBar>
      {nextStop.status === 'pending' && (
        <Button
          label="Navigate"
          icon="navigation"
          variant="secondary"
          onPress={() => openNavigationApp(nextStop.order.address, getPosition(nextStop))}
        />
      )}
      <Button label={`Open stop ${nextStop.seq}`} onPress={() => onSelectStop(nextStop.id)} />
    </ActionBar>
  ) : (
    <ActionBar>
      <Button
        label="Check load"
        variant="secondary"
        onPress={() => router.navigate(`/route/${route.id}/load`)}
      />
      <Button label="Start route" icon="play-arrow" onPress={() => void startRoute()} />
    </ActionBar>
  );
}
