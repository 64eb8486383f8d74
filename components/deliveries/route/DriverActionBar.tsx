import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { ActionBar, Button, ConfirmDialog } from '@/components/core';
import { findNextStop } from '@/domain/deliveries/rules';
import type { DeliveryRoute } from '@/domain/deliveries/schemas';
import { useStartRoute } from '@/hooks/deliveries/useVisitCommands';
import { useBusinessClock } from '@/hooks/useBusinessClock';
import { formatWeekdayDate } from '@/lib/format';

import { NavigateButton } from '../stop/NavigateButton';

interface DriverActionBarProps {
  route: DeliveryRoute;
  onSelectStop: (stopId: string) => void;
}

function StartActionBar({ route }: { route: DeliveryRoute }): ReactNode {
  const startRoute = useStartRoute(route);
  const isUpcoming = route.date > useBusinessClock().today;
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <ActionBar>
        <Button
          label="Check load"
          variant="secondary"
          onPress={() => router.navigate(`/route/${route.id}/load`)}
        />
        <Button
          label="Start route"
          icon="play-arrow"
          onPress={() => (isUpcoming ? setIsConfirming(true) : void startRoute())}
        />
      </ActionBar>
      <ConfirmDialog
        isOpen={isConfirming}
        icon="event"
        title="Start this route early?"
        message={`It is planned for ${formatWeekdayDate(route.date)}. Its orders will show as out for delivery from now.`}
        confirmLabel="Start now"
        onConfirm={() => void startRoute()}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}

export function DriverActionBar({ route, onSelectStop }: DriverActionBarProps): ReactNode {
  const nextStop = findNextStop(route.stops);
  if (!nextStop) return null;
  if (!route.startedAt) return <StartActionBar key={route.id} route={route} />;
  return (
    <ActionBar>
      {nextStop.status === 'pending' && <NavigateButton stop={nextStop} />}
      <Button label={`Open stop ${nextStop.seq}`} onPress={() => onSelectStop(nextStop.id)} />
    </ActionBar>
  );
}
