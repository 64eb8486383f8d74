import type { ReactNode } from 'react';

import { ActionMenu, ConfirmDialog, type MenuAction } from '@/components/core';
import { updateSettings, useSettingsStore } from '@/store/settings';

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
  const isCameraHidden = useSettingsStore((settings) => settings.isCameraHidden);

  function clearDraft(): void {
    onClear();
    onConfirmingClearChange(false);
  }

  return (
    <>
      <ActionMenu
        actions={[
          ...actions,
          {
            label: isCameraHidden ? 'Show camera' : 'Hide camera',
            icon: isCameraHidden ? 'videocam' : 'videocam-off',
            description: 'A handheld scanner works either way',
            onPress: () => updateSettings({ isCameraHidden: !isCameraHidden }),
          },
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
