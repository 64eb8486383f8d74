import { useIsFocused } from 'expo-router';
import { createContext, type ReactNode, use, useDeferredValue } from 'react';

const ScreenActivityContext = createContext(true);

export function ScreenActivityProvider({ children }: { children: ReactNode }): ReactNode {
  const isActive = useDeferredValue(useIsFocused());
  return <ScreenActivityContext value={isActive}>{children}</ScreenActivityContext>;
}

/** Like `useIsFocused`, but a navigation is painted before its change renders the two screens again. */
export function useIsScreenActive(): boolean {
  return use(ScreenActivityContext);
}
