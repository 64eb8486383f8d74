import { useState, type ReactNode } from 'react';

import { IconButton, OptionSheet, type Option } from '@/components/core';
import { useLocationOptions } from '@/components/locations/LocationField';

export const ALL_LOCATIONS = 'all';

interface LocationFilterButtonProps {
  /** A location's id, or `ALL_LOCATIONS`. */
  value: string;
  onChange: (value: string) => void;
}

export function LocationFilterButton({ value, onChange }: LocationFilterButtonProps): ReactNode {
  const locationOptions = useLocationOptions();
  const [isOpen, setIsOpen] = useState(false);
  if (locationOptions.length < 2) return null;

  const options: Option[] = [
    { value: ALL_LOCATIONS, label: 'All locations', icon: 'apps' },
    ...locationOptions,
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
