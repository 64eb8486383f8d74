import { useState, type ReactNode } from 'react';

import { IconButton, OptionSheet } from '@/components/core';
import { useLocations } from '@/hooks/useLocations';

export const ALL_LOCATIONS = 'all';

interface LocationFilterButtonProps {
  /** A location's id, or `ALL_LOCATIONS`. */
  value: string;
  onChange: (value: string) => void;
}

export function LocationFilterButton({ value, onChange }: LocationFilterButtonProps): ReactNode {
  const { data: locations = [] } = useLocations();
  const [isOpen, setIsOpen] = useState(false);
  if (locations.length < 2) return null;

  const options = [
    { value: ALL_LOCATIONS, label: 'All locations' },
    ...locations.map(({ id, name, address }) => ({ value: id, label: name, description: address })),
  ];
  return (
    <>
      <IconButton variant="secondary" icon="place" label="Change location" onPress={() => setIsOpen(true)} />
      <OptionSheet
        isOpen={isOpen}
        title="Location"
        options={options}
        value={value}
        onChange={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
