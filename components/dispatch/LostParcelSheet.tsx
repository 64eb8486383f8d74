import type { ReactNode } from 'react';

import { Banner, FormSheet, FormTextField } from '@/components/core';
import { recordLostParcelSchema, type DispatchOrder } from '@/domain/dispatch/schemas';
import type { Order } from '@/domain/orders/schemas';
import { useRecordLostParcel } from '@/hooks/useDispatch';
import { useZodForm } from '@/hooks/useZodForm';

interface LostParcelSheetProps {
  order: DispatchOrder;
  onRecorded: (order: Order) => void;
  onClose: () => void;
}

export function LostParcelSheet({ order, onRecorded, onClose }: LostParcelSheetProps): ReactNode {
  const recordLostParcel = useRecordLostParcel();
  const form = useZodForm(recordLostParcelSchema, { reason: '' });
  const handleSubmit = form.handleSubmit(async (body) => {
    const changedOrder = await recordLostParcel.submit({ params: { id: order.id }, body }, { form });
    if (changedOrder) onRecorded(changedOrder);
  });

  return (
    <FormSheet
      title="Record lost parcel"
      subtitle={`${order.number} · ${order.customerName}`}
      control={form.control}
      submitLabel="Write off"
      isDestructive
      onSubmit={handleSubmit}
      onClose={onClose}
    >
      <Banner
        tone="warning"
        message="Everything in this order is written off. The order goes back to Confirmed, to be packed again or cancelled."
      />
      <FormTextField control={form.control} name="reason" label="What happened?" multiline />
    </FormSheet>
  );
}
