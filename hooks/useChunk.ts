import { useEffect, useState } from 'react';

import { useIsOnline } from './useIsOnline';

/**
 * Loads a split chunk of the web build. Unlike `lazy`, it survives a failed download and retries on
 * reconnection. `importChunk` must be stable.
 */
export function useChunk<Chunk extends object>(
  importChunk: () => Promise<Chunk>,
): Chunk | 'loading' | 'failed' {
  const isOnline = useIsOnline();
  const [chunk, setChunk] = useState<Chunk | 'loading' | 'failed'>('loading');
  useEffect(() => {
    importChunk().then(setChunk, () => setChunk('failed'));
  }, [importChunk, isOnline]);
  return chunk;
}
