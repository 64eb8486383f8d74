import type { ReactNode } from 'react';

import { Card, Row, Stack, Text } from '@/components/core';
import { formatBoxCount, joinDetails } from '@/lib/format';

import { useDistanceFormatter } from '../formatting';
import { StopChips } from './StopChips';
import type { StopRowProps } from './StopRow';

export function NextStopCard({ stop, eta, onSelect }: StopRowProps): ReactNode {
  const formatLength = useDistanceFormatter();
  const { order, legDistanceM } = stop;
  return (
    <Card
      testID="next-stop"
      title={eta ? 'Next stop' : 'Current stop'}
      trailing={
        eta && (
          <Row align="baseline">
            <Text variant="labelSmall" color="muted">
              ETA
            </Text>
            <Text variant="headlineSmall" color={eta.isLate ? 'danger' : 'accent'} isTabular>
              {eta.time}
            </Text>
          </Row>
        )
      }
      onPress={() => onSelect(stop.id)}
    >
      <Stack gap="xs">
        <Text variant="titleLarge">{order.customerName}</Text>
        <Text variant="bodyLarge" color="subtle">
          {order.address}
        </Text>
        <Text color="muted" isTabular>
          {joinDetails([
            `Stop ${stop.seq}`,
            order.boxMarks.length > 0 && formatBoxCount(order.boxMarks.length),
            eta && legDistanceM !== null && `${formatLength(legDistanceM)} drive`,
          ])}
        </Text>
      </Stack>
      <StopChips stop={stop} eta={eta} />
    </Card>
  );
}
