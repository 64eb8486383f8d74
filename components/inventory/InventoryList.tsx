import type { ReactElement, ReactNode } from 'react';

import { getRecordKey, PagedList } from '@/components/core';
import { statuses } from '@/constants';
import type { InventoryFilters, InventoryItem } from '@/domain/inventory/schemas';
import { applyChangesToItem } from '@/domain/inventory/stockChanges';
import { useLocations } from '@/hooks/useLocations';
import { usePendingStockChanges } from '@/hooks/usePendingStockChanges';
import { useInventoryList } from '@/hooks/useProducts';
import { getCachedProduct } from '@/store/productLookup';

import { InventoryRow } from './InventoryRow';

interface InventoryListProps {
  search: string;
  filters: InventoryFilters;
  empty: ReactElement;
  header?: ReactNode;
  selectedId?: string;
  onSelect: (item: InventoryItem) => void;
}

export function InventoryList({
  search,
  filters,
  empty,
  header,
  selectedId,
  onSelect,
}: InventoryListProps): ReactNode {
  const query = useInventoryList({ ...filters, search });
  const changesByProductId = usePendingStockChanges();
  const locations = useLocations().data ?? [];

  function getLowStockLabel({ lowStockLocationIds }: InventoryItem): string | null {
    if (lowStockLocationIds.length === 0 || filters.isArchived) return null;
    if (lowStockLocationIds.length > 1) return `Low stock at ${lowStockLocationIds.length} locations`;
    const location = locations.find(({ id }) => lowStockLocationIds.includes(id));
    const isAmbiguous = !filters.locationId && locations.length > 1;
    return isAmbiguous && location ? `Low stock at ${location.name}` : statuses.flag.lowStock.label;
  }

  function renderItem(item: InventoryItem): ReactElement {
    const changes = changesByProductId[item.id];
    return (
      <InventoryRow
        item={
          changes ? applyChangesToItem(item, changes, filters.locationId, getCachedProduct(item.id)) : item
        }
        lowStockLabel={getLowStockLabel(item)}
        isQueued={changes !== undefined}
        isSelected={item.id === selectedId}
        onSelect={onSelect}
      />
    );
  }

  return (
    <PagedList
      query={query}
      getItemKey={getRecordKey}
      renderItem={renderItem}
      empty={empty}
      header={header}
    />
  );
}
