import { useEffect, useRef, useState } from 'react';

import { isAwaitingCarrierLabel } from '@/domain/orders/rules';
import type { Order } from '@/domain/orders/schemas';
import { formatBoxCount } from '@/lib/format';
import {
  addUnits,
  findOtherPacker,
  getPackLines,
  isPackComplete,
  setQuantities,
  undoAddition,
  type PackLine,
} from '@/lib/packing/packDraft';
import { findExcessResult } from '@/lib/packing/scanResults';
import { findNextTote } from '@/lib/packing/totes';
import { createAddedResult } from '@/lib/scanner/scanResults';
import type { ScanResult } from '@/lib/scanner/types';
import { showToast } from '@/lib/toast';
import { waitForPaint } from '@/lib/waitForPaint';

import { useLatestRef } from '../scanner/useLatestRef';
import { useIsOnline } from '../useIsOnline';
import { useCurrentUser } from '../useSession';
import type { PackBatch } from './usePackData';
import { deletePackDraft, getPackDraft, getStoredPackDraft, updatePackDraft } from './usePackDraft';
import { usePackSubmission } from './usePackSubmission';

export interface PackFlow {
  /** Changes whenever the last scan's result becomes obsolete. */
  resetCount: number;
  resetScanResult: () => void;
  isSubmitting: boolean;
  /** Why the order on screen was not packed. */
  errorMessage: string | null;
  lastPackedOrderId: string | null;
  openOrder: (id: string) => void;
  /** Opens the tote after that of `order`, if there is one, and returns `result` with that instruction. */
  openNextTote: (order: Order, result: ScanResult) => ScanResult;
  /** Adds units to the current box, and packs the order if they were the last. */
  packUnits: (order: Order, line: PackLine, qty: number) => Promise<ScanResult>;
  packUnitWithoutScan: (order: Order, line: PackLine) => void;
  saveQuantities: (order: Order, line: PackLine, quantities: number[]) => void;
  undoLastAddition: (order: Order) => void;
  finishOrder: (order: Order) => void;
  /** Resolves once the outcome of the last `finishOrder` is on screen. */
  waitForOutcome: () => Promise<void>;
}

function isDraftComplete(order: Order): boolean {
  return isPackComplete(getPackLines(order, getPackDraft(order)));
}

export function usePackFlow(
  currentOrder: Order | undefined,
  batch: PackBatch,
  onOpenOrder: (id: string) => void,
): PackFlow {
  const user = useCurrentUser();
  const isOnline = useIsOnline();
  const { submitDraft, isSubmitting } = usePackSubmission();
  const batchRef = useLatestRef(batch);
  const outcomeRef = useRef(Promise.resolve());
  const [resetCount, setResetCount] = useState(0);
  const [failure, setFailure] = useState<{ orderId: string; message: string } | null>(null);
  const [lastPackedOrderId, setLastPackedOrderId] = useState<string | null>(null);

  function resetScanResult(): void {
    setFailure(null);
    setResetCount((count) => count + 1);
  }

  function openOrder(id: string): void {
    resetScanResult();
    onOpenOrder(id);
  }

  function openNextTote(order: Order, result: ScanResult): ScanResult {
    const nextTote = findNextTote(batchRef.current.totes, order.id);
    if (!nextTote) return result;
    onOpenOrder(nextTote.orderId);
    return { ...result, message: `Next: tote ${nextTote.toteNumber}, in a new box` };
  }

  async function submitOrder(order: Order): Promise<ScanResult> {
    setFailure(null);
    const outcome = await submitDraft(order);
    if (outcome.state !== 'packed') {
      setFailure({ orderId: order.id, message: outcome.message });
      return outcome.state === 'refused'
        ? { outcome: 'mismatch', message: `Your boxes for ${order.number} were not accepted` }
        : {
            outcome: 'duplicate',
            title: 'Everything is scanned',
            message: `${order.number} is not packed yet`,
          };
    }
    setLastPackedOrderId(order.id);
    const title = `${order.number} packed in ${formatBoxCount(outcome.order.boxes.length)}`;
    return isAwaitingCarrierLabel(outcome.order)
      ? { outcome: 'match', title, message: "Now scan the carrier's label" }
      : openNextTote(order, { outcome: 'match', title, message: 'Everything matches the order' });
  }

  /** Without a scan there is no result banner, so a toast announces that the next tote has opened. */
  function finishOrder(order: Order): void {
    resetScanResult();
    outcomeRef.current = submitOrder(order).then(({ outcome, title = '', message }) => {
      if (outcome === 'match' && batch.nextTote) showToast({ title, message });
      return waitForPaint();
    });
  }

  async function packUnits(order: Order, line: PackLine, qty: number): Promise<ScanResult> {
    const refusal = findExcessResult(line, qty);
    if (refusal) return refusal;
    if (failure) setFailure(null);
    updatePackDraft(order, (draft) => addUnits(draft, line, qty));
    if (isDraftComplete(order)) return submitOrder(order);
    return createAddedResult(line.name, qty, line.qtyPacked + qty, line.qtyOrdered);
  }

  function packUnitWithoutScan(order: Order, line: PackLine): void {
    resetScanResult();
    updatePackDraft(order, (draft) => addUnits(draft, line, 1));
    if (isDraftComplete(order)) finishOrder(order);
  }

  function saveQuantities(order: Order, line: PackLine, quantities: number[]): void {
    resetScanResult();
    updatePackDraft(order, (draft) => setQuantities(draft, line, quantities));
    // After a move or a removal, more corrections may follow.
    if (line.qtyPacked < line.qtyOrdered && isDraftComplete(order)) finishOrder(order);
  }

  function undoLastAddition(order: Order): void {
    resetScanResult();
    updatePackDraft(order, undoAddition);
  }

  /** Resumes a submission that a lost connection or a restart interrupted, and deletes an obsolete draft. */
  const reconcileDraftRef = useLatestRef(() => {
    const draft = currentOrder && getStoredPackDraft(currentOrder.id);
    if (!draft || isSubmitting) return;
    const isOutdated = draft !== getPackDraft(currentOrder) || currentOrder.status === 'cancelled';
    const hasOwnBoxes = currentOrder.boxes.length > 0 && !findOtherPacker(currentOrder, user.name);
    const isResumable = draft.isSubmitted && (!isOutdated || hasOwnBoxes);
    if (isResumable && isOnline) finishOrder(currentOrder);
    if (isResumable || !isOutdated) return;
    deletePackDraft(currentOrder.id);
    resetScanResult();
  });
  useEffect(
    () => reconcileDraftRef.current(),
    [reconcileDraftRef, isOnline, currentOrder?.id, currentOrder?.status],
  );

  return {
    resetCount,
    resetScanResult,
    isSubmitting,
    errorMessage: isOnline && failure && failure.orderId === currentOrder?.id ? failure.message : null,
    lastPackedOrderId,
    openOrder,
    openNextTote,
    packUnits,
    packUnitWithoutScan,
    saveQuantities,
    undoLastAddition,
    finishOrder,
    waitForOutcome: () => outcomeRef.current,
  };
}
