import type { UseQueryResult } from '@tanstack/react-query';
import { difference, union } from 'es-toolkit';
import { useMemo, useState, type ReactNode } from 'react';

import { Banner, EmptyState, PagedList, RefreshErrorBanner, Section } from '@/components/core';
import { isGroupedByLocation, type OrderMarkerList, type UnplannedOrder } from '@/domain/planning/schemas';
import type { ListQueryResult } from '@/hooks/useApiQuery';
import { formatCount, formatNumber } from '@/lib/format';

import { OrderPinSheet } from '../OrderPinSheet';
import { UnplannedOrderRow } from './UnplannedOrderRow';

interface UnplannedOrderListProps {
  query: ListQueryResult<UnplannedOrder>;
  /** Has the filters of `query`. The count and "Select all" use it, so that they cover every page. */
  markersQuery: UseQueryResult<OrderMarkerList>;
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
  markersQuery,
  date,
  header,
  selectedIds,
  onSelect,
  onToggle,
  onClearFilters,
}: UnplannedOrderListProps): ReactNode {
  const { items: markers = [], totalCount = 0 } = markersQuery.data ?? {};
  const [pinOrder, setPinOrder] = useState<UnplannedOrder | null>(null);
  const selectedIdSet = useMemo(() => new Set(selectedIds), [selectedIds]);
  const isGrouped = isGroupedByLocation(markersQuery.data);
  const listedIds = isGrouped ? selectedIds : markers.map((marker) => marker.id);
  const selectionAction = listedIds.every((id) => selectedIdSet.has(id))
    ? { label: 'Select none', onPress: () => onSelect(difference(selectedIds, listedIds)) }
    : { label: 'Select all', onPress: () => onSelect(union(selectedIds, listedIds)) };

  return (
    <>
      <PagedList
        query={query}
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
        header={
          <>
            {markersQuery.isError && !query.isError && <RefreshErrorBanner query={markersQuery} />}
            {header}
            {totalCount > 0 && (
              <Section
                title={formatCount(totalCount, 'unplanned order')}
                action={
                  markersQuery.isPlaceholderData || listedIds.length === 0 ? undefined : selectionAction
                }
              >
                {null}
              </Section>
            )}
            {totalCount > markers.length && (
              <Banner
                message={
                  isGrouped
                    ? 'Choose a location to see its orders on the map, or to select them all.'
                    : `The map and Select all cover the ${formatNumber(markers.length)} most urgent.`
                }
              />
            )}
          </>
        }
        empty={<NoOrders onClearFilters={onClearFilters} />}
      />
      {pinOrder && <OrderPinSheet order={pinOrder} onClose={() => setPinOrder(null)} />}
    </>
  );
}
