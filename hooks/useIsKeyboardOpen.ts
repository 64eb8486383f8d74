import { useSyncExternalStore } from 'react';
import { Keyboard } from 'react-native';

/** iOS also reports the scanner input's empty input view, and a hardware keyboard's toolbar, as a keyboard. */
const MIN_KEYBOARD_HEIGHT = 100;

function subscribeToKeyboard(onChange: () => void): () => void {
  const subscriptions = [
    Keyboard.addListener('keyboardDidShow', onChange),
    Keyboard.addListener('keyboardDidHide', onChange),
  ];
  return () => subscriptions.forEach((subscription) => subscription.remove());
}

/** Always false in a browser, which scrolls a focused field into view by itself. */
export function useIsKeyboardOpen(): boolean {
  return useSyncExternalStore(
    subscribeToKeyboard,
    () => Keyboard.isVisible() && (Keyboard.metrics()?.height ?? 0) >= MIN_KEYBOARD_HEIGHT,
  );
}
