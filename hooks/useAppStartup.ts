import { useEffect, useState } from 'react';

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

  if (state instanceof Error) throw state;
  return state === 'ready';
}
