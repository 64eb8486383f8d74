import { AbortError, delay, noop } from 'es-toolkit';
import { usePathname } from 'expo-router';
import { createContext, type ReactNode, startTransition, use, useEffect, useState } from 'react';
import { Platform } from 'react-native';

import { ScreenPreloadContext } from '@/context/ScreenActivityProvider';
import { hasPermission } from '@/domain/auth/permissions';
import { useHasBeenFocused } from '@/hooks/useHasBeenFocused';
import { useIsSignedIn } from '@/hooks/useSession';
import { queryClient } from '@/store/queryCache';
import { useSessionStore } from '@/store/session';

import { type Tab, tabs } from './tabs';

const POLL_INTERVAL_MS = 50;
const IDLE_TIMEOUT_MS = 3_000;

/** Step n preloads `tabs[n]` and deactivates the previous tab. Step 0 is the dashboard's own load. */
const FINAL_STEP = tabs.length;
const StepContext = createContext(0);

/** React ranks a transition above deferred renders, so a step must wait for the open screen's. Safari only polls. */
async function waitUntilIdle(signal: AbortSignal): Promise<void> {
  do {
    await delay(POLL_INTERVAL_MS, { signal });
    if (Platform.OS === 'web' && 'requestIdleCallback' in globalThis)
      await new Promise((resolve) => requestIdleCallback(resolve, { timeout: IDLE_TIMEOUT_MS }));
  } while (queryClient.isFetching() > 0);
  if (signal.aborted) throw new AbortError();
}

/**
 * Once the dashboard has loaded, mounts the other tabs one at a time in interruptible renders, so that a first
 * visit costs no more than a later one. Each loads its data once, and is then inactive until it is visited.
 */
export function TabPreloader({ children }: { children: ReactNode }): ReactNode {
  const isSignedIn = useIsSignedIn();
  const isOnDashboard = usePathname() === '/';
  const [step, setStep] = useState(0);
  if (!isSignedIn && step > 0) setStep(0);

  const hasNextStep = isSignedIn && (step === 0 ? isOnDashboard : step < FINAL_STEP);
  useEffect(() => {
    if (!hasNextStep) return undefined;
    const controller = new AbortController();
    waitUntilIdle(controller.signal).then(() => startTransition(() => setStep(step + 1)), noop);
    return () => controller.abort();
  }, [hasNextStep, step]);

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
