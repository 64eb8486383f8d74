import { memo, type ReactNode, useState } from 'react';

import { IconButton, TextField } from '@/components/core';
import type { Scan } from '@/domain/barcodes/scan';

interface ManualCodeFieldProps {
  hasInitialFocus: boolean;
  isLabelHidden: boolean;
  onSubmit: (scan: Scan) => void;
}

export const ManualCodeField = memo(function ManualCodeField({
  hasInitialFocus,
  isLabelHidden,
  onSubmit,
}: ManualCodeFieldProps): ReactNode {
  const [text, setText] = useState('');

  function submitText(submittedText: string): void {
    setText('');
    if (submittedText.trim() !== '') onSubmit({ text: submittedText.trim() });
  }

  return (
    <TextField
      label="Enter code"
      isLabelHidden={isLabelHidden}
      placeholder={isLabelHidden ? 'Enter code' : 'The text under the barcode'}
      value={text}
      onChangeText={setText}
      // A hardware scanner can submit before its last character has reached the state.
      onSubmitEditing={(event) => submitText(event.nativeEvent.text)}
      autoFocus={hasInitialFocus}
      autoCapitalize="characters"
      autoComplete="off"
      autoCorrect={false}
      enterKeyHint="go"
      submitBehavior="submit"
      // react-native-web does not read `submitBehavior`.
      blurOnSubmit={false}
      trailing={
        <IconButton
          icon="arrow-forward"
          label="Submit code"
          isDisabled={text.trim() === ''}
          onPress={() => submitText(text)}
        />
      }
    />
  );
});
