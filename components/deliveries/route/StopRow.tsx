import { memo, type ReactNode } from 'react';

import { ListRow, Stack, Text } from '@/components/core';
import type { StopEta } from '@/domain/deliveries/etas';
import { failReasonLabels } from '@/domain/deliveries/labels';
import type { DisplayedStop } from '@/domain/deliveries/queuedCommands';
import { formatTime, joinDetails } from '@/lib/format';

import { formatCheckInPosition, useDistanceFormatter } from '../formatting';
import { StopChips } from './StopChips';
import { StopNumber } from './StopNumber';

export interface StopRowProps {
  stop: DisplayedStop;
  eta: StopEta | undefined;
  isSelected?: boolean;
  onSelect: (stopId: string) => void;
}

function FlagDetails({ stop }: { stop: DisplayedStop }): ReactNode {
  const formatLength = useDistanceFormatter();
  return <Text color="subtle">{joinDetails([formatCheckInPosition(stop, formatLength), stop.note])}</Text>;
}

export const StopRow = memo(function StopRow({ stop, eta, isSelected, onSelect }: StopRowProps): ReactNode {
  const visitedAt = stop.closedAt ?? stop.checkInAt;
  return (
    <ListRow
      isCard
      testID={`stop-${stop.seq}`}
      title={stop.order.customerName}
      subtitle={stop.order.address}
      leading={<StopNumber stop={stop} />}
      trailing={
        <Stack gap="none" align="end">
          {eta && (
            <Text variant="bodySmall" color="muted">
              ETA
            </Text>
          )}
          <Text variant="titleSmall" color={eta ? 'default' : 'muted'} isTabular>
            {visitedAt ? formatTime(visitedAt) : eta?.time}
          </Text>
        </Stack>
      }
      isSelected={isSelected}
      onPress={() => onSelect(stop.id)}
    >
      <StopChips stop={stop} eta={eta} />
      {stop.flag && <FlagDetails stop={stop} />}
      {stop.failReason && (
        <Text color="subtle">{joinDetails([failReasonLabels[stop.failReason], stop.failNote])}</Text>
      )}
    </ListRow>
  );
});
