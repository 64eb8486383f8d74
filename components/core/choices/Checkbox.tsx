import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { DISABLED_OPACITY, radius, sizes, spacing } from '@/constants';

import { Touchable } from '../actions/Touchable';
import { ListRow, type ListRowProps } from '../display/ListRow';
import { Text } from '../display/Text';
import { SelectionMark } from './SelectionMark';

interface CheckboxProps {
  label: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
  isLabelHidden?: boolean;
  isDisabled?: boolean;
}

export function Checkbox({
  label,
  isChecked,
  onChange,
  isLabelHidden,
  isDisabled,
}: CheckboxProps): ReactNode {
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      isDisabled={isDisabled}
      onPress={() => onChange(!isChecked)}
      style={[styles.checkbox, !isLabelHidden && styles.labelled, isDisabled && styles.disabled]}
    >
      <SelectionMark type="checkbox" isChecked={isChecked} />
      {!isLabelHidden && (
        <Text variant="bodyLarge" style={styles.label}>
          {label}
        </Text>
      )}
    </Touchable>
  );
}

type CheckboxRowProps = Pick<CheckboxProps, 'isChecked' | 'onChange'> &
  Omit<ListRowProps, 'onPress' | 'leading' | 'icon'>;

/** A ListRow that toggles as a whole, for choosing several records. */
export function CheckboxRow({
  isChecked,
  onChange,
  trailing = null,
  ...rowProps
}: CheckboxRowProps): ReactNode {
  return (
    <ListRow
      {...rowProps}
      role="checkbox"
      aria-checked={isChecked}
      isSelected={rowProps.isCard && isChecked}
      leading={<SelectionMark type="checkbox" isChecked={isChecked} />}
      trailing={trailing}
      onPress={() => onChange(!isChecked)}
    />
  );
}

const styles = StyleSheet.create({
  checkbox: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    padding: spacing.md,
    borderRadius: radius.control,
  },
  // Aligns the mark with neighbouring fields.
  labelled: { marginHorizontal: -spacing.md },
  disabled: { opacity: DISABLED_OPACITY },
  label: { flexShrink: 1 },
});
