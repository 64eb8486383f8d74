import { useEffect, useLayoutEffect, useState } from 'react';

import { watchConnectivity } from '@/lib/connectivity';
import { loadFonts } from '@/lib/loadFonts';
import { initializeStores } from '@/store/initializeStores';

/** Returns true once fonts and stored data have loaded. A storage failure goes to the error boundary. */
export function useAppStartup(): boolean {
  const [state, setState] = useState<'loading' | 'ready' | Error>('loading');

  useEffect(() => {
    Promise.all([initializeStores(), loadFonts()]).then(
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
