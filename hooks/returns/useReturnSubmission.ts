import { useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';

import { idSchema } from '@/domain/common/schemas';
import type { CustomerReturn, ReturnLineInput } from '@/domain/returns/schemas';
import { getErrorMessage } from '@/lib/messages';
import { showToast } from '@/lib/toast';
import { formatReason, reasonFormSchema } from '@/lib/validation/reasonForm';

import { useDefaultLocation } from '../useDefaultLocation';
import { useCheckInReturn, useCreateReturn } from '../useReturns';
import { useZodForm } from '../useZodForm';

const formSchema = reasonFormSchema.safeExtend({ locationId: idSchema });

type ReasonFormValues = z.infer<typeof formSchema>;
type SubmitAction = 'save' | 'check_in';

export interface ReturnSubmission {
  form: UseFormReturn<ReasonFormValues>;
  /** The action that is in progress. */
  pendingAction: SubmitAction | null;
  savedReturn: CustomerReturn | null;
  submitReturn: (action: SubmitAction) => void;
}

export function useReturnSubmission(orderId: string, lines: ReturnLineInput[]): ReturnSubmission {
  const form = useZodForm(formSchema, {
    reason: '',
    details: '',
    locationId: useDefaultLocation().defaultLocationId ?? '',
  });
  const createReturn = useCreateReturn();
  const checkInReturn = useCheckInReturn();
  const [lastAction, setLastAction] = useState<SubmitAction | null>(null);
  const [savedReturn, setSavedReturn] = useState<CustomerReturn | null>(null);

  async function saveReturn(action: SubmitAction, values: ReasonFormValues): Promise<void> {
    const customerReturn = await createReturn.submit(
      { body: { orderId, reason: formatReason(values), lines } },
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
