import type { UseQueryResult } from '@tanstack/react-query';
import { difference, union } from 'es-toolkit';
import { useMemo, useState, type ReactNode } from 'react';

import { Banner, EmptyState, QueryFallback, Section, VirtualList } from '@/components/core';
import type { UnplannedOrder, UnplannedOrderList as OrderList } from '@/domain/planning/schemas';
import { formatCount, formatNumber } from '@/lib/format';

import { OrderPinSheet } from '../OrderPinSheet';
import { UnplannedOrderRow } from './UnplannedOrderRow';

interface UnplannedOrderListProps {
  query: UseQueryResult<OrderList>;
  date: string;
  header?: ReactNode;
  selectedIds: string[];
  onSelect: (orderIds: string[]) => void;
  onToggle: (orderId: string) => void;
  /** Set while a search or filter is in effect. */
  onClearFilters?: () => void;
}

function NoOrders({ onClearFilters }: Pick<UnplannedOrderListProps, 'onClearFilters'>): ReactNode {
  if (onClearFilters) {
    const action = { label: 'Clear filters', variant: 'secondary', onPress: onClearFilters } as const;
    return <EmptyState icon="search-off" title="No orders match" action={action} />;
  }
  return (
    <EmptyState
      icon="task-alt"
      tone="success"
      title="Nothing left to plan"
      message="Own-delivery orders appear here once they are confirmed."
    />
  );
}

export function UnplannedOrderList({
  query,
  date,
  header,
  selectedIds,
  onSelect,
  onToggle,
  onClearFilters,
}: UnplannedOrderListProps): ReactNode {
  const { items: orders = [], totalCount = 0 } = query.data ?? {};
  const [pinOrder, setPinOrder] = useState<UnplannedOrder | null>(null);
  const selectedIdSet = useMemo(() => new Set(selectedIds), [selectedIds]);
  const listedIds = orders.map((order) => order.id);
  const selectionAction = listedIds.every((id) => selectedIdSet.has(id))
    ? { label: 'Select none', onPress: () => onSelect(difference(selectedIds, listedIds)) }
    : { label: 'Select all', onPress: () => onSelect(union(selectedIds, listedIds)) };

  return (
    <>
      <VirtualList
        items={orders}
        getItemKey={(order) => order.id}
        renderItem={(order) => (
          <UnplannedOrderRow
            order={order}
            date={date}
            isChecked={selectedIdSet.has(order.id)}
            onToggle={onToggle}
            onSetPin={setPinOrder}
          />
        )}
        selection={{ selectedKeys: selectedIds, onChange: onSelect }}
        onRefresh={query.refetch}
        header={
          <>
            {header}
            {orders.length > 0 && (
              <Section title={formatCount(totalCount, 'unplanned order')} action={selectionAction}>
                {null}
              </Section>
            )}
            {totalCount > orders.length && (
              <Banner
                message={`Showing the ${formatNumber(orders.length)} most urgent. Search to find the others.`}
              />
            )}
          </>
        }
        empty={query.data ? <NoOrders onClearFilters={onClearFilters} /> : <QueryFallback query={query} />}
      />
      {pinOrder && <OrderPinSheet order={pinOrder} onClose={() => setPinOrder(null)} />}
    </>
  );
}
