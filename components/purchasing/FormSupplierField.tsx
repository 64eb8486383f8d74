import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useDebounce } from 'use-debounce';

import {
  ChipRow,
  FilterChip,
  FormTextField,
  Stack,
  useFormField,
  type FormFieldProps,
} from '@/components/core';
import { useSupplierSuggestions } from '@/hooks/usePurchaseOrders';

const SEARCH_DELAY_MS = 250;

/** A supplier's name as free text, with the known suppliers that match it offered below. */
export function FormSupplierField<Values extends FieldValues, Output>({
  control,
  name,
  label = 'Supplier',
}: FormFieldProps<{ label?: string }, Values, Output>): ReactNode {
  const { value, onChange } = useFormField<string, Values, Output>({ control, name });
  const [search] = useDebounce(value?.trim() ?? '', SEARCH_DELAY_MS);
  const suppliers = useSupplierSuggestions(search);
  return (
    <Stack gap="xs">
      <FormTextField control={control} name={name} label={label} autoCapitalize="words" autoComplete="off" />
      {suppliers.length > 0 && !suppliers.includes(value ?? '') && (
        <ChipRow>
          {suppliers.map((supplier) => (
            <FilterChip
              key={supplier}
              role="radio"
              label={supplier}
              isSelected={false}
              onPress={() => onChange(supplier)}
            />
          ))}
        </ChipRow>
      )}
    </Stack>
  );
}
