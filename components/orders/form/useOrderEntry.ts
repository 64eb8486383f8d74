import { isEqual } from 'es-toolkit';
import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import type { FieldErrors } from 'react-hook-form';
import { z } from 'zod';

import { useDraft } from '@/hooks/useDraft';
import { useConfirmOrder, useCreateOrder } from '@/hooks/useOrderMutations';
import { useZodForm } from '@/hooks/useZodForm';
import type { ConfirmOrder } from '@/domain/orders/requests';
import { createId } from '@/lib/createId';
import { getProblem } from '@/lib/errors';
import { getErrorMessage } from '@/lib/messages';
import { showToast } from '@/lib/toast';

import { getOrderHref } from '../orderLinks';
import { useStepRunner } from '../useStepRunner';
import {
  getPinCoordinates,
  orderFormSchema,
  orderValuesSchema,
  type OrderForm,
  type OrderValues,
  type ValidOrderValues,
} from './orderFormValues';

export const entryStepSchema = z.enum(['customer', 'items', 'delivery', 'review']);
export type EntryStep = z.infer<typeof entryStepSchema>;

const fieldsByStep: Record<EntryStep, (keyof OrderValues)[]> = {
  customer: ['customerId', 'channel', 'customerReference'],
  items: ['fulfillmentLocationId', 'lines'],
  delivery: [
    'fulfillmentMethod',
    'shipAddress',
    'shipName',
    'shipPhone',
    'dueDate',
    'deliveryWindow',
    'amountDue',
    'note',
  ],
  review: [],
};

const entryDraftSchema = z.object({ orderId: z.string(), step: entryStepSchema, values: orderValuesSchema });

export interface OrderEntry {
  form: OrderForm;
  step: EntryStep;
  /** Whether the form opened with input from an earlier visit and is still on that step. */
  isRestored: boolean;
  isSaving: boolean;
  errorMessage: string | null;
  openStep: (step: EntryStep) => void;
  /** Opens `nextStep` if the fields of the current step are valid. */
  completeStep: (nextStep: EntryStep) => void;
  discardDraft: () => void;
  /** Creates the order, and confirms it when `confirmation` is given. */
  submitOrder: (confirmation?: ConfirmOrder) => void;
}

/** The state of order entry, which is stored under `draftKey` after every change. */
export function useOrderEntry(draftKey: string, initialValues: OrderValues): OrderEntry {
  const [initialDraft] = useState(() => ({
    orderId: createId(),
    step: 'customer' as const,
    values: initialValues,
  }));
  const draft = useDraft(draftKey, entryDraftSchema, initialDraft);
  const { update: updateDraft, getValue: getDraft } = draft;
  const form = useZodForm(orderFormSchema, draft.value.values);
  const [step, setStep] = useState(draft.value.step);
  const [isRestored, setIsRestored] = useState(() => !isEqual(draft.value.values, initialValues));
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const createOrder = useCreateOrder();
  const confirmOrder = useConfirmOrder();
  const { runStep, isRunning } = useStepRunner();

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback({ values: formValues }) {
          const values = orderValuesSchema.safeParse(formValues).data;
          if (!values || isEqual(values, getDraft().values)) return;
          updateDraft((current) => ({ ...current, values }));
          // The form revalidates by itself only after a submit, and completing a step is not one.
          const invalidFields = fieldsByStep[step].filter((name) => form.getFieldState(name).invalid);
          if (invalidFields.length > 0) void form.trigger(invalidFields);
        },
      }),
    [form, step, getDraft, updateDraft],
  );

  function openStep(nextStep: EntryStep): void {
    setStep(nextStep);
    setIsRestored(false);
    setErrorMessage(null);
    updateDraft((current) => ({ ...current, step: nextStep }));
  }

  async function completeStep(nextStep: EntryStep): Promise<void> {
    if (await form.trigger(fieldsByStep[step], { shouldFocus: true })) openStep(nextStep);
  }

  function discardDraft(): void {
    form.reset(initialValues);
    openStep('customer');
    draft.clear();
  }

  function handleCreateError(error: unknown): void {
    if (getProblem(error)?.code !== 'duplicate_value') return setErrorMessage(getErrorMessage(error));
    showToast({
      type: 'warning',
      title: 'This order was already created',
      message: 'Check that it has your latest changes.',
    });
    router.replace(getOrderHref(getDraft().orderId));
    draft.clear();
  }

  async function saveOrder(
    { lines, pin, ...fields }: ValidOrderValues,
    confirmation?: ConfirmOrder,
  ): Promise<void> {
    const body = {
      ...fields,
      ...getPinCoordinates({ ...fields, pin }),
      id: getDraft().orderId,
      lines: lines.flatMap(({ productId, qty, unitPrice }) =>
        productId ? { productId, qty, unitPrice } : [],
      ),
    };
    const order = await createOrder.submit({ body }, { onError: handleCreateError });
    if (!order) return;
    draft.clear();
    if (confirmation) {
      const title = `${order.number} was created, but not confirmed`;
      await confirmOrder.submit(
        { params: { id: order.id }, body: confirmation },
        { onError: (error) => showToast({ type: 'error', title, message: getErrorMessage(error) }) },
      );
    }
    router.replace(getOrderHref(order.id));
  }

  function openInvalidStep(errors: FieldErrors<OrderValues>): void {
    openStep(
      entryStepSchema.options.find((name) => fieldsByStep[name].some((field) => errors[field])) ?? 'customer',
    );
  }

  return {
    form,
    step,
    isRestored,
    isSaving: isRunning,
    errorMessage,
    openStep,
    // The button that creates the order replaces the one that opens the review.
    completeStep: (nextStep) =>
      nextStep === 'review' ? runStep(() => completeStep(nextStep)) : void completeStep(nextStep),
    discardDraft,
    submitOrder: (confirmation) =>
      runStep(form.handleSubmit((values) => saveOrder(values, confirmation), openInvalidStep)),
  };
}
