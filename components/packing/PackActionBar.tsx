import type { ReactNode } from 'react';

import { ActionBar, Button } from '@/components/core';
import type { Order } from '@/domain/orders/schemas';
import { updatePackDraft, usePackDraftFields } from '@/hooks/packing/usePackDraft';
import type { PackFlow } from '@/hooks/packing/usePackFlow';
import { useIsOnline } from '@/hooks/useIsOnline';
import { getPackLines, isPackComplete, selectEmptyBox } from '@/lib/packing/packDraft';

export function PackActionBar({ order, flow }: { order: Order; flow: PackFlow }): ReactNode {
  const { isSubmitted, isComplete, canUndo, canAddBox } = usePackDraftFields(order, (draft) => ({
    isSubmitted: draft.isSubmitted,
    isComplete: isPackComplete(getPackLines(order, draft)),
    canUndo: draft.additions.length > 0,
    canAddBox: selectEmptyBox(draft).boxIndex !== draft.boxIndex,
  }));
  const isWaiting = !useIsOnline() && isSubmitted;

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
        label="Undo"
        aria-label="Undo last scan"
        isDisabled={!canUndo || flow.isSubmitting}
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
        <Button variant="secondary" icon="add" label="Add box" isDisabled={!canAddBox} onPress={addBox} />
      )}
    </ActionBar>
  );
}
