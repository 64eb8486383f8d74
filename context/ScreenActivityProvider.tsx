import { useIsFocused } from 'expo-router';
import { createContext, type ReactNode, use, useDeferredValue } from 'react';

type ScreenActivity = 'focused' | 'preloading' | 'inactive';

const ScreenActivityContext = createContext<ScreenActivity>('focused');

/** True in a tab that loads its data before its first visit. */
export const ScreenPreloadContext = createContext(false);

export function ScreenActivityProvider({ children }: { children: ReactNode }): ReactNode {
  const hiddenActivity = use(ScreenPreloadContext) ? 'preloading' : 'inactive';
  const activity = useDeferredValue(useIsFocused() ? 'focused' : hiddenActivity);
  return <ScreenActivityContext value={activity}>{children}</ScreenActivityContext>;
}

/**
 * A navigation is painted before its change of activity renders the two screens again, so input handling must
 * use `useIsFocused`.
 */
export function useScreenActivity(): ScreenActivity {
  return use(ScreenActivityContext);
}

/** Whether the screen keeps its data current: it is focused or being preloaded. */
export function useIsScreenActive(): boolean {
  return useScreenActivity() !== 'inactive';
}
