import { useState, type ReactNode } from 'react';

import { ConfirmDialog } from '@/components/core';
import type { Order } from '@/domain/orders/schemas';
import { useMarkOrderDelivered, useReplaceLabel, useUnpackOrder } from '@/hooks/useOrderMutations';
import { getErrorMessage } from '@/lib/messages';

import { actionAppearances } from './actionAppearances';
import { AttachLabelSheet } from './AttachLabelSheet';
import { CancelOrderSheet } from './CancelOrderSheet';
import { ShortageSheet } from './ShortageSheet';
import type { OrderDialog } from './useOrderActions';

const confirmations = {
  deliver: { title: 'Has the customer got it?', message: "Marking an order delivered can't be undone." },
  replace_label: {
    title: 'Replace the label?',
    message: 'Its tracking number stops working here. The boxes keep their marks.',
    isDestructive: true,
  },
  unpack: {
    title: 'Unpack this order?',
    message: 'Its box marks and label stop working, so take them off the boxes. The stock stays reserved.',
    isDestructive: true,
  },
};

interface DialogProps {
  order: Order;
  onClose: () => void;
}

function ActionConfirmation({
  action,
  order,
  onClose,
}: DialogProps & { action: keyof typeof confirmations }): ReactNode {
  const mutations = {
    deliver: useMarkOrderDelivered(),
    replace_label: useReplaceLabel(),
    unpack: useUnpackOrder(),
  };
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const params = { id: order.id };
  const options = { onError: (error: unknown) => setErrorMessage(getErrorMessage(error)) };

  async function handleConfirm(): Promise<void> {
    const reply = await (action === 'deliver'
      ? mutations.deliver.submit({ params, body: {} }, options)
      : mutations[action].submit({ params }, options));
    if (reply) onClose();
  }

  return (
    <ConfirmDialog
      {...confirmations[action]}
      isOpen
      icon={actionAppearances[action].icon}
      confirmLabel={actionAppearances[action].label}
      isLoading={mutations[action].isPending}
      errorMessage={errorMessage}
      onConfirm={() => void handleConfirm()}
      onClose={onClose}
    />
  );
}

export function OrderDialogs({ dialog, ...props }: DialogProps & { dialog: OrderDialog | null }): ReactNode {
  if (!dialog) return null;
  if (dialog.type === 'shortage') return <ShortageSheet {...props} shortages={dialog.shortages} />;
  if (dialog.type === 'attach_label') return <AttachLabelSheet {...props} />;
  if (dialog.type === 'cancel') return <CancelOrderSheet {...props} />;
  return <ActionConfirmation {...props} action={dialog.type} />;
}
