import type { ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { type IconName, radius, spacing } from '@/constants';

import { IconButton } from '../actions/IconButton';
import { Touchable } from '../actions/Touchable';
import { Icon } from '../display/Icon';
import { Text } from '../display/Text';
import { Box } from '../layout/Box';
import { useControlStyles } from './controlStyles';
import { Field, type FieldProps } from './Field';

export interface PickerFieldProps extends FieldProps {
  valueText: string | null | undefined;
  onPress: () => void;
  placeholder?: string;
  icon?: IconName;
  /** Shows a clear button while there is a value. */
  onClear?: () => void;
}

/** A field whose value is chosen elsewhere, such as in a Sheet that searches the server. */
export function PickerField({
  valueText,
  onPress,
  placeholder = 'Choose',
  icon = 'expand-more',
  onClear,
  ...fieldProps
}: PickerFieldProps): ReactNode {
  const controlStyles = useControlStyles();
  const { label, errorMessage, isDisabled } = fieldProps;
  const canClear = onClear !== undefined && Boolean(valueText) && !isDisabled;
  return (
    <Field {...fieldProps}>
      <Box
        style={[
          controlStyles.frame,
          Boolean(errorMessage) && controlStyles.invalid,
          isDisabled && controlStyles.disabled,
        ]}
      >
        <Touchable
          role="combobox"
          aria-label={label}
          aria-haspopup="dialog"
          // The dialog is modal, so assistive technology reaches this field only while it is closed.
          aria-expanded={false}
          // Browsers read a combobox's value from its content.
          aria-valuetext={Platform.OS === 'web' ? undefined : (valueText ?? placeholder)}
          isDisabled={isDisabled}
          onPress={onPress}
          style={styles.button}
        >
          <Text
            variant="bodyLarge"
            color={valueText ? 'default' : 'muted'}
            numberOfLines={2}
            style={styles.text}
          >
            {valueText || placeholder}
          </Text>
          {!canClear && <Icon name={icon} size={22} color="muted" />}
        </Touchable>
        {canClear && <IconButton icon="close" label="Clear selection" onPress={onClear} />}
      </Box>
    </Field>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.md,
    paddingLeft: spacing.lg,
    borderRadius: radius.control,
  },
  text: { flex: 1 },
});
