import { type ReactNode, startTransition, Suspense, use, useEffect, useEffectEvent, useState } from 'react';
import { Platform } from 'react-native';

const pendingPromise = new Promise<never>(() => undefined);

function SuspendForever(): ReactNode {
  return use(pendingPromise);
}

function MountListener({ onMount }: { onMount: () => void }): ReactNode {
  useEffect(onMount, [onMount]);
  return null;
}

interface PrerenderProps {
  children: ReactNode;
  /** Puts the data of `children` in the query cache. It must not reject. */
  prefetch: () => Promise<void>;
}

/**
 * Renders `children` once in the background and discards the result, so they add no element and run no effect.
 * A browser thus evaluates and compiles their code, and inserts their styles, before the user opens them.
 */
export function Prerender({ children, prefetch }: PrerenderProps): ReactNode {
  const [isRendering, setIsRendering] = useState(false);
  const prefetchData = useEffectEvent(prefetch);
  useEffect(() => {
    if (Platform.OS === 'web') void prefetchData().then(() => startTransition(() => setIsRendering(true)));
  }, []);
  if (!isRendering) return null;
  return (
    <Suspense fallback={<MountListener onMount={() => setIsRendering(false)} />}>
      {children}
      <SuspendForever />
    </Suspense>
  );
}
