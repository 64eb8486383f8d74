import { type ReactNode, useEffect } from 'react';
import { Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import { create } from 'zustand';

import { restoreVisibleToast } from '@/lib/toast';

const useRaiseCountStore = create(() => 0);

/** iOS stacks window layers in the order of mounting, so this remounts the toasts' layer above the others. */
export function raiseToastLayer(): void {
  useRaiseCountStore.setState((raiseCount) => raiseCount + 1);
}

/** Keeps toasts above sheets and dialogs on iOS. */
export function ToastLayer({ children }: { children: ReactNode }): ReactNode {
  const raiseCount = useRaiseCountStore();
  useEffect(() => {
    if (raiseCount > 0) restoreVisibleToast();
  }, [raiseCount]);

  if (Platform.OS !== 'ios') return children;
  return (
    <FullWindowOverlay key={raiseCount} unstable_accessibilityContainerViewIsModal={false}>
      {children}
    </FullWindowOverlay>
  );
}
