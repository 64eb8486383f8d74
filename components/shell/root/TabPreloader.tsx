import { usePathname } from 'expo-router';
import { createContext, type ReactNode, use, useEffect } from 'react';
import { create } from 'zustand';

import { ScreenPreloadContext } from '@/context/ScreenActivityProvider';
import { hasPermission } from '@/domain/auth/permissions';
import { useHasBeenFocused } from '@/hooks/useHasBeenFocused';
import { useIdleStep } from '@/hooks/useIdleStep';
import { useSessionStore } from '@/store/session';

import { type Tab, tabs } from './tabs';

/** Step n preloads `tabs[n]` and deactivates the previous tab. Step 0 is the dashboard's own load. */
const FINAL_STEP = tabs.length;
const StepContext = createContext(0);

export const useIsPreloadingTabs = create(() => false);

/**
 * Once the dashboard has loaded, mounts the other tabs one at a time in interruptible renders, so that a first
 * visit costs no more than a later one. Each loads its data once, and is then inactive until it is visited.
 */
export function TabPreloader({ children }: { children: ReactNode }): ReactNode {
  const isOnDashboard = usePathname() === '/';
  const { step, isAdvancing } = useIdleStep((index) => (index === 0 ? isOnDashboard : index < FINAL_STEP));
  useEffect(() => {
    useIsPreloadingTabs.setState(isAdvancing);
    return () => useIsPreloadingTabs.setState(false);
  }, [isAdvancing]);

  return <StepContext value={step}>{children}</StepContext>;
}

/** Mounts `children` when `tab` is first visited or preloaded. */
export function LazyTab({ tab, children }: { tab: Tab; children: ReactNode }): ReactNode {
  const step = use(StepContext);
  const hasBeenFocused = useHasBeenFocused();
  const isPermitted = useSessionStore(
    ({ user }) => user !== null && hasPermission(user.role, tab.permission),
  );
  const tabIndex = tabs.indexOf(tab);
  if (!hasBeenFocused && !(isPermitted && step > 0 && tabIndex <= step)) return null;
  return <ScreenPreloadContext value={!hasBeenFocused && tabIndex === step}>{children}</ScreenPreloadContext>;
}
