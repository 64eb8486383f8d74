import { noop } from 'es-toolkit';
import type { ReactNode } from 'react';

import { ConfirmDialog } from '@/components/core';
import { updatePackDraft } from '@/hooks/packing/usePackDraft';
import { useUnpackOrder } from '@/hooks/useOrderMutations';
import { useOrder } from '@/hooks/useOrders';
import { getErrorMessage } from '@/lib/messages';
import { restorePackDraft } from '@/lib/packing/packDraft';

interface ReopenOrderDialogProps {
  orderId: string;
  onReopened: (orderId: string) => void;
  onClose: () => void;
}

/** Unpacks an order and turns its contents back into a draft. */
export function ReopenOrderDialog({ orderId, onReopened, onClose }: ReopenOrderDialogProps): ReactNode {
  const { data: order } = useOrder(orderId);
  const { submit, isPending, error } = useUnpackOrder();

  async function reopenOrder(): Promise<void> {
    if (!order || !(await submit({ params: { id: orderId } }, { onError: noop }))) return;
    updatePackDraft(order, () => restorePackDraft(order));
    onClose();
    onReopened(orderId);
  }

  return (
    <ConfirmDialog
      isOpen
      isDestructive
      icon="unarchive"
      title={`Reopen ${order?.number ?? 'this order'}?`}
      message="Its box marks and label stop working. What you scanned is kept, so you can change the boxes."
      confirmLabel="Reopen"
      isLoading={isPending}
      errorMessage={error && getErrorMessage(error)}
      onConfirm={() => void reopenOrder()}
      onClose={onClose}
    />
  );
}
