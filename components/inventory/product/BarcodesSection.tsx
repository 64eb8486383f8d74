import { useState, type ReactNode } from 'react';

import { ConfirmDialog, IconButton, ListRow, Section } from '@/components/core';
import { LinkBarcodeSheet } from '@/components/inventory/LinkBarcodeSheet';
import { formatPackQty } from '@/components/inventory/stockTexts';
import type { LinkBarcode, Product } from '@/domain/inventory/schemas';
import { useUnlinkBarcode } from '@/hooks/useProducts';
import { usePermission } from '@/hooks/useSession';

export function BarcodesSection({ product }: { product: Product }): ReactNode {
  const canLink = usePermission('warehouse.operate');
  const unlinkBarcode = useUnlinkBarcode();
  const [editedBarcode, setEditedBarcode] = useState<Partial<LinkBarcode> | null>(null);
  const [unlinkedCode, setUnlinkedCode] = useState('');

  async function handleUnlink(): Promise<void> {
    await unlinkBarcode.submit({ params: { id: product.id }, body: { code: unlinkedCode } });
    setUnlinkedCode('');
  }

  return (
    <>
      <Section
        title="Barcodes"
        action={canLink ? { label: 'Link barcode', onPress: () => setEditedBarcode({}) } : undefined}
        caption={
          product.barcodes.length === 0
            ? 'None yet. A label printed with the SKU also scans as this product.'
            : undefined
        }
      >
        {product.barcodes.map((barcode) => (
          <ListRow
            key={barcode.code}
            icon={barcode.packQty > 1 ? 'inventory-2' : 'qr-code'}
            tone="neutral"
            title={barcode.code}
            subtitle={formatPackQty(barcode.packQty)}
            onPress={canLink ? () => setEditedBarcode(barcode) : undefined}
            action={
              canLink && (
                <IconButton
                  icon="link-off"
                  label={`Unlink ${barcode.code}`}
                  onPress={() => setUnlinkedCode(barcode.code)}
                />
              )
            }
          />
        ))}
      </Section>
      {editedBarcode && (
        <LinkBarcodeSheet {...editedBarcode} product={product} onClose={() => setEditedBarcode(null)} />
      )}
      <ConfirmDialog
        isOpen={unlinkedCode !== ''}
        isDestructive
        title="Unlink this barcode?"
        message={`${unlinkedCode} will no longer scan as ${product.name}.`}
        confirmLabel="Unlink"
        isLoading={unlinkBarcode.isPending}
        onConfirm={() => void handleUnlink()}
        onClose={() => setUnlinkedCode('')}
      />
    </>
  );
}
