import { useState, type ReactNode } from 'react';

import { IconButton, SearchBar, Sheet } from '@/components/core';
import { ScannerViewfinder, type ScanResult } from '@/components/scanner';
import type { Scan } from '@/domain/barcodes/scan';
import { useToastScanner } from '@/hooks/scanner/useToastScanner';
import { showErrorToast } from '@/lib/showErrorToast';
import { lookUpProduct } from '@/store/productLookup';

import { createUnknownCodeResult } from '@/lib/scanner/scanResults';
import { UnknownCodeSheet } from './UnknownCodeSheet';

interface InventorySearchBarProps {
  search: string;
  onSearchChange: (search: string) => void;
  /** Receives the product of a scan, or of a whole code that was typed and submitted. */
  onOpenProduct: (id: string) => void;
  onOpenBin: (binCode: string) => void;
}

export function InventorySearchBar({
  search,
  onSearchChange,
  onOpenProduct,
  onOpenBin,
}: InventorySearchBarProps): ReactNode {
  const [isCameraOpen, setIsCameraOpen] = useState(false);
  const [unknownCode, setUnknownCode] = useState<string | null>(null);

  async function handleScan(scan: Scan): Promise<ScanResult> {
    const match = await lookUpProduct(scan);
    if (!match) {
      return createUnknownCodeResult(scan, () => {
        setIsCameraOpen(false);
        setUnknownCode(scan.text);
      });
    }
    setIsCameraOpen(false);
    onOpenProduct(match.product.id);
    return { outcome: 'match', message: match.product.name };
  }

  function handleBinScan(binCode: string): ScanResult {
    setIsCameraOpen(false);
    onOpenBin(binCode);
    return { outcome: 'match', message: `Bin ${binCode}` };
  }

  useToastScanner(handleScan, { onBinScan: handleBinScan });

  return (
    <>
      <SearchBar
        label="Search products"
        placeholder="Name, SKU or bin"
        value={search}
        onChange={onSearchChange}
        onSubmit={(text) => text && void handleScan({ text }).catch(showErrorToast)}
        actions={
          <IconButton
            variant="secondary"
            icon="qr-code-scanner"
            label="Scan product"
            onPress={() => setIsCameraOpen(true)}
          />
        }
      />
      <Sheet isOpen={isCameraOpen} title="Scan a product" onClose={() => setIsCameraOpen(false)}>
        <ScannerViewfinder
          hint="Scan a product or a bin label to see its stock"
          onScan={handleScan}
          onBinScan={handleBinScan}
        />
      </Sheet>
      {unknownCode !== null && (
        <UnknownCodeSheet
          code={unknownCode}
          onLinked={(product) => onOpenProduct(product.id)}
          onClose={() => setUnknownCode(null)}
        />
      )}
    </>
  );
}
