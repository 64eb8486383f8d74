import { useState } from 'react';

import type { Violation } from '@/domain/api/problems';
import { sumQty } from '@/domain/common/quantities';
import { validateReceipt } from '@/domain/purchasing/receipts';
import { createReceiptSchema, type CreateReceipt } from '@/domain/purchasing/requests';
import type { ReceivingOrder } from '@/domain/purchasing/schemas';
import { useOutboxCommand } from '@/hooks/useOutbox';
import { useZodForm } from '@/hooks/useZodForm';
import { formatCount } from '@/lib/format';
import { getProblemMessage } from '@/lib/messages';
import { getReceiptLines } from '@/lib/purchasing/receiptDraft';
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

function showReceiptError(violation: Pick<Violation, 'code' | 'data'>): void {
  showToast({ type: 'error', title: 'Receipt not saved', message: getProblemMessage(violation) });
}

/** The form takes its values from the draft on submission, because scans and other tabs write to the draft. */
export function useReceiptSubmission(order: ReceivingOrder, onCompleted: () => void): ReceiptSubmission {
  const enqueueReceipt = useOutboxCommand(purchasingCommands.createReceipt);
  const form = useZodForm(createReceiptSchema, {});
  const { errors, isSubmitting } = form.formState;
  const [completedReceipt, setCompletedReceipt] = useState<CompletedReceipt | null>(null);

  async function saveReceipt(body: CreateReceipt): Promise<void> {
    const violation = validateReceipt(order, body);
    if (violation?.code === 'over_receipt')
      return form.setError('confirmOverReceipt', { message: getProblemMessage(violation) });
    if (violation) return showReceiptError(violation);

    const unitCount = sumQty(body.lines);
    const item = await enqueueReceipt(
      { body },
      {
        title: `Receipt of ${formatCount(unitCount, 'unit')} for ${order.number}`,
        link: `/purchase-order/${order.id}`,
        draft: { key: getReceiptDraftKey(order.id) },
      },
    );
    if (!item) return;
    setCompletedReceipt({ outboxItemId: item.id, unitCount, locationId: body.locationId });
    onCompleted();
  }

  async function completeReceipt(confirmOverReceipt?: true): Promise<void> {
    const draft = getReceiptDraft(order.id);
    const locationId = draft.locationId ?? order.locationId;
    form.reset({ poId: order.id, locationId, lines: getReceiptLines(draft), confirmOverReceipt });
    await form.handleSubmit(saveReceipt, () => showReceiptError({ code: 'invalid_input' }))();
  }

  return {
    completeReceipt,
    isSaving: isSubmitting,
    overReceiptMessage: errors.confirmOverReceipt?.message ?? null,
    cancelOverReceipt: () => form.clearErrors('confirmOverReceipt'),
    completedReceipt,
  };
}
