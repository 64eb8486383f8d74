import { compact } from 'es-toolkit';
import { useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import { createTextSchema, idSchema } from '@/domain/common/schemas';
import type { CustomerReturn, ReturnLineInput } from '@/domain/returns/schemas';
import { getErrorMessage } from '@/lib/messages';
import { showToast } from '@/lib/toast';

import { useDefaultLocation } from '../useDefaultLocation';
import { useCheckInReturn, useCreateReturn } from '../useReturns';
import { useZodForm } from '../useZodForm';

const OTHER_REASON = 'Other';
export const RETURN_REASONS = [
  'Changed their mind',
  'Faulty',
  'Damaged in transit',
  'Wrong item sent',
  OTHER_REASON,
];

/** Leaves room for the chosen reason within the limit of `reasonSchema`. */
const MAX_DETAILS_LENGTH = 450;

const reasonFormSchema = z
  .object({
    reason: z.enum(RETURN_REASONS),
    details: createTextSchema(MAX_DETAILS_LENGTH),
    locationId: idSchema,
  })
  .refine(({ reason, details }) => reason !== OTHER_REASON || details !== '', {
    path: ['details'],
    params: { code: 'required' },
  });
type ReasonFormValues = z.infer<typeof reasonFormSchema>;

type SubmitAction = 'save' | 'check_in';

export interface ReturnSubmission {
  form: UseFormReturn<ReasonFormValues>;
  /** The action that is in progress. */
  pendingAction: SubmitAction | null;
  savedReturn: CustomerReturn | null;
  submitReturn: (action: SubmitAction) => void;
}

export function useReturnSubmission(orderId: string, lines: ReturnLineInput[]): ReturnSubmission {
  const form = useZodForm(reasonFormSchema, {
    details: '',
    locationId: useDefaultLocation().defaultLocationId ?? '',
  });
  const createReturn = useCreateReturn();
  const checkInReturn = useCheckInReturn();
  const [lastAction, setLastAction] = useState<SubmitAction | null>(null);
  const [savedReturn, setSavedReturn] = useState<CustomerReturn | null>(null);

  async function saveReturn(action: SubmitAction, values: ReasonFormValues): Promise<void> {
    const reason = compact([values.reason !== OTHER_REASON && values.reason, values.details]).join(': ');
    const customerReturn = await createReturn.submit(
      { body: { orderId, reason, lines } },
      { onError: (error) => form.setError('root', { message: getErrorMessage(error) }) },
    );
    if (!customerReturn) return;
    if (action === 'check_in') await checkInReturn(customerReturn, { locationId: values.locationId });
    else
      showToast({
        title: `Return ${customerReturn.number} saved`,
        message: 'Check it in when the items arrive.',
      });
    setSavedReturn(customerReturn);
  }

  return {
    form,
    pendingAction: form.formState.isSubmitting ? lastAction : null,
    savedReturn,
    submitReturn(action) {
      setLastAction(action);
      void form.handleSubmit((values) => saveReturn(action, values))();
    },
  };
}
