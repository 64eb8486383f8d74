import { compact, sortBy, xor } from 'es-toolkit';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';

import {
  ActionBar,
  Banner,
  Button,
  EmptyState,
  LastUpdated,
  NoMatchesState,
  QueryFallback,
  Section,
  Text,
  VirtualList,
} from '@/components/core';
import type { WarehouseListProps } from '@/components/warehouse/WarehouseListProps';
import type { PickList } from '@/domain/picking/schemas';
import { useOpenPickLists, usePickableOrders } from '@/hooks/picking/usePickLists';
import { useStartPicking } from '@/hooks/picking/useStartPicking';
import { useBusinessClock } from '@/hooks/useBusinessClock';
import { useDefaultLocation } from '@/hooks/useDefaultLocation';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useLocation, useLocations } from '@/hooks/useLocations';
import { useOfflineUpdatedAt } from '@/hooks/useOfflineUpdatedAt';
import { useOpenTab } from '@/hooks/useOpenTab';
import { useCurrentUser } from '@/hooks/useSession';
import { filterBySearch } from '@/lib/filterBySearch';
import { formatCount } from '@/lib/format';

import { PickableOrderRow } from './PickableOrderRow';
import { PickListCard } from './PickListCard';

const BATCH_ORDER_COUNT = 10;

function getOrderSearchFields(order: { orderNumber: string; customerName: string }): string[] {
  return [order.orderNumber, order.customerName];
}

function getListSearchFields(list: PickList): string[] {
  return [list.number, list.assigneeName, ...list.orders.flatMap(getOrderSearchFields)];
}

/** The open pick lists, above the confirmed orders from which a new one is made. */
export function PickingQueue({
  search,
  locationId,
  selectedId,
  onSelect,
  onClearSearch,
}: WarehouseListProps): ReactNode {
  const user = useCurrentUser();
  const isOnline = useIsOnline();
  const openTab = useOpenTab();
  const { today } = useBusinessClock();
  const { defaultLocationId } = useDefaultLocation();
  const firstLocationId = useLocations().data?.[0]?.id;
  // A new list has one location, also while the open lists of every location are shown.
  const orderLocationId = locationId ?? defaultLocationId ?? firstLocationId ?? null;
  const orderLocation = useLocation(orderLocationId);
  const listQuery = useOpenPickLists(locationId);
  const { query: orderQuery, expandQuery, retryExpansion } = usePickableOrders(orderLocationId);
  const updateTimesMs = compact([listQuery.offlineUpdatedAt, useOfflineUpdatedAt(orderQuery)]);
  const [checkedIds, setCheckedIds] = useState<string[]>([]);
  const { startPicking, isStarting } = useStartPicking((id) => {
    setCheckedIds([]);
    onSelect(id);
  });

  const lists = sortBy(filterBySearch(listQuery.data ?? [], search, getListSearchFields), [
    (list) => Number(list.assigneeId !== user.id),
  ]);
  const waitingOrders = orderQuery.data?.items ?? [];
  const orders = filterBySearch(waitingOrders, search, getOrderSearchFields);
  const checkedOrders = waitingOrders.filter((order) => checkedIds.includes(order.orderId));
  const hasSelection = checkedOrders.length > 0;
  const nextOrders = orders.filter((order) => !order.isStockMissing).slice(0, BATCH_ORDER_COUNT);
  const batchOrderIds = (hasSelection ? checkedOrders : nextOrders).map((order) => order.orderId);

  const hasMoreOrders = orderQuery.data?.hasMore ?? false;
  const needsMoreOrders = hasMoreOrders && (search !== '' || nextOrders.length < BATCH_ORDER_COUNT);
  useEffect(() => {
    if (needsMoreOrders) expandQuery();
  }, [needsMoreOrders, expandQuery]);

  function renderEmptyState(): ReactElement | undefined {
    if (!orderQuery.data && orderLocationId)
      return (
        <QueryFallback query={orderQuery} sectionTitle={lists.length > 0 ? 'Orders to pick' : undefined} />
      );
    if (lists.length > 0 || retryExpansion) return undefined;
    return search ? (
      <NoMatchesState
        title="No matching orders"
        message="Only open pick lists and the next orders to pick are listed here."
        onClearSearch={onClearSearch}
      />
    ) : (
      <EmptyState
        icon="checklist"
        title="Nothing to pick"
        message="Orders appear here once they are confirmed and in stock."
        action={{ label: 'See orders', variant: 'secondary', onPress: () => openTab('/orders') }}
      />
    );
  }

  const isAgeShown = updateTimesMs.length > 0;
  const header = (lists.length + orders.length > 0 || isAgeShown) && (
    <>
      {isAgeShown && <LastUpdated at={Math.min(...updateTimesMs)} />}
      {lists.length > 0 && (
        <Section title="Open pick lists" variant="plain">
          {lists.map((list) => (
            <PickListCard key={list.id} list={list} isSelected={list.id === selectedId} onSelect={onSelect} />
          ))}
        </Section>
      )}
      {orders.length > 0 && (
        <Text role="heading" aria-level={2} variant="labelSmall" color="muted" isTabular>
          {`${orders.length}${hasMoreOrders && !search ? '+' : ''} to pick · ${locationId ? 'oldest due first' : (orderLocation?.name ?? '')}`}
        </Text>
      )}
    </>
  );
  return (
    <>
      <VirtualList
        items={orders}
        getItemKey={(order) => order.orderId}
        renderItem={(order) => (
          <PickableOrderRow
            order={order}
            today={today}
            isChecked={checkedIds.includes(order.orderId)}
            onToggle={(orderId) => setCheckedIds((ids) => xor(ids, [orderId]))}
          />
        )}
        selection={{ selectedKeys: checkedIds, onChange: setCheckedIds }}
        header={header}
        footer={
          retryExpansion && (
            <Banner
              tone="warning"
              message="Couldn't load more orders."
              action={{ label: 'Try again', onPress: retryExpansion }}
            />
          )
        }
        empty={renderEmptyState()}
        onEndReached={hasMoreOrders ? expandQuery : undefined}
        onRefresh={() => Promise.all([listQuery.refetch(), orderQuery.refetch()])}
      />
      {orderLocationId !== null && batchOrderIds.length > 0 && (
        <ActionBar hint={isOnline ? null : 'Starting a list needs a connection.'}>
          {hasSelection && <Button variant="secondary" label="Clear" onPress={() => setCheckedIds([])} />}
          <Button
            icon="checklist"
            label={
              hasSelection
                ? `Pick ${formatCount(batchOrderIds.length, 'order')}`
                : `Pick next ${batchOrderIds.length > 1 ? batchOrderIds.length : 'order'}`
            }
            isDisabled={!isOnline}
            isLoading={isStarting}
            onPress={() => void startPicking(orderLocationId, batchOrderIds)}
          />
        </ActionBar>
      )}
    </>
  );
}
