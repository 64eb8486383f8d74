import { useMutation } from '@tanstack/react-query';
import { delay } from 'es-toolkit';

import { DOUBLE_TAP_WINDOW_MS } from '@/hooks/useApiMutation';

interface StepRunner {
  runStep: (performStep: () => Promise<unknown>) => void;
  isRunning: boolean;
}

/**
 * The following step's button replaces the one just pressed. `isRunning` lasts for at least the double-tap
 * window, so that the second tap of a double tap cannot start that step.
 */
export function useStepRunner(): StepRunner {
  const { mutate, isPending } = useMutation({
    mutationFn: (performStep: () => Promise<unknown>) =>
      Promise.all([performStep(), delay(DOUBLE_TAP_WINDOW_MS)]),
  });
  return { runStep: mutate, isRunning: isPending };
}
