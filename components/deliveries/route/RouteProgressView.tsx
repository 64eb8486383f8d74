import type { ReactNode } from 'react';

import { ProgressBar, Row, Stack, StatusChip, Text } from '@/components/core';
import { statuses } from '@/constants';
import type { RouteProgress, RouteSummary } from '@/domain/deliveries/schemas';

import { formatRouteLength, useDistanceFormatter } from '../formatting';

interface RouteProgressViewProps {
  route: Omit<RouteSummary, 'progress'>;
  progress: RouteProgress;
}

export function RouteProgressView({ route, progress }: RouteProgressViewProps): ReactNode {
  const formatLength = useDistanceFormatter();
  const { stopCount, deliveredCount, failedCount, flaggedCount } = progress;
  if (stopCount === 0) return <Text color="muted">No stops</Text>;
  return (
    <Stack gap="sm">
      <Row canWrap justify="between" gap="xs">
        <Text variant="titleSmall" isTabular>
          {deliveredCount} of {stopCount} delivered
        </Text>
        <Text variant="bodySmall" color="muted" isTabular>
          {formatRouteLength(route, formatLength)}
        </Text>
      </Row>
      <ProgressBar label="Stops finished" value={deliveredCount + failedCount} max={stopCount} />
      {failedCount + flaggedCount > 0 && (
        <Row canWrap>
          {failedCount > 0 && <StatusChip {...statuses.stop.failed} label={`${failedCount} failed`} />}
          {flaggedCount > 0 && <StatusChip {...statuses.flag.flagged} label={`${flaggedCount} flagged`} />}
        </Row>
      )}
    </Stack>
  );
}
