import { router } from 'expo-router';

import { MAX_PICK_ORDER_COUNT } from '@/domain/picking/schemas';
import { formatCount } from '@/lib/format';
import { showToast } from '@/lib/toast';

import { useCreatePickList } from './usePickLists';

interface PickingStarter {
  startPicking: (locationId: string, orderIds: readonly string[]) => Promise<void>;
  isStarting: boolean;
}

function openPickList(id: string): void {
  router.push(`/pick-list/${id}`);
}

/** Creates a list of those orders that can still be picked, and opens it. */
export function useStartPicking(onCreated = openPickList): PickingStarter {
  const { submit, isPending } = useCreatePickList();

  async function startPicking(locationId: string, orderIds: readonly string[]): Promise<void> {
    const list = await submit({
      body: { locationId, orderIds: orderIds.slice(0, MAX_PICK_ORDER_COUNT), skipUnavailable: true },
    });
    if (!list) return;
    const skippedCount = orderIds.length - list.orders.length;
    if (skippedCount > 0) {
      showToast({
        type: 'info',
        title: `${formatCount(skippedCount, 'order')} left out`,
        message: `A list takes up to ${MAX_PICK_ORDER_COUNT} confirmed orders of one location that nobody is picking yet.`,
      });
    }
    onCreated(list.id);
  }

  return { startPicking, isStarting: isPending };
}
