import {
  evaluatePackagingScan,
  getValidScans,
  packagingSchema,
  type Packaging,
} from '@/domain/dispatch/scanCheck';
import type { DispatchOrder } from '@/domain/dispatch/schemas';
import type { ScanResult } from '@/lib/scanner/types';
import { deleteDraft, getDraftValue, saveDraft, useDraftStore } from '@/store/drafts';

import { useDraft } from '../useDraft';

export type ScanTask = 'dispatch' | 'restock';

const NO_SCANS: Packaging = { boxMarks: [], trackingNo: null };

export function getDraftKey(task: ScanTask, order: DispatchOrder): string {
  return `${task}:${order.id}`;
}

export function usePackagingScans(task: ScanTask, order: DispatchOrder): Packaging {
  return getValidScans(order, useDraft(getDraftKey(task, order), packagingSchema, NO_SCANS).value);
}

/** Reads the scans without subscribing to them. */
export function getPackagingScans(task: ScanTask, order: DispatchOrder): Packaging {
  const draft = useDraftStore.getState()[getDraftKey(task, order)];
  return getValidScans(order, getDraftValue(draft, packagingSchema) ?? NO_SCANS);
}

export function clearPackagingScans(task: ScanTask, order: DispatchOrder): void {
  deleteDraft(getDraftKey(task, order));
}

/** Adds a matching scan to the order's draft. The order need not be on screen. */
export function recordPackagingScan(task: ScanTask, order: DispatchOrder, text: string): ScanResult {
  const scan = evaluatePackagingScan(order, getPackagingScans(task, order), text);
  if (scan.outcome === 'mismatch') {
    return { outcome: 'mismatch', message: `${scan.part === 'box' ? 'Box' : 'Label'} not on this order` };
  }
  if (task === 'restock' && scan.part === 'label') {
    return { outcome: 'duplicate', message: 'That is the label. Scan the box mark.' };
  }
  const partName = scan.part === 'box' ? `Box ${scan.boxNumber}` : 'Label';
  if (scan.outcome === 'duplicate') return { outcome: 'duplicate', message: `${partName} already scanned` };
  saveDraft(getDraftKey(task, order), scan.scanned);
  return { outcome: 'match', message: `${partName} scanned` };
}
