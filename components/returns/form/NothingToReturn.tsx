import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { ActionBar, Button, EmptyState, type EmptyStateProps } from '@/components/core';
import { ScreenLayout } from '@/components/shell';
import { canRestockOrder } from '@/domain/dispatch/scanCheck';
import type { Order } from '@/domain/orders/schemas';

import { OrderReturnsSection } from '../OrderReturnsSection';
import { getStepLayoutProps } from './steps';

function getExplanation({ id, status }: Order): Omit<EmptyStateProps, 'icon'> {
  if (status === 'delivered' || status === 'returned') {
    return { title: 'Nothing left to return', message: 'Everything in this order is already on a return.' };
  }
  if (canRestockOrder(status)) {
    return {
      title: 'Not delivered yet',
      message:
        'If the parcel came back undelivered, restock it. If the customer received it, it must be marked delivered first.',
      action: { label: 'Restock the parcel', onPress: () => router.replace(`/restock/${id}`) },
    };
  }
  return {
    title: 'This order was never sent',
    message: 'Only a delivered order can be returned.',
    action: { label: 'Open the order', onPress: () => router.replace(`/order/${id}`) },
  };
}

export function NothingToReturn({
  order,
  onChangeOrder,
}: {
  order: Order;
  onChangeOrder: () => void;
}): ReactNode {
  return (
    <ScreenLayout
      {...getStepLayoutProps(order)}
      footer={
        <ActionBar>
          <Button variant="secondary" label="Choose another order" onPress={onChangeOrder} />
        </ActionBar>
      }
    >
      <EmptyState icon="assignment-return" {...getExplanation(order)} />
      <OrderReturnsSection order={order} />
    </ScreenLayout>
  );
}
