import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { ProgressSteps, Section, StatusChip } from '@/components/core';
import { ScreenLayout } from '@/components/shell';
import type { DisplayedStop } from '@/domain/deliveries/queuedCommands';
import { useRouteStop, useStopDetail } from '@/hooks/deliveries/useDeliveries';
import { useOfflineUpdatedAt } from '@/hooks/useOfflineUpdatedAt';

import { getStopHref } from '../deliveryLinks';
import { CheckInRow } from '../proof/CheckInRow';
import { ProofSection } from '../proof/ProofSection';
import { RecordFallback } from '../RecordFallback';
import { getStopStatusChips } from '../route/StopChips';
import { FailedStopOptions } from './FailedStopOptions';
import { StopActionBar } from './StopActionBar';
import { StopAddressCard, StopItems } from './StopDetails';
import { StopNotices } from './StopNotices';

const VISIT_STEPS = ['Check in', 'Sign', 'Delivered'];
const stepIndexesByStatus = { pending: 0, arrived: 1, delivered: VISIT_STEPS.length };

function StopProof({ stop }: { stop: DisplayedStop }): ReactNode {
  const { data: detail } = useStopDetail(stop.isQueued ? null : stop.id);
  return <ProofSection stop={detail?.signature ? detail : stop} />;
}

export function StopScreen({ id, isPane }: { id: string; isPane?: boolean }): ReactNode {
  const stopQuery = useRouteStop(id);
  const offlineUpdatedAt = useOfflineUpdatedAt(stopQuery);
  if (!stopQuery.data)
    return <RecordFallback title="Stop" recordType="stop" query={stopQuery} isPane={isPane} />;
  const { route, stop } = stopQuery.data;
  const isDelivered = stop.status === 'delivered';

  function switchToStop(stopId: string): void {
    if (isPane) router.setParams({ selected: stopId });
    else router.replace(getStopHref(stopId));
  }

  return (
    <ScreenLayout
      title={`Stop ${stop.seq} of ${route.stops.length}`}
      subtitle={stop.order.number}
      status={getStopStatusChips(stop).map((chip) => (
        <StatusChip key={chip.label} {...chip} />
      ))}
      backHref="/deliveries"
      isPane={isPane}
      offlineUpdatedAt={offlineUpdatedAt}
      onRefresh={stopQuery.refetch}
      footer={
        route.status !== 'draft' && <StopActionBar route={route} stop={stop} onSelectStop={switchToStop} />
      }
    >
      {stop.status !== 'failed' && (
        <ProgressSteps steps={VISIT_STEPS} currentIndex={stepIndexesByStatus[stop.status]} />
      )}
      <StopNotices route={route} stop={stop} />
      <FailedStopOptions stop={stop} />
      {isDelivered && <StopProof stop={stop} />}
      <StopAddressCard route={route} stop={stop} />
      {!isDelivered && stop.checkInAt !== null && (
        <Section>
          <CheckInRow stop={stop} />
        </Section>
      )}
      <StopItems stop={stop} />
    </ScreenLayout>
  );
}
