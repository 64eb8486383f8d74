import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { ActionBar, Banner, Button, Sheet } from '@/components/core';
import type { ImportSummary } from '@/domain/imports/summary';
import { useUnmappedItems } from '@/hooks/useImports';
import { formatCount } from '@/lib/format';

import { ImportSummaryView } from '../ImportSummaryView';
import { formatImportedCount } from '../summaryText';

export function ImportSummarySheet({
  summary,
  onClose,
}: {
  summary: ImportSummary;
  onClose: () => void;
}): ReactNode {
  const { needsReviewCount, updatedCount } = summary;
  const unmappedItems = useUnmappedItems({});
  const hasUnmappedItems = updatedCount === 0 || Boolean(unmappedItems.data?.totalCount);

  function openReview(): void {
    onClose();
    router.navigate(hasUnmappedItems ? '/sku-mapping' : '/orders?needsReview=true');
  }

  return (
    <Sheet
      isOpen
      title={formatImportedCount(summary)}
      onClose={onClose}
      footer={
        <ActionBar>
          <Button label="Done" variant={needsReviewCount > 0 ? 'secondary' : 'primary'} onPress={onClose} />
          {needsReviewCount > 0 && (
            <Button label={hasUnmappedItems ? 'Map SKUs' : 'Review orders'} onPress={openReview} />
          )}
        </ActionBar>
      }
    >
      {needsReviewCount > 0 && (
        <Banner
          tone="warning"
          icon="flag"
          title={`${formatCount(needsReviewCount, 'order needs', 'orders need')} review`}
          message={
            hasUnmappedItems
              ? 'Some items match none of your products. Map each one once, and it is remembered.'
              : 'Check what changed in the shop.'
          }
        />
      )}
      <ImportSummaryView summary={summary} />
    </Sheet>
  );
}
