import type { ReactNode } from 'react';

import { ConfirmDialog } from '@/components/core';
import type { UnmappedItem } from '@/domain/imports/skuMapping';
import { useSaveSkuMappings } from '@/hooks/useImports';
import { formatCount } from '@/lib/format';
import { getErrorMessage } from '@/lib/messages';

interface MapAllDialogProps {
  items: readonly UnmappedItem[];
  onMapped: () => void;
  onClose: () => void;
}

export function MapAllDialog({ items, onMapped, onClose }: MapAllDialogProps): ReactNode {
  const saveMappings = useSaveSkuMappings();
  const suggestedCount = items.filter((item) => item.suggestedProduct).length;
  const newCount = items.length - suggestedCount;
  const consequences = [
    newCount > 0 &&
      `This creates ${formatCount(newCount, 'product')} from the shop's details, with no stock. A price in another currency is left at zero.`,
    suggestedCount > 0 &&
      `${formatCount(suggestedCount, 'item is', 'items are')} mapped to the suggested product.`,
  ];

  async function mapItems(): Promise<void> {
    const mappings = items.map(
      ({ connectionId, sourceSku, sourceTitle, suggestedProduct, proposedProduct }) => ({
        connectionId,
        sourceSku,
        sourceTitle,
        ...(suggestedProduct ? { productId: suggestedProduct.id } : { newProduct: proposedProduct }),
      }),
    );
    if (await saveMappings.submit({ body: { mappings } }, { onError: () => undefined })) onMapped();
  }

  return (
    <ConfirmDialog
      isOpen
      icon="playlist-add"
      title={`Map ${formatCount(items.length, 'item')}?`}
      message={consequences.filter(Boolean).join(' ')}
      confirmLabel={newCount > 0 ? 'Create and map' : 'Map'}
      isLoading={saveMappings.isPending}
      errorMessage={saveMappings.error && getErrorMessage(saveMappings.error)}
      onConfirm={() => void mapItems()}
      onClose={onClose}
    />
  );
}
