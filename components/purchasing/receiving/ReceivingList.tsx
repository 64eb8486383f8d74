import { router } from 'expo-router';
import { useMemo, type ReactElement, type ReactNode } from 'react';

import { EmptyState, getRecordKey, ListSummary, QueryFallback, VirtualList } from '@/components/core';
import { PurchaseOrderCard } from '@/components/purchasing/PurchaseOrderCard';
import type { ReceivingOrder } from '@/domain/purchasing/schemas';
import { useBusinessClock } from '@/hooks/useBusinessClock';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useReceivingOrders } from '@/hooks/usePurchaseOrders';
import { usePermission } from '@/hooks/useSession';
import { filterBySearch } from '@/lib/filterBySearch';
import { formatCount } from '@/lib/format';

import { getLineSearchFields } from './lineSearch';

interface ReceivingListProps {
  search: string;
  /** Undefined lists every location. */
  locationId: string | undefined;
  selectedId: string | undefined;
  onSelect: (id: string) => void;
  onClearSearch: () => void;
}

function getOrderSearchFields({ number, supplier, reference, lines }: ReceivingOrder): (string | null)[] {
  return [number, supplier, reference, ...lines.flatMap(getLineSearchFields)];
}

export function ReceivingList({
  search,
  locationId,
  selectedId,
  onSelect,
  onClearSearch,
}: ReceivingListProps): ReactNode {
  const query = useReceivingOrders(locationId);
  const { today } = useBusinessClock();
  const canCreate = usePermission('purchasing.manage');
  const isOutdated = !useIsOnline() || query.isError;
  const orders = useMemo(
    () => filterBySearch(query.data ?? [], search, getOrderSearchFields),
    [query.data, search],
  );

  function renderEmptyState(): ReactElement {
    if (!query.data) return <QueryFallback query={query} />;
    return search ? (
      <EmptyState
        icon="search-off"
        title="No matching purchase orders"
        message="Search by number, supplier or product. Only open orders are listed here."
        action={{ label: 'Clear search', variant: 'secondary', onPress: onClearSearch }}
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
  }

  const header = query.data && (orders.length > 0 || isOutdated) && (
    <ListSummary
      text={formatCount(orders.length, 'open purchase order')}
      updatedAt={query.dataUpdatedAt}
      isOutdated={isOutdated}
    />
  );
  return (
    <VirtualList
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
      header={header}
      empty={renderEmptyState()}
      onRefresh={() => query.refetch()}
    />
  );
}
