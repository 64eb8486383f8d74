import { useState, type ReactNode } from 'react';

import { FilterChip, OptionSheet, type Option } from '@/components/core';

import { useLocationOptions } from './LocationField';

const ALL_LOCATIONS: Option = { value: '', label: 'All locations', icon: 'apps' };

interface LocationFilterChipProps {
  /** Undefined stands for all locations. */
  value: string | undefined;
  onChange: (locationId: string | undefined) => void;
}

/** Renders nothing for a company with a single location. */
export function LocationFilterChip({ value, onChange }: LocationFilterChipProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const options = useLocationOptions();
  if (options.length < 2 && !value) return null;

  const { label } = options.find((option) => option.value === value) ?? ALL_LOCATIONS;
  return (
    <>
      <FilterChip
        aria-label={`Location: ${label}`}
        icon="place"
        label={label}
        isSelected={Boolean(value)}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        isOpen={isOpen}
        title="Location"
        options={[ALL_LOCATIONS, ...options]}
        value={value ?? ALL_LOCATIONS.value}
        onChange={(locationId) => onChange(locationId || undefined)}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
