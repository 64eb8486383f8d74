import type { ReactNode } from 'react';

import { FormRadioGroup, FormSheet, FormTextField } from '@/components/core';
import type { IconName } from '@/constants';
import { failReasonLabels } from '@/domain/deliveries/labels';
import { failStopSchema } from '@/domain/deliveries/requests';
import { failReasonSchema, type FailReason, type Stop } from '@/domain/deliveries/schemas';
import { useVisitCommands } from '@/hooks/deliveries/useVisitCommands';
import { useZodForm } from '@/hooks/useZodForm';

const iconsByReason: Record<FailReason, IconName> = {
  absent: 'person-off',
  refused: 'block',
  wrong_address: 'wrong-location',
};

const reasonOptions = failReasonSchema.options.map((value) => ({
  value,
  label: failReasonLabels[value],
  icon: iconsByReason[value],
}));

export function FailStopSheet({ stop, onClose }: { stop: Stop; onClose: () => void }): ReactNode {
  const { saveFailure } = useVisitCommands(stop);
  const { control, handleSubmit } = useZodForm(failStopSchema, { note: '' });
  const submitFailure = handleSubmit(async (failure) => {
    if (await saveFailure(failure)) onClose();
  });
  return (
    <FormSheet
      title="Failed delivery"
      subtitle={stop.order.customerName}
      control={control}
      submitLabel="Mark as failed"
      isDestructive
      onSubmit={submitFailure}
      onClose={onClose}
    >
      <FormRadioGroup control={control} name="reason" label="Reason" options={reasonOptions} />
      <FormTextField control={control} name="note" label="Note (optional)" />
    </FormSheet>
  );
}
