import { useFocusEffect } from 'expo-router';
import { useCallback, useMemo, useState } from 'react';

import { normalizeCode } from '@/domain/barcodes/normalize';
import { createProductMatcher } from '@/domain/barcodes/productMatcher';
import type { Scan } from '@/domain/barcodes/scan';
import type { PickEntry, PickLine, PickList } from '@/domain/picking/schemas';
import { createPickEntry, getRemainingLines, resolvePickScan } from '@/lib/picking/pickScans';
import type { ScanResult } from '@/lib/scanner/types';

import { useCurrentUser } from '../useSession';
import { useStructuralSharing } from '../useStructuralSharing';
import { useRecordPicks } from './usePickLists';

interface UndoStep {
  entries: PickEntry[];
  description: string;
}

export interface PickFlow {
  list: PickList;
  isAssignee: boolean;
  /** The first is the current one. */
  remainingLines: PickLine[];
  /** Reports the last action other than a scan. `sequenceNo` changes with each. */
  notice: { message: string | null; sequenceNo: number };
  handleScan: (scan: Scan) => Promise<ScanResult>;
  selectBin: (binCode: string) => ScanResult;
  /** Resolves to false when nothing was stored. */
  recordEntries: (entries: PickEntry[], description: string) => Promise<boolean>;
  selectLine: (productId: string) => void;
  /** Null when there is nothing to undo. */
  undoLastStep: (() => Promise<void>) | null;
}

function createInverseEntry({ lines }: PickList, entry: PickEntry): PickEntry {
  const item = lines
    .find(({ productId }) => productId === entry.productId)
    ?.items.find(({ orderId }) => orderId === entry.orderId);
  return createPickEntry(entry, 0 - entry.qtyDelta, Boolean(item?.shortAt));
}

export function usePickFlow(list: PickList): PickFlow {
  const isAssignee = useCurrentUser().id === list.assigneeId;
  const recordPicks = useRecordPicks(list);
  const [currentProductId, setCurrentProductId] = useState<string | null>(null);
  const [undoSteps, setUndoSteps] = useState<UndoStep[]>([]);
  const [notice, setNotice] = useState<PickFlow['notice']>({ message: null, sequenceNo: 0 });
  const products = useStructuralSharing(list.lines.map((line) => line.product));
  const matchProduct = useMemo(() => createProductMatcher(products), [products]);
  const remainingLines = getRemainingLines(list, currentProductId);

  const showNotice = useCallback((message: string | null) => {
    setNotice(({ sequenceNo }) => ({ message, sequenceNo: sequenceNo + 1 }));
  }, []);
  // On blur, clears the last scan's result: the tote that it names may be packed before the next focus.
  useFocusEffect(useCallback(() => () => showNotice(null), [showNotice]));

  async function recordUndoableStep(entries: PickEntry[], description: string): Promise<boolean> {
    const inverseEntries = entries.map((entry) => createInverseEntry(list, entry));
    if (!(await recordPicks(entries))) return false;
    setUndoSteps((steps) => [...steps, { entries: inverseEntries, description }]);
    return true;
  }

  function selectBin(binCode: string): ScanResult {
    const line = remainingLines.find((candidate) => candidate.binCode === binCode);
    if (!line) return { outcome: 'duplicate', message: `Nothing to pick from bin ${binCode}.` };
    setCurrentProductId(line.productId);
    return { outcome: 'duplicate', message: `That is the label of bin ${binCode}. Scan the product.` };
  }

  async function handleScan(scan: Scan): Promise<ScanResult> {
    if (normalizeCode(scan.text) === list.number)
      return { outcome: 'duplicate', message: `${list.number} is already open.` };
    if (!isAssignee)
      return { outcome: 'mismatch', message: `Not counted. ${list.assigneeName} has this list.` };

    const match = matchProduct(scan);
    const { result, entries } = resolvePickScan(list, match);
    if (!match || entries.length === 0) return result;
    if (!(await recordUndoableStep(entries, `${result.title} (${result.message})`)))
      return { outcome: 'mismatch', message: 'Not counted. Scan it again.' };
    setCurrentProductId(match.product.id);
    return result;
  }

  async function undoStep(step: UndoStep): Promise<void> {
    if (!(await recordPicks(step.entries))) return;
    setUndoSteps((steps) => steps.filter((otherStep) => otherStep !== step));
    setCurrentProductId(step.entries[0]?.productId ?? null);
    showNotice(`Undone: ${step.description}`);
  }

  const lastStep = undoSteps.at(-1);
  const isLastStepPacked = list.orders.some(
    ({ orderId, status }) =>
      status === 'packed' && lastStep?.entries.some((entry) => entry.orderId === orderId),
  );
  return {
    list,
    isAssignee,
    remainingLines,
    notice,
    handleScan,
    selectBin,
    async recordEntries(entries, description) {
      const isStored = await recordUndoableStep(entries, description);
      if (isStored) showNotice(description);
      return isStored;
    },
    selectLine(productId) {
      setCurrentProductId(productId);
      showNotice(null);
    },
    undoLastStep: lastStep && !isLastStepPacked ? () => undoStep(lastStep) : null,
  };
}
