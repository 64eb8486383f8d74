import { attemptAsync } from 'es-toolkit';
import { useMemo, useState } from 'react';

import { normalizeCode } from '@/domain/barcodes/normalize';
import { getOwnCodeType } from '@/domain/barcodes/ownCodes';
import { createProductMatcher } from '@/domain/barcodes/productMatcher';
import type { Scan } from '@/domain/barcodes/scan';
import { MAX_QTY } from '@/domain/common/schemas';
import type { Product } from '@/domain/inventory/schemas';
import { getAllLines, getOutstandingQty } from '@/domain/purchasing/purchaseOrders';
import type { PurchaseOrderLine, ReceivingOrder } from '@/domain/purchasing/schemas';
import { formatCount } from '@/lib/format';
import { addScannedQty, getLastScannedLineId, undoAddition } from '@/lib/purchasing/receiptDraft';
import { createAddedResult, createInvalidQtyResult, UNKNOWN_CODE_RESULT } from '@/lib/scanner/scanResults';
import type { ScanHandler, ScanResult } from '@/lib/scanner/types';
import { cacheLineProduct } from '@/store/commands/purchasing';
import { lookUpProduct } from '@/store/productLookup';

import { getReceiptDraft, updateReceiptDraft } from './useReceiptDraft';

const DEFAULT_HINT = 'Scan each item or case';

export interface ReceiptScanner {
  handleScan: ScanHandler;
  undoLastAddition: () => void;
  /** Shown in place of the last scan's result each time `revision` changes. */
  hint: { text: string; revision: number };
  showHint: (text?: string) => void;
  /** The unknown code that the user chose to link to a product. */
  scanToLink: Scan | null;
  countLinkedScan: (scan: Scan, product: Product) => void;
  endLinking: () => void;
}

export function useReceiptScanner(
  order: ReceivingOrder,
  onLineChange: (lineId: string) => void,
): ReceiptScanner {
  const [hint, setHint] = useState({ text: DEFAULT_HINT, revision: 0 });
  const [scanToLink, setScanToLink] = useState<Scan | null>(null);
  const matchLine = useMemo(() => createProductMatcher(order.lines), [order.lines]);

  function showHint(text = DEFAULT_HINT): void {
    setHint(({ revision }) => ({ text, revision: revision + 1 }));
  }

  function countUnits(line: PurchaseOrderLine, addedQty: number): ScanResult {
    const previousQty = getReceiptDraft(order.id).qtyByLineId[line.id];
    const qty = (previousQty ?? 0) + addedQty;
    onLineChange(line.id);
    if (previousQty === null || qty > MAX_QTY) return createInvalidQtyResult(line.name);
    updateReceiptDraft(order.id, (draft) => addScannedQty(draft, line.id, addedQty));
    return createAddedResult(line.name, addedQty, qty, getOutstandingQty(line));
  }

  /** For a code that the cached lines lack. */
  function countProduct(product: Product, qty: number): ScanResult {
    const line = order.lines.find(({ productId }) => productId === product.id);
    if (!line) return { outcome: 'mismatch', message: `${product.name} is not on this purchase order` };
    cacheLineProduct(product);
    return countUnits(line, qty);
  }

  async function identifyScan(scan: Scan): Promise<ScanResult> {
    if (normalizeCode(scan.text) === order.number) {
      return { outcome: 'duplicate', message: `${order.number} is open. Now scan its items.` };
    }
    if (getOwnCodeType(scan.text)) return { outcome: 'mismatch', message: 'Not on this purchase order' };
    const [lookupError, match] = await attemptAsync(() => lookUpProduct(scan));
    if (lookupError) {
      return {
        outcome: 'mismatch',
        message: 'Not on this purchase order. For a new barcode, type the quantity instead.',
      };
    }
    if (match) return countProduct(match.product, match.qty);
    return {
      ...UNKNOWN_CODE_RESULT,
      action: { label: 'Link barcode', onPress: () => setScanToLink(scan) },
    };
  }

  function handleScan(scan: Scan): ScanResult | Promise<ScanResult> {
    const match = matchLine(scan);
    return match ? countUnits(match.product, match.qty) : identifyScan(scan);
  }

  function countLinkedScan(scan: Scan, product: Product): void {
    const match = createProductMatcher([product])(scan);
    const isCounted = match && countProduct(product, match.qty).outcome === 'match';
    showHint(
      isCounted
        ? `Barcode linked, and ${formatCount(match.qty, 'unit')} added`
        : 'Barcode linked. Scan it again to count it.',
    );
  }

  function undoLastAddition(): void {
    const lineId = getLastScannedLineId(getReceiptDraft(order.id));
    const line = getAllLines(order).find(({ id }) => id === lineId);
    updateReceiptDraft(order.id, undoAddition);
    if (line) onLineChange(line.id);
    showHint(line ? `Scan undone: ${line.name}` : undefined);
  }

  return {
    handleScan,
    undoLastAddition,
    hint,
    showHint,
    scanToLink,
    countLinkedScan,
    endLinking: () => setScanToLink(null),
  };
}
