import { EMPTY_RECEIPT_DRAFT, receiptDraftSchema, type ReceiptDraft } from '@/lib/purchasing/receiptDraft';
import { getDraftValue, saveDraft, useDraftStore } from '@/store/drafts';

export function getReceiptDraftKey(poId: string): string {
  return `receipt:${poId}`;
}

export function getReceiptDraft(poId: string, drafts = useDraftStore.getState()): ReceiptDraft {
  return getDraftValue(drafts[getReceiptDraftKey(poId)], receiptDraftSchema) ?? EMPTY_RECEIPT_DRAFT;
}

export function updateReceiptDraft(poId: string, getNextDraft: (draft: ReceiptDraft) => ReceiptDraft): void {
  saveDraft(getReceiptDraftKey(poId), getNextDraft(getReceiptDraft(poId)));
}

/** Subscribes to one primitive value of the draft, so that a scan renders only the components that it changes. */
export function useReceiptDraft<Value extends string | number | boolean | null | undefined>(
  poId: string,
  selectValue: (draft: ReceiptDraft) => Value,
): Value {
  return useDraftStore((drafts) => selectValue(getReceiptDraft(poId, drafts)));
}
