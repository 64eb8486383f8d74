import { router, useLocalSearchParams, type Href } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { z } from 'zod';

import {
  ActionBar,
  ActionMenu,
  Button,
  ChipRow,
  EmptyState,
  FilterChip,
  getRecordKey,
  PagedList,
  SearchBar,
  SplitView,
} from '@/components/core';
import { LocationFilterChip } from '@/components/locations';
import { ScreenLayout } from '@/components/shell';
import { useExportAction, useImportAction } from '@/components/spreadsheets';
import { AWAITED_STATUSES } from '@/domain/purchasing/purchaseOrders';
import type { PurchaseOrderListQuery } from '@/domain/purchasing/requests';
import { useBusinessClock } from '@/hooks/useBusinessClock';
import { usePurchaseOrders } from '@/hooks/usePurchaseOrders';
import { useSplitSelection } from '@/hooks/useSplitSelection';
import { formatEnumLabel } from '@/lib/format';
import { setSearchParam } from '@/lib/navigation';

import { PurchaseOrderScreen } from './detail/PurchaseOrderScreen';
import { PurchaseOrderCard } from './PurchaseOrderCard';

const viewSchema = z.enum(['open', 'overdue', 'received', 'closed', 'all']);

const filtersByView: Record<z.infer<typeof viewSchema>, Partial<PurchaseOrderListQuery>> = {
  open: { status: [...AWAITED_STATUSES], sort: 'expected_date' },
  overdue: { isOverdue: true, sort: 'expected_date' },
  received: { status: ['received'] },
  closed: { status: ['closed'] },
  all: {},
};

function getDetailHref(id: string): Href {
  return `/purchase-order/${id}`;
}

export function PurchasingScreen(): ReactNode {
  const params = useLocalSearchParams<{ view?: string; search?: string; locationId?: string }>();
  const { search, locationId } = params;
  // A search covers every status unless the user has chosen one.
  const view = viewSchema.catch(search ? 'all' : 'open').parse(params.view);
  const filters = { ...filtersByView[view], search, locationId };
  const query = usePurchaseOrders(filters);
  const importAction = useImportAction('purchase-orders');
  const exportAction = useExportAction('exportPurchaseOrders', { query: filters });
  const { selectedId, selectItem } = useSplitSelection(getDetailHref);
  const { today } = useBusinessClock();

  function renderEmptyState(): ReactElement {
    if (!search && !locationId) {
      return (
        <EmptyState
          icon="shopping-cart"
          title={view === 'all' ? 'No purchase orders yet' : `No ${view} purchase orders`}
          message="Reorder shows what is running low and orders it in one step."
          secondaryAction={importAction}
        />
      );
    }
    return (
      <EmptyState
        icon="search-off"
        title="No matching purchase orders"
        message="Search by number, supplier, reference or a whole SKU."
        action={{
          label: 'Clear filters',
          variant: 'secondary',
          onPress: () => router.setParams({ search: undefined, locationId: undefined, view: undefined }),
        }}
      />
    );
  }

  const list = (
    <ScreenLayout
      title="Purchasing"
      backHref="/more"
      isScrollable={false}
      actions={<ActionMenu actions={[importAction, exportAction]} />}
      toolbar={
        <SearchBar
          label="Search purchase orders"
          placeholder="Number, supplier or SKU"
          value={search ?? ''}
          onChange={setSearchParam}
        />
      }
      footer={
        <ActionBar>
          <Button
            variant="secondary"
            label="Reorder"
            onPress={() => router.push({ pathname: '/reorder', params: locationId ? { locationId } : {} })}
          />
          <Button
            label="New order"
            icon="add"
            shortcut="create"
            variant={selectedId ? 'secondary' : 'primary'}
            onPress={() => router.push('/purchase-order/new')}
          />
        </ActionBar>
      }
    >
      <PagedList
        query={query}
        getItemKey={getRecordKey}
        renderItem={(order) => (
          <PurchaseOrderCard
            order={order}
            today={today}
            isLocationShown={!locationId}
            isSelected={order.id === selectedId}
            onSelect={selectItem}
          />
        )}
        header={
          <ChipRow>
            {viewSchema.options.map((option) => (
              <FilterChip
                key={option}
                role="radio"
                label={formatEnumLabel(option)}
                isSelected={option === view}
                onPress={() => router.setParams({ view: option })}
              />
            ))}
            <LocationFilterChip value={locationId} onChange={(id) => router.setParams({ locationId: id })} />
          </ChipRow>
        }
        empty={renderEmptyState()}
      />
    </ScreenLayout>
  );
  return (
    <SplitView
      list={list}
      detail={selectedId ? <PurchaseOrderScreen key={selectedId} id={selectedId} isPane /> : null}
      placeholder={{
        icon: 'shopping-cart',
        title: 'No purchase order selected',
        message: "A purchase order's products and receipts appear here.",
      }}
    />
  );
}
