import { router } from 'expo-router';
import { useMemo } from 'react';

import { getOwnCodeType } from '@/domain/barcodes/ownCodes';
import { createProductMatcher, type ProductMatch } from '@/domain/barcodes/productMatcher';
import type { Scan } from '@/domain/barcodes/scan';
import type { ProductReference } from '@/domain/inventory/schemas';
import { isAwaitingCarrierLabel, isOrderPackable } from '@/domain/orders/rules';
import type { Order } from '@/domain/orders/schemas';
import { getPackLines } from '@/lib/packing/packDraft';
import { createWrongItemResult } from '@/lib/packing/scanResults';
import { UNKNOWN_CODE_RESULT } from '@/lib/scanner/scanResults';
import type { ScanHandler, ScanResult } from '@/lib/scanner/types';
import { lookUpProduct } from '@/store/productLookup';

import { useLatestRef } from '../scanner/useLatestRef';
import { describeMatches, useMatchHref } from '../scans/useScanOpener';
import { useScanResolver } from '../scans/useScanResolver';
import type { LabelAttachment } from '../useLabelAttachment';
import { loadOrder, type PackBatch } from './usePackData';
import { getPackDraft } from './usePackDraft';
import type { PackFlow } from './usePackFlow';

interface PackScannerOptions extends Pick<LabelAttachment, 'attachLabel'> {
  orderId: string;
  products: readonly ProductReference[];
  batch: PackBatch;
  flow: PackFlow;
  onOpenOrder: (id: string) => void;
}

type ScannedProduct = ProductMatch<ProductReference>;

function hasProduct(order: Order, { product }: ScannedProduct): boolean {
  return order.lines.some((line) => line.productId === product.id);
}

/** Returns the handler of every scan at the packing bench: items, carriers' labels and the company's own codes. */
export function usePackScanner({
  orderId,
  products,
  batch,
  flow,
  attachLabel,
  onOpenOrder,
}: PackScannerOptions): ScanHandler {
  const matchProduct = useMemo(() => createProductMatcher(products), [products]);
  const resolveScan = useScanResolver();
  const getMatchHref = useMatchHref();

  async function packProduct(order: Order, { product, qty }: ScannedProduct): Promise<ScanResult> {
    const line = getPackLines(order, getPackDraft(order)).find(({ productId }) => productId === product.id);
    return line && line.qtyOrdered > 0 ? flow.packUnits(order, line, qty) : createWrongItemResult(product);
  }

  async function packUnknownCode(order: Order, scan: Scan): Promise<ScanResult> {
    const match = await lookUpProduct(scan).catch(() => undefined);
    if (match === undefined) return { outcome: 'mismatch', message: 'Not a known barcode of this order' };
    return match ? packProduct(order, match) : UNKNOWN_CODE_RESULT;
  }

  async function startNextTote(order: Order, match: ScannedProduct): Promise<ScanResult> {
    const { nextTote } = batch;
    // If the order changed elsewhere, the item still comes from its own tote and goes into its box.
    if (!nextTote || flow.lastPackedOrderId !== order.id) {
      const reason = order.boxes.length > 0 ? 'is already packed' : "can't be packed";
      return { outcome: 'mismatch', message: `Not counted: ${order.number} ${reason}` };
    }
    const nextOrder = await loadOrder(nextTote.orderId);
    if (!isOrderPackable(nextOrder) || !hasProduct(nextOrder, match)) {
      return {
        outcome: 'mismatch',
        message: `${match.product.name} is not in tote ${nextTote.toteNumber}, which is next`,
      };
    }
    onOpenOrder(nextOrder.id);
    return packProduct(nextOrder, match);
  }

  async function openScannedRecord(scan: Scan): Promise<ScanResult> {
    const resolution = await resolveScan(scan);
    if (resolution.kind === 'dispatch') {
      router.navigate(`/dispatch/${resolution.orderId}`);
      return resolution.result;
    }
    const [match] = resolution.matches;
    const result = describeMatches(resolution.matches);
    if (!match || result.outcome !== 'match') return result;
    if (match.entityType === 'order') onOpenOrder(match.id);
    else router.navigate(getMatchHref(match));
    return result;
  }

  const handleScanRef = useLatestRef<ScanHandler>(async (scan) => {
    const order = await loadOrder(orderId);
    const match = matchProduct(scan);
    const ownCodeType = getOwnCodeType(scan.text);
    if (isOrderPackable(order)) {
      if (match) return packProduct(order, match);
      if (!ownCodeType) return packUnknownCode(order, scan);
      // A finished box on the bench can come into the camera's view, and must not interrupt the packing.
      return ownCodeType === 'order'
        ? openScannedRecord(scan)
        : { outcome: 'duplicate', message: `That is not an item. ${order.number} is still being packed.` };
    }
    if (match) return startNextTote(order, match);
    if (ownCodeType || !isAwaitingCarrierLabel(order)) return openScannedRecord(scan);
    const result = await attachLabel(order.id, scan);
    return result.outcome === 'match' ? flow.openNextTote(order, result) : result;
  });

  return async (scan) => {
    await flow.waitForOutcome();
    return handleScanRef.current(scan);
  };
}
