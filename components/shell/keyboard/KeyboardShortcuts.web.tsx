import { router } from 'expo-router';
import { type ReactNode, useEffect, useEffectEvent } from 'react';

import { RailButton } from '@/components/core';
import { useOpenTab } from '@/hooks/useOpenTab';
import { findShortcutAction } from '@/lib/keyboard/shortcutActions';
import { createShortcutListener, type ShortcutAction } from '@/lib/keyboard/shortcutListener';
import { isCharacterBinding, screenShortcuts } from '@/lib/keyboard/shortcuts';
import { useSettingsStore } from '@/store/settings';
import { openShortcutSheet, useShortcutSheetStore } from '@/store/shortcutSheet';

import { useDestinations } from './destinations';
import { ShortcutSheet } from './ShortcutSheet';

/** The session's one shortcut listener, and the sheet that lists the shortcuts. */
export function KeyboardShortcuts(): ReactNode {
  const isSheetOpen = useShortcutSheetStore((state) => state.isOpen);
  const destinations = useDestinations();
  const openTab = useOpenTab();

  const findAction = useEffectEvent((binding: string) => {
    if (isCharacterBinding(binding) && !useSettingsStore.getState().hasCharacterShortcuts) return undefined;
    const appActions = new Map<string, ShortcutAction>();
    for (const helpBinding of screenShortcuts.showHelp.bindings)
      appActions.set(helpBinding, openShortcutSheet);
    for (const { binding: sequence, href, isTab } of destinations)
      appActions.set(sequence, () => (isTab ? openTab(href) : router.navigate(href)));
    return findShortcutAction(binding, appActions);
  });

  useEffect(() => {
    const handleKeyDown = createShortcutListener((binding) => findAction(binding));
    // react-native-web's TextInput stops the propagation of its key events.
    window.addEventListener('keydown', handleKeyDown, { capture: true });
    return () => window.removeEventListener('keydown', handleKeyDown, { capture: true });
  }, []);

  return isSheetOpen && <ShortcutSheet />;
}

export function ShortcutSheetButton(): ReactNode {
  return <RailButton icon="keyboard" label="Shortcuts" onPress={openShortcutSheet} />;
}
