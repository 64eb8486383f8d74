import type { ReactNode } from 'react';

import { Field } from '../fields/Field';
import { Stack } from '../layout/Stack';
import type { SingleChoiceProps } from './Option';
import { OptionRow } from './OptionRow';

/** One of a few options, as large rows with room for a description. */
export function RadioGroup<Value extends string>({
  options,
  value,
  onChange,
  ...fieldProps
}: SingleChoiceProps<Value>): ReactNode {
  return (
    <Field {...fieldProps}>
      <Stack role="radiogroup" aria-label={fieldProps.label} gap="sm">
        {options.map((option) => (
          <OptionRow
            key={option.value}
            option={option}
            isChecked={option.value === value}
            isDisabled={fieldProps.isDisabled}
            onPress={() => onChange(option.value)}
          />
        ))}
      </Stack>
    </Field>
  );
}
