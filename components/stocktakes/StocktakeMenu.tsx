import { useState, type ReactNode } from 'react';

import { ActionMenu, ConfirmDialog } from '@/components/core';
import type { Stocktake } from '@/domain/stocktakes/schemas';
import { useCancelStocktake, useLineExport } from '@/hooks/stocktakes/useStocktakes';

import { lineViews } from './lineViews';

export function StocktakeMenu({
  stocktake,
  canCancel,
}: {
  stocktake: Stocktake;
  canCancel: boolean;
}): ReactNode {
  const lineExport = useLineExport();
  const cancelStocktake = useCancelStocktake();
  const [isConfirming, setIsConfirming] = useState(false);
  const params = { id: stocktake.id };
  return (
    <>
      <ActionMenu
        label="Stocktake actions"
        actions={[
          {
            label: 'Export differences',
            description: 'A CSV file, the largest first',
            icon: 'download',
            onPress: () => lineExport.save({ params, query: lineViews.variances.filters }),
          },
          {
            label: 'Export all products',
            description: 'A CSV file in bin order',
            icon: 'download',
            onPress: () => lineExport.save({ params, query: {} }),
          },
          canCancel && {
            label: 'Cancel stocktake',
            icon: 'cancel',
            isDestructive: true,
            onPress: () => setIsConfirming(true),
          },
        ]}
      />
      <ConfirmDialog
        isOpen={isConfirming}
        isDestructive
        title={`Cancel ${stocktake.number}?`}
        message="Stock stays as it is. Everyone's counts can still be read, but they can never be posted."
        confirmLabel="Cancel stocktake"
        dismissLabel="Keep it"
        isLoading={cancelStocktake.isPending}
        onConfirm={() => void cancelStocktake.submit({ params }).then(() => setIsConfirming(false))}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
