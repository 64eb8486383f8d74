import { router } from 'expo-router';
import { useMemo, type ReactNode } from 'react';

import { EmptyState, getRecordKey, NoMatchesState, QueryList } from '@/components/core';
import { PurchaseOrderCard } from '@/components/purchasing/PurchaseOrderCard';
import type { WarehouseListProps } from '@/components/warehouse/WarehouseListProps';
import type { ReceivingOrder } from '@/domain/purchasing/schemas';
import { useBusinessClock } from '@/hooks/useBusinessClock';
import { useFirstReceivingOrders, useReceivingOrders } from '@/hooks/usePurchaseOrders';
import { usePermission } from '@/hooks/useSession';
import { filterBySearch } from '@/lib/filterBySearch';
import { formatCount } from '@/lib/format';

import { getLineSearchFields } from './lineSearch';

function getOrderSearchFields({ number, supplier, reference, lines }: ReceivingOrder): (string | null)[] {
  return [number, supplier, reference, ...lines.flatMap(getLineSearchFields)];
}

export function ReceivingList({
  search,
  locationId,
  selectedId,
  onSelect,
  onClearSearch,
}: WarehouseListProps): ReactNode {
  const query = useReceivingOrders(locationId);
  const firstOrders = useFirstReceivingOrders(locationId, query.isLoading && !search);
  const { today } = useBusinessClock();
  const canCreate = usePermission('purchasing.manage');
  const orders = useMemo(
    () => filterBySearch(query.data ?? firstOrders ?? [], search, getOrderSearchFields),
    [query.data, firstOrders, search],
  );

  const emptyState = search ? (
    <NoMatchesState
      title="No matching purchase orders"
      message="Search by number, supplier or product. Only open orders are listed here."
      onClearSearch={onClearSearch}
    />
  ) : (
    <EmptyState
      icon="move-to-inbox"
      title="No open purchase orders"
      message="Deliveries appear here once the office has ordered them."
      action={
        canCreate
          ? { label: 'New purchase order', onPress: () => router.push('/purchase-order/new') }
          : undefined
      }
    />
  );

  return (
    <QueryList
      query={query}
      items={orders}
      getItemKey={getRecordKey}
      renderItem={(order) => (
        <PurchaseOrderCard
          order={order}
          today={today}
          isLocationShown={!locationId}
          isSelected={order.id === selectedId}
          onSelect={onSelect}
        />
      )}
      summary={formatCount(orders.length, 'open purchase order')}
      empty={emptyState}
    />
  );
}
