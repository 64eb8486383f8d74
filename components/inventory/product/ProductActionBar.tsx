import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { ActionBar, Button } from '@/components/core';
import { openStockTask } from '@/components/inventory/stockTasks';
import type { Product } from '@/domain/inventory/schemas';
import { useRestoreProduct } from '@/hooks/useProducts';
import { usePermission } from '@/hooks/useSession';

export function ProductActionBar({
  product,
  locationId,
}: {
  product: Product;
  locationId?: string;
}): ReactNode {
  const canOperate = usePermission('warehouse.operate');
  const canManage = usePermission('products.manage');
  const restoreProduct = useRestoreProduct();
  const { id } = product;

  if (product.archivedAt && canManage) {
    return (
      <ActionBar>
        <Button
          icon="unarchive"
          label="Restore product"
          isLoading={restoreProduct.isPending}
          onPress={() => void restoreProduct.submit({ params: { id } })}
        />
      </ActionBar>
    );
  }
  if (!canOperate) {
    return (
      <ActionBar>
        <Button icon="edit" label="Edit product" onPress={() => router.push(`/product/${id}/edit`)} />
      </ActionBar>
    );
  }
  return (
    <ActionBar>
      <Button
        variant="secondary"
        label="Adjust"
        onPress={() => openStockTask('adjustment', { productId: id, locationId })}
      />
      <Button
        icon="fact-check"
        label="Count"
        onPress={() => openStockTask('count', { productId: id, locationId })}
      />
    </ActionBar>
  );
}
