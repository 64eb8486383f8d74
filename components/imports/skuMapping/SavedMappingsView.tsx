import { useState, type ReactNode } from 'react';

import {
  ConfirmDialog,
  EmptyState,
  IconButton,
  ListRow,
  NoMatchesState,
  PagedList,
  Text,
} from '@/components/core';
import { ScreenLayout } from '@/components/shell';
import type { SkuMapping } from '@/domain/imports/skuMapping';
import { useDeleteSkuMapping, useSkuMappings } from '@/hooks/useImports';
import { setSearchParam } from '@/lib/navigation';

export function SavedMappingsView({ search, toolbar }: { search: string; toolbar: ReactNode }): ReactNode {
  const query = useSkuMappings(search);
  const deleteMapping = useDeleteSkuMapping();
  const [mappingToDelete, setMappingToDelete] = useState<SkuMapping | null>(null);

  async function confirmDeletion({ id }: SkuMapping): Promise<void> {
    await deleteMapping.submit({ params: { id } });
    setMappingToDelete(null);
  }

  return (
    <ScreenLayout title="Map SKUs" backHref="/orders" isScrollable={false} toolbar={toolbar}>
      <PagedList
        query={query}
        getItemKey={(mapping) => mapping.id}
        renderItem={(mapping) => (
          <ListRow
            isCard
            title={mapping.sourceTitle}
            subtitle={`${mapping.sourceSku ?? 'No SKU'} · ${mapping.connectionName}`}
            action={
              <IconButton
                icon="link-off"
                label={`Remove the mapping of ${mapping.sourceTitle}`}
                onPress={() => setMappingToDelete(mapping)}
              />
            }
          >
            <Text color="accent">{`${mapping.quantityMultiplier} × ${mapping.product.name} (${mapping.product.sku})`}</Text>
          </ListRow>
        )}
        empty={
          search ? (
            <NoMatchesState title="No matching items" onClearSearch={() => setSearchParam('')} />
          ) : (
            <EmptyState
              icon="link"
              title="No mappings yet"
              message="An item that has the same SKU as your product needs no mapping."
            />
          )
        }
      />
      {mappingToDelete && (
        <ConfirmDialog
          isOpen
          isDestructive
          icon="link-off"
          title="Remove this mapping?"
          message="The next order with this item will wait for a new mapping. Earlier orders keep their product."
          confirmLabel="Remove"
          isLoading={deleteMapping.isPending}
          onConfirm={() => void confirmDeletion(mappingToDelete)}
          onClose={() => setMappingToDelete(null)}
        />
      )}
    </ScreenLayout>
  );
}
