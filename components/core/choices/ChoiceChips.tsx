import { xor } from 'es-toolkit';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '@/constants';

import { Field, type FieldProps } from '../fields/Field';
import { Box } from '../layout/Box';
import { FilterChip } from './FilterChip';
import type { Option, SingleChoiceProps } from './Option';

/** Wraps chips onto as many lines as they need. */
export function ChipRow({ children }: { children: ReactNode }): ReactNode {
  return <Box style={styles.row}>{children}</Box>;
}

export function ChoiceChips<Value extends string>({
  options,
  value,
  onChange,
  ...fieldProps
}: SingleChoiceProps<Value>): ReactNode {
  return (
    <Field {...fieldProps}>
      <Box role="radiogroup" aria-label={fieldProps.label} style={styles.row}>
        {options.map((option) => (
          <FilterChip
            key={option.value}
            role="radio"
            label={option.label}
            icon={option.icon}
            isSelected={option.value === value}
            isDisabled={fieldProps.isDisabled}
            onPress={() => onChange(option.value)}
          />
        ))}
      </Box>
    </Field>
  );
}

interface MultiChoiceChipsProps<Value extends string> extends FieldProps {
  options: readonly Option<Value>[];
  value: readonly Value[];
  onChange: (value: Value[]) => void;
}

export function MultiChoiceChips<Value extends string>({
  options,
  value,
  onChange,
  ...fieldProps
}: MultiChoiceChipsProps<Value>): ReactNode {
  return (
    <Field {...fieldProps}>
      <Box role="group" aria-label={fieldProps.label} style={styles.row}>
        {options.map((option) => (
          <FilterChip
            key={option.value}
            label={option.label}
            icon={option.icon}
            isSelected={value.includes(option.value)}
            isDisabled={fieldProps.isDisabled}
            onPress={() => onChange(xor(value, [option.value]))}
          />
        ))}
      </Box>
    </Field>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
});
