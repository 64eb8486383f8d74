import type { ReactNode } from 'react';

import { ActionMenu, ConfirmDialog, type MenuAction } from '@/components/core';

import { useCameraMenuAction } from './useCameraMenuAction';

interface ScanDraftMenuProps {
  actions?: readonly MenuAction[];
  hasDraft: boolean;
  /** Held by the screen, which pauses its viewfinder meanwhile. */
  isConfirmingClear: boolean;
  onConfirmingClearChange: (isConfirming: boolean) => void;
  onClear: () => void;
}

/** The header menu of a screen that scans into a draft. */
export function ScanDraftMenu({
  actions = [],
  hasDraft,
  isConfirmingClear,
  onConfirmingClearChange,
  onClear,
}: ScanDraftMenuProps): ReactNode {
  const cameraAction = useCameraMenuAction();

  function clearDraft(): void {
    onClear();
    onConfirmingClearChange(false);
  }

  return (
    <>
      <ActionMenu
        actions={[
          ...actions,
          cameraAction,
          hasDraft && {
            label: 'Start again',
            icon: 'restart-alt',
            isDestructive: true,
            onPress: () => onConfirmingClearChange(true),
          },
        ]}
      />
      <ConfirmDialog
        isOpen={isConfirmingClear}
        isDestructive
        title="Start again?"
        message="What you scanned and typed will be cleared. Stock stays as it is."
        confirmLabel="Clear"
        onConfirm={clearDraft}
        onClose={() => onConfirmingClearChange(false)}
      />
    </>
  );
}
