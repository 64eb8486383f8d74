import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { ActionMenu, ConfirmDialog } from '@/components/core';
import { useCameraMenuAction } from '@/components/scanner/useCameraMenuAction';
import { validateAssign, validateCancel } from '@/domain/picking/rules';
import type { PickList } from '@/domain/picking/schemas';
import { useCancelPickList } from '@/hooks/picking/usePickLists';
import { usePrintDocument } from '@/hooks/usePrintDocument';

import { getPackHref } from '../pickingAppearance';
import { HandOverSheet } from './HandOverSheet';

export function PickListMenu({ list }: { list: PickList }): ReactNode {
  const cameraAction = useCameraMenuAction();
  const printout = usePrintDocument('renderPickList');
  const cancelPickList = useCancelPickList();
  const [dialog, setDialog] = useState<'hand_over' | 'cancel' | null>(null);
  const firstOrder = list.orders.find((order) => order.status === 'picking');
  const params = { id: list.id };

  function closeDialog(): void {
    setDialog(null);
  }

  return (
    <>
      <ActionMenu
        label="Pick list actions"
        actions={[
          { label: 'Print pick list', icon: 'print', onPress: () => printout.print({ params }) },
          firstOrder &&
            list.lines.every((line) => line.qtyPicked === 0) && {
              label: 'Go to packing',
              description: 'For a list that was picked from paper',
              icon: 'inventory-2',
              onPress: () => router.push(getPackHref(list, firstOrder)),
            },
          cameraAction,
          !validateAssign(list) && {
            label: 'Hand over',
            icon: 'swap-horiz',
            onPress: () => setDialog('hand_over'),
          },
          !validateCancel(list) && {
            label: 'Cancel list',
            icon: 'cancel',
            isDestructive: true,
            onPress: () => setDialog('cancel'),
          },
        ]}
      />
      {dialog === 'hand_over' && <HandOverSheet list={list} onClose={closeDialog} />}
      <ConfirmDialog
        isOpen={dialog === 'cancel'}
        isDestructive
        title={`Cancel ${list.number}?`}
        message="Its orders stay confirmed and wait for another list. Anything picked must be put back."
        confirmLabel="Cancel list"
        dismissLabel="Keep list"
        isLoading={cancelPickList.isPending}
        onConfirm={() => void cancelPickList.submit({ params }).then(closeDialog)}
        onClose={closeDialog}
      />
    </>
  );
}
