import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { ProgressSteps, StatusChip } from '@/components/core';
import { ScreenLayout } from '@/components/shell';
import { useRouteStop } from '@/hooks/deliveries/useDeliveries';

import { getStopHref } from '../formatting';
import { RecordFallback } from '../RecordFallback';
import { getStopStatusChips } from '../route/StopChips';
import { FailedStopOptions } from './FailedStopOptions';
import { StopActionBar } from './StopActionBar';
import { StopAddressCard, StopItems } from './StopDetails';
import { StopNotices } from './StopNotices';
import { VisitSection } from './VisitSection';

const VISIT_STEPS = ['Check in', 'Sign', 'Delivered'];
const stepIndexesByStatus = { pending: 0, arrived: 1, delivered: VISIT_STEPS.length };

export function StopScreen({ id, isPane }: { id: string; isPane?: boolean }): ReactNode {
  const stopQuery = useRouteStop(id);
  if (!stopQuery.data)
    return <RecordFallback title="Stop" recordType="stop" query={stopQuery} isPane={isPane} />;
  const { route, stop } = stopQuery.data;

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
      <StopAddressCard route={route} stop={stop} />
      <VisitSection stop={stop} />
      <StopItems stop={stop} />
    </ScreenLayout>
  );
}
