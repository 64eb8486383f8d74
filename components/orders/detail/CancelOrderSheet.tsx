import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { ChoiceChips, FormSheet, FormTextField, Text } from '@/components/core';
import { cancelOrderSchema, type CancelOrder } from '@/domain/orders/requests';
import type { Order } from '@/domain/orders/schemas';
import { useCancelOrder } from '@/hooks/useOrderMutations';
import { useZodForm } from '@/hooks/useZodForm';

const reasonOptions = ['Customer cancelled', 'Out of stock', 'Duplicate order', 'Not paid'].map((reason) => ({
  value: reason,
  label: reason,
}));

function describeConsequence({ status, boxes }: Order): string {
  if (status === 'new') return "This can't be undone.";
  const unpackingNote = boxes.length > 0 ? ' Its boxes must be unpacked and the goods put back.' : '';
  return `Its reserved stock is released.${unpackingNote} This can't be undone.`;
}

export function CancelOrderSheet({ order, onClose }: { order: Order; onClose: () => void }): ReactNode {
  const cancelOrder = useCancelOrder();
  const form = useZodForm<CancelOrder, CancelOrder>(cancelOrderSchema, { reason: '' });
  const { control } = form;
  const reason = useWatch({ control, name: 'reason' });

  const handleSubmit = form.handleSubmit(async (body) => {
    const reply = await cancelOrder.submit({ params: { id: order.id }, body }, { form });
    if (reply) onClose();
  });

  return (
    <FormSheet
      control={control}
      title={`Cancel ${order.number}?`}
      submitLabel="Cancel order"
      isDestructive
      onSubmit={handleSubmit}
      onClose={onClose}
    >
      <Text color="subtle">{describeConsequence(order)}</Text>
      <FormTextField
        control={control}
        name="reason"
        label="Reason"
        placeholder="Type one, or choose below"
        onSubmitEditing={() => void handleSubmit()}
      />
      <ChoiceChips
        label="Suggestions"
        isLabelHidden
        options={reasonOptions}
        value={reason}
        onChange={(value) => form.setValue('reason', value, { shouldValidate: true })}
      />
    </FormSheet>
  );
}
