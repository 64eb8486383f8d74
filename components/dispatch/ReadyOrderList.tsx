import { partition, sumBy } from 'es-toolkit';
import { useCallback, useMemo, type ReactNode } from 'react';

import { EmptyState, getRecordKey, NoMatchesState, QueryList } from '@/components/core';
import type { WarehouseListProps } from '@/components/warehouse/WarehouseListProps';
import type { DispatchOrder } from '@/domain/dispatch/schemas';
import { useQueuedDispatchIds, useReadyOrders } from '@/hooks/useDispatch';
import { useOpenTab } from '@/hooks/useOpenTab';
import { filterBySearch } from '@/lib/filterBySearch';
import { formatBoxCount, formatCount } from '@/lib/format';

import { describeHandover, formatOrderNumbers } from './orderTexts';
import { ReadyOrderCard } from './ReadyOrderCard';

function getSearchFields(order: DispatchOrder): (string | null)[] {
  return [
    formatOrderNumbers(order),
    order.customerName,
    describeHandover(order).text,
    order.trackingNo,
    ...order.boxMarks,
  ];
}

export function ReadyOrderList({
  search,
  locationId,
  selectedId,
  onSelect,
  onClearSearch,
}: WarehouseListProps): ReactNode {
  const query = useReadyOrders(locationId);
  const queuedIds = useQueuedDispatchIds();
  const openTab = useOpenTab();
  const [unreadyOrders, readyOrders] = useMemo(
    () =>
      partition(
        filterBySearch(query.data ?? [], search, getSearchFields),
        (order) => order.needsReview || queuedIds.has(order.id),
      ),
    [query.data, search, queuedIds],
  );
  const items = useMemo(() => [...readyOrders, ...unreadyOrders], [readyOrders, unreadyOrders]);

  const renderOrder = useCallback(
    (order: DispatchOrder) => (
      <ReadyOrderCard
        order={order}
        isQueued={queuedIds.has(order.id)}
        isSelected={order.id === selectedId}
        onSelect={onSelect}
      />
    ),
    [queuedIds, selectedId, onSelect],
  );

  const emptyState = search ? (
    <NoMatchesState
      title="No matching orders"
      message="Only orders that are packed and labelled are listed here."
      onClearSearch={onClearSearch}
    />
  ) : (
    <EmptyState
      icon="outbox"
      title="Nothing to dispatch"
      message="Orders appear here once they are packed and labelled."
      action={{ label: 'See orders to pack', onPress: () => openTab('/orders?status=confirmed,packed') }}
    />
  );

  const boxCount = sumBy(readyOrders, (order) => order.boxMarks.length);
  return (
    <QueryList
      query={query}
      items={items}
      getItemKey={getRecordKey}
      renderItem={renderOrder}
      summary={`${formatCount(readyOrders.length, 'order')} ready · ${formatBoxCount(boxCount)}`}
      empty={emptyState}
    />
  );
}
