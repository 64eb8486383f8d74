import { pickBy } from 'es-toolkit';
import { useEffect, useState } from 'react';

import type { Order } from '@/domain/orders/schemas';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useUpdateOrder } from '@/hooks/useOrderMutations';
import { fetchOrder } from '@/hooks/useOrders';
import { useZodForm } from '@/hooks/useZodForm';
import { getProblem } from '@/lib/errors';
import { getErrorMessage, getProblemMessage } from '@/lib/messages';
import { goBack } from '@/lib/navigation';

import { getOrderHref } from '../orderLinks';
import {
  getChangedValues,
  getOrderValues,
  getPinCoordinates,
  orderFormSchema,
  type OrderForm,
  type OrderValues,
  type ValidOrderValues,
} from './orderFormValues';

const CONFLICT_MESSAGE =
  'Someone else has just changed the same details. Save again to replace their change, or go back to see it.';

interface OrderEditor {
  form: OrderForm;
  hasUnsavedChanges: boolean;
  isSaving: boolean;
  errorMessage: string | null;
  /** Set while the save waits for the user to accept a backorder. */
  shortageMessage: string | null;
  dismissShortage: () => void;
  submitEdit: (allowBackorder: boolean) => void;
}

/** Sends only the fields that the user changed, so that a concurrent change to other fields is no conflict. */
export function useOrderEditor(order: Order): OrderEditor {
  const [baseValues, setBaseValues] = useState<OrderValues>(() => getOrderValues(order));
  const form: OrderForm = useZodForm(orderFormSchema, baseValues);
  const isOnline = useIsOnline();
  const updateOrder = useUpdateOrder();
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const [shortageMessage, setShortageMessage] = useState<string | null>(null);
  const [isSaved, setIsSaved] = useState(false);

  // Navigation waits for the render that lifts the unsaved-changes guard.
  useEffect(() => {
    if (isSaved) goBack(getOrderHref(order.id));
  }, [isSaved, order.id]);

  function handleError(error: unknown): void {
    if (getProblem(error)?.code === 'insufficient_stock') setShortageMessage(getErrorMessage(error));
    else setErrorMessage(getErrorMessage(error));
  }

  async function saveEdit(
    { lines, pin, ...fields }: ValidOrderValues,
    allowBackorder: boolean,
  ): Promise<void> {
    setErrorMessage(null);
    setShortageMessage(null);
    const ownChanges = getChangedValues(form.getValues(), baseValues);
    // Without a connection, the submission reports the failure.
    const currentOrder = isOnline ? await fetchOrder(order.id).catch(() => order) : order;
    const currentValues = getOrderValues(currentOrder);
    const hasConflict = Object.keys(getChangedValues(currentValues, baseValues)).some(
      (name) => name in ownChanges,
    );
    if (hasConflict) {
      setBaseValues(currentValues);
      form.reset({ ...currentValues, ...ownChanges }, { keepDefaultValues: true });
      return setErrorMessage(CONFLICT_MESSAGE);
    }

    const editedLines = lines.map(({ lineId, productId, qty, unitPrice }) => ({
      id: lineId,
      productId,
      qty,
      unitPrice,
    }));
    const changes = pickBy({ ...fields, lines: editedLines }, (_, name) => name in ownChanges);
    const coordinates = 'pin' in ownChanges && getPinCoordinates({ ...currentValues, ...ownChanges, pin });
    const body = { ...changes, ...coordinates, version: currentOrder.version, allowBackorder };
    if (await updateOrder.submit({ params: { id: order.id }, body }, { onError: handleError }))
      setIsSaved(true);
  }

  return {
    form,
    hasUnsavedChanges: form.formState.isDirty && !isSaved,
    isSaving: form.formState.isSubmitting,
    errorMessage,
    shortageMessage,
    dismissShortage: () => setShortageMessage(null),
    submitEdit: (allowBackorder) =>
      void form.handleSubmit(
        (values) => saveEdit(values, allowBackorder),
        () => setErrorMessage(getProblemMessage({ code: 'invalid_input' })),
      )(),
  };
}
