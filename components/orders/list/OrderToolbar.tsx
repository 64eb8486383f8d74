import { memo, useState, type ReactNode } from 'react';

import { IconButton, Row, SearchBar, Stack } from '@/components/core';
import { ImportOrdersActions } from '@/components/imports';
import { OrderFileMenu } from '@/components/spreadsheets';
import { usePermission } from '@/hooks/useSession';

import { OrderFilterSheet } from './OrderFilterSheet';
import type { OrderFilterState } from './useOrderFilters';

interface OrderToolbarProps {
  filterState: OrderFilterState;
  hasOrders: boolean;
  isSelecting: boolean;
  onStartSelection: () => void;
}

/** Memoised, so that a page that arrives during a scroll does not render it. */
export const OrderToolbar = memo(function OrderToolbar({
  filterState: { search, filters, filterCount, setSearch, setFilters },
  hasOrders,
  isSelecting,
  onStartSelection,
}: OrderToolbarProps): ReactNode {
  const canManage = usePermission('orders.manage');
  const [isFilterSheetOpen, setIsFilterSheetOpen] = useState(false);
  return (
    <>
      <SearchBar
        label="Search orders"
        placeholder="Number or name"
        value={search}
        onChange={setSearch}
        filterCount={filterCount}
        onOpenFilters={() => setIsFilterSheetOpen(true)}
        actions={
          !isSelecting && (
            <IconButton
              variant="secondary"
              icon="checklist"
              label="Select orders"
              isDisabled={!hasOrders}
              onPress={onStartSelection}
            />
          )
        }
      />
      {canManage && !isSelecting && (
        <Row gap="sm" align="start">
          <Stack isFlexible gap="sm">
            <ImportOrdersActions />
          </Stack>
          <OrderFileMenu query={{ ...filters, search }} variant="secondary" />
        </Row>
      )}
      <OrderFilterSheet
        isOpen={isFilterSheetOpen}
        value={filters}
        onApply={setFilters}
        onClose={() => setIsFilterSheetOpen(false)}
      />
    </>
  );
});
