import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { ActionMenu, ListRow, StatusChip } from '@/components/core';
import { canSplitShortOrder, getShortItems } from '@/domain/picking/pickList';
import type { PickList, PickListOrder } from '@/domain/picking/schemas';
import type { PickFlow } from '@/hooks/picking/usePickFlow';
import { useHasQueuedPicks, useRemovePickListOrder, useSplitShortOrder } from '@/hooks/picking/usePickLists';
import { createPickEntry } from '@/lib/picking/pickScans';

import { getPackHref, toteStatuses } from '../pickingAppearance';

interface ToteRowProps {
  list: PickList;
  order: PickListOrder;
  flow: PickFlow;
}

export function ToteRow({ list, order, flow }: ToteRowProps): ReactNode {
  const { orderId, orderNumber, toteNumber, status } = order;
  const hasQueuedPicks = useHasQueuedPicks(list.id);
  const splitShortOrder = useSplitShortOrder();
  const removeOrder = useRemovePickListOrder();
  const params = { id: list.id, orderId };

  function reopenShortPicks(): void {
    const entries = getShortItems(list)
      .filter((item) => item.orderId === orderId)
      .map((item) => createPickEntry(item, 0, false));
    void flow.recordEntries(entries, `${orderNumber} to be picked again`);
  }

  return (
    <ListRow
      isCard
      title={`Tote ${toteNumber}`}
      subtitle={[orderNumber, order.customerName]}
      trailing={<StatusChip {...toteStatuses[status]} />}
      action={
        <ActionMenu
          label={`Tote ${toteNumber} actions`}
          actions={[
            (status === 'picked' || status === 'picking') && {
              label: 'Pack',
              icon: 'inventory-2',
              onPress: () => router.push(getPackHref(list, order)),
            },
            status === 'short' && { label: 'Pick again', icon: 'replay', onPress: reopenShortPicks },
            status === 'short' &&
              canSplitShortOrder(list, orderId) && {
                label: 'Ship what was found',
                description: hasQueuedPicks
                  ? 'Wait until the queued picks are sent'
                  : 'The missing units move to a new order',
                icon: 'call-split',
                isDisabled: hasQueuedPicks,
                onPress: () => void splitShortOrder.submit({ params }),
              },
            { label: 'View order', icon: 'receipt-long', onPress: () => router.push(`/order/${orderId}`) },
            !order.releaseReason && {
              label: 'Take off this list',
              description: 'The order waits for another list',
              icon: 'playlist-remove',
              isDestructive: true,
              onPress: () => void removeOrder.submit({ params }),
            },
          ]}
        />
      }
    />
  );
}
