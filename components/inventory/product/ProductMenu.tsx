import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { ActionMenu, ConfirmDialog } from '@/components/core';
import { createStockTaskActions } from '@/components/inventory/stockTasks';
import { hasPermission } from '@/domain/auth/permissions';
import type { Product } from '@/domain/inventory/schemas';
import { summarizeProduct } from '@/domain/inventory/stockChanges';
import { useArchiveProduct } from '@/hooks/useProducts';
import { useCurrentUser } from '@/hooks/useSession';
import { formatCount } from '@/lib/format';

import { PrintLabelsSheet } from './PrintLabelsSheet';

export function ProductMenu({ product, locationId }: { product: Product; locationId?: string }): ReactNode {
  const { role } = useCurrentUser();
  const archiveProduct = useArchiveProduct();
  const [overlay, setOverlay] = useState<'labels' | 'archive' | null>(null);
  const { id } = product;
  const canManage = hasPermission(role, 'products.manage');
  const isActive = product.archivedAt === null;
  const { onHand } = summarizeProduct(product);
  const stockWarning = onHand > 0 ? `It still has ${formatCount(onHand, 'unit')} on hand. ` : '';

  async function handleArchive(): Promise<void> {
    await archiveProduct.submit({ params: { id } });
    setOverlay(null);
  }

  return (
    <>
      <ActionMenu
        label="Product actions"
        actions={[
          canManage && {
            label: 'Edit product',
            icon: 'edit',
            onPress: () => router.push(`/product/${id}/edit`),
          },
          isActive &&
            hasPermission(role, 'purchasing.manage') && {
              label: 'Order more',
              icon: 'add-shopping-cart',
              onPress: () => router.push(`/purchase-order/new?productId=${id}`),
            },
          ...createStockTaskActions(role, ['counter_sale', 'transfer'], { productId: id, locationId }),
          { label: 'Print barcodes', icon: 'print', onPress: () => setOverlay('labels') },
          canManage &&
            isActive && {
              label: 'Archive product',
              icon: 'archive',
              isDestructive: true,
              onPress: () => setOverlay('archive'),
            },
        ]}
      />
      {overlay === 'labels' && <PrintLabelsSheet product={product} onClose={() => setOverlay(null)} />}
      <ConfirmDialog
        isOpen={overlay === 'archive'}
        isDestructive
        icon="archive"
        title="Archive this product?"
        message={`${stockWarning}It will be hidden from lists, alerts and new orders. You can restore it later.`}
        confirmLabel="Archive"
        isLoading={archiveProduct.isPending}
        onConfirm={() => void handleArchive()}
        onClose={() => setOverlay(null)}
      />
    </>
  );
}
