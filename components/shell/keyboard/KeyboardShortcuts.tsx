import type { ReactNode } from 'react';

/** Only the web build has keyboard shortcuts. */
export function KeyboardShortcuts(): ReactNode {
  return null;
}

export function ShortcutSheetButton(): ReactNode {
  return null;
}
