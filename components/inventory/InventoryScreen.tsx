import { router, useLocalSearchParams, type Href } from 'expo-router';
import { useCallback, type ReactNode } from 'react';

import {
  ActionMenu,
  ActiveFilterChip,
  ChipRow,
  FilterChip,
  IconButton,
  SplitView,
  type MenuAction,
} from '@/components/core';
import { LocationFilterChip } from '@/components/locations';
import { ScreenLayout } from '@/components/shell';
import { useExportAction, useImportAction } from '@/components/spreadsheets';
import type { InventoryFilters, InventoryItem } from '@/domain/inventory/schemas';
import { useStockDrafts } from '@/hooks/inventory/useStockDrafts';
import { useDefaultLocation } from '@/hooks/useDefaultLocation';
import { useBreakpoints } from '@/hooks/useBreakpoints';
import { useCurrentUser, usePermission } from '@/hooks/useSession';
import { useSplitSelection } from '@/hooks/useSplitSelection';
import { setSearchParam } from '@/lib/navigation';

import { InventoryEmptyState } from './InventoryEmptyState';
import { InventoryList } from './InventoryList';
import { InventorySearchBar } from './InventorySearchBar';
import { ProductScreen } from './product';
import { StockDraftBanners } from './StockDraftBanners';
import { createStockTaskActions } from './stockTasks';

type InventoryParams = Partial<
  Record<'search' | 'isLowStock' | 'isArchived' | 'locationId' | 'binCode', string>
>;

const newProductAction: MenuAction = {
  label: 'New product',
  icon: 'add',
  onPress: () => router.push('/product/new'),
};

function setFlagParam(name: 'isLowStock' | 'isArchived', isSet: boolean): void {
  router.setParams({ [name]: isSet ? 'true' : undefined });
}

function clearFilters(): void {
  router.setParams({
    search: undefined,
    isLowStock: undefined,
    isArchived: undefined,
    locationId: undefined,
    binCode: undefined,
  });
}

export function InventoryScreen(): ReactNode {
  const { role } = useCurrentUser();
  const canManage = usePermission('products.manage');
  const { isPhone } = useBreakpoints();
  const { defaultLocationId } = useDefaultLocation();
  // A label list changes no stock and is kept after printing, so it is never unfinished work.
  const drafts = useStockDrafts().filter((draft) => draft.task !== 'labels');
  const { search = '', ...params } = useLocalSearchParams<InventoryParams>();
  const locationId = params.locationId || undefined;
  const binCode = params.binCode || undefined;
  const isLowStock = params.isLowStock === 'true';
  const isArchived = params.isArchived === 'true';
  const filters: InventoryFilters = {
    locationId,
    binCode,
    isLowStock: isLowStock || undefined,
    isArchived: isArchived || undefined,
    // A search also finds what the location has never stocked.
    isStocked: (locationId !== undefined && !search && !isLowStock) || undefined,
  };
  const query = { ...filters, search };
  const fileActions = [
    useImportAction('products'),
    useImportAction('stock'),
    useExportAction('exportInventory', { query }),
    useExportAction('exportStock', { query }, 'Export stock by location', 'One row per product and location'),
  ];

  const getProductHref = useCallback(
    (id: string): Href => ({ pathname: '/product/[id]', params: { id, locationId } }),
    [locationId],
  );
  const { selectedId, selectItem } = useSplitSelection(getProductHref);
  const handleSelect = useCallback((item: InventoryItem) => selectItem(item.id), [selectItem]);

  function showBin(scannedBinCode: string): void {
    clearFilters();
    router.setParams({ binCode: scannedBinCode, locationId: locationId ?? defaultLocationId ?? undefined });
  }

  const list = (
    <ScreenLayout
      title="Inventory"
      backHref="/more"
      isScrollable={false}
      actions={
        <>
          {canManage && !isPhone && <IconButton {...newProductAction} shortcut="create" />}
          <ActionMenu
            actions={[
              canManage && isPhone && newProductAction,
              ...createStockTaskActions(role, ['count', 'adjustment', 'counter_sale', 'labels'], {
                locationId,
              }),
              { label: 'Stocktakes', icon: 'checklist', onPress: () => router.push('/stocktakes') },
              {
                label: 'Bins',
                icon: 'shelves',
                onPress: () => router.push({ pathname: '/bins', params: { locationId } }),
              },
              { label: 'Transfers', icon: 'swap-horiz', onPress: () => router.push('/transfers') },
              !isArchived && {
                label: 'Archived products',
                icon: 'archive',
                onPress: () => setFlagParam('isArchived', true),
              },
              ...fileActions,
            ]}
          />
        </>
      }
      toolbar={
        <>
          <InventorySearchBar
            search={search}
            onSearchChange={setSearchParam}
            onOpenProduct={selectItem}
            onOpenBin={showBin}
          />
          <ChipRow>
            {binCode ? (
              <ActiveFilterChip
                label={`Bin ${binCode}`}
                onRemove={() => router.setParams({ binCode: undefined })}
              />
            ) : null}
            <FilterChip
              label="Low stock"
              icon="trending-down"
              isSelected={isLowStock}
              onPress={() => setFlagParam('isLowStock', !isLowStock)}
            />
            <LocationFilterChip value={locationId} onChange={(id) => router.setParams({ locationId: id })} />
            {isArchived && (
              <ActiveFilterChip label="Archived" onRemove={() => setFlagParam('isArchived', false)} />
            )}
          </ChipRow>
        </>
      }
    >
      <InventoryList
        search={search}
        filters={filters}
        selectedId={selectedId}
        onSelect={handleSelect}
        header={drafts.length > 0 && <StockDraftBanners drafts={drafts} />}
        empty={<InventoryEmptyState search={search} filters={filters} onClearFilters={clearFilters} />}
      />
    </ScreenLayout>
  );

  return (
    <SplitView
      list={list}
      detail={selectedId && <ProductScreen key={selectedId} id={selectedId} locationId={locationId} isPane />}
      placeholder={{
        icon: 'inventory-2',
        title: 'No product selected',
        message: 'A product opens here when you choose it or scan its barcode.',
      }}
    />
  );
}
