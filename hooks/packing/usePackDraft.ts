import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';

import type { Order } from '@/domain/orders/schemas';
import { createPackDraft, getPackingCount, packDraftSchema, type PackDraft } from '@/lib/packing/packDraft';
import { deleteDraft, getDraftValue, saveDraft, useDraftStore } from '@/store/drafts';

/** Includes an outdated draft. */
export function getStoredPackDraft(
  orderId: string,
  drafts = useDraftStore.getState(),
): PackDraft | undefined {
  return getDraftValue(drafts[`pack:${orderId}`], packDraftSchema);
}

function getValidDraft(order: Order, draft: PackDraft | undefined): PackDraft {
  return draft && draft.packingCount >= getPackingCount(order) ? draft : createPackDraft(order);
}

/** Reads the draft without subscribing to it. */
export function getPackDraft(order: Order): PackDraft {
  return getValidDraft(order, getStoredPackDraft(order.id));
}

export function usePackDraft(order: Order): PackDraft {
  const draft = useDraftStore((drafts) => getStoredPackDraft(order.id, drafts));
  return useMemo(() => getValidDraft(order, draft), [order, draft]);
}

/** Renders only when a field of the selected object changes. */
export function usePackDraftFields<Fields>(order: Order, selectFields: (draft: PackDraft) => Fields): Fields {
  return useDraftStore(
    useShallow((drafts) => selectFields(getValidDraft(order, getStoredPackDraft(order.id, drafts)))),
  );
}

export function updatePackDraft(order: Order, getNextDraft: (draft: PackDraft) => PackDraft): void {
  saveDraft(`pack:${order.id}`, getNextDraft(getPackDraft(order)));
}

export function deletePackDraft(orderId: string): void {
  deleteDraft(`pack:${orderId}`);
}
