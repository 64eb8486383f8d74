import { useFonts } from 'expo-font';
import { useEffect, useState } from 'react';

import { fontAssets } from '@/constants';
import { initializeStores } from '@/store/initializeStores';

/** Returns true once fonts and stored data have loaded. A storage failure goes to the error boundary. */
export function useAppStartup(): boolean {
  const [hasFonts, fontError] = useFonts(fontAssets);
  const [storeState, setStoreState] = useState<'loading' | 'ready' | Error>('loading');

  useEffect(() => {
    initializeStores().then(
      () => setStoreState('ready'),
      (cause: unknown) => setStoreState(new Error('initializeStores failed', { cause })),
    );
  }, []);

  if (storeState instanceof Error) throw storeState;
  // The system font stands in for one that failed to load.
  return storeState === 'ready' && (hasFonts || fontError !== null);
}
