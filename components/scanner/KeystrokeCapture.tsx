import { type ReactNode, useEffect, useRef, useState, useSyncExternalStore } from 'react';
import { StyleSheet, TextInput } from 'react-native';

import { dispatchHardwareScan, hardwareScanListeners } from '@/lib/scanner/hardwareScans';
import { createInputTextDecoder } from '@/lib/scanner/inputTextDecoder';

/** React Native has no event for another field losing the focus. */
const FOCUS_POLL_INTERVAL_MS = 250;

function HiddenInput(): ReactNode {
  const inputRef = useRef<TextInput>(null);
  const [decoder] = useState(createInputTextDecoder);

  useEffect(() => {
    function focusInputIfIdle(): void {
      if (!TextInput.State.currentlyFocusedInput()) inputRef.current?.focus();
    }
    focusInputIfIdle();
    const intervalId = setInterval(focusInputIfIdle, FOCUS_POLL_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, []);

  function dispatchScans(scannedTexts: string[]): void {
    if (!decoder.hasPendingText()) inputRef.current?.clear();
    scannedTexts.forEach(dispatchHardwareScan);
  }

  return (
    <TextInput
      ref={inputRef}
      testID="hardware-scanner-input"
      aria-hidden
      multiline
      caretHidden
      contextMenuHidden
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      spellCheck={false}
      showSoftInputOnFocus={false}
      onChangeText={(inputText) => dispatchScans(decoder.decodeText(inputText))}
      onBlur={() => dispatchScans(decoder.flushText())}
      style={styles.input}
    />
  );
}

/** A phone delivers key presses only to a focused input, so a hidden one holds the focus when no field does. */
export function KeystrokeCapture(): ReactNode {
  const hasListener = useSyncExternalStore(
    hardwareScanListeners.subscribe,
    () => hardwareScanListeners.getTopValue() !== undefined,
  );
  return hasListener ? <HiddenInput /> : null;
}

const styles = StyleSheet.create({
  input: { position: 'absolute', width: 1, height: 1, opacity: 0, pointerEvents: 'none' },
});
