import { useState, type ReactNode } from 'react';

import {
  ActionBar,
  Button,
  EmptyState,
  FormNumberField,
  FormSheet,
  FormSwitchRow,
  FormTextField,
  ListRow,
  QueryView,
  Section,
} from '@/components/core';
import { ScreenLayout } from '@/components/shell';
import { createCarrierSchema, type Carrier } from '@/domain/company/schemas';
import { useCarriers, useCreateCarrier, useUpdateCarrier } from '@/hooks/useCarriers';
import { useZodForm } from '@/hooks/useZodForm';
import { formatCount } from '@/lib/format';
import { showToast } from '@/lib/toast';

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
  const [editor, setEditor] = useState<{ carrier?: Carrier } | null>(null);
  const addAction = { label: 'Add a carrier', icon: 'add', onPress: (): void => setEditor({}) } as const;
  const footer = (
    <ActionBar>
      <Button {...addAction} />
    </ActionBar>
  );
  return (
    <ScreenLayout title="Carriers" backHref="/admin" footer={query.data?.length ? footer : undefined}>
      <QueryView query={query}>
        {(carriers) =>
          carriers.length === 0 ? (
            <EmptyState
              icon="local-shipping"
              title="No carriers yet"
              message="Add the parcel services that you use besides your own drivers."
              action={addAction}
            />
          ) : (
            <Section>
              {carriers.map((carrier) => (
                <ListRow
                  key={carrier.id}
                  icon={carrier.active ? 'local-shipping' : 'block'}
                  tone={carrier.active ? undefined : 'neutral'}
                  title={carrier.name}
                  subtitle={describeCarrier(carrier)}
                  onPress={() => setEditor({ carrier })}
                />
              ))}
            </Section>
          )
        }
      </QueryView>
      {editor && <CarrierSheet {...editor} onClose={() => setEditor(null)} />}
    </ScreenLayout>
  );
}
