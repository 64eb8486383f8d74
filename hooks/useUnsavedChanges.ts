import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useState } from 'react';

import { useBrowserLeaveGuard } from './useBrowserPage';

interface LeaveRequest {
  isConfirming: boolean;
  confirmLeave: () => void;
  cancelLeave: () => void;
}

/** Suspends navigation away from the screen while `hasUnsavedChanges`, until the user confirms it. */
export function useUnsavedChanges(hasUnsavedChanges: boolean): LeaveRequest {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<{ resume: () => void } | null>(null);
  usePreventRemove(hasUnsavedChanges, ({ data }) =>
    setBlockedAction({ resume: () => navigation.dispatch(data.action) }),
  );
  useBrowserLeaveGuard(hasUnsavedChanges, (resume) => setBlockedAction({ resume }));

  return {
    isConfirming: blockedAction !== null,
    confirmLeave() {
      setBlockedAction(null);
      blockedAction?.resume();
    },
    cancelLeave: () => setBlockedAction(null),
  };
}
