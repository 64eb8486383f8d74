import { useState, type ReactNode } from 'react';

import { EmptyState, SearchBar, Sheet } from '@/components/core';
import { CameraToggleButton, ScannerViewfinder, type ScanResult } from '@/components/scanner';
import type { Scan } from '@/domain/barcodes/scan';
import type { InventoryItem } from '@/domain/inventory/schemas';
import { summarizeProduct } from '@/domain/inventory/stockChanges';
import { useHardwareScanner } from '@/hooks/scanner/useHardwareScanner';
import { useResponsive } from '@/hooks/useResponsive';
import { showErrorToast } from '@/lib/showErrorToast';
import { lookUpProduct } from '@/store/productLookup';

import { InventoryList } from './InventoryList';
import { UNKNOWN_CODE_RESULT } from './scanResults';

interface ProductPickerProps {
  isOpen: boolean;
  title?: string;
  subtitle?: string;
  /** Shows the stock of this location instead of the sum of all. */
  locationId?: string | null;
  /** `qty` is the scanned barcode's pack quantity, or 1 for a product chosen from the list. */
  onSelect: (item: InventoryItem, qty: number) => void;
  /** Also called after a choice, unless `isKeptOpen`. */
  onClose: () => void;
  isKeptOpen?: boolean;
}

function OpenProductPicker({
  title = 'Choose a product',
  subtitle,
  locationId,
  isKeptOpen,
  onSelect,
  onClose,
}: ProductPickerProps): ReactNode {
  const { isDesktop } = useResponsive();
  const [search, setSearch] = useState('');
  const [isCameraOpen, setIsCameraOpen] = useState(false);

  function selectItem(item: InventoryItem, qty = 1): void {
    if (!isKeptOpen) onClose();
    onSelect(item, qty);
  }

  async function handleScan(scan: Scan): Promise<ScanResult> {
    const match = await lookUpProduct(scan);
    if (!match) return UNKNOWN_CODE_RESULT;
    const { product, qty } = match;
    if (product.archivedAt) return { outcome: 'mismatch', message: `${product.name} is archived` };
    selectItem(summarizeProduct(product, locationId), qty);
    return { outcome: 'match', message: product.name };
  }

  /** A whole SKU or barcode chooses its product. Any other text remains as the search. */
  function submitCode(text: string): void {
    setSearch(text);
    if (text !== '') handleScan({ text }).catch(showErrorToast);
  }
  useHardwareScanner((scan) => submitCode(scan.text));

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
            <EmptyState
              icon="search-off"
              title="No matching products"
              message="Check the spelling, or try fewer letters."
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
