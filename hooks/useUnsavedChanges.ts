import { useNavigation } from 'expo-router';
import { type NavigationAction, usePreventRemove } from 'expo-router/react-navigation';
import { useState } from 'react';

import { useUnloadWarning } from './useBrowserPage';

interface LeaveRequest {
  isConfirming: boolean;
  confirmLeave: () => void;
  cancelLeave: () => void;
}

/** Suspends navigation away from the screen while `hasUnsavedChanges`, until the user confirms it. */
export function useUnsavedChanges(hasUnsavedChanges: boolean): LeaveRequest {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasUnsavedChanges, ({ data }) => setBlockedAction(data.action));
  useUnloadWarning(hasUnsavedChanges);

  return {
    isConfirming: blockedAction !== null,
    confirmLeave() {
      setBlockedAction(null);
      if (blockedAction) navigation.dispatch(blockedAction);
    },
    cancelLeave: () => setBlockedAction(null),
  };
}
