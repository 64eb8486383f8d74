import { round } from 'es-toolkit';
import { useState, type ReactNode } from 'react';

import {
  Banner,
  Button,
  ButtonGroup,
  FormChoiceChips,
  FormNumberField,
  FormSheet,
  FormTextField,
  Row,
  Section,
  Stack,
} from '@/components/core';
import { PinPicker } from '@/components/map';
import { useServices } from '@/context/ServicesProvider';
import { createLocationSchema, type Location } from '@/domain/locations/schemas';
import type { Position } from '@/domain/planning/travel';
import { useCreateLocation, useUpdateLocation } from '@/hooks/useLocations';
import { useZodForm } from '@/hooks/useZodForm';
import { createEnumOptions } from '@/lib/format';
import { showToast } from '@/lib/toast';

const positionSchema = createLocationSchema.pick({ lat: true, lng: true });

const fixFailureMessages = {
  denied: "Loadbay isn't allowed to use this device's position. Enter it instead.",
  unavailable: "This device couldn't find its position. Try again, or enter it instead.",
};

interface LocationSheetProps {
  /** Omitted for a new location. */
  location?: Location;
  onSaved?: (locationId: string) => void;
  onClose: () => void;
}

export function LocationSheet({ location, onSaved, onClose }: LocationSheetProps): ReactNode {
  const locationService = useServices().location;
  const createLocation = useCreateLocation();
  const updateLocation = useUpdateLocation();
  const [fixStatus, setFixStatus] = useState<'pending' | 'available' | 'denied' | 'unavailable'>();
  const [isPicking, setIsPicking] = useState(false);
  const form = useZodForm(createLocationSchema, location ?? { name: '', address: '', type: 'warehouse' });
  const { control } = form;

  function setPosition(position: Position): void {
    setIsPicking(false);
    for (const field of ['lat', 'lng'] as const)
      form.setValue(field, round(position[field], 6), { shouldDirty: true, shouldValidate: true });
  }

  async function readDevicePosition(): Promise<void> {
    setFixStatus('pending');
    const result = await locationService.getCurrentFix();
    setFixStatus(result.status);
    if (result.status === 'available') setPosition(result.fix);
  }

  const handleSubmit = form.handleSubmit(async (body) => {
    const savedLocation = location
      ? await updateLocation.submit({ params: { id: location.id }, body }, { form })
      : await createLocation.submit({ body }, { form });
    if (!savedLocation) return;
    showToast({ title: 'Location saved' });
    onSaved?.(savedLocation.id);
    onClose();
  });

  return (
    <FormSheet
      title={location ? 'Edit location' : 'New location'}
      control={control}
      submitLabel="Save location"
      onSubmit={handleSubmit}
      onClose={onClose}
    >
      <FormTextField control={control} name="name" label="Name" placeholder="Main warehouse" />
      <FormChoiceChips
        control={control}
        name="type"
        label="Type"
        options={createEnumOptions(['warehouse', 'store'])}
      />
      <FormTextField
        control={control}
        name="address"
        label="Address"
        autoComplete="street-address"
        multiline
      />
      <Section title="Position" variant="plain" caption="Routes start here, and it sets the local weather.">
        <ButtonGroup>
          <Button
            variant="secondary"
            isCompact
            label="I'm here now"
            isLoading={fixStatus === 'pending'}
            onPress={() => void readDevicePosition()}
          />
          <Button variant="secondary" isCompact label="Pick on map" onPress={() => setIsPicking(true)} />
        </ButtonGroup>
        {(fixStatus === 'denied' || fixStatus === 'unavailable') && (
          <Banner tone="warning" message={fixFailureMessages[fixStatus]} />
        )}
        <Row gap="md" align="start">
          <Stack isFlexible>
            <FormNumberField control={control} name="lat" label="Latitude" isDecimal isSigned />
          </Stack>
          <Stack isFlexible>
            <FormNumberField control={control} name="lng" label="Longitude" isDecimal isSigned />
          </Stack>
        </Row>
      </Section>
      {isPicking && (
        <PinPicker
          address={form.getValues('address')}
          initialPosition={positionSchema.safeParse(form.getValues()).data ?? null}
          onSave={setPosition}
          onClose={() => setIsPicking(false)}
        />
      )}
    </FormSheet>
  );
}
