import { useEffect, useState } from 'react';

import { DIALOG_SELECTOR, getFocusedElement } from '@/lib/keyboard/elements';

let lastOpeners: HTMLElement[] = [];

/** A dialog that is opened from a menu outlives its opener, so it inherits the menu's. */
function recordOpeners(): HTMLElement[] {
  const element = getFocusedElement();
  lastOpeners = element.closest(DIALOG_SELECTOR) ? [element, ...lastOpeners] : [element];
  return lastOpeners;
}

/**
 * Returns the focus to the control that opened an overlay. react-native-web's Modal records that control
 * in an effect, by which time an `autoFocus` field has replaced it.
 */
export function useFocusRestore(): void {
  const [openers] = useState(recordOpeners);
  useEffect(
    () => () => {
      if (getFocusedElement() !== document.body) return;
      openers.find((opener) => opener.isConnected)?.focus({ preventScroll: true });
    },
    [openers],
  );
}
