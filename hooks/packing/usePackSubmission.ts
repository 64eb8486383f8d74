import { useRef, useState } from 'react';

import type { Order } from '@/domain/orders/schemas';
import { getProblem } from '@/lib/errors';
import { getErrorMessage } from '@/lib/messages';
import { getDraftContents } from '@/lib/packing/packDraft';

import { usePackOrder, useRequestLabel } from '../useOrderMutations';
import { deletePackDraft, getPackDraft, updatePackDraft } from './usePackDraft';

type PackOutcome =
  | { state: 'packed'; order: Order }
  /** The draft keeps `isSubmitted` after `unanswered`, so that it is sent again. */
  | { state: 'refused' | 'unanswered'; message: string };

interface PackSubmission {
  /** Packs the order with its draft's contents and requests its label. Repeating it resumes at the missing step. */
  submitDraft: (order: Order) => Promise<PackOutcome>;
  isSubmitting: boolean;
}

export function usePackSubmission(): PackSubmission {
  const packOrder = usePackOrder();
  const requestLabel = useRequestLabel();
  const submissionsRef = useRef(new Map<string, Promise<PackOutcome>>());
  const [isSubmitting, setIsSubmitting] = useState(false);

  async function sendContents(order: Order): Promise<PackOutcome> {
    updatePackDraft(order, (draft) => ({ ...draft, isSubmitted: true }));
    const boxes = getDraftContents(getPackDraft(order))
      .filter((items) => items.length > 0)
      .map((items) => ({ items: items.map(({ productId, qty }) => ({ productId, qty })) }));
    let failure: unknown;
    const packedOrder = await packOrder.submit(
      { params: { id: order.id }, body: { boxes } },
      { onError: (error) => (failure = error) },
    );
    if (packedOrder) return { state: 'packed', order: packedOrder };
    const message = getErrorMessage(failure);
    if (!getProblem(failure)) return { state: 'unanswered', message };
    updatePackDraft(order, (draft) => ({ ...draft, isSubmitted: false }));
    return { state: 'refused', message };
  }

  async function runSteps(order: Order): Promise<PackOutcome> {
    const outcome: PackOutcome =
      order.boxes.length > 0 ? { state: 'packed', order } : await sendContents(order);
    if (outcome.state !== 'packed') return outcome;
    if (outcome.order.labelStatus === 'none')
      await requestLabel.submit({ params: { id: order.id }, body: {} });
    deletePackDraft(order.id);
    return outcome;
  }

  function submitDraft(order: Order): Promise<PackOutcome> {
    const submissions = submissionsRef.current;
    const submission =
      submissions.get(order.id) ??
      runSteps(order).finally(() => {
        submissions.delete(order.id);
        setIsSubmitting(submissions.size > 0);
      });
    submissions.set(order.id, submission);
    setIsSubmitting(true);
    return submission;
  }

  return { submitDraft, isSubmitting };
}
