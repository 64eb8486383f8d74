import { useState, type ReactNode } from 'react';

import { ListRow, Section, SwitchRow } from '@/components/core';
import type { Connection } from '@/domain/imports/connections';
import type { WriteBackPreview } from '@/domain/imports/shopSync';
import { useImportShopProducts, usePreviewWriteBack, useUpdateConnection } from '@/hooks/useConnections';
import { formatCount, formatNumber } from '@/lib/format';
import { showToast } from '@/lib/toast';

import { WriteBackSheet } from './WriteBackSheet';

const MAX_LISTED_ID_COUNT = 10;

/** What only a WooCommerce connection can do. */
export function ShopSection({ connection }: { connection: Connection }): ReactNode {
  const params = { id: connection.id };
  const importProducts = useImportShopProducts();
  const previewWriteBack = usePreviewWriteBack();
  const updateConnection = useUpdateConnection();
  const [preview, setPreview] = useState<WriteBackPreview | null>(null);

  async function handleWriteBackChange(isEnabled: boolean): Promise<void> {
    if (isEnabled) setPreview(await previewWriteBack.submit({ params }));
    else
      await updateConnection.submit({
        params,
        body: { isWriteBackEnabled: false, version: connection.version },
      });
  }

  async function handleProductImport(): Promise<void> {
    const summary = await importProducts.submit({ params });
    if (!summary) return;
    const { createdCount, existingCount, failedItemIds } = summary;
    const title = `${formatCount(createdCount, 'new product')} imported`;
    if (failedItemIds.length > 0) {
      const listedIds = failedItemIds.slice(0, MAX_LISTED_ID_COUNT).join(', ');
      showToast({
        type: 'error',
        title,
        message: `${formatNumber(failedItemIds.length)} couldn't be read. Check these IDs in the shop: ${listedIds}.`,
      });
    } else
      showToast({
        title,
        message: existingCount > 0 ? `${formatNumber(existingCount)} already here` : undefined,
      });
  }

  return (
    <>
      <Section title="WooCommerce">
        <ListRow
          icon="inventory-2"
          title="Import products"
          subtitle={
            importProducts.isPending
              ? 'Reading the shop…'
              : "Adds the shop's products that you don't have yet"
          }
          isDisabled={importProducts.isPending}
          onPress={() => void handleProductImport()}
        />
        <SwitchRow
          icon="cloud-upload"
          label="Update the shop"
          description={
            previewWriteBack.isPending
              ? 'Checking what would change…'
              : 'Sends back completed orders, tracking and stock'
          }
          isChecked={connection.isWriteBackEnabled}
          isDisabled={previewWriteBack.isPending || updateConnection.isPending}
          onChange={(isEnabled) => void handleWriteBackChange(isEnabled)}
        />
      </Section>
      {preview && (
        <WriteBackSheet connection={connection} preview={preview} onClose={() => setPreview(null)} />
      )}
    </>
  );
}
