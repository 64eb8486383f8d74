import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { ListRow, Sheet } from '@/components/core';
import { extractProductCode } from '@/domain/inventory/productCodes';
import type { Product } from '@/domain/inventory/schemas';
import { usePermission } from '@/hooks/useSession';

import { LinkBarcodeSheet } from './LinkBarcodeSheet';
import { UNKNOWN_CODE_RESULT } from '@/lib/scanner/scanResults';

interface UnknownCodeSheetProps {
  code: string;
  onLinked: (product: Product, packQty: number) => void;
  onClose: () => void;
}

/** Offers what the user's role can do about a code that no product has. Mount it only while it is open. */
export function UnknownCodeSheet({ code, onLinked, onClose }: UnknownCodeSheetProps): ReactNode {
  const canLink = usePermission('warehouse.operate');
  const canCreate = usePermission('products.manage');
  const [isLinking, setIsLinking] = useState(!canCreate);
  const barcode = extractProductCode(code);
  if (isLinking) return <LinkBarcodeSheet code={barcode} onLinked={onLinked} onClose={onClose} />;

  function openNewProduct(): void {
    onClose();
    router.push({ pathname: '/product/new', params: { barcode } });
  }

  return (
    <Sheet isOpen isFullBleed title={UNKNOWN_CODE_RESULT.message} subtitle={barcode} onClose={onClose}>
      {canLink && (
        <ListRow
          icon="link"
          title="Link to a product"
          subtitle="Add it to a product's barcodes"
          onPress={() => setIsLinking(true)}
        />
      )}
      <ListRow
        icon="add"
        title="New product"
        subtitle="Create a product with this barcode"
        onPress={openNewProduct}
      />
    </Sheet>
  );
}
