import type { ReactNode } from 'react';

import { ActionBar, Button } from '@/components/core';
import type { Order } from '@/domain/orders/schemas';
import { updatePackDraft, usePackDraft } from '@/hooks/packing/usePackDraft';
import type { PackFlow } from '@/hooks/packing/usePackFlow';
import { useIsOnline } from '@/hooks/useIsOnline';
import { getPackLines, isPackComplete, selectEmptyBox } from '@/lib/packing/packDraft';

export function PackActionBar({ order, flow }: { order: Order; flow: PackFlow }): ReactNode {
  const draft = usePackDraft(order);
  const isWaiting = !useIsOnline() && draft.isSubmitted;
  const isComplete = isPackComplete(getPackLines(order, draft));

  function addBox(): void {
    flow.resetScanResult();
    updatePackDraft(order, selectEmptyBox);
  }

  return (
    <ActionBar
      errorMessage={flow.errorMessage}
      hint={isWaiting ? 'Your scans are saved. Packing finishes here when the connection is back.' : null}
    >
      <Button
        variant="secondary"
        icon="undo"
        label="Undo"
        aria-label="Undo last scan"
        isDisabled={draft.additions.length === 0 || flow.isSubmitting}
        onPress={() => flow.undoLastAddition(order)}
      />
      {isComplete ? (
        <Button
          label="Finish packing"
          isDisabled={isWaiting}
          isLoading={flow.isSubmitting}
          onPress={() => flow.finishOrder(order)}
        />
      ) : (
        <Button
          variant="secondary"
          icon="add"
          label="Add box"
          isDisabled={selectEmptyBox(draft).boxIndex === draft.boxIndex}
          onPress={addBox}
        />
      )}
    </ActionBar>
  );
}
