import { useState, type ReactNode } from 'react';

import { ActionMenu, ConfirmDialog } from '@/components/core';
import { getOutstandingQty, isTransferOpen } from '@/domain/inventory/transfers';
import type { Transfer } from '@/domain/inventory/transferSchemas';
import { usePermission } from '@/hooks/useSession';
import { useCancelTransfer, useReceiveTransfer, useTransferNote } from '@/hooks/useTransfers';
import { formatCount } from '@/lib/format';

export function TransferMenu({ transfer, isQueued }: { transfer: Transfer; isQueued: boolean }): ReactNode {
  const canClose = usePermission('warehouse.operate') && isTransferOpen(transfer);
  const note = useTransferNote();
  const cancelTransfer = useCancelTransfer();
  const receiveTransfer = useReceiveTransfer(transfer);
  const [dialog, setDialog] = useState<'write_off' | 'cancel' | null>(null);
  const params = { id: transfer.id };
  const outstandingUnits = formatCount(getOutstandingQty(transfer), 'unit');

  function closeDialog(): void {
    setDialog(null);
  }

  return (
    <>
      <ActionMenu
        label="Transfer actions"
        actions={[
          { label: 'Print transfer note', icon: 'print', onPress: () => note.print({ params }) },
          canClose && {
            label: 'Write off the rest',
            description: 'It was lost on the way',
            icon: 'delete',
            isDestructive: true,
            onPress: () => setDialog('write_off'),
          },
          canClose && {
            label: 'Cancel transfer',
            description: isQueued
              ? 'Wait until the queued receipt is sent'
              : `It goes back to ${transfer.fromLocationName}`,
            icon: 'cancel',
            isDestructive: true,
            isDisabled: isQueued,
            onPress: () => setDialog('cancel'),
          },
        ]}
      />
      <ConfirmDialog
        isOpen={dialog === 'write_off'}
        isDestructive
        title={`Write off ${outstandingUnits}?`}
        message={`${transfer.number} will be closed, and what has not arrived will be recorded as lost.`}
        confirmLabel="Write off"
        onConfirm={() => void receiveTransfer({ lines: [], closeShort: true }).then(closeDialog)}
        onClose={closeDialog}
      />
      <ConfirmDialog
        isOpen={dialog === 'cancel'}
        isDestructive
        title={`Cancel ${transfer.number}?`}
        message={`${outstandingUnits} will go back into stock at ${transfer.fromLocationName}.`}
        confirmLabel="Cancel transfer"
        isLoading={cancelTransfer.isPending}
        onConfirm={() => void cancelTransfer.submit({ params }).then(closeDialog)}
        onClose={closeDialog}
      />
    </>
  );
}
