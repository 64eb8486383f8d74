import type { ReactNode } from 'react';

import { Button, FormNumberField, FormSheet, FormTextField } from '@/components/core';
import { openStockTask } from '@/components/inventory/stockTasks';
import { stockSettingsSchema, type Product } from '@/domain/inventory/schemas';
import { findStockLevel } from '@/domain/inventory/stockChanges';
import { useLocation } from '@/hooks/useLocations';
import { useUpdateStockSettings } from '@/hooks/useProducts';
import { usePermission } from '@/hooks/useSession';
import { useZodForm } from '@/hooks/useZodForm';
import { formatElapsedTime } from '@/lib/format';

interface StockSettingsSheetProps {
  product: Product;
  locationId: string;
  onClose: () => void;
}

export function StockSettingsSheet({ product, locationId, onClose }: StockSettingsSheetProps): ReactNode {
  const canOperate = usePermission('warehouse.operate');
  const canManage = usePermission('products.manage');
  const location = useLocation(locationId);
  const updateSettings = useUpdateStockSettings();
  const level = findStockLevel(product, locationId);
  const form = useZodForm(stockSettingsSchema, {
    binCode: level?.binCode ?? '',
    reorderPoint: level?.hasOwnReorderPoint ? level.reorderPoint : null,
  });

  const { dirtyFields, isDirty } = form.formState;

  // An unedited field is not sent, so that it cannot revert another user's change.
  const handleSubmit = form.handleSubmit(async ({ binCode, reorderPoint }) => {
    if (!isDirty) {
      onClose();
      return;
    }
    const savedProduct = await updateSettings.submit(
      {
        params: { id: product.id, locationId },
        body: { ...(dirtyFields.binCode && { binCode }), ...(dirtyFields.reorderPoint && { reorderPoint }) },
      },
      { form },
    );
    if (savedProduct) onClose();
  });

  function openCount(): void {
    onClose();
    openStockTask('count', { productId: product.id, locationId });
  }

  return (
    <FormSheet
      control={form.control}
      title={location?.name ?? 'Location'}
      subtitle={
        level?.lastCountedAt ? `Last counted ${formatElapsedTime(level.lastCountedAt)}` : 'Never counted here'
      }
      submitLabel="Save"
      onSubmit={handleSubmit}
      onClose={onClose}
    >
      <FormTextField
        control={form.control}
        name="binCode"
        label="Bin"
        hint={canOperate ? 'Where it is kept, such as A-03-2.' : 'Set by the warehouse or a manager.'}
        autoCapitalize="characters"
        autoCorrect={false}
        isDisabled={!canOperate}
      />
      <FormNumberField
        control={form.control}
        name="reorderPoint"
        label="Reorder point here"
        placeholder={String(product.reorderPoint)}
        hint={
          canManage ? "Leave blank to use the product's reorder point." : 'Set by the office or a manager.'
        }
        isDisabled={!canManage}
      />
      {canOperate && (
        <Button
          variant="secondary"
          isCompact
          icon="fact-check"
          label="Count here"
          isDisabled={isDirty}
          onPress={openCount}
        />
      )}
    </FormSheet>
  );
}
