import { useMemo } from 'react';

import type { ProductMatch } from '@/domain/barcodes/productMatcher';
import type { Scan } from '@/domain/barcodes/scan';
import { MAX_QTY } from '@/domain/common/schemas';
import type { ProductReference } from '@/domain/inventory/schemas';
import { useDraft, type Draft } from '@/hooks/useDraft';
import {
  addToLine,
  createCodeSubject,
  createProductSubject,
  EMPTY_SCAN_LIST,
  findLine,
  removeLine,
  scanListSchema,
  setLineQty,
  updateLine,
  type ScanList,
} from '@/lib/inventory/scanList';
import { createAddedResult, createInvalidQtyResult } from '@/lib/scanner/scanResults';
import type { ScanResult } from '@/lib/scanner/types';
import { serverClock } from '@/store/serverClock';

export interface ScanListActions {
  addProduct: (product: ProductReference, qty: number) => void;
  addCode: (scan: Scan) => void;
  setQty: (key: string, qty: number) => void;
  markQtyInvalid: (key: string) => void;
  removeLine: (key: string) => void;
}

export interface ScanListDraft extends Draft<ScanList> {
  /** Keeps its identity between scans, so that unchanged rows do not render. */
  actions: ScanListActions;
  hasInput: boolean;
  /** Adds a scan's units to its product's line, up to `maxQty`, and describes the result. */
  addScan: (match: ProductMatch<ProductReference>, maxQty?: number) => ScanResult;
}

function getCorrectedTime(): string {
  return new Date(serverClock.getTimeMs()).toISOString();
}

export function useScanList(draftKey: string, initialList = EMPTY_SCAN_LIST): ScanListDraft {
  const draft = useDraft(draftKey, scanListSchema, initialList);
  const { update } = draft;
  const actions = useMemo(
    (): ScanListActions => ({
      addProduct: (product, qty) =>
        update((list) => addToLine(list, createProductSubject(product), qty, getCorrectedTime())),
      addCode: (scan) => update((list) => addToLine(list, createCodeSubject(scan), 1, getCorrectedTime())),
      setQty: (key, qty) => update((list) => setLineQty(list, key, qty, getCorrectedTime())),
      markQtyInvalid: (key) => update((list) => updateLine(list, key, { hasInvalidQty: true })),
      removeLine: (key) => update((list) => removeLine(list, key)),
    }),
    [update],
  );
  function addScan({ product, qty }: ProductMatch<ProductReference>, maxQty?: number): ScanResult {
    const line = findLine(draft.getValue(), product.id);
    const lineQty = (line?.qty ?? 0) + qty;
    if (line?.hasInvalidQty || lineQty > MAX_QTY) return createInvalidQtyResult(product.name);
    if (lineQty > (maxQty ?? MAX_QTY))
      return { outcome: 'mismatch', message: `Not counted: more ${product.name} than expected` };
    actions.addProduct(product, qty);
    return createAddedResult(product.name, qty, lineQty, maxQty);
  }

  return {
    ...draft,
    actions,
    addScan,
    hasInput: draft.value !== initialList && draft.value.lines.length > 0,
  };
}
