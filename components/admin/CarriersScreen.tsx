import type { ReactNode } from 'react';

import { FormNumberField, FormSheet, FormSwitchRow, FormTextField } from '@/components/core';
import { createCarrierSchema, type Carrier } from '@/domain/company/schemas';
import { useCarriers, useCreateCarrier, useUpdateCarrier } from '@/hooks/useCarriers';
import { useZodForm } from '@/hooks/useZodForm';
import { formatCount } from '@/lib/format';
import { showToast } from '@/lib/toast';

import { EditableListScreen } from './EditableListScreen';

function CarrierSheet({ carrier, onClose }: { carrier?: Carrier; onClose: () => void }): ReactNode {
  const createCarrier = useCreateCarrier();
  const updateCarrier = useUpdateCarrier();
  const form = useZodForm(createCarrierSchema, carrier ?? { name: '', autoDeliverAfterDays: null });
  const { control } = form;

  const handleSubmit = form.handleSubmit(async (body) => {
    const savedCarrier = carrier
      ? await updateCarrier.submit({ params: { id: carrier.id }, body }, { form })
      : await createCarrier.submit({ body }, { form });
    if (!savedCarrier) return;
    showToast({ title: 'Carrier saved' });
    onClose();
  });

  return (
    <FormSheet
      title={carrier ? 'Edit carrier' : 'New carrier'}
      control={control}
      submitLabel="Save carrier"
      onSubmit={handleSubmit}
      onClose={onClose}
    >
      <FormTextField control={control} name="name" label="Name" autoCapitalize="words" />
      <FormNumberField
        control={control}
        name="autoDeliverAfterDays"
        label="Count as delivered after"
        suffix="days"
        hint="Leave blank to mark each parcel delivered yourself."
      />
      {carrier && (
        <FormSwitchRow
          control={control}
          name="active"
          isCard
          label="In use"
          description="Offered for new shipments"
        />
      )}
    </FormSheet>
  );
}

function describeCarrier({ active, autoDeliverAfterDays }: Carrier): string {
  if (!active) return 'Not in use';
  return autoDeliverAfterDays
    ? `Counts as delivered after ${formatCount(autoDeliverAfterDays, 'day')}`
    : 'Marked delivered by hand';
}

export function CarriersScreen(): ReactNode {
  const query = useCarriers();
  return (
    <EditableListScreen
      title="Carriers"
      query={query}
      addLabel="Add a carrier"
      empty={{
        icon: 'local-shipping',
        title: 'No carriers yet',
        message: 'Add the parcel services that you use besides your own drivers.',
      }}
      getRowProps={(carrier) => ({
        icon: carrier.active ? 'local-shipping' : 'block',
        tone: carrier.active ? undefined : 'neutral',
        title: carrier.name,
        subtitle: describeCarrier(carrier),
      })}
      renderSheet={(carrier, onClose) => <CarrierSheet carrier={carrier} onClose={onClose} />}
    />
  );
}
