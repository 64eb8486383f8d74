import { attemptAsync } from 'es-toolkit';
import { useState, type ComponentType, type ReactNode } from 'react';

import { ProductPicker } from '@/components/inventory/ProductPicker';
import { createUnknownCodeResult } from '@/lib/scanner/scanResults';
import { UnknownCodeSheet } from '@/components/inventory/UnknownCodeSheet';
import { LocationField } from '@/components/locations';
import type { ScanResult } from '@/components/scanner';
import { createProductMatcher, type ProductMatch } from '@/domain/barcodes/productMatcher';
import type { Scan } from '@/domain/barcodes/scan';
import { MAX_LINE_COUNT } from '@/domain/common/schemas';
import type { Product, ProductReference } from '@/domain/inventory/schemas';
import type { StockEntry } from '@/hooks/inventory/useStockEntry';
import { useIsOnline } from '@/hooks/useIsOnline';
import {
  createCodeSubject,
  findLine,
  isCodeLine,
  matchListedProduct,
  resolveCodeLine,
} from '@/lib/inventory/scanList';
import { lookUpProduct } from '@/store/productLookup';

import { ScanListScreen, type ScanListScreenProps } from './ScanListScreen';
import { formatListSize } from './scanListTexts';
import { StockEntryRow, type LineNoteProps } from './StockEntryRow';

interface StockEntryScreenProps extends Pick<
  ScanListScreenProps<never>,
  | 'title'
  | 'subtitle'
  | 'offlineUpdatedAt'
  | 'onBinScan'
  | 'scanHint'
  | 'isPaused'
  | 'submitButton'
  | 'disabledReason'
  | 'total'
> {
  entry: Pick<StockEntry, 'draft' | 'locationId'> & Partial<StockEntry>;
  backHref?: string;
  /** Matches a scan on the device, before the server is asked. */
  matchStoredProduct?: (scan: Scan) => ProductMatch<ProductReference> | null;
  /** Replaces the location field. Null for a task that needs no location. */
  fields?: ReactNode;
  /** The task does not go through the outbox, so every code must be matched before it is submitted. */
  isOnlineOnly?: boolean;
  minQty?: number;
  /** Shown beside each product's quantity. */
  LineNote?: ComponentType<LineNoteProps>;
}

/** A scan list to which any product can be added. */
export function StockEntryScreen({
  entry,
  backHref = '/inventory',
  matchStoredProduct,
  isOnlineOnly,
  minQty = 1,
  LineNote,
  ...screenProps
}: StockEntryScreenProps): ReactNode {
  const { draft, locationId, changeLocation } = entry;
  const { lines } = draft.value;
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [unknownScan, setUnknownScan] = useState<Scan | null>(null);
  const isOnline = useIsOnline();
  const isFull = lines.length >= MAX_LINE_COUNT;

  function getDisabledReason(): string | null | undefined {
    if (!locationId && screenProps.fields !== null) return 'Choose a location';
    if (isOnlineOnly && (!isOnline || lines.some(isCodeLine)))
      return 'Needs a connection. Your list is kept.';
    return screenProps.disabledReason;
  }

  async function handleScan(scan: Scan): Promise<ScanResult> {
    const listedMatch = matchListedProduct(draft.getValue(), scan);
    if (!listedMatch && isFull)
      return { outcome: 'mismatch', message: 'This list is full. Finish it, then start another.' };
    const localMatch = listedMatch ?? matchStoredProduct?.(scan);
    const [lookupError, match] = localMatch
      ? [null, localMatch]
      : await attemptAsync(() => lookUpProduct(scan));
    if (lookupError) {
      draft.actions.addCode(scan);
      return { outcome: 'match', message: 'Kept, to be matched once online' };
    }
    return match ? draft.addScan(match) : createUnknownCodeResult(scan, () => setUnknownScan(scan));
  }

  function addLinkedScan(scan: Scan, product: Product, packQty: number): void {
    const { key } = createCodeSubject(scan);
    const qty = createProductMatcher([product])(scan)?.qty ?? packQty;
    if (findLine(draft.getValue(), key)) draft.update((list) => resolveCodeLine(list, key, product, qty));
    else draft.actions.addProduct(product, qty);
  }

  return (
    <>
      <ScanListScreen
        fields={
          changeLocation && <LocationField isLabelHidden value={locationId} onChange={changeLocation} />
        }
        {...screenProps}
        backHref={backHref}
        draft={draft}
        onScan={handleScan}
        isPaused={screenProps.isPaused || isPickerOpen || unknownScan !== null}
        summary={formatListSize(draft.value) || 'Nothing scanned yet'}
        listAction={{
          label: 'Add product',
          icon: 'search',
          isDisabled: isFull,
          onPress: () => setIsPickerOpen(true),
        }}
        lines={lines}
        renderLine={(line) => (
          <StockEntryRow
            line={line}
            actions={draft.actions}
            min={minQty}
            locationId={locationId}
            LineNote={LineNote}
            onAddCode={setUnknownScan}
          />
        )}
        submitButton={{ ...screenProps.submitButton, isDisabled: lines.length === 0 }}
        disabledReason={getDisabledReason()}
      />
      <ProductPicker
        isOpen={isPickerOpen}
        defaultQty={minQty}
        locationId={locationId}
        onSelect={(item, qty) => draft.actions.addProduct({ ...item, barcodes: [] }, qty)}
        onClose={() => setIsPickerOpen(false)}
      />
      {unknownScan && (
        <UnknownCodeSheet
          code={unknownScan.text}
          onLinked={(product, packQty) => addLinkedScan(unknownScan, product, packQty)}
          onClose={() => setUnknownScan(null)}
        />
      )}
    </>
  );
}
