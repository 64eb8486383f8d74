import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { ActionMenu, ConfirmDialog } from '@/components/core';
import { getReceiptDraftKey, useReceiptDraft } from '@/hooks/purchasing/useReceiptDraft';
import { EMPTY_RECEIPT_DRAFT } from '@/lib/purchasing/receiptDraft';
import { deleteDraft } from '@/store/drafts';
import { updateSettings, useSettingsStore } from '@/store/settings';

export function ReceivingMenu({
  poId,
  onDraftCleared,
}: {
  poId: string;
  onDraftCleared: () => void;
}): ReactNode {
  const [isConfirmingClear, setIsConfirmingClear] = useState(false);
  const hasDraft = useReceiptDraft(poId, (draft) => draft !== EMPTY_RECEIPT_DRAFT);
  const isCameraHidden = useSettingsStore((settings) => settings.isReceivingCameraHidden);

  function clearDraft(): void {
    deleteDraft(getReceiptDraftKey(poId));
    setIsConfirmingClear(false);
    onDraftCleared();
  }

  return (
    <>
      <ActionMenu
        actions={[
          {
            label: 'View purchase order',
            icon: 'description',
            description: 'See or reverse earlier receipts',
            onPress: () => router.push(`/purchase-order/${poId}`),
          },
          {
            label: isCameraHidden ? 'Show camera' : 'Hide camera',
            icon: isCameraHidden ? 'videocam' : 'videocam-off',
            description: 'A handheld scanner works either way',
            onPress: () => updateSettings({ isReceivingCameraHidden: !isCameraHidden }),
          },
          hasDraft && {
            label: 'Start again',
            icon: 'restart-alt',
            isDestructive: true,
            onPress: () => setIsConfirmingClear(true),
          },
        ]}
      />
      <ConfirmDialog
        isOpen={isConfirmingClear}
        isDestructive
        title="Start this receipt again?"
        message="What you scanned and typed will be cleared. Earlier receipts stay as they are."
        confirmLabel="Clear"
        onConfirm={clearDraft}
        onClose={() => setIsConfirmingClear(false)}
      />
    </>
  );
}
