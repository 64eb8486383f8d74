import type { ReactNode } from 'react';

import { ConfirmDialog } from '@/components/core';
import { useUnsavedChanges } from '@/hooks/useUnsavedChanges';

/** Asks before the user leaves a form with unsaved input. */
export function UnsavedChangesGuard({ hasUnsavedChanges }: { hasUnsavedChanges: boolean }): ReactNode {
  const { isConfirming, confirmLeave, cancelLeave } = useUnsavedChanges(hasUnsavedChanges);
  return (
    <ConfirmDialog
      isOpen={isConfirming}
      isDestructive
      title="Discard your changes?"
      message="What you entered hasn't been saved."
      confirmLabel="Discard"
      dismissLabel="Keep editing"
      onConfirm={confirmLeave}
      onClose={cancelLeave}
    />
  );
}
