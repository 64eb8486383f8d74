import { useState, type ReactNode } from 'react';

import { Button, ConfirmDialog } from '@/components/core';
import type { CustomerReturn } from '@/domain/returns/schemas';
import { useCancelReturn } from '@/hooks/useReturns';
import { getErrorMessage } from '@/lib/messages';

export function CancelReturnButton({ customerReturn }: { customerReturn: CustomerReturn }): ReactNode {
  const cancelReturn = useCancelReturn();
  const [isConfirming, setIsConfirming] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  function closeDialog(): void {
    setIsConfirming(false);
    setErrorMessage(null);
  }

  function handleConfirm(): void {
    void cancelReturn.submit(
      { params: { id: customerReturn.id } },
      { onError: (error) => setErrorMessage(getErrorMessage(error)) },
    );
  }

  return (
    <>
      <Button variant="text" label="Cancel return" onPress={() => setIsConfirming(true)} />
      <ConfirmDialog
        isOpen={isConfirming}
        isDestructive
        title={`Cancel ${customerReturn.number}?`}
        message="Use this when the items are not coming back. Stock does not change."
        confirmLabel="Cancel return"
        dismissLabel="Keep it"
        isLoading={cancelReturn.isPending}
        errorMessage={errorMessage}
        onConfirm={handleConfirm}
        onClose={closeDialog}
      />
    </>
  );
}
