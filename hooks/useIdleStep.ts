import { AbortError, delay, noop } from 'es-toolkit';
import { startTransition, useEffect, useState } from 'react';
import { Platform } from 'react-native';

import { queryClient } from '@/store/queryCache';

import { useIsSignedIn } from './useSession';

const POLL_INTERVAL_MS = 50;
const IDLE_TIMEOUT_MS = 3_000;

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
 * Counts from 0 in each session, while `hasNextStep` returns true. Each step is an interruptible render, which
 * starts once the previous step's renders and requests have ended.
 */
export function useIdleStep(hasNextStep: (step: number) => boolean): { step: number; isAdvancing: boolean } {
  const isSignedIn = useIsSignedIn();
  const [step, setStep] = useState(0);
  if (!isSignedIn && step > 0) setStep(0);

  const isAdvancing = isSignedIn && hasNextStep(step);
  useEffect(() => {
    if (!isAdvancing) return undefined;
    const controller = new AbortController();
    waitUntilIdle(controller.signal).then(() => startTransition(() => setStep(step + 1)), noop);
    return () => controller.abort();
  }, [isAdvancing, step]);
  return { step, isAdvancing };
}
