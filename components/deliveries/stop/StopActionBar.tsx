import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { ActionBar, Button } from '@/components/core';
import { MAX_INACCURATE_FIX_COUNT } from '@/domain/deliveries/checkIn';
import { findNextStop, isStopOpen } from '@/domain/deliveries/rules';
import type { Stop } from '@/domain/deliveries/schemas';
import { useCheckIn } from '@/hooks/deliveries/useCheckIn';
import type { RouteStop } from '@/hooks/deliveries/useDeliveries';

import { useDistanceFormatter } from '../formatting';
import { CheckInNoteSheet } from './CheckInNoteSheet';
import { FailStopSheet } from './FailStopSheet';

function OpenStopActionBar({ stop }: { stop: Stop }): ReactNode {
  const formatLength = useDistanceFormatter();
  const { state, inaccurateFixCount, startCheckIn, saveWithNote, cancelCheckIn } = useCheckIn(stop);
  const [isFailing, setIsFailing] = useState(false);
  const isPending = stop.status === 'pending';
  const retryMessage =
    isPending && state.step === 'retry'
      ? `GPS is only accurate to ${formatLength(state.accuracyM)}. Move into the open and try again (${inaccurateFixCount} of ${MAX_INACCURATE_FIX_COUNT} tries).`
      : null;

  return (
    <>
      <ActionBar
        errorMessage={retryMessage}
        hint={state.step === 'locating' ? 'Finding your position…' : null}
      >
        <Button
          label="Failed"
          variant="secondary"
          isDisabled={state.step === 'locating'}
          onPress={() => setIsFailing(true)}
        />
        {isPending ? (
          <Button
            label={retryMessage ? 'Try again' : 'Check in'}
            icon="my-location"
            isLoading={state.step === 'locating'}
            onPress={() => void startCheckIn()}
          />
        ) : (
          <Button label="Deliver" icon="draw" onPress={() => router.navigate(`/stop/${stop.id}/signature`)} />
        )}
      </ActionBar>
      {isPending && state.step === 'note' && (
        <CheckInNoteSheet
          stop={stop}
          attempt={state}
          onSave={saveWithNote}
          onRetry={() => void startCheckIn()}
          onClose={cancelCheckIn}
        />
      )}
      {isFailing && <FailStopSheet stop={stop} onClose={() => setIsFailing(false)} />}
    </>
  );
}

export function StopActionBar({
  route,
  stop,
  onSelectStop,
}: RouteStop & { onSelectStop: (stopId: string) => void }): ReactNode {
  if (isStopOpen(stop)) return <OpenStopActionBar stop={stop} />;
  const nextStop = findNextStop(route.stops);
  if (!nextStop) return null;
  return (
    <ActionBar>
      <Button label="Next stop" icon="arrow-forward" onPress={() => onSelectStop(nextStop.id)} />
    </ActionBar>
  );
}
