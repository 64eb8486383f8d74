import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { ListRow, Section, StatusChip } from '@/components/core';
import type { Order } from '@/domain/orders/schemas';
import { validatePickable } from '@/domain/picking/rules';
import { useOrderPickList } from '@/hooks/picking/usePickLists';
import { useStartPicking } from '@/hooks/picking/useStartPicking';
import { usePermission } from '@/hooks/useSession';

import { toteStatuses } from './pickingAppearance';

/** For a confirmed order: the list that it is on, or the action that starts one. */
export function OrderPickingSection({ order }: { order: Order }): ReactNode {
  const canPick = usePermission('warehouse.operate');
  const list = useOrderPickList(order.id);
  const { startPicking, isStarting } = useStartPicking();
  const tote = list?.orders.find(({ orderId, releaseReason }) => orderId === order.id && !releaseReason);

  if (list && tote) {
    return (
      <Section>
        <ListRow
          icon="checklist"
          title={`Pick list ${list.number}`}
          subtitle={`Tote ${tote.toteNumber} · ${list.assigneeName}`}
          trailing={<StatusChip {...toteStatuses[tote.status]} />}
          onPress={canPick ? () => router.push(`/pick-list/${list.id}`) : undefined}
        />
      </Section>
    );
  }
  if (!canPick || validatePickable(order, order.fulfillmentLocationId)) return null;
  return (
    <Section>
      <ListRow
        icon="checklist"
        title="Pick this order"
        subtitle="Bin by bin, checked by scan"
        isDisabled={isStarting}
        onPress={() => void startPicking(order.fulfillmentLocationId, [order.id])}
      />
    </Section>
  );
}
