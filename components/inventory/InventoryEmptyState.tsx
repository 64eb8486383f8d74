import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { EmptyState } from '@/components/core';
import { useImportAction } from '@/components/spreadsheets';
import type { InventoryFilters } from '@/domain/inventory/schemas';
import { usePermission } from '@/hooks/useSession';

interface InventoryEmptyStateProps {
  search: string;
  filters: InventoryFilters;
  onClearFilters: () => void;
}

export function InventoryEmptyState({
  search,
  filters,
  onClearFilters,
}: InventoryEmptyStateProps): ReactNode {
  const canManage = usePermission('products.manage');
  const productImportAction = useImportAction('products');
  const stockImportAction = useImportAction('stock');
  const action = { label: 'Clear filters', variant: 'secondary', onPress: onClearFilters } as const;
  if (search) {
    return (
      <EmptyState
        icon="search-off"
        title="No matching products"
        message="Check the spelling, or try fewer letters."
        action={action}
      />
    );
  }
  if (filters.isArchived) return <EmptyState icon="archive" title="No archived products" action={action} />;
  if (filters.isLowStock) {
    return (
      <EmptyState
        icon="check-circle"
        tone="success"
        title="Nothing is low"
        message="Everything in stock is above its reorder point."
        action={action}
      />
    );
  }
  if (filters.binCode)
    return <EmptyState icon="shelves" title={`Nothing is kept in bin ${filters.binCode}`} action={action} />;
  if (filters.locationId) {
    return (
      <EmptyState
        icon="place"
        title="Nothing stocked here"
        message="Count, receive or transfer stock to this location."
        secondaryAction={stockImportAction}
        action={action}
      />
    );
  }
  return (
    <EmptyState
      icon="inventory-2"
      title="No products yet"
      message={canManage ? 'Add what you sell, then count it in.' : 'The office or a manager can add them.'}
      action={canManage ? { label: 'Add a product', onPress: () => router.push('/product/new') } : undefined}
      secondaryAction={productImportAction}
    />
  );
}
