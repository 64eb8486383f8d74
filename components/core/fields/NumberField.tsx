import type { ReactNode } from 'react';
import { type KeyboardTypeOptions, Platform } from 'react-native';

import { parseNumberText } from '@/lib/format';

import { TextField, type TextFieldProps } from './TextField';
import { useNumberText } from './useNumberText';

// The keypads of the numeric input modes have no minus key.
const signedKeyboardType = Platform.select<KeyboardTypeOptions>({
  ios: 'numbers-and-punctuation',
  android: 'numeric',
});

export interface NumberFieldProps extends Omit<TextFieldProps, 'value' | 'onChange' | 'onChangeText'> {
  value: number | null | undefined;
  /** Receives null for blank text and NaN for text that is not a number. */
  onChange: (value: number | null) => void;
  isDecimal?: boolean;
  isSigned?: boolean;
}

export function NumberField({
  value,
  onChange,
  isDecimal,
  isSigned,
  ...textFieldProps
}: NumberFieldProps): ReactNode {
  const [text, setText] = useNumberText(value ?? null);
  return (
    <TextField
      autoComplete="off"
      {...(isSigned
        ? { keyboardType: signedKeyboardType }
        : { inputMode: isDecimal ? 'decimal' : 'numeric' })}
      {...textFieldProps}
      value={text}
      onChangeText={(nextText) => {
        setText(nextText);
        onChange(parseNumberText(nextText));
      }}
    />
  );
}
