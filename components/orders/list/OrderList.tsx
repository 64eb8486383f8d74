import { sumBy } from 'es-toolkit';
import { router } from 'expo-router';
import { useCallback, type ReactNode } from 'react';

import { EmptyState, getRecordKey, IconButton, PagedList, Prerender } from '@/components/core';
import { ScreenLayout } from '@/components/shell';
import { OrderFileMenu } from '@/components/spreadsheets';
import type { OrderSummary } from '@/domain/orders/schemas';
import { useQueuedDispatchIds } from '@/hooks/useDispatch';
import { prefetchOrder, useOrders } from '@/hooks/useOrders';
import { usePermission } from '@/hooks/useSession';

import { OrderScreen } from '../detail/OrderScreen';
import { OrderCard } from '../OrderCard';
import { ActiveOrderFilters } from './ActiveOrderFilters';
import { BulkActionBar } from './BulkActionBar';
import { OrderToolbar } from './OrderToolbar';
import { SelectionToolbar } from './SelectionToolbar';
import { useOrderFilters } from './useOrderFilters';
import { useOrderSelection } from './useOrderSelection';

interface OrderListProps {
  selectedId: string | undefined;
  onOpenOrder: (id: string) => void;
}

function openNewOrder(): void {
  router.push('/order/new');
}

export function OrderList({ selectedId, onOpenOrder }: OrderListProps): ReactNode {
  const canManage = usePermission('orders.manage');
  const filterState = useOrderFilters();
  const { search, filters, filterCount, setFilters, clearSearchAndFilters } = filterState;
  const query = useOrders({ ...filters, search });
  const pages = query.data?.pages ?? [];
  const firstOrder = pages[0]?.items[0];
  const queuedDispatchIds = useQueuedDispatchIds();
  const selection = useOrderSelection(pages);
  const { checkedIds, toggleOrder } = selection;

  const renderOrder = useCallback(
    (order: OrderSummary) => (
      <OrderCard
        order={order}
        isSelected={order.id === selectedId}
        isChecked={checkedIds?.has(order.id)}
        isDispatchQueued={queuedDispatchIds.has(order.id)}
        onPress={checkedIds ? toggleOrder : onOpenOrder}
        onLongPress={toggleOrder}
      />
    ),
    [selectedId, checkedIds, queuedDispatchIds, toggleOrder, onOpenOrder],
  );

  const emptyState =
    search || filterCount > 0 ? (
      <EmptyState
        icon="search-off"
        title="No matching orders"
        message="Try another order number or customer name, or fewer filters."
        action={{ label: 'Clear filters', variant: 'secondary', onPress: clearSearchAndFilters }}
      />
    ) : (
      <EmptyState
        icon="receipt-long"
        title="No orders yet"
        message={
          canManage
            ? 'Fetch them from your shops, or enter a phone or store order.'
            : 'They appear here once the office enters or fetches them.'
        }
        action={
          canManage
            ? { label: 'Create an order', icon: 'add', variant: 'outlined', onPress: openNewOrder }
            : undefined
        }
      />
    );

  return (
    <ScreenLayout
      title="Sales Orders"
      isScrollable={false}
      actions={
        canManage ? (
          <IconButton icon="add" label="New order" shortcut="create" onPress={openNewOrder} />
        ) : (
          <OrderFileMenu query={{ ...filters, search }} />
        )
      }
      toolbar={
        <>
          <OrderToolbar
            filterState={filterState}
            hasOrders={firstOrder !== undefined}
            isSelecting={checkedIds !== null}
            onStartSelection={selection.startSelection}
          />
          {checkedIds && (
            <SelectionToolbar
              selection={selection}
              loadedCount={query.hasNextPage ? sumBy(pages, (page) => page.items.length) : undefined}
            />
          )}
        </>
      }
      footer={checkedIds && <BulkActionBar orders={selection.checkedOrders} onOpenOrder={onOpenOrder} />}
    >
      <PagedList
        query={query}
        getItemKey={getRecordKey}
        renderItem={renderOrder}
        selection={selection.listSelection}
        empty={emptyState}
        header={
          filterCount > 0 && (
            <ActiveOrderFilters
              filters={filters}
              customerName={firstOrder?.customerName}
              onChange={setFilters}
            />
          )
        }
      />
      {firstOrder && (
        <Prerender prefetch={() => prefetchOrder(firstOrder.id)}>
          <OrderScreen id={firstOrder.id} />
        </Prerender>
      )}
    </ScreenLayout>
  );
}
