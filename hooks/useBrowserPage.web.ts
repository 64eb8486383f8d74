import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';

/** The focused screens and panes, in the order in which they set a title. */
const titleEntries = new Set<{ title: string }>();

function updateDocumentTitle(): void {
  const entry = [...titleEntries].at(-1);
  document.title = entry ? `${entry.title} · Loadbay` : 'Loadbay';
}

export function useDocumentTitle(title: string): void {
  const isFocused = useIsFocused();
  useEffect(() => {
    if (!isFocused) return;
    const entry = { title };
    titleEntries.add(entry);
    updateDocumentTitle();
    return () => {
      titleEntries.delete(entry);
      updateDocumentTitle();
    };
  }, [title, isFocused]);
}

/** Themes what the browser draws itself: scrollbars, autofill and date pickers. */
export function useDocumentColorScheme(colorScheme: 'dark' | 'light'): void {
  useEffect(() => {
    document.documentElement.style.colorScheme = colorScheme;
  }, [colorScheme]);
}

/** Makes the browser ask before the page is reloaded or closed. */
export function useUnloadWarning(isEnabled: boolean): void {
  useEffect(() => {
    if (!isEnabled) return;
    const controller = new AbortController();
    window.addEventListener('beforeunload', (event) => event.preventDefault(), { signal: controller.signal });
    return () => controller.abort();
  }, [isEnabled]);
}
