import type { ReactNode } from 'react';

import { FormSheet, FormTextField, Text } from '@/components/core';
import { closePurchaseOrderSchema } from '@/domain/purchasing/requests';
import type { PurchaseOrder } from '@/domain/purchasing/schemas';
import { useClosePurchaseOrder } from '@/hooks/usePurchaseOrders';
import { useZodForm } from '@/hooks/useZodForm';
import { formatCount } from '@/lib/format';

export function ClosePurchaseOrderSheet({
  order,
  onClose,
}: {
  order: PurchaseOrder;
  onClose: () => void;
}): ReactNode {
  const closeOrder = useClosePurchaseOrder();
  const form = useZodForm(closePurchaseOrderSchema, { reason: '' });

  const handleSubmit = form.handleSubmit(async (body) => {
    const closedOrder = await closeOrder.submit({ params: { id: order.id }, body }, { form });
    if (closedOrder) onClose();
  });

  return (
    <FormSheet
      control={form.control}
      title={`Close ${order.number}?`}
      submitLabel="Close purchase order"
      isDestructive
      onSubmit={handleSubmit}
      onClose={onClose}
    >
      <Text color="subtle">
        {`${formatCount(order.qtyOutstanding, 'unit')} will no longer be expected. Tell ${order.supplier} yourself. You can reopen it later.`}
      </Text>
      <FormTextField
        control={form.control}
        name="reason"
        label="Reason (optional)"
        onSubmitEditing={() => void handleSubmit()}
      />
    </FormSheet>
  );
}
