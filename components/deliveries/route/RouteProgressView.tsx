import type { ReactNode } from 'react';

import { Row, Stack, StatusChip, Text } from '@/components/core';
import { statuses } from '@/constants';
import type { RouteProgress, RouteSummary } from '@/domain/deliveries/schemas';
import { formatCount } from '@/lib/format';

import { formatRouteLength, useDistanceFormatter } from '../formatting';
import { RouteBar } from './RouteBar';

interface RouteProgressViewProps {
  route: Omit<RouteSummary, 'progress'>;
  progress: RouteProgress;
}

export function RouteProgressView({ route, progress }: RouteProgressViewProps): ReactNode {
  const formatLength = useDistanceFormatter();
  const { stopCount, deliveredCount, failedCount, flaggedCount } = progress;
  const isDraft = route.status === 'draft';
  if (stopCount === 0) return <Text color="muted">No stops</Text>;
  return (
    <Stack gap="sm">
      <Text variant="titleSmall" isTabular>
        {isDraft ? formatCount(stopCount, 'stop') : `${deliveredCount} of ${stopCount} delivered`}
      </Text>
      {!isDraft && <RouteBar progress={progress} />}
      <Text variant="bodySmall" color="muted" isTabular>
        {formatRouteLength(route, formatLength)}
      </Text>
      {failedCount + flaggedCount > 0 && (
        <Row canWrap>
          {failedCount > 0 && <StatusChip {...statuses.stop.failed} label={`${failedCount} failed`} />}
          {flaggedCount > 0 && <StatusChip {...statuses.flag.flagged} label={`${flaggedCount} flagged`} />}
        </Row>
      )}
    </Stack>
  );
}
