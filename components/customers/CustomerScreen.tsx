import { router } from 'expo-router';
import { useState, type ReactElement, type ReactNode } from 'react';

import {
  ActionBar,
  Button,
  EmptyState,
  getRecordKey,
  IconButton,
  PagedList,
  QueryFallback,
  Section,
} from '@/components/core';
import { OrderCard } from '@/components/orders/OrderCard';
import { ScreenLayout } from '@/components/shell';
import type { OrderSummary } from '@/domain/orders/schemas';
import { useCustomer } from '@/hooks/useCustomers';
import { useOrders } from '@/hooks/useOrders';

import { CustomerProfile } from './CustomerProfile';
import { EditCustomerSheet } from './EditCustomerSheet';

function openOrder(id: string): void {
  router.push(`/order/${id}`);
}

function renderOrder(order: OrderSummary): ReactElement {
  return <OrderCard isCustomerHidden order={order} onPress={openOrder} />;
}

export function CustomerScreen({ id, isPane }: { id: string; isPane?: boolean }): ReactNode {
  const customerQuery = useCustomer(id);
  const ordersQuery = useOrders({ customerId: id });
  const [isEditing, setIsEditing] = useState(false);
  const customer = customerQuery.data;
  const layoutProps = { title: 'Customer', backHref: '/customers', isPane };

  if (!customer) {
    return (
      <ScreenLayout {...layoutProps}>
        <QueryFallback query={customerQuery} />
      </ScreenLayout>
    );
  }
  return (
    <ScreenLayout
      {...layoutProps}
      offlineUpdatedAt={customerQuery.offlineUpdatedAt}
      isScrollable={false}
      actions={<IconButton icon="edit" label="Edit customer" onPress={() => setIsEditing(true)} />}
      footer={
        <ActionBar>
          <Button label="New order" icon="add" onPress={() => router.push(`/order/new?customerId=${id}`)} />
        </ActionBar>
      }
    >
      <PagedList
        query={ordersQuery}
        getItemKey={getRecordKey}
        renderItem={renderOrder}
        header={
          <>
            <CustomerProfile customer={customer} onEdit={() => setIsEditing(true)} />
            <Section title="Order history">{null}</Section>
          </>
        }
        empty={
          <EmptyState
            icon="receipt-long"
            title="No orders yet"
            message="This customer's orders will be listed here."
          />
        }
      />
      {isEditing && <EditCustomerSheet customer={customer} onClose={() => setIsEditing(false)} />}
    </ScreenLayout>
  );
}
