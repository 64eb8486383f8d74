import { router } from 'expo-router';
import { useRef, useState } from 'react';

import type { Scan } from '@/domain/barcodes/scan';
import { findOrderByPackaging } from '@/domain/dispatch/scanCheck';
import type { DispatchOrder } from '@/domain/dispatch/schemas';
import { SHIPPED_STATUSES } from '@/domain/orders/transitions';
import type { ScanMatch } from '@/domain/scans/schemas';
import { getRejectionMessage } from '@/lib/messages';
import type { ScanResult } from '@/lib/scanner/types';
import { dispatchCommands } from '@/store/commands/dispatch';

import { describeMatches } from '../scans/useScanOpener';
import { createAlreadyDispatchedResult, useScanResolver } from '../scans/useScanResolver';
import { useDispatchWorkingSet, useQueuedDispatchIds, useRejectedDispatch } from '../useDispatch';
import { useOutboxCommand } from '../useOutbox';
import {
  clearPackagingScans,
  getDraftKey,
  getPackagingScans,
  recordPackagingScan,
} from './usePackagingScans';

export type DispatchOutcome =
  { state: 'queued' | 'dispatched' | 'not_ready' | 'on_hold' } | { state: 'rejected'; reason: string };

interface DispatchFlow {
  /** Null while the order is being scanned. */
  outcome: DispatchOutcome | null;
  /** Changes whenever the last scan's result becomes obsolete. */
  resetCount: number;
  handleScan: (scan: Scan) => Promise<ScanResult>;
  confirmDispatch: () => void;
  clearScans: () => void;
  openOrder: (id: string) => void;
}

function useDispatchOutcome(order: DispatchOrder): DispatchOutcome | null {
  const isQueued = useQueuedDispatchIds().has(order.id);
  const rejectedItem = useRejectedDispatch(order);
  if (isQueued) return { state: 'queued' };
  if (rejectedItem) return { state: 'rejected', reason: getRejectionMessage(rejectedItem) };
  if (order.status === 'labelled') return order.needsReview ? { state: 'on_hold' } : null;
  return { state: SHIPPED_STATUSES.includes(order.status) ? 'dispatched' : 'not_ready' };
}

function describeUnreadyOrder(match: ScanMatch): ScanResult {
  if (match.status === 'cancelled')
    return { outcome: 'mismatch', message: `${match.code} is cancelled. Don't load it.` };
  if (match.packaging?.isVoided) return describeMatches([match]);
  if (SHIPPED_STATUSES.some((status) => status === match.status))
    return createAlreadyDispatchedResult(match.code);
  return { outcome: 'mismatch', message: `${match.code} has no label yet` };
}

/** Scans count towards `order` until it is confirmed; the scan after that opens the next order. */
export function useDispatchFlow(order: DispatchOrder, onOpenOrder: (id: string) => void): DispatchFlow {
  const outcome = useDispatchOutcome(order);
  const { data: readyOrders = [] } = useDispatchWorkingSet();
  const resolveScan = useScanResolver();
  const enqueueDispatch = useOutboxCommand(dispatchCommands.confirmDispatch);
  const confirmationRef = useRef<Promise<unknown>>(null);
  const [resetCount, setResetCount] = useState(0);

  function resetScanResult(): void {
    setResetCount((count) => count + 1);
  }

  function openOrder(id: string): void {
    resetScanResult();
    onOpenOrder(id);
  }

  function checkScan({ text }: Scan): ScanResult {
    const result = recordPackagingScan('dispatch', order, text);
    const otherOrder = result.outcome === 'mismatch' && findOrderByPackaging(readyOrders, text);
    if (!otherOrder) return result;
    return {
      ...result,
      action: { label: `Open ${otherOrder.number}`, onPress: () => openOrder(otherOrder.id) },
    };
  }

  async function openNextOrder(scan: Scan): Promise<ScanResult> {
    const resolution = await resolveScan(scan);
    if (resolution.kind === 'dispatch') {
      onOpenOrder(resolution.orderId);
      return resolution.result;
    }
    const orderMatches = resolution.matches.filter((match) => match.entityType === 'order');
    const [match] = orderMatches;
    if (!match || orderMatches.length > 1)
      return { outcome: 'mismatch', message: 'Not a box mark or a label' };
    if (match.status === 'labelled' && !match.packaging) {
      onOpenOrder(match.id);
      return describeMatches([match]);
    }
    return {
      ...describeUnreadyOrder(match),
      action: { label: 'View order', onPress: () => router.push(`/order/${match.id}`) },
    };
  }

  async function handleScan(scan: Scan): Promise<ScanResult> {
    // A scan that arrives while the confirmation is being stored belongs to the next order.
    const isFinished = outcome !== null || Boolean(await confirmationRef.current);
    return isFinished ? openNextOrder(scan) : checkScan(scan);
  }

  function confirmDispatch(): void {
    const { boxMarks, trackingNo } = getPackagingScans('dispatch', order);
    if (trackingNo === null || confirmationRef.current) return;
    resetScanResult();
    confirmationRef.current = enqueueDispatch(
      { body: { orderId: order.id, boxMarks, trackingNo } },
      {
        title: `Dispatch of ${order.number}`,
        link: `/order/${order.id}`,
        draft: { key: getDraftKey('dispatch', order) },
      },
    ).finally(() => {
      confirmationRef.current = null;
    });
  }

  function clearScans(): void {
    clearPackagingScans('dispatch', order);
    resetScanResult();
  }

  return { outcome, resetCount, handleScan, confirmDispatch, clearScans, openOrder };
}
