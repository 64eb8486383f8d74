import type { UseQueryResult } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { ActionMenu, Deferred, QueryView, StatusChip } from '@/components/core';
import { OrderDeliverySection } from '@/components/deliveries';
import { OrderReviewSection } from '@/components/imports';
import { OrderPickingSection } from '@/components/picking/OrderPickingSection';
import { OrderReturnsSection } from '@/components/returns/OrderReturnsSection';
import { ScreenLayout } from '@/components/shell';
import { statuses } from '@/constants';
import type { Order } from '@/domain/orders/schemas';
import { PACKED_STATUSES, SHIPPED_STATUSES } from '@/domain/orders/transitions';
import { useOfflineUpdatedAt } from '@/hooks/useOfflineUpdatedAt';
import { useOrder } from '@/hooks/useOrders';

import { getOrderFlags, methodAppearances, queuedDispatchFlag } from '../orderAppearance';
import { CustomerSection } from './CustomerSection';
import { DestinationSection } from './DestinationSection';
import { HistorySection } from './HistorySection';
import { LabelFailureBanner, LabelSection } from './LabelSection';
import { LinesSection } from './LinesSection';
import { OrderActionBar } from './OrderActionBar';
import { OrderDialogs } from './OrderDialogs';
import { OrderProgress } from './OrderProgress';
import { PartsSection } from './PartsSection';
import { useOrderActions } from './useOrderActions';

interface LoadedOrderProps {
  order: Order;
  query: UseQueryResult<Order>;
  offlineUpdatedAt: number | undefined;
  isPane?: boolean;
}

function LoadedOrderScreen({ order, query, offlineUpdatedAt, isPane }: LoadedOrderProps): ReactNode {
  const controls = useOrderActions(order);
  const flags = controls.isDispatchQueued ? [queuedDispatchFlag] : getOrderFlags(order);
  const isPacked = PACKED_STATUSES.includes(order.status);
  const isShipped = SHIPPED_STATUSES.includes(order.status);
  const labelSection = <LabelSection order={order} controls={controls} />;
  return (
    <ScreenLayout
      title={order.number}
      subtitle={methodAppearances[order.fulfillmentMethod].label}
      backHref="/orders"
      isPane={isPane}
      offlineUpdatedAt={offlineUpdatedAt}
      status={[statuses.order[order.status], ...flags].map((status) => (
        <StatusChip key={status.label} {...status} />
      ))}
      actions={<ActionMenu actions={controls.otherActions} />}
      footer={<OrderActionBar order={order} controls={controls} />}
      onRefresh={query.refetch}
    >
      <QueryView query={query}>
        {() => (
          <>
            <OrderReviewSection order={order} />
            <LabelFailureBanner order={order} controls={controls} />
            <OrderProgress order={order} />
            {isPacked && labelSection}
            {isShipped && <OrderDeliverySection order={order} />}
            {order.status === 'confirmed' && <OrderPickingSection order={order} />}
            <LinesSection order={order} controls={controls} />
            <Deferred>
              <PartsSection parts={order.parts} isPane={isPane} />
              <CustomerSection order={order} />
              <DestinationSection
                order={order}
                onEdit={
                  controls.findAction('edit') &&
                  (() => router.push(`/order/${order.id}/edit?section=delivery`))
                }
              />
              {!isPacked && labelSection}
              {!isShipped && <OrderDeliverySection order={order} />}
              <OrderReturnsSection order={order} />
              <HistorySection events={order.events} />
            </Deferred>
          </>
        )}
      </QueryView>
      <OrderDialogs order={order} dialog={controls.dialog} onClose={controls.closeDialog} />
    </ScreenLayout>
  );
}

export function OrderScreen({ id, isPane }: { id: string; isPane?: boolean }): ReactNode {
  const query = useOrder(id);
  const offlineUpdatedAt = useOfflineUpdatedAt(query);
  if (query.data)
    return (
      <LoadedOrderScreen
        key={id}
        order={query.data}
        query={query}
        offlineUpdatedAt={offlineUpdatedAt}
        isPane={isPane}
      />
    );
  return (
    <ScreenLayout title="Order" backHref="/orders" isPane={isPane}>
      <QueryView query={query}>{() => null}</QueryView>
    </ScreenLayout>
  );
}
