import { useState, type ReactNode } from 'react';

import { EmptyState, QueryView } from '@/components/core';
import { ScreenLayout } from '@/components/shell';
import { getOrderActions, type OrderAction } from '@/domain/orders/actions';
import type { Order } from '@/domain/orders/schemas';
import { useOrder } from '@/hooks/useOrders';
import { useCurrentUser } from '@/hooks/useSession';
import { goBack } from '@/lib/navigation';

import { actionAppearances } from './detail/actionAppearances';
import { getOrderHref } from './orderLinks';

interface OrderActionGateProps {
  id: string;
  action: OrderAction;
  unavailableMessage: string;
  children: (order: Order) => ReactNode;
}

/**
 * Loads an order and renders the screen of `action` if the order offers it. The screen stays mounted when a
 * later change withdraws the action, so that its input is not lost.
 */
export function OrderActionGate({
  id,
  action,
  unavailableMessage,
  children,
}: OrderActionGateProps): ReactNode {
  const query = useOrder(id);
  const { role } = useCurrentUser();
  const [isOpen, setIsOpen] = useState(false);
  if (!isOpen && query.data && getOrderActions(query.data, role).actions.includes(action)) setIsOpen(true);
  if (isOpen && query.data) return children(query.data);

  return (
    <ScreenLayout title={actionAppearances[action].label} backHref={getOrderHref(id)}>
      <QueryView query={query}>
        {(order) => (
          <EmptyState
            icon="lock"
            title={`Not possible for ${order.number}`}
            message={unavailableMessage}
            action={{ label: 'Back to the order', onPress: () => goBack(getOrderHref(id)) }}
          />
        )}
      </QueryView>
    </ScreenLayout>
  );
}
