import { useState, type ReactNode } from 'react';

import { EmptyState } from '@/components/core';
import { ScreenLayout } from '@/components/shell';
import { statuses } from '@/constants';
import { useRouteStop } from '@/hooks/deliveries/useDeliveries';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useOpenTab } from '@/hooks/useOpenTab';
import { usePermission } from '@/hooks/useSession';
import { goBack } from '@/lib/navigation';
import { showToast } from '@/lib/toast';

import { getStopHref } from '../deliveryLinks';
import { RecordFallback } from '../RecordFallback';
import { SignatureForm } from './SignatureForm';

const titlesByStatus = {
  pending: 'Check in first',
  delivered: 'This stop is delivered',
  failed: 'This stop has failed',
};

export function SignatureScreen({ id }: { id: string }): ReactNode {
  const stopQuery = useRouteStop(id);
  const isManager = usePermission('routes.plan');
  const isOnline = useIsOnline();
  const openTab = useOpenTab();
  const [isSaving, setIsSaving] = useState(false);
  // If the stop is taken away while the recipient signs, the signature must still reach a manager.
  const [openedStop, setOpenedStop] = useState(stopQuery.data);
  if (stopQuery.data && !openedStop) setOpenedStop(stopQuery.data);

  const routeStop = stopQuery.data ?? openedStop;
  if (!routeStop) return <RecordFallback title="Signature" recordType="stop" query={stopQuery} />;
  const { route, stop } = routeStop;
  const stopHref = getStopHref(id);

  async function completeDelivery(saveSignature: () => Promise<boolean>): Promise<void> {
    setIsSaving(true);
    if (!(await saveSignature())) return setIsSaving(false);
    const queuedNotice = {
      type: 'info',
      message: "Queued. It will be sent when you're back online.",
    } as const;
    showToast({ title: `Stop ${stop.seq} signed for`, ...(!isOnline && queuedNotice) });
    // A driver goes on to the next stop; a manager returns to the proof.
    if (isManager) goBack(stopHref);
    else openTab('/deliveries');
  }

  if (stop.status === 'arrived' || isSaving) {
    return <SignatureForm route={route} stop={stop} isSaving={isSaving} onSubmit={completeDelivery} />;
  }
  const { icon, tone } = statuses.stop[stop.status];
  return (
    <ScreenLayout title="Signature" subtitle={stop.order.customerName} backHref={stopHref}>
      <EmptyState
        icon={icon}
        tone={tone}
        title={titlesByStatus[stop.status]}
        action={{ label: 'Back to the stop', onPress: () => goBack(stopHref) }}
      />
    </ScreenLayout>
  );
}
