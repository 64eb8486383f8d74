import { type ReactNode, useDeferredValue } from 'react';

/** Mounts `children` in a background render, so that content below the fold does not delay the first paint. */
export function Deferred({ children }: { children: ReactNode }): ReactNode {
  return useDeferredValue(true, false) && children;
}
