import { partition, sumBy } from 'es-toolkit';
import { useCallback, useMemo, type ReactElement, type ReactNode } from 'react';

import { EmptyState, getRecordKey, ListSummary, QueryFallback, VirtualList } from '@/components/core';
import type { DispatchOrder } from '@/domain/dispatch/schemas';
import { useQueuedDispatchIds, useReadyOrders } from '@/hooks/useDispatch';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useOpenTab } from '@/hooks/useOpenTab';
import { filterBySearch } from '@/lib/filterBySearch';
import { formatCount } from '@/lib/format';

import { describeHandover, formatBoxCount, formatOrderNumbers } from './orderTexts';
import { ReadyOrderCard } from './ReadyOrderCard';

interface ReadyOrderListProps {
  search: string;
  /** Undefined lists every location. */
  locationId: string | undefined;
  selectedId: string | undefined;
  onSelect: (id: string) => void;
  onClearSearch: () => void;
}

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
}: ReadyOrderListProps): ReactNode {
  const query = useReadyOrders(locationId);
  const queuedIds = useQueuedDispatchIds();
  const openTab = useOpenTab();
  const isOutdated = !useIsOnline() || query.isError;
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

  function renderEmptyState(): ReactElement {
    if (!query.data) return <QueryFallback query={query} />;
    return search ? (
      <EmptyState
        icon="search-off"
        title="No matching orders"
        message="Only orders that are packed and labelled are listed here."
        action={{ label: 'Clear search', variant: 'secondary', onPress: onClearSearch }}
      />
    ) : (
      <EmptyState
        icon="outbox"
        title="Nothing to dispatch"
        message="Orders appear here once they are packed and labelled."
        action={{ label: 'See orders to pack', onPress: () => openTab('/orders?status=confirmed,packed') }}
      />
    );
  }

  const boxCount = sumBy(readyOrders, (order) => order.boxMarks.length);
  const header = query.data && (items.length > 0 || isOutdated) && (
    <ListSummary
      text={`${formatCount(readyOrders.length, 'order')} ready · ${formatBoxCount(boxCount)}`}
      updatedAt={query.dataUpdatedAt}
      isOutdated={isOutdated}
    />
  );
  return (
    <VirtualList
      items={items}
      getItemKey={getRecordKey}
      renderItem={renderOrder}
      header={header}
      empty={renderEmptyState()}
      onRefresh={() => query.refetch()}
    />
  );
}
