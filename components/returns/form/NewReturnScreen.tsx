import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { QueryFallback } from '@/components/core';
import { ScreenLayout } from '@/components/shell';
import { useOrder } from '@/hooks/useOrders';
import { useOrderReturns } from '@/hooks/useReturns';

import { OrderStep } from './OrderStep';
import { ReturnForm } from './ReturnForm';

function OrderReturnLoader({ orderId }: { orderId: string }): ReactNode {
  const orderQuery = useOrder(orderId);
  const returnsQuery = useOrderReturns(orderId);

  if (orderQuery.data && returnsQuery.data) {
    return (
      <ReturnForm
        order={orderQuery.data}
        returns={returnsQuery.data.items}
        onChangeOrder={() => selectOrder(undefined)}
      />
    );
  }
  return (
    <ScreenLayout title="New return" backHref="/returns">
      <QueryFallback query={orderQuery.data ? returnsQuery : orderQuery} />
    </ScreenLayout>
  );
}

function selectOrder(orderId: string | undefined): void {
  router.setParams({ orderId });
}

export function NewReturnScreen({ orderId }: { orderId?: string }): ReactNode {
  return orderId ? (
    <OrderReturnLoader key={orderId} orderId={orderId} />
  ) : (
    <OrderStep onSelect={selectOrder} />
  );
}
