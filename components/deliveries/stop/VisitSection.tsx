import type { ReactNode } from 'react';

import { Section } from '@/components/core';
import type { DisplayedStop } from '@/domain/deliveries/queuedCommands';
import { useStopDetail } from '@/hooks/deliveries/useDeliveries';

import { CheckInRow } from '../proof/CheckInRow';
import { ProofSection } from '../proof/ProofSection';

/** What has been recorded at the stop so far. */
export function VisitSection({ stop }: { stop: DisplayedStop }): ReactNode {
  const isDelivered = stop.status === 'delivered';
  const { data: detail } = useStopDetail(isDelivered && !stop.isQueued ? stop.id : null);
  if (isDelivered) return <ProofSection stop={detail?.signature ? detail : stop} />;
  if (!stop.checkInAt) return null;
  return (
    <Section>
      <CheckInRow stop={stop} />
    </Section>
  );
}
