import type { ReactNode } from 'react';

import { FormSheet, FormTextField, Text, TileGrid } from '@/components/core';
import { FormLocationField } from '@/components/locations';
import { createStocktakeSchema } from '@/domain/stocktakes/requests';
import { useCreateStocktake } from '@/hooks/stocktakes/useStocktakes';
import { useDefaultLocation } from '@/hooks/useDefaultLocation';
import { useZodForm } from '@/hooks/useZodForm';

interface NewStocktakeSheetProps {
  onCreated: (id: string) => void;
  onClose: () => void;
}

export function NewStocktakeSheet({ onCreated, onClose }: NewStocktakeSheetProps): ReactNode {
  const { defaultLocationId } = useDefaultLocation();
  const createStocktake = useCreateStocktake();
  const form = useZodForm(createStocktakeSchema, {
    locationId: defaultLocationId ?? undefined,
    fromBinCode: '',
    toBinCode: '',
    note: '',
  });
  const { control } = form;
  const binFieldProps = { control, autoCapitalize: 'characters', autoCorrect: false } as const;

  const handleSubmit = form.handleSubmit(async (body) => {
    const stocktake = await createStocktake.submit({ body }, { form });
    if (!stocktake) return;
    onClose();
    onCreated(stocktake.id);
  });

  return (
    <FormSheet
      control={control}
      title="New stocktake"
      subtitle="Work can carry on while you count."
      submitLabel="Start stocktake"
      onSubmit={handleSubmit}
      onClose={onClose}
    >
      <FormLocationField control={control} name="locationId" />
      <TileGrid columnCount={2}>
        <FormTextField {...binFieldProps} name="fromBinCode" label="First bin" placeholder="All bins" />
        <FormTextField {...binFieldProps} name="toBinCode" label="Last bin" />
      </TileGrid>
      <Text variant="bodySmall" color="muted">
        Leave both blank to count the whole location. For one aisle, enter only its letter as the first bin.
      </Text>
      <FormTextField control={control} name="note" label="Note (optional)" />
    </FormSheet>
  );
}
