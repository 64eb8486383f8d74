import { useIsFocused } from 'expo-router';
import { useDeferredValue, useEffect, useEffectEvent } from 'react';

import { waitForPaint } from '@/lib/waitForPaint';

/** The focused screens and panes, in the order in which they set a title. */
const titleEntries = new Set<{ title: string }>();

function updateDocumentTitle(): void {
  const entry = [...titleEntries].at(-1);
  document.title = entry ? `${entry.title} · Loadbay` : 'Loadbay';
}

export function useDocumentTitle(title: string): void {
  // Setting the title blocks the thread, so it follows the paint of a navigation.
  const isFocused = useDeferredValue(useIsFocused(), false);
  useEffect(() => {
    if (!isFocused) return;
    const entry = { title };
    titleEntries.add(entry);
    updateDocumentTitle();
    return () => {
      titleEntries.delete(entry);
      void waitForPaint().then(updateDocumentTitle);
    };
  }, [title, isFocused]);
}

/** Themes what the browser draws itself: scrollbars, autofill and date pickers. */
export function useDocumentColorScheme(colorScheme: 'dark' | 'light'): void {
  useEffect(() => {
    document.documentElement.style.colorScheme = colorScheme;
  }, [colorScheme]);
}

/**
 * Makes the browser ask before the page is reloaded or closed. Also blocks its Back and Forward buttons,
 * which bypass the router's own guard, where the Navigation API permits that.
 */
export function useBrowserLeaveGuard(isEnabled: boolean, onBlocked: (resume: () => void) => void): void {
  const isFocused = useIsFocused();
  const handleNavigate = useEffectEvent((event: NavigateEvent) => {
    if (!isFocused || event.navigationType !== 'traverse' || !event.userInitiated || !event.cancelable)
      return;
    const { key } = event.destination;
    event.preventDefault();
    onBlocked(() => window.navigation.traverseTo(key));
  });

  useEffect(() => {
    if (!isEnabled) return;
    const controller = new AbortController();
    const { signal } = controller;
    window.addEventListener('beforeunload', (event) => event.preventDefault(), { signal });
    if ('navigation' in window)
      window.navigation.addEventListener('navigate', (event) => handleNavigate(event), { signal });
    return () => controller.abort();
  }, [isEnabled]);
}
