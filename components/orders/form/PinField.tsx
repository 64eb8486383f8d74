import { useState, type ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';

import { PickerField } from '@/components/core';
import { PinPicker } from '@/components/map';
import { getPosition } from '@/domain/deliveries/checkIn';
import { formatCoordinates } from '@/domain/planning/coordinates';
import type { Position } from '@/domain/planning/travel';
import { useLocation } from '@/hooks/useLocations';

import { getPinCoordinates, type OrderForm } from './orderFormValues';

export function PinField({ form: { control } }: { form: OrderForm }): ReactNode {
  const { field } = useController({ control, name: 'pin' });
  const [shipAddress, locationId] = useWatch({ control, name: ['shipAddress', 'fulfillmentLocationId'] });
  const depot = useLocation(locationId);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const pin = field.value ?? null;
  const position = getPosition(getPinCoordinates({ pin, shipAddress }));

  function handleSave(newPosition: Position): void {
    field.onChange({ ...newPosition, address: shipAddress.trim() });
    setIsPickerOpen(false);
  }

  function getHint(): string | undefined {
    if (position) return undefined;
    return pin
      ? 'The address has changed, so its pin was removed.'
      : "Without one, the order uses its address's saved pin, if there is one.";
  }

  return (
    <>
      <PickerField
        label="Map pin (optional)"
        icon="place"
        placeholder="Set on the map"
        hint={getHint()}
        valueText={position && formatCoordinates(position)}
        onPress={() => setIsPickerOpen(true)}
        onClear={() => field.onChange(null)}
      />
      {isPickerOpen && (
        <PinPicker
          address={shipAddress}
          initialPosition={pin}
          depot={depot}
          onSave={handleSave}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
