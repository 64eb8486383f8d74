import {
  evaluatePackagingScan,
  getValidScans,
  packagingSchema,
  type Packaging,
} from '@/domain/dispatch/scanCheck';
import type { DispatchOrder } from '@/domain/dispatch/schemas';
import type { ScanResult } from '@/lib/scanner/types';
import { getDraftValue, saveDraft, useDraftStore } from '@/store/drafts';

import { useDraft, type Draft } from '../useDraft';

type ScanTask = 'dispatch' | 'restock';

const NO_SCANS: Packaging = { boxMarks: [], trackingNo: null };

function getDraftKey(task: ScanTask, order: DispatchOrder): string {
  return `${task}:${order.id}`;
}

export function usePackagingScans(
  task: ScanTask,
  order: DispatchOrder,
): { draft: Draft<Packaging>; scanned: Packaging } {
  const draft = useDraft(getDraftKey(task, order), packagingSchema, NO_SCANS);
  return { draft, scanned: getValidScans(order, draft.value) };
}

/** Adds a matching scan to the order's draft. The order need not be on screen. */
export function recordPackagingScan(task: ScanTask, order: DispatchOrder, text: string): ScanResult {
  const draftKey = getDraftKey(task, order);
  const scanned = getDraftValue(useDraftStore.getState()[draftKey], packagingSchema) ?? NO_SCANS;
  const scan = evaluatePackagingScan(order, scanned, text);
  if (scan.outcome === 'mismatch') {
    return { outcome: 'mismatch', message: `${scan.part === 'box' ? 'Box' : 'Label'} not on this order` };
  }
  if (task === 'restock' && scan.part === 'label') {
    return { outcome: 'duplicate', message: 'That is the label. Scan the box mark.' };
  }
  const partName = scan.part === 'box' ? `Box ${scan.boxNumber}` : 'Label';
  if (scan.outcome === 'duplicate') return { outcome: 'duplicate', message: `${partName} already scanned` };
  saveDraft(draftKey, scan.scanned);
  return { outcome: 'match', message: `${partName} scanned` };
}
