import type { ReactNode } from 'react';

import { SegmentBar } from '@/components/core';
import type { RouteProgress } from '@/domain/deliveries/schemas';

export function RouteBar({ progress }: { progress: RouteProgress }): ReactNode {
  const { stopCount, deliveredCount, failedCount } = progress;
  return (
    <SegmentBar
      segments={[
        { weight: deliveredCount, tone: 'success' },
        { weight: failedCount, tone: 'danger' },
        { weight: stopCount - deliveredCount - failedCount },
      ]}
    />
  );
}
