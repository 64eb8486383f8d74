import { type ReactNode, type Ref, use, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { type IconName, spacing } from '@/constants';
import { useAppTheme } from '@/hooks/useAppTheme';

import { IconButton } from '../actions/IconButton';
import { Icon } from '../display/Icon';
import { MaxFontScaleContext } from '../display/MaxFontScaleContext';
import { Text } from '../display/Text';
import { Box } from '../layout/Box';
import { useControlStyles } from './controlStyles';
import { Field, type FieldProps } from './Field';

export interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'style' | 'editable'> {
  icon?: IconName;
  /** A unit shown before the text, such as "£". */
  prefix?: string;
  /** A unit shown after the text, such as "kg". */
  suffix?: string;
  /** An IconButton inside the frame. */
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

/** With `secureTextEntry`, the field has a button that reveals the text. */
export function TextField({
  label,
  isLabelHidden,
  hint,
  errorMessage,
  isDisabled,
  icon,
  prefix,
  suffix,
  trailing,
  secureTextEntry,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactNode {
  const { colors, dark: isDark } = useAppTheme();
  const controlStyles = useControlStyles();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const isInvalid = Boolean(errorMessage);

  return (
    <Field label={label} isLabelHidden={isLabelHidden} hint={hint} errorMessage={errorMessage}>
      <Box
        style={[
          controlStyles.frame,
          isFocused && controlStyles.focused,
          isInvalid && controlStyles.invalid,
          isDisabled && controlStyles.disabled,
        ]}
      >
        {icon && <Icon name={icon} size={20} color={isFocused ? 'accent' : 'muted'} style={styles.leading} />}
        {prefix ? (
          <Text variant="bodyLarge" color="muted" style={styles.leading}>
            {prefix}
          </Text>
        ) : null}
        <TextInput
          aria-label={label}
          aria-invalid={isInvalid}
          aria-disabled={isDisabled}
          maxFontSizeMultiplier={use(MaxFontScaleContext)}
          readOnly={isDisabled}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          placeholderTextColor={colors.onSurfaceMuted}
          cursorColor={colors.secondary}
          secureTextEntry={secureTextEntry && !isRevealed}
          {...(secureTextEntry && { autoCapitalize: 'none', autoCorrect: false })}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            controlStyles.input,
            icon && styles.inputAfterIcon,
            Boolean(prefix) && styles.inputAfterPrefix,
            inputProps.multiline && styles.multiline,
          ]}
        />
        {suffix ? (
          <Text color="muted" style={styles.suffix}>
            {suffix}
          </Text>
        ) : null}
        {secureTextEntry && (
          <IconButton
            icon={isRevealed ? 'visibility-off' : 'visibility'}
            label={isRevealed ? 'Hide characters' : 'Show characters'}
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
        {trailing}
      </Box>
    </Field>
  );
}

const styles = StyleSheet.create({
  leading: { marginLeft: 14 },
  inputAfterIcon: { paddingLeft: 10, paddingRight: spacing.sm },
  inputAfterPrefix: { paddingLeft: spacing.xs, paddingRight: spacing.xs },
  multiline: { minHeight: 96, textAlignVertical: 'top' },
  suffix: { marginRight: spacing.lg },
});
