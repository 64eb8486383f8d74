import { useIsFocused } from 'expo-router';
import { createContext, type ReactNode, use, useDeferredValue } from 'react';

const ScreenActivityContext = createContext(true);

/** True in a tab that loads its data before its first visit. */
export const ScreenPreloadContext = createContext(false);

export function ScreenActivityProvider({ children }: { children: ReactNode }): ReactNode {
  const isPreloading = use(ScreenPreloadContext);
  const isActive = useDeferredValue(useIsFocused() || isPreloading);
  return <ScreenActivityContext value={isActive}>{children}</ScreenActivityContext>;
}

/**
 * Whether the screen keeps its data current: it is focused or being preloaded. A navigation is painted before
 * its change renders the two screens again, so input handling must use `useIsFocused`.
 */
export function useIsScreenActive(): boolean {
  return use(ScreenActivityContext);
}
