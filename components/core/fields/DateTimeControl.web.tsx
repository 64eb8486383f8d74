import { type CSSProperties, type ReactNode, useState } from 'react';

import { spacing, typeScale } from '@/constants';
import { useAppTheme } from '@/hooks/useAppTheme';

import { Box } from '../layout/Box';
import { useControlStyles } from './controlStyles';
import type { DateTimeControlProps } from './DateTimeControlProps';
import { Field } from './Field';

// Without bounds, the input accepts six-digit years and reports a half-typed year such as 0020 as valid.
const DEFAULT_MIN_DATE = '1900-01-01';
const DEFAULT_MAX_DATE = '9999-12-31';

export function DateTimeControl({
  mode,
  value,
  onChange,
  minDate = DEFAULT_MIN_DATE,
  maxDate = DEFAULT_MAX_DATE,
  isClearable,
  ...fieldProps
}: DateTimeControlProps): ReactNode {
  const { colors, dark: isDark } = useAppTheme();
  const controlStyles = useControlStyles();
  const [isFocused, setIsFocused] = useState(false);
  // Incomplete or out-of-range text is reported as null, and stays in the input while the user types.
  const [invalidText, setInvalidText] = useState<string | null>(null);
  const [validationMessage, setValidationMessage] = useState('');
  const { label, isDisabled } = fieldProps;
  const errorMessage = (!value && validationMessage) || fieldProps.errorMessage;
  const text = invalidText ?? value ?? '';

  return (
    <Field {...fieldProps} errorMessage={errorMessage}>
      <Box
        style={[
          controlStyles.frame,
          isFocused && controlStyles.focused,
          Boolean(errorMessage) && controlStyles.invalid,
          isDisabled && controlStyles.disabled,
        ]}
      >
        <input
          type={mode}
          aria-label={label}
          aria-invalid={Boolean(errorMessage)}
          disabled={isDisabled}
          {...(mode === 'date' && { min: minDate, max: maxDate })}
          value={text}
          onChange={({ target }) => {
            const isValid = target.value !== '' && target.validity.valid;
            setInvalidText(isValid ? null : target.value);
            onChange(isValid ? target.value : null);
          }}
          onFocus={() => setIsFocused(true)}
          onBlur={({ target }) => {
            setValidationMessage(target.validationMessage);
            setIsFocused(false);
            setInvalidText(null);
          }}
          style={{
            ...inputStyle,
            color: text ? colors.onSurface : colors.onSurfaceMuted,
            colorScheme: isDark ? 'dark' : 'light',
          }}
        />
      </Box>
    </Field>
  );
}

const inputStyle: CSSProperties = {
  flex: 1,
  alignSelf: 'stretch',
  minWidth: 0,
  padding: `0 ${spacing.md}px 0 ${spacing.lg}px`,
  border: 0,
  outline: 0,
  background: 'none',
  fontFamily: typeScale.bodyLarge.fontFamily,
  fontSize: typeScale.bodyLarge.fontSize,
};
