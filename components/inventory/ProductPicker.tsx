import { useState, type ReactNode } from 'react';

import { EmptyState, NoMatchesState, SearchBar, Sheet } from '@/components/core';
import { CameraToggleButton, ScannerViewfinder } from '@/components/scanner';
import type { InventoryItem } from '@/domain/inventory/schemas';
import { summarizeProduct } from '@/domain/inventory/stockChanges';
import { useToastScanner } from '@/hooks/scanner/useToastScanner';
import { useBreakpoints } from '@/hooks/useBreakpoints';
import { showErrorToast } from '@/lib/showErrorToast';

import { createActiveProductHandler } from './activeProductScans';
import { InventoryList } from './InventoryList';

interface ProductPickerProps {
  isOpen: boolean;
  title?: string;
  subtitle?: string;
  /** Shows the stock of this location instead of the sum of all. */
  locationId?: string | null;
  defaultQty?: number;
  /** `qty` is the scanned barcode's pack quantity, or `defaultQty` for a product chosen from the list. */
  onSelect: (item: InventoryItem, qty: number) => void;
  /** Also called after a choice, unless `isKeptOpen`. */
  onClose: () => void;
  isKeptOpen?: boolean;
}

function OpenProductPicker({
  title = 'Choose a product',
  subtitle,
  locationId,
  defaultQty = 1,
  isKeptOpen,
  onSelect,
  onClose,
}: ProductPickerProps): ReactNode {
  const { isDesktop } = useBreakpoints();
  const [search, setSearch] = useState('');
  const [isCameraOpen, setIsCameraOpen] = useState(false);

  function selectItem(item: InventoryItem, qty = defaultQty): void {
    if (!isKeptOpen) onClose();
    onSelect(item, qty);
  }

  const handleScan = createActiveProductHandler((product, qty) =>
    selectItem(summarizeProduct(product, locationId), qty),
  );

  /** A whole SKU or barcode chooses its product. Any other text remains as the search. */
  function submitCode(text: string): void {
    if (text !== '') handleScan({ text }).catch(showErrorToast);
  }
  useToastScanner(handleScan);

  return (
    <Sheet
      isOpen
      title={title}
      subtitle={subtitle}
      isScrollable={false}
      onClose={onClose}
      toolbar={
        <>
          <SearchBar
            label="Search products"
            placeholder="Name, SKU or barcode"
            autoFocus={isDesktop}
            value={search}
            onChange={setSearch}
            onSubmit={submitCode}
            actions={
              <CameraToggleButton label="Scan product" isOpen={isCameraOpen} onChange={setIsCameraOpen} />
            }
          />
          {isCameraOpen && <ScannerViewfinder hint="Scan a product's barcode" onScan={handleScan} />}
        </>
      }
    >
      <InventoryList
        search={search}
        filters={{ locationId: locationId || undefined }}
        onSelect={selectItem}
        empty={
          search ? (
            <NoMatchesState
              title="No matching products"
              message="Check the spelling, or try fewer letters."
              onClearSearch={() => setSearch('')}
            />
          ) : (
            <EmptyState
              icon="inventory-2"
              title="No products yet"
              message="Products are added in Inventory."
            />
          )
        }
      />
    </Sheet>
  );
}

/** Chooses an active product by search or scan. */
export function ProductPicker(props: ProductPickerProps): ReactNode {
  return props.isOpen ? <OpenProductPicker {...props} /> : null;
}
