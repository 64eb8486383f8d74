import { router } from 'expo-router';

import type { Order } from '@/domain/orders/schemas';
import { showToast } from '@/lib/toast';

import { getOrderHref } from './orderLinks';

/** Names the part that was just split from `order`. */
export function showSplitToast(order: Order): void {
  const part = order.parts.at(-1);
  if (!part) return;
  showToast({
    title: `Items moved to ${part.number}`,
    action: { label: 'Open', onPress: () => router.push(getOrderHref(part.id)) },
  });
}
