import { noop } from 'es-toolkit';
import { useEffect, useLayoutEffect, useState } from 'react';

import { watchConnectivity } from '@/lib/connectivity';
import { loadFonts } from '@/lib/loadFonts';
import { initializeStores } from '@/store/initializeStores';

let isPreloaded = false;

async function loadStartupData(): Promise<void> {
  await Promise.all([initializeStores(), loadFonts()]);
}

/** Lets the first render show the first screen. Never rejects: `useAppStartup` repeats a failed load and reports it. */
export async function preloadStartupData(): Promise<void> {
  await loadStartupData().then(() => (isPreloaded = true), noop);
}

/** Returns true once fonts and stored data have loaded. A storage failure goes to the error boundary. */
export function useAppStartup(): boolean {
  const [state, setState] = useState<'loading' | 'ready' | Error>(isPreloaded ? 'ready' : 'loading');

  useEffect(() => {
    if (isPreloaded) return;
    loadStartupData().then(
      () => setState('ready'),
      (cause: unknown) => setState(new Error('initializeStores failed', { cause })),
    );
  }, []);

  // The timer fires after the first screen's paint, and before the timers of that screen's first requests.
  useLayoutEffect(() => {
    if (state === 'loading') return;
    setTimeout(() => watchConnectivity());
  }, [state]);

  if (state instanceof Error) throw state;
  return state === 'ready';
}
