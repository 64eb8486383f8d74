import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { ListRow, Section } from '@/components/core';
import type { DisplayedStop } from '@/domain/deliveries/queuedCommands';
import { isAwaitingRedelivery } from '@/domain/deliveries/rules';
import { useRetryStop } from '@/hooks/deliveries/useDeliveries';
import { usePermission } from '@/hooks/useSession';
import { showToast } from '@/lib/toast';

/** The actions on a failed stop that the user's role allows. */
export function FailedStopOptions({ stop }: { stop: DisplayedStop }): ReactNode {
  const retryStop = useRetryStop();
  const canPlan = usePermission('routes.plan');
  const canEditOrder = usePermission('orders.manage');
  const canRestock = usePermission('warehouse.operate');
  if (!isAwaitingRedelivery(stop)) return null;

  async function addAttempt(): Promise<void> {
    const route = await retryStop.submit({ params: { id: stop.id } });
    if (route) showToast({ title: `Added as stop ${route.stops.length}`, message: stop.order.customerName });
  }

  return (
    <Section
      title="What next"
      caption={
        canPlan
          ? undefined
          : 'A manager can put the order on another route, or the warehouse can take it back into stock.'
      }
    >
      {canEditOrder && stop.failReason === 'wrong_address' && (
        <ListRow
          icon="edit-location-alt"
          title="Correct the address"
          subtitle="Before the next attempt"
          onPress={() => router.navigate(`/order/${stop.orderId}/edit?section=delivery`)}
        />
      )}

      <ListRow
        icon="replay"
        title="Try again today"
        subtitle={stop.isQueued ? 'Needs a connection' : 'At the end of this route'}
        isDisabled={stop.isQueued || retryStop.isPending}
        onPress={() => void addAttempt()}
      />
      {canPlan && (
        <ListRow
          icon="alt-route"
          title="Put on another route"
          subtitle="For another driver or day"
          onPress={() => router.navigate(`/planner?orderId=${stop.orderId}`)}
        />
      )}
      {canRestock && (
        <ListRow
          icon="move-to-inbox"
          title="Return to stock"
          subtitle="Scan the boxes back in"
          onPress={() => router.navigate(`/restock/${stop.orderId}`)}
        />
      )}
    </Section>
  );
}
