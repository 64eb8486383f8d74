import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { ListRow, Text } from '@/components/core';
import type { IconName } from '@/constants';
import type { UnassignedOrder } from '@/domain/planning/dayPlan';
import type { UnplannedOrder } from '@/domain/planning/schemas';

const reasons: Record<UnassignedOrder['reason'], { icon: IconName; text: string; needsPin?: boolean }> = {
  no_coordinates: {
    icon: 'location-off',
    text: "The address isn't on the map. Set its pin.",
    needsPin: true,
  },
  unreachable: { icon: 'wrong-location', text: 'No road leads there. Check its pin.', needsPin: true },
  exceeds_capacity: { icon: 'inventory-2', text: 'It has more boxes than any van holds.' },
  window_impossible: { icon: 'schedule', text: 'No driver can get there within its delivery window.' },
  outside_shift: {
    icon: 'timer-off',
    text: 'No driver is free for long enough to deliver it and come back.',
  },
  no_capacity_left: { icon: 'local-shipping', text: 'The vans are full.' },
  no_time_left: { icon: 'hourglass-bottom', text: 'The drivers have no time left for it.' },
  not_plannable: { icon: 'block', text: 'It was cancelled, changed or put on another route.' },
};

interface UnassignedOrderRowProps {
  entry: UnassignedOrder;
  /** Undefined once the order no longer needs a route. */
  order: UnplannedOrder | undefined;
  date: string;
  onSetPin: (order: UnplannedOrder) => void;
}

export function UnassignedOrderRow({
  entry: { orderId, number, reason },
  order,
  date,
  onSetPin,
}: UnassignedOrderRowProps): ReactNode {
  const { icon, text, needsPin } = reasons[reason];
  const hasNewPin = reason === 'no_coordinates' && typeof order?.lat === 'number';

  function handlePress(): void {
    if (!order) router.push(`/order/${orderId}`);
    else if (needsPin && !hasNewPin) onSetPin(order);
    else router.push(`/planner?date=${date}&orderId=${orderId}`);
  }

  return (
    <ListRow
      isCard
      icon={hasNewPin ? 'place' : icon}
      tone="warning"
      title={order?.customerName ?? number}
      subtitle={order && number}
      onPress={handlePress}
    >
      <Text color="subtle">{hasNewPin ? 'It has a pin now. Add it to a route, or plan again.' : text}</Text>
    </ListRow>
  );
}
