import { useState } from 'react';

import { validateReceipt } from '@/domain/purchasing/receipts';
import type { ReceivingOrder } from '@/domain/purchasing/schemas';
import { useOutboxCommand } from '@/hooks/useOutbox';
import { formatCount } from '@/lib/format';
import { getProblemMessage } from '@/lib/messages';
import { getDraftUnitCount, getReceiptLines } from '@/lib/purchasing/receiptDraft';
import { showToast } from '@/lib/toast';
import { purchasingCommands } from '@/store/commands/purchasing';

import { getReceiptDraft, getReceiptDraftKey } from './useReceiptDraft';

export interface CompletedReceipt {
  outboxItemId: string;
  unitCount: number;
  locationId: string;
}

interface ReceiptSubmission {
  completeReceipt: (confirmOverReceipt?: true) => Promise<void>;
  /** The draft is about to be cleared, so a scan added to it now would be lost. */
  isSaving: boolean;
  /** Names the excess while the user is asked to confirm it. */
  overReceiptMessage: string | null;
  cancelOverReceipt: () => void;
  /** The last receipt completed on this screen. */
  completedReceipt: CompletedReceipt | null;
}

export function useReceiptSubmission(order: ReceivingOrder, onCompleted: () => void): ReceiptSubmission {
  const enqueueReceipt = useOutboxCommand(purchasingCommands.createReceipt);
  const [overReceiptMessage, setOverReceiptMessage] = useState<string | null>(null);
  const [isSaving, setIsSaving] = useState(false);
  const [completedReceipt, setCompletedReceipt] = useState<CompletedReceipt | null>(null);

  async function completeReceipt(confirmOverReceipt?: true): Promise<void> {
    const draft = getReceiptDraft(order.id);
    const unitCount = getDraftUnitCount(draft);
    const locationId = draft.locationId ?? order.locationId;
    const body = { poId: order.id, locationId, lines: getReceiptLines(draft), confirmOverReceipt };
    const violation = validateReceipt(order, body);
    if (violation?.code === 'over_receipt') return setOverReceiptMessage(getProblemMessage(violation));
    setOverReceiptMessage(null);
    if (violation)
      return showToast({ type: 'error', title: 'Receipt not saved', message: getProblemMessage(violation) });

    setIsSaving(true);
    const item = await enqueueReceipt(
      { body },
      {
        title: `Receipt of ${formatCount(unitCount, 'unit')} for ${order.number}`,
        link: `/purchase-order/${order.id}`,
        draft: { key: getReceiptDraftKey(order.id) },
      },
    );
    setIsSaving(false);
    if (!item) return;
    setCompletedReceipt({ outboxItemId: item.id, unitCount, locationId });
    onCompleted();
  }

  return {
    completeReceipt,
    isSaving,
    overReceiptMessage,
    cancelOverReceipt: () => setOverReceiptMessage(null),
    completedReceipt,
  };
}
