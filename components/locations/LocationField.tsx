import { useState, type ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';

import {
  PickerField,
  SelectField,
  type Option,
  type SelectFieldProps,
  useFormField,
  type FormFieldProps,
} from '@/components/core';
import { useLocations } from '@/hooks/useLocations';
import { usePermission } from '@/hooks/useSession';

import { LocationSheet } from './LocationSheet';

interface LocationFieldProps extends Omit<SelectFieldProps<string>, 'label' | 'options'> {
  label?: string;
  /** A location that is not offered, such as the one that a transfer leaves. */
  excludedLocationId?: string | null;
}

export function useLocationOptions(): Option[] {
  return (useLocations().data ?? []).map(({ id, name, address, type }) => ({
    value: id,
    label: name,
    description: address,
    icon: type === 'store' ? 'storefront' : 'warehouse',
  }));
}

export function LocationField({
  label = 'Location',
  excludedLocationId,
  ...props
}: LocationFieldProps): ReactNode {
  const options = useLocationOptions().filter((option) => option.value !== excludedLocationId);
  const query = useLocations();
  const canCreate = usePermission('company.manage');
  const [isCreating, setIsCreating] = useState(false);
  if (isCreating || (canCreate && query.data && options.length === 0)) {
    const { value, onChange, ...fieldProps } = props;
    return (
      <>
        <PickerField
          {...fieldProps}
          label={label}
          valueText={null}
          placeholder="Add a location"
          icon="add"
          onPress={() => setIsCreating(true)}
        />
        {isCreating && <LocationSheet onSaved={onChange} onClose={() => setIsCreating(false)} />}
      </>
    );
  }
  return (
    <SelectField
      placeholder="Choose a location"
      emptyMessage="A manager can add stores and warehouses in Administration."
      {...props}
      label={label}
      options={options}
      query={query}
    />
  );
}

export function FormLocationField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: FormFieldProps<LocationFieldProps, Values, Output>): ReactNode {
  const { value, onChange, errorMessage } = useFormField<string, Values, Output>({ control, name });
  return <LocationField {...props} value={value} onChange={onChange} errorMessage={errorMessage} />;
}
