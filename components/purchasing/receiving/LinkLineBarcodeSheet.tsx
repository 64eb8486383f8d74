import { useState, type ReactNode } from 'react';

import { EmptyState, getRecordKey, ListRow, SearchBar, Sheet, VirtualList } from '@/components/core';
import { LinkBarcodeSheet } from '@/components/inventory';
import type { Product } from '@/domain/inventory/schemas';
import type { PurchaseOrderLine } from '@/domain/purchasing/schemas';
import { filterBySearch } from '@/lib/filterBySearch';

import { getLineSearchFields } from './lineSearch';

interface LinkLineBarcodeSheetProps {
  code: string;
  lines: readonly PurchaseOrderLine[];
  onLinked: (product: Product) => void;
  onClose: () => void;
}

/** Links an unknown code to the product of one of `lines`. */
export function LinkLineBarcodeSheet({ lines, ...sheetProps }: LinkLineBarcodeSheetProps): ReactNode {
  const [search, setSearch] = useState('');
  const [product, setProduct] = useState<Pick<Product, 'id' | 'name'>>();
  if (product) return <LinkBarcodeSheet {...sheetProps} product={product} />;
  return (
    <Sheet
      isOpen
      isScrollable={false}
      title="Which product is it?"
      toolbar={<SearchBar label="Search this purchase order" value={search} onChange={setSearch} />}
      onClose={sheetProps.onClose}
    >
      <VirtualList
        items={filterBySearch(lines, search, getLineSearchFields)}
        getItemKey={getRecordKey}
        renderItem={({ productId, name, sku, barcodes }) => (
          <ListRow
            isCard
            title={name}
            subtitle={barcodes.length > 0 ? sku : `${sku} · No barcode yet`}
            onPress={() => setProduct({ id: productId, name })}
          />
        )}
        empty={<EmptyState icon="search-off" title="Not on this purchase order" />}
      />
    </Sheet>
  );
}
